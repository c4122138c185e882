subskill: Linear equations in two variables
questions:
  - id: le2-051
    difficulty: medium
    topic: coefficient-signs-graph
    stem: |-
      \[px - qy = 12\]
      In the given equation, \(p\) and \(q\) are negative constants. Which of the following could be the graph of the equation in the \(xy\)-plane?
    choices:
      - figure:
          kind: plane
          description: A line passes through (3, 0) and (0, 2).
          x: {min: -5, max: 5, step: 1}
          y: {min: -5, max: 5, step: 1}
          curves: [{y: '-2/3*x + 2'}]
        mistake: |-
          The \(y\)-intercept works, but crossing the \(x\)-axis at 3 would require \(3p = 12\). That makes \(p\) positive, although the problem says it is negative.
      - figure:
          kind: plane
          description: A line passes through (-3, 0) and (0, -2).
          x: {min: -5, max: 5, step: 1}
          y: {min: -5, max: 5, step: 1}
          curves: [{y: '-2/3*x - 2'}]
        mistake: |-
          This overlooks the subtraction sign in the equation. Because \(q\) is negative, the coefficient \(-q\) is positive, so the line must cross the \(y\)-axis above the origin.
      - figure:
          kind: plane
          description: A line passes through (-3, 0) and (0, 2).
          x: {min: -5, max: 5, step: 1}
          y: {min: -5, max: 5, step: 1}
          curves: [{y: '2/3*x + 2'}]
        correct: true
      - figure:
          kind: plane
          description: A line passes through (3, 0) and (0, -2).
          x: {min: -5, max: 5, step: 1}
          y: {min: -5, max: 5, step: 1}
          curves: [{y: '2/3*x - 2'}]
        mistake: |-
          This treats both constants as positive because neither letter looks negative. These intercepts give \(p = 4\) and \(q = 6\), which contradicts the given condition.
    rationale: |-
      The signs of the two intercepts are enough to identify the graph. Setting \(y = 0\) gives the \(x\)-intercept:
      \[x = \frac{12}{p}\]
      This is negative because \(p\) is negative. Setting \(x = 0\) gives the \(y\)-intercept:
      \[y = \frac{12}{-q}\]
      This is positive because \(-q\) is positive. So the line crosses the \(x\)-axis to the left of the origin and the \(y\)-axis above the origin.
      Calculator: pick any negative values, such as \(p = -4\) and \(q = -6\), and graph \(-4x + 6y = 12\).

  - id: le2-052
    difficulty: hard
    topic: coefficient-signs-graph
    stem: |-
      Line \(\ell\) is defined by \(ax - by = ab\), where \(a\) and \(b\) are constants such that \(ab > 0\) and \(a + b < 0\). If \(a < b\), which graph could represent line \(\ell\)?
    choices:
      - figure:
          kind: plane
          description: A line passes through (-2, 0) and (0, 4).
          x: {min: -6, max: 6, step: 1}
          y: {min: -6, max: 6, step: 1}
          curves: [{y: '2*x + 4'}]
        correct: true
      - figure:
          kind: plane
          description: A line passes through (-4, 0) and (0, 2).
          x: {min: -6, max: 6, step: 1}
          y: {min: -6, max: 6, step: 1}
          curves: [{y: 'x/2 + 2'}]
        mistake: |-
          These intercepts give \(a = -2\) and \(b = -4\). The signs are right, but \(-2\) is greater than \(-4\). The lesser of two negative numbers is farther from zero.
      - figure:
          kind: plane
          description: A line passes through (2, 0) and (0, -4).
          x: {min: -6, max: 6, step: 1}
          y: {min: -6, max: 6, step: 1}
          curves: [{y: '2*x - 4'}]
        mistake: |-
          The slope is possible, but these intercepts give \(a = 4\) and \(b = 2\). Their product is positive, as required, yet their sum is not negative.
      - figure:
          kind: plane
          description: A line passes through (4, 0) and (0, -2).
          x: {min: -6, max: 6, step: 1}
          y: {min: -6, max: 6, step: 1}
          curves: [{y: 'x/2 - 2'}]
        mistake: |-
          This assumes a positive product means two positive factors. The intercepts give \(a = 2\) and \(b = 4\), which satisfy \(a < b\) but not \(a + b < 0\).
    rationale: |-
      A positive product means the constants have the same sign, and a negative sum means that sign is negative. So \(a < b < 0\), and \(a\) is farther from zero than \(b\) is.
      Now find the intercepts. Setting \(y = 0\) and then \(x = 0\) gives
      \[ax = ab, \text{ so } x = b\]
      \[-by = ab, \text{ so } y = -a\]
      The \(x\)-intercept is left of the origin, the \(y\)-intercept is above it, and the \(y\)-intercept is the farther of the two from the origin. The line through \((-2, 0)\) and \((0, 4)\) fits, with \(a = -4\) and \(b = -2\).
      Calculator: pick values that fit, such as \(a = -4\) and \(b = -2\), and graph \(-4x + 2y = 8\).

  - id: le2-053
    difficulty: hard
    topic: coefficient-signs-graph
    stem: |-
      \[(r - s)x + ry = s\]
      The constants \(r\) and \(s\) in the given equation satisfy \(rs < 0\). Which of the following could be the graph of this equation?
    choices:
      - figure:
          kind: plane
          description: A line passes through (-2, 0) and (0, 2).
          x: {min: -5, max: 5, step: 1}
          y: {min: -5, max: 5, step: 1}
          curves: [{y: 'x + 2'}]
        mistake: |-
          This line has the right form, but its \(y\)-intercept requires \(\frac{s}{r} = 2\). A positive quotient means the constants have the same sign, so their product could not be negative.
      - figure:
          kind: plane
          description: A line passes through (-1, -1) and (0, -3).
          x: {min: -5, max: 5, step: 1}
          y: {min: -5, max: 5, step: 1}
          curves: [{y: '-2*x - 3'}]
        mistake: |-
          This checks only that the slope and \(y\)-intercept are negative. The two are linked: crossing the \(y\)-axis at \(-3\) requires a slope of \(-4\), not \(-2\).
      - figure:
          kind: plane
          description: A line passes through (0, -2) and (1, 1).
          x: {min: -5, max: 5, step: 1}
          y: {min: -5, max: 5, step: 1}
          curves: [{y: '3*x - 2'}]
        mistake: |-
          This uses \(\frac{r - s}{r}\) as the slope. Moving the \(x\)-term to the other side changes its sign, so the slope is negative, not positive.
      - figure:
          kind: plane
          description: A line passes through (-1, 1) and (0, -2).
          x: {min: -5, max: 5, step: 1}
          y: {min: -5, max: 5, step: 1}
          curves: [{y: '-3*x - 2'}]
        correct: true
    rationale: |-
      Solve for \(y\) to see how the slope and intercept depend on the constants:
      \[ry = (s - r)x + s\]
      \[y = \left(\frac{s}{r} - 1\right)x + \frac{s}{r}\]
      Since \(rs < 0\), the constants have opposite signs, so \(\frac{s}{r}\) is negative and the line crosses the \(y\)-axis below the origin.
      Signs alone leave two candidates, so use the link between the numbers: the slope must be exactly 1 less than the \(y\)-coordinate of the \(y\)-intercept. The line through \((0, -2)\) with slope \(-3\) meets both conditions.

  - id: le2-054
    difficulty: easy
    topic: interpret-standard-coefficient
    context: true
    stem: |-
      A caterer arranged 312 pieces of sushi on \(x\) small trays and \(y\) large trays. The equation \(12x + 30y = 312\) represents this situation. What is the best interpretation of 30 in this context?
    choices:
      - text: 'The number of large trays the caterer used'
        mistake: |-
          The number of large trays is the variable \(y\). The number 30 multiplies that count, so it tells how many pieces each of those trays holds.
      - text: 'The number of pieces on each large tray'
        correct: true
      - text: 'The number of pieces on each small tray'
        mistake: |-
          This pairs 30 with the wrong variable. Small trays are counted by \(x\), and the coefficient of \(x\) shows that each small tray holds 12 pieces.
      - text: 'The number of pieces on all the large trays'
        mistake: |-
          This describes the whole term \(30y\). The coefficient alone is the amount on one tray, before it is multiplied by the number of large trays.
    rationale: |-
      The right side, 312, counts pieces of sushi, so each term on the left also counts pieces. The term for the large trays is
      \[30 \cdot y\]
      Since \(y\) is the number of large trays, multiplying by 30 must turn trays into pieces. So 30 is the number of pieces on each large tray.

  - id: le2-055
    difficulty: medium
    topic: interpret-standard-coefficient
    context: true
    stem: |-
      \[\frac{x}{150} + \frac{y}{40} = 36\]
      A crew spent 36 hours installing fiber optic cable, working at one constant rate on poles and at another constant rate underground. The given equation represents this situation, where \(x\) is the length, in meters, installed on poles and \(y\) is the length, in meters, installed underground. Which of the following does \(\frac{y}{40}\) represent?
    choices:
      - text: 'The number of meters the crew installed underground in each hour'
        mistake: |-
          The underground rate is 40 meters per hour, which is only the denominator. Dividing the length \(y\) by that rate produces a time, not another rate.
      - text: 'The number of hours the crew needed for each meter underground'
        mistake: |-
          The time for a single meter is \(\frac{1}{40}\) hour. The term multiplies that by all \(y\) meters, so it covers the entire underground job.
      - text: 'The total number of meters of cable the crew installed underground'
        mistake: |-
          The underground length is \(y\) by itself. The two fractions add up to 36 hours, so neither fraction can be measured in meters.
      - text: 'The total number of hours the crew spent installing underground'
        correct: true
    rationale: |-
      Quantities that are added must have the same unit as their sum. The sum is 36 hours, so each fraction is a number of hours. The second fraction divides the underground length by a rate of 40 meters per hour:
      \[\frac{\text{meters}}{\text{meters per hour}} = \text{hours}\]
      Because it uses all \(y\) meters, it is the total time the crew spent installing cable underground.

  - id: le2-056
    difficulty: medium
    topic: interpret-standard-coefficient
    context: true
    stem: |-
      A freight elevator carries a 1,220-kilogram load made up of identical cartons and identical crates. The equation \(14x + 6y = 1{,}220\) describes the load, where \(x\) is the mass, in kilograms, of each carton and \(y\) is the mass, in kilograms, of each crate. One solution to the equation is \((40, 110)\). Which statement is the best interpretation of this solution?
    choices:
      - text: 'If the mass of one carton is 40 kilograms, the mass of one crate is 110 kilograms.'
        correct: true
      - text: 'If the mass of one crate is 40 kilograms, the mass of one carton is 110 kilograms.'
        mistake: |-
          This reverses the ordered pair. The first coordinate is \(x\), which describes a carton. With the masses switched, the load would be 1,780 kilograms.
      - text: 'If the number of cartons in the load is 40, the number of crates in the load is 110.'
        mistake: |-
          Variables often count objects, but here they are masses. The counts are the coefficients: the elevator is carrying 14 cartons and 6 crates.
      - text: 'If the cartons have a total mass of 40 kilograms, the crates have a total mass of 110 kilograms.'
        mistake: |-
          The total masses are the terms \(14x\) and \(6y\), not the variables alone. Totals of 40 and 110 kilograms would not add up to 1,220 kilograms.
    rationale: |-
      An ordered pair lists \(x\) first and \(y\) second, so go back to how those variables are defined. Here they are the mass of one carton and the mass of one crate, while 14 and 6 count the objects.
      \[14(40) + 6(110) = 1{,}220\]
      So if each carton has a mass of 40 kilograms, each crate must have a mass of 110 kilograms.

  - id: le2-057
    difficulty: medium
    topic: perpendicular-to-graphed-line
    figure:
      kind: plane
      description: Line m falls from left to right, passing through the marked points (-3, 4) and (3, 0).
      x: {min: -5, max: 6, step: 1}
      y: {min: -3, max: 7, step: 1}
      curves: [{y: '-2/3*x + 2'}]
      points: [{at: [-3, 4]}, {at: [3, 0]}]
      texts: [{at: [-4.4, 5.6], text: m}]
    stem: |-
      Line \(m\) is shown in the \(xy\)-plane. Line \(n\) (not shown) is perpendicular to line \(m\) and passes through the points \((2, 1)\) and \((8, d)\). What is the value of \(d\)?
    choices:
      - text: '\(-8\)'
        mistake: |-
          This takes the reciprocal of the slope but keeps the negative sign. A slope of \(-\frac{3}{2}\) gives \(1 - 9\), but two falling lines cannot be perpendicular.
      - text: '\(-3\)'
        mistake: |-
          This reuses the slope \(-\frac{2}{3}\) and gets \(1 - 4\). A line with that slope would be parallel to line \(m\), not perpendicular to it.
      - text: '\(5\)'
        mistake: |-
          This changes the sign of the slope without taking the reciprocal. A slope of \(\frac{2}{3}\) gives \(1 + 4\), but the two slopes must multiply to \(-1\).
      - text: '\(10\)'
        correct: true
    check: 'slope = (0 - 4)/(3 - (-3)); slope*(answer - 1)/(8 - 2) == -1'
    rationale: |-
      Use the marked points \((-3, 4)\) and \((3, 0)\) to find the slope of line \(m\):
      \[\frac{0 - 4}{3 - (-3)} = -\frac{2}{3}\]
      A perpendicular line has the negative reciprocal slope, \(\frac{3}{2}\). From \((2, 1)\) to \((8, d)\) the run is 6, so add the matching rise to the starting height:
      \[d = 1 + \frac{3}{2}(6) = 10\]

  - id: le2-058
    difficulty: hard
    topic: perpendicular-to-graphed-line
    figure:
      kind: plane
      description: Line j rises from left to right, passing through the marked points (-2, -4) and (4, 5).
      x: {min: -5, max: 6, step: 1}
      y: {min: -6, max: 6, step: 1}
      curves: [{y: '3/2*x - 1'}]
      points: [{at: [-2, -4]}, {at: [4, 5]}]
      texts: [{at: [3.6, 3.4], text: j}]
    stem: |-
      In the \(xy\)-plane, line \(k\) (not shown) is perpendicular to the graphed line \(j\), and the two lines intersect at a point on the \(x\)-axis. For a constant \(a\), the point \((a, a - 4)\) lies on line \(k\). What is the value of \(a\)?
    answers: ['8/3']
    check: 'slope = (5 + 4)/(4 + 2); intercept = 4 - 5/slope; slope*(answer - 4)/(answer - intercept) == -1'
    rationale: |-
      The marked points \((-2, -4)\) and \((4, 5)\) give line \(j\) a slope of \(\frac{3}{2}\), and its equation is
      \[y = \frac{3}{2}x - 1\]
      The \(x\)-intercept is not on a grid line, so calculate it: setting \(y = 0\) gives \(x = \frac{2}{3}\). Line \(k\) passes through \(\left(\frac{2}{3}, 0\right)\) with the negative reciprocal slope:
      \[y = -\frac{2}{3}\left(x - \frac{2}{3}\right)\]
      Substitute the given point, then multiply by 9 to clear the fractions:
      \[a - 4 = -\frac{2}{3}a + \frac{4}{9}\]
      \[9a - 36 = -6a + 4\]
      \[a = \frac{40}{15} = \frac{8}{3}\]

  - id: le2-059
    difficulty: hard
    topic: perpendicular-to-graphed-line
    figure:
      kind: plane
      description: Line p falls from left to right, passing through the marked points (-3, 5) and (3, 3).
      x: {min: -5, max: 8, step: 1}
      y: {min: -2, max: 8, step: 1}
      curves: [{y: '-x/3 + 4'}]
      points: [{at: [-3, 5]}, {at: [3, 3]}]
      texts: [{at: [-4.4, 6.3], text: p}]
    stem: |-
      The graph shows line \(p\). Line \(q\) (not shown) passes through \((0, b)\) and meets line \(p\) at a right angle at a point with a positive \(x\)-coordinate. The triangle bounded by line \(p\), line \(q\), and the \(y\)-axis has an area of 60 square units. What is the value of \(b\)?
    choices:
      - text: '\(-20\)'
        mistake: |-
          The side along the \(y\)-axis is 20 units long, but that side starts at \((0, 4)\), not at the origin. Its lower end is at \(4 - 20\).
      - text: '\(-16\)'
        correct: true
      - text: '\(-14\)'
        mistake: |-
          This subtracts the 18-unit rise of line \(q\) from 4. The lines meet at a height of 2, so the rise must be subtracted from 2.
      - text: '\(24\)'
        mistake: |-
          This places the 20-unit side above \((0, 4)\). That triangle also has an area of 60, but its right angle is at \((-6, 6)\), where the \(x\)-coordinate is negative.
    check: 'slope = (3 - 5)/(3 + 3); intercept = 3 - 3*slope; height = (intercept - answer)/(-1/slope - slope); height > 0 and abs(intercept - answer)*height/2 == 60'
    rationale: |-
      From the graph, line \(p\) is \(y = -\frac{1}{3}x + 4\), so the perpendicular line \(q\) is \(y = 3x + b\). Let \(h\) be the \(x\)-coordinate of their intersection, where the \(y\)-values are equal:
      \[3h + b = -\frac{1}{3}h + 4\]
      \[4 - b = \frac{10}{3}h\]
      The triangle’s base runs along the \(y\)-axis and has length \(4 - b\), and its height is \(h\). Use the area:
      \[\frac{1}{2}\left(\frac{10}{3}h\right)h = 60\]
      \[h^2 = 36\]
      Since \(h\) is positive, \(h = 6\). Then \(4 - b = 20\), so \(b = -16\).

  - id: le2-060
    difficulty: easy
    topic: two-points-line
    stem: |-
      What is the slope of the line that contains the points \((3, 4)\) and \((13, 11)\) in the \(xy\)-plane?
    answers: ['7/10']
    check: '4 + answer*(13 - 3) == 11'
    rationale: |-
      Slope is the change in \(y\) divided by the change in \(x\). Subtract the coordinates in the same order on the top and the bottom of the fraction:
      \[\frac{11 - 4}{13 - 3} = \frac{7}{10}\]
      The line rises 7 units for every 10 units it moves to the right. You can enter either 7/10 or 0.7.

  - id: le2-061
    difficulty: medium
    topic: two-points-line
    stem: |-
      Both \((-4, 7)\) and \((6, 3)\) are solutions to a certain linear equation in \(x\) and \(y\). Which of the following could be that equation?
    choices:
      - text: '\(2x + 5y = 27\)'
        correct: true
      - text: '\(2x + 5y = 35\)'
        mistake: |-
          This has the right slope but uses 7 as the \(y\)-intercept. The value \(y = 7\) occurs where \(x = -4\), not where \(x = 0\).
      - text: '\(5x + 2y = -6\)'
        mistake: |-
          This divides the run by the rise, giving a slope of \(-\frac{5}{2}\). The line passes through \((-4, 7)\), but \((6, 3)\) makes the left side 36.
      - text: '\(2x - 5y = -3\)'
        mistake: |-
          This subtracts coordinates in opposite orders, giving a slope of positive \(\frac{2}{5}\). The line passes through \((6, 3)\), but \((-4, 7)\) makes the left side \(-43\).
    check: 'satisfies({x: -4, y: 7}) and satisfies({x: 6, y: 3})'
    rationale: |-
      The two solutions are points on the equation’s graph, so start with the slope between them:
      \[\frac{3 - 7}{6 - (-4)} = -\frac{2}{5}\]
      Write the line through \((6, 3)\) with this slope. Then multiply by 5 and collect the variables on one side to match the form of the choices:
      \[y - 3 = -\frac{2}{5}(x - 6)\]
      \[5y - 15 = -2x + 12\]
      \[2x + 5y = 27\]
      If you test the choices instead, always check both points.
      Calculator: plot both points, then graph the choices one at a time until a line passes through both.

  - id: le2-062
    difficulty: medium
    topic: two-points-line
    stem: |-
      For a positive constant \(c\), line \(t\) passes through \((c, 5c)\) and \((4c, -c)\) in the \(xy\)-plane. Which equation defines line \(t\)?
    choices:
      - text: '\(y = -2x + 3c\)'
        mistake: |-
          The slope is right, but solving \(5c = -2c + b\) requires adding \(2c\) to both sides. Subtracting it instead gives the incorrect intercept \(3c\).
      - text: '\(y = -2x + 5c\)'
        mistake: |-
          This treats \((c, 5c)\) as the \(y\)-intercept. Since \(c\) is positive, that point is to the right of the \(y\)-axis, so the intercept still has to be calculated.
      - text: '\(y = -2x + 7c\)'
        correct: true
      - text: '\(y = 2x + 3c\)'
        mistake: |-
          This loses the sign of the slope. As \(x\) increases from \(c\) to \(4c\), the value of \(y\) falls from \(5c\) to \(-c\), so the slope is negative.
    check: 'valueAt({x: 3, c: 3}) == 5*3 and valueAt({x: 4*3, c: 3}) == -3'
    rationale: |-
      Treat \(c\) like any other number. It cancels when you calculate the slope:
      \[\frac{-c - 5c}{4c - c} = \frac{-6c}{3c} = -2\]
      So the line has the form \(y = -2x + b\). Substitute either point to find the intercept, which does depend on \(c\):
      \[5c = -2c + b\]
      \[b = 7c\]
      The equation of the line is \(y = -2x + 7c\).

  - id: le2-063
    difficulty: medium
    topic: weighted-blend-equation
    context: true
    stem: |-
      To grow a yeast culture, a technician mixes \(x\) grams of a broth that is 4% glucose by mass with \(y\) grams of a broth that is 25% glucose by mass. The resulting mixture is 10% glucose by mass. Which equation represents this situation?
    choices:
      - text: '\(0.04x + 0.25y = 0.1\)'
        mistake: |-
          The left side is a mass of glucose, but 0.1 is only a concentration. It must be multiplied by the mass of the whole mixture, \(x + y\).
      - text: '\(0.04x + 0.25y = 0.1(x + y)\)'
        correct: true
      - text: '\(0.25x + 0.04y = 0.1(x + y)\)'
        mistake: |-
          This attaches each percent to the wrong broth. The \(x\) grams are 4% glucose, so \(x\) must be multiplied by 0.04 rather than by 0.25.
      - text: '\(0.04x + 0.25y = 10(x + y)\)'
        mistake: |-
          This converts 4% and 25% to decimals but leaves 10% as 10. It claims that the glucose has ten times the mass of the entire mixture.
    check: 'mass = 30*(25 - 10)/(10 - 4); satisfies({x: mass, y: 30})'
    rationale: |-
      Mixing does not change the total amount of glucose, so count that amount in two ways. The broths bring in \(0.04x\) grams and \(0.25y\) grams of glucose. The finished mixture has a mass of \(x + y\) grams, and 10% of that mass is glucose. Set the two counts equal:
      \[0.04x + 0.25y = 0.1(x + y)\]

  - id: le2-064
    difficulty: hard
    topic: weighted-blend-equation
    context: true
    stem: |-
      At a forge, a smith melts together 1 kilogram of pure tin, 5 kilograms of pure copper, \(x\) kilograms of bronze that is 8% tin by mass, and some bronze that is 20% tin by mass. No metal is lost, and the result is \(m\) kilograms of bronze that is 12% tin by mass. Which equation represents the relationship between \(m\) and \(x\)?
    choices:
      - text: '\(2m - 3x = -25\)'
        mistake: |-
          This uses \(m - x\) as the mass of the 20% bronze. The final mass also includes 6 kilograms of pure metals, which must be subtracted too.
      - text: '\(2m - 3x = -20\)'
        mistake: |-
          This leaves out the copper and uses \(m - x - 1\) for the 20% bronze. Copper adds no tin, but it is still part of the final mass.
      - text: '\(2m - 3x = 5\)'
        correct: true
      - text: '\(2m - 3x = 30\)'
        mistake: |-
          This counts only the tin in the two bronzes. The kilogram of pure tin is 100% tin, so it adds a full kilogram to the tin total.
    check: 'second = (0.12*(9 + 1 + 5) - 0.08*9 - 1)/(0.20 - 0.12); satisfies({x: 9, m: 9 + 1 + 5 + second})'
    rationale: |-
      The 20% bronze has no variable of its own. Its mass is what remains of the final mass after the other ingredients are subtracted, or \(m - x - 6\) kilograms.
      Now count the tin. The pure tin adds 1 kilogram, the copper adds none, and the bronzes add \(0.08x\) and \(0.20(m - x - 6)\) kilograms. These amounts total \(0.12m\). Multiply by 100, distribute, and combine like terms:
      \[100 + 8x + 20(m - x - 6) = 12m\]
      \[8m - 12x = 20\]
      Dividing both sides by 4 gives
      \[2m - 3x = 5\]

  - id: le2-065
    difficulty: hard
    topic: weighted-blend-equation
    context: true
    stem: |-
      A biologist studying how salt affects snail shell size fills tanks by mixing \(x\) kilograms of water from source A with \(y\) kilograms of water from source B. Water from source A is 1.2% salt by mass. A mixture is 3% salt by mass when \(3x - 2y = 0\), and it is 2% salt by mass when \(y = kx\), where \(k\) is a constant. What is the value of \(k\)?
    answers: ['4/11']
    check: 'ratio = 3/2; concentration = (3*(1 + ratio) - 1.2)/ratio; (1.2 + concentration*answer)/(1 + answer) == 2'
    rationale: |-
      First find the concentration of source B, say \(p\) percent. The equation \(3x - 2y = 0\) holds for \(x = 2\) and \(y = 3\), so those amounts make 5 kilograms of a 3% mixture:
      \[1.2(2) + 3p = 3(5)\]
      \[p = 4.2\]
      Now write the salt equation for a 2% mixture, and solve it for \(y\) to match the form \(y = kx\):
      \[1.2x + 4.2y = 2(x + y)\]
      \[2.2y = 0.8x\]
      \[y = \frac{4}{11}x\]
      So \(k = \frac{4}{11}\).

  - id: le2-066
    difficulty: easy
    topic: pairs-table-equation
    figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 9], [2, 6], [4, 3]]}
    stem: |-
      Which equation is true for all three pairs of values of \(x\) and \(y\) shown in the table?
    choices:
      - text: '\(2x + 3y = 27\)'
        mistake: |-
          This works for the pair \((0, 9)\), so it is tempting if you test only one row. The pair \((2, 6)\) gives 22 rather than 27.
      - text: '\(3x + 2y = 9\)'
        mistake: |-
          This copies the \(y\)-intercept, 9, as the constant. Substituting \((0, 9)\) shows that the left side equals 18, because \(y\) is multiplied by 2.
      - text: '\(3x + 2y = 18\)'
        correct: true
      - text: '\(3x - 2y = 6\)'
        mistake: |-
          This fits only the pair \((4, 3)\). Its graph rises from left to right, while the table shows \(y\) decreasing as \(x\) increases.
    check: 'satisfies({x: 0, y: 9}) and satisfies({x: 2, y: 6}) and satisfies({x: 4, y: 3})'
    rationale: |-
      The correct equation has to work for every row, so substitute each pair and drop any equation that fails even once. The expression \(3x + 2y\) has the same value all three times:
      \[3(0) + 2(9) = 18\]
      \[3(2) + 2(6) = 18\]
      \[3(4) + 2(3) = 18\]
      So the equation is \(3x + 2y = 18\). Each of the others fails for at least two rows.

  - id: le2-067
    difficulty: easy
    topic: pairs-table-equation
    context: true
    figure: {kind: table, columns: ['Red tokens, \(r\)', 'Blue tokens, \(b\)'], rows: [[5, 6], [10, 4], [15, 2]]}
    stem: |-
      In a board game, a player can trade red and blue tokens for a castle. The table lists three combinations of tokens that are each worth exactly one castle. Which equation could represent the linear relationship between \(r\) and \(b\)?
    choices:
      - text: '\(2r + 5b = 40\)'
        correct: true
      - text: '\(5r + 2b = 40\)'
        mistake: |-
          This switches the two coefficients. For 5 red tokens and 6 blue tokens, the left side is \(25 + 12\), which is 37 rather than 40.
      - text: '\(r + b = 11\)'
        mistake: |-
          The first combination does use 11 tokens, but the others use 14 and 17. The two colors have different values, so the token count is not constant.
      - text: '\(2r - 5b = 0\)'
        mistake: |-
          This holds for 10 red tokens and 4 blue tokens only. It says that more red tokens go with more blue tokens, which is the opposite of the table’s pattern.
    check: 'satisfies({r: 5, b: 6}) and satisfies({r: 10, b: 4}) and satisfies({r: 15, b: 2})'
    rationale: |-
      From one row to the next, 5 more red tokens replace 2 blue tokens. That is an even trade if a red token is worth 2 points and a blue token is worth 5. Confirm that each row then has the same total:
      \[2(5) + 5(6) = 40\]
      \[2(10) + 5(4) = 40\]
      \[2(15) + 5(2) = 40\]
      So the relationship is \(2r + 5b = 40\).

  - id: le2-068
    difficulty: medium
    topic: pairs-table-equation
    figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-5\)', '\(-9\)'], ['\(1\)', '\(-1\)'], ['\(10\)', '\(11\)']]}
    stem: |-
      Each row of the table gives a solution to the equation \(ax + by = 21\), where \(a\) and \(b\) are constants. What is the value of \(b\)?
    answers: ['-9']
    check: 'a = 21 + answer; -5*a - 9*answer == 21 and 10*a + 11*answer == 21'
    rationale: |-
      Each row can be substituted into the equation. Start with the simplest pair, \((1, -1)\), to express one constant in terms of the other:
      \[a - b = 21\]
      \[a = b + 21\]
      Then substitute the pair \((10, 11)\), replacing \(a\) so that only \(b\) is left:
      \[10(b + 21) + 11b = 21\]
      \[21b = -189\]
      \[b = -9\]
      The equation is \(12x - 9y = 21\), which the remaining row also satisfies.
      Calculator: with \(x\) for \(a\) and \(y\) for \(b\), graph \(x - y = 21\) and \(10x + 11y = 21\). They intersect at \((12, -9)\).

  - id: le2-069
    difficulty: hard
    topic: line-family-fixed-point
    stem: |-
      \[(3k + 2)x - (k - 5)y = ck + 4\]
      For a certain value of the constant \(c\), there is a point \(P\) in the \(xy\)-plane that lies on the graph of the given equation for every value of \(k\) and also lies on the line \(y = x + 5\). What is this value of \(c\)?
    answers: ['-11']
    check: 'point = lusolve([2, 5; -1, 1], [4, 5]); px = point[1, 1]; py = point[2, 1]; (3*2 + 2)*px - (2 - 5)*py == answer*2 + 4'
    rationale: |-
      Separate the terms that contain \(k\) from those that do not:
      \[k(3x - y - c) = 4 - 2x - 5y\]
      At point \(P\) the right side is a fixed number, so the equation can hold for every \(k\) only if both sides are 0:
      \[3x - y = c\]
      \[2x + 5y = 4\]
      Point \(P\) also satisfies \(y = x + 5\). Substitute this into the equation without \(c\):
      \[2x + 5(x + 5) = 4\]
      This gives \(x = -3\) and \(y = 2\). Finally, use the other condition:
      \[c = 3(-3) - 2 = -11\]

  - id: le2-070
    difficulty: hard
    topic: line-family-fixed-point
    stem: |-
      \[a(x - 4) + by = 2c\]
      In the given equation, \(a\), \(b\), and \(c\) are positive constants, and \(b\) is the mean of \(3a\) and \(c\). Which point must lie on the graph of the equation in the \(xy\)-plane?
    choices:
      - text: '\((-2, 4)\)'
        correct: true
      - text: '\((-2, 2)\)'
        mistake: |-
          This uses \(b = 3a + c\), which makes \(b\) the sum of the two numbers. Their mean is half of that sum, so \(2b = 3a + c\).
      - text: '\((1, 2)\)'
        mistake: |-
          At this point the left side is \(-3a + 2b\), which equals \(c\). The right side of the equation is \(2c\), so \(x - 4\) and \(y\) must both be doubled.
      - text: '\((10, -4)\)'
        mistake: |-
          This reverses the subtraction and uses \(c = 3a - 2b\). At this point the left side is \(6a - 4b\), which equals \(-2c\) rather than \(2c\).
    check: '2*(answer[1] - 4) + (3*2 + 5)/2*answer[2] == 2*5 and 7*(answer[1] - 4) + (3*7 + 1)/2*answer[2] == 2*1'
    rationale: |-
      Use the statement about the mean to eliminate one constant:
      \[b = \frac{3a + c}{2}\]
      \[c = -3a + 2b\]
      Substitute this into the equation of the line:
      \[a(x - 4) + by = -6a + 4b\]
      A point lies on the line for all allowed values of \(a\) and \(b\) only if the coefficients of \(a\) match and the coefficients of \(b\) match. So \(x - 4 = -6\) and \(y = 4\), which gives the point \((-2, 4)\).

  - id: le2-071
    difficulty: easy
    topic: horizontal-vertical-lines
    stem: |-
      A line in the \(xy\)-plane contains the points \((-6, 2)\), \((-6, 5)\), and \((-6, 9)\). What is an equation of this line?
    choices:
      - text: '\(y = -6\)'
        mistake: |-
          This assigns the repeated number to the wrong variable. In each pair, \(-6\) is the first coordinate, so it is the value of \(x\).
      - text: '\(y = 2\)'
        mistake: |-
          This horizontal line contains \((-6, 2)\) but misses the other two points. The \(y\)-coordinate changes from point to point, so it cannot be set equal to one number.
      - text: '\(x = -6\)'
        correct: true
      - text: '\(y = -6x\)'
        mistake: |-
          This treats \(-6\) as a slope. On that line, \(x = -6\) gives \(y = 36\), so it passes through none of the three given points.
    check: 'satisfies({x: -6, y: 2}) and satisfies({x: -6, y: 5}) and satisfies({x: -6, y: 9})'
    rationale: |-
      Look for the coordinate that does not change. All three points have an \(x\)-coordinate of \(-6\), so they lie directly above one another on a vertical line. On a vertical line \(y\) can be any number, so the equation states only the value of \(x\):
      \[x = -6\]

  - id: le2-072
    difficulty: medium
    topic: horizontal-vertical-lines
    stem: |-
      In the \(xy\)-plane, line \(r\) is perpendicular to the graph of \(4x + 9 = 1\). Line \(r\) passes through \((3, 2c - 7)\) and \((8, 5c + 11)\), where \(c\) is a constant. Which equation represents line \(r\)?
    choices:
      - text: '\(x = -19\)'
        mistake: |-
          The number is right, but this line is vertical, so it is parallel to the graph of \(4x + 9 = 1\). A line perpendicular to that graph is horizontal.
      - text: '\(y = -19\)'
        correct: true
      - text: '\(y = -6\)'
        mistake: |-
          This stops at the value of \(c\). The height of the line is the points’ shared \(y\)-coordinate, so \(-6\) must still be substituted into \(2c - 7\).
      - text: '\(y = 5\)'
        mistake: |-
          This solves \(3c = -18\) as \(c = 6\) and substitutes into \(2c - 7\). The second point would then have a \(y\)-coordinate of 41, so the line would not be horizontal.
    check: 'constant = (11 + 7)/(2 - 5); satisfies({x: 3, y: 2*constant - 7}) and satisfies({x: 8, y: 5*constant + 11})'
    rationale: |-
      The equation \(4x + 9 = 1\) simplifies to \(x = -2\), whose graph is a vertical line. A line perpendicular to it is horizontal, so all points on line \(r\) have the same \(y\)-coordinate:
      \[2c - 7 = 5c + 11\]
      \[c = -6\]
      Substitute to find that shared coordinate:
      \[2(-6) - 7 = -19\]
      So the equation of the line is \(y = -19\).

  - id: le2-073
    difficulty: medium
    topic: intercept-ratio-constants
    stem: |-
      The graph of \(3kx - 8ky = 17\), where \(k\) is a positive constant, has an \(x\)-intercept at \((u, 0)\) and a \(y\)-intercept at \((0, v)\). What is the value of \(\frac{v}{u}\)?
    choices:
      - text: '\(-\frac{8}{3}\)'
        mistake: |-
          This divides the coefficient of \(y\) by the coefficient of \(x\). Each intercept has its coefficient in the denominator, so that quotient is \(\frac{u}{v}\) instead.
      - text: '\(-\frac{3}{8}\)'
        correct: true
      - text: '\(\frac{3}{8}\)'
        mistake: |-
          This is the slope of the line. Moving from \((u, 0)\) to \((0, v)\) gives a slope of \(-\frac{v}{u}\), so the requested quotient has the opposite sign.
      - text: '\(\frac{8}{3}\)'
        mistake: |-
          This treats the coefficients \(3k\) and \(8k\) as the intercepts and ignores the subtraction. An intercept is found by dividing 17 by the coefficient, including its sign.
    check: 'k = 5; u = 17/(3*k); v = 17/(-8*k); answer == v/u'
    rationale: |-
      Substitute each intercept into the equation. One variable is 0 each time, so a single division gives the other:
      \[u = \frac{17}{3k}\]
      \[v = -\frac{17}{8k}\]
      To divide \(v\) by \(u\), multiply by the reciprocal of \(u\). Both 17 and \(k\) cancel, which is why you never need the value of \(k\):
      \[\frac{v}{u} = -\frac{17}{8k} \cdot \frac{3k}{17} = -\frac{3}{8}\]

  - id: le2-074
    difficulty: hard
    topic: intercept-ratio-constants
    stem: |-
      \[(k - 1)x + (2k + 3)y = k + 9\]
      In the given equation, \(k\) is a constant. In the \(xy\)-plane, the equation’s graph crosses the \(x\)-axis at \((r, 0)\) and the \(y\)-axis at \((0, s)\). If \(r = 3s\), what is the sum of all possible values of \(k\)?
    answers: ['-3']
    check: 'roots = polynomialRoot(9*3 + 3*9, (3 + 18) - 3*(9 - 1), 2 - 3); answer == sum(roots)'
    rationale: |-
      Set each variable equal to 0 in turn to find the intercepts, then apply \(r = 3s\):
      \[\frac{k + 9}{k - 1} = \frac{3(k + 9)}{2k + 3}\]
      Dividing by \(k + 9\) is tempting, but that factor could be 0. If \(k = -9\), the line is \(-10x - 15y = 0\), which crosses both axes at the origin. Then \(r = s = 0\), and \(r = 3s\) is true.
      For any other \(k\), divide by \(k + 9\) and cross multiply:
      \[2k + 3 = 3(k - 1)\]
      \[k = 6\]
      This gives \(r = 3\) and \(s = 1\). The sum of the possible values is \(-9 + 6 = -3\).

  - id: le2-075
    difficulty: hard
    topic: intercept-ratio-constants
    stem: |-
      Line \(g\) is defined by \((a - b)x + 3by = ab\), where \(a\) and \(b\) are constants and \(a > b > 0\). Line \(h\) is the result of translating line \(g\) up 4 units in the \(xy\)-plane. The distance between the \(x\)-intercepts of the two lines is 10 units. What is the value of \(\frac{a}{b}\)?
    choices:
      - text: '\(\frac{5}{11}\)'
        mistake: |-
          This turns \(22b = 10a\) into the reciprocal, \(\frac{b}{a}\). Since \(a\) is greater than \(b\) and both are positive, the requested quotient must be greater than 1.
      - text: '\(\frac{6}{5}\)'
        mistake: |-
          This is the value of \(\frac{a - b}{b}\). That expression equals \(\frac{a}{b} - 1\), so you still need to add 1 to reach the requested quotient.
      - text: '\(\frac{7}{5}\)'
        mistake: |-
          This adds \(4b\) to the right side when translating. Replacing \(y\) with \(y - 4\) multiplies the 4 by the entire coefficient \(3b\), which adds \(12b\).
      - text: '\(\frac{11}{5}\)'
        correct: true
    check: 'b = 5; a = answer*b; a > b and abs((a*b + 3*b*4)/(a - b) - a*b/(a - b)) == 10'
    rationale: |-
      Translating up 4 units replaces \(y\) with \(y - 4\), so line \(h\) is
      \[(a - b)x + 3by = ab + 12b\]
      Set \(y = 0\) in each equation to find the \(x\)-intercepts. The one for line \(h\) is greater, and the term \(ab\) cancels when you subtract:
      \[\frac{ab + 12b}{a - b} - \frac{ab}{a - b} = 10\]
      \[12b = 10(a - b)\]
      One equation cannot determine both constants, but it does determine their ratio:
      \[22b = 10a\]
      \[\frac{a}{b} = \frac{11}{5}\]
