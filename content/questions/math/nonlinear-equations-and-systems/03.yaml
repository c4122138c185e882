subskill: Nonlinear equations and systems
questions:
  - id: nle-051
    difficulty: hard
    topic: substitution-quadratic-structure
    stem: |-
      \[(ax - 5)^4 - 7(ax - 5)^2 = 18\]
      In the given equation, \(a\) is a positive constant. The product of the real solutions to the equation is 36. What is the value of \(a\)?
    answers: ['2/3']
    check: 'u = (7 + sqrt(7^2 + 4*18))/2; answer > 0 and (5 + sqrt(u))*(5 - sqrt(u))/answer^2 == 36'
    rationale: |-
      The same square appears twice, so let \(u = (ax - 5)^2\). The equation becomes a quadratic that factors.
      \[u^2 - 7u - 18 = 0\]
      \[(u - 9)(u + 2) = 0\]
      The square of a real number can’t be \(-2\), so only \(u = 9\) gives real solutions. Then \(ax - 5\) is 3 or \(-3\), which makes \(ax\) equal to 8 or 2. Multiply the two values of \(x\).
      \[\frac{8}{a} \cdot \frac{2}{a} = 36\]
      \[a^2 = \frac{4}{9}\]
      Since \(a\) is positive, \(a = \frac{2}{3}\).

  - id: nle-052
    difficulty: easy
    topic: simple-radical-equation
    stem: |-
      \[\sqrt{x} + 7 = 13\]
      What value of \(x\) satisfies the given equation?
    choices:
      - text: '6'
        mistake: |-
          This is the value of \(\sqrt{x}\) after you subtract 7. One step remains: square it to get the value of \(x\) itself.
      - text: '12'
        mistake: |-
          This doubles 6 instead of squaring it. To undo a square root, multiply the number by itself, not by 2.
      - text: '36'
        correct: true
      - text: '120'
        mistake: |-
          This squares each term separately to get \(x + 49 = 169\). A sum can’t be squared term by term, so subtract 7 first.
    check: 'sqrt(answer) + 7 == 13'
    rationale: |-
      Get the square root alone before you try to remove it. The 7 is outside the radical, so subtract it from both sides.
      \[\sqrt{x} = 6\]
      Squaring undoes a square root, so square both sides.
      \[x = 6^2 = 36\]
      Confirm the result in the original equation: the square root of 36 is 6, and 6 plus 7 is 13.

  - id: nle-053
    difficulty: easy
    topic: simple-radical-equation
    stem: |-
      If \(\sqrt{5n - 6} = 8\), what is the value of \(n\)?
    answers: ['14']
    check: 'sqrt(5*answer - 6) == 8'
    rationale: |-
      The radical is already alone on the left, so square both sides to remove it. Remember that the right side gets squared too.
      \[5n - 6 = 64\]
      What remains is a linear equation. Add 6 to both sides, and then divide by 5.
      \[5n = 70\]
      \[n = 14\]
      Substituting 14 puts 64 under the radical, and the square root of 64 is 8, as required.

  - id: nle-054
    difficulty: medium
    topic: simple-radical-equation
    context: true
    stem: |-
      \[d = 3.6\sqrt{h} + 9\]
      The given equation estimates the greatest distance \(d\), in kilometers, from which a lookout on a certain ship can see the beam of a lighthouse whose lamp is \(h\) meters above sea level. This distance is 27 kilometers for one lighthouse and 34.2 kilometers for a second lighthouse. According to the equation, how many meters higher above sea level is the second lamp than the first?
    choices:
      - text: '2'
        mistake: |-
          This is \(7 - 5\), the difference between the square roots of the heights. Each root must be squared before you compare the lamps.
      - text: '4'
        mistake: |-
          This subtracts the square roots and then squares the result, \((7 - 5)^2\). The difference of the heights is \(7^2 - 5^2\), which is much larger.
      - text: '24'
        correct: true
      - text: '49'
        mistake: |-
          This is the full height of the second lamp. The question asks how much higher it is, so subtract the first lamp’s 25 meters.
    check: 'answer == ((34.2 - 9)/3.6)^2 - ((27 - 9)/3.6)^2'
    rationale: |-
      The equation isn’t linear, so find each height separately. For each distance, subtract 9 and divide by 3.6 to isolate the square root.
      \[\sqrt{h} = \frac{27 - 9}{3.6} = 5\]
      \[\sqrt{h} = \frac{34.2 - 9}{3.6} = 7\]
      Squaring shows that the lamps are 25 meters and 49 meters above sea level. Subtract to compare them.
      \[49 - 25 = 24\]
      The second lamp is 24 meters higher than the first.

  - id: nle-055
    difficulty: medium
    topic: line-parabola-solve
    stem: |-
      \[y = x^2 - 3x - 8\]
      \[2x - y = 2\]
      The ordered pair \((x, y)\) is a solution to the given system of equations, and \(x < 0\). What is the value of \(y\)?
    choices:
      - text: '\(-4\)'
        correct: true
      - text: '\(-1\)'
        mistake: |-
          This is the negative value of \(x\). You still need to substitute it into one of the equations to find the matching \(y\).
      - text: '0'
        mistake: |-
          This substitutes \(x = -1\) into \(y = 2x + 2\). Solving the linear equation for \(y\) actually gives \(y = 2x - 2\).
      - text: '10'
        mistake: |-
          This comes from the system’s other solution, \((6, 10)\). Its \(x\)-value is positive, so it fails the condition \(x < 0\).
    check: 'r = (answer + 2)/2; r < 0 and answer == r^2 - 3*r - 8'
    rationale: |-
      Solve the linear equation for \(y\) to get \(y = 2x - 2\). Both equations now give \(y\), so set the expressions equal and factor.
      \[x^2 - 3x - 8 = 2x - 2\]
      \[x^2 - 5x - 6 = 0\]
      \[(x - 6)(x + 1) = 0\]
      The negative solution is \(x = -1\). Substitute it into the line’s equation.
      \[y = 2(-1) - 2 = -4\]
      Calculator: graph both equations and read the intersection to the left of the \(y\)-axis.

  - id: nle-056
    difficulty: medium
    topic: line-parabola-solve
    stem: |-
      \[x + 11 = y^2\]
      \[x + 2y = 13\]
      If \((x, y)\) satisfies both of the given equations, what is the greatest possible value of \(x\)?
    answers: ['25']
    check: 'd = sqrt(2^2 + 4*(11 + 13)); answer == max(13 - (-2 + d), 13 - (-2 - d))'
    rationale: |-
      Here \(y\) is the squared variable, so it is easier to eliminate \(x\). Substitute \(x = 13 - 2y\) into the first equation.
      \[24 - 2y = y^2\]
      \[(y + 6)(y - 4) = 0\]
      Test both roots, because the greater \(y\) need not give the greater \(x\). When \(y = 4\), \(x = 5\). When \(y = -6\), \(x = 25\). The greatest possible value is 25.
      Calculator: graph both equations and zoom out until you see both intersections.

  - id: nle-057
    difficulty: hard
    topic: line-parabola-solve
    stem: |-
      \[y = 2x^2 + bx - 14\]
      \[y - 4x = 1\]
      In the given system of equations, \(b\) is a constant. The graphs of the equations in the \(xy\)-plane intersect at two points, and the sum of the \(y\)-coordinates of these points is 16. What is the greater of the two \(y\)-coordinates?
    choices:
      - text: '\(-5\)'
        mistake: |-
          This is the \(y\)-coordinate at \(x = -\frac{3}{2}\), the lower of the two points. The other intersection lies farther up the line.
      - text: '5'
        mistake: |-
          This is the greater \(x\)-coordinate. Substitute it into \(y = 4x + 1\) to get the \(y\)-coordinate that the question asks for.
      - text: '7'
        mistake: |-
          This drops the minus sign in the sum-of-solutions formula, giving \(b = 11\). The \(y\)-coordinates would then be 7 and \(-19\), which don’t add to 16.
      - text: '21'
        correct: true
    check: 'p = (answer - 1)/4; q = (16 - answer - 1)/4; answer > 16 - answer and (answer + 14 - 2*p^2)/p == (16 - answer + 14 - 2*q^2)/q'
    rationale: |-
      Call the \(x\)-coordinates \(r\) and \(s\). Both points lie on \(y = 4x + 1\), so the sum of their \(y\)-coordinates tells you \(r + s\).
      \[4(r + s) + 2 = 16\]
      \[r + s = \frac{7}{2}\]
      Substituting the line into the parabola gives a quadratic with solutions \(r\) and \(s\).
      \[2x^2 + (b - 4)x - 15 = 0\]
      Its solutions add to \(-\frac{b - 4}{2}\), so \(b - 4 = -7\). Now factor.
      \[2x^2 - 7x - 15 = 0\]
      \[(2x + 3)(x - 5) = 0\]
      The line rises, so the greater \(y\)-coordinate is at \(x = 5\), where \(y = 21\).

  - id: nle-058
    difficulty: medium
    topic: equal-base-exponents
    stem: |-
      \[9^{x + 2} = 27^{x - 1}\]
      What is the solution to the given equation?
    choices:
      - text: '\(\frac{5}{2}\)'
        mistake: |-
          This treats 27 as \(9^3\) and solves \(x + 2 = 3(x - 1)\). But 27 is 9 times 3, not 9 cubed.
      - text: '3'
        mistake: |-
          This solves \(2x + 2 = 3x - 1\), multiplying only the \(x\) in each exponent. The 2 and the 3 must multiply the entire exponents.
      - text: '5'
        mistake: |-
          This solves \(2x + 4 = 3x - 1\). The left exponent is right, but the 3 was never distributed to the \(-1\) on the right.
      - text: '7'
        correct: true
    check: '9^(answer + 2) == 27^(answer - 1)'
    rationale: |-
      You can compare exponents only when the bases match. Both 9 and 27 are powers of 3, so rewrite each side with that base.
      \[(3^2)^{x + 2} = (3^3)^{x - 1}\]
      To raise a power to a power, multiply the exponents. Equal powers of 3 have equal exponents, which leaves a linear equation.
      \[2x + 4 = 3x - 3\]
      \[x = 7\]
      With this value, each side of the original equation equals \(3^{18}\).
      Calculator: enter the equation as given, with each exponent in parentheses, and read the solution, 7.

  - id: nle-059
    difficulty: hard
    topic: equal-base-exponents
    stem: |-
      \[4^{x^2} \cdot 8^k = \left(\frac{1}{32}\right)^{2x}\]
      In the given equation, \(k\) is a constant. For what value of \(k\) does the equation have exactly one real solution?
    answers: ['25/6']
    check: '(2*log(1/32, 2))^2 == 4*log(4, 2)*log(8, 2)*answer'
    rationale: |-
      Every base is a power of 2: \(4 = 2^2\), \(8 = 2^3\), and \(\frac{1}{32} = 2^{-5}\). Rewrite both sides, adding the exponents of the factors on the left.
      \[2^{2x^2 + 3k} = 2^{-10x}\]
      The exponents must be equal, which gives a quadratic equation in \(x\).
      \[2x^2 + 10x + 3k = 0\]
      A quadratic equation has exactly one real solution when its discriminant is zero.
      \[10^2 - 4(2)(3k) = 0\]
      \[k = \frac{100}{24} = \frac{25}{6}\]

  - id: nle-060
    difficulty: hard
    topic: equal-base-exponents
    stem: |-
      \[9^{x + 1} - 9^x = 24\left(\sqrt{27}\right)^c\]
      In the given equation, \(c\) is a positive constant. Which expression represents the solution to the equation in terms of \(c\)?
    choices:
      - text: '\(\frac{3c}{4}\)'
        mistake: |-
          This cancels the 8 against the 24 completely. Dividing 24 by 8 leaves a factor of 3, which adds 1 to the exponent on the right.
      - text: '\(\frac{3c + 2}{4}\)'
        correct: true
      - text: '\(\frac{3c + 1}{2}\)'
        mistake: |-
          This rewrites \(\sqrt{27}\) as \(3^3\) and solves \(2x = 1 + 3c\). The square root halves the exponent, so it is \(3^{3/2}\).
      - text: '\(\frac{3c + 2}{2}\)'
        mistake: |-
          This sets \(x\) equal to \(1 + \frac{3c}{2}\) while the left base is still 9. In base 3, the left exponent is \(2x\).
    check: 'answer == log(24*sqrt(27)^c/(9 - 1), 9)'
    rationale: |-
      No exponent rule combines a difference of powers, so factor the left side. Since \(9^{x + 1} = 9 \cdot 9^x\), the difference is \(8 \cdot 9^x\). Divide both sides by 8.
      \[9^x = 3\left(\sqrt{27}\right)^c\]
      Now write everything as a power of 3, using \(\sqrt{27} = 3^{3/2}\).
      \[3^{2x} = 3^{1 + 3c/2}\]
      The bases match, so set the exponents equal and divide by 2.
      \[2x = \frac{3c + 2}{2}\]
      \[x = \frac{3c + 2}{4}\]

  - id: nle-061
    difficulty: easy
    topic: rectangle-quadratic-dimensions
    context: true
    stem: |-
      An artist is painting a rectangular mural with an area of 108 square feet. The length of the mural is 3 times its height. What is the height, in feet, of the mural?
    choices:
      - text: '6'
        correct: true
      - text: '18'
        mistake: |-
          This is the mural’s length, \(3h\). The question asks for the height, which is the shorter of the two sides.
      - text: '27'
        mistake: |-
          This adds the sides and solves \(h + 3h = 108\). The area of a rectangle comes from multiplying its length and height.
      - text: '36'
        mistake: |-
          This is 108 divided by 3, which is the value of \(h^2\). Take the square root to get the height itself.
    check: 'answer*(3*answer) == 108'
    rationale: |-
      Let \(h\) be the height in feet, so the length is \(3h\). The area of a rectangle is its length times its height.
      \[3h \cdot h = 108\]
      Divide both sides by 3 to isolate the square.
      \[h^2 = 36\]
      A height must be positive, so \(h = 6\). A mural 6 feet high and 18 feet long does cover 108 square feet.

  - id: nle-062
    difficulty: medium
    topic: rectangle-quadratic-dimensions
    context: true
    stem: |-
      A cabinetmaker cuts a rectangular door whose height is 6 inches more than twice its width. The front of the door has an area of 360 square inches. A thin strip of trim will run along all four edges of the front. What is the total length, in inches, of these four edges?
    choices:
      - text: '30'
        mistake: |-
          This is the height of the door, the length of just one edge. The trim runs along two heights and two widths.
      - text: '42'
        mistake: |-
          This adds one width and one height, \(12 + 30\). That covers only two of the four edges, so it must be doubled.
      - text: '84'
        correct: true
      - text: '102'
        mistake: |-
          This takes the width to be 15, misreading the factor \(w + 15\). A door 15 by 36 inches would have an area of 540 square inches.
    check: 'w = (answer/2 - 6)/3; w > 0 and w*(2*w + 6) == 360'
    rationale: |-
      Let \(w\) be the width in inches, so the height is \(2w + 6\). Write the area equation, divide by 2, and factor.
      \[w(2w + 6) = 360\]
      \[w^2 + 3w - 180 = 0\]
      \[(w + 15)(w - 12) = 0\]
      A width can’t be negative, so the door is 12 inches wide and 30 inches high. The four edges make up its perimeter.
      \[2(12 + 30) = 84\]
      Calculator: enter \(x(2x + 6) = 360\) and keep the positive solution as the width.

  - id: nle-063
    difficulty: medium
    topic: rectangle-quadratic-dimensions
    context: true
    stem: |-
      The practice area at a golf driving range was originally a square. It was rebuilt as a rectangle that is 5 yards longer and 2 yards narrower than the square and that covers 198 square yards. What was the area, in square yards, of the original square?
    answers: ['169']
    check: 's = sqrt(answer); (s + 5)*(s - 2) == 198'
    rationale: |-
      Let \(s\) be the side length of the square in yards. The new rectangle measures \(s + 5\) by \(s - 2\), and its area is known.
      \[(s + 5)(s - 2) = 198\]
      Expand, move everything to one side, and factor.
      \[s^2 + 3s - 208 = 0\]
      \[(s + 16)(s - 13) = 0\]
      The side length must be positive, so it was 13 yards. The question asks for the square’s area, which was \(13^2 = 169\) square yards.
      Calculator: enter \((x + 5)(x - 2) = 198\), and square the positive solution.

  - id: nle-064
    difficulty: medium
    topic: horizontal-line-graph-count
    figure:
      kind: plane
      description: A cubic curve rises from the lower left through (-4, -3) to a peak at (-2, 5), falls through (0, 1) to a low point at (2, -3), and then rises through (4, 5) toward the upper right.
      x: {min: -6, max: 6, step: 1}
      y: {min: -7, max: 7, step: 1}
      curves: [{y: 'x^3/4 - 3*x + 1'}]
    stem: |-
      The graph of \(y = f(x)\) is shown, where \(f\) is a polynomial function of degree 3. The equation \(f(x) = k\), where \(k\) is a constant, has exactly two distinct real solutions. Which of the following could be the value of \(k\)?
    choices:
      - text: '\(-5\)'
        mistake: |-
          The peak’s height is 5, not \(-5\). The line \(y = -5\) passes below the low point and meets the curve only once.
      - text: '\(-3\)'
        correct: true
      - text: '1'
        mistake: |-
          This is the height of the \(y\)-intercept. The line \(y = 1\) lies between the peak and the low point, so it crosses the curve three times.
      - text: '2'
        mistake: |-
          This is the \(x\)-coordinate of the low point, but \(k\) is a height. The line \(y = 2\) crosses the curve three times.
    check: 'f(t) = t^3/4 - 3*t + 1; answer == f(-2) or answer == f(2)'
    rationale: |-
      The solutions to \(f(x) = k\) are the places where the horizontal line \(y = k\) meets the curve. A line between the peak and the low point meets it three times, and a line above the peak or below the low point meets it once.
      To meet the curve exactly twice, the line must touch a turning point. These are at \((-2, 5)\) and \((2, -3)\), so \(k\) is 5 or \(-3\). Only \(-3\) is offered.

  - id: nle-065
    difficulty: hard
    topic: horizontal-line-graph-count
    figure:
      kind: plane
      description: A W-shaped curve falls from the upper left to a low point at (-2, -2), rises to a peak at (0, 3), falls to a low point at (2, -4), and then rises toward the upper right.
      x: {min: -5, max: 5, step: 1}
      y: {min: -6, max: 6, step: 1}
      curves: [{y: '3 + 3*(x^4 - 8*x^2)/8 - (20*x^3 - 3*x^5)/64 + x^2*(x^2 - 4)^2/200'}]
    stem: |-
      The graph of the polynomial function \(y = f(x)\) is shown, including all of its turning points. In the equation \(3f(x - 4) + k = 5\), \(k\) is an integer constant. If this equation has exactly four distinct real solutions, what is the greatest possible value of \(k\)?
    answers: ['10']
    check: 'hasFourSolutions(c) = (5 - c)/3 > max(-2, -4) and (5 - c)/3 < 3; hasFourSolutions(answer) and not hasFourSolutions(answer + 1)'
    rationale: |-
      Isolate the function so that you can compare its graph with a horizontal line.
      \[f(x - 4) = \frac{5 - k}{3}\]
      Shifting the graph 4 units right doesn’t change how many times a horizontal line meets it. For four intersections, the line must be below the peak at height 3 and above the *higher* low point at height \(-2\). At either of those heights there are only three.
      \[-2 < \frac{5 - k}{3} < 3\]
      \[-11 < -k < 4\]
      \[-4 < k < 11\]
      The greatest integer in this range is 10.

  - id: nle-066
    difficulty: hard
    topic: horizontal-line-graph-count
    figure:
      kind: plane
      description: A cubic curve falls from the upper left through (-3, 2) to a low point at (-1, -6), rises through (1, -2) to a peak at (3, 2), and then falls through (5, -6) toward the lower right.
      x: {min: -5, max: 7, step: 1}
      y: {min: -8, max: 6, step: 1}
      curves: [{y: '-(x - 1)^3/4 + 3*(x - 1) - 2'}]
    stem: |-
      The cubic function \(p\) is graphed in the \(xy\)-plane as shown. Which of the following describes all values of the constant \(c\) for which the equation \((p(x))^2 = c\) has exactly four distinct real solutions?
    choices:
      - text: '\(0 < c < 4\)'
        mistake: |-
          For these values, both horizontal lines lie between the turning points. Each crosses the curve three times, for six solutions instead of four.
      - text: '\(2 < c < 6\)'
        mistake: |-
          This is the range for \(\sqrt{c}\), the distance from the \(x\)-axis to each line. Square both bounds to get the range for \(c\).
      - text: '\(4 < c < 36\)'
        correct: true
      - text: '\(c > 4\)'
        mistake: |-
          This keeps the upper line above the peak but ignores the lower line. Beyond \(c = 36\), the lower line passes beneath the low point, leaving two solutions.
    check: 'countRoots(h) = (h > -6 and h < 2) ? 3 : ((h == -6 or h == 2) ? 2 : 1); agreesAt(v) = satisfies({c: v}) == (countRoots(sqrt(v)) + countRoots(-sqrt(v)) == 4); agreesAt(1) and agreesAt(3) and agreesAt(4) and agreesAt(5) and agreesAt(35) and agreesAt(36) and agreesAt(40)'
    rationale: |-
      A negative \(c\) gives no solutions and \(c = 0\) gives three, so \(c\) is positive. Taking square roots produces two horizontal lines.
      \[p(x) = \sqrt{c}\]
      \[p(x) = -\sqrt{c}\]
      A line strictly between the heights \(-6\) and 2 meets the curve three times, a line at either height meets it twice, and any other line meets it once. Two plus two is impossible, since the heights aren’t opposites. So you need the upper line above 2 and the lower line above \(-6\), for one plus three.
      \[2 < \sqrt{c} < 6\]
      \[4 < c < 36\]

  - id: nle-067
    difficulty: easy
    topic: simple-rational-equation
    stem: |-
      \[\frac{42}{x - 3} = 6\]
      Which value of \(x\) is the solution to the given equation?
    choices:
      - text: '4'
        mistake: |-
          This reaches \(x - 3 = 7\) and then subtracts 3 from 7. To undo subtracting 3, add 3 to both sides.
      - text: '7'
        mistake: |-
          This is 42 divided by 6, the value of the whole denominator \(x - 3\). The value of \(x\) is 3 more than that.
      - text: '7.5'
        mistake: |-
          This solves \(42 = 6x - 3\). When you clear the fraction, the 6 multiplies both terms of the denominator, giving \(6x - 18\).
      - text: '10'
        correct: true
    check: '42/(answer - 3) == 6'
    rationale: |-
      Multiply both sides by the entire denominator to clear the fraction.
      \[42 = 6(x - 3)\]
      Divide both sides by 6, and then add 3.
      \[7 = x - 3\]
      \[x = 10\]
      You can also reason it out directly: 42 divided by some number is 6, so that number is 7, and the denominator is 7 when \(x\) is 10.

  - id: nle-068
    difficulty: easy
    topic: simple-rational-equation
    stem: |-
      For what value of \(w\) is \(\frac{30}{w} + 4\) equal to 9?
    choices:
      - text: '\(\frac{1}{6}\)'
        mistake: |-
          This divides 5 by 30, which is the wrong order. The equation \(30 = 5w\) calls for dividing 30 by 5.
      - text: '\(\frac{30}{13}\)'
        mistake: |-
          This adds 4 to 9 and solves \(\frac{30}{w} = 13\). The 4 is added on the left, so subtract it from both sides.
      - text: '\(\frac{34}{9}\)'
        mistake: |-
          This multiplies by \(w\) but skips the 4, giving \(30 + 4 = 9w\). Every term has to be multiplied, so that term becomes \(4w\).
      - text: '6'
        correct: true
    check: '30/answer + 4 == 9'
    rationale: |-
      Set the expression equal to 9, and get the fraction alone by subtracting 4 from both sides.
      \[\frac{30}{w} = 5\]
      The variable is in the denominator, so multiply both sides by \(w\) to bring it out. Then divide by 5.
      \[30 = 5w\]
      \[w = 6\]
      As a check, 30 divided by 6 is 5, and adding 4 makes 9.

  - id: nle-069
    difficulty: medium
    topic: simple-rational-equation
    context: true
    stem: |-
      A supplier of 3D printer filament charges $14 per spool plus a delivery fee of $90, and it adds 2 free spools to every order. The average cost \(A\), in dollars, per spool received is given by \(A = \frac{14n + 90}{n + 2}\), where \(n\) is the number of spools paid for. For a school’s order, the average cost per spool received was $16. How many spools, including the free ones, did the school receive?
    answers: ['31']
    check: '(14*(answer - 2) + 90)/answer == 16'
    rationale: |-
      Substitute 16 for the average cost, and multiply both sides by the denominator to clear the fraction.
      \[16(n + 2) = 14n + 90\]
      Distribute, and then collect the variable terms on one side.
      \[16n + 32 = 14n + 90\]
      \[n = 29\]
      The school paid for 29 spools, but the question counts every spool received. With the 2 free spools, the total is 31.

  - id: nle-070
    difficulty: hard
    topic: symbolic-factored-roots
    stem: |-
      \[(x - 2k)(3x + k) = 14k - 7x\]
      In the given equation, \(k\) is a constant. The equation has two solutions, and their sum is 21. What is the value of \(k\)?
    choices:
      - text: '\(\frac{56}{5}\)'
        mistake: |-
          This rewrites the right side as \(7(x - 2k)\), making the sum \(\frac{5k + 7}{3}\). The right side is really \(-7(x - 2k)\).
      - text: '\(\frac{63}{5}\)'
        mistake: |-
          This sets each factor on the left equal to zero and adds \(2k\) and \(-\frac{k}{3}\). That method works only when the other side is zero.
      - text: '14'
        correct: true
      - text: '28'
        mistake: |-
          This reads the solution of \(3x + k + 7 = 0\) as \(-k - 7\), so the sum becomes \(k - 7\). That solution must be divided by 3.
    check: 'g(t) = (t - 2*answer)*(3*t + answer) - (14*answer - 7*t); -(g(1) - g(-1))/(g(1) + g(-1) - 2*g(0)) == 21'
    rationale: |-
      The left side is factored, but the right side isn’t zero. Notice that \(14k - 7x = -7(x - 2k)\), so the two sides share a factor. Move that term to the left and factor it out rather than dividing by it, which would lose a solution.
      \[(x - 2k)(3x + k + 7) = 0\]
      The solutions are \(2k\) and \(-\frac{k + 7}{3}\). Set their sum equal to 21 and multiply by 3.
      \[6k - (k + 7) = 63\]
      \[5k = 70\]
      \[k = 14\]

  - id: nle-071
    difficulty: hard
    topic: symbolic-factored-roots
    stem: |-
      \[(x - 6)(2x - c)(x + c - 15) = 0\]
      The sum of the distinct solutions to the given equation is 11, where \(c\) is a constant. What is the sum of all possible values of \(c\)?
    choices:
      - text: '20'
        mistake: |-
          This assumes the three factors always give three different solutions. When \(c = 10\), two of them coincide, and the distinct solutions 5 and 6 also add to 11.
      - text: '30'
        correct: true
      - text: '31'
        mistake: |-
          This adds 9, 10, and 12, the values that produce a repeated solution. Only 10 gives the required sum, and the case without repeats is missing.
      - text: '51'
        mistake: |-
          This adds 20 to all three values that produce a repeated solution. But \(c = 9\) and \(c = 12\) give sums of 10.5 and 9, not 11.
    check: 'hasRequiredSum(v) = 6 + (v/2 == 6 ? 0 : v/2) + ((15 - v == 6 or 15 - v == v/2) ? 0 : 15 - v) == 11; answer == sum(filter(-50:50, hasRequiredSum))'
    rationale: |-
      The factors give the solutions 6, \(\frac{c}{2}\), and \(15 - c\). If these are all different, add all three.
      \[21 - \frac{c}{2} = 11\]
      So \(c = 20\), and the solutions 6, 10, and \(-5\) are indeed different.
      A repeated solution counts only once, so also test each way that two can match. If \(\frac{c}{2} = 6\), then \(c = 12\) and the sum is \(6 + 3 = 9\). If \(15 - c = 6\), then \(c = 9\) and the sum is \(6 + 4.5 = 10.5\). If \(\frac{c}{2} = 15 - c\), then \(c = 10\) and the sum is \(6 + 5 = 11\), which works.
      The possible values add to \(20 + 10 = 30\).

  - id: nle-072
    difficulty: hard
    topic: symbolic-factored-roots
    stem: |-
      \[\frac{(x^2 - 9m^2)(4x - m - 6)}{2x + 6m} = 0\]
      In the given equation, \(m\) is a positive constant. If the solutions to the equation add up to 34, what is the value of the least solution?
    answers: ['4']
    check: 'm = 4*answer - 6; m > 0 and answer < 3*m and answer + sqrt(9*m^2) == 34'
    rationale: |-
      A fraction is zero when its numerator is zero and its denominator isn’t. The difference of squares is zero at \(x = 3m\) and \(x = -3m\), but \(-3m\) also makes the denominator zero, so it isn’t a solution. The other factor gives \(x = \frac{m + 6}{4}\). Add the two valid solutions.
      \[3m + \frac{m + 6}{4} = 34\]
      \[13m + 6 = 136\]
      \[m = 10\]
      The solutions are therefore 30 and 4, and the least is 4.

  - id: nle-073
    difficulty: easy
    topic: count-graph-intersections
    figure:
      kind: plane
      description: A parabola opens downward with vertex (1, 5) and passes through (-1, 1) and (2, 4). A line rises from left to right through (-2, 0), (-1, 1), (0, 2) and (2, 4).
      x: {min: -5, max: 6, step: 1}
      y: {min: -4, max: 7, step: 1}
      curves: [{y: '5 - (x - 1)^2'}, {y: 'x + 2'}]
    stem: |-
      A system consists of one linear equation and one quadratic equation. The graphs of the two equations are shown. How many solutions does the system have?
    choices:
      - text: 'Zero'
        mistake: |-
          A system has no solution only when its graphs never meet. This line passes through the parabola, so the graphs do share points.
      - text: 'Exactly one'
        mistake: |-
          Two different lines can cross only once, but a parabola bends back. Follow this line and you’ll find a crossing on each side of the vertex.
      - text: 'Exactly two'
        correct: true
      - text: 'Exactly three'
        mistake: |-
          This counts the points where either graph crosses the \(x\)-axis. A solution to the system is a point where the graphs cross each other.
    rationale: |-
      A solution to a system makes both equations true, so it is a point that lies on both graphs. Count the places where the line and the parabola meet, and ignore where they cross the axes.
      They meet at \((-1, 1)\) and again at \((2, 4)\). Beyond those points the graphs move apart, so the system has exactly two solutions.

  - id: nle-074
    difficulty: easy
    topic: count-graph-intersections
    figure:
      kind: plane
      description: A circle has center (-2, 1) and radius 3. A line rises from left to right through (0, -4) and (4, 0).
      x: {min: -6, max: 6, step: 1}
      y: {min: -6, max: 6, step: 1}
      circles: [{center: [-2, 1], radius: 3}]
      curves: [{y: 'x - 4'}]
    stem: |-
      The circle and the line in the \(xy\)-plane shown represent a system of two equations. How many ordered pairs \((x, y)\) of real numbers satisfy both equations?
    choices:
      - text: 'Zero'
        correct: true
      - text: 'Exactly one'
        mistake: |-
          There would be one ordered pair if the line just touched the circle. Even where this line comes closest, there is a gap between them.
      - text: 'Exactly two'
        mistake: |-
          The line crosses the axes at two points, but neither is on the circle. Two solutions would require the line to cut through the circle.
      - text: 'Infinitely many'
        mistake: |-
          Each equation alone has infinitely many solutions, one for every point on its graph. The system needs points that belong to both graphs at once.
    rationale: |-
      An ordered pair satisfies both equations only if its point is on the circle and also on the line. So look for places where the two graphs touch or cross.
      The line passes below and to the right of the circle without touching it, and it only gets farther away beyond the edges of the grid. With no shared point, no ordered pair satisfies both equations.

  - id: nle-075
    difficulty: medium
    topic: count-graph-intersections
    figure:
      kind: plane
      description: A circle has center (0, 0) and radius 5. A parabola opens upward with vertex (0, -5). The circle and the parabola meet at (-4, 3), (0, -5) and (4, 3).
      x: {min: -7, max: 7, step: 1}
      y: {min: -7, max: 7, step: 1}
      circles: [{center: [0, 0], radius: 5}]
      curves: [{y: 'x^2/2 - 5'}]
      points: [{at: [-4, 3]}, {at: [0, -5]}, {at: [4, 3]}]
    stem: |-
      Two of the three equations in a system are graphed in the \(xy\)-plane shown. The third equation, which is not graphed, is \(y = x - 1\). How many solutions does the system of three equations have?
    choices:
      - text: 'Zero'
        mistake: |-
          A third equation often rules out every intersection, but you have to test them. The point \((4, 3)\) does satisfy \(y = x - 1\).
      - text: 'Exactly one'
        correct: true
      - text: 'Exactly two'
        mistake: |-
          The line meets the parabola twice, but one of those points, \((-2, -3)\), isn’t on the circle. A solution must lie on all three graphs.
      - text: 'Exactly three'
        mistake: |-
          This counts the points shared by the circle and the parabola. Two of those three points fail the equation that isn’t graphed.
    rationale: |-
      A solution must satisfy all three equations, so the only candidates are the points where the circle and parabola already meet: \((-4, 3)\), \((0, -5)\), and \((4, 3)\).
      Test each in \(y = x - 1\). At \(x = -4\) the line has \(y = -5\), and at \(x = 0\) it has \(y = -1\), so the first two fail. At \(x = 4\) it has \(y = 3\), which matches. The system has exactly one solution.
