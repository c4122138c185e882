fss-076:
  hash: 1d3812
  answer: A
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
fss-077:
  hash: 66168e
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
fss-078:
  hash: 0f1d13
  answer: B
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
fss-079:
  hash: d30871
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
fss-080:
  hash: "150319"
  answer: A
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
fss-081:
  hash: 14c734
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
fss-082:
  hash: db881d
  answer: A
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
fss-083:
  hash: f51640
  answer: A
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
fss-084:
  hash: a50310
  answer: D
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
fss-085:
  hash: 7cd476
  answer: C
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
fss-086:
  hash: 7c5b37
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
fss-087:
  hash: e67275
  answer: B
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
fss-088:
  hash: e5a1aa
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
fss-089:
  hash: "303318"
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: easy
fss-090:
  hash: d0459c
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
fss-091:
  hash: 0217fb
  answer: C
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
fss-092:
  hash: 5b8de5
  answer: D
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: medium
fss-093:
  hash: "011779"
  answer: C
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
fss-094:
  hash: d0636e
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
fss-095:
  hash: 7869cf
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
fss-096:
  hash: 4ae39d
  answer: A
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
fss-097:
  hash: 65ebc6
  answer: A
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
fss-098:
  hash: 6c3e4d
  answer: C
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
fss-099:
  hash: da2688
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
fss-100:
  hash: b16861
  answer: B
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
