subskill: Percentages
questions:
  - id: pct-026
    difficulty: easy
    topic: whole-from-percent
    stem: |-
      If 8% of \(m\) is equal to 14, what is the value of \(m\)?
    answers: ['175']
    check: 'answer * 8 / 100 == 14'
    rationale: |-
      Write 8% as the decimal 0.08, taking care to include the zero after the decimal point. The statement then becomes a one-step equation.
      \[0.08m = 14\]
      Divide both sides by 0.08 to isolate \(m\).
      \[m = \frac{14}{0.08} = 175\]
      An answer much greater than 14 is reasonable, because 14 is only a small part, less than one-tenth, of the whole.

  - id: pct-027
    difficulty: medium
    topic: whole-from-percent
    stem: |-
      The sum of two numbers is \(s\). One of the numbers is 35% of \(s\), and the other number is 91. What is the value of \(s\)?
    choices:
      - text: '49'
        mistake: |-
          This is the first of the two numbers, the one that makes up 35% of the sum. Adding 91 to it gives \(s\).
      - text: '122.85'
        mistake: |-
          This adds 35% of 91 to 91. The first number is 35% of the whole sum, not 35% of the other number.
      - text: '140'
        correct: true
      - text: '260'
        mistake: |-
          Dividing 91 by 0.35 matches 91 with the wrong percent. It is the first number that is 35% of the sum; 91 is the remaining 65%.
    check: '35/100 * answer + 91 == answer'
    rationale: |-
      Together, the two numbers make up 100% of their sum. If the first is 35% of the sum, then 91 must be the remaining 65%.
      \[0.65s = 91\]
      Now that the known part is matched with its own percent, divide to find the whole.
      \[s = \frac{91}{0.65} = 140\]
      To check, 35% of 140 is 49, and \(49 + 91 = 140\).

  - id: pct-028
    difficulty: hard
    topic: weighted-subgroup-percent
    context: true
    stem: |-
      Each participant in an orienteering event ran either the short course or the long course. The time limit was met by 85% of those on the short course, by 60% of those on the long course, and by 70% of all the participants. The number of participants who did not meet the time limit was 54 greater on the long course than on the short course. How many participants ran the long course?
    answers: ['180']
    check: 'shortCount = ((1 - 0.6) * answer - 54) / (1 - 0.85); 0.85 * shortCount + 0.6 * answer == 0.7 * (shortCount + answer)'
    rationale: |-
      Let \(x\) and \(y\) be the numbers of participants on the short and long courses. Count those who met the time limit in two ways to learn how the group sizes compare.
      \[0.85x + 0.60y = 0.70(x + y)\]
      \[0.15x = 0.10y\]
      The 54 concerns the other participants: 40% on the long course and 15% on the short course did not meet the limit.
      \[0.40y - 0.15x = 54\]
      Replace \(0.15x\) with \(0.10y\), and solve.
      \[0.30y = 54\]
      \[y = 180\]
      Calculator: Once you have both equations, graph them. The lines meet at \((120, 180)\).

  - id: pct-029
    difficulty: hard
    topic: weighted-subgroup-percent
    context: true
    stem: |-
      A factory makes glass marbles using only two machines, X and Y. Last week, 3% of the marbles made by machine X were chipped, 8% of the marbles made by machine Y were chipped, and 5% of all the marbles made were chipped. What percent of the chipped marbles were made by machine X?
    choices:
      - text: '36%'
        correct: true
      - text: '37.5%'
        mistake: |-
          This divides 3 by 8, comparing the two machines’ rates of chipping. A share of the chipped marbles also depends on how many marbles each machine made.
      - text: '60%'
        mistake: |-
          Machine X made 60% of all the marbles, but it chips them less often than machine Y, so its share of the chipped marbles is smaller.
      - text: '64%'
        mistake: |-
          This is machine Y’s share of the chipped marbles. Machine Y made fewer marbles in all, yet it made most of the chipped ones.
    check: 'chippedX = answer; chippedY = 100 - answer; (chippedX + chippedY) / (chippedX / 0.03 + chippedY / 0.08) == 0.05'
    rationale: |-
      First find how production was divided. Let \(x\) be the fraction of all the marbles made by machine X. The overall rate is a weighted average of the machines’ rates.
      \[3x + 8(1 - x) = 5\]
      \[x = 0.6\]
      Now picture 1,000 marbles. Machine X made 600 of them, and 3% of those, or 18, were chipped. In all, 5% of the 1,000, or 50, were chipped. The question’s whole is the chipped marbles, so divide by 50.
      \[\frac{18}{50} = 0.36 = 36\%\]

  - id: pct-030
    difficulty: hard
    topic: weighted-subgroup-percent
    context: true
    stem: |-
      Every member of a croquet league is either a junior or an adult. From last year to this year, the number of juniors increased by 30%, the number of adults decreased by 10%, and the total number of members increased by 5%. The league has 504 members this year. How many juniors does it have this year?
    choices:
      - text: '126'
        mistake: |-
          This solves \(0.30j = 0.10(504 - j)\), making the juniors’ gain cancel the adults’ loss. The changes do not cancel, because the total grew by 5%.
      - text: '180'
        mistake: |-
          This is the number of juniors last year. It still has to be increased by 30% to give the number this year.
      - text: '189'
        mistake: |-
          This takes \(\frac{3}{8}\) of 504. Juniors were \(\frac{3}{8}\) of last year’s members, but their share rose because their number grew faster than the total.
      - text: '234'
        correct: true
    check: '(answer / 1.3 + (504 - answer) / 0.9) * 1.05 == 504'
    rationale: |-
      All three percents are based on last year’s numbers, so begin by finding last year’s total.
      \[\frac{504}{1.05} = 480\]
      If there were \(j\) juniors last year, there were \(480 - j\) adults. Apply each group’s change to reach this year’s total.
      \[1.3j + 0.9(480 - j) = 504\]
      \[0.4j + 432 = 504\]
      \[j = 180\]
      That is last year’s count, so apply the 30% increase to find the number of juniors this year.
      \[1.3(180) = 234\]

  - id: pct-031
    difficulty: easy
    topic: nested-percent-share
    context: true
    stem: |-
      Of the 200 cyclists who rode at a velodrome on Saturday, 60% rented a bicycle. Of those who rented a bicycle, 25% also rented a helmet. How many of the cyclists rented both a bicycle and a helmet?
    choices:
      - text: '30'
        correct: true
      - text: '50'
        mistake: |-
          This is 25% of all 200 cyclists. The 25% describes only the smaller group of cyclists who rented a bicycle.
      - text: '70'
        mistake: |-
          This subtracts the percents and takes 35% of 200. To find a percent of a percent, you multiply rather than subtract.
      - text: '120'
        mistake: |-
          This is the number who rented a bicycle. Only one-fourth of these cyclists also rented a helmet, so one step remains.
    check: 'answer == 200 * 60/100 * 25/100'
    rationale: |-
      Work from the largest group inward. First find how many of the 200 cyclists rented a bicycle.
      \[0.60(200) = 120\]
      The phrase “of those who rented a bicycle” tells you that the next percent applies to these 120 cyclists, not to everyone at the velodrome.
      \[0.25(120) = 30\]
      So 30 cyclists rented both a bicycle and a helmet.

  - id: pct-032
    difficulty: medium
    topic: nested-percent-share
    context: true
    stem: |-
      Last year, umbrellas made up 35% of the items turned in to a theater’s lost and found. Owners claimed 20% of these umbrellas. What percent of all the items turned in last year were umbrellas that were <u>not</u> claimed?
    choices:
      - text: '15%'
        mistake: |-
          This subtracts 20 from 35, but the percents have different wholes. The claimed umbrellas are 20% of the umbrellas, which is only 7% of all the items.
      - text: '28%'
        correct: true
      - text: '80%'
        mistake: |-
          This is the percent of the umbrellas that went unclaimed. The question compares the unclaimed umbrellas with all the items turned in.
      - text: '93%'
        mistake: |-
          Subtracting the claimed umbrellas, 7%, from 100% leaves every other item in the count, including all the items that were not umbrellas.
    check: 'itemCount = 400; umbrellaCount = 0.35 * itemCount; answer == 100 * (umbrellaCount - 0.2 * umbrellaCount) / itemCount'
    rationale: |-
      If 20% of the umbrellas were claimed, the other 80% were not. The unclaimed umbrellas are therefore 80% of a group that is itself 35% of all the items. To take a percent of a percent, multiply the decimals.
      \[0.80(0.35) = 0.28\]
      The answer is 28%. Out of every 100 items, 35 were umbrellas: 7 claimed and 28 unclaimed.

  - id: pct-033
    difficulty: medium
    topic: nested-percent-share
    context: true
    stem: |-
      In Farid’s postcard collection, 45% of the postcards show a city, and 20% of the postcards that show a city are printed in black and white. The collection has 63 black-and-white postcards that show a city. How many postcards are in the collection?
    answers: ['700']
    check: 'answer * 45/100 * 20/100 == 63'
    rationale: |-
      Let \(n\) be the number of postcards in the collection. Then \(0.45n\) postcards show a city, and the 63 black-and-white ones are 20% of that smaller group.
      \[0.20(0.45n) = 63\]
      \[0.09n = 63\]
      So those 63 postcards are 9% of the whole collection. Divide to find the whole.
      \[n = \frac{63}{0.09} = 700\]
      To check, 315 of the 700 show a city, and one-fifth of 315 is 63.

  - id: pct-034
    difficulty: hard
    topic: unknown-percent-equation
    stem: |-
      A positive number \(a\) is both \(p\%\) of the number \(b\) and \(p\%\) greater than the number \(c\), where \(p\) is a positive constant. If \(c\) is 16% less than \(b\), what is the value of \(p\)?
    answers: ['525']
    check: 'b = 50; c = b * (1 - 16/100); b * answer / 100 == c * (1 + answer/100)'
    rationale: |-
      Let \(r = \frac{p}{100}\). “Percent of” multiplies by \(r\), while “percent greater than” multiplies by \(1 + r\). Both products equal \(a\).
      \[rb = (1 + r)c\]
      Since \(c\) is 16% less than \(b\), replace \(c\) with \(0.84b\). Then divide both sides by \(b\), which is not zero.
      \[r = 0.84(1 + r)\]
      \[0.16r = 0.84\]
      \[r = 5.25\]
      Multiply by 100 to get \(p = 525\). A percent can exceed 100: with \(b = 100\) and \(c = 84\), both descriptions give \(a = 525\).

  - id: pct-035
    difficulty: hard
    topic: unknown-percent-equation
    stem: |-
      Decreasing the positive number \(x\) by \(p\%\) gives \(y\), and decreasing \(y\) by \(p\%\) gives \(z\). If \(y\) is 60 less than \(x\), and \(z\) is 105 less than \(x\), what is the value of \(z\)?
    choices:
      - text: '75'
        mistake: |-
          This uses \(\frac{15}{45}\), or one-third, as the rate of decrease. The decreases shrink from 60 to 45, so their difference must be compared with 60.
      - text: '135'
        correct: true
      - text: '180'
        mistake: |-
          This is \(y\), the result after only one decrease. Taking another 25% off, which removes 45 more, gives the value of \(z\).
      - text: '295'
        mistake: |-
          This takes \(60 - 45 = 15\) to be \(p\), which makes \(x = 400\). But a second 15% decrease would then remove 51, not 45.
    check: 'x = answer + 105; y = x - 60; y / x == answer / y'
    rationale: |-
      Let \(r = \frac{p}{100}\). The first decrease removes 60, so the second removes \(105 - 60 = 45\). Each decrease is \(r\) times the number it starts from.
      \[rx = 60\]
      \[r(x - 60) = 45\]
      Expand the second equation, and replace \(rx\) with 60 to leave only one unknown.
      \[60 - 60r = 45\]
      \[r = 0.25\]
      Since 25% of \(x\) is 60, \(x\) must be 240. Finally, subtract the total decrease.
      \[z = 240 - 105 = 135\]

  - id: pct-036
    difficulty: easy
    topic: discounted-price
    context: true
    stem: |-
      Noor’s bill at a restaurant is $45. She adds a tip equal to 20% of the bill. What is the total amount Noor pays, including the tip?
    choices:
      - text: '$9'
        mistake: |-
          This is the tip by itself. Noor also pays for her meal, so the tip has to be added to the $45 bill.
      - text: '$36'
        mistake: |-
          This takes 20% off the bill, as a discount would. A tip is paid in addition, so the total must be more than $45.
      - text: '$54'
        correct: true
      - text: '$65'
        mistake: |-
          This adds $20 to the bill instead of 20%. A 20% tip is 20 cents for each dollar, which comes to $9 here.
    check: 'answer == 45 * (1 + 20/100)'
    rationale: |-
      Find the tip first by taking 20% of the bill.
      \[0.20(45) = 9\]
      The total includes both the bill and the tip, so add the two amounts.
      \[45 + 9 = 54\]
      Noor pays $54. You can also do this in one step: she pays 120% of the bill, so multiply 45 by 1.20.

  - id: pct-037
    difficulty: medium
    topic: discounted-price
    context: true
    stem: |-
      A store pays $150 for a case of 20 identical doormats. The store sells each doormat at a price that is 60% greater than the store’s cost per doormat. What is the selling price of one doormat?
    choices:
      - text: '$4.50'
        mistake: |-
          This is 60% of the $7.50 cost, which is only the amount the store adds. The selling price includes the cost as well.
      - text: '$12.00'
        correct: true
      - text: '$12.50'
        mistake: |-
          Dividing $7.50 by 0.60 makes the cost 60% of the selling price. The 60% is a percent of the cost, added on top of it.
      - text: '$18.75'
        mistake: |-
          Dividing $7.50 by 0.40 makes the cost 60% less than the selling price. That differs from the price being 60% greater than the cost.
    check: '20 * answer == 150 * (1 + 60/100)'
    rationale: |-
      The $150 pays for a whole case, so begin by finding the store’s cost for a single doormat.
      \[\frac{150}{20} = 7.50\]
      A price that is 60% greater than the cost includes the full cost plus another 60% of it, so multiply the cost by 1.60.
      \[1.60(7.50) = 12\]
      Each doormat sells for $12.00.

  - id: pct-038
    difficulty: medium
    topic: discounted-price
    context: true
    stem: |-
      The regular price of a juggling club is $24, and the regular price of a carrying bag is $18. A coupon takes 15% off the price of each club but does not apply to the bag. Which expression represents the cost, in dollars, before tax, of \(n\) clubs and one bag when the coupon is used?
    choices:
      - text: '\(20.4n + 18\)'
        correct: true
      - text: '\(20.4n + 15.3\)'
        mistake: |-
          This takes 15% off the entire purchase, lowering the bag’s price to $15.30. The coupon applies to the clubs only, so the bag still costs $18.
      - text: '\(23.85n + 18\)'
        mistake: |-
          This subtracts 0.15 from 24, which takes just 15 cents off each club. The discount is 0.15 times 24, or $3.60.
      - text: '\(3.6n + 18\)'
        mistake: |-
          The $3.60 is the amount the coupon saves on each club. The buyer pays the remaining 85% of the price, which is $20.40.
    check: 'answer == 24*n + 18 - 15/100 * 24*n'
    rationale: |-
      Treat the two kinds of item separately, since only one is discounted. With 15% off, the buyer pays 85% of each club’s regular price.
      \[0.85(24) = 20.4\]
      So \(n\) clubs cost \(20.4n\) dollars. The one bag is sold at its regular price, so add 18 without changing it.
      \[20.4n + 18\]

  - id: pct-039
    difficulty: medium
    topic: fixed-component-percent
    context: true
    stem: |-
      By noon, an archivist had scanned 400 documents, 30% of which were handwritten. In the afternoon, the archivist scanned only typed documents. At the end of the day, 24% of all the documents scanned were handwritten. How many documents did the archivist scan in the afternoon?
    choices:
      - text: '24'
        mistake: |-
          This takes the drop of 6 percentage points as 6% of 400. The 30% and the 24% are percents of different totals, so they cannot be subtracted.
      - text: '100'
        correct: true
      - text: '380'
        mistake: |-
          This counts all the documents that were not handwritten at the end of the day, including the 280 that had been scanned by noon.
      - text: '500'
        mistake: |-
          This is the total for the whole day. Subtract the 400 documents scanned by noon to find the number scanned in the afternoon.
    check: '0.3 * 400 / (400 + answer) == 0.24'
    rationale: |-
      Look for the quantity that stays the same. No handwritten documents were added in the afternoon, so their number is fixed.
      \[0.30(400) = 120\]
      At the end of the day, these same 120 documents were 24% of a larger total, \(t\).
      \[0.24t = 120\]
      \[t = 500\]
      The total grew from 400 to 500, so the archivist scanned 100 documents in the afternoon.

  - id: pct-040
    difficulty: hard
    topic: fixed-component-percent
    context: true
    stem: |-
      A batch of figs was dried in two stages, during which the figs lost only water. Water made up 80% of the batch’s mass before drying, 50% of its mass after the first stage, and 20% of its mass after the second stage. The batch lost 6 kilograms of water during the second stage. What was the mass, in kilograms, of the batch before drying?
    choices:
      - text: '16'
        mistake: |-
          This is the mass after the first stage, when the batch was half water. The question asks for the mass before any drying took place.
      - text: '20'
        mistake: |-
          This treats the 6 kilograms as 30% of the original mass. The 50% and the 20% describe different, shrinking totals, so they cannot be subtracted.
      - text: '32'
        mistake: |-
          This is the mass of the water alone before drying. The batch also contained 8 kilograms of material that was not water.
      - text: '40'
        correct: true
    check: 'dryMass = answer * (1 - 0.8); dryMass / (1 - 0.5) - dryMass / (1 - 0.2) == 6'
    rationale: |-
      The water and the total both change, but the mass that is not water stays fixed. Call it \(d\) kilograms. It makes up 20%, then 50%, and then 80% of the batch, so divide to get each total mass.
      \[\text{Before: } \frac{d}{0.20} = 5d\]
      \[\text{After stage 1: } \frac{d}{0.50} = 2d\]
      \[\text{After stage 2: } \frac{d}{0.80} = 1.25d\]
      The last two totals differ by the 6 kilograms lost in the second stage.
      \[2d - 1.25d = 6\]
      \[d = 8\]
      Before drying, the mass was \(5(8) = 40\) kilograms.
