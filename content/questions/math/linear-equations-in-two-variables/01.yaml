subskill: Linear equations in two variables
questions:
  - id: le2-001
    difficulty: easy
    topic: slope-intercept-from-description
    stem: |-
      In the \(xy\)-plane, line \(n\) crosses the \(y\)-axis at \((0, 9)\) and has a slope of \(-4\). Which equation defines line \(n\)?
    choices:
      - text: '\(y = -4x - 9\)'
        mistake: |-
          The slope is right, but this line crosses the \(y\)-axis at \((0, -9)\). The intercept keeps its own sign when it goes into \(y = mx + b\).
      - text: '\(y = -4x + 9\)'
        correct: true
      - text: '\(y = 4x + 9\)'
        mistake: |-
          This line has the right intercept, but the negative sign of the slope was dropped. It rises from left to right, while line \(n\) falls.
      - text: '\(y = 9x - 4\)'
        mistake: |-
          This swaps the slope and the intercept. The number that multiplies \(x\) is the slope, so this line has slope 9 and passes through \((0, -4)\).
    rationale: |-
      In slope-intercept form, \(m\) is the slope of a line and \((0, b)\) is the point where the line crosses the \(y\)-axis:
      \[y = mx + b\]
      Both values are given, so there is nothing to solve. The slope makes \(m = -4\), and the point \((0, 9)\) makes \(b = 9\). Put each one into the form:
      \[y = -4x + 9\]
    check: 'valueAt({x: 0}) == 9 and valueAt({x: 1}) - valueAt({x: 0}) == -4'

  - id: le2-002
    difficulty: easy
    topic: slope-intercept-from-description
    stem: |-
      Which of the following is an equation of the line in the \(xy\)-plane that contains the point \((2, 11)\) and has a slope of 3?
    choices:
      - text: '\(y = 3x + 5\)'
        correct: true
      - text: '\(y = 3x + 9\)'
        mistake: |-
          This finds the intercept as \(11 - 2\), leaving out the slope. Multiply the \(x\)-coordinate by 3 before you subtract it from the \(y\)-coordinate.
      - text: '\(y = 3x + 11\)'
        mistake: |-
          This uses 11 as the \(y\)-intercept. A point gives the intercept directly only when its \(x\)-coordinate is 0, and this point’s is 2.
      - text: '\(y = 3x + 17\)'
        mistake: |-
          This solves \(11 = 6 + b\) by adding 6 instead of subtracting it. The resulting line passes through \((2, 23)\), well above the given point.
    rationale: |-
      A line with slope 3 has an equation of the form \(y = 3x + b\). The given point is on the line, so its coordinates must make the equation true. Substitute 2 for \(x\) and 11 for \(y\):
      \[11 = 3(2) + b\]
      Subtract 6 from both sides to get \(b = 5\), and write the equation:
      \[y = 3x + 5\]
    check: 'valueAt({x: 2}) == 11 and valueAt({x: 3}) - valueAt({x: 2}) == 3'

  - id: le2-003
    difficulty: easy
    topic: slope-intercept-from-description
    context: true
    stem: |-
      In a physics lab, a student graphs the length \(y\), in centimeters, of a spring when \(x\) identical weights hang from it. The points lie on a line that has a slope of 2.5 and passes through \((4, 22)\). If the equation of this line is written as \(y = mx + b\), where \(m\) and \(b\) are constants, what is the value of \(b\)?
    answers: ['12']
    rationale: |-
      The slope is \(m\), so the equation is \(y = 2.5x + b\). To find \(b\), substitute the coordinates of the one point that you know is on the line:
      \[22 = 2.5(4) + b\]
      \[22 = 10 + b\]
      \[b = 12\]
      This makes sense in the lab: four weights stretch the spring by 10 centimeters, so it is 12 centimeters long with no weights on it.
    check: '2.5*4 + answer == 22'

  - id: le2-004
    difficulty: medium
    topic: perpendicular-unknown-coefficient
    stem: |-
      \[2x + 5y = 15\]
      \[kx - 4y = 7\]
      In the second equation, \(k\) is a constant. For what value of \(k\) are the graphs of the two equations perpendicular lines in the \(xy\)-plane?
    choices:
      - text: '\(-10\)'
        mistake: |-
          This takes the reciprocal of \(-\frac{2}{5}\) but keeps its sign. The two slopes would then multiply to 1, and perpendicular slopes multiply to \(-1\).
      - text: '\(-\frac{8}{5}\)'
        mistake: |-
          This sets the second slope, \(\frac{k}{4}\), equal to the first slope, \(-\frac{2}{5}\). Equal slopes make the two lines parallel rather than perpendicular.
      - text: '\(\frac{5}{2}\)'
        mistake: |-
          This is the slope that the second line needs. That slope equals \(\frac{k}{4}\), not \(k\), so you still have to multiply by 4.
      - text: '10'
        correct: true
    rationale: |-
      Solve each equation for \(y\) so that you can read its slope:
      \[y = -\frac{2}{5}x + 3\]
      \[y = \frac{k}{4}x - \frac{7}{4}\]
      The slopes of perpendicular lines are negative reciprocals. Flipping \(-\frac{2}{5}\) and changing its sign gives \(\frac{5}{2}\), so set the second slope equal to that and multiply both sides by 4:
      \[\frac{k}{4} = \frac{5}{2}\]
      \[k = 10\]
    check: '(-2/5)*(answer/4) == -1'

  - id: le2-005
    difficulty: hard
    topic: perpendicular-unknown-coefficient
    stem: |-
      \[3x + 2y = 18\]
      \[kx + ky = 10y + c\]
      In the \(xy\)-plane, the graphs of the given equations, where \(k\) and \(c\) are constants, are perpendicular lines that intersect at a point on the \(y\)-axis. What is the value of \(c\)?
    answers: ['-54']
    rationale: |-
      The first line has slope \(-\frac{3}{2}\), so the second must have slope \(\frac{2}{3}\). Collect the \(y\)-terms of the second equation before reading its slope:
      \[kx + (k - 10)y = c\]
      Its slope is \(\frac{k}{10 - k}\). Set that equal to \(\frac{2}{3}\) and cross multiply:
      \[3k = 20 - 2k\]
      \[k = 4\]
      The second line is therefore \(4x - 6y = c\). The lines meet on the \(y\)-axis, so they share the first line’s \(y\)-intercept, \((0, 9)\). Substitute that point:
      \[c = 4(0) - 6(9) = -54\]
    check: 'y_intercept = 18/2; k = 10 + answer/y_intercept; (-3/2)*(-k/(k - 10)) == -1'

  - id: le2-006
    difficulty: hard
    topic: perpendicular-unknown-coefficient
    stem: |-
      In the \(xy\)-plane, the graph of \(ax + 6y = 5\) is perpendicular to the graph of \(10x - by = 7\), where \(a\) and \(b\) are positive constants. The graph of \(2ax + 3by = 1\) is perpendicular to the graph of \(kx + 8y = 9\), where \(k\) is a constant. What is the value of \(k\)?
    choices:
      - text: '\(-20\)'
        correct: true
      - text: '\(-\frac{36}{5}\)'
        mistake: |-
          This turns \(10a = 6b\) into \(\frac{a}{b} = \frac{5}{3}\), which is upside down. The third line’s slope then comes out as \(-\frac{10}{9}\) instead of \(-\frac{2}{5}\).
      - text: '\(\frac{16}{5}\)'
        mistake: |-
          This sets \(-\frac{k}{8}\) equal to the third line’s slope, \(-\frac{2}{5}\). That makes the last two lines parallel, but they must be perpendicular.
      - text: '20'
        mistake: |-
          This reads the slope of \(kx + 8y = 9\) as \(\frac{k}{8}\). Moving \(kx\) to the right side changes its sign, so the slope is \(-\frac{k}{8}\).
    rationale: |-
      You can’t find \(a\) or \(b\) alone, but you need only their ratio. The first two lines have slopes \(-\frac{a}{6}\) and \(\frac{10}{b}\), and perpendicular slopes multiply to \(-1\):
      \[-\frac{10a}{6b} = -1\]
      \[\frac{a}{b} = \frac{3}{5}\]
      Use that ratio to find the slope of the third line:
      \[-\frac{2a}{3b} = -\frac{2}{3} \cdot \frac{3}{5} = -\frac{2}{5}\]
      The fourth line’s slope, \(-\frac{k}{8}\), must be the negative reciprocal of this:
      \[-\frac{k}{8} = \frac{5}{2}\]
      \[k = -20\]
    check: 'a = 7; b = 10*a/6; (-2*a/(3*b))*(-answer/8) == -1'

  - id: le2-007
    difficulty: easy
    topic: two-item-total-equation
    context: true
    stem: |-
      A nursery packed 860 tulip bulbs into \(x\) bags and \(y\) crates. Each bag held 12 bulbs, and each crate held 50 bulbs. Which equation represents this situation?
    choices:
      - text: '\(x + y = 860\)'
        mistake: |-
          The sum \(x + y\) counts the bags and crates themselves. The 860 counts bulbs, so each number of containers must be multiplied by the bulbs inside one.
      - text: '\(62(x + y) = 860\)'
        mistake: |-
          Adding 12 and 50 first treats every container as if it held 62 bulbs. Bags and crates hold different amounts, so each needs its own term.
      - text: '\(12x + 50y = 860\)'
        correct: true
      - text: '\(50x + 12y = 860\)'
        mistake: |-
          This puts 50 bulbs in each bag and 12 in each crate. Since \(x\) counts the bags, it must be multiplied by 12.
    rationale: |-
      Count the bulbs in each kind of container separately. There are \(x\) bags with 12 bulbs each, which makes \(12x\) bulbs. There are \(y\) crates with 50 bulbs each, which makes \(50y\) bulbs. Together these two amounts account for all the bulbs that the nursery packed:
      \[12x + 50y = 860\]
    check: 'satisfies({x: (860 - 50*10)/12, y: 10}) and satisfies({x: (860 - 50*4)/12, y: 4})'

  - id: le2-008
    difficulty: easy
    topic: two-item-total-equation
    context: true
    stem: |-
      The cargo on a river barge consists of \(g\) tons of gravel and \(c\) steel coils that weigh 18 tons each. The cargo weighs 1,250 tons in all. Which equation gives the relationship between \(g\) and \(c\)?
    choices:
      - text: '\(18g + c = 1{,}250\)'
        mistake: |-
          This multiplies the gravel by 18. The gravel is already measured in tons, and 18 tons is the weight of one steel coil.
      - text: '\(18g + 18c = 1{,}250\)'
        mistake: |-
          This applies the 18 to both parts of the cargo. Only the coils weigh 18 tons each; \(g\) is already the gravel’s whole weight.
      - text: '\(g - 18c = 1{,}250\)'
        mistake: |-
          This says that the gravel weighs 1,250 tons more than the coils. The words “in all” call for the sum of the two weights.
      - text: '\(g + 18c = 1{,}250\)'
        correct: true
    rationale: |-
      The total is in tons, so every term must be in tons too. The gravel’s weight is already given in tons as \(g\). The variable \(c\) only counts coils, so multiply it by 18 tons per coil to get their weight. Then add the two weights:
      \[g + 18c = 1{,}250\]
    check: 'satisfies({c: 10, g: 1250 - 18*10}) and satisfies({c: 0, g: 1250})'

  - id: le2-009
    difficulty: medium
    topic: two-item-total-equation
    context: true
    stem: |-
      A 14-minute fireworks display is made up of \(x\) ground sequences lasting 20 seconds each and \(y\) aerial sequences lasting 45 seconds each. The sequences run one after another, with no pauses or overlaps. Which equation must be true?
    choices:
      - text: '\(20x + 45y = 14\)'
        mistake: |-
          The left side is a number of seconds, but the right side is a number of minutes. This equation describes a display only 14 seconds long.
      - text: '\(\frac{1}{3}x + \frac{3}{4}y = 14\)'
        correct: true
      - text: '\(3x + \frac{4}{3}y = 14\)'
        mistake: |-
          This divides 60 by each length, which gives sequences per minute. To get minutes per sequence, divide each length in seconds by 60 instead.
      - text: '\(\frac{1}{3}x + \frac{3}{4}y = 840\)'
        mistake: |-
          This converts both sides, changing the sequences to minutes and the total to seconds. The units still don’t match; only one side should be converted.
    rationale: |-
      The sequences are timed in seconds and the display in minutes, so choose one unit. A ground sequence lasts \(\frac{20}{60} = \frac{1}{3}\) of a minute, and an aerial sequence lasts \(\frac{45}{60} = \frac{3}{4}\) of a minute. Multiply each length by the number of sequences, and add to get the total in minutes:
      \[\frac{1}{3}x + \frac{3}{4}y = 14\]
      Working in seconds gives the equivalent equation \(20x + 45y = 840\).
    check: 'satisfies({x: (14*60 - 45*8)/20, y: 8}) and satisfies({x: 14*60/20, y: 0})'

  - id: le2-010
    difficulty: hard
    topic: symbolic-table-intercept
    figure:
      kind: table
      columns: ['\(x\)', '\(y\)']
      rows: [['\(2a\)', '\(3b\)'], ['\(2b\)', '\(3a\)'], ['\(4a\)', '\(6b - 20\)']]
    stem: |-
      The table gives the coordinates of three points on a line in the \(xy\)-plane, where \(a\) and \(b\) are positive constants and \(a \ne b\). What is the \(x\)-coordinate of the \(x\)-intercept of the line?
    choices:
      - text: '\(\frac{40}{9}\)'
        mistake: |-
          This moves \(6(a + b)\) across the equals sign without changing its sign, giving \(18(a + b) = 40\). Subtracting it from both sides leaves \(6(a + b) = 40\).
      - text: '\(\frac{20}{3}\)'
        mistake: |-
          This is the value of \(a + b\). Setting \(y = 0\) in the line’s equation gives \(x = 2(a + b)\), so the intercept is twice as far from the origin.
      - text: '\(\frac{40}{3}\)'
        correct: true
      - text: '20'
        mistake: |-
          This is where the line \(3x + 2y = 40\) crosses the \(y\)-axis. For the \(x\)-intercept, set \(y\) equal to 0 and solve for \(x\).
    rationale: |-
      Start with the first two rows. The differences \(a - b\) and \(b - a\) are opposites, so the constants cancel from the slope:
      \[m = \frac{3(a - b)}{2(b - a)} = -\frac{3}{2}\]
      On a line with this slope, \(3x + 2y\) has the same value at every point. The first row gives that value:
      \[3x + 2y = 6(a + b)\]
      Substitute the third row. You can’t find \(a\) or \(b\) alone, but you need only their sum:
      \[12(a + b) - 40 = 6(a + b)\]
      \[6(a + b) = 40\]
      So the line is \(3x + 2y = 40\), and setting \(y = 0\) gives \(x = \frac{40}{3}\).
    check: 'a = 1; slope = (3*a - 3*2)/(2*2 - 2*a); b = (slope*(4*a - 2*a) + 20)/(6 - 3); (3*a - 3*b)/(2*b - 2*a) == slope and answer == 2*a - 3*b/slope'

  - id: le2-011
    difficulty: hard
    topic: symbolic-table-intercept
    figure:
      kind: table
      columns: ['\(x\)', '\(y\)']
      rows: [['\(-1\)', '\(p\)'], ['\(3\)', '\(2\)'], ['\(p\)', '\(-3\)']]
    stem: |-
      Line \(\ell\) in the \(xy\)-plane has a negative slope and passes through each point \((x, y)\) listed in the table, where \(p\) is a constant. If line \(\ell\) crosses the \(y\)-axis at \((0, b)\), what is the value of \(b\)?
    answers: ['23/4']
    rationale: |-
      Any two points on a line give the same slope. Set the slope from the first two rows equal to the slope from the last two:
      \[\frac{2 - p}{4} = \frac{-5}{p - 3}\]
      Cross multiply, collect the terms and factor:
      \[p^2 - 5p - 14 = 0\]
      \[(p - 7)(p + 2) = 0\]
      If \(p = -2\), the slope is 1, which isn’t negative. So \(p = 7\), and the slope is \(-\frac{5}{4}\). Substitute the point \((3, 2)\) to find the intercept:
      \[2 = -\frac{5}{4}(3) + b\]
      \[b = \frac{23}{4}\]
      Calculator: enter the equation that sets the slopes equal to get both values of \(p\) without factoring.
    check: 'slope = (2 - answer)/3; p = answer - slope; slope < 0 and slope*p + answer == -3'

  - id: le2-012
    difficulty: hard
    topic: symbolic-table-intercept
    figure:
      kind: table
      columns: ['\(x\)', '\(y\)']
      rows: [['\(2c\)', '\(c + 8\)'], ['\(5c\)', '\(c + 2\)'], ['\(11c\)', '\(c - 10\)']]
    stem: |-
      For a linear relationship between \(x\) and \(y\), three pairs of corresponding values are shown in the table, where \(c\) is a positive constant. The graph of this relationship in the \(xy\)-plane intersects the \(x\)-axis at \((r, 0)\). Which expression represents \(r\) in terms of \(c\)?
    choices:
      - text: '\(\frac{c^2 + 12c}{2}\)'
        correct: true
      - text: '\(\frac{c^2 + 8c}{2}\)'
        mistake: |-
          This uses \(c + 8\) as the \(y\)-intercept. That value belongs to \(x = 2c\), not \(x = 0\), so the result falls short by \(2c\).
      - text: '\(\frac{c^2 + 4c}{2}\)'
        mistake: |-
          This solves \(c + 8 = -4 + b\) by subtracting 4, which gives \(b = c + 4\). Undoing \(-4\) takes addition, so \(b = c + 12\).
      - text: '\(\frac{2c + 24}{c}\)'
        mistake: |-
          This reaches \(\frac{2}{c}r = c + 12\) and then multiplies by \(\frac{2}{c}\). To isolate \(r\), multiply both sides by the reciprocal, \(\frac{c}{2}\).
    rationale: |-
      The value of \(c\) can’t be found, so carry it through each step. Get the slope from the first two rows:
      \[m = \frac{(c + 2) - (c + 8)}{5c - 2c} = -\frac{2}{c}\]
      Substitute the first row into \(y = mx + b\) to find the \(y\)-intercept:
      \[c + 8 = -\frac{2}{c}(2c) + b\]
      \[b = c + 12\]
      Now substitute \((r, 0)\), move the \(r\)-term to the left, and multiply by \(\frac{c}{2}\):
      \[\frac{2}{c}r = c + 12\]
      \[r = \frac{c^2 + 12c}{2}\]
    check: 'answer == 11*c - (c - 10)/(((c - 10) - (c + 2))/(11*c - 5*c))'

  - id: le2-013
    difficulty: easy
    topic: graph-to-line-equation
    figure:
      kind: plane
      description: A line rises from left to right and passes through the points (0, -3), (2, 1) and (4, 5).
      x: {min: -4, max: 6, step: 1}
      y: {min: -6, max: 6, step: 1}
      curves: [{y: '2*x - 3'}]
      points: [{at: [0, -3]}, {at: [2, 1]}]
    stem: |-
      Which equation defines the line shown in the \(xy\)-plane?
    choices:
      - text: '\(y = -2x - 3\)'
        mistake: |-
          The intercept matches, but a slope of \(-2\) would make the line fall from left to right. The line shown rises, so its slope is positive.
      - text: '\(y = \frac{1}{2}x - 3\)'
        mistake: |-
          This divides the run by the rise. Between the marked points the line rises 4 and runs 2, and slope is rise divided by run.
      - text: '\(y = 2x - 3\)'
        correct: true
      - text: '\(y = 2x + 3\)'
        mistake: |-
          The slope matches, but this line crosses the \(y\)-axis 3 units above the origin. The line shown crosses 3 units below the origin.
    rationale: |-
      Read the \(y\)-intercept first: the line crosses the \(y\)-axis at \((0, -3)\), so \(b = -3\). Then use a second point, \((2, 1)\), to find the slope, which is the change in \(y\) divided by the change in \(x\):
      \[m = \frac{1 - (-3)}{2 - 0} = 2\]
      Put both values into \(y = mx + b\):
      \[y = 2x - 3\]
    check: 'valueAt({x: 0}) == -3 and valueAt({x: 2}) == 1'

  - id: le2-014
    difficulty: easy
    topic: graph-to-line-equation
    figure:
      kind: plane
      description: A line falls from left to right and passes through the points (-3, 1), (0, 0) and (3, -1).
      x: {min: -6, max: 6, step: 1}
      y: {min: -4, max: 4, step: 1}
      curves: [{y: '-x/3'}]
      points: [{at: [-3, 1]}, {at: [3, -1]}]
    stem: |-
      The graph shows a line that passes through the origin. Which of the following describes the relationship between \(x\) and \(y\) for every point on this line?
    choices:
      - text: '\(y = -\frac{1}{3}x\)'
        correct: true
      - text: '\(y = -3x\)'
        mistake: |-
          This slope is upside down. It describes a steep line that drops 3 units for each unit to the right, but the line shown drops 1 for every 3.
      - text: '\(y = \frac{1}{3}x\)'
        mistake: |-
          The steepness is right, but the sign is missing. A line that falls from left to right, as this one does, has a negative slope.
      - text: '\(y = 3x\)'
        mistake: |-
          This both flips the slope and loses its sign. At \(x = 3\) it gives \(y = 9\), while the graph shows \(y = -1\).
    rationale: |-
      A line through the origin has a \(y\)-intercept of 0, so its equation is simply \(y = mx\). To get from the origin to the marked point \((3, -1)\), you go down 1 unit and right 3 units. Divide the vertical change by the horizontal change:
      \[m = \frac{-1}{3}\]
      \[y = -\frac{1}{3}x\]
    check: 'valueAt({x: -3}) == 1 and valueAt({x: 3}) == -1'

  - id: le2-015
    difficulty: medium
    topic: graph-to-line-equation
    figure:
      kind: plane
      description: A line rises from left to right and passes through the points (-4, 0), (-2, 5) and (0, 10).
      x: {min: -6, max: 4, step: 1}
      y: {min: -4, max: 16, step: 2}
      curves: [{y: '2.5*x + 10'}]
      points: [{at: [-4, 0]}, {at: [0, 10]}]
    stem: |-
      The line shown is the graph of which of the following equations?
    choices:
      - text: '\(2x - 5y = -20\)'
        mistake: |-
          The coefficients are swapped, which makes the slope \(\frac{2}{5}\). This line crosses the axes at \((-10, 0)\) and \((0, 4)\), so it misses both marked points.
      - text: '\(5x + 2y = 20\)'
        mistake: |-
          This fits the point \((0, 10)\), but one point isn’t enough. Its slope is negative, and it crosses the \(x\)-axis at \((4, 0)\).
      - text: '\(5x - 2y = 20\)'
        mistake: |-
          This has the right slope, but the constant kept its sign when it moved across the equals sign. The intercepts become \((4, 0)\) and \((0, -10)\).
      - text: '\(5x - 2y = -20\)'
        correct: true
    rationale: |-
      The axes have different scales, so read coordinates instead of counting squares. The line passes through \((-4, 0)\) and \((0, 10)\), which makes its slope \(\frac{10}{4} = \frac{5}{2}\):
      \[y = \frac{5}{2}x + 10\]
      The choices are in standard form. Multiply by 2 to clear the fraction, then subtract \(2y\) and 20 from both sides:
      \[2y = 5x + 20\]
      \[5x - 2y = -20\]
      Calculator: graph each choice and look for the line with both marked intercepts.
    check: 'satisfies({x: -4, y: 0}) and satisfies({x: 0, y: 10})'

  - id: le2-016
    difficulty: medium
    topic: translated-standard-intercept
    stem: |-
      \[4x + 5y = 52\]
      The graph of the given equation is translated down 6 units in the \(xy\)-plane. The translated line crosses the \(x\)-axis at \((d, 0)\). What is the value of \(d\)?
    answers: ['11/2']
    rationale: |-
      Every point moves down 6 units, so the point that lands on the \(x\)-axis started at a height of 6. Its \(x\)-coordinate doesn’t change, which means that \((d, 6)\) is on the original line. Substitute that point and solve:
      \[4d + 5(6) = 52\]
      \[4d = 22\]
      \[d = \frac{11}{2}\]
      Subtracting 6 from 52 would not work, because the shift changes \(y\), and \(y\) is multiplied by 5.
      Calculator: graph \(4x + 5(y + 6) = 52\) and read the \(x\)-intercept, 5.5.
    check: '(52 - 4*answer)/5 - 6 == 0'

  - id: le2-017
    difficulty: hard
    topic: translated-standard-intercept
    stem: |-
      In the \(xy\)-plane, line \(p\) is defined by \(2x - 5y = c\), where \(c\) is a constant. Line \(q\) is the result of translating line \(p\) left 3 units and down 4 units. The \(x\)-intercepts of lines \(p\) and \(q\) are \((r, 0)\) and \((s, 0)\), respectively. If \(s = 3r\), what is the value of \(s\)?
    choices:
      - text: '\(-\frac{21}{2}\)'
        mistake: |-
          This replaces \(x\) with \(x - 3\) and \(y\) with \(y - 4\). Those substitutions move the line right and up, the opposite of the translation described.
      - text: '\(-\frac{9}{2}\)'
        mistake: |-
          This assumes that the intercept simply moves left 3, so \(s = r - 3\). Moving a slanted line down also changes where it crosses the \(x\)-axis.
      - text: '\(\frac{7}{2}\)'
        mistake: |-
          This is \(r\), which locates the intercept of the original line. The question asks about the translated line, so multiply this value by 3.
      - text: '\(\frac{21}{2}\)'
        correct: true
    rationale: |-
      To move a graph left 3 and down 4, replace \(x\) with \(x + 3\) and \(y\) with \(y + 4\). That gives line \(q\):
      \[2(x + 3) - 5(y + 4) = c\]
      \[2x - 5y = c + 14\]
      Setting \(y = 0\) in each line’s equation gives \(r = \frac{c}{2}\) and \(s = \frac{c + 14}{2}\). Now use the condition \(s = 3r\), with both sides doubled:
      \[c + 14 = 3c\]
      \[c = 7\]
      Substitute this value into the expression for \(s\):
      \[s = \frac{7 + 14}{2} = \frac{21}{2}\]
    check: 'c = 2*(answer/3); 2*(answer + 3) - 5*(0 + 4) == c'

  - id: le2-018
    difficulty: hard
    topic: translated-standard-intercept
    stem: |-
      \[kx + 6y = 45\]
      The given equation, where \(k\) is a constant, defines line \(\ell\) in the \(xy\)-plane. Translating line \(\ell\) right 4 units produces the same line as translating line \(\ell\) up 10 units. If line \(\ell\) is instead translated left 2 units and down 7 units, what is the \(x\)-coordinate of the \(x\)-intercept of the resulting line?
    answers: ['-9/5']
    rationale: |-
      Write the first two translations. Moving right 4 replaces \(x\) with \(x - 4\), and moving up 10 replaces \(y\) with \(y - 10\). After rearranging, they are:
      \[kx + 6y = 45 + 4k\]
      \[kx + 6y = 45 + 60\]
      These are the same line, so \(4k = 60\) and \(k = 15\). Now translate the original line left 2 and down 7:
      \[15(x + 2) + 6(y + 7) = 45\]
      Set \(y = 0\) to find where this line crosses the \(x\)-axis:
      \[15x + 72 = 45\]
      \[x = -\frac{9}{5}\]
    check: 'k = 6*10/4; k*(answer + 2) + 6*(0 + 7) == 45'

  - id: le2-019
    difficulty: easy
    topic: substitute-known-quantity
    context: true
    stem: |-
      \[2x + 5y = 74\]
      A glassblowing studio used 74 pounds of glass to make \(x\) paperweights and \(y\) vases. The given equation represents this situation. If the studio made 8 vases, how many paperweights did it make?
    answers: ['17']
    rationale: |-
      First match the known number to its variable. The vases are counted by \(y\), so substitute 8 for \(y\):
      \[2x + 5(8) = 74\]
      The vases used 40 pounds of glass. Subtract that from both sides to see how much went into paperweights, and then divide by 2:
      \[2x = 34\]
      \[x = 17\]
      The studio made 17 paperweights.
    check: '2*answer + 5*8 == 74'

  - id: le2-020
    difficulty: easy
    topic: substitute-known-quantity
    context: true
    stem: |-
      A badminton club orders 216 shuttlecocks, packed in \(s\) short tubes and \(t\) tall tubes, where \(6s + 12t = 216\). The order includes 10 short tubes. How many tall tubes does it include?
    choices:
      - text: '13'
        correct: true
      - text: '16'
        mistake: |-
          This substitutes 10 for \(t\) and solves for \(s\). The 10 counts short tubes, so it belongs in the term \(6s\).
      - text: '18'
        mistake: |-
          This divides 216 by 12, as if every shuttlecock came in a tall tube. First take away the 60 shuttlecocks that come in short tubes.
      - text: '23'
        mistake: |-
          This adds 60 to 216 before dividing by 12. The 60 shuttlecocks in short tubes are part of the total, so they must be subtracted.
    rationale: |-
      The number of short tubes is \(s\), so replace \(s\) with 10. That leaves an equation with only one unknown:
      \[6(10) + 12t = 216\]
      Subtract the 60 shuttlecocks in the short tubes, and divide what remains by 12 to count the tall tubes:
      \[12t = 156\]
      \[t = 13\]
      The order includes 13 tall tubes.
    check: '6*10 + 12*answer == 216'

  - id: le2-021
    difficulty: medium
    topic: substitute-known-quantity
    context: true
    stem: |-
      The equation \(6u + 15d = 17\) models a cyclist’s ride on a 17-mile mountain bike trail, where \(u\) is the number of hours spent riding uphill and \(d\) is the number of hours spent riding downhill. According to the model, if the cyclist spent 80 minutes riding uphill, how many <u>minutes</u> did the cyclist spend riding downhill?
    answers: ['36']
    rationale: |-
      The variables are measured in hours, so convert before you substitute: 80 minutes is \(\frac{80}{60} = \frac{4}{3}\) hours. Put that value in for \(u\) and solve for \(d\):
      \[6\left(\frac{4}{3}\right) + 15d = 17\]
      \[15d = 9\]
      \[d = \frac{3}{5}\]
      This result is in hours, and the question asks for minutes. Multiply by 60 to convert back:
      \[\frac{3}{5} \cdot 60 = 36\]
    check: '6*(80/60) + 15*(answer/60) == 17'

  - id: le2-022
    difficulty: medium
    topic: graph-coefficient-ratio
    figure:
      kind: plane
      description: A line rises from left to right and passes through the points (-3, 0) and (0, 4).
      x: {min: -6, max: 4, step: 1}
      y: {min: -3, max: 7, step: 1}
      curves: [{y: '4*x/3 + 4'}]
      points: [{at: [-3, 0]}, {at: [0, 4]}]
    stem: |-
      The graph of \(ax + by = 24\) is shown, where \(a\) and \(b\) are constants. What is the value of \(a + b\)?
    choices:
      - text: '\(-14\)'
        mistake: |-
          This rescales \(4x - 3y = -12\) by \(-2\) but keeps the \(y\)-term negative. Multiplying \(-3\) by \(-2\) gives \(b = 6\), not \(-6\).
      - text: '\(-2\)'
        correct: true
      - text: '1'
        mistake: |-
          This adds the intercepts, \(-3\) and 4, as though they were the coefficients. Each coefficient is 24 divided by the matching intercept.
      - text: '14'
        mistake: |-
          This reads the \(x\)-intercept as 3, which gives \(a = 8\). The line crosses to the left of the origin, so \(a\) is negative.
    rationale: |-
      The intercepts are the best points to substitute, because each one makes one of the unknown terms vanish. The line crosses the \(x\)-axis at \((-3, 0)\):
      \[a(-3) + b(0) = 24\]
      \[a = -8\]
      It crosses the \(y\)-axis at \((0, 4)\):
      \[a(0) + b(4) = 24\]
      \[b = 6\]
      Adding the two coefficients gives \(a + b = -8 + 6 = -2\).
    check: 'answer == 24/(-3) + 24/4'

  - id: le2-023
    difficulty: hard
    topic: graph-coefficient-ratio
    figure:
      kind: plane
      description: A line falls from left to right and passes through the marked points (-2, 5) and (5, 1).
      x: {min: -4, max: 8, step: 1}
      y: {min: -2, max: 8, step: 1}
      curves: [{y: '(27 - 4*x)/7'}]
      points: [{at: [-2, 5]}, {at: [5, 1]}]
    stem: |-
      \[k(x + 2y) = y - x + c\]
      In the given equation, \(k\) and \(c\) are constants. The graph of the equation is the line shown, on which two points with integer coordinates are marked. What is the value of \(c\)?
    answers: ['81']
    rationale: |-
      The intercepts fall between grid lines, so use the marked points, \((-2, 5)\) and \((5, 1)\). Each must satisfy the equation, and substituting them gives two equations in \(k\) and \(c\):
      \[8k = 7 + c\]
      \[7k = -4 + c\]
      Subtract the second from the first to eliminate \(c\), which leaves \(k = 11\). Then substitute back:
      \[88 = 7 + c\]
      \[c = 81\]
      As a check, the equation becomes \(12x + 21y = 81\), whose slope, \(-\frac{4}{7}\), matches the graph.
    check: 'k = (5 - (-2) + answer)/(-2 + 2*5); k*(5 + 2*1) == 1 - 5 + answer'

  - id: le2-024
    difficulty: hard
    topic: graph-coefficient-ratio
    figure:
      kind: plane
      description: A line rises from left to right and passes through the marked points (-2, -4) and (5, 1).
      x: {min: -4, max: 8, step: 1}
      y: {min: -6, max: 4, step: 1}
      curves: [{y: '(5*x - 18)/7'}]
      points: [{at: [-2, -4]}, {at: [5, 1]}]
    stem: |-
      The line shown passes through the two marked points, which have integer coordinates. An equation of the line can be written as \(ax + by = c\), where \(a\), \(b\), and \(c\) are integers and \(0 < c < 100\). What is the least possible value of \(b\)?
    choices:
      - text: '\(-42\)'
        mistake: |-
          This rounds \(\frac{100}{18}\) up and multiplies the equation by 6. That makes \(c = 108\), which breaks the condition that \(c\) is less than 100.
      - text: '\(-35\)'
        correct: true
      - text: '\(-7\)'
        mistake: |-
          This comes from the simplest equation, \(5x - 7y = 18\). Since \(b\) is negative, larger multipliers make it smaller, so this is its greatest possible value.
      - text: '7'
        mistake: |-
          This drops the sign of the \(y\)-term in \(5x - 7y = 18\). The form \(ax + by = c\) uses addition, so the minus sign belongs to \(b\).
    rationale: |-
      The marked points, \((-2, -4)\) and \((5, 1)\), give a slope of \(\frac{5}{7}\). Write the equation and clear the fraction:
      \[y - 1 = \frac{5}{7}(x - 5)\]
      \[5x - 7y = 18\]
      Every other equation of this form is a multiple of that one. Because 5 and 7 share no factor, the multiplier \(n\) must be an integer:
      \[5nx - 7ny = 18n\]
      The condition \(0 < 18n < 100\) allows \(n\) to run from 1 to 5. Since \(b = -7n\) is negative, it is least when \(n\) is greatest:
      \[b = -7(5) = -35\]
    check: 'rise = 1 - (-4); run = 5 - (-2); constant = rise*5 - run*1; answer == -run*floor(99/constant)'

  - id: le2-025
    difficulty: easy
    topic: equation-to-solution-table
    stem: |-
      \[y = 5x - 2\]
      In which table is every pair \((x, y)\) a solution to the given equation?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 5], [1, 3], [2, 1]]}
        mistake: |-
          These values start at 5 and drop by 2, so they fit \(y = -2x + 5\). The slope and the intercept have been swapped, and only the middle row works.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 2], [1, 7], [2, 12]]}
        mistake: |-
          These values come from adding 2 to \(5x\) instead of subtracting it. When \(x = 0\), the equation gives \(y = -2\), not 2.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, '\(-2\)'], [1, 3], [2, 8]]}
        correct: true
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, '\(-10\)'], [1, '\(-5\)'], [2, 0]]}
        mistake: |-
          These values come from subtracting 2 first and then multiplying by 5, as in \(5(x - 2)\). With no parentheses, the multiplication comes first.
    rationale: |-
      A pair is a solution if it makes the equation true. All the tables use the same three values of \(x\), so substitute each one, multiplying by 5 before you subtract 2:
      \[5(0) - 2 = -2\]
      \[5(1) - 2 = 3\]
      \[5(2) - 2 = 8\]
      The correct table pairs 0 with \(-2\), 1 with 3, and 2 with 8.
