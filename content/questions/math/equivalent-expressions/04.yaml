subskill: Equivalent expressions
questions:
  - id: eqx-076
    difficulty: hard
    topic: rational-identity-numerators
    stem: |-
      \[\frac{a}{2x - 3} + \frac{b}{x + 4}\]
      For \(x > 2\), the given expression is equivalent to \(\frac{13x + k}{2x^2 + 5x - 12}\), where \(a\), \(b\), and \(k\) are positive integers. What is the least possible value of \(k\)?
    answers: ['8']
    check: 'getConstant(b) = 4*(13 - 2*b) - 3*b; isPositiveConstant(k) = k > 0; answer == min(filter(map(1:6, getConstant), isPositiveConstant))'
    rationale: |-
      The two denominators multiply to \(2x^2 + 5x - 12\), so add the fractions and compare numerators. The numerator of the sum is
      \[a(x + 4) + b(2x - 3)\]
      It must match \(13x + k\) term by term:
      \[a + 2b = 13\]
      \[4a - 3b = k\]
      Substitute \(a = 13 - 2b\) into the second equation to write \(k\) with one unknown:
      \[k = 52 - 11b\]
      A larger \(b\) gives a smaller \(k\), but \(k\) must stay positive, and \(b = 5\) would make it \(-3\). So use \(b = 4\), which gives \(a = 5\) and \(k = 8\).

  - id: eqx-077
    difficulty: hard
    topic: rational-identity-numerators
    stem: |-
      The expression \(\frac{4x^2 + x - 9}{2x^2 - 18}\) can be rewritten in the following form for all \(x > 3\), where \(p\), \(q\), and \(r\) are constants.
      \[p + \frac{q}{x - 3} - \frac{r}{2x + 6}\]
      What is the value of \(p + q + r\)?
    choices:
      - text: '\(-\frac{19}{2}\)'
        mistake: |-
          This finds a leftover numerator of \(x - 45\). Removing \(4x^2 - 36\) from the numerator subtracts a negative constant, so the leftover is \(x + 27\).
      - text: '\(-\frac{1}{2}\)'
        mistake: |-
          This matches the two fractions to \(x - 9\), as if \(p\) accounted only for \(4x^2\). Over the common denominator, \(p\) also contributes \(-36\).
      - text: '\(\frac{1}{2}\)'
        mistake: |-
          This uses \(r = -4\), counting the minus sign as part of the constant. The form already subtracts the last fraction, so \(r\) is positive 4.
      - text: '\(\frac{17}{2}\)'
        correct: true
    check: 'f(x) = (4*x^2 + x - 9)/(2*x^2 - 18); constants = lusolve([[1, 1/(4 - 3), -1/(2*4 + 6)], [1, 1/(5 - 3), -1/(2*5 + 6)], [1, 1/(6 - 3), -1/(2*6 + 6)]], [f(4), f(5), f(6)]); abs(answer - sum(constants)) < 1e-9'
    rationale: |-
      The common denominator is \((x - 3)(2x + 6)\), which equals \(2x^2 - 18\). Only \(p\) can produce an \(x^2\) term in the numerator, so \(2p = 4\) and \(p = 2\). Subtracting \(2(2x^2 - 18)\) from the original numerator leaves \(x + 27\) for the two fractions:
      \[q(2x + 6) - r(x - 3) = x + 27\]
      Match the coefficients of \(x\), and then the constants:
      \[2q - r = 1\]
      \[6q + 3r = 27\]
      The second equation reduces to \(2q + r = 9\). Adding it to the first gives \(q = \frac{5}{2}\), so \(r = 4\). The sum is \(2 + \frac{5}{2} + 4 = \frac{17}{2}\).

  - id: eqx-078
    difficulty: easy
    topic: same-denominator-expressions
    stem: |-
      Which expression is equivalent to \(\frac{4}{7n} + \frac{9}{7n}\), where \(n > 0\)?
    choices:
      - text: '\(\frac{13}{14n}\)'
        mistake: |-
          This adds the denominators as well as the numerators. The denominator names the size of each part, and adding more parts doesn’t change their size.
      - text: '\(\frac{13}{7n}\)'
        correct: true
      - text: '\(\frac{13}{49n^2}\)'
        mistake: |-
          This multiplies the denominators without adjusting the numerators. The fractions already have a common denominator, so there is no need to build a new one.
      - text: '\(\frac{36}{49n^2}\)'
        mistake: |-
          This multiplies the numerators and multiplies the denominators, which gives the product of the fractions. The plus sign asks for their sum.
    check: 'answer == 4/(7*n) + 9/(7*n)'
    rationale: |-
      Both fractions have the same denominator, \(7n\), so they count parts of the same size. To add them, add the numerators and keep the denominator as it is:
      \[\frac{4}{7n} + \frac{9}{7n} = \frac{4 + 9}{7n} = \frac{13}{7n}\]
      A variable in the denominator doesn’t change the rule. It works just as it does when you add four sevenths and nine sevenths to get thirteen sevenths.

  - id: eqx-079
    difficulty: easy
    topic: same-denominator-expressions
    stem: |-
      \[\frac{4}{y} \cdot \frac{y^3}{12}\]
      If \(y\) is positive, which of the following is equivalent to the given product?
    choices:
      - text: '\(\frac{y^2}{3}\)'
        correct: true
      - text: '\(\frac{y^4}{3}\)'
        mistake: |-
          This adds the exponents on \(y\). The single \(y\) is in the denominator, so it cancels one factor from the numerator instead of adding one.
      - text: '\(3y^2\)'
        mistake: |-
          This divides 12 by 4 and leaves the 3 on top. The 12 is in the denominator, so the numbers reduce to \(\frac{1}{3}\).
      - text: '\(\frac{48}{y^4}\)'
        mistake: |-
          This flips the second fraction before multiplying, which is the method for dividing fractions. For a product, multiply straight across the top and the bottom.
    check: 'answer == (4/y)*(y^3/12)'
    rationale: |-
      To multiply fractions, multiply the numerators and multiply the denominators. No common denominator is needed:
      \[\frac{4}{y} \cdot \frac{y^3}{12} = \frac{4y^3}{12y}\]
      Now reduce. The top and the bottom share a factor of \(4y\). Dividing the top by it leaves \(y^2\), and dividing the bottom by it leaves 3:
      \[\frac{4y^3}{12y} = \frac{y^2}{3}\]

  - id: eqx-080
    difficulty: medium
    topic: same-denominator-expressions
    stem: |-
      \[\frac{9t + 4}{6t^2} - \frac{4 - 3t}{6t^2}\]
      Which expression represents this difference for all nonzero values of \(t\)?
    choices:
      - text: '\(\frac{3t + 4}{3t^2}\)'
        mistake: |-
          This adds the numerators to get \(6t + 8\) and then reduces. The second fraction is being subtracted, so both of its terms change sign.
      - text: '\(\frac{1}{t}\)'
        mistake: |-
          This subtracts the 4 but leaves \(-3t\) unchanged, giving \(6t\) on top. The minus sign applies to the entire second numerator.
      - text: '\(\frac{2}{t}\)'
        correct: true
      - text: '\(2t\)'
        mistake: |-
          This reaches \(\frac{12t}{6t^2}\) but puts the leftover \(t\) on top. The denominator has the extra factor of \(t\), so it stays on the bottom.
    check: 'answer == (9*t + 4)/(6*t^2) - (4 - 3*t)/(6*t^2)'
    rationale: |-
      The denominators match, so subtract the numerators. Put the second numerator in parentheses so that the minus sign reaches both of its terms:
      \[9t + 4 - (4 - 3t) = 12t\]
      Write the result over the shared denominator, and then divide the top and the bottom by their common factor, \(6t\):
      \[\frac{12t}{6t^2} = \frac{2}{t}\]
      A fraction bar groups its numerator just as parentheses do.

  - id: eqx-081
    difficulty: hard
    topic: conjugate-radical-structure
    stem: |-
      \[\frac{6x - 21}{\sqrt{2x + 9} - 4}\]
      For \(x > 4\), the given expression is equivalent to \(a\sqrt{2x + 9} + b\), where \(a\) and \(b\) are constants. What is the value of \(a - b\)?
    choices:
      - text: '\(-9\)'
        correct: true
      - text: '\(-3\)'
        mistake: |-
          This uses \(a = 1\) and \(b = 4\), losing the factor of 3. The numerator is three times the difference of squares, not equal to it.
      - text: '\(-1\)'
        mistake: |-
          This uses \(a = 3\) and \(b = 4\), multiplying only the radical by 3. The factor of 3 multiplies both terms of the conjugate.
      - text: '15'
        mistake: |-
          This uses \(b = -12\), keeping the sign from the denominator. The factor with the minus sign cancels, and the one with the plus sign remains.
    check: 'f(x) = (6*x - 21)/(sqrt(2*x + 9) - 4); a = (f(20) - f(8))/(sqrt(2*20 + 9) - sqrt(2*8 + 9)); b = f(8) - a*sqrt(2*8 + 9); answer == a - b'
    rationale: |-
      Look for a difference of squares hidden in the numerator. Let \(u = \sqrt{2x + 9}\), so the denominator is \(u - 4\). Multiplying it by its conjugate, \(u + 4\), gives
      \[u^2 - 16 = 2x - 7\]
      The numerator, \(6x - 21\), is exactly 3 times this result, so it factors and the denominator cancels:
      \[\frac{3(u - 4)(u + 4)}{u - 4} = 3u + 12\]
      The expression is \(3\sqrt{2x + 9} + 12\). That makes \(a = 3\) and \(b = 12\), so \(a - b = -9\).

  - id: eqx-082
    difficulty: hard
    topic: conjugate-radical-structure
    stem: |-
      \[\frac{40x - ky}{\sqrt{8x} + \sqrt{18y}} = m\sqrt{2x} - n\sqrt{2y}\]
      The given equation is true for all positive values of \(x\) and \(y\), where \(k\), \(m\), and \(n\) are constants. What is the value of \(k + n\)?
    answers: ['105']
    check: 'm = 40/(sqrt(8)*sqrt(2)); n = m*sqrt(2)*sqrt(18)/(sqrt(2)*sqrt(8)); k = n*sqrt(2)*sqrt(18); answer == k + n'
    rationale: |-
      The numerator has no \(\sqrt{xy}\) term, so the right side must be a multiple of the denominator’s conjugate; otherwise, the middle terms would not cancel when you multiply. The denominator times its conjugate is a difference of squares, \(8x - 18y\). To begin with \(40x\), the numerator must be 5 times that:
      \[40x - ky = 5(8x - 18y)\]
      So \(k = 90\), and the quotient is 5 times the conjugate. Simplify each radical to match the given form:
      \[5\left(\sqrt{8x} - \sqrt{18y}\right)\]
      \[= 10\sqrt{2x} - 15\sqrt{2y}\]
      Then \(n = 15\), and \(k + n = 105\).

  - id: eqx-083
    difficulty: easy
    topic: labeled-area-polynomial
    figure:
      kind: geometry
      description: An L-shaped figure is made of two rectangles. The lower rectangle is 3x wide and x tall. The upper rectangle sits on its left end and is x wide and 4 tall.
      toScale: true
      points: {_A: [0, 0], _B: [15, 0], _C: [15, 5], _D: [5, 5], _E: [5, 9], _F: [0, 9], _G: [0, 5]}
      paths: [[_A, _B, _C, _D, _E, _F, _A]]
      dashedPaths: [[_G, _D]]
      sides:
        - {between: [_A, _B], text: 3x, position: s}
        - {between: [_B, _C], text: x, position: e}
        - {between: [_D, _E], text: 4, position: e}
        - {between: [_E, _F], text: x, position: n}
    stem: |-
      The figure shown is made up of two rectangles. Which expression represents the total area of the figure?
    choices:
      - text: '\(8x + 8\)'
        mistake: |-
          This adds the lengths of all the outer sides, which gives the perimeter. Area comes from multiplying each rectangle’s width by its height.
      - text: '\(7x^2\)'
        mistake: |-
          This combines \(3x^2\) and \(4x\) into one term. Their exponents differ, so they are not like terms and must be left separate.
      - text: '\(3x^2 + 12x\)'
        mistake: |-
          This multiplies the full width, \(3x\), by the full height, \(x + 4\). That counts the empty space at the upper right as part of the figure.
      - text: '\(3x^2 + 4x\)'
        correct: true
    check: 'answer == 3*x*(x + 4) - (3*x - x)*4'
    rationale: |-
      The dashed line separates the figure into two rectangles, so find each area by multiplying width by height. The lower rectangle has an area of
      \[(3x)(x) = 3x^2\]
      The upper rectangle has an area of
      \[(x)(4) = 4x\]
      The rectangles don’t overlap, so add their areas to get \(3x^2 + 4x\). These terms have different powers of \(x\) and can’t be combined further.

  - id: eqx-084
    difficulty: easy
    topic: labeled-area-polynomial
    figure:
      kind: geometry
      description: A square has sides of length 2w. A rectangle 5 wide and 3 tall at its upper right corner is unshaded, and the rest of the square is shaded.
      toScale: true
      points: {_A: [0, 0], _B: [10, 0], _C: [10, 7], _D: [5, 7], _E: [5, 10], _F: [0, 10], _G: [10, 10]}
      shadedPolygons: [[_A, _B, _C, _D, _E, _F]]
      paths: [[_A, _B, _C, _D, _E, _F, _A]]
      dashedPaths: [[_E, _G, _C]]
      sides:
        - {between: [_A, _B], text: 2w, position: s}
        - {between: [_A, _F], text: 2w, position: w}
        - {between: [_E, _G], text: 5, position: n}
        - {between: [_G, _C], text: 3, position: e}
    stem: |-
      A rectangle is removed from one corner of a square, leaving the shaded region shown. Which of the following gives the area of the shaded region, in terms of \(w\)?
    choices:
      - text: '\(2w^2 - 15\)'
        mistake: |-
          This squares the \(w\) but not the 2. Multiplying \(2w\) by \(2w\) multiplies the coefficients too, so the square’s area is \(4w^2\).
      - text: '\(4w^2 - 16\)'
        mistake: |-
          This subtracts the perimeter of the removed rectangle, \(5 + 3 + 5 + 3\). The amount to take away is its area, 5 times 3.
      - text: '\(4w^2 - 15\)'
        correct: true
      - text: '\(4w^2 + 15\)'
        mistake: |-
          This adds the rectangle to the square. The rectangle was cut out, so the shaded region must be smaller than the full square.
    check: 'answer == 2*w*(2*w - 3) + 3*(2*w - 5)'
    rationale: |-
      When a piece is cut out of a shape, find the area of the whole shape and subtract the area of the piece. The whole square has an area of
      \[(2w)(2w) = 4w^2\]
      The missing rectangle has an area of
      \[(5)(3) = 15\]
      Taking the rectangle away from the square leaves \(4w^2 - 15\) for the shaded region.

  - id: eqx-085
    difficulty: medium
    topic: labeled-area-polynomial
    figure:
      kind: geometry
      description: Rectangle ABCE has base AB of length 2x + 6 and side BC of length x + 1. Triangle ECD sits on its top side, EC. The height of the triangle, from D to EC, is x.
      toScale: true
      points: {A: [0, 0], B: [14, 0], C: [14, 5], D: [7, 9], E: [0, 5], _H: [7, 5]}
      paths: [[A, B, C, D, E, A], [E, C]]
      dashedPaths: [[D, _H]]
      sides:
        - {between: [A, B], text: 2x + 6, position: s}
        - {between: [B, C], text: x + 1, position: e}
        - {between: [D, _H], text: x, position: w}
      angles: [{at: [D, _H, C], right: true}]
      labelPositions: {A: sw, B: se, C: ne, D: n, E: nw}
    stem: |-
      Pentagon \(ABCDE\) consists of rectangle \(ABCE\) and triangle \(CDE\), with lengths in meters as shown. Which polynomial represents the area, in square meters, of the pentagon?
    choices:
      - text: '\(3x^2 + 3x + 6\)'
        mistake: |-
          This expands the rectangle’s area as \(2x^2 + 6\), multiplying only the first terms and the last terms. The products \(2x\) and \(6x\) are missing.
      - text: '\(3x^2 + 11x + 6\)'
        correct: true
      - text: '\(3x^2 + 14x + 6\)'
        mistake: |-
          This halves only the first term of \(2x^2 + 6x\) when finding the triangle’s area. Both terms must be halved, giving \(x^2 + 3x\).
      - text: '\(4x^2 + 14x + 6\)'
        mistake: |-
          This uses base times height for the triangle without taking half. The result is the area of a rectangle that encloses the entire pentagon.
    check: 'answer == (2*x + 6)*(x + 1) + (2*x + 6)*x/2'
    rationale: |-
      Find the two areas separately. For the rectangle, multiply every term of the width by every term of the height:
      \[(2x + 6)(x + 1) = 2x^2 + 8x + 6\]
      The triangle’s base is the top of the rectangle, so it is also \(2x + 6\). Take half of the base times the height:
      \[\frac{1}{2}(2x + 6)(x) = x^2 + 3x\]
      Add the two areas and combine like terms to get \(3x^2 + 11x + 6\).
