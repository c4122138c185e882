subskill: Right triangles and trigonometry
questions:
  - id: trg-026
    difficulty: easy
    topic: side-from-trig-ratio
    context: true
    stem: |-
      The side of a skateboard ramp is a right triangle with a horizontal base and a vertical height of 18 inches. The tangent of the angle between the base and the ramp’s sloping surface is \(\frac{2}{7}\). What is the length, in inches, of the base?
    choices:
      - text: '\(\frac{36}{7}\)'
        mistake: |-
          This multiplies 18 by \(\frac{2}{7}\), treating the height as the adjacent leg. The height is opposite the angle, so 18 matches the 2 in the ratio.
      - text: '9'
        mistake: |-
          This is the scale factor, \(18 \div 2\). The base is 7 parts of that size, so you still need to multiply by 7.
      - text: '23'
        mistake: |-
          This adds 5 to the height because 7 is 5 more than 2. Equal ratios come from multiplying both terms by the same number, not from adding.
      - text: '63'
        correct: true
    check: '18/answer == 2/7'
    rationale: |-
      Tangent is the opposite leg divided by the adjacent leg. For the angle at the bottom of the slope, the ramp’s height is opposite and its base, \(b\), is adjacent.
      \[\frac{18}{b} = \frac{2}{7}\]
      Cross multiply to clear the fractions, then divide by 2.
      \[2b = 126\]
      \[b = 63\]
      The base is 63 inches long, which makes sense for a gentle slope.

  - id: trg-027
    difficulty: medium
    topic: side-from-trig-ratio
    stem: |-
      In triangle \(XYZ\), the measure of angle \(Y\) is \(90°\), \(\cos X = \frac{2}{3}\), and \(YZ = 20\). What is the length of \(\overline{XY}\)?
    choices:
      - text: '\(8\sqrt{5}\)'
        correct: true
      - text: '\(10\sqrt{5}\)'
        mistake: |-
          This switches the legs, matching 20 with the 2 in the ratio. That would be correct if \(YZ\) were adjacent to angle \(X\), but it is opposite.
      - text: '\(12\sqrt{5}\)'
        mistake: |-
          This is \(3t\), the length of hypotenuse \(XZ\). Side \(XY\) is the leg adjacent to angle \(X\), so its length is \(2t\).
      - text: '30'
        mistake: |-
          This solves \(\frac{20}{XY} = \frac{2}{3}\), using the given ratio as a tangent. The cosine compares \(XY\) with the hypotenuse and does not involve \(YZ\) directly.
    check: 'answer/sqrt(answer^2 + 20^2) == 2/3'
    rationale: |-
      The cosine compares adjacent leg \(XY\) with hypotenuse \(XZ\), but the length you know is the opposite leg. Let \(XY = 2t\) and \(XZ = 3t\), and connect them to \(YZ\) with the Pythagorean theorem.
      \[(2t)^2 + 20^2 = (3t)^2\]
      \[400 = 5t^2\]
      \[t = \sqrt{80} = 4\sqrt{5}\]
      The question asks for the adjacent leg, so double this value.
      \[XY = 8\sqrt{5}\]

  - id: trg-028
    difficulty: hard
    topic: adjacent-right-triangles
    figure:
      kind: geometry
      description: Triangle ABC has a right angle at C and a 30 degree angle at A. Point D lies on side AC, with AD = 12. Segment BD is drawn, and angle BDC measures 45 degrees.
      toScale: true
      points: {A: [0, 0], D: [12, 0], C: [28.392, 0], B: [28.392, 16.392]}
      paths: [[A, D, C, B, A], [D, B]]
      sides: [{between: [A, D], text: 12, position: s}]
      angles: [{at: [A, C, B], right: true}, {at: [C, A, B], text: 30°}, {at: [C, D, B], text: 45°}]
      labelPositions: {D: s}
    stem: |-
      In the figure shown, point \(D\) lies on \(\overline{AC}\). What is the area of triangle \(ABD\)?
    choices:
      - text: '\(36\sqrt{3} - 36\)'
        mistake: |-
          This solves \(h\sqrt{3} + h = 12\), adding the two horizontal legs. The legs overlap, so \(AD\) is their difference, not their sum.
      - text: '\(24\sqrt{3}\)'
        mistake: |-
          This uses a height of \(4\sqrt{3}\), found by treating 12 as the longer leg of the 30-60-90 triangle. That leg is all of \(AC\), not just \(AD\).
      - text: '72'
        mistake: |-
          This assumes that \(D\) is the midpoint of \(\overline{AC}\), making the height 12. But legs of 24 and 12 would not produce a \(30°\) angle at \(A\).
      - text: '\(36\sqrt{3} + 36\)'
        correct: true
    check: 'h = 2*answer/12; h/tan(pi/6) - h/tan(pi/4) == 12'
    rationale: |-
      Triangle \(ABD\) has base 12 and height \(BC\), the side that the two right triangles share. Let \(BC = h\). In the 45-45-90 triangle, \(DC = h\), and in the 30-60-90 triangle, \(AC = h\sqrt{3}\). These lengths differ by \(AD\).
      \[h\sqrt{3} - h = 12\]
      Factor out \(h\) and divide. Multiplying the numerator and denominator by \(\sqrt{3} + 1\) clears the radical from the denominator.
      \[h = \frac{12}{\sqrt{3} - 1} = 6\sqrt{3} + 6\]
      Now use the area formula.
      \[\frac{1}{2}(12)h = 36\sqrt{3} + 36\]

  - id: trg-029
    difficulty: hard
    topic: adjacent-right-triangles
    figure:
      kind: geometry
      description: Quadrilateral ABCD is divided by diagonal AC into two triangles. Angles ABC and ACD are right angles. Side AB has length 20 and side AD has length 45.
      toScale: true
      points: {A: [0, 0], D: [45, 0], C: [20, 22.361], B: [-2.222, 19.876]}
      paths: [[A, B, C, D, A], [A, C]]
      sides: [{between: [A, B], text: 20}, {between: [A, D], text: 45}]
      angles: [{at: [A, B, C], right: true}, {at: [A, C, D], right: true}]
    stem: |-
      In quadrilateral \(ABCD\) shown, diagonal \(\overline{AC}\) bisects angle \(BAD\). What is the value of \(\sin D\)?
    answers: ['2/3']
    check: 'ac = 45*answer; acos(20/ac) == pi/2 - asin(answer)'
    rationale: |-
      The diagonal makes two equal angles at \(A\), so those angles have equal cosines. Side \(AC\) is the hypotenuse of triangle \(ABC\) but the adjacent leg of triangle \(ACD\). Write the cosine in each triangle.
      \[\frac{20}{AC} = \frac{AC}{45}\]
      Cross multiply to find the shared side.
      \[AC^2 = 900\]
      \[AC = 30\]
      In triangle \(ACD\), side \(AC\) is opposite angle \(D\), and \(AD\) is the hypotenuse.
      \[\sin D = \frac{30}{45} = \frac{2}{3}\]

  - id: trg-030
    difficulty: hard
    topic: adjacent-right-triangles
    figure:
      kind: geometry
      description: In triangle PQR, point S lies on side PR, and segment QS is perpendicular to PR.
      toScale: false
      points: {P: [0, 0], S: [36, 0], R: [63, 0], Q: [36, 34]}
      paths: [[P, S, R, Q, P], [Q, S]]
      angles: [{at: [P, S, Q], right: true}]
      labelPositions: {S: s}
    stem: |-
      For the figure shown, \(PR = 63\), \(\sin P = \frac{8}{17}\), and \(\cos R = \frac{3}{5}\). What is the length of \(\overline{QR}\)?
    choices:
      - text: '30'
        correct: true
      - text: '37.8'
        mistake: |-
          This multiplies 63 by \(\cos R\), as though \(PR\) were a hypotenuse. Angle \(PQR\) is not a right angle; the right angles are at \(S\).
      - text: '51'
        mistake: |-
          This is the length of \(\overline{PQ}\), the hypotenuse of the triangle on the left. Side \(QR\) is the hypotenuse of the triangle on the right.
      - text: '52.5'
        mistake: |-
          This takes \(SR\) to be half of 63 and divides by \(\cos R\). The altitude would bisect the base only if angles \(P\) and \(R\) were equal.
    check: 'h = answer*sin(acos(3/5)); h/tan(asin(8/17)) + answer*3/5 == 63'
    rationale: |-
      Describe both right triangles using their shared leg, \(QS\). Since \(\sin P = \frac{8}{17}\), triangle \(PQS\) has sides in the ratio 8 to 15 to 17. Let \(QS = 8t\), so \(PS = 15t\).
      Since \(\cos R = \frac{3}{5}\), the sides \(SR\), \(QS\), and \(QR\) are in the ratio 3 to 4 to 5. With \(QS = 8t\), that makes \(SR = 6t\) and \(QR = 10t\). The two pieces of the base add to 63.
      \[15t + 6t = 63\]
      \[t = 3\]
      So \(QR = 10(3) = 30\).

  - id: trg-031
    difficulty: easy
    topic: elevation-angle-expression
    context: true
    figure:
      kind: geometry
      description: A right triangle has a horizontal leg of 40 feet and a vertical leg labeled Stack. The angle between the horizontal leg and the hypotenuse measures 34 degrees.
      toScale: true
      points: {P: [0, 0], _B: [40, 0], _T: [40, 26.98]}
      paths: [[P, _B, _T]]
      dashedPaths: [[P, _T]]
      sides: [{between: [P, _B], text: 40 ft}, {between: [_B, _T], text: Stack}]
      angles: [{at: [P, _B, _T], right: true}, {at: [_B, P, _T], text: 34°}]
    stem: |-
      Point \(P\) on the level deck of a cargo ship is 40 feet from the base of a vertical stack of containers. The angle of elevation from \(P\) to the top of the stack is \(34°\), as shown. Which expression represents the height, in feet, of the stack?
    choices:
      - text: '\(40\sin 34°\)'
        value: '40*sin(34*pi/180)'
        mistake: |-
          Sine would give the height if 40 feet were the slanted distance to the top. Here 40 feet is measured along the deck, so it is a leg.
      - text: '\(40\tan 34°\)'
        value: '40*tan(34*pi/180)'
        correct: true
      - text: '\(40\cos 34°\)'
        value: '40*cos(34*pi/180)'
        mistake: |-
          Cosine connects the adjacent leg with the hypotenuse. The height of the stack is the opposite leg, which does not appear in that ratio.
      - text: '\(\frac{40}{\tan 34°}\)'
        value: '40/tan(34*pi/180)'
        mistake: |-
          This comes from writing the tangent upside down, as 40 over the height. The height is opposite the angle, so it belongs in the numerator.
    check: 'atan2(answer, 40)*180/pi == 34'
    rationale: |-
      The stack’s height, \(h\), is the leg opposite the \(34°\) angle, and the 40 feet along the deck is the adjacent leg. The ratio that connects the opposite and adjacent legs is the tangent.
      \[\tan 34° = \frac{h}{40}\]
      Multiply both sides by 40 to get the height by itself.
      \[h = 40\tan 34°\]

  - id: trg-032
    difficulty: medium
    topic: elevation-angle-expression
    context: true
    figure:
      kind: geometry
      description: Point A is 2 meters above a level floor. A 14-meter cable rises from A to point B at 52 degrees above a dashed horizontal line. A vertical pole runs from B down to the floor.
      toScale: true
      points: {A: [0, 2], B: [8.619, 13.032], _C: [8.619, 2], _D: [8.619, 0], _E: [0, 0]}
      paths: [[_E, A, B, _D, _E]]
      dashedPaths: [[A, _C]]
      sides: [{between: [A, B], text: 14 m}, {between: [_E, A], text: 2 m}, {between: [_E, _D], text: Floor}]
      angles: [{at: [A, _C, B], right: true}, {at: [_C, A, B], text: 52°}]
      labelPositions: {A: nw}
    stem: |-
      At a circus, a straight 14-meter cable runs from point \(A\), which is 2 meters above the level floor, to a trapeze platform at point \(B\). The cable rises at an angle of \(52°\) above the horizontal, as shown. Which expression gives the platform’s height above the floor, in meters?
    choices:
      - text: '\(2 + 14\cos 52°\)'
        value: '2 + 14*cos(52*pi/180)'
        mistake: |-
          Multiplying the cable’s length by the cosine gives the horizontal distance that the cable spans. The vertical rise is opposite the angle and needs the sine.
      - text: '\(14\sin 52°\)'
        value: '14*sin(52*pi/180)'
        mistake: |-
          This is how far the platform is above point \(A\). It leaves out the 2 meters between point \(A\) and the floor.
      - text: '\(16\sin 52°\)'
        value: '16*sin(52*pi/180)'
        mistake: |-
          This adds the 2 meters to the cable’s length before using the sine. Those 2 meters are already vertical, so add them after finding the rise.
      - text: '\(2 + 14\sin 52°\)'
        value: '2 + 14*sin(52*pi/180)'
        correct: true
    check: '(answer - 2)^2 + (14*cos(52*pi/180))^2 == 14^2'
    rationale: |-
      The cable is the hypotenuse of a right triangle, and its vertical rise, \(r\), is the leg opposite the \(52°\) angle. Opposite and hypotenuse call for the sine.
      \[\sin 52° = \frac{r}{14}\]
      \[r = 14\sin 52°\]
      The bottom of this triangle is level with point \(A\), not with the floor, so add 2 meters to get the platform’s full height.
      \[2 + 14\sin 52°\]

  - id: trg-033
    difficulty: medium
    topic: elevation-angle-expression
    context: true
    figure:
      kind: geometry
      description: Horizontal segment CF is 25 meters long and meets a vertical cliff at a right angle at F. Point B is on the cliff above F, and point T is on the cliff above B. Dashed lines join C to B and C to T.
      toScale: true
      points: {C: [0, 0], F: [25, 0], B: [25, 13.293], T: [25, 23.313]}
      paths: [[C, F, B, T]]
      dashedPaths: [[C, B], [C, T]]
      dots: [B, T]
      sides: [{between: [C, F], text: 25 m}]
      angles: [{at: [C, F, T], right: true}]
      labelPositions: {B: e}
    stem: |-
      To count bats leaving a roost, a biologist places a camera on level ground at point \(C\), 25 meters from the foot of a vertical cliff, as shown. The roost’s entrance is a crack in the cliff that extends from point \(B\) to point \(T\). The angles of elevation from \(C\) to \(B\) and from \(C\) to \(T\) are \(28°\) and \(43°\), respectively. Which expression represents the length, in meters, of the crack?
    choices:
      - text: '\(25(\sin 43° - \sin 28°)\)'
        value: '25*(sin(43*pi/180) - sin(28*pi/180))'
        mistake: |-
          Using sine treats 25 meters as the length of each line of sight. It is the horizontal leg of both right triangles, so tangent is the ratio to use.
      - text: '\(25\tan(43° - 28°)\)'
        value: '25*tan((43 - 28)*pi/180)'
        mistake: |-
          This subtracts the angles rather than the heights. The \(15°\) angle is in triangle \(CBT\), which has no right angle and no 25-meter side.
      - text: '\(25(\tan 43° - \tan 28°)\)'
        value: '25*(tan(43*pi/180) - tan(28*pi/180))'
        correct: true
      - text: '\(25(\tan 43° + \tan 28°)\)'
        value: '25*(tan(43*pi/180) + tan(28*pi/180))'
        mistake: |-
          This adds the heights of the crack’s two ends. Both are measured up from the ground, so the distance between them is their difference.
    check: 'atan2(25*tan(28*pi/180) + answer, 25)*180/pi == 43'
    rationale: |-
      Each angle of elevation is measured from the ground, so each belongs to a right triangle with adjacent leg \(CF = 25\). Multiply that leg by the tangent to find the height of each end of the crack.
      \[FT = 25\tan 43°\]
      \[FB = 25\tan 28°\]
      The crack’s length is the difference between these heights. Subtract, and factor out 25.
      \[BT = 25(\tan 43° - \tan 28°)\]

  - id: trg-034
    difficulty: medium
    topic: isosceles-right-perimeter
    stem: |-
      The two legs of a right triangle are equal in length, and the sum of the lengths of all three sides is \(26 + 13\sqrt{2}\) meters. What is the area of the triangle, in square meters?
    choices:
      - text: '42.25'
        mistake: |-
          This treats 13 as the hypotenuse, giving legs of \(\frac{13}{\sqrt{2}}\). That triangle’s perimeter would be only \(13 + 13\sqrt{2}\), so 13 must be a leg.
      - text: '84.5'
        correct: true
      - text: '169'
        mistake: |-
          This multiplies the two legs but leaves out the factor of \(\frac{1}{2}\). It is the area of a square with side length 13.
      - text: '338'
        mistake: |-
          This uses 26 as the length of each leg. The 26 in the perimeter accounts for both legs together, so each one is 13.
    check: 's = sqrt(2*answer); 2*s + sqrt(2*s^2) == 26 + 13*sqrt(2)'
    rationale: |-
      A right triangle with equal legs is a 45-45-90 triangle. If each leg has length \(s\), the hypotenuse has length \(s\sqrt{2}\). Add the three sides, then factor both sides of the equation.
      \[2s + s\sqrt{2} = 26 + 13\sqrt{2}\]
      \[s(2 + \sqrt{2}) = 13(2 + \sqrt{2})\]
      So \(s = 13\). The legs are perpendicular, so they serve as the base and height.
      \[\frac{1}{2}(13)(13) = 84.5\]

  - id: trg-035
    difficulty: hard
    topic: isosceles-right-perimeter
    stem: |-
      The area of an isosceles right triangle whose perimeter is 14 can be written in the form \(a - b\sqrt{2}\), where \(a\) and \(b\) are positive integers. What is the value of \(a + b\)?
    answers: ['245']
    check: 'area = (14/(2 + sqrt(2)))^2/2; b = (answer - area)/(1 + sqrt(2)); b > 0 and abs(b - round(b)) < 1e-8'
    rationale: |-
      With legs of length \(s\), the hypotenuse is \(s\sqrt{2}\), so the perimeter gives an equation for \(s\).
      \[s(2 + \sqrt{2}) = 14\]
      You need an exact form, so multiply both sides by \(2 - \sqrt{2}\). The left side becomes \(s(4 - 2)\), or \(2s\).
      \[s = 7(2 - \sqrt{2})\]
      The area is half of \(s^2\). Keep the middle term when you square the binomial.
      \[s^2 = 49(6 - 4\sqrt{2})\]
      \[\frac{1}{2}s^2 = 147 - 98\sqrt{2}\]
      So \(a = 147\), \(b = 98\), and \(a + b = 245\).

  - id: trg-036
    difficulty: hard
    topic: isosceles-right-perimeter
    stem: |-
      Triangles \(M\) and \(N\) are isosceles right triangles. Each leg of triangle \(N\) has the same length as the hypotenuse of triangle \(M\). The sum of the perimeters of the two triangles is \(30 + 20\sqrt{2}\) units. What is the area, in square units, of triangle \(N\)?
    choices:
      - text: '25'
        mistake: |-
          This is the area of triangle \(M\), whose legs are \(5\sqrt{2}\). Triangle \(N\) has legs \(\sqrt{2}\) times as long, so it has twice the area.
      - text: '50'
        correct: true
      - text: '56.25'
        mistake: |-
          This matches \(4s\) with 30 to get \(s = 7.5\). Then \(3s\sqrt{2}\) would not equal \(20\sqrt{2}\). Matching terms fails because \(s\) itself contains a radical.
      - text: '100'
        mistake: |-
          This is the product of triangle \(N\)’s legs, \(10 \cdot 10\). The area of a right triangle is half of the product of its legs.
    check: 'n = sqrt(2*answer); m = n/sqrt(2); (2*m + n) + (2*n + n*sqrt(2)) == 30 + 20*sqrt(2)'
    rationale: |-
      Let each leg of triangle \(M\) be \(s\), so its hypotenuse is \(s\sqrt{2}\). Triangle \(N\) then has legs of \(s\sqrt{2}\) and a hypotenuse of \(2s\). Add all six sides.
      \[4s + 3s\sqrt{2} = 30 + 20\sqrt{2}\]
      No whole number works for \(s\), but the right side equals \(5\sqrt{2}(3\sqrt{2} + 4)\), and the left side equals \(s(4 + 3\sqrt{2})\). Divide by the common factor.
      \[s = 5\sqrt{2}\]
      Each leg of triangle \(N\) is \(5\sqrt{2} \cdot \sqrt{2} = 10\), which gives its area.
      \[\frac{1}{2}(10)(10) = 50\]
      Calculator: solve the perimeter equation with \(x\) in place of \(s\) to get about 7.071, then multiply by \(\sqrt{2}\) for the leg.

  - id: trg-037
    difficulty: easy
    topic: one-ratio-to-another
    stem: |-
      The acute angles of a right triangle are angle \(V\) and angle \(W\). If \(\cos V = \frac{9}{41}\), what is the value of \(\sin W\)?
    choices:
      - text: '\(\frac{9}{41}\)'
        correct: true
      - text: '\(\frac{32}{41}\)'
        mistake: |-
          This subtracts the cosine from 1. The two angles add to \(90°\), but that does not make their ratios add to 1.
      - text: '\(\frac{40}{41}\)'
        mistake: |-
          This is \(\sin V\), found from the other leg. The question switches to angle \(W\), whose opposite leg is the one adjacent to angle \(V\).
      - text: '\(\frac{41}{9}\)'
        mistake: |-
          This takes the reciprocal of the cosine. A sine has the hypotenuse in its denominator, so it cannot be greater than 1.
    check: 'answer == sin(pi/2 - acos(9/41))'
    rationale: |-
      In a right triangle, the leg adjacent to one acute angle is opposite the other. So \(\cos V\), adjacent over hypotenuse, and \(\sin W\), opposite over hypotenuse, compare exactly the same two sides.
      \[\sin W = \cos V = \frac{9}{41}\]
      Whenever two angles add to \(90°\), the sine of either one equals the cosine of the other.

  - id: trg-038
    difficulty: medium
    topic: one-ratio-to-another
    stem: |-
      Side \(GH\) is the hypotenuse of right triangle \(GHJ\), and \(\cos G = \frac{11}{61}\). What is the value of \(\tan H\)?
    answers: ['11/60']
    check: 'answer == tan(pi/2 - acos(11/61))'
    rationale: |-
      Ratios do not depend on a triangle’s size, so choose convenient lengths. Let the leg adjacent to angle \(G\) be \(GJ = 11\) and the hypotenuse be \(GH = 61\). The Pythagorean theorem gives the other leg.
      \[HJ = \sqrt{61^2 - 11^2} = 60\]
      Now switch to angle \(H\). Its opposite leg is \(GJ\) and its adjacent leg is \(HJ\).
      \[\tan H = \frac{11}{60}\]

  - id: trg-039
    difficulty: medium
    topic: one-ratio-to-another
    stem: |-
      \[\tan x° = \frac{\sqrt{11}}{5}\]
      In the given equation, \(x°\) is the measure of an acute angle. Which of the following is equal to \(\sin x°\)?
    choices:
      - text: '\(\frac{\sqrt{11}}{6}\)'
        correct: true
      - text: '\(\frac{5}{6}\)'
        mistake: |-
          This puts the adjacent leg over the hypotenuse, which gives \(\cos x°\). The opposite leg is the numerator of the tangent, \(\sqrt{11}\).
      - text: '\(\frac{\sqrt{11}}{\sqrt{14}}\)'
        mistake: |-
          This finds the third side by subtracting, \(25 - 11 = 14\), as if 5 were the hypotenuse. Both numbers in a tangent are legs, so add their squares.
      - text: '\(\frac{6}{\sqrt{11}}\)'
        mistake: |-
          This divides the hypotenuse by the opposite leg, the reverse of the sine. Its value is greater than 1, which no sine can be.
    check: 'answer == sin(atan(sqrt(11)/5))'
    rationale: |-
      Sketch a right triangle that fits the tangent: the leg opposite the angle is \(\sqrt{11}\) and the adjacent leg is 5. The sine needs the hypotenuse, so add the squares of the legs and take the square root.
      \[\sqrt{11 + 25} = 6\]
      Then divide the opposite leg by the hypotenuse.
      \[\sin x° = \frac{\sqrt{11}}{6}\]

  - id: trg-040
    difficulty: hard
    topic: symbolic-trig-length
    figure:
      kind: geometry
      description: Triangle ABC has a right angle at C. Point D lies on side AB, and segment CD is perpendicular to AB. Triangle BCD is shaded.
      toScale: true
      points: {A: [0, 0], D: [16, 0], B: [25, 0], C: [16, 12]}
      paths: [[A, D, B, C, A], [C, D]]
      shadedPolygons: [[B, C, D]]
      angles: [{at: [A, C, B], right: true}, {at: [A, D, C], right: true}]
      labelPositions: {D: s}
    stem: |-
      In right triangle \(ABC\) shown, \(AB = c\). Which expression represents the area of the shaded triangle?
    choices:
      - text: '\(\frac{1}{2}c^2(\sin A)(\cos A)\)'
        value: 'c^2*sin(A)*cos(A)/2'
        mistake: |-
          This is half the product of \(AC\) and \(BC\), the area of the whole triangle \(ABC\). The shaded triangle is only part of it.
      - text: '\(\frac{1}{2}c^2(\sin A)(\cos A)^3\)'
        value: 'c^2*sin(A)*cos(A)^3/2'
        mistake: |-
          This uses \(AD = c(\cos A)^2\) as the base, so it is the area of the unshaded triangle. The shaded triangle’s base is \(BD\).
      - text: '\(\frac{1}{2}c^2(\sin A)^2(\cos A)\)'
        value: 'c^2*sin(A)^2*cos(A)/2'
        mistake: |-
          This uses \(BC\) and \(CD\) as the base and height, but they are not perpendicular. Side \(BC\) is the shaded triangle’s hypotenuse.
      - text: '\(\frac{1}{2}c^2(\sin A)^3(\cos A)\)'
        value: 'c^2*sin(A)^3*cos(A)/2'
        correct: true
    check: 'valueAt({c: 25, A: atan2(12, 16)}) == (25 - 16)*12/2'
    rationale: |-
      The shaded triangle’s legs are \(BD\) and \(CD\). Reach them through \(BC\), which is opposite angle \(A\) in the large triangle.
      \[BC = c\sin A\]
      Angle \(BCD\) and angle \(A\) are both complementary to angle \(B\), so they are equal. In the shaded triangle, \(BC\) is the hypotenuse, \(BD\) is opposite angle \(BCD\), and \(CD\) is adjacent to it.
      \[BD = c(\sin A)^2\]
      \[CD = c(\sin A)(\cos A)\]
      The area is half the product of these legs.
      \[\frac{1}{2}c^2(\sin A)^3(\cos A)\]

  - id: trg-041
    difficulty: hard
    topic: symbolic-trig-length
    figure:
      kind: geometry
      description: In triangle JKL, sides JK and JL each have length k, and angle L measures x degrees. Point M lies on side JL, and segment KM is perpendicular to JL.
      toScale: true
      points: {K: [0, 0], L: [10, 0], J: [5, 10], M: [8, 4]}
      paths: [[K, L, M, J, K], [K, M]]
      sides: [{between: [K, J], text: k}]
      angles: [{at: [K, M, J], right: true}, {at: [K, L, J], text: x°}]
      labelPositions: {M: ne}
    stem: |-
      Triangle \(JKL\) shown is isosceles, with \(JK = JL = k\). Which expression gives the length of altitude \(\overline{KM}\) in terms of \(k\) and \(x\)?
    choices:
      - text: '\(2k(\sin x°)(\cos x°)\)'
        value: '2*k*sin(x*pi/180)*cos(x*pi/180)'
        correct: true
      - text: '\(k(\sin x°)(\cos x°)\)'
        value: 'k*sin(x*pi/180)*cos(x*pi/180)'
        mistake: |-
          This takes \(k\cos x°\) as the length of \(\overline{KL}\). That expression reaches only from \(L\) to the midpoint of the base, so it must be doubled.
      - text: '\(2k(\cos x°)^2\)'
        value: '2*k*cos(x*pi/180)^2'
        mistake: |-
          This multiplies \(KL\) by the cosine, which gives \(LM\), the leg adjacent to angle \(L\). The altitude is opposite that angle and needs the sine.
      - text: '\(k\sin x°\)'
        value: 'k*sin(x*pi/180)'
        mistake: |-
          This is the altitude from \(J\) to base \(KL\). In the right triangle containing both \(KM\) and the marked angle, the hypotenuse is \(KL\), not \(k\).
    check: 'valueAt({k: 13, x: atan2(12, 5)*180/pi})*13/2 == 10*12/2'
    rationale: |-
      Altitude \(KM\) is opposite the marked angle in right triangle \(KML\), whose hypotenuse is \(KL\). So find \(KL\) first.
      Draw a second altitude, from \(J\). Because the triangle is isosceles, it bisects \(KL\) and forms a right triangle with hypotenuse \(k\). Half of \(KL\) is adjacent to the marked angle, so it equals \(k\cos x°\).
      \[KL = 2k\cos x°\]
      Now return to triangle \(KML\) and multiply its hypotenuse by the sine.
      \[KM = 2k(\sin x°)(\cos x°)\]

  - id: trg-042
    difficulty: hard
    topic: symbolic-trig-length
    figure:
      kind: geometry
      description: Trapezoid PQRS has right angles at P and S, and side PS has length h. Diagonal PR is drawn, and angle PRQ is a right angle. Angle Q measures x degrees.
      toScale: true
      points: {P: [0, 0], Q: [25, 0], R: [9, 12], S: [0, 12]}
      paths: [[P, Q, R, S, P], [P, R]]
      sides: [{between: [P, S], text: h}]
      angles: [{at: [Q, P, S], right: true}, {at: [P, S, R], right: true}, {at: [P, R, Q], right: true}, {at: [P, Q, R], text: x°}]
    stem: |-
      The figure shows trapezoid \(PQRS\), in which diagonal \(\overline{PR}\) is perpendicular to side \(\overline{QR}\). If \(t = \tan x°\), the area of the trapezoid is equal to which of the following?
    choices:
      - text: '\(\frac{h^2}{2}\left(t + \frac{1}{t}\right)\)'
        value: 'h^2/2*(t + 1/t)'
        mistake: |-
          This is half of \(PQ\) times the height, the area of triangle \(PQR\) alone. The trapezoid also includes triangle \(PSR\).
      - text: '\(\frac{h^2}{2}\left(t + \frac{2}{t}\right)\)'
        value: 'h^2/2*(t + 2/t)'
        mistake: |-
          This inverts the tangent in both triangles, giving \(SR = \frac{h}{t}\). In triangle \(PSR\), side \(SR\) is opposite the angle measuring \(x°\), so \(SR = ht\).
      - text: '\(\frac{h^2}{2}\left(2t + \frac{1}{t}\right)\)'
        value: 'h^2/2*(2*t + 1/t)'
        correct: true
      - text: '\(h^2\left(t + \frac{1}{t}\right)\)'
        value: 'h^2*(t + 1/t)'
        mistake: |-
          This multiplies the longer base, \(PQ\), by the height, as for a rectangle. A trapezoid’s area uses the average of its two bases.
    check: 'valueAt({h: 12, t: 12/16}) == (9 + 25)*12/2'
    rationale: |-
      You need both bases. Angle \(SPR\) and angle \(Q\) are each complementary to angle \(RPQ\), so angle \(SPR\) also measures \(x°\). Its tangent is \(\frac{SR}{h}\), which gives the shorter base.
      \[SR = ht\]
      Drop a perpendicular of length \(h\) from \(R\) to \(\overline{PQ}\). The piece of \(\overline{PQ}\) on its left equals \(SR\). The piece on its right is adjacent to angle \(Q\), so it equals \(\frac{h}{t}\).
      \[PQ = ht + \frac{h}{t}\]
      The area is half the height times the sum of the bases.
      \[\frac{h}{2}\left(2ht + \frac{h}{t}\right)\]
      \[= \frac{h^2}{2}\left(2t + \frac{1}{t}\right)\]

  - id: trg-043
    difficulty: easy
    topic: algebraic-pythagorean-sides
    stem: |-
      A right triangle has legs with lengths of 6 inches and \(\sqrt{13}\) inches. How many inches long is its hypotenuse?
    choices:
      - text: '7'
        correct: true
      - text: '\(6 + \sqrt{13}\)'
        mistake: |-
          This adds the lengths of the legs. The Pythagorean theorem adds their squares, and any side of a triangle is shorter than the other two combined.
      - text: '\(\sqrt{205}\)'
        mistake: |-
          This squares 13 instead of \(\sqrt{13}\), giving \(36 + 169\). Squaring a square root just removes the radical, so that leg contributes 13.
      - text: '49'
        mistake: |-
          This is the square of the hypotenuse, \(36 + 13\). One step remains: take the square root to get the length itself.
    check: 'answer^2 == 6^2 + sqrt(13)^2'
    rationale: |-
      The Pythagorean theorem works the same way when a side length contains a radical. Call the hypotenuse \(c\) and add the squares of the legs.
      \[c^2 = 6^2 + (\sqrt{13})^2\]
      Squaring undoes a square root, so the second term is simply 13.
      \[c^2 = 36 + 13 = 49\]
      The positive square root of 49 is 7, so the hypotenuse is 7 inches long.

  - id: trg-044
    difficulty: medium
    topic: algebraic-pythagorean-sides
    stem: |-
      The longer leg of a right triangle is 14 centimeters longer than the shorter leg and 2 centimeters shorter than the hypotenuse. What is the length, in centimeters, of the hypotenuse?
    answers: ['26']
    check: 'b = answer - 2; a = b - 14; a > 0 and a^2 + b^2 == answer^2'
    rationale: |-
      Let the shorter leg be \(x\). Then the longer leg is \(x + 14\), and the hypotenuse is 2 more than that, \(x + 16\). Apply the Pythagorean theorem.
      \[x^2 + (x + 14)^2 = (x + 16)^2\]
      Expand, move every term to one side, and factor.
      \[x^2 - 4x - 60 = 0\]
      \[(x - 10)(x + 6) = 0\]
      A length must be positive, so \(x = 10\) and the hypotenuse is \(10 + 16 = 26\) centimeters.
      Calculator: enter the first equation, take its positive solution, and add 16.

  - id: trg-045
    difficulty: hard
    topic: algebraic-pythagorean-sides
    stem: |-
      The lengths of the three sides of a right triangle, in no particular order, are \(x + 3\), \(x\), and \(3\sqrt{13}\). What is the sum of all possible values of \(x\)?
    answers: ['24']
    check: 'q = (3*sqrt(13))^2; firstRoot = (-6 + sqrt(36 - 8*(9 - q)))/4; secondRoot = (q - 3^2)/(2*3); answer == firstRoot + secondRoot'
    rationale: |-
      You are not told which side is the hypotenuse. It cannot be \(x\), which is shorter than \(x + 3\), so there are two cases. Both use \((3\sqrt{13})^2 = 117\).
      First suppose the hypotenuse is \(3\sqrt{13}\).
      \[x^2 + (x + 3)^2 = 117\]
      \[x^2 + 3x - 54 = 0\]
      The solutions are 6 and \(-9\), and only 6 can be a length. Now suppose the hypotenuse is \(x + 3\).
      \[x^2 + 117 = (x + 3)^2\]
      \[117 = 6x + 9\]
      This gives \(x = 18\). The sum of the possible values is \(6 + 18 = 24\).
