subskill: Systems of linear equations
questions:
  - id: sys-051
    difficulty: medium
    topic: graph-to-system
    figure:
      kind: plane
      description: One line passes through (0, 4) and (6, 0). A second line passes through (0, -2) and (6, 6).
      x: {min: -2, max: 8, step: 1}
      y: {min: -4, max: 7, step: 1}
      curves: [{y: '-2/3*x + 4'}, {y: '4/3*x - 2'}]
    stem: |-
      \[4x - 3y = 6\]
      \[ax + by = 60\]
      The two lines shown are the graphs of the equations in the given system, where \(a\) and \(b\) are constants. What is the value of \(a\)?
    choices:
      - text: '2'
        mistake: |-
          The falling line can be written as \(2x + 3y = 12\), but the given equation has 60 on the right. Every term must be multiplied by 5.
      - text: '6'
        mistake: |-
          The falling line crosses the \(x\)-axis at 6, but an intercept is not a coefficient. Substituting \((6, 0)\) gives \(6a = 60\).
      - text: '10'
        correct: true
      - text: '40'
        mistake: |-
          This multiplies the first equation by 10, so both equations would describe the rising line. The second equation has to describe the other line.
    check: 'solution = lusolve([[0, 4], [6, 0]], [60, 60]); answer == solution[1, 1]'
    rationale: |-
      First decide which line belongs to which equation. The point \((0, -2)\) satisfies \(4x - 3y = 6\), so that equation is the rising line. The falling line must be \(ax + by = 60\).
      Any point on the falling line satisfies its equation. Choose the \(x\)-intercept, \((6, 0)\), because it removes \(b\).
      \[a(6) + b(0) = 60\]
      \[a = 10\]

  - id: sys-052
    difficulty: hard
    topic: swapped-coefficient-system
    stem: |-
      \[ax + by = 41\]
      \[bx + ay = 19\]
      In the given system of equations, \(a\) and \(b\) are constants such that \(a^2 = b^2 + 24\). If \((x, y)\) is the solution to the system, what is the value of \(x^2 - y^2\)?
    answers: ['55']
    check: 'b = 2; a = sqrt(b^2 + 24); solution = lusolve([a, b; b, a], [41, 19]); abs(answer - (solution[1, 1]^2 - solution[2, 1]^2)) < 1e-9'
    rationale: |-
      The coefficients trade places, so adding the equations and subtracting them each give an expression that factors:
      \[(a + b)(x + y) = 60\]
      \[(a - b)(x - y) = 22\]
      Multiply these two results. Each sum pairs with its difference to make a difference of squares:
      \[(a^2 - b^2)(x^2 - y^2) = 1{,}320\]
      The condition on the constants says that \(a^2 - b^2 = 24\), so divide by 24:
      \[x^2 - y^2 = 55\]
      You never need the individual values of the constants or the variables.

  - id: sys-053
    difficulty: hard
    topic: swapped-coefficient-system
    stem: |-
      \[(k + 3)x + (k - 3)y = 8k + 9\]
      \[(k - 3)x + (k + 3)y = 2k - 9\]
      The ordered pair \((x, y)\) satisfies both of the given equations, where \(k\) is a positive constant. Which expression is equal to \(3x + y\)?
    choices:
      - text: '\(k + 10\)'
        mistake: |-
          This subtracts the right sides as \(8k + 9 - 2k - 9\), which leads to \(x - y = k\). Subtracting \(-9\) adds 9, so the difference is \(6k + 18\).
      - text: '\(k + 13\)'
        correct: true
      - text: '\(k + 23\)'
        mistake: |-
          This uses \(x + y = 10\). Adding the equations gives \(2k(x + y) = 10k\), so both sides must be divided by \(2k\), not just by \(k\).
      - text: '\(2k + 11\)'
        mistake: |-
          This doubles the difference instead of the sum. The combination \((x + y) + 2(x - y)\) equals \(3x - y\), which has the wrong sign on \(y\).
    check: 'solution = lusolve([7 + 3, 7 - 3; 7 - 3, 7 + 3], [8*7 + 9, 2*7 - 9]); valueAt({k: 7}) == 3*solution[1, 1] + solution[2, 1]'
    rationale: |-
      The two coefficients are swapped between the equations, so add them first. Dividing by \(2k\) is allowed because \(k\) is positive:
      \[2kx + 2ky = 10k\]
      \[x + y = 5\]
      Subtracting the second equation from the first removes \(k\) from the left side:
      \[6x - 6y = 6k + 18\]
      \[x - y = k + 3\]
      Now build the requested expression from these two results:
      \[3x + y = 2(x + y) + (x - y)\]
      \[3x + y = 10 + (k + 3) = k + 13\]

  - id: sys-054
    difficulty: easy
    topic: interpret-system-intersection
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows the number of chairs and the vertical axis shows total cost in dollars. Line A starts at (0, 150) and line B starts at (0, 50). Both rise, and they cross at (100, 350).
      x: {label: Chairs, min: 0, max: 160, step: 20}
      y: {label: Cost ($), min: 0, max: 550, step: 50}
      curves: [{y: '2*x + 150'}, {y: '3*x + 50'}]
      points: [{at: [100, 350]}]
      texts: [{at: [30, 245], text: A}, {at: [50, 165], text: B}]
    stem: |-
      A school will rent chairs for a graduation ceremony. The graph shows the total cost, in dollars, of renting chairs from company A and from company B. What is the best interpretation of the point where the two lines intersect?
    choices:
      - text: 'Each company charges a total of $350 for 100 chairs.'
        correct: true
      - text: 'Each company charges a total of $100 for 350 chairs.'
        mistake: |-
          This reverses the coordinates. The horizontal axis counts chairs and the vertical axis shows dollars, so 100 is the number of chairs and 350 is the cost.
      - text: 'Company A charges $350 more than company B for 100 chairs.'
        mistake: |-
          A difference in cost would appear as a vertical gap between the lines. At 100 chairs there is no gap, so the difference is $0.
      - text: 'Each company charges a $350 fee plus $100 per chair.'
        mistake: |-
          A fixed fee is where a line meets the vertical axis, and a price per chair is its slope. The intersection gives neither of those values.
    rationale: |-
      A point where two lines intersect lies on both lines, so it describes both companies at once. Read its coordinates from the axes:
      \[(100, 350)\]
      The first coordinate is the number of chairs and the second is the total cost. So renting 100 chairs costs $350 from either company.

  - id: sys-055
    difficulty: easy
    topic: interpret-system-intersection
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows visits and the vertical axis shows monthly charge in dollars. The line for the basic plan passes through (0, 0) and (9, 180). The line for the member plan passes through (0, 60) and (10, 160).
      x: {label: Visits, min: 0, max: 10, step: 1}
      y: {label: Charge ($), min: 0, max: 200, step: 20}
      curves: [{y: '20*x'}, {y: '10*x + 60'}]
      texts: [{at: [3.5, 45], text: Basic}, {at: [1.8, 106], text: Member}]
    stem: |-
      A pet sitter offers a basic plan and a member plan. The lines model the monthly charge under each plan based on the number of visits. One month, a customer found that her charge would be the same under either plan. According to the graph, what was this charge, in dollars?
    answers: ['120']
    check: 'answer/(180/9) == (answer - 60)/((160 - 60)/10)'
    rationale: |-
      The two plans give the same charge for the same number of visits only where their lines cross. On the graph, that happens at
      \[(6, 120)\]
      The first coordinate, 6, is the number of visits. The question asks for the charge, which is the second coordinate, so the answer is 120 dollars.

  - id: sys-056
    difficulty: medium
    topic: interpret-system-intersection
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows weeks and the vertical axis shows balance in dollars. Line A falls from (0, 120) to (8, 0). Line B falls from (0, 80) to (8, 40). The lines cross at point P, (4, 60).
      x: {label: Weeks, min: 0, max: 8, step: 1}
      y: {label: Balance ($), min: 0, max: 140, step: 20}
      curves: [{y: '120 - 15*x'}, {y: '80 - 5*x'}]
      points: [{at: [4, 60], label: P, position: ne}]
      texts: [{at: [1.5, 109], text: A}, {at: [6.5, 55], text: B}]
    stem: |-
      Imani received gift cards A and B on the same day and added no money to either. The graph models the balance remaining on each card over the following weeks. Which statement is true at the time represented by point \(P\)?
    choices:
      - text: 'Imani has spent a total of $60 from each of the two cards.'
        mistake: |-
          The height of the point is the money remaining, not the money spent. Card B started at $80, so only $20 has been spent from it.
      - text: 'Imani is spending money from the two cards at the same rate.'
        mistake: |-
          Equal balances do not mean equal rates. The rates are shown by the slopes: card A loses $15 a week, while card B loses $5 a week.
      - text: 'Imani has $40 more remaining on card A than on card B.'
        mistake: |-
          The $40 gap between the balances exists at the start, on the vertical axis. By the time the lines intersect, each card has $60 remaining.
      - text: 'Imani has spent $40 more from card A than from card B.'
        correct: true
    rationale: |-
      Point \(P\) is \((4, 60)\), so after 4 weeks each card has $60 left. The cards started with different balances, so subtract to find the amounts spent from card A and card B:
      \[120 - 60 = 60\]
      \[80 - 60 = 20\]
      Imani has spent $40 more from card A, which is exactly enough to erase the gap between the starting balances.

  - id: sys-057
    difficulty: hard
    topic: system-solution-in-constant
    stem: |-
      \[kx + 6y = 3k\]
      \[x + ky = y + k\]
      In the given system of equations, \(k\) is a constant greater than 3. Which expression gives the \(y\)-coordinate of the system’s solution?
    choices:
      - text: '\(-\frac{k}{k + 2}\)'
        mistake: |-
          This cancels \(3 - k\) with \(k - 3\) as though they were equal. Those factors are opposites, so their quotient is \(-1\), which changes the sign of the result.
      - text: '\(\frac{k}{k - 3}\)'
        mistake: |-
          This keeps the wrong factor of the denominator. The numerator is \(k(k - 3)\), so \(k - 3\) is the factor that cancels and \(k + 2\) remains.
      - text: '\(\frac{k}{k + 2}\)'
        correct: true
      - text: '\(\frac{3k}{k + 2}\)'
        mistake: |-
          This is the \(x\)-coordinate of the solution. In this system \(x\) is always three times \(y\), so the expression is three times the one requested.
    check: 'solution = lusolve([7, 6; 1, 7 - 1], [3*7, 7]); valueAt({k: 7}) == solution[2, 1]'
    rationale: |-
      The second equation is easy to solve for \(x\):
      \[x = k + y - ky\]
      Substitute this into the first equation, and collect the terms that contain \(y\) on one side:
      \[k^2 + ky - k^2y + 6y = 3k\]
      \[k^2 - 3k = (k^2 - k - 6)y\]
      Factor both sides to reveal a common factor:
      \[k(k - 3) = (k - 3)(k + 2)y\]
      Since \(k > 3\), neither \(k - 3\) nor \(k + 2\) is 0, so you can divide by both:
      \[y = \frac{k}{k + 2}\]

  - id: sys-058
    difficulty: hard
    topic: system-solution-in-constant
    stem: |-
      \[nx - y = 25\]
      \[3x + y = 35\]
      For how many integer values of the constant \(n\) does the given system have a solution \((x, y)\) in which \(x\) and \(y\) are both positive integers?
    answers: ['7']
    check: 'x = 1:35; y = 35 - 3*x; answer == sum((y > 0) .* (mod(25 + y, x) == 0))'
    rationale: |-
      Add the equations to eliminate \(y\), then solve for \(x\) in terms of the constant:
      \[(n + 3)x = 60\]
      \[x = \frac{60}{n + 3}\]
      Because \(n + 3\) is an integer, \(x\) must be a positive factor of 60, and each factor gives a different \(n\). The second equation adds a limit, since \(y\) must also be positive:
      \[35 - 3x > 0\]
      So \(x\) is at most 11. The factors of 60 that qualify are 1, 2, 3, 4, 5, 6, and 10. The matching values of \(n\) are 57, 27, 17, 12, 9, 7, and 3, for a total of 7 values.

  - id: sys-059
    difficulty: hard
    topic: system-solution-in-constant
    stem: |-
      One equation in a system of two linear equations is \(y = mx + 6\), where \(m\) is a constant greater than 1. In the \(xy\)-plane, the graphs of the two equations are perpendicular, and the graph of the second equation passes through \((0, -4)\). If \((p, q)\) is the solution to the system, which expression represents \(q\)?
    choices:
      - text: '\(\frac{6 - 4m^2}{m^2 + 1}\)'
        correct: true
      - text: '\(\frac{6 + 16m^2}{m^2 + 1}\)'
        mistake: |-
          This loses a negative sign and uses \(p = \frac{10m}{m^2 + 1}\). Moving the 6 across the equation gives \(-4 - 6\), so the \(x\)-coordinate is negative.
      - text: '\(\frac{6 + 4m^2}{1 - m^2}\)'
        mistake: |-
          This gives the second line a slope of \(\frac{1}{m}\). Perpendicular slopes multiply to \(-1\), so the reciprocal also needs a change of sign.
      - text: '\(\frac{-10m}{m^2 + 1}\)'
        mistake: |-
          This is \(p\), the \(x\)-coordinate of the solution. It still has to be substituted into one of the equations to find the \(y\)-coordinate.
    check: 'solution = lusolve([-2, 1; 1/2, 1], [6, -4]); valueAt({m: 2}) == solution[2, 1]'
    rationale: |-
      The second line has the negative reciprocal slope and crosses the \(y\)-axis at \(-4\). At the solution, the two lines have the same height:
      \[mp + 6 = -\frac{1}{m}p - 4\]
      Multiply by \(m\) to clear the fraction, and collect the terms that contain \(p\):
      \[(m^2 + 1)p = -10m\]
      \[p = \frac{-10m}{m^2 + 1}\]
      Substitute into \(q = mp + 6\), using a common denominator:
      \[q = \frac{-10m^2 + 6(m^2 + 1)}{m^2 + 1}\]
      \[q = \frac{6 - 4m^2}{m^2 + 1}\]

  - id: sys-060
    difficulty: easy
    topic: choose-parallel-partner
    stem: |-
      A system of two linear equations has no solution. One of the equations is \(y = 5x - 8\). Which of the following could be the other equation?
    choices:
      - text: '\(y = -5x - 8\)'
        mistake: |-
          Opposite slopes do not make lines parallel. This line also has the same \(y\)-intercept as the given line, so \((0, -8)\) would be a solution.
      - text: '\(y = -\frac{1}{5}x + 3\)'
        mistake: |-
          A negative reciprocal slope makes the lines perpendicular. Perpendicular lines cross at one point, so that system would have exactly one solution.
      - text: '\(y = 8x - 5\)'
        mistake: |-
          This swaps the two numbers, changing the slope to 8. Lines with different slopes always cross, and these two would meet at \((-1, -13)\).
      - text: '\(y = 5x + 3\)'
        correct: true
    check: 'valueAt({x: 1}) - valueAt({x: 0}) == 5 and valueAt({x: 0}) != -8'
    rationale: |-
      A solution to a system is a point on both lines. For there to be no solution, the lines must be parallel: same slope, different \(y\)-intercepts. The given line has a slope of 5 and crosses the \(y\)-axis at \(-8\), so the other equation could be
      \[y = 5x + 3\]
      This line stays 11 units above the given line and never meets it.

  - id: sys-061
    difficulty: medium
    topic: choose-parallel-partner
    stem: |-
      \[6x - 9y = 15\]
      Which equation, when paired with the given equation, forms a system that has infinitely many solutions?
    choices:
      - text: '\(y = -\frac{2}{3}x + \frac{5}{3}\)'
        mistake: |-
          This divides by 9 instead of \(-9\), so both terms have the wrong sign. The resulting line crosses the given line at exactly one point.
      - text: '\(y = \frac{2}{3}x + \frac{5}{3}\)'
        mistake: |-
          The slope is right, but 15 divided by \(-9\) is negative. With a different \(y\)-intercept, this line is parallel to the given one, and the system has no solution.
      - text: '\(y = \frac{3}{2}x - \frac{5}{3}\)'
        mistake: |-
          This inverts the slope by dividing 9 by 6. The two lines would share their \(y\)-intercept and no other point, giving just one solution.
      - text: '\(y = \frac{2}{3}x - \frac{5}{3}\)'
        correct: true
    check: '6*x - 9*answer == 15'
    rationale: |-
      A system has infinitely many solutions when both equations describe the same line. The choices are solved for \(y\), so rewrite the given equation in that form. Subtract \(6x\), then divide every term by \(-9\):
      \[-9y = -6x + 15\]
      \[y = \frac{2}{3}x - \frac{5}{3}\]
      Both the slope and the intercept have to match.
      Calculator: graph the given equation with each choice and look for the line that covers it exactly.

  - id: sys-062
    difficulty: medium
    topic: choose-parallel-partner
    stem: |-
      No ordered pair \((x, y)\) satisfies both \(\frac{x}{4} + \frac{y}{6} = 2\) and a certain second linear equation. Which of the following could be the second equation?
    choices:
      - text: '\(4x + 6y = 24\)'
        mistake: |-
          This treats the denominators as coefficients. Its slope is \(-\frac{2}{3}\), while the given line’s slope is \(-\frac{3}{2}\), so the two lines intersect.
      - text: '\(6x + 4y = 48\)'
        mistake: |-
          This is the given equation multiplied by 24 on both sides. It describes the same line, so infinitely many ordered pairs would satisfy both equations.
      - text: '\(9x + 6y = 24\)'
        correct: true
      - text: '\(3x - 2y = 12\)'
        mistake: |-
          The coefficients have the right sizes, but the subtraction makes the slope positive. The lines intersect, and the pair \((6, 3)\) satisfies both equations.
    check: 'satisfies({x: 0, y: 4}) and satisfies({x: 4, y: 4 - 6}) and 0/4 + 4/6 != 2'
    rationale: |-
      Clear the fractions by multiplying the given equation by 12:
      \[3x + 2y = 24\]
      For no pair to satisfy both equations, the second must reduce to the same left side with a different constant. Dividing \(9x + 6y = 24\) by 3 gives
      \[3x + 2y = 8\]
      The expression \(3x + 2y\) cannot equal both 24 and 8, so these lines are parallel and distinct.
      Calculator: graph the equations together and find the line that never meets the given one.

  - id: sys-063
    difficulty: medium
    topic: current-speed-system
    context: true
    stem: |-
      A boat travels 12 kilometers with the current to a kelp farm in 40 minutes. After the kelp is harvested, the boat returns along the same route against the current in 60 minutes. The speed of the current and the boat’s speed in still water are the same for both trips. What is the speed of the current, in kilometers per hour?
    choices:
      - text: '3'
        correct: true
      - text: '6'
        mistake: |-
          This is the difference between the two trip speeds, 18 and 12. The current adds to one speed and subtracts from the other, so the difference is twice the current’s speed.
      - text: '15'
        mistake: |-
          This is the boat’s speed in still water, found by averaging 18 and 12. The current’s speed is the amount by which each trip differs from that average.
      - text: '18'
        mistake: |-
          This is the speed on the trip to the farm. It combines the boat’s own speed with the current’s speed, so the two still need to be separated.
    check: 'boat = 12/(60/60) + answer; (boat + answer)*40/60 == 12'
    rationale: |-
      Convert the times to hours. Covering 12 kilometers in \(\frac{2}{3}\) hour is 18 kilometers per hour, and covering it in 1 hour is 12 kilometers per hour. With \(b\) for the boat’s speed in still water and \(c\) for the current’s speed,
      \[b + c = 18\]
      \[b - c = 12\]
      Subtract the equations to eliminate \(b\):
      \[2c = 6\]
      The current’s speed is 3 kilometers per hour.

  - id: sys-064
    difficulty: hard
    topic: current-speed-system
    context: true
    stem: |-
      A glider always descends at the same constant rate, and its horizontal speed in still air is \(v\) meters per second. Flying directly with a steady wind, it travels 9,000 meters horizontally while descending 250 meters. Flying directly against the same wind, it travels 7,200 meters horizontally while descending 300 meters. Flying directly against a wind that is 3 meters per second faster, it travels 8,000 meters horizontally while descending 400 meters. What is the value of \(v\)?
    answers: ['22.5']
    check: 'solution = lusolve([1, 1, -9000/250; 1, -1, -7200/300; 1, -1, -8000/400], [0, 0, 3]); answer == solution[1, 1]'
    rationale: |-
      No times are given, so let \(d\) be the descent rate and \(w\) the first wind’s speed, in meters per second. On the three flights the glider moves forward 36, 24, and 20 meters for each meter it descends, so its horizontal speeds are those multiples of \(d\):
      \[v + w = 36d\]
      \[v - w = 24d\]
      \[v - w - 3 = 20d\]
      Subtracting the third equation from the second gives \(3 = 4d\), so \(d = 0.75\). Add the first two equations to eliminate the wind:
      \[2v = 60d = 45\]
      So \(v = 22.5\).

  - id: sys-065
    difficulty: hard
    topic: current-speed-system
    context: true
    stem: |-
      A boat carries mangrove seedlings upstream from a nursery to a planting site and then returns, traveling for a total of 6 hours. The upstream trip takes 40% more time than the downstream trip. The speed of the current and the boat’s speed in still water are both constant. How many hours would it take a seedling drifting at the speed of the current to travel from the planting site to the nursery?
    choices:
      - text: '8.75'
        mistake: |-
          This uses the full difference between the downstream and upstream speeds as the current’s speed. That difference is twice the current’s speed, so the drift takes twice this long.
      - text: '11.25'
        mistake: |-
          This makes the downstream time 40% less than the upstream time, giving 2.25 and 3.75 hours. The 40% must be taken of the downstream time instead.
      - text: '14.4'
        mistake: |-
          This splits the 6 hours into 40% and 60%, or 2.4 and 3.6 hours. With those times the upstream trip takes 50% more time, not 40% more.
      - text: '17.5'
        correct: true
    check: 'downstream = 6/(1 + 1.4); current = 1/answer; boat = 1/downstream - current; (boat - current)*1.4*downstream == 1'
    rationale: |-
      If the downstream trip takes \(t\) hours, then \(t + 1.4t = 6\). So the trips take 2.5 hours and 3.5 hours.
      The distance is not given and does not affect the answer, so choose a convenient one, such as 35 kilometers. With \(b\) for the boat’s speed in still water and \(c\) for the current’s speed,
      \[b + c = \frac{35}{2.5} = 14\]
      \[b - c = \frac{35}{3.5} = 10\]
      Subtracting gives \(2c = 4\), so \(c = 2\). The seedling covers the same distance at this speed:
      \[\frac{35}{2} = 17.5 \text{ hours}\]

  - id: sys-066
    difficulty: medium
    topic: known-point-system-constants
    stem: |-
      \[ax + 6y = 9\]
      \[4x - by = 22\]
      The solution to the given system of equations is \((3, -2)\), and \(a\) and \(b\) are constants. What is the value of \(a - b\)?
    choices:
      - text: '\(-6\)'
        mistake: |-
          This subtracts 12 from 9 when solving \(3a - 12 = 9\), giving \(a = -1\). Undoing the subtraction requires adding 12, which gives \(a = 7\).
      - text: '\(2\)'
        correct: true
      - text: '\(4\)'
        mistake: |-
          This substitutes 2 instead of \(-2\) for \(y\) in both equations. That gives \(a = -1\) and \(b = -5\), the constants for a system whose solution is \((3, 2)\).
      - text: '\(12\)'
        mistake: |-
          This simplifies \(-b(-2)\) to \(-2b\) and gets \(b = -5\). The two negative signs make the term \(2b\), so \(b\) is positive 5.
    check: 'a = (9 - 6*(-2))/3; b = (4*3 - 22)/(-2); answer == a - b'
    rationale: |-
      A solution makes both equations true, so substitute \(x = 3\) and \(y = -2\) into each one. The first equation then contains only \(a\):
      \[3a - 12 = 9\]
      \[a = 7\]
      The second contains only \(b\). Watch the signs, since subtracting \(b(-2)\) is the same as adding \(2b\):
      \[12 + 2b = 22\]
      \[b = 5\]
      Therefore \(a - b = 7 - 5 = 2\).

  - id: sys-067
    difficulty: medium
    topic: known-point-system-constants
    stem: |-
      In the \(xy\)-plane, the graphs of \(px + qy = 7\) and \(2px - qy = 38\) intersect at the point \((5, -2)\). If \(p\) and \(q\) are constants, what is the value of \(q\)?
    answers: ['4']
    check: 'p = (7 - answer*(-2))/5; 2*p*5 - answer*(-2) == 38'
    rationale: |-
      The intersection point lies on both graphs. Substituting its coordinates produces a new system in which the constants are the unknowns:
      \[5p - 2q = 7\]
      \[10p + 2q = 38\]
      The terms with \(q\) are opposites, so add the equations to get \(15p = 45\), or \(p = 3\). Then return to either equation:
      \[15 - 2q = 7\]
      \[q = 4\]

  - id: sys-068
    difficulty: hard
    topic: known-point-system-constants
    stem: |-
      \[ax + by = 30\]
      \[bx + 4y = c\]
      In the given system, \(a\), \(b\), and \(c\) are nonzero constants. The graphs of the equations in the \(xy\)-plane are perpendicular lines that meet at \((3, 2)\). What is the value of \(c\)?
    choices:
      - text: '8'
        mistake: |-
          This takes \(b = 0\) from the equation \(ab + 4b = 0\). That would give one vertical line and one horizontal line, but the constants must be nonzero.
      - text: '21'
        mistake: |-
          This is the value of \(b\), found from the first equation. It still has to be substituted into the second equation, along with the point, to find \(c\).
      - text: '35'
        mistake: |-
          This sets the product of the slopes equal to 1, giving \(a = 4\) and \(b = 9\). The slopes of perpendicular lines multiply to \(-1\).
      - text: '71'
        correct: true
    check: 'b = (answer - 4*2)/3; a = (30 - 2*b)/3; b != 0 and a*b + b*4 == 0'
    rationale: |-
      Substituting the point gives only two equations for three constants, so begin with the perpendicular condition. The slopes are \(-\frac{a}{b}\) and \(-\frac{b}{4}\), and their product must be \(-1\). Since \(b\) is not 0, it cancels:
      \[\left(-\frac{a}{b}\right)\left(-\frac{b}{4}\right) = \frac{a}{4} = -1\]
      So \(a = -4\). Now substitute \((3, 2)\) into the first equation:
      \[-12 + 2b = 30\]
      \[b = 21\]
      The point also satisfies the second equation:
      \[c = 21(3) + 4(2) = 71\]

  - id: sys-069
    difficulty: medium
    topic: tabulated-lines-intersection
    figure: {kind: table, columns: ['\(x\)', '\(y\) on line \(j\)', '\(y\) on line \(k\)'], rows: [[1, 2, 20], [3, 8, 22], [5, 14, 24]]}
    stem: |-
      For three values of \(x\), the table shows the corresponding values of \(y\) on lines \(j\) and \(k\) in the \(xy\)-plane. What is the \(x\)-coordinate of the point where the lines intersect?
    choices:
      - text: '5.5'
        mistake: |-
          This uses the row-to-row changes, 6 and 2, as the slopes. Since \(x\) increases by 2 between rows, the slopes are only 3 and 1.
      - text: '9'
        mistake: |-
          This treats 2 and 20 as the \(y\)-intercepts and solves \(3x + 2 = x + 20\). Those values occur at \(x = 1\), not at \(x = 0\).
      - text: '10'
        correct: true
      - text: '29'
        mistake: |-
          This is the \(y\)-coordinate of the intersection, the height both lines reach. The question asks for the value of \(x\) at which they reach it.
    check: '2 + (8 - 2)/(3 - 1)*(answer - 1) == 20 + (22 - 20)/(3 - 1)*(answer - 1)'
    rationale: |-
      Each time \(x\) increases by 2, line \(j\) rises 6 and line \(k\) rises 2, so the slopes are 3 and 1. Use the points where \(x = 1\) to write the two equations:
      \[y = 3x - 1\]
      \[y = x + 19\]
      At the intersection the \(y\)-values are equal:
      \[3x - 1 = x + 19\]
      \[x = 10\]
      Calculator: once you have both equations, graph them and read the intersection, \((10, 29)\).

  - id: sys-070
    difficulty: hard
    topic: tabulated-lines-intersection
    figure: {kind: table, columns: ['\(x\)', '\(f(x)\)', '\(g(x)\)'], rows: [['\(-1\)', '\(c\)', '\(6c\)'], ['\(2\)', '\(2c + 1\)', '\(d\)'], ['\(8\)', '\(3c + 8\)', '\(d - 6\)']]}
    stem: |-
      The table gives some values of the linear functions \(f\) and \(g\), where \(c\) and \(d\) are constants. The system of equations \(y = f(x)\) and \(y = g(x)\) has the solution \((r, s)\). What is the value of \(r\)?
    answers: ['22/3']
    check: 'c = (3*(8 - 1) - 6*1)/(6 - 3); c + (2*c + 1 - c)/(2 + 1)*(answer + 1) == 6*c + (-6)/(8 - 2)*(answer + 1)'
    rationale: |-
      A linear function has the same slope between any two of its points. Apply this to \(f\), noting that the \(x\)-values are 3 apart and then 6 apart:
      \[\frac{c + 1}{3} = \frac{c + 7}{6}\]
      So \(c = 5\). The graph of \(f\) has slope 2 and passes through \((-1, 5)\), which gives \(f(x) = 2x + 7\).
      For \(g\), the last two rows show a drop of 6 over a run of 6, whatever \(d\) is. With slope \(-1\) and the point \((-1, 30)\), you get \(g(x) = 29 - x\). Set the functions equal:
      \[2r + 7 = 29 - r\]
      \[r = \frac{22}{3}\]

  - id: sys-071
    difficulty: hard
    topic: tabulated-lines-intersection
    figure: {kind: table, columns: ['Line', '\(x\)', '\(y\)'], rows: [['\(m\)', '\(a\)', '\(b\)'], ['\(m\)', '\(a + 6\)', '\(b + 4\)'], ['\(n\)', '\(a - 3\)', '\(b + 26\)'], ['\(n\)', '\(a + 3\)', '\(b + 16\)']]}
    stem: |-
      The coordinates of two points on line \(m\) and two points on line \(n\) are listed in the table in terms of the constants \(a\) and \(b\). If the lines intersect at \((2a, 4b)\), what is the value of \(a + b\)?
    choices:
      - text: '6'
        mistake: |-
          This solves \(2a = 9\) and \(4b = 6\). The numbers 9 and 6 are distances from \((a, b)\), so the equations should be \(2a = a + 9\) and \(4b = b + 6\).
      - text: '11'
        correct: true
      - text: '15'
        mistake: |-
          This takes the rise of 6 from \((a, b)\) to the intersection as the value of \(b\). That rise is \(4b - b\), or \(3b\), so \(b\) is 2.
      - text: '26'
        mistake: |-
          This adds the coordinates of the intersection point, \((18, 8)\). Those coordinates are \(2a\) and \(4b\), so they must be divided by 2 and 4 first.
    check: 'solution = lusolve([-4/6, 3; 10/6, 3], [0, 16 + 3*10/6]); answer == solution[1, 1] + solution[2, 1]'
    rationale: |-
      The constants cancel in the slopes: line \(m\) has slope \(\frac{2}{3}\) and line \(n\) has slope \(-\frac{5}{3}\). Moving 3 units left from \((a + 3, b + 16)\) shows that line \(n\) passes through \((a, b + 21)\).
      So at \(x = a\), line \(n\) is 21 units above line \(m\). Find the run \(t\) that closes this gap:
      \[\frac{2}{3}t = 21 - \frac{5}{3}t\]
      \[t = 9\]
      Line \(m\) rises 6 over that run, so the intersection is \((a + 9, b + 6)\). Match it to the given point:
      \[2a = a + 9\]
      \[4b = b + 6\]
      Then \(a = 9\) and \(b = 2\), and their sum is 11.

  - id: sys-072
    difficulty: easy
    topic: check-system-pair
    stem: |-
      \[x + y = 11\]
      \[y = x - 5\]
      Which ordered pair \((x, y)\) makes both of the given equations true?
    choices:
      - text: '\((3, 8)\)'
        mistake: |-
          These are the right numbers in the wrong order. The second equation says that \(y\) is 5 less than \(x\), but here \(y\) is 5 more.
      - text: '\((6, 5)\)'
        mistake: |-
          This pair adds up to 11, so it satisfies the first equation. It fails the second, because \(6 - 5\) is 1 rather than 5.
      - text: '\((8, 3)\)'
        correct: true
      - text: '\((11, 6)\)'
        mistake: |-
          This pair satisfies only the second equation, since 6 is 5 less than 11. Its coordinates add up to 17, so the first equation is false.
    check: 'answer[1] + answer[2] == 11 and answer[2] == answer[1] - 5'
    rationale: |-
      The second equation tells you what \(y\) equals, so replace \(y\) with \(x - 5\) in the first equation:
      \[x + (x - 5) = 11\]
      \[x = 8\]
      Then \(y = 8 - 5 = 3\), and the pair is \((8, 3)\). You can also test each choice, as long as you check it in both equations and not just one.

  - id: sys-073
    difficulty: easy
    topic: check-system-pair
    stem: |-
      For which system of equations is \((4, -1)\) the solution \((x, y)\)?
    choices:
      - text: |-
          \(x + y = 3\)
          \(2x + y = 2\)
        mistake: |-
          Both equations are true for \((-1, 4)\), which reverses the coordinates. With \(x = 4\) and \(y = -1\), the value of \(2x + y\) is 7.
      - text: |-
          \(x + y = 3\)
          \(2x - y = 9\)
        correct: true
      - text: |-
          \(x - y = 3\)
          \(2x - y = 7\)
        mistake: |-
          This drops the negative sign and uses \(y = 1\). Subtracting \(-1\) adds 1, so the left sides equal 5 and 9 rather than 3 and 7.
      - text: |-
          \(x - y = 5\)
          \(2x + y = 9\)
        mistake: |-
          The pair satisfies the first equation, but a solution must satisfy both. The left side of the second equation is \(8 + (-1)\), or 7.
    check: 'satisfies({x: 4, y: -1})'
    rationale: |-
      A solution makes both equations in a system true, so substitute 4 for \(x\) and \(-1\) for \(y\). Use parentheses to keep track of the negative sign.
      \[4 + (-1) = 3\]
      \[2(4) - (-1) = 9\]
      The pair satisfies both \(x + y = 3\) and \(2x - y = 9\). Always test the second equation too, since a pair can satisfy one equation and fail the other.

  - id: sys-074
    difficulty: hard
    topic: percent-change-system
    context: true
    stem: |-
      A travel insurance agency sells only single-trip policies and annual policies. From last year to this year, the number of single-trip policies sold increased by 20%, the number of annual policies sold decreased by 15%, and the total number of policies sold increased by 6%. This year, the agency sold 760 more single-trip policies than annual policies. How many annual policies did it sell this year?
    choices:
      - text: '680'
        correct: true
      - text: '800'
        mistake: |-
          This is the number of annual policies sold last year. The question asks about this year, so the 15% decrease still has to be applied.
      - text: '1,292'
        mistake: |-
          This applies the difference of 760 to last year’s sales, giving 1,520 annual policies before the decrease. The difference describes this year’s sales, after both changes.
      - text: '1,440'
        mistake: |-
          This is the number of single-trip policies sold this year, 20% more than 1,200. The number of annual policies is 760 less than that.
    check: 'annual = answer/0.85; single = (answer + 760)/1.2; 2*answer + 760 == 1.06*(annual + single)'
    rationale: |-
      Let \(s\) and \(a\) be last year’s numbers of single-trip and annual policies, since the percents are based on last year. The change in the total gives
      \[1.2s + 0.85a = 1.06(s + a)\]
      \[0.14s = 0.21a\]
      So \(s = 1.5a\). The difference of 760 is between this year’s numbers:
      \[1.2(1.5a) - 0.85a = 760\]
      \[0.95a = 760\]
      Then \(a = 800\). That is last year’s count, so apply the decrease to find this year’s:
      \[0.85(800) = 680\]
      Calculator: graph \(1.2x + 0.85y = 1.06(x + y)\) and \(1.2x - 0.85y = 760\). Zoom out to the intersection, \((1200, 800)\), and multiply 800 by 0.85.

  - id: sys-075
    difficulty: hard
    topic: percent-change-system
    context: true
    stem: |-
      Every kite flown at a three-day festival was either a delta kite or a box kite. The number of delta kites increased by 50% from Friday to Saturday and then decreased by 20% from Saturday to Sunday. The number of box kites decreased by 20% from Friday to Saturday and then decreased by 25% from Saturday to Sunday. Compared with Friday, 63 more kites were flown on Saturday and 26 fewer kites were flown on Sunday. How many box kites were flown on Sunday?
    answers: ['96']
    check: 'box = answer/(0.8*0.75); delta = (63 + 0.2*box)/0.5; 1.5*0.8*delta + answer == delta + box - 26'
    rationale: |-
      Let \(d\) and \(b\) be Friday’s numbers of delta kites and box kites. Successive percent changes multiply, so Sunday’s numbers are \(1.5(0.8)d = 1.2d\) and \(0.8(0.75)b = 0.6b\).
      No total is given, so write each day’s change from Friday, first for Saturday and then for Sunday:
      \[0.5d - 0.2b = 63\]
      \[0.2d - 0.4b = -26\]
      Double the first equation and subtract the second to eliminate \(b\):
      \[0.8d = 152\]
      So \(d = 190\), and the first equation gives \(b = 160\). Sunday’s number of box kites is
      \[0.6(160) = 96\]
      Calculator: graph the two equations with \(x\) for \(d\) and \(y\) for \(b\). Zoom out to the intersection, \((190, 160)\), and multiply 160 by 0.6.
