subskill: Linear equations in two variables
questions:
  - id: le2-076
    difficulty: medium
    topic: whole-number-combinations
    context: true
    stem: |-
      A lakeside shop rents single kayaks for $14 each and tandem kayaks for $25 each. A group rented some kayaks of each type and paid a total of $184, with no other charges. How many tandem kayaks did the group rent?
    choices:
      - text: '4'
        correct: true
      - text: '6'
        mistake: |-
          This is the number of single kayaks. Renting 6 tandem kayaks would leave $34, which is not a whole number of $14 rentals.
      - text: '7'
        mistake: |-
          This is the greatest number of tandem kayaks that $184 could pay for. It leaves $9, which is too little for even one single kayak.
      - text: '10'
        mistake: |-
          This counts the kayaks of both types together. Ten tandem kayaks alone would cost $250, which is more than the group paid.
    check: '184 - 25*answer > 0 and mod(184 - 25*answer, 14) == 0'
    rationale: |-
      With \(x\) single kayaks and \(y\) tandem kayaks, the total cost gives one equation.
      \[14x + 25y = 184\]
      There is no second equation, but both counts must be positive whole numbers. Since \(14x\) and 184 are even, \(y\) must be even too. Trying 2, 4, and 6 leaves $134, $84, and $34 for single kayaks, and only 84 is a multiple of 14. The group rented 4 tandem kayaks and 6 single kayaks.
      Calculator: make a table for \(y = \frac{184 - 14x}{25}\) and look for the row in which both values are positive whole numbers.

  - id: le2-077
    difficulty: hard
    topic: whole-number-combinations
    context: true
    stem: |-
      A coworking company will arrange exactly 400 desks in clusters. Each small cluster will have 6 desks, each large cluster will have 14 desks, and every desk will be in exactly one cluster. If there must be more small clusters than large clusters, what is the least possible total number of clusters?
    answers: ['44']
    check: 'isFeasible(y) = mod(400 - 14*y, 6) == 0 and (400 - 14*y)/6 > y; countClusters(y) = isFeasible(y) ? y + (400 - 14*y)/6 : 400; answer == min(map(0:28, countClusters))'
    rationale: |-
      Let \(x\) be the number of small clusters and \(y\) the number of large ones. Write the total and divide by 2.
      \[6x + 14y = 400\]
      \[3x + 7y = 200\]
      The fewest clusters come from using as many large ones as allowed. Equal numbers occur at \(x = y = 20\), but there must be more small clusters, so \(y < 20\).
      The value of \(x\) must also be a whole number. For \(y = 19\) and \(y = 18\), \(3x\) is 67 and 74, and neither is a multiple of 3. For \(y = 17\), \(3x = 81\) and \(x = 27\).
      \[27 + 17 = 44\]

  - id: le2-078
    difficulty: hard
    topic: whole-number-combinations
    context: true
    stem: |-
      An apartment manager pays a total of $251 per month for 20 streaming subscriptions, each of which is either basic or premium. Each basic subscription costs $8 per month, and each premium subscription costs \(p\) dollars per month, where \(p\) is an integer. There are at least 2 premium subscriptions, and there are more basic subscriptions than premium subscriptions. How much does the manager pay per month for all the premium subscriptions?
    choices:
      - text: '$91'
        mistake: |-
          This is only the extra cost of the premium subscriptions above the basic price. Each of the 7 also costs the first $8, which adds $56.
      - text: '$104'
        mistake: |-
          This is the monthly cost of the 13 basic subscriptions. The premium subscriptions account for the rest of the $251 total.
      - text: '$147'
        correct: true
      - text: '$195'
        mistake: |-
          This uses 13 premium subscriptions at $15 each. The total works, but it leaves only 7 basic subscriptions, and there must be more basic than premium.
    check: 'x = (251 - answer)/8; y = 20 - x; isInteger(x) and y >= 2 and x > y and mod(answer, y) == 0'
    rationale: |-
      If \(y\) subscriptions are premium, then \(20 - y\) are basic. Write the total cost, and then collect the terms with \(y\) and factor.
      \[8(20 - y) + py = 251\]
      \[y(p - 8) = 91\]
      Both factors are whole numbers, so \(y\) must be a factor of 91: 1, 7, 13, or 91. It is at least 2 and less than half of 20, which leaves only \(y = 7\). Then \(p - 8 = 13\), so each premium subscription costs $21.
      \[7(21) = 147\]

  - id: le2-079
    difficulty: easy
    topic: equation-to-line-graph
    stem: |-
      \[y = -2x + 4\]
      Which of the following is the graph of the given equation in the \(xy\)-plane?
    choices:
      - figure:
          kind: plane
          description: A line passes through (-2, 0) and (0, 4).
          x: {min: -6, max: 6, step: 2}
          y: {min: -6, max: 6, step: 2}
          curves: [{y: '2*x + 4'}]
        mistake: |-
          This line has the correct \(y\)-intercept but rises from left to right, with a slope of 2. A negative slope makes a line fall.
      - figure:
          kind: plane
          description: A line passes through (0, 4) and (2, 0).
          x: {min: -6, max: 6, step: 2}
          y: {min: -6, max: 6, step: 2}
          curves: [{y: '-2*x + 4'}]
        correct: true
      - figure:
          kind: plane
          description: A line passes through (-2, 0) and (0, -4).
          x: {min: -6, max: 6, step: 2}
          y: {min: -6, max: 6, step: 2}
          curves: [{y: '-2*x - 4'}]
        mistake: |-
          This line has the correct slope but crosses the \(y\)-axis at \(-4\). The constant in the equation is positive, so the crossing belongs above the origin.
      - figure:
          kind: plane
          description: A line passes through (0, -2) and (2, 6).
          x: {min: -6, max: 6, step: 2}
          y: {min: -6, max: 6, step: 2}
          curves: [{y: '4*x - 2'}]
        mistake: |-
          This switches the two numbers, using 4 as the slope and \(-2\) as the \(y\)-intercept. The slope is the number that multiplies \(x\).
    rationale: |-
      In the form \(y = mx + b\), the constant \(b\) tells where the line crosses the \(y\)-axis and \(m\) is its slope. This line crosses at \((0, 4)\) and falls 2 units for each unit to the right. Confirm with a second point by substituting 2 for \(x\).
      \[y = -2(2) + 4 = 0\]
      The graph passes through \((0, 4)\) and \((2, 0)\).
      Calculator: graph the equation and compare its intercepts with each choice.

  - id: le2-080
    difficulty: medium
    topic: equation-to-line-graph
    stem: |-
      \[3x - 6y + 12 = 0\]
      Which graph represents the solutions \((x, y)\) to this equation?
    choices:
      - figure:
          kind: plane
          description: A line passes through (0, -2) and (4, 0).
          x: {min: -6, max: 6, step: 2}
          y: {min: -6, max: 6, step: 2}
          curves: [{y: 'x/2 - 2'}]
        mistake: |-
          This is the graph of \(3x - 6y = 12\). Moving the 12 to the right side of the equation changes its sign, which reverses both intercepts.
      - figure:
          kind: plane
          description: A line passes through (-4, 0) and (0, -2).
          x: {min: -6, max: 6, step: 2}
          y: {min: -6, max: 6, step: 2}
          curves: [{y: '-x/2 - 2'}]
        mistake: |-
          This divides \(-6y = -3x - 12\) by 6 and drops the negative sign on the left. Dividing by \(-6\) makes both the slope and the \(y\)-intercept positive.
      - figure:
          kind: plane
          description: A line passes through (0, -4) and (2, 0).
          x: {min: -6, max: 6, step: 2}
          y: {min: -6, max: 6, step: 2}
          curves: [{y: '2*x - 4'}]
        mistake: |-
          This places the intercepts on the wrong axes. Setting \(x = 0\) gives the point where the line crosses the \(y\)-axis, so the 2 belongs there.
      - figure:
          kind: plane
          description: A line passes through (-4, 0) and (0, 2).
          x: {min: -6, max: 6, step: 2}
          y: {min: -6, max: 6, step: 2}
          curves: [{y: 'x/2 + 2'}]
        correct: true
    rationale: |-
      Two points determine a line, and the intercepts are the quickest to find. Substitute 0 for \(y\) to see where the line crosses the \(x\)-axis.
      \[3x + 12 = 0\]
      \[x = -4\]
      Then substitute 0 for \(x\) to see where it crosses the \(y\)-axis.
      \[-6y + 12 = 0\]
      \[y = 2\]
      The graph is the line through \((-4, 0)\) and \((0, 2)\).
      Calculator: graph the equation as written and compare its intercepts with each choice.
