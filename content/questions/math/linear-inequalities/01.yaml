subskill: Linear inequalities
questions:
  - id: inq-001
    difficulty: easy
    topic: write-limit-inequality
    context: true
    stem: |-
      An escalator at a train station is allowed to run for at most 900 hours between inspections. It has run for 340 hours since its last inspection, and it runs for 20 hours each day. Which inequality represents the possible numbers of additional days, \(d\), that the escalator can run before its next inspection?
    choices:
      - text: '\(20d - 340 \le 900\)'
        mistake: |-
          This subtracts the 340 hours already run. Those hours count toward the limit, so they must be added to the hours still to come.
      - text: '\(20d + 340 \le 900\)'
        correct: true
      - text: '\(20d + 340 \ge 900\)'
        mistake: |-
          The total is right, but this symbol means “at least 900.” The escalator’s running time has to stay at or below 900 hours.
      - text: '\(340d + 20 \le 900\)'
        mistake: |-
          This treats 340 as the daily amount. The 340 hours are counted only once; it is the 20 hours that repeat each day.
    check: 'day_limit = (900 - 340)/20; satisfies({d: day_limit}) and satisfies({d: 0}) and not satisfies({d: day_limit + 1})'
    rationale: |-
      Build the total running time first. In \(d\) more days, the escalator runs \(20d\) hours, on top of the 340 hours it has already run.
      “At most 900” means the total may equal 900 or be anything smaller, so use the less-than-or-equal-to symbol:
      \[20d + 340 \le 900\]
      The amount that repeats is always the one multiplied by the variable.

  - id: inq-002
    difficulty: easy
    topic: write-limit-inequality
    context: true
    stem: |-
      A tunnel boring machine advances 14 meters per day through clay and 6 meters per day through rock. A crew’s goal is to advance at least 250 meters by boring through clay for \(c\) days and through rock for \(r\) days. Which inequality represents this goal?
    choices:
      - text: '\(6c + 14r \le 250\)'
        mistake: |-
          This pairs each rate with the wrong material and also treats 250 meters as a maximum, though the crew wants 250 meters or more.
      - text: '\(6c + 14r \ge 250\)'
        mistake: |-
          The symbol is right, but the rates are switched. The machine advances 14 meters on each day in clay, so 14 multiplies \(c\).
      - text: '\(14c + 6r \le 250\)'
        mistake: |-
          The word “least” can suggest “less than,” but “at least 250” makes 250 the smallest acceptable distance rather than the largest.
      - text: '\(14c + 6r \ge 250\)'
        correct: true
    check: 'satisfies({c: 250/14, r: 0}) and satisfies({c: 0, r: 250/6 + 1}) and not satisfies({c: 0, r: 250/6 - 1})'
    rationale: |-
      Distance is rate times time. The machine advances \(14c\) meters through clay and \(6r\) meters through rock, and the total distance is the sum of the two.
      The crew meets its goal with exactly 250 meters or with anything more, so the sum must be greater than or equal to 250:
      \[14c + 6r \ge 250\]

  - id: inq-003
    difficulty: medium
    topic: write-limit-inequality
    context: true
    stem: |-
      At the start of a flight, Imani’s laptop battery holds 64 watt-hours of energy. The laptop uses 20 watt-hours for each hour she edits video and 7 watt-hours for each hour she reads. She will edit video for \(v\) hours and read for \(r\) hours, and she wants at least 15 watt-hours to remain afterward. Which inequality represents this situation?
    choices:
      - text: '\(20v + 7r \le 49\)'
        correct: true
      - text: '\(20v + 7r \ge 49\)'
        mistake: |-
          “At least” describes the energy that remains, not the energy used. The more Imani uses, the less remains, so 49 is a maximum.
      - text: '\(20v + 7r \le 79\)'
        mistake: |-
          This adds the 15 watt-hours she wants to keep to the 64 she starts with, allowing her to use more energy than the battery holds.
      - text: '\(20v + 7r \ge 15\)'
        mistake: |-
          This says that Imani uses at least 15 watt-hours. The 15 applies to what is left after her use is subtracted from 64.
    check: 'satisfies({v: 0, r: (64 - 15)/7}) and satisfies({v: 0, r: 0}) and not satisfies({v: (64 - 14)/20, r: 0})'
    rationale: |-
      The condition is about the energy left over, so start there. Imani uses \(20v + 7r\) watt-hours, and what remains of the 64 must be 15 or more:
      \[64 - (20v + 7r) \ge 15\]
      Add the energy used to both sides, and subtract 15 from both sides:
      \[49 \ge 20v + 7r\]
      Read from right to left, this says she can use at most 49 watt-hours.

  - id: inq-004
    difficulty: medium
    topic: maximum-with-two-constraints
    context: true
    stem: |-
      A botanical garden will buy at least 90 seedlings for a bed of alpine wildflowers. Each seedling will be either a gentian, which costs $7.50, or an aster, which costs $4.00. If the garden can spend no more than $520 on the seedlings, what is the greatest number of gentians it can buy?
    answers: ['45']
    check: 'answer == floor((520 - 4*90)/(7.5 - 4))'
    rationale: |-
      Any seedling beyond the required 90 uses money that could go toward gentians, so start with exactly 90: \(g\) gentians and \(90 - g\) asters. Their cost must fit the budget:
      \[7.5g + 4(90 - g) \le 520\]
      \[3.5g \le 160\]
      So \(g\) is at most about 45.7. Round down, since 46 gentians and 44 asters would cost $521. The greatest number is 45.
      Calculator: graph \(x + y = 90\) and \(7.5x + 4y = 520\), then round the intersection’s \(x\)-coordinate down.

  - id: inq-005
    difficulty: hard
    topic: maximum-with-two-constraints
    context: true
    stem: |-
      A museum will spend at most $5,200 to buy at least 100 audio guides. Keypad guides cost $40 each, and touch-screen guides cost \(p\) dollars each, where \(p > 40\). Under these conditions, the greatest number of touch-screen guides the museum can buy is 15. Which inequality represents all possible values of \(p\)?
    choices:
      - text: '\(40 < p \le 120\)'
        mistake: |-
          These prices make 15 touch-screen guides affordable, but 15 must also be the greatest number. At $100 each, the museum could buy 20.
      - text: '\(75 < p \le 80\)'
        mistake: |-
          This is the range for \(p - 40\), the extra cost of a touch-screen guide over a keypad guide. The $40 must be added back.
      - text: '\(115 < p \le 120\)'
        correct: true
      - text: '\(115 \le p < 120\)'
        mistake: |-
          The wrong endpoint is included. Spending exactly $5,200 is allowed, so a price of $115 permits 16 touch-screen guides, and $120 still permits 15.
    check: 'upper = (5200 - 85*40)/15; lower = (5200 - 84*40)/16; satisfies({p: upper}) and not satisfies({p: lower}) and satisfies({p: lower + 0.01}) and not satisfies({p: upper + 0.01})'
    rationale: |-
      “The greatest number is 15” tells you two things: 15 touch-screen guides are affordable, and 16 are not. In each case, the cheapest order has exactly 100 guides.
      With 15 touch-screen guides, the museum needs 85 keypad guides, and the cost fits the budget:
      \[15p + 85(40) \le 5{,}200\]
      \[p \le 120\]
      With 16, it needs 84 keypad guides, and the cost exceeds the budget:
      \[16p + 84(40) > 5{,}200\]
      \[p > 115\]
      Both conditions hold when \(115 < p \le 120\).

  - id: inq-006
    difficulty: hard
    topic: maximum-with-two-constraints
    context: true
    stem: |-
      A soap maker has 1,900 square inches of space on her curing racks. Each large bar of soap needs 14 square inches, and each small bar needs 6 square inches. She will make at least 200 bars and cure all of them on the racks at the same time. Large bars can be made in any whole number, but small bars can be made only in full batches of 24. What is the greatest number of large bars she can make?
    answers: ['84']
    check: 'small_count = 24*ceil((14*200 - 1900)/(14 - 6)/24); large_count = floor((1900 - 6*small_count)/14); answer == large_count and large_count + small_count >= 200'
    rationale: |-
      Fewer small bars leave more room for large ones, so find how few small bars, \(s\), she can make. She needs at least \(200 - s\) large bars, and they must fit:
      \[14(200 - s) + 6s \le 1{,}900\]
      \[s \ge 112.5\]
      Small bars come in batches of 24, so the least possible number is 120. Now fill the remaining space with \(n\) large bars:
      \[14n + 6(120) \le 1{,}900\]
      So \(n\) is at most about 84.3, and she can make 84 large bars. That gives 204 bars in all, which is allowed: the total need not be exactly 200.

  - id: inq-007
    difficulty: easy
    topic: test-inequality-point
    stem: |-
      \[y > 3x - 4\]
      Which point \((x, y)\) is a solution to the given inequality in the \(xy\)-plane?
    choices:
      - text: '\((-1, -9)\)'
        mistake: |-
          Substituting gives \(-9 > -7\), which is false. Although 9 is greater than 7, \(-9\) lies to the left of \(-7\) on a number line.
      - text: '\((0, -4)\)'
        mistake: |-
          This point makes both sides equal \(-4\), so it lies on the boundary line. A strict inequality doesn’t include points on its boundary.
      - text: '\((2, 5)\)'
        correct: true
      - text: '\((5, 2)\)'
        mistake: |-
          This works only if the coordinates are switched. With \(x = 5\) and \(y = 2\), the inequality becomes \(2 > 11\), which is false.
    check: 'answer[2] > 3*answer[1] - 4'
    rationale: |-
      A point is a solution when its coordinates make the inequality true. Put the first coordinate in place of \(x\) and the second in place of \(y\). For \((2, 5)\):
      \[5 > 3(2) - 4\]
      \[5 > 2\]
      That statement is true, so the point is a solution.
      Calculator: graph the inequality and see which point falls inside the shading.

  - id: inq-008
    difficulty: easy
    topic: test-inequality-point
    stem: |-
      \[x + y < 7\]
      \[y > 2\]
      Which ordered pair \((x, y)\) satisfies both of the given inequalities?
    choices:
      - text: '\((1, 4)\)'
        correct: true
      - text: '\((2, 6)\)'
        mistake: |-
          This pair passes the second test, since 6 is greater than 2, but its coordinates add to 8, which is not less than 7.
      - text: '\((3, 4)\)'
        mistake: |-
          The coordinates add to exactly 7. The first inequality calls for a sum less than 7, and 7 is not less than itself.
      - text: '\((4, 1)\)'
        mistake: |-
          The sum, 5, is small enough, but the second inequality is about \(y\), not \(x\). Here \(y\) is 1, which is not greater than 2.
    check: 'answer[1] + answer[2] < 7 and answer[2] > 2'
    rationale: |-
      A solution to a system has to pass every test, so rule out a pair as soon as one inequality fails. You need a second coordinate greater than 2 and a sum less than 7. For \((1, 4)\):
      \[1 + 4 < 7\]
      \[4 > 2\]
      Both statements are true, so this pair satisfies the system.

  - id: inq-009
    difficulty: medium
    topic: test-inequality-point
    stem: |-
      \[y \ge -2x + 1\]
      \[x + 2y < 17\]
      In the \(xy\)-plane, the point \((-3, k)\) is a solution to the given system of inequalities. Which of the following could be the value of \(k\)?
    choices:
      - text: '\(-5\)'
        mistake: |-
          This comes from evaluating \(-2(-3)\) as \(-6\), which gives \(k \ge -5\). The product of two negative numbers is positive, so \(k \ge 7\).
      - text: '\(6\)'
        mistake: |-
          This value satisfies the second inequality only. The first requires \(k\) to be at least \(6 + 1\), so 6 falls just short.
      - text: '\(8\)'
        correct: true
      - text: '\(10\)'
        mistake: |-
          This makes the left side of the second inequality exactly 17. That side must be less than 17, so the boundary value is excluded.
    check: 'answer >= -2*(-3) + 1 and -3 + 2*answer < 17'
    rationale: |-
      Substitute \(-3\) for \(x\) and \(k\) for \(y\) in each inequality. The first one sets a lower limit:
      \[k \ge -2(-3) + 1\]
      \[k \ge 7\]
      The second one sets an upper limit:
      \[-3 + 2k < 17\]
      \[k < 10\]
      The value must be at least 7 but less than 10, and 8 is the only choice in that range.
      Calculator: graph both inequalities and \(x = -3\), and see which heights on that line lie where the shadings overlap.

  - id: inq-010
    difficulty: hard
    topic: inequality-region-extreme
    stem: |-
      \[4x - y > 3\]
      \[5x + y < 39\]
      The ordered pair \((a, b)\) is a solution to the given system of inequalities, where \(a\) and \(b\) are both integers. What is the greatest possible value of \(b\)?
    answers: ['13']
    check: 'get_greatest_y(x) = min(4*x - 3, 39 - 5*x) - 1; answer == max(map(-20:20, get_greatest_y))'
    rationale: |-
      Solve each inequality for \(y\):
      \[y < 4x - 3\]
      \[y < 39 - 5x\]
      The solutions lie below a rising line and a falling line, so the region peaks where the lines cross, at \(x = \frac{14}{3}\) and \(y \approx 15.7\). Rounding down to 15 fails, because \(a\) must be an integer too. Test the integers on either side of the peak.
      If \(a = 4\), then \(b < 13\) and \(b < 19\), so \(b\) is at most 12.
      If \(a = 5\), then \(b < 17\) and \(b < 14\), so \(b\) is at most 13.
      The region only gets lower farther from the peak, so the greatest value is 13.
      Calculator: graph both inequalities and zoom in on the peak of the overlap. Look for the highest point with integer coordinates that is not on a dashed line.

  - id: inq-011
    difficulty: hard
    topic: inequality-region-extreme
    stem: |-
      \[3y \ge 2x - k\]
      \[y \le 3k - 4x\]
      In the given system of inequalities, \(k\) is a positive constant. Which expression represents the greatest possible \(x\)-coordinate of a solution to the system in the \(xy\)-plane?
    choices:
      - text: '\(\frac{k}{7}\)'
        mistake: |-
          This is the \(y\)-coordinate of the point where the boundary lines cross. That is the right point, but the question asks for its \(x\)-coordinate.
      - text: '\(\frac{k}{2}\)'
        mistake: |-
          This is the greatest \(x\) that works when \(y = 0\). Solutions don’t have to lie on the \(x\)-axis, and the region extends farther right above it.
      - text: '\(\frac{5k}{7}\)'
        correct: true
      - text: '\(\frac{3k}{4}\)'
        mistake: |-
          This is the \(x\)-intercept of the second boundary line. That point fails the first inequality, since 0 is not greater than or equal to \(\frac{k}{2}\).
    check: '(2*answer - k)/3 == 3*k - 4*answer'
    rationale: |-
      The first inequality puts a floor under \(y\), and the second puts a ceiling over it. Multiply the second by 3 so that both describe \(3y\):
      \[2x - k \le 3y \le 9k - 12x\]
      A value of \(x\) belongs to a solution only if there is room for \(3y\) between those limits:
      \[2x - k \le 9k - 12x\]
      \[14x \le 10k\]
      \[x \le \frac{5k}{7}\]
      Both inequalities include their boundaries, so this greatest value is reached, at the corner where the lines cross.
      Calculator: enter both inequalities and \(k = 7\). The rightmost point of the overlap is \((5, 1)\), and only \(\frac{5k}{7}\) equals 5.

  - id: inq-012
    difficulty: hard
    topic: inequality-region-extreme
    stem: |-
      \[ax - 3y \ge 6\]
      \[ax + 5y \le 46\]
      In the given system, \(a\) is a positive constant. Of all the points in the \(xy\)-plane that are solutions to the system, the point \((r, s)\) has the greatest \(y\)-coordinate. If \(r + s = 13\), what is the value of \(a\)?
    answers: ['21/8']
    check: 'corner = lusolve([[answer, -3], [answer, 5]], [6, 46]); answer > 0 and sum(corner) == 13'
    rationale: |-
      Both inequalities contain the term \(ax\), so isolate it in each and join the results:
      \[6 + 3y \le ax \le 46 - 5y\]
      This is possible only when the left expression is no greater than the right one:
      \[6 + 3y \le 46 - 5y\]
      \[y \le 5\]
      So \(s = 5\), whatever \(a\) is, and \(r = 13 - 5 = 8\). At that highest point, both limits on \(ax\) equal 21, which leaves just one possibility:
      \[8a = 21\]
      Therefore \(a = \frac{21}{8}\), or 2.625.

  - id: inq-013
    difficulty: easy
    topic: shaded-half-plane
    figure:
      kind: plane
      description: A solid line passes through (0, -3) and (2, 1). The region above the line is shaded.
      x: {min: -5, max: 5, step: 1}
      y: {min: -5, max: 5, step: 1}
      curves: [{y: '2*x - 3', shade: above}]
    stem: |-
      The shaded region shown represents the solutions to which inequality?
    choices:
      - text: '\(y \ge 2x - 3\)'
        correct: true
      - text: '\(y \le 2x - 3\)'
        mistake: |-
          This has the right boundary line but describes the region below it. The shaded points have \(y\)-values greater than those on the line.
      - text: '\(y \ge 2x + 3\)'
        mistake: |-
          This boundary would cross the \(y\)-axis 3 units above the origin. The line shown crosses 3 units below it, so the constant is negative.
      - text: '\(y \ge -2x - 3\)'
        mistake: |-
          A slope of \(-2\) would make the boundary fall from left to right. The line shown rises, so its slope must be positive.
    check: 'satisfies({x: 0, y: -3}) and satisfies({x: 2, y: 1}) and satisfies({x: -3, y: 0}) and not satisfies({x: 3, y: 0})'
    rationale: |-
      Find the boundary first. It crosses the \(y\)-axis at \(-3\) and rises 2 units for each unit to the right, so its equation is
      \[y = 2x - 3\]
      The line is solid and the shading lies above it, so the solutions have \(y\)-values greater than or equal to those on the line:
      \[y \ge 2x - 3\]

  - id: inq-014
    difficulty: medium
    topic: shaded-half-plane
    figure:
      kind: plane
      description: A dashed line passes through (-4, 0) and (0, 3). The region above the line is shaded.
      x: {min: -7, max: 5, step: 1}
      y: {min: -4, max: 8, step: 1}
      curves: [{y: '3/4*x + 3', dashed: true, shade: above}]
    stem: |-
      The graph shows all solutions to a linear inequality in the \(xy\)-plane. Which of the following could be this inequality?
    choices:
      - text: '\(4x - 3y > -12\)'
        mistake: |-
          This switches the intercepts, giving a boundary through \((-3, 0)\) and \((0, 4)\). It is also true at the origin, which is not shaded.
      - text: '\(4x - 3y < -12\)'
        mistake: |-
          The direction is right, but the coefficients are switched. This boundary has slope \(\frac{4}{3}\), while the line shown rises 3 units over a run of 4.
      - text: '\(3x - 4y > -12\)'
        mistake: |-
          “Above” means “greater than” only when the \(y\)-term on the left has a positive coefficient. Isolating \(y\) here means dividing by \(-4\), which gives the region below the line.
      - text: '\(3x - 4y < -12\)'
        correct: true
    check: 'satisfies({x: -4, y: 0.1}) and satisfies({x: 0, y: 3.1}) and not satisfies({x: -4, y: 0}) and not satisfies({x: 0, y: 3})'
    rationale: |-
      The dashed boundary passes through \((-4, 0)\) and \((0, 3)\), and the shading is above it:
      \[y > \frac{3}{4}x + 3\]
      Multiply by 4 to clear the fraction, and collect the variables on the left:
      \[-3x + 4y > 12\]
      The choices have a positive \(x\)-coefficient, so multiply by \(-1\), which reverses the symbol:
      \[3x - 4y < -12\]
      As a check, the unshaded origin makes this inequality false.
      Calculator: graph the choices one at a time, and compare the intercepts and the shaded side with the figure.

  - id: inq-015
    difficulty: medium
    topic: shaded-half-plane
    figure:
      kind: plane
      description: The x-axis has a grid line every 2 units and the y-axis every 10 units. A solid line passes through (0, 40) and (4, 10). The region below the line is shaded.
      x: {min: -4, max: 12, step: 2}
      y: {min: -30, max: 60, step: 10}
      curves: [{y: '-15/2*x + 40', shade: below}]
      points: [{at: [0, 40]}, {at: [4, 10]}]
    stem: |-
      Which inequality is satisfied by all the points in the shaded region shown, including its boundary line, and by no other points?
    choices:
      - text: '\(y \ge -\frac{15}{2}x + 40\)'
        mistake: |-
          A negative slope doesn’t reverse the symbol. This inequality describes the points above the line and leaves out the origin, which is shaded.
      - text: '\(y \le -\frac{15}{2}x + 40\)'
        correct: true
      - text: '\(y \le -\frac{3}{2}x + 40\)'
        mistake: |-
          This slope comes from counting grid squares: down 3 and right 2. Each square is 10 units tall and 2 units wide, so use the axis values.
      - text: '\(y \le -\frac{2}{15}x + 40\)'
        mistake: |-
          This divides the change in \(x\), 4, by the change in \(y\), \(-30\). Slope is the vertical change divided by the horizontal change.
    check: 'satisfies({x: 0, y: 40}) and satisfies({x: 4, y: 10}) and satisfies({x: 0, y: 0}) and not satisfies({x: 4, y: 11})'
    rationale: |-
      The two axes use different scales, so read coordinates instead of counting squares. The boundary passes through \((0, 40)\) and \((4, 10)\), which gives its slope:
      \[\frac{10 - 40}{4 - 0} = -\frac{15}{2}\]
      Its \(y\)-intercept is 40. The region includes the line and everything below it, so
      \[y \le -\frac{15}{2}x + 40\]

  - id: inq-016
    difficulty: hard
    topic: inequality-unknown-coefficient
    stem: |-
      \[kx - 2y > k + 6\]
      In the given inequality, \(k\) is a constant. Exactly one of the points \((-3, 1)\) and \((4, -12)\) is a solution to the inequality. Which of the following describes all possible values of \(k\)?
    choices:
      - text: '\(-6 < k < -2\)'
        mistake: |-
          These are the values for which both points are solutions. The question requires one point to work and the other to fail.
      - text: '\(-6 < k \le -2\)'
        mistake: |-
          This results from not reversing the symbol when dividing \(-4k > 8\) by \(-4\). For a value such as \(k = -4\), both points are actually solutions.
      - text: '\(k < -6\) or \(k > -2\)'
        value: 'k < -6 or k > -2'
        mistake: |-
          This leaves out the endpoints. At \(k = -6\) or \(k = -2\), one point lies on the boundary and fails while the other works, so both values count.
      - text: '\(k \le -6\) or \(k \ge -2\)'
        value: 'k <= -6 or k >= -2'
        correct: true
    check: 'has_one_solution(t) = (-3*t - 2*1 > t + 6) xor (4*t - 2*(-12) > t + 6); satisfies({k: -7}) == has_one_solution(-7) and satisfies({k: -6}) == has_one_solution(-6) and satisfies({k: -4}) == has_one_solution(-4) and satisfies({k: -2}) == has_one_solution(-2) and satisfies({k: 0}) == has_one_solution(0)'
    rationale: |-
      Find when each point is a solution. Substitute \((-3, 1)\), and reverse the symbol when you divide by a negative number:
      \[-3k - 2 > k + 6\]
      \[k < -2\]
      Now substitute \((4, -12)\):
      \[4k + 24 > k + 6\]
      \[k > -6\]
      Strictly between \(-6\) and \(-2\), both points work. When \(k \le -6\), only the first point works, and when \(k \ge -2\), only the second does. Those two ranges together are the answer.

  - id: inq-017
    difficulty: hard
    topic: inequality-unknown-coefficient
    stem: |-
      \[a(x - 4) \ge 7x + b\]
      In the given inequality, \(a\) and \(b\) are integer constants. The inequality is equivalent to \(x \le -5\). What is the least possible value of \(b\)?
    answers: ['-19']
    check: 'get_constant(a) = a*(-5 - 4) - 7*(-5); has_negative_coefficient(a) = a - 7 < 0; answer == min(map(filter(-30:30, has_negative_coefficient), get_constant))'
    rationale: |-
      Collect the \(x\)-terms on the left:
      \[(a - 7)x \ge 4a + b\]
      To end with \(x \le -5\), the symbol must reverse when you divide, so \(a - 7\) is negative. Because \(a\) is an integer, it is at most 6.
      The two sides are equal at the boundary value, \(x = -5\):
      \[-5(a - 7) = 4a + b\]
      \[b = 35 - 9a\]
      This is least when \(a\) is greatest, so use \(a = 6\):
      \[b = 35 - 54 = -19\]

  - id: inq-018
    difficulty: hard
    topic: inequality-unknown-coefficient
    stem: |-
      In the \(xy\)-plane, every solution to \(y \ge \frac{2}{3}x + 5\) is also a solution to \(ax - 6y < c\), where \(a\) and \(c\) are constants. Which of the following must be true?
    choices:
      - text: '\(a = 4\) and \(c < -30\)'
        value: 'a == 4 and c < -30'
        mistake: |-
          This puts the second boundary above the first, so the second region fits inside the first instead of containing it. The solution \((0, 5)\) would be left out.
      - text: '\(a = 4\) and \(c > -30\)'
        value: 'a == 4 and c > -30'
        correct: true
      - text: '\(a = -4\) and \(c < -30\)'
        value: 'a == -4 and c < -30'
        mistake: |-
          This gives the second boundary a slope of \(-\frac{2}{3}\), so the lines cross. It also excludes \((0, 5)\), which solves the first inequality.
      - text: '\(a = -4\) and \(c > -30\)'
        value: 'a == -4 and c > -30'
        mistake: |-
          The condition on \(c\) is right, but the slope of the second boundary is \(\frac{a}{6}\), not \(-\frac{a}{6}\). With \(a = -4\), the boundaries would cross.
    check: 'satisfies({a: 6*2/3, c: -6*5 + 1}) and not satisfies({a: 6*2/3, c: -6*5 - 1})'
    rationale: |-
      Solve the second inequality for \(y\), reversing the symbol when you divide by \(-6\):
      \[y > \frac{a}{6}x - \frac{c}{6}\]
      Each region lies above a line. If the lines crossed, part of the first region would stick out below the second line, so the slopes must match:
      \[\frac{a}{6} = \frac{2}{3}\]
      That gives \(a = 4\). To contain the whole first region, boundary included, the second region must start lower:
      \[-\frac{c}{6} < 5\]
      Multiplying by \(-6\) reverses the symbol again, giving \(c > -30\).

  - id: inq-019
    difficulty: easy
    topic: greatest-affordable-count
    context: true
    stem: |-
      An insulated crate for shipping ice core samples has a mass of 18 kilograms when empty, and each sample has a mass of 7 kilograms. The total mass of the crate and the samples in it can be no more than 100 kilograms. What is the greatest number of whole samples that can be shipped in the crate?
    answers: ['11']
    check: '18 + 7*answer <= 100 and 18 + 7*(answer + 1) > 100'
    rationale: |-
      With \(n\) samples inside, the crate has a mass of \(18 + 7n\) kilograms. Keep that within the limit, and subtract the mass of the empty crate:
      \[18 + 7n \le 100\]
      \[7n \le 82\]
      Dividing by 7 gives about 11.7. Round down, because a twelfth sample would bring the total to 102 kilograms. The greatest number is 11.

  - id: inq-020
    difficulty: medium
    topic: greatest-affordable-count
    context: true
    stem: |-
      A town has $50,000 to resurface part of a road that is 3 lanes wide. A contractor charges a one-time equipment fee of $6,500 plus $1,900 per lane for each block. If all 3 lanes must be resurfaced on each block included, what is the greatest number of whole blocks the town can afford to have resurfaced?
    choices:
      - text: '7'
        correct: true
      - text: '8'
        mistake: |-
          This rounds 7.6 to the nearest whole number. Eight blocks would cost $52,100 with the equipment fee, which is more than the town has.
      - text: '9'
        mistake: |-
          This adds the equipment fee to the budget and divides $56,500 by $5,700. The fee uses up money, so it must be subtracted.
      - text: '22'
        mistake: |-
          This divides the remaining $43,500 by $1,900, which pays for only one lane on each block. All three lanes cost $5,700 per block.
    check: 'answer == floor((50000 - 6500)/(3*1900))'
    rationale: |-
      The price is given per lane, so one full block costs 3 times $1,900, or $5,700. For \(b\) blocks, the fee and the resurfacing together must fit the budget:
      \[6{,}500 + 5{,}700b \le 50{,}000\]
      \[5{,}700b \le 43{,}500\]
      So \(b\) is at most about 7.6. The town can’t pay for all of an eighth block, which makes 7 the greatest number.

  - id: inq-021
    difficulty: medium
    topic: greatest-affordable-count
    context: true
    stem: |-
      A silo with a capacity of 30,000 bushels currently holds 17,400 bushels of wheat. To allow for ventilation, a farmer will leave at least 10% of the silo’s capacity empty. Wheat is delivered in truckloads of 650 bushels each. What is the maximum number of complete truckloads the farmer can add to the silo?
    answers: ['14']
    check: 'get_empty_space(n) = 30000 - 17400 - 650*n; get_empty_space(answer) >= 0.1*30000 and get_empty_space(answer + 1) < 0.1*30000'
    rationale: |-
      Leaving at least 10% empty means filling at most 90% of the silo, which is 27,000 bushels. The wheat already there and \(t\) more truckloads must stay within that amount:
      \[17{,}400 + 650t \le 27{,}000\]
      \[650t \le 9{,}600\]
      Dividing gives about 14.8. A fifteenth truckload would bring the total to 27,150 bushels, so the maximum is 14.

  - id: inq-022
    difficulty: easy
    topic: inequality-table-choice
    stem: |-
      \[y < 2x + 5\]
      In which table is every pair of values of \(x\) and \(y\) a solution to the given inequality?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 5], [1, 7], [2, 9]]}
        mistake: |-
          These pairs solve the equation \(y = 2x + 5\). The inequality requires \(y\) to be less than \(2x + 5\), so equal values don’t count.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 6], [1, 8], [2, 10]]}
        mistake: |-
          Each \(y\)-value here is greater than \(2x + 5\). This table would fit the inequality only if the symbol pointed the other way.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 4], [1, 8], [2, 7]]}
        mistake: |-
          The first and last rows work, but every row has to. When \(x = 1\), \(y\) must be less than 7, and 8 is not.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [[0, 3], [1, 6], [2, 8]]}
        correct: true
    rationale: |-
      All four tables use the same \(x\)-values, so evaluate \(2x + 5\) just once for each. At \(x = 0\), 1, and 2, it equals 5, 7, and 9.
      Now look for the table whose \(y\)-values are all strictly less than those numbers:
      \[3 < 5,\quad 6 < 7,\quad 8 < 9\]
      The table with \(y\)-values 3, 6, and 8 works in every row.

  - id: inq-023
    difficulty: medium
    topic: inequality-table-choice
    stem: |-
      Each of the following tables lists three ordered pairs. Which table contains only solutions to the inequality \(3x - 2y \ge 8\)?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-2\)', '\(-6\)'], ['\(2\)', '\(0\)'], ['\(6\)', '\(7\)']]}
        mistake: |-
          These pairs fit \(y \ge \frac{3}{2}x - 4\), the result of dividing by \(-2\) without reversing the symbol. For \((2, 0)\), the left side is only 6.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-2\)', '\(-7\)'], ['\(2\)', '\(-3\)'], ['\(6\)', '\(4\)']]}
        correct: true
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-2\)', '\(-2\)'], ['\(2\)', '\(-4\)'], ['\(6\)', '\(3\)']]}
        mistake: |-
          The first row seems to work if \(3(-2)\) is taken as 6. Its left side is really \(-6 + 4\), or \(-2\), which is less than 8.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-2\)', '\(8\)'], ['\(2\)', '\(2\)'], ['\(6\)', '\(-4\)']]}
        mistake: |-
          These pairs satisfy \(3x + 2y \ge 8\), with addition in place of subtraction. In the given inequality, \((2, 2)\) makes the left side only 2.
    rationale: |-
      Isolating \(y\) saves you from testing twelve pairs separately. Subtract \(3x\), then divide by \(-2\) and reverse the symbol:
      \[y \le \frac{3}{2}x - 4\]
      At \(x = -2\), 2, and 6, the greatest allowed values of \(y\) are \(-7\), \(-1\), and 5. The table with \(y\)-values \(-7\), \(-3\), and 4 stays within all three limits. Its first pair lies on the boundary, which this inequality includes.

  - id: inq-024
    difficulty: medium
    topic: inequality-table-choice
    stem: |-
      \[y > x - 2\]
      \[y \le -2x + 7\]
      Which table shows three points that all lie in the solution region of the given system in the \(xy\)-plane?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-1\)', '\(8\)'], ['\(1\)', '\(0\)'], ['\(2\)', '\(3\)']]}
        correct: true
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-1\)', '\(4\)'], ['\(1\)', '\(-1\)'], ['\(2\)', '\(2\)']]}
        mistake: |-
          The point \((1, -1)\) lies exactly on the line \(y = x - 2\). The first inequality is strict, so points on that line are not solutions.
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-1\)', '\(0\)'], ['\(1\)', '\(2\)'], ['\(2\)', '\(5\)']]}
        mistake: |-
          All three points satisfy the first inequality, but \((2, 5)\) fails the second, which allows \(y\) to be at most 3 when \(x = 2\).
      - figure: {kind: table, columns: ['\(x\)', '\(y\)'], rows: [['\(-1\)', '\(-4\)'], ['\(1\)', '\(-2\)'], ['\(2\)', '\(-1\)']]}
        mistake: |-
          These points satisfy only the second inequality. Each \(y\)-value is 1 less than \(x - 2\), though the first inequality requires it to be greater.
    rationale: |-
      Together, the inequalities trap \(y\) between a lower limit that it can’t equal and an upper limit that it can. Work out both limits for each \(x\)-value in the tables:
      \[x = -1:\quad -3 < y \le 9\]
      \[x = 1:\quad -1 < y \le 5\]
      \[x = 2:\quad 0 < y \le 3\]
      The \(y\)-values 8, 0, and 3 fall in these three ranges, in that order, so that table lists only solutions.
      Calculator: graph both inequalities and see which table’s points all lie in the overlap. A point on the dashed line doesn’t count.

  - id: inq-025
    difficulty: medium
    topic: plan-threshold-discount
    context: true
    figure:
      kind: table
      columns: [Plan, One-time fee, Monthly rent]
      rows: [[Standard, '$30', '$95'], [Member, '$220', '20% off standard rent']]
    stem: |-
      The table shows two plans for renting the same storage unit. What is the least whole number of months for which the total cost of the member plan is less than the total cost of the standard plan?
    choices:
      - text: '3'
        mistake: |-
          This uses $19 as the member’s rent. That is the size of the 20% discount; a member still pays the other $76 each month.
      - text: '10'
        mistake: |-
          After 10 months, both plans have cost exactly $980. The member plan must cost less, not the same, and that takes one more month.
      - text: '11'
        correct: true
      - text: '12'
        mistake: |-
          This divides the full $220 fee by the $19 monthly savings. The standard plan has a $30 fee too, so only $190 must be made up.
    check: 'get_savings(m) = 30 + 95*m - (220 + 0.8*95*m); get_savings(answer) > 0.001 and get_savings(answer - 1) < 0.001'
    rationale: |-
      With 20% off, a member pays 80% of $95, or $76, each month. Compare the total costs for \(m\) months, including both fees:
      \[220 + 76m < 30 + 95m\]
      \[190 < 19m\]
      \[m > 10\]
      The plans tie at 10 months, so the member plan first costs less at 11 months.
      Calculator: graph \(y = 220 + 76x\) and \(y = 30 + 95x\), and take the first whole number past their intersection.
