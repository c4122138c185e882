subskill: Nonlinear functions
questions:
  - id: nlf-001
    difficulty: easy
    topic: evaluate-polynomial-function
    stem: |-
      The function \(f\) is defined by \(f(x) = 3x^2 - 7\). What is the value of \(f(4)\)?
    choices:
      - text: '17'
        mistake: |-
          This doubles 4 instead of squaring it, giving \(3(8) - 7\). The exponent 2 means 4 times itself, which is 16.
      - text: '27'
        mistake: |-
          This subtracts before multiplying, giving \(3(16 - 7)\). The function has no parentheses there, so multiply by 3 first and subtract 7 last.
      - text: '41'
        correct: true
      - text: '137'
        mistake: |-
          This multiplies 3 by 4 and then squares the product, giving \(12^2 - 7\). The exponent applies to \(x\) alone, not to its coefficient.
    check: 'x = 4; answer == 3*x^2 - 7'
    rationale: |-
      The notation \(f(4)\) means the output of the function when the input is 4, so replace \(x\) with 4.
      \[f(4) = 3(4)^2 - 7\]
      Follow the order of operations. The exponent comes first, then the multiplication, and the subtraction comes last.
      \[f(4) = 3(16) - 7 = 41\]
      Putting the input in parentheses helps you see exactly what is being squared.

  - id: nlf-002
    difficulty: easy
    topic: evaluate-polynomial-function
    context: true
    stem: |-
      \[V(x) = x^3 - 5x^2\]
      The given function \(V\) models the volume, in cubic inches, of a square tier of a wedding cake that is \(x\) inches wide, where \(8 \le x \le 12\). According to the model, what is the volume, in cubic inches, of a tier that is 9 inches wide?
    answers: ['324']
    check: 'x = 9; answer == x^3 - 5*x^2'
    rationale: |-
      The width is the input of the model, so a tier 9 inches wide has volume \(V(9)\). Replace \(x\) with 9 in both terms.
      \[V(9) = 9^3 - 5(9)^2\]
      Work out each power before you multiply or subtract.
      \[V(9) = 729 - 5(81)\]
      \[V(9) = 729 - 405 = 324\]
      The volume is 324 cubic inches. The inequality only tells you which widths the model covers, and 9 is one of them.

  - id: nlf-003
    difficulty: easy
    topic: evaluate-polynomial-function
    stem: |-
      \[h(x) = x^2 - 3x\]
      Which table gives three values of \(x\) and their corresponding values of \(h(x)\) for the given function \(h\)?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(h(x)\)'], rows: [['\(-2\)', 10], [1, '\(-2\)'], [4, 4]]}
        correct: true
      - figure: {kind: table, columns: ['\(x\)', '\(h(x)\)'], rows: [['\(-2\)', 2], [1, '\(-2\)'], [4, 4]]}
        mistake: |-
          The first row treats \((-2)^2\) as \(-4\), giving \(-4 + 6 = 2\). The square of a negative number is positive, so that term should be 4.
      - figure: {kind: table, columns: ['\(x\)', '\(h(x)\)'], rows: [['\(-2\)', '\(-2\)'], [1, '\(-2\)'], [4, 4]]}
        mistake: |-
          The first row treats \(-3(-2)\) as \(-6\), giving \(4 - 6 = -2\). The product of two negative numbers is positive, so 6 should be added.
      - figure: {kind: table, columns: ['\(x\)', '\(h(x)\)'], rows: [['\(-2\)', 2], [1, '\(-1\)'], [4, '\(-4\)']]}
        mistake: |-
          Every row doubles the input instead of squaring it. These are values of \(2x - 3x\), which is a linear expression and not the given function.
    rationale: |-
      Each row of the correct table pairs an input with the output that the rule produces. Substitute the three inputs, keeping the negative one in parentheses so that its sign is squared along with it.
      \[h(-2) = (-2)^2 - 3(-2) = 10\]
      \[h(1) = 1^2 - 3(1) = -2\]
      \[h(4) = 4^2 - 3(4) = 4\]
      The outputs are 10, \(-2\), and 4. To save time, start with the row where the tables disagree most.

  - id: nlf-004
    difficulty: hard
    topic: vertex-coefficient-sum-bound
    stem: |-
      In the \(xy\)-plane, the graph of \(y = ax^2 + bx + c\), where \(a\), \(b\), and \(c\) are constants, is a parabola with vertex \((-3, 8)\). The parabola has two \(x\)-intercepts, and they lie on opposite sides of the \(y\)-axis. Which of the following could be the value of \(a - b + c\)?
    choices:
      - text: '4'
        mistake: |-
          This comes from \(a = -1\), which does give two \(x\)-intercepts. But then \(c = -1\), and both intercepts lie to the left of the \(y\)-axis.
      - text: '6'
        correct: true
      - text: '8'
        mistake: |-
          This is the height of the vertex, reached only at \(x = -3\). Getting 8 at \(x = -1\) too would require \(a = 0\), which gives no parabola.
      - text: '12'
        mistake: |-
          This assumes that \(a = 1\). A parabola that opens upward from a vertex above the \(x\)-axis never meets that axis, so it has no \(x\)-intercepts.
    check: 'a = (answer - 8)/(-1 + 3)^2; b = 6*a; c = 9*a + 8; b^2 - 4*a*c > 0 and a*c < 0'
    rationale: |-
      Start from vertex form, which leaves only one unknown.
      \[y = a(x + 3)^2 + 8\]
      The vertex is above the \(x\)-axis, so the parabola must open downward to cross it: \(a < 0\). Between its intercepts the parabola is above the axis, and \(x = 0\) is between them.
      \[9a + 8 > 0\]
      \[-\frac{8}{9} < a < 0\]
      Now notice that \(a - b + c\) is the value of \(y\) at \(x = -1\), which is \(4a + 8\). Apply the bounds on \(a\).
      \[\frac{40}{9} < 4a + 8 < 8\]
      Since \(\frac{40}{9}\) is about 4.4, the only listed value in this interval is 6.

  - id: nlf-005
    difficulty: hard
    topic: vertex-coefficient-sum-bound
    stem: |-
      \[f(x) = ax^2 + bx + c\]
      In the given quadratic function, \(a\), \(b\), and \(c\) are integers. The graph of \(y = f(x)\) in the \(xy\)-plane has no \(x\)-intercepts, and its vertex is \(\left(\frac{5}{2}, -9\right)\). What is the greatest possible value of \(a + c\)?
    answers: ['-38']
    check: 'h = 5/2; k = -9; candidates = filter(-40:40, isValid(a) = isInteger(-2*a*h) and isInteger(a*h^2 + k) and (2*a*h)^2 - 4*a*(a*h^2 + k) < 0); answer == max(candidates + candidates*h^2 + k)'
    rationale: |-
      Write the function in vertex form and expand it to express every coefficient in terms of \(a\).
      \[f(x) = a\left(x - \frac{5}{2}\right)^2 - 9\]
      \[b = -5a\]
      \[c = \frac{25a}{4} - 9\]
      The vertex is below the \(x\)-axis and the graph never reaches that axis, so the parabola opens downward and \(a\) is negative.
      It is tempting to use \(a = -1\), but \(c\) must be an integer too, so \(a\) has to be a multiple of 4. Both \(a\) and \(c\) grow as \(a\) grows, so take the greatest negative multiple, \(a = -4\).
      \[c = -25 - 9 = -34\]
      \[a + c = -4 - 34 = -38\]

  - id: nlf-006
    difficulty: hard
    topic: vertex-coefficient-sum-bound
    stem: |-
      For the quadratic function \(f(x) = ax^2 + bx + c\), where \(a\), \(b\), and \(c\) are constants, the graph of \(y = f(x)\) has its vertex at \((2, 10)\). If the graph of \(y = f(x) - 12\) crosses the \(x\)-axis twice, which inequality must be true?
    choices:
      - text: '\(a + b + c < 10\)'
        mistake: |-
          This would hold if the parabola opened downward, as it must if the unshifted graph crossed the axis twice. Here \(a > 0\), so this sum, \(a + 10\), exceeds 10.
      - text: '\(a + c < 12\)'
        mistake: |-
          This sum equals \(5a + 10\), which is below 12 only when \(a < 0.4\). It could be true, but nothing prevents a larger value such as \(a = 1\).
      - text: '\(b + c > 10\)'
        mistake: |-
          Although \(c\) is greater than 10, the negative \(b\) cancels the excess exactly: \(-4a + 4a + 10 = 10\). The sum equals 10 for every value of \(a\).
      - text: '\(2b + c < 10\)'
        correct: true
    check: 'h = 2; k = 10; satisfies({a: 0.1, b: -2*0.1*h, c: 0.1*h^2 + k}) and satisfies({a: 1, b: -2*h, c: h^2 + k}) and satisfies({a: 7, b: -2*7*h, c: 7*h^2 + k})'
    rationale: |-
      Subtracting 12 moves the vertex down to \((2, -2)\), below the \(x\)-axis. To cross the axis from there, the parabola must open upward, so \(a > 0\).
      Expand vertex form to write the other coefficients in terms of \(a\).
      \[f(x) = a(x - 2)^2 + 10\]
      \[b = -4a\]
      \[c = 4a + 10\]
      Substitute these into each inequality and look for the one that holds for every positive \(a\).
      \[2b + c = -8a + 4a + 10\]
      \[2b + c = 10 - 4a\]
      Taking a positive amount away from 10 always leaves less than 10.

  - id: nlf-007
    difficulty: easy
    topic: read-parabola-feature
    figure:
      kind: plane
      description: A parabola opens upward and passes through (0, 5), (1, 0), (2, -3), (3, -4), (4, -3), (5, 0) and (6, 5).
      x: {min: -2, max: 8, step: 1}
      y: {min: -5, max: 7, step: 1}
      curves: [{y: 'x^2 - 6*x + 5'}]
    stem: |-
      The graph of a quadratic function is shown. What is the vertex of the graph?
    choices:
      - text: '\((-4, 3)\)'
        mistake: |-
          These are the right numbers in the wrong order. An ordered pair gives the horizontal position first and the vertical position second.
      - text: '\((0, 5)\)'
        mistake: |-
          This is the \(y\)-intercept, where the graph crosses the vertical axis. The curve is still falling there, so it has not reached its turning point.
      - text: '\((1, 0)\)'
        mistake: |-
          This is one of the two \(x\)-intercepts. The graph continues below the \(x\)-axis after this point, so it cannot be the lowest point.
      - text: '\((3, -4)\)'
        correct: true
    check: 'h = 6/2; answer[1] == h and answer[2] == h^2 - 6*h + 5'
    rationale: |-
      The vertex of a parabola is its turning point. This parabola opens upward, so look for its lowest point. That point is 3 units to the right of the origin and 4 units down, at \((3, -4)\).
      You can confirm it with symmetry, because the vertex lies halfway between the two \(x\)-intercepts.
      \[x = \frac{1 + 5}{2} = 3\]

  - id: nlf-008
    difficulty: easy
    topic: read-parabola-feature
    figure:
      kind: plane
      description: A parabola opens downward and passes through (-2, 0), (0, 6), (2, 8), (4, 6) and (6, 0).
      x: {min: -4, max: 8, step: 1}
      y: {min: -2, max: 10, step: 1}
      curves: [{y: '-0.5*x^2 + 2*x + 6'}]
    stem: |-
      The graph of \(y = g(x)\) is shown, where \(g\) is a quadratic function. One \(x\)-intercept of the graph is \((k, 0)\), where \(k\) is negative. What is the value of \(k\)?
    answers: ['-2']
    check: 'answer < 0 and -0.5*answer^2 + 2*answer + 6 == 0'
    rationale: |-
      An \(x\)-intercept is a point where the graph meets the horizontal axis, so its \(y\)-coordinate is 0. Follow the \(x\)-axis and you will find two crossings, at \((-2, 0)\) and \((6, 0)\).
      The question says that \(k\) is negative, so use the crossing to the left of the origin.
      \[k = -2\]
      Remember to include the minus sign when you enter the answer.

  - id: nlf-009
    difficulty: easy
    topic: read-parabola-feature
    context: true
    figure:
      kind: plane
      description: A parabola opens downward and passes through (0, 20), (20, 32), (40, 36), (60, 32), (80, 20) and (100, 0).
      x: {min: 0, max: 110, step: 10}
      y: {min: 0, max: 40, step: 4}
      curves: [{y: '(20 + x)*(100 - x)/100', from: 0, to: 100}]
    stem: |-
      A marina plans to raise the nightly fee for its boat slips. The graph shows the predicted nightly revenue \(y\), in hundreds of dollars, if the fee is increased by \(x\) dollars. According to the graph, which fee increase results in the greatest predicted revenue?
    choices:
      - text: '$40'
        correct: true
      - text: '$50'
        mistake: |-
          This is halfway between 0 and 100, but the graph does not start on the \(x\)-axis. At 50, the curve has already passed its peak.
      - text: '$80'
        mistake: |-
          At 80, the curve has fallen back to its starting height of 20. This increase brings in the same revenue as no increase at all.
      - text: '$100'
        mistake: |-
          This is the greatest fee increase on the curve, not the increase with the greatest revenue. The curve meets the \(x\)-axis here, so revenue is zero.
    check: 'answer == (-20 + 100)/2'
    rationale: |-
      Revenue is measured on the vertical axis, so the greatest revenue is at the highest point of the curve, the vertex. That point is \((40, 36)\).
      The question asks for the fee increase, which is the \(x\)-coordinate. An increase of $40 gives the greatest predicted revenue. The other coordinate tells you what that revenue is: 36 hundred dollars, or $3,600.

  - id: nlf-010
    difficulty: medium
    topic: exponential-period-conversion
    context: true
    stem: |-
      \[V(t) = 850(1.2)^{t/4}\]
      The given function \(V\) models the value, in dollars, of a rare stamp \(t\) years after a collector bought it. According to the model, by what percentage does the value of the stamp increase every 8 years?
    choices:
      - text: '10%'
        mistake: |-
          This divides 20% by 2. Eight years is twice as long as the model’s 4-year period, so the stamp gains more than 20%, not less.
      - text: '20%'
        mistake: |-
          This is the increase for one period of 4 years, when the exponent goes up by 1. In 8 years, the exponent goes up by 2.
      - text: '40%'
        mistake: |-
          This adds 20% and 20%. The second increase is 20% of a value that has already grown, so the growth factors must be multiplied.
      - text: '44%'
        correct: true
    check: 'V(t) = 850*1.2^(t/4); answer == 100*(V(8)/V(0) - 1)'
    rationale: |-
      The exponent \(\frac{t}{4}\) goes up by 1 every 4 years, so the value is multiplied by 1.2 once every 4 years. Eight years contains two of these periods, so the factor is applied twice.
      \[(1.2)^{8/4} = (1.2)^2 = 1.44\]
      A factor of 1.44 keeps the original 100% and adds 44% more. When you change the time interval, convert the growth factor first and turn it into a percentage last.

  - id: nlf-011
    difficulty: hard
    topic: exponential-period-conversion
    context: true
    stem: |-
      During a dry season, the flow rate of a waterfall is modeled by \(F(d) = ab^d\), where \(d\) is the number of days since the season began and \(a\) and \(b\) are positive constants. According to the model, the flow rate at any time is 56.25% greater than the flow rate 10 days later. The model predicts that the flow rate decreases by \(p\%\) every 15 days. What is the value of \(p\)?
    answers: ['48.8']
    check: 'b = (1/(1 + 56.25/100))^(1/10); answer == 100*(1 - b^15)'
    rationale: |-
      The 56.25% is measured against the later flow rate, so it is not the percent decrease. Translate the comparison as it is written.
      \[F(d) = 1.5625 \cdot F(d + 10)\]
      Moving ahead 10 days multiplies the rate by \(b^{10}\), so divide to find that factor.
      \[b^{10} = \frac{1}{1.5625} = 0.64\]
      Both 10 and 15 are multiples of 5. Take a square root to get the 5-day factor, and cube it for 15 days.
      \[b^5 = 0.8\]
      \[b^{15} = (0.8)^3 = 0.512\]
      After 15 days, 51.2% of the flow rate remains, so the decrease is 48.8%.

  - id: nlf-012
    difficulty: hard
    topic: exponential-period-conversion
    context: true
    stem: |-
      \[L(t) = 60(k)^{2t/3}\]
      The given function \(L\) models the total length, in centimeters, of the tunnels in an ant colony \(t\) weeks after observations began, where \(k\) is a constant. The modeled length increases by \(p\%\) every 3 days. Which expression represents \(k\) in terms of \(p\)?
    choices:
      - text: '\(\left(1 + \frac{p}{100}\right)^{7/2}\)'
        value: '(1 + p/100)^(7/2)'
        correct: true
      - text: '\(\left(1 + \frac{p}{100}\right)^{7/3}\)'
        value: '(1 + p/100)^(7/3)'
        mistake: |-
          This is the growth factor for one week. It would equal \(k\) if the exponent were simply \(t\), but one week multiplies the length by \(k^{2/3}\).
      - text: '\(\left(1 + \frac{p}{100}\right)^{1/2}\)'
        value: '(1 + p/100)^(1/2)'
        mistake: |-
          This substitutes \(t = 3\) and sets the 3-day factor equal to \(k^2\). Because \(t\) counts weeks, 3 days corresponds to \(t = \frac{3}{7}\).
      - text: '\(\left(1 + \frac{p}{100}\right)^{2/7}\)'
        value: '(1 + p/100)^(2/7)'
        mistake: |-
          The exponent \(\frac{2}{7}\) belongs on \(k\), not on the 3-day factor. To isolate \(k\), raise both sides to the reciprocal of that exponent.
    check: 'answer^(2*(3/7)/3) == 1 + p/100'
    rationale: |-
      The model counts weeks, so first write 3 days as \(\frac{3}{7}\) of a week. Then find how much the exponent grows in that time.
      \[\frac{2}{3} \cdot \frac{3}{7} = \frac{2}{7}\]
      Every 3 days, the length is therefore multiplied by \(k^{2/7}\). An increase of \(p\%\) describes the same multiplication, so set the two factors equal.
      \[k^{2/7} = 1 + \frac{p}{100}\]
      Raise both sides to the reciprocal power to isolate \(k\).
      \[k = \left(1 + \frac{p}{100}\right)^{7/2}\]

  - id: nlf-013
    difficulty: easy
    topic: write-exponential-model
    context: true
    stem: |-
      A company bought a moving truck for $48,000. Each year, the truck’s value decreases by 14% of its value the previous year. Which function \(V\) gives the truck’s value, in dollars, \(t\) years after it was bought?
    choices:
      - text: '\(V(t) = 48{,}000(0.14)^t\)'
        mistake: |-
          This uses the part of the value that is lost as the base. It describes a truck that keeps just 14% of its value each year.
      - text: '\(V(t) = 48{,}000(0.86)^t\)'
        correct: true
      - text: '\(V(t) = 48{,}000(1.14)^t\)'
        mistake: |-
          This adds 0.14 to 1 instead of subtracting it. A base greater than 1 would make the truck gain 14% in value every year.
      - text: '\(V(t) = 48{,}000(1.86)^t\)'
        mistake: |-
          This finds the 86% that remains but then adds it to 1. The result describes an increase of 86% each year, not a decrease.
    check: 'valueAt({t: 0}) == 48000 and valueAt({t: 2}) == 48000*(1 - 14/100)^2'
    rationale: |-
      A quantity that changes by the same percentage each year follows an exponential model: the starting value times a yearly factor raised to the number of years. The starting value here is 48,000.
      Losing 14% leaves 86% of the previous value, and the part that remains is the factor.
      \[1 - 0.14 = 0.86\]
      \[V(t) = 48{,}000(0.86)^t\]

  - id: nlf-014
    difficulty: easy
    topic: write-exponential-model
    context: true
    stem: |-
      An annual blood drive had 250 donors in 2020. Its organizers estimate that the number of donors has increased by 8% each year since then. The equation \(y = 250(b)^x\) gives the estimated number of donors \(y\) at the drive \(x\) years after 2020, where \(b\) is a constant. What is the value of \(b\)?
    answers: ['1.08']
    check: '250*answer == 250 + 250*8/100'
    rationale: |-
      In this model, \(b\) is the number that multiplies one year’s count to give the next year’s count. Each year the drive has 100% of the previous number of donors plus another 8%, for a total of 108%. Write that as a decimal.
      \[b = 1 + 0.08 = 1.08\]
      As a check, 8% of 250 is 20, and \(250(1.08) = 270\) is exactly 20 more than 250.

  - id: nlf-015
    difficulty: medium
    topic: write-exponential-model
    context: true
    stem: |-
      An engineer measures a series of echoes in an empty hall. The first echo has an intensity of 75 microwatts per square meter, and the intensity of each later echo is 40% less than that of the echo before it. Which function \(f\) gives the intensity, in microwatts per square meter, of the \(n\)th echo?
    choices:
      - text: '\(f(n) = 75(0.4)^{n - 1}\)'
        mistake: |-
          This starts correctly at 75 but makes each echo 40% *of* the previous one. An echo that is 40% *less* intense keeps 60% of the intensity.
      - text: '\(f(n) = 75(0.4)^n\)'
        mistake: |-
          This uses the fraction lost as the factor and also applies it one time too many. It gives the first echo an intensity of 30 instead of 75.
      - text: '\(f(n) = 75(0.6)^{n - 1}\)'
        correct: true
      - text: '\(f(n) = 75(0.6)^n\)'
        mistake: |-
          The factor is right, but this gives 75 when \(n = 0\). The first echo is \(n = 1\), for which this function gives only 45.
    check: 'valueAt({n: 1}) == 75 and valueAt({n: 3}) == 75*(1 - 40/100)^2'
    rationale: |-
      An echo that is 40% less intense keeps 60% of the previous intensity, so the factor is 0.6. Next, count how many times the factor is used by listing the first few echoes.
      \[f(1) = 75\]
      \[f(2) = 75(0.6)\]
      \[f(3) = 75(0.6)^2\]
      The exponent is always one less than the echo’s number, because no decrease has happened yet at the first echo.
      \[f(n) = 75(0.6)^{n - 1}\]

  - id: nlf-016
    difficulty: medium
    topic: equal-outputs-symmetry
    stem: |-
      \[f(x) = 2x^2 + bx + 9\]
      In the given function, \(b\) is a constant. If \(f(-1) = f(7)\), what is the value of \(b\)?
    choices:
      - text: '\(-16\)'
        mistake: |-
          This puts the axis of symmetry at \(x = 4\), half the distance between the inputs. The axis is at their average, which is 3.
      - text: '\(-12\)'
        correct: true
      - text: '\(-6\)'
        mistake: |-
          This solves \(-\frac{b}{2} = 3\), leaving out the leading coefficient. With \(a = 2\), the denominator \(2a\) in the axis formula is 4.
      - text: '\(12\)'
        mistake: |-
          This drops the minus sign from \(-\frac{b}{2a}\). With \(b = 12\), the axis of symmetry would be \(x = -3\), and the two outputs would differ.
    check: 'f(x) = 2*x^2 + answer*x + 9; f(-1) == f(7)'
    rationale: |-
      Two different inputs of a quadratic function have the same output only when they are equally far from the axis of symmetry. So the axis lies at their average.
      \[x = \frac{-1 + 7}{2} = 3\]
      The axis of symmetry is also given by \(x = -\frac{b}{2a}\), and here \(a = 2\). Set the two descriptions equal and solve.
      \[-\frac{b}{4} = 3\]
      \[b = -12\]
      To confirm, both \(f(-1)\) and \(f(7)\) now equal 23.

  - id: nlf-017
    difficulty: hard
    topic: equal-outputs-symmetry
    figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [['\(-2\)', '\(n\)'], [1, '\(n + 54\)'], [10, '\(n\)']]}
    stem: |-
      The table shows three values of \(x\) and their corresponding values of \(g(x)\), where \(g(x) = ax^2 + bx + c\) and \(a\), \(b\), \(c\), and \(n\) are constants. The maximum value of \(g(x)\) is \(3n\). What is the value of \(c\)?
    answers: ['76']
    check: 'coefficients = lusolve([[(-2)^2, -2, 1], [1, 1, 1], [10^2, 10, 1]], [0, 54, 0]); a = coefficients[1, 1]; b = coefficients[2, 1]; n = answer - coefficients[3, 1]; a < 0 and answer - b^2/(4*a) == 3*n'
    rationale: |-
      The inputs \(-2\) and 10 both give \(n\), so they are the zeros of \(g(x) - n\). That lets you write a factored form.
      \[g(x) = a(x + 2)(x - 10) + n\]
      Use the middle row to find \(a\). The \(n\) on each side cancels.
      \[a(3)(-9) = 54\]
      \[a = -2\]
      By symmetry, the maximum occurs halfway between \(-2\) and 10, at \(x = 4\). Set the output there equal to \(3n\).
      \[-2(6)(-6) + n = 3n\]
      \[n = 36\]
      Finally, the constant term \(c\) is the output at \(x = 0\).
      \[c = -2(2)(-10) + 36 = 76\]

  - id: nlf-018
    difficulty: hard
    topic: equal-outputs-symmetry
    stem: |-
      \[p(x) = (ax + 36)(x - k)\]
      In the given function, \(a\) and \(k\) are positive integers, and \(p(-9) = p(2)\). The function can be rewritten as \(p(x) = ax^2 + bx + c\), where \(b\) and \(c\) are constants. What is the greatest possible value of \(b\)?
    choices:
      - text: '7'
        mistake: |-
          This comes from \(a = 1\) and \(k = 29\). That pair makes \(k\) as great as possible, but it gives the least possible value of \(b\).
      - text: '14'
        mistake: |-
          This uses the correct \(a = 4\) but treats the axis of symmetry as \(-\frac{b}{a}\), so that \(b = 3.5a\). The axis is at \(-\frac{b}{2a}\).
      - text: '28'
        correct: true
      - text: '35'
        mistake: |-
          This requires \(a = 5\), which makes \(k = \frac{1}{5}\), not an integer. Taking \(a = k = 1\) in \(36 - ak\) also gives 35 but makes the two outputs unequal.
    check: 'candidates = filter(1:100, isValid(a) = (36*11 - 77*a)/(11*a) > 0 and mod(36*11 - 77*a, 11*a) == 0); a = max(candidates); k = (36*11 - 77*a)/(11*a); (-9*a + 36)*(-9 - k) == (2*a + 36)*(2 - k) and answer == 36 - a*k'
    rationale: |-
      Equal outputs put the axis of symmetry halfway between \(-9\) and 2, which links \(b\) to \(a\).
      \[-\frac{b}{2a} = -\frac{7}{2}\]
      \[b = 7a\]
      Expanding the given product shows that the coefficient of \(x\) is also \(36 - ak\). Set the two expressions equal and factor.
      \[36 - ak = 7a\]
      \[a(k + 7) = 36\]
      Since \(k\) is a positive integer, \(k + 7\) is a factor of 36 that is at least 8. The least such factor is 9, and it gives the greatest \(a\), which is 4.
      \[b = 7(4) = 28\]

  - id: nlf-019
    difficulty: easy
    topic: interpret-exponential-parameter
    context: true
    stem: |-
      The function \(R(m) = 320(1.04)^m\) gives the estimated number of pounds of coffee beans that a shop roasts in the month that is \(m\) months after its opening month. What is the best interpretation of 320 in this context?
    choices:
      - text: 'The estimated number of pounds roasted in the opening month'
        correct: true
      - text: 'The estimated number of pounds roasted 1 month after the opening month'
        mistake: |-
          One month later, \(m = 1\) and the growth factor has been applied once. The estimate for that month is \(320(1.04)\), or about 333 pounds.
      - text: 'The estimated increase in the number of pounds roasted each month'
        mistake: |-
          This reads 320 like the slope of a line. The monthly change is set by the base, 1.04, and is 4% instead of a fixed number of pounds.
      - text: 'The estimated greatest number of pounds roasted in a month'
        mistake: |-
          The starting value would be the greatest only in a decreasing model. Because the base is more than 1, every later estimate is above 320 pounds.
    rationale: |-
      To see what the number in front of an exponential expression means, set the input to 0. Any positive base raised to the power 0 equals 1, so only that number remains.
      \[R(0) = 320(1.04)^0 = 320\]
      Here \(m = 0\) means that no months have passed since the opening month. The shop therefore roasted an estimated 320 pounds of beans in its opening month.

  - id: nlf-020
    difficulty: easy
    topic: interpret-exponential-parameter
    context: true
    stem: |-
      A candle maker uses the equation \(y = 18(0.97)^w\) to estimate the mass \(y\), in grams, of fragrance oil remaining in an uncovered candle \(w\) weeks after it is made. Which statement best describes how the estimated mass changes each week?
    choices:
      - text: 'It decreases by 97%.'
        mistake: |-
          The base tells you how much remains, not how much is lost. Losing 97% each week would leave only 3%, so the base would be 0.03.
      - text: 'It decreases by 0.97 gram.'
        mistake: |-
          The equation multiplies by 0.97 each week and never subtracts it. Losing the same number of grams every week would be modeled by a linear equation.
      - text: 'It decreases by 0.03 gram.'
        mistake: |-
          The difference \(1 - 0.97\) is a fraction of the current mass, not a number of grams. In the first week the loss is \(0.03(18)\), or 0.54 gram.
      - text: 'It decreases by 3%.'
        correct: true
    rationale: |-
      Each time \(w\) goes up by 1, the mass is multiplied by the base, 0.97. That means 97% of the oil from one week is still in the candle the next week. The rest is what was lost.
      \[1 - 0.97 = 0.03\]
      The estimated mass decreases by 3% each week. For any base less than 1, subtract it from 1 to find the rate of decrease.

  - id: nlf-021
    difficulty: medium
    topic: interpret-exponential-parameter
    context: true
    stem: |-
      \[V(t) = 900(1.25)^{t - 2}\]
      The given function \(V\) models the volume, in cubic centimeters, of a batch of pizza dough \(t\) hours after it was mixed, where \(0 \le t \le 4\). Which of the following is the best interpretation of 900 in this context?
    choices:
      - text: 'The volume, in cubic centimeters, of the dough at the time it was mixed'
        mistake: |-
          The coefficient is the starting value when the exponent is just \(t\). Here \(t = 0\) makes the exponent \(-2\), so the starting volume is 576 cubic centimeters.
      - text: 'The volume, in cubic centimeters, of the dough 2 hours after it was mixed'
        correct: true
      - text: 'The volume, in cubic centimeters, of the dough 3 hours after it was mixed'
        mistake: |-
          At \(t = 3\) the exponent is 1, which multiplies 900 by 1.25 and gives 1,125. The coefficient stands alone when the exponent is 0, not 1.
      - text: 'The increase in volume, in cubic centimeters, of the dough every 2 hours'
        mistake: |-
          An exponential model does not add a fixed amount in each interval. Over the first 2 hours the volume goes from 576 to 900, an increase of 324.
    rationale: |-
      The function equals 900 exactly when the power of 1.25 equals 1, and that happens when the exponent is 0. The exponent here is shifted, so solve for the time instead of assuming it is the start.
      \[t - 2 = 0\]
      \[V(2) = 900(1.25)^0 = 900\]
      According to the model, the dough has a volume of 900 cubic centimeters 2 hours after it was mixed.

  - id: nlf-022
    difficulty: medium
    topic: shifted-quadratic-extremum
    stem: |-
      \[f(x) = -(x + 7)(x - 1)\]
      In the \(xy\)-plane, the graph of \(y = g(x)\) is the result of translating the graph of \(y = f(x)\) right 5 units and down 4 units. At what value of \(x\) does \(g(x)\) have its maximum?
    choices:
      - text: '\(-8\)'
        mistake: |-
          This moves the vertex 5 units to the left. A shift right appears as \(x - 5\) in the equation, but it adds 5 to each point’s \(x\)-coordinate.
      - text: '\(-3\)'
        mistake: |-
          This is where the original function \(f\) has its maximum. The vertex moves along with the rest of the graph, so the shift still has to be applied.
      - text: '\(2\)'
        correct: true
      - text: '\(12\)'
        mistake: |-
          This is the maximum value of \(g\), found from \(16 - 4\). The question asks for the input at which that value occurs, the vertex’s \(x\)-coordinate.
    check: 'g(x) = -((x - 5) + 7)*((x - 5) - 1) - 4; g(answer - 1) == g(answer + 1)'
    rationale: |-
      The factors show that the zeros of \(f\) are \(-7\) and 1. The parabola opens downward, and its highest point is halfway between the zeros.
      \[x = \frac{-7 + 1}{2} = -3\]
      Translating the graph right 5 units carries the vertex with it.
      \[x = -3 + 5 = 2\]
      Moving down 4 units lowers the maximum value but does not change where it occurs.
      Calculator: graph \(y = -(x + 7)(x - 1)\), read the vertex \((-3, 16)\), and add 5 to its \(x\)-coordinate.

  - id: nlf-023
    difficulty: hard
    topic: shifted-quadratic-extremum
    stem: |-
      \[f(x) = 2x^2 + bx + c\]
      \[g(x) = f(x - 3) + 8x\]
      The functions \(f\) and \(g\) are defined by the given equations, where \(b\) and \(c\) are constants. If \(g(x)\) reaches its minimum at \(x = 7\), for what value of \(x\) does \(f(x)\) reach its minimum?
    choices:
      - text: '4'
        mistake: |-
          This undoes the shift of 3 units and treats \(8x\) as a vertical shift. Unlike a constant, \(8x\) changes the coefficient of \(x\), which moves the vertex sideways.
      - text: '6'
        correct: true
      - text: '10'
        mistake: |-
          This adds 3 to 7 and ignores \(8x\). The shift takes \(f\) to the right, so undoing it means subtracting, and the added term moves the vertex too.
      - text: '12'
        mistake: |-
          This accounts for \(8x\) but shifts the wrong way, as if the input were \(x + 3\). That gives \(b = -48\) instead of \(b = -24\).
    check: 'b = -2*2*answer; f(x) = 2*x^2 + b*x + 1; g(x) = f(x - 3) + 8*x; g(7 - 1) == g(7 + 1)'
    rationale: |-
      Because \(8x\) is not a constant, it changes where the minimum occurs, so you cannot simply shift the vertex by 3. Substitute \(x - 3\) into \(f\).
      \[2(x - 3)^2 + b(x - 3) + c + 8x\]
      The vertex depends only on the \(x^2\) and \(x\) terms. In \(g\), their coefficients are 2 and \(-12 + b + 8\), or \(b - 4\). Use the known minimum to find \(b\).
      \[-\frac{b - 4}{2(2)} = 7\]
      \[b = -24\]
      Now apply the same vertex formula to \(f\).
      \[x = -\frac{-24}{2(2)} = 6\]

  - id: nlf-024
    difficulty: hard
    topic: shifted-quadratic-extremum
    stem: |-
      The function \(f\) is defined by \(f(x) = x^2 - 6kx + 10k\), where \(k\) is a positive constant. The function \(g\) is defined by \(g(x) = 7 - 2f(x + 11)\). The maximum value of \(g(x)\) is 39, and it occurs at \(x = r\). What is the value of \(r\)?
    answers: ['-5']
    check: 'k = (answer + 11)/3; f(x) = x^2 - 6*k*x + 10*k; g(x) = 7 - 2*f(x + 11); k > 0 and g(answer) == 39 and g(answer - 1) == g(answer + 1)'
    rationale: |-
      Since \(f\) is multiplied by a negative number, \(g\) is greatest when \(f\) is least. Call that least value \(m\).
      \[7 - 2m = 39\]
      \[m = -16\]
      The vertex of \(f\) is at input \(3k\), where the output is \(10k - 9k^2\). Set this equal to \(-16\) and factor.
      \[9k^2 - 10k - 16 = 0\]
      \[(9k + 8)(k - 2) = 0\]
      The positive solution is \(k = 2\), so \(f\) is least when its input is 6. Inside \(g\), the input to \(f\) is \(x + 11\).
      \[r + 11 = 6\]
      \[r = -5\]
      Calculator: enter \(f(x) = x^2 - 6kx + 10k\) and \(y = 7 - 2f(x + 11)\). Move the slider through positive values of \(k\) until the second graph’s maximum is 39. That happens at \(k = 2\), with the vertex at \((-5, 39)\).

  - id: nlf-025
    difficulty: easy
    topic: vertex-form-extremum
    context: true
    stem: |-
      \[h(t) = -16(t - 0.5)^2 + 7\]
      A machine in a batting cage tosses a baseball into the air. The given function \(h\) models the ball’s height above the ground, in feet, \(t\) seconds after the toss. According to the model, what is the ball’s maximum height, in feet?
    choices:
      - text: '0.5'
        mistake: |-
          This is the time, in seconds, at which the ball is highest. The height at that moment is the other coordinate of the vertex.
      - text: '3'
        mistake: |-
          This is \(h(0)\), the height of the ball as it leaves the machine. The ball keeps rising for another half second after that.
      - text: '7'
        correct: true
      - text: '16'
        mistake: |-
          This comes from the coefficient \(-16\), which controls the direction and steepness of the parabola. It is not a height that the ball ever reaches.
    check: 'h(t) = -16*(t - 0.5)^2 + 7; answer == h(0.5) and h(0.4) < answer and h(0.6) < answer'
    rationale: |-
      The function is in vertex form, so you can read the maximum without expanding. A square is never negative, which means that \(-16(t - 0.5)^2\) can only lower the height or leave it unchanged. The height is greatest when that term is 0, at \(t = 0.5\).
      \[h(0.5) = -16(0)^2 + 7 = 7\]
      The ball reaches a maximum height of 7 feet.
