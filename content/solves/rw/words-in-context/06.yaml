wic-126:
  hash: 9052ef
  answer: C
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-127:
  hash: 79f5c6
  answer: C
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-128:
  hash: ed7b0d
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: easy
wic-129:
  hash: 4cbf27
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-130:
  hash: d909f7
  answer: A
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: easy
wic-131:
  hash: "9006e9"
  answer: B
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-132:
  hash: 81990a
  answer: A
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-133:
  hash: c1e5d2
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-134:
  hash: e89e2a
  answer: C
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-135:
  hash: 5438fc
  answer: A
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-136:
  hash: 58fdfe
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-137:
  hash: a48490
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-138:
  hash: e19da7
  answer: B
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: easy
wic-139:
  hash: "949548"
  answer: B
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-140:
  hash: 3c1683
  answer: C
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-141:
  hash: a36fda
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-142:
  hash: 8305c6
  answer: C
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: easy
wic-143:
  hash: 1ebb68
  answer: A
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-144:
  hash: ebcbed
  answer: D
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-145:
  hash: "139072"
  answer: D
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-146:
  hash: 5094d1
  answer: A
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
wic-147:
  hash: aa4699
  answer: D
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-148:
  hash: 429fbc
  answer: B
  ratedDifficulty: hard
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: hard
    ratedDifficulty: hard
wic-149:
  hash: 77c72e
  answer: A
  ratedDifficulty: easy
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: easy
    ratedDifficulty: easy
wic-150:
  hash: 56ad57
  answer: B
  ratedDifficulty: medium
  firstPass:
    agreed: true
    flagged: false
    authoredDifficulty: medium
    ratedDifficulty: medium
