subskill: Linear functions
questions:
  - id: lfn-051
    difficulty: easy
    topic: linear-function-table-choice
    stem: |-
      Which table could show four values of a linear function \(f\)?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 2], [2, 4], [3, 8], [4, 16]]}
        mistake: |-
          These outputs double from row to row, which is an exponential pattern. The amounts added are 2, 4, and 8, so the rate of change isn’t constant.
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 17], [2, 13], [3, 9], [4, 5]]}
        correct: true
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 3], [2, 4], [3, 6], [4, 9]]}
        mistake: |-
          These outputs rise by 1, then 2, then 3. That is a regular pattern, but a linear function must change by the same amount at every step.
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 24], [2, 12], [3, 8], [4, 6]]}
        mistake: |-
          Each input and its output multiply to 24, but a constant product isn’t a constant rate. The outputs fall by 12, then 4, then 2.
    rationale: |-
      A linear function changes by the same amount each time its input goes up by 1. The inputs in every table go up by 1, so subtract each output from the next and look for equal differences.
      \[13 - 17 = -4\]
      \[9 - 13 = -4\]
      \[5 - 9 = -4\]
      The outputs 17, 13, 9, and 5 fall by 4 at every step, so they fit a linear function with slope \(-4\).

  - id: lfn-052
    difficulty: hard
    topic: linear-sign-constraints
    stem: |-
      The function \(f\) is defined by \(f(x) = ax + b\), where \(a\) and \(b\) are nonzero constants. If \(f(2) < f(-3) < 0\), which of the following must be true?
    choices:
      - text: '\(\frac{b}{a} < -3\)'
        mistake: |-
          The \(x\)-intercept is less than \(-3\), but that intercept is at \(-\frac{b}{a}\), not \(\frac{b}{a}\). Both constants are negative, so their quotient is positive.
      - text: '\(-3 < \frac{b}{a} < 0\)'
        mistake: |-
          A negative quotient needs constants with opposite signs. The function is decreasing and is already negative at \(x = -3\), so both \(a\) and \(b\) are negative.
      - text: '\(0 < \frac{b}{a} < 3\)'
        mistake: |-
          This comes from dividing \(b < 3a\) by \(a\) without reversing the inequality. Because \(a\) is negative, the division turns “less than” into “greater than.”
      - text: '\(\frac{b}{a} > 3\)'
        correct: true
    check: 'f(x, p, q) = p*x + q; satisfiesConditions(p, q) = f(2, p, q) < f(-3, p, q) and f(-3, p, q) < 0; satisfiesConditions(-1, -4) and satisfies({a: -1, b: -4}) and satisfiesConditions(-2, -50) and satisfies({a: -2, b: -50})'
    rationale: |-
      Split the given statement into two inequalities. The first, \(f(2) < f(-3)\), gives the sign of the slope.
      \[2a + b < -3a + b\]
      \[a < 0\]
      The second, \(f(-3) < 0\), relates the two constants.
      \[-3a + b < 0\]
      \[b < 3a\]
      To get the quotient, divide both sides by \(a\). You have just shown that \(a\) is negative, so the inequality reverses.
      \[\frac{b}{a} > 3\]
      Always establish the sign of an unknown constant before you divide an inequality by it.

  - id: lfn-053
    difficulty: hard
    topic: linear-sign-constraints
    stem: |-
      \[g(x) = 9x - k(2x - 1) - 20\]
      In the given function, \(k\) is an integer constant. For all values of \(x\) greater than \(-1\), \(g(x) < g(-1) < 0\). How many different values of \(k\) are possible?
    answers: ['5']
    check: 'g(x, k) = 9*x - k*(2*x - 1) - 20; countValidConstant(k) = (g(0, k) < g(-1, k) and g(-1, k) < 0) ? 1 : 0; answer == sum(map(-50:50, countValidConstant))'
    rationale: |-
      Collect the \(x\)-terms so that the slope is visible.
      \[g(x) = (9 - 2k)x + k - 20\]
      Every input greater than \(-1\) has an output less than \(g(-1)\), so the function is decreasing and its slope is negative.
      \[9 - 2k < 0\]
      \[k > 4.5\]
      The condition \(g(-1) < 0\) gives a bound on the other side.
      \[-(9 - 2k) + k - 20 < 0\]
      \[3k < 29\]
      So \(k\) lies between 4.5 and about 9.67. The integers in that interval are 5, 6, 7, 8, and 9, which makes 5 possible values.

  - id: lfn-054
    difficulty: hard
    topic: linear-sign-constraints
    stem: |-
      For the linear function \(h\), \(h(2) > 3h(6)\) and \(h(6) > 0\). In the \(xy\)-plane, the graph of \(y = h(x)\) has slope \(m\) and \(y\)-intercept \((0, b)\). Which of the following must be true?
      I. \(mb < 0\)
      II. \(7m + b > 0\)
      III. \(9m + b < 0\)
    choices:
      - text: 'I only'
        mistake: |-
          This uses only the fact that the function decreases. The factor 3 also tells how quickly: the output is negative by \(x = 8\), so \(9m + b < 0\).
      - text: 'I and II only'
        mistake: |-
          A positive output at 6 need not stay positive at 7. The function \(h(x) = -x + 6.5\) meets both conditions, yet \(7m + b = -0.5\).
      - text: 'I and III only'
        correct: true
      - text: 'I, II, and III'
        mistake: |-
          One example, such as \(h(x) = -x + 7.5\), can make all three statements true. But \(h(x) = -x + 6.5\) also meets the conditions, and it makes \(7m + b\) negative.
    rationale: |-
      Write \(h(x) = mx + b\) and simplify the first condition.
      \[2m + b > 18m + 3b\]
      \[8m + b < 0\]
      This says that \(h(8) < 0\). Since \(h(6) > 0\), the line falls and crosses the \(x\)-axis somewhere between 6 and 8.
      So \(m\) is negative and \(b = h(0)\) is positive, which makes statement I true. The expression \(9m + b\) is \(h(9)\), an output beyond the crossing, so statement III is true. The expression \(7m + b\) is \(h(7)\), which can be positive, zero, or negative, so statement II need not be true.

  - id: lfn-055
    difficulty: easy
    topic: linear-constant-from-value
    stem: |-
      \[f(x) = 6x + c\]
      In the given function, \(c\) is a constant, and \(f(1) = 11\). What is the value of \(f(4)\)?
    answers: ['29']
    check: 'c = 11 - 6*1; answer == 6*4 + c'
    rationale: |-
      The statement \(f(1) = 11\) says that the input 1 gives the output 11. Substitute both numbers to find the missing constant.
      \[6(1) + c = 11\]
      \[c = 5\]
      The rule is now complete, so use it with the input 4.
      \[f(4) = 6(4) + 5 = 29\]
      As a check, raising the input by 3 should raise the output by three times the slope, or 18, and 29 is 18 more than 11.

  - id: lfn-056
    difficulty: medium
    topic: linear-constant-from-value
    stem: |-
      The function \(g\) is defined by \(g(x) = k(x - 3) + 10\), where \(k\) is a constant. The value of \(g(x)\) is 22 when \(x = -1\). What is the value of \(g(x)\) when \(x = 8\)?
    answers: ['-5']
    check: 'k = (22 - 10)/(-1 - 3); answer == k*(8 - 3) + 10'
    rationale: |-
      You need \(k\) before you can evaluate the function, so substitute the known input and output. Take care with the signs inside the parentheses.
      \[k(-1 - 3) + 10 = 22\]
      \[-4k = 12\]
      \[k = -3\]
      Now use this constant with the new input.
      \[g(8) = -3(8 - 3) + 10 = -5\]
      The result is reasonable: the slope is negative, so a greater input must give an output less than 22.

  - id: lfn-057
    difficulty: medium
    topic: linear-constant-from-value
    stem: |-
      \[h(x) = \frac{3x - c}{4}\]
      In the \(xy\)-plane, the graph of \(y = h(x)\), where \(c\) is a constant, passes through the point \((2, -3)\). What is the value of \(h(c)\)?
    choices:
      - text: '\(-\frac{17}{2}\)'
        mistake: |-
          This swaps the coordinates, using \(-3\) as the input and 2 as the output, which gives \(c = -17\). The first coordinate is the input.
      - text: '\(\frac{9}{2}\)'
        mistake: |-
          This solves \(6 - c = -3\) to get \(c = 9\). Clearing the denominator means multiplying both sides by 4, so the right side becomes \(-12\).
      - text: '\(9\)'
        correct: true
      - text: '\(18\)'
        mistake: |-
          This is the value of \(c\) itself. The question asks for the output when \(c\) is the input, so one more substitution is needed.
    check: 'c = 3*2 - 4*(-3); answer == (3*c - c)/4'
    rationale: |-
      A point on the graph gives an input and its output, so \(h(2) = -3\). Substitute, then multiply both sides by 4 to clear the fraction.
      \[\frac{3(2) - c}{4} = -3\]
      \[6 - c = -12\]
      \[c = 18\]
      The question asks for \(h(c)\), so the number 18 is now both the constant in the rule and the input.
      \[h(18) = \frac{3(18) - 18}{4} = 9\]

  - id: lfn-058
    difficulty: medium
    topic: offset-model-interpretation
    context: true
    stem: |-
      \[C(n) = 14(n - 25) + 450\]
      The function \(C\) gives the total charge, in dollars, to reserve a Ferris wheel for a private party of \(n\) riders, where \(n \ge 25\). What is the best interpretation of 450 in this context?
    choices:
      - text: 'The total charge for a party of 25 riders is $450.'
        correct: true
      - text: 'The total charge rises by $450 for every 25 riders.'
        mistake: |-
          This treats 450 as a rate. Each additional rider adds $14, so 25 additional riders add $350 to the total charge, not $450.
      - text: 'Each party pays $450 plus $14 for each of its riders.'
        mistake: |-
          That would be \(14n + 450\). In the given function, 14 is multiplied by \(n - 25\), so the $14 applies only to riders beyond the first 25.
      - text: 'A party of 25 riders pays $450 more than a party of 14.'
        mistake: |-
          This reads 14 as a number of riders. It is the charge in dollars for each additional rider, and the function does not cover parties smaller than 25.
    rationale: |-
      The constant at the end of a rule is the output when the rest of the rule equals zero. Here that happens at \(n = 25\), not at \(n = 0\), because of the subtraction inside the parentheses.
      \[C(25) = 14(0) + 450 = 450\]
      So a party of 25 riders is charged $450 in total. Each rider beyond those 25 adds another $14.

  - id: lfn-059
    difficulty: hard
    topic: offset-model-interpretation
    context: true
    stem: |-
      \[M(t) = a - b\left(\frac{t}{40} - 2\right)\]
      The function \(M\) models the mass, in kilograms, of a batch of tea leaves \(t\) minutes after the leaves begin drying, where \(a\) and \(b\) are positive constants. When drying begins, water makes up 75% of the mass of the leaves, and the leaves lose only water as they dry. According to the model, which expression gives the number of hours of drying after which water makes up 60% of the mass of the leaves?
    choices:
      - text: '\(\frac{a}{10b}\)'
        mistake: |-
          This takes \(a\) as the starting mass and removes 15% of it. The starting mass is \(a + 2b\), and the 60% applies to the lighter, partly dried leaves.
      - text: '\(\frac{a}{4b}\)'
        mistake: |-
          The leaves do lose \(\frac{3}{8}\) of their starting mass, but \(a\) is the mass at \(t = 80\). At \(t = 0\), the mass is \(a + 2b\).
      - text: '\(\frac{a + 2b}{10b}\)'
        mistake: |-
          This subtracts 60% from 75% and removes 15% of the starting mass. The total shrinks too, so water would still be \(\frac{60}{85}\) of it, or about 71%.
      - text: '\(\frac{a + 2b}{4b}\)'
        correct: true
    check: 'getMass(t) = a - b*(t/40 - 2); dryMass = (1 - 0.75)*getMass(0); abs((getMass(60*answer) - dryMass)/getMass(60*answer) - 0.6) < 1e-9'
    rationale: |-
      The starting mass is \(M(0) = a + 2b\), not \(a\). The leaves lose \(b\) kilograms every 40 minutes, which is \(1.5b\) kilograms per hour.
      The two percents describe different totals, so track the part that isn’t water, which never changes. It is 25% of the starting mass and 40% of the final mass \(F\).
      \[0.4F = 0.25(a + 2b)\]
      \[F = \frac{5}{8}(a + 2b)\]
      So the leaves must lose \(\frac{3}{8}\) of their starting mass. Divide that loss by the hourly rate.
      \[\frac{3(a + 2b)}{8(1.5b)} = \frac{a + 2b}{4b}\]

  - id: lfn-060
    difficulty: hard
    topic: offset-model-interpretation
    context: true
    stem: |-
      \[V(t) = \frac{a}{3}(t - 8) + b\]
      The function \(V\) gives the estimated number of daily visitors to a website \(t\) months after its launch, where \(0 \le t \le 18\) and \(a\) and \(b\) are positive constants. Which of the following is the best interpretation of \(b - 2a\) in this context?
    choices:
      - text: 'The estimated number of daily visitors 2 months after the launch'
        correct: true
      - text: 'The estimated number of daily visitors 6 months after the launch'
        mistake: |-
          This treats \(a\) as the monthly increase and counts back 2 months from month 8. The monthly increase is \(\frac{a}{3}\), so subtracting \(2a\) goes back 6 months.
      - text: 'The estimated increase in daily visitors from 2 to 8 months after the launch'
        mistake: |-
          The increase over those 6 months is \(2a\) alone. Subtracting that increase from \(b\), the estimate at month 8, leaves a number of visitors rather than a change.
      - text: 'The estimated increase in daily visitors from 6 to 8 months after the launch'
        mistake: |-
          A subtraction can suggest a change, but the increase over these 2 months is \(\frac{2a}{3}\). A change in a linear function does not depend on \(b\).
    rationale: |-
      Interpret each constant first. Since \(V(8) = b\), the constant \(b\) is the estimate 8 months after the launch. The slope is \(\frac{a}{3}\), so \(a\) is the increase every 3 months. Subtracting \(2a\) therefore goes back 6 months from month 8. Confirm this by setting the function equal to the expression.
      \[\frac{a}{3}(t - 8) + b = b - 2a\]
      \[t - 8 = -6\]
      \[t = 2\]
      The expression is \(V(2)\), the estimated number of daily visitors 2 months after the launch.

  - id: lfn-061
    difficulty: easy
    topic: interpret-linear-notation
    context: true
    stem: |-
      The linear function \(p\) gives the estimated total number of passengers who pass through the turnstiles of a subway station in the first \(x\) minutes after the station opens. What is the best interpretation of \(p(15) = 270\)?
    choices:
      - text: 'An estimated 15 passengers pass through in the first 270 minutes.'
        mistake: |-
          This reverses the input and the output. The number inside the parentheses is \(x\), which measures minutes, so 15 is the time and 270 counts passengers.
      - text: 'An estimated 270 passengers pass through each of 15 turnstiles.'
        mistake: |-
          This reads the input as a number of turnstiles. The input is a time in minutes, and the output is the total for the whole station.
      - text: 'An estimated 270 passengers pass through in the first 15 minutes.'
        correct: true
      - text: 'An estimated 270 passengers pass through per minute for 15 minutes.'
        mistake: |-
          This turns the output into a rate. The function gives a total, so 270 counts all the passengers in the 15 minutes, not the passengers in each minute.
    rationale: |-
      In function notation, the number inside the parentheses is the input, and the number after the equal sign is the output. Attach the units from the description to each one.
      The input, 15, is the number of minutes since the station opened. The output, 270, is the total number of passengers. So an estimated 270 passengers pass through in the first 15 minutes.

  - id: lfn-062
    difficulty: easy
    topic: interpret-linear-notation
    context: true
    stem: |-
      At a gymnastics practice, a coach scores a routine by subtracting the same amount for each error. The routine’s score is \(s(n)\) points when the gymnast makes \(n\) errors. Which statement has the same meaning as \(s(0) = 14\)?
    choices:
      - text: 'With 14 errors, the routine earns 0 points.'
        mistake: |-
          This sentence describes \(s(14) = 0\). In the given equation, 0 is inside the parentheses, so it is the number of errors rather than the score.
      - text: 'With no errors, the routine earns 14 points.'
        correct: true
      - text: 'For each error, the routine loses 14 points.'
        mistake: |-
          The number of points lost for each error is a rate of change. One input and its output cannot tell you that rate.
      - text: 'With one error, the routine earns 14 points.'
        mistake: |-
          This sentence describes \(s(1) = 14\). The input counts errors starting from zero, so an input of 0 means that no error was made.
    rationale: |-
      Compare \(s(0) = 14\) with the general form \(s(n)\). The 0 replaces \(n\), the number of errors, and 14 is the resulting score in points. So the routine earns 14 points when the gymnast makes no errors.
      The output at an input of 0 is a model’s starting value: here, the score before the coach subtracts anything.

  - id: lfn-063
    difficulty: medium
    topic: interpret-linear-notation
    context: true
    stem: |-
      A science fair judge spends 25 minutes reading the rules and then spends the same amount of time on each project. The function \(T\) gives the judge’s total time, in minutes, including reading the rules, for judging \(n\) projects. Which of the following is the best interpretation of \(T(20) - T(12) = 56\)?
    choices:
      - text: 'The judge’s total time for 8 projects, including reading the rules, is 56 minutes.'
        mistake: |-
          This treats \(T(20) - T(12)\) as \(T(8)\). The 25 minutes of reading cancel in the subtraction, so the total time for 8 projects is actually 81 minutes.
      - text: 'The judge spends 56 minutes on each project after the 12th, through the 20th.'
        mistake: |-
          The 56 minutes cover all 8 additional projects together. The time for each project is 56 divided by 8, which is 7 minutes.
      - text: 'The judge’s total time for 12 projects is 56 minutes greater than for 20 projects.'
        mistake: |-
          This reverses the subtraction. The difference \(T(20) - T(12)\) is positive, so the total for 20 projects is the greater of the two times.
      - text: 'The judge’s total time for 20 projects is 56 minutes greater than for 12 projects.'
        correct: true
    rationale: |-
      Translate each part separately. \(T(20)\) is the total time for 20 projects, and \(T(12)\) is the total time for 12 projects. Their difference tells how much longer the first total is than the second.
      \[T(20) = T(12) + 56\]
      So 20 projects take 56 minutes longer than 12 projects. The reading time is part of both totals, so none of it is included in the 56 minutes.

  - id: lfn-064
    difficulty: medium
    topic: two-rate-graph-extrapolation
    context: true
    figure:
      kind: plane
      description: Two lines show bales of hay against hours after noon. Line A passes through (0, 20) and (4, 180). Line B passes through (0, 80) and (4, 160).
      x: {label: Hours after noon, min: 0, max: 4, step: 1}
      y: {label: Bales, min: 0, max: 200, step: 20}
      curves: [{y: '40*x + 20', from: 0, to: 4}, {y: '20*x + 80', from: 0, to: 4, dashed: true}]
      texts: [{at: [1.5, 60], text: A}, {at: [0.5, 110], text: B}]
    stem: |-
      The graph shows the total numbers of bales of hay that two balers, A and B, have made on one day. If each baler continues at its constant rate, how many hours after noon will baler A’s total be 100 bales greater than baler B’s total?
    choices:
      - text: '2'
        mistake: |-
          This is when baler A’s own total reaches 100 bales. The question asks when its total exceeds the other baler’s total by 100.
      - text: '3'
        mistake: |-
          The lines intersect at 3 hours, when the two totals are equal. Baler A still needs more time to get 100 bales ahead.
      - text: '5'
        mistake: |-
          Baler A gains 20 bales per hour, so it gains 100 in 5 hours. But it starts 60 bales behind, so it must gain 160.
      - text: '8'
        correct: true
    check: '(20 + (180 - 20)/4*answer) - (80 + (160 - 80)/4*answer) == 100'
    rationale: |-
      Read a starting value and a rate from each line. Baler A has 20 bales at noon and adds 160 in 4 hours, or 40 per hour. Baler B has 80 bales at noon and adds 80 in 4 hours, or 20 per hour. After \(x\) hours, baler A’s total must equal baler B’s total plus 100.
      \[40x + 20 = (20x + 80) + 100\]
      \[20x = 160\]
      \[x = 8\]
      The difference reaches 100 bales 8 hours after noon.

  - id: lfn-065
    difficulty: hard
    topic: two-rate-graph-extrapolation
    context: true
    figure:
      kind: plane
      description: Two lines show water depth in millimeters against time in hours. Line P passes through the marked points (2, 30) and (6, 60). Line Q passes through the marked points (1, 50) and (5, 60).
      x: {label: Time (hours), min: 0, max: 8, step: 1}
      y: {label: Depth (mm), min: 0, max: 80, step: 10}
      curves: [{y: '7.5*x + 15', from: 0, to: 8}, {y: '2.5*x + 47.5', from: 0, to: 8, dashed: true}]
      points: [{at: [2, 30]}, {at: [6, 60]}, {at: [1, 50]}, {at: [5, 60]}]
      texts: [{at: [3.5, 34], text: P}, {at: [2.5, 64], text: Q}]
    stem: |-
      The graph shows the depth of the water, in millimeters (mm), in two rice paddies, P and Q, during the first 8 hours of irrigation. Each depth continues to increase at its constant rate until the depth in paddy P is 50% greater than the depth in paddy Q. At that time, how many millimeters deeper is the water in paddy P than in paddy Q?
    answers: ['42.5']
    check: 'p(t) = 30 + (60 - 30)/(6 - 2)*(t - 2); q(t) = 50 + (60 - 50)/(5 - 1)*(t - 1); getDifference(t) = p(t) - 1.5*q(t); s = getDifference(0)/(getDifference(0) - getDifference(1)); answer == p(s) - q(s)'
    rationale: |-
      The starting depths are not on grid lines, so use the marked points. Paddy P rises 30 millimeters in 4 hours and passes through \((2, 30)\). Paddy Q rises 10 millimeters in 4 hours and passes through \((1, 50)\).
      \[P(t) = 7.5t + 15\]
      \[Q(t) = 2.5t + 47.5\]
      A depth that is 50% greater is 1.5 times as great.
      \[7.5t + 15 = 1.5(2.5t + 47.5)\]
      \[3.75t = 56.25\]
      \[t = 15\]
      The question asks for the difference in depth at that time, so evaluate both functions and subtract.
      \[127.5 - 85 = 42.5\]
      Calculator: graph \(y = 7.5x + 15\) and \(y = 1.5(2.5x + 47.5)\). They intersect at \((15, 127.5)\), which gives the time and the depth in paddy P.

  - id: lfn-066
    difficulty: hard
    topic: two-rate-graph-extrapolation
    context: true
    figure:
      kind: plane
      description: Two lines show height in meters against time in minutes. Line J falls through the marked points (0, 900) and (40, 700). Line K rises through the marked points (10, 100) and (40, 200).
      x: {label: Time (minutes), min: 0, max: 50, step: 10}
      y: {label: Height (meters), min: 0, max: 1000, step: 100}
      curves: [{y: '900 - 5*x', from: 0, to: 50}, {y: '100 + (10/3)*(x - 10)', from: 0, to: 50, dashed: true}]
      points: [{at: [0, 900]}, {at: [40, 700]}, {at: [10, 100]}, {at: [40, 200]}]
      texts: [{at: [25, 850], text: J}, {at: [25, 240], text: K}]
    stem: |-
      Hiker J is descending a canyon trail while hiker K is climbing it. The graph models each hiker’s height above the canyon floor for the first 50 minutes of a 150-minute period in which each height changes at a constant rate. Twice during this period, the hikers’ heights differ by exactly 150 meters. What is hiker K’s height above the canyon floor, in meters, the second time this happens?
    choices:
      - text: '310'
        mistake: |-
          This is hiker J’s height at the correct time, 118 minutes. By then the hikers have passed each other, so hiker K is the higher one.
      - text: '340'
        mistake: |-
          This is hiker K’s height the first time the difference is 150 meters, at 82 minutes. The second time comes after the hikers pass each other.
      - text: '460'
        correct: true
      - text: '550'
        mistake: |-
          This adds 150 to the height of 400 meters where the hikers meet. Hiker J keeps descending, so hiker K’s climb accounts for only part of the difference.
    check: 't = 10 + (answer - 100)*(40 - 10)/(200 - 100); answer - (900 + (700 - 900)/40*t) == 150'
    rationale: |-
      Hiker J descends 200 meters in 40 minutes, and hiker K climbs 100 meters in 30 minutes. Use a marked point on each line to write the models.
      \[J(t) = 900 - 5t\]
      \[K(t) = 100 + \frac{10}{3}(t - 10)\]
      The difference is 150 meters once before the hikers meet and once after. The second time, hiker K is higher, so solve \(K(t) - J(t) = 150\).
      \[\frac{25}{3}t - \frac{2{,}500}{3} = 150\]
      \[t = 118\]
      Substitute this time to find hiker K’s height.
      \[100 + \frac{10}{3}(108) = 460\]
      Calculator: graph \(y = 100 + \frac{10}{3}(x - 10)\) and \(y = 900 - 5x + 150\), and read the \(y\)-coordinate of the intersection.

  - id: lfn-067
    difficulty: easy
    topic: linear-function-intercepts
    stem: |-
      \[f(x) = 4x - 28\]
      At which point does the graph of \(y = f(x)\) cross the \(x\)-axis in the \(xy\)-plane?
    choices:
      - text: '\((-28, 0)\)'
        mistake: |-
          The constant \(-28\) is the output when \(x = 0\). It tells where the graph crosses the \(y\)-axis, which is at \((0, -28)\).
      - text: '\((-7, 0)\)'
        mistake: |-
          This comes from rewriting \(4x - 28 = 0\) as \(4x = -28\). Adding 28 to both sides gives a positive 28 on the right.
      - text: '\((4, 0)\)'
        mistake: |-
          The coefficient 4 is the slope of the line, not an intercept. Substituting 4 for \(x\) gives an output of \(-12\) rather than 0.
      - text: '\((7, 0)\)'
        correct: true
    check: '4*answer[1] - 28 == answer[2] and answer[2] == 0'
    rationale: |-
      Every point on the \(x\)-axis has a \(y\)-coordinate of 0, so find the input that makes the output 0. Set the rule equal to zero, add 28 to both sides, and divide by 4.
      \[4x - 28 = 0\]
      \[4x = 28\]
      \[x = 7\]
      The graph crosses the \(x\)-axis at \((7, 0)\).
      Calculator: graph \(y = 4x - 28\) and read the marked zero.

  - id: lfn-068
    difficulty: medium
    topic: linear-function-intercepts
    stem: |-
      \[g(x) = 9 - \frac{3}{5}(x + 5)\]
      A line in the \(xy\)-plane is the graph of the given function \(g\). The line meets the coordinate axes at the points \((r, 0)\) and \((0, s)\). What is the value of \(r + s\)?
    answers: ['16']
    check: 'r = 9/(3/5) - 5; s = 9 - 3/5*(0 + 5); answer == r + s'
    rationale: |-
      The 9 is not the \(y\)-intercept, because the parentheses contain another constant. Distribute first to get slope-intercept form.
      \[g(x) = -\frac{3}{5}x + 6\]
      The output at \(x = 0\) is 6, so \(s = 6\). To find where the line meets the other axis, set the output equal to 0.
      \[-\frac{3}{5}r + 6 = 0\]
      \[r = 10\]
      The sum is \(10 + 6 = 16\).
      Calculator: graph the function as given and read both intercepts.

  - id: lfn-069
    difficulty: medium
    topic: linear-function-intercepts
    stem: |-
      The functions \(f\) and \(g\) are defined by \(f(x) = \frac{5}{2}x + 15\) and \(g(x) = f(x) + 10\). What is the \(x\)-coordinate of the \(x\)-intercept of the graph of \(y = g(x)\) in the \(xy\)-plane?
    choices:
      - text: '\(-10\)'
        correct: true
      - text: '\(-6\)'
        mistake: |-
          This is where the graph of \(f\) crosses the \(x\)-axis. Adding 10 raises the line, so the graph of \(g\) crosses at a different point.
      - text: '\(-2\)'
        mistake: |-
          This solves \(f(x) = 10\). For \(f(x) + 10\) to equal zero, the value of \(f(x)\) must be \(-10\), not positive 10.
      - text: '\(4\)'
        mistake: |-
          This adds 10 to \(-6\), the \(x\)-coordinate of the intercept for \(f\). The 10 is added to outputs, which moves the line up rather than to the right.
    check: '(5/2*answer + 15) + 10 == 0'
    rationale: |-
      Write a rule for \(g\) by adding 10 to the rule for \(f\).
      \[g(x) = \frac{5}{2}x + 25\]
      At an \(x\)-intercept the output is 0. Subtract 25 from both sides, then multiply by the reciprocal of the slope.
      \[\frac{5}{2}x + 25 = 0\]
      \[x = -25 \cdot \frac{2}{5} = -10\]
      Moving a rising line upward moves its \(x\)-intercept to the left, which agrees with this result.
      Calculator: graph \(y = 2.5x + 15 + 10\) and read the marked zero.

  - id: lfn-070
    difficulty: hard
    topic: linear-functional-identity
    stem: |-
      \[f(3x - 2) = 3f(x) + 14\]
      For the linear function \(f\), the given equation is true for all values of \(x\). If \(f(4) = 5\) and \(f(a) = 0\), what is the value of \(a\)?
    answers: ['11/4']
    check: 'f(x) = 5*(x - answer)/(4 - answer); abs(f(3*0 - 2) - 3*f(0) - 14) < 1e-9 and abs(f(3*7 - 2) - 3*f(7) - 14) < 1e-9'
    rationale: |-
      Two points determine a linear function, and the equation can turn the known point into a second one. It holds for every \(x\), so substitute \(x = 4\).
      \[f(10) = 3(5) + 14 = 29\]
      Find the slope from \((4, 5)\) and \((10, 29)\), then write the rule.
      \[m = \frac{29 - 5}{10 - 4} = 4\]
      \[f(x) = 4(x - 4) + 5 = 4x - 11\]
      Finally, set the output equal to zero.
      \[4a - 11 = 0\]
      \[a = \frac{11}{4}\]
      You can enter either 11/4 or 2.75.

  - id: lfn-071
    difficulty: hard
    topic: linear-functional-identity
    stem: |-
      The function \(g\) is linear. For every value of \(x\), the sum of \(g(x)\) and \(3g(4 - x)\) is equal to \(10x + 4\). What is the value of \(g(-2)\)?
    choices:
      - text: '\(-24\)'
        mistake: |-
          This solves \(-2m = 10\) as \(m = 5\), which leads to \(g(x) = 5x - 14\). Dividing 10 by \(-2\) gives a negative slope.
      - text: '\(-16\)'
        mistake: |-
          This substitutes \(-2\) into \(10x + 4\). The result is the sum \(g(-2) + 3g(6)\), not the value of \(g(-2)\) by itself.
      - text: '\(26\)'
        correct: true
      - text: '\(42\)'
        mistake: |-
          This multiplies only the slope term of \(g(4 - x)\) by 3, giving \(12m + 2b = 4\) and \(b = 32\). The 3 also multiplies \(b\).
    check: 'outputAtSix = (10*(-2) + 4 - answer)/3; outputAtSix + 3*answer == 10*6 + 4'
    rationale: |-
      Let \(g(x) = mx + b\). Then \(g(4 - x) = 4m - mx + b\), and the sum \(g(x) + 3g(4 - x)\) simplifies to
      \[-2mx + 12m + 4b\]
      This equals \(10x + 4\) for every \(x\), so the coefficients of \(x\) must match and the constant terms must match.
      \[-2m = 10\]
      \[12m + 4b = 4\]
      The first equation gives \(m = -5\). Substituting that slope into the second gives \(b = 16\). Now the function is known, so evaluate it.
      \[g(-2) = -5(-2) + 16 = 26\]

  - id: lfn-072
    difficulty: easy
    topic: linear-context-table
    context: true
    figure: {kind: table, columns: ['Hours of labor', 'Total charge'], rows: [[1, '$75'], [2, '$110'], [3, '$145']]}
    stem: |-
      A watch repair shop charges an inspection fee plus a constant amount for each hour of labor. The table shows the total charges for three repairs. How much does the shop charge for each hour of labor?
    choices:
      - text: '$35'
        correct: true
      - text: '$40'
        mistake: |-
          This is the inspection fee, the part of the $75 total that remains after paying for 1 hour. It is charged once, not for each hour.
      - text: '$55'
        mistake: |-
          This divides $110 by 2 hours. That total includes the inspection fee, so the quotient is greater than the true hourly charge.
      - text: '$75'
        mistake: |-
          This is the total charge for a 1-hour repair. It combines the inspection fee with the charge for one hour of labor.
    check: 'answer == (145 - 75)/(3 - 1)'
    rationale: |-
      The inspection fee is the same for every repair, so any difference between two totals comes from labor alone. Compare rows that are 1 hour apart.
      \[110 - 75 = 35\]
      \[145 - 110 = 35\]
      Each additional hour adds $35 to the total, so that is the hourly charge. When a total includes a fixed fee, subtract two totals to find the rate.

  - id: lfn-073
    difficulty: medium
    topic: linear-context-table
    context: true
    figure: {kind: table, columns: ['Floor area (square feet)', 'Price (dollars)'], rows: [[40, '2,250'], [64, '3,090'], [100, '4,350']]}
    stem: |-
      A carpenter’s price for building a treehouse consists of a fixed design fee and a constant charge per square foot of floor area. Prices for treehouses of three sizes are shown. What is the design fee, in dollars?
    answers: ['850']
    check: '(2250 - answer)/40 == (4350 - answer)/100'
    rationale: |-
      First find the charge per square foot. The design fee cancels when you subtract two prices, so divide the change in price by the change in floor area.
      \[\frac{3{,}090 - 2{,}250}{64 - 40} = 35\]
      At $35 per square foot, the floor area of the smallest treehouse accounts for $1,400 of its price. The rest is the design fee.
      \[2{,}250 - 35(40) = 850\]
      The last row confirms it: \(850 + 35(100) = 4{,}350\).

  - id: lfn-074
    difficulty: medium
    topic: linear-context-table
    context: true
    figure: {kind: table, columns: ['Rolls in order', 'Cost of order'], rows: [[40, '$430'], [100, '$850'], [160, '$1,270']]}
    stem: |-
      A turf supplier charges the same price for each roll of turf and adds a fixed delivery fee to each order, as reflected in the table. To repair its field, a soccer club buys a total of 300 rolls in two separate orders. What is the combined cost of the two orders?
    choices:
      - text: '$2,250'
        mistake: |-
          This is the cost of 300 rolls in a single order. The club places two orders, so it pays the $150 delivery fee twice.
      - text: '$2,400'
        correct: true
      - text: '$2,550'
        mistake: |-
          This triples the cost of a 100-roll order. Doing so also triples the delivery fee, but the club pays for only two deliveries.
      - text: '$3,225'
        mistake: |-
          This uses $430 divided by 40, or $10.75, as the price per roll. The $430 includes a delivery fee, so the price per roll is lower.
    check: 'r = (1270 - 430)/(160 - 40); fee = 850 - 100*r; answer == 300*r + 2*fee'
    rationale: |-
      Separate the cost into its two parts. The price per roll is the change in cost divided by the change in the number of rolls.
      \[\frac{850 - 430}{100 - 40} = 7\]
      The delivery fee is what remains of any total after the rolls are paid for.
      \[430 - 7(40) = 150\]
      However the rolls are split between the orders, the club pays for 300 rolls and two deliveries.
      \[7(300) + 2(150) = 2{,}400\]

  - id: lfn-075
    difficulty: medium
    topic: output-change-conversion
    context: true
    stem: |-
      \[d(x) = 2.4x + 9\]
      The function \(d\) gives the depth, in centimeters, of the sand in a long jump pit after a crew has added \(x\) metric tons of sand. How many metric tons of sand must the crew add to increase the depth by 18 centimeters?
    choices:
      - text: '3.75'
        mistake: |-
          This solves \(2.4x + 9 = 18\), which brings the depth to 18 centimeters. The depth must increase by 18 centimeters, from 9 to 27.
      - text: '7.5'
        correct: true
      - text: '11.25'
        mistake: |-
          This divides the final depth, 27 centimeters, by 2.4. The first 9 centimeters are already in the pit and require no added sand.
      - text: '43.2'
        mistake: |-
          This multiplies 18 by 2.4. The rate is in centimeters per metric ton, so converting centimeters to metric tons requires dividing by it.
    check: '(2.4*answer + 9) - (2.4*0 + 9) == 18'
    rationale: |-
      A change in the output of a linear function depends only on the slope. Here the slope shows that each metric ton of sand adds 2.4 centimeters of depth. The starting depth of 9 centimeters has no effect on the size of the increase.
      \[2.4x = 18\]
      \[x = 7.5\]
      The crew must add 7.5 metric tons. Notice the wording: increasing “by” an amount is different from increasing “to” it.
