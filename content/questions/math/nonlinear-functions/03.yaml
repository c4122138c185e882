subskill: Nonlinear functions
questions:
  - id: nlf-051
    difficulty: medium
    topic: doubling-time-value
    context: true
    stem: |-
      According to a model, the area covered by a patch of lichen on a boulder doubled every 6 years from 2004 to 2022. In 2022, the patch covered 96 square centimeters. Based on the model, by how many square centimeters did the area increase from 2004 to 2022?
    choices:
      - text: '12'
        mistake: |-
          This is the area of the patch in 2004. The question asks for the increase, so this area must be subtracted from 96.
      - text: '80'
        mistake: |-
          This undoes three doublings by dividing 96 by \(2 \cdot 3\), which gives a starting area of 16. Three doublings multiply an area by \(2^3\), or 8.
      - text: '84'
        correct: true
      - text: '90'
        mistake: |-
          This halves the area four times, once for each of 2004, 2010, 2016, and 2022. Those four dates are separated by only three periods.
    check: '(96 - answer)*2^((2022 - 2004)/6) == 96'
    rationale: |-
      From 2004 to 2022 is 18 years, or three 6-year periods. You know the final area, so work backward by halving it three times.
      \[96\left(\tfrac{1}{2}\right)^3 = 12\]
      The patch covered 12 square centimeters in 2004. The increase is the final area minus the starting area.
      \[96 - 12 = 84\]

  - id: nlf-052
    difficulty: hard
    topic: radical-function-constants
    stem: |-
      \[f(x) = a\sqrt{bx + c} + d\]
      In the given function, \(a\), \(b\), \(c\), and \(d\) are nonzero constants. The value of \(f(x)\) is a real number if and only if \(x \le -3\). If \(f(-7) = 0\) and \(f(-4) > 0\), which of the following must be true?
      I. \(ac > 0\)
      II. \(c < b\)
      III. \(a + d > 0\)
    choices:
      - text: 'I only'
        mistake: |-
          This rejects \(c < b\), perhaps because \(c = 3b\) looks greater than \(b\). Since \(b\) is negative, tripling it gives a lesser number.
      - text: 'I and II only'
        correct: true
      - text: 'II and III only'
        mistake: |-
          This takes \(a\) to be positive because \(f\) is increasing. With \(b\) negative, the square root shrinks as \(x\) grows, so an increasing function needs a negative \(a\).
      - text: 'I, II, and III'
        mistake: |-
          Testing only \(b = -1\) makes \(a + d\) positive. But \(a = -4\), \(b = -\frac{1}{16}\), and \(d = 2\) also fit the conditions, and then \(a + d = -2\).
    rationale: |-
      The radicand is 0 at the end of the domain, so \(-3b + c = 0\) and \(c = 3b\). The domain extends to the left, so \(b < 0\). Then \(c\) is negative and \(c < b\), so II is true.
      The square root is smaller at \(x = -4\) than at \(x = -7\), yet \(f\) is greater there. That requires \(a < 0\), so \(ac > 0\) and I is true.
      Finally, use \(f(-7) = 0\).
      \[d = -a\sqrt{-4b}\]
      \[a + d = a\left(1 - \sqrt{-4b}\right)\]
      This is negative when \(b\) is close to 0, so III need not be true.

  - id: nlf-053
    difficulty: hard
    topic: radical-function-constants
    stem: |-
      The function \(g\) is defined by \(g(x) = c - \sqrt{ax + b}\), where \(a\), \(b\), and \(c\) are constants. The maximum value of \(g\) is 20, and the graph of \(y = g(x)\) in the \(xy\)-plane passes through the points \((-8, 2)\) and \((4, 14)\). What is the greatest value of \(x\) for which \(g(x)\) is a real number?
    answers: ['11/2']
    check: 'a = ((20 - 14)^2 - (20 - 2)^2)/(4 + 8); b = (20 - 14)^2 - 4*a; a < 0 and a*answer + b == 0'
    rationale: |-
      A square root is never negative, so \(g\) is greatest when the root is 0. That makes \(c = 20\).
      The root must then equal 18 at \(x = -8\) and 6 at \(x = 4\). Square each value to get linear equations.
      \[-8a + b = 324\]
      \[4a + b = 36\]
      Subtracting gives \(12a = -288\), so \(a = -24\) and \(b = 132\). The output is real when the radicand is not negative.
      \[-24x + 132 \ge 0\]
      \[x \le \frac{11}{2}\]
      The greatest such value is \(\frac{11}{2}\), or 5.5.

  - id: nlf-054
    difficulty: hard
    topic: radical-function-constants
    stem: |-
      \[h(x) = \sqrt{mx + n}\]
      For the given function, \(m\) and \(n\) are integer constants and \(h(2) = 6\). If \(h(6)\) is a real number but \(h(8)\) is not, what is the least possible value of \(n\)?
    choices:
      - text: '22'
        mistake: |-
          This finds \(m = -7\) but then computes \(n\) as \(36 + 2m\). Solving \(2m + n = 36\) for \(n\) gives \(36 - 2m\).
      - text: '48'
        mistake: |-
          This allows \(m = -6\), which makes \(h(8) = \sqrt{0}\). Since \(\sqrt{0}\) is the real number 0, the radicand at 8 must be strictly negative.
      - text: '50'
        correct: true
      - text: '54'
        mistake: |-
          This uses the least possible value of \(m\), which is \(-9\). Because \(n = 36 - 2m\), the least \(m\) produces the greatest \(n\).
    check: 'isValid(n) = isInteger((6^2 - n)/2) and 6*(6^2 - n)/2 + n >= 0 and 8*(6^2 - n)/2 + n < 0; answer == min(filter(-100:100, isValid))'
    rationale: |-
      Squaring \(h(2) = 6\) gives \(2m + n = 36\), so \(n = 36 - 2m\). Use this to write each condition in terms of \(m\) alone.
      Since \(h(6)\) is real, its radicand, \(6m + n\), is at least 0.
      \[4m + 36 \ge 0\]
      Since \(h(8)\) is not real, its radicand, \(8m + n\), is negative.
      \[6m + 36 < 0\]
      Together these give \(-9 \le m < -6\), so \(m\) is \(-9\), \(-8\), or \(-7\). The value of \(n\) is least when \(m\) is greatest.
      \[n = 36 - 2(-7) = 50\]

  - id: nlf-055
    difficulty: easy
    topic: polynomial-graph-zeros
    figure:
      kind: plane
      description: A W-shaped curve falls through (-4, 0) to a low point near (-3, -4.4), rises through (-1, 0) and (0, 2) to a high point near (0.5, 2.2), falls through (2, 0) to a low point near (3.2, -1.8), and rises through (4, 0).
      x: {min: -6, max: 6, step: 1}
      y: {min: -6, max: 6, step: 1}
      curves: [{y: '(x + 4)*(x + 1)*(x - 2)*(x - 4)/16'}]
    stem: |-
      The graph of \(y = f(x)\) is shown, where \(f\) is a polynomial function of degree 4. For how many values of \(x\) does \(f(x) = 0\)?
    choices:
      - text: 'One'
        mistake: |-
          This counts the point where the graph crosses the \(y\)-axis. There the input is 0, but the question asks where the output is 0.
      - text: 'Two'
        mistake: |-
          This counts only the crossings to the right of the origin. Negative values of \(x\) count too, and the graph also crosses at \(-4\) and \(-1\).
      - text: 'Three'
        mistake: |-
          This counts the turning points, where the graph changes direction. The function equals 0 only where its graph meets the \(x\)-axis.
      - text: 'Four'
        correct: true
    rationale: |-
      On the graph of \(y = f(x)\), the value of the function is the height of the curve. So \(f(x) = 0\) exactly where the curve meets the \(x\)-axis.
      Trace the curve from left to right. It crosses that axis at \(x = -4\), \(x = -1\), \(x = 2\), and \(x = 4\), which makes four values.

  - id: nlf-056
    difficulty: easy
    topic: polynomial-graph-zeros
    figure:
      kind: plane
      description: A curve falls from the upper left to touch the x-axis at (-2, 0), rises through (0, 1) to a high point near (2.7, 2.5), and then falls through (5, 0).
      x: {min: -5, max: 7, step: 1}
      y: {min: -4, max: 4, step: 1}
      curves: [{y: '-(x + 2)^2*(x - 5)/20'}]
    stem: |-
      The graph of the cubic function \(p\) is shown, where \(y = p(x)\). If \(p(k) = 0\) and \(k\) is positive, what is the value of \(k\)?
    answers: ['5']
    check: '-(answer + 2)^2*(answer - 5)/20 == 0 and answer > 0'
    rationale: |-
      The statement \(p(k) = 0\) means that the point \((k, 0)\) is on the graph, so look for the points that the curve shares with the \(x\)-axis.
      The curve touches the axis at \((-2, 0)\) and crosses it at \((5, 0)\). Both inputs are zeros of the function, but only one is positive, so \(k = 5\).

  - id: nlf-057
    difficulty: medium
    topic: polynomial-graph-zeros
    figure:
      kind: plane
      description: A curve rises through (-2, 0) to a high point near (-0.7, 2.5), falls through (0, 2) and (1, 0) to a low point near (3.4, -4.1), and then rises through (5, 0).
      x: {min: -4, max: 7, step: 1}
      y: {min: -6, max: 5, step: 1}
      curves: [{y: '(x + 2)*(x - 1)*(x - 5)/5'}]
    stem: |-
      The graph of \(y = f(x)\) is shown for a polynomial function \(f\) of degree 3. What is the sum of the solutions to the equation \(f(x + 3) = 0\)?
    choices:
      - text: '\(-5\)'
        correct: true
      - text: '\(1\)'
        mistake: |-
          This subtracts 3 just once from the sum of the zeros of \(f\). Each of the three zeros moves 3 units left, so the sum drops by 9.
      - text: '\(4\)'
        mistake: |-
          This is the sum of the solutions to \(f(x) = 0\). In the given equation it is \(x + 3\), not \(x\), that must equal each zero.
      - text: '\(13\)'
        mistake: |-
          This adds 3 to each zero, giving 1, 4, and 8. Solving an equation such as \(x + 3 = 5\) calls for subtracting 3.
    check: 'answer == sum([-2, 1, 5] - 3)'
    rationale: |-
      The graph crosses the \(x\)-axis at \(-2\), 1, and 5, so those are the only inputs that make \(f\) equal 0. In the equation, the input is \(x + 3\), so set it equal to each zero.
      \[x + 3 = -2\]
      \[x + 3 = 1\]
      \[x + 3 = 5\]
      The solutions are \(-5\), \(-2\), and 2, and their sum is \(-5\).

  - id: nlf-058
    difficulty: medium
    topic: rational-graph-constants
    figure:
      kind: plane
      description: A curve has two branches, one on each side of the dashed vertical line x = 2. The left branch lies below the x-axis and passes through the marked point (0, -3). The right branch lies above the x-axis and passes through the marked point (4, 3).
      x: {min: -5, max: 9, step: 1}
      y: {min: -7, max: 7, step: 1}
      curves: [{y: '6/(x - 2)', to: 1.5}, {y: '6/(x - 2)', from: 2.5}]
      segments: [{from: [2, -7], to: [2, 7], dashed: true}]
      points: [{at: [0, -3]}, {at: [4, 3]}]
    stem: |-
      The graph of \(y = \frac{a}{x + b}\) is shown, where \(a\) and \(b\) are constants. The graph approaches but never meets the dashed line. What is the value of \(a + b\)?
    choices:
      - text: '\(-5\)'
        mistake: |-
          This takes \(a\) to be \(-3\), the height of the \(y\)-intercept. The intercept is at \(\frac{a}{b}\), so it must be multiplied by \(b = -2\) to give \(a\).
      - text: '\(4\)'
        correct: true
      - text: '\(8\)'
        mistake: |-
          This pairs \(a = 6\) with \(b = 2\). The denominator must be 0 at \(x = 2\), and that happens when \(b = -2\).
      - text: '\(20\)'
        mistake: |-
          This reads the dashed line as \(b = 2\) and then uses \((4, 3)\) to get \(a = 18\). With \(b = 2\), the dashed line would be at \(x = -2\).
    check: 'b = -2; a = -3*(0 + b); a/(4 + b) == 3 and answer == a + b'
    rationale: |-
      The graph has no point on the line \(x = 2\) because the denominator is 0 there.
      \[2 + b = 0\]
      So \(b = -2\). To find \(a\), substitute the coordinates of a marked point, such as \((4, 3)\).
      \[3 = \frac{a}{4 - 2}\]
      So \(a = 6\). The other marked point agrees, since \(\frac{6}{0 - 2} = -3\). Therefore \(a + b = 6 - 2 = 4\).

  - id: nlf-059
    difficulty: hard
    topic: rational-graph-constants
    figure:
      kind: plane
      description: A curve has two branches that approach the dashed lines x = 1 and y = 3. The upper left branch passes through the marked point (-1, 5). The lower right branch passes through the marked point (3, 1).
      x: {min: -6, max: 8, step: 1}
      y: {min: -4, max: 10, step: 1}
      curves: [{y: '3 - 4/(x - 1)', to: 0.6}, {y: '3 - 4/(x - 1)', from: 1.4}, {y: '3', dashed: true}]
      segments: [{from: [1, -4], to: [1, 10], dashed: true}]
      points: [{at: [-1, 5]}, {at: [3, 1]}]
    stem: |-
      The graph of \(y = f(x)\) shown approaches the two dashed lines. The function \(g\) is defined by \(g(x) = f(x - 4)\) and can be written as
      \[g(x) = \frac{ax + b}{2x + c}\]
      where \(a\), \(b\), and \(c\) are constants. What is the value of \(b\)?
    answers: ['-38']
    check: 'a = 2*3; c = -2*(1 + 4); g(x) = (a*x + answer)/(2*x + c); g(3 + 4) == 1 and g(-1 + 4) == 5'
    rationale: |-
      The graph of \(g\) is the graph shown, moved 4 units to the right. The vertical dashed line moves to \(x = 5\), the horizontal one stays at \(y = 3\), and the point \((3, 1)\) moves to \((7, 1)\).
      The denominator is 0 at \(x = 5\), so \(c = -10\). For very large \(x\), the fraction is close to \(\frac{a}{2}\), so \(\frac{a}{2} = 3\) and \(a = 6\).
      Substitute the translated point to find the last constant.
      \[1 = \frac{6(7) + b}{2(7) - 10}\]
      \[4 = 42 + b\]
      \[b = -38\]

  - id: nlf-060
    difficulty: hard
    topic: rational-graph-constants
    figure:
      kind: plane
      description: A curve starts at the origin and rises less and less steeply through the marked points (2, 4) and (6, 6).
      x: {min: 0, max: 9, step: 1}
      y: {min: 0, max: 7, step: 1}
      curves: [{y: '8*x/(x + 2)', from: 0}]
      points: [{at: [2, 4]}, {at: [6, 6]}]
    stem: |-
      Part of the graph of \(y = \frac{ax}{x + b}\) is shown, where \(a\) and \(b\) are constants. Translating the complete graph 3 units left and 5 units down produces the graph of \(y = \frac{p}{x + q} + r\), where \(p\), \(q\), and \(r\) are constants. What is the value of \(p + q + r\)?
    choices:
      - text: '\(-14\)'
        mistake: |-
          This replaces \(x\) with \(x - 3\), giving \(q = -1\). That moves the graph right. A move to the left replaces \(x\) with \(x + 3\).
      - text: '\(-8\)'
        correct: true
      - text: '\(8\)'
        mistake: |-
          This uses \(p = 8\), \(q = 5\), and \(r = -5\), as if the original equation were \(y = \frac{8}{x + 2}\). The \(x\) in the numerator can’t be dropped.
      - text: '\(24\)'
        mistake: |-
          This uses \(p = 16\). Since \(8(x + 2)\) is 16 more than \(8x\), the 16 has to be subtracted when you rewrite the numerator, so \(p\) is negative.
    check: 's = flatten(lusolve([[2, -4], [6, -6]], [2*4, 6*6])); q = s[2] + 3; r = s[1] - 5; p = (4 - 5 - r)*(2 - 3 + q); answer == p + q + r'
    rationale: |-
      Substitute the marked points, \((2, 4)\) and \((6, 6)\), and clear the fractions.
      \[2a = 4(2 + b)\]
      \[6a = 6(6 + b)\]
      These say \(a = 4 + 2b\) and \(a = 6 + b\), so \(b = 2\) and \(a = 8\).
      To match the required form, write the numerator \(8x\) as \(8(x + 2) - 16\) and divide.
      \[y = \frac{-16}{x + 2} + 8\]
      Now translate by replacing \(x\) with \(x + 3\) and subtracting 5.
      \[y = \frac{-16}{x + 5} + 3\]
      So \(p + q + r = -16 + 5 + 3 = -8\).

  - id: nlf-061
    difficulty: easy
    topic: exponential-table-rule
    figure: {kind: table, columns: ['\(x\)', '\(h(x)\)'], rows: [[0, 6], [1, 24], [2, 96], [3, 384]]}
    stem: |-
      Some values of the exponential function \(h\) are shown in the table. Which equation defines \(h\)?
    choices:
      - text: '\(h(x) = 6(4)^x\)'
        correct: true
      - text: '\(h(x) = 4(6)^x\)'
        mistake: |-
          This swaps the starting value and the growth factor. It happens to give 24 at \(x = 1\), but it gives 4 rather than 6 at \(x = 0\).
      - text: '\(h(x) = 6(18)^x\)'
        mistake: |-
          The base 18 comes from subtracting the first two outputs. The base of an exponential function is the ratio of consecutive outputs, so divide them instead.
      - text: '\(h(x) = 24(4)^x\)'
        mistake: |-
          This uses the output at \(x = 1\) as the starting value. The coefficient must be the output at \(x = 0\), which is 6.
    check: 'valueAt({x: 0}) == 6 and valueAt({x: 1}) == 24 and valueAt({x: 3}) == 384'
    rationale: |-
      An exponential function can be written as \(h(x) = ab^x\), where \(a\) is the output at \(x = 0\) and \(b\) is the factor from one output to the next. The first row gives \(a = 6\). Divide consecutive outputs to find the factor.
      \[b = \frac{24}{6} = \frac{96}{24} = 4\]
      So the function is \(h(x) = 6(4)^x\).

  - id: nlf-062
    difficulty: medium
    topic: exponential-table-rule
    context: true
    figure: {kind: table, columns: ['Years after first survey', 'Number of cacti'], rows: [[0, '2,500'], [5, '2,000'], [10, '1,600'], [15, '1,280']]}
    stem: |-
      The table shows the estimated number of barrel cacti in a desert region at the times of four surveys. Which function \(N\) best models the number of cacti \(t\) years after the first survey?
    choices:
      - text: '\(N(t) = 2{,}500(0.2)^{t/5}\)'
        mistake: |-
          The base 0.2 is the fraction lost every 5 years. The base must be the fraction that remains, or the model would give only 500 cacti at \(t = 5\).
      - text: '\(N(t) = 2{,}500(0.8)^{5t}\)'
        mistake: |-
          The exponent \(5t\) applies the factor 0.8 five times every year. The table shows it applied once every 5 years, so divide \(t\) by 5.
      - text: '\(N(t) = 2{,}500(0.8)^{t/5}\)'
        correct: true
      - text: '\(N(t) = 2{,}500(0.8)^t\)'
        mistake: |-
          This treats the rows as 1 year apart. It reaches 2,000 cacti at \(t = 1\), while the table doesn’t reach that number until \(t = 5\).
    check: 'valueAt({t: 0}) == 2500 and valueAt({t: 5}) == 2000 and valueAt({t: 15}) == 1280'
    rationale: |-
      The first survey gives the starting value, 2,500. Divide each estimate by the one before it to find the decay factor.
      \[\frac{2{,}000}{2{,}500} = \frac{1{,}600}{2{,}000} = 0.8\]
      The surveys are 5 years apart, so this factor applies once every 5 years. In \(t\) years there are \(\frac{t}{5}\) such periods, and that count is the exponent.
      \[N(t) = 2{,}500(0.8)^{t/5}\]

  - id: nlf-063
    difficulty: medium
    topic: exponential-table-rule
    context: true
    figure: {kind: table, columns: ['Week, \(w\)', 'Coupons used, \(C(w)\)'], rows: [[2, 360], [3, 540], [4, 810]]}
    stem: |-
      A grocery store began offering digital coupons. The number of coupons used in week \(w\) of the offer is modeled by the exponential function \(C\), and the table gives the values for three of the weeks. Which equation represents this model?
    choices:
      - text: '\(C(w) = 160(1.5)^w\)'
        correct: true
      - text: '\(C(w) = 240(1.5)^w\)'
        mistake: |-
          This works backward only as far as week 1, when 240 coupons were used. With the exponent \(w\), the coefficient must be the value at \(w = 0\).
      - text: '\(C(w) = 360(1.5)^w\)'
        mistake: |-
          This uses the first number in the table as the coefficient. That row is for \(w = 2\), where this equation would give 810 rather than 360.
      - text: '\(C(w) = 1{,}440(0.5)^w\)'
        mistake: |-
          This uses the 50% increase itself as the base. It fits week 2, but then it halves each week. Growth of 50% is a factor of 1.5.
    check: 'valueAt({w: 2}) == 360 and valueAt({w: 3}) == 540 and valueAt({w: 4}) == 810'
    rationale: |-
      The weeks are consecutive, so the ratio of neighboring values is the weekly growth factor.
      \[\frac{540}{360} = \frac{810}{540} = 1.5\]
      The model has the form \(C(w) = a(1.5)^w\). The table has no row for \(w = 0\), so you can’t read \(a\) directly. Substitute the values for week 2 instead.
      \[360 = a(1.5)^2\]
      \[a = \frac{360}{2.25} = 160\]

  - id: nlf-064
    difficulty: medium
    topic: revenue-optimization
    context: true
    stem: |-
      A planetarium sells 200 tickets to its evening show when the price is $8 per ticket. The manager estimates that for each $1 increase in the price, 10 fewer tickets will be sold. Based on this estimate, what price per ticket will maximize the revenue from ticket sales for the show?
    choices:
      - text: '$6'
        mistake: |-
          This is the best increase in the price. The question asks for the price itself, so add the increase to the original $8.
      - text: '$14'
        correct: true
      - text: '$18'
        mistake: |-
          This uses an increase of $10, halfway between 0 and 20. The vertex is halfway between the zeros of the revenue function, which are \(-8\) and 20.
      - text: '$28'
        mistake: |-
          This is the price at which ticket sales fall to 0, so it brings in no revenue. It is a zero of the revenue function rather than its maximum.
    check: 'R(p) = p*(200 - 10*(p - 8)); R(answer) >= R(answer - 0.01) and R(answer) >= R(answer + 0.01)'
    rationale: |-
      Let \(x\) be the increase in price, in dollars. Revenue is the price times the number of tickets sold.
      \[R = (8 + x)(200 - 10x)\]
      The graph is a downward-opening parabola with zeros at \(-8\) and 20, and its maximum is halfway between them.
      \[x = \frac{-8 + 20}{2} = 6\]
      The best price is \(8 + 6 = 14\) dollars.
      Calculator: graph \(y = (8 + x)(200 - 10x)\), find the maximum at \(x = 6\) in Marked points, and add 8.

  - id: nlf-065
    difficulty: hard
    topic: revenue-optimization
    context: true
    stem: |-
      At a car rental desk, the number of cars rented each day is modeled by a decreasing linear function of the daily price per car. Daily revenue is the product of the price and the number of cars rented. According to the model, the daily revenue is the same at a price of $44 as at a price of $76, and it is $320 greater at a price of $48 than at a price of $40. What is the maximum daily revenue, in dollars, according to the model?
    answers: ['4500']
    check: 's = flatten(lusolve([[76^2 - 44^2, 76 - 44], [48^2 - 40^2, 48 - 40]], [0, 320])); answer == -s[2]^2/(4*s[1])'
    rationale: |-
      Revenue is the price \(p\) times a linear function of \(p\), so it is quadratic and equals 0 when \(p = 0\).
      Equal revenues at 44 and 76 put the vertex halfway between them, at \(p = 60\). By symmetry, the other zero is 120. For some positive constant \(m\),
      \[R(p) = mp(120 - p)\]
      Use the $320 difference to find \(m\).
      \[m(48)(72) - m(40)(80) = 320\]
      \[256m = 320\]
      So \(m = 1.25\). The maximum is the revenue at the vertex.
      \[R(60) = 1.25(60)(60) = 4{,}500\]

  - id: nlf-066
    difficulty: hard
    topic: revenue-optimization
    context: true
    stem: |-
      A community garden has 90 plots to rent. At a yearly fee of $100 per plot, 48 plots are rented. For each $5 decrease in the fee, 6 more plots are rented, as long as plots are available. In addition to the fees, the garden receives $20 per year from the city for each plot that is rented. What is the greatest total yearly revenue the garden can receive from the fees and the city?
    choices:
      - text: '$7,200'
        mistake: |-
          This rents all 90 plots at the vertex fee of $60. The garden is already full at a fee of $65, so the last decrease only loses money.
      - text: '$7,560'
        mistake: |-
          This maximizes the fees alone, with 84 plots at $70, and then adds the city’s payments. Those payments make extra rentals worth more, which lowers the best fee.
      - text: '$7,650'
        correct: true
      - text: '$7,680'
        mistake: |-
          This is the value at the vertex of the revenue function. Reaching it would require renting 96 plots, and the garden has only 90.
    check: 'answer == max(map(0:100, R(p) = (p + 20)*min(90, 48 + 6*(100 - p)/5)))'
    rationale: |-
      Let \(x\) be the number of $5 decreases. Including the city’s payment, each rented plot brings in \(120 - 5x\) dollars.
      \[R = (120 - 5x)(48 + 6x)\]
      The zeros are 24 and \(-8\), so revenue rises until \(x = 8\). But the number of plots limits \(x\).
      \[48 + 6x \le 90\]
      \[x \le 7\]
      Revenue is still rising when the garden fills, and any further decrease would lower the fee without adding a renter. So the best value is \(x = 7\).
      \[R = (85)(90) = 7{,}650\]

  - id: nlf-067
    difficulty: easy
    topic: translate-graph-choice
    stem: |-
      In the \(xy\)-plane, the graph of \(y = x^2\) is translated 3 units down. Which of the following is the resulting graph?
    choices:
      - figure:
          kind: plane
          description: A parabola opens upward from its vertex at (-3, 0).
          x: {min: -6, max: 6, step: 1}
          y: {min: -4, max: 6, step: 1}
          curves: [{y: '(x + 3)^2'}]
        mistake: |-
          This graph has been moved 3 units left. A downward translation changes the \(y\)-coordinate of each point and leaves its \(x\)-coordinate alone.
      - figure:
          kind: plane
          description: A parabola opens upward from its vertex at (3, 0).
          x: {min: -6, max: 6, step: 1}
          y: {min: -4, max: 6, step: 1}
          curves: [{y: '(x - 3)^2'}]
        mistake: |-
          This is the graph of \(y = (x - 3)^2\). Subtracting 3 before squaring moves the graph right, while subtracting 3 after squaring moves it down.
      - figure:
          kind: plane
          description: A parabola opens downward from its vertex at (0, 3).
          x: {min: -6, max: 6, step: 1}
          y: {min: -4, max: 6, step: 1}
          curves: [{y: '3 - x^2'}]
        mistake: |-
          This is the graph of \(y = 3 - x^2\), which subtracts in the wrong order. A translation slides a parabola without changing the direction in which it opens.
      - figure:
          kind: plane
          description: A parabola opens upward from its vertex at (0, -3).
          x: {min: -6, max: 6, step: 1}
          y: {min: -4, max: 6, step: 1}
          curves: [{y: 'x^2 - 3'}]
        correct: true
    rationale: |-
      The graph of \(y = x^2\) is a parabola that opens upward from its vertex at \((0, 0)\). A translation keeps the shape, so you only need to follow one point.
      Moving 3 units down subtracts 3 from every \(y\)-coordinate.
      \[y = x^2 - 3\]
      The new parabola still opens upward, and its vertex is \((0, -3)\).

  - id: nlf-068
    difficulty: medium
    topic: translate-graph-choice
    stem: |-
      The function \(f\) is defined by \(f(x) = 2^x\). Which of the following is the graph of \(y = f(x - 2) - 3\)?
    choices:
      - figure:
          kind: plane
          description: A rising curve levels off near y = -3 on the left and passes through the marked points (2, -2) and (4, 1).
          x: {min: -6, max: 6, step: 1}
          y: {min: -4, max: 8, step: 1}
          curves: [{y: '2^(x - 2) - 3'}]
          points: [{at: [2, -2]}, {at: [4, 1]}]
        correct: true
      - figure:
          kind: plane
          description: A rising curve levels off near y = -3 on the left and passes through the marked points (-2, -2) and (0, 1).
          x: {min: -6, max: 6, step: 1}
          y: {min: -4, max: 8, step: 1}
          curves: [{y: '2^(x + 2) - 3'}]
          points: [{at: [-2, -2]}, {at: [0, 1]}]
        mistake: |-
          This graph is moved down 3 but left 2. Subtracting 2 from the input means that each output occurs 2 units later, so the graph moves right.
      - figure:
          kind: plane
          description: A rising curve levels off near y = -2 on the left and passes through the marked points (3, -1) and (5, 2).
          x: {min: -6, max: 6, step: 1}
          y: {min: -4, max: 8, step: 1}
          curves: [{y: '2^(x - 3) - 2'}]
          points: [{at: [3, -1]}, {at: [5, 2]}]
        mistake: |-
          This graph is moved right 3 and down 2, which swaps the two shifts. The number inside the parentheses controls the horizontal shift.
      - figure:
          kind: plane
          description: A rising curve levels off near y = 3 on the left and passes through the marked points (2, 4) and (4, 7).
          x: {min: -6, max: 6, step: 1}
          y: {min: -4, max: 8, step: 1}
          curves: [{y: '2^(x - 2) + 3'}]
          points: [{at: [2, 4]}, {at: [4, 7]}]
        mistake: |-
          This graph is moved right 2 but up 3. A number outside the function acts directly on the outputs, so subtracting 3 lowers the graph.
    rationale: |-
      The graph of \(y = 2^x\) passes through \((0, 1)\) and levels off near \(y = 0\) on the left. Replacing \(x\) with \(x - 2\) moves it 2 units right, and subtracting 3 moves it 3 units down.
      So the new curve passes through \((2, -2)\) and levels off near \(y = -3\). Confirm with a second input, \(x = 4\).
      \[y = 2^{4 - 2} - 3 = 1\]
      Calculator: graph \(y = 2^{x - 2} - 3\) and compare.

  - id: nlf-069
    difficulty: medium
    topic: translate-graph-choice
    figure:
      kind: plane
      description: A parabola opens downward from its vertex at (1, 3) and passes through (0, 2) and (2, 2).
      x: {min: -5, max: 6, step: 1}
      y: {min: -3, max: 6, step: 1}
      curves: [{y: '3 - (x - 1)^2'}]
    stem: |-
      The graph of \(y = f(x - 2)\) is shown. Which graph represents \(y = f(x) + 1\)?
    choices:
      - figure:
          kind: plane
          description: A parabola opens downward from its vertex at (-1, 2).
          x: {min: -5, max: 6, step: 1}
          y: {min: -3, max: 6, step: 1}
          curves: [{y: '2 - (x + 1)^2'}]
        mistake: |-
          This undoes the horizontal shift correctly but then moves down 1. The addition of 1 is a new shift to apply, not one to undo.
      - figure:
          kind: plane
          description: A parabola opens downward from its vertex at (1, 4).
          x: {min: -5, max: 6, step: 1}
          y: {min: -3, max: 6, step: 1}
          curves: [{y: '4 - (x - 1)^2'}]
        mistake: |-
          This only raises the given graph by 1, treating it as the graph of \(f\) itself. The result is the graph of \(y = f(x - 2) + 1\).
      - figure:
          kind: plane
          description: A parabola opens downward from its vertex at (3, 4).
          x: {min: -5, max: 6, step: 1}
          y: {min: -3, max: 6, step: 1}
          curves: [{y: '4 - (x - 3)^2'}]
        mistake: |-
          This moves the given graph 2 more units to the right. It is already 2 units to the right of the graph of \(f\), so it must move left.
      - figure:
          kind: plane
          description: A parabola opens downward from its vertex at (-1, 4).
          x: {min: -5, max: 6, step: 1}
          y: {min: -3, max: 6, step: 1}
          curves: [{y: '4 - (x + 1)^2'}]
        correct: true
    rationale: |-
      The parabola shown is the graph of \(f\) after a move of 2 units to the right. Undo that move first: the vertex shown is \((1, 3)\), so the vertex of the graph of \(f\) is \((-1, 3)\).
      Adding 1 to \(f(x)\) then raises every point by 1 unit. The result is a parabola of the same shape with its vertex at \((-1, 4)\).

  - id: nlf-070
    difficulty: hard
    topic: exponential-output-ratio
    stem: |-
      \[f(3) - f(1) = 105\]
      \[f(2) + f(1) = 70\]
      The function \(f\) is defined by \(f(x) = ab^x\), where \(a\) and \(b\) are positive constants. If \(f\) satisfies the given equations, what is the value of \(f(-1)\)?
    answers: ['16/5']
    check: 'b = 1 + 105/70; a = answer*b; a*b^3 - a*b == 105 and a*b^2 + a*b == 70'
    rationale: |-
      Write each equation in terms of the constants and factor. The first contains a difference of squares, \(b^2 - 1\).
      \[ab(b + 1)(b - 1) = 105\]
      \[ab(b + 1) = 70\]
      Dividing the first equation by the second cancels everything but one factor.
      \[b - 1 = \frac{105}{70} = 1.5\]
      So \(b = 2.5\). The second equation becomes \(a(2.5)(3.5) = 70\), which gives \(a = 8\). A negative exponent means dividing by the base.
      \[f(-1) = \frac{8}{2.5} = 3.2\]

  - id: nlf-071
    difficulty: hard
    topic: exponential-output-ratio
    stem: |-
      The function \(g\) is defined by \(g(x) = ab^x\), where \(a\) and \(b\) are positive constants. The sum of \(g(3)\) and \(g(6)\) is 200% greater than the sum of \(g(1)\) and \(g(4)\). For a certain number \(n\), the product of \(g(n - 1)\) and \(g(n + 5)\) is 2,916. What is the value of \(g(n - 2)\)?
    choices:
      - text: '6'
        correct: true
      - text: '13.5'
        mistake: |-
          This reads “200% greater” as twice as great, so that \(b^2 = 2\) and 54 is divided by 4. Adding 200% to an amount triples it.
      - text: '18'
        mistake: |-
          This divides 54 by 3 just once, which gives \(g(n)\). The factor 3 covers 2 units of input, and \(n - 2\) is 4 units below \(n + 2\).
      - text: '162'
        mistake: |-
          This halves 2,916 to get \(g(n + 2)\) and then divides by 9. The product is the square of that middle output, so take its square root instead.
    check: 'b = sqrt(1 + 200/100); g(x) = answer*b^(x - (7 - 2)); g(3) + g(6) == (1 + 200/100)*(g(1) + g(4)) and g(7 - 1)*g(7 + 5) == 2916'
    rationale: |-
      Raising an input by 2 multiplies its output by \(b^2\). The inputs 3 and 6 are each 2 more than 1 and 4, so the first sum is \(b^2\) times the second. Being 200% greater means being 3 times as great.
      \[b^2 = 3\]
      Next, write out the product and add the exponents. The result is the square of \(ab^{n + 2}\), which is \(g(n + 2)\).
      \[a^2b^{2n + 4} = 2{,}916\]
      \[g(n + 2) = \sqrt{2{,}916} = 54\]
      The input \(n - 2\) is 4 less than \(n + 2\), so divide by \(b^4\), which is 9.
      \[g(n - 2) = \frac{54}{9} = 6\]

  - id: nlf-072
    difficulty: hard
    topic: exponential-output-ratio
    stem: |-
      \[f(x) = a(8)^{kx}\]
      In the given function, \(a\) and \(k\) are constants and \(a > 0\). For every value of \(x\), the difference \(f(x - 2) - f(x + 2)\) is \(\frac{15}{4}\) times \(f(x)\). What is the value of \(k\)?
    choices:
      - text: '\(-\frac{2}{3}\)'
        mistake: |-
          This solves \(8^k = \frac{1}{4}\). The factor \(\frac{1}{4}\) applies when \(x\) increases by 2, so it equals \(8^{2k}\), and this value is \(2k\).
      - text: '\(-\frac{1}{3}\)'
        correct: true
      - text: '\(\frac{1}{4}\)'
        mistake: |-
          This is the value of \(8^{2k}\), the ratio of \(f(x + 2)\) to \(f(x)\). You still need to write both sides as powers of 2 to find \(k\).
      - text: '\(\frac{1}{3}\)'
        mistake: |-
          This reverses the subtraction and gets \(8^{2k} = 4\). Since \(f(x - 2)\) is greater than \(f(x + 2)\), the function decreases and \(k\) must be negative.
    check: 'f(x) = 5*8^(answer*x); f(1 - 2) - f(1 + 2) == 15/4*f(1)'
    rationale: |-
      Let \(r = 8^{2k}\), the factor by which the output changes when \(x\) increases by 2. Then \(f(x + 2)\) is \(f(x)\) times \(r\), and \(f(x - 2)\) is \(f(x)\) divided by \(r\). Divide the stated relationship by \(f(x)\).
      \[\frac{1}{r} - r = \frac{15}{4}\]
      Multiply by \(4r\), rearrange, and factor.
      \[4r^2 + 15r - 4 = 0\]
      \[(4r - 1)(r + 4) = 0\]
      A power of 8 is positive, so \(r = \frac{1}{4}\). Write both sides as powers of 2.
      \[2^{6k} = 2^{-2}\]
      \[k = -\frac{1}{3}\]
      Calculator: the relationship holds for every input, so use \(x = 0\) and divide by \(a\). Enter \(8^{-2k} - 8^{2k} = \frac{15}{4}\), with each exponent in parentheses, and read the solution.

  - id: nlf-073
    difficulty: easy
    topic: standard-form-vertex
    stem: |-
      \[y = (x - 2)(x - 10)\]
      The graph of the given equation in the \(xy\)-plane is a parabola. What is the \(x\)-coordinate of its vertex?
    choices:
      - text: '\(-6\)'
        mistake: |-
          This averages \(-2\) and \(-10\). The factors \(x - 2\) and \(x - 10\) equal 0 at positive 2 and positive 10, so those are the numbers to average.
      - text: '\(2\)'
        mistake: |-
          This is one of the two values where the parabola crosses the \(x\)-axis. The vertex lies halfway between those two crossings.
      - text: '\(4\)'
        mistake: |-
          This is half the distance between the zeros, \(\frac{10 - 2}{2}\). Add it to the smaller zero, 2, to reach the point halfway between them.
      - text: '\(6\)'
        correct: true
    check: 'f(x) = (x - 2)*(x - 10); f(answer - 1) == f(answer + 1)'
    rationale: |-
      The factors show that the parabola crosses the \(x\)-axis at \(x = 2\) and \(x = 10\). A parabola is symmetric about the vertical line through its vertex, so the vertex is exactly halfway between those crossings. Average the two values.
      \[x = \frac{2 + 10}{2} = 6\]
      Calculator: graph the equation and read the vertex, \((6, -16)\).

  - id: nlf-074
    difficulty: medium
    topic: standard-form-vertex
    stem: |-
      The function \(f\) is defined by \(f(x) = -2x^2 - 12x - 7\). Which point is the vertex of the graph of \(y = f(x) - 4\) in the \(xy\)-plane?
    choices:
      - text: '\((-7, 11)\)'
        mistake: |-
          This moves the vertex of the graph of \(f\) 4 units left. The 4 is subtracted from the output, so the vertex moves down instead.
      - text: '\((-3, 7)\)'
        correct: true
      - text: '\((-3, 11)\)'
        mistake: |-
          This is the vertex of the graph of \(y = f(x)\). Subtracting 4 lowers every point on that graph, including the vertex, by 4 units.
      - text: '\((3, -65)\)'
        mistake: |-
          This drops a negative sign in \(-\frac{b}{2a}\) and evaluates at \(x = 3\). With \(a\) and \(b\) both negative, the vertex has a negative \(x\)-coordinate.
    check: 'g(x) = -2*x^2 - 12*x - 7 - 4; g(answer[1] - 1) == g(answer[1] + 1) and answer[2] == g(answer[1])'
    rationale: |-
      For a quadratic function \(ax^2 + bx + c\), the vertex is at \(x = -\frac{b}{2a}\). Subtracting 4 changes only the constant term, so it doesn’t affect this coordinate.
      \[x = -\frac{-12}{2(-2)} = -3\]
      Evaluate the function there to find the height of its vertex.
      \[f(-3) = -18 + 36 - 7 = 11\]
      Subtracting 4 lowers that height to 7, so the vertex is \((-3, 7)\).
      Calculator: graph \(y = -2x^2 - 12x - 7 - 4\) and read the vertex.

  - id: nlf-075
    difficulty: medium
    topic: standard-form-vertex
    stem: |-
      \[y = 3x^2 + bx + 61\]
      In the given equation, \(b\) is a constant. The graph of the equation in the \(xy\)-plane has its vertex at \((4, k)\). What is the value of \(k\)?
    answers: ['13']
    check: '3*(0 - 4)^2 + answer == 61'
    rationale: |-
      You need \(b\) before you can evaluate the equation. The \(x\)-coordinate of the vertex is \(-\frac{b}{2a}\), and here \(a = 3\), so set that expression equal to 4.
      \[-\frac{b}{6} = 4\]
      \[b = -24\]
      The vertex is a point on the graph, so \(k\) is the value of \(y\) when \(x = 4\).
      \[k = 3(4)^2 - 24(4) + 61\]
      \[k = 48 - 96 + 61 = 13\]
