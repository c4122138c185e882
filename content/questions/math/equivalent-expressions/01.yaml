subskill: Equivalent expressions
questions:
  - id: eqx-001
    difficulty: easy
    topic: combine-like-terms
    stem: |-
      \[(7x^2 - 4x + 9) - (3x^2 + 5x - 2)\]
      Which of the following is equivalent to the given expression?
    choices:
      - text: '\(4x^2 - 9x + 11\)'
        correct: true
      - text: '\(4x^2 - 9x + 7\)'
        mistake: |-
          The constant terms were combined as \(9 - 2\). The number being subtracted is \(-2\), and subtracting a negative adds, so the constant is 11.
      - text: '\(4x^2 + x + 7\)'
        mistake: |-
          Here the minus sign was applied only to \(3x^2\). It stands before the whole second polynomial, so it also changes the signs of \(5x\) and \(-2\).
      - text: '\(10x^2 + x + 7\)'
        mistake: |-
          This is the sum of the two polynomials. The sign between the parentheses calls for subtraction, so each term of the second polynomial must be taken away.
    check: 'answer == (7*x^2 - 4*x + 9) - (3*x^2 + 5*x - 2)'
    rationale: |-
      Subtracting a polynomial means subtracting every one of its terms. Remove the parentheses and change all three signs in the second polynomial.
      \[7x^2 - 4x + 9 - 3x^2 - 5x + 2\]
      Now combine terms that have the same power of \(x\). The squared terms give \(7 - 3 = 4\), the \(x\)-terms give \(-4 - 5 = -9\), and the constants give \(9 + 2 = 11\).
      \[4x^2 - 9x + 11\]

  - id: eqx-002
    difficulty: easy
    topic: combine-like-terms
    context: true
    stem: |-
      A corn maze is divided into two sections. The area of the children’s section is \(x^2 + 14x\) square meters, and the area of the main section is \(3x^2 + 5x + 60\) square meters. Which expression represents the total area, in square meters, of the maze?
    choices:
      - text: '\(2x^2 - 9x + 60\)'
        mistake: |-
          This subtracts the children’s section from the main section, which gives the difference between the two areas. A total calls for adding them.
      - text: '\(3x^2 + 19x + 60\)'
        mistake: |-
          The term \(x^2\) was treated as if it added nothing. Its coefficient is an unwritten 1, so \(x^2 + 3x^2\) is \(4x^2\).
      - text: '\(4x^2 + 19x + 60\)'
        correct: true
      - text: '\(4x^4 + 19x^2 + 60\)'
        mistake: |-
          The exponents were added along with the coefficients. Exponents add when powers are multiplied; when like terms are added, the exponent stays the same.
    check: 'answer == (x^2 + 14*x) + (3*x^2 + 5*x + 60)'
    rationale: |-
      The two sections make up the whole maze, so the total area is the sum of their areas. Group the terms that have the same power of \(x\).
      \[(x^2 + 3x^2) + (14x + 5x) + 60\]
      Add the coefficients within each group, remembering that \(x^2\) means \(1x^2\). The constant 60 has no like term, so it is unchanged.
      \[4x^2 + 19x + 60\]

  - id: eqx-003
    difficulty: easy
    topic: combine-like-terms
    stem: |-
      \[8x^3 - 5x + 6x^3 + 17x\]
      The given expression can be rewritten as \(ax^3 + bx\), where \(a\) and \(b\) are constants. What is the value of \(b\)?
    answers: ['12']
    check: '8*x^3 - 5*x + 6*x^3 + 17*x == (8 + 6)*x^3 + answer*x'
    rationale: |-
      Only terms with the same power of \(x\) can be combined. Put the cubic terms together and the \(x\)-terms together, keeping each sign attached to the term that follows it.
      \[(8x^3 + 6x^3) + (-5x + 17x)\]
      \[14x^3 + 12x\]
      In the form \(ax^3 + bx\), the constant \(b\) is the coefficient of \(x\), so \(b = 12\). The other coefficient, 14, is the value of \(a\).

  - id: eqx-004
    difficulty: hard
    topic: integer-factorization-constants
    stem: |-
      \[10x^2 + kx - 21\]
      In the given expression, \(k\) is a constant. The expression is equivalent to \((ax + b)(cx + d)\), where \(a\), \(b\), \(c\), and \(d\) are integers and \(a > c > 1\). What is the greatest possible value of \(k\)?
    choices:
      - text: '37'
        mistake: |-
          This comes from \((5x + 21)(2x - 1)\), where 21 is multiplied by the smaller leading coefficient. Placing 21 so that it is multiplied by 5 gives a greater value.
      - text: '103'
        correct: true
      - text: '107'
        mistake: |-
          This comes from \((5x + 1)(2x + 21)\), whose constant term is positive 21. For a constant term of \(-21\), one of \(b\) and \(d\) must be negative.
      - text: '209'
        mistake: |-
          This comes from \((10x - 1)(x + 21)\). That product has the right first and last terms, but it uses \(c = 1\), which the condition \(c > 1\) rules out.
    check: 'c = 2; a = 10/c; middleCoefficient(d) = a*d + c*(-21/d); answer == max(map([-21, -7, -3, -1, 1, 3, 7, 21], middleCoefficient))'
    rationale: |-
      Expand the factored form to see how \(k\) depends on the four integers.
      \[acx^2 + (ad + bc)x + bd\]
      So \(ac = 10\) and \(bd = -21\). The only integers with a product of 10 and \(a > c > 1\) are \(a = 5\) and \(c = 2\), which gives
      \[k = 5d + 2b\]
      Because \(bd\) is negative, one of \(b\) and \(d\) is positive and the other is negative. To make \(k\) greatest, give the largest positive factor to \(d\), which has the larger multiplier. Then \(d = 21\) and \(b = -1\), so the negative part is also as small in size as it can be.
      \[k = 5(21) + 2(-1) = 103\]

  - id: eqx-005
    difficulty: hard
    topic: integer-factorization-constants
    stem: |-
      The expression \(5x^2 + 43x + c\), where \(c\) is a negative constant, can be written as the product of \(5x + m\) and \(x + n\) for some integers \(m\) and \(n\). What is the greatest possible value of \(c\)?
    choices:
      - text: '\(-48\)'
        mistake: |-
          With \(n = -1\) and \(m = 48\), this is the greatest value when \(n\) is the negative integer. Letting \(m\) be negative instead brings the product closer to zero.
      - text: '\(-44\)'
        mistake: |-
          This uses \(m + n = 43\), with the pair 44 and \(-1\). That shortcut needs a leading coefficient of 1; here the \(x\)-coefficient is \(m + 5n\).
      - text: '\(-18\)'
        correct: true
      - text: '\(-1\)'
        mistake: |-
          This is the greatest negative integer, but it forces \(m\) and \(n\) to be 1 and \(-1\). The \(x\)-coefficient would then be 4 or \(-4\), not 43.
    check: 'constantTerm(n) = n*(43 - 5*n); isNegativeValue(c) = c < 0; answer == max(filter(map(-30:30, constantTerm), isNegativeValue))'
    rationale: |-
      Multiply the factors and match coefficients with the given expression.
      \[5x^2 + (m + 5n)x + mn\]
      So \(m = 43 - 5n\) and \(c = mn\). For \(c\) to be negative, \(m\) and \(n\) need opposite signs, which can happen in two ways.
      If \(n\) is negative, the product closest to zero comes from \(n = -1\) and \(m = 48\).
      \[c = (48)(-1) = -48\]
      If \(m\) is negative, then \(5n > 43\), so \(n\) is at least 9. The product closest to zero comes from \(n = 9\) and \(m = -2\).
      \[c = (-2)(9) = -18\]
      In both cases, moving \(n\) farther out only makes \(c\) more negative. The greater of the two results is \(-18\).

  - id: eqx-006
    difficulty: hard
    topic: integer-factorization-constants
    stem: |-
      \[ax^2 + 2x - 24\]
      One factorization of the given expression is \((mx + 4)(nx + p)\), where \(a\) and \(p\) are constants and \(m\) and \(n\) are positive integers. If \(a > 50\), what is the least possible value of \(a\)?
    answers: ['77']
    check: 'p = -24/4; solveForN(m) = (2 - p*m)/4; leadingCoefficient(m) = isInteger(solveForN(m)) ? m*solveForN(m) : 0; exceedsBound(a) = a > 50; answer == min(filter(map(1:30, leadingCoefficient), exceedsBound))'
    rationale: |-
      Start with the constant term, which involves only one unknown: \(4p = -24\), so \(p = -6\). Then expand \((mx + 4)(nx - 6)\).
      \[mnx^2 + (4n - 6m)x - 24\]
      Matching coefficients gives \(a = mn\) and \(4n - 6m = 2\). Solve the second equation for \(n\).
      \[n = \frac{3m + 1}{2}\]
      This is an integer only when \(m\) is odd. The pairs \((m, n)\) are \((1, 2)\), \((3, 5)\), \((5, 8)\), \((7, 11)\), and so on, with increasing products 2, 15, 40, and 77. The first product greater than 50 is 77.

  - id: eqx-007
    difficulty: easy
    topic: factor-common-monomial
    stem: |-
      Which of the following is a factored form of \(18x^3 + 30x^2\)?
    choices:
      - text: '\(6x(3x + 5)\)'
        mistake: |-
          The parentheses hold what remains after removing \(6x^2\), but only \(6x\) is written outside. Multiplying back gives \(18x^2 + 30x\), with each exponent too low.
      - text: '\(6x^2(12x + 24)\)'
        mistake: |-
          Here 6 was subtracted from 18 and from 30. Factoring undoes multiplication, so each coefficient must be divided by 6, leaving 3 and 5.
      - text: '\(6x^2(3x + 30)\)'
        mistake: |-
          Only the first coefficient was divided by 6. The factor outside multiplies both terms, so this expands to \(18x^3 + 180x^2\) instead.
      - text: '\(6x^2(3x + 5)\)'
        correct: true
    check: 'answer == 18*x^3 + 30*x^2'
    rationale: |-
      Look for the greatest factor that the two terms share. The greatest common factor of 18 and 30 is 6, and both terms contain at least two factors of \(x\), so each is a multiple of \(6x^2\).
      \[6x^2(3x) + 6x^2(5)\]
      Write the shared factor once, outside the parentheses. You can confirm the result by distributing.
      \[6x^2(3x + 5)\]

  - id: eqx-008
    difficulty: easy
    topic: factor-common-monomial
    context: true
    stem: |-
      A window washer cleans a rectangular pane of glass that has an area of \(4x^2 + 28x\) square inches. The area can be written as the product of the pane’s width, \(4x\) inches, and its height. Which expression represents the height, in inches, of the pane?
    choices:
      - text: '\(x + 7\)'
        correct: true
      - text: '\(x + 24\)'
        mistake: |-
          The 24 comes from subtracting 4 from 28. Because the width multiplies the height, \(28x\) must be divided by \(4x\), which leaves 7.
      - text: '\(4x + 28\)'
        mistake: |-
          This factors out only \(x\), so it would be the height of a pane that is \(x\) inches wide. The 4 must be factored out too.
      - text: '\(x^2 + 7x\)'
        mistake: |-
          This factors out only the 4. The width is \(4x\), so one factor of \(x\) must also be removed from each term of the area.
    check: '4*x*answer == 4*x^2 + 28*x'
    rationale: |-
      The area of a rectangle is its width times its height, so factor the width, \(4x\), out of the area. First write each term as \(4x\) times something.
      \[4x^2 + 28x = 4x(x) + 4x(7)\]
      \[= 4x(x + 7)\]
      One factor is the width, so the other factor must be the height. The pane is \(x + 7\) inches tall.

  - id: eqx-009
    difficulty: medium
    topic: factor-common-monomial
    stem: |-
      \[45x^6y^2 - 75x^4y^5\]
      When a common factor is taken out of the given expression, the result is \(ax^by^2(3x^2 - 5y^c)\), where \(a\), \(b\), and \(c\) are positive integers. What is the value of \(a + b + c\)?
    answers: ['22']
    check: 'a = 45/3; b = 6 - 2; c = answer - a - b; a*x^b*y^2*(3*x^2 - 5*y^c) == 45*x^6*y^2 - 75*x^4*y^5'
    rationale: |-
      Find the greatest common factor one part at a time. The greatest common factor of 45 and 75 is 15, and the lowest powers of the variables are \(x^4\) and \(y^2\). Divide each term by \(15x^4y^2\), subtracting exponents.
      \[15x^4y^2(3x^2 - 5y^3)\]
      This matches the form in the question, with \(a = 15\), \(b = 4\), and \(c = 3\). Notice that \(c\) is not 5, because two factors of \(y\) moved outside.
      \[a + b + c = 15 + 4 + 3 = 22\]

  - id: eqx-010
    difficulty: medium
    topic: match-product-coefficients
    stem: |-
      The product of \(ax + 5\) and \(3x - 2\) is equivalent to \(12x^2 + bx - 10\), where \(a\) and \(b\) are constants. What is the value of \(b\)?
    choices:
      - text: '\(-8\)'
        mistake: |-
          This counts only the product of \(4x\) and \(-2\). The product of 5 and \(3x\) is also an \(x\)-term and must be added to it.
      - text: '7'
        correct: true
      - text: '15'
        mistake: |-
          Multiplying 5 by \(3x\) gives \(15x\), but that is just one of two \(x\)-terms. The other, \(-8x\), appears once you find that \(a = 4\).
      - text: '23'
        mistake: |-
          This adds 15 and 8, losing the negative sign in \(3x - 2\). The product of \(4x\) and \(-2\) is \(-8x\), not \(8x\).
    check: 'a = 12/3; (a*x + 5)*(3*x - 2) == 12*x^2 + answer*x - 10'
    rationale: |-
      Equivalent polynomials have the same coefficient for each power of \(x\). The only squared term in the product is \(3ax^2\), so \(3a = 12\) and \(a = 4\). With \(a\) known, you can multiply the binomials completely.
      \[(4x + 5)(3x - 2)\]
      \[= 12x^2 - 8x + 15x - 10\]
      \[= 12x^2 + 7x - 10\]
      The constant \(b\) is the coefficient of \(x\) in this result, so \(b = 7\).

  - id: eqx-011
    difficulty: hard
    topic: match-product-coefficients
    stem: |-
      \[(2x + a)(x^2 + bx - 6)\]
      For all values of \(x\), the given expression is equal to \(2x^3 - 30x + c\), where \(a\), \(b\), and \(c\) are constants and \(a > b\). What is the value of \(c\)?
    answers: ['-36']
    check: 'a = answer/(-6); b = -a/2; a > b and (2*x + a)*(x^2 + b*x - 6) == 2*x^3 - 30*x + answer'
    rationale: |-
      In the expanded product, the coefficient of \(x^2\) is \(a + 2b\), the coefficient of \(x\) is \(ab - 12\), and the constant term is \(-6a\). The expression \(2x^3 - 30x + c\) has no \(x^2\)-term, so that coefficient must be 0.
      \[a + 2b = 0\]
      \[ab - 12 = -30\]
      Substitute \(a = -2b\) into the second equation.
      \[-2b^2 = -18\]
      So either \(b = 3\) and \(a = -6\), or \(b = -3\) and \(a = 6\). Only the second pair satisfies \(a > b\). Finally, match the constant terms.
      \[c = -6a = -36\]

  - id: eqx-012
    difficulty: hard
    topic: match-product-coefficients
    stem: |-
      \[(ax + 2)^2 + (bx - 2)^2\]
      In the given expression, \(a\) and \(b\) are constants. If the expression is equivalent to \(46x^2 + 24x + 8\), what is the value of \(ab\)?
    choices:
      - text: '\(-49\)'
        mistake: |-
          This forgets to double the middle term of each square, which gives \(2a - 2b = 24\) and \(a - b = 12\). The middle terms are really \(4ax\) and \(-4bx\).
      - text: '\(-5\)'
        mistake: |-
          This uses \(a + b = 6\), which leads to \(46 + 2ab = 36\). The second binomial contains \(-2\), so its middle term is negative and \(a - b = 6\).
      - text: '5'
        correct: true
      - text: '10'
        mistake: |-
          The difference \(46 - 36\) is the value of \(2ab\), the size of the middle term of \((a - b)^2\). It still has to be divided by 2.
    check: 'difference = 24/4; total = sqrt(2*46 - difference^2); a = (total + difference)/2; b = (total - difference)/2; (a*x + 2)^2 + (b*x - 2)^2 == 46*x^2 + 24*x + 8 and answer == a*b'
    rationale: |-
      Expand both squares and collect like terms.
      \[(a^2 + b^2)x^2 + 4(a - b)x + 8\]
      Matching coefficients with \(46x^2 + 24x + 8\) gives two facts.
      \[a^2 + b^2 = 46\]
      \[a - b = 6\]
      The constants are not integers, so guessing will fail, but you don’t need them separately. Squaring \(a - b\) produces both the known sum of squares and the product you are asked for.
      \[a^2 - 2ab + b^2 = 36\]
      \[46 - 2ab = 36\]
      \[ab = 5\]

  - id: eqx-013
    difficulty: easy
    topic: expand-two-binomials
    stem: |-
      Which expression is the product of \(2x - 7\) and \(x + 4\)?
    choices:
      - text: '\(2x^2 - 28\)'
        mistake: |-
          Only the first terms and the last terms were multiplied. The other two products, \(8x\) and \(-7x\), don’t cancel, so a middle term remains.
      - text: '\(2x^2 - 3x - 28\)'
        mistake: |-
          The middle coefficient was found by adding \(-7\) and 4. The 4 is multiplied by \(2x\), not by \(x\), so it contributes \(8x\).
      - text: '\(2x^2 + 15x - 28\)'
        mistake: |-
          This adds \(8x\) and \(7x\). The 7 is negative in \(2x - 7\), so the two middle terms are \(8x\) and \(-7x\).
      - text: '\(2x^2 + x - 28\)'
        correct: true
    check: 'answer == (2*x - 7)*(x + 4)'
    rationale: |-
      Each term of the first binomial must multiply each term of the second, which makes four products in all. Keep the negative sign with the 7 as you distribute.
      \[2x(x + 4) - 7(x + 4)\]
      \[2x^2 + 8x - 7x - 28\]
      The two middle terms are like terms, and combining them leaves a single \(x\).
      \[2x^2 + x - 28\]

  - id: eqx-014
    difficulty: easy
    topic: expand-two-binomials
    context: true
    stem: |-
      An origami model is displayed on a square mat. Each side of the mat is \(s + 6\) centimeters long, so the mat’s area is \((s + 6)^2\) square centimeters. Which expression also gives the area, in square centimeters, of the mat?
    choices:
      - text: '\(s^2 + 36\)'
        mistake: |-
          This squares \(s\) and 6 separately. Squaring a sum means multiplying the whole sum by itself, which also produces two terms of \(6s\).
      - text: '\(s^2 + 6s + 36\)'
        mistake: |-
          The product \(6s\) was counted only once. It appears twice, as \(s\) times 6 and as 6 times \(s\), for a total of \(12s\).
      - text: '\(s^2 + 12s + 36\)'
        correct: true
      - text: '\(s^2 + 12s + 12\)'
        mistake: |-
          The middle term is right, but the 6 was doubled to get the last term. That term is 6 times 6, which is 36.
    check: 'answer == (s + 6)^2'
    rationale: |-
      Squaring an expression means multiplying it by itself, so write the side length twice and multiply each term in one factor by each term in the other.
      \[(s + 6)(s + 6)\]
      \[s^2 + 6s + 6s + 36\]
      Combine the two identical middle terms. A squared binomial always has this doubled term between the two squares.
      \[s^2 + 12s + 36\]

  - id: eqx-015
    difficulty: medium
    topic: expand-two-binomials
    stem: |-
      \[(3x - 2y)^2 - (x + y)(x - 4y)\]
      Which polynomial is equivalent to this difference?
    choices:
      - text: '\(8x^2 - 9xy + 8y^2\)'
        correct: true
      - text: '\(8x^2 - 3xy + 8y^2\)'
        mistake: |-
          This uses \(-6xy\) as the middle term of \((3x - 2y)^2\). That product occurs twice when the binomial is squared, so the term is \(-12xy\).
      - text: '\(8x^2 + 3xy + 8y^2\)'
        mistake: |-
          This treats \((3x - 2y)^2\) as \(9x^2 + 4y^2\). Squaring the terms one at a time leaves out the middle term, \(-12xy\).
      - text: '\(8x^2 - 15xy\)'
        mistake: |-
          After the second product was expanded, only its \(x^2\) was subtracted. The minus sign applies to the entire product, turning \(-3xy - 4y^2\) into \(3xy + 4y^2\).
    check: 'answer == (3*x - 2*y)^2 - (x + y)*(x - 4*y)'
    rationale: |-
      Expand each part on its own before subtracting. The squared binomial has a doubled middle term.
      \[9x^2 - 12xy + 4y^2\]
      In the second product, the middle terms \(-4xy\) and \(xy\) combine.
      \[x^2 - 3xy - 4y^2\]
      Subtract this whole result, one kind of term at a time. The coefficients are \(9 - 1 = 8\), then \(-12 - (-3) = -9\), and then \(4 - (-4) = 8\).
      \[8x^2 - 9xy + 8y^2\]

  - id: eqx-016
    difficulty: medium
    topic: rational-exponent-constant
    stem: |-
      \[\sqrt[4]{x^3} \cdot \sqrt[6]{x^5}\]
      For \(x > 0\), the given product can be written as \(x^k\), where \(k\) is a constant. What is the value of \(k\)?
    answers: ['19/12']
    check: 'x^answer == nthRoot(x^3, 4)*nthRoot(x^5, 6)'
    rationale: |-
      The radicals have different indices, so they can’t be combined as written. Convert each one to a power, with the exponent under the radical as the numerator and the index as the denominator.
      \[x^{3/4} \cdot x^{5/6}\]
      Multiplying powers of the same base adds their exponents. Use 12 as the common denominator.
      \[k = \frac{9}{12} + \frac{10}{12} = \frac{19}{12}\]

  - id: eqx-017
    difficulty: hard
    topic: rational-exponent-constant
    stem: |-
      \[\frac{\sqrt[3]{x^2\sqrt{y}}}{\sqrt[4]{y}} = \frac{1}{\sqrt{x}}\]
      The given equation relates the numbers \(x\) and \(y\), each of which is greater than 1. If \(y = x^k\), where \(k\) is a constant, what is the value of \(k\)?
    choices:
      - text: '\(-\frac{14}{3}\)'
        mistake: |-
          This gives \(\sqrt{y}\) the exponent \(\frac{k}{2}\) without applying the cube root to it. It sits inside the cube root, so its exponent becomes \(\frac{k}{6}\).
      - text: '2'
        mistake: |-
          This sets the exponent on the left equal to \(\frac{1}{2}\). On the right, \(\sqrt{x}\) is in the denominator, so the exponent there is \(-\frac{1}{2}\).
      - text: '14'
        correct: true
      - text: '30'
        mistake: |-
          This applies the cube root to \(\sqrt{y}\) but not to \(x^2\), giving \(2 - \frac{k}{12} = -\frac{1}{2}\). The cube root covers both factors, so \(x^2\) becomes \(x^{2/3}\).
    check: 'base = 1.5; power = base^answer; nthRoot(base^2*sqrt(power), 3)/nthRoot(power, 4) == 1/sqrt(base)'
    rationale: |-
      Replace \(y\) with \(x^k\) so that everything is a power of \(x\). Inside the cube root, the exponents 2 and \(\frac{k}{2}\) add, and the cube root then divides both by 3. The denominator is \(x^{k/4}\), and the right side is a reciprocal, so its exponent is negative.
      \[\frac{x^{2/3 + k/6}}{x^{k/4}} = x^{-1/2}\]
      Dividing powers subtracts exponents. Since \(x > 1\), equal powers of \(x\) have equal exponents.
      \[\frac{2}{3} + \frac{k}{6} - \frac{k}{4} = -\frac{1}{2}\]
      Multiply by 12 to clear the fractions.
      \[8 + 2k - 3k = -6\]
      \[k = 14\]

  - id: eqx-018
    difficulty: hard
    topic: rational-exponent-constant
    stem: |-
      \[\frac{\sqrt[a]{x^5}}{\sqrt[3a]{x^4}} = \sqrt[b]{x^2} \cdot \sqrt[2b]{x^3}\]
      In the given equation, \(a\) and \(b\) are integers greater than 1. The equation is true for all positive values of \(x\). What is the least possible value of \(a + b\)?
    answers: ['43']
    check: 'ratio = (5 - 4/3)/(2 + 3/2); isIntegerPair(b) = abs(ratio*b - round(ratio*b)) < 1e-9; b = min(filter(2:100, isIntegerPair)); answer == ratio*b + b'
    rationale: |-
      Write each radical as a power of \(x\). The quotient on the left subtracts exponents, and the product on the right adds them.
      \[\frac{5}{a} - \frac{4}{3a} = \frac{2}{b} + \frac{3}{2b}\]
      Combine each side over a common denominator, and then cross multiply.
      \[\frac{11}{3a} = \frac{7}{2b}\]
      \[22b = 21a\]
      So the ratio of \(a\) to \(b\) is 22 to 21. These numbers share no factor other than 1, so the smallest positive integers in that ratio are \(a = 22\) and \(b = 21\). Their sum is 43.

  - id: eqx-019
    difficulty: easy
    topic: integer-exponent-rules
    stem: |-
      What is the result when \(5m^4n^2\) is multiplied by \(3m^3n^6\)?
    choices:
      - text: '\(8m^7n^8\)'
        mistake: |-
          The exponents are right, but the coefficients were added as if they were exponents too. The 5 and the 3 are factors, so they multiply to 15.
      - text: '\(8m^{12}n^{12}\)'
        mistake: |-
          This swaps the two operations, adding the coefficients and multiplying the exponents. In a product of monomials, coefficients multiply and exponents on the same base add.
      - text: '\(15m^{12}n^{12}\)'
        mistake: |-
          The exponents were multiplied, which is the rule for raising a power to a power. Four factors of \(m\) times three more make seven, not twelve.
      - text: '\(15m^7n^8\)'
        correct: true
    check: 'answer == (5*m^4*n^2)*(3*m^3*n^6)'
    rationale: |-
      Factors can be multiplied in any order, so group the numbers, the powers of \(m\), and the powers of \(n\).
      \[(5 \cdot 3)(m^4 \cdot m^3)(n^2 \cdot n^6)\]
      Multiply the numbers as usual. An exponent counts how many times its base is a factor, so when powers of the same base are multiplied, you add the exponents.
      \[15m^{4 + 3}n^{2 + 6} = 15m^7n^8\]

  - id: eqx-020
    difficulty: easy
    topic: integer-exponent-rules
    context: true
    stem: |-
      A seed bank stores \(12k^8\) millet seeds, divided equally among \(4k^2\) packets, where \(k\) is a positive integer. Which expression represents the number of seeds in each packet?
    choices:
      - text: '\(3k^4\)'
        mistake: |-
          The exponent 8 was divided by 2. Dividing by \(k^2\) cancels two of the eight factors of \(k\), so six of them remain.
      - text: '\(3k^6\)'
        correct: true
      - text: '\(8k^6\)'
        mistake: |-
          The coefficients were subtracted along with the exponents. Only exponents subtract in a quotient of powers; the 12 is divided by 4 in the usual way.
      - text: '\(48k^{10}\)'
        mistake: |-
          This multiplies the number of seeds by the number of packets. Sharing a total equally among packets calls for division, not multiplication.
    check: 'answer*4*k^2 == 12*k^8'
    rationale: |-
      The seeds are shared equally, so divide the total number of seeds by the number of packets. Handle the coefficients and the powers separately.
      \[\frac{12k^8}{4k^2} = \frac{12}{4} \cdot \frac{k^8}{k^2}\]
      The coefficients divide to give 3. To divide powers of the same base, subtract the exponent in the denominator from the exponent in the numerator.
      \[3k^{8 - 2} = 3k^6\]

  - id: eqx-021
    difficulty: medium
    topic: integer-exponent-rules
    stem: |-
      \[\frac{(2x^{-2}y^3)^3}{4x^2y^{-1}}\]
      If \(x\) and \(y\) are positive, which of the following is equivalent to the expression shown?
    choices:
      - text: '\(\frac{2y^{10}}{x^8}\)'
        correct: true
      - text: '\(\frac{2y^8}{x^4}\)'
        mistake: |-
          The denominator’s exponents were added to the numerator’s, giving \(-6 + 2\) and \(9 + (-1)\). Dividing powers of the same base calls for subtracting exponents.
      - text: '\(\frac{2y^7}{x}\)'
        mistake: |-
          The outer exponent 3 was added to the inner exponents, making the numerator \(8xy^6\). Raising a power to a power multiplies the exponents.
      - text: '\(\frac{y^{10}}{2x^8}\)'
        mistake: |-
          The variables were cubed, but the coefficient 2 was not. It is inside the parentheses too, so it becomes 8 before being divided by 4.
    check: 'answer == (2*x^(-2)*y^3)^3/(4*x^2*y^(-1))'
    rationale: |-
      First apply the outer exponent to every factor in the parentheses, including the 2. A power of a power multiplies the exponents.
      \[\frac{8x^{-6}y^9}{4x^2y^{-1}}\]
      Next divide the coefficients and subtract the exponents: \(-6 - 2 = -8\) for \(x\), and \(9 - (-1) = 10\) for \(y\). A factor with a negative exponent can be moved to the denominator with a positive exponent.
      \[2x^{-8}y^{10} = \frac{2y^{10}}{x^8}\]

  - id: eqx-022
    difficulty: medium
    topic: subtract-rational-expressions
    stem: |-
      \[\frac{5}{x - 3} - \frac{12}{x^2 - 9}\]
      For \(x > 3\), which of the following shows the given difference written as a single fraction?
    choices:
      - text: '\(\frac{5x - 27}{x^2 - 9}\)'
        mistake: |-
          The 5 was multiplied by \(x - 3\), the factor its denominator already has. It must be multiplied by the missing factor, \(x + 3\).
      - text: '\(\frac{5x - 9}{x^2 - 9}\)'
        mistake: |-
          This expands \(5(x + 3)\) as \(5x + 3\) before subtracting 12. The 5 multiplies both terms, so that product is \(5x + 15\).
      - text: '\(\frac{5x + 3}{x^2 - 9}\)'
        correct: true
      - text: '\(\frac{5x + 27}{x^2 - 9}\)'
        mistake: |-
          The common denominator is right, but 12 was added to \(5x + 15\). The second fraction is subtracted, so the constant term is \(15 - 12\).
    check: 'answer == 5/(x - 3) - 12/(x^2 - 9)'
    rationale: |-
      Fractions can be subtracted only when they share a denominator. Since \(x^2 - 9\) factors as \((x - 3)(x + 3)\), the first fraction is missing just the factor \(x + 3\). Multiply its numerator and denominator by that factor.
      \[\frac{5(x + 3)}{x^2 - 9} - \frac{12}{x^2 - 9}\]
      Now distribute the 5 and subtract the numerators, keeping the common denominator.
      \[\frac{5x + 15 - 12}{x^2 - 9} = \frac{5x + 3}{x^2 - 9}\]

  - id: eqx-023
    difficulty: hard
    topic: subtract-rational-expressions
    stem: |-
      \[\frac{a}{x^2 - x - 12} - \frac{b}{x^2 - 6x + 8}\]
      In the given expression, \(a\) and \(b\) are constants. For all \(x > 4\), the expression is equal to \(\frac{10}{x^2 + x - 6}\). What is the value of \(ab\)?
    answers: ['56']
    check: 'buildRow(t) = [1/(t^2 - t - 12), -1/(t^2 - 6*t + 8)]; evaluateTarget(t) = 10/(t^2 + t - 6); constants = lusolve([buildRow(5), buildRow(6)], [evaluateTarget(5), evaluateTarget(6)]); abs(answer - prod(constants)) < 1e-8'
    rationale: |-
      Factor all three denominators to see what they share.
      \[x^2 - x - 12 = (x - 4)(x + 3)\]
      \[x^2 - 6x + 8 = (x - 4)(x - 2)\]
      \[x^2 + x - 6 = (x + 3)(x - 2)\]
      Set the two expressions equal and multiply by \((x - 4)(x + 3)(x - 2)\). Each numerator picks up the one factor that its denominator lacks.
      \[a(x - 2) - b(x + 3) = 10(x - 4)\]
      This holds for all \(x > 4\), so the \(x\)-coefficients match and the constant terms match.
      \[a - b = 10\]
      \[-2a - 3b = -40\]
      Substituting \(a = b + 10\) gives \(-5b = -20\). So \(b = 4\), \(a = 14\), and \(ab = 56\).

  - id: eqx-024
    difficulty: hard
    topic: subtract-rational-expressions
    stem: |-
      \[\frac{x + y}{2x^2 - 2xy} + \frac{2y}{y^2 - x^2}\]
      Which expression is equivalent to the given sum, where \(x > y > 0\)?
    choices:
      - text: '\(\frac{1}{2x}\)'
        mistake: |-
          This factors the combined numerator, \(x^2 - 2xy + y^2\), as \((x - y)(x + y)\) and cancels both factors. That trinomial is \((x - y)^2\), so \(x + y\) doesn’t cancel.
      - text: '\(\frac{x^2 + y^2}{2x(x^2 - y^2)}\)'
        mistake: |-
          The second numerator was multiplied by \(x\) instead of \(2x\), so only \(2xy\) was subtracted from \((x + y)^2\). Reaching the common denominator makes that term \(4xy\).
      - text: '\(\frac{x^2 + 6xy + y^2}{2x(x^2 - y^2)}\)'
        mistake: |-
          This treats \(y^2 - x^2\) as if it were \(x^2 - y^2\), and so adds \(4xy\). The two are opposites, so rewriting that denominator changes the sum to a difference.
      - text: '\(\frac{x - y}{2x(x + y)}\)'
        correct: true
    check: 'answer == (x + y)/(2*x^2 - 2*x*y) + 2*y/(y^2 - x^2)'
    rationale: |-
      Factor both denominators. The first is \(2x(x - y)\). The second is the opposite of \(x^2 - y^2\), so it equals \(-(x - y)(x + y)\), and that negative sign turns the sum into a difference.
      The least common denominator is \(2x(x - y)(x + y)\). Multiply the first numerator by \(x + y\) and the second by \(2x\).
      \[\frac{(x + y)^2 - 4xy}{2x(x - y)(x + y)}\]
      The numerator simplifies to \(x^2 - 2xy + y^2\), which is the perfect square \((x - y)^2\). Cancel one factor of \(x - y\).
      \[\frac{x - y}{2x(x + y)}\]

  - id: eqx-025
    difficulty: easy
    topic: factor-simple-trinomial
    stem: |-
      Which binomial is a factor of \(x^2 + 3x - 40\)?
    choices:
      - text: '\(x - 8\)'
        mistake: |-
          The numbers \(-8\) and 5 do multiply to \(-40\), but their sum is \(-3\). For a middle term of \(3x\), the 8 must be the positive number.
      - text: '\(x + 3\)'
        mistake: |-
          This copies the coefficient of \(x\) into a factor. The 3 is the sum of the constants in the two factors, not one of those constants.
      - text: '\(x + 5\)'
        mistake: |-
          The trinomial equals 0 when \(x = 5\), but the factor that equals 0 there is \(x - 5\). A zero and its factor’s constant have opposite signs.
      - text: '\(x + 8\)'
        correct: true
    check: 'root = -valueAt({x: 0}); root^2 + 3*root - 40 == 0'
    rationale: |-
      To factor a trinomial that begins with \(x^2\), find two numbers whose product is the constant term and whose sum is the coefficient of \(x\). Here the product must be \(-40\) and the sum must be 3, so the numbers are 8 and \(-5\).
      \[x^2 + 3x - 40 = (x + 8)(x - 5)\]
      Of these two factors, \(x + 8\) is the one offered.
      Calculator: graph \(y = x^2 + 3x - 40\). The zero at \(-8\) corresponds to the factor \(x + 8\).
