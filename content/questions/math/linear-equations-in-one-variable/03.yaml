subskill: Linear equations in one variable
questions:
  - id: le1-051
    difficulty: easy
    topic: interpret-equation-term
    context: true
    stem: |-
      \[8t + 310 = 1{,}030\]
      At a matinee, a cinema sold \(t\) tickets, all at the same price, and also sold $310 worth of snacks. The given equation represents the total amount, in dollars, that the cinema collected. What is the best interpretation of \(8t\) in this context?
    choices:
      - text: 'The price, in dollars, of each ticket to the matinee'
        mistake: |-
          The price of one ticket is the 8 by itself. Multiplying that price by \(t\) gives the money paid for all of the tickets together.
      - text: 'The amount, in dollars, collected from ticket sales'
        correct: true
      - text: 'The number of tickets that were sold for the matinee'
        mistake: |-
          The number of tickets is \(t\) alone. The term \(8t\) is added to an amount of money, so it must be measured in dollars as well.
      - text: 'The amount, in dollars, collected from all sales'
        mistake: |-
          All sales together came to $1,030, which is the entire left side of the equation. The term \(8t\) leaves out the $310 from snacks.
    rationale: |-
      The equation adds two amounts of money to reach a total of $1,030. The 310 is the money from snacks, so the other term must be the money from tickets.
      The units confirm this: a price of 8 dollars per ticket, multiplied by \(t\) tickets, gives \(8t\) dollars collected from ticket sales.

  - id: le1-052
    difficulty: medium
    topic: interpret-equation-term
    context: true
    stem: |-
      \[70 + 120t + 300(8 - t) = 1{,}930\]
      A potter heated a kiln from 70°F to 1,930°F in two stages that lasted 8 hours in all. The temperature rose at a constant rate during each stage, and the first stage lasted \(t\) hours. The given equation describes this process. Which of the following does \(300(8 - t)\) represent?
    choices:
      - text: 'The kiln’s temperature, in °F, at the end of the second stage'
        mistake: |-
          The second stage ended at 1,930°F. Reaching that number takes the starting temperature and the rises from both stages, and this term is just one of those parts.
      - text: 'The rise in temperature, in °F, during the whole first stage'
        mistake: |-
          The first stage lasted \(t\) hours, so its rise is \(120t\). The factor \(8 - t\) counts the hours that were left after that stage ended.
      - text: 'The rise in temperature, in °F, during each hour of the second stage'
        mistake: |-
          The rise in each hour is the rate, 300, by itself. Multiplying the rate by the number of hours gives the rise over the entire stage.
      - text: 'The rise in temperature, in °F, during the whole second stage'
        correct: true
    rationale: |-
      Interpret each factor before the product. The two stages lasted 8 hours and the first took \(t\) hours, so \(8 - t\) is the length of the second stage. The 300 that multiplies it is that stage’s rate, in degrees per hour.
      A rate multiplied by a time gives a change, so the product is the number of degrees by which the temperature rose during the whole second stage.

  - id: le1-053
    difficulty: medium
    topic: interpret-equation-term
    context: true
    stem: |-
      \[0.2x + 0.45(6) = 0.3(x + 6)\]
      A cook combines \(x\) cups of a mild salad dressing that is 20% vinegar by volume with 6 cups of a sharp dressing that is 45% vinegar by volume. The cook uses the given equation to find \(x\). In this equation, what is the meaning of \(0.3(x + 6)\)?
    choices:
      - text: 'The number of cups of vinegar in the combined dressing'
        correct: true
      - text: 'The number of cups of the combined dressing that are made'
        mistake: |-
          The volume of the combined dressing is \(x + 6\) cups. Multiplying by 0.3 takes just 30% of that volume, the part that is vinegar.
      - text: 'The fraction of the combined dressing that is vinegar'
        mistake: |-
          That fraction is the 0.3 alone. Once it is multiplied by the total number of cups, the result is a volume rather than a fraction.
      - text: 'The number of cups of mild dressing in the combined dressing'
        mistake: |-
          The cook uses \(x\) cups of mild dressing. The decimals in the equation are the shares that are vinegar, not the shares that come from each dressing.
    rationale: |-
      Start with the left side. The term \(0.2x\) is the number of cups of vinegar in the mild dressing, and \(0.45(6)\) is the number of cups of vinegar in the sharp dressing. Their sum is all the vinegar used.
      The right side must measure the same thing. It takes 30% of the \(x + 6\) cups of combined dressing, which gives the cups of vinegar in that dressing.

  - id: le1-054
    difficulty: hard
    topic: integer-solution-constraint
    stem: |-
      \[k(3x - 8) = 6x - 76\]
      In the given equation, \(k\) is an integer constant. If the solution to the equation is a positive integer, what is the greatest possible value of \(k\)?
    answers: ['32']
    check: 'hasPositiveIntegerSolution(k) = (8*k - 76)/(3*k - 6) > 0 and mod(8*k - 76, 3*k - 6) == 0; answer == max(filter(3:300, hasPositiveIntegerSolution))'
    rationale: |-
      Rewrite the right side so that it contains the same binomial as the left.
      \[k(3x - 8) = 2(3x - 8) - 60\]
      Divide by that binomial, which is never zero for an integer \(x\).
      \[k = 2 - \frac{60}{3x - 8}\]
      For \(k\) to exceed 2, the denominator must be negative, and the only positive integers that make it negative are 1 and 2. When \(x = 1\), the denominator is \(-5\) and \(k = 14\). When \(x = 2\), it is \(-2\) and \(k = 32\). The greatest possible value is 32.
      Calculator: enter \(y = \frac{6x - 76}{3x - 8}\), where \(y\) stands for \(k\), and look in its table for the greatest value at a positive integer \(x\).

  - id: le1-055
    difficulty: hard
    topic: integer-solution-constraint
    stem: |-
      \[\frac{5x + c}{6} = \frac{x - c}{4} + 20\]
      The constant \(c\) and the solution \(x\) of the given equation are both positive integers. What is the difference between the greatest and least possible values of \(c\)?
    choices:
      - text: '35'
        correct: true
      - text: '41'
        mistake: |-
          This is the greatest possible value of \(c\), reached when \(x = 5\). The least possible value, 6, still has to be subtracted from it.
      - text: '42'
        mistake: |-
          This uses 48 as the greatest value of \(c\) and subtracts 6. When \(c = 48\), the solution is 0, which is not a positive integer.
      - text: '46'
        mistake: |-
          This lets \(c\) run from 1 to 47, which keeps the solution positive. The solution must also be an integer, and neither of those values makes it one.
    check: 'slope = 5/6 - 1/4; computeSolution(c) = (20 - c/4 - c/6)/slope; hasPositiveIntegerSolution(c) = computeSolution(c) > 0.5 and abs(computeSolution(c) - round(computeSolution(c))) < 1e-9; constants = filter(1:100, hasPositiveIntegerSolution); answer == max(constants) - min(constants)'
    rationale: |-
      Multiply every term by 12 to clear the denominators.
      \[10x + 2c = 3x - 3c + 240\]
      Solve for \(c\), so that you can see which solutions make it an integer.
      \[c = 48 - \frac{7x}{5}\]
      The solution \(x\) must be a positive multiple of 5. The smallest, \(x = 5\), gives the greatest value, \(c = 41\). Each further step of 5 lowers \(c\) by 7, giving 34, 27, 20, 13, and 6 before it turns negative.
      \[41 - 6 = 35\]

  - id: le1-056
    difficulty: hard
    topic: integer-solution-constraint
    stem: |-
      \[3(ax - 14) = ax + b\]
      The positive integers \(a\) and \(b\) have a sum of 78, and the value of \(x\) that satisfies the given equation is also a positive integer. What is the largest value that \(b\) can have?
    answers: ['70']
    check: 'hasIntegerSolution(b) = mod(b + 3*14, 3*(78 - b) - (78 - b)) == 0; answer == max(filter(1:77, hasIntegerSolution))'
    rationale: |-
      Distribute and collect the \(x\)-terms, and then replace \(b\) with \(78 - a\) so that only one constant remains.
      \[2ax = 42 + b\]
      \[2ax = 120 - a\]
      Move \(a\) to the left side and factor it out.
      \[a(2x + 1) = 120\]
      Since \(x\) is a positive integer, \(2x + 1\) is an odd factor of 120 greater than 1, so it is 3, 5, or 15. These make \(a\) equal to 40, 24, or 8. The largest \(b\) goes with the smallest \(a\).
      \[b = 78 - 8 = 70\]

  - id: le1-057
    difficulty: easy
    topic: fraction-decimal-coefficients
    stem: |-
      If \(0.4n + 1.5 = 6.3\), what is the value of \(n\)?
    choices:
      - text: '1.92'
        mistake: |-
          This multiplies 4.8 by 0.4. The variable is already multiplied by 0.4, so the way to undo that step is to divide by 0.4.
      - text: '4.8'
        mistake: |-
          This is the value of \(0.4n\), found by subtracting 1.5 from each side. One more step, dividing by 0.4, is needed to find \(n\).
      - text: '12'
        correct: true
      - text: '19.5'
        mistake: |-
          This adds 1.5 to 6.3 and then divides 7.8 by 0.4. Because 1.5 is added on the left, it must be subtracted from both sides.
    check: '0.4*answer + 1.5 == 6.3'
    rationale: |-
      Decimals don’t change the steps for solving an equation. First subtract 1.5 from each side to leave the variable term by itself.
      \[0.4n = 4.8\]
      Then divide each side by 0.4. Moving both decimal points one digit to the right shows that this is the same as dividing 48 by 4.
      \[n = 12\]

  - id: le1-058
    difficulty: medium
    topic: fraction-decimal-coefficients
    stem: |-
      \[\frac{2}{3}x - \frac{1}{4}(x - 8) = 12\]
      Which value of \(x\) makes the given equation true?
    choices:
      - text: '\(-\frac{12}{5}\)'
        mistake: |-
          This multiplies only the left side by 12 and solves \(5x + 24 = 12\). The right side has to be multiplied too, which makes it 144.
      - text: '\(\frac{48}{5}\)'
        mistake: |-
          This changes the sign of the 8 but never multiplies it by \(\frac{1}{4}\). The fraction applies to both terms in the parentheses, so the constant becomes 2.
      - text: '\(24\)'
        correct: true
      - text: '\(\frac{168}{5}\)'
        mistake: |-
          This distributes to get a constant of \(-2\). Multiplying \(-\frac{1}{4}\) by \(-8\) gives positive 2, because the product of two negative numbers is positive.
    check: '2/3*answer - 1/4*(answer - 8) == 12'
    rationale: |-
      Multiply both sides by 12, the least common denominator, so that no fractions remain.
      \[8x - 3(x - 8) = 144\]
      Distribute the \(-3\), noting that it turns \(-8\) into positive 24, and combine like terms.
      \[5x + 24 = 144\]
      Subtract 24 from each side, and then divide by 5.
      \[x = 24\]
      Calculator: enter the equation exactly as it is written, and read the solution, 24.

  - id: le1-059
    difficulty: medium
    topic: fraction-decimal-coefficients
    stem: |-
      \[0.3(2w - 5) = \frac{w}{4} + 4.1\]
      The given equation has one solution. What is that solution?
    choices:
      - text: '\(\frac{52}{7}\)'
        mistake: |-
          This subtracts 1.5 from 4.1 and solves \(0.35w = 2.6\). The left side contains \(-1.5\), so 1.5 must be added to both sides instead.
      - text: '\(16\)'
        correct: true
      - text: '\(26\)'
        mistake: |-
          This multiplies only \(2w\) by 0.3 and solves \(0.35w = 9.1\). The 5 inside the parentheses must be multiplied as well, which makes it 1.5.
      - text: '\(28\)'
        mistake: |-
          This rewrites \(\frac{w}{4}\) as \(0.4w\) and solves \(0.2w = 5.6\). Dividing a number by 4 is the same as multiplying it by 0.25.
    check: '0.3*(2*answer - 5) == answer/4 + 4.1'
    rationale: |-
      The equation mixes decimals with a fraction, so put everything in one form. Distribute the 0.3, and write one-fourth as 0.25.
      \[0.6w - 1.5 = 0.25w + 4.1\]
      Subtract \(0.25w\) from each side and add 1.5 to each side to separate the variable from the constants.
      \[0.35w = 5.6\]
      Dividing by 0.35 gives \(w = 16\).
      Calculator: enter the equation as it is written, and read the solution.

  - id: le1-060
    difficulty: medium
    topic: tiered-charge-usage
    context: true
    figure:
      kind: table
      title: Sawing Charges
      columns: [Part of order, Charge per board foot]
      rows:
        - [First 500 board feet, '$0.60']
        - [Each additional board foot, '$0.40']
    stem: |-
      The table shows what a sawmill charges to cut a customer’s logs into lumber, which is measured in board feet. A customer was charged $580 for one order. How many board feet of lumber were in the order?
    choices:
      - text: '700'
        mistake: |-
          This is only the amount of lumber charged at the lower rate. The order also includes the first 500 board feet, which cost $300.
      - text: '1,200'
        correct: true
      - text: '1,450'
        mistake: |-
          This divides the entire $580 by $0.40. The lower rate applies only to lumber beyond the first 500 board feet, and not to the whole order.
      - text: '1,950'
        mistake: |-
          This divides $580 by $0.40 and then adds 500, as if the first 500 board feet were free. Their cost of $300 must be subtracted first.
    check: '0.60*min(answer, 500) + 0.40*max(answer - 500, 0) == 580'
    rationale: |-
      The first 500 board feet cost \(500(0.60) = 300\) dollars. The charge was more than that, so the order reached the lower rate. If the order was \(x\) board feet, then \(x - 500\) of them cost $0.40 each.
      \[300 + 0.40(x - 500) = 580\]
      Subtract 300 and divide by 0.40 to find the additional lumber.
      \[x - 500 = 700\]
      Adding back the first 500 gives an order of 1,200 board feet.

  - id: le1-061
    difficulty: hard
    topic: tiered-charge-usage
    context: true
    figure:
      kind: table
      columns: [Portion of monthly sales, Commission rate]
      rows:
        - ['First $10,000', '4%']
        - ['Over $10,000, up to $25,000', '6%']
        - ['Over $25,000', '10%']
    stem: |-
      A sales agent’s monthly commission is calculated by applying each rate in the table to the corresponding portion of that month’s sales. In May, the agent earned a commission equal to 8% of her total sales for the month. What was her commission in May?
    choices:
      - text: '$1,300'
        mistake: |-
          This is the commission on the first $25,000 only, which is 5.2% of that amount. Reaching 8% overall requires further sales at the highest rate.
      - text: '$2,400'
        mistake: |-
          This applies the 6% rate to $25,000, which leads to total sales of $30,000. The middle portion runs from $10,000 to $25,000, so it is only $15,000.
      - text: '$3,500'
        mistake: |-
          This is 10% of the $35,000 in sales above $25,000. Her commission also includes the $1,300 that she earned on the two lower portions.
      - text: '$4,800'
        correct: true
    check: 'sales = answer/0.08; answer == 0.04*min(sales, 10000) + 0.06*max(min(sales, 25000) - 10000, 0) + 0.10*max(sales - 25000, 0)'
    rationale: |-
      An overall rate of 8% is higher than both lower rates, so her sales, \(s\) dollars, must have exceeded $25,000. The first portion pays 4% of $10,000, or $400, and the second pays 6% of $15,000, or $900. Her commission is those $1,300 plus 10% of the rest.
      \[1{,}300 + 0.1(s - 25{,}000)\]
      Simplify this, and set it equal to 8% of her sales.
      \[0.1s - 1{,}200 = 0.08s\]
      \[s = 60{,}000\]
      The question asks for the commission, which is 8% of $60,000, or $4,800.

  - id: le1-062
    difficulty: hard
    topic: tiered-charge-usage
    context: true
    figure:
      kind: table
      title: Monthly Mineral Water Rates
      columns: [Water drawn (cubic meters), Price per cubic meter]
      rows:
        - [First 20, '$3']
        - [Next 30, '$5']
        - [Any beyond 50, '$8']
    stem: |-
      Each month, a hot spring resort pays a fixed permit fee plus the rates shown for the mineral water that it draws. The resort drew twice as much water in November as in October, and its November bill was $268 more than its October bill. How many cubic meters of water did the resort draw in November?
    answers: ['76']
    check: 'computeCharge(v) = 3*min(v, 20) + 5*max(min(v, 50) - 20, 0) + 8*max(v - 50, 0); computeCharge(answer) - computeCharge(answer/2) == 268'
    rationale: |-
      The permit fee is on both bills, so the $268 pays only for the extra water. Let October’s volume be \(v\) and November’s be \(2v\). Going from 25 to 50 cubic meters would add $125, and going from 50 to 100 would add $400, so \(v\) is between 25 and 50.
      The extra water therefore includes \(50 - v\) cubic meters at $5 and \(2v - 50\) cubic meters at $8.
      \[5(50 - v) + 8(2v - 50) = 268\]
      \[11v - 150 = 268\]
      \[v = 38\]
      November’s volume is twice this, or 76 cubic meters.

  - id: le1-063
    difficulty: easy
    topic: related-parts-total
    context: true
    stem: |-
      A teacher is planning a field trip for a total of 84 people, each of whom is either a student or an adult. There will be 6 times as many students as adults. How many adults will go on the trip?
    choices:
      - text: '12'
        correct: true
      - text: '14'
        mistake: |-
          This divides 84 by 6, as if all 84 people were students. The total includes the adults too, so it is 7 times the number of adults.
      - text: '72'
        mistake: |-
          This is the number of students who will go. The question asks for the number of adults, which is one-sixth of the number of students.
      - text: '78'
        mistake: |-
          This subtracts 6 from the total. The 6 is not a count of people; it tells how many students there are for every adult.
    check: 'answer + 6*answer == 84'
    rationale: |-
      Use a variable for the smaller group. If there are \(a\) adults, then there are \(6a\) students, and the two groups together make up all 84 people.
      \[a + 6a = 84\]
      Combine the like terms to get \(7a = 84\), and divide by 7.
      \[a = 12\]
      As a check, 12 adults and 72 students add up to 84 people.

  - id: le1-064
    difficulty: medium
    topic: related-parts-total
    context: true
    stem: |-
      An oyster farmer harvested a total of 3,200 oysters from three beds. The middle bed yielded twice as many oysters as the north bed, and the south bed yielded 300 fewer oysters than the middle bed. How many oysters did the south bed yield?
    choices:
      - text: '575'
        mistake: |-
          This makes the south bed’s yield 300 fewer than the north bed’s. The comparison is with the middle bed, whose yield is twice as large.
      - text: '700'
        mistake: |-
          This is the yield of the north bed. To get the yield of the south bed, you still need to double it and subtract 300.
      - text: '860'
        mistake: |-
          This subtracts 300 from the total and gets 580 for the north bed. In \(5n - 300 = 3{,}200\), the 300 must be added to both sides.
      - text: '1,100'
        correct: true
    check: 'middle = answer + 300; north = middle/2; north + middle + answer == 3200'
    rationale: |-
      Describe all three beds with one variable. If the north bed yielded \(n\) oysters, then the middle bed yielded \(2n\) and the south bed yielded \(2n - 300\). These add up to the total.
      \[n + 2n + (2n - 300) = 3{,}200\]
      \[5n = 3{,}500\]
      So \(n = 700\). That is the north bed’s yield, so substitute it into the expression for the south bed.
      \[2(700) - 300 = 1{,}100\]

  - id: le1-065
    difficulty: hard
    topic: related-parts-total
    context: true
    stem: |-
      A debate team had four expenses for a tournament: lodging, meals, entry fees, and transportation. Lodging cost 50% less than the other three expenses combined, and meals cost 80% less than the other three expenses combined. The entry fees cost 40% less than meals and $990 less than transportation. How much did the team spend on transportation?
    choices:
      - text: '$1,100'
        mistake: |-
          This is the cost of lodging, which is one-third of the $3,300 total. Transportation is the share left after the other three expenses, two-fifths of the total.
      - text: '$1,170'
        mistake: |-
          This makes the entry fees 40% of the cost of meals, which leads to a total of $2,700. An amount that is 40% less is 60% of that cost.
      - text: '$1,320'
        correct: true
      - text: '$2,970'
        mistake: |-
          This makes lodging 50% of the total and meals 20% of the total. Each is compared with the other three expenses, which add up to less than the total.
    check: 'fees = answer - 990; meals = fees/(1 - 0.40); lodging = (1 - 0.50)*(meals + fees + answer); meals == (1 - 0.80)*(lodging + fees + answer)'
    rationale: |-
      Write every expense as a share of the total, \(T\). Lodging is $1 for every $2 spent on everything else, so it is \(\frac{1}{3}T\). Meals are $1 for every $5 spent on everything else, so they are \(\frac{1}{6}T\). The entry fees are 60% of that, or \(\frac{1}{10}T\). Transportation is the share that remains.
      \[1 - \frac{1}{3} - \frac{1}{6} - \frac{1}{10} = \frac{2}{5}\]
      Now use the $990 difference between transportation and the entry fees.
      \[\frac{2}{5}T - \frac{1}{10}T = 990\]
      \[T = 3{,}300\]
      Transportation cost two-fifths of $3,300, which is $1,320.
