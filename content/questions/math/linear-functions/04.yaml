subskill: Linear functions
questions:
  - id: lfn-076
    difficulty: medium
    topic: output-change-conversion
    context: true
    stem: |-
      \[T(x) = \frac{195 - 3x}{5}\]
      The function \(T\) models the temperature, in degrees Fahrenheit, of an ice cream mixture after \(x\) minutes of churning, where \(0 \le x \le 25\). A cook measures the temperature twice during churning, and the second measurement is 9 degrees Fahrenheit lower than the first. According to the model, how many minutes pass between the two measurements?
    answers: ['15']
    check: 'T(x) = (195 - 3*x)/5; T(4) - T(4 + answer) == 9'
    rationale: |-
      You do not need either temperature, only the rate at which the temperature changes. Divide both terms of the numerator by 5 to see the slope.
      \[T(x) = 39 - 0.6x\]
      The mixture cools by 0.6 degree each minute, no matter when the first measurement is taken. Divide the total decrease by this rate to get the time between the measurements.
      \[\frac{9}{0.6} = 15\]
      So 15 minutes pass.

  - id: lfn-077
    difficulty: hard
    topic: output-change-conversion
    context: true
    stem: |-
      \[P(h) = 9.8(h + 30)\]
      \[V(h) = 40h + 24\]
      When a gauge in a water tower shows a water level of \(h\) meters, the pressure at the tower’s base is \(P(h)\) kilopascals and the tower holds \(V(h)\) kiloliters of water. During a 4-hour period, 72 kiloliters of water were pumped into the tower, and the pressure decreased by 14.7 kilopascals. At what average rate, in liters per minute, did water flow out of the tower during this period? (1 kiloliter = 1,000 liters)
    choices:
      - text: '50'
        mistake: |-
          This uses \(72 - 60\), or 12 kiloliters, as the outflow. That would fit a rising water level, but the pressure fell, so more water left than entered.
      - text: '250'
        mistake: |-
          This uses only the 60-kiloliter decrease in the amount stored. The outflow also had to offset the 72 kiloliters that were pumped in.
      - text: '550'
        correct: true
      - text: '650'
        mistake: |-
          This uses \(V(1.5) = 84\) as the decrease in volume. The constant 24 cancels when two volumes are subtracted, so the decrease is only 60 kiloliters.
    check: 'h = 5 + (72 - answer*4*60/1000)/40; abs(9.8*(5 + 30) - 9.8*(h + 30) - 14.7) < 1e-9'
    rationale: |-
      Changes depend on the slopes alone, so ignore the 30 and the 24. Pressure changes by 9.8 kilopascals per meter, which tells how far the water level fell.
      \[\frac{14.7}{9.8} = 1.5\]
      Each meter corresponds to 40 kiloliters, so the amount stored fell by \(40(1.5) = 60\) kiloliters. It fell even though 72 kiloliters entered, so the outflow, in kiloliters, was
      \[60 + 72 = 132\]
      Convert to liters and divide by the 240 minutes in 4 hours.
      \[\frac{132{,}000}{240} = 550\]

  - id: lfn-078
    difficulty: easy
    topic: linear-story-graph
    context: true
    stem: |-
      A mountain cable car leaves a station that is 200 meters above a valley floor and rises at a constant rate of 100 meters per minute. Which graph shows the car’s height \(y\), in meters, above the valley floor \(x\) minutes after it leaves the station?
    choices:
      - figure:
          kind: plane
          description: A line passes through (0, 0) and (4, 400).
          x: {min: 0, max: 4, step: 1}
          y: {min: 0, max: 700, step: 100}
          curves: [{y: '100*x', from: 0, to: 4}]
        mistake: |-
          This line has the correct rate but starts at a height of 0. The car is already 200 meters above the valley floor when it leaves.
      - figure:
          kind: plane
          description: A line passes through (0, 200) and (4, 600).
          x: {min: 0, max: 4, step: 1}
          y: {min: 0, max: 700, step: 100}
          curves: [{y: '200 + 100*x', from: 0, to: 4}]
        correct: true
      - figure:
          kind: plane
          description: A line passes through (0, 100) and (3, 700).
          x: {min: 0, max: 4, step: 1}
          y: {min: 0, max: 700, step: 100}
          curves: [{y: '100 + 200*x', from: 0, to: 3}]
        mistake: |-
          This line swaps the starting height and the rate. It shows a car that starts at 100 meters and rises 200 meters each minute.
      - figure:
          kind: plane
          description: A line passes through (0, 200) and (2, 0).
          x: {min: 0, max: 4, step: 1}
          y: {min: 0, max: 700, step: 100}
          curves: [{y: '200 - 100*x', from: 0, to: 2}]
        mistake: |-
          This line starts at the correct height but falls 100 meters each minute. A rising car needs a line with a positive slope.
    rationale: |-
      The starting value is the \(y\)-intercept, and the constant rate is the slope. The car starts at 200 meters and gains 100 meters each minute.
      \[y = 100x + 200\]
      Look for the line that begins at \((0, 200)\) and goes up 100 for each step of 1 to the right. After 4 minutes, that line reaches a height of 600 meters.

  - id: lfn-079
    difficulty: easy
    topic: linear-story-graph
    context: true
    stem: |-
      A theater’s fog machine contains 12 ounces of fluid when it is turned on. It uses 2 ounces of fluid each minute until it is empty. If \(y\) ounces of fluid remain after \(x\) minutes, which graph represents this situation?
    choices:
      - figure:
          kind: plane
          description: A line passes through (0, 0) and (6, 12).
          x: {min: 0, max: 12, step: 2}
          y: {min: 0, max: 14, step: 2}
          curves: [{y: '2*x', from: 0, to: 6}]
        mistake: |-
          This line shows the amount of fluid used, which grows from 0 to 12 ounces. The amount remaining starts at 12 ounces and decreases.
      - figure:
          kind: plane
          description: A line passes through (0, 12) and (2, 0).
          x: {min: 0, max: 12, step: 2}
          y: {min: 0, max: 14, step: 2}
          curves: [{y: '12 - 6*x', from: 0, to: 2}]
        mistake: |-
          This line treats 2 as the number of minutes needed to empty the machine. That would mean using 6 ounces of fluid each minute.
      - figure:
          kind: plane
          description: A line passes through (0, 12) and (12, 6).
          x: {min: 0, max: 12, step: 2}
          y: {min: 0, max: 14, step: 2}
          curves: [{y: '12 - x/2', from: 0, to: 12}]
        mistake: |-
          This line inverts the rate. It falls by 1 ounce every 2 minutes, but the machine uses 2 ounces in every single minute.
      - figure:
          kind: plane
          description: A line passes through (0, 12) and (6, 0).
          x: {min: 0, max: 12, step: 2}
          y: {min: 0, max: 14, step: 2}
          curves: [{y: '12 - 2*x', from: 0, to: 6}]
        correct: true
    rationale: |-
      Find the two ends of the graph. When the machine is turned on, 12 ounces remain, so the graph starts at \((0, 12)\). Divide the amount of fluid by the rate to find how many minutes the fluid lasts.
      \[\frac{12}{2} = 6\]
      The machine is empty after 6 minutes, so the graph falls in a straight line to \((6, 0)\).

  - id: lfn-080
    difficulty: medium
    topic: linear-story-graph
    context: true
    stem: |-
      A bottling plant has an order for 3,000 bottles of juice. By noon, 600 of the bottles have been filled. The plant fills the rest at a constant rate of 300 bottles every 15 minutes. Which graph models the number of bottles \(y\) still to be filled \(x\) hours after noon?
    choices:
      - figure:
          kind: plane
          description: A line passes through (0, 2400) and (2, 0).
          x: {min: 0, max: 4, step: 1}
          y: {min: 0, max: 3600, step: 600}
          curves: [{y: '2400 - 1200*x', from: 0, to: 2}]
        correct: true
      - figure:
          kind: plane
          description: A line passes through (0, 2400) and (4, 1200).
          x: {min: 0, max: 4, step: 1}
          y: {min: 0, max: 3600, step: 600}
          curves: [{y: '2400 - 300*x', from: 0, to: 4}]
        mistake: |-
          This line falls by 300 bottles per hour. The plant fills 300 bottles every 15 minutes, which is four times as many in an hour.
      - figure:
          kind: plane
          description: A line passes through (0, 3000) and (2, 600) and ends on the x-axis.
          x: {min: 0, max: 4, step: 1}
          y: {min: 0, max: 3600, step: 600}
          curves: [{y: '3000 - 1200*x', from: 0, to: 2.5}]
        mistake: |-
          This line starts with the whole order unfilled. Because 600 bottles are filled before noon, only 2,400 remain when \(x = 0\).
      - figure:
          kind: plane
          description: A line passes through (0, 600) and (2, 3000).
          x: {min: 0, max: 4, step: 1}
          y: {min: 0, max: 3600, step: 600}
          curves: [{y: '600 + 1200*x', from: 0, to: 2}]
        mistake: |-
          This line shows how many bottles have been filled. The number still to be filled decreases, and it reaches zero when the order is complete.
    rationale: |-
      The graph tracks unfilled bottles, so its starting value is \(3{,}000 - 600 = 2{,}400\). The horizontal axis is in hours, so convert the rate: an hour has four 15-minute periods, and the plant fills \(4(300) = 1{,}200\) bottles per hour. Each filled bottle reduces the number remaining, so the slope is negative.
      \[y = 2{,}400 - 1{,}200x\]
      This line starts at a height of 2,400 and reaches the \(x\)-axis at 2 hours.

  - id: lfn-081
    difficulty: medium
    topic: linear-profit-two-stage
    context: true
    figure: {kind: table, columns: ['Bracelets made', 'Total cost (dollars)'], rows: [[15, 150], [25, 190], [45, 270]]}
    stem: |-
      An artist’s total cost to make bead bracelets is a linear function of the number of bracelets made, as shown in the table. The artist sells each bracelet for $13. How many bracelets must the artist make and sell to earn a profit of exactly $450? (Profit is total revenue minus total cost.)
    choices:
      - text: '10'
        mistake: |-
          At 10 bracelets, revenue and cost are both $130. The artist breaks even there, with a profit of $0 rather than $450.
      - text: '40'
        mistake: |-
          This solves \(9x + 90 = 450\), adding the fixed cost to the profit. Subtracting the whole cost, \(4x + 90\), makes the 90 negative.
      - text: '50'
        mistake: |-
          This divides $450 by the $9 gained on each bracelet. The sales must also cover the fixed cost of $90, which takes 10 more bracelets.
      - text: '60'
        correct: true
    check: '13*answer - (150 + (270 - 150)/(45 - 15)*(answer - 15)) == 450'
    rationale: |-
      Build the cost function first. From 15 to 25 bracelets, the cost rises by $40, or $4 per bracelet. The fixed cost is then \(150 - 4(15) = 90\) dollars. Making \(x\) bracelets costs \(4x + 90\) dollars, and selling them brings in \(13x\) dollars. Subtract the entire cost from the revenue.
      \[13x - (4x + 90) = 450\]
      \[9x = 540\]
      \[x = 60\]
      The artist must make and sell 60 bracelets.

  - id: lfn-082
    difficulty: hard
    topic: linear-profit-two-stage
    context: true
    figure: {kind: table, columns: ['Olives (kilograms)', 'Total cost (dollars)'], rows: [[400, '760'], ['1,000', '1,480'], ['1,500', '2,080']]}
    stem: |-
      The table shows the linear relationship between the mass of olives a mill presses and the mill’s total cost to produce and bottle the oil. Every 8 kilograms of olives yields 1 liter of oil, and the mill sells all the oil in half-liter bottles for $9 each. What is the least number of bottles the mill must produce and sell for its profit to be at least 25% of its total cost? (Profit is total revenue minus total cost.)
    answers: ['117']
    check: 'getCost(n) = 760 + (2080 - 760)/(1500 - 400)*(n*8/2 - 400); meetsTarget(n) = 9*n - getCost(n) >= 0.25*getCost(n); meetsTarget(answer) and not meetsTarget(answer - 1)'
    rationale: |-
      The cost rises by $720 for 600 more kilograms, or $1.20 per kilogram, so the fixed cost is \(760 - 1.2(400) = 280\) dollars. Revenue is given per bottle, so express the cost per bottle too. A half-liter bottle takes 4 kilograms of olives, which makes the cost of \(n\) bottles
      \[4.8n + 280\]
      For the profit to be at least 25% of the cost, the revenue must be at least 125% of the cost.
      \[9n \ge 1.25(4.8n + 280)\]
      \[9n \ge 6n + 350\]
      \[n \ge 116\tfrac{2}{3}\]
      The least whole number of bottles that satisfies this is 117.

  - id: lfn-083
    difficulty: hard
    topic: linear-profit-two-stage
    context: true
    figure: {kind: table, columns: ['\(x\)', '\(C(x)\)'], rows: [[30, '690'], [50, '930'], [90, '1,410']]}
    stem: |-
      The linear function \(C\) gives a workshop’s total cost, in dollars, to weave \(x\) doormats. Three of its values are shown. The workshop sells every doormat it weaves, all at the same price, and its profit is its total revenue minus its total cost. The profit from 80 doormats is 3 times the profit from 40 doormats. For how many doormats is the profit $2,310?
    choices:
      - text: '120'
        mistake: |-
          This solves \(16.5x + 330 = 2{,}310\). The fixed cost of $330 reduces the profit, so it must be subtracted rather than added.
      - text: '140'
        mistake: |-
          This divides $2,310 by the $16.50 gained on each doormat. Those gains must first pay the $330 fixed cost, so 140 doormats earn only $1,980.
      - text: '160'
        correct: true
      - text: '280'
        mistake: |-
          This scales the $330 profit from 40 doormats by 7. Profit is not proportional to the number of doormats, because the fixed cost is paid only once.
    check: 'C(x) = 690 + (1410 - 690)/(90 - 30)*(x - 30); price = (3*C(40) - C(80))/(3*40 - 80); price*answer - C(answer) == 2310'
    rationale: |-
      The cost rises by $240 for 20 more doormats, or $12 each, so the fixed cost is \(690 - 12(30) = 330\) dollars. The price is unknown. Let \(k\) be the price minus $12, so that the profit from \(x\) doormats is \(kx - 330\). Use the comparison of the two profits to find \(k\).
      \[80k - 330 = 3(40k - 330)\]
      \[660 = 40k\]
      \[k = 16.5\]
      Now set the profit equal to the target.
      \[16.5x - 330 = 2{,}310\]
      \[x = 160\]

  - id: lfn-084
    difficulty: easy
    topic: constant-function-values
    stem: |-
      For all values of \(x\), the function \(f\) is defined by \(f(x) = -9\). What is the value of \(f(-3)\)?
    choices:
      - text: '\(-9\)'
        correct: true
      - text: '\(-3\)'
        mistake: |-
          This is the input. The notation \(f(-3)\) stands for the output that the function assigns to that input, and the rule gives that output.
      - text: '\(3\)'
        mistake: |-
          This divides \(-9\) by \(-3\), as if \(f(-3)\) were a product in an equation to solve. The parentheses name an input and do not mean multiplication.
      - text: '\(27\)'
        mistake: |-
          This multiplies \(-9\) by \(-3\), as if the rule were \(f(x) = -9x\). The actual rule has no \(x\)-term for the input to replace.
    check: 'f(x) = 0*x - 9; answer == f(-3)'
    rationale: |-
      The rule contains no \(x\)-term, so the output does not depend on the input. You can think of it as a linear function whose slope is zero.
      \[f(x) = 0x - 9\]
      \[f(-3) = 0(-3) - 9 = -9\]
      A function like this is called a constant function. Its graph is a horizontal line, and every input gives the same output.

  - id: lfn-085
    difficulty: medium
    topic: constant-function-values
    stem: |-
      \[g(x) = (2k + 6)x + 5k\]
      In the given function, \(k\) is a constant. If \(g(2)\) and \(g(9)\) are equal, what is the value of \(g(4)\)?
    choices:
      - text: '\(-15\)'
        correct: true
      - text: '\(-3\)'
        mistake: |-
          This is the value of \(k\) that makes the slope zero. The output of the function is \(5k\), so you still need to multiply by 5.
      - text: '\(0\)'
        mistake: |-
          The slope is 0, but the outputs need not be. When the \(x\)-term drops out, the constant term \(5k\) still remains.
      - text: '\(15\)'
        mistake: |-
          This solves \(2k + 6 = 0\) as \(k = 3\) and then finds \(5k\). Subtracting 6 from both sides gives \(2k = -6\), so \(k\) is negative.
    check: 'g(x, k) = (2*k + 6)*x + 5*k; getDifference(k) = g(9, k) - g(2, k); c = getDifference(0)/(getDifference(0) - getDifference(1)); answer == g(4, c)'
    rationale: |-
      A linear function can have the same output at two different inputs only if its graph is horizontal. So the slope, which is the coefficient of \(x\), must be zero.
      \[2k + 6 = 0\]
      \[k = -3\]
      Substitute this value into the rule.
      \[g(x) = 0x + 5(-3) = -15\]
      The function is constant, so every input has the same output, and \(g(4) = -15\).

  - id: lfn-086
    difficulty: hard
    topic: linear-two-tables-related
    figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [[1, 13], [3, 9], [6, 3]]}
    stem: |-
      \[g(x) = f(2x - 1) + 4x\]
      The given equation defines the function \(g\) in terms of a linear function \(f\). Selected values of \(g\) appear in the table. What is the \(x\)-intercept of the graph of \(y = f(x)\) in the \(xy\)-plane?
    choices:
      - text: '\(\left(\frac{5}{2}, 0\right)\)'
        mistake: |-
          This is the value of \(x\) for which \(f(2x - 1) = 0\). The input to \(f\) is then \(2x - 1\), which equals 4.
      - text: '\((4, 0)\)'
        correct: true
      - text: '\(\left(\frac{15}{2}, 0\right)\)'
        mistake: |-
          Extending the table’s pattern to an output of 0 gives the intercept for \(g\). The inputs and outputs must first be converted to those of \(f\).
      - text: '\((14, 0)\)'
        mistake: |-
          This converts the inputs to 1, 5, and 11 but keeps the table’s outputs. You must also subtract \(4x\) from each output to get values of \(f\).
    check: 'u = 2*1 - 1; v = 2*6 - 1; p = 13 - 4*1; q = 3 - 4*6; p + (q - p)/(v - u)*(answer[1] - u) == 0 and answer[2] == 0'
    rationale: |-
      Each row of the table gives one point on the graph of \(f\), but both coordinates need converting. Substitute \(x = 1\) and \(x = 3\) into the definition.
      \[13 = f(1) + 4\]
      \[9 = f(5) + 12\]
      So \(f(1) = 9\) and \(f(5) = -3\). Use these two points to find the slope and the rule.
      \[\frac{-3 - 9}{5 - 1} = -3\]
      \[f(x) = -3x + 12\]
      The output is zero when \(x = 4\), so the intercept is \((4, 0)\).

  - id: lfn-087
    difficulty: hard
    topic: linear-two-tables-related
    figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [['\(-2\)', 28], [1, 4], [3, 18]]}
    stem: |-
      The table gives three values of the function \(g\), where \(g(x) = x \cdot f(x + 4) + k\), \(f\) is a linear function, and \(k\) is a constant. In the \(xy\)-plane, the graph of \(y = f(x)\) crosses the \(y\)-axis at \((0, b)\). What is the value of \(b\)?
    answers: ['-17']
    check: 'solution = lusolve([[-2*(-2 + 4), -2, 1], [1*(1 + 4), 1, 1], [3*(3 + 4), 3, 1]], [28, 4, 18]); answer == solution[2, 1]'
    rationale: |-
      Write \(f(x) = mx + b\). The three rows involve \(f(2)\), \(f(5)\), and \(f(7)\), and each row gives one equation.
      \[-2(2m + b) + k = 28\]
      \[(5m + b) + k = 4\]
      \[3(7m + b) + k = 18\]
      To eliminate \(k\), subtract the middle equation from each of the others.
      \[-9m - 3b = 24\]
      \[16m + 2b = 14\]
      These simplify to \(3m + b = -8\) and \(8m + b = 7\). Subtracting once more gives \(5m = 15\), so \(m = 3\). Substitute the slope to find the intercept.
      \[b = -8 - 3(3) = -17\]

  - id: lfn-088
    difficulty: hard
    topic: linear-two-tables-related
    figure: {kind: table, columns: ['\(x\)', '\(h(x)\)'], rows: [[1, 14], [4, 8], [6, 16]]}
    stem: |-
      For a linear function \(f\), the function \(h\) is defined by \(h(x) = |f(x)| + 5\) and has the values shown. If the point \((a, 0)\) lies on the graph of \(y = f(x)\) in the \(xy\)-plane, what is the value of \(a\)?
    choices:
      - text: '\(2\)'
        mistake: |-
          This extends the line through \((4, 8)\) and \((6, 16)\) to an output of 0. It skips subtracting 5: when \(f(x) = 0\), the value of \(h(x)\) is 5.
      - text: '\(\frac{13}{4}\)'
        correct: true
      - text: '\(\frac{11}{2}\)'
        mistake: |-
          This assumes that \(f(1) = 9\) and \(f(4) = 3\) have the same sign. That line gives \(f(6) = -1\), but the table requires an absolute value of 11.
      - text: '\(8\)'
        mistake: |-
          This extends the first two rows to an output of 0, as though they were values of \(f\). It ignores both the added 5 and the absolute value.
    check: '(14 - 5)*abs(4 - answer) == (8 - 5)*abs(1 - answer) and (16 - 5)*abs(4 - answer) == (8 - 5)*abs(6 - answer)'
    rationale: |-
      Subtract 5 from each output: \(|f(x)|\) is 9, 3, and 11 at the inputs 1, 4, and 6. Now choose signs that give a constant slope. The values \(-9\), 3, and 11 work.
      \[\frac{3 - (-9)}{4 - 1} = \frac{11 - 3}{6 - 4} = 4\]
      The only other choice that works reverses all three signs, so \(f(x) = 4x - 13\) or \(f(x) = -4x + 13\). Both functions equal zero at the same input.
      \[4a - 13 = 0\]
      \[a = \frac{13}{4}\]

  - id: lfn-089
    difficulty: easy
    topic: two-values-linear-rule
    stem: |-
      A linear function \(f\) has the values \(f(0) = 4\) and \(f(1) = 11\). Which of the following is an equation for \(f\)?
    choices:
      - text: '\(f(x) = 4x + 7\)'
        mistake: |-
          This swaps the slope and the constant term. It gives the correct output at \(x = 1\), but its output at \(x = 0\) is 7 instead of 4.
      - text: '\(f(x) = 4x + 11\)'
        mistake: |-
          This copies the two outputs into the rule in order. The output at 0 belongs in the constant term, and the slope comes from subtracting the outputs.
      - text: '\(f(x) = 7x + 4\)'
        correct: true
      - text: '\(f(x) = 11x + 4\)'
        mistake: |-
          This uses the output 11 as the slope. The slope is the change in the output, and the output rises by only 7, from 4 to 11.
    check: 'valueAt({x: 0}) == 4 and valueAt({x: 1}) == 11'
    rationale: |-
      A linear function has the form \(f(x) = mx + b\), where \(b\) is the output when the input is 0. Since \(f(0) = 4\), the constant term is 4. The slope is the amount by which the output changes when the input increases by 1.
      \[m = 11 - 4 = 7\]
      Put the two numbers into the form.
      \[f(x) = 7x + 4\]

  - id: lfn-090
    difficulty: medium
    topic: two-values-linear-rule
    stem: |-
      The function \(g\) is linear, and \(g(-3) = 11\). The value of \(g(6)\) is 6 less than the value of \(g(-3)\). Which equation defines \(g\)?
    choices:
      - text: '\(g(x) = -2x + 5\)'
        mistake: |-
          This uses \(6 - 3\) as the change in the input. Going from \(-3\) to 6 is a change of 9, so the slope is not \(-2\).
      - text: '\(g(x) = -\frac{2}{3}x + 9\)'
        correct: true
      - text: '\(g(x) = -\frac{2}{3}x + 11\)'
        mistake: |-
          The slope is right, but 11 is the output at \(x = -3\). The constant term must be the output at \(x = 0\).
      - text: '\(g(x) = \frac{2}{3}x + 13\)'
        mistake: |-
          This function makes \(g(6)\) equal to 17, which is 6 more than 11. The output decreases as the input increases, so the slope is negative.
    check: 'valueAt({x: -3}) == 11 and valueAt({x: 6}) == 11 - 6'
    rationale: |-
      The second value is \(g(6) = 11 - 6 = 5\), so the graph passes through \((-3, 11)\) and \((6, 5)\). Divide the change in the output by the change in the input to get the slope.
      \[m = \frac{5 - 11}{6 - (-3)} = -\frac{2}{3}\]
      Neither input is 0, so substitute one of the points to find the constant term.
      \[5 = -\frac{2}{3}(6) + b\]
      \[b = 9\]
      Therefore \(g(x) = -\frac{2}{3}x + 9\).
