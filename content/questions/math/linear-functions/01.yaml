subskill: Linear functions
questions:
  - id: lfn-001
    difficulty: easy
    topic: evaluate-linear-function
    stem: |-
      The function \(f\) is defined by \(f(x) = 7x - 4\). What is the value of \(f(6)\)?
    choices:
      - text: '9'
        mistake: |-
          This comes from \(7 + 6 - 4\). A number written directly beside a variable multiplies it, so \(7x\) becomes 42 here, not 13.
      - text: '14'
        mistake: |-
          This subtracts before multiplying, as in \(7(6 - 4)\). The rule has no parentheses, so multiply 7 by 6 first and subtract 4 afterward.
      - text: '38'
        correct: true
      - text: '46'
        mistake: |-
          The product 42 is right, but this adds 4 to it. The rule for the function says to subtract 4 from the product.
    check: '7*6 - 4 == answer'
    rationale: |-
      The notation \(f(6)\) means the output of the function when the input is 6. Replace \(x\) with 6 in the rule.
      \[f(6) = 7(6) - 4\]
      Follow the order of operations, which puts multiplication before subtraction.
      \[f(6) = 42 - 4 = 38\]
      Writing the input in parentheses when you substitute reminds you that it is being multiplied.

  - id: lfn-002
    difficulty: easy
    topic: evaluate-linear-function
    stem: |-
      \[g(x) = \frac{3}{4}x + 11\]
      For the given function \(g\), what is the value of \(g(x)\) when \(x = 20\)?
    answers: ['26']
    check: 'answer == (3/4)*20 + 11'
    rationale: |-
      You are given the input and asked for the output, so there is no equation to solve. Substitute 20 for \(x\).
      \[g(20) = \frac{3}{4}(20) + 11\]
      To take three-fourths of 20, divide by 4 to get 5 and multiply by 3 to get 15. The fraction applies only to the input, so add 11 last.
      \[g(20) = 15 + 11 = 26\]

  - id: lfn-003
    difficulty: easy
    topic: evaluate-linear-function
    stem: |-
      In the \(xy\)-plane, the point \((-4, k)\) lies on the graph of \(y = h(x)\), where \(h(x) = 5 - 3x\). What is the value of \(k\)?
    choices:
      - text: '\(-8\)'
        mistake: |-
          This turns \(5 - 3x\) into \(2x\) before substituting. The terms 5 and \(3x\) are not like terms, so they can’t be combined.
      - text: '\(-7\)'
        mistake: |-
          This computes \(5 - 12\), losing one negative sign. Multiplying \(-3\) by \(-4\) gives positive 12, which is then added to 5.
      - text: '3'
        mistake: |-
          This solves \(5 - 3x = -4\), treating \(-4\) as the output. The first coordinate of a point is the input, and the second is the output.
      - text: '17'
        correct: true
    check: 'answer == 5 - 3*(-4)'
    rationale: |-
      Every point on the graph of a function lists an input first and its output second. So \(k\) is the output when the input is \(-4\).
      \[k = 5 - 3(-4)\]
      The product \(3(-4)\) is \(-12\), and subtracting a negative number is the same as adding its opposite.
      \[k = 5 + 12 = 17\]

  - id: lfn-004
    difficulty: hard
    topic: shifted-input-linear-rule
    stem: |-
      \[f(3x - 5) = 12x + k\]
      For the linear function \(f\), the given equation is true for all values of \(x\), where \(k\) is a constant. If \(f(k) = 65\), which equation defines \(f\)?
    choices:
      - text: '\(f(x) = 4x - 3\)'
        mistake: |-
          This undoes \(3x - 5\) by subtracting 5 instead of adding 5. That gives \(4x - 20 + k\) as the rule and 17 as the value of \(k\).
      - text: '\(f(x) = 4x + 9\)'
        mistake: |-
          The slope is 4 and \(k\) is 9, but \(k\) is not the constant term of \(f\). It equals \(f(-5)\), which is 20 less than \(f(0)\).
      - text: '\(f(x) = 4x + 29\)'
        correct: true
      - text: '\(f(x) = 12x + 5\)'
        mistake: |-
          This treats \(12x + k\) as the rule for \(f(x)\) and solves \(13k = 65\). That expression is the output for the input \(3x - 5\), not for \(x\).
    check: 'k = valueAt({x: -5}); valueAt({x: 3*2 - 5}) == 12*2 + k and valueAt({x: k}) == 65'
    rationale: |-
      The given equation describes the output for the input \(3x - 5\), so first find the rule for a plain input. Call that input \(u\) and solve \(u = 3x - 5\) for \(x\).
      \[x = \frac{u + 5}{3}\]
      Substitute this into \(12x + k\).
      \[f(u) = 4u + 20 + k\]
      Now the condition \(f(k) = 65\) can be used, with \(k\) as the input.
      \[4k + 20 + k = 65\]
      \[k = 9\]
      The constant term of \(f\) is \(20 + 9\), so \(f(x) = 4x + 29\).

  - id: lfn-005
    difficulty: hard
    topic: shifted-input-linear-rule
    stem: |-
      The linear function \(f\) satisfies \(f(ax + 9) = 10x - 4\) for every value of \(x\), where \(a\) is a nonzero constant. In the \(xy\)-plane, the graph of \(y = f(x)\) has an \(x\)-intercept at \((a, 0)\). What is the value of \(f(42)\)?
    answers: ['18']
    check: 'root = 4/10; a = 9/(1 - root); answer == 10*(42 - 9)/a - 4'
    rationale: |-
      The intercept tells you that the output is 0 when the input is \(a\). In the given equation, the output \(10x - 4\) is 0 when \(x = \frac{2}{5}\). A nonconstant linear function has just one zero, so the input at that value of \(x\) must equal \(a\).
      \[\frac{2}{5}a + 9 = a\]
      \[a = 15\]
      The equation is now \(f(15x + 9) = 10x - 4\). Find the value of \(x\) that makes the input 42.
      \[15x + 9 = 42\]
      \[x = 2.2\]
      Use that same value in the output.
      \[f(42) = 10(2.2) - 4 = 18\]

  - id: lfn-006
    difficulty: hard
    topic: shifted-input-linear-rule
    stem: |-
      \[f(4 - 2x) = 6x + 5\]
      \[f(3x + c) = dx - 1\]
      In the given equations, \(f\) is a linear function and \(c\) and \(d\) are constants. If both equations are true for all values of \(x\), what is the value of \(c + d\)?
    choices:
      - text: '\(-3\)'
        correct: true
      - text: '3'
        mistake: |-
          This has \(c = 6\) but takes \(d\) to be \(-3\), the slope of \(f\). The input contains \(3x\), so that slope must be multiplied by 3.
      - text: '11'
        mistake: |-
          This loses the negative sign on \(2x\) and gets \(f(x) = 3x - 7\), so \(c = 2\) and \(d = 9\). The output actually rises as the input falls.
      - text: '17'
        mistake: |-
          This uses \(6x + 5\) as the rule for \(f(x)\), giving \(c = -1\) and \(d = 18\). That expression is the output for the input \(4 - 2x\).
    check: 'slope = 6/(-2); intercept = 5 - 4*slope; c = (-1 - intercept)/slope; d = 3*slope; answer == c + d'
    rationale: |-
      The first equation has no unknown constants, so use it to find \(f\). If the input is \(u = 4 - 2x\), then \(x = \frac{4 - u}{2}\).
      \[f(u) = 3(4 - u) + 5\]
      \[f(u) = -3u + 17\]
      Apply this rule to the input in the second equation.
      \[f(3x + c) = -9x - 3c + 17\]
      For this to equal \(dx - 1\) for all \(x\), the coefficients of \(x\) must match and the constant terms must match.
      \[d = -9\]
      \[-3c + 17 = -1\]
      So \(c = 6\), and \(c + d = -3\).

  - id: lfn-007
    difficulty: easy
    topic: interpret-linear-slope
    context: true
    stem: |-
      The function \(b(t) = 850t + 2{,}400\) gives the number of bricks on a factory’s drying racks \(t\) hours after a shift begins. What is the best interpretation of 850 in this context?
    choices:
      - text: 'The number of bricks on the racks when the shift begins'
        mistake: |-
          The starting number is the value of the function at \(t = 0\). That is 2,400, the term that isn’t multiplied by the time.
      - text: 'The increase in the number of bricks on the racks each hour'
        correct: true
      - text: 'The number of bricks on the racks 1 hour after the shift begins'
        mistake: |-
          After 1 hour, the racks hold the 850 new bricks along with the 2,400 that were already there, for a total of 3,250.
      - text: 'The increase in the number of bricks on the racks each shift'
        mistake: |-
          This names a rate, but with the wrong unit. The variable \(t\) counts hours, so 850 is the change in one hour, not in a whole shift.
    rationale: |-
      In a linear model, the number multiplying the input is the rate of change: it tells how much the output changes when the input goes up by 1. Here the input is in hours and the output is in bricks. Compare two times an hour apart.
      \[b(0) = 2{,}400\]
      \[b(1) = 3{,}250\]
      The difference is 850, so the number of bricks on the racks increases by 850 each hour.

  - id: lfn-008
    difficulty: easy
    topic: interpret-linear-slope
    context: true
    stem: |-
      \[h(d) = 540 - 18d\]
      A tortoise sanctuary uses the given function to estimate the amount of hay, in kilograms, in its shed \(d\) days after a delivery. Which statement describes how the estimated amount of hay changes over time?
    choices:
      - text: 'It decreases by 18 kilograms each day.'
        correct: true
      - text: 'It decreases by 30 kilograms each day.'
        mistake: |-
          Dividing 540 by 18 gives 30, but that is the number of days the hay will last, not the amount used in a day.
      - text: 'It decreases by 522 kilograms each day.'
        mistake: |-
          The value 522 is \(h(1)\), the amount still in the shed after one day. The daily change is the difference between 540 and 522.
      - text: 'It increases by 18 kilograms each day.'
        mistake: |-
          The size of the change is right, but \(18d\) is subtracted in the function. As the days go by, the amount of hay falls.
    rationale: |-
      The change per day is the coefficient of \(d\), including the sign in front of it. Rewriting the function with that term first makes the coefficient easier to see.
      \[h(d) = -18d + 540\]
      The coefficient is \(-18\), and a negative rate means a decrease. The shed starts with 540 kilograms of hay, and the estimate drops by 18 kilograms each day.

  - id: lfn-009
    difficulty: medium
    topic: interpret-linear-slope
    context: true
    stem: |-
      \[P(x) = \frac{3(x - 10)}{5} + 42\]
      The function \(P\) models the power, in kilowatts, used by a data center’s cooling system when the outdoor temperature is \(x\) degrees Celsius (°C), where \(10 \le x \le 35\). Which statement is the best interpretation of the slope of the graph of \(y = P(x)\) in the \(xy\)-plane?
    choices:
      - text: 'For each 1°C rise in temperature, the power used increases by 3 kilowatts.'
        mistake: |-
          This reads 3 as the slope and overlooks the denominator. The whole product is divided by 5, so each degree adds just 0.6 kilowatt.
      - text: 'For each 3°C rise in temperature, the power used increases by 5 kilowatts.'
        mistake: |-
          This turns the slope upside down. The numerator of a slope is the change in output, kilowatts, and the denominator is the change in input, degrees.
      - text: 'For each 10°C rise in temperature, the power used increases by 42 kilowatts.'
        mistake: |-
          The numbers 10 and 42 describe one point, not a rate: the system uses 42 kilowatts at 10°C. A 10°C rise adds 6 kilowatts.
      - text: 'For each 10°C rise in temperature, the power used increases by 6 kilowatts.'
        correct: true
    rationale: |-
      The slope is the coefficient of \(x\) once the expression is simplified, so distribute and combine the constants.
      \[P(x) = \frac{3}{5}x + 36\]
      The power increases by \(\frac{3}{5}\) kilowatt for each 1°C rise. No statement uses exactly those numbers, so scale the rate to a larger temperature change.
      \[\frac{3}{5}(10) = 6\]
      A rise of 10°C increases the power used by 6 kilowatts.

  - id: lfn-010
    difficulty: medium
    topic: first-units-then-rate
    context: true
    stem: |-
      For a private lesson, a surfing school charges a total of $95 for the first 2 hours and $30 for each additional hour. Which function \(C\) gives the charge, in dollars, for a lesson that lasts \(h\) hours, where \(h\) is an integer and \(h \ge 2\)?
    choices:
      - text: '\(C(h) = 30h + 35\)'
        correct: true
      - text: '\(C(h) = 30h + 65\)'
        mistake: |-
          This simplifies \(95 + 30(h - 1)\), as though the $95 covered one hour. It covers two, so 2 must be subtracted from \(h\).
      - text: '\(C(h) = 30h + 95\)'
        mistake: |-
          This charges $30 for every hour on top of the $95, so the first 2 hours are paid for twice. A 2-hour lesson would cost $155.
      - text: '\(C(h) = 30h + 130\)'
        mistake: |-
          This simplifies \(190 + 30(h - 2)\), charging $95 for each of the first 2 hours. The $95 is the total for both hours together.
    check: 'valueAt({h: 2}) == 95 and valueAt({h: 5}) == 95 + 3*30'
    rationale: |-
      The first 2 hours are already covered by the $95, so only the remaining \(h - 2\) hours are charged at $30 each.
      \[C(h) = 95 + 30(h - 2)\]
      Distribute the 30 and combine the constants.
      \[C(h) = 95 + 30h - 60\]
      \[C(h) = 30h + 35\]
      Test the result with a charge you already know: a 2-hour lesson costs \(60 + 35\), or $95, as it should.

  - id: lfn-011
    difficulty: hard
    topic: first-units-then-rate
    context: true
    stem: |-
      A plant that presses vinyl records charges a total of $1,200 for the first \(n\) records in an order, where \(n < 300\), and a fixed price for each additional record in that order. A band placed one order for 300 records and another for 450 records and paid $4,200 in all. A single order for 750 records would have cost $600 less. What is the value of \(n\)?
    answers: ['150']
    check: 'price = (4200 - 600 - 1200)/(750 - answer); 2*1200 + price*(300 - answer) + price*(450 - answer) == 4200'
    rationale: |-
      Let \(p\) be the price, in dollars, of each additional record. With two orders, the band paid $1,200 twice, which covered \(2n\) records. The other $1,800 paid for the rest.
      \[p(750 - 2n) = 1{,}800\]
      A single order would cost $3,600, with $1,200 covering \(n\) records and $2,400 covering the rest.
      \[p(750 - n) = 2{,}400\]
      Subtract the first equation from the second.
      \[pn = 600\]
      The second equation expands to \(750p - pn = 2{,}400\), so replace \(pn\) with 600.
      \[750p = 3{,}000\]
      Then \(p = 4\), and \(n = \frac{600}{4} = 150\).

  - id: lfn-012
    difficulty: hard
    topic: first-units-then-rate
    context: true
    stem: |-
      An international phone plan charges a fixed monthly fee plus a price per gigabyte of data used. The price of each gigabyte after the first 6 in a month is 40% less than the price of each of the first 6. The total charge is $42 for a month in which 4 gigabytes are used and $102 for a month in which 16 gigabytes are used. Which function \(T\) gives the total charge, in dollars, for a month in which \(x\) gigabytes are used, where \(x \ge 6\)?
    choices:
      - text: '\(T(x) = 4x + 38\)'
        mistake: |-
          This makes the later price 40% of the first price, which leads to prices of $10 and $4. A price that is 40% less is 60% of the original.
      - text: '\(T(x) = 4.5x + 30\)'
        correct: true
      - text: '\(T(x) = 4.5x + 57\)'
        mistake: |-
          The fee and the first 6 gigabytes do cost $57, but this then charges $4.50 for all \(x\) gigabytes instead of just the \(x - 6\) additional ones.
      - text: '\(T(x) = 5x + 22\)'
        mistake: |-
          This is the line through \((4, 42)\) and \((16, 102)\). The price changes between those two points, so no single slope describes the charge across that interval.
    check: 'price = (102 - 42)/((6 - 4) + 0.6*(16 - 6)); fee = 42 - 4*price; answer == fee + 6*price + 0.6*price*(x - 6)'
    rationale: |-
      The two months fall on opposite sides of the price change, so write an equation for each. Let \(F\) be the fee and \(p\) the price of each of the first 6 gigabytes. Later gigabytes cost \(0.6p\) each.
      \[F + 4p = 42\]
      \[F + 6p + 10(0.6p) = 102\]
      Subtracting gives \(8p = 60\), so \(p = 7.5\) and \(F = 12\). The fee and the first 6 gigabytes cost $57, and each of the other \(x - 6\) gigabytes costs $4.50.
      \[T(x) = 57 + 4.5(x - 6)\]
      \[T(x) = 4.5x + 30\]

  - id: lfn-013
    difficulty: easy
    topic: linear-input-from-output
    stem: |-
      If \(f(x) = 4x + 12\), for what value of \(x\) does \(f(x) = 40\)?
    choices:
      - text: '\(-2\)'
        mistake: |-
          This divides 40 by 4 and then subtracts 12. If you divide first, every term must be divided, so the 12 would become 3.
      - text: '7'
        correct: true
      - text: '13'
        mistake: |-
          This adds 12 to 40 and then divides 52 by 4. The function adds 12, so undoing that step calls for subtracting 12.
      - text: '172'
        mistake: |-
          This is \(f(40)\), the result of using 40 as the input. The question gives 40 as the output and asks which input produces it.
    check: '4*answer + 12 == 40'
    rationale: |-
      The statement \(f(x) = 40\) gives you the output, so set the function’s rule equal to 40.
      \[4x + 12 = 40\]
      Undo the operations in reverse order. Subtract 12 from both sides, and then divide both sides by 4.
      \[4x = 28\]
      \[x = 7\]
      Substituting confirms the result, since \(4(7) + 12\) is 40.

  - id: lfn-014
    difficulty: easy
    topic: linear-input-from-output
    stem: |-
      \[g(x) = \frac{x}{3} - 5\]
      The graph of \(y = g(x)\) in the \(xy\)-plane passes through the point \((a, 4)\). What is the value of \(a\)?
    answers: ['27']
    check: 'answer/3 - 5 == 4'
    rationale: |-
      A point on the graph pairs an input with its output, so the input \(a\) must produce the output 4.
      \[\frac{a}{3} - 5 = 4\]
      Add 5 to both sides to get the fraction alone.
      \[\frac{a}{3} = 9\]
      Since \(a\) is divided by 3, multiply both sides by 3 to finish.
      \[a = 27\]

  - id: lfn-015
    difficulty: medium
    topic: linear-input-from-output
    stem: |-
      \[h(x) = \frac{10 - 3x}{4}\]
      For the function \(h\) defined by the given equation, \(h(2k) = 7\), where \(k\) is a constant. What is the value of \(k\)?
    choices:
      - text: '\(-12\)'
        mistake: |-
          This finds that the input must be \(-6\) and then doubles it. The input is already \(2k\), so \(-6\) has to be divided by 2.
      - text: '\(-6\)'
        mistake: |-
          It is true that \(h(-6) = 7\), but \(-6\) is the whole input, \(2k\). One more step is needed to find the value of \(k\).
      - text: '\(-3\)'
        correct: true
      - text: '\(\frac{1}{2}\)'
        mistake: |-
          This solves \(10 - 6k = 7\), dropping the denominator. Clearing the fraction means multiplying both sides by 4, which changes the 7 to 28.
    check: '(10 - 3*(2*answer))/4 == 7'
    rationale: |-
      The input is \(2k\), so put that whole expression in place of \(x\) and set the result equal to the given output.
      \[\frac{10 - 3(2k)}{4} = 7\]
      Multiply both sides by 4 to clear the fraction.
      \[10 - 6k = 28\]
      Subtract 10 from both sides, and then divide by \(-6\).
      \[-6k = 18\]
      \[k = -3\]
      Calculator: enter \(\frac{10 - 3(2x)}{4} = 7\), with \(x\) standing for \(k\), and read the solution.

  - id: lfn-016
    difficulty: medium
    topic: linear-difference-condition
    stem: |-
      For the linear function \(f\), the value of \(f(9)\) is 21 greater than the value of \(f(3)\). What is the value of \(f(20) - f(6)\)?
    answers: ['49']
    check: 'answer/(20 - 6) == 21/(9 - 3)'
    rationale: |-
      You can’t find any single output of \(f\), but you don’t need one. A difference of outputs depends only on the slope \(m\) and on how far apart the inputs are. The output rises by 21 as the input goes from 3 to 9.
      \[m = \frac{21}{9 - 3} = 3.5\]
      The inputs 6 and 20 are 14 apart, and each unit adds 3.5 to the output.
      \[f(20) - f(6) = 3.5(14) = 49\]

  - id: lfn-017
    difficulty: hard
    topic: linear-difference-condition
    stem: |-
      The linear function \(f\) has the property that \(f(x - 2) - f(x + 4) = 15\) for all values of \(x\). The function \(g\) is defined by \(g(x) = f(3 - 2x) + 7\). If \(k\) is a constant, what is the value of \(g(k + 5) - g(k - 3)\)?
    choices:
      - text: '\(-40\)'
        mistake: |-
          This takes the slope of \(f\) to be \(\frac{5}{2}\). The smaller input, \(x - 2\), has the greater output, so \(f\) is decreasing and its slope is negative.
      - text: '\(-20\)'
        mistake: |-
          This multiplies 8 by the slope of \(f\), as though \(g\) had the same slope. The \(-2x\) inside the parentheses doubles the slope and reverses its sign.
      - text: '10'
        mistake: |-
          The slope of \(g\) is 5, but this treats its two inputs as 2 apart. Subtracting \(k - 3\) from \(k + 5\) gives 8.
      - text: '40'
        correct: true
    check: 'slope = 15/(-2 - 4); k = 11; answer == (slope*(3 - 2*(k + 5)) + 7) - (slope*(3 - 2*(k - 3)) + 7)'
    rationale: |-
      The input \(x + 4\) is 6 greater than \(x - 2\), and its output is 15 less. That gives the slope \(m\) of \(f\).
      \[m = \frac{-15}{6} = -\frac{5}{2}\]
      Write \(f(x) = -\frac{5}{2}x + b\) and substitute to see how \(g\) changes.
      \[g(x) = -\frac{5}{2}(3 - 2x) + b + 7\]
      The coefficient of \(x\) is 5, so \(g\) has slope 5. Its constant terms cancel whenever two outputs are subtracted. The inputs \(k + 5\) and \(k - 3\) are 8 apart, so the difference of their outputs is
      \[5(8) = 40\]

  - id: lfn-018
    difficulty: hard
    topic: linear-difference-condition
    stem: |-
      \[f(5k) - f(2k) = 36\]
      \[f(k + 7) - f(3) = 22\]
      The given equations are true for a linear function \(f\) and a constant \(k\). What is the value of \(f(4k) - f(6)\)?
    answers: ['33']
    check: 'slope = (22 - 36/(5 - 2))/(7 - 3); k = 36/((5 - 2)*slope); answer == slope*(4*k - 6)'
    rationale: |-
      For a linear function with slope \(m\), a difference of outputs equals \(m\) times the difference of the inputs. Apply this to both equations.
      \[m(3k) = 36\]
      \[m(k + 4) = 22\]
      The first equation shows that \(mk = 12\). The second expands to \(mk + 4m = 22\), so substitute 12 for the product.
      \[12 + 4m = 22\]
      \[m = 2.5\]
      The difference you want is \(m(4k - 6)\), which uses only the two quantities you have found.
      \[4mk - 6m = 48 - 15 = 33\]

  - id: lfn-019
    difficulty: easy
    topic: linear-table-rule
    figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [[0, 8], [1, 13], [2, 18], [3, 23]]}
    stem: |-
      The table shows four values of \(x\) and their corresponding values of \(f(x)\). Which equation defines the linear function \(f\)?
    choices:
      - text: '\(f(x) = \frac{1}{5}x + 8\)'
        mistake: |-
          This divides the change in input by the change in output. Slope works the other way: the output rises 5 for each 1 that the input rises.
      - text: '\(f(x) = 5x + 8\)'
        correct: true
      - text: '\(f(x) = 5x + 13\)'
        mistake: |-
          The slope is right, but 13 is the output when \(x = 1\). The constant term has to be the output when \(x = 0\).
      - text: '\(f(x) = 8x + 5\)'
        mistake: |-
          This swaps the slope and the constant term. It happens to give 13 when \(x = 1\), but it fails for the other three rows.
    check: 'valueAt({x: 0}) == 8 and valueAt({x: 1}) == 13 and valueAt({x: 3}) == 23'
    rationale: |-
      A linear function can be written as \(f(x) = mx + b\), where \(m\) is the slope and \(b\) is the output when the input is 0. The table shows that \(f(0) = 8\), so \(b = 8\). Use any two rows to find the slope.
      \[m = \frac{13 - 8}{1 - 0} = 5\]
      Put the two values into the general form.
      \[f(x) = 5x + 8\]

  - id: lfn-020
    difficulty: medium
    topic: linear-table-rule
    figure: {kind: table, columns: ['\(x\)', '\(g(x)\)'], rows: [['\(-6\)', 19], ['\(-2\)', 13], [4, 4]]}
    stem: |-
      Selected values of the linear function \(g\) are given in the table. Which of the following is an equation for \(g\)?
    choices:
      - text: '\(g(x) = -\frac{3}{2}x + 10\)'
        correct: true
      - text: '\(g(x) = -\frac{3}{2}x + 19\)'
        mistake: |-
          This uses the first output in the table as the constant term. That output belongs to \(x = -6\), while the constant term is the output at \(x = 0\).
      - text: '\(g(x) = -\frac{2}{3}x + 15\)'
        mistake: |-
          This divides the change in input, 4, by the change in output, \(-6\). The resulting equation fits the first row but neither of the others.
      - text: '\(g(x) = -6x - 17\)'
        mistake: |-
          This takes the drop from 19 to 13 as the slope. That drop happens over 4 units of \(x\), so it must be divided by 4.
    check: 'valueAt({x: -6}) == 19 and valueAt({x: -2}) == 13 and valueAt({x: 4}) == 4'
    rationale: |-
      The inputs don’t go up by 1, so divide the change in output by the change in input to find the slope \(m\).
      \[m = \frac{13 - 19}{-2 - (-6)} = -\frac{3}{2}\]
      No row shows the output at \(x = 0\). To find the constant term \(b\), substitute one row, such as \(g(4) = 4\).
      \[4 = -\frac{3}{2}(4) + b\]
      \[b = 10\]
      So \(g(x) = -\frac{3}{2}x + 10\).

  - id: lfn-021
    difficulty: medium
    topic: linear-table-rule
    figure: {kind: table, columns: ['\(x\)', '\(h(x)\)'], rows: [[10, 7], [15, 27], [25, 67]]}
    stem: |-
      The function \(h\) is defined by \(h(x) = ax + b\), where \(a\) and \(b\) are constants. The table gives the value of \(h(x)\) for each of three values of \(x\). What is the value of \(a - b\)?
    choices:
      - text: '\(-37\)'
        mistake: |-
          This is \(b - a\), or \(-33 - 4\). Both constants are right, but reversing the order of a subtraction reverses the sign of the result.
      - text: '\(-29\)'
        mistake: |-
          This computes \(4 - 33\), dropping the sign of \(b\). Because \(b\) is \(-33\), subtracting it is the same as adding 33.
      - text: '\(-3\)'
        mistake: |-
          This takes \(b\) to be 7, the first output listed. The constant \(b\) is the output when \(x = 0\), which the table doesn’t show.
      - text: '37'
        correct: true
    check: 'a = (67 - 27)/(25 - 15); b = 7 - 10*a; answer == a - b'
    rationale: |-
      The constant \(a\) is the slope, which you can find from any two rows of the table.
      \[a = \frac{27 - 7}{15 - 10} = 4\]
      Substitute the slope and the first row into the equation to find \(b\).
      \[7 = 4(10) + b\]
      \[b = -33\]
      The question asks for a difference, so keep the negative sign on \(b\) when you subtract.
      \[a - b = 4 - (-33) = 37\]

  - id: lfn-022
    difficulty: medium
    topic: transformed-linear-graph
    figure:
      kind: plane
      description: A line falls from left to right and passes through the points (0, 3) and (3, -3).
      x: {min: -4, max: 6, step: 1}
      y: {min: -5, max: 7, step: 1}
      curves: [{y: '-2*x + 3'}]
      points: [{at: [0, 3]}, {at: [3, -3]}]
    stem: |-
      The graph of \(y = f(x) + 5\) is shown. Which equation defines the linear function \(f\)?
    choices:
      - text: '\(f(x) = -2x - 2\)'
        correct: true
      - text: '\(f(x) = -2x + 3\)'
        mistake: |-
          This is the equation of the line in the figure. That line shows \(f(x) + 5\), so it sits 5 units above the graph of \(f\).
      - text: '\(f(x) = -2x + 8\)'
        mistake: |-
          This adds 5 to the equation of the line shown. The 5 has already been added in the graph, so recovering \(f\) means subtracting it.
      - text: '\(f(x) = -2x + 13\)'
        mistake: |-
          This moves the line 5 units to the right, as if the graph showed \(f(x + 5)\). A number added outside the parentheses shifts a graph vertically.
    check: 'valueAt({x: 0}) + 5 == 3 and valueAt({x: 3}) + 5 == -3'
    rationale: |-
      Start with the line you can see. It crosses the \(y\)-axis at \((0, 3)\) and falls 6 units over the next 3 units, so its slope is \(-2\). This line represents \(f(x) + 5\), not \(f(x)\) itself.
      \[f(x) + 5 = -2x + 3\]
      Subtract 5 from both sides to isolate the function.
      \[f(x) = -2x - 2\]

  - id: lfn-023
    difficulty: hard
    topic: transformed-linear-graph
    figure:
      kind: plane
      description: A line rises from left to right and passes through the points (0, -2) and (2, 4).
      x: {min: -4, max: 6, step: 1}
      y: {min: -6, max: 6, step: 1}
      curves: [{y: '3*x - 2'}]
      points: [{at: [0, -2]}, {at: [2, 4]}]
    stem: |-
      The functions \(f\) and \(g\) are related by the equation \(g(x) = 4 - 2f(x + 2)\). The line shown is the graph of \(y = g(x)\). Which of the following defines \(f\)?
    choices:
      - text: '\(f(x) = -6x - 4\)'
        mistake: |-
          This applies the transformation to the line shown, finding \(4 - 2g(x + 2)\). The line is already the result of the transformation, so each step must be undone.
      - text: '\(f(x) = -\frac{3}{2}x\)'
        mistake: |-
          This finds \(f(x + 2)\) correctly but then replaces \(x\) with \(x + 2\), which gives \(f(x + 4)\). Undoing the shift requires replacing \(x\) with \(x - 2\).
      - text: '\(f(x) = -\frac{3}{2}x + 6\)'
        correct: true
      - text: '\(f(x) = \frac{3}{2}x - 6\)'
        mistake: |-
          After subtracting 4, this divides by 2 instead of \(-2\). The negative factor reflects the graph, so \(f\) must decrease wherever \(g\) increases.
    check: '4 - 2*valueAt({x: 0 + 2}) == -2 and 4 - 2*valueAt({x: 2 + 2}) == 4'
    rationale: |-
      The line passes through \((0, -2)\) and \((2, 4)\), so its slope is 3 and \(g(x) = 3x - 2\). Substitute this into the given relationship.
      \[3x - 2 = 4 - 2f(x + 2)\]
      Undo the operations outside the function first: subtract 4, and then divide by \(-2\).
      \[f(x + 2) = -\frac{3}{2}x + 3\]
      To turn the input \(x + 2\) into \(x\), replace \(x\) with \(x - 2\) on both sides.
      \[f(x) = -\frac{3}{2}(x - 2) + 3\]
      \[f(x) = -\frac{3}{2}x + 6\]

  - id: lfn-024
    difficulty: hard
    topic: transformed-linear-graph
    figure:
      kind: plane
      description: A line falls from left to right and passes through the points (0, 4) and (6, 0).
      x: {min: -3, max: 9, step: 1}
      y: {min: -3, max: 7, step: 1}
      curves: [{y: '-2/3*x + 4'}]
      points: [{at: [0, 4]}, {at: [6, 0]}]
    stem: |-
      For a linear function \(f\) and a constant \(k\), the graph of \(y = f(2x) + k\) is shown in the \(xy\)-plane. If \(f(3)\) is twice \(f(12)\), what is the value of \(f(k)\)?
    answers: ['8']
    check: 'slope = (0 - 4)/(2*6); intercept = 3*slope - 2*12*slope; k = 4 - intercept; answer == slope*k + intercept'
    rationale: |-
      Write \(f(x) = mx + b\). The line shown has slope \(-\frac{2}{3}\) and crosses the \(y\)-axis at 4, so
      \[2mx + b + k = -\frac{2}{3}x + 4\]
      Matching terms gives \(m = -\frac{1}{3}\) and \(b + k = 4\). The graph alone can’t separate \(b\) from \(k\), so use the condition \(f(3) = 2f(12)\).
      \[-1 + b = 2(-4 + b)\]
      \[b = 7\]
      Since \(b + k = 4\), the value of \(k\) is \(-3\). Use it as the input of \(f\).
      \[f(-3) = -\frac{1}{3}(-3) + 7 = 8\]

  - id: lfn-025
    difficulty: easy
    topic: build-linear-model
    context: true
    stem: |-
      A tailor charges $22 to shorten the sleeves of a coat and $3 for each button that is replaced. Which function \(C\) gives the total charge, in dollars, to shorten the sleeves of one coat and replace \(b\) buttons?
    choices:
      - text: '\(C(b) = 3b\)'
        mistake: |-
          This counts only the cost of replacing the buttons. The total must also include the $22 that the tailor charges for shortening the sleeves.
      - text: '\(C(b) = 3b + 22\)'
        correct: true
      - text: '\(C(b) = 22b + 3\)'
        mistake: |-
          This switches the two prices, charging $22 for every button and $3 for the sleeves. The price per button is the one to multiply by \(b\).
      - text: '\(C(b) = 25b\)'
        mistake: |-
          This adds the two prices and charges the sum for every button. The $22 for the sleeves is paid once, however many buttons are replaced.
    check: 'valueAt({b: 0}) == 22 and valueAt({b: 4}) == 22 + 4*3'
    rationale: |-
      Separate the charge that repeats from the charge that is paid once. Each button costs $3, so replacing \(b\) buttons costs \(3b\) dollars. Shortening the sleeves costs $22 no matter how many buttons are replaced. The total is the sum of the two parts.
      \[C(b) = 3b + 22\]
      The words “for each” usually point to the number that multiplies the variable.
