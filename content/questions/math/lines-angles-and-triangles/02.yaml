subskill: Lines, angles, and triangles
questions:
  - id: lat-026
    difficulty: medium
    topic: exterior-isosceles-angle
    figure:
      kind: geometry
      description: In triangle ABD, point C lies on side BD and is joined to A. Segments AB, AC and CD are marked congruent. Angle BAC measures 44 degrees, and angle ADC measures x degrees.
      toScale: true
      points: {A: [3, 7.425], B: [0, 0], C: [6, 0], D: [14.008, 0]}
      paths: [[A, B, C, D, A], [A, C]]
      sides: [{between: [A, B], ticks: 1}, {between: [A, C], ticks: 1}, {between: [C, D], ticks: 1}]
      angles: [{at: [B, A, C], text: 44°}, {at: [A, D, C], text: x°}]
    stem: |-
      In the figure, point \(C\) lies on \(\overline{BD}\), and \(AB = AC = CD\). What is the value of \(x\)?
    choices:
      - text: '\(22\)'
        mistake: |-
          This halves 44, as though angle \(ACB\) measured 44°. The 44° angle lies between the equal sides, so it isn’t one of the base angles.
      - text: '\(34\)'
        correct: true
      - text: '\(56\)'
        mistake: |-
          This halves the 112° angle at \(C\). The two equal angles of triangle \(ACD\) share what is left after 112° is subtracted from 180°.
      - text: '\(68\)'
        mistake: |-
          This is the measure of each base angle of triangle \(ABC\). The two isosceles triangles share a side length, but their angles are different.
    check: 'baseAngle = (180 - 44)/2; 2*answer + (180 - baseAngle) == 180'
    rationale: |-
      Equal sides lie opposite equal angles. In triangle \(ABC\), the angles at \(B\) and \(C\) therefore share equally what the 44° angle leaves.
      \[\frac{180 - 44}{2} = 68\]
      Triangle \(ACD\) is isosceles too, with two angles of \(x°\). Angle \(ACB\) is an exterior angle of that triangle, so it equals the sum of those two angles.
      \[2x = 68\]
      \[x = 34\]

  - id: lat-027
    difficulty: medium
    topic: exterior-isosceles-angle
    figure:
      kind: geometry
      description: Triangle PQR has sides PQ and QR marked congruent. Side PQ is extended past Q to S. Angle QPR measures (2x + 5) degrees, and angle SQR measures (5x - 12) degrees.
      toScale: true
      points: {P: [0, 0], Q: [5, 5.752], R: [10, 0], S: [7.2, 8.283]}
      paths: [[Q, R, P, Q, S]]
      dots: [S]
      sides: [{between: [P, Q], ticks: 1}, {between: [Q, R], ticks: 1}]
      angles: [{at: [Q, P, R], text: (2x + 5)°}, {at: [S, Q, R], text: (5x − 12)°}]
      labelPositions: {Q: nw}
    stem: |-
      Side \(\overline{PQ}\) of triangle \(PQR\) is extended to point \(S\), as shown. If \(PQ = QR\), what is the measure, in degrees, of angle \(PQR\)?
    answers: ['82']
    check: 'x = (180 - answer + 12)/5; answer + 2*(2*x + 5) == 180'
    rationale: |-
      The angles opposite the equal sides are equal, so angle \(R\) also measures \((2x + 5)°\). An exterior angle equals the sum of the two interior angles that aren’t next to it.
      \[5x - 12 = 2(2x + 5)\]
      \[x = 22\]
      The exterior angle therefore measures \(5(22) - 12 = 98\) degrees. Angle \(PQR\) forms a straight line with it, so subtract from 180.
      \[180 - 98 = 82\]

  - id: lat-028
    difficulty: medium
    topic: crossing-segments-similarity
    figure:
      kind: geometry
      description: Segment AB, of length 12, lies above segment CD, of length 18. Segments AD and BC cross at E, forming triangles ABE and DCE.
      toScale: true
      points: {A: [-2, 15], B: [10, 15], C: [0, 0], D: [18, 0], E: [6, 9]}
      paths: [[A, B, E, C, D, E, A]]
      sides: [{between: [A, B], text: 12, position: n}, {between: [C, D], text: 18, position: s}]
      labelPositions: {E: e}
    stem: |-
      In the figure, \(\overline{AB}\) is parallel to \(\overline{CD}\), and \(\overline{AD}\) intersects \(\overline{BC}\) at point \(E\). If \(AD = 25\), what is the length of \(\overline{DE}\)?
    choices:
      - text: '\(10\)'
        mistake: |-
          This is \(AE\), the part that belongs to the smaller triangle. The segment in the question belongs to the triangle with the longer base.
      - text: '\(\frac{25}{2}\)'
        mistake: |-
          This treats \(E\) as the midpoint. The crossing segments would cut each other in half only if the two parallel segments had the same length.
      - text: '\(15\)'
        correct: true
      - text: '\(\frac{50}{3}\)'
        mistake: |-
          This takes two-thirds of the whole length, 25. The ratio 2 to 3 compares the two parts with each other, not one part with the whole.
    check: '(25 - answer)/answer == 12/18'
    rationale: |-
      The parallel segments create equal alternate interior angles, so triangles \(ABE\) and \(DCE\) are similar. Their corresponding sides have the same ratio as their bases.
      \[\frac{AE}{DE} = \frac{12}{18} = \frac{2}{3}\]
      So the whole segment is made of 5 equal parts, 2 in the smaller triangle and 3 in the larger one.
      \[DE = \frac{3}{5}(25) = 15\]

  - id: lat-029
    difficulty: hard
    topic: crossing-segments-similarity
    figure:
      kind: geometry
      description: Point F lies on horizontal segment BD. Segments AB, EF and CD rise from BD at right angles. Segments AD and BC cross at E. AB is 15 and EF is 6.
      toScale: true
      points: {A: [0, 15], B: [0, 0], C: [24, 10], D: [24, 0], E: [14.4, 6], F: [14.4, 0]}
      paths: [[A, B, F, D, C, E, B], [A, E, D], [E, F]]
      sides: [{between: [A, B], text: 15, position: w}, {between: [E, F], text: 6, position: w}]
      angles: [{at: [A, B, D], right: true}, {at: [E, F, D], right: true}, {at: [C, D, B], right: true}]
      labelPositions: {E: n, F: s}
    stem: |-
      In the figure, \(\overline{AB}\), \(\overline{EF}\), and \(\overline{CD}\) are each perpendicular to \(\overline{BD}\). Segments \(AD\) and \(BC\) intersect at \(E\), and \(BD = 24\). What is the length of \(\overline{CE}\)?
    answers: ['10.4']
    check: 'FD = 24*6/15; BF = 24 - FD; CD = 6*24/BF; answer == sqrt(FD^2 + (CD - 6)^2)'
    rationale: |-
      Start with the pair of triangles in which you know two matching sides. Right triangles \(EFD\) and \(ABD\) share angle \(D\), so they are similar.
      \[\frac{FD}{24} = \frac{6}{15}\]
      This gives \(FD = 9.6\), which leaves \(BF = 14.4\). Right triangles \(BFE\) and \(BDC\) are also similar, since they share angle \(B\).
      \[\frac{CD}{6} = \frac{24}{14.4}\]
      So \(CD = 10\). From \(E\) to \(C\) you move 9.6 units across and \(10 - 6 = 4\) units up. Apply the Pythagorean theorem.
      \[CE = \sqrt{9.6^2 + 4^2} = 10.4\]

  - id: lat-030
    difficulty: hard
    topic: crossing-segments-similarity
    figure:
      kind: geometry
      description: Parallelogram ABCD has diagonal AC. Side CB is extended past B to G. Segment DG crosses diagonal AC at F and then side AB at E.
      toScale: false
      points: {A: [4, 10], B: [22, 10], C: [18, 0], D: [0, 0], E: [14.8, 10], F: [9.25, 6.25], G: [24.667, 16.667]}
      paths: [[A, E, B, C, D, A], [A, F, C], [D, F, E, G, B]]
      labelPositions: {E: nw, F: s, B: e}
    stem: |-
      In the figure, \(ABCD\) is a parallelogram, and point \(B\) lies on \(\overline{CG}\). Segment \(DG\) intersects \(\overline{AC}\) at \(F\) and \(\overline{AB}\) at \(E\). If \(DF = 12\) and \(FE = 8\), what is the length of \(\overline{EG}\)?
    choices:
      - text: '\(\frac{20}{3}\)'
        mistake: |-
          This takes one-third of \(DE\) because \(EB\) is one-third of \(AB\). The triangles that meet at \(E\) compare \(EB\) with \(AE\), a ratio of one-half.
      - text: '\(10\)'
        correct: true
      - text: '\(\frac{40}{3}\)'
        mistake: |-
          This reuses the ratio 2 to 3 on \(DE\). That ratio belongs to the triangles that meet at \(F\); the pair meeting at \(E\) has its own ratio.
      - text: '\(18\)'
        mistake: |-
          This is the length of \(\overline{FG}\), which includes the 8 units from \(F\) to \(E\). Those units still have to be subtracted.
    check: '(8 + answer)/12 == 12/8'
    rationale: |-
      Each pair of parallel sides creates a pair of similar triangles. Because \(\overline{AB}\) is parallel to \(\overline{DC}\), triangles \(AFE\) and \(CFD\) are similar.
      \[\frac{AE}{CD} = \frac{8}{12} = \frac{2}{3}\]
      Opposite sides of a parallelogram are equal, so \(AE\) is two-thirds of \(AB\), and \(EB\) is the other third. That makes \(EB\) half of \(AE\).
      Because \(\overline{AD}\) is parallel to \(\overline{CG}\), triangles \(BEG\) and \(AED\) are similar as well, so \(EG\) is half of \(ED\).
      \[EG = \frac{1}{2}(12 + 8) = 10\]

  - id: lat-031
    difficulty: easy
    topic: shadow-indirect-measure
    context: true
    stem: |-
      In a level almond grove, a vertical stake 4 feet tall casts a shadow 6 feet long. At the same time, a vertical almond tree casts a shadow 27 feet long. The stake and the tree form similar right triangles with their shadows. What is the height, in feet, of the tree?
    choices:
      - text: '\(18\)'
        correct: true
      - text: '\(25\)'
        mistake: |-
          This makes the tree 2 feet shorter than its shadow because the stake is. Similar triangles keep the same ratio between sides, not the same difference.
      - text: '\(40.5\)'
        mistake: |-
          This flips the ratio and multiplies 27 by \(\frac{6}{4}\). The stake is shorter than its shadow, so the tree must be shorter than its shadow too.
      - text: '\(108\)'
        mistake: |-
          This multiplies 27 by 4 and stops partway through solving the proportion. The product still needs to be divided by the stake’s shadow length, 6.
    check: 'answer/27 == 4/6'
    rationale: |-
      In similar triangles, matching sides have equal ratios, so height divided by shadow length is the same for the tree as for the stake. Let \(h\) be the tree’s height in feet, and keep both heights on top.
      \[\frac{h}{27} = \frac{4}{6}\]
      Multiply both sides by 27 to isolate the height.
      \[h = \frac{108}{6} = 18\]

  - id: lat-032
    difficulty: medium
    topic: shadow-indirect-measure
    context: true
    stem: |-
      A student stands on level ground 27 meters from the vertical wall of a dormitory. A small mirror lies flat on the ground directly between them, 2 meters from the student. The student, whose eyes are 1.6 meters above the ground, sees the top of the wall in the mirror. The line from the mirror to the student’s eyes and the line from the mirror to the top of the wall make equal angles with the ground. How tall, in meters, is the wall?
    choices:
      - text: '\(20\)'
        correct: true
      - text: '\(21.6\)'
        mistake: |-
          This uses 27 meters as the base of the wall’s triangle. That distance is measured from the student, but the triangle begins at the mirror.
      - text: '\(23.2\)'
        mistake: |-
          This adds the two distances to get a base of 29 meters. The mirror is between the student and the wall, so subtract the 2 meters.
      - text: '\(31.25\)'
        mistake: |-
          This uses the correct base of 25 meters but inverts the student’s ratio, multiplying by \(\frac{2}{1.6}\). Height belongs on top in both fractions.
    check: 'answer/(27 - 2) == 1.6/2'
    rationale: |-
      Sketch two right triangles that meet at the mirror, one with the student as its vertical side and one with the wall. Their angles at the mirror are equal, so the triangles are similar.
      The wall’s triangle has a base of \(27 - 2 = 25\) meters. Set the two ratios of height to base equal.
      \[\frac{h}{25} = \frac{1.6}{2}\]
      \[h = 20\]

  - id: lat-033
    difficulty: medium
    topic: shadow-indirect-measure
    context: true
    stem: |-
      While timing a traffic signal at night, a technician who is 6 feet tall stands upright on level ground, 20 feet from the base of a vertical pole. A lamp at the top of the pole casts a shadow of the technician that is 8 feet long. How many feet above the ground is the lamp?
    choices:
      - text: '\(8.4\)'
        mistake: |-
          This pairs the technician’s height with the 20-foot distance and computes \(6 \cdot \frac{28}{20}\). The base of the technician’s triangle is the 8-foot shadow.
      - text: '\(9\)'
        mistake: |-
          This subtracts the shadow’s length from 20 and uses a base of 12 feet. The shadow points away from the lamp, so the lengths add.
      - text: '\(15\)'
        mistake: |-
          This uses 20 feet as the large triangle’s base, which gives only the lamp’s height above the technician’s head. The full base reaches the shadow’s tip.
      - text: '\(21\)'
        correct: true
    check: '(answer - 6)/20 == 6/8'
    rationale: |-
      A ray of light runs from the lamp, past the technician’s head, to the tip of the shadow. It forms two right triangles that share the angle at the tip, so they are similar. The small one has height 6 and base 8. The large one’s base runs all the way from the pole to the tip, \(20 + 8 = 28\) feet.
      \[\frac{h}{28} = \frac{6}{8}\]
      \[h = 21\]

  - id: lat-034
    difficulty: medium
    topic: polygon-angle-constraints
    stem: |-
      In a certain regular polygon, the measure of each interior angle is 140° greater than the measure of an exterior angle at the same vertex. How many sides does the polygon have?
    choices:
      - text: '\(9\)'
        mistake: |-
          This takes 140° to be the interior angle itself, making the exterior angle 40°. The 140° is the difference between the two angles.
      - text: '\(16\)'
        mistake: |-
          This divides the total of the interior angles, 2,880°, by 180°. That quotient is \(n - 2\), which is two less than the number of sides.
      - text: '\(18\)'
        correct: true
      - text: '\(20\)'
        mistake: |-
          This is the measure, in degrees, of one exterior angle. Divide 360 by it to count the exterior angles and therefore the sides.
    check: '180*(answer - 2)/answer - 360/answer == 140'
    rationale: |-
      An interior angle and an exterior angle at the same vertex form a straight line. Let the exterior angle measure \(x\) degrees.
      \[x + (x + 140) = 180\]
      \[x = 20\]
      The exterior angles of a convex polygon, one at each vertex, add up to 360°. In a regular polygon they are all equal, so divide to count them.
      \[\frac{360}{20} = 18\]

  - id: lat-035
    difficulty: medium
    topic: polygon-angle-constraints
    stem: |-
      Two of the five interior angles of a pentagon are right angles. The measures of the other three interior angles are in the ratio \(5 : 6 : 7\). What is the measure of the pentagon’s largest interior angle?
    choices:
      - text: '70°'
        mistake: |-
          This uses 360° as the total of all five angles, leaving 180° for the other three. That total belongs to a quadrilateral; a pentagon’s is 540°.
      - text: '100°'
        mistake: |-
          This is the angle made of 5 parts, the smallest of the three in the ratio. The largest angle is made of 7 parts.
      - text: '120°'
        mistake: |-
          This splits the remaining 360° equally among three angles. The ratio makes them unequal, and the largest must be greater than their average.
      - text: '140°'
        correct: true
    check: '2*90 + answer*(5 + 6 + 7)/7 == (5 - 2)*180'
    rationale: |-
      A pentagon can be cut into three triangles, so its interior angles add up to \(3(180°) = 540°\). The two right angles use 180°, leaving 360° for the rest. Write those three angles as multiples of one unknown part.
      \[5x + 6x + 7x = 360\]
      \[x = 20\]
      The largest angle is made of 7 parts, so it measures \(7(20°) = 140°\).

  - id: lat-036
    difficulty: hard
    topic: polygon-angle-constraints
    stem: |-
      Each interior angle of a convex polygon measures either 156° or 165°, and the polygon has at least one angle of each measure. What is the greatest possible number of sides of the polygon?
    answers: ['21']
    check: 'n = 3:60; smallCount = (165*n - 180*(n - 2))/(165 - 156); answer == max(n .* (smallCount == round(smallCount)) .* (smallCount >= 1) .* (smallCount < n))'
    rationale: |-
      Work with exterior angles, because their sum is 360° however many sides there are. Suppose \(a\) vertices have a 156° interior angle, and so a 24° exterior angle, while \(b\) vertices have a 15° exterior angle.
      \[24a + 15b = 360\]
      \[8a + 5b = 120\]
      Both \(5b\) and 120 are multiples of 5, so \(a\) must be a multiple of 5 too. With both counts positive, the only solutions are \(a = 5\), \(b = 16\) and \(a = 10\), \(b = 8\).
      These polygons have 21 sides and 18 sides, so the greatest possible number is 21.

  - id: lat-037
    difficulty: easy
    topic: algebraic-parallel-angles
    figure:
      kind: geometry
      description: Horizontal line m lies above horizontal line n, and line t crosses both. The angle above m and right of t measures (4x + 8) degrees. The angle above n and right of t measures 72 degrees.
      toScale: true
      points: {_m1: [0, 4], _m2: [10, 4], _n1: [0, 0], _n2: [10, 0], _P: [5.6, 4], _Q: [4.3, 0], _t1: [3.78, -1.6], _t2: [6.12, 5.6]}
      paths: [[_m1, _m2], [_n1, _n2], [_t1, _t2]]
      angles: [{at: [_m2, _P, _t2], text: (4x + 8)°}, {at: [_n2, _Q, _P], text: 72°}]
      texts: [{at: [10.5, 4], text: m}, {at: [10.5, 0], text: n}, {at: [6.28, 6.1], text: t}]
    stem: |-
      In the figure, line \(t\) intersects parallel lines \(m\) and \(n\). What is the value of \(x\)?
    choices:
      - text: '\(16\)'
        correct: true
      - text: '\(20\)'
        mistake: |-
          This sets the angles equal but then adds 8 to 72, giving \(4x = 80\). To undo the added 8, subtract it from both sides.
      - text: '\(25\)'
        mistake: |-
          This makes the two angles add up to 180°. That is true of interior angles on the same side of the transversal, but the angle above line \(m\) isn’t interior.
      - text: '\(64\)'
        mistake: |-
          This is the value of \(4x\), reached after subtracting 8 from 72. One step remains, which is dividing both sides by 4.
    check: '4*answer + 8 == 72'
    rationale: |-
      The two marked angles are in the same position at their intersections: above a parallel line and to the right of line \(t\). That makes them corresponding angles, which have equal measures.
      \[4x + 8 = 72\]
      Subtract 8 from both sides, and then divide by 4 to isolate the variable.
      \[4x = 64\]
      \[x = 16\]

  - id: lat-038
    difficulty: medium
    topic: algebraic-parallel-angles
    figure:
      kind: geometry
      description: Horizontal line r lies above horizontal line s, and a third line crosses both. To the right of the third line, the angle below r measures (7x + 5) degrees and the angle above s measures (3x + 15) degrees. To its left, the angle below s measures (2y + 5) degrees.
      toScale: true
      points: {_r1: [0, 4], _r2: [11, 4], _s1: [0, 0], _s2: [11, 0], _P: [6.738, 4], _Q: [4.7, 0], _t1: [3.579, -2.2], _t2: [7.553, 5.6]}
      paths: [[_r1, _r2], [_s1, _s2], [_t1, _t2]]
      angles: [{at: [_r2, _P, _Q], text: (7x + 5)°}, {at: [_s2, _Q, _P], text: (3x + 15)°}, {at: [_s1, _Q, _t1], text: (2y + 5)°}]
      texts: [{at: [11.5, 4], text: r}, {at: [11.5, 0], text: s}]
    stem: |-
      A transversal crosses lines \(r\) and \(s\), forming angles with the measures shown. If line \(r\) is parallel to line \(s\), what is the value of \(y\)?
    choices:
      - text: '\(16\)'
        mistake: |-
          This is the value of \(x\), which is only the first step. Use it to find an angle measure, and then solve for the other variable.
      - text: '\(29\)'
        correct: true
      - text: '\(56\)'
        mistake: |-
          This sets \(2y + 5\) equal to 117, the obtuse angle. The angle written with \(y\) is vertical to the acute angle, which measures 63°.
      - text: '\(63\)'
        mistake: |-
          This is the measure of the whole angle, \(2y + 5\). You still need to subtract 5 and divide by 2 to find the variable.
    check: 'x = (180 - 5 - 15)/(7 + 3); 2*answer + 5 == 3*x + 15'
    rationale: |-
      The two angles written with \(x\) lie between the parallel lines on the same side of the transversal, so they add up to 180°.
      \[(7x + 5) + (3x + 15) = 180\]
      \[x = 16\]
      The acute one measures \(3(16) + 15 = 63\) degrees. The angle written with \(y\) is directly across the intersection from it, and vertical angles are equal.
      \[2y + 5 = 63\]
      \[y = 29\]

  - id: lat-039
    difficulty: medium
    topic: algebraic-parallel-angles
    figure:
      kind: geometry
      description: Quadrilateral JKLM has top side KL and bottom side JM. Angle J measures (2x + y) degrees, angle K measures 110 degrees, angle L measures (x + 3y) degrees, and angle M measures 55 degrees.
      toScale: true
      points: {J: [0, 0], K: [2.184, 6], L: [9.799, 6], M: [14, 0]}
      paths: [[J, K, L, M, J]]
      angles: [{at: [K, J, M], text: (2x + y)°}, {at: [J, K, L], text: 110°}, {at: [K, L, M], text: (x + 3y)°}, {at: [L, M, J], text: 55°}]
    stem: |-
      In trapezoid \(JKLM\) shown, \(\overline{KL}\) is parallel to \(\overline{JM}\). What is the value of \(x + y\)?
    answers: ['53']
    check: 'solution = lusolve([[2, 1], [1, 3]], [180 - 110, 180 - 55]); answer == sum(solution)'
    rationale: |-
      Each slanted side is a transversal between the parallel sides, so the two angles at its ends add up to 180°. Angle \(J\) is therefore 70°, and angle \(L\) is 125°.
      \[2x + y = 70\]
      \[x + 3y = 125\]
      The first equation gives \(y = 70 - 2x\). Substitute that into the second.
      \[x + 210 - 6x = 125\]
      So \(x = 17\) and \(y = 36\), and their sum is 53.
      Calculator: graph the two equations and read their intersection, \((17, 36)\).

  - id: lat-040
    difficulty: hard
    topic: bisector-angle-relation
    stem: |-
      In triangle \(ABC\), the bisector of angle \(A\) meets \(\overline{BC}\) at \(D\), and the bisector of angle \(B\) meets \(\overline{AC}\) at \(E\). The two bisectors intersect at \(P\). The sum of the measures of angles \(ADB\) and \(AEB\) is 171°. What is the measure of angle \(APB\)?
    choices:
      - text: '54°'
        mistake: |-
          This subtracts the whole angles at \(A\) and \(B\) from 180°, which gives angle \(C\). Triangle \(APB\) contains only half of each of those angles.
      - text: '63°'
        mistake: |-
          This is the sum of the two half angles, which equals the acute angle between the bisectors. Angle \(APB\) is the supplement of that angle.
      - text: '117°'
        correct: true
      - text: '126°'
        mistake: |-
          This is the sum of the whole angles at \(A\) and \(B\). It must be halved and then subtracted from 180° to give the angle at \(P\).
    check: 'halfA = 25; halfB = 180 - answer - halfA; (180 - halfA - 2*halfB) + (180 - 2*halfA - halfB) == 171'
    rationale: |-
      Sketch the triangle, and let the angles at \(A\) and \(B\) measure \(2a\) and \(2b\) degrees. In triangle \(ABD\), angle \(ADB\) measures \(180 - a - 2b\) degrees. In triangle \(ABE\), angle \(AEB\) measures \(180 - 2a - b\) degrees. Add these.
      \[360 - 3a - 3b = 171\]
      \[a + b = 63\]
      You can’t find the two half angles separately, but you need only their sum, because they are the other two angles of triangle \(APB\).
      \[180° - 63° = 117°\]

  - id: lat-041
    difficulty: hard
    topic: bisector-angle-relation
    stem: |-
      In triangle \(PQR\), \(PQ = PR\), and side \(\overline{QR}\) is extended through \(R\) to point \(T\). The bisector of angle \(PQR\) and the bisector of angle \(PRT\) intersect at point \(S\). If angle \(QSR\) measures \(x°\), which expression represents the measure, in degrees, of angle \(QRS\)?
    choices:
      - text: '\(45 + \frac{x}{2}\)'
        mistake: |-
          This is the measure of angle \(PRS\), half of the exterior angle. Angle \(QRS\) also includes the triangle’s interior angle at \(R\).
      - text: '\(90 - \frac{x}{2}\)'
        mistake: |-
          This treats triangle \(QRS\) as isosceles and splits \(180 - x\) equally. The given equal sides belong to triangle \(PQR\), and angle \(QRS\) is obtuse.
      - text: '\(135 - \frac{x}{4}\)'
        mistake: |-
          This assumes that angle \(P\) also measures \(x°\). The two bisectors actually meet at an angle that is only half as large as angle \(P\).
      - text: '\(135 - \frac{x}{2}\)'
        correct: true
    check: 'baseAngle = 2*(180 - x - answer); answer == baseAngle + (180 - baseAngle)/2'
    rationale: |-
      Let each base angle of triangle \(PQR\) measure \(2b\) degrees, so that angle \(SQR\) measures \(b\) degrees. The exterior angle \(PRT\) measures \(180 - 2b\) degrees, and half of it is \(90 - b\). Angle \(QRS\) is a base angle plus that half.
      \[2b + (90 - b) = 90 + b\]
      To bring in \(x\), add the three angles of triangle \(QRS\).
      \[b + (90 + b) + x = 180\]
      \[b = 45 - \frac{x}{2}\]
      Substituting into \(90 + b\) shows that angle \(QRS\) measures \(135 - \frac{x}{2}\) degrees.

  - id: lat-042
    difficulty: hard
    topic: bisector-angle-relation
    stem: |-
      In acute triangle \(JKL\), the ratio of the measure of angle \(K\) to the measure of angle \(L\) is 5 to 3. Points \(M\) and \(N\) lie on \(\overline{KL}\) such that \(\overline{JM}\) bisects angle \(KJL\) and \(\overline{JN}\) is perpendicular to \(\overline{KL}\). If the measure of angle \(MJN\) is 13°, what is the measure, in degrees, of angle \(KJL\)?
    answers: ['76']
    check: 'K = (180 - answer)*5/(5 + 3); K < 90 and answer < 90 and abs(answer/2 - (90 - K)) == 13'
    rationale: |-
      Let angles \(K\) and \(L\) measure \(5x\) and \(3x\) degrees. Then angle \(KJL\) measures \(180 - 8x\) degrees, and the bisector makes angle \(KJM\) half of that, \(90 - 4x\).
      In right triangle \(KJN\), angle \(KJN\) measures \(90 - 5x\) degrees. This is the smaller of the two angles measured from side \(\overline{JK}\), and angle \(MJN\) is the gap between them.
      \[(90 - 4x) - (90 - 5x) = 13\]
      \[x = 13\]
      Substitute to find the whole angle at \(J\).
      \[180 - 8(13) = 76\]

  - id: lat-043
    difficulty: easy
    topic: triangle-side-range
    stem: |-
      The sum of the lengths of any two sides of a triangle is greater than the length of the third side. A triangle has sides of length 6, 13, and \(n\), where \(n\) is an integer. What is the greatest possible value of \(n\)?
    answers: ['18']
    check: 'isInteger(answer) and answer < 6 + 13 and answer + 1 >= 6 + 13'
    rationale: |-
      The unknown side has to be shorter than the other two sides put together.
      \[n < 6 + 13\]
      \[n < 19\]
      A length of exactly 19 doesn’t work, because the two shorter sides would lie flat along it and enclose no triangle. The greatest integer that is less than 19 is 18.

  - id: lat-044
    difficulty: easy
    topic: triangle-side-range
    stem: |-
      In triangle \(RST\), \(RS = 8\), \(ST = 11\), and \(RT = x\). Which inequality represents all possible values of \(x\)?
    choices:
      - text: '\(0 < x < 19\)'
        mistake: |-
          The upper limit is right, but the side can also be too short. Sides of 2 and 8, for example, can’t reach across a side of 11.
      - text: '\(3 < x < 11\)'
        mistake: |-
          This assumes that 11 has to be the longest side. The unknown side can be longer, as long as it stays below the sum of the other two.
      - text: '\(8 < x < 11\)'
        mistake: |-
          This keeps the third side between the two given lengths. Those values work, but so do many others, such as 5 and 15.
      - text: '\(3 < x < 19\)'
        correct: true
    check: 'satisfies({x: 11 - 8 + 0.5}) and satisfies({x: 11 + 8 - 0.5}) and not satisfies({x: 11 - 8}) and not satisfies({x: 11 + 8})'
    rationale: |-
      Any two sides of a triangle must add up to more than the third side. So the unknown side must be less than the sum of the given sides, and it must also be greater than their difference, or the two shorter sides couldn’t meet.
      \[11 - 8 < x < 11 + 8\]
      \[3 < x < 19\]

  - id: lat-045
    difficulty: medium
    topic: triangle-side-range
    stem: |-
      One side of a triangle has length 22. The lengths of the other two sides are integers, and one of these lengths is 3 times the other. What is the greatest possible perimeter of the triangle?
    choices:
      - text: '\(46\)'
        mistake: |-
          Sides of 6, 18, and 22 do form a triangle, but they give the least possible perimeter. The unknown sides can be longer than that.
      - text: '\(62\)'
        correct: true
      - text: '\(66\)'
        mistake: |-
          This uses sides of 11, 22, and 33. The two shorter lengths add up to exactly 33, so they lie flat instead of forming a triangle.
      - text: '\(106\)'
        mistake: |-
          This only keeps the shortest side below 22, using 21 and 63. But 21 and 22 add up to far less than 63, so no triangle forms.
    check: 'x = (answer - 22)/4; isInteger(x) and x + 3*x > 22 and x + 22 > 3*x and (x + 1) + 22 <= 3*(x + 1)'
    rationale: |-
      Call the unknown lengths \(x\) and \(3x\). As they grow, \(3x\) becomes the longest side, and it must stay shorter than the other two sides combined.
      \[3x < x + 22\]
      \[x < 11\]
      The greatest integer that works is 10, which gives sides of 10, 30, and 22. Add them to get the perimeter.
      \[10 + 30 + 22 = 62\]

  - id: lat-046
    difficulty: hard
    topic: reversed-correspondence-similarity
    figure:
      kind: geometry
      description: In triangle ABC, point D lies on side AB and point E lies on side AC, and D is joined to E. Angles ADE and ACB are marked. AD is 6, DB is 14, EC is 7 and DE is 9.
      toScale: true
      points: {A: [0, 0], B: [20, 0], C: [2.969, 14.703], D: [6, 0], E: [1.583, 7.842]}
      paths: [[A, D, B, C, E, A], [D, E]]
      sides: [{between: [A, D], text: 6, position: s}, {between: [D, B], text: 14, position: s}, {between: [E, C], text: 7, position: w}, {between: [D, E], text: 9, position: ne}]
      angles: [{at: [A, D, E]}, {at: [A, C, B]}]
      labelPositions: {D: s, E: w}
    stem: |-
      In triangle \(ABC\) shown, point \(D\) lies on \(\overline{AB}\), point \(E\) lies on \(\overline{AC}\), and angle \(ADE\) is congruent to angle \(ACB\). What is the length of \(\overline{BC}\)?
    answers: ['22.5']
    check: 'AC = 6*answer/9; AE = (6 + 14)*9/answer; answer > 0 and AC - AE == 7'
    rationale: |-
      Triangles \(ADE\) and \(ACB\) share angle \(A\) and have a second pair of congruent angles, so they are similar. Match vertices by their angles: \(D\) goes with \(C\), and \(E\) goes with \(B\). Let \(AE = x\), and use \(\frac{AD}{AC} = \frac{AE}{AB}\).
      \[\frac{6}{x + 7} = \frac{x}{20}\]
      \[x^2 + 7x - 120 = 0\]
      \[(x + 15)(x - 8) = 0\]
      A length is positive, so \(AE = 8\). The large triangle is \(\frac{20}{8} = 2.5\) times the size of the small one.
      \[BC = 2.5(9) = 22.5\]

  - id: lat-047
    difficulty: hard
    topic: reversed-correspondence-similarity
    figure:
      kind: geometry
      description: In triangle PQR, point S lies on side PR and is joined to Q. Angles PQS and PRQ each measure x degrees. QS is 14, QR is 21 and SR is 15.
      toScale: false
      points: {P: [0, 0], Q: [6.883, 9.83], R: [16, 0], S: [9, 0]}
      paths: [[P, Q, R, S, P], [Q, S]]
      sides: [{between: [Q, S], text: 14, position: e}, {between: [Q, R], text: 21, position: ne}, {between: [S, R], text: 15, position: s}]
      angles: [{at: [P, Q, S], text: x°}, {at: [P, R, Q], text: x°}]
      labelPositions: {S: s}
    stem: |-
      Segment \(QS\) divides triangle \(PQR\) into two smaller triangles, as shown, so that angles \(PQS\) and \(PRQ\) have the same measure. What is the length of \(\overline{PQ}\)?
    choices:
      - text: '\(18\)'
        correct: true
      - text: '\(22.5\)'
        mistake: |-
          This multiplies 15 by the scale factor, 1.5. But \(\overline{SR}\) is not a side of either similar triangle; it is the difference of two sides.
      - text: '\(27\)'
        mistake: |-
          This is the length of \(\overline{PR}\), the large triangle’s side that corresponds to \(\overline{PQ}\) in the small one. Divide it by the scale factor, 1.5.
      - text: '\(30\)'
        mistake: |-
          This matches \(\overline{PS}\) with \(\overline{PR}\) and reports the solution of \(\frac{y}{y + 15} = \frac{2}{3}\). The equal angles match \(\overline{PS}\) with \(\overline{PQ}\), so the scale factor applies twice.
    check: 'PS = answer*14/21; PR = answer*21/14; PR - PS == 15'
    rationale: |-
      Triangles \(PQS\) and \(PRQ\) share angle \(P\), and each has a marked angle, so they are similar with their vertices in that order. Sides \(QS\) and \(RQ\) give the scale factor, \(\frac{21}{14} = 1.5\).
      Side \(PQ\) belongs to both triangles. It matches \(PS\) in the small triangle and \(PR\) in the large one, so the factor applies twice.
      \[PQ = 1.5(PS)\]
      \[PR = 1.5(PQ) = 2.25(PS)\]
      The 15 is the difference between \(PR\) and \(PS\).
      \[1.25(PS) = 15\]
      So \(PS = 12\), and \(PQ = 1.5(12) = 18\).

  - id: lat-048
    difficulty: easy
    topic: bent-transversal-angle
    figure:
      kind: geometry
      description: Horizontal lines j, k and l run from top to bottom, with k dashed. Two segments meet at point B on k, one from A on j and one from C on l, with A and C both left of B. The acute angle between AB and j measures 35 degrees, and the acute angle between CB and l measures 48 degrees.
      toScale: true
      points: {A: [2.716, 6.5], B: [7, 3.5], C: [3.849, 0], _j1: [0, 6.5], _j2: [10, 6.5], _k1: [0, 3.5], _k2: [10, 3.5], _l1: [0, 0], _l2: [10, 0]}
      paths: [[_j1, _j2], [_l1, _l2], [A, B, C]]
      dashedPaths: [[_k1, _k2]]
      angles: [{at: [_j2, A, B], text: 35°}, {at: [_l2, C, B], text: 48°}]
      texts: [{at: [10.5, 6.5], text: j}, {at: [10.5, 3.5], text: k}, {at: [10.5, 0], text: l}]
      labelPositions: {A: n, B: ne, C: s}
    stem: |-
      In the figure, lines \(j\), \(k\), and \(l\) are parallel, and point \(B\) lies on line \(k\). What is the measure of angle \(ABC\)?
    choices:
      - text: '13°'
        mistake: |-
          This subtracts the two marked angles. Their copies at \(B\) lie on opposite sides of the dashed line, so they combine by addition.
      - text: '83°'
        correct: true
      - text: '96°'
        mistake: |-
          This doubles 48°, as if the dashed line cut the angle exactly in half. The upper part matches the other marked angle and measures only 35°.
      - text: '97°'
        mistake: |-
          This subtracts both marked angles from 180°, as if the three angles belonged to one triangle. Each marked angle has a side on a parallel line and lies outside triangle \(ABC\).
    check: 'answer == 180 - (90 - 35) - (90 - 48)'
    rationale: |-
      The dashed line splits angle \(ABC\) into two parts. The upper part and the 35° angle are alternate interior angles between parallel lines, so they are equal. For the same reason, the lower part equals the 48° angle. Add the two parts to get the whole angle.
      \[35° + 48° = 83°\]

  - id: lat-049
    difficulty: medium
    topic: bent-transversal-angle
    figure:
      kind: geometry
      description: Horizontal line p lies above horizontal line q. A segment runs down and to the right from p to a point between the lines, and a second segment runs from there down and to the left to q. Three angles on the left side of this path are marked, 142 degrees at p, 95 degrees between the segments, and x degrees at q.
      toScale: true
      points: {_A: [4.16, 7], _B: [8, 4], _C: [5.402, 0], _p1: [0, 7], _p2: [11, 7], _q1: [0, 0], _q2: [11, 0]}
      paths: [[_p1, _p2], [_q1, _q2], [_A, _B, _C]]
      angles: [{at: [_p1, _A, _B], text: 142°}, {at: [_A, _B, _C], text: 95°}, {at: [_q1, _C, _B], text: x°}]
      texts: [{at: [11.5, 7], text: p}, {at: [11.5, 0], text: q}]
    stem: |-
      Two segments meet at a point between parallel lines \(p\) and \(q\), as shown. What is the value of \(x\)?
    choices:
      - text: '\(47\)'
        mistake: |-
          This subtracts 95 directly from 142. The part of the middle angle that comes from the upper line is the supplement of 142°, which is 38°.
      - text: '\(57\)'
        mistake: |-
          This is the acute angle that the lower segment makes with line \(q\). The marked angle is the obtuse one beside it on the line.
      - text: '\(123\)'
        correct: true
      - text: '\(142\)'
        mistake: |-
          This treats the two obtuse angles as equal. Parallel lines give equal angles along one straight transversal, but these two segments point in different directions.
    check: '(180 - 142) + (180 - answer) == 95'
    rationale: |-
      Draw a third parallel line through the point where the segments meet, splitting the 95° angle. The upper part and the 142° angle are interior angles on the same side of a transversal, so the upper part is 38°. That leaves the lower part.
      \[95° - 38° = 57°\]
      The lower part and the angle marked \(x°\) are supplementary for the same reason.
      \[x = 180 - 57 = 123\]

  - id: lat-050
    difficulty: hard
    topic: bent-transversal-angle
    figure:
      kind: geometry
      description: Points P and A lie on horizontal line m, with P on the left. Points R and C lie on horizontal line n below it, with R on the left. Between the lines, D lies to the left of A and C, and B lies to their right. Segments form quadrilateral ABCD.
      toScale: false
      points: {A: [0, 10], B: [6.831, 4.268], C: [0, 0], D: [-4.497, 5.234], P: [-6, 10], R: [-6, 0], _m1: [-8.5, 10], _m2: [9, 10], _n1: [-8.5, 0], _n2: [9, 0]}
      paths: [[_m1, _m2], [_n1, _n2], [A, B, C, D, A]]
      dots: [P, R]
      texts: [{at: [9.8, 10], text: m}, {at: [9.8, 0], text: n}]
      labelPositions: {A: n, P: n, C: s, R: s, B: e, D: w}
    stem: |-
      In the figure, line \(m\) is parallel to line \(n\). The measure of angle \(DAB\) is twice the measure of angle \(PAD\), and the measure of angle \(DCB\) is twice the measure of angle \(RCD\). If the measure of angle \(ADC\) is 24° greater than the measure of angle \(ABC\), what is the measure of angle \(ADC\)?
    choices:
      - text: '72°'
        mistake: |-
          This is the measure of angle \(ABC\), the smaller of the two angles being compared. The angle at \(D\) is 24° greater.
      - text: '84°'
        mistake: |-
          This reverses the comparison and makes the angle at \(B\) the greater one, which leads to \(4x + 24 = 360\) instead of \(4x - 24 = 360\).
      - text: '96°'
        correct: true
      - text: '102°'
        mistake: |-
          This assumes that the angles at \(B\) and \(D\) add up to 180°. Opposite angles of a quadrilateral need not be supplementary, and these are not.
    check: 'PAD = 45; RCD = answer - PAD; ABC = (180 - 3*PAD) + (180 - 3*RCD); answer == ABC + 24'
    rationale: |-
      Let angles \(PAD\) and \(RCD\) measure \(a\) and \(c\) degrees, and let angle \(ADC\) measure \(x\) degrees. A line through \(D\) parallel to \(m\) splits angle \(ADC\) into alternate interior angles equal to those two.
      \[x = a + c\]
      In quadrilateral \(ABCD\), the angles at \(A\) and \(C\) total \(2a + 2c\), which is \(2x\). The angle at \(B\) is \(x - 24\), and all four angles add up to 360°.
      \[x + 2x + (x - 24) = 360\]
      \[4x = 384\]
      \[x = 96\]
