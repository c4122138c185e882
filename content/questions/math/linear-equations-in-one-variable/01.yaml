subskill: Linear equations in one variable
questions:
  - id: le1-001
    difficulty: easy
    topic: two-step-equation
    stem: |-
      \[6x + 18 = 72\]
      What value of \(x\) is the solution to the given equation?
    choices:
      - text: '\(-6\)'
        mistake: |-
          This divides \(6x\) and 72 by 6 but leaves 18 alone, giving \(x + 18 = 12\). Dividing an equation means dividing every one of its terms.
      - text: '9'
        correct: true
      - text: '15'
        mistake: |-
          This adds 18 to 72, giving \(6x = 90\). The 18 is already being added on the left, so it takes subtraction to undo it.
      - text: '54'
        mistake: |-
          Subtracting 18 from 72 is the right start, but 54 is the value of \(6x\). You still need to divide both sides by 6.
    check: '6*answer + 18 == 72'
    rationale: |-
      The left side multiplies \(x\) by 6 and then adds 18. Undo those steps in reverse order, starting by subtracting 18 from both sides.
      \[6x = 54\]
      Now divide both sides by 6 to leave the variable by itself.
      \[x = 9\]
      Substituting is a quick way to be sure: six nines make 54, and 18 more makes 72.

  - id: le1-002
    difficulty: easy
    topic: two-step-equation
    stem: |-
      For what value of \(n\) is the expression \(8n - 33\) equal to 23?
    answers: ['7']
    check: '8*answer - 33 == 23'
    rationale: |-
      The words “equal to” tell you to write an equation with the expression on one side and 23 on the other.
      \[8n - 33 = 23\]
      Since 33 is being subtracted, add 33 to both sides to remove it.
      \[8n = 56\]
      The variable is still multiplied by 8, so finish by dividing both sides by 8.
      \[n = 7\]

  - id: le1-003
    difficulty: easy
    topic: two-step-equation
    stem: |-
      If \(35 = 14 - 3w\), what is the value of \(w\)?
    choices:
      - text: '\(-7\)'
        correct: true
      - text: '7'
        mistake: |-
          This divides 21 by 3 and loses the minus sign. After 14 is subtracted, the term that remains is \(-3w\), so divide by \(-3\).
      - text: '21'
        mistake: |-
          This stops after subtracting 14 from both sides. The number 21 is the value of the whole term \(-3w\), not of \(w\) by itself.
      - text: '24'
        mistake: |-
          This adds 3 to both sides of \(21 = -3w\). The \(-3\) multiplies the variable, so it has to be undone by division instead.
    check: '35 == 14 - 3*answer'
    rationale: |-
      It doesn’t matter that the variable is on the right. Subtract 14 from both sides, keeping the minus sign attached to the term that follows it.
      \[21 = -3w\]
      Then divide both sides by \(-3\). A positive number divided by a negative number is negative.
      \[w = -7\]
      That sign makes sense: to get from 14 up to 35 by subtracting, you must subtract a negative amount.

  - id: le1-004
    difficulty: medium
    topic: no-solution-constant
    stem: |-
      \[3(kx - 4) + 6x = 24x + 5\]
      In the given equation, \(k\) is a constant. If the equation has no solution, what is the value of \(k\)?
    choices:
      - text: '6'
        correct: true
      - text: '8'
        mistake: |-
          This solves \(3k = 24\), overlooking the \(6x\) outside the parentheses. Every \(x\)-term on the left counts toward that side’s coefficient of \(x\).
      - text: '10'
        mistake: |-
          This moves \(6x\) to the right side without changing its sign, giving \(3k = 30\). Subtracting \(6x\) from both sides leaves \(18x\) on the right.
      - text: '18'
        mistake: |-
          This solves \(k + 6 = 24\), leaving out the 3 in front of the parentheses. Distributing that 3 turns the term \(kx\) into \(3kx\).
    check: 'getDifference(x) = 3*(answer*x - 4) + 6*x - (24*x + 5); getDifference(0) == getDifference(1) and getDifference(0) != 0'
    rationale: |-
      A linear equation has no solution when its two sides have the same coefficient of \(x\) but different constant terms. Distribute and collect the \(x\)-terms so that you can compare the sides.
      \[(3k + 6)x - 12 = 24x + 5\]
      The constant terms already differ, so set the coefficients equal.
      \[3k + 6 = 24\]
      \[k = 6\]
      With this value, the \(x\)-terms cancel and leave \(-12 = 5\), which is never true.

  - id: le1-005
    difficulty: hard
    topic: no-solution-constant
    stem: |-
      \[k(kx + 3) - 2kx = 6(4x + 3)\]
      There is no value of \(x\) that satisfies the given equation, where \(k\) is a constant. What is the value of \(k\)?
    answers: ['-4']
    check: 'getDifference(x) = answer*(answer*x + 3) - 2*answer*x - 6*(4*x + 3); getDifference(0) == getDifference(1) and getDifference(0) != 0'
    rationale: |-
      For there to be no solution, the coefficients of \(x\) must match while the constant terms do not. Distribute and group the \(x\)-terms.
      \[(k^2 - 2k)x + 3k = 24x + 18\]
      Setting the coefficients equal gives a quadratic equation that factors.
      \[k^2 - 2k - 24 = 0\]
      \[(k - 6)(k + 4) = 0\]
      Now test each candidate in the constant terms. If \(k = 6\), both sides become \(24x + 18\), so every number is a solution. If \(k = -4\), the equation becomes
      \[24x - 12 = 24x + 18\]
      This is never true, so \(k = -4\).

  - id: le1-006
    difficulty: hard
    topic: no-solution-constant
    stem: |-
      \[a(4x - 3) = 6(bx - 9)\]
      In the given equation, \(a\) and \(b\) are positive integer constants and \(a \le 20\). The equation has no solution. What is the greatest possible value of \(b\)?
    choices:
      - text: '10'
        correct: true
      - text: '12'
        mistake: |-
          With \(a = 18\) and \(b = 12\), the coefficients of \(x\) match, but so do the constant terms. That equation has infinitely many solutions rather than none.
      - text: '13'
        mistake: |-
          This takes two-thirds of 20 and rounds down. Matching the coefficients with \(b = 13\) would require \(a = 19.5\), which is not an integer.
      - text: '30'
        mistake: |-
          This reverses the relationship \(4a = 6b\), taking \(b\) to be 1.5 times \(a\) and using \(a = 20\). In fact \(b\) is the smaller constant.
    check: 'a = 1:20; b = 4*a/6; answer == max(b .* (mod(4*a, 6) == 0) .* (-3*a != 6*(-9)))'
    rationale: |-
      Distribute so that the two sides can be compared term by term.
      \[4ax - 3a = 6bx - 54\]
      Having no solution requires two things. First, the coefficients of \(x\) are equal, so \(4a = 6b\).
      \[b = \frac{2}{3}a\]
      Second, the constant terms are different, so \(-3a \ne -54\).
      \[a \ne 18\]
      For \(b\) to be an integer, \(a\) must be a multiple of 3. The greatest multiple of 3 up to 20 is 18, which has been ruled out, so use the next one down, 15.
      \[b = \frac{2}{3}(15) = 10\]

  - id: le1-007
    difficulty: easy
    topic: fee-plus-rate-equation
    context: true
    stem: |-
      For a service call, a plumber charges a fixed fee of $85 plus $60 for each hour of work. The total charge for a service call that required \(h\) hours of work was $265. Which equation represents this situation?
    choices:
      - text: '\(85h + 60 = 265\)'
        mistake: |-
          This swaps the two charges, billing $85 for each hour and $60 once. The amount that repeats every hour is the one to multiply by \(h\).
      - text: '\(60h - 85 = 265\)'
        mistake: |-
          Subtracting 85 treats the fixed fee as a discount. The customer pays that fee on top of the hourly charges, so it must be added.
      - text: '\(60h + 85 = 265\)'
        correct: true
      - text: '\((60 + 85)h = 265\)'
        mistake: |-
          This multiplies both amounts by the number of hours, so the customer would pay the $85 fee every hour instead of once for the call.
    check: 'satisfies({h: (265 - 85)/60})'
    rationale: |-
      Separate the charge that repeats from the charge that is paid once. Each hour costs $60, so \(h\) hours of work cost \(60h\) dollars. The $85 fee is the same however long the job takes, so it is added just one time. Together, the two parts make the total.
      \[60h + 85 = 265\]

  - id: le1-008
    difficulty: easy
    topic: fee-plus-rate-equation
    context: true
    figure:
      kind: table
      title: Prices for School Groups
      columns: [Item, Price]
      rows: [['Booking fee, per group', '$45'], ['Ticket, per student', '$7'], ['Puppet kit, per student', '$4']]
    stem: |-
      The table shows the prices at a puppet theater. A school group paid $309 in all for the booking fee and for one ticket and one puppet kit for each student. Which equation can be used to find the number of students, \(s\), in the group?
    choices:
      - text: '\(49 + 7s = 309\)'
        mistake: |-
          This adds the price of a single puppet kit to the booking fee. Every student received a kit, so the $4 must be multiplied by \(s\).
      - text: '\(11 + 45s = 309\)'
        mistake: |-
          This charges the booking fee for every student and the ticket and kit only once. The table lists those charges the other way around.
      - text: '\(45 + 28s = 309\)'
        mistake: |-
          This multiplies the ticket price by the kit price. One ticket and one kit together cost the sum of their prices, which is $11.
      - text: '\(45 + 11s = 309\)'
        correct: true
    check: 'satisfies({s: (309 - 45)/(7 + 4)})'
    rationale: |-
      The table marks two prices as “per student.” One ticket and one kit cost \(7 + 4 = 11\) dollars, so the cost for \(s\) students is \(11s\) dollars. The booking fee is “per group,” which means that it is paid only once. Add the fee to the students’ cost and set the sum equal to the amount paid.
      \[45 + 11s = 309\]

  - id: le1-009
    difficulty: medium
    topic: fee-plus-rate-equation
    context: true
    stem: |-
      A fencing club’s season membership costs $120 and includes a member’s first 4 lessons. Each additional lesson costs $18. Last season, Ines took a total of \(n\) lessons, where \(n > 4\), and paid $318 for her membership and lessons. Which equation represents this situation?
    choices:
      - text: '\(120 + 18n = 318\)'
        mistake: |-
          This charges $18 for every lesson Ines took. Her first 4 lessons came with the membership, so they would be paid for twice.
      - text: '\(120 + 18(n - 4) = 318\)'
        correct: true
      - text: '\(120 + 18(n + 4) = 318\)'
        mistake: |-
          The total \(n\) already counts the 4 included lessons. They need to be taken away from \(n\), not added, to find how many lessons cost extra.
      - text: '\(120(4) + 18(n - 4) = 318\)'
        mistake: |-
          This counts the additional lessons correctly but charges $120 for each of the first 4. A single payment of $120 covers all of those lessons.
    check: 'satisfies({n: 4 + (318 - 120)/18})'
    rationale: |-
      Check what the variable counts: \(n\) is all of the lessons, including the 4 that come with the membership. Only the other \(n - 4\) lessons cost $18 each, for a charge of \(18(n - 4)\) dollars. Adding the membership, which is paid once, gives the total.
      \[120 + 18(n - 4) = 318\]
      To test a model like this, try an easy input. With exactly 4 lessons, the left side is 120, just as it should be.

  - id: le1-010
    difficulty: hard
    topic: identity-two-constants
    stem: |-
      \[a(3x - 2) - b(x - 4) = \frac{x + 26}{2}\]
      In the given equation, \(a\) and \(b\) are constants. The equation has infinitely many solutions. What is the value of \(a + b\)?
    answers: ['11/2']
    check: 'constants = lusolve([[3*0 - 2, -(0 - 4)], [3*1 - 2, -(1 - 4)]], [(0 + 26)/2, (1 + 26)/2]); answer == sum(constants)'
    rationale: |-
      Infinitely many solutions means that the two sides are the same expression. The right side is \(\frac{1}{2}x + 13\). Distribute on the left, then match the coefficients of \(x\) and the constant terms.
      \[3a - b = \frac{1}{2}\]
      \[-2a + 4b = 13\]
      Neither equation gives a constant on its own, so treat them as a system. Multiply the first by 4 and add it to the second to eliminate \(b\).
      \[10a = 15\]
      So \(a = 1.5\), and the first equation then gives \(b = 4\).
      \[a + b = 5.5\]
      You can enter either 5.5 or 11/2.

  - id: le1-011
    difficulty: hard
    topic: identity-two-constants
    stem: |-
      \[\frac{ax + 12}{b} = \frac{3x + a}{25}\]
      The given equation is true for all values of \(x\), where \(a\) and \(b\) are positive constants. What is the value of \(a + b\)?
    choices:
      - text: '28'
        mistake: |-
          Taking \(a = 3\) and \(b = 25\) makes the \(x\)-terms agree, but the constant terms become \(\frac{12}{25}\) and \(\frac{3}{25}\). Equal fractions need not have equal denominators.
      - text: '37'
        mistake: |-
          Taking \(a = 12\) and \(b = 25\) makes the constant terms agree, but the numerators then contain \(12x\) and \(3x\), so the sides are different expressions.
      - text: '56'
        correct: true
      - text: '300'
        mistake: |-
          Matching the constant terms shows that the product \(ab\) is 300. To get the sum, you must also match the \(x\)-terms and find each constant.
    check: 'a = sqrt(12*25*3/25); b = 25*a/3; (a*7 + 12)/b == (3*7 + a)/25 and answer == a + b'
    rationale: |-
      The denominators don’t have to be equal, so clear them before comparing terms. Multiply both sides by \(25b\).
      \[25ax + 300 = 3bx + ab\]
      An equation that is true for all \(x\) has matching coefficients and matching constant terms.
      \[25a = 3b\]
      \[ab = 300\]
      The first condition gives \(b = \frac{25}{3}a\). Substitute that into the second.
      \[\frac{25}{3}a^2 = 300\]
      \[a^2 = 36\]
      Because the constants are positive, \(a = 6\) and \(b = 50\). Their sum is 56.

  - id: le1-012
    difficulty: hard
    topic: identity-two-constants
    stem: |-
      \[\frac{ax - 6}{2} - \frac{x - a}{3} = b(x - 1)\]
      For certain values of the constants \(a\) and \(b\), at least two different values of \(x\) satisfy the given equation. What is the value of \(\frac{a}{b}\)?
    choices:
      - text: '\(\frac{2}{5}\)'
        mistake: |-
          This multiplies only the left side by 6, which leads to \(a = 4\) and \(b = 10\). Clearing the fractions also turns the right side into \(6b(x - 1)\).
      - text: '\(\frac{5}{12}\)'
        mistake: |-
          This uses the correct constants, \(a = 4\) and \(b = \frac{5}{3}\), but divides them in the wrong order. It is the value of \(\frac{b}{a}\).
      - text: '\(\frac{60}{29}\)'
        mistake: |-
          This expands \(-2(x - a)\) as \(-2x - 2a\), leading to \(a = 20\) and \(b = \frac{29}{3}\). The subtraction changes the sign of both terms in that numerator.
      - text: '\(\frac{12}{5}\)'
        correct: true
    check: 'constants = flatten(lusolve([[0/2 + 1/3, -(0 - 1)], [2/2 + 1/3, -(2 - 1)]], [6/2 + 0/3, 6/2 + 2/3])); answer == constants[1]/constants[2]'
    rationale: |-
      A linear equation has zero, one, or infinitely many solutions. If it has at least two, it has infinitely many, so its sides must match term by term. Multiply both sides by 6 to clear the fractions.
      \[3ax - 18 - 2x + 2a = 6bx - 6b\]
      Match the coefficients of \(x\), then the constant terms.
      \[3a - 2 = 6b\]
      \[2a - 18 = -6b\]
      Adding these equations eliminates \(b\) and leaves \(5a - 20 = 0\), so \(a = 4\). Then \(6b = 10\), so \(b = \frac{5}{3}\).
      \[\frac{a}{b} = 4 \cdot \frac{3}{5} = \frac{12}{5}\]

  - id: le1-013
    difficulty: easy
    topic: scaled-expression-value
    stem: |-
      If \(3x + 4 = 11\), what is the value of \(9x + 12\)?
    choices:
      - text: '\(\frac{7}{3}\)'
        mistake: |-
          This is the value of \(x\) that solves the equation. The question asks for the value of \(9x + 12\), so there is another step to take.
      - text: '14'
        mistake: |-
          This adds 3 to 11. The new expression is 3 times the original one, so its value comes from multiplying 11 by 3.
      - text: '21'
        mistake: |-
          Since \(3x = 7\), it is true that \(9x = 21\). That is only the first term of the expression, and the 12 still has to be added.
      - text: '33'
        correct: true
    check: 'x = (11 - 4)/3; answer == 9*x + 12'
    rationale: |-
      Before solving for \(x\), compare the two expressions. Each term of \(9x + 12\) is 3 times the matching term of \(3x + 4\), so multiply both sides of the equation by 3.
      \[3(3x + 4) = 3(11)\]
      \[9x + 12 = 33\]
      When a question asks for an expression instead of the variable, looking for a multiple like this often saves you from working with fractions.

  - id: le1-014
    difficulty: easy
    topic: scaled-expression-value
    stem: |-
      \[4(3p - 5) = 68\]
      Based on the given equation, what is the value of \(3p - 5\)?
    answers: ['17']
    check: 'p = (68 + 4*5)/(4*3); answer == 3*p - 5'
    rationale: |-
      The expression you are asked about is already sitting inside the parentheses, so treat it as a single quantity. The equation says that 4 times this quantity is 68. Divide both sides by 4.
      \[3p - 5 = 17\]
      That is the answer. There is no need to distribute or to find the value of \(p\) itself.

  - id: le1-015
    difficulty: medium
    topic: scaled-expression-value
    stem: |-
      The value of \(6t - 15\) is 12. What is the value of \(10 - 4t\)?
    choices:
      - text: '\(-18\)'
        mistake: |-
          This multiplies 12 by \(-\frac{3}{2}\), the reciprocal of the factor you need. Turning \(6t\) into \(-4t\) takes a factor of \(-\frac{2}{3}\).
      - text: '\(-8\)'
        correct: true
      - text: '4'
        mistake: |-
          Dividing the equation by 3 shows that \(2t - 5\) is 4. That is a useful first step, but \(10 - 4t\) is \(-2\) times that expression.
      - text: '8'
        mistake: |-
          This is the value of \(4t - 10\). The question subtracts in the opposite order, and reversing a subtraction changes the sign of the result.
    check: 't = (12 + 15)/6; answer == 10 - 4*t'
    rationale: |-
      Both expressions are multiples of \(2t - 5\). Start with \(6t - 15 = 12\) and divide both sides by 3 to find the value of that shared factor.
      \[2t - 5 = 4\]
      The expression you need has a negative \(t\)-term and a positive constant, so multiply both sides by \(-2\).
      \[10 - 4t = -8\]
      You can confirm this the longer way: the equation gives \(t = 4.5\), and 10 minus 18 is \(-8\).

  - id: le1-016
    difficulty: medium
    topic: repeated-binomial-fractions
    stem: |-
      \[\frac{x + 4}{2} - \frac{x + 4}{5} = 9\]
      If \(x\) is the solution to the given equation, what is the value of \(2x + 8\)?
    choices:
      - text: '26'
        mistake: |-
          This is the solution \(x\) itself. It still has to be doubled and increased by 8 to give the expression that the question asks about.
      - text: '30'
        mistake: |-
          This is the value of the repeated numerator, \(x + 4\). The expression \(2x + 8\) is twice that numerator, so its value is twice as large.
      - text: '38'
        mistake: |-
          This adds 8 to the value of \(x + 4\), as though 30 were the value of \(2x\). In fact \(x = 26\), so \(2x\) is 52.
      - text: '60'
        correct: true
    check: 'x = (answer - 8)/2; (x + 4)/2 - (x + 4)/5 == 9'
    rationale: |-
      The same numerator appears twice, so keep it together instead of distributing. Multiply both sides by 10 to clear the fractions.
      \[5(x + 4) - 2(x + 4) = 90\]
      Five of a quantity minus two of it leaves three of it.
      \[3(x + 4) = 90\]
      \[x + 4 = 30\]
      The expression \(2x + 8\) is exactly twice \(x + 4\), so its value is 60.
      Calculator: enter the equation to get \(x = 26\), then evaluate \(2(26) + 8\).

  - id: le1-017
    difficulty: hard
    topic: repeated-binomial-fractions
    stem: |-
      \[\frac{2x - 5}{3} - \frac{5 - 2x}{4} = \frac{6x - 15}{8} + k\]
      In the given equation, \(k\) is a positive constant. Which expression represents the value of \(10 - 4x\) in terms of \(k\)?
    choices:
      - text: '\(-\frac{48k}{5}\)'
        correct: true
      - text: '\(-\frac{48k}{11}\)'
        mistake: |-
          This treats the numerator \(6x - 15\) as one copy of \(2x - 5\), giving \(8 + 6 - 3 = 11\) copies after clearing fractions. That numerator is three copies.
      - text: '\(\frac{48k}{7}\)'
        mistake: |-
          This treats \(5 - 2x\) as equal to \(2x - 5\), giving \(8 - 6 - 9 = -7\) copies after clearing fractions. The two binomials are opposites, so that subtraction becomes addition.
      - text: '\(\frac{48k}{5}\)'
        mistake: |-
          This doubles the value of \(2x - 5\), which gives \(4x - 10\). The expression in the question is the opposite of that, so the factor is \(-2\).
    check: 'solution = (10 - answer)/4; (2*solution - 5)/3 - (5 - 2*solution)/4 == (6*solution - 15)/8 + k'
    rationale: |-
      Every numerator is a multiple of one binomial. Let \(u = 2x - 5\). Then \(5 - 2x\) is \(-u\) and \(6x - 15\) is \(3u\), and subtracting the negative term turns into addition.
      \[\frac{u}{3} + \frac{u}{4} = \frac{3u}{8} + k\]
      Multiply both sides by 24 to clear the fractions, then collect the \(u\)-terms.
      \[8u + 6u = 9u + 24k\]
      \[u = \frac{24k}{5}\]
      The expression you need is a multiple of the same binomial, so there is no need to find \(x\).
      \[10 - 4x = -2u = -\frac{48k}{5}\]

  - id: le1-018
    difficulty: hard
    topic: repeated-binomial-fractions
    stem: |-
      \[\frac{4x - 6}{a} - \frac{6x - 9}{b} = 6a - 4b\]
      The constants \(a\) and \(b\) in the given equation are such that \(ab = 7\) and \(3a \ne 2b\). What is the value of \(10x - 15\)?
    answers: ['-70']
    check: 'x = (answer + 15)/10; getDifference(a, b) = (4*x - 6)/a - (6*x - 9)/b - (6*a - 4*b); abs(getDifference(1, 7)) < 1e-9 and abs(getDifference(2, 7/2)) < 1e-9'
    rationale: |-
      The numerators are 2 times and 3 times the same binomial, so let \(u = 2x - 3\).
      \[\frac{2u}{a} - \frac{3u}{b} = 6a - 4b\]
      Combine the fractions over the common denominator \(ab\), and factor the right side to reveal the same difference.
      \[\frac{u(2b - 3a)}{ab} = -2(2b - 3a)\]
      Because \(3a \ne 2b\), that difference is not zero, and you can divide both sides by it.
      \[u = -2ab = -14\]
      Finally, \(10x - 15\) is \(5u\), which is \(-70\).
      Calculator: any allowed pair works, so enter the equation with \(a = 1\) and \(b = 7\) to get \(x = -5.5\), then evaluate \(10x - 15\).

  - id: le1-019
    difficulty: easy
    topic: variables-both-sides
    stem: |-
      \[5(x - 2) = 3x + 14\]
      What is the solution to the given equation?
    choices:
      - text: '2'
        mistake: |-
          This subtracts 10 from 14, giving \(2x = 4\). The left side contains \(-10\), so you must add 10 to both sides to remove it.
      - text: '3'
        mistake: |-
          This adds \(3x\) to \(5x\), giving \(8x = 24\). Removing \(3x\) from the right side means subtracting it from the left side as well.
      - text: '8'
        mistake: |-
          This multiplies only \(x\) by 5, giving \(5x - 2 = 3x + 14\). The 5 multiplies both terms in the parentheses, so the constant becomes \(-10\).
      - text: '12'
        correct: true
    check: '5*(answer - 2) == 3*answer + 14'
    rationale: |-
      First remove the parentheses by multiplying both terms inside them by 5.
      \[5x - 10 = 3x + 14\]
      Gather the variable on one side and the numbers on the other: subtract \(3x\) from both sides, and add 10 to both sides.
      \[2x = 24\]
      Dividing by 2 gives \(x = 12\). With that value, each side of the original equation equals 50.

  - id: le1-020
    difficulty: medium
    topic: variables-both-sides
    stem: |-
      What value of \(m\) satisfies the equation \(7 - 2(3m - 4) = 4(m + 5)\)?
    answers: ['-1/2']
    check: '7 - 2*(3*answer - 4) == 4*(answer + 5)'
    rationale: |-
      Multiplication comes before subtraction, so don’t begin by taking 2 from 7. Distribute \(-2\) on the left, where it turns \(-4\) into positive 8, and distribute 4 on the right.
      \[7 - 6m + 8 = 4m + 20\]
      Add \(6m\) to both sides and subtract 20 from both sides to separate the variable from the numbers.
      \[-5 = 10m\]
      \[m = -\frac{1}{2}\]
      Calculator: enter the equation as it is written to get \(-0.5\).

  - id: le1-021
    difficulty: medium
    topic: variables-both-sides
    stem: |-
      The expressions \(0.4(t - 15)\) and \(0.6(t + 5) - 1\) have the same value. What is the value of \(t\)?
    choices:
      - text: '\(-40\)'
        correct: true
      - text: '8'
        mistake: |-
          This combines \(0.4t\) and \(0.6t\) by adding them, giving \(t = 8\). They are on opposite sides, so one must be subtracted from the other.
      - text: '20'
        mistake: |-
          This moves \(-6\) to the other side without changing its sign, giving \(-0.2t = -4\). Adding 6 to both sides makes the right side 8.
      - text: '40'
        mistake: |-
          This takes \(0.4t - 0.6t\) to be \(0.2t\). Subtracting the larger coefficient from the smaller one gives \(-0.2t\), so the solution is negative.
    check: '0.4*(answer - 15) == 0.6*(answer + 5) - 1'
    rationale: |-
      Set the two expressions equal and distribute. On the right, 0.6 times 5 is 3, and subtracting 1 leaves 2.
      \[0.4t - 6 = 0.6t + 2\]
      Subtract \(0.6t\) from both sides and add 6 to both sides so that the variable appears only once.
      \[-0.2t = 8\]
      Dividing by \(-0.2\) gives \(t = -40\). Both expressions then equal \(-22\).
      Calculator: enter the two expressions with an equals sign between them, and read the solution.

  - id: le1-022
    difficulty: hard
    topic: mixture-replacement
    context: true
    stem: |-
      A bioreactor contains 240 liters of a well-mixed culture with 6 grams of algae per liter. A technician drains some of this culture and replaces it with an equal volume of a culture with 2 grams of algae per liter. The technician then adds water, increasing the volume in the bioreactor by 25%. The resulting concentration of algae is 40% less than the original concentration. If no algae grew during this process, how many liters of culture were drained?
    choices:
      - text: '45'
        mistake: |-
          This subtracts the algae in the replacement culture too, giving \(1{,}440 - 8x = 1{,}080\). The replacement puts 2 grams per liter back into the bioreactor.
      - text: '60'
        mistake: |-
          This solves \(1{,}440 - 6x = 1{,}080\), which treats the replacement as plain water. Each liter of the replacement culture brings 2 grams of algae with it.
      - text: '90'
        correct: true
      - text: '144'
        mistake: |-
          This multiplies the final concentration by 240 liters, giving \(1{,}440 - 4x = 864\). After the water is added, the algae are spread through 300 liters.
    check: '(6*(240 - answer) + 2*answer)/(240*1.25) == 6*(1 - 0.40)'
    rationale: |-
      Track grams of algae, since adding water changes the volume but not the grams. At the end there are \(1.25(240) = 300\) liters at \(0.6(6) = 3.6\) grams per liter, which is 1,080 grams.
      If \(x\) liters are drained, then \(240 - x\) liters of the original culture stay and \(x\) liters of the weaker culture come in. Together they supply all of those grams.
      \[6(240 - x) + 2x = 1{,}080\]
      \[1{,}440 - 4x = 1{,}080\]
      \[x = 90\]

  - id: le1-023
    difficulty: hard
    topic: mixture-replacement
    context: true
    stem: |-
      A vat at a cider press held a uniform blend that was 20% pear juice and 80% apple juice by volume. A worker removed 15 gallons of this blend and replaced them with 15 gallons of a blend in which the ratio of pear juice to apple juice was 3 to 1. The ratio of pear juice to apple juice in the vat was then 7 to 13. How many gallons of apple juice were in the vat before any of the blend was removed?
    answers: ['44']
    check: 'volume = answer/0.8; (0.2*(volume - 15) + 15*3/4)/(0.8*(volume - 15) + 15/4) == 7/13'
    rationale: |-
      The ratios compare one juice with the other, so first turn them into parts of the whole. The replacement is \(\frac{3}{4}\), or 75%, pear juice, and the final blend is \(\frac{7}{20}\), or 35%, pear juice.
      Let \(v\) be the number of gallons in the vat, which is the same before and after. The pear juice that stayed plus the pear juice added equals the final amount.
      \[0.2(v - 15) + 0.75(15) = 0.35v\]
      \[8.25 = 0.15v\]
      \[v = 55\]
      The question asks only for the apple juice, which was 80% of the original blend.
      \[0.8(55) = 44\]

  - id: le1-024
    difficulty: hard
    topic: mixture-replacement
    context: true
    stem: |-
      A tank at a dairy goat farm holds 180 kilograms of well-mixed milk that is 5% butterfat by mass. A farmer will remove some of this milk and replace it with an equal mass of milk that is \(p\%\) butterfat, where \(0 < p < 3\), so that the resulting mixture is 3% butterfat. Which expression represents the mass, in kilograms, of the original milk that will remain in the tank?
    choices:
      - text: '\(\frac{360}{5 - p}\)'
        mistake: |-
          This is the mass of milk that the farmer removes and replaces. The original milk that remains is 180 kilograms minus this amount.
      - text: '\(\frac{540 - 180p}{5 + p}\)'
        mistake: |-
          This expands \(p(180 - r)\) as \(180p + pr\), where \(r\) is the mass that remains. Keeping the minus sign makes the coefficient of \(r\) equal to \(5 - p\).
      - text: '\(\frac{540 - 180p}{5 - p}\)'
        correct: true
      - text: '\(\frac{540 - 180p}{5}\)'
        mistake: |-
          This applies the replacement milk’s percentage to all 180 kilograms. The replacement makes up only the part of the tank’s contents that was removed.
    check: 'remainingMass = valueAt({p: 1.5}); 0.05*remainingMass + 0.015*(180 - remainingMass) == 0.03*180'
    rationale: |-
      Let \(r\) be the kilograms of original milk that remain, so \(180 - r\) kilograms are replacement milk. The butterfat in these two parts adds up to 3% of 180 kilograms. Multiplying that equation by 100 lets you use the percentages as they are.
      \[5r + p(180 - r) = 3(180)\]
      Distribute, and keep only the terms that contain \(r\) on the left.
      \[5r - pr = 540 - 180p\]
      Factor out \(r\) and divide by what multiplies it.
      \[r = \frac{540 - 180p}{5 - p}\]
      As a test, \(p = 1\) gives 90 kilograms, and equal masses of 5% and 1% milk do average 3%.

  - id: le1-025
    difficulty: easy
    topic: depletion-time
    context: true
    stem: |-
      A town has 630 new streetlights in storage. Each week, a crew takes 35 of them from storage to replace old streetlights. If no streetlights are added to storage, after how many weeks will 210 of the new streetlights remain in storage?
    choices:
      - text: '6'
        mistake: |-
          This divides 210 by 35, which finds how long the crew takes to use 210 streetlights. The question says that 210 are left, not used.
      - text: '12'
        correct: true
      - text: '18'
        mistake: |-
          This divides 630 by 35, which finds when storage will be completely empty. The supply drops to 210 streetlights several weeks before that happens.
      - text: '24'
        mistake: |-
          This adds 630 and 210 before dividing by 35. The number of streetlights used is the difference between the starting amount and the amount left.
    check: '630 - 35*answer == 210'
    rationale: |-
      After \(w\) weeks, the crew has taken \(35w\) streetlights from the original 630. Set the number left equal to 210.
      \[630 - 35w = 210\]
      The difference between 630 and 210 is the number that the crew must take from storage.
      \[35w = 420\]
      Divide by the 35 taken each week to find how many weeks that requires.
      \[w = 12\]
