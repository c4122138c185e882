subskill: Nonlinear functions
questions:
  - id: nlf-101
    difficulty: hard
    topic: quadratic-sign-reasoning
    stem: |-
      In the \(xy\)-plane, the graph of \(y = g(x)\) has \(x\)-intercepts \((r, 0)\) and \((s, 0)\), where \(r < 0 < s\). The function is defined by \(g(x) = ax^2 + bx + c\), where \(a\), \(b\), and \(c\) are constants, and \(g(-3) < g(5) < g(2)\). Which of the following must be true?
      I. \(r + s > 3\)
      II. \(bc > 0\)
    choices:
      - text: 'I only'
        mistake: |-
          This places the vertex at \(x = 2\), which isn’t required, and misses that \(b\) and \(c\) are both positive when this parabola opens downward.
      - text: 'II only'
        correct: true
      - text: 'I and II'
        mistake: |-
          Statement I can be true but doesn’t have to be. The function \(g(x) = -(x + 1)(x - 3.5)\) meets every condition, and its zeros add to 2.5.
      - text: 'Neither I nor II'
        mistake: |-
          The values of \(b\) and \(c\) are unknown, but their signs are fixed. A downward parabola with these intercepts and a vertex right of the \(y\)-axis makes both positive.
    rationale: |-
      From \(x = -3\) to 2 to 5, the outputs rise and then fall, so the parabola opens downward and \(a < 0\). Inputs nearer the axis of symmetry, \(x = h\), therefore have greater outputs. Since 5 is nearer than \(-3\), and 2 is nearer than 5, the axis lies between the two midpoints.
      \[1 < h < 3.5\]
      The zeros add to \(2h\), which can be any number between 2 and 7. Statement I need not be true.
      Next, \(b = -2ah\) is positive. And \(c = g(0)\) is positive, because a downward parabola is above the \(x\)-axis between its zeros. Statement II must be true.

  - id: nlf-102
    difficulty: hard
    topic: quadratic-sign-reasoning
    stem: |-
      \[h(x) = a(x + 5)(x - k)\]
      For the function \(h\), \(a\) and \(k\) are constants. Both \(h(-8)\) and \(h(9)\) are negative, and \(h(9)\) is the greater of these two values. Which statement about the constants must be true?
    choices:
      - text: '\(a\) is positive, and \(k\) is greater than 9.'
        mistake: |-
          These conditions make \(h(9)\) negative, but an upward parabola is positive outside its zeros. With zeros at \(-5\) and beyond 9, \(h(-8)\) would be positive.
      - text: '\(a\) is positive, and \(k\) is between 6 and 9.'
        mistake: |-
          The range for \(k\) is right, but \(-8\) and 9 then lie outside the zeros, where a parabola that opens upward has positive outputs.
      - text: '\(a\) is negative, and \(k\) is between \(-8\) and 6.'
        mistake: |-
          This makes both outputs negative but puts them in the wrong order. It comes from dividing by the negative number \(a\) without reversing the inequality.
      - text: '\(a\) is negative, and \(k\) is between 6 and 9.'
        correct: true
    rationale: |-
      An upward parabola is negative only between its zeros. The inputs \(-8\) and 9 are on opposite sides of the zero \(-5\), so they can’t both be between the zeros. Therefore \(a\) is negative.
      Substitute to write the condition \(h(-8) < h(9) < 0\).
      \[3a(8 + k) < 14a(9 - k) < 0\]
      Divide by \(a\), reversing the inequalities because \(a\) is negative.
      \[3(8 + k) > 14(9 - k) > 0\]
      The left inequality simplifies to \(17k > 102\), or \(k > 6\). The right one gives \(k < 9\).

  - id: nlf-103
    difficulty: easy
    topic: exponential-context-graph
    context: true
    figure:
      kind: plane
      description: A decreasing curve shows value in dollars against age in years. It passes through (0, 400), (2, 200), (4, 100), (6, 50) and (8, 25).
      x: {label: Age (years), min: 0, max: 8, step: 1}
      y: {label: Value (dollars), min: 0, max: 450, step: 50}
      curves: [{y: '400*0.5^(x/2)', from: 0, to: 8}]
    stem: |-
      A shop that rents snowboards uses the exponential model shown in the graph to estimate the value of a snowboard from its age. What is the estimated value of a snowboard that is 4 years old?
    choices:
      - text: '$25'
        mistake: |-
          This halves the $400 starting value four times, once for each year. The graph shows that the value takes 2 years to halve.
      - text: '$50'
        mistake: |-
          This is the height of the curve at an age of 6 years. At 4 years, the curve is one horizontal grid line higher.
      - text: '$100'
        correct: true
      - text: '$300'
        mistake: |-
          This is how much value the snowboard loses in its first 4 years. The question asks for the value that remains, which is the curve’s height.
    check: 'answer == 400*(200/400)^(4/2)'
    rationale: |-
      Age is on the horizontal axis, so start at 4 on that axis and move straight up to the curve. Then move across to the vertical axis to read the value, noting that each grid line there stands for $50.
      The curve passes through \((4, 100)\), so a snowboard that is 4 years old has an estimated value of $100.

  - id: nlf-104
    difficulty: easy
    topic: exponential-context-graph
    context: true
    figure:
      kind: plane
      description: An increasing curve shows the number of lanterns against years after 2015. It passes through (0, 150), the marked point P at (4, 300), and (8, 600).
      x: {label: Years after 2015, min: 0, max: 8, step: 1}
      y: {label: Lanterns, min: 0, max: 700, step: 100}
      curves: [{y: '150*2^(x/4)', from: 0, to: 8}]
      points: [{at: [4, 300], label: P, position: nw}]
    stem: |-
      The graph models the number of lanterns carried in a town’s annual lantern parade from 2015 to 2023. Which of the following is the best interpretation of point \(P\)?
    choices:
      - text: 'About 300 lanterns were carried in the 2019 parade.'
        correct: true
      - text: 'About 300 lanterns were carried in the 2015 parade.'
        mistake: |-
          The year 2015 corresponds to 0 on the horizontal axis, where the curve is at about 150. Point \(P\) is 4 years later.
      - text: 'About 300 more lanterns were carried in 2019 than in 2015.'
        mistake: |-
          The height of a point is the number of lanterns that year, not an increase. The increase from 2015 to 2019 was about 150.
      - text: 'About 300 lanterns in all were carried in the first 4 parades.'
        mistake: |-
          This reads the height as a running total. Each point gives the number for a single parade, and four parades together had well over 300 lanterns.
    rationale: |-
      Read the point’s coordinates, then use the axis labels to give them meaning. Point \(P\) is at \((4, 300)\).
      The first coordinate counts years after 2015, so 4 stands for 2019. The second coordinate is the number of lanterns in that year’s parade. According to the model, about 300 lanterns were carried in 2019.

  - id: nlf-105
    difficulty: medium
    topic: exponential-context-graph
    context: true
    figure:
      kind: plane
      description: An increasing curve shows occupied boxes against years since the study began, from 0 to 5 years. It passes through the marked points (0, 16), (2, 24) and (4, 36).
      x: {label: Years since study began, min: 0, max: 5, step: 1}
      y: {label: Occupied boxes, min: 0, max: 48, step: 4}
      curves: [{y: '16*1.5^(x/2)', from: 0, to: 5}]
      points: [{at: [0, 16]}, {at: [2, 24]}, {at: [4, 36]}]
    stem: |-
      Biologists studying a farming region use an exponential function to model the number of nest boxes occupied by owls. Part of the function’s graph is shown. Which of the following is closest to the number of occupied boxes that the model predicts 8 years after the study began?
    choices:
      - text: '54'
        mistake: |-
          This multiplies 36 by 1.5 just once, which gives the prediction for year 6. Reaching year 8 takes a second 2-year step.
      - text: '60'
        mistake: |-
          This keeps adding 12 boxes every 2 years, as a linear model would. An exponential model repeats the same ratio, not the same difference.
      - text: '81'
        correct: true
      - text: '182'
        mistake: |-
          This multiplies 36 by 1.5 four times, once per year. The marked points are 2 years apart, so the factor applies once every 2 years.
    check: 'answer == 16*(24/16)^(8/2)'
    rationale: |-
      The marked points are \((0, 16)\), \((2, 24)\), and \((4, 36)\). For an exponential function, equal time steps give equal ratios, so divide neighboring outputs.
      \[\frac{24}{16} = \frac{36}{24} = 1.5\]
      The number of occupied boxes is multiplied by 1.5 every 2 years. From year 4 to year 8 there are two more of these steps.
      \[36(1.5)^2 = 81\]

  - id: nlf-106
    difficulty: medium
    topic: nested-nonlinear-functions
    figure:
      kind: table
      columns: ['\(x\)', '\(f(x)\)']
      rows: [[1, 6], [2, 3], [3, '\(-2\)'], [4, '\(-9\)']]
    stem: |-
      Selected values of the function \(f\) are shown in the table. If \(g(x) = x^2 - 5\), what is the value of \(f(g(3))\)?
    choices:
      - text: '\(-9\)'
        correct: true
      - text: '\(-8\)'
        mistake: |-
          This multiplies \(f(3)\) by \(g(3)\). The notation doesn’t show a product; it says to use the output of \(g\) as the input of \(f\).
      - text: '\(-1\)'
        mistake: |-
          This is \(g(f(3))\), which applies the functions in the opposite order. The inner function, \(g\), has to be evaluated at 3 first.
      - text: '4'
        mistake: |-
          This is \(g(3)\), the result of the first step. You still need to find 4 in the table’s input column and read its output.
    check: 'outputs = [6, 3, -2, -9]; answer == outputs[3^2 - 5]'
    rationale: |-
      When one function is inside another, work from the inside out. Begin by using the equation to evaluate the inner function at 3.
      \[g(3) = 3^2 - 5 = 4\]
      That output becomes the input of the outer function. Find the row of the table where \(x = 4\) and read across.
      \[f(g(3)) = f(4) = -9\]

  - id: nlf-107
    difficulty: medium
    topic: nested-nonlinear-functions
    figure:
      kind: table
      columns: ['\(x\)', '\(p(x)\)']
      rows: [[1, 5], [3, 9], [6, 18], [8, 25], [9, 32]]
    stem: |-
      The function \(p\) is defined only for the five values of \(x\) in the table, and the function \(q\) is defined by \(q(x) = \sqrt{x + 7}\). For what value of \(n\) does \(q(p(n)) = 5\)?
    answers: ['6']
    check: 'inputs = [1, 3, 6, 8, 9]; outputs = [5, 9, 18, 25, 32]; answer == dot(inputs, number(equal(map(outputs + 7, sqrt), 5)))'
    rationale: |-
      You know the final output, so undo the functions from the outside in. First find the input that makes \(q\) equal to 5.
      \[\sqrt{p(n) + 7} = 5\]
      Square both sides to remove the radical, then subtract 7.
      \[p(n) + 7 = 25\]
      \[p(n) = 18\]
      Now look for 18 in the output column of the table. It is paired with the input 6, so \(n = 6\).

  - id: nlf-108
    difficulty: hard
    topic: nested-nonlinear-functions
    figure:
      kind: table
      columns: ['\(x\)', '\(g(f(x))\)']
      rows: [[1, 16], [3, 216]]
    stem: |-
      \[f(x) = a(b)^x\]
      \[g(x) = x^2 - 6x\]
      The functions \(f\) and \(g\) are defined by the given equations, where \(a\) and \(b\) are positive constants. The table shows the value of \(g(f(x))\) for two values of \(x\). What is the value of \(f(g(6))\)?
    answers: ['16/3']
    check: 'u = max(polynomialRoot(-16, -6, 1)); v = max(polynomialRoot(-216, -6, 1)); b = sqrt(v/u); answer == (u/b)*b^(6^2 - 6*6)'
    rationale: |-
      Use each row to recover an output of \(f\). If \(u = f(1)\), the first row says \(u^2 - 6u = 16\).
      \[(u - 8)(u + 2) = 0\]
      If \(v = f(3)\), the second row says \(v^2 - 6v = 216\).
      \[(v - 18)(v + 12) = 0\]
      Since \(a\) and \(b\) are positive, every output of \(f\) is positive, so \(f(1) = 8\) and \(f(3) = 18\). These inputs are 2 apart, so \(b^2 = \frac{18}{8}\) and \(b = \frac{3}{2}\). Then \(ab = 8\) gives \(a = \frac{16}{3}\).
      Finally, \(g(6) = 0\), so the value you need is \(f(0)\), which equals \(a\), or \(\frac{16}{3}\).

  - id: nlf-109
    difficulty: medium
    topic: polynomial-graph-equation
    figure:
      kind: plane
      description: A curve rises from the lower left, crosses the x-axis at (-1, 0), peaks at (0, 4), falls to touch the x-axis at (2, 0), and rises to the upper right.
      x: {min: -4, max: 5, step: 1}
      y: {min: -4, max: 7, step: 1}
      curves: [{y: '(x + 1)*(x - 2)^2'}]
    stem: |-
      Which of the following could be an equation of the graph shown in the \(xy\)-plane?
    choices:
      - text: '\(y = (x - 1)(x + 2)^2\)'
        mistake: |-
          These factors give zeros at 1 and \(-2\), so the signs are reversed. A zero at \(-1\) comes from the factor \(x + 1\).
      - text: '\(y = (x - 1)^2(x + 2)\)'
        mistake: |-
          This graph has a similar shape, but it crosses the axis at \(-2\) and touches it at 1. Its \(y\)-intercept would be 2 rather than 4.
      - text: '\(y = (x + 1)^2(x - 2)\)'
        mistake: |-
          The zeros are right, but the wrong factor is squared. This graph would touch the axis at \(-1\) and cross it at 2.
      - text: '\(y = (x + 1)(x - 2)^2\)'
        correct: true
    check: 'valueAt({x: -1}) == 0 and valueAt({x: 2}) == 0 and valueAt({x: 0}) == 4'
    rationale: |-
      The graph meets the \(x\)-axis at \(-1\) and 2, so the equation needs the factors \(x + 1\) and \(x - 2\).
      At \(-1\) the curve crosses the axis, but at 2 it touches the axis and turns back. A squared factor doesn’t change sign, so the factor for the touching point, \(x - 2\), is the squared one. Confirm with the \(y\)-intercept, which the graph shows is 4.
      \[(0 + 1)(0 - 2)^2 = 4\]
      Calculator: graph each equation and compare its intercepts with those in the figure.

  - id: nlf-110
    difficulty: medium
    topic: polynomial-graph-equation
    figure:
      kind: plane
      description: A curve falls from the upper left, crosses the x-axis at (-2, 0), rises through (0, 0) and the marked point (2, 4), then falls through (3, 0) to the lower right.
      x: {min: -5, max: 5, step: 1}
      y: {min: -5, max: 6, step: 1}
      curves: [{y: '-0.5*x*(x + 2)*(x - 3)'}]
      points: [{at: [2, 4]}]
    stem: |-
      The graph of \(y = p(x)\), where \(p\) is a cubic function, passes through the marked point \((2, 4)\), as shown. Which equation defines \(p\)?
    choices:
      - text: '\(p(x) = -\frac{1}{2}x(x + 2)(x - 3)\)'
        correct: true
      - text: '\(p(x) = -\frac{1}{2}x(x - 2)(x + 3)\)'
        mistake: |-
          This copies the signs of the intercepts into the factors. It would put a zero at \(x = 2\), where the graph has a height of 4.
      - text: '\(p(x) = \frac{1}{2}x(x + 2)(x - 3)\)'
        mistake: |-
          This loses the negative sign in the factor \(2 - 3\) when solving for the coefficient. It gives \(p(2) = -4\), turning the graph upside down.
      - text: '\(p(x) = -2x(x + 2)(x - 3)\)'
        mistake: |-
          This solves \(4 = -8a\) by dividing in the wrong order. The zeros match the graph, but the function gives \(p(2) = 16\) instead of 4.
    check: 'valueAt({x: -2}) == 0 and valueAt({x: 0}) == 0 and valueAt({x: 3}) == 0 and valueAt({x: 2}) == 4'
    rationale: |-
      The curve crosses the \(x\)-axis at \(-2\), 0, and 3. Each zero supplies one factor, and a constant \(a\) in front controls the direction and steepness of the curve.
      \[p(x) = ax(x + 2)(x - 3)\]
      Many cubic functions share these zeros, so substitute the marked point to find the right one.
      \[4 = a(2)(4)(-1)\]
      \[a = -\frac{1}{2}\]
      Calculator: enter the point \((2, 4)\) and graph each equation. Only one curve passes through that point.

  - id: nlf-111
    difficulty: hard
    topic: polynomial-graph-equation
    figure:
      kind: plane
      description: A curve rises from the lower left through the marked point (-3, -3), peaks, falls through the marked point (-1, 1) to a turning point at the marked point (1, -3), and rises to the upper right.
      x: {min: -5, max: 5, step: 1}
      y: {min: -6, max: 5, step: 1}
      curves: [{y: '0.5*(x - 1)^2*(x + 3) - 3'}]
      points: [{at: [-3, -3]}, {at: [-1, 1]}, {at: [1, -3]}]
    stem: |-
      For a polynomial function \(f\) of degree 3, the graph of \(y = f(3 - x) - 3\) is shown. The marked points have integer coordinates. Which of the following defines \(f\)?
    choices:
      - text: '\(f(x) = -\frac{1}{2}x(x + 4)^2\)'
        mistake: |-
          This reflects the graph but then moves it 3 units left instead of right. At \(x = 1\), the input \(3 - x\) is 2, not \(-4\).
      - text: '\(f(x) = \frac{1}{2}x(x - 4)^2\)'
        mistake: |-
          This treats the input as \(x + 3\), undoing a shift but no reflection. The input \(3 - x\) also reverses the left-to-right order of the points.
      - text: '\(f(x) = -\frac{1}{2}(x - 2)^2(x - 6)\)'
        correct: true
      - text: '\(f(x) = \frac{1}{2}(x - 2)^2(x - 6)\)'
        mistake: |-
          The zeros are right, but this keeps the positive leading coefficient of the curve shown. It gives \(f(4) = -4\), while the point \((-1, 1)\) requires \(f(4) = 4\).
    check: 'valueAt({x: 3 - (-3)}) - 3 == -3 and valueAt({x: 3 - 1}) - 3 == -3 and valueAt({x: 3 - (-1)}) - 3 == 1'
    rationale: |-
      A point \((x, y)\) on the graph tells you that \(f(3 - x) = y + 3\). So the zeros of \(f\) come from points where \(y = -3\), not from the intercepts shown.
      The curve crosses that level at \(x = -3\), giving \(f(6) = 0\). It touches that level and turns at \(x = 1\), giving a repeated zero at 2.
      \[f(x) = a(x - 2)^2(x - 6)\]
      The remaining point, \((-1, 1)\), gives \(f(4) = 4\). Substitute to find the coefficient.
      \[4 = a(4)(-2)\]
      \[a = -\frac{1}{2}\]

  - id: nlf-112
    difficulty: hard
    topic: vertex-intercept-triangle
    stem: |-
      \[y = -3x^2 + bx + 27\]
      In the given equation, \(b\) is a positive constant. In the \(xy\)-plane, the graph of the equation is a parabola with vertex \(V\) and \(x\)-intercepts \(P\) and \(Q\). The area of triangle \(PVQ\) is 375 square units. What is the value of \(b\)?
    answers: ['24']
    check: 'd = answer^2 + 4*3*27; answer > 0 and (sqrt(d)/3)*(d/12)/2 == 375'
    rationale: |-
      Write the parabola in vertex form, \(y = -3(x - h)^2 + k\), and let each intercept be \(d\) units from the axis of symmetry. At an intercept, \(0 = -3d^2 + k\), so the triangle has height \(k = 3d^2\) and base \(2d\).
      \[\frac{1}{2}(2d)(3d^2) = 375\]
      So \(d^3 = 125\), which gives \(d = 5\) and \(k = 75\). The \(y\)-intercept, 27, now fixes \(h\).
      \[27 = -3h^2 + 75\]
      \[h^2 = 16\]
      Expanding the vertex form shows that \(b = 6h\). Since \(b\) is positive, \(h = 4\) and \(b = 24\).

  - id: nlf-113
    difficulty: hard
    topic: vertex-intercept-triangle
    stem: |-
      A parabola in the \(xy\)-plane has equation \(y = ax^2 + bx + c\), where \(a\), \(b\), and \(c\) are constants and \(a > 0\). The parabola crosses the \(x\)-axis at \(J(-2, 0)\) and \(M(8, 0)\), crosses the \(y\)-axis at \(K\), and has its vertex at \(L\). If quadrilateral \(JKLM\) has an area of 700 square units, what is the value of \(b\)?
    choices:
      - text: '\(-33.6\)'
        mistake: |-
          This sets the area of triangle \(JLM\), \(125a\), equal to 700. Point \(K\) lies outside that triangle, so the quadrilateral has a greater area, \(140a\).
      - text: '\(-30\)'
        correct: true
      - text: '\(-15\)'
        mistake: |-
          This leaves the \(\frac{1}{2}\) out of the triangle and trapezoid formulas. That doubles the area to \(280a\) and gives \(a = 2.5\) instead of 5.
      - text: '30'
        mistake: |-
          This finds \(a = 5\) but uses the factors \((x - 2)(x + 8)\). Zeros at \(-2\) and 8 give \((x + 2)(x - 8)\), whose middle term is negative.
    check: 'a = answer/(2 - 8); f(x) = a*(x + 2)*(x - 8); h = (-2 + 8)/2; a > 0 and abs(2*f(0) + h*(f(0) + f(h)) + (8 - h)*f(h))/2 == 700'
    rationale: |-
      The intercepts give \(y = a(x + 2)(x - 8)\). So \(K\) is \((0, -16a)\), and the vertex, halfway between the intercepts, is \(L(3, -25a)\).
      Vertical segments at \(x = 0\) and \(x = 3\) cut the quadrilateral into a triangle, a trapezoid, and another triangle. Find their areas from left to right.
      \[\tfrac{1}{2}(2)(16a) = 16a\]
      \[\tfrac{1}{2}(3)(16a + 25a) = 61.5a\]
      \[\tfrac{1}{2}(5)(25a) = 62.5a\]
      The total is \(140a = 700\), so \(a = 5\). Expanding the factored form gives \(y = 5x^2 - 30x - 80\), so \(b = -30\).

  - id: nlf-114
    difficulty: easy
    topic: quadratic-context-evaluate
    context: true
    stem: |-
      At a robotics competition, a robot speeds up along a straight track. The function \(d(t) = 3t^2 + 4t\) gives the distance, in inches, that the robot has traveled \(t\) seconds after crossing the starting line. How many inches has the robot traveled 5 seconds after crossing the starting line?
    choices:
      - text: '50'
        mistake: |-
          This doubles 5 instead of squaring it, giving \(3(10) + 20\). The exponent means 5 times 5, so the first term is \(3(25)\).
      - text: '79'
        mistake: |-
          This finds the first term, 75, but then adds just 4. The second term is \(4t\), so it also has to be multiplied by 5.
      - text: '95'
        correct: true
      - text: '245'
        mistake: |-
          This multiplies 3 by 5 before squaring, giving \(15^2 + 20\). The exponent applies to \(t\) alone, so square first and then multiply.
    check: 'answer == 3*5^2 + 4*5'
    rationale: |-
      The time is the input of the function, so replace each \(t\) with 5.
      \[d(5) = 3(5)^2 + 4(5)\]
      Follow the order of operations: apply the exponent first, then multiply, and add last.
      \[d(5) = 3(25) + 20 = 95\]
      The output is a distance in inches, so the robot has traveled 95 inches after 5 seconds.

  - id: nlf-115
    difficulty: easy
    topic: quadratic-context-evaluate
    context: true
    stem: |-
      \[F = 0.4h^2 + 90\]
      A tree pruning service uses the given formula to set its fee \(F\), in dollars, for a tree that is \(h\) feet tall. What is the fee, in dollars, for pruning a tree that is 30 feet tall?
    answers: ['450']
    check: 'answer == 0.4*30^2 + 90'
    rationale: |-
      The height of the tree is \(h\), so substitute 30 for \(h\) in the formula.
      \[F = 0.4(30)^2 + 90\]
      Square the height before you multiply, because the exponent belongs to the height and not to the 0.4. Then add the fixed part of the fee.
      \[F = 0.4(900) + 90\]
      \[F = 360 + 90 = 450\]
      The service charges $450 for this tree.

  - id: nlf-116
    difficulty: medium
    topic: quadratic-context-evaluate
    context: true
    stem: |-
      A studio will rent a square wooden floor for a tap dance recital. The rental cost, in dollars, of a floor with side length \(s\) **yards** is given by \(C(s) = 14s^2 + 25s + 60\). The floor that the studio needs has an area of 324 square **feet**. What is the rental cost, in dollars, of this floor? (1 yard = 3 feet)
    answers: ['714']
    check: 's = sqrt(324)/3; answer == 14*s^2 + 25*s + 60'
    rationale: |-
      The function takes a side length in yards, so turn the given area into that input first. A square with an area of 324 square feet has sides of \(\sqrt{324} = 18\) feet, and 18 feet is 6 yards.
      Now evaluate the cost function at \(s = 6\).
      \[C(6) = 14(36) + 25(6) + 60\]
      \[C(6) = 504 + 150 + 60 = 714\]
      The floor costs $714 to rent.

  - id: nlf-117
    difficulty: medium
    topic: exponent-interval-meaning
    context: true
    stem: |-
      \[A(t) = 42(0.94)^{t/5}\]
      The function \(A\) models the area, in square kilometers, of a retreating glacier \(t\) years after it was first surveyed. Which of the following is the best interpretation of 5 in this context?
    choices:
      - text: 'The number of times per year that the glacier’s area decreases by 6%'
        mistake: |-
          Five decreases per year would need the exponent \(5t\). Dividing \(t\) by 5 slows the change, so one decrease takes 5 years.
      - text: 'The number of square kilometers that the glacier loses each year'
        mistake: |-
          Losing a fixed area each year would be linear, with 5 as the coefficient of \(t\). Here the 5 is in the exponent and measures time.
      - text: 'The number of years it takes the glacier’s area to decrease by 94%'
        mistake: |-
          The 5 does count years, but multiplying by 0.94 means that 94% of the area remains. The part that is lost is 6%.
      - text: 'The number of years it takes the glacier’s area to decrease by 6%'
        correct: true
    rationale: |-
      The exponent counts how many times the area is multiplied by 0.94. Because the exponent is \(\frac{t}{5}\), it goes up by 1 each time \(t\) goes up by 5, so the factor is applied once every 5 years.
      Multiplying by 0.94 keeps 94% of the area and removes 6%. So 5 is the number of years it takes the area to decrease by 6%.

  - id: nlf-118
    difficulty: medium
    topic: exponent-interval-meaning
    context: true
    stem: |-
      In a dryer at a commercial laundry, the amount of water in a load of towels decreases by 40% every 12 minutes. The equation \(W = 55(0.6)^{t/k}\), where \(k\) is a constant, gives the number of pounds of water, \(W\), in the load after \(t\) **hours** of drying. What is the value of \(k\)?
    choices:
      - text: '\(\frac{1}{12}\)'
        mistake: |-
          This makes the exponent \(12t\), which means 12 decreases every hour, or one every 5 minutes. The load has one decrease every 12 minutes.
      - text: '\(\frac{1}{5}\)'
        correct: true
      - text: '5'
        mistake: |-
          There are 5 decreases per hour, but that number should multiply \(t\). Dividing \(t\) by 5 would mean one decrease every 5 hours.
      - text: '12'
        mistake: |-
          This would work if \(t\) were measured in minutes. With \(t\) in hours, it says that each 40% decrease takes 12 hours.
    check: '0.6^((12/60)/answer) == 1 - 40/100'
    rationale: |-
      The factor 0.6 represents one 40% decrease, and it is applied once each time \(t\) grows by \(k\). So \(k\) is the time that one decrease takes, measured in the same unit as \(t\). Convert 12 minutes to hours.
      \[k = \frac{12}{60} = \frac{1}{5}\]
      As a check, after 1 hour the exponent is 5, which matches the five 12-minute periods in an hour.

  - id: nlf-119
    difficulty: hard
    topic: exponent-interval-meaning
    context: true
    stem: |-
      \[V(d) = 30(1.44)^{36d/k}\]
      A candidate in a student council election posted a campaign video. For a short time, the total number of views of the video \(d\) days after it was first shared was modeled by the given function, where \(k\) is a positive constant. According to the model, the value of \(k\) is equal to which of the following?
    choices:
      - text: 'The number of days it took the total to increase by 44%'
        mistake: |-
          This ignores the 36 in the exponent. In \(k\) days the exponent rises by 36, so the total is multiplied by 1.44 thirty-six times.
      - text: 'The number of hours it took the total to increase by 44%'
        mistake: |-
          This would be true if the exponent were \(\frac{24d}{k}\). With 36 in the numerator, the exponent rises by 1.5 in \(k\) hours, not by 1.
      - text: 'The number of hours it took the total to increase by 66%'
        mistake: |-
          This finds that the exponent rises by 1.5 but then multiplies 44% by 1.5. Growth compounds, so the factor 1.44 must be raised to that power.
      - text: 'The number of hours it took the total to increase by 72.8%'
        correct: true
    rationale: |-
      Find how much the exponent changes in each length of time. In \(k\) days it rises by 36, far more than a single 44% increase. In \(k\) hours, \(d\) rises by \(\frac{k}{24}\), so the exponent rises by this amount.
      \[\frac{36}{k} \cdot \frac{k}{24} = \frac{3}{2}\]
      Raise the base to that power to get the growth factor for \(k\) hours.
      \[1.44^{3/2} = 1.2^3 = 1.728\]
      Multiplying by 1.728 is an increase of 72.8%, so \(k\) is the number of hours that such an increase took.

  - id: nlf-120
    difficulty: easy
    topic: translate-function-equation
    stem: |-
      The graph of \(y = x^3 + 9\) is translated down 4 units in the \(xy\)-plane. What is an equation of the resulting graph?
    choices:
      - text: '\(y = x^3 + 5\)'
        correct: true
      - text: '\(y = x^3 + 13\)'
        mistake: |-
          Adding 4 to every output moves the graph up 4 units. To move the graph down, subtract 4 from every output instead.
      - text: '\(y = (x - 4)^3 + 9\)'
        mistake: |-
          This subtracts 4 from the input, which moves the graph 4 units to the right. A vertical translation changes the output, outside the cube.
      - text: '\(y = (x + 4)^3 + 9\)'
        mistake: |-
          This moves the graph 4 units to the left. A change made to \(x\) before cubing slides the graph sideways rather than down.
    check: 'answer == (x^3 + 9) - 4'
    rationale: |-
      Translating a graph down 4 units lowers every \(y\)-coordinate by 4 and leaves every \(x\)-coordinate alone. So subtract 4 from the whole right side of the equation.
      \[y = (x^3 + 9) - 4\]
      \[y = x^3 + 5\]
      You can check with one point: the original \(y\)-intercept is \((0, 9)\), and the new one, \((0, 5)\), is 4 units lower.

  - id: nlf-121
    difficulty: medium
    topic: translate-function-equation
    stem: |-
      \[f(x) = x^2 - 4x + 7\]
      Shifting the graph of \(y = f(x)\) to the left by 3 units in the \(xy\)-plane produces the graph of \(y = g(x)\). Which equation defines \(g\)?
    choices:
      - text: '\(g(x) = x^2 - 10x + 28\)'
        mistake: |-
          This is \(f(x - 3)\), which shifts the graph to the right. The vertex would move from \(x = 2\) to \(x = 5\) instead of to \(x = -1\).
      - text: '\(g(x) = x^2 - 4x + 4\)'
        mistake: |-
          This subtracts 3 from the output, which shifts the graph down. A shift to the left has to be made to the input.
      - text: '\(g(x) = x^2 + 2x + 4\)'
        correct: true
      - text: '\(g(x) = x^2 + 2x + 16\)'
        mistake: |-
          This replaces \(x\) with \(x + 3\) in the squared term but not in \(-4x\). Every \(x\) in the function has to be replaced.
    check: 'answer == (x + 3)^2 - 4*(x + 3) + 7'
    rationale: |-
      A graph shifted 3 units left reaches each output at an input that is 3 less than before, so \(g(x) = f(x + 3)\). Replace every \(x\) in the function with \(x + 3\).
      \[(x + 3)^2 - 4(x + 3) + 7\]
      Expand, and then combine like terms.
      \[x^2 + 6x + 9 - 4x - 12 + 7\]
      \[g(x) = x^2 + 2x + 4\]
      As a check, the vertex has moved from \((2, 3)\) to \((-1, 3)\), which is 3 units to the left.
      Calculator: enter the given function and \(y = f(x + 3)\). Then graph each choice to see which one lies on top of the shifted parabola.

  - id: nlf-122
    difficulty: medium
    topic: translate-function-equation
    stem: |-
      In the \(xy\)-plane, the curve with equation \(y = 5(2)^x - 4\) is reflected across the \(x\)-axis, and the reflected curve is then translated up 7 units. Which equation represents the final curve?
    choices:
      - text: '\(y = 5(2)^{-x} + 3\)'
        mistake: |-
          Replacing \(x\) with \(-x\) reflects the curve across the \(y\)-axis. A reflection across the \(x\)-axis changes the sign of the output instead.
      - text: '\(y = -5(2)^x - 3\)'
        mistake: |-
          This translates first and reflects second. The order matters, because reflecting last turns the move of 7 units up into a move of 7 units down.
      - text: '\(y = -5(2)^x + 3\)'
        mistake: |-
          This changes the sign of the first term but not the second. The reflection negates the whole output, so \(-4\) becomes 4 before 7 is added.
      - text: '\(y = -5(2)^x + 11\)'
        correct: true
    check: 'answer == -(5*2^x - 4) + 7'
    rationale: |-
      Apply the two changes in the order given. Reflecting across the \(x\)-axis turns every output into its opposite, so multiply the entire right side by \(-1\).
      \[y = -5(2)^x + 4\]
      Translating up 7 units then adds 7 to every output.
      \[y = -5(2)^x + 11\]
      To check, follow the \(y\)-intercept: \((0, 1)\) is reflected to \((0, -1)\) and then moves up to \((0, 6)\), which fits the final equation.

  - id: nlf-123
    difficulty: hard
    topic: restricted-domain-extremum
    stem: |-
      \[f(x) = a\left(\frac{1}{3}\right)^{x - 1} + c\]
      In the given function, \(a\) and \(c\) are constants, and \(f(x) < c\) for all values of \(x\). For \(-1 \le x \le 2\), the maximum value of \(f(x)\) is 19 and the minimum value is \(-33\). What is the value of \(f(0)\)?
    choices:
      - text: '\(-17\)'
        mistake: |-
          This assumes a base of \(\frac{1}{3}\) makes \(f\) decrease, so the maximum is at \(x = -1\). That gives \(a = 6\), which makes \(f(x)\) greater than \(c\).
      - text: '3'
        correct: true
      - text: '15'
        mistake: |-
          This is \(a + c\), which treats the power as 1 when \(x = 0\). The exponent there is \(-1\), so the power equals 3.
      - text: '21'
        mistake: |-
          This is \(c\), the value that the outputs approach but never reach. It isn’t the \(y\)-intercept, because the exponential term is not 0 at \(x = 0\).
    check: 's = flatten(lusolve([[(1/3)^(-1 - 1), 1], [(1/3)^(2 - 1), 1]], [-33, 19])); s[1] < 0 and answer == s[1]*(1/3)^(0 - 1) + s[2]'
    rationale: |-
      A power of \(\frac{1}{3}\) is always positive, so \(f(x) < c\) means that \(a\) is negative. As \(x\) grows, the power shrinks and less is subtracted from \(c\), so \(f\) is increasing. The minimum is at \(x = -1\) and the maximum is at \(x = 2\).
      \[9a + c = -33\]
      \[\frac{a}{3} + c = 19\]
      Subtracting gives \(\frac{26}{3}a = -52\), so \(a = -6\) and \(c = 21\). At \(x = 0\) the exponent is \(-1\), which makes the power 3.
      \[f(0) = -6(3) + 21 = 3\]

  - id: nlf-124
    difficulty: hard
    topic: restricted-domain-extremum
    stem: |-
      The function \(g\) is defined by \(g(x) = x^2 - 2kx + 50\) only for \(1 \le x \le 3\), where \(k\) is a positive constant. If the least value of \(g(x)\) is \(-31\), what is the greatest value of \(g(x)\)?
    choices:
      - text: '15'
        mistake: |-
          This is the value of \(k\). You still need to substitute it into the function and evaluate at \(x = 1\), where the output is greatest.
      - text: '21'
        correct: true
      - text: '33'
        mistake: |-
          This puts the least value at the vertex, giving \(k = 9\). The vertex would then be at \(x = 9\), where the function is not defined.
      - text: '50'
        mistake: |-
          This is the value of the expression at \(x = 0\), which is outside the domain. The left endpoint of the domain is \(x = 1\).
    check: 'k = (3^2 + 50 + 31)/(2*3); k >= 3 and answer == max(1 - 2*k + 50, 9 - 6*k + 50)'
    rationale: |-
      The parabola opens upward and has its vertex at \((k, 50 - k^2)\). If the least value were at the vertex, then \(50 - k^2 = -31\) and \(k = 9\), but 9 is outside the domain. So the least value is at an endpoint.
      A vertex left of the domain would need \(k < 1\), and then every output would be positive. The vertex must be to the right, so \(g\) decreases throughout its domain and is least at \(x = 3\).
      \[9 - 6k + 50 = -31\]
      \[k = 15\]
      The greatest value is at the other endpoint.
      \[g(1) = 1 - 30 + 50 = 21\]

  - id: nlf-125
    difficulty: hard
    topic: restricted-domain-extremum
    stem: |-
      \[p(x) = x^2 - 6x + 7\]
      \[q(x) = a(0.5)^{p(x)}\]
      The functions \(p\) and \(q\) are defined as shown, where \(a\) is a positive constant. On the interval \(1 \le x \le 4\), the maximum value of \(q(x)\) is 105 greater than the minimum value of \(q(x)\). What is the value of \(a\)?
    answers: ['28']
    check: 'q(x) = answer*0.5^(x^2 - 6*x + 7); values = map(range(1, 4, 0.25, true), q); max(values) - min(values) == 105'
    rationale: |-
      First find the range of the exponent by completing the square.
      \[p(x) = (x - 3)^2 - 2\]
      The vertex is inside the interval, so the least exponent is \(p(3) = -2\). The greatest is at the endpoint farther from the vertex, \(p(1) = 2\).
      With a base between 0 and 1, a smaller exponent gives a greater value. So the maximum of \(q\) is \(a(0.5)^{-2} = 4a\), and the minimum is \(a(0.5)^2 = 0.25a\). Use their difference.
      \[4a - 0.25a = 105\]
      \[a = 28\]
      Calculator: graph \(y = 0.5^{x^2 - 6x + 7}\), with the exponent in parentheses. From \(x = 1\) to \(x = 4\), its height ranges from 0.25 to 4, so divide 105 by 3.75.
