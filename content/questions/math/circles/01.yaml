subskill: Circles
questions:
  - id: cir-001
    difficulty: easy
    topic: circle-center-radius
    stem: |-
      \[(x + 6)^2 + (y - 11)^2 = 25\]
      The graph of the given equation in the \(xy\)-plane is a circle. What are the coordinates of the center of the circle?
    choices:
      - text: '\((-6, -11)\)'
        mistake: |-
          This keeps the minus sign from \(y - 11\). That minus sign is already part of the standard form, so the center’s second coordinate is positive 11.
      - text: '\((-6, 11)\)'
        correct: true
      - text: '\((6, -11)\)'
        mistake: |-
          This copies both signs as they appear in the parentheses. The standard form subtracts the center’s coordinates, so each one has the opposite sign.
      - text: '\((6, 11)\)'
        mistake: |-
          This ignores the plus sign in \(x + 6\). Adding 6 is the same as subtracting \(-6\), so the center’s first coordinate is negative.
    check: 'answer[1] + 6 == 0 and answer[2] - 11 == 0'
    rationale: |-
      A circle with center \((h, k)\) and radius \(r\) has this equation:
      \[(x - h)^2 + (y - k)^2 = r^2\]
      Both coordinates of the center are subtracted, so rewrite the addition in the given equation as a subtraction:
      \[x + 6 = x - (-6)\]
      That makes \(h = -6\), and \(y - 11\) shows that \(k = 11\). The center is \((-6, 11)\). As a quick test, the center’s coordinates always make both sets of parentheses equal zero.

  - id: cir-002
    difficulty: easy
    topic: circle-center-radius
    stem: |-
      In the \(xy\)-plane, what is the radius of the circle defined by \(x^2 + (y - 3)^2 = 196\)?
    answers: ['14']
    check: 'answer > 0 and answer^2 == 196'
    rationale: |-
      When a circle’s equation is in standard form, the number alone on the right side is the square of the radius, not the radius itself.
      \[r^2 = 196\]
      A radius is a length, so take the positive square root:
      \[r = \sqrt{196} = 14\]
      The 3 inside the parentheses only locates the center, at \((0, 3)\). It has no effect on the size of the circle.

  - id: cir-003
    difficulty: easy
    topic: circle-center-radius
    stem: |-
      \[(x - 5)^2 + (y + 2)^2 = c\]
      In the given equation, \(c\) is a positive constant. The equation represents a circle with a radius of 16. What is the value of \(c\)?
    choices:
      - text: '4'
        mistake: |-
          This takes the square root of 16. A square root leads from the constant to the radius; going from the radius to the constant calls for squaring.
      - text: '16'
        mistake: |-
          This puts the radius itself on the right side. An equation ending in 16 would describe a circle whose radius is only 4.
      - text: '32'
        mistake: |-
          This doubles the radius, which gives the diameter. The right side of the equation is the radius multiplied by itself, not by 2.
      - text: '256'
        correct: true
    check: 'sqrt(answer) == 16'
    rationale: |-
      Compare the given equation with the standard form for a circle of radius \(r\):
      \[(x - h)^2 + (y - k)^2 = r^2\]
      The constant \(c\) stands where the square of the radius belongs. You are told that the radius is 16, so square it:
      \[c = 16^2 = 256\]
      Before calculating, decide which way you are going: square a radius to get the constant, or take the root of the constant to get a radius.

  - id: cir-004
    difficulty: medium
    topic: circle-complete-square
    stem: |-
      \[x^2 - 14x + y^2 + 4y = 11\]
      What is the length of the radius of the circle that this equation represents in the \(xy\)-plane?
    choices:
      - text: '\(\sqrt{11}\)'
        mistake: |-
          This treats 11 as the square of the radius. That works only after the left side has been written as two perfect squares.
      - text: '\(\sqrt{42}\)'
        mistake: |-
          This comes from \(49 + 4 - 11\). The 11 is already on the right side and stays there, so its sign does not change.
      - text: '8'
        correct: true
      - text: '64'
        mistake: |-
          Completing the squares does leave 64 on the right side, but that is the square of the radius. You still need its square root.
    check: 'answer == sqrt(11 + (14/2)^2 + (4/2)^2)'
    rationale: |-
      The radius is visible only in standard form, so complete both squares. Half of \(-14\) is \(-7\), whose square is 49. Half of 4 is 2, whose square is 4. Add 49 and 4 to both sides, so the right side becomes \(11 + 49 + 4\):
      \[(x - 7)^2 + (y + 2)^2 = 64\]
      The right side is the square of the radius:
      \[r = \sqrt{64} = 8\]
      Calculator: graph the equation. The circle runs from \(y = -10\) to \(y = 6\), a diameter of 16.

  - id: cir-005
    difficulty: hard
    topic: circle-complete-square
    stem: |-
      \[2x^2 + 2y^2 - kx + 2ky = 6k\]
      In the given equation, \(k\) is a positive constant. In the \(xy\)-plane, the graph of the equation is a circle whose center lies on the line \(x - 2y = 15\). What is the radius of the circle?
    answers: ['9']
    check: 'k = 15/(1/4 - 2*(-2/4)); answer == sqrt(6*k/2 + (k/4)^2 + (2*k/4)^2)'
    rationale: |-
      Divide by 2 first, so that each squared term has a coefficient of 1:
      \[x^2 - \frac{k}{2}x + y^2 + ky = 3k\]
      Each coordinate of the center is the opposite of half the matching linear coefficient, so the center is \(\left(\frac{k}{4}, -\frac{k}{2}\right)\). It lies on the line, so substitute:
      \[\frac{k}{4} - 2\left(-\frac{k}{2}\right) = 15\]
      This gives \(\frac{5k}{4} = 15\), or \(k = 12\). Now the equation has no unknown constant:
      \[x^2 - 6x + y^2 + 12y = 36\]
      Complete the squares by adding 9 and 36 to both sides:
      \[(x - 3)^2 + (y + 6)^2 = 81\]
      The radius is \(\sqrt{81} = 9\).

  - id: cir-006
    difficulty: hard
    topic: circle-complete-square
    stem: |-
      \[x^2 + y^2 - 2kx + 12y = 5 - 8k\]
      For each value of the constant \(k\), the given equation defines a circle in the \(xy\)-plane. What is the least possible radius of such a circle?
    choices:
      - text: '4'
        mistake: |-
          This is the value of \(k\) that produces the smallest circle. Substitute it into the expression for the radius to finish the problem.
      - text: '5'
        correct: true
      - text: '\(\sqrt{41}\)'
        mistake: |-
          This is the radius when \(k = 0\). Zero minimizes \(k^2\) alone, but the term \(-8k\) makes the radius smaller still for some positive values.
      - text: '25'
        mistake: |-
          This is the minimum of \(k^2 - 8k + 41\). That expression is the square of the radius, so a square root is still needed.
    check: 'k = 8/2; answer == sqrt(5 - 8*k + k^2 + (12/2)^2)'
    rationale: |-
      Complete the squares by adding \(k^2\) and 36 to both sides. The left side becomes \((x - k)^2 + (y + 6)^2\), so the right side is the square of the radius:
      \[r^2 = k^2 - 8k + 41\]
      This is a quadratic in \(k\). Complete the square once more to reveal its minimum:
      \[r^2 = (k - 4)^2 + 25\]
      A square can’t be negative, so \(r^2\) is least when \(k = 4\), where it equals 25. The least possible radius is \(\sqrt{25} = 5\).
      Calculator: once you have the quadratic, graph \(y = x^2 - 8x + 41\) and read its vertex, \((4, 25)\).

  - id: cir-007
    difficulty: easy
    topic: arc-sector-fraction
    figure:
      kind: geometry
      description: A circle has center O. Radii OA and OB form an angle of 80 degrees.
      toScale: true
      points: {O: [0, 0], A: [4.698, 1.71], B: [-0.868, 4.924]}
      circles: [{center: O, radius: 5}]
      paths: [[A, O, B]]
      dots: [O, A, B]
      angles: [{at: [A, O, B], text: 80°}]
      labelPositions: {O: sw, A: e, B: n}
    stem: |-
      The circle shown has center \(O\) and a circumference of 45 inches. What is the length, in inches, of minor arc \(AB\)?
    choices:
      - text: '10'
        correct: true
      - text: '11.25'
        mistake: |-
          This is one quarter of the circumference, which would require a right angle at the center. The labeled angle is a little smaller, \(80°\).
      - text: '20'
        mistake: |-
          This uses the fraction \(\frac{80}{180}\). The circumference goes all the way around the circle, so it matches \(360°\), not \(180°\).
      - text: '35'
        mistake: |-
          This is the length of the major arc, the long way around from \(A\) to \(B\). The minor arc is the shorter one.
    check: 'answer/45 == 80/360'
    rationale: |-
      An arc takes up the same fraction of the circumference that its central angle takes up of a full turn. Find that fraction first:
      \[\frac{80}{360} = \frac{2}{9}\]
      Then take that fraction of the 45-inch circumference:
      \[\frac{2}{9}(45) = 10\]
      Minor arc \(AB\) is 10 inches long. Because the circumference is given, there is no need to find the radius.

  - id: cir-008
    difficulty: easy
    topic: arc-sector-fraction
    figure:
      kind: geometry
      description: A circle has center P. Radius PQ has length 6, and radii PQ and PR form an angle of 150 degrees.
      toScale: true
      points: {P: [0, 0], Q: [6, 0], R: [-5.196, 3]}
      circles: [{center: P, radius: 6}]
      paths: [[Q, P, R]]
      dots: [P, Q, R]
      sides: [{between: [P, Q], text: 6, position: s}]
      angles: [{at: [Q, P, R], text: 150°}]
      labelPositions: {P: s, Q: e, R: nw}
    stem: |-
      In the figure, point \(P\) is the center of the circle. What is the area of the sector bounded by \(\overline{PQ}\), \(\overline{PR}\), and minor arc \(QR\)?
    choices:
      - text: '\(5\pi\)'
        mistake: |-
          This takes the right fraction of the circumference, \(12\pi\), so it is the length of the arc. A sector’s area is a fraction of the circle’s area.
      - text: '\(15\pi\)'
        correct: true
      - text: '\(21\pi\)'
        mistake: |-
          This is the area of the other sector, whose central angle is \(210°\). That sector is bounded by the major arc instead of the minor arc.
      - text: '\(36\pi\)'
        mistake: |-
          This is the area of the entire circle. The sector covers only 150 of the 360 degrees around the center, so it is less than half as large.
    check: 'answer == 150/360*pi*6^2'
    rationale: |-
      A sector is a slice of a circle, so begin with the area of the whole circle, whose radius is 6:
      \[\pi(6)^2 = 36\pi\]
      The central angle tells you how much of the circle the slice covers: 150 out of 360 degrees. Multiply the whole area by that fraction:
      \[\frac{150}{360}(36\pi) = 15\pi\]
      The result is a little less than half of the circle’s area, which agrees with the figure.

  - id: cir-009
    difficulty: medium
    topic: arc-sector-fraction
    figure:
      kind: geometry
      description: Points A, B and C lie on a circle with center O. Angle AOB measures 108 degrees. Point C is on the longer of the two arcs between A and B.
      toScale: true
      points: {O: [0, 0], A: [-4.045, 2.939], B: [4.045, 2.939], C: [-1.71, -4.698]}
      circles: [{center: O, radius: 5}]
      paths: [[A, O, B]]
      dots: [O, A, B, C]
      angles: [{at: [A, O, B], text: 108°}]
      labelPositions: {O: s, A: nw, B: ne, C: sw}
    stem: |-
      Points \(A\), \(B\), and \(C\) lie on the circle with center \(O\) shown. The length of arc \(ACB\) is \(35\pi\) centimeters. What is the radius of the circle, in centimeters?
    answers: ['25']
    check: '(360 - 108)/360*2*pi*answer == 35*pi'
    rationale: |-
      Arc \(ACB\) passes through \(C\), so it is the major arc. The labeled angle belongs to the other arc, so subtract to find the measure you need:
      \[360° - 108° = 252°\]
      The arc is therefore \(\frac{252}{360}\), or \(\frac{7}{10}\), of the circumference. Set that share equal to the given length:
      \[\frac{7}{10}(2\pi r) = 35\pi\]
      Multiply both sides by \(\frac{10}{7}\) to get the full circumference:
      \[2\pi r = 50\pi\]
      Dividing by \(2\pi\) gives a radius of 25 centimeters.

  - id: cir-010
    difficulty: hard
    topic: circle-tangent-slope
    stem: |-
      \[x^2 + y^2 + kx - 6y = 39\]
      The given equation, where \(k\) is a constant, represents a circle in the \(xy\)-plane. Line \(t\) is tangent to this circle at the point \((4, -1)\). What is the \(y\)-coordinate of the \(y\)-intercept of line \(t\)?
    choices:
      - text: '\(-7\)'
        correct: true
      - text: '\(-\frac{11}{3}\)'
        mistake: |-
          This uses a slope of \(\frac{2}{3}\), changing the sign of the radius’s slope without taking the reciprocal. A perpendicular slope needs both changes.
      - text: '\(\frac{5}{3}\)'
        mistake: |-
          This uses the slope of the radius, \(-\frac{2}{3}\). A line with that slope passes through the center and cuts the circle twice.
      - text: '5'
        mistake: |-
          This uses a slope of \(-\frac{3}{2}\), the reciprocal of the radius’s slope with the sign left unchanged. Perpendicular slopes must multiply to \(-1\).
    check: 'k = (39 - 4^2 - (-1)^2 + 6*(-1))/4; (0 - 4)*(4 + k/2) + (answer + 1)*(-1 - 6/2) == 0'
    rationale: |-
      The point of tangency is on the circle, so substitute it to find \(k\):
      \[16 + 1 + 4k + 6 = 39\]
      So \(k = 4\). Complete the squares to locate the center:
      \[(x + 2)^2 + (y - 3)^2 = 52\]
      The radius from \((-2, 3)\) to \((4, -1)\) has slope \(-\frac{2}{3}\). A tangent is perpendicular to the radius at the point of tangency, so line \(t\) has slope \(\frac{3}{2}\). Use the given point to find the intercept, \(b\):
      \[-1 = \frac{3}{2}(4) + b\]
      \[b = -7\]

  - id: cir-011
    difficulty: hard
    topic: circle-tangent-slope
    stem: |-
      A circle in the \(xy\)-plane has its center at \((2, 1)\). A line that passes through the point \((13, -2)\) is tangent to the circle at the point \((a, 5)\), where \(a\) is a constant. What is one possible value of \(a\)?
    answers: ['6', '9']
    check: '(answer - 2)*(13 - answer) + (5 - 1)*(-2 - 5) == 0'
    rationale: |-
      The radius to \((a, 5)\) is perpendicular to the tangent line, so write both slopes in terms of \(a\). The radius has slope \(\frac{4}{a - 2}\), and the line through \((13, -2)\) has slope \(\frac{7}{a - 13}\). Perpendicular slopes multiply to \(-1\):
      \[\frac{4}{a - 2} \cdot \frac{7}{a - 13} = -1\]
      Clear the denominators, then collect the terms on one side:
      \[28 = -(a^2 - 15a + 26)\]
      \[a^2 - 15a + 54 = 0\]
      \[(a - 6)(a - 9) = 0\]
      Either 6 or 9 is correct. The radius was not given, and each value belongs to a circle of a different size.

  - id: cir-012
    difficulty: hard
    topic: circle-tangent-slope
    stem: |-
      In the \(xy\)-plane, \(\overline{PQ}\) is a diameter of the circle \(x^2 + y^2 - 6x - 4y = c\), where \(c\) is a constant. The line tangent to the circle at \(P\) has equation \(y = 2x + 11\). The line tangent to the circle at \(Q\) passes through the point \((w, 0)\). What is the value of \(w\)?
    choices:
      - text: '2'
        mistake: |-
          This is the \(x\)-intercept of \(y = 2x - 4\), the parallel line through the center. The tangent at \(Q\) is twice as far from the given line.
      - text: '\(\frac{11}{2}\)'
        mistake: |-
          This uses \(y = 2x - 11\), placing the two tangents at equal distances from the origin. They are at equal distances from the center, \((3, 2)\).
      - text: '7'
        mistake: |-
          This is where line \(PQ\), with slope \(-\frac{1}{2}\), crosses the \(x\)-axis. The tangent at \(Q\) is perpendicular to that line and has slope 2.
      - text: '\(\frac{19}{2}\)'
        correct: true
    check: 'h = 6/2; k = 4/2; (11 + (0 - 2*answer))/2 == k - 2*h'
    rationale: |-
      Completing the squares puts the center at \((3, 2)\), whatever \(c\) is. Both tangents are perpendicular to the same diameter, so they are parallel, with slope 2, and the center is midway between them.
      The line with slope 2 through the center is
      \[y = 2x - 4\]
      The given tangent is 15 units above this line, because \(11 - (-4) = 15\). The other tangent must be 15 units below it:
      \[y = 2x - 19\]
      Substitute \((w, 0)\) to get \(0 = 2w - 19\), so \(w = \frac{19}{2}\).

  - id: cir-013
    difficulty: easy
    topic: radian-degree-conversion
    stem: |-
      Which of the following is the radian measure of a \(100°\) angle?
    choices:
      - text: '\(\frac{5\pi}{18}\)'
        mistake: |-
          This multiplies by \(\frac{\pi}{360}\), as if a full turn were \(\pi\) radians. A full turn is \(2\pi\) radians, so this angle is only \(50°\).
      - text: '\(\frac{5\pi}{9}\)'
        correct: true
      - text: '\(\frac{10\pi}{9}\)'
        mistake: |-
          This pairs \(2\pi\) radians with \(180°\), which doubles the result. An angle of more than \(\pi\) radians is larger than a straight angle.
      - text: '\(\frac{9\pi}{5}\)'
        mistake: |-
          This divides 180 by 100 instead of 100 by 180. The angle is smaller than \(180°\), so its measure must be less than \(\pi\) radians.
    check: 'answer*180/pi == 100'
    rationale: |-
      A straight angle measures \(180°\), or \(\pi\) radians, so each degree is \(\frac{\pi}{180}\) radian. Multiply the number of degrees by that factor, then divide the top and bottom by 20 to reduce the fraction:
      \[100 \cdot \frac{\pi}{180} = \frac{5\pi}{9}\]
      Estimate to confirm: the angle is slightly wider than a right angle, and the result is slightly more than \(\frac{\pi}{2}\).

  - id: cir-014
    difficulty: easy
    topic: radian-degree-conversion
    stem: |-
      A central angle of a circle measures \(\frac{7\pi}{12}\) radians. This measure is equal to \(d\) degrees. What is the value of \(d\)?
    answers: ['105']
    check: 'answer*pi/180 == 7*pi/12'
    rationale: |-
      Since \(\pi\) radians and 180 degrees describe the same angle, you can change radians to degrees by multiplying by \(\frac{180}{\pi}\). The factors of \(\pi\) cancel:
      \[d = \frac{7\pi}{12} \cdot \frac{180}{\pi}\]
      Divide 180 by 12 first to keep the numbers small:
      \[d = 7(15) = 105\]
      In other words, the angle is seven twelfths of a straight angle, and each twelfth is 15 degrees.

  - id: cir-015
    difficulty: medium
    topic: radian-degree-conversion
    stem: |-
      In triangle \(JKL\), the measure of angle \(J\) is \(\frac{2\pi}{9}\) radians and the measure of angle \(K\) is \(65°\). What is the measure of angle \(L\), in radians?
    choices:
      - text: '\(\frac{5\pi}{12}\)'
        correct: true
      - text: '\(\frac{7\pi}{12}\)'
        mistake: |-
          This is \(105°\), the combined measure of angles \(J\) and \(K\). Angle \(L\) is what remains when that total is subtracted from \(180°\).
      - text: '\(\frac{23\pi}{36}\)'
        mistake: |-
          This converts \(180° - 65°\), or \(115°\), which is the measure of angles \(J\) and \(L\) together. Angle \(J\) must be subtracted as well.
      - text: '\(\frac{17\pi}{12}\)'
        mistake: |-
          This subtracts the two known angles from \(2\pi\) radians, a full turn. The angles of a triangle add up to only \(\pi\) radians.
    check: 'answer + 2*pi/9 + 65*pi/180 == pi'
    rationale: |-
      The two given angles are in different units, so convert one before combining them. In degrees, angle \(J\) measures
      \[\frac{2\pi}{9} \cdot \frac{180°}{\pi} = 40°\]
      The three angles of a triangle total \(180°\), which leaves this much for angle \(L\):
      \[180° - 40° - 65° = 75°\]
      The question asks for radians, so convert back at the end:
      \[75 \cdot \frac{\pi}{180} = \frac{5\pi}{12}\]

  - id: cir-016
    difficulty: medium
    topic: tangent-segments-length
    figure:
      kind: geometry
      description: A circle has center O, and point P is outside it. Segment PT touches the circle at T, and segment OP crosses the circle at Q. Radius OT has length 8, and segment QP has length 9.
      toScale: true
      points: {O: [0, 0], P: [17, 0], Q: [8, 0], T: [3.765, 7.059]}
      circles: [{center: O, radius: 8}]
      paths: [[O, T, P, Q, O]]
      dots: [O, Q, T, P]
      sides: [{between: [O, T], text: 8, position: nw}, {between: [Q, P], text: 9, position: s}]
      labelPositions: {O: sw, Q: se, T: ne, P: e}
    stem: |-
      In the figure, \(\overline{PT}\) is tangent at point \(T\) to the circle with center \(O\), and \(\overline{OP}\) intersects the circle at point \(Q\). If \(OT = 8\) and \(QP = 9\), what is the length of \(\overline{PT}\)?
    choices:
      - text: '\(\sqrt{17}\)'
        mistake: |-
          This uses 9 as the hypotenuse, giving \(\sqrt{81 - 64}\). The 9 covers only the part of the hypotenuse that lies outside the circle.
      - text: '\(\sqrt{145}\)'
        mistake: |-
          This treats 8 and 9 as the legs of a right triangle. The legs are \(\overline{OT}\) and \(\overline{PT}\); the length 9 is part of the hypotenuse.
      - text: '15'
        correct: true
      - text: '17'
        mistake: |-
          This is the distance from \(P\) to the center, which is the hypotenuse. The tangent segment is a leg, so it must be shorter.
    check: 'answer^2 + 8^2 == (8 + 9)^2'
    rationale: |-
      A tangent is perpendicular to the radius at the point of tangency, so triangle \(OTP\) has a right angle at \(T\). Its hypotenuse is made of radius \(\overline{OQ}\), which is also 8, and the outside piece:
      \[OP = 8 + 9 = 17\]
      Now use the Pythagorean theorem to find the missing leg:
      \[PT^2 = 17^2 - 8^2 = 225\]
      So \(PT = 15\). In any circle figure, look for radii that haven’t been labeled.

  - id: cir-017
    difficulty: hard
    topic: tangent-segments-length
    figure:
      kind: geometry
      description: A circle has center O, and point P is outside it. Segments PA and PB touch the circle at A and B. Radii OA and OB are drawn, forming quadrilateral OAPB. Its diagonals OP and AB are dashed.
      toScale: true
      points: {O: [0, 0], A: [2.762, 6.9], B: [2.762, -6.9], P: [20, 0]}
      circles: [{center: O, radius: 7.432}]
      paths: [[O, A, P, B, O]]
      dashedPaths: [[O, P], [A, B]]
      dots: [O, A, B, P]
      labelPositions: {O: w, A: n, B: s, P: e}
    stem: |-
      Segments \(PA\) and \(PB\) are tangent to the circle with center \(O\) at points \(A\) and \(B\), as shown. The perimeter of quadrilateral \(OAPB\) is 52, and \(OP = 20\). What is the length of segment \(AB\)?
    answers: ['69/5']
    check: 's = 52/2; r = (s - sqrt(2*20^2 - s^2))/2; answer == 2*r*sqrt(1 - (r/20)^2)'
    rationale: |-
      Let \(r\) be the radius and \(t\) the length of each tangent segment. The perimeter gives \(r + t = 26\). Angle \(OAP\) is a right angle, so \(r^2 + t^2 = 400\). Square the first equation and subtract the second:
      \[2rt = 676 - 400 = 276\]
      So \(rt = 138\), and you don’t need either length alone. By symmetry, segment \(OP\) is the perpendicular bisector of segment \(AB\). Half of \(AB\) is therefore the height \(h\) of triangle \(OAP\) above base \(OP\). Write that triangle’s area in two ways:
      \[\frac{1}{2}(20)h = \frac{1}{2}rt = 69\]
      Then \(h = 6.9\), and \(AB = 13.8\), or \(\frac{69}{5}\).

  - id: cir-018
    difficulty: hard
    topic: tangent-segments-length
    figure:
      kind: geometry
      description: A circle has center C, and point R is outside it. Segments RS and RT touch the circle at S and T. Angle SRT measures 60 degrees.
      toScale: true
      points: {C: [0, 0], S: [-5.196, 3], T: [5.196, 3], R: [0, 12]}
      circles: [{center: C, radius: 6}]
      paths: [[S, R, T]]
      dots: [C, S, T]
      angles: [{at: [S, R, T], text: 60°}]
      labelPositions: {C: s, S: nw, T: ne, R: n}
    stem: |-
      The circle shown has center \(C\), and \(\overline{RS}\) and \(\overline{RT}\) are tangent to it at \(S\) and \(T\). Minor arc \(ST\) has length \(4\pi\). What is the area of the region bounded by \(\overline{RS}\), \(\overline{RT}\), and minor arc \(ST\)?
    choices:
      - text: '\(36\sqrt{3} - 12\pi\)'
        correct: true
      - text: '\(36\sqrt{3} - 6\pi\)'
        mistake: |-
          This subtracts a sector of only \(60°\). Each of the two right triangles contains such a sector, so the full sector to remove spans \(120°\).
      - text: '\(36\sqrt{3} - 4\pi\)'
        mistake: |-
          This subtracts the length of the arc from the area of the quadrilateral. What must be removed is the area of the sector, \(12\pi\).
      - text: '\(72\sqrt{3} - 12\pi\)'
        mistake: |-
          This leaves out the \(\frac{1}{2}\) in the area of each right triangle, so quadrilateral \(CSRT\) comes out twice as large as it really is.
    check: 'angle = pi - 60*pi/180; r = 4*pi/angle; answer == r^2*tan(angle/2) - angle*r^2/2'
    rationale: |-
      Draw the radii to \(S\) and \(T\). They meet the tangents at right angles, so the fourth angle of quadrilateral \(CSRT\) is \(120°\). The arc is then one third of the circumference:
      \[\frac{1}{3}(2\pi r) = 4\pi\]
      So \(r = 6\). Segment \(CR\) splits the quadrilateral into two \(30°\)-\(60°\)-\(90°\) triangles with legs 6 and \(6\sqrt{3}\). Their combined area is
      \[2 \cdot \frac{1}{2}(6)(6\sqrt{3}) = 36\sqrt{3}\]
      The region you want is the quadrilateral without the sector, whose area is one third of \(36\pi\). That leaves \(36\sqrt{3} - 12\pi\).

  - id: cir-019
    difficulty: easy
    topic: graphed-circle-equation
    figure:
      kind: plane
      description: A circle has its center marked at (3, -2). It passes through (-1, -2), (3, 2), (7, -2) and (3, -6).
      x: {min: -2, max: 8, step: 1}
      y: {min: -7, max: 3, step: 1}
      circles: [{center: [3, -2], radius: 4}]
      points: [{at: [3, -2]}]
    stem: |-
      A circle and its center are shown in the \(xy\)-plane. Which equation represents the circle?
    choices:
      - text: '\((x + 3)^2 + (y - 2)^2 = 16\)'
        mistake: |-
          The radius is right, but the center’s coordinates have been added instead of subtracted. This equation describes a circle centered at \((-3, 2)\).
      - text: '\((x - 3)^2 + (y + 2)^2 = 4\)'
        mistake: |-
          This has the right center but puts the radius, 4, on the right side without squaring it. Its graph would have a radius of 2.
      - text: '\((x - 3)^2 + (y + 2)^2 = 16\)'
        correct: true
      - text: '\((x - 3)^2 + (y + 2)^2 = 64\)'
        mistake: |-
          This squares 8, the distance all the way across the circle. The equation uses the radius, which runs only from the center to the edge.
    check: 'satisfies({x: -1, y: -2}) and satisfies({x: 3, y: 2}) and satisfies({x: 7, y: -2})'
    rationale: |-
      Read two facts from the graph. The center is at \((3, -2)\), and counting from there straight across to \((7, -2)\) shows that the radius is 4. In standard form, you subtract each coordinate of the center and square the radius:
      \[(x - 3)^2 + (y - (-2))^2 = 4^2\]
      Subtracting a negative number is the same as adding, so this simplifies to
      \[(x - 3)^2 + (y + 2)^2 = 16\]

  - id: cir-020
    difficulty: medium
    topic: graphed-circle-equation
    figure:
      kind: plane
      description: Circle A has its leftmost point at (-5, 1), its highest point at (-2, 4), its rightmost point at (1, 1) and its lowest point at (-2, -2).
      x: {min: -6, max: 3, step: 1}
      y: {min: -3, max: 6, step: 1}
      circles: [{center: [-2, 1], radius: 3}]
    stem: |-
      The graph shows circle A. Circle B (not shown) is the result of translating circle A to the right 6 units and down 3 units. Which of the following is an equation of circle B?
    choices:
      - text: '\((x + 8)^2 + (y - 4)^2 = 9\)'
        mistake: |-
          This circle is centered at \((-8, 4)\), so it has moved left and up. Adding 6 inside the parentheses shifts a graph left, not right.
      - text: '\((x - 6)^2 + (y + 3)^2 = 9\)'
        mistake: |-
          This applies the translation to a circle centered at the origin. Circle A starts with its center at \((-2, 1)\), so the shift must begin there.
      - text: '\((x - 4)^2 + (y - 4)^2 = 9\)'
        mistake: |-
          The horizontal shift is right, but this center is 3 units higher than the original. Moving down lowers the center’s \(y\)-coordinate from 1 to \(-2\).
      - text: '\((x - 4)^2 + (y + 2)^2 = 9\)'
        correct: true
    check: 'satisfies({x: -5 + 6, y: 1 - 3}) and satisfies({x: -2 + 6, y: 4 - 3}) and satisfies({x: 1 + 6, y: 1 - 3})'
    rationale: |-
      Circle A runs from \(x = -5\) to \(x = 1\) and from \(y = -2\) to \(y = 4\), so its center is \((-2, 1)\) and its radius is 3. A translation moves the center and leaves the radius alone. Move the center first:
      \[(-2 + 6,\ 1 - 3) = (4, -2)\]
      Then write the equation from the new center and the same radius:
      \[(x - 4)^2 + (y + 2)^2 = 9\]
      Shifting the center before touching the equation keeps the signs straight.

  - id: cir-021
    difficulty: medium
    topic: graphed-circle-equation
    figure:
      kind: plane
      description: A circle has center C at (-3, 2) and passes through the origin, (-6, 0) and (0, 4).
      x: {min: -8, max: 2, step: 1}
      y: {min: -3, max: 7, step: 1}
      circles: [{center: [-3, 2], radius: 3.60555}]
      points: [{at: [-3, 2], label: C, position: ne}]
    stem: |-
      The circle shown has center \(C\) and passes through the origin. Which equation defines this circle?
    choices:
      - text: '\(x^2 + y^2 - 6x + 4y = 0\)'
        mistake: |-
          This comes from expanding \((x - 3)^2 + (y + 2)^2 = 13\). It passes through the origin, but its center is \((3, -2)\), in the opposite quadrant.
      - text: '\(x^2 + y^2 + 3x - 2y = 0\)'
        mistake: |-
          This forgets to double when expanding the squares. The middle term of \((x + 3)^2\) is \(6x\), and the middle term of \((y - 2)^2\) is \(-4y\).
      - text: '\(x^2 + y^2 + 6x - 4y = 0\)'
        correct: true
      - text: '\(x^2 + y^2 + 6x - 4y = 13\)'
        mistake: |-
          This drops the constants 9 and 4 that come from expanding the squares. Substituting the origin gives \(0 = 13\), so this circle misses it.
    check: 'satisfies({x: 0, y: 0}) and satisfies({x: -6, y: 0}) and satisfies({x: 0, y: 4})'
    rationale: |-
      The center is \((-3, 2)\). The radius is the distance from there to the origin, so \(r^2 = 3^2 + 2^2 = 13\). Write the standard form:
      \[(x + 3)^2 + (y - 2)^2 = 13\]
      The choices have no parentheses, so expand both squares:
      \[x^2 + y^2 + 6x - 4y + 13 = 13\]
      Subtracting 13 from each side leaves \(x^2 + y^2 + 6x - 4y = 0\). You can confirm it with two points from the graph, such as the origin and \((0, 4)\).

  - id: cir-022
    difficulty: medium
    topic: unit-circle-values
    stem: |-
      In the \(xy\)-plane, an angle in standard position measures \(\frac{19\pi}{6}\) radians. At which point does the terminal side of this angle intersect the unit circle?
    choices:
      - text: '\(\left(-\frac{\sqrt{3}}{2}, -\frac{1}{2}\right)\)'
        correct: true
      - text: '\(\left(-\frac{\sqrt{3}}{2}, \frac{1}{2}\right)\)'
        mistake: |-
          This is where you land by turning clockwise. A positive angle turns counterclockwise, and this one ends just past the negative \(x\)-axis, below it.
      - text: '\(\left(-\frac{1}{2}, -\frac{\sqrt{3}}{2}\right)\)'
        mistake: |-
          The quadrant is right, but the coordinates are switched. On the unit circle, the cosine is the first coordinate and the sine is the second.
      - text: '\(\left(\frac{\sqrt{3}}{2}, \frac{1}{2}\right)\)'
        mistake: |-
          This removes \(3\pi\) and uses the leftover \(\frac{\pi}{6}\). But \(3\pi\) is one and a half turns; only whole turns can be removed without moving the point.
    check: 'answer[1] == cos(19*pi/6) and answer[2] == sin(19*pi/6)'
    rationale: |-
      A full turn of \(2\pi\) returns to the same point, so remove one:
      \[\frac{19\pi}{6} - \frac{12\pi}{6} = \frac{7\pi}{6}\]
      This angle is \(\frac{\pi}{6}\), or \(30°\), past the negative \(x\)-axis. That puts the point in Quadrant III, where both coordinates are negative. A \(30°\) reference angle gives a horizontal distance of \(\frac{\sqrt{3}}{2}\) and a vertical distance of \(\frac{1}{2}\), so the point is \(\left(-\frac{\sqrt{3}}{2}, -\frac{1}{2}\right)\).

  - id: cir-023
    difficulty: hard
    topic: unit-circle-values
    stem: |-
      Point \(P\) starts at \((0, 6)\) and moves clockwise along the circle \(x^2 + y^2 = 36\) in the \(xy\)-plane. What are the coordinates of \(P\) after it has traveled a total distance of \(28\pi\) units?
    choices:
      - text: '\((-3\sqrt{3}, -3)\)'
        mistake: |-
          This adds the rotation to the starting angle, which moves the point counterclockwise. Clockwise motion from the top of the circle heads to the right first.
      - text: '\((-3, -3\sqrt{3})\)'
        mistake: |-
          This turns the right amount clockwise but starts from \((6, 0)\), where angles are usually measured. This point starts at the top of the circle.
      - text: '\((0, 6)\)'
        mistake: |-
          This treats \(28\pi\) as an angle of 14 full turns. Distance traveled equals the angle in radians only on a circle with radius 1.
      - text: '\((3\sqrt{3}, -3)\)'
        correct: true
    check: 'r = sqrt(36); angle = pi/2 - 28*pi/r; answer[1] == r*cos(angle) and answer[2] == r*sin(angle)'
    rationale: |-
      The radius is 6, so one lap is \(12\pi\) units long. Two laps use \(24\pi\) and leave \(4\pi\). Divide that arc length by the radius to turn it into an angle:
      \[\frac{4\pi}{6} = \frac{2\pi}{3}\]
      The point starts at an angle of \(\frac{\pi}{2}\), and clockwise motion subtracts:
      \[\frac{\pi}{2} - \frac{2\pi}{3} = -\frac{\pi}{6}\]
      On the unit circle, this angle gives \(\left(\frac{\sqrt{3}}{2}, -\frac{1}{2}\right)\). Multiply both coordinates by the radius to get \((3\sqrt{3}, -3)\).

  - id: cir-024
    difficulty: hard
    topic: unit-circle-values
    stem: |-
      An angle has a measure of \(\theta = \frac{n\pi}{12}\) radians, where \(n\) is an integer greater than 100. If \(\sin \theta = -\frac{1}{2}\) and \(\tan \theta < 0\), what is the least possible value of \(n\)?
    answers: ['118']
    check: 'isMatch(n) = abs(sin(n*pi/12) + 1/2) < 1e-9 and tan(n*pi/12) < 0; answer == min(filter(101:160, isMatch))'
    rationale: |-
      The sine and the tangent are both negative only in Quadrant IV. A sine of \(-\frac{1}{2}\) means a reference angle of \(\frac{\pi}{6}\), so the first positive angle that works is
      \[2\pi - \frac{\pi}{6} = \frac{22\pi}{12}\]
      Every other solution differs from this one by whole turns. One turn is \(\frac{24\pi}{12}\), so the values of \(n\) increase by 24:
      \[22,\ 46,\ 70,\ 94,\ 118\]
      The first one greater than 100 is 118. The value 110 gives the right sine, but its angle ends in Quadrant III, where the tangent is positive.

  - id: cir-025
    difficulty: easy
    topic: circle-area-circumference
    context: true
    stem: |-
      A wheel of cheese in an aging cave has a circular top with a circumference of \(36\pi\) centimeters. What is the radius, in centimeters, of the top of the wheel?
    choices:
      - text: '6'
        mistake: |-
          This solves \(\pi r^2 = 36\pi\), treating the measurement as an area. Circumference is the distance around the edge, and its formula has no square.
      - text: '18'
        correct: true
      - text: '36'
        mistake: |-
          Dividing the circumference by \(\pi\) alone gives the diameter, the distance across the whole top. The radius is half of that distance.
      - text: '72'
        mistake: |-
          This divides by \(\pi\) and then multiplies by 2. The formula multiplies the radius by 2, so undoing it means dividing by 2.
    check: '2*pi*answer == 36*pi'
    rationale: |-
      The circumference is the distance around the circular top, and it equals \(2\pi\) times the radius. Set that formula equal to the given measurement:
      \[2\pi r = 36\pi\]
      Divide both sides by \(2\pi\) to get the radius alone:
      \[r = 18\]
      The radius is 18 centimeters. There is no need to replace \(\pi\) with a decimal, because it cancels.
