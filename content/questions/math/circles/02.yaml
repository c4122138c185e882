subskill: Circles
questions:
  - id: cir-026
    difficulty: easy
    topic: circle-area-circumference
    context: true
    stem: |-
      Tours of a botanical garden begin on a circular patio that has a diameter of 24 feet. What is the area of the patio, in square feet?
    choices:
      - text: '\(12\pi\)'
        mistake: |-
          This multiplies \(\pi\) by the radius without squaring it. Area is measured in square feet, so the radius must be used as a factor twice.
      - text: '\(24\pi\)'
        mistake: |-
          This is the circumference, the distance in feet around the patio’s edge. The question asks how much ground the patio covers.
      - text: '\(144\pi\)'
        correct: true
      - text: '\(576\pi\)'
        mistake: |-
          This squares the diameter instead of the radius, making the area four times too large. Halve 24 before using the area formula.
    check: 'answer == pi*(24/2)^2'
    rationale: |-
      The formula for the area of a circle, \(A = \pi r^2\), needs the radius, but you are given the diameter. The radius is half of 24 feet, or 12 feet. Substitute it:
      \[A = \pi(12)^2 = 144\pi\]
      The patio covers \(144\pi\) square feet. Whenever a circle problem gives you a length, check whether it is a radius or a diameter before using it.

  - id: cir-027
    difficulty: medium
    topic: circle-area-circumference
    context: true
    stem: |-
      At a paper mill, paper is wound tightly around a core to form a roll. Viewed from one end, the paper fills the region between two circles with the same center. The outer circle has a circumference of \(80\pi\) centimeters, and the inner circle has a diameter of 12 centimeters. What is the area, in square centimeters, of the region between the circles?
    choices:
      - text: '\(784\pi\)'
        mistake: |-
          This subtracts the inner diameter from the outer radius and squares the result, 28. Find each circle’s area from its own radius, and then subtract.
      - text: '\(1{,}156\pi\)'
        mistake: |-
          This squares 34, the difference of the radii. The paper forms a ring, not a circle of radius 34, so subtract the areas instead.
      - text: '\(1{,}456\pi\)'
        mistake: |-
          This uses 12 as the inner radius and removes \(144\pi\). The inner circle is 12 centimeters across, so its radius is only 6.
      - text: '\(1{,}564\pi\)'
        correct: true
    check: 'answer == pi*(80*pi/(2*pi))^2 - pi*(12/2)^2'
    rationale: |-
      Neither measurement is a radius, so find both radii first. For the outer circle, divide the circumference by \(2\pi\) to get 40 centimeters. For the inner circle, halve the diameter to get 6 centimeters.
      The paper fills the outer circle except for the part inside the inner circle, so subtract one area from the other:
      \[\pi(40)^2 - \pi(6)^2\]
      \[= 1{,}600\pi - 36\pi = 1{,}564\pi\]

  - id: cir-028
    difficulty: medium
    topic: chord-distance-radius
    figure:
      kind: geometry
      description: A circle has center O and chord AB. Point M lies on the chord, and segment OM meets the chord at a right angle.
      toScale: true
      points: {O: [0, 0], A: [-6, -4], B: [6, -4], M: [0, -4]}
      circles: [{center: O, radius: 7.211}]
      paths: [[A, M, B], [O, M]]
      dots: [O, A, B]
      angles: [{at: [O, M, B], right: true}]
      labelPositions: {O: n, A: sw, B: se, M: s}
    stem: |-
      In the circle with center \(O\) shown, \(\overline{OM}\) is perpendicular to chord \(\overline{AB}\). If \(AB = 12\) and \(OM = 4\), what is the radius of the circle?
    choices:
      - text: '\(2\sqrt{5}\)'
        mistake: |-
          This computes \(\sqrt{6^2 - 4^2}\), making half the chord the hypotenuse. The side opposite the right angle is the radius, so the squares should be added.
      - text: '\(2\sqrt{13}\)'
        correct: true
      - text: '10'
        mistake: |-
          This adds the legs, 6 and 4, without squaring them. The straight path from \(O\) to \(B\) is shorter than the path through \(M\).
      - text: '\(4\sqrt{10}\)'
        mistake: |-
          This uses the whole chord as a leg, giving \(\sqrt{12^2 + 4^2}\). The right triangle reaches only from the chord’s midpoint to one endpoint.
    check: '2*sqrt(answer^2 - 4^2) == 12'
    rationale: |-
      A segment from the center that is perpendicular to a chord cuts the chord in half, so \(MB = 6\). Draw radius \(\overline{OB}\) to complete a right triangle with legs 4 and 6. The radius is its hypotenuse:
      \[r^2 = 4^2 + 6^2 = 52\]
      Take the square root, and simplify by using the perfect square factor 4:
      \[r = \sqrt{52} = 2\sqrt{13}\]

  - id: cir-029
    difficulty: hard
    topic: chord-distance-radius
    figure:
      kind: geometry
      description: A circle has center O and two parallel chords. The shorter chord, JK, is above the center, and the longer chord, LM, is below the center.
      toScale: false
      points: {O: [0, 0], J: [-6, 8], K: [6, 8], L: [-9.165, -4], M: [9.165, -4]}
      circles: [{center: O, radius: 10}]
      paths: [[J, K], [L, M]]
      dots: [O, J, K, L, M]
      labelPositions: {O: n, J: nw, K: ne, L: sw, M: se}
    stem: |-
      Parallel chords \(\overline{JK}\) and \(\overline{LM}\) lie on opposite sides of the center, \(O\), of the circle shown. The chords have lengths 10 and 22, respectively, and the distance between them is 12. The area of the circle is \(n\pi\). What is the value of \(n\)?
    answers: ['125']
    check: 'sqrt(answer - (10/2)^2) + sqrt(answer - (22/2)^2) == 12'
    rationale: |-
      Chords of different lengths are at different distances from the center, so don’t split 12 evenly. Let \(d\) be the distance from \(O\) to \(\overline{JK}\); then the distance to \(\overline{LM}\) is \(12 - d\). A perpendicular from the center bisects each chord, forming two right triangles that each have a radius as the hypotenuse:
      \[r^2 = d^2 + 5^2\]
      \[r^2 = (12 - d)^2 + 11^2\]
      Set the right sides equal and expand. The \(d^2\) terms cancel:
      \[25 = 144 - 24d + 121\]
      So \(d = 10\) and \(r^2 = 100 + 25 = 125\). The area is \(125\pi\), which makes \(n = 125\).

  - id: cir-030
    difficulty: hard
    topic: chord-distance-radius
    figure:
      kind: geometry
      description: A circle has center O. Horizontal chord AB is above the center, and vertical chord CD is to the left of the center. The chords cross at a right angle at E, which is closer to A than to B.
      toScale: true
      points: {O: [0, 0], A: [-11, 10], B: [11, 10], C: [-5, 14], D: [-5, -14], E: [-5, 10]}
      circles: [{center: O, radius: 14.866}]
      paths: [[A, E, B], [C, E, D]]
      dots: [O, A, B, C, D]
      angles: [{at: [B, E, D], right: true}]
      labelPositions: {O: se, A: nw, B: ne, C: n, D: s, E: sw}
    stem: |-
      In the figure, \(O\) is the center of the circle, and chords \(\overline{AB}\) and \(\overline{CD}\) are perpendicular at point \(E\). Given that \(AE = 6\), \(EB = 16\), and \(CD = 28\), what is the radius of the circle?
    choices:
      - text: '\(\sqrt{146}\)'
        mistake: |-
          This pairs the distance 5 with half of \(\overline{AB}\). But 5 is the center’s distance from \(\overline{CD}\), so it belongs with half of that chord.
      - text: '14'
        mistake: |-
          This takes \(\overline{CD}\) to be a diameter. A diameter perpendicular to \(\overline{AB}\) would bisect it, but the pieces are 6 and 16.
      - text: '\(\sqrt{221}\)'
        correct: true
      - text: '\(\sqrt{317}\)'
        mistake: |-
          This uses the two half-chords, 11 and 14, as legs. The right triangle needs one half-chord and the distance from the center to that same chord.
    check: 'answer^2 - (28/2)^2 == ((6 + 16)/2 - 6)^2'
    rationale: |-
      The perpendicular from the center to a chord meets the chord at its midpoint. Since \(AB = 22\), the midpoint of \(\overline{AB}\) is 11 from \(A\), and its distance from \(E\) is
      \[11 - 6 = 5\]
      The center, \(E\), and the midpoints of the two chords are the corners of a rectangle. Opposite sides of a rectangle are equal, so the center is 5 from \(\overline{CD}\). That distance and half of \(\overline{CD}\) are the legs of a right triangle whose hypotenuse is a radius:
      \[r^2 = 5^2 + 14^2 = 221\]
      The radius is \(\sqrt{221}\).

  - id: cir-031
    difficulty: easy
    topic: inscribed-central-angles
    figure:
      kind: geometry
      description: Points F and G lie on a circle with center O. In triangle FOG, the angle at O measures 112 degrees and the angle at F measures x degrees.
      toScale: true
      points: {O: [0, 0], F: [-4.145, -2.796], G: [4.145, -2.796]}
      circles: [{center: O, radius: 5}]
      paths: [[O, F, G, O]]
      dots: [O]
      angles: [{at: [F, O, G], text: 112°}, {at: [O, F, G], text: x°}]
      labelPositions: {O: n, F: sw, G: se}
    stem: |-
      Points \(F\) and \(G\) lie on a circle with center \(O\), as shown. What is the value of \(x\)?
    choices:
      - text: '34'
        correct: true
      - text: '56'
        mistake: |-
          This halves the central angle, which gives an inscribed angle that intercepts arc \(FG\). The marked angle is instead a base angle of the triangle.
      - text: '68'
        mistake: |-
          This is \(180 - 112\), the total for the angles at \(F\) and \(G\). Those two equal angles share it, so each gets half.
      - text: '112'
        mistake: |-
          This matches the wrong pair of angles. The equal angles of an isosceles triangle are opposite its equal sides, so they are at \(F\) and \(G\).
    check: '2*answer + 112 == 180'
    rationale: |-
      Segments \(OF\) and \(OG\) are both radii, so they have the same length and triangle \(FOG\) is isosceles. The angles opposite those sides are equal, which means that the angle at \(G\) also measures \(x°\). Add the three angles of the triangle:
      \[x + x + 112 = 180\]
      \[2x = 68\]
      So \(x = 34\). Two radii and a chord always form an isosceles triangle.

  - id: cir-032
    difficulty: medium
    topic: inscribed-central-angles
    figure:
      kind: geometry
      description: Triangle ABC has its vertices on a circle with center O, and O is inside the triangle. Radii OA and OC are drawn. Angle ABC measures 52 degrees.
      toScale: true
      points: {O: [0, 0], A: [-3.94, -3.078], B: [-0.868, 4.924], C: [3.94, -3.078]}
      circles: [{center: O, radius: 5}]
      paths: [[A, B, C, A], [A, O, C]]
      dots: [O]
      angles: [{at: [A, B, C], text: 52°}]
      labelPositions: {O: n, A: sw, B: n, C: se}
    stem: |-
      Triangle \(ABC\) is inscribed in the circle shown, which has center \(O\). What is the measure, in degrees, of angle \(OAC\)?
    answers: ['38']
    check: '(180 - 2*answer)/2 == 52'
    rationale: |-
      Inscribed angle \(ABC\) and central angle \(AOC\) intercept the same arc, so the central angle is twice as large:
      \[2(52°) = 104°\]
      Now look at triangle \(AOC\). Two of its sides are radii, so its angles at \(A\) and \(C\) are equal. They share what is left of the triangle’s \(180°\):
      \[\frac{180° - 104°}{2} = 38°\]
      Angle \(OAC\) measures 38 degrees.

  - id: cir-033
    difficulty: medium
    topic: inscribed-central-angles
    figure:
      kind: geometry
      description: Points P, Q and R lie on a circle with center O. Segment PR passes through O. Chords PQ and QR are drawn, and Q is closer to R than to P.
      toScale: false
      points: {O: [0, 0], P: [-5, 0], Q: [2.5, 4.33], R: [5, 0]}
      circles: [{center: O, radius: 5}]
      paths: [[P, Q, R, O, P]]
      dots: [O]
      labelPositions: {O: s, P: w, Q: ne, R: e}
    stem: |-
      In the figure, \(\overline{PR}\) is a diameter of the circle. The ratio of the length of minor arc \(PQ\) to the length of minor arc \(QR\) is 7 to 2. What is the measure of angle \(PRQ\)?
    choices:
      - text: '\(20°\)'
        mistake: |-
          This is half of arc \(QR\), so it is the angle at \(P\). The angle at \(R\) opens toward the longer arc, \(PQ\).
      - text: '\(40°\)'
        mistake: |-
          This is the measure of arc \(QR\), which lies next to the vertex. An inscribed angle is half of the arc across from its vertex.
      - text: '\(70°\)'
        correct: true
      - text: '\(140°\)'
        mistake: |-
          This is the measure of arc \(PQ\) itself. Only a central angle equals its arc; an angle with its vertex on the circle is half as large.
    check: '2*answer/(180 - 2*answer) == 7/2'
    rationale: |-
      The two arcs together make a semicircle, so their measures total \(180°\). In one circle, arc measures are in the same ratio as arc lengths, so arc \(PQ\) gets 7 of 9 equal parts:
      \[\frac{7}{9}(180°) = 140°\]
      Angle \(PRQ\) has its vertex on the circle and intercepts arc \(PQ\). An inscribed angle measures half of its intercepted arc:
      \[\frac{1}{2}(140°) = 70°\]

  - id: cir-034
    difficulty: hard
    topic: circle-axis-contact-constant
    stem: |-
      \[x^2 + y^2 - 12x + by + c = 0\]
      In the given equation, \(b\) and \(c\) are positive constants. Its graph in the \(xy\)-plane is a circle that intersects the \(x\)-axis at exactly one point and intersects the line \(x = -4\) at exactly one point. What is the value of \(b + c\)?
    choices:
      - text: '40'
        mistake: |-
          This uses a radius of 2, from \(6 - 4\), which leads to \(b = 4\). The center and the line are on opposite sides of the \(y\)-axis, 10 units apart.
      - text: '46'
        mistake: |-
          This sets \(b\) equal to the radius, 10. The center’s distance from the \(x\)-axis is only half of \(b\), so \(b\) is twice the radius.
      - text: '56'
        correct: true
      - text: '120'
        mistake: |-
          This takes \(c\) to be the square of the radius, 100. In this form, \(c\) also includes the constants that come from expanding both squares.
    check: 'c = 12^2/4; b = sqrt(4*((-4)^2 - 12*(-4) + c)); answer == b + c'
    rationale: |-
      Completing the squares shows that the center is \(\left(6, -\frac{b}{2}\right)\). A circle meets a line exactly once when the distance from the center to the line equals the radius. The line \(x = -4\) gives
      \[r = 6 - (-4) = 10\]
      The center must also be 10 units from the \(x\)-axis. Because \(b\) is positive, the center is \((6, -10)\) and \(b = 20\). The equation is
      \[(x - 6)^2 + (y + 10)^2 = 100\]
      Expand it and collect the constants on the left:
      \[c = 36 + 100 - 100 = 36\]
      So \(b + c = 20 + 36 = 56\).

  - id: cir-035
    difficulty: hard
    topic: circle-axis-contact-constant
    stem: |-
      In the \(xy\)-plane, the line \(y = 3x + 5\) and the circle \(x^2 - 8x + y^2 = k\), where \(k\) is a constant, have exactly one point in common. What is the value of \(k\)?
    answers: ['129/10']
    check: 'abs(3*(8/2) - 0 + 5)/sqrt(3^2 + 1) == sqrt(answer + (8/2)^2)'
    rationale: |-
      A shared point satisfies both equations, so substitute the line’s expression for \(y\) into the circle’s equation:
      \[x^2 - 8x + (3x + 5)^2 = k\]
      Expand, and move everything to one side:
      \[10x^2 + 22x + (25 - k) = 0\]
      Exactly one shared point means that this quadratic has exactly one solution, so its discriminant is zero:
      \[22^2 - 4(10)(25 - k) = 0\]
      \[484 - 1{,}000 + 40k = 0\]
      Then \(40k = 516\), and \(k = 12.9\), or \(\frac{129}{10}\). A slider would show that the value is near 13, but the algebra gives it exactly.

  - id: cir-036
    difficulty: hard
    topic: circle-axis-contact-constant
    stem: |-
      \[x^2 + y^2 - 6kx + 8ky = 0\]
      The line \(x = 24\) is tangent to the circle defined by the given equation, where \(k\) is a nonzero constant. What is the sum of all possible values of \(k\)?
    choices:
      - text: '\(-9\)'
        correct: true
      - text: '3'
        mistake: |-
          This solves \(3k + 5k = 24\) and stops, assuming that the radius is \(5k\). The constant can be negative, and then the radius is \(-5k\).
      - text: '8'
        mistake: |-
          This solves \(3k = 24\), which puts the center on the line. A line through the center meets the circle twice, so it isn’t tangent.
      - text: '9'
        mistake: |-
          This places the center at \(x = -3k\), which leads to the values 12 and \(-3\). Completing the square gives \((x - 3k)^2\), so the center is at \(x = 3k\).
    check: 'answer == sum(polynomialRoot(-4*24^2, 4*6*24, 8^2))'
    rationale: |-
      Substitute \(x = 24\) to find where the line meets the circle. The result is a quadratic in \(y\):
      \[y^2 + 8ky + (576 - 144k) = 0\]
      A tangent line meets the circle exactly once, so the discriminant must be zero:
      \[64k^2 - 4(576 - 144k) = 0\]
      Divide by 64 and factor:
      \[k^2 + 9k - 36 = 0\]
      \[(k + 12)(k - 3) = 0\]
      Both values work. One circle has center \((9, -12)\) and radius 15, and the other has center \((-36, 48)\) and radius 60. The sum is \(-12 + 3 = -9\).

  - id: cir-037
    difficulty: medium
    topic: diameter-endpoints-equation
    stem: |-
      The points \((-7, 3)\) and \((1, 7)\) are the endpoints of a diameter of a circle in the \(xy\)-plane. Which of the following equations represents the circle?
    choices:
      - text: '\((x - 3)^2 + (y + 5)^2 = 20\)'
        mistake: |-
          This has the correct radius but copies the midpoint’s signs into the parentheses. The coordinates must be subtracted, so this circle is centered at \((3, -5)\).
      - text: '\((x + 3)^2 + (y - 5)^2 = 20\)'
        correct: true
      - text: '\((x + 3)^2 + (y - 5)^2 = 40\)'
        mistake: |-
          This halves 80, the square of the diameter. Halving a length divides its square by 4, so the square of the radius is 20.
      - text: '\((x + 3)^2 + (y - 5)^2 = 80\)'
        mistake: |-
          This uses the squared distance between the two given points. That distance is the whole diameter; the radius runs from the midpoint to one endpoint.
    check: 'satisfies({x: -7, y: 3}) and satisfies({x: 1, y: 7}) and satisfies({x: -7, y: 7})'
    rationale: |-
      The center is the midpoint of any diameter, so average the coordinates of the endpoints:
      \[\left(\frac{-7 + 1}{2}, \frac{3 + 7}{2}\right) = (-3, 5)\]
      From the center to the endpoint \((1, 7)\) is 4 units across and 2 units up. The Pythagorean theorem gives the square of the radius directly:
      \[r^2 = 4^2 + 2^2 = 20\]
      Put the center and this value into standard form:
      \[(x + 3)^2 + (y - 5)^2 = 20\]

  - id: cir-038
    difficulty: hard
    topic: diameter-endpoints-equation
    stem: |-
      A diameter of a circle in the \(xy\)-plane has endpoints \((-3, 6)\) and \((11, p)\). The circle also passes through \((-1, 0)\). An equation of the circle is \(x^2 + y^2 + ax + by = c\), where \(a\), \(b\), \(c\), and \(p\) are constants. What is the value of \(c\)?
    choices:
      - text: '\(-9\)'
        mistake: |-
          This is the constant term when everything is collected on the left side. In the given form, \(c\) is on the right, so its sign is the opposite.
      - text: '9'
        correct: true
      - text: '50'
        mistake: |-
          This is the square of the radius. Expanding the squares produces 16 and 25 on the left, and both must be subtracted from 50.
      - text: '159'
        mistake: |-
          This starts from 200, the square of the diameter, and subtracts 41. The standard form uses the square of the radius, which is 50.
    check: 'p = -(-3 + 1)*(11 + 1)/6; h = (-3 + 11)/2; k = (6 + p)/2; answer == (-1)^2 + 0^2 - 2*h*(-1) - 2*k*0'
    rationale: |-
      The center is the midpoint of the diameter, so its \(x\)-coordinate is 4. Call the center \((4, k)\). It is the same distance from \((-3, 6)\) as from \((-1, 0)\), so the squared distances are equal:
      \[7^2 + (k - 6)^2 = 5^2 + k^2\]
      The \(k^2\) terms cancel, leaving \(85 - 12k = 25\), so \(k = 5\). Either side then shows that \(r^2 = 50\):
      \[(x - 4)^2 + (y - 5)^2 = 50\]
      Expand, and subtract 16 and 25 from both sides to match the given form:
      \[x^2 + y^2 - 8x - 10y = 9\]
      So \(c = 9\).

  - id: cir-039
    difficulty: medium
    topic: circle-coordinate-range
    stem: |-
      \[(x + 5)^2 + (y - 8)^2 = 36\]
      The point \((m, n)\) lies on the graph of the given equation in the \(xy\)-plane. Which of the following could be the value of \(n\)?
    choices:
      - text: '\(-20\)'
        mistake: |-
          This would be in range if the radius were 36. The radius is \(\sqrt{36} = 6\), so the circle reaches only 6 units below its center.
      - text: '\(-8\)'
        mistake: |-
          This reads the center’s \(y\)-coordinate as \(-8\). The expression \(y - 8\) puts the center at a height of positive 8, with the whole circle above the \(x\)-axis.
      - text: '\(-5\)'
        mistake: |-
          This is a possible value of \(m\), since the \(x\)-coordinates run from \(-11\) to 1. The question asks about the second coordinate of the point.
      - text: '13'
        correct: true
    check: '36 - (answer - 8)^2 >= 0'
    rationale: |-
      The graph is a circle with center \((-5, 8)\) and radius 6. No point on it is more than one radius above or below the center, which limits the second coordinate:
      \[8 - 6 \le n \le 8 + 6\]
      \[2 \le n \le 14\]
      Of the values listed, only 13 is in this interval.
      Calculator: graph the equation and see which heights the circle reaches.

  - id: cir-040
    difficulty: hard
    topic: circle-coordinate-range
    stem: |-
      The circle \(x^2 + y^2 - 4x + 6y = c\), where \(c\) is a constant, passes through the point \((11, -1)\) in the \(xy\)-plane. For how many integer values of \(n\) does the point \((n, n + 2)\) lie inside, but not on, the circle?
    answers: ['10']
    check: 'c = 11^2 + (-1)^2 - 4*11 + 6*(-1); isInside(n) = n^2 + (n + 2)^2 - 4*n + 6*(n + 2) < c; answer == count(filter(-50:50, isInside))'
    rationale: |-
      Completing the squares shows that the center is \((2, -3)\). The point \((11, -1)\) is on the circle, so \(r^2 = 9^2 + 2^2 = 85\). A point is inside when its squared distance from the center is less than that:
      \[(n - 2)^2 + (n + 5)^2 < 85\]
      Expand, subtract 85, divide by 2, and factor:
      \[n^2 + 3n - 28 < 0\]
      \[(n + 7)(n - 4) < 0\]
      The product is negative when \(-7 < n < 4\). The endpoints give points on the circle, so count only the integers from \(-6\) through 3, including 0. There are 10.
      Calculator: after finding \(c = 72\), graph the circle and \(y = x + 2\), then count the integers strictly between the \(x\)-coordinates of the intersections.
