subskill: Nonlinear equations and systems
questions:
  - id: nle-026
    difficulty: easy
    topic: rearrange-simple-formula
    context: true
    stem: |-
      \[c = \frac{12r}{s}\]
      A marathon organizer uses the given formula to find the number of cups, \(c\), to stock at each of \(s\) water stations for a race with \(r\) runners. Which equation gives the number of runners in terms of \(c\) and \(s\)?
    choices:
      - text: '\(r = \frac{c}{12s}\)'
        mistake: |-
          This divides by both 12 and \(s\). The formula already divides by \(s\), so that step has to be undone by multiplying by \(s\).
      - text: '\(r = \frac{12c}{s}\)'
        mistake: |-
          This just swaps \(r\) and \(c\) in the formula. Isolating \(r\) means reversing each operation: multiply by \(s\), and then divide by 12.
      - text: '\(r = \frac{cs}{12}\)'
        correct: true
      - text: '\(r = 12cs\)'
        mistake: |-
          This correctly reaches \(cs = 12r\) but then multiplies by 12. Because 12 multiplies \(r\), both sides must be divided by 12.
    check: '12*answer/s == c'
    rationale: |-
      The number of runners is \(r\), so isolate \(r\). Start by multiplying both sides by \(s\) to clear the fraction.
      \[cs = 12r\]
      Now \(r\) is only multiplied by 12, so divide both sides by 12.
      \[r = \frac{cs}{12}\]
      This makes sense: \(cs\) is the total number of cups, and the formula allows 12 cups for each runner.

  - id: nle-027
    difficulty: medium
    topic: rearrange-simple-formula
    context: true
    stem: |-
      A soup kitchen makes \(g\) gallons of soup, sets aside \(d\) gallons for delivery, and divides the rest into \(n\) servings of \(f\) fluid ounces each. These quantities are related by the equation \(n = \frac{128(g - d)}{f}\). Which of the following represents \(g\) in terms of \(d\), \(f\), and \(n\)?
    choices:
      - text: '\(g = \frac{nf + d}{128}\)'
        mistake: |-
          This adds \(d\) before dividing, as if \(128(g - d)\) were \(128g - d\). The 128 multiplies both terms in the parentheses, so divide by it first.
      - text: '\(g = \frac{128n}{f} + d\)'
        mistake: |-
          This applies the factor \(\frac{128}{f}\) to \(n\) unchanged. To remove that factor from the right side, multiply both sides by its reciprocal, \(\frac{f}{128}\).
      - text: '\(g = \frac{nf}{128} - d\)'
        mistake: |-
          This isolates \(g - d\) correctly but then subtracts \(d\). The delivered soup is part of the total made, so \(d\) has to be added back.
      - text: '\(g = \frac{nf}{128} + d\)'
        correct: true
    check: '128*(answer - d)/f == n'
    rationale: |-
      Undo the operations on \(g\) in reverse order, working from the outside in. First multiply both sides by \(f\).
      \[nf = 128(g - d)\]
      The 128 multiplies the entire difference, so divide by it before separating the terms in parentheses.
      \[\frac{nf}{128} = g - d\]
      Finally, add \(d\) to both sides. The total made is the gallons served plus the gallons delivered.
      \[g = \frac{nf}{128} + d\]

  - id: nle-028
    difficulty: medium
    topic: rearrange-reciprocal-formula
    context: true
    stem: |-
      \[T = 2\pi\sqrt{\frac{L}{g}}\]
      A load hangs from a tower crane on a cable that is \(L\) meters long. The given equation models the time \(T\), in seconds, that the load takes to swing back and forth once, where \(g\) is a positive constant. Which equation correctly expresses the cable’s length in terms of \(T\) and \(g\)?
    choices:
      - text: '\(L = \frac{gT^2}{2\pi}\)'
        mistake: |-
          This squares \(T\) but not \(2\pi\). Squaring one side of an equation squares every factor on that side, so \(2\pi\) becomes \(4\pi^2\).
      - text: '\(L = \frac{gT^2}{4\pi^2}\)'
        correct: true
      - text: '\(L = \frac{T^2}{4\pi^2 g}\)'
        mistake: |-
          This squares correctly but then divides by \(g\). Since \(L\) is already divided by \(g\), the last step is to multiply both sides by \(g\).
      - text: '\(L = \frac{g^2T^2}{4\pi^2}\)'
        mistake: |-
          This multiplies by \(g\) before squaring, as if only \(L\) were under the radical. Because \(g\) is under the radical too, squaring leaves \(g\), not \(g^2\).
    check: '2*pi*sqrt(answer/g) == T'
    rationale: |-
      The cable’s length, \(L\), is under a radical, so isolate the radical first by dividing both sides by \(2\pi\).
      \[\frac{T}{2\pi} = \sqrt{\frac{L}{g}}\]
      Square both sides. On the left, the numerator and every factor of the denominator are squared; on the right, the radical simply disappears.
      \[\frac{T^2}{4\pi^2} = \frac{L}{g}\]
      Multiply both sides by \(g\) to finish.
      \[L = \frac{gT^2}{4\pi^2}\]

  - id: nle-029
    difficulty: hard
    topic: rearrange-reciprocal-formula
    context: true
    stem: |-
      \[v = \frac{12}{\frac{6}{a} + \frac{6}{b} + t}\]
      A streetcar travels the length of a 6-mile line at an average speed of \(a\) miles per hour, waits \(t\) hours, and returns at an average speed of \(b\) miles per hour. The given equation represents its average speed \(v\), in miles per hour, for the entire trip, including the wait. Which expression is equal to \(b\)?
    choices:
      - text: '\(\frac{6av}{12a - 6v - t}\)'
        mistake: |-
          This rewrites the two fractions over the common denominator \(av\) but leaves \(t\) unchanged. Over that denominator, \(t\) needs the numerator \(atv\).
      - text: '\(\frac{6av}{12a - 6v + atv}\)'
        mistake: |-
          This subtracts \(\frac{6}{a} + t\) without distributing the minus sign to \(t\). Both the outbound time and the wait must be subtracted from the total time.
      - text: '\(\frac{6av}{12a - 6v - atv}\)'
        correct: true
      - text: '\(\frac{av}{12a - 6v - atv}\)'
        mistake: |-
          This takes the reciprocal of both sides but treats \(\frac{6}{b}\) as \(\frac{1}{b}\). The expression equals \(\frac{b}{6}\), so it still has to be multiplied by 6.
    check: '12/(6/a + 6/answer + t) == v'
    rationale: |-
      Multiply both sides by the entire denominator and divide by \(v\). Each side now represents the total time.
      \[\frac{6}{a} + \frac{6}{b} + t = \frac{12}{v}\]
      Isolate the term that contains \(b\).
      \[\frac{6}{b} = \frac{12}{v} - \frac{6}{a} - t\]
      You can’t take reciprocals term by term, so first combine the right side over the common denominator \(av\).
      \[\frac{6}{b} = \frac{12a - 6v - atv}{av}\]
      Now take the reciprocal of each side and multiply by 6.
      \[b = \frac{6av}{12a - 6v - atv}\]

  - id: nle-030
    difficulty: hard
    topic: rearrange-reciprocal-formula
    context: true
    stem: |-
      \[q = 6\sqrt{\frac{p - m}{p + 3m}}\]
      An engineer at a desalination plant uses the given equation to model the flow rate \(q\), in liters per minute, through a filter. In the model, \(p\) is the applied pressure and \(m\) is the minimum operating pressure, both in megapascals, and \(p > m > 0\). Which equation gives the applied pressure in terms of \(m\) and \(q\)?
    choices:
      - text: '\(p = \frac{3m(q^2 + 12)}{36 - q^2}\)'
        correct: true
      - text: '\(p = \frac{3m(q^2 + 12)}{q^2 - 36}\)'
        mistake: |-
          This collects the \(p\)-terms as \(p(q^2 - 36)\) but doesn’t change the signs of the \(m\)-terms moved to the other side. The result would be a negative pressure.
      - text: '\(p = \frac{3m(12 - q^2)}{36 - q^2}\)'
        mistake: |-
          This gives \(3mq^2\) a minus sign when the \(m\)-terms are collected. That term stays on its own side while \(36m\) is added to it, so both are positive.
      - text: '\(p = \frac{3m(q^2 + 2)}{6 - q^2}\)'
        mistake: |-
          This squares \(q\) and the radical but not the coefficient 6. Squaring the right side squares each of its factors, so the 6 becomes 36.
    check: 'm0 = 2; p0 = 7; q0 = 6*sqrt((p0 - m0)/(p0 + 3*m0)); valueAt({m: m0, q: q0}) == p0 and valueAt({m: 3, q: 6*sqrt((5 - 3)/(5 + 3*3))}) == 5'
    rationale: |-
      Square both sides, including the 6, and then multiply by the denominator.
      \[q^2(p + 3m) = 36(p - m)\]
      The applied pressure \(p\) appears twice. Distribute, and gather the terms containing \(p\) on one side and all other terms on the other side.
      \[3mq^2 + 36m = 36p - pq^2\]
      Factor each side so that \(p\) appears only once.
      \[3m(q^2 + 12) = p(36 - q^2)\]
      Divide by the factor that multiplies \(p\).
      \[p = \frac{3m(q^2 + 12)}{36 - q^2}\]

  - id: nle-031
    difficulty: easy
    topic: absolute-value-solutions
    stem: |-
      \[|x - 7| = 12\]
      One solution to the given equation is 19. What is the other solution?
    choices:
      - text: '\(-19\)'
        mistake: |-
          This assumes that the solutions are opposites. It is the values of \(x - 7\) that are opposites; substituting \(-19\) gives an absolute value of 26.
      - text: '\(-12\)'
        mistake: |-
          This is the value of the whole expression \(x - 7\) in the negative case. You still need to add 7 to find \(x\).
      - text: '\(-5\)'
        correct: true
      - text: '\(5\)'
        mistake: |-
          This solves \(x + 7 = 12\), as though the bars turned the minus sign into a plus sign. Substituting 5 gives an absolute value of only 2.
    check: 'abs(answer - 7) == 12 and answer != 19'
    rationale: |-
      An absolute value equals 12 when the expression inside the bars is either 12 or \(-12\). The first case gives the solution you were told about, so use the second.
      \[x - 7 = -12\]
      Add 7 to both sides.
      \[x = -5\]
      On a number line, the solutions \(-5\) and 19 are each 12 units away from 7.

  - id: nle-032
    difficulty: easy
    topic: absolute-value-solutions
    context: true
    stem: |-
      A researcher measured the salinity of two samples of ocean water. The two salinities, in parts per thousand, are the solutions to the equation \(|s - 35| = 1.4\). What is the lower of the two salinities, in parts per thousand?
    answers: ['33.6']
    check: 'abs(answer - 35) == 1.4 and answer < 35'
    rationale: |-
      The equation says that each salinity differs from 35 by exactly 1.4, so one is above 35 and the other is below it. Write an equation for each case.
      \[s - 35 = 1.4\]
      \[s - 35 = -1.4\]
      Adding 35 to both sides of each equation gives 36.4 and 33.6. The lower salinity is 33.6 parts per thousand.

  - id: nle-033
    difficulty: medium
    topic: absolute-value-solutions
    stem: |-
      What is the sum of all values of \(x\) for which \(3|2x + 5| - 4 = 29\)?
    choices:
      - text: '\(-10\)'
        mistake: |-
          This adds 6 and \(-16\), which are the two values of \(2x\). Each must be divided by 2 to give a value of \(x\).
      - text: '\(-5\)'
        correct: true
      - text: '\(0\)'
        mistake: |-
          This finds the solution 3 and assumes that the other is \(-3\). The two values of \(2x + 5\) are opposites, but the two values of \(x\) are not.
      - text: '\(3\)'
        mistake: |-
          This solves only \(2x + 5 = 11\). The expression inside the bars can also equal \(-11\), which gives a second solution to include in the sum.
    check: 'distance = (29 + 4)/3; answer == (distance - 5)/2 + (-distance - 5)/2'
    rationale: |-
      Isolate the absolute value before splitting into cases. Add 4 to both sides, and then divide by 3.
      \[|2x + 5| = 11\]
      The expression inside the bars can equal 11 or \(-11\). Subtract 5 in each case.
      \[2x = 6 \quad\text{or}\quad 2x = -16\]
      So the solutions are 3 and \(-8\), and their sum is \(-5\).
      Calculator: graph \(y = 3|2x + 5| - 4\) and \(y = 29\), and add the \(x\)-coordinates of the two intersection points.

  - id: nle-034
    difficulty: hard
    topic: absolute-value-solution-count
    stem: |-
      \[k|x - 8| + 28 = 7|x - 8| + k^2 - 3k\]
      The given equation, where \(k\) is a constant, is true for exactly one value of \(x\). What is the value of \(k\)?
    answers: ['-4']
    check: 'answer - 7 != 0 and (answer^2 - 3*answer - 28)/(answer - 7) == 0'
    rationale: |-
      Treat \(|x - 8|\) as a single quantity. Collect it on the left and the constants on the right, and then factor.
      \[(k - 7)|x - 8| = k^2 - 3k - 28\]
      \[(k - 7)|x - 8| = (k - 7)(k + 4)\]
      If \(k = 7\), both sides are zero for every \(x\), so there are infinitely many solutions. For any other \(k\), you can divide by \(k - 7\).
      \[|x - 8| = k + 4\]
      This has two solutions if the right side is positive and none if it is negative. It has exactly one only when \(k + 4 = 0\), so \(k = -4\).

  - id: nle-035
    difficulty: hard
    topic: absolute-value-solution-count
    stem: |-
      \[|3x - 12| + 2 = mx\]
      Which of the following describes all values of the constant \(m\) for which the given equation has exactly two solutions?
    choices:
      - text: '\(-3 < m < 3\)'
        mistake: |-
          This compares only the slopes. A line through the origin with a slope such as 0 passes below the vertex \((4, 2)\) and never meets the V.
      - text: '\(0 < m < \frac{1}{2}\)'
        mistake: |-
          This takes the wrong side of the boundary \(m = \frac{1}{2}\). Lines with these slopes pass below the vertex \((4, 2)\), so the equation has no solutions.
      - text: '\(\frac{1}{2} < m < 3\)'
        correct: true
      - text: '\(m > \frac{1}{2}\)'
        mistake: |-
          These lines all pass above the vertex, but one with a slope of 3 or more never meets the right branch, so it gives only one solution.
    check: 'hasTwoRoots(m) = m != 3 and m != -3 and (12 - 2)/(3 - m) > 4 and (12 + 2)/(3 + m) < 4; satisfies({m: 0.25}) == hasTwoRoots(0.25) and satisfies({m: 1}) == hasTwoRoots(1) and satisfies({m: 2.9}) == hasTwoRoots(2.9) and satisfies({m: 4}) == hasTwoRoots(4) and satisfies({m: -1}) == hasTwoRoots(-1)'
    rationale: |-
      Picture each side as a graph. The left side is a V with vertex \((4, 2)\) and branches of slope \(-3\) and 3. The right side is a line through the origin with slope \(m\). Two solutions means that the line crosses both branches.
      For that, the line must pass above the vertex.
      \[4m > 2\]
      \[m > \frac{1}{2}\]
      It must also be less steep than the right branch, or that branch will stay below it forever. So \(m < 3\).
      \[\frac{1}{2} < m < 3\]
      Calculator: graph both sides with a slider for \(m\), and zoom out to count intersections.

  - id: nle-036
    difficulty: hard
    topic: absolute-value-solution-count
    stem: |-
      Exactly three distinct real numbers \(x\) satisfy \(|2x^2 - 12x + c| = 7\), where \(c\) is a constant. What is the value of \(c\)?
    choices:
      - text: '\(11\)'
        correct: true
      - text: '\(18\)'
        mistake: |-
          This gives the quadratic inside the bars a minimum of 0. It then equals 7 twice but never equals \(-7\), so there are only two solutions.
      - text: '\(20\)'
        mistake: |-
          This drops the coefficient 2 when substituting \(x = 3\), getting \(c - 27\) for the minimum. The squared term contributes 18, so the minimum is \(c - 18\).
      - text: '\(25\)'
        mistake: |-
          This sets the quadratic’s minimum equal to 7 instead of \(-7\). It then equals 7 once and never equals \(-7\), so there is only one solution.
    check: '(1 + sign(12^2 - 4*2*(answer - 7))) + (1 + sign(12^2 - 4*2*(answer + 7))) == 3'
    rationale: |-
      The expression inside the bars must equal 7 or \(-7\). So the parabola \(y = 2x^2 - 12x + c\) must meet the lines \(y = 7\) and \(y = -7\) three times in all.
      The parabola opens upward, so this happens only when its vertex lies on the lower line and both sides then cross the upper line. Complete the square to find the vertex.
      \[y = 2(x - 3)^2 + c - 18\]
      Set the minimum value equal to \(-7\).
      \[c - 18 = -7\]
      So \(c = 11\), and the three solutions are 3 and \(3 \pm \sqrt{7}\).
      Calculator: graph \(y = |2x^2 - 12x + c|\) and \(y = 7\), and move the slider for \(c\) until the middle peak just touches the line.

  - id: nle-037
    difficulty: easy
    topic: substitute-into-parabola
    stem: |-
      \[x = -4\]
      \[y = x^2 + 9\]
      In the \(xy\)-plane, what is the \(y\)-coordinate of the point where the graphs of the given equations meet?
    choices:
      - text: '\(-7\)'
        mistake: |-
          This treats the square of \(-4\) as \(-16\). A negative number times itself is positive, so use parentheses when you substitute: \((-4)^2 = 16\).
      - text: '\(1\)'
        mistake: |-
          This doubles \(-4\) instead of squaring it, getting \(-8 + 9\). The exponent 2 means that the number is multiplied by itself.
      - text: '\(5\)'
        mistake: |-
          This adds \(-4\) and 9 without applying the exponent. The second equation squares the value of \(x\) before the 9 is added.
      - text: '\(25\)'
        correct: true
    check: 'x = -4; answer == x^2 + 9'
    rationale: |-
      The point where the graphs meet satisfies both equations. The first equation already gives its \(x\)-coordinate, so substitute \(-4\) into the second equation. Keep the number in parentheses so that the negative sign is squared too.
      \[y = (-4)^2 + 9\]
      \[y = 16 + 9 = 25\]
      The graphs meet at \((-4, 25)\), so the \(y\)-coordinate is 25.

  - id: nle-038
    difficulty: easy
    topic: substitute-into-parabola
    stem: |-
      \[y = 2x^2\]
      \[y = 50\]
      Which ordered pair \((x, y)\) satisfies both of the given equations?
    choices:
      - text: '\((5, 50)\)'
        correct: true
      - text: '\((10, 50)\)'
        mistake: |-
          This multiplies 50 by 2 and then takes the square root of 100. To undo the coefficient 2, divide by it, which leaves \(x^2 = 25\).
      - text: '\((25, 50)\)'
        mistake: |-
          This divides 50 by 2 and stops. The result, 25, is the value of \(x^2\), so a square root is still needed to find \(x\).
      - text: '\((50, 5)\)'
        mistake: |-
          This has the right numbers in the wrong order. The second equation says that \(y\) is 50, and \(y\) is the second number in an ordered pair.
    check: 'answer[2] == 2*answer[1]^2 and answer[2] == 50'
    rationale: |-
      The second equation fixes the value of \(y\), so replace \(y\) with 50 in the first equation.
      \[50 = 2x^2\]
      Divide both sides by 2 to isolate the square.
      \[25 = x^2\]
      So \(x\) is 5 or \(-5\), and the system has two solutions, \((5, 50)\) and \((-5, 50)\). Only the first of these is listed.

  - id: nle-039
    difficulty: medium
    topic: substitute-into-parabola
    stem: |-
      \[2y + 13 = 3\]
      \[x^2 + 8x = y - 7\]
      If \((x, y)\) is a solution to the given system of equations, what is one possible value of \(xy\)?
    answers: ['10', '30']
    check: 'y = (3 - 13)/2; x = answer/y; x^2 + 8*x == y - 7'
    rationale: |-
      The first equation contains only \(y\), so solve it first: \(2y = -10\), which gives \(y = -5\). Substitute this value into the second equation.
      \[x^2 + 8x = -12\]
      Add 12 to both sides so that one side is zero, and then factor.
      \[(x + 2)(x + 6) = 0\]
      The solutions to the system are \((-2, -5)\) and \((-6, -5)\). The question asks for the product of the coordinates, so either 10 or 30 is correct.

  - id: nle-040
    difficulty: medium
    topic: quadratic-radical-form
    stem: |-
      The number \(5 + \sqrt{n}\), where \(n\) is a positive integer, is a solution to the equation \(x^2 - 10x + 6 = 0\). What is the value of \(n\)?
    answers: ['19']
    check: 'x = 5 + sqrt(answer); abs(x^2 - 10*x + 6) < 1e-9'
    rationale: |-
      Completing the square leads directly to a solution of this form. Move the constant to the right side.
      \[x^2 - 10x = -6\]
      Half of \(-10\) is \(-5\), and its square is 25, so add 25 to both sides.
      \[(x - 5)^2 = 19\]
      Take square roots and add 5.
      \[x = 5 \pm \sqrt{19}\]
      Comparing the greater solution with \(5 + \sqrt{n}\) shows that \(n = 19\).

  - id: nle-041
    difficulty: medium
    topic: quadratic-radical-form
    stem: |-
      \[2x^2 + 7x = 3\]
      The negative solution to the given equation can be written as \(\frac{-7 - \sqrt{d}}{4}\). What is the value of \(d\)?
    choices:
      - text: '\(25\)'
        mistake: |-
          This uses \(c = 3\) and computes \(49 - 24\). The equation must be set equal to zero first, which makes the constant term \(-3\).
      - text: '\(55\)'
        mistake: |-
          This computes \(b^2 - ac\), or \(49 + 6\). The expression under the radical in the quadratic formula is \(b^2 - 4ac\), with a factor of 4.
      - text: '\(61\)'
        mistake: |-
          This computes \(49 - 4(-3)\), leaving out the leading coefficient. Because \(a = 2\), the product \(4ac\) is \(-24\) rather than \(-12\).
      - text: '\(73\)'
        correct: true
    check: 'x = (-7 - sqrt(answer))/4; 2*x^2 + 7*x == 3'
    rationale: |-
      The quadratic formula applies when one side of the equation is zero, so subtract 3 first.
      \[2x^2 + 7x - 3 = 0\]
      Now substitute \(a = 2\), \(b = 7\), and \(c = -3\).
      \[x = \frac{-7 \pm \sqrt{7^2 - 4(2)(-3)}}{2(2)}\]
      \[x = \frac{-7 \pm \sqrt{73}}{4}\]
      The \(-7\) and the denominator 4 already match the form in the question, so \(d\) is the number under the radical, 73.

  - id: nle-042
    difficulty: hard
    topic: quadratic-radical-form
    stem: |-
      \[ax^2 - 60x + 3k = 0\]
      In the given equation, \(a\) and \(k\) are positive constants. The solutions to the equation are \(\frac{5 + \sqrt{k}}{3}\) and \(\frac{5 - \sqrt{k}}{3}\). What is the value of \(k\)?
    choices:
      - text: '\(\frac{25}{4}\)'
        mistake: |-
          This matches the constant term of \(9x^2 - 30x + 25 - k\) with \(3k\). That expression must be doubled first so that its middle term is \(-60x\).
      - text: '\(10\)'
        correct: true
      - text: '\(18\)'
        mistake: |-
          This is the value of \(a\), which comes from matching the \(x\)-terms. You still need to match the constant terms to find \(k\).
      - text: '\(50\)'
        mistake: |-
          This uses \(25 + k\) in place of \(25 - k\) and solves \(50 + 2k = 3k\). Moving \(k\) to the left side of the equation makes it negative.
    check: 'r = (5 + sqrt(answer))/3; s = (5 - sqrt(answer))/3; a = 60/(r + s); a*r*s == 3*answer'
    rationale: |-
      The given solutions may have been simplified, so you can’t assume that the denominator 3 equals \(2a\). Instead, work backward from the solutions to an equation. Multiply by 3, subtract 5, and square.
      \[3x - 5 = \pm\sqrt{k}\]
      \[9x^2 - 30x + 25 - k = 0\]
      The given equation has the middle term \(-60x\), so double every term to match it.
      \[18x^2 - 60x + 50 - 2k = 0\]
      Now the constant terms must be equal as well.
      \[50 - 2k = 3k\]
      So \(k = 10\).

  - id: nle-043
    difficulty: medium
    topic: rational-excluded-root
    stem: |-
      \[\frac{x^2 - 3x}{x - 7} = \frac{28}{x - 7}\]
      Which value of \(x\) makes the given equation true?
    choices:
      - text: '\(-7\)'
        mistake: |-
          This comes from factoring the quadratic as \((x + 7)(x - 4)\). That product has the middle term \(3x\), but the equation needs \(-3x\).
      - text: '\(-4\)'
        correct: true
      - text: '\(4\)'
        mistake: |-
          This reads the factor \(x + 4\) as giving the solution 4. That factor is zero at \(-4\); substituting 4 makes the left numerator 4, not 28.
      - text: '\(7\)'
        mistake: |-
          This value makes the numerators equal, but it also makes both denominators zero. Division by zero is undefined, so it can’t be a solution.
    check: 'answer != 7 and (answer^2 - 3*answer)/(answer - 7) == 28/(answer - 7)'
    rationale: |-
      Before solving, note that \(x\) can’t be 7, since that would make the denominators zero. For any other value, fractions with the same denominator are equal when their numerators are equal.
      \[x^2 - 3x = 28\]
      Subtract 28 from both sides and factor.
      \[(x - 7)(x + 4) = 0\]
      This gives 7 and \(-4\). Because 7 was ruled out at the start, the only solution is \(-4\).
      Calculator: enter the equation as given, with each numerator and denominator in parentheses. The only solution shown is \(-4\).

  - id: nle-044
    difficulty: hard
    topic: rational-excluded-root
    stem: |-
      \[\frac{x}{x - 3} + \frac{5}{x + 1} = \frac{k}{x^2 - 2x - 3}\]
      For a certain positive value of the constant \(k\), the given equation has exactly one real solution. What is that solution?
    answers: ['-9']
    check: 'k = max(3*(3 + 1) + 5*(3 - 3), -1*(-1 + 1) + 5*(-1 - 3)); k > 0 and answer/(answer - 3) + 5/(answer + 1) == k/(answer^2 - 2*answer - 3)'
    rationale: |-
      The denominator on the right is \((x - 3)(x + 1)\), so \(x\) can’t be 3 or \(-1\). Multiply both sides by that product.
      \[x(x + 1) + 5(x - 3) = k\]
      \[x^2 + 6x - 15 = k\]
      A discriminant of zero would require \(k = -24\), which isn’t positive. So the quadratic has two roots, and one of them must be an excluded value. Substituting \(x = -1\) gives \(k = -20\), while \(x = 3\) gives \(k = 12\). Only 12 is positive.
      \[x^2 + 6x - 27 = 0\]
      \[(x - 3)(x + 9) = 0\]
      With 3 excluded, the one solution is \(-9\).

  - id: nle-045
    difficulty: hard
    topic: rational-excluded-root
    stem: |-
      \[\frac{x}{x - a} + \frac{3a}{x + a} = \frac{2a^2}{x^2 - a^2}\]
      In the given equation, \(a\) is a positive constant. If the sum of all real values of \(x\) that satisfy the equation is \(-60\), what is the value of \(a\)?
    choices:
      - text: '\(12\)'
        correct: true
      - text: '\(15\)'
        mistake: |-
          This adds both roots of the quadratic, \(-5a\) and \(a\), to get \(-4a = -60\). The root \(a\) makes two denominators zero, so it doesn’t belong in the sum.
      - text: '\(20\)'
        mistake: |-
          This expands \(x(x + a)\) as \(x^2 + a\), which leaves the middle term \(3ax\), and then sets the sum of the roots, \(-3a\), equal to \(-60\).
      - text: '\(60\)'
        mistake: |-
          This multiplies each numerator on the left by its own denominator, which leads to \(x = -a\). Each must be multiplied by the other denominator, and \(-a\) is an excluded value anyway.
    check: 'a = answer; b = a + 3*a; c = -3*a^2 - 2*a^2; d = sqrt(b^2 - 4*c); r = (-b + d)/2; s = (-b - d)/2; (r^2 == a^2 ? 0 : r) + (s^2 == a^2 ? 0 : s) == -60'
    rationale: |-
      Since \(x^2 - a^2 = (x - a)(x + a)\), the values \(a\) and \(-a\) are excluded. Multiply both sides by this common denominator.
      \[x(x + a) + 3a(x - a) = 2a^2\]
      Collect the terms on one side and factor.
      \[x^2 + 4ax - 5a^2 = 0\]
      \[(x + 5a)(x - a) = 0\]
      The root \(a\) is excluded, so \(-5a\) is the only solution, and it makes up the entire sum.
      \[-5a = -60\]
      So \(a = 12\). Using the shortcut for the sum of a quadratic’s roots would have counted the excluded value.

  - id: nle-046
    difficulty: easy
    topic: count-quadratic-solutions
    stem: |-
      How many distinct real solutions does the equation \((x + 8)^2 = -9\) have?
    choices:
      - text: 'Exactly one'
        mistake: |-
          This takes the square root of \(-9\) to be \(-3\) and gets \(x = -11\). But the square of \(-3\) is positive 9, so that value fails.
      - text: 'Exactly two'
        mistake: |-
          This overlooks the negative sign on the right side. There would be two solutions if the square equaled 9, but no real square equals \(-9\).
      - text: 'Infinitely many'
        mistake: |-
          This confuses an equation that is never true with one that is always true. Any real number can be substituted for \(x\), but none makes the sides equal.
      - text: 'Zero'
        correct: true
    rationale: |-
      Look at the two sides before doing any algebra. The left side is a square, and the square of a real number is always positive or zero.
      \[(x + 8)^2 \ge 0\]
      The right side, \(-9\), is negative. No real value of \(x\) can make the two sides equal, so the equation has zero real solutions.

  - id: nle-047
    difficulty: medium
    topic: count-quadratic-solutions
    context: true
    stem: |-
      \[h = -16t^2 + 24t + 7\]
      The given equation models the height \(h\), in feet, of a volleyball \(t\) seconds after it is served. According to the model, at how many different times between the serve and the moment the ball lands is the ball at a height of 16 feet?
    choices:
      - text: 'Zero'
        mistake: |-
          This reads a discriminant of zero as meaning zero solutions. It takes a negative discriminant to rule out real solutions; a discriminant of zero gives one.
      - text: 'Exactly one'
        correct: true
      - text: 'Exactly two'
        mistake: |-
          This assumes that the ball passes 16 feet going up and again coming down. Here 16 feet is the very top of its path, so it is reached just once.
      - text: 'More than two'
        mistake: |-
          This supposes that the ball stays at its peak for a while. In the model its height is always changing, and a quadratic equation has at most two solutions.
    rationale: |-
      Substitute 16 for \(h\), and then subtract 16 so that one side is zero.
      \[-16t^2 + 24t - 9 = 0\]
      The discriminant tells you how many real solutions this equation has.
      \[24^2 - 4(-16)(-9) = 0\]
      A discriminant of zero means exactly one solution. It is \(t = 0.75\), the moment when the ball is at its highest point.
      Calculator: graph \(y = -16x^2 + 24x + 7\) and \(y = 16\). The line touches the parabola only at the vertex.

  - id: nle-048
    difficulty: medium
    topic: count-quadratic-solutions
    stem: |-
      Which of the following equations has two distinct real solutions?
      I. \(2x^2 + 3x = 4\)
      II. \(5x^2 + 4 = 9x\)
    choices:
      - text: 'I only'
        mistake: |-
          This can come from reading the discriminant of equation II, which is 1, as the number of solutions. Any positive discriminant, however small, means two solutions.
      - text: 'II only'
        mistake: |-
          This uses \(c = 4\) in equation I and gets a discriminant of \(-23\). Moving the 4 to the left side makes \(c = -4\) and the discriminant positive.
      - text: 'I and II'
        correct: true
      - text: 'Neither I nor II'
        mistake: |-
          This takes \(a\), \(b\), and \(c\) in the order the numbers appear, which makes both discriminants negative. Each equation must first be rewritten with zero on one side.
    rationale: |-
      A quadratic equation has two distinct real solutions when \(b^2 - 4ac\) is positive. Put each equation in standard form before reading its coefficients. Equation I becomes \(2x^2 + 3x - 4 = 0\).
      \[3^2 - 4(2)(-4) = 41\]
      Equation II becomes \(5x^2 - 9x + 4 = 0\).
      \[(-9)^2 - 4(5)(4) = 1\]
      Both discriminants are positive, so each equation has two distinct real solutions. Only the sign of the discriminant matters, not its size.
      Calculator: enter each equation as given. Two solutions appear for each.

  - id: nle-049
    difficulty: hard
    topic: substitution-quadratic-structure
    stem: |-
      \[(3x - k)^2 + 7(k - 3x) = 18\]
      The product of the solutions to the given equation is 14, and \(k\) is a positive constant. What is the sum of the solutions?
    answers: ['25/3']
    check: 'k = (9*answer - 3*7)/6; d = sqrt(answer^2 - 4*14); r = (answer + d)/2; s = (answer - d)/2; k > 0 and (3*r - k)^2 + 7*(k - 3*r) == 18 and (3*s - k)^2 + 7*(k - 3*s) == 18'
    rationale: |-
      The expression \(k - 3x\) is the opposite of \(3x - k\). Let \(u = 3x - k\), and the equation becomes a simple quadratic.
      \[u^2 - 7u - 18 = 0\]
      So \(u = 9\) or \(u = -2\). Solve for \(x\) in each case, and set the product of the results equal to 14.
      \[\frac{k + 9}{3} \cdot \frac{k - 2}{3} = 14\]
      \[k^2 + 7k - 144 = 0\]
      \[(k + 16)(k - 9) = 0\]
      Since \(k\) is positive, it is 9. The solutions are then 6 and \(\frac{7}{3}\), and their sum is \(\frac{25}{3}\).

  - id: nle-050
    difficulty: hard
    topic: substitution-quadratic-structure
    stem: |-
      \[(x^2 - 2nx)^2 - 3n^2(x^2 - 2nx) = 40n^4\]
      In the given equation, \(n\) is a positive constant. The real solutions to the equation have a sum of 12. What is the product of the real solutions?
    choices:
      - text: '\(-3{,}240\)'
        mistake: |-
          This counts four solutions, with sum \(4n\) and product \(-40n^4\), so it uses \(n = 3\). Two of those four solutions are not real and must be left out.
      - text: '\(-288\)'
        correct: true
      - text: '\(-72\)'
        mistake: |-
          This uses the correct product, \(-8n^2\), but gets \(n = 3\) by setting \(4n\) equal to 12. The real solutions are \(4n\) and \(-2n\), whose sum is \(2n\).
      - text: '\(180\)'
        mistake: |-
          This is \(5n^2\) for \(n = 6\), the product of the roots of \(x^2 - 2nx + 5n^2 = 0\). That equation has a negative discriminant, so its roots aren’t real.
    check: 'n = 12/2; d = sqrt(9*n^4 + 4*40*n^4); upper = (3*n^2 + d)/2; lower = (3*n^2 - d)/2; n^2 + lower < 0 and answer == (n + sqrt(n^2 + upper))*(n - sqrt(n^2 + upper))'
    rationale: |-
      The expression \(x^2 - 2nx\) appears twice, so call it \(u\) and factor.
      \[u^2 - 3n^2u - 40n^4 = 0\]
      \[(u - 8n^2)(u + 5n^2) = 0\]
      The second factor gives \(x^2 - 2nx + 5n^2 = 0\). Its discriminant, \(-16n^2\), is negative, so it has no real solutions. The first factor gives an equation that factors again.
      \[x^2 - 2nx - 8n^2 = 0\]
      \[(x - 4n)(x + 2n) = 0\]
      The real solutions, \(4n\) and \(-2n\), add up to \(2n\), so \(n = 6\). They are therefore 24 and \(-12\), and their product is \(-288\).
