subskill: Equivalent expressions
questions:
  - id: eqx-026
    difficulty: easy
    topic: factor-simple-trinomial
    stem: |-
      \[x^2 - 11x + 24\]
      Which product is equivalent to the given trinomial?
    choices:
      - text: '\((x - 4)(x - 6)\)'
        mistake: |-
          The numbers \(-4\) and \(-6\) have the right product, 24, but they add to \(-10\). The pair must also add to the middle coefficient, \(-11\).
      - text: '\((x - 3)(x - 8)\)'
        correct: true
      - text: '\((x + 3)(x - 8)\)'
        mistake: |-
          One positive and one negative number give a negative product. This expands to \(x^2 - 5x - 24\), so neither the middle term nor the constant matches.
      - text: '\((x + 3)(x + 8)\)'
        mistake: |-
          These factors give the correct constant term, but their middle term is \(11x\). To get \(-11x\), both the 3 and the 8 must be subtracted.
    check: 'answer == x^2 - 11*x + 24'
    rationale: |-
      You need two numbers that multiply to 24 and add to \(-11\). A positive product means that the numbers have the same sign, and a negative sum means that both are negative. Among the negative factor pairs of 24, only one has the right sum.
      \[(-3)(-8) = 24\]
      \[-3 + (-8) = -11\]
      So the trinomial factors as \((x - 3)(x - 8)\).

  - id: eqx-027
    difficulty: medium
    topic: factor-simple-trinomial
    stem: |-
      Which of the following is a factor of the polynomial \(6x^2 + 7x - 20\)?
      I. \(2x - 5\)
      II. \(3x - 4\)
    choices:
      - text: 'I only'
        mistake: |-
          Pairing \(2x - 5\) with \(3x + 4\) gives the right first and last terms, but the middle term comes out as \(-7x\). Both signs need to be reversed.
      - text: 'II only'
        correct: true
      - text: 'I and II'
        mistake: |-
          The coefficients look promising, since 2 times 3 is 6 and 5 times 4 is 20. But these binomials multiply to \(6x^2 - 23x + 20\), a different polynomial.
      - text: 'Neither I nor II'
        mistake: |-
          The two binomials don’t multiply to the given polynomial, but each must be tested separately. One of them, \(3x - 4\), works when paired with \(2x + 5\).
    rationale: |-
      Because the leading coefficient isn’t 1, look for two numbers that multiply to \(6(-20) = -120\) and add to 7. They are 15 and \(-8\). Use them to split the middle term, and then factor by grouping.
      \[6x^2 + 15x - 8x - 20\]
      \[3x(2x + 5) - 4(2x + 5)\]
      \[(3x - 4)(2x + 5)\]
      So \(3x - 4\) is a factor, while \(2x - 5\) has the wrong sign and is not.
      Calculator: graph \(y = 6x^2 + 7x - 20\). Its zeros are \(-2.5\) and about 1.33. The binomial \(3x - 4\) is 0 at one of them, and \(2x - 5\) is 0 at neither.

  - id: eqx-028
    difficulty: medium
    topic: quotient-remainder-form
    context: true
    stem: |-
      \[\frac{100(x + 13)}{x + 20}\]
      A basketball player has made 13 of her 20 free throws this season. The given expression represents the percentage of her free throws that she will have made if she makes her next \(x\) free throws. The expression can be rewritten as \(100 - \frac{k}{x + 20}\), where \(k\) is a constant. What is the value of \(k\)?
    choices:
      - text: '7'
        mistake: |-
          This is the number of missed free throws, \(20 - 13\). The factor of 100 multiplies the whole fraction, so it multiplies this difference as well.
      - text: '700'
        correct: true
      - text: '1,300'
        mistake: |-
          This is the constant term of the original numerator. Writing 100 over the denominator \(x + 20\) brings in a constant of 2,000, which \(k\) must reduce to 1,300.
      - text: '1,987'
        mistake: |-
          This expands \(100(x + 13)\) as \(100x + 13\) and then solves \(2{,}000 - k = 13\). The 100 multiplies both terms, so the constant is 1,300.
    check: '100*(x + 13)/(x + 20) == 100 - answer/(x + 20)'
    rationale: |-
      Rewrite the numerator so that it contains a multiple of the denominator. Since \(x + 13\) is 7 less than \(x + 20\), the numerator is \(100(x + 20) - 700\). Then divide each part by the denominator.
      \[\frac{100(x + 20)}{x + 20} - \frac{700}{x + 20}\]
      \[100 - \frac{700}{x + 20}\]
      So \(k = 700\). As a check, \(x = 0\) gives \(100 - 35 = 65\), and 13 of 20 is indeed 65%.

  - id: eqx-029
    difficulty: hard
    topic: quotient-remainder-form
    stem: |-
      \[\frac{6x^2 + ax - 5}{2x - 3}\]
      For \(x > 2\), the given expression is equivalent to \(3x + b + \frac{2a}{2x - 3}\), where \(a\) and \(b\) are constants. What is the value of \(a + b\)?
    answers: ['30']
    check: 'root = 3/2; a = (6*root^2 - 5)/(2 - root); b = answer - a; 6*x^2 + a*x - 5 == (3*x + b)*(2*x - 3) + 2*a'
    rationale: |-
      Multiply both forms by \(2x - 3\) to clear the fractions. The numerator \(6x^2 + ax - 5\) must then be equivalent to
      \[(3x + b)(2x - 3) + 2a\]
      \[= 6x^2 + (2b - 9)x + (2a - 3b)\]
      Match the \(x\)-coefficients and the constant terms. Because \(a\) appears in both the numerator and the remainder, neither equation can be solved alone.
      \[a = 2b - 9\]
      \[2a - 3b = -5\]
      Substitute the first equation into the second.
      \[4b - 18 - 3b = -5\]
      So \(b = 13\) and \(a = 2(13) - 9 = 17\), and their sum is 30.

  - id: eqx-030
    difficulty: hard
    topic: quotient-remainder-form
    stem: |-
      \[f(x) = \frac{3x^2 - 7x + 9}{(x - 2)^2}\]
      The function \(f\) is defined by the given equation for \(x \ne 2\). The value of \(f(x)\) can also be written as shown, where \(a\), \(b\), and \(c\) are constants.
      \[a + \frac{b}{x - 2} + \frac{c}{(x - 2)^2}\]
      What is the value of \(bc\)?
    choices:
      - text: '\(-65\)'
        mistake: |-
          This finds \(b = 5\) but expands \(b(x - 2)\) with a constant term of \(2b\), so that \(12 + 10 + c = 9\) and \(c = -13\). That term is \(-2b\).
      - text: '\(-63\)'
        mistake: |-
          This reads \(b = -7\) and \(c = 9\) straight from the numerator. That would work for a denominator of \(x^2\), but here the numerator must be written in powers of \(x - 2\).
      - text: '\(-15\)'
        mistake: |-
          Long division leaves the remainder \(5x - 3\), and this takes 5 and \(-3\) as the constants. The remainder must first be rewritten as \(5(x - 2) + 7\).
      - text: '35'
        correct: true
    check: 'evaluateNumerator(t) = 3*t^2 - 7*t + 9; c = evaluateNumerator(2); b = answer/c; evaluateNumerator(x) == 3*(x - 2)^2 + b*(x - 2) + c'
    rationale: |-
      Write the three terms over the common denominator \((x - 2)^2\). Their combined numerator must be equivalent to \(3x^2 - 7x + 9\).
      \[a(x - 2)^2 + b(x - 2) + c\]
      When this is expanded, the coefficient of \(x^2\) is \(a\), so \(a = 3\). Match the \(x\)-coefficients next, and the constant terms last, since each step uses the one before it.
      \[-4(3) + b = -7\]
      \[b = 5\]
      \[4(3) - 2(5) + c = 9\]
      \[c = 7\]
      The product \(bc\) is therefore \(5(7) = 35\).

  - id: eqx-031
    difficulty: easy
    topic: difference-of-squares
    stem: |-
      Which of the following shows \(49x^2 - 16\) as a product of two binomials?
    choices:
      - text: '\((7x - 4)(7x + 4)\)'
        correct: true
      - text: '\((7x - 4)(7x - 4)\)'
        mistake: |-
          With the same sign in both factors, the middle terms add instead of canceling. This product is \(49x^2 - 56x + 16\), not a difference of squares.
      - text: '\((7x - 8)(7x + 8)\)'
        mistake: |-
          This takes half of 16 instead of its square root. The two constants are multiplied together, so this product is \(49x^2 - 64\).
      - text: '\((49x - 4)(49x + 4)\)'
        mistake: |-
          The square root of 16 was taken, but 49 was left as it is. Multiplying \(49x\) by \(49x\) gives \(2{,}401x^2\), far more than \(49x^2\).
    check: 'answer == 49*x^2 - 16'
    rationale: |-
      Both terms are perfect squares, and one is subtracted from the other, so this is a difference of squares. Begin by identifying what is being squared in each term.
      \[49x^2 - 16 = (7x)^2 - 4^2\]
      A difference of squares factors as the difference of those two quantities times their sum. The opposite signs make the middle terms cancel.
      \[(7x - 4)(7x + 4)\]

  - id: eqx-032
    difficulty: easy
    topic: difference-of-squares
    stem: |-
      For what positive value of \(k\) is the product \((3y + k)(3y - k)\) equivalent to \(9y^2 - 121\)?
    answers: ['11']
    check: 'answer > 0 and (3*y + answer)*(3*y - answer) == 9*y^2 - 121'
    rationale: |-
      The two factors are the sum and the difference of the same two terms. When they are multiplied, the middle terms cancel and leave a difference of squares.
      \[(3y + k)(3y - k) = 9y^2 - k^2\]
      For this to match \(9y^2 - 121\), the numbers being subtracted must be equal.
      \[k^2 = 121\]
      The positive number whose square is 121 is 11.

  - id: eqx-033
    difficulty: medium
    topic: difference-of-squares
    stem: |-
      \[48x^4 - 243\]
      When the given expression is factored completely, which of the following is one of its factors?
    choices:
      - text: '\(4x - 9\)'
        mistake: |-
          This resembles the true factor \(4x^2 - 9\), but it has lost the exponent. The square root of \(16x^4\) is \(4x^2\), not \(4x\).
      - text: '\(4x + 3\)'
        mistake: |-
          In factoring \(4x^2 - 9\), this takes the square roots of \(x^2\) and 9 but leaves the 4 unchanged. The square root of \(4x^2\) is \(2x\).
      - text: '\(2x + 3\)'
        correct: true
      - text: '\(2x - 9\)'
        mistake: |-
          This takes the square root of only the first term of \(4x^2 - 9\). The pattern uses the square roots of both terms, so the 9 becomes 3.
    check: 'root = -valueAt({x: 0})/(valueAt({x: 1}) - valueAt({x: 0})); 48*root^4 == 243'
    rationale: |-
      Neither 48 nor 243 is a perfect square, but they share a factor of 3. Taking it out reveals a difference of squares.
      \[3(16x^4 - 81)\]
      \[3(4x^2 + 9)(4x^2 - 9)\]
      The last factor is another difference of squares, so it factors again. The sum of squares does not.
      \[3(4x^2 + 9)(2x + 3)(2x - 3)\]
      Calculator: graph \(y = 48x^4 - 243\). Its zeros are \(-1.5\) and 1.5, and \(2x + 3\) equals 0 when \(x = -1.5\).

  - id: eqx-034
    difficulty: medium
    topic: repeated-chunk-factoring
    stem: |-
      \[(2x + 1)^2 - 3(2x + 1) - 28\]
      Which of the following is a way to write the given expression as a product?
    choices:
      - text: '\((2x - 7)(2x + 4)\)'
        mistake: |-
          The numbers \(-7\) and 4 are right, but they were attached to \(2x\) alone. The repeated quantity is \(2x + 1\), so each constant increases by 1.
      - text: '\((2x - 6)(2x + 5)\)'
        correct: true
      - text: '\((2x - 8)(2x + 3)\)'
        mistake: |-
          This subtracts 1 from each of \(-7\) and 4, as if the repeated quantity were \(2x - 1\). Substituting \(2x + 1\) adds 1 to each.
      - text: '\((2x + 8)(2x - 3)\)'
        mistake: |-
          This uses 7 and \(-4\) as the pair that multiplies to \(-28\). Their sum is 3, but the middle coefficient is \(-3\), so the signs are reversed.
    check: 'answer == (2*x + 1)^2 - 3*(2*x + 1) - 28'
    rationale: |-
      The binomial \(2x + 1\) appears twice, so treat it as a single quantity, \(u\). The expression becomes a trinomial that factors with two numbers whose product is \(-28\) and whose sum is \(-3\).
      \[u^2 - 3u - 28 = (u - 7)(u + 4)\]
      Now put \(2x + 1\) back in place of \(u\), and simplify within each factor.
      \[(2x + 1 - 7)(2x + 1 + 4)\]
      \[(2x - 6)(2x + 5)\]
      Calculator: graph \(y = (2x + 1)^2 - 3(2x + 1) - 28\). Its zeros, 3 and \(-2.5\), are the values that make \(2x - 6\) and \(2x + 5\) equal zero.

  - id: eqx-035
    difficulty: hard
    topic: repeated-chunk-factoring
    stem: |-
      \[(x^2 - 8x)^2 + k(x^2 - 8x) - 300\]
      In the given expression, \(k\) is a constant. The expression is the product of the four factors \(x - 3\), \(x - a\), \(x - b\), and \(x - c\), where \(a\), \(b\), and \(c\) are constants and \(a < b < c\). What is the value of \(c - a\)?
    answers: ['12']
    check: 'u = 3^2 - 8*3; k = (300 - u^2)/u; isRoot(t) = (t^2 - 8*t)^2 + k*(t^2 - 8*t) - 300 == 0; roots = filter(-20:20, isRoot); count(roots) == 4 and answer == max(roots) - min(roots)'
    rationale: |-
      Let \(u = x^2 - 8x\), so that the expression is \(u^2 + ku - 300\). Since \(x - 3\) is a factor, the expression is 0 when \(x = 3\), and there \(u = 9 - 24 = -15\). So \(u + 15\) is a factor, and the constant term \(-300\) determines the other one.
      \[(u + 15)(u - 20)\]
      Replace \(u\) with \(x^2 - 8x\), and factor each quadratic.
      \[x^2 - 8x + 15 = (x - 3)(x - 5)\]
      \[x^2 - 8x - 20 = (x - 10)(x + 2)\]
      The factor \(x + 2\) is \(x - (-2)\), so \(a = -2\), \(b = 5\), and \(c = 10\).
      \[c - a = 10 - (-2) = 12\]

  - id: eqx-036
    difficulty: hard
    topic: repeated-chunk-factoring
    stem: |-
      The polynomial \(5(x^2 - y^2) + 2(x - y)^2\) is subtracted from the polynomial \(12(x + y)^2\). Which of the following is a factor of the result?
    choices:
      - text: '\(x + 5y\)'
        correct: true
      - text: '\(3x + 5y\)'
        mistake: |-
          This is \(4(x + y) - (x - y)\), which comes from reversing the signs in the two factors. That pair would add \(5(x^2 - y^2)\) instead of subtracting it.
      - text: '\(4x + y\)'
        mistake: |-
          This has the coefficients of a true factor, but they belong to \(x + y\) and \(x - y\), not to \(x\) and \(y\). Substituting those binomials gives \(5x + 3y\).
      - text: '\(x + y\)'
        mistake: |-
          This simplifies \(3(x + y) - 2(x - y)\) as \(3x + 3y - 2x - 2y\). Multiplying \(-2\) by \(-y\) gives positive \(2y\), so the \(y\)-terms total \(5y\).
    check: 'rootX = valueAt({x: 0, y: 1}); rootY = -valueAt({x: 1, y: 0}); 12*(rootX + rootY)^2 == 5*(rootX^2 - rootY^2) + 2*(rootX - rootY)^2'
    rationale: |-
      Notice that \(x^2 - y^2\) is the product of \(x + y\) and \(x - y\), the two binomials that are squared elsewhere. Let \(u = x + y\) and \(v = x - y\). Subtracting both terms of the first polynomial from \(12u^2\) gives a trinomial.
      \[12u^2 - 5uv - 2v^2\]
      Split the middle term into \(-8uv + 3uv\) and factor by grouping.
      \[(3u - 2v)(4u + v)\]
      Substitute back and simplify each factor.
      \[3(x + y) - 2(x - y) = x + 5y\]
      \[4(x + y) + (x - y) = 5x + 3y\]
      Expanding everything also works: it gives \(5x^2 + 28xy + 15y^2\), which has the same two factors.

  - id: eqx-037
    difficulty: easy
    topic: radical-to-exponent
    stem: |-
      If \(y > 0\), how can \(\sqrt[7]{y^4}\) be written as a power of \(y\)?
    choices:
      - text: '\(y^{4/7}\)'
        correct: true
      - text: '\(y^{7/4}\)'
        mistake: |-
          The fraction is upside down, so this is the fourth root of \(y^7\). The index of the radical, 7, belongs in the denominator of the exponent.
      - text: '\(y^3\)'
        mistake: |-
          This subtracts 4 from 7, as though \(y^7\) were being divided by \(y^4\). Taking a root divides the exponent by the index instead.
      - text: '\(y^{28}\)'
        mistake: |-
          Multiplying 4 by 7 raises \(y^4\) to the seventh power. A seventh root does the opposite, so the exponent 4 is divided by 7.
    check: 'answer == nthRoot(y^4, 7)'
    rationale: |-
      The small number on a radical, called the index, tells you which root to take. Taking a seventh root is the same as raising to the power \(\frac{1}{7}\).
      \[\sqrt[7]{y^4} = (y^4)^{1/7}\]
      To raise a power to a power, multiply the exponents. The power under the radical ends up as the numerator, and the index as the denominator.
      \[(y^4)^{1/7} = y^{4/7}\]

  - id: eqx-038
    difficulty: medium
    topic: radical-to-exponent
    stem: |-
      Which radical expression is equivalent to \((81x^2)^{3/4}\) for all positive values of \(x\)?
    choices:
      - text: '\(3\sqrt{x^3}\)'
        mistake: |-
          This takes the fourth root of 81 and stops. The numerator of the exponent also applies to the coefficient, so the 3 must be cubed.
      - text: '\(81\sqrt{x^3}\)'
        mistake: |-
          The exponent was applied only to \(x^2\). Since 81 is inside the parentheses, it is raised to the same power and becomes 27.
      - text: '\(27\sqrt[3]{x^2}\)'
        mistake: |-
          The coefficient is right, but \(x^{3/2}\) was converted with the power and the root switched. The denominator, 2, calls for a square root, not a cube root.
      - text: '\(27\sqrt{x^3}\)'
        correct: true
    check: 'answer == (81*x^2)^(3/4)'
    rationale: |-
      An exponent outside parentheses applies to each factor inside. For the coefficient, the exponent \(\frac{3}{4}\) means to take the fourth root and then cube it.
      \[81^{3/4} = 3^3 = 27\]
      For the variable, multiply the exponents. The denominator of the result names the root, and the numerator names the power.
      \[(x^2)^{3/4} = x^{3/2} = \sqrt{x^3}\]
      Multiplying the two parts gives \(27\sqrt{x^3}\).

  - id: eqx-039
    difficulty: medium
    topic: radical-to-exponent
    context: true
    stem: |-
      A student studying crabs in a tide pool uses the expression \(3w^{7/4}\) to estimate the mass, in milligrams, of the claw of a crab whose shell is \(w\) millimeters wide. The student rewrites the expression in the equivalent form \(\sqrt[4]{aw^b}\), where \(a\) and \(b\) are constants. What is the value of \(a + b\)?
    answers: ['88']
    check: 'b = 4*(7/4); a = answer - b; nthRoot(a*w^b, 4) == 3*w^(7/4)'
    rationale: |-
      The exponent \(\frac{7}{4}\) applies only to \(w\), and it means the fourth root of \(w^7\). That leaves the 3 outside the radical.
      \[3w^{7/4} = 3\sqrt[4]{w^7}\]
      To move the 3 inside without changing the value, write it as a fourth root too. Since \(3^4 = 81\), the fourth root of 81 is 3.
      \[\sqrt[4]{81} \cdot \sqrt[4]{w^7} = \sqrt[4]{81w^7}\]
      So \(a = 81\) and \(b = 7\), and their sum is 88.

  - id: eqx-040
    difficulty: hard
    topic: common-base-rewrite
    stem: |-
      \[\frac{27^{a + 1} - 3^{3a + 2}}{9^{b - 1} + 9^{b - 1}}\]
      The given expression is equal to \(3^n\). Which expression represents \(n\) in terms of \(a\) and \(b\)?
    choices:
      - text: '\(3a - 2b\)'
        mistake: |-
          This subtracts the denominator’s exponent as \(3a + 2 - 2b - 2\). The whole of \(2b - 2\) is subtracted, so the final 2 is added, not taken away.
      - text: '\(3a - 2b + 3\)'
        mistake: |-
          This rewrites \(9^{b - 1}\) as \(3^{2b - 1}\). Replacing 9 with \(3^2\) doubles the entire exponent, including the \(-1\), which gives \(3^{2b - 2}\).
      - text: '\(3a - 2b + 4\)'
        correct: true
      - text: '\(3a - 2b + 5\)'
        mistake: |-
          This writes the numerator as \(2 \cdot 3^{3a + 3}\), keeping the larger power. Three copies of \(3^{3a + 2}\) minus one copy leave two copies of that smaller power.
    check: '3^answer == (27^(a + 1) - 3^(3*a + 2))/(9^(b - 1) + 9^(b - 1))'
    rationale: |-
      Exponent rules apply to products and quotients, not to sums and differences, so factor first. In base 3, \(27^{a + 1}\) is \(3^{3a + 3}\), which is 3 times \(3^{3a + 2}\). The numerator is therefore
      \[3^{3a + 2}(3 - 1) = 2 \cdot 3^{3a + 2}\]
      The denominator is two copies of the same power.
      \[2 \cdot 9^{b - 1} = 2 \cdot 3^{2b - 2}\]
      The factors of 2 cancel, leaving a quotient of powers of 3. Subtract the exponents.
      \[n = (3a + 2) - (2b - 2)\]
      \[n = 3a - 2b + 4\]

  - id: eqx-041
    difficulty: hard
    topic: common-base-rewrite
    stem: |-
      \[\left(8^{x + 1} + 3 \cdot 2^{3x + 3}\right)^a = 4^{x + b}\]
      There is one pair of constants \(a\) and \(b\) that makes the given equation true for every value of \(x\). What is the value of \(a + b\)?
    answers: ['7/3']
    check: 'evaluateSum(t) = 8^(t + 1) + 3*2^(3*t + 3); a = log(4)/log(evaluateSum(1)/evaluateSum(0)); b = answer - a; evaluateSum(x)^a == 4^(x + b)'
    rationale: |-
      Write everything in base 2. Because \(8^{x + 1} = 2^{3x + 3}\), the parentheses hold one copy of that power plus three more copies.
      \[4 \cdot 2^{3x + 3} = 2^{3x + 5}\]
      Raising this to the power \(a\) multiplies its exponent by \(a\). The right side is \(2^{2x + 2b}\), so the exponents must agree for every \(x\).
      \[3ax + 5a = 2x + 2b\]
      Matching the \(x\)-coefficients gives \(a = \frac{2}{3}\). Matching the constants then gives \(2b = \frac{10}{3}\), so \(b = \frac{5}{3}\).
      \[a + b = \frac{2}{3} + \frac{5}{3} = \frac{7}{3}\]

  - id: eqx-042
    difficulty: hard
    topic: common-base-rewrite
    context: true
    stem: |-
      Two jars of pickle brine are kept at different temperatures. After \(t\) hours, the estimated number of bacteria per milliliter is \(400(8)^{t/5}\) in the warmer jar and \(50(4)^{t/6}\) in the cooler jar. At any time \(t\), the estimate for the warmer jar is \(16^{(t + a)/b}\) times the estimate for the cooler jar, where \(a\) and \(b\) are constants. What is the value of \(a\)?
    choices:
      - text: '\(\frac{3}{4}\)'
        mistake: |-
          Since \(8 = 16^{3/4}\), this is the constant part of the exponent. But that part is \(\frac{a}{b}\), so it must be multiplied by \(b = 15\) to give \(a\).
      - text: '3'
        mistake: |-
          This is the exponent that results from writing the starting ratio, 8, as a power of 2. It still has to be converted to base 16 and written over the denominator \(b\).
      - text: '\(\frac{15}{2}\)'
        mistake: |-
          This treats 8 as \(16^{1/2}\) because 8 is half of 16. An exponent of \(\frac{1}{2}\) takes a square root, which gives 4; in fact, \(8 = 16^{3/4}\).
      - text: '\(\frac{45}{4}\)'
        correct: true
    check: 'computeRatio(h) = 400*8^(h/5)/(50*4^(h/6)); b = log(16)/log(computeRatio(1)/computeRatio(0)); computeRatio(t) == 16^((t + answer)/b)'
    rationale: |-
      Divide the warmer jar’s estimate by the cooler jar’s. The coefficients give \(\frac{400}{50} = 8\), so every number that remains is a power of 2.
      \[\frac{2^3 \cdot 2^{3t/5}}{2^{t/3}} = 2^{4t/15 + 3}\]
      Since \(2 = 16^{1/4}\), changing to base 16 divides the exponent by 4. The result must match the exponent in the question.
      \[\frac{t}{15} + \frac{3}{4} = \frac{t}{b} + \frac{a}{b}\]
      The \(t\)-terms show that \(b = 15\), and the constant terms then give \(a\).
      \[a = 15 \cdot \frac{3}{4} = \frac{45}{4}\]

  - id: eqx-043
    difficulty: easy
    topic: cancel-rational-factors
    stem: |-
      \[\frac{5x^2 + 20x}{x + 4}\]
      For positive values of \(x\), the given fraction simplifies to which of the following?
    choices:
      - text: '\(5\)'
        mistake: |-
          This factors the numerator as \(5(x + 4)\), which is only \(5x + 20\). Both terms also contain \(x\), and that factor remains after canceling.
      - text: '\(x\)'
        mistake: |-
          The coefficient 5 was lost when the numerator was factored. Nothing in the denominator cancels it, so it has to stay in the result.
      - text: '\(5x\)'
        correct: true
      - text: '\(5x + 5\)'
        mistake: |-
          This cancels piece by piece, turning \(5x^2\) into \(5x\) and using both the 4 and the \(x\) to turn \(20x\) into 5. A sum in the denominator cancels only as a whole factor.
    check: 'answer == (5*x^2 + 20*x)/(x + 4)'
    rationale: |-
      You can cancel only factors, not individual terms, so begin by factoring the numerator. Both of its terms are multiples of \(5x\).
      \[\frac{5x(x + 4)}{x + 4}\]
      Now \(x + 4\) is a factor of both the numerator and the denominator. It isn’t zero when \(x\) is positive, so it divides out, and the fraction simplifies to \(5x\).

  - id: eqx-044
    difficulty: medium
    topic: cancel-rational-factors
    stem: |-
      Which expression has the same value as \(\frac{2x^2 - 50}{x^2 - 2x - 15}\) for every \(x\) greater than 5?
    choices:
      - text: '\(\frac{2x + 5}{x + 3}\)'
        mistake: |-
          The right factor was canceled, but \(2(x + 5)\) was then written as \(2x + 5\). The 2 multiplies both terms, making the constant 10.
      - text: '\(\frac{2x + 10}{x + 3}\)'
        correct: true
      - text: '\(\frac{2x - 10}{x + 3}\)'
        mistake: |-
          This factors \(x^2 - 25\) as \((x - 5)^2\). A difference of squares has one factor of each sign, so \(x + 5\) is what remains after canceling.
      - text: '\(\frac{2x - 10}{x - 3}\)'
        mistake: |-
          This factors the denominator as \((x + 5)(x - 3)\) and cancels \(x + 5\). That product has a middle term of \(2x\), but the denominator’s is \(-2x\).
    check: 'answer == (2*x^2 - 50)/(x^2 - 2*x - 15)'
    rationale: |-
      Factor the numerator and the denominator completely to find what they share. Taking 2 out of the numerator leaves the difference of squares \(x^2 - 25\). For the denominator, the numbers \(-5\) and 3 multiply to \(-15\) and add to \(-2\).
      \[\frac{2(x - 5)(x + 5)}{(x - 5)(x + 3)}\]
      Cancel the common factor \(x - 5\), and then distribute the 2.
      \[\frac{2(x + 5)}{x + 3} = \frac{2x + 10}{x + 3}\]

  - id: eqx-045
    difficulty: medium
    topic: cancel-rational-factors
    context: true
    stem: |-
      A spice blend is sold in a tin shaped like a right rectangular prism. The tin has a volume of \(2x^3 + 11x^2 + 12x\) cubic centimeters, and its base has an area of \(x^2 + 4x\) square centimeters, where \(x > 0\). What is the height, in centimeters, of the tin in terms of \(x\)?
    choices:
      - text: '\(x + 3\)'
        mistake: |-
          This finds the constant from \(12 \div 4\) but drops the leading coefficient. Multiplying it by the base area would give a volume beginning with \(x^3\), not \(2x^3\).
      - text: '\(2x + 3\)'
        correct: true
      - text: '\(2x + 7\)'
        mistake: |-
          The 7 comes from \(11 - 4\). But the \(4x\) in the base area is multiplied by \(2x\), which accounts for \(8x^2\) and leaves only \(3x^2\).
      - text: '\(2x^2 + 3x\)'
        mistake: |-
          This divides the volume by \(x + 4\) only. The base area is \(x(x + 4)\), so the common factor \(x\) must be canceled as well.
    check: 'answer*(x^2 + 4*x) == 2*x^3 + 11*x^2 + 12*x'
    rationale: |-
      The volume of a prism is its base area times its height, so the height is the volume divided by the base area. Both expressions have a common factor of \(x\).
      \[\frac{x(2x^2 + 11x + 12)}{x(x + 4)}\]
      The denominator suggests trying \(x + 4\) as a factor of the trinomial, and it works.
      \[\frac{x(x + 4)(2x + 3)}{x(x + 4)}\]
      Canceling \(x\) and \(x + 4\) leaves a height of \(2x + 3\) centimeters.

  - id: eqx-046
    difficulty: medium
    topic: known-factor-coefficient
    stem: |-
      For what value of the constant \(k\) is \(x + 3\) a factor of \(2x^2 + kx - 21\)?
    choices:
      - text: '\(-1\)'
        correct: true
      - text: '1'
        mistake: |-
          This comes from substituting 3 for \(x\), which tests the factor \(x - 3\). The factor \(x + 3\) equals 0 when \(x = -3\).
      - text: '6'
        mistake: |-
          In \((x + 3)(2x - 7)\), this counts only 3 times \(2x\). The product of \(x\) and \(-7\) also contributes to the middle term.
      - text: '13'
        mistake: |-
          This uses \(2x + 7\) as the other factor, which would make the constant term positive 21. A constant term of \(-21\) requires \(2x - 7\).
    check: '2*(-3)^2 + answer*(-3) - 21 == 0'
    rationale: |-
      A polynomial equals 0 wherever one of its factors equals 0. The factor \(x + 3\) is 0 when \(x = -3\), so substitute that value and set the result equal to 0.
      \[2(-3)^2 + k(-3) - 21 = 0\]
      \[-3 - 3k = 0\]
      \[k = -1\]
      To confirm this, multiply \(x + 3\) by \(2x - 7\). The product is \(2x^2 - x - 21\), whose middle coefficient is \(-1\).

  - id: eqx-047
    difficulty: hard
    topic: known-factor-coefficient
    stem: |-
      \[6x^2 + bx - 10\]
      \[2x^2 + bx + 15\]
      The two given expressions have a common factor of \(2x + k\), where \(b\) and \(k\) are constants and \(k > 0\). What is the value of \(b\)?
    answers: ['11']
    check: 'root = -sqrt((15 + 10)/(6 - 2)); 6*root^2 + answer*root - 10 == 0 and 2*root^2 + answer*root + 15 == 0'
    rationale: |-
      A factor of both expressions is also a factor of their difference. Subtracting the second from the first is useful because it eliminates the unknown term \(bx\).
      \[4x^2 - 25 = (2x + 5)(2x - 5)\]
      Since \(k\) is positive, the common factor is \(2x + 5\). Both expressions therefore equal 0 when \(x = -\frac{5}{2}\). Substitute that value into the second one.
      \[\frac{25}{2} - \frac{5}{2}b + 15 = 0\]
      \[b = 11\]
      With this value, the expressions factor as \((2x + 5)(3x - 2)\) and \((2x + 5)(x + 3)\), which confirms the result.

  - id: eqx-048
    difficulty: hard
    topic: known-factor-coefficient
    stem: |-
      \[2x^4 + 3x^3 + bx^2 - 15x + 20\]
      One factor of the given polynomial is \(x^2 - k\). If \(b\) and \(k\) are constants, what is the value of \(b\)?
    choices:
      - text: '\(-14\)'
        correct: true
      - text: '\(-9\)'
        mistake: |-
          This adds the constants of the two factors, \(-5\) and \(-4\). The \(-5\) is multiplied by \(2x^2\), so it contributes \(-10\) to the coefficient of \(x^2\).
      - text: '\(-6\)'
        mistake: |-
          This uses \(2x^2 + 3x + 4\) as the other factor. Multiplying 4 by \(-5\) gives a constant term of \(-20\), so the 4 must be negative.
      - text: '14'
        mistake: |-
          This comes from \((x^2 + 5)(2x^2 + 3x + 4)\). That product has the right constant term, but its \(x\)-term is \(15x\) rather than \(-15x\).
    check: 'root = sqrt(15/3); evaluatePolynomial(t) = 2*t^4 + 3*t^3 + answer*t^2 - 15*t + 20; abs(evaluatePolynomial(root)) < 1e-9 and abs(evaluatePolynomial(-root)) < 1e-9'
    rationale: |-
      The other factor must be quadratic. Because \(x^2 - k\) has no \(x\)-term, the terms \(2x^4\) and \(3x^3\) show that the other factor begins with \(2x^2 + 3x\). Call its constant term \(m\).
      \[(x^2 - k)(2x^2 + 3x + m)\]
      Match the \(x\)-terms first, since they involve only one unknown: \(-3k = -15\), so \(k = 5\). The constant terms then give \(-5m = 20\), so \(m = -4\).
      Two products contribute to the \(x^2\)-term, \(mx^2\) and \(-2kx^2\).
      \[b = m - 2k = -4 - 10 = -14\]

  - id: eqx-049
    difficulty: easy
    topic: distribute-and-simplify
    context: true
    stem: |-
      A taxi company charges $9 for the first 2 miles of a ride and $3 for each additional mile. The fare, in dollars, for a ride of \(m\) miles, where \(m \ge 2\), is \(9 + 3(m - 2)\). Which expression gives the same fare?
    choices:
      - text: '\(3m + 15\)'
        mistake: |-
          This adds 6 to 9. Multiplying 3 by \(-2\) gives \(-6\), so the 6 should be subtracted from 9, not added to it.
      - text: '\(3m + 7\)'
        mistake: |-
          The 3 was multiplied by \(m\) but not by \(-2\), which leaves \(9 + 3m - 2\). A factor outside parentheses multiplies every term inside.
      - text: '\(3m + 3\)'
        correct: true
      - text: '\(12m - 24\)'
        mistake: |-
          This adds 9 and 3 first and then multiplies \(m - 2\) by 12. Multiplication comes before addition, so only the 3 multiplies the parentheses.
    check: 'answer == 9 + 3*(m - 2)'
    rationale: |-
      Multiplication comes before addition, so begin by distributing the 3 to both terms inside the parentheses.
      \[9 + 3m - 6\]
      Then combine the two constant terms, 9 and \(-6\).
      \[3m + 3\]
      You can test the result with a 2-mile ride. The new expression gives \(3(2) + 3 = 9\), which matches the company’s charge of $9 for the first 2 miles.

  - id: eqx-050
    difficulty: easy
    topic: distribute-and-simplify
    stem: |-
      What is \(4x(2x - 3) + 5x\) when it is written without parentheses and with like terms combined?
    choices:
      - text: '\(8x^2 + 5x - 3\)'
        mistake: |-
          Here \(4x\) was multiplied by \(2x\) only. It must also multiply \(-3\), producing \(-12x\), which then combines with the final term.
      - text: '\(8x^2 + 5x - 12\)'
        mistake: |-
          This multiplies \(-3\) by 4 instead of by \(4x\). The whole monomial is distributed, so that product is \(-12x\) rather than \(-12\).
      - text: '\(8x^2 - 17x\)'
        mistake: |-
          The distribution is right, but \(-12x + 5x\) was combined as if both terms were negative. Adding 5 to \(-12\) gives \(-7\).
      - text: '\(8x^2 - 7x\)'
        correct: true
    check: 'answer == 4*x*(2*x - 3) + 5*x'
    rationale: |-
      Distribute \(4x\) to each term inside the parentheses. Multiplying it by \(2x\) gives a squared term, and multiplying it by \(-3\) gives an \(x\)-term. The \(5x\) is outside the parentheses, so it isn’t multiplied.
      \[8x^2 - 12x + 5x\]
      The last two terms have the same power of \(x\), so add their coefficients. The squared term stays separate.
      \[8x^2 - 7x\]
