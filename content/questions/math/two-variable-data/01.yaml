subskill: Two-variable data
questions:
  - id: tvd-001
    difficulty: easy
    topic: best-fit-prediction
    context: true
    figure:
      kind: scatter
      x: {label: Episode length (minutes), min: 0, max: 80, step: 10}
      y: {label: Editing time (hours), min: 0, max: 8, step: 1}
      points: [[12, 2.1], [20, 2], [27, 3.2], [34, 3.1], [40, 5], [48, 4.1], [56, 4.8], [65, 6.2], [74, 6.4]]
      curves: [{y: '0.075*x + 1'}]
    stem: |-
      The scatterplot shows the length of each of 9 podcast episodes and the time spent editing it. A line of best fit is also shown. Which of the following is closest to the editing time, in hours, predicted by the line of best fit for a 40-minute episode?
    choices:
      - text: '1'
        mistake: |-
          This is the height of the line where it meets the vertical axis. That is the prediction for a length of 0 minutes, not 40 minutes.
      - text: '4'
        correct: true
      - text: '5'
        mistake: |-
          This is the height of the dot at 40 minutes. The dot shows one episode’s actual editing time, while the prediction comes from the line.
      - text: '7'
        mistake: |-
          This is the height of the line at the right edge of the graph, where the episode length is 80 minutes rather than 40.
    rationale: |-
      A predicted value is read from the line of best fit, not from a dot. Find 40 on the horizontal axis, move straight up until you meet the line, and then look across to the vertical axis. The line passes through this point:
      \[(40, 4)\]
      So the predicted editing time for a 40-minute episode is 4 hours.
    check: 'm = (7 - 1)/(80 - 0); answer == 1 + m*40'

  - id: tvd-002
    difficulty: easy
    topic: best-fit-prediction
    context: true
    figure:
      kind: scatter
      x: {label: Hours since filling, min: 0, max: 10, step: 1}
      y: {label: Nectar remaining (ounces), min: 0, max: 26, step: 2}
      points: [[1, 21], [2, 21], [3, 17.5], [4, 17], [5, 15], [6, 10], [8, 9], [9, 5.5]]
      curves: [{y: '24 - 2*x'}]
    stem: |-
      A gardener filled 8 identical hummingbird feeders and later checked each one once. The scatterplot shows the results, along with a line of best fit. How many hours after a feeder is filled does the line of best fit predict that 10 ounces of nectar will remain?
    choices:
      - text: '4'
        mistake: |-
          This starts from 10 on the horizontal axis, giving the ounces left after 10 hours. The 10 in the question is an amount of nectar.
      - text: '6'
        mistake: |-
          One feeder really did have 10 ounces left after 6 hours, but that is a data point. The line is still at 12 ounces then.
      - text: '7'
        correct: true
      - text: '14'
        mistake: |-
          This is \(24 - 10\), the number of ounces predicted to be gone from the feeder. The question asks how many hours that takes.
    rationale: |-
      The 10 ounces is an amount of nectar, so begin on the vertical axis. Move across from 10 until you reach the line of best fit, passing any dots on the way, and then move down to the horizontal axis. You meet the line here:
      \[(7, 10)\]
      The line predicts that 10 ounces will remain after 7 hours.
    check: 'm = (4 - 24)/(10 - 0); 24 + m*answer == 10'

  - id: tvd-003
    difficulty: medium
    topic: best-fit-prediction
    context: true
    figure:
      kind: scatter
      x: {label: Fence length (meters), min: 0, max: 80, step: 10}
      y: {label: Building time (hours), min: 0, max: 20, step: 2}
      points: [[10, 5], [16, 4.2], [25, 6.2], [32, 9.4], [44, 11.6], [50, 10.6], [56, 14], [68, 14.8], [76, 18]]
      curves: [{y: '0.2*x + 2'}]
    stem: |-
      The scatterplot shows the lengths of 9 fences and the time a crew took to build each one. A line of best fit is also shown. The crew’s next fence will be 110 meters long. If the line is extended, what building time, to the nearest hour, does it predict for this fence?
    answers: ['24']
    rationale: |-
      A length of 110 meters is beyond the graph, so you need the line’s equation. Choose two places where the line crosses grid corners, such as \((0, 2)\) and \((80, 18)\), and find the slope.
      \[\frac{18 - 2}{80 - 0} = 0.2\]
      The line meets the vertical axis at 2, so its equation is \(y = 0.2x + 2\). Substitute the new length.
      \[y = 0.2(110) + 2 = 24\]
      The predicted building time is 24 hours.
    check: 'm = (18 - 2)/(80 - 0); answer == round(2 + m*110)'

  - id: tvd-004
    difficulty: hard
    topic: rescaled-scatter-model
    figure:
      kind: scatter
      x: {label: x, min: 0, max: 12, step: 1}
      y: {label: y, min: 0, max: 12, step: 1}
      points: [[1, 10], [2, 8.4], [3, 9], [4, 7.4], [5, 8], [7, 6], [8, 6.6], [9, 5], [10, 5.6], [11, 4.2]]
      curves: [{y: '10 - 0.5*x'}]
    stem: |-
      The scatterplot shows data set A and a line of best fit. Data set B is created by replacing each point \((p, q)\) in data set A with the point \((2p + 4, 3q)\). Which of the following could be an equation of a line of best fit for data set B?
    choices:
      - text: '\(y = 24 - 3x\)'
        mistake: |-
          This substitutes \(2x + 4\) for \(x\) in the original equation. The new input already equals \(2p + 4\), so those operations must be undone, not repeated.
      - text: '\(y = 27 - 0.75x\)'
        mistake: |-
          This uses \(p = \frac{x + 4}{2}\), which moves the stretched line 4 units left. Adding 4 to each first coordinate moves the points right.
      - text: '\(y = 33 - 0.75x\)'
        correct: true
      - text: '\(y = 36 - 0.75x\)'
        mistake: |-
          This uses \(p = \frac{x}{2} - 4\), undoing the two operations in the wrong order. The 4 was added last, so it must be subtracted before halving.
    rationale: |-
      The line of best fit moves and stretches with the data, so follow two of its points. The line shown passes through \((0, 10)\) and \((12, 4)\). Apply the rule to each.
      \[(0, 10) \to (4, 30)\]
      \[(12, 4) \to (28, 12)\]
      Use the new points to find the new slope.
      \[\frac{12 - 30}{28 - 4} = -0.75\]
      The point \((4, 30)\) is no longer on the \(y\)-axis, so go back 4 units to find the intercept.
      \[30 + 0.75(4) = 33\]
      The new line is \(y = 33 - 0.75x\).
    check: 'valueAt({x: 2*0 + 4}) == 3*10 and valueAt({x: 2*12 + 4}) == 3*4'

  - id: tvd-005
    difficulty: hard
    topic: rescaled-scatter-model
    context: true
    figure:
      kind: scatter
      x: {label: Years since opening, min: 0, max: 6, step: 1}
      y: {label: Members, min: 0, max: 180, step: 20}
      points: [[0.5, 27], [1, 25], [1.5, 37], [2.5, 44], [3, 61], [3.5, 63], [4.5, 100], [5, 108], [5.5, 139]]
      curves: [{y: '20*2^(x/2)'}]
    stem: |-
      The scatterplot shows the number of members of a tool-lending library on 9 dates after it opened. An exponential model for the data is also shown. The library moved to a new building exactly 4 years after it opened. The data will be replotted so that \(x\) is the number of *months since the move*, with negative values for times before the move. Which equation best models the number of members, \(y\), for the replotted data?
    choices:
      - text: '\(y = 80(2)^{\frac{x}{24}}\)'
        correct: true
      - text: '\(y = 80(2)^{\frac{x}{12}}\)'
        mistake: |-
          This model doubles every 12 months. The curve takes 2 years, or 24 months, to go from 20 members to 40 and from 40 to 80.
      - text: '\(y = 80(2)^{6x}\)'
        mistake: |-
          This replaces the years in \(\frac{\text{years}}{2}\) with \(12x\). A number of months is divided by 12 to give years, so this model grows far too quickly.
      - text: '\(y = 5(2)^{\frac{x}{24}}\)'
        mistake: |-
          This shifts time the wrong way, starting 4 years before the opening. At the move, 4 years after the opening, the curve shows 80 members.
    rationale: |-
      The curve passes through \((0, 20)\), \((2, 40)\), and \((4, 80)\), so membership doubles every 2 years. With \(t\) as years since opening, the model is
      \[y = 20(2)^{\frac{t}{2}}\]
      A time \(x\) months after the move is \(4 + \frac{x}{12}\) years after the opening. Substitute that for \(t\), and then split the power.
      \[y = 20(2)^{2 + \frac{x}{24}}\]
      \[y = 80(2)^{\frac{x}{24}}\]
      This makes sense: the model gives 80 members at the move and doubles every 24 months.
    check: 'valueAt({x: 12*(4 - 4)}) == 80 and valueAt({x: 12*(2 - 4)}) == 40 and valueAt({x: 12*(6 - 4)}) == 160'

  - id: tvd-006
    difficulty: hard
    topic: rescaled-scatter-model
    figure:
      kind: scatter
      x: {label: x, min: 0, max: 8, step: 1}
      y: {label: y, min: 0, max: 16, step: 2}
      points: [[0.5, 3.4], [1.5, 3.4], [2, 5.8], [3, 5.6], [3.5, 8], [5, 8.6], [5.5, 11], [6.5, 12.4], [7.5, 12.8]]
      curves: [{y: '1.5*x + 2'}]
    stem: |-
      The scatterplot shows a data set and its line of best fit, which passes through \((0, 2)\) and \((8, 14)\). A new data set is created by subtracting \(k\) from the \(x\)-coordinate of each data point and multiplying the \(y\)-coordinate of each data point by \(k\), where \(k\) is a positive constant. The line of best fit for the new data set has a \(y\)-intercept of \((0, 47.5)\). What is the slope of the line of best fit for the new data set?
    answers: ['15/2']
    rationale: |-
      The line shown has slope \(\frac{12}{8} = 1.5\), so it is \(y = 1.5x + 2\). Subtracting \(k\) from every \(x\)-coordinate moves it \(k\) units left, which replaces \(x\) with \(x + k\). Then every height is multiplied by \(k\).
      \[y = k(1.5(x + k) + 2)\]
      \[y = 1.5kx + 1.5k^2 + 2k\]
      Set the constant part equal to the given intercept, double both sides, and factor.
      \[1.5k^2 + 2k = 47.5\]
      \[3k^2 + 4k - 95 = 0\]
      \[(3k + 19)(k - 5) = 0\]
      Since \(k\) is positive, \(k = 5\). The new slope is \(1.5(5) = 7.5\).
      Calculator: Once you have the intercept equation, solve \(1.5x^2 + 2x = 47.5\) and keep the positive solution.
    check: 'm = (14 - 2)/8; k = answer/m; k > 0 and k*(m*k + 2) == 47.5'

  - id: tvd-007
    difficulty: easy
    topic: best-fit-equation
    figure:
      kind: scatter
      x: {label: x, min: 0, max: 10, step: 1}
      y: {label: y, min: 0, max: 12, step: 1}
      points: [[0, 3], [1, 4.2], [2, 4.1], [3, 5.8], [4, 6], [5, 7.4], [6, 7.3], [7, 9], [8, 9.1], [10, 11]]
    stem: |-
      Which of the following equations is the most appropriate linear model for the data shown in the scatterplot?
    choices:
      - text: '\(y = -0.8x - 3\)'
        mistake: |-
          Both signs are reversed. This line begins below the \(x\)-axis and falls, while the data begin above the \(x\)-axis and rise from left to right.
      - text: '\(y = -0.8x + 3\)'
        mistake: |-
          The intercept fits, but a negative slope makes a line fall from left to right. These points climb as the value of \(x\) increases.
      - text: '\(y = 0.8x - 3\)'
        mistake: |-
          The slope fits, but this line crosses the \(y\)-axis at \(-3\). It would run about 6 units below all of the data points.
      - text: '\(y = 0.8x + 3\)'
        correct: true
    rationale: |-
      The choices differ only in their signs, so check direction and starting height. The points rise from left to right, which means that the slope is positive. They meet the \(y\)-axis near 3, so the intercept is positive too. Test the model with both signs positive at \(x = 10\).
      \[y = 0.8(10) + 3 = 11\]
      That matches the data point \((10, 11)\).
    check: 'abs(valueAt({x: 0}) - 3) < 1 and abs(valueAt({x: 10}) - 11) < 1'

  - id: tvd-008
    difficulty: easy
    topic: best-fit-equation
    figure:
      kind: scatter
      x: {label: x, min: 0, max: 8, step: 1}
      y: {label: y, min: 0, max: 45, step: 5}
      points: [[0.5, 36], [1, 37], [2, 28], [3, 27], [3.5, 21], [4.5, 19], [5, 13], [6, 12], [7, 4]]
      curves: [{y: '40 - 5*x'}]
    stem: |-
      A line of best fit is drawn through the 9 data points in the scatterplot. Which equation best represents this line?
    choices:
      - text: '\(y = 40 - 5x\)'
        correct: true
      - text: '\(y = 40 + 5x\)'
        mistake: |-
          This line starts at the right height but goes up 5 units for each unit to the right. The line in the scatterplot goes down.
      - text: '\(y = 8 - 5x\)'
        mistake: |-
          The line meets the horizontal axis at 8, but the constant term in the equation is where it meets the vertical axis, which is 40.
      - text: '\(y = 5 - 40x\)'
        mistake: |-
          This swaps the slope and the intercept. It describes a line that starts at a height of 5 and drops 40 units at each step.
    rationale: |-
      A line’s equation needs its starting height and its slope. This line meets the vertical axis at 40, so the constant term is 40. It falls to the point \((8, 0)\), so divide the change in height by the horizontal change.
      \[\frac{0 - 40}{8 - 0} = -5\]
      Putting the two numbers together gives \(y = 40 - 5x\).
    check: 'valueAt({x: 0}) == 40 and valueAt({x: 8}) == 0'

  - id: tvd-009
    difficulty: medium
    topic: best-fit-equation
    figure:
      kind: scatter
      x: {label: x, min: 10, max: 20, step: 1}
      y: {label: y, min: 15, max: 55, step: 5}
      points: [[10.5, 23], [11.5, 23], [12, 27.5], [13, 27.5], [14.5, 35], [15.5, 35], [16.5, 41], [17.5, 41], [18.5, 47], [19.5, 47.5]]
      curves: [{y: '3*x - 10'}]
    stem: |-
      The scatterplot shows the relationship between two variables, \(x\) and \(y\), for values of \(x\) from 10 to 20. Which of the following could be an equation of the line of best fit shown?
    choices:
      - text: '\(y = 0.6x + 14\)'
        mistake: |-
          This counts grid squares, 6 up and 10 across, to get the slope. Each square is 5 units tall, so the rise is really 30.
      - text: '\(y = 0.6x + 20\)'
        mistake: |-
          This counts grid squares for the slope and takes the height at the left edge as the intercept. Both steps ignore the numbers on the axes.
      - text: '\(y = 3x + 20\)'
        mistake: |-
          The line is at 20 on the left edge of the graph, but that edge is \(x = 10\). The intercept is the height at \(x = 0\).
      - text: '\(y = 3x - 10\)'
        correct: true
    rationale: |-
      Read coordinates from the axis labels, because neither axis starts at 0. The line passes through \((10, 20)\) and \((20, 50)\), which gives the slope.
      \[\frac{50 - 20}{20 - 10} = 3\]
      The \(y\)-intercept is outside the graph, so find it by substituting one point into \(y = 3x + b\).
      \[20 = 3(10) + b\]
      \[b = -10\]
      The line of best fit is \(y = 3x - 10\).
    check: 'valueAt({x: 10}) == 20 and valueAt({x: 20}) == 50'

  - id: tvd-010
    difficulty: medium
    topic: exponential-fit-parameter
    context: true
    figure:
      kind: scatter
      x: {label: Number of rinses, min: 0, max: 7, step: 1}
      y: {label: Sunscreen (milligrams), min: 0, max: 90, step: 10}
      points: [[0, 81], [1, 58], [2, 47], [3, 32], [4, 27], [5, 17], [6, 16], [7, 10]]
      curves: [{y: '80*0.75^x'}]
    stem: |-
      To test a sunscreen, a technician spread it on a plate and rinsed the plate repeatedly. The scatterplot shows the mass \(y\), in milligrams, of sunscreen on the plate after \(x\) rinses. The curve shown has the equation \(y = a(b)^x\), where \(a\) and \(b\) are positive constants. Which of the following is closest to the value of \(b\)?
    choices:
      - text: '0.25'
        mistake: |-
          This is the fraction of the sunscreen that each rinse removes, \(\frac{20}{80}\). The base of the model is the fraction that stays on the plate.
      - text: '0.56'
        mistake: |-
          This compares the heights at 0 and 2 rinses, \(\frac{45}{80}\). That ratio covers two rinses, so it equals \(b^2\) rather than \(b\).
      - text: '0.75'
        correct: true
      - text: '1.33'
        mistake: |-
          This divides the earlier mass by the later one, \(\frac{80}{60}\). A base greater than 1 would make the mass grow with every rinse.
    rationale: |-
      In \(y = a(b)^x\), the base \(b\) is the factor that multiplies \(y\) each time \(x\) increases by 1. The curve passes through \((0, 80)\) and \((1, 60)\), so divide the later height by the earlier one.
      \[b = \frac{60}{80} = 0.75\]
      Each rinse leaves about 75% of the sunscreen. As a check, \(60(0.75) = 45\), which is the height of the curve at 2 rinses.
    check: 'abs(80*answer - 60) < 1'

  - id: tvd-011
    difficulty: hard
    topic: exponential-fit-parameter
    context: true
    figure:
      kind: scatter
      x: {label: Minutes after 9 p.m., min: 10, max: 50, step: 5}
      y: {label: Flashes per minute, min: 0, max: 180, step: 10}
      points: [[11, 155], [14, 122], [17, 112], [23, 71], [27, 65], [32, 41], [36, 40], [42, 22], [47, 22]]
      curves: [{y: '160*0.75^((x - 10)/5)'}]
    stem: |-
      The scatterplot shows the rate of firefly flashes in a meadow, \(y\), in flashes per minute, \(x\) minutes after 9 p.m. The exponential model shown can be written as
      \[y = a\left(1 - \frac{p}{100}\right)^{\frac{x}{15}}\]
      where \(a\) and \(p\) are positive constants. Which of the following is closest to the value of \(p\)?
    choices:
      - text: '25'
        mistake: |-
          This is the percent decrease over 5 minutes, one grid step, as from 160 to 120. The exponent \(\frac{x}{15}\) applies the factor once every 15 minutes.
      - text: '42'
        mistake: |-
          About 42% of the rate remains after 15 minutes, so 0.42 is the whole base. The constant \(p\) is the percent that is lost.
      - text: '58'
        correct: true
      - text: '75'
        mistake: |-
          This triples the 25% decrease that occurs in 5 minutes. Each decrease applies to a smaller amount, so the factors multiply and the percents do not add.
    rationale: |-
      The exponent increases by 1 every 15 minutes, so \(p\) is the percent decrease over 15 minutes. The curve passes through \((10, 160)\), \((15, 120)\), and \((20, 90)\), which gives the factor for 5 minutes.
      \[\frac{120}{160} = 0.75\]
      Fifteen minutes is three such periods, so cube the factor to get the base.
      \[1 - \frac{p}{100} = 0.75^3 \approx 0.42\]
      \[p \approx 58\]
      You never need \(a\), the rate at 9 p.m., because it cancels in any ratio of two heights.
    check: 'abs(answer - 100*(1 - (90/160)^(15/10))) < 1'

  - id: tvd-012
    difficulty: hard
    topic: exponential-fit-parameter
    context: true
    figure:
      kind: scatter
      x: {label: Time (minutes), min: 0, max: 60, step: 10}
      y: {label: Temperature (°C), min: 0, max: 120, step: 10}
      points: [[12, 105], [16, 88], [23, 76], [27, 63], [34, 56], [40, 44], [46, 43], [52, 34], [58, 35]]
      curves: [{y: '135*(2/3)^(x/10) + 20', from: 10}]
    stem: |-
      The scatterplot shows the temperature \(y\), in degrees Celsius, of a clay tile \(x\) minutes after it was taken out of a drying oven. The curve shown models the data and passes through \((10, 110)\), \((20, 80)\), and \((30, 60)\). An equation of the curve is \(y = a(b)^x + c\), where \(a\), \(b\), and \(c\) are positive constants. What is the value of \(a\)?
    answers: ['135']
    rationale: |-
      The constant \(c\) prevents you from dividing the temperatures, but it cancels when you subtract them. Let \(r = b^{10}\), the factor for 10 minutes. The three points give \(ar + c = 110\), \(ar^2 + c = 80\), and \(ar^3 + c = 60\). Subtract neighboring equations.
      \[ar(1 - r) = 30\]
      \[ar^2(1 - r) = 20\]
      Dividing the second result by the first gives \(r = \frac{2}{3}\). Substitute this into the first.
      \[a\left(\frac{2}{3}\right)\left(\frac{1}{3}\right) = 30\]
      \[a = 135\]
      Then \(c = 20\), so the starting temperature is \(a + c = 155\), which is not the same as \(a\).
    check: 'r = (80 - 60)/(110 - 80); c = 110 - answer*r; answer*r^2 + c == 80 and answer*r^3 + c == 60'

  - id: tvd-013
    difficulty: easy
    topic: time-series-change
    context: true
    figure:
      kind: line
      xLabel: Month
      y: {label: Snowpack depth (inches), min: 0, max: 80, step: 10}
      categories: [Dec, Jan, Feb, Mar, Apr, May]
      series: [{name: Depth, values: [10, 20, 50, 70, 60, 20]}]
    stem: |-
      The line graph shows the depth of the snowpack at a mountain pass on the first day of each of 6 months. Between which two consecutive months did the depth increase the most?
    choices:
      - text: 'December and January'
        mistake: |-
          The depth doubled here, from 10 inches to 20, but that is an increase of only 10 inches. Two later segments rise by more.
      - text: 'January and February'
        correct: true
      - text: 'February and March'
        mistake: |-
          This segment ends at the greatest depth, 70 inches, but it rises only 20 inches. The highest point need not follow the greatest increase.
      - text: 'April and May'
        mistake: |-
          This is the steepest segment, but it slopes downward. The depth fell by 40 inches, and the question asks for the greatest increase.
    rationale: |-
      An increase appears as a segment that rises from left to right, and the greatest increase is the steepest of those segments. Three segments rise, so subtract to compare them in order.
      \[20 - 10 = 10\]
      \[50 - 20 = 30\]
      \[70 - 50 = 20\]
      The greatest increase, 30 inches, came between January and February. After March, the depth only decreased.

  - id: tvd-014
    difficulty: easy
    topic: time-series-change
    context: true
    figure:
      kind: line
      xLabel: Year
      y: {label: Number of bands, min: 0, max: 40, step: 4}
      categories: ['2011', '2012', '2013', '2014', '2015', '2016']
      series: [{name: Bands, values: [20, 28, 24, 36, 16, 32]}]
    stem: |-
      A town holds a jazz festival once a year. The line graph shows how many bands performed at the festival each year from 2011 through 2016. What is the greatest number of bands that performed in any one of these years?
    answers: ['36']
    rationale: |-
      Each point’s height gives the number of bands in one year, so the greatest number belongs to the highest point. That point is above 2014. Follow its grid line across to the vertical axis to read its height. Written as a year and a number of bands, the point is
      \[(2014, 36)\]
      The question asks for the number of bands rather than the year, so the answer is 36.
    check: 'answer == max([20, 28, 24, 36, 16, 32])'

  - id: tvd-015
    difficulty: easy
    topic: time-series-change
    context: true
    figure:
      kind: line
      xLabel: Day
      y: {label: Steps (thousands), min: 0, max: 14, step: 2}
      categories: [Mon, Tue, Wed, Thu, Fri]
      series: [{name: Imani, values: [8, 12, 6, 4, 10]}, {name: Teo, values: [2, 6, 10, 8, 12]}]
    stem: |-
      Imani and Teo each recorded their daily step counts for 5 days, as shown in the line graph. On which day did Imani record her least number of steps?
    choices:
      - text: 'Monday'
        mistake: |-
          Monday has the lowest point on the whole graph, but that point belongs to Teo. Imani recorded 8 thousand steps on that day.
      - text: 'Tuesday'
        mistake: |-
          Tuesday is the highest point on Imani’s line, at 12 thousand steps. It is the day of her greatest count rather than her least.
      - text: 'Wednesday'
        mistake: |-
          Imani’s count had its largest drop on Wednesday, to 6 thousand steps, but it fell even lower on the following day.
      - text: 'Thursday'
        correct: true
    rationale: |-
      Use the legend to pick out Imani’s line, and ignore Teo’s. Her least number of steps is the lowest point on her own line. From Monday through Friday her counts, in thousands of steps, are
      \[8,\ 12,\ 6,\ 4,\ 10\]
      The least of these is 4 thousand steps, and that point is directly above Thursday.

  - id: tvd-016
    difficulty: medium
    topic: residual-comparison
    context: true
    figure:
      kind: scatter
      x: {label: Water applied (inches), min: 10, max: 22, step: 2}
      y: {label: Seed yield (pounds), min: 20, max: 60, step: 5}
      points: [[11, 29.5], [12, 32], [13, 41], [14, 36], [15, 40], [16, 39], [17, 49], [18, 43.5], [20, 54], [21, 49.5]]
      curves: [{y: '2*x + 10'}]
    stem: |-
      The scatterplot shows the amount of water applied to each of 10 sunflower plots and the yield of seeds from each plot. A line of best fit is also shown. For how many of the plots does the line of best fit predict a yield greater than the actual yield?
    choices:
      - text: '3'
        mistake: |-
          This counts the points above the line. For those plots the actual yield is the greater one, so the line’s prediction is too low.
      - text: '4'
        mistake: |-
          This counts the points on or above the line. Those are exactly the plots for which the prediction is not greater than the actual yield.
      - text: '6'
        correct: true
      - text: '7'
        mistake: |-
          This includes the point \((15, 40)\), which lies on the line. For that plot the predicted yield equals the actual yield instead of exceeding it.
    rationale: |-
      A dot gives a plot’s actual yield, and the line gives the predicted yield for the same amount of water. The prediction is greater when the line is higher than the dot, so you need the dots *below* the line. Of the 10 dots, 3 are above the line and 1 is on it.
      \[10 - 3 - 1 = 6\]
      The line predicts too great a yield for 6 plots.
    check: 'xs = [11, 12, 13, 14, 15, 16, 17, 18, 20, 21]; ys = [29.5, 32, 41, 36, 40, 39, 49, 43.5, 54, 49.5]; answer == sum(number(2*xs + 10 > ys))'

  - id: tvd-017
    difficulty: hard
    topic: residual-comparison
    context: true
    figure:
      kind: scatter
      x: {label: Footage (hours), min: 0, max: 110, step: 10}
      y: {label: Editing time (days), min: 0, max: 70, step: 5}
      points: [[10, 15], [20, 15], [30, 35], [40, 25], [50, 40], [60, 30], [70, 40], [80, 65], [90, 55], [100, 55]]
      curves: [{y: '0.5*x + 10'}]
    stem: |-
      The scatterplot shows the amount of footage recorded for each of 10 documentary films and the time spent editing each film. A line of best fit is also shown. For one of these films, the editing time predicted by the line is \(p\%\) less than the actual editing time, where \(p > 0\). Which of the following is closest to the greatest possible value of \(p\)?
    choices:
      - text: '23.1'
        mistake: |-
          This uses the point farthest above the line, \((80, 65)\), to get \(\frac{15}{65}\). A smaller gap can be a greater percent of a smaller actual time.
      - text: '28.6'
        correct: true
      - text: '30.0'
        mistake: |-
          This takes the largest gap, 15 days, and divides by the predicted 50 days. The comparison is with the actual time, and another film’s percent is greater.
      - text: '40.0'
        mistake: |-
          This uses the right film but divides the 10-day gap by the predicted 25 days. “Less than the actual editing time” makes the actual time the base.
    rationale: |-
      The prediction is less than the actual time only for points above the line: \((30, 35)\), \((50, 40)\), and \((80, 65)\). The line predicts 25, 35, and 50 days for these films. Each prediction is being compared with the actual time, so divide each gap by the actual time.
      \[\frac{35 - 25}{35} \approx 0.286\]
      \[\frac{40 - 35}{40} = 0.125\]
      \[\frac{65 - 50}{65} \approx 0.231\]
      The greatest value of \(p\) is about 28.6, and it does not come from the point farthest from the line.
    check: 'xs = [10, 20, 30, 40, 50, 60, 70, 80, 90, 100]; ys = [15, 15, 35, 25, 40, 30, 40, 65, 55, 55]; abs(answer - 100*max((ys - (0.5*xs + 10)) ./ ys)) < 0.1'

  - id: tvd-018
    difficulty: medium
    topic: average-rate-intervals
    context: true
    figure:
      kind: line
      xLabel: Time (minutes)
      y: {label: Water depth (feet), min: 0, max: 26, step: 2}
      categories: ['0', '2', '4', '6', '8', '10']
      series: [{name: Depth, values: [6, 12, 16, 20, 22, 24]}]
    stem: |-
      The line graph shows the depth of the water in a canal lock as the lock was filled. What was the average rate of change of the depth, in feet per minute, from 2 minutes to 10 minutes after filling began?
    choices:
      - text: '1.5'
        correct: true
      - text: '1.8'
        mistake: |-
          This is \(\frac{24 - 6}{10}\), the average rate over the whole graph. The interval in the question starts at 2 minutes, when the depth was 12 feet.
      - text: '2.4'
        mistake: |-
          This divides the final depth, 24 feet, by the final time, 10 minutes. A rate of change compares the change in depth with the change in time.
      - text: '3.0'
        mistake: |-
          This divides the 12-foot rise by the 4 segments in the interval. Each segment lasts 2 minutes, so the rise took 8 minutes.
    rationale: |-
      An average rate of change depends only on the two ends of the interval, however the graph bends between them. The depth was 12 feet at 2 minutes and 24 feet at 10 minutes. Divide the change in depth by the change in time.
      \[\frac{24 - 12}{10 - 2} = \frac{12}{8} = 1.5\]
      On average, the water rose 1.5 feet per minute.
    check: '12 + answer*(10 - 2) == 24'

  - id: tvd-019
    difficulty: medium
    topic: average-rate-intervals
    context: true
    figure:
      kind: line
      xLabel: Days since landing
      y: {label: Total distance (meters), min: 0, max: 900, step: 100}
      categories: ['0', '10', '20', '30', '40', '50']
      series: [{name: Distance, values: [0, 200, 500, 600, 600, 800]}]
    stem: |-
      The line graph shows the total distance a planetary rover had traveled at 10-day intervals after landing. How much greater, in meters per day, was the average rate of change of this distance from day 0 to day 20 than from day 20 to day 50?
    answers: ['15']
    rationale: |-
      The two intervals have different lengths, so find each rate separately. From day 0 to day 20, the total distance rose from 0 to 500 meters.
      \[\frac{500 - 0}{20 - 0} = 25\]
      From day 20 to day 50, it rose from 500 to 800 meters. The days when the rover stood still count as part of this interval.
      \[\frac{800 - 500}{50 - 20} = 10\]
      The first rate is greater by \(25 - 10 = 15\) meters per day.
    check: 'answer == (500 - 0)/(20 - 0) - (800 - 500)/(50 - 20)'

  - id: tvd-020
    difficulty: hard
    topic: average-rate-intervals
    context: true
    figure:
      kind: line
      xLabel: Month
      y: {label: Balance (thousands of dollars), min: 0, max: 65, step: 5}
      categories: ['0', '6', '12', '18', '24']
      series: [{name: Balance, values: [60, 55, 45, 40, 30]}]
    stem: |-
      The line graph shows the balance of a small business loan from month 0 to month 24. After month 24, the balance decreased at a constant rate of $2,000 per month until the loan was repaid. The average decrease in the balance per month from month 6 to month \(m\), where \(m > 24\), was 20% greater than the average decrease per month from month 0 to month 24. The loan had not yet been repaid at month \(m\). What is the value of \(m\)?
    answers: ['28']
    rationale: |-
      Work in thousands of dollars. From month 0 to month 24 the balance fell from 60 to 30. Find that average decrease and raise it by 20%.
      \[1.2 \cdot \frac{30}{24} = 1.5\]
      From month 6 to month 24 the balance fell \(55 - 30 = 25\), and it fell 2 more in each of the next \(m - 24\) months. Divide the total decrease by the \(m - 6\) months in the interval.
      \[\frac{25 + 2(m - 24)}{m - 6} = 1.5\]
      \[2m - 23 = 1.5m - 9\]
      \[m = 28\]
      As a check, the balance at month 28 is 22, a decrease of 33 in 22 months.
    check: 'balance = 30 - 2*(answer - 24); balance > 0 and (55 - balance)/(answer - 6) == 1.2*(60 - 30)/24'

  - id: tvd-021
    difficulty: hard
    topic: outlier-fit-change
    figure:
      kind: scatter
      x: {label: x, min: 0, max: 11, step: 1}
      y: {label: y, min: 0, max: 18, step: 2}
      points: [[1, 15], [2, 13], [3, 11], [4, 10], [5, 9], [6, 7], [7, 5], [8, 4], [10, 14]]
    stem: |-
      The line of best fit for the 9 data points in the scatterplot can be written as \(y = a(1 - bx)\). When the point \((10, 14)\) is removed, the line of best fit for the remaining 8 points can be written as \(y = c(1 - dx)\). In these equations, \(a\), \(b\), \(c\), and \(d\) are positive constants. Which statement is true?
    choices:
      - text: '\(c\) is less than \(a\), and \(d\) is less than \(b\).'
        mistake: |-
          This assumes that removing a high point lowers both constants. The line pivots instead, rising on the left, and a smaller \(x\)-intercept makes \(d\) greater.
      - text: '\(c\) is less than \(a\), and \(d\) is greater than \(b\).'
        mistake: |-
          The line does drop on the right, but not everywhere. It turns to follow the remaining points, so its \(y\)-intercept rises from about 13 to about 16.
      - text: '\(c\) is greater than \(a\), and \(d\) is less than \(b\).'
        mistake: |-
          The slope and the \(x\)-intercept both decrease, but \(d\) is neither of these. It is the reciprocal of the \(x\)-intercept, so it increases.
      - text: '\(c\) is greater than \(a\), and \(d\) is greater than \(b\).'
        correct: true
    rationale: |-
      First decide what the constants mean. Setting \(x = 0\) and then \(y = 0\) in \(y = a(1 - bx)\) gives the intercepts.
      \[(0, a) \text{ and } \left(\frac{1}{b}, 0\right)\]
      The point \((10, 14)\) is far above the trend at the right end. It tilts the line toward horizontal, lifting the right side and lowering the left side. Without it, the line falls more steeply: it starts higher, so \(c > a\), and it reaches the \(x\)-axis sooner.
      \[\frac{1}{d} < \frac{1}{b}\]
      For positive numbers, the smaller reciprocal belongs to the greater number, so \(d > b\).

  - id: tvd-022
    difficulty: hard
    topic: outlier-fit-change
    figure:
      kind: scatter
      x: {label: x, min: 0, max: 10, step: 1}
      y: {label: y, min: 0, max: 20, step: 2}
      points: [[1, 2], [2, 9], [3, 13], [4, 17], [5, 4], [6, 17], [7, 15], [8, 8], [9, 2]]
      curves: [{y: '-0.7045*(x - 5)^2 + 0.017*(x - 5) + 14.36'}]
    stem: |-
      The scatterplot shows 9 data points and the quadratic model that best fits them. The point \((5, 4)\) is then removed, and a new quadratic model is fit to the remaining points. Each model is written in the form \(y = ax^2 + bx + c\), where \(a\), \(b\), and \(c\) are constants. Which of the constants will have a greater value in the new model than in the model shown?
    choices:
      - text: '\(b\) only'
        correct: true
      - text: '\(c\) only'
        mistake: |-
          This treats \(c\) as the height of the vertex, which does rise. But \(c\) is the \(y\)-intercept, and the narrower parabola meets the \(y\)-axis lower down.
      - text: '\(a\) and \(b\) only'
        mistake: |-
          The new parabola is narrower, so \(|a|\) increases. Because the parabola opens downward, \(a\) is negative, and moving farther from zero makes its value less.
      - text: '\(b\) and \(c\) only'
        mistake: |-
          This assumes that removing a low point lifts the whole curve. Only the middle rises; the ends drop to meet the outer points, which lowers the \(y\)-intercept.
    rationale: |-
      The point \((5, 4)\) flattens the model. Without it, the curve rises to about 18 at \(x = 5\) and drops to meet the outer points, \((1, 2)\) and \((9, 2)\). A narrower downward parabola has a more negative \(a\), about \(-1\) instead of \(-0.7\). The axis of symmetry stays near \(x = 5\), which ties \(b\) to \(a\).
      \[-\frac{b}{2a} \approx 5\]
      \[b \approx -10a\]
      So \(b\) increases from about 7 to about 10. Finally, the new curve is lower at \(x = 1\) and steeper there, so its \(y\)-intercept, \(c\), is lower. Only \(b\) is greater.

  - id: tvd-023
    difficulty: easy
    topic: model-type-from-data
    context: true
    figure:
      kind: table
      columns: ['Weeks of rental', 'Money left (dollars)']
      rows: [[1, '2,650'], [2, '2,300'], [3, '1,950'], [4, '1,600']]
    stem: |-
      A painter set aside money to rent scaffolding. The table shows how much of the money was left after each of the first 4 weeks of the rental. Which type of function best models the money left as a function of the number of weeks?
    choices:
      - text: 'Decreasing exponential'
        mistake: |-
          An exponential decrease loses the same percent each week, so the dollar drops would get smaller. Here every weekly drop is exactly $350.
      - text: 'Decreasing linear'
        correct: true
      - text: 'Increasing exponential'
        mistake: |-
          This would require the money to be multiplied by the same factor greater than 1 each week. The amounts in the table get smaller instead.
      - text: 'Increasing linear'
        mistake: |-
          The total spent on scaffolding increases at a constant rate, but the table shows the money that is left, and that amount goes down.
    rationale: |-
      The weeks go up by 1 in each row, so compare each amount with the one before it.
      \[2{,}300 - 2{,}650 = -350\]
      \[1{,}950 - 2{,}300 = -350\]
      \[1{,}600 - 1{,}950 = -350\]
      A quantity that changes by the same amount in equal steps is linear. The change is negative, $350 less each week, so a decreasing linear function is the best model.

  - id: tvd-024
    difficulty: easy
    topic: model-type-from-data
    context: true
    figure:
      kind: table
      columns: ['Year', 'Participants']
      rows: [[1, 6], [2, 18], [3, 54], [4, 162]]
    stem: |-
      The table shows the number of participants in a summer drum workshop in each of its first 4 years. Which of the following best describes how the number of participants changed during these years?
    choices:
      - text: 'Exponentially, because it was multiplied by 3 each year'
        correct: true
      - text: 'Exponentially, because it grew by 12 participants each year'
        mistake: |-
          Only the first increase is 12; the next two are 36 and 108. Adding the same amount every year would also be linear growth, not exponential.
      - text: 'Linearly, because it was multiplied by 3 each year'
        mistake: |-
          The number does triple each year, but repeated multiplication is exponential growth. Linear growth adds the same number of participants every year.
      - text: 'Linearly, because it grew by 12 participants each year'
        mistake: |-
          This checks only the first two rows. Adding 12 again would give 30 participants in year 3, but the table shows 54.
    rationale: |-
      Linear growth has equal differences, and exponential growth has equal ratios. The yearly increases here are 12, 36, and 108, which are not equal, so divide each value by the one before it.
      \[\frac{18}{6} = \frac{54}{18} = \frac{162}{54} = 3\]
      The number of participants was multiplied by 3 each year, so it grew exponentially.

  - id: tvd-025
    difficulty: medium
    topic: model-type-from-data
    context: true
    figure:
      kind: table
      columns: ['Dollars paid, \(x\)', 'Euros received, \(y\)']
      rows: [[20, 12], [40, 30], [80, 66], [160, 138]]
    stem: |-
      Four travelers exchanged dollars for euros at a currency exchange kiosk. The table shows the amount each traveler paid and received. Which of the following best describes the relationship between \(x\) and \(y\)?
    choices:
      - text: 'It is exponential, because \(y\) increases by 150% for each increase of 20 in \(x\).'
        mistake: |-
          From 12 to 30 is a 150% increase, but the pattern stops there. Two more such increases would give 187.5 euros for 80 dollars, not 66.
      - text: 'It is exponential, because the increase in \(y\) doubles from each row to the next.'
        mistake: |-
          The increases in \(y\) are 18, 36, and 72, but the increases in \(x\) double too. Row-to-row patterns show the model type only when the inputs are evenly spaced.
      - text: 'It is linear, because \(y\) increases by 0.6 for each increase of 1 in \(x\).'
        mistake: |-
          This divides 12 by 20 in the first row. The relationship is not proportional, so its rate must come from the changes between two rows.
      - text: 'It is linear, because \(y\) increases by 0.9 for each increase of 1 in \(x\).'
        correct: true
    rationale: |-
      The values of \(x\) are not evenly spaced, so the changes in \(y\) alone can mislead you. Divide each change in \(y\) by the matching change in \(x\).
      \[\frac{18}{20} = \frac{36}{40} = \frac{72}{80} = 0.9\]
      The rate is the same between every pair of rows, so the relationship is linear. Each additional dollar buys 0.9 euro, and the equation is \(y = 0.9x - 6\).
