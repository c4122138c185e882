subskill: Linear functions
questions:
  - id: lfn-026
    difficulty: easy
    topic: build-linear-model
    context: true
    stem: |-
      A bakery receives an order of 900 pounds of flour and uses 75 pounds of this flour each day. The function \(F\) gives the number of pounds of the order remaining after \(d\) days, where \(0 \le d \le 12\). Which equation defines \(F\)?
    choices:
      - text: '\(F(d) = 75d\)'
        mistake: |-
          This gives the amount of flour that has been used after \(d\) days. To find what remains, that amount must be subtracted from 900.
      - text: '\(F(d) = 75d - 900\)'
        mistake: |-
          This subtracts in the wrong order. It says the bakery starts with \(-900\) pounds of flour and gains 75 pounds with each passing day.
      - text: '\(F(d) = 900 + 75d\)'
        mistake: |-
          The starting amount is right, but this function grows by 75 pounds a day. Using flour makes the amount that remains go down.
      - text: '\(F(d) = 900 - 75d\)'
        correct: true
    check: 'valueAt({d: 0}) == 900 and valueAt({d: 2}) == 900 - 2*75'
    rationale: |-
      The amount remaining is the starting amount minus the amount used. The bakery starts with 900 pounds, and at 75 pounds a day it uses \(75d\) pounds in \(d\) days.
      \[F(d) = 900 - 75d\]
      An easy input makes a good test. After one day the function gives 825 pounds, which is 75 fewer than the bakery received.

  - id: lfn-027
    difficulty: medium
    topic: build-linear-model
    context: true
    stem: |-
      Masons restoring a castle wall must reset a total of 640 stones. They have reset 130 of the stones so far and will reset the rest at a constant rate of 45 stones every 3 workdays. Which function \(R\) models the number of stones that will still need to be reset after \(d\) more workdays?
    choices:
      - text: '\(R(d) = 510 - 45d\)'
        mistake: |-
          This has the masons resetting 45 stones every workday. They need 3 workdays for that many, so the daily rate is 45 divided by 3.
      - text: '\(R(d) = 510 - 15d\)'
        correct: true
      - text: '\(R(d) = 640 - 15d\)'
        mistake: |-
          The daily rate is right, but this starts from the full 640 stones. Since 130 have already been reset, just 510 are left when \(d = 0\).
      - text: '\(R(d) = 130 + 15d\)'
        mistake: |-
          This models the number of stones that have been reset, which grows over time. The question asks for the number that still need to be reset.
    check: 'valueAt({d: 0}) == 640 - 130 and valueAt({d: 3}) == 640 - 130 - 45'
    rationale: |-
      A linear model needs a starting value and a rate, and neither is stated directly. The starting value is the number of stones left right now.
      \[640 - 130 = 510\]
      Because \(d\) counts single workdays, convert the rate to stones per workday.
      \[\frac{45}{3} = 15\]
      The number of stones left goes down as the masons work, so subtract 15 for each workday.
      \[R(d) = 510 - 15d\]

  - id: lfn-028
    difficulty: hard
    topic: linear-composition-constants
    stem: |-
      For the linear function \(f\), \(f(f(x)) = 16x - 45\) for all values of \(x\), and \(f(1) > f(5)\). What is the value of \(f(2)\)?
    choices:
      - text: '\(-53\)'
        mistake: |-
          This uses the slope \(-4\) but keeps \(-45\) as the constant term of \(f\). Applying the function twice changes the constant term as well as the slope.
      - text: '\(-23\)'
        mistake: |-
          This loses a sign when solving \(-3b = -45\) and uses \(f(x) = -4x - 15\). Applying that rule twice gives \(16x + 45\) instead.
      - text: '\(-1\)'
        mistake: |-
          This uses \(f(x) = 4x - 9\), which does satisfy the equation. But that function is increasing, so it fails the condition that \(f(1)\) is greater than \(f(5)\).
      - text: '7'
        correct: true
    check: 'slope = -sqrt(16); intercept = answer - 2*slope; slope*intercept + intercept == -45'
    rationale: |-
      Write \(f(x) = mx + b\) and use that whole expression as the input of \(f\).
      \[f(f(x)) = m^2x + mb + b\]
      Matching this with \(16x - 45\) gives \(m^2 = 16\), so \(m\) is 4 or \(-4\). The condition \(f(1) > f(5)\) says that the output falls as the input rises, so \(m = -4\). Now match the constant terms.
      \[-4b + b = -45\]
      \[b = 15\]
      With both constants known, evaluate the function.
      \[f(2) = -4(2) + 15 = 7\]

  - id: lfn-029
    difficulty: hard
    topic: linear-composition-constants
    stem: |-
      The function \(f\) is defined by \(f(x) = ax + b\), where \(a\) and \(b\) are constants and \(b < 0\). For every value of \(x\), the expression \(f(f(x)) - f(x)\) is equal to \(12x + 15\). What is the value of \(f(-6)\)?
    answers: ['13']
    check: 'a = (1 - sqrt(1 + 4*12))/2; b = 15/a; b < 0 and answer == a*(-6) + b'
    rationale: |-
      Since \(f(f(x)) = a(ax + b) + b\), subtracting \(ax + b\) leaves
      \[(a^2 - a)x + ab\]
      This equals \(12x + 15\) for every \(x\), so the matching parts must be equal.
      \[a^2 - a = 12\]
      \[ab = 15\]
      The first equation factors as \((a - 4)(a + 3) = 0\), giving two candidates for \(a\). The product \(ab\) is positive and \(b\) is negative, so \(a\) must be negative too. That means \(a = -3\) and \(b = -5\).
      \[f(-6) = -3(-6) - 5 = 13\]

  - id: lfn-030
    difficulty: hard
    topic: linear-composition-constants
    stem: |-
      \[f(x) = kx + 6\]
      \[g(x) = kx + c\]
      In the given functions, \(k\) and \(c\) are constants. The graph of \(y = g(x)\) in the \(xy\)-plane crosses the \(y\)-axis above the origin. If \(f(g(x))\) is equivalent to \(25x - 14\), which expression is equivalent to \(g(f(x))\)?
    choices:
      - text: '\(25x - 26\)'
        correct: true
      - text: '\(25x - 14\)'
        mistake: |-
          This assumes that the order of the two functions doesn’t matter. Their equal slopes give the same coefficient either way, but the constant terms come out differently.
      - text: '\(25x + 10\)'
        mistake: |-
          This adds the constants 6 and 4 without distributing. When \(-5x + 6\) is the input of \(g\), the 6 is multiplied by \(-5\) as well.
      - text: '\(25x + 26\)'
        mistake: |-
          This uses \(k = 5\), which forces \(c = -4\). The graph of \(g\) would then cross the vertical axis below the origin, not above it.
    check: 'k = -sqrt(25); c = (-14 - 6)/k; c > 0 and answer == k*(k*x + 6) + c'
    rationale: |-
      Substitute the rule for \(g\) into \(f\) so that you can compare it with \(25x - 14\).
      \[f(g(x)) = k^2x + kc + 6\]
      Matching terms gives \(k^2 = 25\) and \(kc = -20\). The graph of \(g\) crosses the \(y\)-axis at \((0, c)\), so \(c\) is positive. For the product \(kc\) to be negative, \(k\) must be \(-5\), which makes \(c = 4\). Now apply the functions in the opposite order.
      \[g(f(x)) = -5(-5x + 6) + 4\]
      \[g(f(x)) = 25x - 26\]

  - id: lfn-031
    difficulty: easy
    topic: interpret-linear-intercept
    context: true
    stem: |-
      A weaver is making a scarf on a loom. The length of the scarf, in inches, after she has worked on it for \(t\) hours on Saturday is modeled by \(L(t) = 9t + 26\). What does 26 represent in this model?
    choices:
      - text: 'The length, in inches, added to the scarf each hour on Saturday'
        mistake: |-
          The length added each hour is the rate of change, which is the number multiplied by \(t\). In this model that rate is 9 inches per hour.
      - text: 'The length, in inches, of the scarf when she stopped on Saturday'
        mistake: |-
          The length when she stopped depends on how many hours she worked, which isn’t given. Any weaving at all makes the scarf longer than 26 inches.
      - text: 'The length, in inches, of the scarf when she began on Saturday'
        correct: true
      - text: 'The length, in inches, of the scarf after 1 hour on Saturday'
        mistake: |-
          After 1 hour, the length is \(9 + 26\), or 35 inches. The constant term goes with an input of 0, not an input of 1.
    rationale: |-
      The constant term of a linear model is the output when the input is 0. Substituting 0 for \(t\) shows why.
      \[L(0) = 9(0) + 26 = 26\]
      An input of 0 means that the weaver has not yet done any work on Saturday, and the output is a length in inches. So the scarf was already 26 inches long when she began that day.

  - id: lfn-032
    difficulty: easy
    topic: interpret-linear-intercept
    context: true
    stem: |-
      Idris pays for tutoring from a prepaid account. The linear function \(B\) gives the balance of the account, in dollars, after he has paid for \(s\) tutoring sessions. Which statement is the best interpretation of \(B(15) = 0\)?
    choices:
      - text: 'The balance is $0 after he has paid for 15 sessions.'
        correct: true
      - text: 'The balance is $15 before he has paid for any sessions.'
        mistake: |-
          This switches the input and the output, describing \(B(0) = 15\). The number inside the parentheses counts sessions, and the number after the equals sign is the balance.
      - text: 'The balance decreases by $15 with each session.'
        mistake: |-
          This treats 15 as the rate of change. The equation gives the balance at a single moment and doesn’t say how much one session costs.
      - text: 'The balance decreases by $0 over the first 15 sessions.'
        mistake: |-
          This reads the output as a change in the balance. The function gives the balance itself, so an output of 0 means that the account is empty.
    rationale: |-
      In function notation, the number inside the parentheses is the input, and the value of the function is the output. Attach a unit to each. The input, 15, is a number of sessions, and the output, 0, is a balance in dollars.
      So after Idris has paid for 15 sessions, the balance is $0. The zero of a decreasing model tells you when the quantity runs out.

  - id: lfn-033
    difficulty: medium
    topic: interpret-linear-intercept
    context: true
    stem: |-
      \[F(t) = 45(32 - t)\]
      The given function estimates the number of gallons of fuel in a tugboat’s tank \(t\) hours after the tugboat begins towing a barge. According to the model, which of the following is equal to 32?
    choices:
      - text: 'The number of gallons in the tank when towing begins'
        mistake: |-
          The 32 looks like a starting value, but it is multiplied by 45. When towing begins, the tank holds \(45(32)\), or 1,440, gallons.
      - text: 'The number of gallons used during each hour of towing'
        mistake: |-
          Distributing gives \(1{,}440 - 45t\), so the tugboat uses 45 gallons each hour. The rate is the number that multiplies \(t\), and 32 doesn’t.
      - text: 'The number of hours of towing until 45 gallons remain'
        mistake: |-
          The tank holds 45 gallons when the factor \(32 - t\) equals 1. That happens after 31 hours of towing, one hour earlier than this says.
      - text: 'The number of hours of towing until the tank is empty'
        correct: true
    rationale: |-
      The time \(t\) is subtracted from 32, which suggests that 32 is also a number of hours. Substitute it for \(t\) to see what happens at that time.
      \[F(32) = 45(32 - 32) = 0\]
      The model gives 0 gallons, so the tank is empty after 32 hours of towing. A linear function written in factored form displays its zero, not its starting value.

  - id: lfn-034
    difficulty: medium
    topic: linear-model-unit-change
    context: true
    stem: |-
      At a cardboard box factory, the function \(B(m) = 25m + 600\) gives the number of finished boxes in stock \(m\) minutes after a folding machine is started. Which function \(N\) gives the number of finished boxes in stock \(h\) hours after the machine is started?
    choices:
      - text: '\(N(h) = \frac{5}{12}h + 10\)'
        mistake: |-
          This divides the entire function by 60, which changes the count of boxes. Only the time is being converted, and an hour holds more minutes, not fewer.
      - text: '\(N(h) = \frac{5}{12}h + 600\)'
        mistake: |-
          This replaces \(m\) with \(\frac{h}{60}\), converting in the wrong direction. A machine that finishes 25 boxes in a minute finishes far more than that in an hour.
      - text: '\(N(h) = 1{,}500h + 600\)'
        correct: true
      - text: '\(N(h) = 1{,}500h + 36{,}000\)'
        mistake: |-
          This multiplies both terms by 60. The rate does change, but the starting stock is 600 boxes whether time is measured in minutes or in hours.
    check: 'answer == 25*(60*h) + 600'
    rationale: |-
      The original function needs its input in minutes. Each hour has 60 minutes, so \(h\) hours is \(60h\) minutes. Substitute that expression for \(m\).
      \[N(h) = 25(60h) + 600\]
      \[N(h) = 1{,}500h + 600\]
      Changing the unit of the input changes the rate, here from 25 boxes per minute to 1,500 boxes per hour, but it leaves the starting value alone.

  - id: lfn-035
    difficulty: hard
    topic: linear-model-unit-change
    context: true
    stem: |-
      The function \(C(a) = 108a + 2{,}400\) gives the cost, in dollars, to resurface a playground with an area of \(a\) square yards. A rectangular playground is 30 feet long and 40 feet wide. Its length will be increased by \(x\) yards, and then the entire playground will be resurfaced. Which function \(T\) gives the cost of the resurfacing, in thousands of dollars? (1 yard = 3 feet)
    choices:
      - text: '\(T(x) = 0.48x + 16.8\)'
        mistake: |-
          This treats the added length as \(x\) feet and uses an area of \(\frac{40(30 + x)}{9}\) square yards. The increase is \(x\) yards, which is \(3x\) feet.
      - text: '\(T(x) = 1.44x + 2.4\)'
        mistake: |-
          This prices just the added strip. The original 1,200 square feet will be resurfaced too, which adds $14,400 to the constant part of the cost.
      - text: '\(T(x) = 1.44x + 16.8\)'
        correct: true
      - text: '\(T(x) = 4.32x + 45.6\)'
        mistake: |-
          This divides the area in square feet by 3 to get square yards. A square yard measures 3 feet by 3 feet, so it contains 9 square feet.
    check: 'area = 40*(30 + 3*x)/3^2; answer == (108*area + 2400)/1000'
    rationale: |-
      The cost function takes square yards, so express both sides of the rectangle in yards. The width is \(\frac{40}{3}\) yards, and the new length is \(10 + x\) yards.
      \[a = \frac{40}{3}(10 + x)\]
      Substitute this area. Since \(108 \cdot \frac{40}{3} = 1{,}440\), the cost in dollars is
      \[1{,}440(10 + x) + 2{,}400\]
      \[= 1{,}440x + 16{,}800\]
      To change the output to thousands of dollars, divide every term by 1,000.
      \[T(x) = 1.44x + 16.8\]

  - id: lfn-036
    difficulty: hard
    topic: linear-model-unit-change
    context: true
    stem: |-
      A crew begins pouring a concrete driveway at 8:50 a.m. The function \(V(t) = 9 - 0.2t\) gives the volume of concrete, in cubic yards, left in the truck \(t\) minutes after pouring begins. The function \(W(h) = a - bh\), where \(a\) and \(b\) are constants, gives the volume of concrete, in cubic feet, left in the truck \(h\) hours after 9:00 a.m. during the same pour. What is the value of \(a + b\)? (1 yard = 3 feet)
    answers: ['513']
    check: 'a = 3^3*(9 - 0.2*10); b = a - 3^3*(9 - 0.2*(10 + 60)); answer == a + b'
    rationale: |-
      Convert the input first. At 9:00 a.m. the crew has already poured for 10 minutes, so \(h\) hours later, \(t = 60h + 10\). The volume in cubic yards is
      \[9 - 0.2(60h + 10) = 7 - 12h\]
      Now convert the output. A cubic yard measures 3 feet along each edge, so it contains \(3^3\), or 27, cubic feet. Multiply the whole expression by 27.
      \[W(h) = 189 - 324h\]
      The form \(a - bh\) already includes the minus sign, so \(a = 189\) and \(b = 324\).
      \[a + b = 513\]

  - id: lfn-037
    difficulty: easy
    topic: read-linear-context-graph
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows the number of journals, and the vertical axis shows the total cost in dollars. A rising line passes through (0, 20), (2, 40), (4, 60), (6, 80), (8, 100) and (10, 120).
      x: {label: Number of journals, min: 0, max: 10, step: 1}
      y: {label: Total cost (dollars), min: 0, max: 140, step: 20}
      curves: [{y: '10*x + 20', from: 0, to: 10}]
    stem: |-
      The graph models the total cost \(y\), in dollars, to attend a bookbinding workshop and bind \(x\) journals. According to the graph, what is the total cost, in dollars, to attend the workshop and bind 6 journals?
    choices:
      - text: '60'
        mistake: |-
          Each journal adds $10, so 6 journals add $60. The line starts at $20 rather than $0, and that starting charge is part of the total.
      - text: '80'
        correct: true
      - text: '100'
        mistake: |-
          This adds the $20 starting charge to the value read from the graph. The height of the line is the total cost, so it already includes that charge.
      - text: '120'
        mistake: |-
          This multiplies 6 by 20, treating the starting value as the price of each journal. The line reaches $120 at 10 journals, not at 6.
    check: 'slope = (120 - 20)/(10 - 0); answer == 20 + 6*slope'
    rationale: |-
      The number of journals is on the horizontal axis, so start at 6 on that axis. Move straight up until you meet the line, and then move left to the vertical axis to read the cost. The line passes through the point
      \[(6, 80)\]
      So the total cost is $80. Check the scale before reading any graph: here each horizontal grid line marks another $20.

  - id: lfn-038
    difficulty: easy
    topic: read-linear-context-graph
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows the number of costumes sewn, and the vertical axis shows the fabric remaining in yards. A falling line passes through (0, 48), (1, 44), (6, 24) and (12, 0).
      x: {label: Costumes sewn, min: 0, max: 13, step: 1}
      y: {label: Fabric remaining (yards), min: 0, max: 52, step: 4}
      curves: [{y: '48 - 4*x', from: 0, to: 12}]
      points: [{at: [0, 48]}, {at: [6, 24]}, {at: [12, 0]}]
    stem: |-
      A designer is sewing identical costumes from one roll of fabric. The line shown represents the amount of fabric remaining on the roll as the costumes are sewn. How many yards of fabric are used for each costume?
    answers: ['4']
    check: 'answer == (48 - 24)/(6 - 0)'
    rationale: |-
      The fabric used for one costume is the amount the line drops each time the number of costumes goes up by 1. Choose two points that are easy to read, such as \((0, 48)\) and \((12, 0)\). They show that 12 costumes use all 48 yards.
      \[\frac{48}{12} = 4\]
      The slope is negative because the roll is shrinking, but the amount used is positive: 4 yards for each costume.

  - id: lfn-039
    difficulty: medium
    topic: read-linear-context-graph
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows time in seconds from 0 to 16, and the vertical axis shows the brightness setting. A falling line passes through (0, 90), (8, 70) and (16, 50).
      x: {label: Time (seconds), min: 0, max: 16, step: 2}
      y: {label: Brightness setting, min: 0, max: 100, step: 10}
      curves: [{y: '90 - 2.5*x', from: 0, to: 16}]
      points: [{at: [0, 90]}, {at: [8, 70]}, {at: [16, 50]}]
    stem: |-
      At the end of a scene, a stage light is dimmed at a constant rate until it is off. The graph shows the light’s brightness setting during the first 16 seconds of dimming. How many seconds after the dimming begins will the brightness setting be 15?
    choices:
      - text: '14'
        mistake: |-
          It takes 14 seconds to go from a setting of 50, where the graph ends, down to 15. The first 16 seconds must be counted as well.
      - text: '30'
        correct: true
      - text: '34'
        mistake: |-
          This assumes that the light starts at a setting of 100 and must drop by 85. The line meets the vertical axis at 90, so the drop is 75.
      - text: '36'
        mistake: |-
          Dividing 90 by 2.5 gives the time for the light to go all the way off. The setting reaches 15 a full 6 seconds before that.
    check: '90 + (50 - 90)/16*answer == 15'
    rationale: |-
      A setting of 15 is reached beyond the part of the line shown, so find the rate and extend the pattern. The line passes through \((0, 90)\) and \((16, 50)\).
      \[\frac{50 - 90}{16 - 0} = -2.5\]
      The setting starts at 90 and falls by 2.5 each second. Set the model equal to 15 and solve for the time \(t\).
      \[90 - 2.5t = 15\]
      \[t = \frac{75}{2.5} = 30\]

  - id: lfn-040
    difficulty: medium
    topic: linear-table-unknown-entries
    figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[2, 31], [6, '\(k\)'], [12, 6]]}
    stem: |-
      Three values of the linear function \(f\) are shown in the table, where \(k\) is a constant. What is the value of \(k\)?
    choices:
      - text: '16'
        mistake: |-
          This subtracts 2.5 from 31 six times because the input is 6. The output 31 belongs to an input of 2, which is just 4 units away.
      - text: '18.5'
        mistake: |-
          This is the average of 31 and 6. Averaging would work if the input were halfway between 2 and 12, but that halfway point is 7.
      - text: '21'
        correct: true
      - text: '41'
        mistake: |-
          This adds 10 to 31, using a slope of positive 2.5. The outputs fall from 31 to 6 as the inputs rise, so the slope is negative.
    check: '(answer - 31)/(6 - 2) == (6 - 31)/(12 - 2)'
    rationale: |-
      A linear function has the same slope between any two rows, so find the slope from the two rows that are complete.
      \[\frac{6 - 31}{12 - 2} = -2.5\]
      From the first row to the second, the input increases by 4, so the output changes by 4 times the slope.
      \[k = 31 + 4(-2.5) = 21\]
      Always check the spacing of the inputs before assuming that a table moves in equal steps.

  - id: lfn-041
    difficulty: hard
    topic: linear-table-unknown-entries
    figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [[5, '\(n\)'], ['\(k\)', '\(3n\)'], [17, '\(7n\)'], ['\(3k\)', 96]]}
    stem: |-
      In the table, \(k\) and \(n\) are positive constants and \(g\) is a linear function. What is the \(y\)-coordinate of the \(y\)-intercept of the graph of \(y = g(x)\) in the \(xy\)-plane?
    answers: ['-12']
    check: 'k = 5 + (17 - 5)*(3 - 1)/(7 - 1); n = 96/(1 + (7 - 1)*(3*k - 5)/(17 - 5)); slope = (7*n - n)/(17 - 5); answer == n - 5*slope'
    rationale: |-
      Begin with the two rows whose inputs are known. They give the slope in terms of \(n\).
      \[\frac{7n - n}{17 - 5} = \frac{n}{2}\]
      At that rate, raising the output from \(n\) to \(3n\) takes 4 units of input, so \(k = 9\). The last row then says that \(g(27) = 96\). Its input is 10 more than 17, so
      \[7n + 10 \cdot \frac{n}{2} = 96\]
      \[n = 8\]
      The slope is therefore 4, and \(g(5) = 8\). Move back 5 units to reach the \(y\)-axis.
      \[g(0) = 8 - 5(4) = -12\]

  - id: lfn-042
    difficulty: hard
    topic: linear-table-unknown-entries
    figure: {kind: table, columns: ['\(x\)', '\(h(x)\)'], rows: [['\(-2a\)', '\(p\)'], ['\(a\)', 10], ['\(6a\)', '\(q\)']]}
    stem: |-
      The table lists three inputs of the linear function \(h\) and their corresponding outputs, where \(a\), \(p\), and \(q\) are constants and \(a > 0\). Which expression must be equal to \(q\)?
    choices:
      - text: '\(\frac{80 - 5p}{3}\)'
        correct: true
      - text: '\(\frac{80 - 3p}{5}\)'
        mistake: |-
          This multiplies the first change in output by \(\frac{3}{5}\) instead of \(\frac{5}{3}\). The second gap between inputs is the wider one, so its change in output is larger in size.
      - text: '\(\frac{50 - 5p}{3}\)'
        mistake: |-
          This is \(q - 10\), the change in output from the second row to the third. That change still has to be added to 10 to give \(q\).
      - text: '\(\frac{5p - 20}{3}\)'
        mistake: |-
          This writes the first change in output as \(p - 10\) while using \(3a\) for the change in input. Outputs and inputs must be subtracted in the same order.
    check: 'a = 7; (answer - 10)/(6*a - a) == (10 - p)/(a + 2*a)'
    rationale: |-
      The slope between the first two rows must equal the slope between the last two. The gaps between the inputs are \(3a\) and \(5a\).
      \[\frac{10 - p}{3a} = \frac{q - 10}{5a}\]
      Multiply both sides by \(5a\). The unknown \(a\) cancels, so its value is never needed.
      \[q - 10 = \frac{50 - 5p}{3}\]
      Add 10, written as \(\frac{30}{3}\), to both sides to get \(q\) alone.
      \[q = \frac{80 - 5p}{3}\]

  - id: lfn-043
    difficulty: easy
    topic: two-observation-prediction
    context: true
    stem: |-
      The height of a stack of identical banquet chairs is a linear function of the number of chairs in the stack. A stack of 4 chairs is 40 inches tall, and a stack of 5 chairs is 43 inches tall. What is the height, in inches, of a stack of 8 chairs?
    choices:
      - text: '46'
        mistake: |-
          This continues the pattern 40, 43 by a single step, which gives the height of 6 chairs. A stack of 8 has two more chairs than that.
      - text: '49'
        mistake: |-
          This adds the height of 3 more chairs to 40 inches. The 40-inch stack has 4 chairs, so the result is the height of 7 chairs.
      - text: '52'
        correct: true
      - text: '80'
        mistake: |-
          Doubling the number of chairs doesn’t double the height. The first chair accounts for most of the stack’s height, and each chair after it adds just 3 inches.
    check: '(answer - 43)/(8 - 5) == (43 - 40)/(5 - 4)'
    rationale: |-
      Going from 4 chairs to 5 chairs raises the stack from 40 inches to 43 inches. The function is linear, so every additional chair adds the same 3 inches. A stack of 8 chairs has 3 more chairs than the stack of 5.
      \[43 + 3(3) = 52\]
      The stack of 8 chairs is 52 inches tall.

  - id: lfn-044
    difficulty: medium
    topic: two-observation-prediction
    context: true
    stem: |-
      An archaeologist models the age of the pottery shards at a site as a linear function of the depth at which they are found. The model gives an age of 900 years at a depth of 40 centimeters and an age of 1,620 years at a depth of 100 centimeters. At what depth, in centimeters, does the model give an age of 2,100 years?
    choices:
      - text: '80'
        mistake: |-
          The last 480 years do correspond to 40 more centimeters, but this adds them to the shallower depth. They begin at the 1,620-year level, 100 centimeters down.
      - text: '140'
        correct: true
      - text: '175'
        mistake: |-
          This divides 2,100 by the rate of 12 years per centimeter, assuming an age of 0 at the surface. The model gives 420 years at the surface.
      - text: '210'
        mistake: |-
          In solving \(12d + 420 = 2{,}100\) for the depth \(d\), this adds 420 to 2,100 before dividing by 12. The 420 must be subtracted.
    check: '900 + (1620 - 900)/(100 - 40)*(answer - 40) == 2100'
    rationale: |-
      Use the two given pairs to find how many years each centimeter of depth represents.
      \[\frac{1{,}620 - 900}{100 - 40} = 12\]
      An age of 2,100 years is 480 years more than the age at 100 centimeters. Divide by the rate to find how much deeper that is.
      \[\frac{480}{12} = 40\]
      Add this to the depth you started from: \(100 + 40\), or 140 centimeters.

  - id: lfn-045
    difficulty: medium
    topic: two-observation-prediction
    context: true
    stem: |-
      A student pours glycerin into a beaker that sits on a scale. The scale reads 208 grams when the beaker holds 50 milliliters of glycerin and 334 grams when it holds 150 milliliters. The reading increases at a constant rate with the volume of glycerin. What will the scale read, in grams, when the beaker holds 300 milliliters?
    answers: ['523']
    check: '(answer - 208)/(300 - 50) == (334 - 208)/(150 - 50)'
    rationale: |-
      Each reading includes the mass of the beaker, so doubling the volume won’t double the reading. Subtracting the two readings removes the beaker and gives the rate in grams per milliliter.
      \[\frac{334 - 208}{150 - 50} = 1.26\]
      To reach 300 milliliters, the student adds 150 milliliters after the second reading. Add the mass of that glycerin to 334 grams.
      \[334 + 1.26(150) = 523\]

  - id: lfn-046
    difficulty: medium
    topic: sum-of-linear-functions
    stem: |-
      \[f(x) = 7x + 4\]
      \[g(x) = 2x - 7\]
      The function \(h\) is defined in terms of the given functions by \(h(x) = f(x) - 2g(x)\). What is the \(x\)-intercept of the graph of \(y = h(x)\) in the \(xy\)-plane?
    choices:
      - text: '\((-6, 0)\)'
        correct: true
      - text: '\(\left(-\frac{11}{5}, 0\right)\)'
        value: '[-11/5, 0]'
        mistake: |-
          This is the intercept for \(f(x) - g(x)\), which equals \(5x + 11\). Both terms of \(g(x)\) have to be doubled before they are subtracted.
      - text: '\(\left(\frac{10}{3}, 0\right)\)'
        value: '[10/3, 0]'
        mistake: |-
          This multiplies \(-2\) by \(-7\) and gets \(-14\), leading to \(3x - 10\). The product of two negative numbers is positive, so 14 is added.
      - text: '\((18, 0)\)'
        mistake: |-
          The constant term 18 is \(h(0)\), which locates the intercept on the vertical axis. On the horizontal axis, it is the output that equals 0.
    check: '(7*answer[1] + 4) - 2*(2*answer[1] - 7) == 0 and answer[2] == 0'
    rationale: |-
      Substitute both rules, keeping \(g(x)\) in parentheses so that the \(-2\) multiplies each of its terms.
      \[h(x) = 7x + 4 - 2(2x - 7)\]
      \[h(x) = 3x + 18\]
      A graph meets the \(x\)-axis where its output is 0, so solve \(3x + 18 = 0\). This gives \(x = -6\), and the intercept is \((-6, 0)\).
      Calculator: graph \(y = 7x + 4 - 2(2x - 7)\) and read the marked zero.

  - id: lfn-047
    difficulty: hard
    topic: sum-of-linear-functions
    stem: |-
      In the \(xy\)-plane, the graphs of the linear functions \(f\) and \(g\) intersect at a point on the positive \(y\)-axis. The graph of \(f\) passes through \((3, 0)\), and the graph of \(g\) passes through \((-12, 0)\). If \(f(r) + 2g(r) = 0\), what is the value of \(r\)?
    answers: ['18']
    check: 'intercept = 5; intercept*(1 - answer/3) + 2*intercept*(1 - answer/(-12)) == 0'
    rationale: |-
      The graphs share a \(y\)-intercept, so call it \((0, b)\), where \(b > 0\). Use each graph’s other point to write its slope in terms of \(b\).
      \[f(x) = -\frac{b}{3}x + b\]
      \[g(x) = \frac{b}{12}x + b\]
      Substitute these rules into the given equation.
      \[-\frac{b}{3}r + b + \frac{b}{6}r + 2b = 0\]
      Every term contains \(b\), which isn’t 0, so divide it out and combine like terms.
      \[-\frac{1}{6}r + 3 = 0\]
      So \(r = 18\), whatever the value of \(b\).

  - id: lfn-048
    difficulty: hard
    topic: sum-of-linear-functions
    stem: |-
      The functions \(f\) and \(g\) are defined by \(f(x) = ax + 12\) and \(g(x) = 3x + b\), where \(a\) and \(b\) are constants. In the \(xy\)-plane, the graph of \(y = f(x) - 2g(x)\) has no \(x\)-intercept, and the graph of \(y = f(x) + g(x)\) has an \(x\)-intercept at \((2, 0)\). What is the \(y\)-intercept of the graph of \(y = f(x) - g(x)\)?
    choices:
      - text: '\((0, -18)\)'
        mistake: |-
          This finds \(b = -30\) but then computes \(12 - 30\), the intercept for the sum of the functions. The difference calls for \(12 - (-30)\).
      - text: '\((0, 18)\)'
        mistake: |-
          This uses \(a = -6\), which leads to \(b = -6\). The term \(6x\) is already being subtracted, so \(a\) must be positive 6 to cancel it.
      - text: '\((0, 36)\)'
        mistake: |-
          This gives \(f\) and \(g\) equal slopes, so that \(a = 3\) and \(b = -24\). It is \(2g(x)\), with slope 6, that must cancel the slope of \(f\).
      - text: '\((0, 42)\)'
        correct: true
    check: 'a = 2*3; b = -(2*a + 12 + 3*2); 12 - 2*b != 0 and answer[1] == 0 and answer[2] == 12 - b'
    rationale: |-
      A line with no \(x\)-intercept must be horizontal, so the first graph has slope 0. Its equation is
      \[y = (a - 6)x + 12 - 2b\]
      This means \(a = 6\). The sum of the functions is then \(9x + 12 + b\), and it must equal 0 when \(x = 2\).
      \[18 + 12 + b = 0\]
      \[b = -30\]
      To find the \(y\)-intercept of the last graph, evaluate the difference at \(x = 0\).
      \[f(0) - g(0) = 12 - (-30)\]
      The result is 42, so the intercept is \((0, 42)\).

  - id: lfn-049
    difficulty: easy
    topic: linear-function-table-choice
    stem: |-
      \[f(x) = 4x - 3\]
      Which table shows three inputs of the given function and the correct output for each?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, '\(-8\)'], [2, '\(-4\)'], [3, 0]]}
        mistake: |-
          These outputs come from \(4(x - 3)\), which subtracts before multiplying. The given rule multiplies the input by 4 first and subtracts 3 from that product.
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 1], [2, '\(-2\)'], [3, '\(-5\)']]}
        mistake: |-
          These outputs come from \(-3x + 4\), with the slope and the constant term switched. The first row works, but the outputs then fall by 3 instead of rising by 4.
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 7], [2, 11], [3, 15]]}
        mistake: |-
          These outputs rise by 4, as they should, but they come from \(4x + 3\). Adding 3 instead of subtracting it makes every output 6 too large.
      - figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[1, 1], [2, 5], [3, 9]]}
        correct: true
    rationale: |-
      Every table uses the inputs 1, 2, and 3, so find the output for each one by multiplying it by 4 and then subtracting 3.
      \[f(1) = 4(1) - 3 = 1\]
      \[f(2) = 4(2) - 3 = 5\]
      \[f(3) = 4(3) - 3 = 9\]
      The correct table has the outputs 1, 5, and 9. Test more than one row, because a wrong table can agree with the function at a single input.

  - id: lfn-050
    difficulty: easy
    topic: linear-function-table-choice
    stem: |-
      For the linear function \(g\), \(g(0) = 9\), and the value of \(g(x)\) decreases by 2 for every increase of 1 in the value of \(x\). Which table could represent \(g\)?
    choices:
      - figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [[0, 9], [2, 5], [4, 1]]}
        correct: true
      - figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [[0, 9], [2, 7], [4, 5]]}
        mistake: |-
          These outputs fall by 2 from row to row, but the inputs rise by 2 at the same time. That is a decrease of just 1 per unit.
      - figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [[0, 9], [2, 8], [4, 7]]}
        mistake: |-
          This reverses the two changes: the output falls by 1 whenever the input rises by 2. The output should fall by 2 when the input rises by 1.
      - figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [[0, 9], [2, 13], [4, 17]]}
        mistake: |-
          These outputs change by 2 for each unit of input, but in the wrong direction. The function decreases, so its outputs must get smaller as the inputs grow.
    rationale: |-
      The function starts at 9 when \(x = 0\) and loses 2 for each unit that \(x\) increases, so its rule is \(g(x) = 9 - 2x\). The inputs in the tables go up by 2 rather than 1, so evaluate the rule at those inputs.
      \[g(2) = 9 - 2(2) = 5\]
      \[g(4) = 9 - 2(4) = 1\]
      The correct table has the outputs 9, 5, and 1.
