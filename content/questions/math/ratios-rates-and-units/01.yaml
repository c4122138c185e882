subskill: Ratios, rates, and units
questions:
  - id: rat-001
    difficulty: easy
    topic: unit-rate-scaling
    context: true
    stem: |-
      A calligrapher used 12 milliliters of ink to address 80 envelopes. At this rate, how many milliliters of ink will the calligrapher use to address 200 envelopes?
    choices:
      - text: '4.8'
        mistake: |-
          This multiplies 12 by \(\frac{80}{200}\), an upside-down scale factor. More envelopes take more ink, so the result has to be greater than 12.
      - text: '18'
        mistake: |-
          This is the ink for only the 120 envelopes beyond the first 80. The question asks about the ink for all 200 envelopes.
      - text: '30'
        correct: true
      - text: '132'
        mistake: |-
          The number of envelopes rises by 120, and this adds 120 to the ink too. That would be a full milliliter for each extra envelope.
    check: 'answer/200 == 12/80'
    rationale: |-
      “At this rate” means that every envelope takes the same amount of ink. Divide the ink by the number of envelopes to find that amount, in milliliters.
      \[\frac{12}{80} = 0.15\]
      Once you know the amount for one envelope, you can scale to any number of them by multiplying.
      \[200(0.15) = 30\]
      The calligrapher will use 30 milliliters of ink.

  - id: rat-002
    difficulty: easy
    topic: unit-rate-scaling
    context: true
    stem: |-
      A machine that tests phone screens taps a screen at a constant rate of 540 taps every 4 minutes. A durability test consists of 2,025 taps. How many minutes does the machine take to complete this test?
    answers: ['15']
    check: '540/4*answer == 2025'
    rationale: |-
      Start with the number of taps in a single minute, which is the number of taps divided by the time they take.
      \[\frac{540}{4} = 135\]
      Each minute completes 135 of the required taps, so divide the total by 135 to count the minutes.
      \[\frac{2{,}025}{135} = 15\]
      The machine takes 15 minutes to complete the test.

  - id: rat-003
    difficulty: medium
    topic: unit-rate-scaling
    context: true
    stem: |-
      Last year, a beekeeper’s 8 hives yielded a total of 360 pounds of honey. This year, the beekeeper wants to fill 900 jars with 0.75 pound of honey each. If the yield per hive stays the same, how many hives, in addition to the original 8, are needed to yield exactly this amount of honey?
    choices:
      - text: '7'
        correct: true
      - text: '12'
        mistake: |-
          This treats 900 jars as 900 pounds, which calls for 20 hives, or 12 more. Each jar holds only 0.75 pound, so less honey is needed.
      - text: '15'
        mistake: |-
          This is the total number of hives needed for 675 pounds. The beekeeper already has 8 of them, and the question asks only for the additional ones.
      - text: '20'
        mistake: |-
          This divides 900 jars by 45 pounds per hive. The jars must first be converted to pounds, and the 8 existing hives must then be subtracted.
    check: '(8 + answer)*360/8 == 900*0.75'
    rationale: |-
      First find how many pounds of honey one hive yields.
      \[\frac{360}{8} = 45\]
      The goal is stated in jars, so change it to pounds to match the rate.
      \[900(0.75) = 675\]
      Dividing the goal by the yield per hive gives the total number of hives.
      \[\frac{675}{45} = 15\]
      The beekeeper already has 8 hives, so \(15 - 8 = 7\) more are needed.

  - id: rat-004
    difficulty: medium
    topic: squared-cubed-unit-conversion
    context: true
    stem: |-
      The area of a lake’s surface that is covered by duckweed is increasing at a constant rate of 54 square feet per day. What is this rate, in square yards per week? (1 yard = 3 feet and 1 week = 7 days)
    choices:
      - text: '6'
        mistake: |-
          This is the rate in square yards per day. The area is converted correctly, but a week holds 7 days of growth.
      - text: '42'
        correct: true
      - text: '126'
        mistake: |-
          This divides the weekly 378 square feet by 3, the factor for lengths. A square yard is 3 feet by 3 feet, so it contains 9 square feet.
      - text: '3,402'
        mistake: |-
          This multiplies the weekly 378 square feet by 9. Square yards are larger than square feet, so the same area takes fewer of them: divide by 9.
    check: 'answer*3^2/7 == 54'
    rationale: |-
      The given conversion is for length, but the rate measures area. A square yard is 3 feet on each side, so it contains \(3^2 = 9\) square feet. Divide by 9 to get square yards per day.
      \[\frac{54}{9} = 6\]
      A week has 7 days of this growth, so multiply by 7.
      \[6(7) = 42\]
      The rate is 42 square yards per week.

  - id: rat-005
    difficulty: hard
    topic: squared-cubed-unit-conversion
    context: true
    stem: |-
      A pond used to make sea salt has vertical sides and a level floor with an area of 600 square meters. Seawater is pumped into the pond at a constant rate of 750 cubic centimeters per second. At the same time, each square meter of the water’s surface loses 500 cubic centimeters of water per hour to evaporation. At these rates, how many hours will it take for the depth of the water to increase by 0.18 meter? (1 meter = 100 centimeters)
    answers: ['45']
    check: 'answer*(750*3600 - 500*600)/100^3 == 600*0.18'
    rationale: |-
      Put both rates in cubic centimeters per hour. The pump runs for 3,600 seconds each hour, and evaporation acts on all 600 square meters.
      \[750(3{,}600) = 2{,}700{,}000\]
      \[500(600) = 300{,}000\]
      The pond gains the difference, 2,400,000 cubic centimeters per hour. A cubic meter contains \(100^3 = 1{,}000{,}000\) cubic centimeters, so the gain is 2.4 cubic meters per hour.
      The volume needed, in cubic meters, is the floor area times the increase in depth.
      \[600(0.18) = 108\]
      Divide this volume by the net rate to get the number of hours.
      \[\frac{108}{2.4} = 45\]

  - id: rat-006
    difficulty: hard
    topic: squared-cubed-unit-conversion
    context: true
    stem: |-
      Air enters a potato cellar through a duct with a square cross section. The volume of air delivered per unit of time is the product of the area of the cross section and the speed of the air. The duct delivers 4,800 cubic yards of air per hour when the speed of the air is 16 feet per second. What is the side length, in inches, of the cross section? (1 yard = 3 feet and 1 foot = 12 inches)
    choices:
      - text: '6'
        mistake: |-
          This counts 3 cubic feet in a cubic yard, which gives an area of 0.25 square foot. A cubic yard contains \(3^3 = 27\) cubic feet.
      - text: '18'
        correct: true
      - text: '27'
        mistake: |-
          This multiplies the area, 2.25 square feet, by 12 as though it were a length. Take the square root first, and then change feet to inches.
      - text: '324'
        mistake: |-
          This is the area of the cross section in square inches. The question asks for the side length, which is the square root of that area.
    check: '(answer/12)^2*16*3600/3^3 == 4800'
    rationale: |-
      The speed is in feet per second, so express the airflow in cubic feet per second. A cubic yard is \(3^3 = 27\) cubic feet, and an hour is 3,600 seconds.
      \[\frac{4{,}800(27)}{3{,}600} = 36\]
      Airflow is area times speed. For a side length of \(s\) feet, that gives an equation.
      \[16s^2 = 36\]
      \[s^2 = 2.25\]
      \[s = 1.5\]
      A side is a length, so it converts with the plain factor 12. It measures \(1.5(12) = 18\) inches.

  - id: rat-007
    difficulty: easy
    topic: single-unit-conversion
    context: true
    stem: |-
      A dog at a veterinary clinic weighs 55 pounds. The clinic records each animal’s weight in kilograms. What weight, in kilograms, should be recorded for this dog? (Use 1 kilogram = 2.2 pounds.)
    choices:
      - text: '25'
        correct: true
      - text: '52.8'
        mistake: |-
          This subtracts 2.2 from 55. The conversion says that every kilogram accounts for 2.2 pounds, so you need to count how many times 2.2 fits into 55.
      - text: '57.2'
        mistake: |-
          This adds 2.2 to 55. A conversion factor applies to every unit of the measurement, so it is used by multiplying or dividing, not by adding once.
      - text: '121'
        mistake: |-
          Multiplying by 2.2 changes kilograms to pounds, the opposite direction. A kilogram is heavier than a pound, so the number of kilograms must be less than 55.
    check: 'answer*2.2 == 55'
    rationale: |-
      Every 2.2 pounds makes 1 kilogram, so the number of kilograms is the number of times 2.2 fits into 55.
      \[\frac{55}{2.2} = 25\]
      The clinic should record 25 kilograms. To confirm the direction, remember that switching to a larger unit always makes the number smaller, and a kilogram is larger than a pound.

  - id: rat-008
    difficulty: easy
    topic: single-unit-conversion
    context: true
    stem: |-
      An old property deed states that a stone wall is 14 rods long. How many feet long is the wall? (1 rod = 16.5 feet)
    answers: ['231']
    check: 'answer/16.5 == 14'
    rationale: |-
      You don’t need to have heard of a rod, because the conversion tells you all that matters: each rod is 16.5 feet. The wall is 14 of these lengths laid end to end, so multiply.
      \[14(16.5) = 231\]
      The wall is 231 feet long. Feet are the smaller unit, so it makes sense that the number grew.

  - id: rat-009
    difficulty: easy
    topic: single-unit-conversion
    context: true
    stem: |-
      The label on a bag of birdseed gives its weight as 3 pounds, 4 ounces. Which of the following is this weight expressed entirely in ounces? (1 pound = 16 ounces)
    choices:
      - text: '23'
        mistake: |-
          This adds 3, 4, and 16. Each of the 3 pounds is worth 16 ounces, so 3 and 16 must be multiplied before the 4 is added.
      - text: '34'
        mistake: |-
          Writing the digits 3 and 4 side by side treats each pound as 10 ounces. The given conversion says that each pound is 16 ounces.
      - text: '48'
        mistake: |-
          This converts the 3 pounds correctly but stops there. The bag weighs another 4 ounces, which must be included in the total.
      - text: '52'
        correct: true
    check: 'answer/16 == 3 + 4/16'
    rationale: |-
      The weight has two parts, and only the pounds need converting. Each pound is 16 ounces, so multiply the number of pounds by 16.
      \[3(16) = 48\]
      The other part is already in ounces, so it can be added as it stands.
      \[48 + 4 = 52\]
      The bag of birdseed weighs 52 ounces.

  - id: rat-010
    difficulty: medium
    topic: chained-ratios
    context: true
    stem: |-
      Each of the 957 penguins in a colony was classified as an adult, a juvenile, or a chick. The ratio of adults to juveniles was 5 to 2, and the ratio of juveniles to chicks was 3 to 4. How many of the penguins were adults?
    choices:
      - text: '198'
        mistake: |-
          This is the number of juveniles, the group that appears in both ratios. Juveniles make up 6 of the 29 parts, while adults make up 15.
      - text: '264'
        mistake: |-
          This is the number of chicks, who make up 8 of the 29 parts. The combined ratio is right, but the question asks about the adults.
      - text: '435'
        mistake: |-
          This joins the ratios as \(5 : 2 : 4\) and takes \(\frac{5}{11}\) of 957. The juvenile terms, 2 and 3, must be scaled to match before the ratios are joined.
      - text: '495'
        correct: true
    check: 'juveniles = answer*2/5; chicks = juveniles*4/3; answer + juveniles + chicks == 957'
    rationale: |-
      Juveniles appear in both ratios, once as 2 and once as 3. Scale each ratio so that the juvenile term is 6 in both.
      \[5 : 2 = 15 : 6\]
      \[3 : 4 = 6 : 8\]
      Now adults, juveniles, and chicks are in the ratio \(15 : 6 : 8\), which has 29 parts in all. Adults are 15 of those parts.
      \[\frac{15}{29}(957) = 495\]

  - id: rat-011
    difficulty: hard
    topic: chained-ratios
    context: true
    stem: |-
      Every plant in a conservatory is a fern, an orchid, or a palm. The ratio of ferns to orchids is 5 to 6, and the ratio of orchids to plants that are not orchids is 4 to 9. If the conservatory has fewer than 300 plants, what is the greatest possible number of palms in the conservatory?
    answers: ['119']
    check: 'step = lcm(6, 4); orchids = step*floor(299/(step*(1 + 9/4))); answer == orchids*9/4 - orchids*5/6'
    rationale: |-
      Plants are counted in whole numbers, so the number of orchids must be a multiple of both 6 and 4. Call it \(12n\), where \(n\) is a positive integer. The first ratio then gives \(10n\) ferns, and the second gives \(27n\) plants that are not orchids.
      Those \(27n\) plants include the ferns, so subtract to count the palms.
      \[27n - 10n = 17n\]
      The total must be less than 300.
      \[12n + 27n < 300\]
      \[39n < 300\]
      The greatest integer that works is \(n = 7\), so there are at most \(17(7) = 119\) palms.

  - id: rat-012
    difficulty: hard
    topic: chained-ratios
    stem: |-
      The sum of the positive numbers \(x\), \(y\), and \(z\) is 276. The ratio of \(x\) to \(y\) is 2 to \(k\), and the ratio of \(y\) to \(z\) is 5 to \(k\), where \(k\) is a constant. If \(x = 60\), what is the value of \(z\)?
    choices:
      - text: '96'
        correct: true
      - text: '108'
        mistake: |-
          This joins the ratios as \(2 : k : k\) and splits the remaining 216 evenly. The two ratios use parts of different sizes, so \(y\) and \(z\) need not be equal.
      - text: '120'
        mistake: |-
          This is \(30k\) when \(k = 4\), which is the value of \(y\). The second ratio still has to be applied: \(z\) is \(\frac{4}{5}\) of \(y\).
      - text: '216'
        mistake: |-
          Subtracting 60 from 276 gives the sum of \(y\) and \(z\). The ratios are needed to decide how that sum is divided between the two numbers.
    check: 'y = 276 - 60 - answer; k = 2*y/60; y > 0 and y*k == 5*answer'
    rationale: |-
      Follow the ratios from the known value. The first says that \(y\) is \(\frac{k}{2}\) times \(x\), and the second says that \(z\) is \(\frac{k}{5}\) times \(y\).
      \[y = \frac{k}{2}(60) = 30k\]
      \[z = \frac{k}{5}(30k) = 6k^2\]
      The sum now gives an equation in \(k\) alone. Subtract 276, divide by 6, and factor.
      \[60 + 30k + 6k^2 = 276\]
      \[k^2 + 5k - 36 = 0\]
      \[(k + 9)(k - 4) = 0\]
      Since \(y\) is positive, \(k = 4\), and so \(z = 6(4)^2 = 96\).

  - id: rat-013
    difficulty: easy
    topic: ratio-missing-part
    context: true
    stem: |-
      A bricklayer makes mortar in which the ratio of cement to sand, by mass, is 2 to 7. How many kilograms of cement should the bricklayer mix with 42 kilograms of sand?
    choices:
      - text: '6'
        mistake: |-
          Dividing 42 by 7 gives the mass of one part of the ratio. Cement makes up 2 parts, so this amount still has to be doubled.
      - text: '12'
        correct: true
      - text: '37'
        mistake: |-
          This keeps the cement 5 less than the sand, as 2 is 5 less than 7. A ratio keeps the quotient the same, not the difference.
      - text: '147'
        mistake: |-
          This reverses the ratio, using 7 parts cement for 2 parts sand. The mortar has less cement than sand, so the result must be under 42.
    check: 'answer/42 == 2/7'
    rationale: |-
      The ratio means that there are 2 parts of cement for every 7 equal parts of sand. The 42 kilograms of sand make 7 parts, so divide to find the mass of one part.
      \[\frac{42}{7} = 6\]
      The cement is 2 of these parts.
      \[2(6) = 12\]
      The bricklayer should use 12 kilograms of cement.

  - id: rat-014
    difficulty: easy
    topic: ratio-missing-part
    context: true
    stem: |-
      On a morning ferry, 3 of every 8 passengers brought a bicycle. If 57 passengers brought a bicycle, what was the total number of passengers on the ferry?
    choices:
      - text: '19'
        mistake: |-
          Dividing 57 by 3 counts the groups of passengers. Each group has 8 people in it, so the total is 8 times this number.
      - text: '62'
        mistake: |-
          This adds 5 to 57 because 8 is 5 more than 3. There are 5 passengers without a bicycle in every group of 8, not 5 in all.
      - text: '95'
        mistake: |-
          This is the number of passengers who did not bring a bicycle, 5 of every 8. The total also includes the 57 who did bring one.
      - text: '152'
        correct: true
    check: '3/8*answer == 57'
    rationale: |-
      Picture the passengers in groups of 8, with 3 bicycle riders in each group. Dividing the number of riders by 3 tells you how many groups there are.
      \[\frac{57}{3} = 19\]
      The words “of every 8” describe the whole group, so multiply by 8 to count everyone.
      \[19(8) = 152\]
      There were 152 passengers on the ferry.

  - id: rat-015
    difficulty: medium
    topic: ratio-missing-part
    context: true
    stem: |-
      In a survey of a pond, the ratio of green frogs counted to bullfrogs counted was 7 to 3. There were 52 more green frogs than bullfrogs counted. How many frogs of these two kinds were counted altogether?
    answers: ['130']
    check: 'answer*7/(7 + 3) - answer*3/(7 + 3) == 52'
    rationale: |-
      The number 52 is neither kind of frog. It is the difference between the two counts. Write the counts as \(7n\) and \(3n\) so that they have the right ratio, and set their difference equal to 52.
      \[7n - 3n = 52\]
      \[n = 13\]
      The question asks for both kinds together, which is \(7n + 3n\), or \(10n\).
      \[10(13) = 130\]

  - id: rat-016
    difficulty: hard
    topic: ratio-after-addition
    context: true
    stem: |-
      A tea seller has 48 ounces of a blend of green tea and mint in which the ratio of green tea to mint, by weight, is 3 to 5. In a second blend of only these two ingredients, this ratio is 4 to 1. How many ounces of the second blend must be added to all of the first blend to produce a mixture in which the ratio of green tea to mint is 3 to 2?
    choices:
      - text: '13.5'
        mistake: |-
          This adds enough of the second blend to raise the green tea from 18 to 28.8 ounces, which is three-fifths of 48. But the total weight doesn’t stay at 48 ounces.
      - text: '27'
        mistake: |-
          This would work if pure green tea were added, leaving the mint at 30 ounces. The second blend is one-fifth mint, so the mint increases as well.
      - text: '54'
        correct: true
      - text: '102'
        mistake: |-
          This is the weight of the finished mixture. It includes the original 48 ounces, while the question asks only for the amount that is added.
    check: '(48*3/8 + answer*4/5)/(48*5/8 + answer/5) == 3/2'
    rationale: |-
      Track each ingredient separately. The first blend has 8 parts of 6 ounces each, so it holds 18 ounces of green tea and 30 ounces of mint.
      Adding \(x\) ounces of the second blend brings \(0.8x\) ounces of green tea and \(0.2x\) ounces of mint, so both terms of the ratio change.
      \[\frac{18 + 0.8x}{30 + 0.2x} = \frac{3}{2}\]
      Cross multiply and collect like terms.
      \[36 + 1.6x = 90 + 0.6x\]
      \[x = 54\]
      Calculator: once the proportion is set up, enter it as an equation in \(x\) and read the solution, 54.

  - id: rat-017
    difficulty: hard
    topic: ratio-after-addition
    context: true
    stem: |-
      At the start of a season, the ratio of hats to capes in a theater’s costume collection was 3 to 7. After the theater acquired \(n\) hats and \(n\) capes, the ratio of hats to capes was 5 to 8. The theater then acquired 24 more hats and no more capes, and the ratio became 7 to 8. If no items left the collection, what is the value of \(n\)?
    answers: ['33']
    check: 'capes = 24/(7/8 - 5/8); hats = 5/8*capes; (hats - answer)/(capes - answer) == 3/7'
    rationale: |-
      Begin with the last change, because only one quantity moved. The capes stayed at 8 parts while the hats went from 5 parts to 7, so 2 parts equal 24 items and one part is 12. Just before that change, there were \(5(12) = 60\) hats and \(8(12) = 96\) capes.
      Now undo the first change by taking \(n\) from each count.
      \[\frac{60 - n}{96 - n} = \frac{3}{7}\]
      \[420 - 7n = 288 - 3n\]
      \[n = 33\]
      The collection began with 27 hats and 63 capes, which is a ratio of 3 to 7.

  - id: rat-018
    difficulty: hard
    topic: ratio-after-addition
    context: true
    stem: |-
      A tree nursery has \(d\) more pine seedlings than oak seedlings, and the ratio of oak seedlings to pine seedlings is 2 to 5. The nursery will add only oak seedlings so that this ratio becomes \(k\) to 4, where \(k > 2\). Which expression represents the number of oak seedlings the nursery will add?
    choices:
      - text: '\(\frac{d(k - 2)}{3}\)'
        value: 'd*(k - 2)/3'
        mistake: |-
          This adds \(k - 2\) of the original parts. The same pines count as 5 parts in one ratio and 4 in the other, so the parts differ in size.
      - text: '\(\frac{5dk}{12}\)'
        value: '5*d*k/12'
        mistake: |-
          This is the number of oak seedlings after the addition. The \(\frac{2d}{3}\) oak seedlings that the nursery already has must be subtracted from it.
      - text: '\(\frac{d(5k - 8)}{28}\)'
        value: 'd*(5*k - 8)/28'
        mistake: |-
          This treats \(d\) as the total of both kinds, or 7 parts. It is the difference between the two kinds, which is only 3 parts.
      - text: '\(\frac{d(5k - 8)}{12}\)'
        value: 'd*(5*k - 8)/12'
        correct: true
    check: 'part = d/(5 - 2); answer == k/4*5*part - 2*part'
    rationale: |-
      Pines exceed oaks by \(5 - 2 = 3\) parts, so one part is \(\frac{d}{3}\). The nursery has \(\frac{2d}{3}\) oaks and \(\frac{5d}{3}\) pines.
      The number of pines doesn’t change, and in the end the number of oaks must be \(\frac{k}{4}\) times that number.
      \[\frac{k}{4} \cdot \frac{5d}{3} = \frac{5dk}{12}\]
      Subtract the oaks that are already there, using a common denominator.
      \[\frac{5dk}{12} - \frac{8d}{12} = \frac{d(5k - 8)}{12}\]

  - id: rat-019
    difficulty: easy
    topic: compound-rate-conversion
    context: true
    stem: |-
      Water drips from a garden irrigation line at a rate of 3 liters per hour. What is this rate, in milliliters per minute? (1 liter = 1,000 milliliters)
    choices:
      - text: '0.05'
        mistake: |-
          Dividing 3 by 60 gives the rate in liters per minute. The liters still need to be changed to milliliters by multiplying by 1,000.
      - text: '50'
        correct: true
      - text: '3,000'
        mistake: |-
          This is the number of milliliters that drip in a whole hour. That amount is spread over 60 minutes, so it must be divided by 60.
      - text: '180,000'
        mistake: |-
          This multiplies 3,000 by 60. Less water drips in a minute than in an hour, so changing to a per-minute rate calls for division.
    check: 'answer*60/1000 == 3'
    rationale: |-
      Change one unit at a time. Each liter is 1,000 milliliters, so multiply to find how many milliliters drip in one hour.
      \[3(1{,}000) = 3{,}000\]
      That water is spread evenly over the 60 minutes in the hour, so divide by 60.
      \[\frac{3{,}000}{60} = 50\]
      The rate is 50 milliliters per minute.

  - id: rat-020
    difficulty: medium
    topic: compound-rate-conversion
    context: true
    stem: |-
      During a dry period, the water level in a wetland fell at an average rate of 0.75 millimeter per hour. A report lists this average rate as \(r\) centimeters per week. What is the value of \(r\)? (1 centimeter = 10 millimeters)
    answers: ['12.6']
    check: 'answer*10/(7*24) == 0.75'
    rationale: |-
      Both units change, so handle them separately. A week has 7 days of 24 hours, or 168 hours. Multiply to find how many millimeters the level falls in that time.
      \[0.75(168) = 126\]
      It takes 10 millimeters to make a centimeter, so divide by 10.
      \[\frac{126}{10} = 12.6\]
      The level fell 12.6 centimeters per week, so \(r = 12.6\).

  - id: rat-021
    difficulty: medium
    topic: compound-rate-conversion
    context: true
    stem: |-
      At an airport, a moving walkway travels at 2.7 kilometers per hour and a baggage belt travels at 60 centimeters per second. How much greater, in meters per minute, is the speed of the walkway than the speed of the belt? (1 kilometer = 1,000 meters and 1 meter = 100 centimeters)
    choices:
      - text: '9'
        correct: true
      - text: '36'
        mistake: |-
          This is the speed of the baggage belt alone, in meters per minute. The question asks how far the walkway’s speed is above this one.
      - text: '44.4'
        mistake: |-
          This subtracts 0.6 from 45, but 0.6 is the belt’s speed in meters per second. Both speeds must be per minute before you subtract.
      - text: '81'
        mistake: |-
          This converts both speeds correctly and then adds 45 and 36. “How much greater” asks for the difference between the speeds, not their sum.
    check: 'answer == 2.7*1000/60 - 60/100*60'
    rationale: |-
      Speeds can be subtracted only when their units match, so change each to meters per minute. The walkway covers 2,700 meters in 60 minutes.
      \[\frac{2{,}700}{60} = 45\]
      The belt covers 0.6 meter each second, and a minute has 60 seconds.
      \[0.6(60) = 36\]
      The walkway is faster by \(45 - 36 = 9\) meters per minute.

  - id: rat-022
    difficulty: medium
    topic: symbolic-rate-expression
    context: true
    stem: |-
      A recording studio charges \(d\) dollars per hour, with partial hours charged proportionally. A band will record \(s\) songs and will use \(m\) minutes of studio time for each song. If the band’s 4 members share the charge equally, which expression represents the amount, in dollars, that each member will pay?
    choices:
      - text: '\(\frac{dms}{4}\)'
        value: 'd*m*s/4'
        mistake: |-
          This multiplies the hourly rate by the number of minutes, charging \(d\) dollars for every minute. The minutes must first be divided by 60.
      - text: '\(\frac{dms}{240}\)'
        value: 'd*m*s/240'
        correct: true
      - text: '\(\frac{dms}{60}\)'
        value: 'd*m*s/60'
        mistake: |-
          This is the charge for the whole band. Each of the 4 members pays an equal share, so one more division by 4 is needed.
      - text: '\(15dms\)'
        value: '15*d*m*s'
        mistake: |-
          This multiplies the minutes by 60 before dividing the charge by 4. Hours are longer than minutes, so changing minutes to hours means dividing by 60.
    check: 'hours = s*m/60; answer == d*hours/4'
    rationale: |-
      The band uses \(ms\) minutes in all. The price is per hour, so divide by 60 to get hours, and then multiply by \(d\) to get the total charge.
      \[d \cdot \frac{ms}{60} = \frac{dms}{60}\]
      Each member pays one-fourth of that total.
      \[\frac{1}{4} \cdot \frac{dms}{60} = \frac{dms}{240}\]
      To test it, try one 60-minute song at $100 per hour: each member should pay $25, and the expression agrees.

  - id: rat-023
    difficulty: hard
    topic: symbolic-rate-expression
    context: true
    stem: |-
      An archive has two scanners. One scans \(p\) pages every \(m\) minutes, and the other takes \(s\) seconds to scan each page. If the scanners work at the same time at these constant rates, which expression represents the number of hours they take to scan a total of \(n\) pages?
    choices:
      - text: '\(\frac{mns}{ps + 60m}\)'
        value: 'm*n*s/(p*s + 60*m)'
        mistake: |-
          This divides the pages by the combined rate in pages per minute, so it gives the time in minutes. Hours require a further division by 60.
      - text: '\(\frac{mns}{60(ps + m)}\)'
        value: 'm*n*s/(60*(p*s + m))'
        mistake: |-
          This uses \(\frac{1}{s}\) as the second scanner’s pages per minute. That is its pages per second; in a minute it scans \(\frac{60}{s}\) pages.
      - text: '\(\frac{n(ps + 60m)}{3{,}600p}\)'
        value: 'n*(p*s + 60*m)/(3600*p)'
        mistake: |-
          This adds the times that the scanners would each need for all \(n\) pages. Working together is faster than working alone, so add the rates instead.
      - text: '\(\frac{mns}{60(ps + 60m)}\)'
        value: 'm*n*s/(60*(p*s + 60*m))'
        correct: true
    check: 'answer == n/(p/(m/60) + 3600/s)'
    rationale: |-
      When machines work together, their rates add, so write both rates in pages per minute. The first is \(\frac{p}{m}\). The second scanner finishes a page every \(s\) seconds, so it scans \(\frac{60}{s}\) pages in a minute.
      \[\frac{p}{m} + \frac{60}{s} = \frac{ps + 60m}{ms}\]
      Multiply by 60 to get pages per hour.
      \[\frac{60(ps + 60m)}{ms}\]
      Time is the number of pages divided by the rate, so multiply \(n\) by the reciprocal.
      \[\frac{mns}{60(ps + 60m)}\]

  - id: rat-024
    difficulty: hard
    topic: symbolic-rate-expression
    context: true
    stem: |-
      A florist’s van travels \(g\) miles per gallon of fuel and is driven \(m\) miles each week. Fuel costs \(c\) dollars per gallon. A repair that costs \(r\) dollars would allow the van to travel \(k\) more miles per gallon than it does now. Which expression represents the number of weeks after the repair that it would take for the total savings on fuel to equal the cost of the repair?
    choices:
      - text: '\(\frac{rg(g + k)}{cmk}\)'
        value: 'r*g*(g + k)/(c*m*k)'
        correct: true
      - text: '\(\frac{rk}{cm}\)'
        value: 'r*k/(c*m)'
        mistake: |-
          This assumes that the van saves \(\frac{m}{k}\) gallons a week. Find the gallons used at each mileage and subtract those; subtracting the denominators doesn’t give the difference.
      - text: '\(\frac{r(g + k)}{cm}\)'
        value: 'r*(g + k)/(c*m)'
        mistake: |-
          This divides the repair cost by the new weekly fuel bill. The repair is paid off by the savings, which is the old bill minus the new one.
      - text: '\(\frac{rg^2}{cmk}\)'
        value: 'r*g^2/(c*m*k)'
        mistake: |-
          This assumes that raising the mileage by the fraction \(\frac{k}{g}\) cuts the fuel bill by that same fraction. The bill actually falls by the smaller fraction \(\frac{k}{g + k}\).
    check: 'answer == r/(c*m/g - c*m/(g + k))'
    rationale: |-
      Gallons used equal miles divided by miles per gallon, so the weekly fuel bill is \(\frac{cm}{g}\) dollars now and would be \(\frac{cm}{g + k}\) dollars after the repair. The weekly savings is the difference.
      \[\frac{cm}{g} - \frac{cm}{g + k}\]
      \[= \frac{cm(g + k) - cmg}{g(g + k)}\]
      \[= \frac{cmk}{g(g + k)}\]
      The number of weeks is the repair cost divided by the weekly savings, so multiply \(r\) by the reciprocal.
      \[\frac{rg(g + k)}{cmk}\]

  - id: rat-025
    difficulty: easy
    topic: density-table-comparison
    context: true
    figure:
      kind: table
      columns: ['Block', 'Mass (g)', 'Volume (\(\text{cm}^3\))']
      rows: [['W', 24, 40], ['X', 72, 90], ['Y', 45, 50], ['Z', 60, 120]]
    stem: |-
      The table shows the mass, in grams, and the volume, in cubic centimeters, of each of four blocks of wood in a carver’s shop. The density of a block is its mass divided by its volume. Which block has the greatest density?
    choices:
      - text: 'Block W'
        mistake: |-
          This block has the least volume, but being small doesn’t make it dense. Its density is only \(\frac{24}{40} = 0.6\) gram per cubic centimeter.
      - text: 'Block X'
        mistake: |-
          This block has the greatest mass, but that mass is spread through a large volume. Its density is \(\frac{72}{90} = 0.8\) gram per cubic centimeter, the second greatest.
      - text: 'Block Y'
        correct: true
      - text: 'Block Z'
        mistake: |-
          This block comes out on top if you divide volume by mass. Dividing mass by volume gives 0.5 gram per cubic centimeter, the least density of the four.
    rationale: |-
      Neither column settles the question alone, because density compares mass with volume. Divide the mass by the volume in each row.
      \[\text{W: } 24 \div 40 = 0.6\]
      \[\text{X: } 72 \div 90 = 0.8\]
      \[\text{Y: } 45 \div 50 = 0.9\]
      \[\text{Z: } 60 \div 120 = 0.5\]
      Block Y packs the most mass into each cubic centimeter, 0.9 gram, so it has the greatest density even though it isn’t the heaviest block.
