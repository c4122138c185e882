subskill: Equivalent expressions
questions:
  - id: eqx-051
    difficulty: easy
    topic: distribute-and-simplify
    stem: |-
      Which expression is equivalent to \(5(2a + b) - 2(a - 3b)\)?
    choices:
      - text: '\(8a - b\)'
        mistake: |-
          This takes the product of \(-2\) and \(-3b\) to be \(-6b\). Two negative factors give a positive product, so \(6b\) is added to \(5b\).
      - text: '\(8a + 11b\)'
        correct: true
      - text: '\(8a - 2b\)'
        mistake: |-
          This multiplies only the first term in each set of parentheses, leaving \(b - 3b\). The 5 and the \(-2\) must multiply the second terms too.
      - text: '\(12a + 11b\)'
        mistake: |-
          The \(b\)-terms are right, but \(2a\) was added to \(10a\). The factor in front of the second parentheses is \(-2\), so that term is \(-2a\).
    check: 'answer == 5*(2*a + b) - 2*(a - 3*b)'
    rationale: |-
      A factor in front of parentheses multiplies every term inside them. Distribute 5 over the first pair of terms and \(-2\), with its sign, over the second pair.
      \[10a + 5b - 2a + 6b\]
      Only terms with the same variable can be combined. The \(a\)-terms give \(10 - 2 = 8\), and the \(b\)-terms give \(5 + 6 = 11\).
      \[8a + 11b\]

  - id: eqx-052
    difficulty: medium
    topic: symmetric-identity-value
    stem: |-
      The difference of two numbers, \(a - b\), is 7, and their product, \(ab\), is 4. What is the value of \(a^2 + b^2\)?
    choices:
      - text: '41'
        mistake: |-
          This subtracts 8 from 49, which would be right if the sum of the numbers were 7. Squaring a difference gives \(-2ab\), so 8 must be added back.
      - text: '49'
        mistake: |-
          This is the value of \((a - b)^2\). That square is not the same as \(a^2 + b^2\), because it also contains the middle term \(-2ab\).
      - text: '53'
        mistake: |-
          This adds the product to 49 only once. Expanding the square produces \(-ab\) twice, so the amount to add back is 8 rather than 4.
      - text: '57'
        correct: true
    check: 'b = (-7 + sqrt(7^2 + 4*4))/2; a = b + 7; abs(answer - (a^2 + b^2)) < 1e-9'
    rationale: |-
      You don’t need the two numbers themselves. Squaring their difference produces both the sum of their squares and their product, so square each side of \(a - b = 7\).
      \[a^2 - 2ab + b^2 = 49\]
      The product is known, so replace \(ab\) with 4.
      \[a^2 + b^2 - 8 = 49\]
      Add 8 to each side to leave only the expression that the question asks about.
      \[a^2 + b^2 = 57\]

  - id: eqx-053
    difficulty: hard
    topic: symmetric-identity-value
    stem: |-
      \[r^2 + 9s^2 = 12rs\]
      The numbers \(r\) and \(s\) satisfy the given equation, and \(0 < r < s\). What is the value of \(\dfrac{r + 3s}{r - 3s}\)?
    choices:
      - text: '\(-3\)'
        mistake: |-
          The sign is right, but 3 is the ratio of the squares of the numerator and denominator. A square root is still needed to get the fraction itself.
      - text: '\(-\sqrt{3}\)'
        correct: true
      - text: '\(\sqrt{3}\)'
        mistake: |-
          This takes the positive square root without checking signs. Since \(r\) is less than \(s\), the denominator is negative while the numerator is positive.
      - text: '\(3\)'
        mistake: |-
          This stops at \(18rs\) divided by \(6rs\), which is the square of the fraction. The fraction itself has a negative denominator and can’t be positive.
    check: 's = 1; r = (12 - sqrt(12^2 - 4*9))/2; r < s and abs(answer - (r + 3*s)/(r - 3*s)) < 1e-9'
    rationale: |-
      The squares of the numerator and the denominator both contain \(r^2 + 9s^2\), which you can replace with \(12rs\). Their middle terms are \(6rs\) and \(-6rs\).
      \[(r + 3s)^2 = 12rs + 6rs\]
      \[(r - 3s)^2 = 12rs - 6rs\]
      Divide these results, so that \(rs\) cancels.
      \[\left(\frac{r + 3s}{r - 3s}\right)^2 = \frac{18rs}{6rs} = 3\]
      Now decide which square root applies. Because \(0 < r < s\), the numerator is positive and the denominator is negative. The fraction is therefore negative, and its value is \(-\sqrt{3}\).

  - id: eqx-054
    difficulty: hard
    topic: symmetric-identity-value
    stem: |-
      \[(3x - k)^2 + (k - 3x + 7)^2 = 95\]
      In the given equation, \(k\) is a constant. If \(x\) is a solution to the equation, what is the value of \((9x - 3k)(3x - k - 7)\)?
    answers: ['69']
    check: 'k = 2; u = (14 + sqrt(14^2 - 4*2*(49 - 95)))/4; x = (u + k)/3; abs((3*x - k)^2 + (k - 3*x + 7)^2 - 95) < 1e-9 and abs(answer - (9*x - 3*k)*(3*x - k - 7)) < 1e-9'
    rationale: |-
      Neither \(x\) nor \(k\) can be found, so look at the two squared quantities. Call them \(u = 3x - k\) and \(v = k - 3x + 7\). When they are added, the variables cancel and \(u + v = 7\). Square this sum to bring in their product.
      \[u^2 + v^2 + 2uv = 49\]
      \[95 + 2uv = 49\]
      \[uv = -23\]
      In the expression you are asked about, the first factor is 3 times \(u\) and the second is the opposite of \(v\).
      \[(3u)(-v) = -3(-23) = 69\]

  - id: eqx-055
    difficulty: medium
    topic: complete-square-form
    stem: |-
      A student completes the square to rewrite \(x^2 - 14x + 38\) as \((x - h)^2 + k\), where \(h\) and \(k\) are constants. If the two expressions are equivalent, what is the value of \(h + k\)?
    choices:
      - text: '\(-18\)'
        mistake: |-
          This reads \(h\) as \(-7\). The form \((x - h)^2\) already includes the minus sign, so matching it with \((x - 7)^2\) makes \(h\) positive 7.
      - text: '\(-4\)'
        correct: true
      - text: '\(45\)'
        mistake: |-
          This keeps 38 as the value of \(k\). Writing \((x - 7)^2\) brings in an extra 49, which has to be taken away from the constant term.
      - text: '\(94\)'
        mistake: |-
          This adds 49 to 38 and gets \(k = 87\). The square already contains that 49, so it must be subtracted outside to keep the value unchanged.
    check: 'h = 14/2; k = h^2 - 14*h + 38; answer == h + k'
    rationale: |-
      Half of the coefficient of \(x\) is \(-7\), so the square to use is \((x - 7)^2\). Expanding that square gives the right first two terms along with an extra 49, so subtract 49 to compensate.
      \[(x - 7)^2 - 49 + 38\]
      \[(x - 7)^2 - 11\]
      Matching this with the requested form gives \(h = 7\) and \(k = -11\), and their sum is \(-4\).
      Calculator: graph \(y = x^2 - 14x + 38\). Its vertex, \((7, -11)\), is \((h, k)\).

  - id: eqx-056
    difficulty: medium
    topic: complete-square-form
    stem: |-
      \[3x^2 + 24x + c = 3(x + p)^2 - 5\]
      The given equation is true for all values of \(x\), where \(c\) and \(p\) are constants. What is the value of \(c\)?
    answers: ['43']
    check: 'p = 24/(2*3); 3*2^2 + 24*2 + answer == 3*(2 + p)^2 - 5'
    rationale: |-
      An equation that holds for every \(x\) has matching coefficients on its two sides. Expand the right side, remembering that the 3 multiplies all three terms of the square.
      \[3x^2 + 6px + 3p^2 - 5\]
      The coefficients of \(x\) must agree, so \(6p = 24\) and \(p = 4\). The constant terms must agree as well, which gives the value you need.
      \[c = 3(4)^2 - 5 = 43\]

  - id: eqx-057
    difficulty: hard
    topic: complete-square-form
    stem: |-
      The expression \(ax^2 - 60x + 7\) is equivalent to \(a(x - h)^2 + k\), where \(a\), \(h\), and \(k\) are integers and \(a > 1\). What is the least possible value of \(k\)?
    choices:
      - text: '\(-1{,}793\)'
        mistake: |-
          This uses \(ah = 60\), with \(a = 2\) and \(h = 30\). The middle term of the expanded form is \(-2ahx\), so the product \(ah\) is only 30.
      - text: '\(-893\)'
        mistake: |-
          This comes from \(h = 30\), which requires \(a = 1\). The question says that \(a\) is greater than 1, so that pair of factors is not allowed.
      - text: '\(-443\)'
        correct: true
      - text: '\(-218\)'
        mistake: |-
          This finds \(h = 15\) but subtracts only \(15^2\) from 7. The whole square is multiplied by \(a = 2\), so the amount to subtract is 450.
    check: 'hasIntegerVertex(a) = mod(60, 2*a) == 0; computeMinimum(a) = 7 - 60^2/(4*a); answer == min(map(filter(2:60, hasIntegerVertex), computeMinimum))'
    rationale: |-
      Expand the second form so that its coefficients can be compared with those of the first.
      \[ax^2 - 2ahx + ah^2 + k\]
      The \(x\)-terms give \(2ah = 60\), so \(ah = 30\). The constant terms give \(ah^2 + k = 7\). Since \(ah^2\) is \(ah\) times \(h\), you can write \(k\) using \(h\) alone.
      \[k = 7 - 30h\]
      This is least when \(h\) is greatest. The integers \(a\) and \(h\) multiply to 30, and \(a\) is at least 2, so \(h\) is at most 15.
      \[k = 7 - 30(15) = -443\]

  - id: eqx-058
    difficulty: hard
    topic: compound-fraction
    stem: |-
      \[\frac{1 - \dfrac{3y}{x + y}}{\dfrac{x}{y} - \dfrac{4y}{x}}\]
      For \(x > 2y > 0\), the given expression is equivalent to \(\dfrac{xy}{x^2 + P}\). Which expression represents \(P\)?
    choices:
      - text: '\(-xy - 2y^2\)'
        mistake: |-
          This treats \(x^2 - 4y^2\) as \((x - 2y)^2\), leaving \((x + y)(x - 2y)\) in the denominator. A difference of squares has one factor with each sign.
      - text: '\(2y^2\)'
        mistake: |-
          This reaches \((x + y)(x + 2y)\) but multiplies only the first terms and the last terms. The outer and inner products contribute another \(3xy\).
      - text: '\(2xy\)'
        mistake: |-
          This leaves \(x(x + 2y)\) in the denominator, as if the first fraction were over \(x\). It is over \(x + y\), and both terms must be distributed.
      - text: '\(3xy + 2y^2\)'
        correct: true
    check: 'answer == x*y*(x/y - 4*y/x)/(1 - 3*y/(x + y)) - x^2'
    rationale: |-
      Write the top and the bottom of the large fraction as single fractions. For the top, rewrite 1 with the denominator \(x + y\).
      \[\frac{x + y - 3y}{x + y} = \frac{x - 2y}{x + y}\]
      For the bottom, use the denominator \(xy\) and factor the difference of squares.
      \[\frac{x^2 - 4y^2}{xy} = \frac{(x - 2y)(x + 2y)}{xy}\]
      Multiply the top by the reciprocal of the bottom. The factor \(x - 2y\) cancels.
      \[\frac{xy}{(x + y)(x + 2y)}\]
      This denominator expands to \(x^2 + 3xy + 2y^2\), so \(P = 3xy + 2y^2\).

  - id: eqx-059
    difficulty: hard
    topic: compound-fraction
    stem: |-
      \[\frac{2 + \dfrac{k}{x + 4}}{m - \dfrac{3}{x + 4}} = \frac{6x + 9}{nx + 51}\]
      The given equation is true for all positive values of \(x\), where \(k\), \(m\), and \(n\) are integers. What is the value of \(k + n\)?
    answers: ['10']
    check: 'scale = 6/2; k = 9/scale - 2*4; m = (51/scale + 3)/4; n = answer - k; (2 + k/(3 + 4))/(m - 3/(3 + 4)) == (6*3 + 9)/(n*3 + 51)'
    rationale: |-
      Clear the small fractions by multiplying the top and bottom of the left side by \(x + 4\).
      \[\frac{2x + 8 + k}{mx + 4m - 3}\]
      You can’t match terms yet, because this numerator starts with \(2x\) and the other starts with \(6x\). Multiply the top and bottom by 3 first.
      \[\frac{6x + 24 + 3k}{3mx + 12m - 9}\]
      Now compare the constant terms in the numerators and in the denominators.
      \[24 + 3k = 9\]
      \[12m - 9 = 51\]
      These give \(k = -5\) and \(m = 5\). Then \(n = 3m = 15\), so \(k + n = 10\).

  - id: eqx-060
    difficulty: hard
    topic: compound-fraction
    stem: |-
      \[\frac{x + \dfrac{c}{x + 5}}{1 - \dfrac{2}{x + 5}}\]
      When \(x > 0\), the expression shown can be rewritten in the form \(x + a - \dfrac{10}{x + b}\), where \(a\), \(b\), and \(c\) are constants. What is the value of \(c\)?
    choices:
      - text: '\(-16\)'
        mistake: |-
          This takes the remainder to be \(c + 6\). The product \((x + 2)(x + 3)\) accounts for 6 of the constant term, so what remains is \(c - 6\).
      - text: '\(-10\)'
        mistake: |-
          This matches \(c\) directly with the numerator of the final fraction. That numerator is the remainder after dividing by \(x + 3\), which is 6 less than \(c\).
      - text: '\(-4\)'
        correct: true
      - text: '\(16\)'
        mistake: |-
          This sets the remainder \(c - 6\) equal to 10. The fraction in the rewritten form is subtracted, so the remainder has to be \(-10\).
    check: 'b = 5 - 2; a = 5 - b; (1 + answer/(1 + 5))/(1 - 2/(1 + 5)) == 1 + a - 10/(1 + b)'
    rationale: |-
      Multiply every term above and below the main fraction bar by \(x + 5\) to get a single fraction.
      \[\frac{x^2 + 5x + c}{x + 3}\]
      The requested form is a quotient plus a remainder, so divide. Since \((x + 2)(x + 3)\) equals \(x^2 + 5x + 6\), the quotient is \(x + 2\) and the remainder is \(c - 6\).
      \[x + 2 + \frac{c - 6}{x + 3}\]
      The fraction in the requested form is subtracted, so this remainder is negative.
      \[c - 6 = -10\]
      \[c = -4\]

  - id: eqx-061
    difficulty: easy
    topic: polynomial-context-expression
    context: true
    stem: |-
      A mason is building a stone wall. The front of the wall will be a rectangle with a height of \(h\) feet and a length of \((5h + 2)\) feet. Which expression represents the area, in square feet, of the front of the wall?
    choices:
      - text: '\(5h^2 + 2h\)'
        correct: true
      - text: '\(5h^2 + 2\)'
        mistake: |-
          This multiplies the height by \(5h\) but not by 2. The height multiplies the entire length, so the second term should be \(2h\).
      - text: '\(6h + 2\)'
        mistake: |-
          This adds the height and the length. A sum of two lengths is measured in feet, while an area in square feet comes from multiplying them.
      - text: '\(12h + 4\)'
        mistake: |-
          This adds all four sides, which gives the perimeter. That is the distance around the front of the wall rather than the surface it covers.
    check: 'answer == h*(5*h + 2)'
    rationale: |-
      The area of a rectangle is its height times its length. Keep the length in parentheses, because both of its terms have to be multiplied by the height.
      \[h(5h + 2)\]
      Distribute \(h\) to each term. The result is the area of the front of the wall in square feet.
      \[5h^2 + 2h\]

  - id: eqx-062
    difficulty: medium
    topic: polynomial-context-expression
    context: true
    stem: |-
      The owner of a pumpkin patch estimates that at a price of \(p\) dollars per pumpkin, where \(4 \le p \le 15\), she will sell \((240 - 12p)\) pumpkins in a day. Her only cost is $3 for each pumpkin sold. Which expression represents her estimated daily profit, in dollars? (Profit is the money received from sales minus the cost.)
    choices:
      - text: '\(-12p^2 + 204p - 720\)'
        mistake: |-
          This subtracts the cost, \(720 - 36p\), without changing the sign of its second term. Subtracting \(-36p\) adds \(36p\) to the \(240p\) from sales.
      - text: '\(-12p^2 + 240p - 720\)'
        mistake: |-
          This charges the $3 cost on 240 pumpkins. She pays it only on the pumpkins that she sells, and that number is \(240 - 12p\).
      - text: '\(-12p^2 + 276p - 720\)'
        correct: true
      - text: '\(-12p^2 + 240p - 3\)'
        mistake: |-
          This subtracts $3 just once from the whole day’s sales. The cost applies to each pumpkin, so it must be multiplied by the number sold.
    check: 'answer == p*(240 - 12*p) - 3*(240 - 12*p)'
    rationale: |-
      Each pumpkin brings in \(p\) dollars and costs 3 dollars, so the profit on one pumpkin is \(p - 3\) dollars. Multiply that by the number of pumpkins sold.
      \[(p - 3)(240 - 12p)\]
      Expand, noting that the product of the two negative terms is positive.
      \[240p - 12p^2 - 720 + 36p\]
      Combine the two \(p\)-terms to get the daily profit.
      \[-12p^2 + 276p - 720\]

  - id: eqx-063
    difficulty: medium
    topic: polynomial-context-expression
    context: true
    stem: |-
      At a trout hatchery, a rectangular pond is \(w\) feet wide and 4 times as long as it is wide. A walkway 3 feet wide borders the pond on all four sides, so that the pond and the walkway together form a larger rectangle. Which expression gives the area, in square feet, of the walkway alone?
    choices:
      - text: '\(15w + 9\)'
        mistake: |-
          This adds only 3 feet to each dimension of the pond. The walkway lies on both sides, so the width and the length each grow by 6 feet.
      - text: '\(30w + 36\)'
        correct: true
      - text: '\(30w\)'
        mistake: |-
          This multiplies the pond’s perimeter by 3. It counts the four strips beside the pond but misses the four corner squares, each 9 square feet.
      - text: '\(4w^2 + 30w + 36\)'
        mistake: |-
          This is the area of the larger rectangle, which includes the water. The pond’s area, \(4w^2\), still has to be subtracted to leave the walkway.
    check: 'answer == (w + 2*3)*(4*w + 2*3) - w*4*w'
    rationale: |-
      The pond measures \(w\) feet by \(4w\) feet. The walkway adds 3 feet at both ends of each dimension, so the larger rectangle is 6 feet wider and 6 feet longer. Subtract the pond’s area from the area of that rectangle.
      \[(w + 6)(4w + 6) - 4w^2\]
      Expand the product. The squared terms then cancel, leaving the area of the walkway.
      \[4w^2 + 30w + 36 - 4w^2\]
      \[30w + 36\]

  - id: eqx-064
    difficulty: medium
    topic: factor-by-grouping
    stem: |-
      \[10xy - 4x - 15y + 6\]
      Which of the following is a factored form of the given expression?
    choices:
      - text: '\((2x - 3)(5y - 2)\)'
        correct: true
      - text: '\((2x - 3)(5y + 2)\)'
        mistake: |-
          This factors \(-3\) out of the last two terms without changing the sign of the 6. The product then contains \(4x\) and \(-6\), both with the wrong sign.
      - text: '\((2x + 3)(5y - 2)\)'
        mistake: |-
          This takes 3 rather than \(-3\) out of the last two terms. Expanding gives \(15y - 6\), the opposite of what the given expression contains.
      - text: '\((2x - 2)(5y - 3)\)'
        mistake: |-
          This gives the right first and last terms, but the two constants are swapped. Its middle terms are \(-6x\) and \(-10y\), which don’t match.
    check: 'answer == 10*x*y - 4*x - 15*y + 6'
    rationale: |-
      With four terms and no factor common to all of them, work in pairs. The first two terms share \(2x\). From the last two, take out \(-3\), so that the same binomial is left in both sets of parentheses.
      \[2x(5y - 2) - 3(5y - 2)\]
      That binomial is now a common factor of the two parts, so factor it out.
      \[(2x - 3)(5y - 2)\]

  - id: eqx-065
    difficulty: hard
    topic: factor-by-grouping
    stem: |-
      \[9x^2 - 25y^2 + kx - 40y\]
      One factor of the given expression is \(3x - 5y + c\), where \(c\) and \(k\) are nonzero constants. What is the value of \(k\)?
    choices:
      - text: '\(-24\)'
        correct: true
      - text: '\(-8\)'
        mistake: |-
          This is the value of \(c\). The \(x\)-term comes from multiplying \(c\) by the \(3x\) in the other factor, so \(k\) is three times as large.
      - text: '\(8\)'
        mistake: |-
          This divides \(-40\) by the \(-5\) in the given factor and stops. The constant \(c\) multiplies the other factor, \(3x + 5y\), and \(k\) equals \(3c\).
      - text: '\(24\)'
        mistake: |-
          This makes the last two terms a multiple of \(3x - 5y\). The factors would be \(3x - 5y\) and \(3x + 5y + 8\), which would make \(c\) zero.
    check: 'c = -40/5; x = 1; y = (3*x + c)/5; 9*x^2 - 25*y^2 + answer*x == 40*y'
    rationale: |-
      Group the first two terms, which form a difference of squares.
      \[(3x - 5y)(3x + 5y) + kx - 40y\]
      To get a factor of \(3x - 5y + c\), the common factor that you take out must be the other binomial, \(3x + 5y\). So the last two terms have to equal \(c\) times that binomial.
      \[kx - 40y = 3cx + 5cy\]
      Matching the \(y\)-terms gives \(5c = -40\), so \(c = -8\). Matching the \(x\)-terms then gives the answer.
      \[k = 3(-8) = -24\]

  - id: eqx-066
    difficulty: hard
    topic: factor-by-grouping
    stem: |-
      \[12x^3 + 4kx^2 - 75x - 25k\]
      In the given expression, \(k\) is a constant. The expression can be written as \(12(x + a)^2(x + b)\), where \(a\) and \(b\) are constants and \(a < b\). What is the value of \(k\)?
    answers: ['-15/2']
    check: 'b = sqrt(75/12); a = -b; 12*1^3 + 4*answer*1^2 - 75*1 - 25*answer == 12*(1 + a)^2*(1 + b)'
    rationale: |-
      Group the terms in pairs. Both pairs contain the factor \(3x + k\).
      \[4x^2(3x + k) - 25(3x + k)\]
      \[(3x + k)(2x - 5)(2x + 5)\]
      Take out the leading coefficient of each factor to match the requested form.
      \[12\left(x + \tfrac{k}{3}\right)\left(x - \tfrac{5}{2}\right)\left(x + \tfrac{5}{2}\right)\]
      A squared factor appears only if the first binomial repeats one of the other two. Since \(a < b\), the repeated binomial is the one with the lesser constant, so \(a = -\frac{5}{2}\).
      \[\frac{k}{3} = -\frac{5}{2}\]
      Multiplying by 3 gives \(k = -\frac{15}{2}\), or \(-7.5\).

  - id: eqx-067
    difficulty: easy
    topic: single-product-coefficient
    stem: |-
      When \((x + 9)(x + 4) - 5x\) is simplified, the result is \(x^2 + bx + 36\), where \(b\) is a constant. What is the value of \(b\)?
    answers: ['8']
    check: '(2 + 9)*(2 + 4) - 5*2 == 2^2 + answer*2 + 36'
    rationale: |-
      Multiply each term of the first binomial by each term of the second, and keep the subtracted term at the end.
      \[x^2 + 4x + 9x + 36 - 5x\]
      The constant \(b\) is the coefficient of \(x\), so only the three terms that contain \(x\) to the first power matter. Combine their coefficients.
      \[b = 4 + 9 - 5 = 8\]

  - id: eqx-068
    difficulty: medium
    topic: single-product-coefficient
    stem: |-
      The polynomial \(x^3 - 6x^2\) is subtracted from the product of \(2x - 3\) and \(x^2 + 4x - 5\). After like terms are combined, what is the coefficient of \(x^2\)?
    choices:
      - text: '\(-1\)'
        mistake: |-
          This applies the subtraction to \(x^3\) only and computes \(5 - 6\). The whole polynomial is subtracted, so its \(-6x^2\) becomes \(+6x^2\).
      - text: '\(5\)'
        mistake: |-
          This is the coefficient of \(x^2\) in the product alone. The polynomial being subtracted has a squared term too, and it changes the result.
      - text: '\(11\)'
        correct: true
      - text: '\(14\)'
        mistake: |-
          This counts \(8x^2\) from the product but misses a second squared term. Multiplying \(-3\) by \(x^2\) lowers the coefficient by 3.
    check: 'f(x) = (2*x - 3)*(x^2 + 4*x - 5) - (x^3 - 6*x^2); answer == (f(1) + f(-1))/2 - f(0)'
    rationale: |-
      There is no need to expand everything. In the product, a squared term arises in two ways: \(2x\) times \(4x\), and \(-3\) times \(x^2\).
      \[8x^2 - 3x^2 = 5x^2\]
      Next subtract the squared term of the other polynomial. That term is negative, so subtracting it increases the coefficient.
      \[5x^2 - (-6x^2) = 11x^2\]
      The coefficient of \(x^2\) in the final result is 11.

  - id: eqx-069
    difficulty: medium
    topic: single-product-coefficient
    stem: |-
      \[(nx + 2)(3x - 4) - 5(x - 1)\]
      In the given expression, \(n\) is a constant. If the expression is equivalent to \(3nx^2 + 21x - 3\), what is the value of \(n\)?
    choices:
      - text: '\(-5\)'
        correct: true
      - text: '\(-\frac{15}{4}\)'
        mistake: |-
          This solves \(-4n + 6 = 21\), using only the product of the binomials. The subtracted part contributes \(-5x\), which also affects the coefficient.
      - text: '\(-\frac{5}{2}\)'
        mistake: |-
          This adds \(5x\) and solves \(-4n + 11 = 21\). The factor in front of the last parentheses is \(-5\), so that term is \(-5x\).
      - text: '\(5\)'
        mistake: |-
          This solves \(4n + 1 = 21\), losing a minus sign. Multiplying \(nx\) by \(-4\) gives \(-4nx\), so \(n\) must be negative to reach 21.
    check: '(answer*2 + 2)*(3*2 - 4) - 5*(2 - 1) == 3*answer*2^2 + 21*2 - 3'
    rationale: |-
      The squared terms and the constants agree for any \(n\), so the information is in the \(x\)-terms. The product of the binomials supplies two of them, and the subtracted part supplies one more.
      \[-4nx + 6x - 5x\]
      Equivalent polynomials have the same coefficients, so set the combined coefficient equal to 21 and solve.
      \[-4n + 1 = 21\]
      \[n = -5\]

  - id: eqx-070
    difficulty: medium
    topic: perfect-square-constants
    stem: |-
      For what positive value of \(k\) is \(16x^2 + kxy + 49y^2\) the square of a binomial?
    choices:
      - text: '11'
        mistake: |-
          This adds the square roots 4 and 7. The middle term of a squared binomial comes from multiplying the two terms and then doubling that product.
      - text: '22'
        mistake: |-
          This doubles the sum of 4 and 7. The doubling is right, but it applies to the product of the two terms rather than to their sum.
      - text: '28'
        mistake: |-
          This multiplies \(4x\) by \(7y\) only once. When the binomial is squared, that product appears twice, as both the outer and the inner term.
      - text: '56'
        correct: true
    check: 'answer > 0 and answer^2 == 4*16*49'
    rationale: |-
      The first and last terms of a squared binomial are the squares of its two terms. Here they are the squares of \(4x\) and \(7y\). Because \(k\) is positive, the two terms have the same sign, so square their sum.
      \[(4x + 7y)^2\]
      \[16x^2 + 28xy + 28xy + 49y^2\]
      The two middle terms combine to make \(56xy\), so \(k = 56\).

  - id: eqx-071
    difficulty: hard
    topic: perfect-square-constants
    stem: |-
      \[4x^2 + (k - 10)xy + (k + 11)y^2\]
      For certain values of the constant \(k\), the given expression is equivalent to \((ax + by)^2\), where \(a\) and \(b\) are integers. What is the sum of all such values of \(k\)?
    answers: ['36']
    check: 'isPerfectSquare(k) = (k - 10)^2 == 4*4*(k + 11); answer == sum(filter(-11:200, isPerfectSquare))'
    rationale: |-
      The square expands to \(a^2x^2 + 2abxy + b^2y^2\), so \(a^2 = 4\). Changing both signs in the binomial leaves its square unchanged, so you can take \(a = 2\) and let \(b\) have either sign. Match the other two coefficients.
      \[k - 10 = 4b\]
      \[k + 11 = b^2\]
      Subtract the first equation from the second to eliminate \(k\), and then factor.
      \[b^2 - 4b = 21\]
      \[(b - 7)(b + 3) = 0\]
      If \(b = 7\), then \(k = 38\). If \(b = -3\), then \(k = -2\). Both work, and their sum is 36.

  - id: eqx-072
    difficulty: hard
    topic: perfect-square-constants
    stem: |-
      The trinomial \(px^2 - 180xy + qy^2\), where \(p\) and \(q\) are constants, is 3 times the square of a binomial that has integer coefficients. Which of the following could be the value of \(p\)?
    choices:
      - text: '48'
        mistake: |-
          This is \(3(4^2)\), and 4 divides 60. But the middle term of a square is doubled, so the coefficients multiply to \(-30\), which 4 does not divide.
      - text: '225'
        mistake: |-
          This is \(15^2\), and 15 could be a coefficient of the binomial. The outside factor of 3 multiplies the first term too, which would make \(p\) equal 675.
      - text: '243'
        mistake: |-
          This is \(3(9^2)\), and 9 divides half of 180. The middle term also includes the outside factor of 3, so the coefficients multiply to \(-30\) rather than \(-90\).
      - text: '300'
        correct: true
    check: 'a = sqrt(answer/3); b = -180/(3*2*a); a == round(a) and b == round(b)'
    rationale: |-
      Call the binomial \(ax + by\), where \(a\) and \(b\) are integers, and expand 3 times its square.
      \[3a^2x^2 + 6abxy + 3b^2y^2\]
      Matching the first and middle coefficients gives two conditions.
      \[p = 3a^2\]
      \[ab = -30\]
      So \(p\) must be 3 times the square of a factor of 30. Dividing the choices by 3 gives 16, 75, 81, and 100, and only 100 is the square of a factor of 30. With \(p = 300\), the trinomial is \(3(10x - 3y)^2\).

  - id: eqx-073
    difficulty: easy
    topic: nonmonic-factoring
    stem: |-
      Which product is equivalent to \(3x^2 + 16x + 5\)?
    choices:
      - text: '\((3x + 5)(x + 1)\)'
        mistake: |-
          The first and last terms come out right, but the middle terms are \(3x\) and \(5x\), for a total of \(8x\). The two constants need to be swapped.
      - text: '\((3x + 1)(x + 5)\)'
        correct: true
      - text: '\((3x - 1)(x - 5)\)'
        mistake: |-
          Two negative constants do multiply to positive 5, but they make the middle term \(-16x\). A positive middle term needs both constants to be positive.
      - text: '\((3x + 1)(x + 15)\)'
        mistake: |-
          The numbers 1 and 15 add to 16, but they are the coefficients of the middle terms. Used as the constants, they give a last term of 15.
    check: 'answer == 3*x^2 + 16*x + 5'
    rationale: |-
      The first terms of the factors must multiply to \(3x^2\), so they are \(3x\) and \(x\). The constants must multiply to 5, and both are positive because every term is positive. Place the 5 where it will be multiplied by \(3x\), and check by expanding.
      \[(3x + 1)(x + 5)\]
      \[3x^2 + 15x + x + 5\]
      The middle terms add to \(16x\), as required.

  - id: eqx-074
    difficulty: medium
    topic: nonmonic-factoring
    stem: |-
      The trinomial \(8x^2 - 2x - 15\) is the product of two binomials, each with integer coefficients and a positive coefficient of \(x\). Which expression is the sum of these two binomials?
    choices:
      - text: '\(6x + 2\)'
        correct: true
      - text: '\(6x - 2\)'
        mistake: |-
          This adds \(2x + 3\) and \(4x - 5\). Their product has the right first and last terms, but its middle term is \(2x\) rather than \(-2x\).
      - text: '\(9x + 2\)'
        mistake: |-
          This adds \(8x - 3\) and \(x + 5\), which match only the first and last terms. The middle term of their product is \(37x\).
      - text: '\(2x - 2\)'
        mistake: |-
          This adds \(x - 12\) and \(x + 10\). The numbers \(-12\) and 10 split the middle term; they are the factors’ constants only when the leading coefficient is 1.
    check: 'roots = sort(polynomialRoot(-15, -2, 8)); answer == 4*(x - roots[1]) + 2*(x - roots[2])'
    rationale: |-
      Look for two numbers whose product is \(8(-15) = -120\) and whose sum is \(-2\). They are \(-12\) and 10. Use them to split the middle term, and then factor each pair of terms.
      \[8x^2 - 12x + 10x - 15\]
      \[4x(2x - 3) + 5(2x - 3)\]
      \[(4x + 5)(2x - 3)\]
      Adding the two binomials gives \(6x + 2\).
      Calculator: graph \(y = 8x^2 - 2x - 15\). Its zeros, \(-\frac{5}{4}\) and \(\frac{3}{2}\), correspond to the factors \(4x + 5\) and \(2x - 3\).

  - id: eqx-075
    difficulty: medium
    topic: nonmonic-factoring
    stem: |-
      \[6x^2 + x - 12\]
      \[10x^2 + 11x - 6\]
      Each of the given trinomials can be written as the product of \(x + k\) and another binomial, where \(k\) is the same constant for both. What is the value of \(k\)?
    answers: ['3/2']
    check: 'root = -answer; 6*root^2 + root == 12 and 10*root^2 + 11*root == 6'
    rationale: |-
      Factor each trinomial by splitting its middle term. For the first, use 9 and \(-8\), which multiply to \(6(-12)\). For the second, use 15 and \(-4\), which multiply to \(10(-6)\).
      \[(2x + 3)(3x - 4)\]
      \[(2x + 3)(5x - 2)\]
      The shared factor is \(2x + 3\). To match the form \(x + k\), take out its 2, which then multiplies the other binomial.
      \[2x + 3 = 2\left(x + \tfrac{3}{2}\right)\]
      So \(k = \frac{3}{2}\), or 1.5.
      Calculator: graph both trinomials. They share the zero \(-1.5\), so they share the factor \(x + 1.5\).
