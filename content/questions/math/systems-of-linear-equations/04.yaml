subskill: Systems of linear equations
questions:
  - id: sys-076
    difficulty: hard
    topic: percent-change-system
    context: true
    stem: |-
      Volunteers count sea turtle nests on two beaches each year. Last year, the north beach had 80 more nests than the south beach. From last year to this year, the number of nests increased by \(p\%\) on the north beach and decreased by \(p\%\) on the south beach, and the total number of nests on the two beaches increased by 20. This year, the north beach has 3 times as many nests as the south beach. How many nests does the north beach have this year?
    choices:
      - text: '150'
        mistake: |-
          This applies “3 times as many” to last year’s counts, making them 120 and 40, and then increases 120 by 25%. That comparison describes this year.
      - text: '180'
        mistake: |-
          This is the number of nests on the north beach last year. It must still be increased by 25% to give this year’s count.
      - text: '225'
        correct: true
      - text: '300'
        mistake: |-
          This is the total for both beaches this year. The north beach has 3 of every 4 of those nests, and the south beach has the other 75.
    check: 'previousTotal = answer + answer/3 - 20; previousNorth = (previousTotal + 80)/2; previousSouth = previousNorth - 80; abs((answer/previousNorth - 1) - (1 - (answer/3)/previousSouth)) < 1e-9'
    rationale: |-
      Let \(x\) and \(y\) be last year’s counts on the north and south beaches, and let \(r\) be \(p\%\) written as a decimal. The north beach gained \(rx\) nests and the south beach lost \(ry\), so factor the change in the total.
      \[r(x - y) = 20\]
      You know that \(x - y = 80\), so \(r = 0.25\). Now compare this year’s counts, writing \(y + 80\) for \(x\).
      \[1.25(y + 80) = 3(0.75y)\]
      \[y = 100\]
      Last year the north beach had 180 nests, so this year it has \(1.25(180) = 225\).

  - id: sys-077
    difficulty: easy
    topic: system-graph-choice
    stem: |-
      A system of two linear equations has exactly one solution, \((3, -2)\). Which of the following could be the graph of this system in the \(xy\)-plane?
    choices:
      - figure:
          kind: plane
          description: One line passes through (0, 5) and (-2, 3). The other line passes through (0, -1) and (-2, 3).
          x: {min: -6, max: 6, step: 1}
          y: {min: -6, max: 6, step: 1}
          curves: [{y: 'x + 5'}, {y: '-2*x - 1'}]
        mistake: |-
          These lines cross at \((-2, 3)\), which has the coordinates in reverse order. The first number in an ordered pair gives the horizontal position.
      - figure:
          kind: plane
          description: One line passes through (0, -1) and (3, 2). The other line passes through (0, 5) and (3, 2).
          x: {min: -6, max: 6, step: 1}
          y: {min: -6, max: 6, step: 1}
          curves: [{y: 'x - 1'}, {y: '-x + 5'}]
        mistake: |-
          These lines cross at \((3, 2)\), above the \(x\)-axis. The solution’s \(y\)-coordinate is negative, so the lines must cross below the \(x\)-axis.
      - figure:
          kind: plane
          description: One line passes through (0, -2) and (1, 0). The other line passes through (3, 0) and (1, 2).
          x: {min: -6, max: 6, step: 1}
          y: {min: -6, max: 6, step: 1}
          curves: [{y: '2*x - 2'}, {y: '-x + 3'}]
        mistake: |-
          Here one line crosses the \(x\)-axis at 3 and the other crosses the \(y\)-axis at \(-2\). A solution is a single point on both lines, not a pair of intercepts.
      - figure:
          kind: plane
          description: One line passes through (0, -5) and (3, -2). The other line passes through (0, 4) and (3, -2).
          x: {min: -6, max: 6, step: 1}
          y: {min: -6, max: 6, step: 1}
          curves: [{y: 'x - 5'}, {y: '-2*x + 4'}]
        correct: true
    rationale: |-
      A solution to a system makes both equations true, so it is a point that lies on both lines. Look for the graph whose lines intersect at the given point.
      \[(x, y) = (3, -2)\]
      Start at the origin and move 3 units to the right, then 2 units down. Only one graph has both of its lines passing through that point.

  - id: sys-078
    difficulty: medium
    topic: system-graph-choice
    context: true
    stem: |-
      Admission to a public pool costs $6 for each adult and $3 for each child. A group of 10 people, made up of \(x\) adults and \(y\) children, pays a total of $36 for admission. Which graph shows the system of linear equations that represents this situation?
    choices:
      - figure:
          kind: plane
          description: One line passes through (0, 10) and (10, 0). The other line passes through (0, 12) and (6, 0).
          x: {min: 0, max: 14, step: 2}
          y: {min: 0, max: 14, step: 2}
          curves: [{y: '10 - x'}, {y: '12 - 2*x'}]
        correct: true
      - figure:
          kind: plane
          description: One line passes through (0, 10) and (10, 0). The other line passes through (0, 6) and (12, 0).
          x: {min: 0, max: 14, step: 2}
          y: {min: 0, max: 14, step: 2}
          curves: [{y: '10 - x'}, {y: '6 - x/2'}]
        mistake: |-
          This switches the prices and graphs \(3x + 6y = 36\). Its lines meet at 8 adults and 2 children, a group that would pay $54.
      - figure:
          kind: plane
          description: One line passes through (0, 10) and (10, 0). The other line passes through (2, 2) and (6, 0).
          x: {min: 0, max: 14, step: 2}
          y: {min: 0, max: 14, step: 2}
          curves: [{y: '10 - x'}, {y: '3 - x/2'}]
        mistake: |-
          This uses the prices, 6 and 3, as the intercepts of the cost line. Each intercept should be the number of admissions that $36 buys at one price.
      - figure:
          kind: plane
          description: One line passes through (0, 10) and (4, 14). The other line passes through (0, 12) and (6, 0).
          x: {min: 0, max: 14, step: 2}
          y: {min: 0, max: 14, step: 2}
          curves: [{y: '10 + x'}, {y: '12 - 2*x'}]
        mistake: |-
          The cost line is correct, but the rising line is \(y = x + 10\). In a group of 10, more adults means fewer children, so that line should fall.
    rationale: |-
      Write one equation for the number of people and one for the cost.
      \[x + y = 10\]
      \[6x + 3y = 36\]
      Intercepts are the quickest way to recognize each line, so set one variable at a time equal to 0. The first line passes through \((10, 0)\) and \((0, 10)\). The second passes through \((6, 0)\) and \((0, 12)\). The lines meet at \((2, 8)\), and 2 adults with 8 children do pay $36.
      Calculator: graph both equations as written and compare the intercepts.

  - id: sys-079
    difficulty: hard
    topic: three-concurrent-lines
    stem: |-
      \[kx + 3y = 39\]
      \[3x + ky = 3\]
      \[2x + 2y = 8\]
      In the given equations, \(k\) is a constant. The graphs of the three equations in the \(xy\)-plane all pass through the same point. What is the value of \(k\)?
    answers: ['15/2']
    check: 'det([[answer, 3, 39], [3, answer, 3], [2, 2, 8]]) == 0 and answer != 3'
    rationale: |-
      The shared point satisfies all three equations, so it also satisfies any sum of them. The first two have the same coefficients in reverse order, which suggests adding them.
      \[(k + 3)x + (k + 3)y = 42\]
      \[(k + 3)(x + y) = 42\]
      Dividing the third equation by 2 shows that \(x + y = 4\). Substitute that value for the whole sum.
      \[4(k + 3) = 42\]
      \[k = 7.5\]
      With this value of \(k\), all three lines pass through \((6, -2)\).

  - id: sys-080
    difficulty: hard
    topic: three-concurrent-lines
    stem: |-
      \[2x - y = c\]
      \[x + y = 2c + 6\]
      \[cx + y = 14\]
      For certain values of the constant \(c\), the given system of three equations has a solution \((x, y)\). What is the sum of the \(x\)-coordinates of all such solutions?
    choices:
      - text: '\(-3\)'
        mistake: |-
          This is the sum of the two values of \(c\), 2 and \(-5\). Each \(x\)-coordinate is 2 more than its value of \(c\).
      - text: '1'
        correct: true
      - text: '4'
        mistake: |-
          This counts only the solution for \(c = 2\). Nothing requires the constant to be positive, and \(c = -5\) also makes the three lines meet.
      - text: '5'
        mistake: |-
          This adds the \(y\)-coordinates of the two solutions, 6 and \(-1\). The question asks for the sum of their \(x\)-coordinates instead.
    check: 'f(c) = det([[2, -1, c], [1, 1, 2*c + 6], [c, 1, 14]]); a = (f(1) + f(-1))/2 - f(0); b = (f(1) - f(-1))/2; answer == (3*(-b/a) + 2*6)/3'
    rationale: |-
      Find where the first two lines meet, in terms of \(c\). Adding their equations eliminates \(y\) and gives \(3x = 3c + 6\). Substituting back gives \(y\).
      \[x = c + 2\]
      \[y = c + 4\]
      The system has a solution only if this point is also on the third line.
      \[c(c + 2) + (c + 4) = 14\]
      \[c^2 + 3c - 10 = 0\]
      \[(c + 5)(c - 2) = 0\]
      When \(c = 2\), the solution is \((4, 6)\). When \(c = -5\), it is \((-3, -1)\). The sum of the \(x\)-coordinates is \(4 + (-3) = 1\).
