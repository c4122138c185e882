subskill: Linear inequalities
questions:
  - id: inq-026
    difficulty: hard
    topic: plan-threshold-discount
    context: true
    figure:
      kind: table
      columns: [Hotel, Regular price per room, Discount]
      rows: [[Harbor, '$160', '25% off each room after the first 10'], [Summit, '$150', '40% off each room after the first 25']]
    stem: |-
      A conference planner will book \(n\) rooms for one night, all at one of the two hotels in the table. For how many positive integer values of \(n\) is the total price at the Harbor Hotel less than the total price at the Summit Hotel?
    choices:
      - text: '12'
        mistake: |-
          This counts only 14 through 25 rooms. Summit’s discount starts after 25 rooms, but Harbor is $350 cheaper at that point and stays cheaper through 36 rooms.
      - text: '23'
        correct: true
      - text: '25'
        mistake: |-
          This rounds the break-even values to the nearest integers and counts 13 through 37. At both 13 rooms and 37 rooms, Harbor costs $10 more.
      - text: '36'
        mistake: |-
          This is the greatest number of rooms for which Harbor costs less. It overlooks that Summit is the cheaper hotel for 1 through 13 rooms.
    check: 'is_harbor_cheaper(n) = 160*min(n, 10) + 0.75*160*max(n - 10, 0) < 150*min(n, 25) + 0.6*150*max(n - 25, 0); answer == count(filter(1:200, is_harbor_cheaper))'
    rationale: |-
      For 10 rooms or fewer, Harbor costs more. Past 10, its rooms are $120 each, so its total is \(1{,}600 + 120(n - 10)\), or \(120n + 400\). Through 25 rooms, compare that with Summit’s regular price:
      \[120n + 400 < 150n\]
      This holds from \(n = 14\) on. Past 25, Summit’s rooms are $90 each, so its total is \(3{,}750 + 90(n - 25)\), or \(90n + 1{,}500\):
      \[120n + 400 < 90n + 1{,}500\]
      This holds through \(n = 36\). Counting both ends, there are 23 integers from 14 through 36.

  - id: inq-027
    difficulty: hard
    topic: plan-threshold-discount
    context: true
    figure:
      kind: table
      columns: [Charge, Basic plan, Archive plan]
      rows: [[Fee per order, '$10.00', '$45.00'], [Each of the first 200 slides, '$0.60', '$0.50'], [Each slide after the first 200, '$0.60', '$0.30']]
    stem: |-
      A photo lab offers the two plans shown for scanning film slides. What is the least number of slides in an order for which the total charge under the archive plan is at least 25% less than the total charge under the basic plan?
    answers: ['517']
    check: 'meets_discount(n) = 45 + 0.5*min(n, 200) + 0.3*max(n - 200, 0) <= 0.75*(10 + 0.6*n); answer == min(filter(1:1000, meets_discount))'
    rationale: |-
      “At least 25% less” means the archive charge is at most 75% of the whole basic charge, fee included. For \(n\) slides, that target is
      \[0.75(10 + 0.6n) = 7.5 + 0.45n\]
      Through 200 slides, the archive charge, \(45 + 0.5n\), is always above the target. Past 200, the fee and the first 200 slides cost $145, so the archive charge is \(145 + 0.3(n - 200)\), or \(85 + 0.3n\):
      \[85 + 0.3n \le 7.5 + 0.45n\]
      \[77.5 \le 0.15n\]
      So \(n\) is at least about 516.7, and the least whole number of slides is 517.

  - id: inq-028
    difficulty: easy
    topic: compound-range-model
    context: true
    stem: |-
      During one orbit, a satellite’s minimum altitude was 540 kilometers and its maximum altitude was 615 kilometers. Which inequality is true for every altitude \(h\), in kilometers, of the satellite during this orbit?
    choices:
      - text: '\(75 \le h \le 540\)'
        mistake: |-
          The 75 is the difference between the two altitudes, not an altitude itself. This also turns the minimum, 540, into an upper limit.
      - text: '\(540 \le h \le 615\)'
        correct: true
      - text: '\(h \le 540\)'
        mistake: |-
          This treats the minimum as a ceiling. A minimum of 540 kilometers means the satellite was always at that altitude or higher.
      - text: '\(h \ge 615\)'
        mistake: |-
          This treats the maximum as a floor. The satellite never rose above 615 kilometers, and for part of the orbit it was lower.
    check: 'satisfies({h: 540}) and satisfies({h: 615}) and not satisfies({h: 539}) and not satisfies({h: 616})'
    rationale: |-
      A minimum is the lowest value reached, so every altitude was 540 kilometers or more. A maximum is the highest value reached, so every altitude was 615 kilometers or less.
      Write both facts at once by placing the variable between the two limits, with the smaller number on the left:
      \[540 \le h \le 615\]

  - id: inq-029
    difficulty: easy
    topic: compound-range-model
    context: true
    stem: |-
      A technician considers a certain harpsichord string to be in tune if its frequency is no more than 2 hertz above or below 415 hertz. Which inequality represents all frequencies \(f\), in hertz, at which the technician considers the string to be in tune?
    choices:
      - text: '\(413 \le f \le 415\)'
        mistake: |-
          This allows the frequency to be low but never high. A string at 416 hertz is only 1 hertz off and is also in tune.
      - text: '\(415 \le f \le 417\)'
        mistake: |-
          This covers only the frequencies at or above the target. The technician also accepts frequencies as much as 2 hertz below 415.
      - text: '\(414 \le f \le 416\)'
        mistake: |-
          This makes the whole range 2 hertz wide. The frequency may be off by 2 hertz in each direction, so the range is 4 hertz wide.
      - text: '\(413 \le f \le 417\)'
        correct: true
    check: 'satisfies({f: 415 - 2}) and satisfies({f: 415 + 2}) and not satisfies({f: 415 - 2.5}) and not satisfies({f: 415 + 2.5})'
    rationale: |-
      Start at the target, 415 hertz, and move the allowed 2 hertz in each direction to find the lowest and highest acceptable frequencies:
      \[415 - 2 = 413\]
      \[415 + 2 = 417\]
      “No more than” allows a difference of exactly 2 hertz, so both endpoints are included, along with every frequency between them: \(413 \le f \le 417\).

  - id: inq-030
    difficulty: medium
    topic: compound-range-model
    context: true
    stem: |-
      A circular cross section of a redwood’s trunk has a diameter of 90 centimeters. A forester predicts that the radius of this cross section will increase by at least 0.4 centimeter and at most 0.7 centimeter each year. Based on this prediction, which inequality represents all possible diameters \(d\), in centimeters, of the cross section 20 years from now?
    choices:
      - text: '\(53 \le d \le 59\)'
        mistake: |-
          This is the range for the radius, which starts at 45 centimeters and gains 8 to 14. Both limits must be doubled to describe the diameter.
      - text: '\(98 \le d \le 104\)'
        mistake: |-
          This adds the radius’s growth directly to the diameter. The trunk grows on both sides of its center, so the diameter gains twice as much.
      - text: '\(106 \le d \le 118\)'
        correct: true
      - text: '\(196 \le d \le 208\)'
        mistake: |-
          This treats 90 centimeters as the starting radius, adds the growth, and then doubles. The 90 centimeters is already a diameter.
    check: 'lower = 2*(90/2 + 20*0.4); upper = 2*(90/2 + 20*0.7); satisfies({d: lower}) and satisfies({d: upper}) and not satisfies({d: lower - 1}) and not satisfies({d: upper + 1})'
    rationale: |-
      The growth rates describe the radius, which is now 45 centimeters. In 20 years, the radius \(r\) gains at least \(20(0.4) = 8\) centimeters and at most \(20(0.7) = 14\) centimeters:
      \[53 \le r \le 59\]
      A diameter is twice a radius, so multiply all three parts of the inequality by 2:
      \[106 \le d \le 118\]

  - id: inq-031
    difficulty: hard
    topic: inequality-quadrant-condition
    stem: |-
      \[ax + by < ab\]
      \[bx + ay < 0\]
      In the given system of inequalities, \(a\) and \(b\) are constants such that \(a < 0\) and \(a + b > 0\). Which quadrants of the \(xy\)-plane contain no solutions to the system?
    choices:
      - text: 'Quadrant II only'
        mistake: |-
          This results from dividing the second inequality by the negative number \(a\) without reversing the symbol, which shades below both lines instead of between them.
      - text: 'Quadrants II and IV only'
        mistake: |-
          Each inequality separately has solutions in Quadrant I, but they share none there. For positive \(x\), the line you must stay above is higher than the line you must stay below.
      - text: 'Quadrants II, III, and IV only'
        mistake: |-
          This would be right if the first boundary were the steeper one. Because \(a + b > 0\), the second is steeper, so the regions overlap on the left.
      - text: 'Quadrants I, II, and IV only'
        correct: true
    rationale: |-
      The conditions say that \(b\) is positive and greater than \(|a|\). Choose values that fit, such as \(a = -1\) and \(b = 2\), and solve each inequality for \(y\), reversing the symbol in the second:
      \[y < \frac{1}{2}x - 1\]
      \[y > 2x\]
      A solution needs \(2x < \frac{1}{2}x - 1\), which forces \(x\) to be negative. The first inequality then forces \(y\) to be negative too. Any allowed constants behave the same way, because the second boundary is always the steeper one. All solutions lie in Quadrant III, so the other three quadrants contain none.
      Calculator: enter both inequalities with \(a = -1\) and \(b = 2\), and see which quadrants the overlap misses.

  - id: inq-032
    difficulty: hard
    topic: inequality-quadrant-condition
    stem: |-
      \[a(x - y) \ge b(1 - y)\]
      In the given inequality, \(a\) and \(b\) are nonzero constants and \(a \ne b\). In the \(xy\)-plane, no point with a negative \(x\)-coordinate and a positive \(y\)-coordinate is a solution to the inequality. Which of the following must be true?
    choices:
      - text: '\(0 < b < a\)'
        correct: true
      - text: '\(0 < a < b\)'
        mistake: |-
          This makes \(b - a\) positive, so a large enough positive \(y\) satisfies the inequality. These constants rule out Quadrant III rather than Quadrant II.
      - text: '\(b < 0 < a\)'
        mistake: |-
          Both coefficients have the right signs, but a negative \(b\) makes the origin and all points near it solutions, including some in Quadrant II.
      - text: '\(a < b < 0\)'
        mistake: |-
          This places the boundary correctly but shades the wrong side of it. With these constants, every point in Quadrant II is a solution.
    check: 'excludes_quadrant(p, q) = p > 0 and q - p < 0 and q > 0; satisfies({a: 2, b: 1}) == excludes_quadrant(2, 1) and satisfies({a: 1, b: 2}) == excludes_quadrant(1, 2) and satisfies({a: 1, b: -1}) == excludes_quadrant(1, -1) and satisfies({a: -2, b: -1}) == excludes_quadrant(-2, -1)'
    rationale: |-
      Distribute and collect the \(y\)-terms:
      \[ax + (b - a)y \ge b\]
      This must fail throughout Quadrant II, where \(x < 0\) and \(y > 0\). If \(a\) were negative, a point far to the left would satisfy it, so \(a > 0\). If \(b - a\) were positive, a point high enough would satisfy it, so \(b < a\).
      The left side is now negative throughout the quadrant, but it gets as close to 0 as you like near the origin. To keep those points out too, \(b\) must be positive. Together, these give \(0 < b < a\).
      Calculator: enter the inequality, set \(a\) and \(b\) to values that fit each choice, and see which pair leaves Quadrant II unshaded.

  - id: inq-033
    difficulty: easy
    topic: write-inequality-system
    context: true
    stem: |-
      An animal shelter will bring \(c\) cats and \(d\) dogs to an adoption fair. The shelter can bring no more than 24 of these animals in all, and at least 9 of them must be dogs. Which system of inequalities represents this situation?
    choices:
      - text: |-
          \(c + d \le 24\)
          \(d \ge 9\)
        correct: true
      - text: |-
          \(c + d \le 24\)
          \(d \le 9\)
        mistake: |-
          The total is handled correctly, but this caps the number of dogs at 9. “At least 9” means 9 dogs or more.
      - text: |-
          \(c + d \ge 24\)
          \(d \ge 9\)
        mistake: |-
          This reads “no more than 24” as “24 or more.” It would let the shelter bring 30 animals, which is over the limit.
      - text: |-
          \(c + d \le 24\)
          \(c \ge 9\)
        mistake: |-
          This puts the minimum of 9 on the cats. The requirement is about dogs, and the number of dogs is \(d\), not \(c\).
    check: 'satisfies({c: 0, d: 24}) and satisfies({c: 1, d: 9}) and not satisfies({c: 16, d: 9}) and not satisfies({c: 10, d: 8})'
    rationale: |-
      Translate one condition at a time. The total number of animals is \(c + d\), and “no more than 24” means 24 or fewer:
      \[c + d \le 24\]
      The second condition concerns only the dogs, and “at least 9” means 9 or more:
      \[d \ge 9\]
      The shelter has to meet both conditions, so the system consists of these two inequalities.

  - id: inq-034
    difficulty: medium
    topic: write-inequality-system
    context: true
    stem: |-
      A phone downloads files at 12 megabytes per second over Wi-Fi and at 5 megabytes per second over a cellular network. In one session, the phone downloaded over Wi-Fi for \(x\) seconds and then over the cellular network for \(y\) seconds. It downloaded more than 900 megabytes in less than 2 minutes. Which system of inequalities represents this session?
    choices:
      - text: |-
          \(12x + 5y > 900\)
          \(x + y < 2\)
        mistake: |-
          This compares a time in seconds with a limit in minutes. Since \(x\) and \(y\) count seconds, the 2 minutes must become 120 seconds.
      - text: |-
          \(12x + 5y < 900\)
          \(x + y > 120\)
        mistake: |-
          Both expressions are right, but the symbols are exchanged. This describes downloading less than 900 megabytes in more than 2 minutes.
      - text: |-
          \(\frac{x}{12} + \frac{y}{5} < 120\)
          \(x + y > 900\)
        mistake: |-
          This system would fit if \(x\) and \(y\) were numbers of megabytes. They are numbers of seconds, so their sum is a time.
      - text: |-
          \(12x + 5y > 900\)
          \(x + y < 120\)
        correct: true
    check: 'satisfies({x: 900/12 + 1, y: 0}) and satisfies({x: 2*60 - 1, y: 0}) and not satisfies({x: 2*60, y: 0}) and not satisfies({x: 0, y: 100})'
    rationale: |-
      Let the units guide you. Megabytes per second times seconds gives megabytes, so the amount downloaded is \(12x + 5y\), and it exceeded 900:
      \[12x + 5y > 900\]
      The total time is \(x + y\) seconds. Convert the 2 minutes to 120 seconds so that both sides use the same unit:
      \[x + y < 120\]

  - id: inq-035
    difficulty: medium
    topic: write-inequality-system
    context: true
    stem: |-
      A theater’s costume shop has 80 yards of velvet for making capes and vests. Each cape requires 5 yards, and each vest requires 2 yards. The director wants at least 3 times as many vests as capes. Which system of inequalities describes the possible numbers of capes, \(c\), and vests, \(v\), that the shop can make?
    choices:
      - text: |-
          \(5c + 2v \le 80\)
          \(3v \ge c\)
        mistake: |-
          This copies the word order of “3 times as many vests.” It would allow 1 vest and 3 capes, though vests must be the larger group.
      - text: |-
          \(5c + 2v \le 80\)
          \(v \le 3c\)
        mistake: |-
          This allows at most 3 vests for each cape. The director wants 3 vests for each cape as a minimum, so the symbol is backward.
      - text: |-
          \(5c + 2v \le 80\)
          \(v \ge 3c\)
        correct: true
      - text: |-
          \(5c + 2v \ge 80\)
          \(v \ge 3c\)
        mistake: |-
          This carries “at least” over to the velvet. The shop has only 80 yards, so the amount it uses can’t be greater than 80.
    check: 'satisfies({c: 2, v: 3*2}) and satisfies({c: 0, v: 80/2}) and not satisfies({c: 2, v: 3*2 - 1}) and not satisfies({c: 1, v: 80/2})'
    rationale: |-
      The capes use \(5c\) yards and the vests use \(2v\) yards. The shop can’t use more velvet than it has:
      \[5c + 2v \le 80\]
      For the comparison, try a number. With 2 capes, the director wants 6 or more vests, so it is the number of capes that gets multiplied by 3:
      \[v \ge 3c\]

  - id: inq-036
    difficulty: medium
    topic: shaded-region-constants
    figure:
      kind: plane
      description: A solid line passes through (-2, 0) and (0, 3). The region below the line is shaded.
      x: {min: -6, max: 4, step: 1}
      y: {min: -4, max: 6, step: 1}
      curves: [{y: '3/2*x + 3', shade: below}]
    stem: |-
      The shaded region shown represents the solutions to \(ax + by \le 12\), where \(a\) and \(b\) are constants. What is the value of \(a\)?
    choices:
      - text: '\(-6\)'
        correct: true
      - text: '\(-2\)'
        mistake: |-
          This is the \(x\)-coordinate of the boundary’s \(x\)-intercept. The coefficient \(a\) is the number that must multiply \(-2\) to give 12.
      - text: '\(\frac{3}{2}\)'
        mistake: |-
          This is the slope of the boundary. The coefficient of \(x\) equals the slope only when \(y\) is alone on the other side.
      - text: '\(4\)'
        mistake: |-
          This is the value of \(b\), found from the point \((0, 3)\). To find \(a\), use the point where \(y\) is 0 instead.
    check: 'b = 12/3; answer*(-2) + b*0 == 12'
    rationale: |-
      Points on the boundary make the two sides equal, so they satisfy \(ax + by = 12\). Choose the \(x\)-intercept, \((-2, 0)\), because its \(y\)-coordinate removes \(b\) from the equation:
      \[a(-2) + b(0) = 12\]
      \[a = -6\]
      The other intercept gives \(b = 4\). The origin satisfies \(-6x + 4y \le 12\), which agrees with the shading.

  - id: inq-037
    difficulty: hard
    topic: shaded-region-constants
    figure:
      kind: plane
      description: A solid line passes through the marked points (-4, 1) and (1, 4). The region above the line is shaded.
      x: {min: -7, max: 5, step: 1}
      y: {min: -3, max: 8, step: 1}
      curves: [{y: '(3*x + 17)/5', shade: above}]
      points: [{at: [-4, 1]}, {at: [1, 4]}]
    stem: |-
      The boundary of the shaded region shown passes through the two marked points, which have integer coordinates. The region is the graph of \(ax + by \le c\), where \(a\), \(b\), and \(c\) are integers. What is the greatest possible value of \(b + c\)?
    answers: ['-22']
    check: 'a = 4 - 1; b = -(1 - (-4)); c = a*1 + b*4; gcd(a, b) == 1 and a*0 + b*8 < c and b + c < 0 and answer == b + c'
    rationale: |-
      The line through \((-4, 1)\) and \((1, 4)\) has slope \(\frac{3}{5}\), and the shading is above it:
      \[y - 4 \ge \frac{3}{5}(x - 1)\]
      Multiply by 5, then rearrange so that the symbol matches the given form:
      \[3x - 5y \le -17\]
      Multiplying by a negative number would reverse the symbol, and 3, 5, and 17 have no common factor, so every other integer form is this one times a positive integer \(k\). Then
      \[b + c = -5k - 17k = -22k\]
      This is greatest when \(k = 1\), giving \(-22\).

  - id: inq-038
    difficulty: hard
    topic: shaded-region-constants
    figure:
      kind: plane
      description: A dashed line passes through (-1, -4), (1, 1) and (3, 6). The region above and to the left of the line is shaded.
      x: {min: -5, max: 6, step: 1}
      y: {min: -6, max: 7, step: 1}
      curves: [{y: '(5*x - 3)/2', dashed: true, shade: above}]
    stem: |-
      The solutions to \(ax + by > c\), where \(a\), \(b\), and \(c\) are constants, are shown in the \(xy\)-plane. The boundary line passes through \((-1, -4)\) and \((3, 6)\). Which of the following must be true?
    choices:
      - text: '\(a < b < c\)'
        mistake: |-
          This comes from \(-5x + 2y > 3\), which loses the sign of the constant. The shaded origin must be a solution, so \(c\) is negative.
      - text: '\(b < c < a\)'
        mistake: |-
          This order fits \(5x - 2y > 3\), which has the right boundary but describes the unshaded side. All three constants need the opposite sign.
      - text: '\(a < c < b\)'
        correct: true
      - text: '\(c < b < a\)'
        mistake: |-
          This reads the constants straight from \(2y > 5x - 3\). The \(x\)-term must first move to the left side, where its coefficient becomes \(-5\).
    check: 'a_value = -(6 - (-4)); b_value = 3 - (-1); c_value = a_value*3 + b_value*6; 0 > c_value and satisfies({a: a_value, b: b_value, c: c_value})'
    rationale: |-
      The boundary has slope \(\frac{10}{4}\), or \(\frac{5}{2}\), and substituting either point gives a \(y\)-intercept of \(-\frac{3}{2}\). The shading is above it:
      \[y > \frac{5}{2}x - \frac{3}{2}\]
      Multiply by 2 and move the \(x\)-term to match the given form:
      \[-5x + 2y > -3\]
      Here \(a = -5\), \(c = -3\), and \(b = 2\). Any other version with the same symbol is a positive multiple of this one, and multiplying by a positive number keeps the order, so \(a < c < b\).

  - id: inq-039
    difficulty: easy
    topic: solve-linear-inequality
    stem: |-
      \[-3x + 6 > 21\]
      Which of the following represents all solutions to the given inequality?
    choices:
      - text: '\(x < -9\)'
        mistake: |-
          This adds 6 to 21 and then divides 27 by \(-3\). To undo the addition of 6, subtract 6 from both sides.
      - text: '\(x < -5\)'
        correct: true
      - text: '\(x > -5\)'
        mistake: |-
          The boundary value is right, but the symbol wasn’t reversed after dividing by \(-3\). Testing \(x = 0\) gives \(6 > 21\), which is false.
      - text: '\(x > 5\)'
        mistake: |-
          This divides by 3 and drops the negative sign. Any positive \(x\) makes the left side less than 6, so it can’t exceed 21.
    check: 'boundary = (21 - 6)/(-3); satisfies({x: boundary - 0.1}) and not satisfies({x: boundary}) and not satisfies({x: boundary + 0.1})'
    rationale: |-
      Subtract 6 from both sides to isolate the \(x\)-term:
      \[-3x > 15\]
      Now divide both sides by \(-3\). Dividing by a negative number reverses the direction of an inequality:
      \[x < -5\]
      To confirm the direction, test one value. With \(x = -6\), the left side is 24, which is indeed greater than 21.

  - id: inq-040
    difficulty: easy
    topic: solve-linear-inequality
    stem: |-
      If \(5n - 8 \ge 27\), what is the least possible value of \(n\)?
    answers: ['7']
    check: '5*answer - 8 == 27'
    rationale: |-
      Solve the inequality as you would an equation. First add 8 to both sides:
      \[5n \ge 35\]
      Then divide by 5. The symbol keeps its direction because 5 is positive:
      \[n \ge 7\]
      The solutions are 7 and every number greater than 7. Since the symbol allows equality, the least possible value is 7 itself.

  - id: inq-041
    difficulty: medium
    topic: solve-linear-inequality
    stem: |-
      \[7 - 2(x + 4) \ge \frac{x - 12}{2}\]
      Which inequality is equivalent to the given inequality?
    choices:
      - text: '\(x \le 2\)'
        correct: true
      - text: '\(x \ge 2\)'
        mistake: |-
          This divides \(-5x \ge -10\) by \(-5\) without reversing the symbol. It excludes \(x = 0\), which satisfies the original inequality because \(-1 \ge -6\).
      - text: '\(x \le \frac{11}{3}\)'
        mistake: |-
          This drops the denominator without doubling the left side, giving \(-1 - 2x \ge x - 12\). Both sides have to be multiplied by 2.
      - text: '\(x \le \frac{42}{5}\)'
        mistake: |-
          This expands \(-2(x + 4)\) as \(-2x + 8\). The negative factor multiplies both terms in the parentheses, so the constant is \(-8\).
    check: 'is_solution(t) = 7 - 2*(t + 4) >= (t - 12)/2; satisfies({x: 0}) == is_solution(0) and satisfies({x: 2}) == is_solution(2) and satisfies({x: 2.1}) == is_solution(2.1)'
    rationale: |-
      Distribute \(-2\) and combine the constants, which turns the left side into \(-2x - 1\). Then multiply both sides by 2 to clear the fraction:
      \[-4x - 2 \ge x - 12\]
      Add \(4x\) and 12 to both sides, so that the coefficient of \(x\) is positive:
      \[10 \ge 5x\]
      Dividing by 5 gives \(2 \ge x\), which is the same as \(x \le 2\).
      Calculator: enter the inequality as it is written. The shading covers \(x = 2\) and everything to its left.

  - id: inq-042
    difficulty: medium
    topic: required-average-bound
    context: true
    stem: |-
      To qualify for an archery final, Teodor needs a mean score of at least 270 points over 6 rounds. His mean score for the first 4 rounds is 262 points, and the maximum score for a round is 300 points. What is the lowest score he can earn in the fifth round and still be able to qualify?
    choices:
      - text: '270'
        mistake: |-
          Matching the required mean isn’t enough after a slow start. With 270 in the fifth round, he would need an impossible 302 in the sixth.
      - text: '272'
        correct: true
      - text: '278'
        mistake: |-
          This is the number that averages with 262 to give 270. But 262 stands for four rounds, so it can’t be weighted like a single score.
      - text: '286'
        mistake: |-
          This is the mean he needs over the last two rounds. The fifth score can be lower than that if the sixth is higher.
    check: '(4*262 + answer + 300)/6 == 270'
    rationale: |-
      Turn the means into totals. Teodor needs \(6(270) = 1{,}620\) points, and he has \(4(262) = 1{,}048\) so far.
      His fifth score, \(s\), can be lowest if his sixth is as high as possible, so give him 300 points in the sixth round:
      \[1{,}048 + s + 300 \ge 1{,}620\]
      \[s \ge 272\]
      The lowest score that keeps the final within reach is 272.

  - id: inq-043
    difficulty: hard
    topic: required-average-bound
    context: true
    stem: |-
      Users rate a weather app by giving it 1, 2, 3, 4, or 5 stars. The mean of the app’s first 150 ratings was 3.6 stars. The app then received 100 new ratings, exactly 7 of which were 1-star ratings. If the mean of all 250 ratings is greater than 4 stars, what is the least possible number of 5-star ratings among the new ratings?
    answers: ['82']
    check: 'get_mean(n) = (150*3.6 + 7 + 5*n + 4*(100 - 7 - n))/250; get_mean(answer) > 4 and not (get_mean(answer - 1) > 4)'
    rationale: |-
      Work with total stars. All 250 ratings must total more than \(250(4) = 1{,}000\) stars. The first 150 supply \(150(3.6) = 540\), and the 1-star ratings supply 7, so the other 93 new ratings must total more than 453.
      To need as few 5-star ratings as possible, make all the rest 4-star ratings. With \(n\) ratings of 5 stars:
      \[5n + 4(93 - n) > 453\]
      \[n > 81\]
      With 81, the mean would be exactly 4, so the least possible number is 82.

  - id: inq-044
    difficulty: hard
    topic: required-average-bound
    context: true
    stem: |-
      A help desk received 170 tickets in March and resolved 70% of them within an hour. It resolved exactly 92% of the tickets it received in April within an hour. Of all the tickets it received in these two months, at least 80% were resolved within an hour. What is the least possible number of April tickets that were resolved within an hour?
    choices:
      - text: '17'
        mistake: |-
          This is how many more March tickets were needed to reach 80% of 170. April’s tickets also increase the total that the percentage is based on.
      - text: '131'
        mistake: |-
          This rounds 92% of 142 tickets to a whole number. But 131 is not exactly 92% of any whole number of tickets; the total must be a multiple of 25.
      - text: '138'
        correct: true
      - text: '150'
        mistake: |-
          This is the least possible number of tickets received in April. Only 92% of those tickets were resolved within an hour.
    check: 'is_valid_count(n) = mod(92*n, 100) == 0 and 70*170 + 92*n >= 80*(170 + n); answer == 0.92*min(filter(1:500, is_valid_count))'
    rationale: |-
      In March, \(0.7(170) = 119\) tickets were resolved within an hour. If \(n\) tickets were received in April, the two-month condition is
      \[119 + 0.92n \ge 0.8(170 + n)\]
      \[0.12n \ge 17\]
      So \(n\) is at least about 141.7. Exactly 92% of \(n\), which is \(\frac{23}{25}n\), must also be a whole number, so \(n\) is a multiple of 25. The first one large enough is 150, and the number resolved within an hour is
      \[0.92(150) = 138\]

  - id: inq-045
    difficulty: medium
    topic: perimeter-inequality-range
    context: true
    stem: |-
      An architect is designing a rectangular fountain for a plaza. The fountain’s length will be 3 feet less than twice its width, and its perimeter will be at most 54 feet. What is the greatest possible length, in feet, of the fountain?
    choices:
      - text: '10'
        mistake: |-
          This is the greatest possible width. One step remains: the length is 3 feet less than twice this number of feet.
      - text: '17'
        correct: true
      - text: '20'
        mistake: |-
          This doubles the greatest width but doesn’t subtract 3 feet. A fountain 10 feet by 20 feet would have a perimeter of 60 feet.
      - text: '35'
        mistake: |-
          This counts just one length and one width toward the 54 feet, giving a width of 19. A rectangle’s perimeter includes two of each.
    check: '2*answer + 2*(answer + 3)/2 == 54'
    rationale: |-
      Let \(w\) be the width, so the length is \(2w - 3\). The perimeter is two widths plus two lengths, and it can’t exceed 54 feet:
      \[2w + 2(2w - 3) \le 54\]
      \[6w \le 60\]
      \[w \le 10\]
      The length increases with the width, so the greatest width gives the greatest length: \(2(10) - 3 = 17\) feet.

  - id: inq-046
    difficulty: hard
    topic: perimeter-inequality-range
    context: true
    stem: |-
      An outdoor rink for ice hockey practice will have the shape of a rectangle with a semicircle attached to each of two opposite sides. The diameter of each semicircle will equal the rink’s width. The rink’s overall length, including both semicircles, will be 30 feet more than twice its width. If the rink’s perimeter can be at most 400 feet, what is its greatest possible overall length, in feet?
    choices:
      - text: '\(\frac{340}{2 + \pi}\)'
        mistake: |-
          This is the greatest possible width. The question asks for the overall length, which is 30 feet more than twice this value.
      - text: '\(\frac{340}{1 + \pi} + 30\)'
        mistake: |-
          This uses \(2\pi w\) for the two curved ends, treating the width \(w\) as their radius. The width is their diameter, so together they measure \(\pi w\).
      - text: '\(\frac{680}{4 + \pi} + 30\)'
        mistake: |-
          This uses the overall length for each straight side. The two semicircles take up one full width of that length, so the straight sides are shorter.
      - text: '\(\frac{680}{2 + \pi} + 30\)'
        correct: true
    check: 'width = (answer - 30)/2; 2*(answer - width) + pi*width == 400'
    rationale: |-
      Let \(w\) be the width, so the overall length is \(2w + 30\). Each semicircle takes up \(\frac{w}{2}\) of that length, leaving \(w + 30\) for each straight side. The two curved ends make one circle with circumference \(\pi w\):
      \[2(w + 30) + \pi w \le 400\]
      Subtract 60, factor out \(w\), and divide:
      \[w \le \frac{340}{2 + \pi}\]
      Double the greatest width and add 30 to get the greatest overall length:
      \[\frac{680}{2 + \pi} + 30\]

  - id: inq-047
    difficulty: hard
    topic: perimeter-inequality-range
    context: true
    stem: |-
      A canopy for a playground will be cut from flat fabric in the shape of a triangle. One side will be 32 feet long, a second side will be \(x\) feet long, and the third side will be 4 feet shorter than 3 times the length of the second side. The perimeter of the canopy will be at most 90 feet. How many different integer values of \(x\) are possible?
    answers: ['6']
    check: 'is_valid_side(x) = 32 + x + (3*x - 4) <= 90 and x + (3*x - 4) > 32 and x + 32 > 3*x - 4 and 32 + (3*x - 4) > x; answer == count(filter(1:90, is_valid_side))'
    rationale: |-
      The sides are 32, \(x\), and \(3x - 4\). The perimeter gives an upper limit:
      \[4x + 28 \le 90\]
      \[x \le 15.5\]
      The sides must also form a triangle, so any two must add to more than the third. That supplies a lower limit:
      \[x + (3x - 4) > 32\]
      \[x > 9\]
      The other pairs require \(x < 18\) and \(x > -14\), which add nothing new. The possible integers are 10, 11, 12, 13, 14, and 15, so there are 6.

  - id: inq-048
    difficulty: easy
    topic: inequality-graph-choice
    stem: |-
      \[y \le -x + 2\]
      In which graph does the shaded region represent the solutions to the given inequality?
    choices:
      - figure:
          kind: plane
          description: A solid line passes through (0, 2) and (2, 0). The region below the line is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: '-x + 2', shade: below}]
        correct: true
      - figure:
          kind: plane
          description: A solid line passes through (0, 2) and (2, 0). The region above the line is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: '-x + 2', shade: above}]
        mistake: |-
          The line is right, but shading above it shows \(y\)-values greater than \(-x + 2\). The origin satisfies the inequality and should be shaded.
      - figure:
          kind: plane
          description: A solid line passes through (-2, 0) and (0, 2). The region below the line is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: 'x + 2', shade: below}]
        mistake: |-
          This line rises from left to right, so its slope is 1. The negative sign on \(x\) calls for a line that falls.
      - figure:
          kind: plane
          description: A solid line passes through (-2, 0) and (0, -2). The region below the line is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: '-x - 2', shade: below}]
        mistake: |-
          This line crosses the \(y\)-axis at \(-2\). The negative sign in the inequality applies only to \(x\), so the intercept is positive 2.
    rationale: |-
      Replace the symbol with an equal sign to get the boundary:
      \[y = -x + 2\]
      This line crosses the \(y\)-axis at 2 and falls 1 unit for each unit to the right, reaching the \(x\)-axis at 2. Because \(y\) is less than or equal to the expression, the solutions are the points on and below the line.
      Calculator: graph the inequality and compare its line and shading with each choice.

  - id: inq-049
    difficulty: easy
    topic: inequality-graph-choice
    stem: |-
      A region of the \(xy\)-plane consists of all points \((x, y)\) for which \(y > 3x\). Which of the following shows this region?
    choices:
      - figure:
          kind: plane
          description: A dashed line passes through (0, 0) and (3, 1). The region above the line is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: 'x/3', dashed: true, shade: above}]
        mistake: |-
          This boundary rises 1 unit for every 3 units to the right, a slope of \(\frac{1}{3}\). A slope of 3 rises 3 units for every 1.
      - figure:
          kind: plane
          description: A dashed line passes through (0, 0) and (1, 3). The region below and to the right of the line is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: '3*x', dashed: true, shade: below}]
        mistake: |-
          “Greater than” refers to \(y\), so it means above the line, not to its right. The shaded point \((1, 0)\) gives \(0 > 3\), which is false.
      - figure:
          kind: plane
          description: A dashed line passes through (-3, 0) and (0, 3). The region above the line is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: 'x + 3', dashed: true, shade: above}]
        mistake: |-
          This uses 3 as the \(y\)-intercept and shows \(y > x + 3\). In the given inequality, 3 multiplies \(x\), so it is the slope.
      - figure:
          kind: plane
          description: A dashed line passes through (0, 0) and (1, 3). The region above and to the left of the line is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: '3*x', dashed: true, shade: above}]
        correct: true
    rationale: |-
      The boundary, \(y = 3x\), has no constant term, so it passes through the origin. Its slope of 3 takes it through \((1, 3)\).
      To pick a side, test a point that is not on the line, such as \((0, 2)\):
      \[2 > 3(0)\]
      This is true, so the shading covers the side containing that point, above the steep line.
      Calculator: graph \(y > 3x\) and find the choice with the same line and shaded side.

  - id: inq-050
    difficulty: medium
    topic: inequality-graph-choice
    stem: |-
      \[x - y \le 1\]
      \[2x + y \ge 2\]
      Which graph’s shaded region contains all the solutions to the given system of inequalities and no other points?
    choices:
      - figure:
          kind: plane
          description: One solid line passes through (0, -1) and (1, 0), and another through (0, 2) and (1, 0). The region below both lines is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: 'x - 1'}, {y: '2 - 2*x'}, {y: 'min(x - 1, 2 - 2*x)', shade: below}]
        mistake: |-
          These are the right lines, but the shading is on the wrong side of each. The shaded point \((1, -3)\) satisfies neither inequality.
      - figure:
          kind: plane
          description: One solid line passes through (0, -1) and (1, 0), and another through (0, 2) and (1, 0). Every point that is above at least one of the lines is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: 'x - 1'}, {y: '2 - 2*x'}, {y: 'min(x - 1, 2 - 2*x)', shade: above}]
        mistake: |-
          This shades every point that satisfies at least one inequality. A solution must satisfy both, and the shaded origin fails the second.
      - figure:
          kind: plane
          description: One solid line passes through (0, -1) and (1, 0), and another through (0, 2) and (1, 0). The region above both lines is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: 'x - 1'}, {y: '2 - 2*x'}, {y: 'max(x - 1, 2 - 2*x)', shade: above}]
        correct: true
      - figure:
          kind: plane
          description: One solid line passes through (0, 1) and (-1, 0), and another through (0, 2) and (1, 0). The region above both lines is shaded.
          x: {min: -4, max: 4, step: 1}
          y: {min: -4, max: 4, step: 1}
          curves: [{y: 'x + 1'}, {y: '2 - 2*x'}, {y: 'max(x + 1, 2 - 2*x)', shade: above}]
        mistake: |-
          This rewrites the first inequality as \(y \ge x + 1\), missing a sign change on the constant. It leaves out solutions such as \((2, 2)\).
    rationale: |-
      Solve each inequality for \(y\). In the first, dividing by \(-1\) reverses the symbol:
      \[y \ge x - 1\]
      \[y \ge -2x + 2\]
      The boundaries cross the \(y\)-axis at \(-1\) and 2, and they meet at \((1, 0)\). A solution must be on or above both lines, so the region is the wedge that opens upward from that point.
      Calculator: graph both inequalities and look for the overlap.
