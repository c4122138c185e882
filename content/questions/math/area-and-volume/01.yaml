subskill: Area and volume
questions:
  - id: vol-001
    difficulty: easy
    topic: basic-polygon-area
    figure:
      kind: geometry
      description: Rectangle JKLM has side JM labeled 13 cm and side LM labeled 6 cm.
      toScale: true
      points: {J: [0, 0], K: [0, 6], L: [13, 6], M: [13, 0]}
      paths: [[J, K, L, M, J]]
      sides: [{between: [J, M], text: 13 cm}, {between: [L, M], text: 6 cm}]
    stem: |-
      What is the perimeter, in centimeters, of rectangle \(JKLM\) shown?
    choices:
      - text: '19'
        mistake: |-
          This adds only the two labeled sides, which takes you halfway around. The two unlabeled sides are part of the perimeter too.
      - text: '32'
        mistake: |-
          This is \(2(13) + 6\), which counts both long sides but only one short side. A rectangle has two of each.
      - text: '38'
        correct: true
      - text: '78'
        mistake: |-
          Multiplying 13 by 6 gives the area, the space inside the rectangle. The perimeter is the distance around it, found by adding.
    check: 'answer == 2*13 + 2*6'
    rationale: |-
      The perimeter of a figure is the total distance around it. Only two sides are labeled, but opposite sides of a rectangle are equal, so there are two sides of 13 centimeters and two sides of 6 centimeters. Add all four.
      \[13 + 6 + 13 + 6 = 38\]
      The perimeter is 38 centimeters.

  - id: vol-002
    difficulty: easy
    topic: basic-polygon-area
    figure:
      kind: geometry
      description: In triangle ABC, AB = 10, BC = 17 and AC = 21. A dashed segment of length 8 runs from B to side AC and meets it at a right angle.
      toScale: true
      points: {A: [0, 0], B: [6, 8], C: [21, 0], _F: [6, 0]}
      paths: [[A, B, C, A]]
      dashedPaths: [[B, _F]]
      sides: [{between: [A, B], text: 10}, {between: [B, C], text: 17}, {between: [A, C], text: 21}]
      angles: [{at: [B, _F, C], right: true}]
      texts: [{at: [7, 3.6], text: '8'}]
    stem: |-
      In the figure, all lengths are in inches. What is the area, in square inches, of triangle \(ABC\)?
    choices:
      - text: '48'
        mistake: |-
          The sum \(10 + 17 + 21\) is the perimeter of the triangle. Area measures the region inside and comes from the base and the height.
      - text: '84'
        correct: true
      - text: '105'
        mistake: |-
          This uses the slanted side, 10, as the height. A height must meet the base at a right angle, as the dashed segment does.
      - text: '168'
        mistake: |-
          The product \(21(8)\) is the area of a rectangle with this base and height. The triangle covers only half of that rectangle.
    check: 's = (10 + 17 + 21)/2; answer == sqrt(s*(s - 10)*(s - 17)*(s - 21))'
    rationale: |-
      The area of a triangle is half its base times its height, and the height must be perpendicular to the base. The right-angle mark shows that the dashed segment of length 8 is the height to the base of length 21.
      \[A = \frac{1}{2}(21)(8) = 84\]
      The two slanted sides aren’t needed.

  - id: vol-003
    difficulty: easy
    topic: basic-polygon-area
    figure:
      kind: geometry
      description: In triangle RST, side RS is labeled 17 and side RT is labeled 12. Sides RS and ST carry matching tick marks.
      toScale: true
      points: {R: [0, 0], S: [6, 15.906], T: [12, 0]}
      paths: [[R, S, T, R]]
      sides: [{between: [R, S], text: 17, ticks: 1}, {between: [S, T], ticks: 1}, {between: [R, T], text: 12}]
    stem: |-
      In the triangle shown, \(RS = ST\). What is the perimeter of the triangle?
    answers: ['46']
    check: 'RS = 17; ST = RS; answer == RS + ST + 12'
    rationale: |-
      To find a perimeter, you need the length of every side. The figure gives \(RS = 17\) and \(RT = 12\). The third side has no number, but you are told that it equals \(RS\), so \(ST\) is also 17. Now add the three lengths.
      \[17 + 17 + 12 = 46\]
      Matching tick marks in a figure always indicate equal lengths.

  - id: vol-004
    difficulty: medium
    topic: similar-solids-ratios
    stem: |-
      Two right rectangular prisms are similar. Their surface areas are 88 square inches and 198 square inches. The volume of the smaller prism is 48 cubic inches. What is the volume, in cubic inches, of the larger prism?
    choices:
      - text: '72'
        mistake: |-
          This multiplies 48 by \(\frac{3}{2}\), the ratio of the edge lengths. All three dimensions grow, so that ratio must be cubed.
      - text: '108'
        mistake: |-
          This multiplies 48 by \(\frac{9}{4}\), the ratio of the surface areas. Volume grows faster than surface area when a solid is enlarged.
      - text: '162'
        correct: true
      - text: '243'
        mistake: |-
          This squares \(\frac{9}{4}\), which is already a ratio of areas. Take its square root to get the ratio of lengths, and then cube that.
    check: 'answer == 48*(198/88)^(3/2)'
    rationale: |-
      If the lengths of similar solids differ by a factor of \(k\), their surface areas differ by \(k^2\) and their volumes by \(k^3\). Use the surface areas to find \(k\) first.
      \[k^2 = \frac{198}{88} = \frac{9}{4}\]
      \[k = \frac{3}{2}\]
      Then multiply the smaller volume by the cube of this factor.
      \[48\left(\frac{3}{2}\right)^3 = 162\]
      Always pass through the length ratio when moving between area and volume.

  - id: vol-005
    difficulty: hard
    topic: similar-solids-ratios
    stem: |-
      Right circular cylinders A and B are similar. The volume of cylinder B is 48.8% less than the volume of cylinder A. The surface area of cylinder A is \(p\%\) greater than the surface area of cylinder B. What is the value of \(p\)?
    answers: ['56.25']
    check: 'k = (1 - 48.8/100)^(1/3); abs((1 + answer/100)*k^2 - 1) < 1e-9'
    rationale: |-
      Turn the percent into a ratio before taking any root. Cylinder B has \(1 - 0.488 = 0.512\) times the volume of cylinder A, and a volume ratio is the cube of the length ratio \(k\).
      \[k = \sqrt[3]{0.512} = 0.8\]
      So B has \(0.8^2 = 0.64\) times the surface area of A. The question compares A with B, the other way around, so take the reciprocal.
      \[\frac{1}{0.64} = 1.5625\]
      The surface area of A is 156.25% of that of B, which is 56.25% greater. It is not 36% greater: that percent uses A as the starting amount.

  - id: vol-006
    difficulty: hard
    topic: similar-solids-ratios
    stem: |-
      A plane parallel to the base of a solid right circular cone divides the cone into two pieces, one of which is a smaller cone. The surface area of the smaller cone is \(\frac{9}{25}\) of the surface area of the original cone. The volume of the other piece is \(784\pi\) cubic centimeters. What is the volume, in cubic centimeters, of the smaller cone?
    choices:
      - text: '\(216\pi\)'
        correct: true
      - text: '\(441\pi\)'
        mistake: |-
          This splits the volume into 9 parts and 16 parts, as though \(\frac{9}{25}\) were the ratio of volumes. It is the ratio of surface areas.
      - text: '\(1{,}000\pi\)'
        mistake: |-
          This is the volume of the original cone, with both pieces included. Subtract the \(784\pi\) of the other piece to get the smaller cone.
      - text: '\(1{,}176\pi\)'
        mistake: |-
          This splits the volume into 3 parts and 2 parts, using the length ratio \(\frac{3}{5}\). That ratio must be cubed before it applies to volume.
    check: 'answer/(answer + 784*pi) == (9/25)^(3/2)'
    rationale: |-
      The smaller cone is similar to the original cone, but the other piece is not. The ratio of lengths is the square root of the ratio of surface areas, or \(\frac{3}{5}\). Cube it to compare the volumes.
      \[\left(\frac{3}{5}\right)^3 = \frac{27}{125}\]
      If the original cone is 125 equal parts, the smaller cone is 27 of them and the other piece is the remaining 98. Find one part, then 27 parts.
      \[\frac{784\pi}{98} = 8\pi\]
      \[27(8\pi) = 216\pi\]

  - id: vol-007
    difficulty: easy
    topic: prism-cylinder-volume
    context: true
    stem: |-
      A postal clerk measures a parcel that is in the shape of a right rectangular prism. The parcel is 14 inches long, 10 inches wide, and 6 inches tall. What is the volume, in cubic inches, of the parcel?
    choices:
      - text: '30'
        mistake: |-
          This is the sum of the three measurements. Volume counts the cubes that fill the parcel, so the measurements must be multiplied.
      - text: '140'
        mistake: |-
          The product \(14(10)\) is only the area of the bottom of the parcel. It still has to be multiplied by the height of 6 inches.
      - text: '568'
        mistake: |-
          This is the surface area, the total area of the six faces. It tells how much cardboard covers the parcel, not how much space the parcel fills.
      - text: '840'
        correct: true
    check: 'answer == 14*10*6'
    rationale: |-
      The volume of a right rectangular prism is its length times its width times its height. All three measurements are already in inches, so multiply them as they are.
      \[V = (14)(10)(6) = 840\]
      You can picture this as 6 layers, each made of 140 one-inch cubes, for a total of 840 cubic inches.

  - id: vol-008
    difficulty: easy
    topic: prism-cylinder-volume
    context: true
    stem: |-
      The inside of a canning jar is a right circular cylinder with a radius of 4 centimeters and a height of 11 centimeters. How many cubic centimeters of jam does the jar hold when it is completely full?
    choices:
      - text: '\(44\pi\)'
        mistake: |-
          This multiplies the radius by the height without squaring the radius. The circular base has an area of \(16\pi\), not \(4\pi\).
      - text: '\(88\pi\)'
        mistake: |-
          This doubles the radius instead of squaring it. The result, \(2\pi rh\), is the area of the jar’s curved wall rather than its volume.
      - text: '\(176\pi\)'
        correct: true
      - text: '\(704\pi\)'
        mistake: |-
          This squares the diameter, 8, in place of the radius. The given 4 centimeters is already the length that the formula needs.
    check: 'answer == pi*4^2*11'
    rationale: |-
      The amount of jam that a full jar holds is the volume of the cylinder, which is the area of its circular base times its height. Substitute 4 for the radius and 11 for the height, and square the radius before multiplying.
      \[V = \pi r^2 h\]
      \[V = \pi(4)^2(11) = 176\pi\]
      The jar holds \(176\pi\) cubic centimeters.

  - id: vol-009
    difficulty: medium
    topic: prism-cylinder-volume
    context: true
    stem: |-
      The interior of an open freight car is a right rectangular prism that is 16 meters long, 3 meters wide, and 2.5 meters deep. The car is loaded with wood chips, which form a level surface 75 centimeters below the top of the car. What is the volume, in cubic meters, of the load? (1 meter = 100 centimeters)
    answers: ['84']
    check: 'answer == 16*3*2.5 - 16*3*75/100'
    rationale: |-
      The load is a prism with the same length and width as the car but a smaller height. The 75 centimeters measures the empty space above the load, so convert it to 0.75 meter and subtract it from the depth of the car.
      \[2.5 - 0.75 = 1.75\]
      Now that all three dimensions are in meters, multiply them.
      \[(16)(3)(1.75) = 84\]

  - id: vol-010
    difficulty: hard
    topic: inscribed-solid-gap
    stem: |-
      A right rectangular prism has square bases, a height of 14 inches, and a surface area of 576 square inches. All eight vertices of the prism lie on a sphere. To the nearest cubic inch, what is the volume of the space that is inside the sphere but outside the prism?
    choices:
      - text: '541'
        mistake: |-
          This takes the height, 14, as the diameter of the sphere. Such a sphere would reach the centers of the two bases but not the vertices.
      - text: '1,299'
        mistake: |-
          This uses the diagonal of a side face, \(\sqrt{260}\), as the diameter. A diameter passes through the center of the prism, so it involves all three dimensions.
      - text: '2,158'
        correct: true
      - text: '3,054'
        mistake: |-
          This is the volume of the entire sphere. The prism takes up 896 cubic inches of that space, which must be subtracted.
    check: 's = (-56 + sqrt(56^2 + 8*576))/4; r = sqrt(2*s^2 + 14^2)/2; answer == round(4/3*pi*r^3 - 14*s^2)'
    rationale: |-
      First find the side \(s\) of a base. The surface is two squares and four \(s\)-by-14 rectangles.
      \[2s^2 + 56s = 576\]
      \[2(s + 36)(s - 8) = 0\]
      So \(s = 8\), and the volume of the prism is \(8^2(14) = 896\). The segment that joins opposite vertices through the center of the prism is a diameter of the sphere. Find it by applying the Pythagorean theorem across the base and then up the height.
      \[d = \sqrt{8^2 + 8^2 + 14^2} = 18\]
      The radius is 9. Subtract the prism from the sphere.
      \[\frac{4}{3}\pi(9)^3 - 896 \approx 2{,}158\]

  - id: vol-011
    difficulty: hard
    topic: inscribed-solid-gap
    stem: |-
      A right circular cylinder is inscribed in a sphere so that the edge of each base lies on the sphere. The volume of the sphere is \(4{,}500\pi\), and the height of the cylinder is \(\frac{3}{4}\) of the diameter of its base. The part of the sphere that is outside the cylinder has a volume of \(k\pi\). What is the value of \(k\)?
    answers: ['1908']
    check: 'R = cbrt(4500*3/4); d = 2*R/sqrt(1 + (3/4)^2); answer == 4500 - (d/2)^2*(3/4)*d'
    rationale: |-
      Use the volume of the sphere to find its radius, \(R\).
      \[\frac{4}{3}\pi R^3 = 4{,}500\pi\]
      \[R = 15\]
      A vertical slice through the center shows a rectangle inside a circle. Its sides are the cylinder’s diameter and height, and its diagonal is the sphere’s diameter, 30. Call the cylinder’s diameter \(4x\) and its height \(3x\).
      \[(4x)^2 + (3x)^2 = 30^2\]
      \[x = 6\]
      The cylinder has diameter 24, radius 12, and height 18. Subtract its volume from the volume of the sphere.
      \[\pi(12)^2(18) = 2{,}592\pi\]
      \[k = 4{,}500 - 2{,}592 = 1{,}908\]

  - id: vol-012
    difficulty: hard
    topic: inscribed-solid-gap
    stem: |-
      The base of a right circular cone is inscribed in one square base of a right prism, and the vertex of the cone is at the center of the opposite base. The space inside the prism that is not occupied by the cone has a volume of \(k\) cubic units. Which expression represents the volume, in cubic units, of the cone?
    choices:
      - text: '\(\frac{\pi k}{12}\)'
        mistake: |-
          The cone is \(\frac{\pi}{12}\) of the whole prism, but \(k\) is not the volume of the whole prism. It is only the space around the cone.
      - text: '\(\frac{\pi k}{4 - \pi}\)'
        mistake: |-
          This leaves the factor \(\frac{1}{3}\) out of the cone’s volume. It would be correct for a cylinder inscribed in the same prism.
      - text: '\(\frac{12k}{12 - \pi}\)'
        mistake: |-
          This is the volume of the prism, which includes both the cone and the space around it. Subtracting \(k\) from it would leave the cone.
      - text: '\(\frac{\pi k}{12 - \pi}\)'
        correct: true
    check: 'r = 2; h = 5; cone = pi*r^2*h/3; valueAt({k: (2*r)^2*h - cone}) == cone'
    rationale: |-
      Let the cone have radius \(r\) and height \(h\). Its base touches all four sides of the square, so the square has side \(2r\) and the prism has volume \(4r^2h\). Subtract the cone to express the empty space.
      \[k = 4r^2h - \frac{1}{3}\pi r^2h\]
      \[k = \frac{r^2h}{3}(12 - \pi)\]
      You can’t find \(r\) and \(h\) separately, and you don’t need to. Isolate the factor that appears in the cone’s volume.
      \[\frac{r^2h}{3} = \frac{k}{12 - \pi}\]
      The volume of the cone is \(\pi\) times this, or \(\frac{\pi k}{12 - \pi}\).

  - id: vol-013
    difficulty: easy
    topic: dimension-from-volume
    figure:
      kind: geometry
      description: A right rectangular prism has a length of 9 feet, a width of 5 feet and a height of h feet.
      toScale: false
      points: {_A: [0, 0], _B: [9, 0], _C: [12, 2.4], _D: [3, 2.4], _E: [0, 6], _F: [9, 6], _G: [12, 8.4], _H: [3, 8.4]}
      paths: [[_A, _B, _F, _E, _A], [_B, _C, _G, _H, _E], [_F, _G]]
      dashedPaths: [[_A, _D, _C], [_D, _H]]
      sides: [{between: [_A, _B], text: 9 ft}, {between: [_B, _C], text: 5 ft}, {between: [_C, _G], text: h ft}]
    stem: |-
      The right rectangular prism shown has a volume of 360 cubic feet. What is the value of \(h\)?
    choices:
      - text: '8'
        correct: true
      - text: '40'
        mistake: |-
          This divides 360 by the length, 9, and stops. The result is the area of a side face, which must still be divided by the width, 5.
      - text: '45'
        mistake: |-
          The product \(9(5)\) is the area of the base. That is the number to divide the volume by, not the height itself.
      - text: '315'
        mistake: |-
          This subtracts the base area, 45, from 360. The base area is multiplied by the height, so undo that step by dividing.
    check: '9*5*answer == 360'
    rationale: |-
      The volume of a rectangular prism is the product of its length, width, and height. Here you know the volume and two of the dimensions, so substitute them and solve for the third.
      \[(9)(5)h = 360\]
      \[45h = 360\]
      Dividing both sides by 45 gives \(h = 8\), so the prism is 8 feet tall.

  - id: vol-014
    difficulty: medium
    topic: dimension-from-volume
    figure:
      kind: geometry
      description: A right circular cylinder has a height of 12 meters. Segment PQ passes through the center of the top base, with both endpoints on its edge.
      toScale: false
      points: {_O: [0, 0], _T: [0, 12], _A: [-6, 0], _B: [6, 0], P: [-6, 12], Q: [6, 12]}
      paths: [[_A, P, Q, _B]]
      dots: [_T]
      circles:
        - {center: _T, radius: 6, radiusY: 1.8}
        - {center: _O, radius: 6, radiusY: 1.8, degrees: [180, 360]}
        - {center: _O, radius: 6, radiusY: 1.8, degrees: [0, 180], dashed: true}
      sides: [{between: [_B, Q], text: 12 m}]
      labelPositions: {P: w, Q: e}
    stem: |-
      In the figure, \(\overline{PQ}\) is a diameter of a base of the right circular cylinder. If the volume of the cylinder is \(588\pi\) cubic meters, what is the length, in meters, of \(\overline{PQ}\)?
    choices:
      - text: '7'
        mistake: |-
          This is the radius, the distance from the center of the base to its edge. The segment in the figure runs all the way across.
      - text: '14'
        correct: true
      - text: '49'
        mistake: |-
          Dividing the volume by \(12\pi\) gives 49, but that is the square of the radius. Take its square root, and then double the result.
      - text: '98'
        mistake: |-
          This doubles 49 as though 49 were the radius. The volume formula contains \(r^2\), so a square root is needed before doubling.
    check: 'pi*(answer/2)^2*12 == 588*pi'
    rationale: |-
      The formula \(V = \pi r^2h\) uses the radius, so find the radius first. Substitute the given volume and the height from the figure, and divide both sides by \(12\pi\).
      \[\pi r^2(12) = 588\pi\]
      \[r^2 = 49\]
      A length is positive, so the radius is 7 meters. A diameter is twice the radius, which makes \(PQ = 14\) meters.

  - id: vol-015
    difficulty: medium
    topic: dimension-from-volume
    figure:
      kind: geometry
      description: Each base of a right prism is a right triangle with one leg of length 8 and a hypotenuse of length 17. An edge joining the two bases is labeled x.
      toScale: false
      points: {_A: [0, 0], _B: [15, 0], _C: [0, 8], _D: [7, 6.5], _E: [22, 6.5], _F: [7, 14.5]}
      paths: [[_A, _B, _C, _A], [_B, _E, _F, _C]]
      dashedPaths: [[_A, _D, _E], [_D, _F]]
      sides: [{between: [_A, _C], text: 8}, {between: [_E, _F], text: 17}, {between: [_B, _E], text: x}]
      angles: [{at: [_C, _A, _B], right: true}]
    stem: |-
      The bases of the right prism shown are congruent right triangles, each with a hypotenuse of length 17 and one leg of length 8. The prism’s volume is 780 cubic units. What is the value of \(x\)?
    answers: ['13']
    check: '8*sqrt(17^2 - 8^2)/2*answer == 780'
    rationale: |-
      The volume of any prism is the area of a base times the distance between the bases. The area of a right triangle comes from its two legs, so use the Pythagorean theorem to find the missing leg.
      \[\sqrt{17^2 - 8^2} = 15\]
      Each base has area \(\frac{1}{2}(8)(15) = 60\). Set up the volume and solve.
      \[60x = 780\]
      \[x = 13\]

  - id: vol-016
    difficulty: hard
    topic: joined-prisms-surface
    stem: |-
      Two identical right rectangular prisms each have a surface area of 368 square centimeters. When they are joined along one pair of matching faces, they form a rectangular prism with a surface area of 676 square centimeters. When they are instead joined along a different pair of matching faces, they form a rectangular prism with a surface area of 596 square centimeters. What is the volume, in cubic centimeters, of one of the two original prisms?
    answers: ['420']
    check: 'p = (2*368 - 676)/2; q = (2*368 - 596)/2; r = 368/2 - p - q; answer == sqrt(p*q*r)'
    rationale: |-
      Apart, the prisms have \(2(368) = 736\) square centimeters of surface. Joining them hides two matching faces, so each decrease is twice the area of one face. Call the edge lengths \(a\), \(b\), and \(c\).
      \[ab = \frac{736 - 676}{2} = 30\]
      \[ac = \frac{736 - 596}{2} = 70\]
      The three different faces make up half of one prism’s surface, or 184.
      \[bc = 184 - 30 - 70 = 84\]
      Multiplying the three face areas uses each edge twice, which gives the square of the volume.
      \[(abc)^2 = (30)(70)(84)\]
      \[abc = 420\]
      The edges turn out to be 5, 6, and 14.

  - id: vol-017
    difficulty: hard
    topic: joined-prisms-surface
    stem: |-
      A solid right prism with square bases has a height of 63 millimeters. Cuts parallel to the bases divide it into 5 smaller prisms. The sum of the surface areas of the 5 smaller prisms is 50% greater than the surface area of the original prism. What is the side length, in millimeters, of each square base?
    choices:
      - text: '14'
        mistake: |-
          This counts 5 cuts and 10 new faces. It takes only 4 cuts to make 5 pieces, so 8 new faces appear.
      - text: '15.75'
        mistake: |-
          This takes 50% of only the four rectangular sides, solving \(8s^2 = 126s\). The original surface area also includes the two square bases.
      - text: '18'
        correct: true
      - text: '42'
        mistake: |-
          This adds just one square for each of the 4 cuts. Every cut exposes two squares, one on the piece above it and one on the piece below.
    check: '5*(2*answer^2 + 4*answer*63/5) == 1.5*(2*answer^2 + 4*answer*63)'
    rationale: |-
      Let \(s\) be the side of a base. The original surface consists of two squares and four \(s\)-by-63 rectangles, for an area of \(2s^2 + 252s\).
      Making 5 pieces takes 4 cuts, and each cut exposes 2 new squares. Wherever the cuts are made, the added area is \(8s^2\), and this is 50% of the original area.
      \[8s^2 = 0.5(2s^2 + 252s)\]
      \[7s^2 = 126s\]
      A side length can’t be 0, so divide by \(7s\) to get \(s = 18\).

  - id: vol-018
    difficulty: hard
    topic: joined-prisms-surface
    stem: |-
      A number of identical cubes are glued face to face in a single row to form a right rectangular prism with a volume of 270 cubic inches. The surface area of the prism is 30% less than the sum of the surface areas of the cubes before they were glued. What is the surface area, in square inches, of the prism?
    choices:
      - text: '360'
        mistake: |-
          This counts 4 exposed faces on each of the 10 cubes. The cubes at the two ends of the row each show a fifth face.
      - text: '378'
        correct: true
      - text: '459'
        mistake: |-
          This removes only one face at each of the 9 joints, leaving 51 faces. A joint hides a face of both cubes that meet there.
      - text: '540'
        mistake: |-
          This is the total surface area of the 10 separate cubes. Gluing them together hides 30% of that area inside the prism.
    check: 'n = 2/(0.7*6 - 4); s = cbrt(270/n); abs(answer - (2*s^2 + 4*s*n*s)) < 1e-6'
    rationale: |-
      Count faces first, since they all have the same area. Apart, \(n\) cubes show \(6n\) faces. In a row, each cube shows 4 faces and the two ends add 2 more. That count is 70% of the original.
      \[4n + 2 = 0.7(6n)\]
      \[n = 10\]
      Each cube has volume \(\frac{270}{10} = 27\), so its edge is 3 inches and each face has an area of 9 square inches. The prism shows \(4(10) + 2 = 42\) of these faces.
      \[42(9) = 378\]

  - id: vol-019
    difficulty: easy
    topic: composite-shaded-area
    figure:
      kind: geometry
      description: A rectangle is 14 units long and 9 units wide. A square with side length 5 fills its upper right corner and is not shaded. The rest of the rectangle is shaded.
      toScale: true
      points: {_A: [0, 0], _B: [14, 0], _C: [14, 9], _D: [0, 9], _E: [9, 9], _F: [9, 4], _G: [14, 4]}
      paths: [[_A, _B, _C, _D, _A], [_E, _F, _G]]
      shadedPolygons: [[_A, _B, _G, _F, _E, _D]]
      sides: [{between: [_A, _B], text: 14}, {between: [_A, _D], text: 9}, {between: [_E, _C], text: 5}, {between: [_C, _G], text: 5}]
    stem: |-
      The figure shows a square with side length 5 inside a rectangle with length 14 and width 9. What is the area of the shaded region?
    choices:
      - text: '25'
        mistake: |-
          This is the area of the square, the one part of the rectangle that is not shaded. It is the amount to subtract.
      - text: '36'
        mistake: |-
          Subtracting 5 from both dimensions gives \(9(4)\), which removes two whole strips of the rectangle. Only one corner square should be removed.
      - text: '101'
        correct: true
      - text: '126'
        mistake: |-
          This is the area of the whole rectangle, \(14(9)\). It still includes the unshaded square in the corner, which has an area of 25.
    check: 'answer == 14*(9 - 5) + (14 - 5)*5'
    rationale: |-
      The shaded region is the whole rectangle except for the square in the corner. When a region is a simple shape with a piece missing, find the area of the whole shape and subtract the area of the missing piece.
      \[14(9) - 5^2\]
      \[= 126 - 25 = 101\]
      The shaded area is 101 square units.

  - id: vol-020
    difficulty: medium
    topic: composite-shaded-area
    figure:
      kind: geometry
      description: Rectangle ABCD has AD = 15 and AB = 8. A semicircle with diameter CD lies outside the rectangle.
      toScale: true
      points: {A: [0, 0], B: [0, 8], C: [15, 8], D: [15, 0], _O: [15, 4]}
      paths: [[C, B, A, D]]
      dashedPaths: [[C, D]]
      circles: [{center: _O, radius: 4, degrees: [-90, 90]}]
      sides: [{between: [A, D], text: 15}, {between: [A, B], text: 8}]
      labelPositions: {C: n, D: s}
    stem: |-
      The figure shown is made up of rectangle \(ABCD\) and a semicircle with diameter \(\overline{CD}\). What is the total area, in square units, of the figure?
    choices:
      - text: '\(120 + 4\pi\)'
        mistake: |-
          The value \(4\pi\) is the length of the curved edge, half of a circumference. The semicircle’s area is half of \(\pi r^2\).
      - text: '\(120 + 8\pi\)'
        correct: true
      - text: '\(120 + 16\pi\)'
        mistake: |-
          This adds the area of a full circle with radius 4. Only half of that circle is attached to the rectangle.
      - text: '\(120 + 32\pi\)'
        mistake: |-
          This uses 8 as the radius of the semicircle. The side of length 8 is its diameter, so the radius is only 4.
    check: 'answer == 15*8 + pi*(8/2)^2/2'
    rationale: |-
      Find the two areas separately and add them. The rectangle has an area of \(15(8) = 120\). Opposite sides of a rectangle are equal, so the diameter \(CD\) is 8 and the radius is 4. A semicircle has half the area of a full circle.
      \[\frac{1}{2}\pi(4)^2 = 8\pi\]
      Together, the two parts have an area of \(120 + 8\pi\).

  - id: vol-021
    difficulty: medium
    topic: composite-shaded-area
    figure:
      kind: geometry
      description: In rectangle ABCD, AB = 10 and AD = 16. Point E is on side BC with BE = 6, and point F is on side CD with DF = 4. Triangle AEF is shaded.
      toScale: true
      points: {A: [0, 0], B: [0, 10], C: [16, 10], D: [16, 0], E: [6, 10], F: [16, 4]}
      paths: [[A, B, C, D, A], [A, E, F, A]]
      shadedPolygons: [[A, E, F]]
      sides: [{between: [A, B], text: 10}, {between: [A, D], text: 16}, {between: [B, E], text: 6}, {between: [D, F], text: 4}]
      labelPositions: {E: n, F: e}
    stem: |-
      Points \(E\) and \(F\) lie on the sides of rectangle \(ABCD\), as shown. What is the area of shaded triangle \(AEF\)?
    choices:
      - text: '68'
        correct: true
      - text: '80'
        mistake: |-
          This is half of the rectangle. A triangle with a full side of the rectangle as its base can cover half, but this triangle has no such side.
      - text: '92'
        mistake: |-
          This is the combined area of the three unshaded triangles. Subtract it from the rectangle’s area, 160, to get the shaded part.
      - text: '98'
        mistake: |-
          This subtracts only the two corner triangles whose legs are labeled. Triangle \(ECF\), with legs 10 and 6, is also unshaded and must be subtracted.
    check: 'answer == abs(det([[6, 10], [16, 4]]))/2'
    rationale: |-
      The shaded triangle has no convenient base and height, so subtract the three right triangles around it from the rectangle. The unlabeled legs are \(EC = 16 - 6 = 10\) and \(CF = 10 - 4 = 6\). The areas of triangles \(ABE\), \(ECF\), and \(ADF\), in that order, are:
      \[\frac{1}{2}(10)(6) = 30\]
      \[\frac{1}{2}(10)(6) = 30\]
      \[\frac{1}{2}(16)(4) = 32\]
      They add up to 92, and the rectangle’s area is 160, so the shaded area is \(160 - 92 = 68\).

  - id: vol-022
    difficulty: medium
    topic: dimension-scaling-volume
    context: true
    stem: |-
      A candy maker has two molds, each in the shape of a right circular cylinder. The first mold holds 40 milliliters of chocolate. The second mold has 3 times the radius and half the height of the first. How many milliliters of chocolate does the second mold hold?
    choices:
      - text: '30'
        mistake: |-
          This squares the wrong factor, computing \(40(3)\left(\frac{1}{2}\right)^2\). In a cylinder’s volume it is the radius that is squared, not the height.
      - text: '60'
        mistake: |-
          This multiplies 40 by 3 and then by \(\frac{1}{2}\). Tripling the radius makes the area of the base 9 times as large, not 3 times.
      - text: '90'
        mistake: |-
          This squares both factors, multiplying 40 by \(\frac{9}{4}\). The height appears only once in the formula, so halving it simply halves the volume.
      - text: '180'
        correct: true
    check: 'r = 2; h = 40/(pi*r^2); answer == pi*(3*r)^2*(h/2)'
    rationale: |-
      You don’t need the actual dimensions. If the first mold has radius \(r\) and height \(h\), then \(\pi r^2h = 40\). Put the new dimensions into the same formula and see what multiple of the old volume appears.
      \[\pi(3r)^2\left(\frac{h}{2}\right) = \frac{9}{2}\pi r^2h\]
      The second mold holds \(\frac{9}{2}\) times as much as the first.
      \[\frac{9}{2}(40) = 180\]

  - id: vol-023
    difficulty: hard
    topic: dimension-scaling-volume
    stem: |-
      The circumference of the base of a right circular cone is 150% greater than the circumference of the base of a right circular cylinder. The volume of the cone is 25% less than the volume of the cylinder. If the height of the cone is \(p\%\) less than the height of the cylinder, what is the value of \(p\)?
    choices:
      - text: '10'
        mistake: |-
          This uses the factor 2.5 without squaring it, which makes the height factor 0.9. The area of the base grows by a factor of 6.25.
      - text: '36'
        mistake: |-
          The cone’s height is 36% of the cylinder’s height. The question asks how much less it is, which is the rest of the 100%.
      - text: '64'
        correct: true
      - text: '88'
        mistake: |-
          This omits the \(\frac{1}{3}\) in the volume of a cone, which makes the height factor 0.12. That would be right only if both solids were cylinders.
    check: '(1 + 150/100)^2*(1 - answer/100)/3 == 1 - 25/100'
    rationale: |-
      Let the cylinder have radius \(r\) and height \(h\). A circumference that is 150% greater is 2.5 times as great, so the cone’s radius is \(2.5r\). Call the cone’s height \(kh\). Its volume is 0.75 times the cylinder’s, and \(\pi r^2h\) divides out of both sides.
      \[\frac{1}{3}\pi(2.5r)^2(kh) = 0.75\pi r^2h\]
      \[\frac{6.25k}{3} = 0.75\]
      \[k = 0.36\]
      The cone’s height is 36% of the cylinder’s height, so it is 64% less.

  - id: vol-024
    difficulty: hard
    topic: dimension-scaling-volume
    stem: |-
      The volume of right circular cylinder Y is 15 times the volume of right circular cylinder X. The area of the curved surface of cylinder Y, not including its bases, is 6 times that of cylinder X. Cylinder Y is 21 centimeters taller than cylinder X. What is the height, in centimeters, of cylinder Y?
    answers: ['36']
    check: 'b = answer/(answer - 21); a = 6/b; a^2*b == 15'
    rationale: |-
      The cylinders need not be similar, so give each dimension its own factor: Y has \(a\) times the radius and \(b\) times the height of X. Volume is \(\pi r^2h\), and the curved surface has area \(2\pi rh\), so the two comparisons become:
      \[a^2b = 15\]
      \[ab = 6\]
      Dividing the first equation by the second gives \(a = 2.5\), and then \(b = 2.4\). If X has height \(h\), use the difference in heights.
      \[2.4h - h = 21\]
      \[h = 15\]
      Cylinder Y is \(15 + 21 = 36\) centimeters tall.

  - id: vol-025
    difficulty: easy
    topic: side-from-area
    stem: |-
      A square has an area of 196 square yards. What is the perimeter, in yards, of the square?
    choices:
      - text: '14'
        mistake: |-
          This is the length of a single side. The perimeter goes all the way around the square, so it includes four of these sides.
      - text: '28'
        mistake: |-
          This adds one length and one width, \(14 + 14\). That covers only two of the square’s four sides, or half of the perimeter.
      - text: '49'
        mistake: |-
          This divides the area by 4. Dividing by 4 turns a perimeter into a side length; to get a side from an area, take the square root.
      - text: '56'
        correct: true
    check: '(answer/4)^2 == 196'
    rationale: |-
      The area of a square is its side length multiplied by itself, so the side length is the square root of the area.
      \[s = \sqrt{196} = 14\]
      The perimeter is the distance around the square. All four sides are equal, so multiply the side length by 4.
      \[4(14) = 56\]
      The perimeter is 56 yards.
