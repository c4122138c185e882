subskill: Nonlinear functions
questions:
  - id: nlf-126
    difficulty: easy
    topic: nonlinear-constant-from-point
    stem: |-
      \[f(x) = ax^2 - 6\]
      In the given function, \(a\) is a constant. The graph of \(y = f(x)\) in the \(xy\)-plane passes through the point \((3, 30)\). What is the value of \(a\)?
    choices:
      - text: '\(\frac{8}{3}\)'
        mistake: |-
          This subtracts 6 from 30 and solves \(9a = 24\). The function already subtracts 6, so undoing that step means adding 6.
      - text: '\(4\)'
        correct: true
      - text: '\(6\)'
        mistake: |-
          This evaluates \(3^2\) as 6 and solves \(6a = 36\). Squaring multiplies a number by itself, so the coefficient of \(a\) is 9.
      - text: '\(12\)'
        mistake: |-
          This drops the exponent and solves \(3a = 36\). The input must be squared before it is multiplied by the constant.
    check: 'answer*3^2 - 6 == 30'
    rationale: |-
      A point on a graph is an input paired with its output, so this function gives 30 when \(x\) is 3. Substitute both numbers, which leaves the constant as the only unknown.
      \[a(3)^2 - 6 = 30\]
      Square the 3 and add 6 to both sides.
      \[9a = 36\]
      Dividing both sides by 9 gives \(a = 4\).

  - id: nlf-127
    difficulty: medium
    topic: nonlinear-constant-from-point
    stem: |-
      The function \(g\) is defined by \(g(x) = 5b^x + 7\), where \(b\) is a positive constant. In the \(xy\)-plane, the point \((-2, 52)\) lies on the graph of \(y = g(x)\). What is the value of \(b\)?
    answers: ['1/3']
    check: 'answer > 0 and 5*answer^(-2) + 7 == 52'
    rationale: |-
      Substitute the point’s coordinates for the input and the output.
      \[5b^{-2} + 7 = 52\]
      Isolate the power by subtracting 7 and then dividing by 5.
      \[b^{-2} = 9\]
      A negative exponent means a reciprocal, so take the reciprocal of both sides.
      \[b^2 = \frac{1}{9}\]
      The base is positive, so \(b = \frac{1}{3}\). A base of 3 would be right only if the exponent were positive 2.
      Calculator: enter \(5x^{-2} + 7 = 52\), using \(x\) for the base, and take the positive solution.

  - id: nlf-128
    difficulty: medium
    topic: nonlinear-constant-from-point
    stem: |-
      \[h(x) = \frac{48}{x + c}\]
      The given equation defines the function \(h\), where \(c\) is a constant. If the graph of \(y = h(x)\) in the \(xy\)-plane contains the point \((2, 8)\), what is the value of \(h(12)\)?
    choices:
      - text: '\(\frac{4}{3}\)'
        mistake: |-
          This divides the output by 6 because the input was multiplied by 6. That shortcut fails here, since a constant is added to the input in the denominator.
      - text: '\(\frac{12}{5}\)'
        mistake: |-
          This solves \(2 + c = 6\) by adding 2 instead of subtracting it, which gives \(c = 8\) and a denominator of 20.
      - text: '\(3\)'
        correct: true
      - text: '\(4\)'
        mistake: |-
          This is the value of the constant \(c\). You still need to put it into the function and evaluate the function at 12.
    check: 'c = 48/8 - 2; answer == 48/(12 + c)'
    rationale: |-
      You can’t evaluate the function until you know its constant, so use the point first.
      \[\frac{48}{2 + c} = 8\]
      Since 48 divided by 6 is 8, the denominator must equal 6, which makes \(c = 4\). Now the function is fully known, and you can substitute the new input.
      \[h(12) = \frac{48}{12 + 4} = 3\]

  - id: nlf-129
    difficulty: medium
    topic: arch-width-height
    context: true
    figure:
      kind: plane
      description: A parabola opens downward. It meets the x-axis at (-10, 0) and (10, 0), and its vertex is at (0, 15).
      x: {min: -15, max: 15, step: 5}
      y: {min: 0, max: 20, step: 5}
      curves: [{y: '15 - 0.15*x^2', from: -10, to: 10}]
      points: [{at: [-10, 0]}, {at: [0, 15]}, {at: [10, 0]}]
    stem: |-
      The parabola shown models the arched doorway of a horse stable’s feed barn, where \(x\) and \(y\) are measured in feet and the \(x\)-axis represents the ground. The doorway is 20 feet wide at the ground and 15 feet high at its center. A rectangular stack of hay 8 feet wide stands on the ground, centered in the doorway, and its two top corners touch the arch. What is the height, in feet, of the stack?
    answers: ['12.6']
    check: 'a = 15/(20/2)^2; answer == 15 - a*(8/2)^2'
    rationale: |-
      The vertex is \((0, 15)\), so the arch has an equation of the form \(y = 15 - ax^2\). It meets the ground 10 feet from the center, which determines the constant.
      \[0 = 15 - a(10)^2\]
      \[a = 0.15\]
      The stack is centered, so each top corner is only half its width, 4 feet, from the center. Find the arch’s height there.
      \[y = 15 - 0.15(4)^2 = 12.6\]

  - id: nlf-130
    difficulty: hard
    topic: arch-width-height
    context: true
    figure:
      kind: plane
      description: A parabola opens downward and meets the x-axis at (0, 0) and (60, 0). A vertical segment joins (6, 0) to the point (6, 9) on the parabola.
      x: {min: 0, max: 70, step: 10}
      y: {min: 0, max: 30, step: 10}
      curves: [{y: 'x*(60 - x)/36', from: 0, to: 60}]
      segments: [{from: [6, 0], to: [6, 9]}]
      points: [{at: [6, 9], label: '(6, 9)', position: se}]
    stem: |-
      The parabola shown models an arch over a highway toll plaza, where \(x\) and \(y\) are measured in feet. The arch is 60 feet wide at the ground, and a vertical post 6 feet from one end meets the arch 9 feet above the ground. A tollbooth 5 feet wide will be centered under the arch, with one lane directly beside it on each side. The arch must be at least 16 feet above every point of both lanes. What is the greatest possible width, in feet, of each lane?
    answers: ['15.5']
    check: 'a = 9/(6*(60 - 6)); edge = 60/2 + 5/2 + answer; answer > 0 and a*edge*(60 - edge) == 16'
    rationale: |-
      The arch meets the ground at 0 and 60, so its equation has the form \(y = ax(60 - x)\). Use the top of the post to find the constant.
      \[9 = a(6)(54)\]
      \[a = \frac{1}{36}\]
      The lanes can extend outward until the arch drops to 16 feet. Find where that happens.
      \[x(60 - x) = 16(36)\]
      \[x^2 - 60x + 576 = 0\]
      \[(x - 12)(x - 48) = 0\]
      The arch is high enough from 12 to 48, a width of 36 feet. Remove the booth’s 5 feet and split the rest between the lanes.
      \[\frac{36 - 5}{2} = 15.5\]
      Calculator: once you know \(a\), graph \(y = \frac{x(60 - x)}{36}\) and \(y = 16\). Marked points lists the intersections, at \(x = 12\) and \(x = 48\).

  - id: nlf-131
    difficulty: hard
    topic: arch-width-height
    context: true
    figure:
      kind: plane
      description: A parabola opens downward with its vertex at (0, 25). It meets the x-axis at (-10, 0) and at the point P, which is (10, 0).
      x: {min: -15, max: 15, step: 5}
      y: {min: 0, max: 30, step: 5}
      curves: [{y: '25 - x^2/4', from: -10, to: 10}]
      points: [{at: [-10, 0]}, {at: [0, 25]}, {at: [10, 0], label: P, position: ne}]
    stem: |-
      The parabola shown models an arch at an indoor climbing gym, where \(x\) and \(y\) are measured in feet and the \(x\)-axis represents the floor. The gym will replace it with a parabolic arch that has the same vertex. At a height of 16 feet above the floor, the new arch will be 4 feet wider than the original arch is at that height. Which of the following is closest to the height, in feet, of the new arch directly above point \(P\)?
    choices:
      - text: '\(9.0\)'
        mistake: |-
          This slides each side of the original arch 2 feet outward at every height. With the vertex fixed, the arch widens by a constant factor, not a constant amount.
      - text: '\(10.9\)'
        correct: true
      - text: '\(14.1\)'
        mistake: |-
          This is how far the new arch falls from its vertex over the 10 feet to point \(P\). Subtract it from 25 to get the height above the floor.
      - text: '\(16.0\)'
        mistake: |-
          This adds all 4 extra feet to one side, so that the new arch passes through \((10, 16)\). Each side gains only 2 feet.
    check: 'a = 25/10^2; halfWidth = sqrt((25 - 16)/a) + 4/2; b = (25 - 16)/halfWidth^2; answer == round(25 - b*10^2, 1)'
    rationale: |-
      The original arch has vertex \((0, 25)\) and passes through \((10, 0)\), so its equation is \(y = 25 - \frac{1}{4}x^2\). Find where it is 16 feet high.
      \[16 = 25 - \frac{1}{4}x^2\]
      \[x = \pm 6\]
      It is 12 feet wide there, so the new arch is 16 feet wide there and passes through \((8, 16)\). The vertex is unchanged, so write \(y = 25 - bx^2\) and substitute.
      \[16 = 25 - 64b\]
      \[b = \frac{9}{64}\]
      Point \(P\) is at \(x = 10\), so evaluate the new equation there.
      \[25 - \frac{9}{64}(100) \approx 10.9\]

  - id: nlf-132
    difficulty: easy
    topic: area-volume-function
    context: true
    stem: |-
      A shop screen prints a rectangular design on shirts. The design is \(w\) inches wide, and its length is 5 inches greater than its width. Which function \(A\) gives the area, in square inches, of the design?
    choices:
      - text: '\(A(w) = w(w + 5)\)'
        correct: true
      - text: '\(A(w) = w(w - 5)\)'
        mistake: |-
          This makes the length 5 inches less than the width. The length is the greater measurement, so 5 is added to the width.
      - text: '\(A(w) = w(5w)\)'
        mistake: |-
          This makes the length 5 times the width. The phrase “5 inches greater than” calls for addition rather than multiplication.
      - text: '\(A(w) = 2w + 2(w + 5)\)'
        mistake: |-
          This adds the lengths of all four sides, which gives the design’s perimeter. Area comes from multiplying the width by the length.
    check: 'valueAt({w: 7}) == 7*(7 + 5) and valueAt({w: 10}) == 10*(10 + 5)'
    rationale: |-
      Write both dimensions with the same variable. The width is \(w\) inches, and a length that is 5 inches greater is \(w + 5\) inches. The area of a rectangle is its width times its length.
      \[A(w) = w(w + 5)\]
      To test the function, try a number: a design 10 inches wide is 15 inches long and covers 150 square inches.

  - id: nlf-133
    difficulty: medium
    topic: area-volume-function
    context: true
    stem: |-
      Trail mix is packaged in a box shaped like a right rectangular prism with a square base. The height of the box, \(h\) centimeters, is 3 times the side length of its base. The box is filled to a level 2 centimeters below the top. Which function \(V\) gives the volume, in cubic centimeters, of the filled part of the box?
    choices:
      - text: '\(V(h) = 9h^2(h - 2)\)'
        mistake: |-
          This uses \(3h\) as the side of the base, which reverses the comparison. The height is the longer measurement, so the side is one-third of it.
      - text: '\(V(h) = \frac{h^2}{3}(h - 2)\)'
        mistake: |-
          This squares only the numerator of the side length \(\frac{h}{3}\). The denominator must be squared too, so the base area has a denominator of 9.
      - text: '\(V(h) = \frac{h^2}{9}(h - 2)\)'
        correct: true
      - text: '\(V(h) = \frac{h^3}{9} - 2\)'
        mistake: |-
          This takes 2 cubic centimeters from the volume of the whole box. The 2 centimeters is a length, so subtract it from the height before multiplying.
    check: 'side = h/3; answer == side*side*(h - 2)'
    rationale: |-
      The function’s input is the height, so express every dimension in terms of \(h\). The height is 3 times the side of the base, which makes that side \(\frac{h}{3}\). Square it to get the base area.
      \[\left(\frac{h}{3}\right)^2 = \frac{h^2}{9}\]
      The trail mix reaches a depth of \(h - 2\), and volume is base area times depth.
      \[V(h) = \frac{h^2}{9}(h - 2)\]

  - id: nlf-134
    difficulty: medium
    topic: area-volume-function
    context: true
    stem: |-
      A guide dog school will use exactly 90 meters of fencing to make a rectangular training yard and divide it into two sections. A building’s wall will form one side of the yard and needs no fencing. The dividing fence and two sides of the yard will be perpendicular to the wall, and each will be \(x\) meters long. Which function \(A\) gives the total area, in square meters, of the yard?
    choices:
      - text: '\(A(x) = 45x - 1.5x^2\)'
        mistake: |-
          This splits the remaining fencing between two sides parallel to the wall. The wall itself forms one of those sides, so only one needs fencing.
      - text: '\(A(x) = 90x - x^2\)'
        mistake: |-
          This subtracts just one length of \(x\) meters from the 90 meters. Three separate fences of that length run out from the wall.
      - text: '\(A(x) = 90x - 2x^2\)'
        mistake: |-
          This accounts for the yard’s two perpendicular sides but leaves out the dividing fence, which uses another \(x\) meters of the supply.
      - text: '\(A(x) = 90x - 3x^2\)'
        correct: true
    check: 'parallelSide = 90 - 2*x - x; answer == x*parallelSide'
    rationale: |-
      Three fences run out from the wall: two sides and the divider. Together they use \(3x\) meters, leaving \(90 - 3x\) meters for the one fenced side that is parallel to the wall.
      The divider uses fencing but doesn’t change the total area, so multiply the yard’s two outer dimensions.
      \[A(x) = x(90 - 3x)\]
      \[A(x) = 90x - 3x^2\]

  - id: nlf-135
    difficulty: medium
    topic: percent-change-per-input
    stem: |-
      For the exponential function \(f\), the value of \(f(x)\) decreases by 36% for every increase of 4 in the value of \(x\). If \(f(0) = 250\), which equation defines \(f\)?
    choices:
      - text: '\(f(x) = 250(0.36)^{\frac{x}{4}}\)'
        mistake: |-
          This uses the part that is lost as the base. Multiplying by 0.36 keeps only 36% of the value, which is a decrease of 64%.
      - text: '\(f(x) = 250(0.91)^x\)'
        mistake: |-
          This divides 36% evenly into four decreases of 9%. Percent changes compound, and four decreases of 9% amount to only about 31%.
      - text: '\(f(x) = 250(0.64)^{4x}\)'
        mistake: |-
          This applies the decrease four times whenever \(x\) increases by 1. It should be applied once whenever \(x\) increases by 4.
      - text: '\(f(x) = 250(0.64)^{\frac{x}{4}}\)'
        correct: true
    check: 'valueAt({x: 0}) == 250 and valueAt({x: 4}) == 250*(1 - 36/100)'
    rationale: |-
      The starting value is 250. A 36% decrease leaves 64% of the value, so each decrease multiplies by 0.64. The exponent must count how many decreases have happened, and there is one for every 4 units of input, so the exponent is \(\frac{x}{4}\).
      \[f(x) = 250(0.64)^{\frac{x}{4}}\]
      As a test, an input of 4 makes the exponent 1 and applies exactly one decrease.

  - id: nlf-136
    difficulty: hard
    topic: percent-change-per-input
    stem: |-
      The function \(g\) is exponential, and \(g(6) = 54\). Each time \(x\) increases by 4, the value of \(g(x)\) increases by 125%. The function \(h\) is defined by \(h(x) = g(2x + 2)\). Which equation also defines \(h\)?
    choices:
      - text: '\(h(x) = 24(1.5)^x\)'
        correct: true
      - text: '\(h(x) = 24(2.25)^x\)'
        mistake: |-
          The starting value is right, but 2.25 is the factor when the input of \(g\) rises by 4. Raising \(x\) by 1 raises that input by only 2.
      - text: '\(h(x) = 36(1.5)^x\)'
        mistake: |-
          This reads the input as \(2(x + 2)\) and starts from \(g(4) = 36\). When \(x\) is 0, the input \(2x + 2\) equals 2.
      - text: '\(h(x) = 54(1.625)^x\)'
        mistake: |-
          This treats 54 as the starting value and halves 125% to get 62.5%. In fact 54 is \(h(2)\), and half an interval calls for the factor’s square root.
    check: 'answer == 54*(1 + 125/100)^((2*x + 2 - 6)/4)'
    rationale: |-
      An increase of 125% multiplies a value by 2.25. Start from the known output at 6 and apply that factor once for every 4 units.
      \[g(x) = 54(2.25)^{\frac{x - 6}{4}}\]
      Replace the input with \(2x + 2\), which turns the exponent into \(\frac{2x - 4}{4}\).
      \[h(x) = 54(2.25)^{\frac{x - 2}{2}}\]
      An exponent of one-half is a square root, and the square root of 2.25 is 1.5.
      \[h(x) = 54(1.5)^{x - 2}\]
      Finally, divide 54 by \(1.5^2\) to remove the shift from the exponent.
      \[h(x) = 24(1.5)^x\]

  - id: nlf-137
    difficulty: hard
    topic: percent-change-per-input
    stem: |-
      \[f(x) = ab^x\]
      In the given function, \(a\) and \(b\) are positive constants. The value of \(f(x)\) decreases by \(p\%\) whenever \(x\) increases by 2, and it decreases by \(1.64p\%\) whenever \(x\) increases by 4, where \(p > 0\). If \(f(3) = 96\), what is the value of \(a\)?
    answers: ['187.5']
    check: 'b = (96/answer)^(1/3); b < 1 and 1 - b^4 == 1.64*(1 - b^2)'
    rationale: |-
      Increasing the input by 2 multiplies the output by \(b^2\), so the fraction lost is \(1 - b^2\). Over 4 units, the fraction lost is \(1 - b^4\). The second loss is 1.64 times the first.
      \[1 - b^4 = 1.64(1 - b^2)\]
      The left side is a difference of squares, \((1 - b^2)(1 + b^2)\). Since the function does decrease, \(1 - b^2\) isn’t zero, and you can divide by it.
      \[1 + b^2 = 1.64\]
      \[b = 0.8\]
      Now use the given output to find the remaining constant.
      \[a(0.8)^3 = 96\]
      \[a = \frac{96}{0.512} = 187.5\]
      Calculator: enter \(1 - x^4 = 1.64(1 - x^2)\), using \(x\) for the base. The only solution between 0 and 1 is 0.8.

  - id: nlf-138
    difficulty: easy
    topic: absolute-value-graph
    figure:
      kind: plane
      description: A V-shaped graph opens upward with its lowest point at (-2, -3). It passes through (-5, 0), (0, -1) and (1, 0).
      x: {min: -7, max: 4, step: 1}
      y: {min: -5, max: 4, step: 1}
      curves: [{y: 'abs(x + 2) - 3'}]
      points: [{at: [-2, -3]}]
    stem: |-
      Which equation represents the graph shown in the \(xy\)-plane?
    choices:
      - text: '\(y = |x - 2| - 3\)'
        value: 'abs(x - 2) - 3'
        mistake: |-
          Subtracting 2 inside the bars moves the vertex right, to \((2, -3)\). The vertex shown is to the left of the vertical axis.
      - text: '\(y = |x - 2| + 3\)'
        value: 'abs(x - 2) + 3'
        mistake: |-
          This reverses both shifts and puts the vertex at \((2, 3)\). The graph shown has been moved left and down from the origin.
      - text: '\(y = |x + 2| + 3\)'
        value: 'abs(x + 2) + 3'
        mistake: |-
          The horizontal shift is right, but adding 3 outside the bars moves the graph up. The vertex shown is 3 units below the horizontal axis.
      - text: '\(y = |x + 2| - 3\)'
        value: 'abs(x + 2) - 3'
        correct: true
    check: 'valueAt({x: -2}) == -3 and valueAt({x: 1}) == 0'
    rationale: |-
      The graph of \(y = |x - h| + k\) is a V with its vertex at \((h, k)\). The vertex shown is \((-2, -3)\), so substitute those coordinates, watching the sign inside the bars.
      \[y = |x - (-2)| + (-3)\]
      \[y = |x + 2| - 3\]
      A second point confirms it: an input of 1 gives an output of 0, just as the graph shows.

  - id: nlf-139
    difficulty: easy
    topic: absolute-value-graph
    figure:
      kind: plane
      description: A curve starts at (0, 2) and rises to the right, more and more slowly, through (1, 3), (4, 4) and (9, 5).
      x: {min: -2, max: 10, step: 1}
      y: {min: -2, max: 7, step: 1}
      curves: [{y: 'sqrt(x) + 2', from: 0}]
      points: [{at: [0, 2]}, {at: [4, 4]}, {at: [9, 5]}]
    stem: |-
      The graph of \(y = f(x)\) is shown, with three of its points marked. Which of the following could define the function \(f\)?
    choices:
      - text: '\(f(x) = \sqrt{x} + 2\)'
        correct: true
      - text: '\(f(x) = \sqrt{x} - 2\)'
        mistake: |-
          Subtracting 2 after taking the root moves the curve down, so it would start at \((0, -2)\) instead of above the origin.
      - text: '\(f(x) = \sqrt{x + 2}\)'
        mistake: |-
          Adding 2 under the radical moves the curve left rather than up. This curve would start on the horizontal axis, at \((-2, 0)\).
      - text: '\(f(x) = 2\sqrt{x}\)'
        mistake: |-
          This fits the point \((4, 4)\), but one point isn’t enough. Multiplying by 2 stretches the curve and leaves its starting point at the origin.
    check: 'valueAt({x: 0}) == 2 and valueAt({x: 4}) == 4 and valueAt({x: 9}) == 5'
    rationale: |-
      The basic square root curve starts at the origin. The curve shown starts at \((0, 2)\), which is 2 units higher, and a shift upward is added outside the radical. Confirm this with the other two marked points.
      \[\sqrt{4} + 2 = 4\]
      \[\sqrt{9} + 2 = 5\]
      Both outputs match the graph, so \(f(x) = \sqrt{x} + 2\) could define the function.

  - id: nlf-140
    difficulty: medium
    topic: absolute-value-graph
    figure:
      kind: plane
      description: An upside-down V has its highest point at (3, 4). It passes through (0, -2), (1, 0) and (5, 0).
      x: {min: -2, max: 8, step: 1}
      y: {min: -4, max: 6, step: 1}
      curves: [{y: '4 - abs(2*x - 6)'}]
    stem: |-
      The graph of an absolute value function \(g\) is shown, where \(y = g(x)\). Which equation defines \(g\)?
    choices:
      - text: '\(g(x) = 4 - |x - 3|\)'
        value: '4 - abs(x - 3)'
        mistake: |-
          This has the right vertex, but its sides rise and fall only 1 unit per step. The sides shown are twice as steep.
      - text: '\(g(x) = 4 - |2x - 6|\)'
        value: '4 - abs(2*x - 6)'
        correct: true
      - text: '\(g(x) = 4 - |2x - 3|\)'
        value: '4 - abs(2*x - 3)'
        mistake: |-
          This doubles \(x\) without doubling the 3. The vertex occurs where the expression inside the bars is zero, which here would be at 1.5.
      - text: '\(g(x) = 4 - |2x + 6|\)'
        value: '4 - abs(2*x + 6)'
        mistake: |-
          The steepness is right, but the expression inside the bars is zero at \(x = -3\), which puts the vertex on the wrong side of the vertical axis.
    check: 'valueAt({x: 3}) == 4 and valueAt({x: 5}) == 0 and valueAt({x: 0}) == -2'
    rationale: |-
      The vertex is \((3, 4)\), so the function has the form \(g(x) = a|x - 3| + 4\). To the right of the vertex, the graph falls 2 units for each unit across, so \(a = -2\).
      \[g(x) = 4 - 2|x - 3|\]
      A positive factor can move inside the bars, as long as it multiplies both terms there.
      \[g(x) = 4 - |2x - 6|\]
      Calculator: graph each equation and look for the one with its vertex at \((3, 4)\) and zeros at 1 and 5.

  - id: nlf-141
    difficulty: medium
    topic: cooling-offset-model
    context: true
    stem: |-
      \[T(m) = 21 + 54(0.97)^m\]
      To grow crystals, a student leaves a hot solution to cool toward the constant temperature of a room. The function \(T\) models the solution’s temperature, in degrees Celsius, \(m\) minutes after cooling begins. Which of the following is the best interpretation of 54 in this context?
    choices:
      - text: 'The temperature of the solution, in degrees Celsius, at the moment when cooling begins'
        mistake: |-
          The coefficient is the starting value only when nothing is added to the exponential term. Here the starting temperature is \(21 + 54\), or 75 degrees.
      - text: 'The temperature, in degrees Celsius, that the solution approaches after cooling for a long time'
        mistake: |-
          The term containing 54 shrinks toward zero as time passes. What remains is 21, so that is the temperature the solution approaches.
      - text: 'The decrease in the solution’s temperature, in degrees Celsius, during the first minute of cooling'
        mistake: |-
          In the first minute the solution loses only 3% of 54, or 1.62 degrees. A drop of nearly 54 degrees takes the whole cooling process.
      - text: 'The difference, in degrees Celsius, between the solution’s initial temperature and the room’s'
        correct: true
    rationale: |-
      Look at what the model does at the start and in the long run. At the start the exponent is zero, so the power equals 1.
      \[T(0) = 21 + 54 = 75\]
      As time passes, \(0.97^m\) shrinks toward zero and the temperature approaches 21 degrees, which must be the room’s temperature. So 54 is the gap between the solution’s initial 75 degrees and the room’s 21 degrees.

  - id: nlf-142
    difficulty: hard
    topic: cooling-offset-model
    context: true
    stem: |-
      \[T(t) = c - ab^t\]
      In a study of enzyme reaction rates, a chilled sample is placed in a warm water bath. The given function models the sample’s temperature \(t\) minutes later, in degrees Celsius, where \(a\), \(b\), and \(c\) are positive constants. According to the model, the temperature is 22°C after 3 minutes, 34°C after 6 minutes, and 42°C after 9 minutes. What is the value of \(a\)?
    answers: ['54']
    check: 'r = (42 - 34)/(34 - 22); c = 22 + answer*r; c - answer*r^2 == 34 and c - answer*r^3 == 42'
    rationale: |-
      The temperatures themselves don’t have a constant ratio, because of \(c\). Subtracting consecutive temperatures removes that constant. Let \(r = b^3\), the factor for 3 minutes, so that the three temperatures are \(c - ar\), \(c - ar^2\), and \(c - ar^3\).
      \[ar - ar^2 = 34 - 22 = 12\]
      \[ar^2 - ar^3 = 42 - 34 = 8\]
      The second difference is \(r\) times the first, so \(r = \frac{8}{12} = \frac{2}{3}\). Substitute this into the first equation.
      \[a\left(\frac{2}{3} - \frac{4}{9}\right) = 12\]
      \[a = 12 \cdot \frac{9}{2} = 54\]
      The sample starts 54 degrees below the bath’s temperature of 58°C.

  - id: nlf-143
    difficulty: hard
    topic: cooling-offset-model
    context: true
    stem: |-
      At a cotton gin, a sample of damp cotton is placed in a dryer. The sample’s mass \(t\) minutes later is modeled by \(M(t) = c + ab^t\), where \(a\), \(b\), and \(c\) are positive constants and \(b < 1\). Over time, the mass approaches 80% of the initial mass. From \(t = 0\) to \(t = 10\), the mass decreases by 5%. Which of the following is closest to the percent decrease in the mass from \(t = 10\) to \(t = 30\)?
    choices:
      - text: '3.9%'
        mistake: |-
          This covers only the next 10 minutes, when the mass falls from 95% to 91.25% of the initial mass. The interval in the question lasts 20 minutes.
      - text: '6.6%'
        mistake: |-
          This compares the loss with the initial mass. A percent decrease is measured from the start of its own interval, when just 95% of that mass remains.
      - text: '6.9%'
        correct: true
      - text: '9.8%'
        mistake: |-
          This compounds two more 5% decreases of the whole mass. Only the part above the limiting mass shrinks by a constant percent, so the total falls more slowly.
    check: 'r = (95 - 80)/(100 - 80); finalMass = 80 + (100 - 80)*r^3; answer == round(100*(95 - finalMass)/95, 1)'
    rationale: |-
      Only percents matter, so let the initial mass be 100. The mass approaches \(c\), so \(c = 80\) and \(a = 20\). After 10 minutes the mass is 95.
      \[80 + 20b^{10} = 95\]
      \[b^{10} = 0.75\]
      It is the amount above 80, not the whole mass, that is multiplied by 0.75 every 10 minutes. By 30 minutes that has happened three times.
      \[M(30) = 80 + 20(0.75)^3\]
      \[M(30) = 88.4375\]
      Compare the loss with the mass at 10 minutes, where the interval begins.
      \[\frac{95 - 88.4375}{95} \approx 0.069\]
      The decrease is about 6.9%.

  - id: nlf-144
    difficulty: medium
    topic: polynomial-remainder-values
    figure: {kind: table, columns: ['\(x\)', '\(p(x)\)'], rows: [['\(-3\)', '\(-4\)'], ['\(-1\)', '\(4\)'], ['\(1\)', '\(6\)'], ['\(2\)', '\(0\)']]}
    stem: |-
      The table shows four values of \(x\) and their corresponding values of \(p(x)\), where \(p\) is a polynomial function. If \(g(x) = p(x) - 4\), which of the following must be a factor of \(g(x)\)?
    choices:
      - text: '\(x + 1\)'
        correct: true
      - text: '\(x + 3\)'
        mistake: |-
          This uses the row where the output is \(-4\). Subtracting 4 from that output gives \(-8\), so it does not produce a zero of the new function.
      - text: '\(x - 1\)'
        mistake: |-
          This copies the sign of the zero, \(-1\), into the factor. A factor must equal zero at that input, and this one equals zero at positive 1.
      - text: '\(x - 2\)'
        mistake: |-
          This is a factor of the original polynomial, since \(p(2) = 0\). After 4 is subtracted, the output at 2 is no longer zero.
    check: '(valueAt({x: -3}) == 0 and -4 - 4 == 0) or (valueAt({x: -1}) == 0 and 4 - 4 == 0) or (valueAt({x: 1}) == 0 and 6 - 4 == 0) or (valueAt({x: 2}) == 0 and 0 - 4 == 0)'
    rationale: |-
      A polynomial has the factor \(x - r\) exactly when its value at \(r\) is zero. Every output of \(g\) is 4 less than the matching output of \(p\), so look for the row in which \(p(x)\) equals 4.
      \[g(-1) = 4 - 4 = 0\]
      Since \(-1\) is a zero of the new function, \(x - (-1)\), or \(x + 1\), must be a factor.

  - id: nlf-145
    difficulty: hard
    topic: polynomial-remainder-values
    figure: {kind: table, columns: ['\(x\)', '\(f(x)\)'], rows: [['\(-2\)', '\(k\)'], ['\(0\)', '\(36\)'], ['\(1\)', '\(k\)'], ['\(4\)', '\(k\)']]}
    stem: |-
      Some values of the polynomial function \(f\) are given in the table, where \(k\) is a constant. The degree of \(f\) is 3, and \(x - 3\) is a factor of \(f(x)\). What is the value of \(k\)?
    choices:
      - text: '\(2\)'
        mistake: |-
          This is the polynomial’s leading coefficient, found on the way to the answer. The repeated output in the table is 10 times as large.
      - text: '\(10\)'
        mistake: |-
          This assumes a leading coefficient of 1 and uses only \(f(3) = 0\). That polynomial would have an output of 18 at zero, not 36.
      - text: '\(20\)'
        correct: true
      - text: '\(28\)'
        mistake: |-
          This assumes a leading coefficient of 1 and uses only \(f(0) = 36\). That polynomial is not zero at 3, so it lacks the required factor.
    check: 'a = (36 - answer)/((0 + 2)*(0 - 1)*(0 - 4)); a*(3 + 2)*(3 - 1)*(3 - 4) + answer == 0'
    rationale: |-
      Three inputs share the output \(k\), so they are the three zeros of the cubic \(f(x) - k\). With an unknown leading coefficient \(a\), that cubic is
      \[a(x + 2)(x - 1)(x - 4)\]
      The table gives \(f(0) = 36\), and the factor \(x - 3\) tells you that \(f(3) = 0\). Substitute 0 and then 3 to get two equations.
      \[36 - k = 8a\]
      \[0 - k = -10a\]
      Subtracting the second from the first gives \(36 = 18a\), so \(a = 2\). Then \(k = 10a = 20\).

  - id: nlf-146
    difficulty: hard
    topic: polynomial-remainder-values
    figure: {kind: table, columns: ['\(x\)', '\(p(x)\)'], rows: [['\(-3\)', '\(85\)'], ['\(-2\)', '\(-7\)'], ['\(1\)', '\(29\)'], ['\(2\)', '\(5\)'], ['\(3\)', '\(13\)']]}
    stem: |-
      For the polynomial function \(p\), the table lists five inputs and their outputs. For all values of \(x\), \(p(x)\) is equal to
      \[(x^2 - x - 6)\,q(x) + ax + b\]
      where \(q\) is a polynomial function and \(a\) and \(b\) are constants. What is the value of \(q(1)\)?
    answers: ['-4']
    check: 'a = (13 - (-7))/(3 - (-2)); b = 13 - 3*a; (1^2 - 1 - 6)*answer + a*1 + b == 29'
    rationale: |-
      You know nothing about \(q\), so choose inputs that make its term disappear. Because \(x^2 - x - 6\) factors as \((x - 3)(x + 2)\), those inputs are 3 and \(-2\). Their rows of the table give two equations.
      \[3a + b = 13\]
      \[-2a + b = -7\]
      Subtracting gives \(5a = 20\), so \(a = 4\) and \(b = 1\). Now use the row for an input of 1, where the quadratic factor equals \(-6\).
      \[-6q(1) + 4 + 1 = 29\]
      \[q(1) = -4\]

  - id: nlf-147
    difficulty: easy
    topic: quadratic-useful-form
    stem: |-
      \[f(x) = x^2 - 10x + 21\]
      \[f(x) = (x - 3)(x - 7)\]
      \[f(x) = (x - 5)^2 - 4\]
      The three given equations are equivalent forms of the function \(f\). One of them displays the minimum value of \(f\) as a constant. What is this minimum value?
    choices:
      - text: '\(-4\)'
        correct: true
      - text: '\(3\)'
        mistake: |-
          This comes from the factored form, which displays the zeros. It is the smaller input at which the function equals zero, not the smallest output.
      - text: '\(5\)'
        mistake: |-
          This comes from the right form, but it is the input at which the minimum occurs. The minimum value is the output there.
      - text: '\(21\)'
        mistake: |-
          The constant term of the standard form is the output when the input is zero. It gives the \(y\)-intercept, which is not the lowest point here.
    check: 'vertexX = 10/2; answer == vertexX^2 - 10*vertexX + 21'
    rationale: |-
      Each form displays something different. Standard form shows the \(y\)-intercept, factored form shows the zeros, and vertex form shows the minimum or maximum.
      \[f(x) = (x - 5)^2 - 4\]
      A square is never negative, so the output is least when the squared part is zero. That happens at an input of 5, and it leaves a minimum value of \(-4\).

  - id: nlf-148
    difficulty: medium
    topic: quadratic-useful-form
    stem: |-
      \[y = -2(x - 1)(x - 7)\]
      The graph of the given equation in the \(xy\)-plane is a parabola. Which of the following is an equivalent equation in which the maximum value of \(y\) appears as a constant?
    choices:
      - text: '\(y = -2(x + 4)^2 + 18\)'
        mistake: |-
          The maximum is right, but this parabola reaches it at \(x = -4\). The vertex must lie between the zeros, 1 and 7.
      - text: '\(y = -2(x - 4)^2 - 14\)'
        mistake: |-
          This keeps the constant term of the expanded equation, \(-14\). That number is the output at zero, not the output at the vertex.
      - text: '\(y = -2(x - 4)^2 - 9\)'
        mistake: |-
          This finds the vertex’s height from \((4 - 1)(4 - 7)\) alone. That product still has to be multiplied by the leading coefficient, \(-2\).
      - text: '\(y = -2(x - 4)^2 + 18\)'
        correct: true
    check: 'answer == -2*(x - 1)*(x - 7)'
    rationale: |-
      Vertex form displays the maximum, so find the vertex. The zeros are 1 and 7, and a parabola is symmetric, so the vertex is halfway between them, at \(x = 4\). Substitute to find its height.
      \[-2(4 - 1)(4 - 7) = 18\]
      The leading coefficient is the same in every form.
      \[y = -2(x - 4)^2 + 18\]
      Calculator: graph the given equation and read the vertex, \((4, 18)\).

  - id: nlf-149
    difficulty: medium
    topic: quadratic-useful-form
    stem: |-
      A quadratic function is defined by \(g(x) = 3(x + 2)^2 - 75\). Which expression is equivalent to \(g(x)\) and is written so that the \(x\)-intercepts of the graph of \(y = g(x)\) can be read from its factors?
    choices:
      - text: '\(3(x + 3)(x - 7)\)'
        mistake: |-
          The zeros are 3 and \(-7\), but this copies their signs into the factors. Each factor should subtract a zero from \(x\).
      - text: '\(3(x - 3)(x + 7)\)'
        correct: true
      - text: '\(3(x - 5)(x + 5)\)'
        mistake: |-
          This factors \(3x^2 - 75\) and loses the horizontal shift. It is \(x + 2\), not \(x\) itself, that must equal 5 or \(-5\).
      - text: '\(3(x - 23)(x + 27)\)'
        mistake: |-
          This adds and subtracts 25 without taking its square root. In a difference of squares, the factors use 5, the number whose square is 25.
    check: 'answer == 3*(x + 2)^2 - 75'
    rationale: |-
      Intercepts on the horizontal axis can be read from factored form. Begin by taking out the common factor of 3.
      \[3\left[(x + 2)^2 - 25\right]\]
      What remains is a difference of squares, so subtract 5 in one factor and add 5 in the other.
      \[3(x + 2 - 5)(x + 2 + 5)\]
      \[3(x - 3)(x + 7)\]
      Calculator: graph the function, read the zeros 3 and \(-7\), and subtract each from \(x\) to build the factors.

  - id: nlf-150
    difficulty: medium
    topic: linear-exponential-comparison
    context: true
    stem: |-
      A herd on a preserve had 160 bison in 2015 and 240 bison in 2020. A ranger creates one linear model and one exponential model of the herd’s size over time, and both models match these two counts exactly. How many more bison does the exponential model predict for 2030 than the linear model predicts for that year?
    choices:
      - text: '\(40\)'
        mistake: |-
          This compares the predictions for 2025, which are 360 and 320. Reaching 2030 takes two 5-year periods after the second count.
      - text: '\(140\)'
        correct: true
      - text: '\(330\)'
        mistake: |-
          This applies three 5-year periods to the 2020 count, giving 810 and 480. The three periods should be counted from 2015 instead.
      - text: '\(540\)'
        mistake: |-
          This is the exponential model’s whole prediction for 2030. The question asks how far it exceeds the linear model’s prediction of 400.
    check: 'n = (2030 - 2015)/(2020 - 2015); answer == 160*(240/160)^n - (160 + (240 - 160)*n)'
    rationale: |-
      A linear model repeats the same difference, while an exponential model repeats the same ratio. In 5 years the herd grew by 80 bison, which is also a factor of 1.5. From 2020 to 2030 there are two more such periods.
      \[\text{Linear: } 240 + 2(80) = 400\]
      \[\text{Exponential: } 240(1.5)^2 = 540\]
      The exponential model predicts \(540 - 400 = 140\) more bison.
