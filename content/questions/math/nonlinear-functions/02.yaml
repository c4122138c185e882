subskill: Nonlinear functions
questions:
  - id: nlf-026
    difficulty: easy
    topic: vertex-form-extremum
    stem: |-
      \[f(x) = 3(x + 8)^2 - 5\]
      What is the minimum value of the given function?
    choices:
      - text: '\(-8\)'
        mistake: |-
          This is the value of \(x\) at which the minimum occurs. The minimum value of a function is its least output, not the input that produces it.
      - text: '\(-5\)'
        correct: true
      - text: '\(3\)'
        mistake: |-
          The coefficient 3 tells you that the parabola opens upward and how narrow it is. It doesn’t give the height of the lowest point.
      - text: '\(5\)'
        mistake: |-
          This reverses the sign of the constant outside the parentheses. Only the number inside the parentheses changes sign when you read off the vertex.
    check: 'answer == min(map(-20:20, f(x) = 3*(x + 8)^2 - 5))'
    rationale: |-
      A square is never negative, so the least that \(3(x + 8)^2\) can be is 0. That happens when \(x = -8\):
      \[f(-8) = 3(0)^2 - 5 = -5\]
      Every other input adds a positive amount to \(-5\), so the minimum value is \(-5\). In the form \(a(x - h)^2 + k\) with \(a\) positive, the minimum value is always \(k\).

  - id: nlf-027
    difficulty: medium
    topic: vertex-form-extremum
    stem: |-
      \[g(x) = 17 - 4(2x - 9)^2\]
      The graph of \(y = g(x + 3)\) in the \(xy\)-plane has its highest point at \((h, k)\). What is the value of \(h\)?
    answers: ['3/2']
    check: 'g(x) = 17 - 4*(2*x - 9)^2; g(answer + 3) == 17'
    rationale: |-
      The function subtracts a multiple of a square from 17, so its output is greatest when that square is 0.
      \[2x - 9 = 0\]
      \[x = \frac{9}{2}\]
      The graph of \(y = g(x + 3)\) is the graph of \(g\) moved 3 units to the left, and the highest point moves with it.
      \[h = \frac{9}{2} - 3 = \frac{3}{2}\]
      Calculator: graph \(y = 17 - 4(2(x + 3) - 9)^2\) and read the vertex, \((1.5, 17)\).

  - id: nlf-028
    difficulty: medium
    topic: exponential-graph-constants
    figure:
      kind: plane
      description: A curve falls from left to right through the marked points (0, 5), (1, 2) and (2, -4). To the left it levels off just below the dashed line y = 8.
      x: {min: -5, max: 4, step: 1}
      y: {min: -6, max: 10, step: 1}
      curves: [{y: '8 - 3*2^x'}, {y: '8', dashed: true}]
      points: [{at: [0, 5]}, {at: [1, 2]}, {at: [2, -4]}]
    stem: |-
      The graph of \(y = a(2)^x + k\) is shown, where \(a\) and \(k\) are constants. As \(x\) decreases, the graph approaches the dashed line. What is the value of \(ak\)?
    choices:
      - text: '\(-48\)'
        mistake: |-
          This uses \(a = -6\), the change from the dashed line to the point \((1, 2)\). That change equals \(2a\), because \(2^1 = 2\).
      - text: '\(-24\)'
        correct: true
      - text: '\(-15\)'
        mistake: |-
          This takes \(k\) to be 5, the height of the \(y\)-intercept, with \(a = -3\). The intercept is at \(a + k\), and the dashed line gives \(k\).
      - text: '\(40\)'
        mistake: |-
          This takes \(a\) to be 5, the height of the \(y\)-intercept. That shortcut works only when the graph has no vertical shift, and here \(k = 8\).
    check: 'k = 8; a = (-4 - k)/2^2; answer == a*k'
    rationale: |-
      As \(x\) decreases, \(2^x\) shrinks toward 0, so \(y\) gets close to \(k\). The dashed line is \(y = 8\), which means \(k = 8\).
      To find \(a\), substitute a point on the curve. The \(y\)-intercept, \((0, 5)\), is the easiest because \(2^0 = 1\).
      \[5 = a(1) + 8\]
      \[a = -3\]
      A negative \(a\) fits a curve that lies below the dashed line. So \(ak = (-3)(8) = -24\).

  - id: nlf-029
    difficulty: hard
    topic: exponential-graph-constants
    figure:
      kind: plane
      description: A curve rises more and more steeply from left to right through the marked points (0, -3), (1, 1) and (2, 7).
      x: {min: -3, max: 4, step: 1}
      y: {min: -8, max: 8, step: 1}
      curves: [{y: '8*1.5^x - 11'}]
      points: [{at: [0, -3]}, {at: [1, 1]}, {at: [2, 7]}]
    stem: |-
      The function \(f\) is defined by \(f(x) = ab^x + c\), where \(a\), \(b\), and \(c\) are constants and \(b > 0\). The graph of \(y = f(x + 2)\) is shown. What is the value of \(a\)?
    answers: ['32/9']
    check: 'b = (7 - 1)/(1 + 3); c = -3 - answer*b^2; answer*b^3 + c == 1 and answer*b^4 + c == 7'
    rationale: |-
      The graph shows \(f(x + 2)\), so the marked points at \(x = 0\), 1, and 2 give \(f(2) = -3\), \(f(3) = 1\), and \(f(4) = 7\).
      The outputs have no common ratio because of \(c\). Subtract neighboring outputs to eliminate it.
      \[ab^3 - ab^2 = 4\]
      \[ab^4 - ab^3 = 6\]
      The second left side is \(b\) times the first, so \(b = \frac{6}{4} = \frac{3}{2}\). Substitute this into the first equation.
      \[a\left(\frac{27}{8} - \frac{9}{4}\right) = 4\]
      \[\frac{9}{8}a = 4\]
      \[a = \frac{32}{9}\]

  - id: nlf-030
    difficulty: hard
    topic: exponential-graph-constants
    figure:
      kind: plane
      description: A curve rises from left to right through the marked points (-1, -4) and (1, 1). To the right it levels off just below the dashed line y = 5.
      x: {min: -3, max: 9, step: 1}
      y: {min: -6, max: 7, step: 1}
      curves: [{y: '5 - 6*(2/3)^x'}, {y: '5', dashed: true}]
      points: [{at: [-1, -4]}, {at: [1, 1]}]
    stem: |-
      \[f(x) = a(b)^{-x} + c\]
      In the given function, \(a\), \(b\), and \(c\) are constants and \(b > 0\). The graph of \(y = 2 - f(x)\) is shown. As \(x\) increases, this graph approaches the dashed line. What is the value of \(bc\)?
    choices:
      - text: '\(-\frac{9}{2}\)'
        correct: true
      - text: '\(-2\)'
        mistake: |-
          This uses \(b = \frac{2}{3}\), the factor by which the distance to the dashed line shrinks per unit. The exponent is \(-x\), so that factor is \(\frac{1}{b}\).
      - text: '\(\frac{9}{2}\)'
        mistake: |-
          This uses \(c = 3\), from \(2 + c = 5\). Subtracting \(f(x)\) changes the sign of both of its terms, so the equation is \(2 - c = 5\).
      - text: '\(\frac{15}{2}\)'
        mistake: |-
          This reads \(c = 5\) straight from the dashed line. That line belongs to the graph of \(y = 2 - f(x)\), so its height is \(2 - c\).
    check: 'c = 2 - 5; b = sqrt((2 + 4 - c)/(2 - 1 - c)); answer == b*c'
    rationale: |-
      First write the equation of the curve that is shown.
      \[y = (2 - c) - a(b)^{-x}\]
      The curve levels off at 5, so \(2 - c = 5\) and \(c = -3\).
      The term \(a(b)^{-x}\) is then the distance from the curve up to the dashed line. That distance is 9 at \(x = -1\) and 4 at \(x = 1\).
      \[ab = 9\]
      \[\frac{a}{b} = 4\]
      Dividing the equations eliminates \(a\) and gives \(b^2 = \frac{9}{4}\), so \(b = \frac{3}{2}\).
      \[bc = \frac{3}{2}(-3) = -\frac{9}{2}\]

  - id: nlf-031
    difficulty: easy
    topic: nonlinear-table-choice
    stem: |-
      For the function \(f\), each output is 3 more than twice the square of its input. Which table shows three values of this function?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 5], [2, 11], [3, 21]]}
        correct: true
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 7], [2, 11], [3, 15]]}
        mistake: |-
          These values come from doubling \(x\) instead of squaring it. The two operations agree at \(x = 2\), but \(3^2\) is 9, not 6.
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 7], [2, 19], [3, 39]]}
        mistake: |-
          These are values of \((2x)^2 + 3\). “Twice the square” means that you square the input first and multiply by 2 afterward.
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 8], [2, 14], [3, 24]]}
        mistake: |-
          These are values of \(2(x^2 + 3)\), which adds 3 before doubling. In the description, only the square is doubled, and the 3 is added last.
    rationale: |-
      Translate the description first: square the input, double the result, and add 3 last. That gives \(f(x) = 2x^2 + 3\). Every table uses the inputs 1, 2, and 3, so substitute those.
      \[f(1) = 2(1) + 3 = 5\]
      \[f(2) = 2(4) + 3 = 11\]
      \[f(3) = 2(9) + 3 = 21\]
      The table must match in every row, so its outputs are 5, 11, and 21.

  - id: nlf-032
    difficulty: easy
    topic: nonlinear-table-choice
    stem: |-
      In the \(xy\)-plane, a curve has the equation \(y = 48\left(\frac{1}{2}\right)^x\). Which table lists the coordinates of three points on this curve?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 0], [1, 24], [2, 48]]}
        mistake: |-
          These values come from multiplying \(48 \cdot \frac{1}{2}\) by \(x\). Here \(x\) is an exponent, so it counts how many times 48 is halved.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 24], [1, 12], [2, 6]]}
        mistake: |-
          This table starts halving one step too early. A nonzero number raised to the power 0 is 1, so \(y\) is still 48 when \(x = 0\).
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 48], [1, 96], [2, 192]]}
        mistake: |-
          This table starts correctly but doubles at each step. Multiplying by \(\frac{1}{2}\) makes a positive number smaller, so the values should decrease.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 48], [1, 24], [2, 12]]}
        correct: true
    rationale: |-
      In an exponential equation of this form, the coefficient is the value of \(y\) when \(x = 0\), and the base is the multiplier for each increase of 1 in \(x\). So start at 48 and halve at each step.
      \[48\left(\tfrac{1}{2}\right)^1 = 24\]
      \[48\left(\tfrac{1}{2}\right)^2 = 12\]
      The points \((0, 48)\), \((1, 24)\), and \((2, 12)\) lie on the curve.

  - id: nlf-033
    difficulty: medium
    topic: nonlinear-table-choice
    stem: |-
      The functions \(f\) and \(g\) are defined by \(f(x) = (x - 1)(x + 4)\) and \(g(x) = f(x - 2)\). Which table shows values of \(g\)?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [['\(-2\)', '\(-8\)'], ['\(0\)', '\(-6\)'], ['\(3\)', '\(12\)']]}
        mistake: |-
          These are values of \(f(x) - 2\). The 2 is inside the parentheses, so it is subtracted from the input rather than from the output.
      - figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [['\(-2\)', '\(0\)'], ['\(0\)', '\(-6\)'], ['\(3\)', '\(0\)']]}
        correct: true
      - figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [['\(-2\)', '\(-6\)'], ['\(0\)', '\(-4\)'], ['\(3\)', '\(14\)']]}
        mistake: |-
          These are values of \(f\) itself. To get \(g(3)\), for example, you need \(f(1)\), which is 0, rather than \(f(3)\), which is 14.
      - figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [['\(-2\)', '\(-4\)'], ['\(0\)', '\(6\)'], ['\(3\)', '\(36\)']]}
        mistake: |-
          These are values of \(f(x + 2)\). The graph does move 2 units to the right, but you still subtract 2 from each input when evaluating.
    rationale: |-
      To get a rule for \(g\), replace each \(x\) in the rule for \(f\) with \(x - 2\), and then simplify inside each factor.
      \[g(x) = (x - 3)(x + 2)\]
      The factors show that \(g(x)\) is 0 at \(x = -2\) and at \(x = 3\). The remaining input gives
      \[g(0) = (-3)(2) = -6\]
      So the outputs for \(-2\), 0, and 3 are 0, \(-6\), and 0.
      Calculator: enter \(f(x) = (x - 1)(x + 4)\) and \(g(x) = f(x - 2)\). Then enter \(g(3)\), which is 0. Only one table has that row.

  - id: nlf-034
    difficulty: medium
    topic: projectile-model-from-vertex
    context: true
    stem: |-
      During a test of a fire hose, water leaves the nozzle 4 feet above level ground. The stream reaches its maximum height of 36 feet at a horizontal distance of 40 feet from the nozzle. If the height of the stream is a quadratic function of horizontal distance, what is the height, in feet, of the stream at a horizontal distance of 60 feet from the nozzle?
    choices:
      - text: '8'
        mistake: |-
          This is how far the stream has dropped from its peak. Subtract it from the maximum height, 36 feet, to get the height above the ground.
      - text: '20'
        mistake: |-
          This assumes that the water falls along a straight line, losing half of 32 feet in half of 40 feet. On a parabola, half the distance gives one-fourth of the drop.
      - text: '27'
        mistake: |-
          This uses a starting height of 0, which gives \(a = -\frac{36}{1{,}600}\). The nozzle is 4 feet above the ground, so the stream rises only 32 feet.
      - text: '28'
        correct: true
    check: 'a = (4 - 36)/40^2; answer == a*(60 - 40)^2 + 36'
    rationale: |-
      The peak is the vertex, \((40, 36)\), so write the height at horizontal distance \(x\) in vertex form.
      \[h(x) = a(x - 40)^2 + 36\]
      At the nozzle, \(x = 0\) and the height is 4. Use that point to find \(a\).
      \[4 = 1{,}600a + 36\]
      \[a = -0.02\]
      Now evaluate the function at 60 feet, which is 20 feet past the peak.
      \[h(60) = -0.02(20)^2 + 36 = 28\]

  - id: nlf-035
    difficulty: hard
    topic: projectile-model-from-vertex
    context: true
    stem: |-
      A quadratic function of time models the power output of a solar panel array from 8 a.m. to 6 p.m. on a clear day. According to the model, the maximum output is 64 kilowatts, the output at 10 a.m. is equal to the output at 4 p.m., and the output at 8 a.m. is 75% less than the output at 11 a.m. According to the model, what is the output, in kilowatts, at 4 p.m.?
    answers: ['46']
    check: 'h = (10 + 16)/2; a = (answer - 64)/(16 - h)^2; P(t) = a*(t - h)^2 + 64; P(8) == (1 - 0.75)*P(11)'
    rationale: |-
      Equal outputs occur at equal distances from the vertex, so the maximum is halfway between 10 a.m. and 4 p.m., at 1 p.m. At a time \(t\) hours away from 1 p.m., the output is
      \[P = 64 - at^2\]
      The times 8 a.m. and 11 a.m. are 5 hours and 2 hours from the peak. Being 75% less than an amount means being one-fourth of it.
      \[64 - 25a = \tfrac{1}{4}(64 - 4a)\]
      \[64 - 25a = 16 - a\]
      \[a = 2\]
      Finally, 4 p.m. is 3 hours from the peak.
      \[P = 64 - 2(3)^2 = 46\]

  - id: nlf-036
    difficulty: hard
    topic: projectile-model-from-vertex
    context: true
    stem: |-
      A grower models the weekly tomato harvest from a greenhouse as a quadratic function of the greenhouse’s average temperature. The model predicts a harvest of 37 kilograms at 18°C and 47 kilograms at 28°C, and it predicts a maximum harvest of 55 kilograms at a temperature between 18°C and 28°C. What harvest, in kilograms, does the model predict at 32°C?
    choices:
      - text: '23'
        correct: true
      - text: '29.08'
        mistake: |-
          This puts the vertex at 23°C and fits the point \((28, 47)\). The vertex is midway between two temperatures only if their harvests are equal, and these aren’t.
      - text: '32'
        mistake: |-
          This is how far the harvest at 32°C falls below the maximum, \(\frac{1}{2}(8)^2\). It still has to be subtracted from 55 kilograms.
      - text: '39'
        mistake: |-
          This continues the drop of 8 kilograms from 24°C to 28°C at a constant rate. Doubling the distance from the vertex multiplies the drop by 4, not by 2.
    check: 'p = sqrt(55 - 37); q = sqrt(55 - 47); h = 18 + (28 - 18)*p/(p + q); a = (55 - 47)/(28 - h)^2; answer == 55 - a*(32 - h)^2'
    rationale: |-
      Write the model as \(y = 55 - a(x - h)^2\), where \(h\) is the unknown best temperature. The two harvests are 18 and 8 kilograms below the maximum.
      \[a(h - 18)^2 = 18\]
      \[a(28 - h)^2 = 8\]
      Dividing eliminates \(a\) and gives a ratio of \(\frac{9}{4}\). Both distances are positive, since \(h\) is between 18 and 28, so take the positive square root.
      \[\frac{h - 18}{28 - h} = \frac{3}{2}\]
      \[2h - 36 = 84 - 3h\]
      So \(h = 24\). Then \(a(4)^2 = 8\) gives \(a = \frac{1}{2}\), and at 32°C,
      \[y = 55 - \tfrac{1}{2}(8)^2 = 23\]

  - id: nlf-037
    difficulty: easy
    topic: interpret-vertex-graph
    context: true
    figure:
      kind: plane
      description: Fuel economy in miles per gallon is graphed against speed in miles per hour. A parabola opening downward passes through (20, 8), a marked point at (40, 10), and (60, 8).
      x: {label: Speed (miles per hour), min: 0, max: 70, step: 10}
      y: {label: Fuel economy (miles per gallon), min: 0, max: 12, step: 2}
      curves: [{y: '10 - (x - 40)^2/200', from: 10, to: 65}]
      points: [{at: [40, 10]}]
    stem: |-
      The graph models the fuel economy \(y\), in miles per gallon, of a bus in a school district’s fleet when the bus is driven at a speed of \(x\) miles per hour. Which of the following is the best interpretation of the vertex of the graph?
    choices:
      - text: 'The greatest fuel economy is 40 miles per gallon, at a speed of 10 miles per hour.'
        mistake: |-
          This swaps the coordinates. The horizontal axis shows speed, so 40 is in miles per hour, and the vertical coordinate, 10, is the fuel economy.
      - text: 'The greatest fuel economy is 10 miles per gallon, at a speed of 40 miles per hour.'
        correct: true
      - text: 'The greatest speed is 40 miles per hour, at a fuel economy of 10 miles per gallon.'
        mistake: |-
          The vertex is the highest point, so it gives the greatest value on the vertical axis, which is fuel economy. The graph continues to speeds above 40.
      - text: 'The least fuel economy is 10 miles per gallon, at a speed of 40 miles per hour.'
        mistake: |-
          The coordinates are right, but this parabola opens downward. Its vertex is a maximum, and every other speed gives less than 10 miles per gallon.
    rationale: |-
      The vertex is the turning point of the parabola, at \((40, 10)\). Use the axis labels to attach units: the first coordinate is a speed of 40 miles per hour, and the second is a fuel economy of 10 miles per gallon.
      Because the parabola opens downward, no point is higher, so this is the greatest fuel economy.

  - id: nlf-038
    difficulty: easy
    topic: interpret-vertex-graph
    context: true
    figure:
      kind: plane
      description: The number of boards waiting is graphed against time in hours. A parabola opening upward starts at (0, 120), falls to its lowest point at (4, 40), and rises to (8, 120).
      x: {label: Time (hours), min: 0, max: 9, step: 1}
      y: {label: Boards waiting, min: 0, max: 140, step: 20}
      curves: [{y: '5*(x - 4)^2 + 40', from: 0, to: 8}]
    stem: |-
      At an assembly plant, finished circuit boards wait in a rack to be inspected. The graph models the number of boards waiting, \(y\), as a function of the number of hours, \(x\), since a shift began. What does the \(y\)-intercept of the graph represent?
    choices:
      - text: 'There were 40 boards waiting when the shift began.'
        mistake: |-
          The number 40 is the height of the lowest point, which occurs 4 hours into the shift. The graph meets the vertical axis at 120.
      - text: 'There were 40 boards waiting 4 hours after the shift began.'
        mistake: |-
          This is true of the model, but it describes the vertex, \((4, 40)\). The \(y\)-intercept is the point where \(x = 0\).
      - text: 'There were 120 boards waiting when the shift began.'
        correct: true
      - text: 'There were 120 boards inspected each hour of the shift.'
        mistake: |-
          This treats the intercept as a rate. A point on this graph gives the number of boards waiting at one moment, not the number inspected per hour.
    rationale: |-
      The \(y\)-intercept is the point where the graph meets the vertical axis, which here is \((0, 120)\).
      Since \(x\) counts hours since the shift began, \(x = 0\) is the start of the shift. Since \(y\) counts boards waiting, 120 boards were waiting at that moment. When the input is time, the \(y\)-intercept gives the starting amount.

  - id: nlf-039
    difficulty: medium
    topic: interpret-vertex-graph
    context: true
    figure:
      kind: plane
      description: Daily profit in dollars is graphed against price increase in dollars. A parabola opening downward starts at (0, 160), peaks at x = 3, passes through (6, 160), and ends at (8, 0).
      x: {label: Price increase (dollars), min: 0, max: 9, step: 1}
      y: {label: Daily profit (dollars), min: 0, max: 280, step: 40}
      curves: [{y: '-10*(x + 2)*(x - 8)', from: 0, to: 8}]
    stem: |-
      A stall at a farmers market currently sells jam for $5 per jar. The graph shows the predicted daily profit \(y\), in dollars, if this price is increased by \(x\) dollars. Which statement is the best interpretation of the \(x\)-intercept shown?
    choices:
      - text: 'The predicted daily profit is greatest at a price of $8 per jar.'
        mistake: |-
          This is true, since the peak is at an increase of $3, but it interprets the vertex. At the \(x\)-intercept, the profit is 0.
      - text: 'The predicted daily profit is $0 at a price of $8 per jar.'
        mistake: |-
          This reads \(x = 8\) as the price. The horizontal axis shows the increase in price, so the current $5 must be added to it.
      - text: 'The predicted daily profit is greatest at a price of $13 per jar.'
        mistake: |-
          The price is right, but the \(x\)-intercept is where the graph meets the horizontal axis. The profit there is 0, the least value shown.
      - text: 'The predicted daily profit is $0 at a price of $13 per jar.'
        correct: true
    rationale: |-
      The graph meets the horizontal axis at \((8, 0)\), so the predicted profit is $0 when \(x = 8\).
      Before interpreting that number, check how the variable is defined. Here \(x\) is the increase over the current price of $5, not the price itself.
      \[5 + 8 = 13\]
      The model predicts no profit at a price of $13 per jar.

  - id: nlf-040
    difficulty: hard
    topic: exponential-form-displays-value
    stem: |-
      Each of the following equations defines the same exponential function \(f\), where \(b\), \(p\), \(q\), \(r\), and \(s\) are positive constants and \(b < 1\). The function \(g\) is defined by \(g(x) = f(x + 1)\) for \(-3 \le x \le 2\). Which equation displays the maximum value of \(g\) as a coefficient?
    choices:
      - text: '\(f(x) = p(b)^{-4 - 2x}\)'
        mistake: |-
          Here \(p = f(-2) = g(-3)\), the minimum of \(g\). A base less than 1 suggests decay, but the exponent falls as \(x\) rises, so the function increases.
      - text: '\(f(x) = q(b)^{2 - 2x}\)'
        mistake: |-
          Here \(q = f(1)\), which comes from subtracting 1 from the endpoint 2. The definition of \(g\) adds 1 to the input, so \(g(2) = f(3)\).
      - text: '\(f(x) = r(b)^{4 - 2x}\)'
        mistake: |-
          Here \(r = f(2)\), which would be the maximum of \(f\) on the interval. The question asks about \(g\), and \(f(2)\) is only \(g(1)\).
      - text: '\(f(x) = s(b)^{6 - 2x}\)'
        correct: true
    check: 'h(x) = 0.5^(-2*x); u = h(2 + 1) > h(-3 + 1) ? 2 + 1 : -3 + 1; valueAt({x: u, b: 0.5, p: 7, q: 7, r: 7, s: 7}) == 7'
    rationale: |-
      First decide whether \(f\) increases or decreases. In every form, the exponent gets smaller as \(x\) gets larger, and a base between 0 and 1 gives a larger result for a smaller exponent. So \(f\) increases, and so does \(g\).
      The maximum of \(g\) is therefore at the right endpoint.
      \[g(2) = f(2 + 1) = f(3)\]
      A coefficient equals the function’s value at the input that makes the exponent 0. The exponent \(6 - 2x\) is 0 when \(x = 3\).
      \[f(3) = s(b)^0 = s\]

  - id: nlf-041
    difficulty: hard
    topic: exponential-form-displays-value
    context: true
    stem: |-
      \[E(t) = 36\left(\tfrac{9}{16}\right)^t\]
      A runner’s heart rate exceeds her resting rate by \(E(t)\) beats per minute, \(t\) minutes after a timer starts. The model applies from the end of her run, which was 1 minute before the timer started. Which equivalent form displays both the excess 30 seconds after the end of her run, as the coefficient, and the fraction of the excess that remains after any 90-second period, as the base?
    choices:
      - text: '\(E(t) = 27\left(\frac{3}{4}\right)^{2t - 1}\)'
        value: '[27, 3/4]'
        mistake: |-
          The coefficient 27 is the excess 30 seconds after the timer starts, not after the run ends, and the base \(\frac{3}{4}\) is the factor for only 30 seconds.
      - text: '\(E(t) = 27\left(\frac{27}{64}\right)^{(2t - 1)/3}\)'
        value: '[27, 27/64]'
        mistake: |-
          The base is right, but 27 is \(E\left(\frac{1}{2}\right)\), the excess 30 seconds after the timer starts. That moment is 90 seconds after the run ends.
      - text: '\(E(t) = 48\left(\frac{27}{64}\right)^{(2t + 1)/3}\)'
        value: '[48, 27/64]'
        correct: true
      - text: '\(E(t) = 48\left(\frac{3}{4}\right)^{2t + 1}\)'
        value: '[48, 3/4]'
        mistake: |-
          The coefficient is right, but the exponent \(2t + 1\) grows by 1 every half minute. So \(\frac{3}{4}\) is the fraction remaining after 30 seconds, not 90.
    check: 'F(t) = 36*(9/16)^t; answer[1] == F(-1 + 30/60) and answer[2] == F(90/60)/F(0)'
    rationale: |-
      The run ended at \(t = -1\), so 30 seconds later is \(t = -\frac{1}{2}\). The coefficient must be the excess at that time.
      \[36\left(\tfrac{9}{16}\right)^{-1/2} = 36 \cdot \tfrac{4}{3} = 48\]
      A 90-second period is \(\frac{3}{2}\) minutes, so the base must be the one-minute factor raised to that power.
      \[\left(\tfrac{9}{16}\right)^{3/2} = \tfrac{27}{64}\]
      The exponent \(\frac{2t + 1}{3}\) confirms both: it is 0 when \(t = -\frac{1}{2}\), and it grows by 1 whenever \(t\) grows by \(\frac{3}{2}\).

  - id: nlf-042
    difficulty: hard
    topic: exponential-form-displays-value
    stem: |-
      \[f(x) = a(8)^{1 - 2x}\]
      In the given function, \(a\) is a positive constant. In the \(xy\)-plane, the graphs of \(y = f(x)\) and \(y = f(5 - x)\) intersect at the point \((h, k)\). The function can be rewritten to display \(k\) as a coefficient, in the form \(f(x) = k(4)^{mx + n}\), where \(m\) and \(n\) are constants. What is the value of \(n\)?
    answers: ['15/2']
    check: 'f(x) = 3*8^(1 - 2*x); h = 5/2; k = f(h); f(5 - h) == k and k*4^answer == f(0)'
    rationale: |-
      An exponential function never takes the same value twice, so \(f(x) = f(5 - x)\) only when \(x = 5 - x\). That gives \(h = \frac{5}{2}\) and \(k = f\left(\frac{5}{2}\right)\).
      Next find \(m\). Each increase of 1 in \(x\) multiplies the output by \(8^{-2}\) in one form and by \(4^m\) in the other.
      \[4^m = 8^{-2} = \frac{1}{64}\]
      So \(m = -3\). For the coefficient \(k\) to equal \(f\left(\frac{5}{2}\right)\), the exponent must be 0 at that input.
      \[-3\left(\frac{5}{2}\right) + n = 0\]
      \[n = \frac{15}{2}\]

  - id: nlf-043
    difficulty: easy
    topic: nonlinear-y-intercept
    stem: |-
      The function \(f\) is defined by \(f(x) = 7(3)^x + 4\). What is the \(y\)-intercept of the graph of \(y = f(x)\) in the \(xy\)-plane?
    choices:
      - text: '\((0, 4)\)'
        mistake: |-
          This treats \(3^0\) as 0, leaving only the constant term. A nonzero number raised to the power 0 equals 1, so the first term contributes 7.
      - text: '\((0, 7)\)'
        mistake: |-
          This is the intercept of \(y = 7(3)^x\). Adding 4 raises every point on that graph, including the intercept, by 4 units.
      - text: '\((0, 11)\)'
        correct: true
      - text: '\((0, 25)\)'
        mistake: |-
          This treats \(3^0\) as 3 and computes \(7(3) + 4\). That is the value of \(f(1)\), but the intercept needs \(f(0)\).
    check: 'answer[1] == 0 and answer[2] == 7*3^0 + 4'
    rationale: |-
      A graph crosses the \(y\)-axis where \(x = 0\), so evaluate the function at 0. Remember that any nonzero number raised to the power 0 equals 1.
      \[f(0) = 7(3)^0 + 4\]
      \[f(0) = 7(1) + 4 = 11\]
      The \(y\)-intercept is \((0, 11)\). Unlike in a linear function, the constant term alone does not give the intercept here.

  - id: nlf-044
    difficulty: easy
    topic: nonlinear-y-intercept
    stem: |-
      \[y = (x + 2)(x - 3)(x - 7)\]
      The graph of the given equation crosses the \(y\)-axis at the point \((0, k)\). What is the value of \(k\)?
    answers: ['42']
    check: 'answer == (0 + 2)*(0 - 3)*(0 - 7)'
    rationale: |-
      The point \((0, k)\) is on the graph, so \(k\) is the value of \(y\) when \(x = 0\). There is no need to expand the product. Substitute 0 in each factor and multiply what is left.
      \[k = (2)(-3)(-7)\]
      The two negative factors have a positive product, 21, and doubling it gives \(k = 42\).

  - id: nlf-045
    difficulty: medium
    topic: nonlinear-y-intercept
    stem: |-
      \[p(x) = 2(x - 1)^3 + 5\]
      In the \(xy\)-plane, the graph of \(y = p(x)\) is translated 2 units to the right. What is the \(y\)-coordinate of the \(y\)-intercept of the resulting graph?
    choices:
      - text: '\(-49\)'
        correct: true
      - text: '\(3\)'
        mistake: |-
          This is \(p(0)\), the intercept before the translation. That point moves to \((2, 3)\), and a different point lands on the \(y\)-axis.
      - text: '\(7\)'
        mistake: |-
          This is \(p(2)\), which comes from replacing \(x\) with \(x + 2\). That replacement moves the graph to the left rather than to the right.
      - text: '\(59\)'
        mistake: |-
          This evaluates \((-3)^3\) as 27. An odd power of a negative number is negative, so the first term is \(-54\) rather than 54.
    check: 'p(x) = 2*(x - 1)^3 + 5; answer == p(0 - 2)'
    rationale: |-
      To translate a graph 2 units to the right, replace \(x\) with \(x - 2\). The quantity \(x - 1\) becomes \(x - 3\).
      \[y = 2(x - 3)^3 + 5\]
      The new graph meets the \(y\)-axis where \(x = 0\), so substitute 0 and keep the sign of the cube.
      \[y = 2(-27) + 5 = -49\]
      This is the point \((-2, -49)\) of the original graph after it has moved.
      Calculator: enter \(p(x) = 2(x - 1)^3 + 5\) and \(y = p(x - 2)\), and read the second graph’s \(y\)-intercept from Marked points.

  - id: nlf-046
    difficulty: medium
    topic: quadratic-from-table
    figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [['\(-1\)', '\(0\)'], ['\(0\)', '\(15\)'], ['\(5\)', '\(0\)']]}
    stem: |-
      The table shows three values of \(x\) and their corresponding values of \(f(x)\), where \(f\) is a quadratic function. What is the value of \(f(3)\)?
    choices:
      - text: '\(-24\)'
        mistake: |-
          This uses a leading coefficient of 3. Solving \(-5a = 15\) gives \(a = -3\), and the outputs between the two zeros must be positive, like \(f(0)\).
      - text: '\(-8\)'
        mistake: |-
          This uses \(f(x) = (x + 1)(x - 5)\), which has the right zeros but gives \(f(0) = -5\). The middle row is needed to find the leading coefficient.
      - text: '\(6\)'
        mistake: |-
          This follows a straight line from \((0, 15)\) to \((5, 0)\), falling 3 per unit. A quadratic function doesn’t change at a constant rate.
      - text: '\(24\)'
        correct: true
    check: 'a = 15/((0 + 1)*(0 - 5)); answer == a*(3 + 1)*(3 - 5)'
    rationale: |-
      The table shows two zeros, \(-1\) and 5, so factored form is the quickest way to write the function.
      \[f(x) = a(x + 1)(x - 5)\]
      Use the remaining row, \(f(0) = 15\), to find the leading coefficient.
      \[15 = a(1)(-5)\]
      \[a = -3\]
      Now that the whole rule is known, substitute 3 for \(x\).
      \[f(3) = -3(4)(-2) = 24\]

  - id: nlf-047
    difficulty: hard
    topic: quadratic-from-table
    figure: {kind: table, columns: ['\(x\)', '\(q(x)\)'], rows: [['\(k - 1\)', '\(13\)'], ['\(k\)', '\(3\)'], ['\(k + 3\)', '\(-3\)']]}
    stem: |-
      The table gives three values of the quadratic function \(q\), where \(k\) is a constant. The sum of the solutions to \(q(x) = 0\) is \(3k\). What is the value of \(q(0)\)?
    choices:
      - text: '\(13\)'
        mistake: |-
          This puts the vertex at \(x = 3k\), which gives \(k = 1\). The vertex is at the average of the two solutions, which is half their sum.
      - text: '\(27\)'
        mistake: |-
          This shifts the sum of the solutions by \(k\) just once, so that \(k + 4 = 3k\) and \(k = 2\). Both solutions shift, so their sum is \(2k + 4\).
      - text: '\(67\)'
        correct: true
      - text: '\(72\)'
        mistake: |-
          This finds the vertex at \(x = 6\) and evaluates \(2(0 - 6)^2\), as if the vertex were on the \(x\)-axis. Its height, \(-5\), must be added.
    check: 's = flatten(lusolve([[1, -1, 1], [0, 0, 1], [9, 3, 1]], [13, 3, -3])); k = (-s[2]/s[1])/(3 - 2); answer == s[1]*(0 - k)^2 + s[2]*(0 - k) + s[3]'
    rationale: |-
      Measure each input from \(k\) by letting \(u = x - k\). The middle row shows that the output is 3 when \(u = 0\), so the function has the form \(au^2 + bu + 3\). The other rows have \(u = -1\) and \(u = 3\).
      \[a - b + 3 = 13\]
      \[9a + 3b + 3 = -3\]
      Solving gives \(a = 2\) and \(b = -8\), so the vertex is at \(u = 2\), or \(x = k + 2\). The two solutions are equally far from the vertex, so their sum is twice that.
      \[2(k + 2) = 3k\]
      So \(k = 4\), and \(x = 0\) corresponds to \(u = -4\).
      \[2(-4)^2 - 8(-4) + 3 = 67\]

  - id: nlf-048
    difficulty: hard
    topic: quadratic-from-table
    figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [['\(-1\)', '\(-10\)'], ['\(2\)', '\(26\)'], ['\(4\)', '\(50\)']]}
    stem: |-
      For a quadratic function \(f\), the function \(g\) is defined by \(g(x) = f(x + 2) - f(x)\). The table lists some values of \(g\). If \(f(1) = 4\), what is the value of \(f(6)\)?
    answers: ['84']
    check: 's = flatten(lusolve([[1 - 1, 1 + 1, 0], [16 - 4, 4 - 2, 0], [1, 1, 1]], [-10, 26, 4])); f(x) = s[1]*x^2 + s[2]*x + s[3]; f(6) - f(4) == 50 and answer == f(6)'
    rationale: |-
      Steps of 2 never lead from the input 1 to the input 6, so you need the rule for \(f\). Write \(f(x) = ax^2 + bx + c\). In \(f(x + 2) - f(x)\), the squared terms and \(c\) cancel.
      \[g(x) = 4ax + 4a + 2b\]
      So \(g\) is linear, and the table gives its slope as \(\frac{50 - 26}{4 - 2} = 12\). Then \(4a = 12\) and \(a = 3\). The first row gives \(b\).
      \[g(-1) = 2b = -10\]
      So \(b = -5\). Now use \(f(1) = 4\) to find \(c\).
      \[3 - 5 + c = 4\]
      With \(c = 6\), evaluate the function.
      \[f(6) = 108 - 30 + 6 = 84\]

  - id: nlf-049
    difficulty: easy
    topic: doubling-time-value
    context: true
    stem: |-
      A small sample of fermenting cacao pulp contains 300 yeast cells. If the number of yeast cells doubles every 4 hours, how many yeast cells will the sample contain after 20 hours?
    choices:
      - text: '1,500'
        mistake: |-
          This multiplies 300 by 5, the number of 4-hour periods. Each of those periods doubles the count, so the multiplier is \(2^5\).
      - text: '3,000'
        mistake: |-
          This multiplies 300 by \(2 \cdot 5\). Doubling five times means using 2 as a factor five times, which gives 32 rather than 10.
      - text: '4,800'
        mistake: |-
          This doubles the count only four times, which gives the number of cells after 16 hours. One more doubling happens by 20 hours.
      - text: '9,600'
        correct: true
    check: 'answer == 300*2^(20/4)'
    rationale: |-
      Start by counting the doublings. There is one every 4 hours, so in 20 hours there are \(20 \div 4 = 5\) of them. Each one multiplies the number of cells by 2.
      \[300(2)^5 = 300(32) = 9{,}600\]
      You can also list the counts at the end of each period: 600, 1,200, 2,400, 4,800, and finally 9,600.

  - id: nlf-050
    difficulty: medium
    topic: doubling-time-value
    context: true
    stem: |-
      A bronze casting has a temperature of 665°C when it is removed from its mold in a room kept at 25°C. The difference between the casting’s temperature and the room’s temperature is halved every 15 minutes. What is the casting’s temperature, in degrees Celsius, 1 hour after it is removed from the mold?
    answers: ['65']
    check: '(answer - 25)*2^(60/15) == 665 - 25'
    rationale: |-
      It is the difference that gets halved, not the temperature itself, so start with the difference.
      \[665 - 25 = 640\]
      One hour contains four 15-minute periods, which means four halvings.
      \[640\left(\tfrac{1}{2}\right)^4 = 40\]
      After an hour the casting is 40 degrees warmer than the room. Add the room’s temperature back to get the casting’s temperature.
      \[25 + 40 = 65\]
