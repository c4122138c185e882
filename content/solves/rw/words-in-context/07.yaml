wic-151:
  hash: "4e8058"
  answer: B
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-152:
  hash: fd28e4
  answer: A
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: medium
wic-153:
  hash: 3b1094
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-154:
  hash: a795b9
  answer: C
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-155:
  hash: "187044"
  answer: A
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-156:
  hash: 21181a
  answer: B
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-157:
  hash: "87e191"
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-158:
  hash: 9ad165
  answer: B
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-159:
  hash: abdb9f
  answer: C
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-160:
  hash: e2bca7
  answer: A
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-161:
  hash: 8c8d17
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-162:
  hash: 8dbc13
  answer: C
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-163:
  hash: 5ab5f0
  answer: C
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-164:
  hash: fd28b0
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-165:
  hash: 0fdaf2
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-166:
  hash: c2501d
  answer: D
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-167:
  hash: 0532db
  answer: A
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-168:
  hash: 0af5e3
  answer: A
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-169:
  hash: 7f3479
  answer: A
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-170:
  hash: 550ea3
  answer: B
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-171:
  hash: 31d841
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-172:
  hash: 63bdcd
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-173:
  hash: c21bb8
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-174:
  hash: 650c4a
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: easy
wic-175:
  hash: 782cbd
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
