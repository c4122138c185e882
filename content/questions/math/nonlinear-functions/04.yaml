subskill: Nonlinear functions
questions:
  - id: nlf-076
    difficulty: medium
    topic: transformed-polynomial-zeros
    stem: |-
      \[f(x) = (x - 2)(x + 5)(x - 10)\]
      The function \(g\) is defined by \(g(x) = f(x - k)\), where \(f\) is the given function and \(k\) is a constant. The least solution to \(g(x) = 0\) is 3. What is the greatest solution to \(g(x) = 0\)?
    choices:
      - text: '2'
        mistake: |-
          This finds \(k = 8\) but subtracts it from 10. The input \(x - 8\) must equal 10, so the solution is 8 greater than that zero.
      - text: '8'
        mistake: |-
          This is the value of \(k\), the distance that the graph moves to the right. It still has to be added to the greatest zero of \(f\).
      - text: '13'
        mistake: |-
          This treats 3 as the size of the shift and adds it to 10. The least zero moves from \(-5\) to 3, which is a shift of 8.
      - text: '18'
        correct: true
    check: 'z = [2, -5, 10]; k = 3 - min(z); answer == max(z + k)'
    rationale: |-
      The factors show that the zeros of \(f\) are \(-5\), 2, and 10. Replacing \(x\) with \(x - k\) adds \(k\) to every zero and keeps them in the same order. So the least solution, 3, comes from the least zero.
      \[-5 + k = 3\]
      \[k = 8\]
      The greatest solution comes from the greatest zero, moved by the same amount.
      \[10 + 8 = 18\]

  - id: nlf-077
    difficulty: hard
    topic: transformed-polynomial-zeros
    stem: |-
      \[f(x) = (x + 10)(x - 2k)(x - 4k)^2\]
      In the given function, \(k\) is a positive constant. The function \(g\) is defined by \(g(x) = f(k - 2x)\). The sum of the distinct zeros of \(g\) is \(-7\). What is the greatest zero of \(g\)?
    answers: ['9']
    check: 'z(k) = (k - [-10, 2*k, 4*k])/2; k = (-7 - sum(z(0)))/(sum(z(1)) - sum(z(0))); k > 0 and answer == max(z(k))'
    rationale: |-
      The distinct zeros of \(f\) are \(-10\), \(2k\), and \(4k\); the squared factor supplies just one. So \(g(x) = 0\) when the input \(k - 2x\) equals one of these. Solving each equation for \(x\) gives the zeros of \(g\).
      \[\frac{k + 10}{2},\quad -\frac{k}{2},\quad -\frac{3k}{2}\]
      Add them and use the given sum to find \(k\).
      \[\frac{10 - 3k}{2} = -7\]
      \[k = 8\]
      The zeros of \(g\) are therefore 9, \(-4\), and \(-12\), and the greatest is 9. It comes from the least zero of \(f\), because the negative coefficient in \(k - 2x\) reverses the order.

  - id: nlf-078
    difficulty: hard
    topic: transformed-polynomial-zeros
    stem: |-
      \[p(x) = (x + a)(x + 16)(x - b)\]
      For the polynomial function \(p\), \(a\) and \(b\) are constants such that \(a > 16\) and \(b > 0\). If \(q(x) = p(x^2 - 8x)\), what is the sum of the \(x\)-coordinates of all the distinct \(x\)-intercepts of the graph of \(y = q(x)\) in the \(xy\)-plane?
    choices:
      - text: '12'
        correct: true
      - text: '16'
        mistake: |-
          This counts the solution of \(x^2 - 8x = -16\) twice. That equation is \((x - 4)^2 = 0\), which gives a single intercept and adds 4 to the sum.
      - text: '20'
        mistake: |-
          This includes a sum of 8 from \(x^2 - 8x = -a\). Because \(a > 16\), that equation has no real solutions and gives no intercepts.
      - text: '24'
        mistake: |-
          This assumes each of the three factors gives two intercepts with a sum of 8. One factor gives no intercepts, and another gives just one.
    check: 's(z) = 64 + 4*z > 0 ? 8 : (64 + 4*z == 0 ? 8/2 : 0); answer == s(-21) + s(-16) + s(9)'
    rationale: |-
      The output \(q(x)\) is 0 when the input \(x^2 - 8x\) equals a zero of \(p\): \(-a\), \(-16\), or \(b\). Complete the square to see which values that input can reach.
      \[x^2 - 8x = (x - 4)^2 - 16\]
      Its least value is \(-16\), so it never equals \(-a\), which is less than \(-16\). It equals \(-16\) only at \(x = 4\). It equals the positive number \(b\) at two values equally far from 4, and these add to 8 whatever \(b\) is.
      The sum for all three intercepts is \(4 + 8 = 12\).

  - id: nlf-079
    difficulty: easy
    topic: interpret-nonlinear-notation
    context: true
    stem: |-
      \[h(t) = 48 - 0.75t^2\]
      The function \(h\) gives the estimated height above the pool, in feet, of a rider on a water park slide \(t\) seconds after the rider leaves the top, where \(0 \le t \le 8\). Which of the following is the best interpretation of \(h(4) = 36\) in this context?
    choices:
      - text: 'The rider is about 4 feet above the pool 36 seconds after leaving the top.'
        mistake: |-
          This swaps the input and the output. The number inside the parentheses is the time in seconds, and the result is the height in feet.
      - text: 'The rider is about 36 feet above the pool 4 seconds after leaving the top.'
        correct: true
      - text: 'The rider drops about 36 feet in the first 4 seconds after leaving the top.'
        mistake: |-
          The function gives the rider’s height, not the distance dropped. Going from 48 feet to 36 feet is a drop of just 12 feet.
      - text: 'The rider is moving about 36 feet per second 4 seconds after leaving the top.'
        mistake: |-
          This reads the output as a speed. The output of \(h\) is a height measured in feet, not a rate in feet per second.
    rationale: |-
      In function notation, the number inside the parentheses is the input, and the number after the equals sign is the output. Attach units to each one.
      The input \(t\) is the time since the rider left the top, so 4 means 4 seconds. The output is the height above the pool, so 36 means 36 feet. After 4 seconds, the rider is about 36 feet above the pool.

  - id: nlf-080
    difficulty: easy
    topic: interpret-nonlinear-notation
    context: true
    stem: |-
      A machine grinds a curved hollow into round eyeglass lenses. The function \(d(x) = 0.002x^2\) models the depth of the hollow, in millimeters (mm), for a lens with a diameter of \(x\) mm. The graph of \(y = d(x)\) passes through the point \((50, 5)\). What does this point indicate, according to the model?
    choices:
      - text: 'A lens with a diameter of 50 mm has a hollow that is 5 mm deep.'
        correct: true
      - text: 'A lens with a diameter of 5 mm has a hollow that is 50 mm deep.'
        mistake: |-
          This reverses the coordinates. The first coordinate is the input, which is the diameter, and the second is the output, which is the depth.
      - text: 'The depth increases by 5 mm for each 50 mm increase in diameter.'
        mistake: |-
          This treats one point as a constant rate of change. The model is quadratic, so equal increases in diameter don’t give equal increases in depth.
      - text: 'A lens with a radius of 50 mm has a hollow that is 5 mm deep.'
        mistake: |-
          The input \(x\) is defined as the diameter. A lens with a radius of 50 mm would correspond to \(x = 100\), a different point.
    rationale: |-
      Every point on the graph of a function has the form (input, output), so the point \((50, 5)\) says that \(d(50) = 5\).
      Here the input is the diameter of the lens and the output is the depth of the hollow, both in millimeters. The model therefore pairs a diameter of 50 mm with a depth of 5 mm.

  - id: nlf-081
    difficulty: medium
    topic: interpret-nonlinear-notation
    context: true
    stem: |-
      The owner of a pretzel cart currently charges $4.00 per pretzel. The function \(R(n) = -5n^2 + 20n + 480\) gives the cart’s predicted daily revenue, in dollars, if the owner raises the price by $0.50 a total of \(n\) times. Which statement is the best interpretation of \(R(3) = 495\)?
    choices:
      - text: 'At a price of $3.00 per pretzel, the predicted daily revenue is $495.'
        mistake: |-
          This treats the input as the price itself. The input counts the $0.50 increases, so 3 stands for a price $1.50 above the current one.
      - text: 'At a price of $5.50 per pretzel, the predicted daily revenue is $495.'
        correct: true
      - text: 'At a price of $5.50 per pretzel, the predicted daily revenue rises by $495.'
        mistake: |-
          The price is right, but the output is the whole day’s revenue. Since \(R(0) = 480\), the predicted revenue rises by just $15.
      - text: 'At a price of $7.00 per pretzel, the predicted daily revenue is $495.'
        mistake: |-
          This adds $3.00 to the current price, as if each increase were $1.00. Three increases of $0.50 add just $1.50 to the price.
    rationale: |-
      Check what the input measures before you interpret it. Here \(n\) is not the price; it is the number of $0.50 increases. Find the price, in dollars, that goes with \(n = 3\).
      \[4.00 + 3(0.50) = 5.50\]
      The output of \(R\) is the full daily revenue, not a change in revenue. So at $5.50 per pretzel, the cart is predicted to take in $495 a day.

  - id: nlf-082
    difficulty: hard
    topic: quotient-function-table
    figure:
      kind: table
      columns: ['\(x\)', '\(g(x)\)']
      rows: [['\(-1\)', '\(\frac{1}{3}\)'], [1, '\(-\frac{4}{3}\)'], [5, '\(\frac{2}{3}\)']]
    stem: |-
      For a quadratic function \(f\), the function \(g\) is defined by \(g(x) = \dfrac{x + 7}{f(x)}\) wherever \(f(x) \ne 0\). Three values of \(g\) are listed in the table. What is the minimum value of \(f\)?
    choices:
      - text: '\(-9\)'
        correct: true
      - text: '\(-6\)'
        mistake: |-
          This is \(f(1)\), the least of the three values of \(f\) that the table leads to. The vertex is at \(x = 2\), where \(f\) is lower still.
      - text: '\(-\frac{4}{3}\)'
        mistake: |-
          This is the least value of \(g\) in the table. The question asks about \(f\), whose values you get by dividing \(x + 7\) by \(g(x)\).
      - text: '2'
        mistake: |-
          This is the \(x\)-coordinate of the vertex, which tells where the minimum occurs. The minimum value is the output \(f(2)\) at that point.
    check: 'c = flatten(lusolve([[1, -1, 1], [1, 1, 1], [25, 5, 1]], [6/(1/3), 8/(-4/3), 12/(2/3)])); answer == c[3] - c[2]^2/(4*c[1])'
    rationale: |-
      Rearrange the definition: \(f(x)\) equals \(x + 7\) divided by \(g(x)\). The three rows then give \(f(-1) = 18\), \(f(1) = -6\), and \(f(5) = 18\).
      Equal outputs at \(-1\) and 5 put the vertex halfway between them, at \(x = 2\). Write \(f(x) = a(x - 2)^2 + k\) and substitute \(x = 5\) and \(x = 1\).
      \[9a + k = 18\]
      \[a + k = -6\]
      Subtracting gives \(8a = 24\), so \(a = 3\) and \(k = -9\). Because \(a\) is positive, the parabola opens upward and \(-9\) is the minimum value.

  - id: nlf-083
    difficulty: hard
    topic: quotient-function-table
    figure:
      kind: table
      columns: ['\(x\)', '\(r(x)\)']
      rows: [[1, 8], [3, 0], [4, 1]]
    stem: |-
      \[r(x) = \frac{p(x)}{x + c}\]
      In the given equation, \(c\) is a positive constant and \(p\) is a quadratic function whose graph in the \(xy\)-plane has exactly one \(x\)-intercept. Based on the values in the table, what is \(p(8)\)?
    choices:
      - text: '15'
        mistake: |-
          This is \(r(8)\), the value of the whole quotient. Multiply it by the denominator, \(8 + 2\), to get the value of \(p\).
      - text: '25'
        mistake: |-
          This takes \(p(x)\) to be \((x - 3)^2\). The single intercept fixes the vertex but not the leading coefficient, which the other rows show is 6.
      - text: '50'
        mistake: |-
          This reads the first row as \(p(1) = 8\), giving a leading coefficient of 2. That row gives \(r(1)\), so \(p(1)\) is \(8(1 + c)\).
      - text: '150'
        correct: true
    check: 's = flatten(lusolve([[(1 - 3)^2, -8], [(4 - 3)^2, -1]], [8*1, 1*4])); s[2] > 0 and answer == s[1]*(8 - 3)^2'
    rationale: |-
      A fraction is 0 only when its numerator is 0, so \(r(3) = 0\) means \(p(3) = 0\). That is the only intercept, so it must be the vertex, and \(p(x) = a(x - 3)^2\) for some constant \(a\).
      Use \(p(x) = (x + c) \cdot r(x)\) with the other two rows.
      \[4a = 8(1 + c)\]
      \[a = 4 + c\]
      Substituting the second equation into the first gives \(16 + 4c = 8 + 8c\), so \(c = 2\) and \(a = 6\). Now evaluate.
      \[p(8) = 6(8 - 3)^2 = 150\]

  - id: nlf-084
    difficulty: hard
    topic: quotient-function-table
    figure:
      kind: table
      columns: ['\(x\)', '\(h(x)\)']
      rows: [[1, 0], [4, 4]]
    stem: |-
      \[h(x) = \frac{f(x + 2)}{f(x)}\]
      The table gives two values of the function \(h\), which is defined in terms of a quadratic function \(f\). If \(f(0) = -30\), what is the value of \(f(7)\)?
    answers: ['180']
    check: 'c = flatten(lusolve([[9, 3, 1], [36 - 4*16, 6 - 4*4, 1 - 4], [0, 0, 1]], [0, 0, -30])); answer == 49*c[1] + 7*c[2] + c[3]'
    rationale: |-
      Since \(h(1) = 0\), the numerator \(f(1 + 2)\) is 0. So 3 is a zero of \(f\), and you can write \(f(x) = a(x - 3)(x - r)\), where \(r\) is the other zero.
      The second row says that \(f(6) = 4f(4)\). Substitute, then divide both sides by \(a\).
      \[3(6 - r) = 4(4 - r)\]
      \[r = -2\]
      The quotient can’t reveal \(a\), because \(a\) cancels. Use \(f(0) = -30\) for that.
      \[a(-3)(2) = -30\]
      \[a = 5\]
      Finally, evaluate the function at 7.
      \[f(7) = 5(4)(9) = 180\]

  - id: nlf-085
    difficulty: easy
    topic: classify-growth-description
    context: true
    stem: |-
      A collection tank on a maple farm holds 540 gallons of sap. A pump is switched on and removes 12 gallons of sap from the tank each minute until the tank is empty. Which type of function best models the amount of sap in the tank as a function of time while the pump runs?
    choices:
      - text: 'Decreasing exponential'
        mistake: |-
          The amount does decrease, but exponential decay removes the same percentage each minute. This pump removes the same number of gallons each minute.
      - text: 'Decreasing linear'
        correct: true
      - text: 'Increasing exponential'
        mistake: |-
          This would mean the amount is multiplied by a factor greater than 1 each minute. Instead, a fixed 12 gallons is subtracted each minute.
      - text: 'Increasing linear'
        mistake: |-
          This describes the total amount pumped out, which grows steadily. The question asks about the sap still in the tank, and that amount shrinks.
    rationale: |-
      Ask two questions: which way does the amount change, and does it change by a fixed amount or a fixed percentage?
      Sap is being removed, so the amount in the tank decreases. It falls by the same 12 gallons every minute: 540, 528, 516, and so on. A constant difference over equal times means the function is linear.

  - id: nlf-086
    difficulty: easy
    topic: classify-growth-description
    context: true
    stem: |-
      The storage capacity of a certain home battery is 14 kilowatt-hours when it is installed. Each year after that, its capacity is 3% less than it was the year before. Which of the following describes how the battery’s capacity changes over time?
    choices:
      - text: 'It decreases exponentially.'
        correct: true
      - text: 'It decreases linearly.'
        mistake: |-
          The 3% stays the same, but it is taken from a smaller capacity each year. A linear decrease would lose the same number of kilowatt-hours every year.
      - text: 'It increases exponentially.'
        mistake: |-
          A repeated percent change is exponential, but “3% less” means multiplying by 0.97. A factor between 0 and 1 makes the capacity shrink.
      - text: 'It increases linearly.'
        mistake: |-
          This would add a fixed number of kilowatt-hours each year. The battery loses capacity, and the loss is a percentage of the previous year’s value.
    rationale: |-
      A capacity that is 3% less than the year before is 97% of the year before, so the capacity is multiplied by 0.97 each year. After \(t\) years, it is given by this expression.
      \[14(0.97)^t\]
      Repeated multiplication by the same factor is exponential change. Because the factor is between 0 and 1, the capacity decreases.

  - id: nlf-087
    difficulty: medium
    topic: classify-growth-description
    context: true
    stem: |-
      Four members of a chess club each had a rating of 900 in January. The following statements describe how their ratings changed over the next six months. Which statement describes a rating that is best modeled by an increasing exponential function of time?
    choices:
      - text: 'Each month, the rating rose by 2% of the member’s January rating.'
        mistake: |-
          A percentage suggests exponential growth, but this one is always taken from 900. The rating rises by 18 points every month, which is linear.
      - text: 'Each month, the rating was 102% of the previous month’s rating.'
        correct: true
      - text: 'Each month, the rating was 98% of the previous month’s rating.'
        mistake: |-
          This rating is exponential, but it is multiplied by 0.98 each month. A factor less than 1 makes the rating decrease rather than increase.
      - text: 'Each month, the rating rose by 2 more points than it did the month before.'
        mistake: |-
          The gains grow, but by addition, as in 10, 12, 14. Gains that increase by a constant amount make a quadratic pattern, not an exponential one.
    rationale: |-
      An increasing exponential function multiplies its current value by the same factor, greater than 1, in each time period.
      A rating that is 102% of the previous month’s rating is multiplied by 1.02 every month, so after \(m\) months it is \(900(1.02)^m\). When you see a percentage, check what it is a percentage of: a percentage of a fixed starting value gives linear change instead.

  - id: nlf-088
    difficulty: medium
    topic: parabola-graph-coefficients
    figure:
      kind: plane
      description: A parabola opens downward and passes through the marked points (-1, 0), (0, 8) and (4, 0).
      x: {min: -3, max: 6, step: 1}
      y: {min: -4, max: 14, step: 2}
      curves: [{y: '-2*(x + 1)*(x - 4)'}]
      points: [{at: [-1, 0]}, {at: [0, 8]}, {at: [4, 0]}]
    stem: |-
      The three intercepts of a parabola are marked in the \(xy\)-plane shown. An equation of the parabola is \(y = ax^2 + bx + c\), where \(a\), \(b\), and \(c\) are constants. What is the value of \(b\)?
    choices:
      - text: '\(-6\)'
        mistake: |-
          This comes from the factors \((x - 1)(x + 4)\), which have the signs reversed. Intercepts at \(-1\) and 4 give \((x + 1)(x - 4)\).
      - text: '3'
        mistake: |-
          This assumes \(a = -1\) because the parabola opens downward. That equation would have a \(y\)-intercept of 4, but the graph crosses at 8.
      - text: '6'
        correct: true
      - text: '8'
        mistake: |-
          This is the constant term \(c\), read from the \(y\)-intercept. In a quadratic equation of this form, \(b\) is the coefficient of \(x\).
    check: 'c = flatten(lusolve([[1, -1, 1], [0, 0, 1], [16, 4, 1]], [0, 8, 0])); answer == c[2]'
    rationale: |-
      The graph crosses the \(x\)-axis at \(-1\) and 4, so start with factored form.
      \[y = a(x + 1)(x - 4)\]
      The intercepts on the \(x\)-axis don’t tell you how steep the parabola is, so substitute the third point, \((0, 8)\). This gives \(8 = -4a\), or \(a = -2\). Expand to reach the form in the question.
      \[y = -2(x^2 - 3x - 4)\]
      \[y = -2x^2 + 6x + 8\]
      The coefficient of \(x\) is \(b = 6\).

  - id: nlf-089
    difficulty: hard
    topic: parabola-graph-coefficients
    figure:
      kind: plane
      description: A parabola opens upward and passes through the marked points (1, 4), (2, -4) and (6, 4).
      x: {min: -1, max: 8, step: 1}
      y: {min: -10, max: 8, step: 2}
      curves: [{y: '2*(x - 1)*(x - 6) + 4'}]
      points: [{at: [1, 4]}, {at: [2, -4]}, {at: [6, 4]}]
    stem: |-
      The graph of \(y = f(x + 2) - 5\) is shown, with three points that have integer coordinates marked. The function \(f\) is defined by \(f(x) = ax^2 + bx + c\), where \(a\), \(b\), and \(c\) are constants. What is the value of \(b + c\)?
    answers: ['35']
    check: 'c = flatten(lusolve([[(1 + 2)^2, 1 + 2, 1], [(2 + 2)^2, 2 + 2, 1], [(6 + 2)^2, 6 + 2, 1]], [4 + 5, -4 + 5, 4 + 5])); answer == c[2] + c[3]'
    rationale: |-
      The graph shown is the graph of \(f\) moved 2 units left and 5 units down. Undo that by moving each marked point 2 right and 5 up: \((1, 4)\), \((2, -4)\), and \((6, 4)\) become \((3, 9)\), \((4, 1)\), and \((8, 9)\).
      Since \(f\) equals 9 at both 3 and 8, it can be written this way.
      \[f(x) = a(x - 3)(x - 8) + 9\]
      The point \((4, 1)\) gives \(1 = -4a + 9\), so \(a = 2\). Expand to read the coefficients.
      \[f(x) = 2x^2 - 22x + 57\]
      So \(b + c = -22 + 57 = 35\).

  - id: nlf-090
    difficulty: hard
    topic: parabola-graph-coefficients
    figure:
      kind: plane
      description: A parabola opens downward and passes through the marked points (-3, 1), (2, 7) and (4, 1).
      x: {min: -5, max: 6, step: 1}
      y: {min: -2, max: 10, step: 1}
      curves: [{y: '-0.6*(x + 3)*(x - 4) + 1'}]
      points: [{at: [-3, 1]}, {at: [2, 7]}, {at: [4, 1]}]
    stem: |-
      \[6x^2 + px + qy = r\]
      The parabola shown is the graph of the given equation, where \(p\), \(q\), and \(r\) are constants. Each marked point has integer coordinates. What is the value of \(p + q + r\)?
    choices:
      - text: '43'
        mistake: |-
          This uses \(3x^2 - 3x + 5y = 41\). That equation has the right graph, but every term must be doubled to match the given \(6x^2\).
      - text: '76'
        mistake: |-
          This drops the 1 from \(y = -0.6(x + 3)(x - 4) + 1\), making \(r\) equal 72. The outer marked points lie on \(y = 1\), not on the \(x\)-axis.
      - text: '86'
        correct: true
      - text: '98'
        mistake: |-
          This uses \(p = 6\), leaving the sign of \(6x\) unchanged when that term moves to the left side. The equation is \(6x^2 - 6x + 10y = 82\).
    check: 'answer == sum(lusolve([[-3, 1, -1], [2, 7, -1], [4, 1, -1]], [-6*9, -6*4, -6*16]))'
    rationale: |-
      The marked points are \((-3, 1)\), \((2, 7)\), and \((4, 1)\). Two of them have a \(y\)-coordinate of 1, so the parabola has an equation of this form.
      \[y = a(x + 3)(x - 4) + 1\]
      Substituting \((2, 7)\) gives \(7 = -10a + 1\), so \(a = -0.6\). Expand.
      \[y = -0.6x^2 + 0.6x + 8.2\]
      To match the given \(6x^2\), multiply by 10 and move the terms that contain \(x\) to the left side.
      \[6x^2 - 6x + 10y = 82\]
      The sum of the three constants is \(-6 + 10 + 82 = 86\).

  - id: nlf-091
    difficulty: easy
    topic: evaluate-other-nonlinear
    stem: |-
      If \(f(x) = \sqrt{5x + 4}\), what is the value of \(f(12)\)?
    choices:
      - text: '4'
        mistake: |-
          This is \(\sqrt{12 + 4}\), which leaves out the coefficient. The input 12 must be multiplied by 5 before the 4 is added.
      - text: '8'
        correct: true
      - text: '32'
        mistake: |-
          This divides 64 by 2. A square root is not half of a number; it is the nonnegative value that gives the number when multiplied by itself.
      - text: '64'
        mistake: |-
          This is the value of \(5(12) + 4\), the expression under the radical. You still need to take the square root of that result.
    check: 'answer == sqrt(5*12 + 4)'
    rationale: |-
      The notation \(f(12)\) tells you to replace \(x\) with 12. A radical sign works like a pair of parentheses, so finish all the arithmetic underneath it first, multiplying before you add.
      \[f(12) = \sqrt{5(12) + 4}\]
      \[f(12) = \sqrt{64}\]
      Then take the square root. Since 8 times 8 is 64, the value of the function is 8.

  - id: nlf-092
    difficulty: easy
    topic: evaluate-other-nonlinear
    stem: |-
      \[g(x) = \frac{4x + 6}{x - 3}\]
      For the given rational function \(g\), what is the value of \(g(x)\) when \(x = 5\)?
    answers: ['13']
    check: 'answer == (4*5 + 6)/(5 - 3)'
    rationale: |-
      The variable appears twice, so substitute 5 in both the numerator and the denominator.
      \[g(5) = \frac{4(5) + 6}{5 - 3}\]
      A fraction bar groups everything above it and everything below it. Simplify the top and the bottom separately, and divide only after each one is a single number.
      \[g(5) = \frac{26}{2} = 13\]

  - id: nlf-093
    difficulty: easy
    topic: evaluate-other-nonlinear
    stem: |-
      The absolute value function \(h\) is defined by \(h(x) = |3x - 14| + 5\). The point \((2, k)\) lies on the graph of \(y = h(x)\) in the \(xy\)-plane. What is the value of \(k\)?
    choices:
      - text: '\(-3\)'
        mistake: |-
          This ignores the absolute value bars and adds 5 to \(-8\). The bars turn \(-8\) into 8 before the 5 is added.
      - text: '3'
        mistake: |-
          This adds 5 first and then takes the absolute value of \(-3\). The 5 is outside the bars, so it must be added last.
      - text: '13'
        correct: true
      - text: '25'
        mistake: |-
          This changes the subtraction inside the bars to addition, giving \(6 + 14 + 5\). Absolute value applies to the result of \(6 - 14\), not to each term.
    check: 'answer == abs(3*2 - 14) + 5'
    rationale: |-
      A point on the graph pairs an input with its output, so \(k = h(2)\). Substitute 2 and simplify inside the absolute value bars first.
      \[k = |3(2) - 14| + 5\]
      \[k = |-8| + 5\]
      The absolute value of a number is its distance from 0, which here is 8. Adding the 5 outside the bars gives \(k = 13\).

  - id: nlf-094
    difficulty: medium
    topic: exponential-two-observations
    context: true
    stem: |-
      An exponential function models the number of books loaned each year by a library’s mobile branch. The model gives 2,700 loans for 2019 and 6,075 loans for 2021. How many loans does the model give for 2016, the year the mobile branch opened?
    answers: ['800']
    check: 'b = (6075/2700)^(1/(2021 - 2019)); answer*b^(2019 - 2016) == 2700'
    rationale: |-
      An exponential model multiplies by the same factor, \(b\), every year. The two given values are 2 years apart, so their ratio is \(b^2\).
      \[b^2 = \frac{6{,}075}{2{,}700} = 2.25\]
      \[b = 1.5\]
      The branch opened 3 years before 2019. To go backward in time, divide by the yearly factor once for each year.
      \[\frac{2{,}700}{1.5^3} = 800\]
      The model gives 800 loans for 2016.

  - id: nlf-095
    difficulty: hard
    topic: exponential-two-observations
    context: true
    stem: |-
      A batch of sliced fruit consists of water and 120 grams of solids. In a dehydrator, the mass of the water decreases exponentially with time, while the mass of the solids doesn’t change. The total mass of the batch is 696 grams after 4 hours in the dehydrator and 363 grams after 10 hours. What was the total mass, in grams, of the batch when it was put in the dehydrator?
    choices:
      - text: '888'
        mistake: |-
          This undoes the 2-hour factor of \(\frac{3}{4}\) just once, so it is the total mass after 2 hours. Going back 4 hours takes two such steps.
      - text: '918'
        mistake: |-
          This assumes a steady loss of 55.5 grams per hour, which is a linear model. With exponential decay, more water is lost in the early hours.
      - text: '1,024'
        mistake: |-
          This is the starting mass of the water alone. The total mass of the batch also includes the 120 grams of solids.
      - text: '1,144'
        correct: true
    check: 'b = ((363 - 120)/(696 - 120))^(1/(10 - 4)); answer == (696 - 120)/b^4 + 120'
    rationale: |-
      Only the water decays exponentially, so subtract the solids first. There are 576 grams of water after 4 hours and 243 grams after 10 hours. Find the factor for those 6 hours.
      \[\frac{243}{576} = \frac{27}{64} = \left(\frac{3}{4}\right)^3\]
      So the mass of the water is multiplied by \(\frac{3}{4}\) every 2 hours. The start is two such periods before the 4-hour mark, so undo that factor twice.
      \[576\left(\frac{4}{3}\right)^2 = 1{,}024\]
      Adding the solids back gives a total of \(1{,}024 + 120 = 1{,}144\) grams.

  - id: nlf-096
    difficulty: hard
    topic: exponential-two-observations
    context: true
    stem: |-
      During one night of a meteor shower, an astronomy club recorded a rate of 16 meteors per hour at 9:00 p.m. and a rate of 54 meteors per hour at 4:30 a.m. The club models the rate with an exponential function of time that gives both of these values exactly. According to the model, the rate increased by 125% every \(k\) minutes. What is the value of \(k\)?
    answers: ['300']
    check: 'abs((54/16)^(answer/(7.5*60)) - (1 + 125/100)) < 1e-9'
    rationale: |-
      From 9:00 p.m. to 4:30 a.m. is 7.5 hours, or 450 minutes. Find the factor by which the rate grew in that time.
      \[\frac{54}{16} = \frac{27}{8} = 1.5^3\]
      So the rate was multiplied by 1.5 three times in 450 minutes, or once every 150 minutes.
      An increase of 125% adds 1.25 times the rate to the rate itself, which is a factor of 2.25, not 1.25. Because \(2.25 = 1.5^2\), that growth takes two of the 150-minute periods, and \(k = 300\).
      Calculator: enter \(\left(\frac{54}{16}\right)^{x/450} = 2.25\), with the exponent in parentheses, and read the solution, 300.

  - id: nlf-097
    difficulty: easy
    topic: factored-function-intercepts
    stem: |-
      \[f(x) = (x - 8)(x + 3)\]
      Which of the following points is an \(x\)-intercept of the graph of \(y = f(x)\) in the \(xy\)-plane?
    choices:
      - text: '\((-24, 0)\)'
        mistake: |-
          The number \(-24\) is \(f(0)\), so it belongs to the \(y\)-intercept, \((0, -24)\). An \(x\)-intercept comes from setting the output equal to 0.
      - text: '\((-8, 0)\)'
        mistake: |-
          This copies the sign in the factor \(x - 8\). That factor equals 0 when \(x\) is positive 8, so its intercept is \((8, 0)\).
      - text: '\((-3, 0)\)'
        correct: true
      - text: '\((3, 0)\)'
        mistake: |-
          This copies the 3 from \(x + 3\) without solving. Substituting 3 makes that factor 6 and gives an output of \(-30\), not 0.
    check: '(answer[1] - 8)*(answer[1] + 3) == 0 and answer[2] == 0'
    rationale: |-
      A graph meets the \(x\)-axis where its output is 0. The function is already written as a product, and a product is 0 exactly when one of its factors is 0, so solve for each factor.
      \[x - 8 = 0 \text{ gives } x = 8\]
      \[x + 3 = 0 \text{ gives } x = -3\]
      The two intercepts are \((8, 0)\) and \((-3, 0)\), and only \((-3, 0)\) is among the choices.

  - id: nlf-098
    difficulty: easy
    topic: factored-function-intercepts
    stem: |-
      In the \(xy\)-plane, the graph of \(y = 4x(x - 7)(x + 2)\) crosses the \(x\)-axis at three points. What are the \(x\)-coordinates of these points?
    choices:
      - text: '\(-7\), \(-4\), and 2'
        mistake: |-
          This treats \(4x\) as if it were \(x + 4\) and copies the signs inside the parentheses. Set each factor equal to 0 and solve instead.
      - text: '\(-7\), 0, and 2'
        mistake: |-
          The 0 is right, but the other two signs are reversed. The factor \(x - 7\) is 0 at 7, and \(x + 2\) is 0 at \(-2\).
      - text: '\(-2\), 4, and 7'
        mistake: |-
          This takes the coefficient 4 to be an intercept. The factor \(4x\) equals 0 when \(x = 0\); at \(x = 4\), it equals 16.
      - text: '\(-2\), 0, and 7'
        correct: true
    rationale: |-
      On the \(x\)-axis, \(y = 0\). The right side of the equation is a product of three factors, so find the value that makes each factor equal to 0.
      \[4x = 0 \text{ gives } x = 0\]
      \[x - 7 = 0 \text{ gives } x = 7\]
      \[x + 2 = 0 \text{ gives } x = -2\]
      Remember that a factor such as \(4x\), with nothing added or subtracted, always puts an intercept at the origin.

  - id: nlf-099
    difficulty: medium
    topic: factored-function-intercepts
    stem: |-
      The graph of the function \(p(x) = 3(2x - 9)(4x + 5)\) in the \(xy\)-plane, where \(y = p(x)\), intersects the \(x\)-axis at points \(A\) and \(B\). What is the length of \(\overline{AB}\)?
    answers: ['23/4']
    check: 'r = polynomialRoot(3*(-9)*5, 3*(2*5 - 9*4), 3*2*4); answer == abs(r[1] - r[2])'
    rationale: |-
      The graph meets the \(x\)-axis where a factor equals 0. The constant factor 3 is never 0, so it has no effect on the intercepts.
      \[2x - 9 = 0 \text{ gives } x = 4.5\]
      \[4x + 5 = 0 \text{ gives } x = -1.25\]
      Both points lie on the \(x\)-axis, so the distance between them is the greater coordinate minus the lesser one.
      \[4.5 - (-1.25) = 5.75\]
      You can enter 5.75 or 23/4.
      Calculator: graph the function, read its two zeros, and subtract.

  - id: nlf-100
    difficulty: hard
    topic: quadratic-sign-reasoning
    stem: |-
      The zeros of the quadratic function \(f(x) = ax^2 + bx + c\) are \(-2\) and \(k\), where \(a\), \(b\), \(c\), and \(k\) are constants and \(k > 5\). If \(f(0) < f(3)\), which of the following must be true?
    choices:
      - text: '\(a < b < c\)'
        correct: true
      - text: '\(a < c < b\)'
        mistake: |-
          The signs fit, but the two positive constants are reversed. They are \(b = -a(k - 2)\) and \(c = -a(2k)\), and \(2k\) is greater than \(k - 2\).
      - text: '\(b < a < c\)'
        mistake: |-
          This uses \(\frac{b}{a}\) for the sum of the zeros, making \(b\) negative. The sum is \(-\frac{b}{a}\), so \(b\) and \(a\) have opposite signs.
      - text: '\(c < b < a\)'
        mistake: |-
          This is the order for a parabola that opens upward. Since 3 is closer than 0 to the axis of symmetry, that parabola would have \(f(3) < f(0)\).
    check: 'k = 7; s = (3 + 2)*(3 - k) > (0 + 2)*(0 - k) ? 1 : -1; satisfies({a: s, b: s*(2 - k), c: -2*k*s})'
    rationale: |-
      The axis of symmetry is halfway between the zeros, at \(x = \frac{k - 2}{2}\). Since \(k > 5\), this is greater than 1.5, so 3 is closer to the axis than 0 is. The closer input has the greater output, which means the parabola opens downward and \(a\) is negative.
      Expand \(a(x + 2)(x - k)\) to find the other constants.
      \[b = -a(k - 2)\]
      \[c = -a(2k)\]
      Because \(-a\) is positive and \(2k > k - 2 > 0\), both are positive and \(c\) is the greater. So \(a < b < c\).
