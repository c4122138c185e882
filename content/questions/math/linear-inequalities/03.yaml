subskill: Linear inequalities
questions:
  - id: inq-051
    difficulty: hard
    topic: compound-expression-bound
    stem: |-
      \[-10 < 4x - 6y \le 14\]
      The integers \(x\) and \(y\) satisfy the given inequality. What is the greatest possible value of \(15y - 10x + 7\)?
    answers: ['27']
    check: 'evaluateTarget(x, y) = (-10 < 4*x - 6*y and 4*x - 6*y <= 14) ? 15*y - 10*x + 7 : -Infinity; evaluateGridPoint(n) = evaluateTarget(floor(n/21) - 10, mod(n, 21) - 10); answer == max(map(0:440, evaluateGridPoint))'
    rationale: |-
      Both expressions are built from \(2x - 3y\). Divide the inequality by 2 to isolate it:
      \[-5 < 2x - 3y \le 7\]
      Factor the expression you want to make large:
      \[15y - 10x + 7\]
      \[= -5(2x - 3y) + 7\]
      The multiplier is negative, so the result is greatest when \(2x - 3y\) is least. Since \(x\) and \(y\) are integers, \(2x - 3y\) is an integer, and the least integer greater than \(-5\) is \(-4\). It occurs at \(x = 1\), \(y = 2\).
      \[-5(-4) + 7 = 27\]
      Knowing only that the expression is less than 32 suggests 31, but no integers \(x\) and \(y\) produce that value.

  - id: inq-052
    difficulty: hard
    topic: compound-expression-bound
    stem: |-
      \[k \le \frac{7 - 2x}{3} < 3k\]
      In the given inequality, \(k\) is a positive constant. For the real numbers \(x\) that satisfy the inequality, the greatest possible value of \(4x + 5\) is \(-8\). What is the least possible integer value of \(4x + 5\)?
    answers: ['-61']
    check: 'evaluateMiddle(v) = (7 - 2*(v - 5)/4)/3; k = evaluateMiddle(-8); k <= evaluateMiddle(answer) and evaluateMiddle(answer) < 3*k and evaluateMiddle(answer - 1) >= 3*k and isInteger(answer)'
    rationale: |-
      Turn the middle of the inequality into \(4x + 5\). Multiply all three parts by \(-6\), which reverses the inequality symbols, and write the result from least to greatest:
      \[-18k < 4x - 14 \le -6k\]
      Add 19 to each part:
      \[19 - 18k < 4x + 5 \le 19 - 6k\]
      The upper bound is included, so it is the greatest value:
      \[19 - 6k = -8\]
      \[k = 4.5\]
      Now find the lower bound:
      \[19 - 18(4.5) = -62\]
      That bound is not included, so the least integer value is \(-61\). Only \(4x + 5\) has to be an integer; \(x\) itself does not.

  - id: inq-053
    difficulty: easy
    topic: interpret-inequality-part
    context: true
    stem: |-
      \[14n - 65 \ge 215\]
      Odalys pays a fee to rent a flea market booth, where she sells picture frames for the same price each. The given inequality represents the numbers of frames, \(n\), she can sell to have at least $215 left from her sales after paying the fee. What is the fee, in dollars, to rent the booth?
    answers: ['65']
    check: 'computeProfit(n) = 14*n - 65; answer == -computeProfit(0)'
    rationale: |-
      Match each part of the inequality to the story. The left side is the money from sales minus the fee, and the right side is the $215 she wants to have left.
      The term \(14n\) grows with each frame sold, so it is her sales at $14 a frame. The 65 is subtracted once, however many frames she sells, so the fee is $65. There is no need to solve for \(n\).

  - id: inq-054
    difficulty: easy
    topic: interpret-inequality-part
    context: true
    stem: |-
      \[3x + 5y \le 42\]
      A zoo’s weekly schedule for a sea lion includes \(x\) training snacks and \(y\) full meals. The given inequality shows that the total mass of fish in the snacks and meals can be at most 42 kilograms. This week’s schedule is represented by the solution \((x, y) = (2, 7)\). How many kilograms of fish will the sea lion receive in full meals this week?
    answers: ['35']
    check: 'computeMass(x, y) = 3*x + 5*y; computeMass(2, 7) <= 42 and answer == computeMass(2, 7) - computeMass(2, 0)'
    rationale: |-
      The variable \(y\) counts full meals, so its coefficient, 5, is the number of kilograms in each one. The whole term \(5y\) is the mass of fish in all the full meals.
      The second number in the solution gives \(y = 7\):
      \[5(7) = 35\]
      The sea lion receives 35 kilograms in full meals. The other term, \(3x\), is the mass of fish in the snacks, which the question leaves out.

  - id: inq-055
    difficulty: medium
    topic: interpret-inequality-part
    context: true
    stem: |-
      \[900 + 14t - 50(t - 3) \ge 400\]
      A river flows at a constant rate into the reservoir behind a hydroelectric dam. At 3 a.m., the dam begins releasing water through its turbines at a constant rate. The given inequality, where \(t \ge 3\), represents the requirement that the reservoir hold at least 400 million gallons of water \(t\) hours after midnight. By how many million gallons does the amount of water in the reservoir decrease each hour while the turbines are running?
    answers: ['36']
    check: 'computeVolume(t) = 900 + 14*t - 50*(t - 3); answer == computeVolume(4) - computeVolume(5)'
    rationale: |-
      The left side is the amount of water in the reservoir, and two of its terms change with time. The term \(14t\) is the river adding 14 million gallons an hour. The term \(50(t - 3)\) is the turbines removing 50 million gallons for each hour after 3 a.m.
      Combine like terms to see the net change:
      \[900 + 14t - 50t + 150\]
      \[= 1{,}050 - 36t\]
      The amount falls by 36 million gallons each hour. Answering 50 overlooks the water still flowing in.
