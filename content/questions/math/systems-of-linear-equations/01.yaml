subskill: Systems of linear equations
questions:
  - id: sys-001
    difficulty: easy
    topic: direct-substitution-system
    stem: |-
      \[y = 4x\]
      \[2x + y = 42\]
      The solution to the given system of equations is \((x, y)\). What is the value of \(x\)?
    choices:
      - text: '7'
        correct: true
      - text: '14'
        mistake: |-
          This replaces \(y\) with \(x\) instead of \(4x\), which gives \(3x = 42\). The coefficient 4 has to come along when you substitute.
      - text: '21'
        mistake: |-
          This solves \(2x = 42\), leaving out \(y\) altogether. The \(y\)-term contributes another \(4x\) to the left side of the equation.
      - text: '28'
        mistake: |-
          This is the value of \(y\), since \(4(7) = 28\). It belongs to the solution, but the question asks for the other coordinate.
    check: 'y = 4*answer; 2*answer + y == 42'
    rationale: |-
      The first equation says that \(y\) and \(4x\) are the same number, so you can write \(4x\) in place of \(y\) in the second equation.
      \[2x + 4x = 42\]
      Only one variable is left. Combine the like terms, and then divide both sides by 6.
      \[6x = 42\]
      \[x = 7\]
      When a variable is already alone on one side, substitution is usually the quickest method.

  - id: sys-002
    difficulty: easy
    topic: direct-substitution-system
    stem: |-
      \[x = -3\]
      \[5x + 2y = 7\]
      Which ordered pair \((x, y)\) is the solution to the given system of equations?
    choices:
      - text: '\((-3, -4)\)'
        mistake: |-
          This treats \(5(-3)\) as positive 15 and solves \(15 + 2y = 7\). A positive number times a negative number is negative.
      - text: '\((-3, 11)\)'
        correct: true
      - text: '\((-3, 22)\)'
        mistake: |-
          This stops at \(2y = 22\). That is twice the value of \(y\), so both sides still need to be divided by 2.
      - text: '\((11, -3)\)'
        mistake: |-
          The numbers are right but the order is reversed. An ordered pair lists \(x\) first, and the first equation says that \(x\) is \(-3\).
    check: 'answer[1] == -3 and 5*answer[1] + 2*answer[2] == 7'
    rationale: |-
      The first equation gives you the value of \(x\) directly. Substitute it into the second equation, using parentheses to keep track of the negative sign.
      \[5(-3) + 2y = 7\]
      \[-15 + 2y = 7\]
      Add 15 to both sides, and then divide by 2.
      \[2y = 22\]
      \[y = 11\]
      An ordered pair lists \(x\) first, so the solution is \((-3, 11)\).

  - id: sys-003
    difficulty: easy
    topic: direct-substitution-system
    stem: |-
      If \(a = b + 5\) and \(a + 2b = 23\), what is the value of \(b\)?
    answers: ['6']
    check: 'a = answer + 5; a + 2*answer == 23'
    rationale: |-
      You want \(b\), so remove \(a\). The first equation tells you that \(a\) can be replaced by \(b + 5\) wherever it appears, including in the second equation.
      \[(b + 5) + 2b = 23\]
      Combine the like terms, subtract 5 from both sides, and divide by 3.
      \[3b + 5 = 23\]
      \[3b = 18\]
      \[b = 6\]
      To confirm, \(a\) is then 11, and \(11 + 2(6) = 23\).

  - id: sys-004
    difficulty: medium
    topic: system-no-solution-coefficient
    stem: |-
      \[3y - 5 = 12x\]
      \[kx = 2y + 7\]
      In the given system of equations, \(k\) is a constant. If the system has no solution, what is the value of \(k\)?
    choices:
      - text: '\(-8\)'
        mistake: |-
          This takes the second slope to be \(-\frac{k}{2}\). That would be right if \(kx\) and \(2y\) were on the same side, but they are on opposite sides.
      - text: '4'
        mistake: |-
          This is the slope of the first line. The second line’s slope is \(\frac{k}{2}\), not \(k\), because its \(y\)-term has a coefficient of 2.
      - text: '8'
        correct: true
      - text: '12'
        mistake: |-
          This copies the coefficient of \(x\) from the first equation. Matching those coefficients works only when the coefficients of \(y\) match too, and here they are 3 and 2.
    check: 'answer/2 == 12/3 and 5/3 != -7/2'
    rationale: |-
      A linear system has no solution when its lines have the same slope and different \(y\)-intercepts. Solve each equation for \(y\) so that you can compare them.
      \[y = 4x + \frac{5}{3}\]
      \[y = \frac{k}{2}x - \frac{7}{2}\]
      The intercepts already differ, so all that remains is to make the slopes equal.
      \[\frac{k}{2} = 4\]
      \[k = 8\]

  - id: sys-005
    difficulty: hard
    topic: system-no-solution-coefficient
    stem: |-
      \[p(x - y) + 7 = 3x\]
      \[\frac{3}{4}x - y = \frac{1}{4}y + 2\]
      In the given equations, \(p\) is a constant. The graphs of the equations in the \(xy\)-plane are lines that do not intersect. What is the value of \(p\)?
    choices:
      - text: '\(-\frac{15}{2}\)'
        mistake: |-
          This moves \(3x\) to the left without changing its sign, giving \(\frac{p + 3}{3} = \frac{p}{5}\). Subtracting \(3x\) makes the coefficient \(p - 3\).
      - text: '\(\frac{15}{8}\)'
        mistake: |-
          This loses a negative sign on one \(y\)-term and solves \(\frac{p - 3}{3} = -\frac{p}{5}\). Both \(y\)-coefficients carry a minus sign, so their ratio is \(\frac{p}{5}\).
      - text: '6'
        mistake: |-
          This sets \(p - 3\) equal to 3 so that the \(x\)-coefficients match. The \(y\)-coefficients are then \(-6\) and \(-5\), so the slopes differ and the lines cross.
      - text: '\(\frac{15}{2}\)'
        correct: true
    check: '(answer - 3)*(-1 - 1/4) == -answer*3/4 and (answer - 3)*2 != -7*3/4'
    rationale: |-
      Lines that never meet are parallel, so their \(x\)- and \(y\)-coefficients are proportional. Collect terms in the first equation. Multiply the second by 4 and collect its terms too.
      \[(p - 3)x - py = -7\]
      \[3x - 5y = 8\]
      Set the ratio of the \(x\)-coefficients equal to the ratio of the \(y\)-coefficients.
      \[\frac{p - 3}{3} = \frac{p}{5}\]
      \[5p - 15 = 3p\]
      \[p = \frac{15}{2}\]
      Both ratios are now \(\frac{3}{2}\), while the ratio of the constants is \(-\frac{7}{8}\), so these are two distinct parallel lines.

  - id: sys-006
    difficulty: hard
    topic: system-no-solution-coefficient
    stem: |-
      \[kx + 4y = x + 6\]
      \[3(x + y) = 9 - ky\]
      For what value of the constant \(k\) is there no ordered pair \((x, y)\) that satisfies both of the given equations?
    answers: ['-5']
    check: '(answer - 1)*(answer + 3) == 4*3 and (answer - 1)*9 != 3*6'
    rationale: |-
      Write both equations in standard form so that the coefficients can be compared.
      \[(k - 1)x + 4y = 6\]
      \[3x + (k + 3)y = 9\]
      With no solution, the \(x\)- and \(y\)-coefficients must be proportional. Cross multiply and factor.
      \[(k - 1)(k + 3) = 12\]
      \[k^2 + 2k - 15 = 0\]
      \[(k + 5)(k - 3) = 0\]
      Equal slopes can also mean one line written twice, so test both values. If \(k = 3\), both equations reduce to \(x + 2y = 3\), and there are infinitely many solutions.
      If \(k = -5\), they reduce to \(3x - 2y = -3\) and \(3x - 2y = 9\), which can’t both be true. The answer is \(-5\).

  - id: sys-007
    difficulty: easy
    topic: graphed-system-solution
    figure:
      kind: plane
      description: Two lines are graphed. One rises through (0, -1), (1, 0) and (6, 5). The other falls through (0, 8), (1, 6) and (4, 0).
      x: {min: -2, max: 8, step: 1}
      y: {min: -2, max: 9, step: 1}
      curves: [{y: 'x - 1'}, {y: '-2*x + 8'}]
    stem: |-
      The graph of a system of two linear equations is shown. What is the solution \((x, y)\) to the system?
    choices:
      - text: '\((0, 8)\)'
        mistake: |-
          This is where the falling line crosses the \(y\)-axis. The rising line doesn’t pass through this point, so it satisfies just one equation.
      - text: '\((2, 3)\)'
        mistake: |-
          This reverses the coordinates of the intersection. Read the horizontal distance from the origin first and the vertical distance second.
      - text: '\((3, 2)\)'
        correct: true
      - text: '\((4, 0)\)'
        mistake: |-
          This is where the falling line crosses the \(x\)-axis. A solution is where the lines cross each other, not where one meets an axis.
    check: 'answer[2] == answer[1] - 1 and answer[2] == -2*answer[1] + 8'
    rationale: |-
      Each line shows all the points that satisfy one equation. A solution to the system must satisfy both equations, so it is the point that lies on both lines.
      The lines cross 3 units to the right of the origin and 2 units up, which gives the solution.
      \[(x, y) = (3, 2)\]

  - id: sys-008
    difficulty: easy
    topic: graphed-system-solution
    figure:
      kind: plane
      description: Two falling lines are graphed. One passes through (-4, 5), (0, 3) and (2, 2). The steeper one passes through (-4, 7), (0, 1) and (2, -2).
      x: {min: -6, max: 4, step: 1}
      y: {min: -3, max: 8, step: 1}
      curves: [{y: '-x/2 + 3'}, {y: '-3*x/2 + 1'}]
    stem: |-
      The two lines shown represent the equations in a system. If \((a, b)\) is the solution to this system, what is the value of \(b\)?
    choices:
      - text: '\(-2\)'
        mistake: |-
          This is \(a\), the horizontal coordinate of the point where the lines cross. The question asks for the second coordinate, which is vertical.
      - text: '1'
        mistake: |-
          The steeper line crosses the \(y\)-axis at this height, but the other line doesn’t pass through that point, so it isn’t a solution.
      - text: '3'
        mistake: |-
          This is the height at which the less steep line meets the \(y\)-axis. You need the height at which it meets the other line.
      - text: '4'
        correct: true
    check: 's = lusolve([[1/2, 1], [3/2, 1]], [3, 1]); answer == s[2, 1]'
    rationale: |-
      The solution to a graphed system is the point that the lines share. These lines meet 2 units to the left of the \(y\)-axis and 4 units above the \(x\)-axis.
      \[(a, b) = (-2, 4)\]
      Because \(b\) is the second number in the ordered pair, it is the \(y\)-coordinate of that point, which is 4.

  - id: sys-009
    difficulty: easy
    topic: graphed-system-solution
    figure:
      kind: plane
      description: Three lines are graphed. Line j rises through (-2, 0) and (0, 2). Line k falls through (0, 5) and (2, 1). Line m is horizontal and passes through (0, -2).
      x: {min: -6, max: 6, step: 1}
      y: {min: -5, max: 7, step: 1}
      curves: [{y: 'x + 2'}, {y: '-2*x + 5'}, {y: '-2'}]
      texts: [{at: [4.4, 5.5], text: j}, {at: [-1.5, 6.5], text: k}, {at: [5.4, -2.5], text: m}]
    stem: |-
      Lines \(j\), \(k\), and \(m\) are shown in the \(xy\)-plane. A system consists of the equation of line \(j\) and the equation of line \(m\). Which ordered pair is the solution to this system?
    choices:
      - text: '\((-4, -2)\)'
        correct: true
      - text: '\((-2, -4)\)'
        mistake: |-
          The coordinates are in the wrong order. Every point on line \(m\) has a \(y\)-coordinate of \(-2\), so \(-2\) must come second.
      - text: '\((0, -2)\)'
        mistake: |-
          Line \(m\) crosses the \(y\)-axis here. Line \(j\) is 4 units higher when \(x = 0\), so this point fails its equation.
      - text: '\((1, 3)\)'
        mistake: |-
          This is the intersection of lines \(j\) and \(k\). It doesn’t lie on line \(m\), whose equation is part of the system.
    check: 'answer[2] == answer[1] + 2 and answer[2] == -2'
    rationale: |-
      The system includes only two of the three lines, so ignore line \(k\). Follow line \(j\) down and to the left until it meets the horizontal line \(m\).
      They meet 4 units to the left of the origin and 2 units down. This point is on both lines, so it satisfies both equations.
      \[(x, y) = (-4, -2)\]

  - id: sys-010
    difficulty: medium
    topic: system-infinite-two-constants
    stem: |-
      \[4x - 6y = 10\]
      \[ax + 9y = b\]
      In the given system of equations, \(a\) and \(b\) are constants. The system has infinitely many solutions. What is the value of \(a + b\)?
    choices:
      - text: '\(-21\)'
        correct: true
      - text: '4'
        mistake: |-
          This finds \(a = -6\) but keeps \(b = 10\). Unless the constant is scaled too, the lines are parallel and share no points.
      - text: '14'
        mistake: |-
          This copies \(a = 4\) and \(b = 10\) from the first equation. The \(y\)-coefficients differ, so the other numbers must be scaled, not copied.
      - text: '21'
        mistake: |-
          This multiplies by \(\frac{3}{2}\), giving \(a = 6\) and \(b = 15\). Turning \(-6y\) into \(9y\) takes a negative multiplier, which changes both signs.
    check: 'factor = 9/(-6); answer == 4*factor + 10*factor'
    rationale: |-
      Infinitely many solutions means that one equation is a multiple of the other. Both \(y\)-coefficients are known, so use them to find the multiplier.
      \[\frac{9}{-6} = -\frac{3}{2}\]
      Multiply every term of the first equation by that number, including the constant.
      \[-6x + 9y = -15\]
      Matching this with the second equation gives \(a = -6\) and \(b = -15\), so \(a + b = -21\).

  - id: sys-011
    difficulty: hard
    topic: system-infinite-two-constants
    stem: |-
      \[a(x + 1) + b(x - 1) = 10y\]
      \[2y - 3x = 4\]
      The given equations, where \(a\) and \(b\) are nonzero constants, have at least two solutions \((x, y)\) in common. What is the value of \(\frac{a}{b}\)?
    choices:
      - text: '\(-7\)'
        correct: true
      - text: '\(-\frac{1}{7}\)'
        mistake: |-
          This uses \(a - b = -20\), which swaps the values of \(a\) and \(b\). With \(10y\) isolated in both equations, the constant term to match is positive 20.
      - text: '\(\frac{3}{4}\)'
        mistake: |-
          This divides 15 by 20, as though those were \(a\) and \(b\). They are really \(a + b\) and \(a - b\), so another system remains to be solved.
      - text: '\(\frac{19}{11}\)'
        mistake: |-
          This solves \(a + b = 15\) with \(a - b = 4\). When you multiply the second equation by 5, its constant term becomes 20 as well.
    check: 's = lusolve([[1, -1], [3, 1]], [10*4/2, 10*(4 + 3*2)/2]); answer == s[1, 1]/s[2, 1]'
    rationale: |-
      Two lines that share two points are the same line. To compare the equations, isolate \(10y\) in each: regroup the first, and multiply the second by 5.
      \[10y = (a + b)x + (a - b)\]
      \[10y = 15x + 20\]
      The coefficients of \(x\) must match, and so must the constant terms.
      \[a + b = 15\]
      \[a - b = 20\]
      Adding these gives \(2a = 35\), and subtracting gives \(2b = -5\).
      \[\frac{a}{b} = \frac{35}{-5} = -7\]

  - id: sys-012
    difficulty: hard
    topic: system-infinite-two-constants
    stem: |-
      \[ax + 20y = 35\]
      \[6x + by = c\]
      In the given equations, \(a\), \(b\), and \(c\) are positive integers and \(a < b\). The graphs of the two equations in the \(xy\)-plane are the same line. What is the least possible value of \(b + c\)?
    answers: ['33']
    check: 'isValid(a) = mod(6*20, a) == 0 and mod(6*35, a) == 0 and a < 6*20/a; computeSum(a) = isValid(a) ? 6*20/a + 6*35/a : Infinity; answer == min(map(1:120, computeSum))'
    rationale: |-
      For the graphs to be one line, all three pairs of corresponding numbers must be in the same ratio.
      \[\frac{6}{a} = \frac{b}{20} = \frac{c}{35}\]
      Cross multiplying gives two conditions.
      \[ab = 120\]
      \[c = \frac{7}{4}b\]
      Since \(c\) is an integer, \(b\) is a multiple of 4, and the least \(b\) gives the least sum. Try the multiples in order: \(b = 4\) gives \(a = 30\), and \(b = 8\) gives \(a = 15\). Both break the rule \(a < b\).
      Next, \(b = 12\) gives \(a = 10\) and \(c = 21\), which meets every condition.
      \[b + c = 12 + 21 = 33\]

  - id: sys-013
    difficulty: easy
    topic: write-count-value-system
    context: true
    stem: |-
      On Monday, a school cafeteria sold 210 lunches for a total of $760. Each hot lunch cost $4, and each cold lunch cost $3. Which system of equations represents this situation, where \(h\) is the number of hot lunches sold and \(c\) is the number of cold lunches sold?
    choices:
      - text: |-
          \(h + c = 210\)
          \(3h + 4c = 760\)
        mistake: |-
          The prices are attached to the wrong lunches. A hot lunch costs $4, so 4 must multiply \(h\), the number of hot lunches.
      - text: |-
          \(h + c = 210\)
          \(4h + 3c = 760\)
        correct: true
      - text: |-
          \(h + c = 760\)
          \(3h + 4c = 210\)
        mistake: |-
          This uses the dollar total as the number of lunches, and it also charges $3 for a hot lunch instead of $4.
      - text: |-
          \(h + c = 760\)
          \(4h + 3c = 210\)
        mistake: |-
          The totals are switched. The sum \(h + c\) counts lunches, so it equals 210, while the expression with the prices measures dollars.
    check: 's = lusolve([[1, 1], [4, 3]], [210, 760]); satisfies({h: s[1, 1], c: s[2, 1]})'
    rationale: |-
      Write one equation that counts lunches and another that counts dollars. The hot and cold lunches together number 210.
      \[h + c = 210\]
      The hot lunches bring in $4 each, or \(4h\) dollars, and the cold lunches bring in \(3c\) dollars. Together these amounts make $760.
      \[4h + 3c = 760\]
      Within each equation, every term should have the same unit.

  - id: sys-014
    difficulty: easy
    topic: write-count-value-system
    context: true
    stem: |-
      The 96 singers in a choir will travel on a tour in 9 vehicles: \(v\) vans that carry 7 singers each and \(m\) minibuses that carry 18 singers each. The equation \(v + m = 9\) is one of two equations in a system that represents this situation. Which of the following could be the other equation?
    choices:
      - text: '\(7v + 18m = 9\)'
        mistake: |-
          The left side counts singers, but 9 is the number of vehicles. Both sides of an equation must count the same thing.
      - text: '\(18v + 7m = 96\)'
        mistake: |-
          This puts 18 singers in each van and 7 in each minibus. Each capacity must multiply the number of vehicles of its own type.
      - text: '\(25(v + m) = 96\)'
        mistake: |-
          Adding 7 and 18 first treats every vehicle as carrying 25 singers. The two types carry different numbers, so they need separate terms.
      - text: '\(7v + 18m = 96\)'
        correct: true
    check: 's = lusolve([[1, 1], [7, 18]], [9, 96]); satisfies({v: s[1, 1], m: s[2, 1]})'
    rationale: |-
      The given equation counts vehicles, so the missing one must count singers. Each van carries 7 singers, which makes \(7v\) singers in vans. Each minibus carries 18, which makes \(18m\) singers in minibuses.
      All 96 singers ride in one type of vehicle or the other, so add the two groups.
      \[7v + 18m = 96\]

  - id: sys-015
    difficulty: medium
    topic: write-count-value-system
    context: true
    stem: |-
      A bicycle courier is paid $6 for each standard delivery and $4 more than that for each rush delivery. One day, the courier made 23 deliveries and received a total of $191, which included $25 in tips. Which system can be solved to find the number of standard deliveries, \(s\), and the number of rush deliveries, \(r\), that the courier made that day?
    choices:
      - text: |-
          \(s + r = 23\)
          \(6s + 4r = 166\)
        mistake: |-
          This removes the tips correctly but pays just $4 for a rush delivery. That $4 is in addition to the standard $6.
      - text: |-
          \(s + r = 23\)
          \(6s + 4r = 216\)
        mistake: |-
          This treats the extra $4 as the whole rush rate, and it adds the tips to a total that already includes them.
      - text: |-
          \(s + r = 23\)
          \(6s + 10r = 166\)
        correct: true
      - text: |-
          \(s + r = 23\)
          \(6s + 10r = 216\)
        mistake: |-
          The rates are right, but this adds $25 to $191. The tips are already part of the $191, so subtract them to get the delivery pay.
    check: 'counts = lusolve([[1, 1], [6, 6 + 4]], [23, 191 - 25]); satisfies({s: counts[1, 1], r: counts[2, 1]})'
    rationale: |-
      The two kinds of deliveries add up to 23.
      \[s + r = 23\]
      A rush delivery pays $4 more than $6, which is $10. The day’s total is made up of standard pay, rush pay, and tips.
      \[6s + 10r + 25 = 191\]
      Subtract the tips from both sides to leave only the money paid for deliveries.
      \[6s + 10r = 166\]

  - id: sys-016
    difficulty: medium
    topic: grouped-expression-system
    stem: |-
      \[5(x - 3) + 2(y + 4) = 47\]
      \[(x - 3) + 2(y + 4) = 19\]
      If \((x, y)\) satisfies the given system of equations, what is the value of \(y + 4\)?
    choices:
      - text: '2'
        mistake: |-
          This is the value of \(y\) alone. The question asks for the whole expression \(y + 4\), so there is no need to subtract 4.
      - text: '6'
        correct: true
      - text: '7'
        mistake: |-
          This is the value of \(x - 3\), which you find first. Substitute it into either equation to get the other expression.
      - text: '12'
        mistake: |-
          This is \(19 - 7\), the value of \(2(y + 4)\). Divide by 2 to get a single copy of the expression in parentheses.
    check: 's = lusolve([[5, 2], [1, 2]], [47 + 15 - 8, 19 + 3 - 8]); answer == s[2, 1] + 4'
    rationale: |-
      Don’t distribute. The same two expressions appear in both equations, so treat each as a single unknown. Subtracting the second equation from the first removes \(2(y + 4)\).
      \[4(x - 3) = 28\]
      \[x - 3 = 7\]
      Replace \(x - 3\) with 7 in the second equation, and solve for the expression you were asked about.
      \[7 + 2(y + 4) = 19\]
      \[y + 4 = 6\]

  - id: sys-017
    difficulty: hard
    topic: grouped-expression-system
    stem: |-
      \[5(2x + y) - 2(x - 2y) = 10k - 3\]
      \[2(2x + y) + 5(2y - x) = 4k - 18\]
      In the given system, \(k\) is a constant. Which expression represents the value of \(x + 3y\) for the solution \((x, y)\) to the system?
    choices:
      - text: '\(14k - 21\)'
        mistake: |-
          This is the sum of the right sides. The left sides add to \(7x + 21y\), which is 7 times the expression you need.
      - text: '\(2k + 5\)'
        mistake: |-
          This comes from subtracting the equations and dividing by 3. That gives the sum of \(2x + y\) and \(x - 2y\), which is \(3x - y\).
      - text: '\(2k + 1\)'
        mistake: |-
          This is the value of \(2x + y\). To reach \(x + 3y\), you must still subtract \(x - 2y\), which equals 4.
      - text: '\(2k - 3\)'
        correct: true
    check: 's = lusolve([[5*2 - 2, 5 + 4], [2*2 - 5, 2 + 10]], [10*k - 3, 4*k - 18]); answer == s[1, 1] + 3*s[2, 1]'
    rationale: |-
      Let \(u = 2x + y\) and \(v = x - 2y\). Notice that \(2y - x\) is the opposite of \(v\), and that the expression you need, \(x + 3y\), is \(u - v\). Rewrite the system with these letters.
      \[5u - 2v = 10k - 3\]
      \[2u - 5v = 4k - 18\]
      Adding the equations gives \(u\) and \(v\) coefficients of the same size, so you never need either one separately. Add, and then divide by 7.
      \[7u - 7v = 14k - 21\]
      \[u - v = 2k - 3\]

  - id: sys-018
    difficulty: hard
    topic: grouped-expression-system
    stem: |-
      \[ax + by = 11\]
      \[cx + dy = 4\]
      In the given system, \(a\), \(b\), \(c\), and \(d\) are constants, and the only solution \((x, y)\) is \((6, -10)\). The numbers \(p\) and \(q\) satisfy both of the following equations.
      \[a(p + q) + 2b(p - q) = 33\]
      \[c(p + q) + 2d(p - q) = 12\]
      What is the value of \(q\)?
    answers: ['33/2']
    check: 'b = 1; a = (11 + 10*b)/6; d = 2; c = (4 + 10*d)/6; s = lusolve([[a + 2*b, a - 2*b], [c + 2*d, c - 2*d]], [33, 12]); answer == s[2, 1]'
    rationale: |-
      You can’t find the four constants, so compare the systems instead. The new right sides, 33 and 12, are 3 times the old ones. With the same coefficients, that happens only when the quantities they multiply are 3 times as great: 18 and \(-30\).
      In the new system, \(a\) and \(c\) multiply \(p + q\), while \(b\) and \(d\) multiply \(2(p - q)\).
      \[p + q = 18\]
      \[2(p - q) = -30\]
      So \(p - q = -15\). Subtract this equation from \(p + q = 18\) to eliminate \(p\).
      \[2q = 33\]
      \[q = \frac{33}{2}\]

  - id: sys-019
    difficulty: easy
    topic: elimination-system
    stem: |-
      \[5x + 2y = 36\]
      \[3x - 2y = 12\]
      What is the \(x\)-coordinate of the solution to the given system of equations?
    choices:
      - text: '3'
        mistake: |-
          This is the \(y\)-coordinate of the solution, \((6, 3)\). Check which variable the question names before you choose an answer.
      - text: '6'
        correct: true
      - text: '12'
        mistake: |-
          This subtracts the equations to get \(2x = 24\). Subtracting leaves \(4y\) behind, because opposite terms cancel only when they are added.
      - text: '48'
        mistake: |-
          Adding the equations gives \(8x = 48\), so this is 8 times the value of \(x\). One division is still needed.
    check: 's = lusolve([[5, 2], [3, -2]], [36, 12]); answer == s[1, 1]'
    rationale: |-
      The terms \(2y\) and \(-2y\) are opposites, so adding the equations eliminates \(y\). Add the left sides together and the right sides together.
      \[5x + 3x = 36 + 12\]
      \[8x = 48\]
      Divide both sides by 8.
      \[x = 6\]
      Before you rearrange a system, look for a pair of terms that will cancel as they stand.

  - id: sys-020
    difficulty: medium
    topic: elimination-system
    stem: |-
      \[3x + 4y = 4\]
      \[5x + 6y = 5\]
      The graphs of the given equations intersect at the point \((x, y)\) in the \(xy\)-plane. What is the value of \(y\)?
    answers: ['5/2']
    check: 'x = (4 - 4*answer)/3; 5*x + 6*answer == 5'
    rationale: |-
      The intersection point satisfies both equations. Since you want \(y\), eliminate \(x\). Multiply the first equation by 5 and the second by 3 so that both contain \(15x\).
      \[15x + 20y = 20\]
      \[15x + 18y = 15\]
      Subtract the second result from the first, and divide by 2.
      \[2y = 5\]
      \[y = \frac{5}{2}\]
      Calculator: graph both equations and read the intersection, \((-2, 2.5)\).

  - id: sys-021
    difficulty: medium
    topic: elimination-system
    stem: |-
      \[\frac{1}{2}m + \frac{2}{3}n = 1\]
      \[3m + 2n = 18\]
      The numbers \(m\) and \(n\) satisfy both of the given equations. What is the value of \(n\)?
    choices:
      - text: '\(-\frac{17}{2}\)'
        mistake: |-
          This multiplies only the left side of the first equation by 6, giving \(3m + 4n = 1\). The right side must become 6 as well.
      - text: '\(-6\)'
        correct: true
      - text: '6'
        mistake: |-
          This subtracts in different orders on the two sides, pairing \(4n - 2n\) with \(18 - 6\). The matching right side is \(6 - 18\).
      - text: '10'
        mistake: |-
          This is the value of \(m\), which you get by eliminating \(n\). Substituting it into the second equation leaves \(2n = -12\).
    check: 'm = (18 - 2*answer)/3; m/2 + 2*answer/3 == 1'
    rationale: |-
      Clear the fractions first by multiplying both sides of the first equation by 6, the least common denominator.
      \[3m + 4n = 6\]
      Both equations now contain \(3m\), so subtracting the second equation from this one eliminates \(m\).
      \[4n - 2n = 6 - 18\]
      \[n = -6\]
      Calculator: graph the equations with \(x\) for \(m\) and \(y\) for \(n\). They intersect at \((10, -6)\).

  - id: sys-022
    difficulty: hard
    topic: system-solution-condition
    stem: |-
      \[2x + 5y = 20\]
      \[kx - 2y = 12\]
      In the given system of equations, \(k\) is a constant. The system has a solution \((x, y)\) for which \(x > 0\) and \(y < 0\). Which of the following describes all possible values of \(k\)?
    choices:
      - text: '\(k < -\frac{4}{5}\)'
        mistake: |-
          These values make \(5k + 4\) negative, so \(x < 0\) and \(y > 0\). Both coordinates then have the opposite of the required sign.
      - text: '\(-\frac{4}{5} < k < \frac{6}{5}\)'
        value: '-4/5 < k and k < 6/5'
        correct: true
      - text: '\(k < \frac{6}{5}\)'
        mistake: |-
          This solves \(5k + 4 < 10\) but forgets that \(5k + 4\) must be positive. For example, \(k = -1\) gives \(x = -100\).
      - text: '\(k > \frac{6}{5}\)'
        mistake: |-
          This reverses the inequality. A greater denominator makes \(\frac{100}{5k + 4}\) smaller, so these values put \(x\) between 0 and 10, where \(y\) is positive.
    check: 'solveSystem(t) = lusolve([[2, 5], [t, -2]], [20, 12]); isValid(t) = solveSystem(t)[1, 1] > 0 and solveSystem(t)[2, 1] < 0; satisfies({k: -0.81}) == isValid(-0.81) and satisfies({k: -0.79}) == isValid(-0.79) and satisfies({k: 1.19}) == isValid(1.19) and satisfies({k: 1.21}) == isValid(1.21)'
    rationale: |-
      The solution lies on the first line, which falls and crosses the \(x\)-axis at \((10, 0)\). On that line, \(y\) is negative exactly when \(x > 10\).
      To find \(x\), eliminate \(y\) by adding 2 times the first equation to 5 times the second.
      \[(5k + 4)x = 100\]
      \[x = \frac{100}{5k + 4}\]
      This fraction is greater than 10 only when its denominator is positive and less than 10.
      \[0 < 5k + 4 < 10\]
      \[-\frac{4}{5} < k < \frac{6}{5}\]

  - id: sys-023
    difficulty: hard
    topic: system-solution-condition
    stem: |-
      \[kx + 5y = 29\]
      \[2x - ky = 6\]
      In the solution \((x, y)\) to the given system, \(x\) and \(y\) are positive and the value of \(x\) is 50% greater than the value of \(y\). What is the value of the constant \(k\)?
    answers: ['3/2']
    check: 's = lusolve([[answer, 5], [2, -answer]], [29, 6]); s[1, 1] == (1 + 50/100)*s[2, 1] and s[2, 1] > 0'
    rationale: |-
      A value 50% greater than \(y\) is \(1.5y\). Substitute this for \(x\) in both equations.
      \[1.5ky + 5y = 29\]
      \[3y - ky = 6\]
      The product \(ky\) appears in both, so eliminate it as you would any other term. Multiply the second equation by 1.5 and add it to the first.
      \[5y + 4.5y = 29 + 9\]
      \[y = 4\]
      Now use \(3y - ky = 6\) to find the constant.
      \[12 - 4k = 6\]
      \[k = \frac{3}{2}\]

  - id: sys-024
    difficulty: hard
    topic: system-solution-condition
    stem: |-
      \[3x + 4y = 50\]
      \[nx - 2y = 20\]
      In the given equations, \(n\) is a positive integer. The graphs of the equations in the \(xy\)-plane intersect at a point whose coordinates are both positive integers. What is the sum of all possible values of \(n\)?
    choices:
      - text: '9'
        mistake: |-
          This adds 3 and 6 but misses \(n = 21\). That value gives the intersection point \((2, 11)\), which also meets every condition.
      - text: '18'
        mistake: |-
          This adds 2, 6, and 10, which are the possible \(x\)-coordinates. Each one must be used to find its value of \(n\) before you add.
      - text: '30'
        correct: true
      - text: '31'
        mistake: |-
          This includes \(n = 1\) because it makes \(x\) a positive integer. The intersection is then \((18, -1)\), whose \(y\)-coordinate is not positive.
    check: 'computeY(x) = (50 - 3*x)/4; computeN(x) = (20 + 2*computeY(x))/x; computeTerm(x) = (isInteger(computeY(x)) and isInteger(computeN(x))) ? computeN(x) : 0; answer == sum(map(1:16, computeTerm))'
    rationale: |-
      Start with the equation that has no unknown constant. For \(y\) to be a positive integer, \(50 - 3x\) must be a positive multiple of 4. That leaves four points: \((2, 11)\), \((6, 8)\), \((10, 5)\), and \((14, 2)\).
      Solve the second equation for \(n\) so that you can test each point.
      \[n = \frac{20 + 2y}{x}\]
      The points give 21, 6, 3, and \(\frac{12}{7}\). The last isn’t an integer, so add the other three.
      \[21 + 6 + 3 = 30\]

  - id: sys-025
    difficulty: easy
    topic: solve-two-price-system
    context: true
    stem: |-
      A poetry magazine charges one price for its current issue and another price for any back issue. An order of 3 current issues and 2 back issues costs $37. An order of 3 current issues and 5 back issues costs $52. What is the price of one back issue?
    choices:
      - text: '$5.00'
        correct: true
      - text: '$7.40'
        mistake: |-
          This divides $37 by the 5 magazines in the first order. That gives an average price, but the two kinds of issues are priced differently.
      - text: '$9.00'
        mistake: |-
          This is the price of a current issue. The orders have equal numbers of those, so the difference in cost comes from back issues.
      - text: '$15.00'
        mistake: |-
          This is the difference between the costs of the orders. It pays for 3 additional back issues, so divide it by 3.
    check: 's = lusolve([[3, 2], [3, 5]], [37, 52]); answer == s[2, 1]'
    rationale: |-
      Let \(c\) be the price of a current issue and \(b\) the price of a back issue, in dollars. Each order gives an equation.
      \[3c + 2b = 37\]
      \[3c + 5b = 52\]
      Both orders include 3 current issues, so subtracting the first equation from the second leaves only back issues.
      \[3b = 15\]
      \[b = 5\]
      One back issue costs $5.
