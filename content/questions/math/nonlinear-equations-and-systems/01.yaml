subskill: Nonlinear equations and systems
questions:
  - id: nle-001
    difficulty: easy
    topic: zero-product-solutions
    stem: |-
      \[(x + 11)(x - 6) = 0\]
      Which of the following is a solution to the given equation?
    choices:
      - text: '\(-66\)'
        mistake: |-
          This is the product of the two constants, \(11\) and \(-6\). A solution has to make one of the factors equal zero, and this value makes neither zero.
      - text: '\(-11\)'
        correct: true
      - text: '\(-6\)'
        mistake: |-
          This copies the constant from the factor \(x - 6\), sign included. That factor is zero when \(x = 6\); at \(x = -6\) it equals \(-12\).
      - text: '\(11\)'
        mistake: |-
          This copies the constant from the factor \(x + 11\). Substituting 11 makes that factor 22; you need the opposite number to make it zero.
    check: '(answer + 11)*(answer - 6) == 0'
    rationale: |-
      A product equals zero only when at least one of its factors equals zero, so there is no need to multiply anything out. Set each factor equal to zero.
      \[x + 11 = 0 \quad\text{or}\quad x - 6 = 0\]
      Solve each of these short equations.
      \[x = -11 \quad\text{or}\quad x = 6\]
      Of these two solutions, only \(-11\) is listed. Notice that each solution has the opposite sign from the constant in its factor.

  - id: nle-002
    difficulty: easy
    topic: zero-product-solutions
    stem: |-
      What positive value of \(t\) satisfies the equation \(7t(4t - 13) = 0\)?
    answers: ['13/4']
    check: '7*answer*(4*answer - 13) == 0 and answer > 0'
    rationale: |-
      The left side is the product of \(7t\) and \(4t - 13\), and it equals zero when either factor does. The first factor gives \(t = 0\), but zero isn’t positive, so use the second factor.
      \[4t - 13 = 0\]
      Add 13 to both sides, and then divide by 4.
      \[t = \frac{13}{4}\]
      You can enter this answer as 13/4 or as 3.25.

  - id: nle-003
    difficulty: easy
    topic: zero-product-solutions
    stem: |-
      \[(x - 2)(x - 8)(x + 3) = 0\]
      The given equation has three solutions. What is their sum?
    choices:
      - text: '\(-48\)'
        mistake: |-
          This multiplies the solutions 2, 8, and \(-3\). The question asks for their sum, so the three values should be added instead.
      - text: '\(-7\)'
        mistake: |-
          This adds the constants as they appear in the factors: \(-2\), \(-8\), and 3. Each solution is the opposite of the constant in its factor.
      - text: '\(7\)'
        correct: true
      - text: '\(13\)'
        mistake: |-
          This adds 2, 8, and 3 as though every solution were positive. The factor \(x + 3\) equals zero when \(x\) is \(-3\).
    check: 'roots = filter(-20:20, isRoot(x) = (x - 2)*(x - 8)*(x + 3) == 0); answer == sum(roots)'
    rationale: |-
      The product is zero whenever any one of its three factors is zero, so each factor supplies one solution. Ask what value of \(x\) makes each factor zero.
      \[x = 2, \quad x = 8, \quad x = -3\]
      The question asks for the sum, so add these values, keeping the negative sign on the last one.
      \[2 + 8 + (-3) = 7\]

  - id: nle-004
    difficulty: medium
    topic: discriminant-integer-bound
    stem: |-
      \[3x^2 + 10x + c = 0\]
      What is the least integer value of the constant \(c\) for which the given equation has no real solutions?
    choices:
      - text: '\(8\)'
        mistake: |-
          This rounds \(\frac{25}{3}\) down. When \(c = 8\), the discriminant is \(100 - 96 = 4\), which is positive, so the equation still has two real solutions.
      - text: '\(9\)'
        correct: true
      - text: '\(26\)'
        mistake: |-
          This leaves the leading coefficient 3 out of the discriminant and solves \(100 - 4c < 0\). The term subtracted should be \(4(3)c\), or \(12c\).
      - text: '\(34\)'
        mistake: |-
          This drops the 4 from \(b^2 - 4ac\) and solves \(100 - 3c < 0\). With the 4 included, much smaller integers already make the discriminant negative.
    check: 'answer == floor(10^2/(4*3)) + 1'
    rationale: |-
      A quadratic equation has no real solutions when its discriminant, \(b^2 - 4ac\), is negative. Here \(a = 3\) and \(b = 10\).
      \[10^2 - 4(3)c < 0\]
      Add \(12c\) to both sides and divide by 12.
      \[c > \frac{25}{3}\]
      Since \(\frac{25}{3}\) is about 8.33, the least integer greater than it is 9.
      Calculator: graph \(y = 3x^2 + 10x + c\) with a slider, and raise \(c\) by whole numbers until the parabola is entirely above the \(x\)-axis.

  - id: nle-005
    difficulty: hard
    topic: discriminant-integer-bound
    stem: |-
      \[x(kx + 9) = 14x^2 - 23\]
      In the given equation, \(k\) is an integer constant. If the equation has two distinct real solutions, what is the greatest possible value of \(k\)?
    answers: ['13']
    check: 'candidates = filter(-50:50, hasTwoRoots(k) = k - 14 != 0 and 9^2 - 4*(k - 14)*23 > 0); answer == max(candidates)'
    rationale: |-
      Distribute, and collect every term on one side so that you can read the coefficients.
      \[(k - 14)x^2 + 9x + 23 = 0\]
      Two distinct real solutions require a positive discriminant.
      \[81 - 92(k - 14) > 0\]
      \[k < 14 + \frac{81}{92}\]
      The greatest integer that satisfies this inequality is 14, but the discriminant applies only to quadratic equations. When \(k = 14\), the \(x^2\)-term disappears, leaving \(9x + 23 = 0\), which has just one solution.
      The next integer down, 13, keeps the equation quadratic and gives a discriminant of 173. So the greatest possible value is 13.

  - id: nle-006
    difficulty: hard
    topic: discriminant-integer-bound
    stem: |-
      \[x^2 + 5x + 22 = p(x - 2)\]
      No real number \(x\) satisfies the given equation, where \(p\) is a constant. What is the greatest integer that could be the value of \(p\)?
    choices:
      - text: '\(-2\)'
        mistake: |-
          This is the least integer in the interval \(-3 < p < 21\). The equation has no real solutions for this value, but the question asks for the greatest such integer.
      - text: '\(14\)'
        mistake: |-
          This uses 22 as the constant term and solves \((5 - p)^2 < 88\). Distributing \(p\) also changes the constant term, which becomes \(22 + 2p\).
      - text: '\(20\)'
        correct: true
      - text: '\(21\)'
        mistake: |-
          This endpoint makes the discriminant exactly zero. The equation becomes \((x - 8)^2 = 0\), which has one real solution, so the inequality must be strict.
    check: 'candidates = filter(-50:50, hasNoRoots(p) = (5 - p)^2 - 4*(22 + 2*p) < 0); answer == max(candidates)'
    rationale: |-
      Move every term to the left side. The constant \(p\) ends up in both the \(x\)-coefficient and the constant term.
      \[x^2 + (5 - p)x + (22 + 2p) = 0\]
      There are no real solutions when the discriminant is negative.
      \[(5 - p)^2 - 4(22 + 2p) < 0\]
      \[p^2 - 18p - 63 < 0\]
      \[(p + 3)(p - 21) < 0\]
      This product is negative only when its factors have opposite signs, which happens for \(-3 < p < 21\). The endpoints are excluded, so the greatest integer value is 20.
      Calculator: graph the discriminant as \(y = (5 - x)^2 - 4(22 + 2x)\). It is negative between its zeros, \(-3\) and 21.

  - id: nle-007
    difficulty: easy
    topic: square-root-method
    stem: |-
      If \(w^2 + 12 = 42\) and \(w > 0\), what is the value of \(w\)?
    choices:
      - text: '\(\sqrt{30}\)'
        correct: true
      - text: '\(\sqrt{54}\)'
        mistake: |-
          This adds 12 to 42 before taking the square root. Because 12 is added on the left side, you undo it by subtracting 12.
      - text: '\(15\)'
        mistake: |-
          This reaches \(w^2 = 30\) and then divides by 2. Dividing by 2 undoes doubling; it takes a square root to undo squaring.
      - text: '\(30\)'
        mistake: |-
          This is the value of \(w^2\), so it stops one step early. Take the square root to get the value of \(w\) itself.
    check: 'answer^2 + 12 == 42 and answer > 0'
    rationale: |-
      Get the squared term by itself first. Subtract 12 from both sides of the equation.
      \[w^2 = 30\]
      Two numbers have a square of 30, namely \(\sqrt{30}\) and \(-\sqrt{30}\). The question says that \(w\) is greater than zero, so keep the positive one.
      \[w = \sqrt{30}\]
      Since 30 isn’t a perfect square, the exact answer stays in radical form.

  - id: nle-008
    difficulty: easy
    topic: square-root-method
    context: true
    stem: |-
      A stained glass panel contains 6 identical square pieces of glass with a combined area of 486 square centimeters. The equation \(6s^2 = 486\) represents this situation, where \(s\) is the side length, in centimeters, of each piece. What is the side length, in centimeters, of each piece?
    answers: ['9']
    check: '6*answer^2 == 486 and answer > 0'
    rationale: |-
      Only \(s\) is squared, so remove the coefficient before taking a square root. Dividing both sides by 6 gives the area of one piece of glass.
      \[s^2 = 81\]
      Both 9 and \(-9\) have a square of 81, but a length can’t be negative.
      \[s = 9\]
      Each piece has a side length of 9 centimeters.

  - id: nle-009
    difficulty: medium
    topic: square-root-method
    stem: |-
      \[2(x - 3)^2 + 8 = 42\]
      What is the lesser of the two solutions to the given equation?
    choices:
      - text: '\(-3 - \sqrt{17}\)'
        mistake: |-
          This reaches \(x - 3 = -\sqrt{17}\) and then subtracts 3. To undo the subtraction on the left, add 3 to both sides.
      - text: '\(3 - \sqrt{34}\)'
        mistake: |-
          This takes the square root right after subtracting 8 and ignores the coefficient 2. Divide 34 by 2 first so that the square stands alone.
      - text: '\(3 - \sqrt{21}\)'
        mistake: |-
          This divides 42 by 2 and takes the square root without accounting for the 8. Subtract 8 first, and then divide what remains by 2.
      - text: '\(3 - \sqrt{17}\)'
        correct: true
    check: '2*(answer - 3)^2 + 8 == 42 and answer < 3'
    rationale: |-
      The variable appears only inside the square, so isolate the square instead of expanding it. Subtract 8 from both sides, and then divide by 2.
      \[(x - 3)^2 = 17\]
      Take the square root of both sides, remembering that both a positive and a negative value work.
      \[x - 3 = \pm\sqrt{17}\]
      \[x = 3 \pm \sqrt{17}\]
      The lesser solution is the one that subtracts the radical, \(3 - \sqrt{17}\).

  - id: nle-010
    difficulty: hard
    topic: tangent-line-parabola
    stem: |-
      In the \(xy\)-plane, a line with a negative slope passes through the point \((0, -7)\) and intersects the parabola \(y = 2x^2 + 3x + 11\) at exactly one point, \((r, s)\). What is the value of \(s\)?
    answers: ['20']
    check: 'm = 3 - sqrt(4*2*(11 + 7)); r = (m - 3)/(2*2); m < 0 and answer == 2*r^2 + 3*r + 11 and answer == m*r - 7'
    rationale: |-
      The line has \(y\)-intercept \((0, -7)\), so its equation is \(y = mx - 7\) for some negative \(m\). Set this equal to the quadratic expression and collect terms.
      \[2x^2 + (3 - m)x + 18 = 0\]
      Exactly one intersection point means that the discriminant is zero.
      \[(3 - m)^2 - 144 = 0\]
      So \(m = 15\) or \(m = -9\). The slope is negative, so substitute \(-9\) to locate the point.
      \[2x^2 + 12x + 18 = 0\]
      \[2(x + 3)^2 = 0\]
      This gives \(r = -3\). The equation of the line then gives the other coordinate.
      \[s = -9(-3) - 7 = 20\]

  - id: nle-011
    difficulty: hard
    topic: tangent-line-parabola
    stem: |-
      \[y = ax^2 + 10x + a\]
      \[4x - y = -8\]
      In the given system of equations, \(a\) is a positive constant. The system has exactly one distinct real solution, \((x, y)\). What is the value of \(x\)?
    choices:
      - text: '\(-\frac{2}{3}\)'
        mistake: |-
          This divides \(-6\) by 9, which gives the sum of the two equal roots of \(9x^2 + 6x + 1 = 0\). The root itself is half of that sum.
      - text: '\(-\frac{5}{9}\)'
        mistake: |-
          This is the \(x\)-coordinate of the vertex of \(y = 9x^2 + 10x + 9\). A line that just touches a parabola does so at the vertex only if the line is horizontal.
      - text: '\(-\frac{1}{3}\)'
        correct: true
      - text: '\(3\)'
        mistake: |-
          This comes from using \(a = -1\). That value also makes the discriminant zero, but the question states that the constant is positive.
    check: 'a = (8 + sqrt(8^2 + (10 - 4)^2))/2; (10 - 4)^2 == 4*a*(a - 8) and a*answer^2 + 10*answer + a == 4*answer + 8'
    rationale: |-
      The second equation says that \(y = 4x + 8\). Substitute this into the first equation and collect terms.
      \[ax^2 + 6x + (a - 8) = 0\]
      The system has one solution when this quadratic has a discriminant of zero.
      \[36 - 4a(a - 8) = 0\]
      \[a^2 - 8a - 9 = 0\]
      \[(a - 9)(a + 1) = 0\]
      Because \(a\) is positive, it must be 9. Put that value back into the quadratic and factor.
      \[9x^2 + 6x + 1 = 0\]
      \[(3x + 1)^2 = 0\]
      The only solution is \(x = -\frac{1}{3}\).

  - id: nle-012
    difficulty: hard
    topic: tangent-line-parabola
    stem: |-
      The graphs of \(y = -2x^2 + bx + c\) and \(3x + y = 5\), where \(b\) and \(c\) are constants, have only one point in common in the \(xy\)-plane. The \(x\)-coordinate of this point is 4. What is the value of \(c\)?
    choices:
      - text: '\(-39\)'
        mistake: |-
          This treats the common point \((4, -7)\) as the vertex and expands \(-2(x - 4)^2 - 7\). A slanted line through the vertex would cross the parabola a second time.
      - text: '\(-37\)'
        mistake: |-
          This writes the constant term of the combined equation as \(c + 5\). The line’s 5 is subtracted from both sides, so that term is \(c - 5\).
      - text: '\(-32\)'
        mistake: |-
          This is the constant term of \(-2(x - 4)^2\). It equals \(c - 5\) rather than \(c\), because the equation of the line was subtracted first.
      - text: '\(-27\)'
        correct: true
    check: 'b = (5 - 3*4 + 2*4^2 - answer)/4; (b + 3)^2 - 4*(-2)*(answer - 5) == 0'
    rationale: |-
      Write the line as \(y = -3x + 5\), set the two expressions for \(y\) equal, and move everything to one side.
      \[-2x^2 + (b + 3)x + (c - 5) = 0\]
      The only solution to this equation is 4, so both factors of the left side must be \(x - 4\). With its leading coefficient of \(-2\), the left side must be \(-2(x - 4)^2\). Expand that expression.
      \[-2x^2 + 16x - 32 = 0\]
      Now match the constant terms of the two forms.
      \[c - 5 = -32\]
      So \(c = -27\).

  - id: nle-013
    difficulty: easy
    topic: nonlinear-graph-intersection
    figure:
      kind: plane
      description: An increasing curve passes through (0, 2), (1, 3), (2, 5) and (3, 9). A decreasing line passes through (0, 7) and (7, 0).
      x: {min: -2, max: 8, step: 1}
      y: {min: -1, max: 10, step: 1}
      curves: [{y: '2^x + 1'}, {y: '7 - x'}]
    stem: |-
      A system consists of one linear equation and one exponential equation, whose graphs are shown. Which ordered pair \((x, y)\) is the solution to the system?
    choices:
      - text: '\((0, 2)\)'
        mistake: |-
          This is where the curve crosses the \(y\)-axis. The line doesn’t pass through this point, so the pair satisfies only the exponential equation.
      - text: '\((0, 7)\)'
        mistake: |-
          This is the \(y\)-intercept of the line. A solution to a system must lie on both graphs, and the curve passes well below this point.
      - text: '\((2, 5)\)'
        correct: true
      - text: '\((5, 2)\)'
        mistake: |-
          This reverses the coordinates of the intersection point. The horizontal position comes first; the reversed point lies on the line but not on the curve.
    check: 'answer[2] == 2^answer[1] + 1 and answer[2] == 7 - answer[1]'
    rationale: |-
      A solution to a system makes both equations true, so it is a point that lies on both graphs. Look for the point where the line and the curve cross.
      That point is 2 units to the right of the origin and 5 units up. Writing the horizontal coordinate first gives the solution.
      \[(x, y) = (2, 5)\]

  - id: nle-014
    difficulty: easy
    topic: nonlinear-graph-intersection
    figure:
      kind: plane
      description: A parabola opens downward with vertex (1, 7) and passes through (-2, -2), (-1, 3), (3, 3) and (4, -2). A decreasing line passes through (-1, 3), (0, 2), (2, 0) and (4, -2).
      x: {min: -4, max: 6, step: 1}
      y: {min: -4, max: 8, step: 1}
      curves: [{y: '-(x - 1)^2 + 7'}, {y: '2 - x'}]
    stem: |-
      The parabola and the line shown are the graphs of the two equations in a system. If \((x, y)\) is a solution to the system and \(x > 0\), what is the value of \(y\)?
    choices:
      - text: '\(-2\)'
        correct: true
      - text: '\(3\)'
        mistake: |-
          This is the \(y\)-coordinate of the other intersection point, \((-1, 3)\). That point has a negative \(x\)-coordinate, so it doesn’t meet the condition \(x > 0\).
      - text: '\(4\)'
        mistake: |-
          This is the \(x\)-coordinate of the correct intersection point. The question asks for \(y\), which you read from the vertical axis instead.
      - text: '\(7\)'
        mistake: |-
          This is the \(y\)-coordinate of the parabola’s vertex. The line doesn’t pass through the vertex, so that point isn’t a solution to the system.
    check: 'x = 2 - answer; x > 0 and answer == -(x - 1)^2 + 7'
    rationale: |-
      The solutions to the system are the points that the two graphs share. The line crosses the parabola twice.
      \[(-1, 3) \quad\text{and}\quad (4, -2)\]
      The condition \(x > 0\) tells you to use the point to the right of the \(y\)-axis, which is \((4, -2)\). The value of \(y\) is its second coordinate, \(-2\). The condition restricts only \(x\), so \(y\) is allowed to be negative.

  - id: nle-015
    difficulty: easy
    topic: nonlinear-graph-intersection
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows months and the vertical axis shows members. A line passes through (0, 100), (2, 200), (4, 300), (6, 400) and (8, 500). An increasing curve passes through (0, 50), (2, 100), (4, 200) and (6, 400).
      x: {label: Months after opening, min: 0, max: 8, step: 1}
      y: {label: Members, min: 0, max: 600, step: 50}
      curves: [{y: '100 + 50*x'}, {y: '50*2^(x/2)'}]
    stem: |-
      Two gyms opened on the same day. The graph shows a linear model for the number of members at one gym and an exponential model for the number of members at the other. According to the models, how many members did each gym have when the two gyms had the same number of members?
    choices:
      - text: '\(6\)'
        mistake: |-
          This is the number of months that passed before the gyms had equal memberships. The number of members is the vertical coordinate of that same point.
      - text: '\(50\)'
        mistake: |-
          This is the opening-day membership of the gym with the exponential model. The other gym had 100 members that day, so the numbers weren’t equal.
      - text: '\(100\)'
        mistake: |-
          This is where the line meets the vertical axis, so it is one gym’s opening-day membership. The other gym didn’t reach 100 members until 2 months later.
      - text: '\(400\)'
        correct: true
    check: 'months = (answer - 100)/50; months >= 0 and answer == 50*2^(months/2)'
    rationale: |-
      The gyms have the same number of members at the same time where the two graphs intersect. Find the point where the curve crosses the line.
      \[(6, 400)\]
      The first coordinate is the time, 6 months, and the second is the number of members. The question asks about members, so the answer is 400.

  - id: nle-016
    difficulty: medium
    topic: root-sum-product-constants
    stem: |-
      The two solutions to \(3x^2 + kx - 8 = 0\), where \(k\) is a constant, add up to 6. What is the value of \(k\)?
    choices:
      - text: '\(-18\)'
        correct: true
      - text: '\(-6\)'
        mistake: |-
          This sets the sum of the solutions equal to \(-k\), which works only when the leading coefficient is 1. Here the sum is \(-k\) divided by 3.
      - text: '\(-2\)'
        mistake: |-
          This starts correctly with \(-\frac{k}{3} = 6\) but then divides 6 by \(-3\). To undo division by 3, multiply both sides instead.
      - text: '\(18\)'
        mistake: |-
          This leaves out the negative sign in \(-\frac{b}{a}\). With \(k = 18\), the solutions to the equation would add up to \(-6\) instead.
    check: 'd = sqrt(answer^2 + 4*3*8); (-answer + d)/6 + (-answer - d)/6 == 6'
    rationale: |-
      You don’t need the solutions themselves. When the two values from the quadratic formula are added, the radicals cancel, so the solutions to \(ax^2 + bx + c = 0\) always add up to \(-\frac{b}{a}\). Here \(a = 3\) and \(b = k\).
      \[-\frac{k}{3} = 6\]
      Multiply both sides by \(-3\) to isolate the constant.
      \[k = -18\]

  - id: nle-017
    difficulty: hard
    topic: root-sum-product-constants
    stem: |-
      \[(2x - k)(x + 6) = 5k\]
      In the given equation, \(k\) is a constant. The product of the two solutions to the equation is 4 times the sum of the two solutions. What is the value of \(k\)?
    answers: ['16/5']
    check: 'b = 2*6 - answer; c = -6*answer - 5*answer; d = sqrt(b^2 - 4*2*c); r = (-b + d)/4; s = (-b - d)/4; r*s == 4*(r + s)'
    rationale: |-
      The right side isn’t zero, so the factors don’t give the solutions. Expand, subtract \(5k\), and group like terms.
      \[2x^2 + (12 - k)x - 11k = 0\]
      For \(ax^2 + bx + c = 0\), the product of the solutions is \(\frac{c}{a}\) and their sum is \(-\frac{b}{a}\). Use these to write the given relationship.
      \[\frac{-11k}{2} = 4 \cdot \frac{k - 12}{2}\]
      Multiply both sides by 2 and solve.
      \[-11k = 4k - 48\]
      \[k = \frac{48}{15} = \frac{16}{5}\]
      You can enter 16/5 or 3.2.

  - id: nle-018
    difficulty: hard
    topic: root-sum-product-constants
    stem: |-
      \[9x^2 - nx + 2n = 0\]
      One solution to the given equation is 3 times the other solution. If \(n\) is a positive constant, what is the value of \(n\)?
    choices:
      - text: '\(\frac{32}{3}\)'
        mistake: |-
          This is the sum of the solutions. It would equal \(n\) if the leading coefficient were 1, but here the sum equals \(\frac{n}{9}\).
      - text: '\(72\)'
        mistake: |-
          This sets the discriminant, \(n^2 - 72n\), equal to zero. That makes both solutions equal to 4, instead of making one solution 3 times the other.
      - text: '\(96\)'
        correct: true
      - text: '\(288\)'
        mistake: |-
          This substitutes the greater solution, 8, for \(r\) in \(n = 36r\). In that equation \(r\) stands for the lesser solution, which is \(\frac{8}{3}\).
    check: 'd = sqrt(abs(answer^2 - 4*9*2*answer)); answer^2 >= 4*9*2*answer and (answer + d)/18 == 3*(answer - d)/18'
    rationale: |-
      Call the solutions \(r\) and \(3r\). The solutions to \(ax^2 + bx + c = 0\) have sum \(-\frac{b}{a}\) and product \(\frac{c}{a}\), which gives two equations.
      \[4r = \frac{n}{9} \qquad 3r^2 = \frac{2n}{9}\]
      The first says that \(n = 36r\). Substitute this into the second.
      \[3r^2 = 8r\]
      Since \(n\) is positive, \(r\) isn’t zero, so you can divide by \(3r\) to get \(r = \frac{8}{3}\).
      \[n = 36 \cdot \frac{8}{3} = 96\]
      The solutions are then \(\frac{8}{3}\) and 8, and one is 3 times the other.

  - id: nle-019
    difficulty: easy
    topic: factor-to-solve
    stem: |-
      \[x^2 + 5x - 36 = 0\]
      What is the positive solution to the given equation?
    choices:
      - text: '\(3\)'
        mistake: |-
          This comes from factoring as \((x + 12)(x - 3)\). Those constants do multiply to \(-36\), but they add to 9 rather than to 5.
      - text: '\(4\)'
        correct: true
      - text: '\(9\)'
        mistake: |-
          This takes the positive constant from the factor \(x + 9\) as a solution. That factor equals zero at \(x = -9\), which is the negative solution.
      - text: '\(31\)'
        mistake: |-
          This comes from \(x(x + 5) = 36\) by setting \(x + 5\) equal to 36. Factors can be solved separately only when their product is zero.
    check: 'answer^2 + 5*answer - 36 == 0 and answer > 0'
    rationale: |-
      To factor the left side, look for two numbers whose product is \(-36\) and whose sum is 5. They are 9 and \(-4\).
      \[(x + 9)(x - 4) = 0\]
      Setting each factor equal to zero gives \(x = -9\) and \(x = 4\), so the positive solution is 4.
      Calculator: graph \(y = x^2 + 5x - 36\) and read the zero to the right of the origin.

  - id: nle-020
    difficulty: easy
    topic: factor-to-solve
    stem: |-
      Two values of \(z\) make the expression \(z^2 - 13z + 42\) equal to 0. Which is the greater of these values?
    choices:
      - text: '\(-7\)'
        mistake: |-
          This copies the constant from the factor \(z - 7\) along with its minus sign. The value that makes this factor zero is positive 7.
      - text: '\(-6\)'
        mistake: |-
          This picks the greater of \(-6\) and \(-7\), the constants in the factors. The values that make the factors zero are the opposites of those constants.
      - text: '\(6\)'
        mistake: |-
          This value does make the expression equal to zero, but it is the lesser of the two such values, and the question asks for the greater.
      - text: '\(7\)'
        correct: true
    check: 'answer^2 - 13*answer + 42 == 0 and answer > 13/2'
    rationale: |-
      Set the expression equal to zero and factor it. You need two numbers that multiply to 42 and add to \(-13\). A positive product and a negative sum mean that both are negative: \(-6\) and \(-7\).
      \[(z - 6)(z - 7) = 0\]
      The product is zero when \(z = 6\) or \(z = 7\), and the greater of these values is 7.
      Calculator: graph \(y = x^2 - 13x + 42\) and read the zero farther to the right.

  - id: nle-021
    difficulty: medium
    topic: factor-to-solve
    stem: |-
      If \(3x^2 - 20 = 7x\) and \(x < 0\), what is the value of \(x\)?
    answers: ['-5/3']
    check: '3*answer^2 - 20 == 7*answer and answer < 0'
    rationale: |-
      Factoring helps only when one side is zero, so subtract \(7x\) first.
      \[3x^2 - 7x - 20 = 0\]
      Find two numbers with product \(3(-20) = -60\) and sum \(-7\). They are \(-12\) and 5. Use them to split the middle term, and then factor by grouping.
      \[3x(x - 4) + 5(x - 4) = 0\]
      \[(3x + 5)(x - 4) = 0\]
      The solutions are \(-\frac{5}{3}\) and 4. Only \(-\frac{5}{3}\) is less than zero.
      Calculator: graph \(y = 3x^2 - 7x - 20\) and read the zero on the left, about \(-1.667\).

  - id: nle-022
    difficulty: medium
    topic: extraneous-radical-solution
    stem: |-
      \[\sqrt{22 - 3x} = 4 - x\]
      Which values of \(x\), if any, satisfy the given equation?
    choices:
      - text: '\(-1\) only'
        correct: true
      - text: '\(6\) only'
        mistake: |-
          This discards the negative value without testing it. It is the square root that can’t be negative, and at \(x = 6\) the right side is \(-2\).
      - text: '\(-1\) and \(6\)'
        mistake: |-
          Both values satisfy the squared equation, but squaring can add a false solution. In the original equation, \(x = 6\) gives 2 on the left and \(-2\) on the right.
      - text: 'No value of \(x\)'
        mistake: |-
          This rightly rejects 6 but also rejects \(-1\) for being negative. At \(x = -1\), the number under the radical is 25, and both sides equal 5.
    rationale: |-
      Square both sides to remove the radical, and then collect the terms on one side and factor.
      \[22 - 3x = 16 - 8x + x^2\]
      \[x^2 - 5x - 6 = 0\]
      \[(x + 1)(x - 6) = 0\]
      Squaring can introduce false solutions, so test both values in the original equation. For \(x = -1\), both sides equal 5. For \(x = 6\), the left side is 2 but the right side is \(-2\). Only \(-1\) works.
      Calculator: graph \(y = \sqrt{22 - 3x}\) and \(y = 4 - x\). They meet only at \((-1, 5)\).

  - id: nle-023
    difficulty: hard
    topic: extraneous-radical-solution
    stem: |-
      \[\sqrt{kx + 67} = 2x + k\]
      In the given equation, \(k\) is a constant. The equation has no real solution, but squaring both sides produces a quadratic equation with two real solutions that differ by 2. What is the greater of these two solutions?
    answers: ['11/2']
    check: 'lesserRoot = answer - 2; k = -4*(answer + lesserRoot)/3; isExtraneous(t) = k*t + 67 == (2*t + k)^2 and 2*t + k < 0; isExtraneous(answer) and isExtraneous(lesserRoot)'
    rationale: |-
      Square both sides and collect terms.
      \[4x^2 + 3kx + k^2 - 67 = 0\]
      By the quadratic formula, the solutions differ by the square root of the discriminant divided by the leading coefficient, 4. For a difference of 2, the discriminant must be \(8^2\).
      \[9k^2 - 16(k^2 - 67) = 64\]
      \[k^2 = 144\]
      A square root is never negative, so test the sign of \(2x + k\) in each case. If \(k = 12\), the solutions are \(-5.5\) and \(-3.5\). They make \(2x + k\) equal 1 and 5, so they satisfy the given equation, which isn’t allowed.
      If \(k = -12\), the solutions are 3.5 and 5.5. They make \(2x + k\) equal \(-5\) and \(-1\), so both are extraneous, as required. The greater is 5.5, or \(\frac{11}{2}\).

  - id: nle-024
    difficulty: hard
    topic: extraneous-radical-solution
    stem: |-
      \[x - \sqrt{6x + c} = 4\]
      For how many integer values of the constant \(c\) does the given equation have two distinct real solutions?
    choices:
      - text: 'Exactly 8'
        mistake: |-
          This leaves out \(c = -24\). A square root is allowed to equal zero, and for that value both 4 and 10 satisfy the given equation.
      - text: 'Exactly 9'
        correct: true
      - text: 'Exactly 10'
        mistake: |-
          This also counts \(c = -33\). For that value the squared equation is \((x - 7)^2 = 0\), so there is only one distinct solution.
      - text: 'More than 10'
        mistake: |-
          This counts every integer greater than \(-33\), for which the squared equation has two solutions. Once \(c\) exceeds \(-24\), the lesser one is below 4 and fails in the original equation.
    rationale: |-
      Isolate the radical. A square root can’t be negative, so any solution must be at least 4.
      \[\sqrt{6x + c} = x - 4\]
      Square both sides, collect terms, and complete the square.
      \[x^2 - 14x + 16 = c\]
      \[(x - 7)^2 = c + 33\]
      \[x = 7 \pm \sqrt{c + 33}\]
      These values are real and distinct when \(c + 33 > 0\). The lesser one is at least 4 only when \(\sqrt{c + 33} \le 3\). Combine the two conditions.
      \[0 < c + 33 \le 9\]
      So \(c\) can be any integer from \(-32\) through \(-24\), which makes 9 values.

  - id: nle-025
    difficulty: easy
    topic: rearrange-simple-formula
    context: true
    stem: |-
      Every drink in a vending machine costs \(p\) dollars. The equation \(R = pn\) gives the revenue \(R\), in dollars, from selling \(n\) drinks. Which equation correctly expresses \(n\) in terms of \(R\) and \(p\)?
    choices:
      - text: '\(n = \frac{R}{p}\)'
        correct: true
      - text: '\(n = \frac{p}{R}\)'
        mistake: |-
          This divides in the wrong order. Dividing both sides by \(p\) puts the price in the denominator and leaves the revenue in the numerator.
      - text: '\(n = R - p\)'
        mistake: |-
          Subtracting \(p\) would isolate \(n\) if the two were added together. In this equation they are multiplied, so you need to divide instead.
      - text: '\(n = Rp\)'
        mistake: |-
          This multiplies the revenue by the price. Since \(n\) is already multiplied by \(p\), another multiplication can’t undo that step; division does.
    check: 'answer*p == R'
    rationale: |-
      In the given equation, \(n\) is multiplied by \(p\). To get \(n\) by itself, undo that multiplication by dividing both sides by \(p\).
      \[\frac{R}{p} = \frac{pn}{p}\]
      \[n = \frac{R}{p}\]
      Simple numbers confirm the result: if the machine takes in $30 and each drink costs $2, then it sold 30 divided by 2, or 15, drinks.
