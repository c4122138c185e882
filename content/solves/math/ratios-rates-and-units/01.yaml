rat-001:
  hash: 7deb45
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
rat-002:
  hash: 51ec14
  answer: "15"
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
rat-003:
  hash: 1e18c6
  answer: A
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
rat-004:
  hash: 875cdf
  answer: B
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
rat-005:
  hash: 17b3dd
  answer: "45"
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
rat-006:
  hash: 43633b
  answer: B
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
rat-007:
  hash: a66322
  answer: A
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
rat-008:
  hash: 1aa756
  answer: "231"
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
rat-009:
  hash: ac2dec
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
rat-010:
  hash: aabbf0
  answer: D
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
rat-011:
  hash: b023e9
  answer: "119"
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
rat-012:
  hash: c46583
  answer: A
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
rat-013:
  hash: 4e2d67
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
rat-014:
  hash: 045f10
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
rat-015:
  hash: 79d3c8
  answer: "130"
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
rat-016:
  hash: ee9345
  answer: C
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
rat-017:
  hash: ccd42d
  answer: "33"
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
rat-018:
  hash: 7a627f
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
rat-019:
  hash: 5f5efa
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
rat-020:
  hash: c58872
  answer: "12.6"
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
rat-021:
  hash: f3712b
  answer: A
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
rat-022:
  hash: 1377d7
  answer: B
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
rat-023:
  hash: 89391d
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
rat-024:
  hash: "657429"
  answer: A
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
rat-025:
  hash: 6b72ec
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
