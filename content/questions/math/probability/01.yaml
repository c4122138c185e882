subskill: Probability
questions:
  - id: prb-001
    difficulty: easy
    topic: single-draw-probability
    context: true
    stem: |-
      A tailor’s jar contains 7 brass buttons, 12 wooden buttons, 21 plastic buttons, and no other buttons. If the tailor takes one button from the jar at random, what is the probability that it is wooden?
    choices:
      - text: '\(\frac{1}{12}\)'
        mistake: |-
          This is the chance of picking one particular button from among the wooden ones. Any of the 12 will do, and the pick is from the whole jar.
      - text: '\(\frac{3}{10}\)'
        correct: true
      - text: '\(\frac{3}{7}\)'
        mistake: |-
          This compares the 12 wooden buttons with the 28 other buttons. The denominator of a probability counts all the buttons, including the wooden ones.
      - text: '\(\frac{7}{10}\)'
        mistake: |-
          This counts the 28 brass and plastic buttons out of 40, so it is the probability that the button is not wooden.
    check: 'answer == 12/(7 + 12 + 21)'
    rationale: |-
      When every item is equally likely to be picked, a probability is the number of items you want divided by the total number of items. First count all the buttons in the jar.
      \[7 + 12 + 21 = 40\]
      Of these 40 buttons, 12 are wooden. Write the fraction, and divide its top and bottom by 4.
      \[\frac{12}{40} = \frac{3}{10}\]

  - id: prb-002
    difficulty: easy
    topic: single-draw-probability
    context: true
    stem: |-
      Of the 80 vehicles on a ferry, 14 are motorcycles. One of the vehicles on the ferry will be chosen at random for a safety inspection. What is the probability that a motorcycle will be chosen? (Express your answer as a decimal or fraction, not as a percent.)
    answers: ['7/40']
    check: '80*answer == 14'
    rationale: |-
      Each of the 80 vehicles has the same chance of being chosen, and 14 of those outcomes are motorcycles. The 80 already includes the motorcycles, so there is nothing to add or subtract. Divide the number of motorcycles by the total number of vehicles.
      \[\frac{14}{80} = \frac{7}{40}\]
      You can enter either fraction or the decimal 0.175.

  - id: prb-003
    difficulty: easy
    topic: single-draw-probability
    context: true
    stem: |-
      A skating rink has 45 lockers, and exactly 17 of them are in use. What is the probability that a locker selected at random at this rink is <u>not</u> in use?
    choices:
      - text: '\(\frac{1}{28}\)'
        mistake: |-
          There are 28 free lockers, but this is the chance of picking one particular locker from among them. The 28 belongs in the numerator.
      - text: '\(\frac{17}{45}\)'
        mistake: |-
          This is the probability of selecting a locker that is in use. The question asks about the other lockers, the ones that are free.
      - text: '\(\frac{17}{28}\)'
        mistake: |-
          This is the ratio of lockers in use to free lockers. A probability compares the lockers you want with all 45 lockers.
      - text: '\(\frac{28}{45}\)'
        correct: true
    check: 'answer + 17/45 == 1'
    rationale: |-
      The number you are given counts the lockers in use, but the question asks about the rest. Subtract to find how many lockers are not in use.
      \[45 - 17 = 28\]
      Any of the 45 lockers could be selected, and 28 of them give the outcome you want, so the probability is \(\frac{28}{45}\).

  - id: prb-004
    difficulty: hard
    topic: conditional-missing-cell
    context: true
    figure: {kind: table, columns: [Shift, Overtime pay, No overtime pay], rows: [[Day, 24, 51], [Evening, '\(x\)', 33], [Night, 15, '\(y\)']]}
    stem: |-
      The table classifies all the employees of a factory by shift and by whether they received overtime pay last month. One employee will be selected at random. The probability of selecting an evening-shift employee, given that the employee received overtime pay, is \(\frac{2}{5}\). The probability of selecting an employee who received overtime pay, given that the employee does <u>not</u> work the day shift, is \(\frac{1}{3}\). How many employees work the night shift?
    answers: ['64']
    check: 'x = (24 + 15)*(2/5)/(1 - 2/5); (x + 15)/(x + 33 + answer) == 1/3'
    rationale: |-
      Each “given” tells you which employees form the denominator. The first one limits you to the overtime column, whose total includes \(x\) itself.
      \[\frac{x}{24 + x + 15} = \frac{2}{5}\]
      \[5x = 2x + 78\]
      \[x = 26\]
      The second limits you to the evening and night rows together. In those rows, \(26 + 15\), or 41, employees received overtime pay.
      \[\frac{41}{41 + 33 + y} = \frac{1}{3}\]
      \[y = 49\]
      The question asks for the whole night shift, so add both cells in that row.
      \[15 + 49 = 64\]

  - id: prb-005
    difficulty: hard
    topic: conditional-missing-cell
    context: true
    figure: {kind: table, columns: [Heating, Old town, Hillside, Lakeside], rows: [[Geothermal, '\(n\)', '\(2n\)', 28], [Gas, 14, 40, 31], [Oil, 9, 25, 12]]}
    stem: |-
      Each home in a village is in one of three districts and has one type of heating, as shown in the table, where \(n\) is a positive integer. For a home chosen at random, \(p\) is the probability that it has geothermal heating, given that it is in the old town, and \(q\) is the probability that it is in the old town, given that it has geothermal heating. If \(p = 2q\), how many homes in the village have geothermal heating?
    choices:
      - text: '18'
        mistake: |-
          This is \(n\), the number of geothermal homes in the old town alone. The question asks for the geothermal homes in all three districts.
      - text: '41'
        mistake: |-
          This is the number of homes in the old town, the denominator of \(p\). The number of geothermal homes is the denominator of \(q\), which is twice as large.
      - text: '54'
        mistake: |-
          This adds \(n\) and \(2n\) but stops there. The geothermal row also includes the 28 homes in the lakeside district.
      - text: '82'
        correct: true
    check: 'n = (answer - 28)/3; n > 0 and n/(n + 14 + 9) == 2*n/answer'
    rationale: |-
      Both probabilities count the same \(n\) homes, but out of different groups: the old town column for \(p\) and the geothermal row for \(q\).
      \[p = \frac{n}{n + 23}\]
      \[q = \frac{n}{3n + 28}\]
      The numerators are equal and not zero, so \(p\) is twice \(q\) exactly when the denominator of \(q\) is twice the denominator of \(p\).
      \[3n + 28 = 2(n + 23)\]
      \[n = 18\]
      Now add across the geothermal row.
      \[18 + 36 + 28 = 82\]

  - id: prb-006
    difficulty: hard
    topic: conditional-missing-cell
    context: true
    figure: {kind: table, columns: [Kayak type, Returned on time, Returned late], rows: [[Single, '\(a\)', '\(b\)'], [Tandem, 69, '\(c\)']]}
    stem: |-
      A shop’s 240 kayak rentals in June are summarized in the table. If a single-kayak rental is picked at random, the probability that it was returned late is \(\frac{1}{8}\). If a rental that was returned late is picked at random, the probability that it was a tandem-kayak rental is \(\frac{3}{5}\). What is the value of \(a\)?
    choices:
      - text: '18'
        mistake: |-
          This is \(b\), the number of single kayaks returned late. Seven times as many single kayaks were returned on time, and that number is \(a\).
      - text: '126'
        correct: true
      - text: '144'
        mistake: |-
          This is \(a + b\), the number of all single-kayak rentals. Only \(\frac{7}{8}\) of those rentals were returned on time.
      - text: '210'
        mistake: |-
          This takes \(\frac{7}{8}\) of all 240 rentals. The probability \(\frac{1}{8}\) describes only the single-kayak rentals, so it can’t be applied to the whole table.
    check: 'b = answer*(1/8)/(1 - 1/8); c = 240 - 69 - answer - b; c/(b + c) == 3/5'
    rationale: |-
      The cell \(b\) belongs to both groups described, so write the other unknowns in terms of it. In the single row, 1 of every 8 rentals was late, so 7 were on time for each late one.
      \[a = 7b\]
      In the late column, 3 of every 5 rentals were tandems, so there were 3 tandems for every 2 singles.
      \[c = 1.5b\]
      The four cells add to 240.
      \[7b + b + 69 + 1.5b = 240\]
      \[9.5b = 171\]
      \[b = 18\]
      Therefore \(a = 7(18) = 126\).

  - id: prb-007
    difficulty: easy
    topic: two-way-joint-probability
    context: true
    figure: {kind: table, columns: [Item, Blue, Green, Total], rows: [[Mug, 14, 22, 36], [Bowl, 19, 25, 44], [Total, 33, 47, 80]]}
    stem: |-
      The table shows the type and glaze color of each of 80 items a potter made. If one of these items is selected at random, what is the probability of selecting a blue mug?
    choices:
      - text: '\(\frac{14}{80}\)'
        correct: true
      - text: '\(\frac{14}{36}\)'
        mistake: |-
          This divides by the number of mugs, as if the item were already known to be a mug. The selection is made from all 80 items.
      - text: '\(\frac{33}{80}\)'
        mistake: |-
          This counts every blue item, including the 19 blue bowls. The item has to be both blue and a mug, which is a single cell.
      - text: '\(\frac{36}{80}\)'
        mistake: |-
          This counts every mug, including the 22 green ones. Use the cell where the mug row meets the blue column instead of the row’s total.
    check: 'answer == 14/(14 + 22 + 19 + 25)'
    rationale: |-
      A blue mug has to meet two conditions, so look at the cell where the mug row crosses the blue column. That cell shows 14 items. The selection is made from everything the potter made, so the denominator is the grand total in the bottom right corner, 80. The probability is \(\frac{14}{80}\).

  - id: prb-008
    difficulty: easy
    topic: two-way-joint-probability
    context: true
    figure: {kind: table, title: Planetarium Tickets Sold, columns: [Show, Adult, Child, Total], rows: [[Morning, 22, 28, 50], [Afternoon, 38, 32, 70], [Evening, 60, 20, 80], [Total, 120, 80, 200]]}
    stem: |-
      A planetarium will draw one of the 200 tickets it sold on Saturday at random and award a prize. According to the table, what is the probability that the winning ticket will be for the afternoon show?
    choices:
      - text: '0.16'
        mistake: |-
          This uses only the 32 child tickets for the afternoon show. The question doesn’t limit the type of ticket, so adult tickets count too.
      - text: '0.19'
        mistake: |-
          This divides the first number in the afternoon row, 38, by 200. That cell holds only the adult tickets, while the row’s total is 70.
      - text: '0.35'
        correct: true
      - text: '0.65'
        mistake: |-
          This counts the 130 morning and evening tickets, so it is the probability that the winning ticket will not be for the afternoon show.
    check: 'answer == (38 + 32)/200'
    rationale: |-
      Any afternoon ticket counts, whether it is for an adult or a child, so use the total at the end of the afternoon row, which is 70. The winning ticket is drawn from all 200 tickets sold, so divide by 200 to get the probability.
      \[\frac{70}{200} = 0.35\]

  - id: prb-009
    difficulty: medium
    topic: two-way-joint-probability
    context: true
    figure: {kind: table, columns: [Bicycle, Tire, Brake, Chain], rows: [[Road, 17, 8, 5], [Mountain, 12, 14, 10], [Hybrid, 21, 9, 4]]}
    stem: |-
      A mechanic repaired exactly one part on each of 100 bicycles. The table gives the number of bicycles by type and by the part repaired. What is the probability that one of these bicycles, chosen at random, is a mountain bicycle, had a brake repaired, or both?
    choices:
      - text: '0.14'
        mistake: |-
          This counts only the mountain bicycles that had a brake repaired. A bicycle that meets just one of the two conditions also qualifies.
      - text: '0.39'
        mistake: |-
          This counts the bicycles that meet exactly one condition. The words “or both” mean that the 14 mountain bicycles with brake repairs are included.
      - text: '0.53'
        correct: true
      - text: '0.67'
        mistake: |-
          This adds the 36 mountain bicycles and the 31 brake repairs. The 14 bicycles in both groups have then been counted twice.
    check: 'answer == 1 - (17 + 5 + 21 + 4)/100'
    rationale: |-
      A bicycle qualifies if it is in the mountain row or the brake column, and each bicycle should be counted once. Start with the whole mountain row.
      \[12 + 14 + 10 = 36\]
      Then add only the brake repairs that you haven’t counted yet, those on road and hybrid bicycles, and divide by all 100 bicycles.
      \[\frac{36 + 8 + 9}{100} = 0.53\]

  - id: prb-010
    difficulty: medium
    topic: conditional-combined-categories
    context: true
    figure: {kind: table, columns: [Loss in value, Forklifts, Loaders], rows: [['Less than 20%', 31, 19], ['20% to 40%', 18, 27], ['More than 40%', 7, 8]]}
    stem: |-
      An equipment rental company recorded how much value each of its 110 machines has lost since purchase. The results are shown. If a machine that has lost at least 20% of its value is selected at random, what is the probability that it is a forklift? (Express your answer as a decimal or fraction, not as a percent.)
    answers: ['5/12']
    check: 'answer == (18 + 7)/(110 - 31 - 19)'
    rationale: |-
      The selection is made only from machines that have lost at least 20% of their value. That description covers the last two rows, so add all four of their cells to get the denominator.
      \[18 + 27 + 7 + 8 = 60\]
      The numerator counts the forklifts in those same two rows, not all the forklifts in the table.
      \[\frac{18 + 7}{60} = \frac{5}{12}\]

  - id: prb-011
    difficulty: hard
    topic: conditional-combined-categories
    context: true
    figure: {kind: table, columns: [Time (min), Novice, Skilled, Expert], rows: [['30 or less', 2, 8, 15], ['40 or less', 9, 21, 24], ['50 or less', 20, 35, 29], ['60 or less', 38, 42, 30]]}
    stem: |-
      Each of the 110 teams in a jigsaw puzzle contest competed at one of three levels, and every team finished within 60 minutes. For each level, the table shows how many teams finished in the time stated. A team is selected at random. What is the probability that the team finished in 50 minutes or less, given that it took more than 30 minutes and did <u>not</u> compete at the expert level?
    choices:
      - text: '\(\frac{17}{33}\)'
        mistake: |-
          This adds rows as if they were separate groups, giving 85 out of 165. There are only 110 teams, because each row already includes the rows above it.
      - text: '\(\frac{9}{14}\)'
        correct: true
      - text: '\(\frac{11}{16}\)'
        mistake: |-
          This is 55 out of all 80 novice and skilled teams. It ignores the condition that the team took more than 30 minutes.
      - text: '\(\frac{11}{14}\)'
        mistake: |-
          This is 55 out of 70. The 10 teams that finished within 30 minutes were removed from the denominator, but they must leave the numerator too.
    check: 'answer == ((20 - 2) + (35 - 8))/(110 - 30 - 2 - 8)'
    rationale: |-
      The rows overlap: a team that finished in 30 minutes or less is counted again in every later row. So subtract rows rather than adding them.
      Leaving out the experts, there are \(38 + 42\), or 80, teams. Of these, \(2 + 8\), or 10, finished within 30 minutes, so they are outside the given group.
      \[80 - 10 = 70\]
      The \(20 + 35\), or 55, teams that finished within 50 minutes include those same 10 teams, so remove them there too.
      \[\frac{55 - 10}{70} = \frac{9}{14}\]

  - id: prb-012
    difficulty: easy
    topic: count-from-probability
    context: true
    stem: |-
      A crate holds 360 tulip bulbs. The probability that a bulb taken at random from the crate is a red tulip bulb is 0.15. How many red tulip bulbs are in the crate?
    choices:
      - text: '54'
        correct: true
      - text: '306'
        mistake: |-
          This is 0.85 of 360, the number of bulbs that are not red. The given probability already describes the red bulbs, so use it directly.
      - text: '345'
        mistake: |-
          This subtracts 15 from 360. The probability 0.15 is a share of the bulbs, 15 out of every 100, not a number of bulbs to take away.
      - text: '2,400'
        mistake: |-
          This divides 360 by 0.15 instead of multiplying. The red bulbs are only part of the crate, so there can’t be more than 360.
    check: 'answer/360 == 0.15'
    rationale: |-
      For a random pick, the probability of getting a red tulip bulb equals the share of the bulbs that are red. A probability of 0.15 therefore means that 15% of the bulbs in the crate are red. Multiply the total by that share to get the count.
      \[0.15(360) = 54\]

  - id: prb-013
    difficulty: easy
    topic: count-from-probability
    context: true
    stem: |-
      A jukebox plays one of its 84 songs at random. The probability that the song it plays is a country song is \(\frac{2}{7}\). How many of the 84 songs are <u>not</u> country songs?
    answers: ['60']
    check: '(84 - answer)/84 == 2/7'
    rationale: |-
      Every song either is a country song or is not, so those two probabilities add to 1. Subtract to find the share of the songs that are not country songs.
      \[1 - \frac{2}{7} = \frac{5}{7}\]
      Then multiply that share by the total number of songs to turn it into a count.
      \[\frac{5}{7}(84) = 60\]

  - id: prb-014
    difficulty: medium
    topic: count-from-probability
    context: true
    stem: |-
      Every carton in a cafeteria cooler contains apple, grape, or orange juice. When a carton is selected at random, the probability of selecting apple juice is \(\frac{1}{4}\) and the probability of selecting grape juice is \(\frac{2}{5}\). The cooler has 42 cartons of orange juice. How many cartons of grape juice does it have?
    choices:
      - text: '28'
        mistake: |-
          This treats the 42 cartons as everything that isn’t grape juice, giving a total of 70. The cartons of apple juice have been left out.
      - text: '48'
        correct: true
      - text: '78'
        mistake: |-
          This subtracts the 42 cartons of orange juice from the total of 120. What remains is the apple juice and the grape juice together.
      - text: '120'
        mistake: |-
          This is the total number of cartons in the cooler. Only \(\frac{2}{5}\) of them contain grape juice, so one more step is needed.
    check: 'total = answer/(2/5); total/4 + answer + 42 == total'
    rationale: |-
      The only count you know is for orange juice, so find its probability. The three probabilities add to 1.
      \[1 - \frac{1}{4} - \frac{2}{5} = \frac{7}{20}\]
      The 42 cartons of orange juice are that fraction of the total number of cartons, \(t\).
      \[\frac{7}{20}t = 42\]
      \[t = 120\]
      Finally, multiply the total by the probability of selecting grape juice.
      \[\frac{2}{5}(120) = 48\]

  - id: prb-015
    difficulty: hard
    topic: reverse-conditional-percents
    context: true
    stem: |-
      Each poster in an order was printed on either an older press or a newer press, and 12% of all the posters are smudged. The percent of the older press’s posters that are smudged is 3 times the percent of the newer press’s posters that are smudged. If a smudged poster is selected at random, the probability that it was printed on the older press is \(\frac{2}{3}\). If a poster that is <u>not</u> smudged is selected at random, what is the probability that it was printed on the newer press?
    choices:
      - text: '\(\frac{14}{25}\)'
        mistake: |-
          This is the share of the whole order, 56 of every 100, that is both unsmudged and from the newer press. The selection is made from only the 88 unsmudged posters.
      - text: '\(\frac{3}{5}\)'
        mistake: |-
          This is the newer press’s share of all the posters. That press smudges less often, so its share of the unsmudged posters is larger.
      - text: '\(\frac{7}{11}\)'
        correct: true
      - text: '\(\frac{14}{15}\)'
        mistake: |-
          This reverses the condition. It is 56 out of 60, the probability that a poster from the newer press is not smudged.
    check: 'olderSmudged = 12*2/3; newerSmudged = 12 - olderSmudged; newerTotal = answer*(100 - 12) + newerSmudged; olderSmudged/(100 - newerTotal) == 3*newerSmudged/newerTotal'
    rationale: |-
      Picture an order of 100 posters. Of the 12 smudged ones, \(\frac{2}{3}\), or 8, came from the older press, and 4 came from the newer press.
      If the newer press printed \(n\) posters, the older press printed \(100 - n\). Use the comparison of their smudge rates to find \(n\).
      \[\frac{8}{100 - n} = 3 \cdot \frac{4}{n}\]
      \[8n = 1{,}200 - 12n\]
      \[n = 60\]
      The selection is made from the 88 unsmudged posters, and the newer press printed \(60 - 4\), or 56, of them.
      \[\frac{56}{88} = \frac{7}{11}\]

  - id: prb-016
    difficulty: hard
    topic: reverse-conditional-percents
    context: true
    stem: |-
      Last year, 40% of the reservations at a lodge were made through an agent. The rest were made online or by phone, with 200% more made online than by phone. Guests canceled 10% of the agent reservations, 40% of the online reservations, and 20% of the phone reservations. One of last year’s reservations is chosen at random. Given that it was <u>not</u> canceled, what is the probability that it was made online? (Express your answer as a decimal or fraction, not as a percent.)
    answers: ['9/25']
    check: 'phone = 0.6/(1 + (1 + 2)); online = phone*(1 + 2); answer == online*(1 - 0.4)/(0.4*(1 - 0.1) + online*(1 - 0.4) + phone*(1 - 0.2))'
    rationale: |-
      Suppose there were 100 reservations, so 40 came through an agent and 60 did not. A number that is 200% more than another is 3 times as large, so the 60 split into 45 online and 15 by phone.
      Next, count the reservations that were not canceled in the agent, online, and phone groups.
      \[0.9(40) = 36\]
      \[0.6(45) = 27\]
      \[0.8(15) = 12\]
      The condition limits the choice to these reservations, so their total is the denominator.
      \[\frac{27}{36 + 27 + 12} = \frac{9}{25}\]
      You can also enter 0.36.

  - id: prb-017
    difficulty: hard
    topic: reverse-conditional-percents
    context: true
    stem: |-
      In a shipment of roof tiles, \(p\%\) of the tiles are cracked, where \(0 < p < 100\). A scanner rejects 90% of the cracked tiles and 5% of the tiles that are not cracked. Which expression represents the probability that a tile selected at random from the rejected tiles is <u>not</u> cracked?
    choices:
      - text: '\(\dfrac{100 - p}{100 + 17p}\)'
        correct: true
      - text: '\(\dfrac{100 - p}{100 + 18p}\)'
        mistake: |-
          This denominator comes from adding 5% of all the tiles to 90% of the cracked tiles. The 5% rate applies only to tiles that are not cracked.
      - text: '\(\dfrac{18p}{100 + 17p}\)'
        mistake: |-
          This has the right denominator, but its numerator counts the rejected tiles that are cracked. The question asks about the ones rejected by mistake.
      - text: '\(\dfrac{100 - p}{2{,}000}\)'
        mistake: |-
          This is the share of the whole shipment that is both uncracked and rejected. The tile is selected from the rejected tiles only, so divide by their number.
    check: 'answer == 1 - 0.9*(p/100)/(0.9*(p/100) + 0.05*(1 - p/100))'
    rationale: |-
      Out of every 100 tiles, \(p\) are cracked and \(100 - p\) are not. The scanner rejects \(0.9p\) of the first group and \(0.05(100 - p)\) of the second. Together these rejected tiles form the denominator, and the uncracked ones form the numerator.
      \[\frac{0.05(100 - p)}{0.9p + 0.05(100 - p)}\]
      Multiply the top and bottom by 20 to clear the decimals, and then combine like terms.
      \[\frac{100 - p}{18p + 100 - p}\]
      \[\frac{100 - p}{100 + 17p}\]

  - id: prb-018
    difficulty: medium
    topic: probability-after-change
    context: true
    stem: |-
      In a carnival game, a player picks one rubber duck at random from a pool and wins if the duck is marked with a star. The pool has 70 ducks, of which 10 are marked. How many marked ducks must be added to the pool so that the probability of winning is \(\frac{2}{5}\)?
    choices:
      - text: '14'
        mistake: |-
          This makes the marked ducks \(\frac{2}{5}\) of the 60 unmarked ducks. A probability compares the marked ducks with all the ducks in the pool.
      - text: '18'
        mistake: |-
          This brings the marked ducks up to 28, which is \(\frac{2}{5}\) of 70. But adding 18 ducks also raises the total to 88.
      - text: '28'
        mistake: |-
          This is \(\frac{2}{5}\) of the original 70 ducks. It overlooks both the 10 marked ducks already there and the growth of the total.
      - text: '30'
        correct: true
    check: '(10 + answer)/(70 + answer) == 2/5'
    rationale: |-
      Let \(x\) be the number of marked ducks added. Each one increases both the number of marked ducks and the total number of ducks, so \(x\) appears in the numerator and the denominator.
      \[\frac{10 + x}{70 + x} = \frac{2}{5}\]
      Cross multiply and solve.
      \[50 + 5x = 140 + 2x\]
      \[x = 30\]
      The pool then has 40 marked ducks out of 100, which is the required \(\frac{2}{5}\).
      Calculator: enter the first equation as it stands, and solve for \(x\).

  - id: prb-019
    difficulty: hard
    topic: probability-after-change
    context: true
    stem: |-
      On Monday, the probability that a book selected at random from a bookmobile was a picture book was 0.25. On Tuesday, a librarian added 28 picture books and removed 12 books that were not picture books, and this probability became 0.40. If no other changes are made, what is the least number of picture books the librarian must now add for this probability to be at least 0.65?
    answers: ['115']
    check: 't = (28 - 0.4*(28 - 12))/(0.4 - 0.25); f(x) = (0.25*t + 28 + x)/(t + 28 - 12 + x); f(answer) >= 0.65 and f(answer - 1) < 0.65'
    rationale: |-
      Start by finding the number of books. If there were \(t\) on Monday, then \(0.25t\) were picture books. Tuesday’s changes raised the total by \(28 - 12\), or 16.
      \[0.25t + 28 = 0.40(t + 16)\]
      \[t = 144\]
      So there are now 160 books, and 64 are picture books. Adding \(x\) more picture books raises both counts.
      \[64 + x \ge 0.65(160 + x)\]
      \[0.35x \ge 40\]
      This means that \(x\) is at least about 114.3. Adding 114 falls just short, so round up to 115.

  - id: prb-020
    difficulty: hard
    topic: probability-after-change
    context: true
    stem: |-
      A jeweler’s tray holds 150 beads. Of these beads, 40% are blue, and 20% of the blue beads are large. The jeweler empties several identical packets into the tray. Each packet contains only 5 large blue beads, 2 small blue beads, and 3 large white beads. Afterward, the probability that a bead selected at random from the tray is large, given that it is blue, is \(\frac{1}{2}\). How many beads did the jeweler add to the tray?
    choices:
      - text: '12'
        mistake: |-
          This is the number of packets. The question asks for the number of beads added, and every packet contains 10 beads.
      - text: '84'
        mistake: |-
          This counts only the blue beads in the 12 packets. White beads don’t affect the conditional probability, but 36 of them were still added.
      - text: '120'
        correct: true
      - text: '270'
        mistake: |-
          This is the number of beads in the tray afterward. It includes the 150 beads that were there before any packets were emptied.
    check: 'n = answer/(5 + 2 + 3); (0.2*0.4*150 + 5*n)/(0.4*150 + (5 + 2)*n) == 1/2'
    rationale: |-
      “Given that it is blue” means that only blue beads enter the probability. The tray starts with \(0.40(150)\), or 60, blue beads, and \(0.20(60)\), or 12, of them are large.
      Each packet adds 7 blue beads, 5 of them large. The large white beads belong in neither count. For \(n\) packets, write the probability and solve.
      \[\frac{12 + 5n}{60 + 7n} = \frac{1}{2}\]
      \[24 + 10n = 60 + 7n\]
      \[n = 12\]
      Each packet holds 10 beads in all, so the jeweler added \(12(10)\), or 120, beads.

  - id: prb-021
    difficulty: easy
    topic: distribution-probability
    context: true
    figure: {kind: dotPlot, xLabel: Number of peas, values: [3, 4, 5, 6, 7, 8], series: [{counts: [1, 3, 4, 6, 4, 2]}]}
    stem: |-
      The dot plot shows the number of peas in each of 20 pods picked from a garden. If one of these pods is selected at random, what is the probability that it has fewer than 5 peas?
    choices:
      - text: '\(\frac{1}{5}\)'
        correct: true
      - text: '\(\frac{1}{3}\)'
        mistake: |-
          This counts 2 of the 6 labels on the number line. Each dot is one pod, so you need to count dots rather than labels.
      - text: '\(\frac{2}{5}\)'
        mistake: |-
          This includes the 4 pods with exactly 5 peas, giving 8 out of 20. “Fewer than 5” does not include 5 itself.
      - text: '\(\frac{4}{5}\)'
        mistake: |-
          This counts the 16 pods with 5 or more peas. The pods with fewer than 5 peas are to the left of 5 on the number line.
    check: 'answer == (1 + 3)/sum([1, 3, 4, 6, 4, 2])'
    rationale: |-
      Each dot stands for one pod. “Fewer than 5” means 3 or 4 peas here, so count the dots in those two stacks only. There is 1 dot above 3, and there are 3 dots above 4. Divide that count by the 20 pods in all.
      \[\frac{1 + 3}{20} = \frac{1}{5}\]

  - id: prb-022
    difficulty: medium
    topic: distribution-probability
    context: true
    figure: {kind: dotPlot, xLabel: Number of eggs, values: [1, 2, 3, 4, 5, 6], series: [{counts: [2, 3, 6, 3, 3, 1]}]}
    stem: |-
      A park ranger counted the eggs in each of 18 nest boxes and made the dot plot shown. The ranger will choose one of the boxes at random to film. What is the probability that the number of eggs in the chosen box is greater than the median number of eggs for the 18 boxes?
    choices:
      - text: '\(\frac{5}{18}\)'
        mistake: |-
          This counts the boxes with 1 or 2 eggs, which are below the median. The question asks for the boxes on the other side of it.
      - text: '\(\frac{7}{18}\)'
        correct: true
      - text: '\(\frac{1}{2}\)'
        mistake: |-
          It is tempting to say that half of the data lie above the median, but 6 boxes are tied at the median, so fewer than half exceed it.
      - text: '\(\frac{13}{18}\)'
        mistake: |-
          This includes the 6 boxes with exactly 3 eggs. Their number of eggs is equal to the median, not greater than it.
    check: 'v = [1, 1, 2, 2, 2, 3, 3, 3, 3, 3, 3, 4, 4, 4, 5, 5, 5, 6]; answer == sum(number(v > median(v)))/18'
    rationale: |-
      Find the median first. With 18 values, it is the average of the 9th and 10th. The first two stacks hold 5 dots, and the stack at 3 holds the 6th through 11th, so the median is 3 eggs.
      Now count only the boxes with more than 3 eggs, and divide by all 18 boxes.
      \[\frac{3 + 3 + 1}{18} = \frac{7}{18}\]

  - id: prb-023
    difficulty: medium
    topic: distribution-probability
    context: true
    figure: {kind: dotPlot, xLabel: Delay (minutes), values: [0, 1, 2, 3, 4, 5, 6], series: [{counts: [5, 4, 3, 4, 2, 2, 1]}]}
    stem: |-
      Each dot represents the departure delay of one trip on a streetcar line. A delay of 0 minutes means that the trip left on time. A supervisor will review one trip, selected at random from those that did <u>not</u> leave on time. What is the probability that the selected trip was delayed by at most 3 minutes? (Express your answer as a decimal or fraction, not as a percent.)
    answers: ['11/16']
    check: 'answer == 1 - (2 + 2 + 1)/(sum([5, 4, 3, 4, 2, 2, 1]) - 5)'
    rationale: |-
      The 5 trips that left on time can’t be selected, so ignore the stack at 0 in both the numerator and the denominator. Count the remaining dots.
      \[4 + 3 + 4 + 2 + 2 + 1 = 16\]
      “At most 3 minutes” includes 3, so among these trips you want the stacks at 1, 2, and 3.
      \[\frac{4 + 3 + 4}{16} = \frac{11}{16}\]

  - id: prb-024
    difficulty: medium
    topic: overlapping-groups-probability
    context: true
    stem: |-
      Of the 120 boats at a marina, 70 have a radio, 55 have a depth finder, and 20 have neither device. What is the probability that a boat selected at random from the marina has a radio but does <u>not</u> have a depth finder?
    choices:
      - text: '\(\frac{3}{8}\)'
        correct: true
      - text: '\(\frac{13}{24}\)'
        mistake: |-
          This counts all 65 boats without a depth finder. That group includes the 20 boats with neither device, which don’t have a radio.
      - text: '\(\frac{7}{12}\)'
        mistake: |-
          This counts all 70 boats with a radio. Of those, 25 also have a depth finder, so they have to be left out.
      - text: '\(\frac{5}{8}\)'
        mistake: |-
          This counts the 75 boats with exactly one device. It includes 30 boats that have a depth finder but no radio.
    check: 'both = 70 + 55 - (120 - 20); answer == (70 - both)/120'
    rationale: |-
      Since 20 boats have neither device, 100 boats have at least one. Adding 70 and 55 counts the boats with both devices twice, so the amount over 100 is the overlap.
      \[70 + 55 - 100 = 25\]
      Remove those 25 boats from the 70 that have a radio, and divide by all the boats at the marina.
      \[\frac{70 - 25}{120} = \frac{3}{8}\]

  - id: prb-025
    difficulty: hard
    topic: overlapping-groups-probability
    context: true
    stem: |-
      At a conference for translators, 72% of the attendees speak Spanish and 55% speak French. The number of attendees who speak both languages is 4 times the number who speak neither language. If an attendee who does <u>not</u> speak Spanish is selected at random, what is the probability that this attendee speaks French?
    choices:
      - text: '\(\frac{19}{100}\)'
        mistake: |-
          This is the share of all attendees who speak French but not Spanish. The selection is made only from the 28% who don’t speak Spanish.
      - text: '\(\frac{9}{28}\)'
        mistake: |-
          This uses the right group but counts the attendees who speak neither language, so it is the probability that the selected attendee does not speak French.
      - text: '\(\frac{11}{20}\)'
        mistake: |-
          This is 55%, the share of French speakers at the whole conference. That rate need not hold among the attendees who don’t speak Spanish.
      - text: '\(\frac{19}{28}\)'
        correct: true
    check: 'frenchOnly = answer*(100 - 72); 55 - frenchOnly == 4*(100 - 72 - frenchOnly)'
    rationale: |-
      Suppose there are 100 attendees. Let \(x\) speak neither language, so \(4x\) speak both. Adding the Spanish and French speakers counts those who speak both twice, so subtract them once, and then add those who speak neither.
      \[72 + 55 - 4x + x = 100\]
      \[x = 9\]
      The selection is made from the \(100 - 72\), or 28, attendees who don’t speak Spanish. Of these, 9 speak neither language, and the rest speak French.
      \[\frac{28 - 9}{28} = \frac{19}{28}\]
