subskill: Systems of linear equations
questions:
  - id: sys-026
    difficulty: medium
    topic: solve-two-price-system
    context: true
    stem: |-
      The bill at an electric vehicle charging station consists of a charge for each kilowatt-hour of energy used and a charge for each minute the vehicle is connected. A driver paid $14 for a 40-minute session that used 30 kilowatt-hours and $23 for a 60-minute session that used 50 kilowatt-hours. What is the charge for each kilowatt-hour?
    choices:
      - text: '$0.05'
        mistake: |-
          This is the charge for each minute. It is half of the system’s solution, but the question asks about energy rather than time.
      - text: '$0.20'
        mistake: |-
          This divides $14 by \(30 + 40\), as though a minute and a kilowatt-hour cost the same. At that rate the second session would cost $22.
      - text: '$0.40'
        correct: true
      - text: '$0.45'
        mistake: |-
          This divides the extra $9 by the extra 20 kilowatt-hours. The second session also lasted 20 minutes longer, which accounts for part of the $9.
    check: 's = lusolve([[30, 40], [50, 60]], [14, 23]); answer == s[1, 1]'
    rationale: |-
      Let \(x\) be the charge per kilowatt-hour and \(y\) the charge per minute, in dollars.
      \[30x + 40y = 14\]
      \[50x + 60y = 23\]
      To eliminate the time charge, multiply the first equation by 3 and the second by 2.
      \[90x + 120y = 42\]
      \[100x + 120y = 46\]
      Subtracting gives \(10x = 4\), so each kilowatt-hour costs $0.40.
      Calculator: graph the original two equations and read the intersection, \((0.4, 0.05)\).

  - id: sys-027
    difficulty: medium
    topic: solve-two-price-system
    context: true
    stem: |-
      A carpet fitter bought 20 square yards of carpet and 15 square yards of padding for $650. Later, at the same prices per square yard, the fitter bought 35 square yards of carpet and 30 square yards of padding for $1,160. How many more dollars does a square yard of carpet cost than a square yard of padding?
    answers: ['22']
    check: 's = lusolve([[20, 15], [35, 30]], [650, 1160]); answer == s[1, 1] - s[2, 1]'
    rationale: |-
      Let \(c\) and \(p\) be the prices, in dollars per square yard, of carpet and padding.
      \[20c + 15p = 650\]
      \[35c + 30p = 1{,}160\]
      Doubling the first equation makes the padding terms match. Subtract the second equation from the result.
      \[40c - 35c = 1{,}300 - 1{,}160\]
      \[c = 28\]
      The first equation then gives \(15p = 90\), so \(p = 6\). The question asks for the difference in price.
      \[28 - 6 = 22\]
      Calculator: graph \(20x + 15y = 650\) and \(35x + 30y = 1160\), and subtract the coordinates of the intersection, \((28, 6)\).

  - id: sys-028
    difficulty: medium
    topic: two-mixture-system
    context: true
    stem: |-
      A grower of hydroponic lettuce blends a fertilizer that is 4% nitrogen by mass with a fertilizer that is 14% nitrogen by mass. The result is 50 kilograms of a blend that is 7% nitrogen by mass. How many kilograms of the 4% fertilizer are in the blend?
    choices:
      - text: '3.5'
        mistake: |-
          This is 7% of 50, the mass of nitrogen in the whole blend. The question asks for the mass of one of the fertilizers.
      - text: '15'
        mistake: |-
          This is the mass of the 14% fertilizer. Since 7% is closer to 4% than to 14%, the weaker fertilizer must make up most of the blend.
      - text: '25'
        mistake: |-
          This assumes equal amounts of the two fertilizers. An equal blend would be 9% nitrogen, halfway between 4% and 14%.
      - text: '35'
        correct: true
    check: '0.04*answer + 0.14*(50 - answer) == 0.07*50'
    rationale: |-
      Let \(x\) and \(y\) be the masses, in kilograms, of the 4% and 14% fertilizers. One equation tracks the total mass. The other tracks the nitrogen, which is 7% of 50, or 3.5 kilograms.
      \[x + y = 50\]
      \[0.04x + 0.14y = 3.5\]
      Substitute \(50 - x\) for \(y\), so that only the mass you want remains.
      \[0.04x + 7 - 0.14x = 3.5\]
      \[x = 35\]
      Calculator: graph both equations and read the intersection, \((35, 15)\).

  - id: sys-029
    difficulty: hard
    topic: two-mixture-system
    context: true
    stem: |-
      For a wind tunnel model of a moving dune, a geologist combined pale sand, which is 90% quartz by mass, with dark sand, which is 60% quartz by mass. The mixture was 72% quartz by mass. After the geologist added 150 more kilograms of pale sand, the mixture was 78% quartz by mass. How many kilograms of dark sand are in the mixture?
    choices:
      - text: '120'
        mistake: |-
          This is the mass of pale sand in the first mixture. That mixture’s 72% is closer to 60% than to 90%, so it held more dark sand than pale.
      - text: '180'
        correct: true
      - text: '270'
        mistake: |-
          This is the mass of pale sand after the addition, \(120 + 150\). The mass of dark sand is different, and it never changed.
      - text: '300'
        mistake: |-
          This is the total mass of the first mixture. Only three-fifths of that mixture was dark sand, and the rest was pale.
    check: 'p = answer*(0.72 - 0.60)/(0.90 - 0.72); (0.90*(p + 150) + 0.60*answer)/(p + 150 + answer) == 0.78'
    rationale: |-
      Let \(p\) and \(d\) be the original masses of pale and dark sand, in kilograms. The quartz in the parts equals the quartz in the whole.
      \[0.9p + 0.6d = 0.72(p + d)\]
      This simplifies to \(0.18p = 0.12d\), so \(p = \frac{2}{3}d\). For the second mixture, let \(q = p + 150\) be the new mass of pale sand.
      \[0.9q + 0.6d = 0.78(q + d)\]
      This simplifies to \(q = \frac{3}{2}d\). The two masses of pale sand differ by 150 kilograms.
      \[\frac{3}{2}d - \frac{2}{3}d = 150\]
      \[\frac{5}{6}d = 150\]
      \[d = 180\]
      Calculator: graph the two quartz equations with \(x\) for \(p\), \(x + 150\) for \(q\), and \(y\) for \(d\). Zoom out to the intersection, \((120, 180)\).

  - id: sys-030
    difficulty: hard
    topic: two-mixture-system
    context: true
    stem: |-
      A distillery processed a total of 400 kilograms of lavender from two farms. The lavender from farm A was 1.5% oil by mass, and the lavender from farm B was 2.5% oil by mass. The distillery extracted 80% of the oil in the lavender from farm A and 60% of the oil in the lavender from farm B, obtaining 5.25 kilograms of oil in all. How many kilograms of oil in the 400 kilograms of lavender were **not** extracted?
    answers: ['2.25']
    check: 's = lusolve([[1, 1], [0.015*0.8, 0.025*0.6]], [400, 5.25]); answer == 0.015*0.2*s[1, 1] + 0.025*0.4*s[2, 1]'
    rationale: |-
      Let \(a\) and \(b\) be the masses of lavender, in kilograms, from the two farms. The oil extracted is a percent of a percent: \(0.8(0.015) = 0.012\) of \(a\), and \(0.6(0.025) = 0.015\) of \(b\).
      \[a + b = 400\]
      \[0.012a + 0.015b = 5.25\]
      Subtract 0.012 times the first equation from the second to eliminate \(a\).
      \[0.003b = 0.45\]
      So \(b = 150\) and \(a = 250\). Now find all the oil that the lavender contained, and take away what was extracted.
      \[0.015(250) + 0.025(150) = 7.5\]
      \[7.5 - 5.25 = 2.25\]
      Calculator: graph the first two equations with \(x\) for \(a\) and \(y\) for \(b\). Zoom out to the intersection, \((250, 150)\), and finish from there.

  - id: sys-031
    difficulty: easy
    topic: add-equations-combination
    stem: |-
      \[6x + 5y = 41\]
      \[5x + 4y = 33\]
      Based on the given system of equations, what is the value of \(x + y\)?
    choices:
      - text: '\(-8\)'
        mistake: |-
          This computes \(33 - 41\). Subtracting in that order leaves \(-x - y\) on the left, the opposite of the sum you need.
      - text: '7'
        mistake: |-
          This is the value of \(y\) by itself. The value of \(x\) is 1, and the question asks for the two added together.
      - text: '8'
        correct: true
      - text: '74'
        mistake: |-
          This adds the two equations, which gives the value of \(11x + 9y\). It takes subtraction to leave one \(x\) and one \(y\).
    check: 's = lusolve([[6, 5], [5, 4]], [41, 33]); answer == s[1, 1] + s[2, 1]'
    rationale: |-
      The first equation has exactly one more \(x\) and one more \(y\) than the second. Subtracting the second equation from the first therefore leaves just the expression you need.
      \[6x - 5x + 5y - 4y = 41 - 33\]
      \[x + y = 8\]
      When a question asks for a combination of variables, try adding or subtracting the equations before solving for either variable.

  - id: sys-032
    difficulty: medium
    topic: add-equations-combination
    stem: |-
      If \(8r - 3t = 40\) and \(3r - 8t = 26\), what is the value of \(7(r - t)\)?
    answers: ['42']
    check: 's = lusolve([[8, -3], [3, -8]], [40, 26]); answer == 7*(s[1, 1] - s[2, 1])'
    rationale: |-
      The numbers 8 and 3 trade positions between the equations, so adding the equations gives \(r\) and \(t\) coefficients of the same size.
      \[11r - 11t = 66\]
      Divide by 11 to get the expression in parentheses, and then multiply by 7.
      \[r - t = 6\]
      \[7(r - t) = 42\]
      Solving for each variable separately also works, but it leads through fractions that you don’t need.

  - id: sys-033
    difficulty: medium
    topic: add-equations-combination
    stem: |-
      \[7x + 2y = c\]
      \[3x - 4y = 10\]
      The ordered pair \((x, y)\) satisfies the given equations, where \(c\) is a constant. Which of the following is equal to \(2x + 3y\)?
    choices:
      - text: '\(\frac{c - 10}{2}\)'
        correct: true
      - text: '\(\frac{c + 10}{2}\)'
        mistake: |-
          This adds the equations and halves the result. The left sides add to \(10x - 2y\), so this is the value of \(5x - y\).
      - text: '\(\frac{c}{2} - 10\)'
        mistake: |-
          This subtracts correctly but then divides only \(c\) by 2. The entire right side, including the 10, has to be divided.
      - text: '\(c - 10\)'
        mistake: |-
          This stops after subtracting the equations. At that stage the left side is \(4x + 6y\), which is twice the requested expression.
    check: 's = lusolve([[7, 2], [3, -4]], [c, 10]); answer == 2*s[1, 1] + 3*s[2, 1]'
    rationale: |-
      Look for a way to combine the equations into a multiple of \(2x + 3y\). Subtract the second equation from the first, remembering that subtracting \(-4y\) adds \(4y\).
      \[4x + 6y = c - 10\]
      The left side is exactly twice the expression you want, so divide both sides by 2.
      \[2x + 3y = \frac{c - 10}{2}\]

  - id: sys-034
    difficulty: medium
    topic: graphed-line-second-equation
    figure:
      kind: plane
      description: A line rises from left to right, passing through (-3, -4), (0, -2) and (3, 0).
      x: {min: -4, max: 7, step: 1}
      y: {min: -5, max: 4, step: 1}
      curves: [{y: '2*x/3 - 2'}]
      points: [{at: [0, -2]}, {at: [3, 0]}]
    stem: |-
      The graph of one equation in a system of two linear equations is shown. The other equation is \(ax + 6y = 15\), where \(a\) is a constant. If the system has no solution, what is the value of \(a\)?
    choices:
      - text: '\(-9\)'
        mistake: |-
          This reads the graph’s slope as \(\frac{3}{2}\), which is run over rise. The line rises 2 units for every 3 units to the right.
      - text: '\(-4\)'
        correct: true
      - text: '\(\frac{2}{3}\)'
        mistake: |-
          This is the slope of the graphed line. The coefficient of \(x\) equals the slope only when an equation is solved for \(y\).
      - text: '4'
        mistake: |-
          This takes the second slope to be \(\frac{a}{6}\). Moving \(ax\) to the other side changes its sign, so that slope is \(-\frac{a}{6}\).
    check: '-answer/6 == (0 - (-2))/(3 - 0) and 15/6 != -2'
    rationale: |-
      With no solution, the lines are parallel. The graphed line passes through \((0, -2)\) and \((3, 0)\), so its slope is \(\frac{2}{3}\). Solve the other equation for \(y\) to see its slope.
      \[y = -\frac{a}{6}x + \frac{5}{2}\]
      Its \(y\)-intercept differs from the one in the graph, so equal slopes will give two lines that never meet.
      \[-\frac{a}{6} = \frac{2}{3}\]
      \[a = -4\]

  - id: sys-035
    difficulty: hard
    topic: graphed-line-second-equation
    figure:
      kind: plane
      description: A line falls from left to right, passing through the marked points (-3, 4) and (2, 1).
      x: {min: -5, max: 6, step: 1}
      y: {min: -2, max: 7, step: 1}
      curves: [{y: '(11 - 3*x)/5'}]
      points: [{at: [-3, 4]}, {at: [2, 1]}]
    stem: |-
      \[a(x - 1) + b(y + 2) = 54\]
      In the given equation, \(a\) and \(b\) are constants. This equation and the equation of the line shown form a system with infinitely many solutions. What is the value of \(a + b\)?
    choices:
      - text: '8'
        mistake: |-
          This reads \(a = 3\) and \(b = 5\) from \(3x + 5y = 11\). Those values give the right slope, but the left side would equal 18 rather than 54.
      - text: '15'
        mistake: |-
          This is the value of \(b\) alone. Substitute it into \(a + 3b = 54\) to find \(a\), and then add the two constants.
      - text: '24'
        correct: true
      - text: '108'
        mistake: |-
          This rewrites the equation as \(ax + by = 54 - a + 2b\), moving \(-a\) and \(2b\) without changing their signs. The right side should be \(54 + a - 2b\).
    check: 's = lusolve([[-3 - 1, 4 + 2], [2 - 1, 1 + 2]], [54, 54]); answer == s[1, 1] + s[2, 1]'
    rationale: |-
      Infinitely many solutions means that the given equation describes the graphed line, so every point on the line satisfies it. The intercepts aren’t on grid lines, so substitute the marked points, \((-3, 4)\) and \((2, 1)\).
      \[-4a + 6b = 54\]
      \[a + 3b = 54\]
      This is a new system in \(a\) and \(b\). Double the second equation and subtract the first.
      \[6a = 54\]
      So \(a = 9\). Then \(3b = 45\), which gives \(b = 15\).
      \[a + b = 24\]

  - id: sys-036
    difficulty: hard
    topic: graphed-line-second-equation
    figure:
      kind: plane
      description: A line rises from left to right, passing through the marked points (-4, -1) and (2, 3).
      x: {min: -6, max: 5, step: 1}
      y: {min: -3, max: 6, step: 1}
      curves: [{y: '(2*x + 5)/3'}]
      points: [{at: [-4, -1]}, {at: [2, 3]}]
    stem: |-
      \[k(x - 2y) + 2x + y = c\]
      A system consists of the equation of the line shown and the given equation, where \(k\) and \(c\) are constants. The system has no solution. What is the only number that **cannot** be the value of \(c\)?
    answers: ['-25']
    check: 's = lusolve([[-4 - 2*(-1), -1], [2 - 2*3, -1]], [-(2*(-4) - 1), -(2*2 + 3)]); answer == s[2, 1]'
    rationale: |-
      The graphed line passes through \((-4, -1)\) and \((2, 3)\), so its slope is \(\frac{2}{3}\). Collect terms in the given equation.
      \[(k + 2)x - (2k - 1)y = c\]
      With no solution, the second line must have the same slope.
      \[\frac{k + 2}{2k - 1} = \frac{2}{3}\]
      \[3k + 6 = 4k - 2\]
      So \(k = 8\), and the given equation is \(10x - 15y = c\). If this line passed through \((2, 3)\), it would be the graphed line itself, and there would be infinitely many solutions. The value of \(c\) that does this is the one ruled out.
      \[10(2) - 15(3) = -25\]

  - id: sys-037
    difficulty: easy
    topic: classify-linear-system
    stem: |-
      \[y = 5x + 2\]
      \[y = 5x - 7\]
      How many solutions does the given system of equations have?
    choices:
      - text: 'Zero'
        correct: true
      - text: 'Exactly one'
        mistake: |-
          Two lines cross once when their slopes are different. Both of these have a slope of 5, so one stays 9 units above the other.
      - text: 'Exactly two'
        mistake: |-
          Having two equations doesn’t mean having two solutions. A solution must satisfy both, and two different lines can’t share two points.
      - text: 'Infinitely many'
        mistake: |-
          Equal slopes give infinitely many solutions only if the \(y\)-intercepts match too. These lines cross the \(y\)-axis at 2 and \(-7\).
    rationale: |-
      Both equations are in slope-intercept form. The lines have the same slope, 5, but different \(y\)-intercepts, so they are parallel and never meet. Setting the right sides equal shows the same thing.
      \[5x + 2 = 5x - 7\]
      \[2 = -7\]
      No value of \(x\) can make this statement true, so the system has zero solutions.

  - id: sys-038
    difficulty: medium
    topic: classify-linear-system
    stem: |-
      \[6x - 9y = 12\]
      \[y = \frac{2(x - 2)}{3}\]
      How many ordered pairs \((x, y)\) satisfy both of the given equations?
    choices:
      - text: 'Zero'
        mistake: |-
          The slopes are equal, which suggests parallel lines. But both \(y\)-intercepts are \(-\frac{4}{3}\), so the lines lie on top of each other.
      - text: 'Exactly one'
        mistake: |-
          The equations look different, and \((2, 0)\) satisfies both. It isn’t the only such pair, though, because they describe the same line.
      - text: 'Exactly two'
        mistake: |-
          The two intercepts do satisfy both equations. Lines that share two points, however, share all of their other points as well.
      - text: 'Infinitely many'
        correct: true
    rationale: |-
      Put the equations in the same form before comparing them. Multiply the second equation by 3 and distribute, and then collect the variables on one side.
      \[3y = 2x - 4\]
      \[2x - 3y = 4\]
      Multiplying this by 3 gives \(6x - 9y = 12\), which is exactly the first equation. The two equations describe one line, and each of its infinitely many points satisfies both.
      Calculator: graph both equations as written. One line covers the other exactly.

  - id: sys-039
    difficulty: medium
    topic: classify-linear-system
    stem: |-
      In the \(xy\)-plane, line \(p\) has the equation \(3x - 4y = 8\), and line \(q\) has the equation \(8y = 16 - 6x\). At how many points do lines \(p\) and \(q\) intersect?
    choices:
      - text: 'Zero'
        mistake: |-
          The slopes, \(\frac{3}{4}\) and \(-\frac{3}{4}\), look alike but have opposite signs. One line rises and the other falls, so they aren’t parallel.
      - text: 'Exactly one'
        correct: true
      - text: 'Exactly two'
        mistake: |-
          The lines have two different \(y\)-intercepts, but each of those points lies on just one line. Distinct lines can meet at most once.
      - text: 'Infinitely many'
        mistake: |-
          The numbers 6, 8, and 16 are double 3, 4, and 8, but the signs don’t match. Line \(q\) is \(6x + 8y = 16\), not \(6x - 8y = 16\).
    rationale: |-
      The numbers in one equation are double those in the other, but signs matter too. Solve each equation for \(y\) to compare the slopes.
      \[y = \frac{3}{4}x - 2\]
      \[y = -\frac{3}{4}x + 2\]
      The slopes are different, and two lines with different slopes always cross at exactly one point.
      Calculator: graph both equations to see a single intersection on the \(x\)-axis.

  - id: sys-040
    difficulty: hard
    topic: dependent-system-parameter
    stem: |-
      \[ax + 10y = 35\]
      \[9x - 6y = b\]
      The given system, where \(a\) and \(b\) are constants, has more than one solution. Which ordered pair \((x, y)\) is a solution to the system for every value of \(r\)?
    choices:
      - text: '\((2r + 1, 2 - 3r)\)'
        mistake: |-
          These points lie on \(3x + 2y = 7\), which comes from using \(a = 15\). The \(y\)-coefficients have opposite signs, so \(a\) and 9 must too.
      - text: '\((2r + 1, 3r - 2)\)'
        mistake: |-
          These points lie on \(3x - 2y = 7\), which comes from using \(b = 21\). The multiplier between the equations is negative, so \(b = -21\).
      - text: '\((3r - 1, 2r + 2)\)'
        mistake: |-
          This works when \(r = 0\), but it then moves along a line with slope \(\frac{2}{3}\). The system’s line has the reciprocal slope, \(\frac{3}{2}\).
      - text: '\((2r - 1, 3r + 2)\)'
        correct: true
    check: 'a = 9*10/(-6); a*answer[1] + 10*answer[2] == 35'
    rationale: |-
      A linear system with more than one solution is one line written twice. The \(y\)-coefficients show that the second equation is \(-\frac{3}{5}\) times the first, so \(b = -\frac{3}{5}(35) = -21\). Divide the second equation by 3 to get a simple form of the line.
      \[3x - 2y = -7\]
      A pair works for every \(r\) only if the \(r\)-terms cancel and leave \(-7\). Substitute \((2r - 1, 3r + 2)\) into the left side.
      \[3(2r - 1) - 2(3r + 2)\]
      \[= 6r - 3 - 6r - 4 = -7\]

  - id: sys-041
    difficulty: hard
    topic: dependent-system-parameter
    stem: |-
      \[2x + ky = 6\]
      \[kx + 8y = -12\]
      In the given equations, \(k\) is a constant. For each real number \(t\), there is a point with \(x\)-coordinate \(t + 1\) that lies on the graphs of both equations in the \(xy\)-plane. Which expression gives the \(y\)-coordinate of this point?
    choices:
      - text: '\(1 - \frac{t}{2}\)'
        mistake: |-
          This uses \(k = 4\) in the first equation. That value makes the slopes equal, but the lines are then parallel and have no point in common.
      - text: '\(\frac{t}{2} - 1\)'
        correct: true
      - text: '\(\frac{t - 3}{2}\)'
        mistake: |-
          This finds the correct line but substitutes \(t\) for \(x\). The \(x\)-coordinate is \(t + 1\), which changes the numerator to \(t - 2\).
      - text: '\(\frac{t}{2} + 2\)'
        mistake: |-
          This solves \(x - 2y = 3\) as \(y = \frac{x + 3}{2}\), a sign error. Isolating \(2y\) gives \(x - 3\), not \(x + 3\).
    check: 'k = 2*(-12)/6; 2*(t + 1) + k*answer == 6 and k*(t + 1) + 8*answer == -12'
    rationale: |-
      The graphs share a point for every \(t\), so they are the same line, and one equation is a multiple of the other. The constants, 6 and \(-12\), show that the multiplier is \(-2\). So \(k = -2(2) = -4\), and the \(y\)-coefficients agree: \(-2(-4) = 8\).
      Use this value in the first equation and solve for \(y\).
      \[2x - 4y = 6\]
      \[y = \frac{x - 3}{2}\]
      Finally, substitute \(t + 1\) for \(x\).
      \[y = \frac{t - 2}{2} = \frac{t}{2} - 1\]

  - id: sys-042
    difficulty: hard
    topic: dependent-system-parameter
    stem: |-
      \[2x + 3y = c\]
      \[ax + by = 51\]
      For constants \(a\), \(b\), \(c\), and \(k\), both \((k, 7)\) and \((4, k + 5)\) are solutions to the given system of equations. Which of the following must also be a solution for all values of \(n\)?
    choices:
      - text: '\((3n + 1, 5 - 2n)\)'
        correct: true
      - text: '\((3n + 24, 1 - 2n)\)'
        mistake: |-
          These points satisfy \(2x + 3y = 51\), which assumes that \(c = 51\). Equations for the same line need only be multiples of each other, not identical.
      - text: '\((3n - 2, 2n + 7)\)'
        mistake: |-
          This starts at the solution \((-2, 7)\) but moves with slope \(\frac{2}{3}\). On the system’s line, \(y\) decreases as \(x\) increases.
      - text: '\((2n + 4, 3 - 3n)\)'
        mistake: |-
          This starts at the solution \((4, 3)\) but moves with slope \(-\frac{3}{2}\). The line falls 2 units for every 3 units to the right, not the reverse.
    check: 'k = (2*4 + 3*5 - 3*7)/(2 - 3); 2*answer[1] + 3*answer[2] == 2*k + 3*7'
    rationale: |-
      Both points satisfy the first equation, so they give the same value of \(2x + 3y\).
      \[2k + 21 = 8 + 3(k + 5)\]
      \[k = -2\]
      The points are \((-2, 7)\) and \((4, 3)\), and either one gives \(c = 17\). Two different solutions mean that the equations describe the same line, so any point on \(2x + 3y = 17\) solves the system. Substitute \((3n + 1, 5 - 2n)\), and \(n\) cancels.
      \[2(3n + 1) + 3(5 - 2n)\]
      \[= 6n + 2 + 15 - 6n = 17\]

  - id: sys-043
    difficulty: easy
    topic: comparison-total-system
    context: true
    stem: |-
      During a storm, a detector recorded 180 lightning flashes. Each flash either struck the ground or stayed in the clouds. The number that stayed in the clouds was 4 times the number that struck the ground. How many of the flashes struck the ground?
    choices:
      - text: '36'
        correct: true
      - text: '45'
        mistake: |-
          This divides 180 by 4. The total includes 4 equal parts in the clouds and 1 more part on the ground, making 5 parts.
      - text: '88'
        mistake: |-
          This reads “4 times” as “4 more than” and solves \(g + (g + 4) = 180\). The comparison calls for multiplication, not addition.
      - text: '144'
        mistake: |-
          This is the number of flashes that stayed in the clouds. The flashes that struck the ground are the smaller of the two groups.
    check: 'answer + 4*answer == 180'
    rationale: |-
      Let \(g\) be the number of flashes that struck the ground and \(c\) the number that stayed in the clouds. The total gives one equation, and the comparison gives another.
      \[g + c = 180\]
      \[c = 4g\]
      Substitute \(4g\) for \(c\) in the first equation, and then divide by 5.
      \[5g = 180\]
      \[g = 36\]

  - id: sys-044
    difficulty: easy
    topic: comparison-total-system
    context: true
    stem: |-
      Two city bus routes have a combined length of 47 kilometers. One route is 9 kilometers longer than the other. What is the length, in kilometers, of the longer route?
    answers: ['28']
    check: 'answer + (answer - 9) == 47'
    rationale: |-
      Let \(x\) be the length of the longer route and \(y\) the length of the shorter route, in kilometers. You know both their sum and their difference.
      \[x + y = 47\]
      \[x - y = 9\]
      Adding the equations eliminates \(y\) and leaves the length you want.
      \[2x = 56\]
      \[x = 28\]
      The shorter route is then 19 kilometers long, which is 9 kilometers less.

  - id: sys-045
    difficulty: medium
    topic: comparison-total-system
    context: true
    stem: |-
      A survey of a cave’s two chambers counted 130 stalactites in all. The number in the upper chamber was 10 less than 3 times the number in the lower chamber. How many stalactites were counted in the upper chamber?
    choices:
      - text: '35'
        mistake: |-
          This is the count for the lower chamber. It comes first in the solution, but you still need to triple it and subtract 10.
      - text: '60'
        mistake: |-
          This is \(95 - 35\), the difference between the two chambers. The question asks for the full count in the upper chamber.
      - text: '95'
        correct: true
      - text: '100'
        mistake: |-
          This uses \(y = 3x + 10\), which gives counts of 30 and 100. “10 less than” means that 10 is subtracted from the tripled number.
    check: 'answer == 3*(130 - answer) - 10'
    rationale: |-
      Let \(x\) be the count in the lower chamber and \(y\) the count in the upper chamber. “10 less than 3 times” means triple first and then subtract.
      \[x + y = 130\]
      \[y = 3x - 10\]
      Substitute the second equation into the first.
      \[4x - 10 = 130\]
      \[x = 35\]
      That is the lower chamber, so take one more step to find the upper chamber.
      \[y = 3(35) - 10 = 95\]

  - id: sys-046
    difficulty: medium
    topic: resource-table-system
    context: true
    figure:
      kind: table
      title: Time needed per sensor
      columns: [Model, Assembly (minutes), Testing (minutes)]
      rows: [[Indoor, 20, 10], [Outdoor, 30, 25]]
    stem: |-
      A workshop makes two models of air quality sensors. The table shows the time needed to assemble and to test one sensor of each model. The sensors made last week took a total of 1,080 minutes to assemble and 700 minutes to test. How many sensors did the workshop make last week?
    choices:
      - text: '14'
        mistake: |-
          This is \(30 - 16\), the number by which indoor sensors outnumber outdoor sensors. The total calls for adding the two counts.
      - text: '16'
        mistake: |-
          This counts only the outdoor sensors. After elimination gives you this number, substitute it to find the indoor sensors and include those too.
      - text: '30'
        mistake: |-
          This counts only the indoor sensors. The question asks about all the sensors made, which includes the 16 outdoor ones.
      - text: '46'
        correct: true
    check: 's = lusolve([[20, 30], [10, 25]], [1080, 700]); answer == s[1, 1] + s[2, 1]'
    rationale: |-
      Let \(x\) be the number of indoor sensors and \(y\) the number of outdoor sensors. Each column of times gives one equation.
      \[20x + 30y = 1{,}080\]
      \[10x + 25y = 700\]
      Double the second equation and subtract the first to eliminate \(x\).
      \[20y = 320\]
      So \(y = 16\). Then \(10x = 700 - 400\), so \(x = 30\). The workshop made \(30 + 16 = 46\) sensors.
      Calculator: graph both equations, typing 1080 without a comma, and add the coordinates of the intersection.

  - id: sys-047
    difficulty: hard
    topic: resource-table-system
    context: true
    figure:
      kind: table
      title: Supplies used per balloon
      columns: [Size, Helium (cubic meters), Cord (meters)]
      rows: [[Small, 2, 20], [Large, 5, 30]]
    stem: |-
      A research station prepares weather balloons in two sizes, using the supplies shown in the table. For the balloons prepared last season, the station used a total of 1,560 meters of cord and a mean of 3.2 cubic meters of helium per balloon. How many cubic meters of helium did the station use for these balloons?
    choices:
      - text: '65'
        mistake: |-
          This is the number of balloons, \(39 + 26\). Multiply it by the mean of 3.2 cubic meters to get the volume of helium.
      - text: '130'
        mistake: |-
          This is the helium in the 26 large balloons alone. The 39 small balloons used another 78 cubic meters that must be included.
      - text: '208'
        correct: true
      - text: '228'
        mistake: |-
          This reverses the ratio and gets 24 small and 36 large balloons. That uses the right length of cord, but the mean would be 3.8 cubic meters.
    check: 's = lusolve([[20, 30], [2 - 3.2, 5 - 3.2]], [1560, 0]); answer == 2*s[1, 1] + 5*s[2, 1]'
    rationale: |-
      Let \(x\) be the number of small balloons and \(y\) the number of large ones. The total volume of helium equals the mean times the number of balloons.
      \[2x + 5y = 3.2(x + y)\]
      This simplifies to \(1.8y = 1.2x\), so \(x = 1.5y\). Substitute that into the equation for the cord, \(20x + 30y = 1{,}560\).
      \[30y + 30y = 1{,}560\]
      So \(y = 26\) and \(x = 39\). Now total the helium for both sizes.
      \[2(39) + 5(26) = 208\]
      Calculator: graph \(2x + 5y = 3.2(x + y)\) and \(20x + 30y = 1560\) to get both counts from the intersection, \((39, 26)\).

  - id: sys-048
    difficulty: hard
    topic: resource-table-system
    context: true
    figure:
      kind: table
      title: Hours needed per survey
      columns: [Type of survey, Fieldwork, Drafting]
      rows: [[Boundary, 6, '\(k\)'], [Elevation, 10, '\(k + 6\)']]
    stem: |-
      The table shows the hours of work a land surveying firm needs for each of its two types of surveys, where \(k\) is a constant. In May, the firm completed at least one survey of each type, and these surveys required a total of 240 hours of fieldwork and \(d\) hours of drafting. More than one combination of boundary and elevation surveys would give these same two totals. What is the greatest possible number of hours of drafting that the elevation surveys completed in May required?
    answers: ['315']
    check: 'k = 6*6/(10 - 6); computeDraftingHours(y) = (240 - 10*y >= 6 and mod(240 - 10*y, 6) == 0) ? (k + 6)*y : 0; answer == max(map(1:24, computeDraftingHours))'
    rationale: |-
      With \(x\) boundary surveys and \(y\) elevation surveys, each column gives an equation.
      \[6x + 10y = 240\]
      \[kx + (k + 6)y = d\]
      A linear system with more than one solution is one line written twice, so the coefficients are proportional.
      \[\frac{k}{6} = \frac{k + 6}{10}\]
      So \(k = 9\), and each elevation survey takes 15 hours of drafting. Now make \(y\) as large as possible in the fieldwork equation.
      \[y = 24 - \frac{3}{5}x\]
      Both counts are positive integers, so \(x\) must be a multiple of 5. The least is \(x = 5\), which gives \(y = 21\).
      \[15(21) = 315\]

  - id: sys-049
    difficulty: easy
    topic: graph-to-system
    figure:
      kind: plane
      description: Two lines cross at (2, 4). One rises through (0, -2) and (1, 1). The other falls through (0, 6) and (6, 0).
      x: {min: -3, max: 8, step: 1}
      y: {min: -4, max: 8, step: 1}
      curves: [{y: '3*x - 2'}, {y: '-x + 6'}]
    stem: |-
      Which system of equations is represented by the lines shown?
    choices:
      - text: |-
          \(y = 3x - 2\)
          \(y = -x + 6\)
        correct: true
      - text: |-
          \(y = 3x + 2\)
          \(y = -x - 6\)
        mistake: |-
          The slopes are right, but both intercepts have the wrong sign. The rising line crosses the \(y\)-axis below the origin, and the falling line crosses above it.
      - text: |-
          \(y = -3x - 2\)
          \(y = x + 6\)
        mistake: |-
          The intercepts are right, but both slopes have the wrong sign. The line through \((0, -2)\) rises from left to right, so its slope is positive.
      - text: |-
          \(y = -2x + 3\)
          \(y = 6x - 1\)
        mistake: |-
          This swaps the slope and the intercept in each equation. In \(y = mx + b\), the slope multiplies \(x\) and the intercept stands alone.
    check: 'satisfies({x: 2, y: 4})'
    rationale: |-
      Write each line in the form \(y = mx + b\), where \(m\) is the slope and \(b\) is the height at the \(y\)-axis. One line crosses that axis at \(-2\) and rises 3 units for each unit to the right.
      \[y = 3x - 2\]
      The other crosses at 6 and falls 1 unit for each unit to the right.
      \[y = -x + 6\]
      The intersection, \((2, 4)\), satisfies both equations.

  - id: sys-050
    difficulty: medium
    topic: graph-to-system
    figure:
      kind: plane
      description: Two lines cross at (-3, 2). One rises through (-6, 0) and (0, 4). The other falls through (-2, 0) and (0, -4).
      x: {min: -8, max: 3, step: 1}
      y: {min: -6, max: 6, step: 1}
      curves: [{y: '2*x/3 + 4'}, {y: '-2*x - 4'}]
    stem: |-
      A student correctly graphed a system of two linear equations in the \(xy\)-plane, as shown. Which of the following could be the system that the student graphed?
    choices:
      - text: |-
          \(3x - 2y = -12\)
          \(x + 2y = -4\)
        mistake: |-
          This switches the sizes of the \(x\)- and \(y\)-coefficients. The first line would cross the axes at \((-4, 0)\) and \((0, 6)\), not at \((-6, 0)\) and \((0, 4)\).
      - text: |-
          \(2x + 3y = 12\)
          \(2x - y = 4\)
        mistake: |-
          These lines have the right \(y\)-intercepts, but their slopes have the wrong signs. They would cross the \(x\)-axis at 6 and 2, to the right of the origin.
      - text: |-
          \(2x - 3y = 12\)
          \(2x + y = 4\)
        mistake: |-
          These lines have the right slopes, but both constants have the wrong sign. They would meet at \((3, -2)\) rather than at \((-3, 2)\).
      - text: |-
          \(2x - 3y = -12\)
          \(2x + y = -4\)
        correct: true
    check: 'satisfies({x: -3, y: 2})'
    rationale: |-
      The rising line passes through \((-6, 0)\) and \((0, 4)\), and the falling line passes through \((-2, 0)\) and \((0, -4)\). Use these points to write each line in slope-intercept form.
      \[y = \frac{2}{3}x + 4\]
      \[y = -2x - 4\]
      To match the form of the choices, multiply the first equation by 3, and collect the variables on one side in both.
      \[2x - 3y = -12\]
      \[2x + y = -4\]
      A faster route is to test the intersection, \((-3, 2)\), which must satisfy both equations.
