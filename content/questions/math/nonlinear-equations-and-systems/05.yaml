subskill: Nonlinear equations and systems
questions:
  - id: nle-101
    difficulty: hard
    topic: combined-rate-equation
    context: true
    stem: |-
      A drone flies straight to a marker and back without stopping, with the wind on the way out and against it on the way back. The wind speed is added to the drone’s constant speed in still air going out and subtracted from it coming back. The round trip takes 70 seconds when the wind speed is 2 meters per second and 105 seconds when it is 6 meters per second. How many seconds would the round trip take with no wind?
    answers: ['336/5']
    check: 'speed = sqrt((105*6^2 - 70*2^2)/(105 - 70)); distance = speed*answer/2; distance/(speed + 2) + distance/(speed - 2) == 70 and distance/(speed + 6) + distance/(speed - 6) == 105'
    rationale: |-
      Let the marker be \(d\) meters away, and let the speed in still air be \(v\). With a wind speed of \(c\), add the two travel times, each a distance divided by a speed.
      \[\frac{d}{v + c} + \frac{d}{v - c} = \frac{2dv}{v^2 - c^2}\]
      So the time multiplied by \(v^2 - c^2\) is the same for every wind speed. That lets you compare trips without finding \(d\).
      \[70(v^2 - 4) = 105(v^2 - 36)\]
      \[v^2 = 100\]
      With no wind, \(c = 0\). Call that time \(T\) seconds, and compare it with the first trip.
      \[100T = 70(100 - 4)\]
      The round trip would take 67.2 seconds.

  - id: nle-102
    difficulty: medium
    topic: graphed-parabola-added-line
    figure:
      kind: plane
      description: A parabola opens downward. It has its vertex at (2, 5) and crosses the y-axis at (0, 1).
      x: {min: -2, max: 7, step: 1}
      y: {min: -3, max: 7, step: 1}
      curves: [{y: '-(x - 2)^2 + 5'}]
    stem: |-
      A system consists of the quadratic equation whose graph is shown and the linear equation \(x + y = 5\), whose graph is not shown. Which ordered pair \((x, y)\) is a solution to the system?
    choices:
      - text: '\((2, 5)\)'
        mistake: |-
          The vertex stands out on the parabola, but it is not on the line, because its coordinates add to 7 rather than 5.
      - text: '\((3, 2)\)'
        mistake: |-
          These coordinates add to 5, so the point is on the line. It misses the parabola, which has a height of 4 when \(x = 3\).
      - text: '\((4, 1)\)'
        correct: true
      - text: '\((5, 0)\)'
        mistake: |-
          This is where the line crosses the \(x\)-axis. The parabola is already below the axis at \(x = 5\), so the graphs do not meet there.
    check: 'answer[1] + answer[2] == 5 and answer[2] == -(answer[1] - 2)^2 + 5'
    rationale: |-
      A solution to a system is a point on both graphs, so add the line to the picture. Solve its equation for \(y\).
      \[y = -x + 5\]
      Start at \((0, 5)\), and move down 1 unit for each unit to the right. The line meets the parabola at \((1, 4)\) and again at \((4, 1)\). Of these two solutions, only \((4, 1)\) is offered as a choice.

  - id: nle-103
    difficulty: medium
    topic: graphed-parabola-added-line
    figure:
      kind: plane
      description: The graph of y = f(x) is a parabola that opens upward, with its vertex at (-2, -3). It passes through (-4, 1) and (0, 1).
      x: {min: -6, max: 4, step: 1}
      y: {min: -4, max: 8, step: 1}
      curves: [{y: '(x + 2)^2 - 3'}]
    stem: |-
      The graph of the quadratic function \(y = f(x)\) is shown. The line \(y = 2x + 4\) intersects this graph at the points \((a, b)\) and \((c, d)\). What is the value of \(b + d\)?
    choices:
      - text: '\(-2\)'
        mistake: |-
          This adds the \(x\)-coordinates of the intersection points, \(-3\) and 1. The letters \(b\) and \(d\) stand for the \(y\)-coordinates.
      - text: '\(4\)'
        correct: true
      - text: '\(6\)'
        mistake: |-
          This is the \(y\)-coordinate of the upper intersection point only. The line also meets the parabola below the \(x\)-axis, where \(y = -2\).
      - text: '\(8\)'
        mistake: |-
          This adds 6 and 2, dropping a negative sign. The lower intersection point is below the \(x\)-axis, so its \(y\)-coordinate is \(-2\).
    check: 'roots = polynomialRoot(2^2 - 3 - 4, 2*2 - 2, 1); answer == sum(2 * roots + 4)'
    rationale: |-
      The parabola has its vertex at \((-2, -3)\) and rises 1 unit when you move 1 unit to either side, so \(f(x) = (x + 2)^2 - 3\). At an intersection, the line has the same height.
      \[(x + 2)^2 - 3 = 2x + 4\]
      \[x^2 + 2x - 3 = 0\]
      \[(x + 3)(x - 1) = 0\]
      Substituting \(x = -3\) and \(x = 1\) into the line’s equation gives the points \((-3, -2)\) and \((1, 6)\). Add their \(y\)-coordinates.
      \[b + d = -2 + 6 = 4\]
      You can also find both points by tracing the line on the grid, from \((0, 4)\) with slope 2.

  - id: nle-104
    difficulty: hard
    topic: graphed-parabola-added-line
    figure:
      kind: plane
      description: A parabola opens upward, with its vertex at (2, -3). It passes through (0, -1) and (4, -1).
      x: {min: -3, max: 7, step: 1}
      y: {min: -4, max: 6, step: 1}
      curves: [{y: '(x - 2)^2 / 2 - 3'}]
      points: [{at: [0, -1]}, {at: [2, -3]}, {at: [4, -1]}]
    stem: |-
      Part of a parabola is shown in the \(xy\)-plane. The line \(6x - 2y = c\), where \(c\) is an integer constant, intersects the parabola at two distinct points, both of which have positive \(x\)-coordinates. How many values of \(c\) are possible?
    answers: ['24']
    check: 'a = (-1 + 3)/(0 - 2)^2; b = -4*a - 6/2; getDiscriminant(c) = b^2 - 4*a*(-1 + c/2); hasTwoPositiveRoots(c) = getDiscriminant(c) > 0 and -b - sqrt(abs(getDiscriminant(c))) > 0; answer == count(filter(-100:100, hasTwoPositiveRoots))'
    rationale: |-
      The vertex is \((2, -3)\), and the parabola rises 2 units when \(x\) is 2 units from the vertex, so its leading coefficient is \(\frac{2}{2^2} = \frac{1}{2}\). Doubling its equation gives \(2y = (x - 2)^2 - 6\). Substitute this into the line’s equation, and complete the square.
      \[x^2 - 10x + c - 2 = 0\]
      \[x = 5 \pm \sqrt{27 - c}\]
      The two values are real and distinct when \(27 - c\) is positive. The lesser one is positive only when the radical is less than 5.
      \[0 < 27 - c < 25\]
      \[2 < c < 27\]
      The integers from 3 through 26 make 24 possible values.

  - id: nle-105
    difficulty: easy
    topic: verify-nonlinear-solution
    stem: |-
      \[x(x - 5) = 24\]
      Which of the following values of \(x\) satisfies the given equation?
    choices:
      - text: '\(-3\)'
        correct: true
      - text: '\(3\)'
        mistake: |-
          It is true that 3 times 8 is 24, but when \(x = 3\), the second factor is \(-2\), so the product is \(-6\).
      - text: '\(5\)'
        mistake: |-
          This value makes the factor \(x - 5\) equal to zero. It would be a solution if the right side were 0 instead of 24.
      - text: '\(29\)'
        mistake: |-
          This solves \(x - 5 = 24\) and ignores the factor \(x\) in front. With both factors, the left side is 29 times 24.
    check: 'answer * (answer - 5) == 24'
    rationale: |-
      A value satisfies an equation when it makes the two sides equal, so you can test the choices directly. Replace each \(x\) with \(-3\), working inside the parentheses first.
      \[-3(-3 - 5) = -3(-8) = 24\]
      The product of two negative numbers is positive, and the result matches the right side. The equation’s other solution, 8, is not among the choices.

  - id: nle-106
    difficulty: easy
    topic: verify-nonlinear-solution
    stem: |-
      Which ordered pair \((x, y)\) is a solution to the equation \(y = 2x^2 - 5\)?
    choices:
      - text: '\((3, 7)\)'
        mistake: |-
          This treats \(3^2\) as 6. Squaring multiplies a number by itself, so \(3^2\) is 9, and twice that is 18.
      - text: '\((3, 13)\)'
        correct: true
      - text: '\((3, 31)\)'
        mistake: |-
          This doubles 3 first and then squares the result, getting 36. The exponent applies only to \(x\), so square before you multiply by 2.
      - text: '\((13, 3)\)'
        mistake: |-
          The coordinates are reversed. An ordered pair lists \(x\) first, and substituting 13 for \(x\) gives a \(y\)-value of 333, not 3.
    check: 'answer[2] == 2 * answer[1]^2 - 5'
    rationale: |-
      An ordered pair is a solution when its first number, used as \(x\), produces its second number as \(y\). Most of the pairs begin with 3, so substitute that value. Apply the exponent first, then multiply, and subtract last.
      \[y = 2(3)^2 - 5\]
      \[y = 2(9) - 5 = 13\]
      So the pair \((3, 13)\) makes the equation true.

  - id: nle-107
    difficulty: easy
    topic: verify-nonlinear-solution
    stem: |-
      For which value of \(t\) is the equation \(t - \sqrt{t} = 12\) true?
    choices:
      - text: '4'
        mistake: |-
          This is the value of \(\sqrt{t}\) at the solution, not of \(t\) itself. Substituting 4 makes the left side \(4 - 2\), which is only 2.
      - text: '9'
        mistake: |-
          This adds the square root, since \(9 + 3 = 12\). The equation subtracts it, so substituting 9 makes the left side equal 6.
      - text: '12'
        mistake: |-
          This overlooks the square root term. Subtracting \(\sqrt{12}\) from 12 leaves less than 12, so \(t\) has to be greater than that.
      - text: '16'
        correct: true
    check: 'answer - sqrt(answer) == 12'
    rationale: |-
      A value satisfies an equation when it makes the two sides equal, so you can test the choices directly. Something positive is subtracted from \(t\) to leave 12, so try a value greater than 12. Take the square root first, and then subtract.
      \[16 - \sqrt{16} = 16 - 4 = 12\]
      The result matches the right side, so the equation is true when \(t = 16\).

  - id: nle-108
    difficulty: medium
    topic: circle-line-system
    stem: |-
      \[x^2 + y^2 = 153\]
      \[y = 4x\]
      If \((x, y)\) is a solution to the given system of equations and \(x < 0\), what is the value of \(x + y\)?
    choices:
      - text: '\(-15\)'
        correct: true
      - text: '\(-12\)'
        mistake: |-
          This is the value of \(y\) alone. The question asks for a sum, so the value of \(x\), which is \(-3\), must be added to it.
      - text: '\(9\)'
        mistake: |-
          This pairs \(x = -3\) with \(y = 12\). That point is on the circle, but \(y = 4x\) requires both coordinates to have the same sign.
      - text: '\(15\)'
        mistake: |-
          This comes from the system’s other solution, \((3, 12)\). The condition \(x < 0\) tells you to use the negative square root of 9.
    check: 'x = answer / (1 + 4); x < 0 and x^2 + (4*x)^2 == 153'
    rationale: |-
      Substitute \(4x\) for \(y\) in the first equation, squaring the 4 as well as the \(x\).
      \[x^2 + 16x^2 = 153\]
      \[x^2 = 9\]
      Since \(x\) is negative, \(x = -3\). Use the linear equation to find \(y\), because it settles the sign: \(y = 4(-3) = -12\).
      \[x + y = -3 + (-12) = -15\]
      Calculator: graph both equations, and read the intersection point to the left of the \(y\)-axis, \((-3, -12)\).

  - id: nle-109
    difficulty: hard
    topic: circle-line-system
    stem: |-
      \[x^2 + y^2 = 6x + 11\]
      \[y = 2x + c\]
      In the given system of equations, \(c\) is an integer constant. For how many values of \(c\) does the system have two distinct real solutions?
    choices:
      - text: '15'
        mistake: |-
          This counts only the integers from \(-15\) through \(-1\). Nothing requires \(c\) to be negative, and 0, 1, 2, and 3 also give two solutions.
      - text: '19'
        correct: true
      - text: '20'
        mistake: |-
          Subtracting \(-16\) from 4 gives the length of the interval. The number of integers strictly between the two endpoints is one less than that.
      - text: '21'
        mistake: |-
          This includes \(c = -16\) and \(c = 4\). At those values the discriminant is zero, so the line touches the circle at only one point.
    check: 'constants = -100:100; discriminants = (4 * constants - 6) .^ 2 - 4 * (1 + 2^2) * (constants .^ 2 - 11); answer == sum(number(discriminants > 0))'
    rationale: |-
      Substitute \(2x + c\) for \(y\), and collect the terms into a quadratic equation in \(x\).
      \[5x^2 + (4c - 6)x + c^2 - 11 = 0\]
      Two distinct solutions require a positive discriminant.
      \[(4c - 6)^2 - 20(c^2 - 11) > 0\]
      Expand and divide by \(-4\), which reverses the inequality.
      \[c^2 + 12c - 64 < 0\]
      \[(c + 16)(c - 4) < 0\]
      The product is negative when \(-16 < c < 4\). The integers from \(-15\) through 3 include 15 negative values, zero, and 3 positive values, for 19 in all.
      Calculator: graph the discriminant as \(y = (4x - 6)^2 - 20(x^2 - 11)\). It is positive between its zeros, \(-16\) and 4.

  - id: nle-110
    difficulty: hard
    topic: circle-line-system
    stem: |-
      \[x^2 + y^2 = k\]
      \[y - 2x = 5\]
      The given system, where \(k\) is a constant, has two real solutions. The \(x\)-values of these solutions differ by 3. What is the value of \(k\)?
    answers: ['65/4']
    check: 'roots = polynomialRoot(5^2 - answer, 2*2*5, 1 + 2^2); answer > 5 and abs(roots[1] - roots[2]) == 3'
    rationale: |-
      The linear equation gives \(y = 2x + 5\). Substitute this to get a quadratic equation whose solutions are the two \(x\)-values.
      \[5x^2 + 20x + 25 - k = 0\]
      Whatever \(k\) is, the solutions add to \(-\frac{20}{5} = -4\), so they are centered on \(-2\). Since they differ by 3, each is 1.5 from that center: they are \(-3.5\) and \(-0.5\).
      When \(x = -0.5\), the line gives \(y = 4\). This point must also satisfy the first equation.
      \[k = (-0.5)^2 + 4^2 = 16.25\]
      The other solution, \((-3.5, -2)\), gives the same value. Enter 16.25 or \(\frac{65}{4}\).
