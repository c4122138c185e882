subskill: Two-variable data
questions:
  - id: tvd-026
    difficulty: medium
    topic: fit-slope-scaled-units
    context: true
    figure:
      kind: scatter
      x: {label: Passengers (hundreds), min: 0, max: 12, step: 2}
      y: {label: Revenue (thousands of dollars), min: 0, max: 8, step: 1}
      points: [[2, 2.3], [3, 2.2], [4.5, 3.5], [5, 3.1], [6.5, 4.6], [7.5, 4.4], [9, 5.8], [10, 5.7], [11, 6.7]]
      curves: [{y: '0.5*x + 1'}]
    stem: |-
      The scatterplot shows the number of passengers on a harbor ferry and the ferry’s total revenue on each of 9 days. According to the line of best fit shown, which of the following is closest to the predicted increase in revenue, in dollars, for each additional passenger?
    choices:
      - text: '0.005'
        mistake: |-
          This converts hundreds of passengers to passengers but leaves the revenue in thousands of dollars. It must still be multiplied by 1,000 to give dollars.
      - text: '0.05'
        mistake: |-
          This applies each scale to the wrong axis, multiplying the slope by \(\frac{100}{1{,}000}\). The revenue is in thousands, and the passengers are in hundreds.
      - text: '0.5'
        mistake: |-
          This is the slope in the units of the axes, thousands of dollars per hundred passengers. The question asks for dollars per single passenger.
      - text: '5'
        correct: true
    rationale: |-
      The line passes through \((0, 1)\) and \((12, 7)\). Before dividing, use the axis labels to turn these changes into actual amounts. A rise of 6 means $6,000, and a run of 12 means 1,200 passengers.
      \[\frac{6{,}000}{1{,}200} = 5\]
      The line predicts $5 more in revenue for each additional passenger.
    check: 'answer*(12 - 0)*100 == (7 - 1)*1000'

  - id: tvd-027
    difficulty: hard
    topic: fit-slope-scaled-units
    context: true
    figure:
      kind: scatter
      x: {label: Area (thousands of square feet), min: 0, max: 40, step: 5}
      y: {label: Cost (hundreds of dollars), min: 0, max: 80, step: 10}
      points: [[5, 25], [8, 24], [13, 37], [17, 37], [21, 50], [26, 51], [28, 60], [34, 63], [38, 74]]
      curves: [{y: '1.5*x + 15'}]
    stem: |-
      The scatterplot shows the floor area and the yearly lighting cost of each of 9 warehouses. The line of best fit shown passes through \((10, 30)\) and \((30, 60)\). Two new warehouses, P and Q, are planned. The floor area of Q is 25% greater than that of P, and the line predicts a yearly lighting cost for Q that is $900 greater than that for P. What yearly lighting cost, in dollars, does the line predict for P?
    answers: ['5100']
    rationale: |-
      Stay in the units of the axes until the end. The slope is \(\frac{30}{20} = 1.5\), and the line is \(y = 1.5x + 15\). The line does not pass through the origin, so 25% more area does not mean 25% more cost.
      Let \(x\) be the area of P. Then Q has \(0.25x\) more area, and its extra $900 is 9 units on the vertical axis. The slope links the two differences.
      \[1.5(0.25x) = 9\]
      \[x = 24\]
      Now find the prediction for P.
      \[y = 1.5(24) + 15 = 51\]
      This is 51 hundred dollars, or $5,100.
    check: 'm = (60 - 30)/(30 - 10); area = 10 + (answer/100 - 30)/m; 100*(30 + m*(1.25*area - 10)) - answer == 900'

  - id: tvd-028
    difficulty: medium
    topic: fit-slope-scaled-units
    context: true
    figure:
      kind: scatter
      x: {label: Distance (tens of thousands of km), min: 0, max: 16, step: 2}
      y: {label: Value (thousands of dollars), min: 0, max: 36, step: 4}
      points: [[1, 33.5], [2.5, 29], [3.5, 30], [5, 25], [7, 25], [9, 19], [10.5, 19.5], [13, 13.5], [15, 12.5]]
      curves: [{y: '34 - 1.5*x'}]
    stem: |-
      The scatterplot shows the total distance driven and the resale value of each of 9 cargo vans, along with a line of best fit. A florist’s cargo van has been driven 60,000 kilometers (km) so far and will be driven 400 km each week from now on. Based on the line of best fit, which of the following is closest to the number of weeks from now when the van’s predicted value will be 18% less than its predicted value today?
    choices:
      - text: '75'
        correct: true
      - text: '102'
        mistake: |-
          This takes 18% of $34,000, the predicted value of a van that has never been driven. Today this van’s predicted value is only $25,000.
      - text: '225'
        mistake: |-
          The value reaches $20,500 at a total of 90,000 km, and this divides all of that distance by 400. The first 60,000 km have already been driven.
      - text: '342'
        mistake: |-
          This is the time needed to lose $20,500, which would leave 18% of today’s value. The van is to lose 18% and keep the other 82%.
    rationale: |-
      The line passes through \((4, 28)\) and \((12, 16)\), so it drops $12,000 over 80,000 km, or $0.15 per kilometer. Today the van is 20,000 km past the first of these points, which gives its predicted value.
      \[28{,}000 - 3{,}000 = 25{,}000\]
      Find the loss that is needed and the loss in one week.
      \[0.18(25{,}000) = 4{,}500\]
      \[0.15(400) = 60\]
      Divide to find the number of weeks.
      \[\frac{4{,}500}{60} = 75\]
    check: 'm = (16 - 28)/(12 - 4); today = 28 + m*(60000/10000 - 4); abs(28 + m*((60000 + 400*answer)/10000 - 4) - 0.82*today) < 0.05'

  - id: tvd-029
    difficulty: medium
    topic: quadratic-fit-selection
    figure:
      kind: scatter
      x: {label: x, min: 0, max: 12, step: 1}
      y: {label: y, min: 0, max: 16, step: 2}
      points: [[1, 2], [2, 6], [3, 9.1], [4, 12.3], [5, 13.2], [6, 14], [7, 13.8], [8, 11.6], [9, 9.8], [10, 6], [11, 1.2]]
    stem: |-
      The scatterplot shows 11 pairs of values of \(x\) and \(y\). Of the following quadratic equations, which best models the data?
    choices:
      - text: '\(y = -2(x - 6)^2 + 14\)'
        mistake: |-
          The vertex is right, but this parabola is too narrow. At \(x = 10\) it gives \(-18\), while the data point there has a height of 6.
      - text: '\(y = -0.5(x + 6)^2 + 14\)'
        mistake: |-
          The expression \(x + 6\) equals zero at \(x = -6\), so this parabola peaks to the left of the \(y\)-axis. The data peak at \(x = 6\).
      - text: '\(y = -0.5(x - 6)^2 + 14\)'
        correct: true
      - text: '\(y = 0.5(x - 6)^2 + 14\)'
        mistake: |-
          A positive leading coefficient makes \((6, 14)\) the lowest point of the parabola. In the scatterplot, that is the highest point of the data.
    rationale: |-
      The points rise to a peak near \((6, 14)\) and then fall, so the model has the form \(y = a(x - 6)^2 + 14\) with \(a\) negative. To find how wide the parabola is, substitute a data point far from the vertex, such as \((10, 6)\).
      \[6 = a(10 - 6)^2 + 14\]
      \[-8 = 16a\]
      \[a = -0.5\]
      Calculator: Graph the choices and see which one passes near \((2, 6)\), \((6, 14)\), and \((10, 6)\).
    check: 'abs(valueAt({x: 2}) - 6) < 1 and abs(valueAt({x: 6}) - 14) < 1 and abs(valueAt({x: 10}) - 6) < 1'

  - id: tvd-030
    difficulty: hard
    topic: quadratic-fit-selection
    figure:
      kind: scatter
      x: {label: x, min: 7, max: 17, step: 1}
      y: {label: y, min: 0, max: 44, step: 4}
      points: [[8, 8], [9, 23], [10, 32], [11, 37], [12, 40], [13, 39], [14, 32], [15, 21], [16, 8]]
    stem: |-
      The data in the scatterplot are closely modeled by the equation \(y = ax^2 + bx + c\), where \(a\), \(b\), and \(c\) are constants. Which of the following is closest to the value of \(b + c\)?
    choices:
      - text: '\(-296\)'
        mistake: |-
          This uses \(b = -48\). The middle term of \((x - 12)^2\) is \(-24x\), and multiplying it by \(-2\) makes the coefficient positive 48.
      - text: '\(-200\)'
        correct: true
      - text: '\(-80\)'
        mistake: |-
          This assumes \(a = -1\), giving \(b = 24\) and \(c = -104\). That parabola is too wide: at \(x = 8\) its height is 24, not 8.
      - text: '\(88\)'
        mistake: |-
          This finds \(b = 48\) but uses the height of the vertex, 40, for \(c\). The constant \(c\) is the height at \(x = 0\), far outside the graph.
    rationale: |-
      The \(y\)-intercept is not on the graph, so begin with what you can see. The data peak near \((12, 40)\), which suggests \(y = a(x - 12)^2 + 40\). Substitute the data point \((8, 8)\) to estimate \(a\).
      \[8 = 16a + 40\]
      \[a = -2\]
      Expand the model to reveal the other two constants.
      \[y = -2(x^2 - 24x + 144) + 40\]
      \[y = -2x^2 + 48x - 248\]
      So \(b + c\) is about \(48 - 248 = -200\).
    check: 'coefficients = inv([8^2, 8, 1; 12^2, 12, 1; 16^2, 16, 1])*[8, 40, 8]; abs(answer - coefficients[2] - coefficients[3]) < 10'
