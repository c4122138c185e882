nle-101:
  hash: fcd00e
  answer: "67.2"
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
nle-102:
  hash: b0def5
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: easy
nle-103:
  hash: "6559e5"
  answer: B
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
nle-104:
  hash: 8ad207
  answer: "24"
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
nle-105:
  hash: b64721
  answer: A
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
nle-106:
  hash: fb4e75
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
nle-107:
  hash: 3c8ca5
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
nle-108:
  hash: 18eac2
  answer: A
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
nle-109:
  hash: dc11f3
  answer: B
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
nle-110:
  hash: 6bdc4c
  answer: 65/4
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
