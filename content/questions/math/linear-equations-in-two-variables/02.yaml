subskill: Linear equations in two variables
questions:
  - id: le2-026
    difficulty: easy
    topic: equation-to-solution-table
    context: true
    stem: |-
      In a quilt pattern, each row is 24 inches long and is made of \(x\) narrow strips and \(y\) wide strips of fabric, where \(x + 2y = 24\). Which table shows three possible combinations of narrow and wide strips for a row?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[2, 22], [6, 18], [10, 14]]}
        mistake: |-
          These pairs add up to 24, so they ignore the 2 that multiplies \(y\). The first pair would make a row \(2 + 2(22) = 46\) inches long.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[2, 20], [6, 12], [10, 4]]}
        mistake: |-
          These pairs come from doubling \(x\) instead of \(y\), so they fit \(2x + y = 24\). In the given equation, the first pair makes 42.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[2, 13], [6, 15], [10, 17]]}
        mistake: |-
          These values come from adding \(x\) to 24 before halving. In a row of fixed length, more narrow strips must mean fewer wide strips.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[2, 11], [6, 9], [10, 7]]}
        correct: true
    rationale: |-
      A combination is possible when it makes \(x + 2y\) equal 24. Solving for \(y\) makes the tables quick to test: subtract \(x\), then divide by 2.
      \[y = \frac{24 - x}{2}\]
      Substituting 2, 6, and 10 for \(x\) gives 11, 9, and 7 for \(y\). Notice that each time 4 narrow strips are added, 2 wide strips come out.

  - id: le2-027
    difficulty: medium
    topic: equation-to-solution-table
    stem: |-
      \[\frac{x}{2} - \frac{y}{3} = 2\]
      Which table lists the coordinates of three points that all lie on the graph of this equation in the \(xy\)-plane?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-2\)', '\(-9\)'], [4, 0], [10, 9]]}
        correct: true
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-2\)', '\(-4\)'], [4, 0], [10, 4]]}
        mistake: |-
          The point \((4, 0)\) works, but these points follow a slope of \(\frac{2}{3}\), which is upside down. Solving for \(y\) gives a slope of \(\frac{3}{2}\).
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-2\)', '\(-4\)'], [4, 5], [10, 14]]}
        mistake: |-
          These points fit \(3x - 2y = 2\), which comes from multiplying only the left side by 6. The right side must be multiplied too, giving 12.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-2\)', 9], [4, 0], [10, '\(-9\)']]}
        mistake: |-
          These points fit \(\frac{x}{2} + \frac{y}{3} = 2\), so the minus sign was lost. Testing only the middle row hides the error, because \(y\) is 0 there.
    rationale: |-
      Clear the fractions by multiplying every term, including the right side, by 6. Then solve for \(y\):
      \[3x - 2y = 12\]
      \[y = \frac{3}{2}x - 6\]
      Substituting \(-2\), 4, and 10 for \(x\) gives \(-9\), 0, and 9. Test more than one row, since different lines can share a point, and three of these tables contain \((4, 0)\).
      Calculator: enter \(y = 1.5x - 6\) and use the table to read the three values.

  - id: le2-028
    difficulty: hard
    topic: intercept-triangle-constant
    stem: |-
      In the \(xy\)-plane, the graph of \(ax + by = 120\), where \(a\) and \(b\) are positive constants, is a line with a slope of \(-\frac{2}{3}\). This line, the \(x\)-axis, and the \(y\)-axis enclose a triangle with an area of 75 square units. What is the value of \(a\)?
    choices:
      - text: '8'
        correct: true
      - text: '\(8\sqrt{2}\)'
        mistake: |-
          This sets base times height equal to 75, leaving out the \(\frac{1}{2}\) in the area of a triangle. That leads to \(a^2 = 128\) instead of 64.
      - text: '12'
        mistake: |-
          This is the value of \(b\). You get it for \(a\) if you take the slope to be \(-\frac{b}{a}\), but solving for \(y\) gives \(-\frac{a}{b}\).
      - text: '15'
        mistake: |-
          This is the base of the triangle, where the line meets the \(x\)-axis. That length equals \(\frac{120}{a}\), so one more division is needed.
    rationale: |-
      The legs of the triangle run from the origin to the intercepts. A slope of \(-\frac{2}{3}\) means that the height and base are in the ratio 2 to 3, so call them \(2t\) and \(3t\) and use the area:
      \[\frac{1}{2}(3t)(2t) = 75\]
      \[t = 5\]
      The base is 15, and the intercepts are positive because \(a\) and \(b\) are. So the line passes through \((15, 0)\). Substitute that point into the equation:
      \[15a = 120\]
      \[a = 8\]
    check: 'b = answer/(2/3); (120/answer)*(120/b)/2 == 75'

  - id: le2-029
    difficulty: hard
    topic: intercept-triangle-constant
    stem: |-
      \[kx + (k - 8)y = 30\]
      In the given equation, \(k\) is a constant. The graph of the equation in the \(xy\)-plane is a line whose slope is greater than 1. The origin and the two intercepts of the line are the vertices of a triangle that has an area of 120 square units. What is the value of \(k\)?
    answers: ['15/2']
    rationale: |-
      The slope is \(\frac{k}{8 - k}\), which is positive only when \(0 < k < 8\). So the \(x\)-intercept, \(\frac{30}{k}\), is positive, and the \(y\)-intercept, \(\frac{30}{k - 8}\), is negative. Lengths must be positive, so the triangle’s height is \(\frac{30}{8 - k}\):
      \[\frac{1}{2} \cdot \frac{30}{k} \cdot \frac{30}{8 - k} = 120\]
      Clear the fractions, simplify and factor:
      \[4k^2 - 32k + 15 = 0\]
      \[(2k - 1)(2k - 15) = 0\]
      If \(k = \frac{1}{2}\), the slope is \(\frac{1}{15}\), which is too small. If \(k = \frac{15}{2}\), the slope is 15, which is greater than 1. So \(k = \frac{15}{2}\).
      Calculator: graph \(y = x(8 - x)\) and \(y = 3.75\) to find both candidates without factoring.
    check: '-answer/(answer - 8) > 1 and abs((30/answer)*(30/(answer - 8)))/2 == 120'

  - id: le2-030
    difficulty: hard
    topic: intercept-triangle-constant
    stem: |-
      \[2x + 3y = 12\]
      \[4x + 6y = c\]
      In the second equation, \(c\) is a constant greater than 24. The graphs of the two equations and the positive \(x\)- and \(y\)-axes bound a four-sided region in the \(xy\)-plane. If the area of this region is 63 square units, what is the value of \(c\)?
    choices:
      - text: '30'
        mistake: |-
          The outer line can be written as \(2x + 3y = 30\), but the given equation has coefficients twice as large. Its constant must be doubled too.
      - text: '\(12\sqrt{21}\)'
        mistake: |-
          This makes 63 the area of the whole triangle under the outer line. The four-sided region leaves out the inner triangle, so the whole triangle has area 75.
      - text: '60'
        correct: true
      - text: '150'
        mistake: |-
          This multiplies 24 by the ratio of the triangles’ areas, \(\frac{75}{12}\). The constant scales with the side lengths, so use the square root of that ratio.
    rationale: |-
      The lines are parallel, and each cuts a right triangle out of the first quadrant. The region is the larger triangle with the smaller one removed. The first line has intercepts \((6, 0)\) and \((0, 4)\), so the smaller triangle’s area is 12, and the larger triangle’s area must be \(63 + 12 = 75\).
      The second line meets the axes at \(x = \frac{c}{4}\) and \(y = \frac{c}{6}\), which are the legs of the larger triangle:
      \[\frac{1}{2} \cdot \frac{c}{4} \cdot \frac{c}{6} = 75\]
      \[c^2 = 3{,}600\]
      Since \(c\) is positive, \(c = 60\).
    check: 'answer > 24 and (answer/4)*(answer/6)/2 - (12/2)*(12/3)/2 == 63'

  - id: le2-031
    difficulty: easy
    topic: parallel-through-point
    stem: |-
      In the \(xy\)-plane, line \(t\) passes through the point \((1, 4)\) and is parallel to the graph of \(y = \frac{3}{8}x - 6\). What is the slope of line \(t\)?
    choices:
      - text: '\(-6\)'
        mistake: |-
          This number tells where the given line crosses the \(y\)-axis. In \(y = mx + b\), the slope is the number that multiplies \(x\).
      - text: '\(-\frac{8}{3}\)'
        mistake: |-
          This is the negative reciprocal of the given slope, which is the slope of a perpendicular line. A parallel line keeps the slope unchanged.
      - text: '\(\frac{3}{8}\)'
        correct: true
      - text: '4'
        mistake: |-
          Dividing the point’s coordinates, 4 by 1, gives the slope only for a line through the origin. Here the slope comes from the parallel line.
    rationale: |-
      Parallel lines are equally steep, so they have the same slope. The given equation is already in the form \(y = mx + b\), where the slope is the coefficient of \(x\):
      \[m = \frac{3}{8}\]
      Line \(t\) has this slope too. The point \((1, 4)\) tells you where line \(t\) is located, but you don’t need it to find the slope.
    check: 'answer == ((3/8)*8 - 6 - ((3/8)*0 - 6))/8'

  - id: le2-032
    difficulty: medium
    topic: parallel-through-point
    stem: |-
      Which equation represents the line in the \(xy\)-plane that passes through \((4, -1)\) and never intersects the graph of \(3x + 2y = 7\)?
    choices:
      - text: '\(2x - 3y = 11\)'
        mistake: |-
          This line passes through the point, but its slope is \(\frac{2}{3}\). It is perpendicular to the given line, so the two lines intersect.
      - text: '\(3x - 2y = 14\)'
        mistake: |-
          This line passes through the point, but changing one sign changes the slope from \(-\frac{3}{2}\) to \(\frac{3}{2}\). Lines with different slopes always intersect.
      - text: '\(6x + 4y = 10\)'
        mistake: |-
          This doubles the left side of \(3x + 2y = 10\) but not the right. The line is parallel to the given one, but it misses \((4, -1)\).
      - text: '\(6x + 4y = 20\)'
        correct: true
    rationale: |-
      Two lines in a plane that never intersect are parallel. A parallel line can keep the same left side, \(3x + 2y\), with a different constant. Substitute the point to find that constant:
      \[3(4) + 2(-1) = 10\]
      \[3x + 2y = 10\]
      No choice is written exactly this way, so look for a multiple. Doubling both sides gives the same line:
      \[6x + 4y = 20\]
    check: 'satisfies({x: 4, y: -1}) and satisfies({x: 4 + 2, y: -1 - 3})'

  - id: le2-033
    difficulty: medium
    topic: parallel-through-point
    stem: |-
      Lines \(j\) and \(k\) are parallel in the \(xy\)-plane. Line \(j\) contains the points \((-1, 2)\) and \((3, 12)\), and line \(k\) contains the points \((6, 5)\) and \((d, 0)\). What is the value of \(d\)?
    choices:
      - text: '\(-\frac{13}{2}\)'
        mistake: |-
          This uses a slope of \(\frac{2}{5}\), dividing the change in \(x\) by the change in \(y\). Line \(j\) rises 10 over a run of 4.
      - text: '4'
        correct: true
      - text: '8'
        mistake: |-
          This moves 2 units to the right of \((6, 5)\). A line with a positive slope gets lower toward the left, so it reaches the axis there.
      - text: '\(\frac{37}{2}\)'
        mistake: |-
          This gives line \(k\) the negative reciprocal slope, \(-\frac{2}{5}\). That would make the lines perpendicular, but parallel lines have equal slopes.
    rationale: |-
      Line \(j\) has two known points, so find its slope first:
      \[\frac{12 - 2}{3 - (-1)} = \frac{5}{2}\]
      Parallel lines have the same slope, so the two points on line \(k\) must give this value as well:
      \[\frac{5 - 0}{6 - d} = \frac{5}{2}\]
      The numerators are equal, so the denominators must be equal too. That means \(6 - d = 2\), and \(d = 4\).
    check: '(5 - 0)/(6 - answer) == (12 - 2)/(3 - (-1))'

  - id: le2-034
    difficulty: medium
    topic: coefficient-difference-meaning
    context: true
    stem: |-
      A shop charges one price to string a tennis racket with nylon and another price to string it with natural gut. Last week, the shop collected $1,020 for stringing \(x\) rackets with nylon and \(y\) rackets with natural gut, as represented by the equation \(24x + 42y = 1{,}020\). How much more does the shop charge to string 5 rackets with natural gut than to string 5 rackets with nylon?
    choices:
      - text: '$18'
        mistake: |-
          This is the difference in price for a single racket. The question compares the charges for 5 rackets, so the difference is 5 times as large.
      - text: '$90'
        correct: true
      - text: '$210'
        mistake: |-
          This is the full charge for 5 rackets strung with natural gut. To find how much more that is, subtract the $120 charged for nylon.
      - text: '$330'
        mistake: |-
          This adds the two charges, $210 and $120, giving the cost of all 10 rackets. “How much more” asks for the difference between them.
    rationale: |-
      Each term is a price times a number of rackets, and the terms add up to the dollars collected. So the coefficients are the prices: $24 for nylon and $42 for natural gut. Subtract to find the extra charge for one racket, and then multiply by 5:
      \[5(42 - 24) = 90\]
      The shop charges $90 more. You never need to find \(x\) or \(y\).
    check: 'answer == 42*5 - 24*5'

  - id: le2-035
    difficulty: hard
    topic: coefficient-difference-meaning
    context: true
    stem: |-
      \[3x + 5y = 270\]
      A dive shop’s compressor fills empty scuba tanks one at a time. Each small tank takes the same time to fill, and each large tank takes the same time to fill. The given equation describes all the combinations of \(x\) small tanks and \(y\) large tanks that take a total of exactly 6 hours to fill. How many more <u>minutes</u> does it take to fill one large tank than to fill one small tank?
    answers: ['8/3']
    rationale: |-
      It is tempting to subtract 3 from 5, but the coefficients are minutes per tank only if the right side is the total in minutes. Six hours is 360 minutes, not 270. Multiply both sides by \(\frac{360}{270} = \frac{4}{3}\) to get an equivalent equation in minutes:
      \[4x + \frac{20}{3}y = 360\]
      Now the coefficients show that a small tank takes 4 minutes and a large tank takes \(\frac{20}{3}\) minutes. Subtract:
      \[\frac{20}{3} - 4 = \frac{8}{3}\]
    check: 'total_minutes = 6*60; answer == total_minutes/(270/5) - total_minutes/(270/3)'

  - id: le2-036
    difficulty: hard
    topic: coefficient-difference-meaning
    context: true
    stem: |-
      The equation \(6x + 15y = 1{,}800\) gives the possible numbers of cards, \(x\), and posters, \(y\), that a letterpress shop can print using its entire supply of ink. The shop replaces its original printing plan with a new plan in which the total number of cards and posters is \(n\) less than in the original plan, where \(n > 0\). Both plans use the entire supply of ink. Which expression represents how many fewer cards are in the new plan than in the original plan?
    choices:
      - text: '\(\frac{2n}{3}\)'
        mistake: |-
          This is the number of posters that the new plan adds. The number of cards removed is larger, since 5 cards go for every 2 posters added.
      - text: '\(\frac{5n}{7}\)'
        mistake: |-
          This counts a trade of 5 cards for 2 posters as 7 fewer items. The posters are added, not removed, so the total falls by only 3.
      - text: '\(\frac{5n}{3}\)'
        correct: true
      - text: '\(\frac{5n}{2}\)'
        mistake: |-
          This is the number of cards given up to print \(n\) more posters. But \(n\) is the drop in the total number of items, not the gain in posters.
    rationale: |-
      Suppose the new plan has \(c\) fewer cards and \(p\) more posters. Both plans use all the ink, so the ink saved on cards equals the extra ink spent on posters:
      \[6c = 15p\]
      \[p = \frac{2}{5}c\]
      The total number of items falls by the cards removed minus the posters added:
      \[c - \frac{2}{5}c = n\]
      \[c = \frac{5n}{3}\]
      To check, trade 5 cards for 2 posters. The total falls by 3, and substituting \(n = 3\) gives 5 cards.
    check: '6*answer == 15*(answer - n)'

  - id: le2-037
    difficulty: easy
    topic: read-line-intercept
    figure:
      kind: plane
      description: A line falls from left to right and passes through the points (-4, 4), (-3, 2), (-1, -2) and (1, -6).
      x: {min: -6, max: 6, step: 1}
      y: {min: -7, max: 5, step: 1}
      curves: [{y: '-2*x - 4'}]
    stem: |-
      What is the \(y\)-intercept of the line graphed in the \(xy\)-plane?
    choices:
      - text: '\((-4, 0)\)'
        mistake: |-
          This has the right numbers in the wrong order. The \(x\)-coordinate comes first, and it is 0 for every point on the \(y\)-axis.
      - text: '\((-2, 0)\)'
        mistake: |-
          This point is on the line, but it is where the line crosses the horizontal axis. That makes it the \(x\)-intercept, not the \(y\)-intercept.
      - text: '\((0, -4)\)'
        correct: true
      - text: '\((0, 4)\)'
        mistake: |-
          This point is 4 units above the origin. The line crosses the \(y\)-axis below the origin, where the values of \(y\) are negative.
    rationale: |-
      The \(y\)-intercept is the point where a graph crosses the \(y\)-axis, which is the vertical axis. Follow the line until it meets that axis: it does so 4 units below the origin. Every point on the \(y\)-axis has an \(x\)-coordinate of 0, and the \(x\)-coordinate is written first, so the intercept is \((0, -4)\).
    check: 'slope = (-6 - 2)/(1 - (-3)); answer[1] == 0 and answer[2] == 2 + slope*(0 - (-3))'

  - id: le2-038
    difficulty: easy
    topic: read-line-intercept
    figure:
      kind: plane
      description: A line rises from left to right and passes through the points (0, 2), (2, 3), (4, 4) and (8, 6).
      x: {min: -2, max: 10, step: 1}
      y: {min: -2, max: 8, step: 1}
      curves: [{y: 'x/2 + 2'}]
    stem: |-
      The point \((6, n)\) lies on the line shown. What is the value of \(n\)?
    answers: ['5']
    rationale: |-
      In an ordered pair, the first number is \(x\) and the second is \(y\), so you need the height of the line where \(x = 6\). Find 6 on the horizontal axis, move straight up to the line, and then look across to the vertical axis. The line passes through \((6, 5)\), so \(n = 5\).
    check: '(answer - 2)/6 == (6 - 2)/8'

  - id: le2-039
    difficulty: easy
    topic: read-line-intercept
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows time in hours and the vertical axis shows craters remaining. A line falls from (0, 80) through (2, 60), (4, 40) and (6, 20) to (8, 0).
      x: {label: Time (hours), min: 0, max: 10, step: 1}
      y: {label: Craters remaining, min: 0, max: 90, step: 10}
      curves: [{y: '80 - 10*x', from: 0, to: 8}]
    stem: |-
      For a survey of the Moon’s surface, an astronomer is measuring the craters in a set of images. The graph models the number of craters \(y\) that remain to be measured after \(x\) hours of work. According to the graph, after how many hours of work do 30 craters remain?
    choices:
      - text: '3'
        mistake: |-
          After 3 hours, 30 craters have been measured, but 50 still remain. The vertical axis shows the craters remaining, so look for a height of 30.
      - text: '5'
        correct: true
      - text: '8'
        mistake: |-
          This is where the line meets the horizontal axis. At that time no craters remain, so the work is already finished.
      - text: '50'
        mistake: |-
          This is \(80 - 30\), the number of craters already measured when 30 remain. The question asks for a time, which is read on the horizontal axis.
    rationale: |-
      The number of craters remaining is shown on the vertical axis, so start at 30 on that axis. Move straight across until you reach the line, and then move straight down to the horizontal axis to read the time. The point on the line is \((5, 30)\), so 30 craters remain after 5 hours.
    check: '80 + (0 - 80)/8*answer == 30'

  - id: le2-040
    difficulty: hard
    topic: perpendicular-bisector-line
    stem: |-
      \[2x + 5y = c\]
      In the \(xy\)-plane, every point on the graph of the given equation is the same distance from the point \((-3, 1)\) as it is from the point \((1, k)\), where \(c\) and \(k\) are constants. What is the \(y\)-coordinate of the \(y\)-intercept of the graph?
    answers: ['28/5']
    rationale: |-
      The points equally distant from two given points form the line that is perpendicular to the segment joining them and passes through its midpoint. The given line has slope \(-\frac{2}{5}\), so the segment has slope \(\frac{5}{2}\):
      \[\frac{k - 1}{1 - (-3)} = \frac{5}{2}\]
      \[k = 11\]
      The midpoint of \((-3, 1)\) and \((1, 11)\) is \((-1, 6)\). It lies on the line, so it gives \(c\):
      \[c = 2(-1) + 5(6) = 28\]
      Finally, set \(x = 0\) to find the intercept:
      \[5y = 28\]
      \[y = \frac{28}{5}\]
    check: 'k = 1 + (5/2)*(1 - (-3)); (0 + 3)^2 + (answer - 1)^2 == (0 - 1)^2 + (answer - k)^2'

  - id: le2-041
    difficulty: hard
    topic: perpendicular-bisector-line
    stem: |-
      Points \(A\) and \(B\) in the \(xy\)-plane have coordinates \((-2, 1)\) and \((10, k)\), respectively, where \(k\) is a positive constant. Line \(\ell\) is perpendicular to segment \(AB\) and passes through its midpoint. If the intercepts of line \(\ell\) are \((6, 0)\) and \((0, b)\), what is the value of \(b\)?
    choices:
      - text: '\(-9\)'
        mistake: |-
          This comes from using \(k = -7\), the other solution of \(k^2 = 49\). The question says that \(k\) is positive, so \(B\) is \((10, 7)\).
      - text: '\(-4\)'
        mistake: |-
          This draws a line of slope 2 through the midpoint. A perpendicular slope is the negative reciprocal of \(\frac{1}{2}\), so the sign must change too.
      - text: '2'
        mistake: |-
          This is where segment \(AB\) itself crosses the \(y\)-axis. Line \(\ell\) shares the midpoint with that segment, but its slope is \(-2\), not \(\frac{1}{2}\).
      - text: '12'
        correct: true
    rationale: |-
      Write the midpoint and the slopes in terms of \(k\). The midpoint is \(\left(4, \frac{k + 1}{2}\right)\), so the slope from there to \((6, 0)\) is \(-\frac{k + 1}{4}\). Segment \(AB\) has slope \(\frac{k - 1}{12}\). Perpendicular slopes multiply to \(-1\):
      \[-\frac{k + 1}{4} \cdot \frac{k - 1}{12} = -1\]
      \[k^2 - 1 = 48\]
      Since \(k\) is positive, \(k = 7\), and line \(\ell\) has slope \(-2\). Substitute \((6, 0)\) into \(y = -2x + b\) to find the other intercept:
      \[0 = -2(6) + b\]
      \[b = 12\]
    check: 'k = sqrt((6 + 2)^2 + 1^2 - (10 - 6)^2); 2^2 + (answer - 1)^2 == 10^2 + (answer - k)^2'

  - id: le2-042
    difficulty: easy
    topic: standard-form-slope
    stem: |-
      At what point does the graph of \(3x + 8y = 48\) cross the \(y\)-axis in the \(xy\)-plane?
    choices:
      - text: '\((0, 6)\)'
        correct: true
      - text: '\((0, 8)\)'
        mistake: |-
          This takes the coefficient of \(y\) as the intercept. The 8 tells you what to divide by: the intercept is the solution of \(8y = 48\).
      - text: '\((0, 16)\)'
        mistake: |-
          This divides 48 by 3, the coefficient of \(x\). That calculation finds where the line crosses the \(x\)-axis, at the point \((16, 0)\).
      - text: '\((0, 48)\)'
        mistake: |-
          The constant is the intercept only when \(y\) stands alone, as in \(y = mx + b\). Here \(y\) is multiplied by 8, so you must divide.
    rationale: |-
      Every point on the \(y\)-axis has an \(x\)-coordinate of 0. So you don’t need to rearrange the whole equation; just substitute 0 for \(x\), which makes the first term disappear:
      \[3(0) + 8y = 48\]
      Divide both sides by 8:
      \[y = 6\]
      The graph crosses the \(y\)-axis at the point \((0, 6)\).
    check: 'answer[1] == 0 and 3*answer[1] + 8*answer[2] == 48'

  - id: le2-043
    difficulty: medium
    topic: standard-form-slope
    stem: |-
      \[2(3x - y) = 5y + 9\]
      The graph of the given equation in the \(xy\)-plane is a line. What is the slope of the line?
    answers: ['6/7']
    rationale: |-
      You can read a slope from the coefficient of \(x\) only after \(y\) is alone on one side. Here \(y\) appears on both sides, so distribute the 2 and then collect the \(y\)-terms:
      \[6x - 2y = 5y + 9\]
      \[6x - 9 = 7y\]
      Divide every term by 7 to reach slope-intercept form:
      \[y = \frac{6}{7}x - \frac{9}{7}\]
      The slope is the coefficient of \(x\), which is \(\frac{6}{7}\).
    check: 'y_intercept = -9/(2 + 5); 2*(3*1 - (y_intercept + answer)) == 5*(y_intercept + answer) + 9'

  - id: le2-044
    difficulty: medium
    topic: standard-form-slope
    stem: |-
      Line \(w\) in the \(xy\)-plane is defined by \(y + 6 = \frac{3}{4}(x - 2)\). What is the \(x\)-coordinate of the point where line \(w\) intersects the \(x\)-axis?
    choices:
      - text: '\(-\frac{15}{2}\)'
        mistake: |-
          This sets \(x\) equal to 0, which finds where the line meets the \(y\)-axis. On the \(x\)-axis, it is \(y\) that equals 0.
      - text: '\(\frac{13}{2}\)'
        mistake: |-
          This multiplies 6 by \(\frac{3}{4}\) and then adds 2. To undo a multiplication by \(\frac{3}{4}\), multiply by its reciprocal, \(\frac{4}{3}\).
      - text: '10'
        correct: true
      - text: '\(\frac{32}{3}\)'
        mistake: |-
          This distributes \(\frac{3}{4}\) to the \(x\) only, giving \(6 = \frac{3}{4}x - 2\). The fraction multiplies both of the terms inside the parentheses.
    rationale: |-
      A point on the \(x\)-axis has a \(y\)-coordinate of 0, so substitute 0 for \(y\):
      \[6 = \frac{3}{4}(x - 2)\]
      There is no need to distribute. Multiply both sides by the reciprocal, \(\frac{4}{3}\), to remove the fraction, and then add 2 to both sides:
      \[8 = x - 2\]
      \[x = 10\]
      Calculator: graph the equation as it is written and read the \(x\)-intercept.
    check: '0 + 6 == (3/4)*(answer - 2)'

  - id: le2-045
    difficulty: hard
    topic: parametric-point-on-line
    stem: |-
      In the \(xy\)-plane, line \(\ell\) passes through \((3, -2)\) and is perpendicular to the graph of \(ax - 2by = 7\), where \(a\) and \(b\) are positive constants. Which of the following points must lie on line \(\ell\) for every real number \(t\)?
    choices:
      - text: '\((3 + at, 2bt - 2)\)'
        value: '[3 + a*t, 2*b*t - 2]'
        mistake: |-
          These points follow a slope of \(\frac{2b}{a}\), the reciprocal of the given line’s slope. A perpendicular slope also needs the opposite sign.
      - text: '\((3 - at, 2bt - 2)\)'
        value: '[3 - a*t, 2*b*t - 2]'
        correct: true
      - text: '\((3 + 2bt, at - 2)\)'
        value: '[3 + 2*b*t, a*t - 2]'
        mistake: |-
          These points follow a slope of \(\frac{a}{2b}\), the same as the given line’s. Swapping the coefficients looks like taking a reciprocal, but the horizontal change comes first.
      - text: '\((3 - 2bt, at - 2)\)'
        value: '[3 - 2*b*t, a*t - 2]'
        mistake: |-
          Here \(x\) changes by \(-2bt\) and \(y\) by \(at\), for a slope of \(-\frac{a}{2b}\). That changes the sign of the given slope without taking its reciprocal.
    rationale: |-
      Every choice gives \((3, -2)\) when \(t = 0\), so the slope must decide. Solve the given equation for \(y\):
      \[y = \frac{a}{2b}x - \frac{7}{2b}\]
      Line \(\ell\) has the negative reciprocal slope, \(-\frac{2b}{a}\). So when \(y\) increases by \(2b\), \(x\) decreases by \(a\). Making that move \(t\) times from \((3, -2)\) leads to this point:
      \[(3 - at, -2 + 2bt)\]
      To confirm it, divide the change in \(y\) by the change in \(x\), for any nonzero \(t\):
      \[\frac{2bt}{-at} = -\frac{2b}{a}\]
    check: '(answer[2] + 2)/(answer[1] - 3)*(a/(2*b)) == -1'

  - id: le2-046
    difficulty: hard
    topic: parametric-point-on-line
    stem: |-
      The point \((p, q)\) lies on the graph of \(2x + 5y = 9\) in the \(xy\)-plane. Which of the following points must lie on the graph of \(5x - 4y = 29\)?
    choices:
      - text: '\(\left(p + 4, -\frac{q}{2}\right)\)'
        value: '[p + 4, -((9 - 2*p)/5)/2]'
        mistake: |-
          Substituting this point gives \(5p + 2q + 20\). The known sum is \(2p + 5q\), with the coefficients the other way around, so this works only if \(p = q\).
      - text: '\(\left(q + 4, \frac{p}{2}\right)\)'
        value: '[(9 - 2*p)/5 + 4, p/2]'
        mistake: |-
          This overlooks the minus sign in \(-4y\). Substituting gives \(5q - 2p + 20\), which equals 29 only in the special case where \(p = 0\).
      - text: '\(\left(q, 5 - \frac{p}{2}\right)\)'
        value: '[(9 - 2*p)/5, 5 - p/2]'
        mistake: |-
          Adding 5 to the \(y\)-coordinate seems to supply the missing 20, but it is multiplied by \(-4\). The result is \(2p + 5q - 20\), or \(-11\).
      - text: '\(\left(q + 8, 5 - \frac{p}{2}\right)\)'
        value: '[(9 - 2*p)/5 + 8, 5 - p/2]'
        correct: true
    rationale: |-
      You can’t find \(p\) and \(q\), but you know that \(2p + 5q = 9\). A point must lie on the second line if substituting it into \(5x - 4y\) produces that known sum plus 20. To get \(5q\), the \(x\)-coordinate needs \(q\); to get \(2p\), the \(y\)-coordinate needs \(-\frac{p}{2}\). Two choices have both, so test their constants. This one works:
      \[5(q + 8) - 4\left(5 - \frac{p}{2}\right)\]
      \[= 5q + 40 - 20 + 2p\]
      \[= 9 + 20 = 29\]
      You can also pick a point on the first line, such as \((2, 1)\), and test each choice with those numbers.
    check: '5*answer[1] - 4*answer[2] == 29'

  - id: le2-047
    difficulty: hard
    topic: parametric-point-on-line
    stem: |-
      For every real number \(t\), the point \((3t + 1, 4 - 2t)\) lies on line \(j\) in the \(xy\)-plane. Line \(k\) has the same \(x\)-intercept as line \(j\), and the slope of line \(k\) is 3 times the slope of line \(j\). Which point lies on line \(k\) for every real number \(r\)?
    choices:
      - text: '\((r + 4, 6 - 2r)\)'
        value: '[r + 4, 6 - 2*r]'
        correct: true
      - text: '\((r + 1, 4 - 2r)\)'
        value: '[r + 1, 4 - 2*r]'
        mistake: |-
          These points have the right slope, but they keep \((1, 4)\) as the shared point. Their line crosses the \(x\)-axis at \((3, 0)\), not \((7, 0)\).
      - text: '\((2r + 5, 9 - 9r)\)'
        value: '[2*r + 5, 9 - 9*r]'
        mistake: |-
          These points have the right intercept but a slope of \(-\frac{9}{2}\). That comes from reading the slope of line \(j\) upside down, as \(-\frac{3}{2}\), before tripling it.
      - text: '\((9r - 2, 2 - 2r)\)'
        value: '[9*r - 2, 2 - 2*r]'
        mistake: |-
          This triples the change in \(x\), which divides the slope by 3. These points pass through the right intercept, but with a slope of \(-\frac{2}{9}\).
    rationale: |-
      Each time \(t\) increases by 1, \(x\) increases by 3 and \(y\) decreases by 2, so line \(j\) has slope \(-\frac{2}{3}\). It reaches the \(x\)-axis when \(4 - 2t = 0\), or \(t = 2\), which gives the point \((7, 0)\).
      Line \(k\) passes through that point with a slope of \(3\left(-\frac{2}{3}\right) = -2\):
      \[y = -2(x - 7)\]
      Now substitute a choice’s \(x\)-coordinate and see whether its \(y\)-coordinate comes out. For \(x = r + 4\), it does:
      \[y = -2(r - 3) = 6 - 2r\]
    check: 'x_intercept = 3*(4/2) + 1; answer[2] == 3*(-2/3)*(answer[1] - x_intercept)'

  - id: le2-048
    difficulty: easy
    topic: tradeoff-graph
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows the number of towers and the vertical axis shows the number of arches. A line falls from (0, 10) to (15, 0). The point (9, 4) is marked on the line.
      x: {label: Number of towers, min: 0, max: 18, step: 3}
      y: {label: Number of arches, min: 0, max: 12, step: 2}
      curves: [{y: '10 - 2*x/3', from: 0, to: 15}]
      points: [{at: [9, 4], label: '(9, 4)', position: ne}]
    stem: |-
      A team in a sand sculpture contest is given a fixed amount of sand. The graph shows the possible combinations of \(x\) towers and \(y\) arches that the team can build using all of the sand. What is the best interpretation of the point \((9, 4)\) in this context?
    choices:
      - text: 'The team can use all of the sand to build 4 towers and 9 arches.'
        mistake: |-
          This reverses the coordinates. The first number in the pair is \(x\), which counts towers, so there are 9 towers rather than 9 arches.
      - text: 'The team can use all of the sand to build 9 towers and 4 arches.'
        correct: true
      - text: 'The team can build at most 9 towers or at most 4 arches with the sand.'
        mistake: |-
          The greatest possible numbers are shown by the intercepts, not by this point. The team could build as many as 15 towers or 10 arches.
      - text: 'The team uses as much sand for 9 towers as it does for 4 arches.'
        mistake: |-
          The point shows two amounts built together, not two equal amounts of sand. Since 15 towers use as much as 10 arches, 9 towers match 6 arches.
    rationale: |-
      Match each coordinate to its axis. The first coordinate is \(x\), the number of towers, so it stands for 9 towers. The second is \(y\), the number of arches, so it stands for 4 arches. The point lies on the line, and the line shows the combinations that use all of the sand. So building 9 towers and 4 arches uses all of it.

  - id: le2-049
    difficulty: medium
    topic: tradeoff-graph
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows pounds of aluminum cans and the vertical axis shows pounds of plastic bottles. A line falls from (0, 100) to (40, 0).
      x: {label: Cans (pounds), min: 0, max: 50, step: 10}
      y: {label: Bottles (pounds), min: 0, max: 120, step: 20}
      curves: [{y: '100 - 2.5*x', from: 0, to: 40}]
      points: [{at: [0, 100]}, {at: [40, 0]}]
    stem: |-
      A recycling center pays by the pound for aluminum cans and for plastic bottles. The line shown represents all the combinations of \(x\) pounds of cans and \(y\) pounds of bottles for which the center pays exactly $20. Which equation represents this relationship?
    choices:
      - text: '\(0.2x + 0.5y = 20\)'
        mistake: |-
          This attaches each price to the wrong material. At $0.20 a pound, 40 pounds of cans would earn only $8, but the graph shows that they earn $20.
      - text: '\(2x + 5y = 20\)'
        mistake: |-
          This divides each intercept by 20, which gives pounds per dollar. The coefficients must be dollars per pound, so divide 20 by each intercept.
      - text: '\(0.5x + 0.2y = 20\)'
        correct: true
      - text: '\(40x + 100y = 20\)'
        mistake: |-
          This uses the intercepts as the coefficients. The numbers 40 and 100 are weights that each earn $20, not the prices paid for one pound.
    rationale: |-
      Each intercept shows how much of one material earns $20 by itself. The point \((40, 0)\) means that 40 pounds of cans earn $20, and \((0, 100)\) means that 100 pounds of bottles do. Divide to find each price per pound:
      \[\frac{20}{40} = 0.5\]
      \[\frac{20}{100} = 0.2\]
      Multiply each price by its weight, and add to get the payment:
      \[0.5x + 0.2y = 20\]
    check: 'satisfies({x: 40, y: 0}) and satisfies({x: 0, y: 100})'

  - id: le2-050
    difficulty: medium
    topic: tradeoff-graph
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows daytime hours and the vertical axis shows evening hours. A line falls from (0, 16) through (12, 8) to (24, 0).
      x: {label: Daytime hours, min: 0, max: 28, step: 4}
      y: {label: Evening hours, min: 0, max: 20, step: 4}
      curves: [{y: '16 - 2*x/3', from: 0, to: 24}]
      points: [{at: [0, 16]}, {at: [24, 0]}]
    stem: |-
      The organizers of a softball tournament will spend their entire budget renting a field for \(x\) daytime hours and \(y\) evening hours. Their options are modeled by the line shown. If the field costs $30 per hour in the daytime, how much does it cost per hour in the evening?
    choices:
      - text: '$16'
        mistake: |-
          The \(y\)-intercept, 16, is the number of evening hours that the whole budget can buy. It is a length of time rather than a price.
      - text: '$20'
        mistake: |-
          This multiplies $30 by \(\frac{16}{24}\), using the ratio backward. The budget buys fewer evening hours than daytime hours, so evening hours must cost more.
      - text: '$38'
        mistake: |-
          This adds the difference between the intercepts, \(24 - 16 = 8\), to the daytime price. That difference is in hours, so it can’t be added to dollars.
      - text: '$45'
        correct: true
    rationale: |-
      Use one intercept to find the budget and the other to find the missing price. The point \((24, 0)\) shows that the whole budget buys 24 daytime hours, at $30 each:
      \[24(30) = 720\]
      The point \((0, 16)\) shows that the same $720 buys 16 evening hours. Divide to find the cost of one evening hour:
      \[\frac{720}{16} = 45\]
    check: '16*answer == 24*30'
