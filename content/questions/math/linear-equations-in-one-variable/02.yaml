subskill: Linear equations in one variable
questions:
  - id: le1-026
    difficulty: easy
    topic: depletion-time
    context: true
    stem: |-
      A team excavating fossils uses plaster to protect the bones it finds. The expression \(150 - 12d\) gives the number of kilograms of plaster the team has left after \(d\) days of work. After how many days of work will the team have 42 kilograms of plaster left?
    answers: ['9']
    check: '150 - 12*answer == 42'
    rationale: |-
      The expression gives the plaster that is left, so 42 is the value of the whole expression, not the value of \(d\).
      \[150 - 12d = 42\]
      Subtract 150 from both sides to isolate the term with the variable.
      \[-12d = -108\]
      Dividing both sides by \(-12\) gives \(d = 9\). In 9 days the team uses 108 kilograms, which leaves 42 of the original 150.

  - id: le1-027
    difficulty: medium
    topic: depletion-time
    context: true
    figure:
      kind: table
      columns: [Days of sorting, Books still unsorted]
      rows: [[3, 408], [7, 312]]
    stem: |-
      A thrift store received a donation of books, and volunteers sort the same number of these books each day. The table shows how many of the books were still unsorted after two different numbers of days. After a total of how many days of sorting will exactly \(\frac{1}{4}\) of the donated books be unsorted?
    choices:
      - text: '5'
        mistake: |-
          After 5 days, the volunteers have sorted 120 books, one-fourth of the donation. The question asks when one-fourth is still waiting to be sorted.
      - text: '8'
        mistake: |-
          It takes 8 days to go from 312 unsorted books to 120. The total must also include the 7 days of sorting that came before.
      - text: '15'
        correct: true
      - text: '20'
        mistake: |-
          This divides all 480 books by 24 books per day, which finds when the sorting is finished rather than when one-fourth of the books remain.
    check: 'rate = (408 - 312)/(7 - 3); total = 408 + 3*rate; total - rate*answer == total/4'
    rationale: |-
      Between the two rows, 4 days pass and 96 books are sorted, so the volunteers sort 24 books a day. Go back 3 days from the first row to find the size of the donation.
      \[408 + 3(24) = 480\]
      One-fourth of 480 is 120. Set the number of books unsorted after \(d\) days equal to that amount.
      \[480 - 24d = 120\]
      \[24d = 360\]
      \[d = 15\]

  - id: le1-028
    difficulty: medium
    topic: solution-in-constants
    stem: |-
      \[ax - 4 = b - 3x\]
      In the given equation, \(a\) and \(b\) are constants greater than 4. Which expression represents the solution to the equation?
    choices:
      - text: '\(\frac{b - 4}{a + 3}\)'
        mistake: |-
          This carries the 4 to the right side with its minus sign still attached. Removing \(-4\) from the left requires adding 4 to both sides.
      - text: '\(\frac{b + 4}{a - 3}\)'
        mistake: |-
          This subtracts \(3x\) on the left. The right side contains \(-3x\), so you need to add \(3x\) to both sides, making the coefficient \(a + 3\).
      - text: '\(\frac{a + 3}{b + 4}\)'
        mistake: |-
          This reaches \((a + 3)x = b + 4\) but then divides in the wrong order. The quantity that multiplies \(x\) belongs in the denominator.
      - text: '\(\frac{b + 4}{a + 3}\)'
        correct: true
    check: 'a*answer - 4 == b - 3*answer'
    rationale: |-
      Treat the constants just as you would treat numbers. Add \(3x\) and 4 to both sides so that all the \(x\)-terms are on the left and everything else is on the right.
      \[ax + 3x = b + 4\]
      The two terms on the left can’t be merged into one number, but you can factor out the variable.
      \[(a + 3)x = b + 4\]
      Then divide by the whole quantity in parentheses.
      \[x = \frac{b + 4}{a + 3}\]

  - id: le1-029
    difficulty: hard
    topic: solution-in-constants
    stem: |-
      \[\frac{x - 2a}{3b} = \frac{x - 6b}{a}\]
      The given equation, where \(a\) and \(b\) are positive constants, has exactly one solution. Which expression is equal to this solution?
    choices:
      - text: '\(2a - 6b\)'
        mistake: |-
          This divides \(2a^2 - 18b^2\) by \(a - 3b\) one term at a time and keeps the minus sign. Only common factors cancel, so factor the numerator first.
      - text: '\(2a + 6b\)'
        correct: true
      - text: '\(a + 3b\)'
        mistake: |-
          This factors the difference of squares correctly but loses the common factor of 2 that was taken out of \(2a^2 - 18b^2\) first.
      - text: '\(-2a - 6b\)'
        mistake: |-
          This subtracts in opposite orders on the two sides when collecting terms, giving \((a - 3b)x = 18b^2 - 2a^2\) and the opposite of the solution.
    check: '(answer - 2*a)/(3*b) == (answer - 6*b)/a'
    rationale: |-
      Multiply both sides by \(3ab\) to clear the fractions.
      \[ax - 2a^2 = 3bx - 18b^2\]
      Collect the \(x\)-terms on the left and factor out \(x\).
      \[(a - 3b)x = 2a^2 - 18b^2\]
      The right side is 2 times a difference of squares, and factoring it reveals the same binomial.
      \[(a - 3b)x = 2(a - 3b)(a + 3b)\]
      If \(a - 3b\) were zero, every number would be a solution. There is exactly one, so you can safely divide by that factor.
      \[x = 2a + 6b\]

  - id: le1-030
    difficulty: hard
    topic: solution-in-constants
    stem: |-
      \[k(2x - 5) = 6(x + 2) + k\]
      For every value of the constant \(k\) greater than 3, the solution to the given equation can be written as \(r + \frac{s}{k - 3}\), where \(r\) and \(s\) are integers that do not depend on \(k\). What is the value of \(rs\)?
    answers: ['45']
    check: 'getSolution(k) = (5*k + 6*2 + k)/(2*k - 6); s = 2*(getSolution(4) - getSolution(5)); r = getSolution(4) - s; getSolution(8) == r + s/5 and answer == r*s'
    rationale: |-
      First solve for \(x\) in terms of \(k\). Distribute, and gather the \(x\)-terms on the left.
      \[2kx - 6x = 6k + 12\]
      Divide both sides by 2, factor out \(x\), and divide by \(k - 3\).
      \[x = \frac{3k + 6}{k - 3}\]
      To reach the requested form, write the numerator as a multiple of the denominator plus a remainder: \(3k + 6 = 3(k - 3) + 15\). Then split the fraction.
      \[x = 3 + \frac{15}{k - 3}\]
      So \(r = 3\) and \(s = 15\), and their product is 45.

  - id: le1-031
    difficulty: easy
    topic: count-linear-solutions
    stem: |-
      \[8x + 3 = 8x + 11\]
      How many solutions does the given equation have?
    choices:
      - text: 'Zero'
        correct: true
      - text: 'Exactly one'
        mistake: |-
          Most linear equations have one solution, but that requires different coefficients of \(x\) on the two sides. Here the variable cancels, leaving nothing to solve for.
      - text: 'Exactly two'
        mistake: |-
          The variable appears twice, but that doesn’t produce two solutions. A linear equation can have only zero, one, or infinitely many of them.
      - text: 'Infinitely many'
        mistake: |-
          Matching \(x\)-terms give infinitely many solutions only when the constant terms match too. Here they are 3 and 11, so the sides are never equal.
    rationale: |-
      Both sides contain the same variable term, so subtract \(8x\) from each side and see what is left.
      \[3 = 11\]
      This statement is false, and no choice of \(x\) can change it. Whatever number you substitute, the right side comes out 8 greater than the left side. The equation therefore has zero solutions.

  - id: le1-032
    difficulty: medium
    topic: count-linear-solutions
    stem: |-
      For how many values of \(y\) is \(5(2 - y) + 3y\) equal to \(2(y + 5)\)?
    choices:
      - text: 'Zero'
        mistake: |-
          Reaching \(0 = 4y\) can look like a dead end, but it means that \(y = 0\). A solution equal to zero still counts as a solution.
      - text: 'Exactly one'
        correct: true
      - text: 'Exactly two'
        mistake: |-
          Seeing \(-2y\) and \(2y\) may suggest one negative and one positive solution. Those terms are equal only at 0, and a linear equation never has exactly two solutions.
      - text: 'Infinitely many'
        mistake: |-
          The expressions \(10 - 2y\) and \(2y + 10\) look alike, but their variable terms have opposite signs. At \(y = 1\), for example, they equal 8 and 12.
    rationale: |-
      Set the expressions equal, then distribute and combine like terms so that you can compare them.
      \[10 - 2y = 2y + 10\]
      The constant terms match, but the coefficients of \(y\) don’t, so the variable will not cancel. Subtract 10 and add \(2y\) on both sides.
      \[0 = 4y\]
      The only value that works is \(y = 0\). Whenever the coefficients on the two sides differ, a linear equation has exactly one solution.
      Calculator: graph \(y = 5(2 - x) + 3x\) and \(y = 2(x + 5)\). The lines cross exactly once.

  - id: le1-033
    difficulty: medium
    topic: count-linear-solutions
    stem: |-
      Which of the following equations has infinitely many solutions?
    choices:
      - text: '\(9 - 3(x - 4) = 6(x - 4)\)'
        mistake: |-
          The sides match only if you subtract 3 from 9 before multiplying. The left side is really \(21 - 3x\), and the single solution is 5.
      - text: '\(9 - 3(x - 4) = -3(x + 1)\)'
        mistake: |-
          The sides match only if \(-3\) times \(-4\) is taken as \(-12\). Done correctly, the equation is \(21 - 3x = -3x - 3\), which has no solution.
      - text: '\(9 - 3(x - 4) = 3(x + 7)\)'
        mistake: |-
          Both sides have the constant term 21, but the coefficients of \(x\) are \(-3\) and 3. That makes 0 the one and only solution.
      - text: '\(9 - 3(x - 4) = 3(7 - x)\)'
        correct: true
    check: 'satisfies({x: 0}) and satisfies({x: 1}) and satisfies({x: 5})'
    rationale: |-
      An equation has infinitely many solutions when its two sides simplify to the same expression. All four equations share a left side, so simplify it once, remembering that a negative times a negative is positive.
      \[9 - 3x + 12 = 21 - 3x\]
      Now look for a right side with both the same constant term and the same coefficient of \(x\).
      \[3(7 - x) = 21 - 3x\]
      These sides are equal for every value of \(x\).

  - id: le1-034
    difficulty: hard
    topic: unique-solution-excluded-constant
    stem: |-
      \[\frac{a(2x - 3)}{5} - \frac{x(b - 2a)}{4} = b\]
      In the given equation, \(a\) and \(b\) are positive constants. The equation has exactly one solution. What positive number CANNOT be the value of \(\frac{b}{a}\)?
    answers: ['18/5']
    check: 'a = 7; b = answer*a; getDifference(x) = a*(2*x - 3)/5 - x*(b - 2*a)/4 - b; abs(getDifference(1) - getDifference(0)) < 1e-9'
    rationale: |-
      A linear equation has exactly one solution as long as its \(x\)-terms don’t cancel, so find out when they would. Multiply both sides by 20, taking care with the subtraction.
      \[8ax - 12a - 5bx + 10ax = 20b\]
      Collect the \(x\)-terms on the left.
      \[(18a - 5b)x = 12a + 20b\]
      You can divide to get a single solution unless the coefficient is zero. That happens when \(5b = 18a\), or
      \[\frac{b}{a} = \frac{18}{5}\]
      This is the one positive ratio that is impossible. You can enter either 18/5 or 3.6.

  - id: le1-035
    difficulty: hard
    topic: unique-solution-excluded-constant
    stem: |-
      \[\frac{k^2(x - 1)}{3} = 12x - 2k\]
      Exactly one value of \(x\) satisfies the given equation, where \(k\) is a constant. Which of the following CANNOT be the value of \(k\)?
      I. \(-6\)
      II. \(0\)
      III. \(6\)
    choices:
      - text: 'I only'
        mistake: |-
          Canceling \(k - 6\) gives \(x = \frac{k}{k + 6}\), which seems to exclude only \(-6\). That step divides by zero when \(k = 6\), where every \(x\) is a solution.
      - text: 'III only'
        mistake: |-
          This takes only the positive root of \(k^2 = 36\). The \(x\)-terms also cancel when \(k = -6\), and then the equation has no solution.
      - text: 'I and III only'
        correct: true
      - text: 'I, II, and III'
        mistake: |-
          Although \(k = 0\) makes the left side vanish, the equation becomes \(0 = 12x\). That has exactly one solution, \(x = 0\), so this value is allowed.
    rationale: |-
      Multiply both sides by 3 and collect the \(x\)-terms on the left.
      \[(k^2 - 36)x = k^2 - 6k\]
      There is exactly one solution whenever the coefficient of \(x\) is not zero. It is zero for two values of the constant, and they fail in different ways. If \(k = -6\), the equation says \(0 = 72\) and has no solution. If \(k = 6\), it says \(0 = 0\) and has infinitely many.
      If \(k = 0\), the equation is \(-36x = 0\), whose only solution is 0. So \(k\) can be 0, but it cannot be \(-6\) or 6.

  - id: le1-036
    difficulty: easy
    topic: sentence-to-equation
    stem: |-
      Nine more than 4 times a number \(n\) is 53. Which equation represents this statement?
    choices:
      - text: '\(4n + 9 = 53\)'
        correct: true
      - text: '\(9n + 4 = 53\)'
        mistake: |-
          This swaps the roles of the two numbers and describes 4 more than 9 times the number. The word “times” goes with the 4.
      - text: '\(4(n + 9) = 53\)'
        mistake: |-
          The parentheses add 9 to the number first and then multiply the sum by 4. In the statement, only the number itself is multiplied.
      - text: '\(4n = 53 + 9\)'
        mistake: |-
          This adds 9 to the wrong side. It says that 4 times the number is 9 more than 53, when 53 should be the larger amount.
    check: 'satisfies({n: (53 - 9)/4})'
    rationale: |-
      Translate the statement one phrase at a time. “4 times a number” is \(4n\). “Nine more than” that amount means adding 9 to it, which gives \(4n + 9\). The word “is” plays the part of the equals sign, so 53 goes by itself on the other side.
      \[4n + 9 = 53\]

  - id: le1-037
    difficulty: easy
    topic: sentence-to-equation
    stem: |-
      A number \(y\) is divided by 6, and then 2 is subtracted from the quotient. The result is 11. Which equation can be used to find the value of \(y\)?
    choices:
      - text: '\(\frac{y - 2}{6} = 11\)'
        mistake: |-
          This performs the steps in the opposite order, subtracting 2 from the number and then dividing. The description has the division happening first.
      - text: '\(\frac{y}{6} - 2 = 11\)'
        correct: true
      - text: '\(\frac{6}{y} - 2 = 11\)'
        mistake: |-
          This divides 6 by the number. When a number is “divided by 6,” the number goes in the numerator and 6 goes in the denominator.
      - text: '\(2 - \frac{y}{6} = 11\)'
        mistake: |-
          This subtracts the quotient from 2. The phrase “2 is subtracted from the quotient” means that you start with the quotient and take 2 away.
    check: 'satisfies({y: (11 + 2)*6})'
    rationale: |-
      Build the expression in the order that the steps happen. Dividing the number by 6 gives the quotient \(\frac{y}{6}\). Next, 2 is taken away from that whole quotient, so the subtraction is written after the fraction rather than inside it. The result of both steps equals 11.
      \[\frac{y}{6} - 2 = 11\]

  - id: le1-038
    difficulty: medium
    topic: sentence-to-equation
    stem: |-
      Three times the sum of a number \(x\) and 8 is 6 less than half of \(x\). Which equation expresses this relationship?
    choices:
      - text: '\(3x + 8 = \frac{x}{2} - 6\)'
        mistake: |-
          This triples only \(x\) and adds 8 afterward. “Three times the sum” means that the addition happens first, so the sum needs parentheses.
      - text: '\(3(x + 8) = 6 - \frac{x}{2}\)'
        mistake: |-
          This writes the subtraction in the order that the words appear. “6 less than” an amount means starting with that amount and taking 6 away.
      - text: '\(3(x + 8) - 6 = \frac{x}{2}\)'
        mistake: |-
          This subtracts 6 from the wrong quantity. It makes the tripled sum 6 greater than half of \(x\), when it should be 6 less.
      - text: '\(3(x + 8) = \frac{x}{2} - 6\)'
        correct: true
    check: 'satisfies({x: (-6 - 3*8)/(3 - 1/2)})'
    rationale: |-
      Split the sentence at the word “is,” which marks the equals sign. Before it, the entire sum of \(x\) and 8 is tripled, so use parentheses: \(3(x + 8)\).
      After it, “6 less than” tells you to subtract 6 from the amount named next, which is half of \(x\). The order of that subtraction is the reverse of the order of the words.
      \[3(x + 8) = \frac{x}{2} - 6\]

  - id: le1-039
    difficulty: medium
    topic: delayed-start-travel
    context: true
    stem: |-
      A deep-sea submersible leaves the ocean’s surface and descends at a constant rate of 20 meters per minute. A second submersible leaves the surface 12 minutes later and descends at a constant rate of 32 meters per minute. How many meters below the surface will the submersibles be when the second one reaches the same depth as the first?
    choices:
      - text: '240'
        mistake: |-
          This is the first submersible’s depth at the moment the second one leaves the surface. The first keeps descending while the second catches up.
      - text: '400'
        mistake: |-
          This multiplies the second submersible’s 20 minutes of travel by the first one’s rate. By then, the first has been descending for 32 minutes.
      - text: '640'
        correct: true
      - text: '1,024'
        mistake: |-
          This multiplies the first submersible’s 32 minutes of travel by the second one’s rate. The second started later and descends for only 20 minutes.
    check: 'answer/20 == answer/32 + 12'
    rationale: |-
      Let \(t\) be the number of minutes the second submersible has been descending. The first started earlier, so it has been descending for \(t + 12\) minutes. Depth is rate times time, and the two depths must be equal.
      \[32t = 20(t + 12)\]
      \[12t = 240\]
      \[t = 20\]
      The question asks for a depth, so multiply this time by the second submersible’s rate.
      \[32(20) = 640\]

  - id: le1-040
    difficulty: hard
    topic: delayed-start-travel
    context: true
    stem: |-
      The drum major of a marching band and the band’s director start at opposite ends of a parade route and walk toward each other along it. The drum major walks at a constant 60 meters per minute. The director starts 4 minutes after the drum major and walks at a constant speed that is 25% greater. They meet 45 meters from the midpoint of the route, on the side nearer the director’s starting point. What is the length, in meters, of the route?
    answers: ['1590']
    check: '(answer/2 + 45)/60 == (answer/2 - 45)/(60*1.25) + 4'
    rationale: |-
      The director’s speed is \(1.25(60) = 75\) meters per minute. If the director walks for \(t\) minutes, the drum major walks for \(t + 4\) minutes.
      The drum major covers 45 meters more than half of the route, and the director covers 45 meters less than half. Their distances therefore differ by 90 meters, not 45.
      \[60(t + 4) - 75t = 90\]
      \[240 - 15t = 90\]
      \[t = 10\]
      Between them they walk the whole route, so add the two distances.
      \[60(14) + 75(10) = 1{,}590\]

  - id: le1-041
    difficulty: hard
    topic: delayed-start-travel
    context: true
    stem: |-
      A truck carrying trees left a city nursery and traveled 24 miles at a constant speed to a planting site. A van carrying the planting crew left the nursery 9 minutes after the truck and followed the same route at a constant speed that was 25% greater than the truck’s. The van arrived at the site 3 minutes before the truck. How many miles had the van traveled when it passed the truck?
    choices:
      - text: '3.6'
        mistake: |-
          This is how far the truck had gone when the van left the nursery. The truck kept moving, so the van had to travel farther to pass it.
      - text: '6'
        mistake: |-
          This is the distance from the passing point to the planting site. The question asks for the part of the route that the van had already covered.
      - text: '14.4'
        mistake: |-
          This multiplies the van’s 36 minutes of travel by the truck’s speed of 0.4 mile per minute. The van covered 0.5 mile each minute.
      - text: '18'
        correct: true
    check: 'truckSpeed = (24 - 24/1.25)/(9 + 3); answer/truckSpeed == answer/(1.25*truckSpeed) + 9'
    rationale: |-
      The van left 9 minutes later and arrived 3 minutes earlier, so its trip was 12 minutes shorter. At 1.25 times the speed, it needs \(\frac{1}{1.25} = 0.8\) of the truck’s time, \(T\).
      \[T - 0.8T = 12\]
      \[T = 60\]
      The truck covers 24 miles in 60 minutes, or 0.4 mile per minute, so the van covers 0.5 mile per minute. The van passes the truck after driving for \(t\) minutes, when their distances are equal.
      \[0.5t = 0.4(t + 9)\]
      \[t = 36\]
      In that time, the van travels \(0.5(36) = 18\) miles.

  - id: le1-042
    difficulty: easy
    topic: equivalent-linear-equation
    stem: |-
      \[7x - 5 = 30\]
      Which equation has the same solution as the given equation?
    choices:
      - text: '\(7x = 25\)'
        mistake: |-
          This adds 5 on the left but subtracts 5 on the right. The solution stays the same only when both sides are changed in the same way.
      - text: '\(7x = 35\)'
        correct: true
      - text: '\(7x = 30\)'
        mistake: |-
          This removes the \(-5\) from the left side and leaves the right side alone. Adding 5 to one side means adding 5 to the other too.
      - text: '\(2x = 30\)'
        mistake: |-
          This combines \(7x\) and \(-5\) to make \(2x\). A term with a variable and a plain number are not like terms, so they can’t be combined.
    check: 'satisfies({x: (30 + 5)/7})'
    rationale: |-
      Adding the same number to both sides of an equation never changes its solution. Here, adding 5 cancels the subtraction on the left and raises the right side from 30 to 35.
      \[7x - 5 + 5 = 30 + 5\]
      \[7x = 35\]
      You can confirm the match by noticing that \(x = 5\) makes both this equation and the original one true.

  - id: le1-043
    difficulty: easy
    topic: equivalent-linear-equation
    stem: |-
      If \(4(z + 3) = 28\), which of the following must also be true?
    choices:
      - text: '\(z + 3 = 7\)'
        correct: true
      - text: '\(z + 3 = 24\)'
        mistake: |-
          This subtracts 4 from 28. The 4 multiplies the quantity in parentheses, so it is removed by dividing both sides, not by subtracting.
      - text: '\(z + 12 = 28\)'
        mistake: |-
          This distributes the 4 to the 3 but not to the variable. Multiplying both terms in the parentheses would give \(4z + 12\) on the left.
      - text: '\(4z + 3 = 28\)'
        mistake: |-
          This simply drops the parentheses, so the 4 multiplies only the variable. It has to multiply the 3 as well, making that term 12.
    check: 'satisfies({z: (28 - 4*3)/4})'
    rationale: |-
      The equation says that 4 times the quantity in parentheses is 28. Dividing both sides by 4 undoes the multiplication and keeps the two sides equal.
      \[\frac{4(z + 3)}{4} = \frac{28}{4}\]
      \[z + 3 = 7\]
      Both forms are true when \(z = 4\). When a number outside parentheses divides evenly into the other side, dividing is usually quicker than distributing.

  - id: le1-044
    difficulty: easy
    topic: equivalent-linear-equation
    stem: |-
      The solution to \(9c = 2c + 42\) is also the solution to which of the following equations?
    choices:
      - text: '\(11c = 42\)'
        mistake: |-
          This takes \(2c\) away from the right side but adds it to the left side. It needs to be subtracted from both sides of the equation.
      - text: '\(9c = 44\)'
        mistake: |-
          This adds the coefficient 2 to 42 and drops its variable. The term \(2c\) can be combined only with another term that contains \(c\).
      - text: '\(7c = 42\)'
        correct: true
      - text: '\(7c = -42\)'
        mistake: |-
          This subtracts \(2c\) correctly but also changes the sign of 42. That number stays on the right side throughout, so it remains positive.
    check: 'satisfies({c: 42/(9 - 2)})'
    rationale: |-
      The variable appears on both sides, so bring its terms together. Subtracting \(2c\) from each side keeps the equation balanced and leaves only 42 on the right.
      \[9c - 2c = 42\]
      Nine of a quantity minus two of it is seven of it.
      \[7c = 42\]
      This equation and the original one are both solved by \(c = 6\).

  - id: le1-045
    difficulty: easy
    topic: known-solution-constant
    stem: |-
      In the equation \(kx + 7 = 55\), \(k\) is a constant. If \(x = 4\) is the solution to the equation, what is the value of \(k\)?
    answers: ['12']
    check: 'answer*4 + 7 == 55'
    rationale: |-
      A solution is a value that makes an equation true, so you can replace \(x\) with 4. That leaves the constant as the only unknown.
      \[4k + 7 = 55\]
      Now solve as usual. Subtract 7 from both sides, and then divide both sides by 4 to get the constant by itself.
      \[4k = 48\]
      \[k = 12\]

  - id: le1-046
    difficulty: medium
    topic: known-solution-constant
    stem: |-
      \[c(x + 7) = 2c - 9x\]
      For what value of the constant \(c\) is \(-2\) the solution to the given equation?
    choices:
      - text: '\(-6\)'
        mistake: |-
          This evaluates \(-9(-2)\) as \(-18\), giving \(3c = -18\). The product of two negative numbers is positive, so the right side is \(2c + 18\).
      - text: '\(-\frac{18}{7}\)'
        mistake: |-
          This substitutes 2 instead of \(-2\), giving \(9c = 2c - 18\). The negative sign is part of the solution and belongs in both substitutions.
      - text: '\(\frac{18}{7}\)'
        mistake: |-
          This reaches \(5c = 2c + 18\) but then adds \(2c\) to the left side, giving \(7c = 18\). That term must be subtracted from both sides.
      - text: '6'
        correct: true
    check: 'x = -2; answer*(x + 7) == 2*answer - 9*x'
    rationale: |-
      The solution is a value of \(x\), so substitute \(-2\) everywhere that variable appears. Parentheses help to keep the signs straight.
      \[c(-2 + 7) = 2c - 9(-2)\]
      \[5c = 2c + 18\]
      What remains is a linear equation with the constant on both sides. Subtract \(2c\) from each side, and then divide by 3.
      \[3c = 18\]
      \[c = 6\]
      Calculator: enter the equation with \(-2\) in place of \(x\), and read the solution for \(c\).

  - id: le1-047
    difficulty: medium
    topic: known-solution-constant
    stem: |-
      \[3x + 11 = 2\]
      \[\frac{k - x}{2} = 4x + 19\]
      The two given equations have the same solution, and \(k\) is a constant. What is the value of \(k\)?
    choices:
      - text: '\(-3\)'
        mistake: |-
          This is the solution that the equations share, which is a value of \(x\). Substitute it into the equation containing \(k\) to find the constant.
      - text: '4'
        mistake: |-
          This ignores the denominator and solves \(k + 3 = 7\). Since half of the numerator is 7, the numerator itself has to be 14.
      - text: '11'
        correct: true
      - text: '17'
        mistake: |-
          This writes the numerator as \(k - 3\) and sets it equal to 14. Subtracting \(-3\) is the same as adding 3, so the numerator is \(k + 3\).
    check: 'x = (2 - 11)/3; (answer - x)/2 == 4*x + 19'
    rationale: |-
      Start with the equation that has only one unknown. Subtracting 11 gives \(3x = -9\), so the shared solution is \(x = -3\). That value must make the other equation true as well, so substitute it.
      \[\frac{k - (-3)}{2} = 4(-3) + 19\]
      The right side is 7. Multiply both sides by 2 to clear the fraction, and then subtract 3.
      \[k + 3 = 14\]
      \[k = 11\]

  - id: le1-048
    difficulty: medium
    topic: transfer-between-groups
    context: true
    stem: |-
      A lacrosse coach has 95 balls in a red bin and 65 balls in a blue bin. How many balls must the coach move from the blue bin to the red bin so that the red bin holds 3 times as many balls as the blue bin?
    choices:
      - text: '25'
        correct: true
      - text: '40'
        mistake: |-
          This is the number of balls left in the blue bin after the move. The number moved is the difference between 65 and this amount.
      - text: '50'
        mistake: |-
          This expands \(3(65 - x)\) as \(195 - x\), giving \(2x = 100\). The 3 multiplies the number of balls moved as well as the original 65.
      - text: '55'
        mistake: |-
          This solves \(65 + x = 3(95 - x)\), which moves balls from the red bin to the blue bin and makes the blue bin the fuller one.
    check: '95 + answer == 3*(65 - answer)'
    rationale: |-
      Moving balls changes both bins. If \(x\) balls are moved, the red bin holds \(95 + x\) and the blue bin holds \(65 - x\). The new red count must be 3 times the new blue count.
      \[95 + x = 3(65 - x)\]
      Distribute, and then collect the variable terms on the left.
      \[95 + x = 195 - 3x\]
      \[4x = 100\]
      So 25 balls are moved, leaving 120 in the red bin and 40 in the blue bin.

  - id: le1-049
    difficulty: hard
    topic: transfer-between-groups
    context: true
    stem: |-
      At a community theater, the number of chairs on the main floor was 150% greater than the number of chairs in the balcony. After 21 chairs were moved from the main floor to the balcony, the number in the balcony was 25% less than the number on the main floor. How many additional chairs must be moved from the main floor to the balcony for the balcony to have twice as many chairs as the main floor?
    answers: ['35']
    check: 'balcony = (21 + 0.75*21)/(0.75*(1 + 1.5) - 1); balcony + 21 + answer == 2*((1 + 1.5)*balcony - 21 - answer)'
    rationale: |-
      Let \(b\) be the original number of chairs in the balcony. A number 150% greater is \(2.5b\), not \(1.5b\). After the first move, the balcony’s count is 75% of the main floor’s count.
      \[b + 21 = 0.75(2.5b - 21)\]
      \[36.75 = 0.875b\]
      \[b = 42\]
      The main floor began with 105 chairs, so the first move leaves 84 there and 63 in the balcony. Now let \(x\) be the number of additional chairs moved.
      \[63 + x = 2(84 - x)\]
      \[3x = 105\]
      \[x = 35\]

  - id: le1-050
    difficulty: hard
    topic: transfer-between-groups
    context: true
    stem: |-
      Noor had a total of $8,800 in two savings accounts, X and Y. She transferred 20% of the money in account X to account Y and made no other deposits or withdrawals. Over the next year, account X earned 5% simple interest and account Y earned 2% simple interest. The amount of interest earned by account X was 3 times the amount earned by account Y. How much money was in account Y before the transfer?
    choices:
      - text: '$550'
        mistake: |-
          This makes the balance of account X 3 times the balance of account Y after the transfer. The comparison is between the amounts of interest, earned at different rates.
      - text: '$2,800'
        correct: true
      - text: '$3,040'
        mistake: |-
          This reverses the transfer by adding 20% to the $4,800 left in account X, getting $5,760. The 20% was taken from the original balance, so divide by 0.8.
      - text: '$4,000'
        mistake: |-
          This is the balance of account Y after the transfer. It includes the $1,200 that came from account X, which has to be subtracted.
    check: 'originalX = 8800 - answer; 0.05*0.8*originalX == 3*0.02*(answer + 0.2*originalX)'
    rationale: |-
      Let \(x\) be the number of dollars in account X before the transfer. Afterward, account X holds \(0.8x\). The total hasn’t changed, so account Y holds \(8{,}800 - 0.8x\).
      Account X earns \(0.05(0.8x) = 0.04x\) dollars. Three times the interest on account Y is the same as 6% of its balance.
      \[0.04x = 0.06(8{,}800 - 0.8x)\]
      \[0.088x = 528\]
      \[x = 6{,}000\]
      Account Y started with the rest of the money.
      \[8{,}800 - 6{,}000 = 2{,}800\]
