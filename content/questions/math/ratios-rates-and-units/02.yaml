subskill: Ratios, rates, and units
questions:
  - id: rat-026
    difficulty: medium
    topic: density-table-comparison
    context: true
    figure:
      kind: table
      columns: ['District', 'Area (square miles)', 'People per square mile']
      rows: [['East', 12, 450], ['West', 28, 150]]
    stem: |-
      A township consists of two districts that do not overlap. The table shows the area and the population density of each district. What is the population density, in people per square mile, of the entire township?
    choices:
      - text: '240'
        correct: true
      - text: '300'
        mistake: |-
          Averaging 450 and 150 works only when the districts have equal areas. The less crowded district covers more land, so it pulls the overall density lower.
      - text: '360'
        mistake: |-
          This pairs each density with the other district’s area, using 450 for 28 square miles and 150 for 12. Multiply values from the same row.
      - text: '600'
        mistake: |-
          This adds the two densities. Populations add and areas add, but the density of the whole township has to lie between the densities of its districts.
    check: 'answer*(12 + 28) == 12*450 + 28*150'
    rationale: |-
      The township’s density is its total population divided by its total area. Recover each district’s population by multiplying its area by its density.
      \[12(450) = 5{,}400\]
      \[28(150) = 4{,}200\]
      Altogether, 9,600 people live on 40 square miles.
      \[\frac{9{,}600}{40} = 240\]
      The result is closer to 150 than to 450, as it should be, because most of the land is in the West district.

  - id: rat-027
    difficulty: medium
    topic: density-table-comparison
    context: true
    figure:
      kind: table
      columns: ['Cube', 'Edge length (cm)', 'Mass (g)']
      rows: [['Metal', 2, 72], ['Glass', 4, 160]]
    stem: |-
      A jeweler measured two solid cubes and recorded the results in the table. The density of the metal cube, in grams per cubic centimeter, is \(k\) times the density of the glass cube, in grams per cubic centimeter. What is the value of \(k\)?
    answers: ['3.6']
    check: '72/2^3 == answer*160/4^3'
    rationale: |-
      Density is mass divided by volume, and the table gives edge lengths, not volumes. Cube each edge length before dividing.
      \[\text{Metal: } \frac{72}{2^3} = 9\]
      \[\text{Glass: } \frac{160}{4^3} = 2.5\]
      To find how many times as dense the metal is, divide its density by the density of the glass.
      \[k = \frac{9}{2.5} = 3.6\]
      Dividing by the edge lengths themselves would wrongly suggest that the glass is denser.

  - id: rat-028
    difficulty: medium
    topic: map-area-scale
    context: true
    stem: |-
      On a map of a disc golf course, 1 centimeter represents 15 meters. A practice field appears on the map as a rectangle that is 6 centimeters long and 2 centimeters wide. What is the actual area, in square meters, of the practice field?
    choices:
      - text: '180'
        mistake: |-
          This multiplies the map area, 12 square centimeters, by 15 just once. The scale stretches both the length and the width, so it applies twice.
      - text: '225'
        mistake: |-
          This is the actual area represented by a single square centimeter of the map. The practice field covers 12 square centimeters on the map.
      - text: '240'
        mistake: |-
          This is the perimeter, in meters, of a field that is 90 meters by 30 meters. For the area, multiply the two dimensions instead.
      - text: '2,700'
        correct: true
    check: 'answer/15^2 == 6*2'
    rationale: |-
      A map scale applies to lengths, so convert the length and the width to meters before finding the area.
      \[6(15) = 90\]
      \[2(15) = 30\]
      Then multiply the actual dimensions.
      \[90(30) = 2{,}700\]
      The area is 2,700 square meters. You get the same result by multiplying the map area, 12 square centimeters, by the square of the scale factor, \(15^2\).

  - id: rat-029
    difficulty: hard
    topic: map-area-scale
    context: true
    stem: |-
      On the original plan for a fairground, 1 inch represents 60 feet. A copy of the plan is enlarged so that every length on the copy is 25% greater than the corresponding length on the original. On the copy, a parking lot has an area of 15 square inches. What is the actual area, in square yards, of the parking lot? (1 yard = 3 feet)
    choices:
      - text: '3,375'
        mistake: |-
          This undoes the enlargement by cutting lengths by 25%, so that an inch represents 45 feet. Reversing a 25% increase means dividing by 1.25, not multiplying by 0.75.
      - text: '3,840'
        correct: true
      - text: '4,800'
        mistake: |-
          This divides the area on the copy by 1.25 only once. Both dimensions were enlarged, so the area on the copy is \(1.25^2\) times the area on the original.
      - text: '11,520'
        mistake: |-
          This finds the correct 34,560 square feet but then divides by 3. A square yard measures 3 feet by 3 feet, so the divisor is 9.
    check: 'answer*3^2/60^2*1.25^2 == 15'
    rationale: |-
      Find the scale of the copy first. The 60 feet that took up 1 inch on the original take up 1.25 inches on the copy, so each inch of the copy represents fewer feet.
      \[\frac{60}{1.25} = 48\]
      Convert while this is still a length: 48 feet is 16 yards. Each square inch of the copy therefore represents a square that is 16 yards on a side, and the lot covers 15 of them.
      \[15(16^2) = 3{,}840\]

  - id: rat-030
    difficulty: hard
    topic: map-area-scale
    context: true
    stem: |-
      An island is shown on two nautical charts. On one chart, 2 centimeters represents 12 kilometers. On the other, 3 centimeters represents 12 kilometers. The areas of the island on the two charts differ by 15 square centimeters. What is the actual area, in square kilometers, of the island?
    answers: ['432']
    check: 'answer*(3/12)^2 - answer*(2/12)^2 == 15'
    rationale: |-
      One centimeter represents 6 kilometers on the first chart and 4 kilometers on the second. Square these to get area scales: one square centimeter represents 36 square kilometers on the first and 16 on the second.
      If the actual area is \(A\) square kilometers, the areas on the charts are \(\frac{A}{36}\) and \(\frac{A}{16}\) square centimeters. The second is greater, so subtract in that order.
      \[\frac{A}{16} - \frac{A}{36} = 15\]
      Multiply by 144 to clear the fractions.
      \[9A - 4A = 2{,}160\]
      \[A = 432\]

  - id: rat-031
    difficulty: easy
    topic: proportional-graph-rate
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows lesson time in hours and the vertical axis shows total charge in dollars, with a grid line every 30 dollars. A line starts at the origin and passes through the marked points (2, 90) and (4, 180).
      x: {label: Lesson time (hours), min: 0, max: 6, step: 1}
      y: {label: Total charge (dollars), min: 0, max: 270, step: 30}
      curves: [{y: '45*x', from: 0, to: 6}]
      points: [{at: [2, 90]}, {at: [4, 180]}]
    stem: |-
      The graph shows the total charge \(y\), in dollars, for \(x\) hours of violin lessons with a certain teacher. How much does the teacher charge, in dollars, per hour of lessons?
    choices:
      - text: '30'
        mistake: |-
          This is the spacing of the grid lines on the vertical axis. The line climbs one and a half of those spaces each hour, not just one.
      - text: '45'
        correct: true
      - text: '90'
        mistake: |-
          This is the height of the first marked point, but that point shows the charge for 2 hours. Divide by 2 to get the charge for one hour.
      - text: '180'
        mistake: |-
          This is the total charge for 4 hours, read from the second marked point. An hourly rate is the total charge divided by the number of hours.
    check: '2*answer == 90 and 4*answer == 180'
    rationale: |-
      The line starts at the origin, so the charge is proportional to the time and any other point on the line gives the rate. Pick one that lies where grid lines cross, such as \((2, 90)\), which shows that 2 hours cost $90. Divide dollars by hours.
      \[\frac{90}{2} = 45\]
      The teacher charges $45 per hour.

  - id: rat-032
    difficulty: easy
    topic: proportional-graph-rate
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows time in minutes and the vertical axis shows length of ribbon in meters. A line starts at the origin and passes through the marked points (4, 3) and (8, 6).
      x: {label: Time (minutes), min: 0, max: 10, step: 1}
      y: {label: Length (meters), min: 0, max: 8, step: 1}
      curves: [{y: '0.75*x', from: 0, to: 10}]
      points: [{at: [4, 3]}, {at: [8, 6]}]
    stem: |-
      A loom weaves ribbon at a constant rate. The relationship between the time the loom has been running and the length of ribbon it has woven is shown in the graph. Which of the following describes the rate at which the loom weaves?
    choices:
      - text: '3 meters of ribbon every 8 minutes'
        mistake: |-
          This takes the length from the first marked point and the time from the second. By 8 minutes, the loom has woven 6 meters, not 3.
      - text: '4 meters of ribbon every 3 minutes'
        mistake: |-
          This swaps the coordinates of the point \((4, 3)\). The horizontal axis shows minutes, so 4 is the time and 3 is the length.
      - text: '6 meters of ribbon every 4 minutes'
        mistake: |-
          The marked points are 4 minutes apart, but the length rises only from 3 meters to 6 meters between them. Reaching 6 meters takes 8 minutes.
      - text: '3 meters of ribbon every 4 minutes'
        correct: true
    rationale: |-
      Read the axis labels first: time runs across, and length runs up. From the origin to the point \((4, 3)\), the line moves 4 minutes across and 3 meters up. It makes the same move again to reach \((8, 6)\).
      \[\frac{3}{4} = \frac{6}{8}\]
      So the loom weaves 3 meters of ribbon every 4 minutes.

  - id: rat-033
    difficulty: medium
    topic: proportional-graph-rate
    context: true
    figure:
      kind: plane
      description: The horizontal axis shows time in minutes and the vertical axis shows water removed in liters. Two lines start at the origin. The line for pump P passes through (4, 120), and the line for pump Q passes through (5, 60).
      x: {label: Time (minutes), min: 0, max: 6, step: 1}
      y: {label: Water removed (liters), min: 0, max: 180, step: 20}
      curves: [{y: '30*x', from: 0, to: 6}, {y: '12*x', from: 0, to: 6}]
      points: [{at: [4, 120], label: P, position: nw}, {at: [5, 60], label: Q, position: se}]
    stem: |-
      Pumps P and Q each remove water from a flooded basement at a constant rate. The graph shows the amount of water each pump removes over time. If both pumps run for \(\frac{3}{4}\) hour, how many more liters of water will pump P remove than pump Q?
    choices:
      - text: '18'
        mistake: |-
          This is how many more liters pump P removes in a single minute. The pumps run for 45 minutes, and the gap grows by this much every minute.
      - text: '540'
        mistake: |-
          This is the amount that pump Q removes in 45 minutes. It needs to be subtracted from the amount that pump P removes in that time.
      - text: '810'
        correct: true
      - text: '2,700'
        mistake: |-
          This treats the 60-liter gap between the marked points as a rate per minute. Those points show totals at different times, so find each pump’s rate first.
    check: 'answer == (120/4 - 60/5)*60*3/4'
    rationale: |-
      The graph stops long before \(\frac{3}{4}\) hour, so use it to find each pump’s rate in liters per minute. The line for P passes through \((4, 120)\), and the line for Q passes through \((5, 60)\).
      \[\frac{120}{4} = 30\]
      \[\frac{60}{5} = 12\]
      Pump P removes 18 more liters each minute. Since \(\frac{3}{4}\) hour is 45 minutes, multiply that difference by 45.
      \[18(45) = 810\]

  - id: rat-034
    difficulty: medium
    topic: multi-stage-average-rate
    context: true
    figure:
      kind: table
      columns: ['Stage', 'Distance (km)', 'Average speed (km/h)']
      rows: [['Marsh', 9, 3], ['River', 12, 8], ['Harbor', 2, 4]]
    stem: |-
      A kayaker completed a trip in three stages without stopping. The table shows the distance and the kayaker’s average speed for each stage. Which of the following is closest to the kayaker’s average speed, in kilometers per hour, for the entire trip?
    choices:
      - text: '4.6'
        correct: true
      - text: '5.0'
        mistake: |-
          This is the mean of the three speeds, which would be right only if the stages took equal times. The kayaker spent most of the time at the slowest speed.
      - text: '5.7'
        mistake: |-
          This weights each speed by its distance. Average speed depends on how long each speed was held, so find the time for each stage instead.
      - text: '7.7'
        mistake: |-
          This divides the 23 kilometers by the 3 stages, giving the average distance per stage. For a speed, divide by the total time of 5 hours.
    check: 'answer == round((9 + 12 + 2)/(9/3 + 12/8 + 2/4), 1)'
    rationale: |-
      Average speed is total distance divided by total time. The table doesn’t list times, so find the hours for each stage by dividing its distance by its speed, and add them.
      \[\frac{9}{3} + \frac{12}{8} + \frac{2}{4} = 5\]
      The total distance is \(9 + 12 + 2 = 23\) kilometers.
      \[\frac{23}{5} = 4.6\]
      The average speed was 4.6 kilometers per hour.

  - id: rat-035
    difficulty: hard
    topic: multi-stage-average-rate
    context: true
    figure:
      kind: table
      columns: ['Seam', 'Length (cm)', 'Rate (cm per minute)']
      rows: [['First', 120, 8], ['Second', 72, '\(r\)'], ['Third', 168, '\(2r\)']]
    stem: |-
      A welding apprentice welded three seams at the constant rates shown in the table, taking a 5-minute break after the first seam and another after the second. From the start of the first seam to the end of the third, including the breaks, the apprentice welded an average of 9 centimeters per minute. What is the value of \(r\)?
    answers: ['10.4']
    check: '(120 + 72 + 168)/(120/8 + 72/answer + 168/(2*answer) + 2*5) == 9'
    rationale: |-
      Rates from different stages can’t simply be averaged, but times can be added. The seams total 360 centimeters, so the overall rate gives the total time in minutes.
      \[\frac{360}{9} = 40\]
      The first seam took \(\frac{120}{8} = 15\) minutes and the breaks took 10, which leaves 15 minutes for the other two seams. Write each of those times as length divided by rate.
      \[\frac{72}{r} + \frac{168}{2r} = 15\]
      \[\frac{156}{r} = 15\]
      \[r = 10.4\]
      Calculator: enter \(\frac{72}{x} + \frac{168}{2x} = 15\) and read the solution.

  - id: rat-036
    difficulty: hard
    topic: multi-stage-average-rate
    context: true
    figure:
      kind: table
      columns: ['Stage', 'Percent of file sent', 'Rate (megabytes per second)']
      rows: [[1, '30%', 5], [2, '30%', 15], [3, '40%', 20]]
    stem: |-
      A weather balloon sent a data file to a ground station in three consecutive stages, as shown in the table. The file will be sent again, with only the rate for stage 1 changed, so that the average rate for sending the whole file is 25% greater than before. Which of the following is closest to the new rate, in megabytes per second, for stage 1?
    choices:
      - text: '6.3'
        mistake: |-
          This raises the stage 1 rate by 25%. The other two stages don’t speed up at all, so stage 1 must improve by more than 25%.
      - text: '7.5'
        correct: true
      - text: '8.6'
        mistake: |-
          This cuts the total time by 25%. Multiplying a rate by 1.25 divides the time by 1.25, which is a cut of only 20%.
      - text: '16.7'
        mistake: |-
          This weights the rates by the percents to get an average of 14, then aims for 17.5. The percents are shares of the file, not shares of the time.
    check: 'original = 1/(0.3/5 + 0.3/15 + 0.4/20); answer == round(0.3/(1/(1.25*original) - 0.3/15 - 0.4/20), 1)'
    rationale: |-
      The size of the file doesn’t affect the rates, so suppose it is 100 megabytes. Divide each stage’s data by its rate to find the total time in seconds.
      \[\frac{30}{5} + \frac{30}{15} + \frac{40}{20} = 10\]
      The average rate was \(\frac{100}{10} = 10\) megabytes per second, so the new average must be 12.5. That fixes the new total time.
      \[\frac{100}{12.5} = 8\]
      Stages 2 and 3 still take 2 seconds each, leaving 4 seconds for the 30 megabytes of stage 1.
      \[\frac{30}{4} = 7.5\]

  - id: rat-037
    difficulty: easy
    topic: proportion-algebraic-value
    stem: |-
      \[\frac{x}{3} = \frac{y}{15}\]
      The given proportion relates the positive numbers \(x\) and \(y\). If \(y = kx\), what is the value of \(k\)?
    choices:
      - text: '\(\frac{1}{5}\)'
        mistake: |-
          This is the multiplier that turns \(y\) into \(x\). The equation \(y = kx\) goes the other way, from the smaller number to the larger one.
      - text: '5'
        correct: true
      - text: '12'
        mistake: |-
          This is the difference between the denominators. Since \(k\) multiplies \(x\), you need how many times as large 15 is as 3, not how much larger.
      - text: '45'
        mistake: |-
          This multiplies the two denominators. Multiplying both sides by 15 leaves the 3 in a denominator, so 15 is divided by 3.
    check: 'x = 7; x/3 == answer*x/15'
    rationale: |-
      To compare the proportion with \(y = kx\), get \(y\) by itself. Multiply both sides by 15.
      \[y = \frac{15x}{3} = 5x\]
      The number multiplying \(x\) is 5, so \(k = 5\). You can confirm this with a simple pair of values: \(x = 3\) and \(y = 15\) make both fractions equal 1, and 15 is 5 times 3.

  - id: rat-038
    difficulty: medium
    topic: proportion-algebraic-value
    stem: |-
      \[\frac{a + b}{b} = \frac{7}{4}\]
      \[\frac{ka}{2b} = 9\]
      In the given equations, \(a\) and \(b\) are positive numbers and \(k\) is a constant. What is the value of \(k\)?
    choices:
      - text: '\(\frac{72}{7}\)'
        mistake: |-
          This uses \(\frac{7}{4}\) as the value of \(\frac{a}{b}\). The numerator of the first fraction also includes \(b\), so \(\frac{a}{b}\) is 1 less than \(\frac{7}{4}\).
      - text: '12'
        mistake: |-
          This solves \(\frac{3}{4}k = 9\), leaving out the 2 in the denominator of the second equation. That 2 halves the left side, so \(k\) must be twice as large.
      - text: '\(\frac{27}{2}\)'
        mistake: |-
          This substitutes \(\frac{4}{3}\), the ratio of \(b\) to \(a\). The second equation has \(a\) in the numerator, so the ratio to use is \(\frac{3}{4}\).
      - text: '24'
        correct: true
    check: 'b = 5; a = 7/4*b - b; answer*a/(2*b) == 9'
    rationale: |-
      You can’t find \(a\) and \(b\) separately, but the second equation needs only their ratio. Split the first fraction into two terms to get that ratio.
      \[\frac{a}{b} + 1 = \frac{7}{4}\]
      \[\frac{a}{b} = \frac{3}{4}\]
      The left side of the second equation is \(\frac{k}{2}\) times this ratio, so substitute and solve.
      \[\frac{k}{2} \cdot \frac{3}{4} = 9\]
      \[k = 24\]

  - id: rat-039
    difficulty: hard
    topic: acceleration-unit-conversion
    context: true
    stem: |-
      As a freight train leaves a rail yard, its speed increases at a constant rate of 1,620 kilometers per hour squared. How many seconds does it take for the train’s speed to increase from 240 meters per minute to 15 meters per second? (1 kilometer = 1,000 meters)
    answers: ['88']
    check: '240*60/1000 + 1620*answer/3600 == 15*3600/1000'
    rationale: |-
      Put everything in meters and seconds. “Per hour squared” means per hour, per hour, so the time conversion of 3,600 seconds applies twice.
      \[\frac{1{,}620(1{,}000)}{3{,}600^2} = 0.125\]
      The train gains 0.125 meter per second of speed each second. Its starting speed is \(\frac{240}{60} = 4\) meters per second, so it must gain \(15 - 4 = 11\) meters per second. Divide the gain needed by the gain each second.
      \[\frac{11}{0.125} = 88\]

  - id: rat-040
    difficulty: hard
    topic: acceleration-unit-conversion
    context: true
    stem: |-
      A tram and a shuttle each start from rest. The tram’s speed increases at a constant rate of \(a\) feet per second squared, and the shuttle’s speed increases at a constant rate of \(b\) yards per minute squared. The shuttle takes 40 seconds to reach the speed that the tram reaches in 30 seconds. Which expression is equal to \(b\)? (1 yard = 3 feet)
    choices:
      - text: '\(15a\)'
        mistake: |-
          This multiplies by 60 only once. The unit “per second squared” contains seconds twice, so changing to minutes takes a factor of \(60^2\).
      - text: '\(300a\)'
        mistake: |-
          This divides by 9, squaring the length conversion along with the time conversion. Only the time unit is squared, so feet become yards by dividing by 3.
      - text: '\(900a\)'
        correct: true
      - text: '\(1{,}600a\)'
        mistake: |-
          This makes the shuttle’s rate \(\frac{40}{30}\) of the tram’s. The shuttle takes longer to reach the same speed, so its rate must be the smaller one.
    check: 'answer == (30*a*60/3)/(40/60)'
    rationale: |-
      After 30 seconds, the tram’s speed is \(30a\) feet per second. The shuttle gains this speed in 40 seconds, so divide to find its rate in feet per second squared.
      \[\frac{30a}{40} = 0.75a\]
      Now convert. Feet appear once in the unit, so divide by 3 once. Seconds appear twice in the denominator, so multiply by 60 twice.
      \[b = \frac{0.75a(60^2)}{3} = 900a\]
