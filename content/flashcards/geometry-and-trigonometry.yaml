domain: Geometry and Trigonometry
flashcards:
  - id: card-geo-001
    front: |-
      What do the angles of a triangle add up to?
    back: |-
      \[180°\]
      If two angles measure \(50°\) and \(60°\), the third measures \(70°\).
  - id: card-geo-002
    front: |-
      What is the Pythagorean theorem?
    back: |-
      In a right triangle with hypotenuse \(c\):
      \[a^2 + b^2 = c^2\]
      Legs of 5 and 12 give \(c = \sqrt{169} = 13\).
  - id: card-geo-003
    front: |-
      What is the area of a triangle?
    back: |-
      \[A = \frac{1}{2}bh\]
      The height is perpendicular to the base. A base of 10 and a height of 6 give an area of 30.
  - id: card-geo-004
    front: |-
      What is the area of a circle?
    back: |-
      \[A = \pi r^2\]
      Halve a diameter first. A diameter of 10 gives \(r = 5\) and an area of \(25\pi\).
  - id: card-geo-005
    front: |-
      What is the circumference of a circle?
    back: |-
      \[C = 2\pi r = \pi d\]
      A radius of 7 gives a circumference of \(14\pi\).
  - id: card-geo-006
    front: |-
      What is true of *vertical angles*?
    back: |-
      They’re equal. They lie opposite each other where two lines cross.
      If one measures \(40°\), so does the one opposite. Each angle beside it measures \(140°\), completing a straight line.
  - id: card-geo-007
    front: |-
      A line crosses two parallel lines. How are the eight angles related?
    back: |-
      All the acute angles are equal, and all the obtuse angles are equal. One of each adds up to \(180°\), such as \(65°\) and \(115°\). If the line is perpendicular, all measure \(90°\).
  - id: card-geo-008
    front: |-
      What does an exterior angle of a triangle equal?
    back: |-
      The sum of the two interior angles that aren’t next to it.
      If those measure \(45°\) and \(75°\), the exterior angle measures \(120°\).
  - id: card-geo-009
    front: |-
      What is true of the angles of an isosceles triangle?
    back: |-
      The angles opposite the two equal sides are equal.
      If the angle between the equal sides measures \(40°\), the other two each measure \(70°\).
  - id: card-geo-010
    front: |-
      What are sine, cosine and tangent in a right triangle?
    back: |-
      Remember SOH CAH TOA.
      \[\sin A = \frac{\text{opposite}}{\text{hypotenuse}}\]
      \[\cos A = \frac{\text{adjacent}}{\text{hypotenuse}}\]
      \[\tan A = \frac{\text{opposite}}{\text{adjacent}}\]
  - id: card-geo-011
    front: |-
      What are the side ratios of a 45°-45°-90° triangle?
    back: |-
      \[s : s : s\sqrt{2}\]
      The hypotenuse is \(\sqrt{2}\) times a leg. A square with side 5 has a diagonal of \(5\sqrt{2}\).
  - id: card-geo-012
    front: |-
      What are the side ratios of a 30°-60°-90° triangle?
    back: |-
      \[x : x\sqrt{3} : 2x\]
      The shortest side is opposite the \(30°\) angle. A hypotenuse of 8 gives legs of 4 and \(4\sqrt{3}\).
  - id: card-geo-013
    front: |-
      What is the equation of a circle with center \((h, k)\) and radius \(r\)?
    back: |-
      \[(x - h)^2 + (y - k)^2 = r^2\]
      So \((x - 2)^2 + (y + 1)^2 = 9\) has center \((2, -1)\) and radius 3.
  - id: card-geo-014
    front: |-
      What is the volume of a rectangular prism?
    back: |-
      \[V = lwh\]
      A box measuring 2 by 3 by 5 has a volume of 30. For a cube with edge \(s\), the volume is \(s^3\).
  - id: card-geo-015
    front: |-
      What is the volume of a cylinder?
    back: |-
      \[V = \pi r^2 h\]
      It’s the base’s area times the height. A radius of 3 and a height of 4 give \(36\pi\).
  - id: card-geo-016
    front: |-
      What is the volume of a cone or a pyramid?
    back: |-
      \[V = \frac{1}{3}Bh\]
      Here \(B\) is the base’s area. A cone with radius 3 and height 5 has a volume of \(\frac{1}{3}(9\pi)(5) = 15\pi\).
  - id: card-geo-017
    front: |-
      What is the volume of a sphere?
    back: |-
      \[V = \frac{4}{3}\pi r^3\]
      A radius of 6 gives \(\frac{4}{3}\pi(216) = 288\pi\).
  - id: card-geo-018
    front: |-
      What is the surface area of a rectangular prism?
    back: |-
      \[2(lw + lh + wh)\]
      Add the areas of all six faces. A box measuring 2 by 3 by 4 has a surface area of \(2(6 + 8 + 12) = 52\).
  - id: card-geo-019
    front: |-
      What is true of *similar* triangles?
    back: |-
      Matching angles are equal, and matching sides are in proportion.
      Sides of 3, 4 and 6 scale to 9, 12 and 18, while the angles stay the same.
  - id: card-geo-020
    front: |-
      How many pairs of equal angles prove two triangles similar?
    back: |-
      Two, because the third pair must then match as well.
      A line through a triangle, parallel to one side, cuts off a smaller similar triangle for this reason.
  - id: card-geo-021
    front: |-
      Which sets of matching parts prove two triangles *congruent*?
    back: |-
      SSS, SAS, ASA and AAS, where S is a side and A is an angle. For right triangles, the hypotenuse and a leg also work. AAA and SSA aren’t enough.
  - id: card-geo-022
    front: |-
      Every length is multiplied by \(k\). What happens to area and volume?
    back: |-
      Area is multiplied by \(k^2\) and volume by \(k^3\).
      Doubling a cube’s edges gives 4 times the surface area and 8 times the volume.
  - id: card-geo-023
    front: |-
      What do the interior angles of an \(n\)-sided polygon add up to?
    back: |-
      \[(n - 2) \cdot 180°\]
      A hexagon’s angles total \(720°\). If it’s regular, each measures \(120°\).
  - id: card-geo-024
    front: |-
      Which four Pythagorean triples are worth memorizing?
    back: |-
      3, 4, 5
      5, 12, 13
      8, 15, 17
      7, 24, 25
      Their multiples, such as 6, 8, 10, also form right triangles.
  - id: card-geo-025
    front: |-
      How are the sine and cosine of complementary angles related?
    back: |-
      The sine of one equals the cosine of the other.
      \[\sin x° = \cos(90° - x°)\]
      So \(\sin 20° = \cos 70°\).
  - id: card-geo-026
    front: |-
      How do you convert degrees to radians?
    back: |-
      Multiply by \(\frac{\pi}{180}\). So \(60°\) is \(\frac{\pi}{3}\) radians.
      To convert back, multiply by \(\frac{180}{\pi}\).
  - id: card-geo-027
    front: |-
      What is the length of an arc with a central angle of \(n°\)?
    back: |-
      \[\frac{n}{360} \cdot 2\pi r\]
      It’s a fraction of the circumference. A \(60°\) arc with radius 9 has length \(3\pi\).
  - id: card-geo-028
    front: |-
      What is the area of a sector with a central angle of \(n°\)?
    back: |-
      \[\frac{n}{360} \cdot \pi r^2\]
      It’s a fraction of the circle’s area. A \(90°\) sector with radius 4 has area \(4\pi\).
  - id: card-geo-029
    front: |-
      How does an inscribed angle compare with the central angle on the same arc?
    back: |-
      It’s half as large. An \(80°\) central angle matches a \(40°\) inscribed angle.
      So an angle inscribed in a semicircle measures \(90°\).
  - id: card-geo-030
    front: |-
      At what angle does a tangent line meet the radius at the point of contact?
    back: |-
      \[90°\]
      Draw that radius to make a right triangle. In the \(xy\)-plane, if the radius has slope 2, the tangent has slope \(-\frac{1}{2}\).
  - id: card-geo-031
    front: |-
      How do you find the radius of \(x^2 + y^2 - 6x = 16\) by hand?
    back: |-
      Complete the square by adding 9 to both sides.
      \[(x - 3)^2 + y^2 = 25\]
      The right side is \(r^2\), so the radius is 5.
  - id: card-geo-032
    front: |-
      What is the distance between two points?
    back: |-
      \[\sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2}\]
      From \((1, 2)\) to \((4, 6)\), it’s \(\sqrt{9 + 16} = 5\).
  - id: card-geo-033
    front: |-
      How do you find a circle’s center from the endpoints of a diameter?
    back: |-
      Find their midpoint by averaging each coordinate.
      Endpoints \((1, 3)\) and \((7, 11)\) give the center \((4, 7)\).
  - id: card-geo-034
    front: |-
      What are the coordinates of the point at angle \(\theta\) on the unit circle?
    back: |-
      \[(\cos\theta, \sin\theta)\]
      Measure counterclockwise from the positive \(x\)-axis. At \(\frac{\pi}{2}\) radians, the point is \((0, 1)\), so the cosine is 0 and the sine is 1.
  - id: card-geo-035
    front: |-
      Two sides of a triangle measure 4 and 9. How long can the third be?
    back: |-
      \[5 < x < 13\]
      The third side must be greater than the difference of the other two and less than their sum.
  - id: card-geo-036
    front: |-
      Calculator: what should you check before finding a sine, cosine or tangent?
    back: |-
      The angle unit: degrees or radians.
      As a test, type sin(30). In degrees, it gives 0.5. A negative result means you’re in radians.
