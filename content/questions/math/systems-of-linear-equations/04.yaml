subskill: Systems of linear equations
questions:
  - id: sys-076
    difficulty: hard
    topic: percent-change-system
    context: true
    stem: |-
      Volunteers count sea turtle nests on two beaches each year. From last year to this year, the number of nests increased by 25% on the north beach and decreased by 10% on the south beach, and the total number of nests on the two beaches increased by 4%. This year, the south beach has 24 more nests than the north beach. How many nests does the north beach have this year?
    choices:
      - text: '60'
        mistake: |-
          This applies the difference of 24 to last year’s counts, making them 48 and 72. The difference describes this year, after the percent changes.
      - text: '240'
        mistake: |-
          This is the number of nests on the north beach last year. It must still be increased by 25% to give this year’s count.
      - text: '300'
        correct: true
      - text: '324'
        mistake: |-
          This is the number of nests on the south beach this year, 90% of 360. The north beach has 24 fewer nests than that.
    check: 'answer + (answer + 24) == 1.04*(answer/1.25 + (answer + 24)/0.9)'
    rationale: |-
      The percents apply to last year’s counts, so call those \(x\) for the north beach and \(y\) for the south beach. This year’s counts add to 104% of last year’s total.
      \[1.25x + 0.9y = 1.04(x + y)\]
      Collecting like terms gives \(0.21x = 0.14y\), so \(y = 1.5x\). The difference of 24 uses this year’s counts.
      \[0.9y - 1.25x = 24\]
      Substitute \(1.5x\) for \(y\).
      \[1.35x - 1.25x = 24\]
      \[x = 240\]
      That is last year’s count, so this year the north beach has \(1.25(240) = 300\) nests.
      Calculator: graph the first two equations, find the intersection \((240, 360)\), and multiply 240 by 1.25.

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
