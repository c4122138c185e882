subskill: Inference and margin of error
questions:
  - id: moe-001
    difficulty: easy
    topic: sample-to-population-count
    context: true
    stem: |-
      A city has 900 park benches. A crew inspected 60 of the benches, selected at random, and found that 8 of them needed new paint. Based on this sample, which of the following is the best estimate of the total number of the city’s park benches that need new paint?
    choices:
      - text: '15'
        mistake: |-
          This is \(\frac{900}{60}\), the number of groups of 60 benches in the city. Each group is expected to include about 8 benches that need paint.
      - text: '72'
        mistake: |-
          This is 8% of 900. The crew found 8 benches out of 60, not 8 out of 100, so the share is greater than 8%.
      - text: '120'
        correct: true
      - text: '780'
        mistake: |-
          This scales up the 52 inspected benches that were in good condition, so it estimates how many benches do not need new paint.
    rationale: |-
      The benches were selected at random, so the fraction that need paint in the sample is the best estimate of that fraction for the whole city. Multiply the sample fraction by the total number of benches.
      \[\frac{8}{60} \cdot 900 = 120\]
      About 120 of the city’s park benches need new paint.
    check: 'answer/900 == 8/60'

  - id: moe-002
    difficulty: easy
    topic: sample-to-population-count
    context: true
    stem: |-
      In a random sample of the 2,400 members of a canoe club, 35% of those sampled said that they own a canoe. Based on this result, what is the best estimate of the number of members of the club who own a canoe?
    answers: ['840']
    rationale: |-
      A random sample tends to resemble the group it came from, so estimate that 35% of all the members own a canoe. You do not need to know the size of the sample. Write the percent as a decimal and multiply by the number of members.
      \[0.35(2{,}400) = 840\]
      The best estimate is 840 members.
    check: 'answer/2400 == 35/100'

  - id: moe-003
    difficulty: medium
    topic: sample-to-population-count
    context: true
    stem: |-
      A crossword magazine surveyed 250 of its 6,000 subscribers, chosen at random. Of those surveyed, 140 preferred solving in pencil, 85 preferred solving in pen, and the rest had no preference. Based on the survey, about how many more of the magazine’s subscribers prefer pencil than prefer pen?
    choices:
      - text: '55'
        mistake: |-
          This is the difference among the 250 people surveyed. It still has to be scaled up to all 6,000 of the magazine’s subscribers.
      - text: '600'
        mistake: |-
          This scales up the 25 people who had no preference. The question asks for the gap between the pencil group and the pen group.
      - text: '720'
        mistake: |-
          This counts all 110 people who did not choose pencil as choosing pen. Only 85 chose pen, and the other 25 had no preference.
      - text: '1,320'
        correct: true
    rationale: |-
      First find the difference within the sample, leaving out the people who had no preference.
      \[140 - 85 = 55\]
      Because the sample was random, the same fraction of all subscribers is the best estimate of the difference for the whole group.
      \[\frac{55}{250} \cdot 6{,}000 = 1{,}320\]
      About 1,320 more subscribers prefer pencil than prefer pen.
    check: 'answer == 6000*140/250 - 6000*85/250'

  - id: moe-004
    difficulty: medium
    topic: margin-valid-conclusion
    context: true
    stem: |-
      A random sample of 40 athletes was selected from all the pole vaulters in a state’s high school league. From the sample, the mean length of a pole vaulter’s approach run was estimated to be 24.5 meters, with an associated margin of error of 1.2 meters. Which of the following is the most appropriate conclusion?
    choices:
      - text: 'It is likely that most of the pole vaulters in the league have an approach run between 23.3 and 25.7 meters long.'
        mistake: |-
          The margin of error describes uncertainty about the mean. It does not show how individual runs are spread, and most could lie outside this interval.
      - text: 'It is likely that the mean approach run of all pole vaulters in the league is between 23.3 and 25.7 meters long.'
        correct: true
      - text: 'It is likely that the mean approach run of all pole vaulters in the country is between 23.3 and 25.7 meters long.'
        mistake: |-
          The sample came from one state’s high school league. It cannot represent vaulters elsewhere or at other levels, who had no chance of being selected.
      - text: 'It is likely that each measurement of an approach run in the sample was too long or too short by 1.2 meters.'
        mistake: |-
          A margin of error does not describe faulty measurements. It arises because only some of the vaulters were sampled, even if every run was measured perfectly.
    rationale: |-
      Subtract and add the margin of error to find the plausible values.
      \[24.5 - 1.2 = 23.3\]
      \[24.5 + 1.2 = 25.7\]
      Then ask two questions: what was estimated, and for whom? The estimate is of a mean, so the interval says nothing about individual athletes. The sample was drawn from the league, so the conclusion applies to the league’s pole vaulters and to no wider group.

  - id: moe-005
    difficulty: hard
    topic: margin-valid-conclusion
    context: true
    stem: |-
      Of a city’s 20,000 households, 8,000 have signed up for compost collection. From a random sample of the households that have signed up, it is estimated that 62% of them set out a bin every week, with an associated margin of error of 4 percentage points. Which of the following conclusions is best supported by these results?
    choices:
      - text: 'It is doubtful that fewer than 11,600 of all the households in the city set out a bin every week.'
        mistake: |-
          This applies the lower limit, 58%, to all 20,000 households. The sample came only from the 8,000 that signed up, so it cannot represent the others.
      - text: 'It is doubtful that more than 3,200 of the signed-up households do not set out a bin every week.'
        mistake: |-
          This takes the margin as 4% of the estimated 3,040 households. It is 4% of all 8,000, or 320, so counts up to 3,360 are plausible.
      - text: 'It is plausible that more than 5,400 of the signed-up households set out a bin every week.'
        mistake: |-
          This takes the margin as 4% of the city’s 20,000 households, or 800. The greatest plausible count is 66% of 8,000, which is only 5,280.
      - text: 'It is plausible that fewer than 2,800 of the signed-up households do not set out a bin every week.'
        correct: true
    rationale: |-
      The results apply only to the 8,000 households that were eligible for the sample. Plausibly, from 58% to 66% of them set out a bin every week. Convert both limits to counts.
      \[0.58(8{,}000) = 4{,}640\]
      \[0.66(8{,}000) = 5{,}280\]
      Subtract each from 8,000 to get the plausible counts that do *not*: from 2,720 to 3,360. This interval includes values below 2,800, so such a count is plausible even though it is less than the best estimate of 3,040.

  - id: moe-006
    difficulty: hard
    topic: margin-valid-conclusion
    context: true
    stem: |-
      An inspector weighed 80 crates of pears selected at random from a shipment of 1,500 crates. The mean mass of a crate in the shipment was estimated to be 18.4 kilograms (kg), with an associated margin of error of 0.6 kg. Which of the following conclusions is supported by these results?
      I. It is doubtful that the total mass of the crates in the shipment is less than 26,500 kg.
      II. It is doubtful that the total mass of the crates in the shipment is greater than 28,000 kg.
      III. It is doubtful that more than 300 of the crates in the shipment each have a mass greater than 19 kg.
    choices:
      - text: 'I only'
        correct: true
      - text: 'III only'
        mistake: |-
          This treats the interval as a range for single crates and not for totals. It is the reverse: a mean determines a total but not individual masses.
      - text: 'I and II only'
        mistake: |-
          The best estimate of the total is 27,600 kg, but its margin is \(1{,}500(0.6) = 900\) kg. Totals from 28,000 to 28,500 kg remain plausible.
      - text: 'I and III only'
        mistake: |-
          The value 19 kg is the greatest plausible mean, not a limit on individual crates. Far more than 300 crates could be heavier if others are lighter.
    rationale: |-
      The plausible values of the mean run from 17.8 to 19.0 kg. A total is the mean times the number of crates, so multiply both limits by 1,500.
      \[1{,}500(17.8) = 26{,}700\]
      \[1{,}500(19.0) = 28{,}500\]
      Every total below 26,500 kg is outside this interval, so statement I is supported. Some totals above 28,000 kg are inside it, so statement II is not. Statement III is about individual crates, which vary much more than a sample mean does, so the margin of error cannot support it.

  - id: moe-007
    difficulty: easy
    topic: plausible-interval
    context: true
    stem: |-
      Based on a random sample of a town’s adults, it is estimated that 37% of the adults in the town have visited its planetarium, with an associated margin of error of 3%. Which of the following is a plausible value for the percent of all adults in the town who have visited the planetarium?
    choices:
      - text: '3%'
        mistake: |-
          This is the margin of error itself. It tells how far the true percent may plausibly be from 37%, not what that percent is.
      - text: '31%'
        mistake: |-
          This is 6 points below the estimate, twice the margin of error. The plausible values go only 3 points below it, to 34%.
      - text: '39%'
        correct: true
      - text: '63%'
        mistake: |-
          This subtracts 37% from 100%, so it estimates the percent of the town’s adults who have not visited the planetarium.
    rationale: |-
      The margin of error tells you how far the value for the whole town may plausibly be from the estimate, in either direction. Subtract it and add it to find the limits.
      \[37 - 3 = 34\]
      \[37 + 3 = 40\]
      Any value from 34% to 40% is plausible, and 39% is the only choice in that interval.
    check: 'abs(answer - 37) <= 3'

  - id: moe-008
    difficulty: easy
    topic: plausible-interval
    context: true
    stem: |-
      A candle maker burned a random sample of candles from a large batch. The mean burn time for the batch was estimated to be 46 hours, with an associated margin of error of 2 hours. Which of the following gives all the plausible values of the mean burn time for the batch?
    choices:
      - text: 'From 44 hours to 46 hours'
        mistake: |-
          This only subtracts the margin of error. The estimate could be too low just as easily as too high, so the interval extends above 46 as well.
      - text: 'From 44 hours to 48 hours'
        correct: true
      - text: 'From 45 hours to 47 hours'
        mistake: |-
          This treats 2 hours as the width of the whole interval. The full margin of error applies on each side of the estimate.
      - text: 'From 46 hours to 48 hours'
        mistake: |-
          This only adds the margin of error. A mean up to 2 hours below the estimate is as plausible as one up to 2 hours above it.
    rationale: |-
      An estimate from a sample can be a little too high or a little too low. The plausible values therefore extend one full margin of error on each side of the estimate.
      \[46 - 2 = 44\]
      \[46 + 2 = 48\]
      The mean burn time for the whole batch is plausibly anywhere from 44 hours to 48 hours.

  - id: moe-009
    difficulty: medium
    topic: plausible-interval
    context: true
    stem: |-
      Two students each used a different random sample to estimate the mean time that visitors spend in a hedge maze. One estimate was 52 minutes, with an associated margin of error of 5 minutes. The other was 58 minutes, with an associated margin of error of 2 minutes. Which of the following mean times, in minutes, is plausible according to both samples?
    choices:
      - text: '47.5'
        mistake: |-
          This is within 5 minutes of the first estimate, but it is 10.5 minutes below the second estimate, whose margin of error is only 2 minutes.
      - text: '53.5'
        mistake: |-
          This works only if the margins are switched, giving 50 to 54 and 53 to 63. The margin of 2 minutes belongs to the estimate of 58.
      - text: '55.0'
        mistake: |-
          This is the average of the two estimates. It is 3 minutes below 58, so it falls outside the second sample’s margin of error.
      - text: '56.5'
        correct: true
    rationale: |-
      Let \(m\) be the mean time for all visitors. Subtract and add each sample’s own margin of error to get two intervals of plausible values.
      \[47 \le m \le 57\]
      \[56 \le m \le 60\]
      A value that is plausible according to both samples must lie where the intervals overlap, from 56 to 57 minutes. Of the choices, only 56.5 does.
    check: 'abs(answer - 52) <= 5 and abs(answer - 58) <= 2'

  - id: moe-010
    difficulty: medium
    topic: sample-size-margin
    context: true
    stem: |-
      In May and again in June, a transit agency surveyed a random sample of its cable car pass holders. Each survey estimated that 41% of pass holders ride on weekends. The margins of error, calculated by the same method, were 6% in May and 3% in June. Which of the following best explains the difference between the margins of error?
    choices:
      - text: 'The May sample included fewer pass holders than the June sample did.'
        correct: true
      - text: 'The May sample included more pass holders than the June sample did.'
        mistake: |-
          This reverses the relationship. A larger random sample gives a more precise estimate, so it would have made the May margin of error the smaller one.
      - text: 'The May responses were recorded less accurately than the June responses were.'
        mistake: |-
          A margin of error measures the chance variation that comes from sampling. It does not count recording mistakes, so better records would not explain the change.
      - text: 'The May responses were more evenly divided than the June responses were.'
        mistake: |-
          A more even split can raise a margin of error, but both surveys found 41%. The responses were divided in the same proportions each time.
    rationale: |-
      When the method is the same, the margin of error for a percent depends on how the responses are split and on the size of the sample. Both surveys found 41%, so the split cannot be the reason. Larger random samples vary less from one sample to the next and have smaller margins of error.
      \[6\% > 3\%\]
      May had the greater margin of error, so it had the smaller sample.

  - id: moe-011
    difficulty: hard
    topic: sample-size-margin
    context: true
    stem: |-
      A forester measured a random sample of 2% of the 4,000 spruce trees on tract X and a random sample of 1% of the 24,000 spruce trees on tract Y. She estimated the mean height of the spruce trees on each tract and calculated both margins of error by the same method. The margin of error was 0.4 meter for tract X and 0.7 meter for tract Y. Which of the following is the most likely reason that the margin of error was greater for tract Y?
    choices:
      - text: 'The sample from tract Y contained a smaller percent of its tract’s trees.'
        mistake: |-
          This is true, but precision depends on the number sampled, and sampling 1% instead of 2% has almost no separate effect. Tract Y’s sample was three times as large.
      - text: 'The sample from tract Y had a greater standard deviation of tree heights.'
        correct: true
      - text: 'The sample from tract Y contained a greater number of measured trees.'
        mistake: |-
          The sample from tract Y was larger, 240 trees compared with 80, but a larger sample tends to reduce the margin of error rather than increase it.
      - text: 'The sample from tract Y had a greater mean of the measured tree heights.'
        mistake: |-
          The mean sets the center of the interval, not its width. If every tree were 5 meters taller, the margin of error would stay the same.
    rationale: |-
      A margin of error for a mean is smaller when more items are sampled and greater when the values are more spread out. Find the two sample sizes first.
      \[0.02(4{,}000) = 80\]
      \[0.01(24{,}000) = 240\]
      Tract Y had the larger sample, which by itself would give it the *smaller* margin of error. Since its margin was greater anyway, its heights must have varied enough to outweigh that advantage. In other words, they had a greater standard deviation.

  - id: moe-012
    difficulty: hard
    topic: population-count-bounds
    context: true
    figure:
      kind: table
      columns: ['Campus', 'Students', 'Estimate', 'Margin of error']
      rows: [[North, '8,000', '45%', '4%'], [East, '3,000', '30%', '5%'], [West, '5,000', '24%', '3%']]
    stem: |-
      A college surveyed a random sample of students at each of its three campuses. The table shows the number of students at each campus, the estimated percent who rent a locker, and the associated margin of error. The number who rent a locker at North is \(d\) more than the number who do so at East and West combined. If the actual percent for each campus is within the margin of error of its estimate, what is the least possible value of \(d\)?
    choices:
      - text: '540'
        mistake: |-
          This adds the three margins and subtracts 12% of 8,000 from the estimated difference of 1,500. Each margin applies only to its own campus’s students.
      - text: '880'
        correct: true
      - text: '1,480'
        mistake: |-
          This uses the lowest percent at all three campuses. The East and West counts are subtracted, so the difference is least when they are highest.
      - text: '2,120'
        mistake: |-
          This pairs the highest count for North, 3,920, with the lowest combined count for East and West, 1,800. That gives the greatest possible difference.
    rationale: |-
      A difference is least when the first quantity is as small as possible and the quantity subtracted is as large as possible. So use North’s lowest percent, \(45 - 4 = 41\).
      \[0.41(8{,}000) = 3{,}280\]
      Use the highest percents for East and West, 35 and 27, each with its own number of students.
      \[0.35(3{,}000) = 1{,}050\]
      \[0.27(5{,}000) = 1{,}350\]
      These two counts add to 2,400, so subtract that from North’s count.
      \[d = 3{,}280 - 2{,}400 = 880\]
    check: 'answer == 8000*(45 - 4)/100 - 3000*(30 + 5)/100 - 5000*(24 + 3)/100'

  - id: moe-013
    difficulty: hard
    topic: population-count-bounds
    context: true
    figure:
      kind: table
      columns: ['Bed', 'Oysters', 'Estimate', 'Margin of error']
      rows: [[A, '2,400', '70%', '4%'], [B, '\(n\)', '55%', '3%']]
    stem: |-
      A grower measured a random sample of the oysters in each of two beds. The table shows the number of oysters in each bed, the estimated percent that are large enough to sell, and the associated margin of error. Assuming that each actual percent is within the margin of error of its estimate, the greatest possible total number of oysters large enough to sell in the two beds is 402 more than the least possible total. What is the least possible total?
    answers: ['3404']
    rationale: |-
      Each interval is two margins of error wide: 8% of the oysters in bed A and 6% of those in bed B. Together these widths make up the gap between the greatest and least totals, which lets you find \(n\).
      \[0.08(2{,}400) + 0.06n = 402\]
      \[0.06n = 210\]
      \[n = 3{,}500\]
      The least total uses the lower limit for each bed, 66% and 52%.
      \[0.66(2{,}400) = 1{,}584\]
      \[0.52(3{,}500) = 1{,}820\]
      The least possible total is \(1{,}584 + 1{,}820 = 3{,}404\) oysters.
    check: 'n = (answer - 2400*(0.70 - 0.04))/(0.55 - 0.03); 2400*(0.70 + 0.04) + n*(0.55 + 0.03) - answer == 402'

  - id: moe-014
    difficulty: medium
    topic: recover-estimate-from-interval
    context: true
    stem: |-
      An archivist examined a random sample of 600 postcards from a large collection and found the percent that had a stamp. Using this percent as the estimate, along with its margin of error, she concluded that it is plausible that from 31% to 39% of all the postcards in the collection have a stamp. How many postcards in the sample had a stamp?
    choices:
      - text: '24'
        mistake: |-
          This is 4% of 600, which uses the margin of error. The percent found in the sample is the center of the interval, 35%.
      - text: '186'
        mistake: |-
          This is 31% of 600. The lower limit is what remains after the margin of error is subtracted from the percent found in the sample.
      - text: '210'
        correct: true
      - text: '234'
        mistake: |-
          This is 39% of 600. The upper limit already has the margin of error added, so it is greater than the percent found in the sample.
    rationale: |-
      The interval was made by subtracting and adding the same margin of error, so the percent found in the sample lies exactly halfway between the limits.
      \[\frac{31 + 39}{2} = 35\]
      That means 35% of the 600 sampled postcards had a stamp. Multiply to turn the percent into a count.
      \[0.35(600) = 210\]
    check: 'p = 100*answer/600; p - 31 == 39 - p'

  - id: moe-015
    difficulty: hard
    topic: recover-estimate-from-interval
    context: true
    stem: |-
      A random sample of the 7,500 runners in a road race was asked whether they had trained with a group, and each answered yes or no. The percent of the sample who answered yes and its margin of error were used to conclude that it is plausible that from 2,400 to 3,000 of all the runners had trained with a group. In the sample, 126 more runners answered no than answered yes. How many runners in the sample answered yes?
    answers: ['162']
    rationale: |-
      The estimate is at the center of the interval, 2,700 runners. Divide by the number of runners in the race to recover the fraction of the sample that answered yes.
      \[\frac{2{,}700}{7{,}500} = 0.36\]
      So 36% answered yes and 64% answered no. If the sample had \(n\) runners, the difference between those two groups is 126.
      \[0.64n - 0.36n = 126\]
      \[n = 450\]
      The question asks for the number who answered yes, not the sample size.
      \[0.36(450) = 162\]
    check: '7500*answer/(answer + answer + 126) == (2400 + 3000)/2'
