subskill: 'Command of Evidence: Quantitative'
questions:
  - id: ceq-051
    difficulty: easy
    topic: fig wasp pollination
    figure:
      kind: bar
      title: Figs Dropped before Ripening
      xLabel: Tree
      y: {label: Figs dropped (%), min: 0, max: 80, step: 10}
      categories: [Tree 1, Tree 2, Tree 3]
      series:
        - {name: Wasps with pollen, values: [20, 10, 30]}
        - {name: Wasps without pollen, values: [50, 70, 40]}
    passage: |-
      Fig wasps lay their eggs inside figs, usually delivering pollen as they do so. In a greenhouse, a botanist let wasps with and without pollen enter different figs on three trees. She found that a tree was more likely to drop a fig early if the wasp had brought no pollen. For example, Tree 2 dropped 10% of the figs entered by wasps with pollen but ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the example?
    choices:
      - text: '40% of the figs entered by wasps without pollen.'
        mistake: |-
          You found the right kind of bar but the wrong tree. It was Tree 3 that dropped 40% of its unpollinated figs.
      - text: '50% of the figs entered by wasps without pollen.'
        mistake: |-
          This value belongs to Tree 1. The example begins with Tree 2, so both halves of the comparison must come from that tree.
      - text: '70% of the figs entered by wasps without pollen.'
        correct: true
      - text: '80% of the figs entered by wasps without pollen.'
        mistake: |-
          Eighty is what you get by adding Tree 2’s two bars. The sentence asks only for the bar showing wasps without pollen.
    rationale: |-
      The example is about Tree 2, and it has already given the value for wasps with pollen, 10%. The missing piece is the same tree’s value for wasps without pollen. That bar reaches 70%, so the unpollinated figs were dropped far more often.
      In a grouped bar graph, locate the group first and then use the legend to pick the bar.

  - id: ceq-052
    difficulty: hard
    topic: petrichor explained
    figure:
      kind: table
      title: Average Results per Water Drop Striking Dry Soil
      columns: [Soil, Speed (m/s), Bubbles trapped, Droplets released]
      rows:
        - [Clay, 1, 6, 60]
        - [Clay, 2, 12, 120]
        - [Silt, 1, 12, 120]
        - [Silt, 2, 18, 180]
        - [Loam, 1, 14, 70]
        - [Loam, 2, 24, 120]
    passage: |-
      Petrichor, the scent of rain on dry ground, spreads when raindrops trap air bubbles against the soil and the bubbles burst, ejecting odor-bearing droplets. Physicist Anouk Hoekstra grants that both the type of soil and a drop’s speed, measured in meters per second (m/s), affect how many droplets are released. She maintains, though, that these factors have no bearing on what a bubble yields once it has formed; they matter only in determining how many bubbles form. A colleague tested this account by filming water drops as they struck three soils.
    stem: |-
      Which choice best describes data from the table that weaken Hoekstra’s account?
    choices:
      - text: 'Drops striking silt at 2 m/s released three times as many droplets, and trapped three times as many bubbles, as drops striking clay at 1 m/s did.'
        mistake: |-
          The large difference may look like trouble, but droplets and bubbles tripled together. Each bubble yielded 10 droplets in both cases, as Hoekstra would predict.
      - text: 'Drops striking loam at 2 m/s trapped twice as many bubbles, and released as many droplets, as drops striking silt at 1 m/s did.'
        correct: true
      - text: 'Drops striking clay at 2 m/s trapped as many bubbles, and released as many droplets, as drops striking silt did at only half that speed.'
        mistake: |-
          Equal results under different conditions don’t mean that soil and speed are irrelevant. The same number of bubbles produced the same number of droplets, which fits her account.
      - text: 'Drops striking silt at 1 m/s released twice as many droplets as drops striking clay did, even though the drops struck both soils at the same speed.'
        mistake: |-
          This shows that soil type matters, which Hoekstra grants. Silt also trapped twice as many bubbles as clay, so her account explains the entire difference.
    rationale: |-
      Hoekstra’s account implies that droplets per bubble stay constant, whatever the soil or speed. To weaken it, find two rows where that ratio differs.
      Silt at 1 m/s gave 120 droplets from 12 bubbles, or 10 each. Loam at 2 m/s gave 120 from 24, or just 5 each. So the conditions did change what a bubble yields. Translate a claim into a numerical prediction before testing it.

  - id: ceq-053
    difficulty: easy
    topic: Deinococcus radiation resistance
    figure:
      kind: line
      title: Survival of Two Bacterial Strains
      xLabel: Radiation dose (kilograys)
      y: {label: Cells surviving (%), min: 0, max: 100, step: 10}
      categories: ['0', '2', '4', '6', '8']
      series:
        - {name: Normal strain, values: [100, 100, 90, 80, 60]}
        - {name: Altered strain, values: [100, 70, 40, 20, 10]}
    passage: |-
      The bacterium *Deinococcus radiodurans* can survive radiation that would kill most living things, in part because it rapidly mends its damaged DNA. A laboratory team exposed a normal strain and an altered strain that lacked one repair gene to several doses of radiation. The team concluded that the altered strain was less resistant to radiation, noting that ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the statement?
    choices:
      - text: 'at 6 kilograys, 80% of the normal cells survived but only 20% of the altered cells did.'
        correct: true
      - text: 'at 4 kilograys, 90% of the altered cells survived but only 40% of the normal cells did.'
        mistake: |-
          The numbers appear on the graph, but the strains are swapped. At that dose, the normal strain had 90% survival and the altered strain had 40%.
      - text: 'at 0 kilograys, 100% of the normal cells survived and 100% of the altered cells did too.'
        mistake: |-
          Both lines do start at 100%, but those cells received no radiation. Matching results can’t show that one strain is less resistant.
      - text: 'at 2 kilograys, 100% of the normal cells survived, but at 8 kilograys, only 60% did.'
        mistake: |-
          This follows the normal strain from one dose to another. It never mentions the altered strain, which is the subject of the team’s conclusion.
    rationale: |-
      “Less resistant” means that fewer altered cells than normal cells survive the same dose. At 6 kilograys, the normal strain’s line is at 80% and the altered strain’s line is at 20%, which is just such a gap.
      When a conclusion compares two groups, the evidence should report both of them under the same conditions.

  - id: ceq-054
    difficulty: medium
    topic: rotating savings groups
    figure:
      kind: scatter
      title: Missed Payments in 12 Savings Groups
      x: {label: Years members had known one another, min: 0, max: 12, step: 1}
      y: {label: Payments missed (%), min: 0, max: 16, step: 2}
      points: [[1, 14], [1, 2], [2, 12], [2, 2], [3, 14], [4, 10], [5, 8], [6, 8], [8, 6], [9, 4], [10, 2], [11, 4]]
    passage: |-
      In a rotating savings group, members pay regularly into a fund that goes to each of them in turn. Because those who have already collected could simply stop paying, such groups depend on trust. Economist Selam Alemu surveyed twelve groups, recording how long each group’s members had known one another on average. She concluded that although long acquaintance tends to go along with dependable payment, a group can achieve a high level of dependability without it.
    stem: |-
      Which choice best describes data from the graph that support Alemu’s conclusion?
    choices:
      - text: 'Missed payments generally fell as years of acquaintance rose, and no group acquainted for eight years or more missed over 6% of its payments.'
        mistake: |-
          Both details back the first half of the conclusion. Neither shows that a group of recent acquaintances can also pay dependably.
      - text: 'Missed payments generally fell as years of acquaintance rose, but two groups acquainted for two years or less missed just 2% of their payments.'
        correct: true
      - text: 'Missed payments generally fell as years of acquaintance rose, but even the group acquainted for the longest time missed 4% of its payments.'
        mistake: |-
          This suggests that long acquaintance doesn’t guarantee a perfect record. Alemu’s point is different: a good record doesn’t require long acquaintance.
      - text: 'Missed payments generally fell as years of acquaintance rose, and two groups acquainted for three years or less missed 14% of their payments.'
        mistake: |-
          These are newly acquainted groups, but they have the worst records on the graph. Alemu needs newly acquainted groups that did well.
    rationale: |-
      Alemu makes two points: there is a general trend, and there can be dependable groups without long acquaintance. Dependable means few missed payments, so look at the lower left of the graph. Two groups there, at one and two years, missed only 2%, matching the best long-acquainted group.
      To show that something isn’t required, find a case that succeeds without it.

  - id: ceq-055
    difficulty: hard
    topic: bowerbird courtship displays
    figure:
      kind: bar
      title: Tokens Carried to Bowers
      xLabel: Token color
      y: {label: Tokens taken (%), min: 0, max: 90, step: 10}
      categories: [Blue, Brown, Gray, White]
      series:
        - {name: Tokens taken, values: [80, 20, 20, 50]}
    passage: |-
      Male bowerbirds court females at stick structures, or bowers, decorated with found objects. Some biologists think males prize objects that are hard to obtain; others, objects that are easy to see. A field team offered males equal numbers of tokens in four colors. At the study site, blue and gray objects were scarce, whereas white and brown ones were plentiful; against the bowers, blue and white stood out equally well, whereas gray and brown blended in. The team concluded that scarcity does enhance an object’s appeal but that this effect is contingent on the object’s being conspicuous.
    stem: |-
      Which choice best describes data from the graph that support the team’s conclusion?
    choices:
      - text: 'Males took more blue tokens than gray ones, and they also took more white tokens than brown ones.'
        mistake: |-
          Each pair matches in scarcity and differs in visibility. These comparisons show that standing out matters but never isolate what scarcity adds.
      - text: 'Males took more blue tokens than white ones, but they took no more gray tokens than brown ones.'
        correct: true
      - text: 'Males took more blue tokens than brown ones, but they took fewer gray tokens than white ones.'
        mistake: |-
          Each pair differs in both scarcity and visibility. Since the conspicuous color wins both times, visibility alone could account for these results.
      - text: 'Males took more white tokens than gray ones, but they took no more gray tokens than brown ones.'
        mistake: |-
          The second comparison shows scarcity failing to help a dull object. But nothing here shows scarcity helping a conspicuous one, since white objects were plentiful.
    rationale: |-
      The team claims that scarcity helps conspicuous objects but not inconspicuous ones. Test each part with colors that differ only in scarcity.
      Among the conspicuous colors, scarce blue (80%) beat plentiful white (50%). Among the inconspicuous colors, scarce gray merely tied plentiful brown (20%). When one factor’s effect depends on another, you need two comparisons: one where the effect appears and one where it vanishes.

  - id: ceq-056
    difficulty: easy
    topic: Maine lobster territories
    figure:
      kind: line
      title: Lobster Traps between Two Harbors
      xLabel: Miles from the north harbor
      y: {label: Traps counted, min: 0, max: 100, step: 10}
      categories: ['1', '2', '3', '4', '5']
      series:
        - {name: North harbor crews, values: [90, 80, 60, 40, 10]}
        - {name: South harbor crews, values: [0, 10, 20, 40, 70]}
    passage: |-
      Along the coast of Maine, lobster crews from each harbor traditionally treat nearby waters as their own territory. To locate the unofficial border between two harbors’ territories, a student counted traps at five spots, identifying the owners by the colors of their buoys. She placed the border at the spot where crews from the two harbors had set the same number of traps, which was ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the statement?
    choices:
      - text: '1 mile from the north harbor.'
        mistake: |-
          Here the two lines are farthest apart. North harbor crews had 90 traps at this spot, and south harbor crews had none.
      - text: '2 miles from the north harbor.'
        mistake: |-
          This is where the south harbor’s traps first appear, but the counts are far from equal: 10 traps compared with 80.
      - text: '3 miles from the north harbor.'
        mistake: |-
          The middle spot may seem a natural border, but north harbor crews had 60 traps there and south harbor crews had just 20.
      - text: '4 miles from the north harbor.'
        correct: true
    rationale: |-
      The student put the border where both harbors’ crews had “the same number of traps.” On a line graph, equal values appear where the lines meet. These two lines meet at 40 traps, directly above the 4-mile mark.
      Once you have found the right point, read down to the horizontal axis to see where it occurs.

  - id: ceq-057
    difficulty: hard
    topic: awe and generosity
    figure:
      kind: bar
      title: Raffle Tickets Given Away, by Video Watched
      xLabel: Video
      y: {label: Average tickets given, min: 0, max: 16, step: 2}
      categories: [Neutral, Comedy, Canyon, Storm]
      series:
        - {name: To a friend, values: [10, 14, 14, 8]}
        - {name: To a stranger, values: [4, 8, 12, 6]}
    passage: |-
      Psychologist Tamar Beridze proposes that awe, by making personal attachments seem less significant, renders generosity more impartial without necessarily increasing it. A skeptic counters that any such effect is really due to the cheerfulness that often accompanies awe. Beridze had participants watch one of four videos and then decide how many raffle tickets to give to a friend and to a stranger. The canyon and storm videos inspired equal awe, and the other two inspired none; the canyon and comedy videos left viewers equally cheerful, and the other two did not improve their mood.
    stem: |-
      Which choice best describes data from the graph that support Beridze’s proposal over the skeptic’s explanation?
    choices:
      - text: 'Friends received 6 more tickets than strangers did after the neutral video but only 2 more after the canyon video.'
        mistake: |-
          The gap does shrink, but canyon viewers were both more awed and more cheerful than neutral viewers. The skeptic could credit their mood.
      - text: 'Friends received 6 more tickets than strangers did after the comedy video but only 2 more after the storm video.'
        correct: true
      - text: 'Strangers received 8 more tickets after the canyon video than after the neutral video but only 2 more after the storm video.'
        mistake: |-
          Impartiality involves how strangers fare relative to friends, who are omitted here. If anything, the larger gain after the cheerful video would encourage the skeptic.
      - text: 'Friends and strangers together received 26 tickets after the canyon video but only 22 after the comedy video.'
        mistake: |-
          These two videos do separate awe from mood, but totals measure the amount of giving. Beridze’s proposal concerns how evenly the gifts are divided.
    rationale: |-
      “More impartial” means a smaller gap between gifts to friends and gifts to strangers. Beridze expects awe to narrow that gap, while the skeptic expects cheerfulness to.
      The comedy produced cheer without awe, and the gap was 6 tickets. The storm produced awe without cheer, and the gap was 2. Only Beridze predicts that pattern. To decide between explanations, look where their predictions disagree.

  - id: ceq-058
    difficulty: medium
    topic: moa browsing
    figure:
      kind: scatter
      title: Leaf Length in 12 Trees of One Species
      x: {label: Tree height (meters), min: 0, max: 7, step: 1}
      y: {label: Leaf length (centimeters), min: 0, max: 10, step: 1}
      points: [[0.5, 1], [1, 2], [1.5, 1], [2, 2], [2.5, 1], [3, 2], [3.5, 7], [4, 8], [4.5, 7], [5, 9], [5.5, 7], [6, 8]]
    passage: |-
      Some New Zealand trees bear tiny leaves when young and larger ones later. One hypothesis holds that tiny leaves made young trees an unrewarding meal for moa, extinct flightless birds that could reach about three meters above the ground. If so, leaves should enlarge abruptly once a tree outgrows that reach, rather than steadily as it gains height. After measuring twelve trees of one species in a small reserve, a student reported that her results fit this prediction.
    stem: |-
      Which choice best describes data from the graph that support the student’s report?
    choices:
      - text: 'The shortest tree had leaves 1 centimeter long, whereas the tallest tree, at 6 meters, had leaves 8 centimeters long.'
        mistake: |-
          The two extremes show that leaves get larger, but not how. A steady increase could connect those points just as well as a sudden jump.
      - text: 'Among the trees more than 3 meters tall, leaf length ranged from 7 to 9 centimeters, and the tallest tree did not have the longest leaves.'
        mistake: |-
          This describes only the trees beyond a moa’s reach. Without the shorter trees, you can’t tell whether anything changed at three meters.
      - text: 'Leaves were at most 2 centimeters long in trees up to 3 meters tall but at least 7 centimeters long in taller trees.'
        correct: true
      - text: 'Trees that were 1, 2, and 3 meters tall all had leaves 2 centimeters long, and the other trees in that range had even shorter leaves.'
        mistake: |-
          Tiny leaves within a moa’s reach are half of the prediction. The other half, a sharp increase just above that height, goes unmentioned.
    rationale: |-
      The prediction is a sudden change at about three meters. Evidence for it must describe the trees on both sides of that height. Every tree up to three meters has leaves of 1 or 2 centimeters, and every taller tree has leaves of 7 or more, with nothing in between.
      If a claim is about the shape of a pattern, its endpoints aren’t enough.

  - id: ceq-059
    difficulty: hard
    topic: vampire bat food sharing
    figure:
      kind: scatter
      title: Food Lost by Nine Bats after Removal of Their Relatives
      x: {label: Usual share from nonrelatives (%), min: 0, max: 100, step: 10}
      y: {label: Decline in total food (%), min: 0, max: 100, step: 10}
      points: [[10, 90], [20, 50], [30, 40], [40, 30], [50, 50], [60, 20], [70, 30], [80, 30], [90, 10]]
    passage: |-
      Vampire bats regurgitate food for hungry roostmates, including nonrelatives. Biologists Iyer and Molnar agree that ties to nonrelatives cushion a bat against the loss of its kin, but they disagree about how. Iyer likens such ties to diversified investments: when one holding fails, the others limit the damage merely by being unaffected. Molnar suspects that at least some ties work more like insurance, whose payout is occasioned by the loss itself. In a captive colony, they determined what share of each bat’s donated food usually came from nonrelatives, then temporarily removed all of that bat’s relatives and measured the decline in the total it received.
    stem: |-
      Which choice best describes data from the graph that support Molnar’s view over Iyer’s?
    choices:
      - text: 'The bat that usually got 90% of its food from nonrelatives lost just 10% of its total, whereas the bat that usually got 10% from them lost 90%.'
        mistake: |-
          This dramatic contrast shows the cushioning that both biologists accept. Each bat lost exactly its relatives’ share, so the nonrelatives gave no more than usual, as Iyer predicts.
      - text: 'The bat that usually got 70% of its food from nonrelatives lost 30% of its total, and the bat that usually got 80% from them lost no less.'
        mistake: |-
          Iyer predicts losses of 30% and 20%, so the second bat does depart from that view, but in the wrong direction. Its nonrelatives gave less than usual, not more.
      - text: 'The bat that usually got 20% of its food from nonrelatives lost 50% of its total, and so did the bat that usually got 50% from them.'
        correct: true
      - text: 'The bat that usually got 70% of its food from nonrelatives kept most of its total, losing 30%, whereas the bat that usually got 50% from them lost half.'
        mistake: |-
          Keeping most of the food looks like an insurance payout. But these bats kept 70% and 50%, precisely what nonrelatives had been giving them all along.
    rationale: |-
      Iyer thinks that nonrelatives keep giving what they always gave, so a bat should lose exactly its relatives’ share. Molnar thinks that some give extra when kin vanish, so some bats should lose less than that share.
      A bat that got 20% from nonrelatives got 80% from relatives. It lost only 50%, so its nonrelatives must have increased their donations. Work out the number that one view predicts, then check which way the data depart from it.

  - id: ceq-060
    difficulty: easy
    topic: airline overbooking
    figure:
      kind: table
      title: Average Results on Four Weekly Flights
      columns: [Flight day, Seats, Tickets sold, No-shows]
      rows:
        - [Monday, 150, 162, 14]
        - [Tuesday, 180, 188, 11]
        - [Friday, 150, 156, 7]
        - [Saturday, 120, 124, 3]
    passage: |-
      Airlines often sell more tickets than a plane has seats because some ticket holders, known as no-shows, never arrive. The practice is riskiest on flights with few no-shows, since there may not be room for everyone. Reviewing four weekly flights, an analyst at a small airline recommended selling fewer tickets for the one with the lowest average number of no-shows, the ______
    stem: |-
      Which choice most effectively uses data from the table to complete the statement?
    choices:
      - text: 'Monday flight, which averaged 14 no-shows.'
        mistake: |-
          Monday’s flight had the most no-shows of the four. The analyst is concerned about the flight at the opposite end of the range.
      - text: 'Tuesday flight, which averaged 11 no-shows.'
        mistake: |-
          Tuesday’s flight sold the most tickets, but ticket sales aren’t the measure the sentence names. Two other flights had fewer no-shows.
      - text: 'Friday flight, which averaged 7 no-shows.'
        mistake: |-
          Seven is low compared with the first two rows, but keep reading: the last row of the table has a smaller number.
      - text: 'Saturday flight, which averaged 3 no-shows.'
        correct: true
    rationale: |-
      The sentence asks for the flight with “the lowest average number of no-shows.” In that column, the values are 14, 11, 7, and 3. The smallest, 3, is in the row for Saturday.
      A table often includes more information than you need. Let the wording just before the blank tell you which column to read.

  - id: ceq-061
    difficulty: medium
    topic: flow batteries
    figure:
      kind: bar
      title: Battery Capacity Remaining after 500 Cycles
      xLabel: Membrane
      y: {label: Capacity remaining (%), min: 0, max: 100, step: 10}
      categories: [W, X, Y, Z]
      series:
        - {name: At 20°C, values: [90, 80, 70, 60]}
        - {name: At 40°C, values: [40, 70, 60, 50]}
    passage: |-
      A flow battery stores energy in two liquids separated by a membrane, and it loses capacity as chemicals leak across that barrier. Engineer Kofi Danso tested batteries with four experimental membranes at 20°C, a typical laboratory temperature, and at 40°C, a temperature that outdoor installations can reach. He cautions that ranking membranes by laboratory-temperature results alone could lead a manufacturer to choose the wrong one for outdoor use, since ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the statement?
    choices:
      - text: 'membrane W preserved the most capacity at 20°C but the least capacity at 40°C.'
        correct: true
      - text: 'each of the four membranes preserved less capacity at 40°C than it did at 20°C.'
        mistake: |-
          Heat did hurt every membrane, but if all declined equally, the laboratory’s winner would still be the right pick. Danso’s warning requires a change in rank.
      - text: 'membrane X preserved more capacity than membrane Y did at both 20°C and 40°C.'
        mistake: |-
          For this pair, the laboratory ranking holds up in the heat. That would reassure a manufacturer instead of justifying a warning.
      - text: 'membrane Z preserved just 60% of capacity at 20°C and even less at 40°C.'
        mistake: |-
          Membrane Z ranks last in the laboratory, so a manufacturer relying on those results wouldn’t choose it. Its weak showing in the heat misleads no one.
    rationale: |-
      Danso’s worry is about choosing the wrong membrane, which would happen if the best performer at 20°C were not the best at 40°C. Membrane W leads at 20°C, with 90% of capacity remaining, but falls to last place at 40°C, with 40%.
      Notice whether a claim concerns the values themselves or their order. Only a change in order makes a ranking misleading.

  - id: ceq-062
    difficulty: hard
    topic: emperor penguin huddles
    figure:
      kind: line
      title: Huddling in One Penguin Colony
      xLabel: Air temperature (°C)
      y: {label: Birds huddling (%), min: 0, max: 100, step: 10}
      categories: ['−25', '−20', '−15', '−10', '−5']
      series:
        - {name: Windy days, values: [90, 80, 70, 50, 30]}
        - {name: Calm days, values: [70, 50, 30, 20, 10]}
    passage: |-
      Emperor penguins conserve heat by huddling, and more of them do so in wind than in still air. One model treats wind as an independent prompt that draws a fixed additional share of a colony into huddles, whatever the temperature. Ecologist Mele Taufa favors another, in which the birds respond solely to how quickly they are losing heat. On her model, wind of a given strength is equivalent to a fixed drop in air temperature. Taufa compared photographs of one colony taken on calm days and on days with steady, moderate wind.
    stem: |-
      Which choice best describes data from the graph that support the model Taufa favors?
    choices:
      - text: 'At −25°C, 90% of the birds huddled on windy days and 70% on calm days, and at −5°C, 30% huddled on windy days and 10% on calm days.'
        mistake: |-
          Something is constant here, but it’s a 20-point difference in the share huddling. A fixed additional share is the prediction of the rival model.
      - text: 'As the temperature fell from −5°C to −25°C, huddling rose from 30% to 90% on windy days and from 10% to 70% on calm days.'
        mistake: |-
          Colder air increased huddling by the same 60 points in both conditions. That suggests wind simply adds a set share, so it can’t favor Taufa’s model.
      - text: 'On windy days, huddling rose from 30% to 50% as the temperature fell from −5°C to −10°C and from 50% to 70% as it fell to −15°C.'
        mistake: |-
          Equal temperature drops bring equal increases here, but only windy days are described. Finding wind’s equivalent in degrees requires a comparison with calm days.
      - text: 'Huddling reached 30% at −5°C on windy days but at −15°C on calm days, and it reached 70% at −15°C on windy days but at −25°C on calm days.'
        correct: true
    rationale: |-
      If wind equals a fixed drop in temperature, a windy day should look like a calm day that is always the same number of degrees colder. So compare the lines horizontally, at equal levels of huddling.
      Calm days must be 10 degrees colder to reach 30%, and again 10 degrees colder to reach 70%. Ask which quantity a model holds constant: here it is degrees, not percentage points.

  - id: ceq-063
    difficulty: medium
    topic: street trees and home prices
    figure:
      kind: scatter
      title: Price Premiums for 10 Homes
      x: {label: Distance to nearest street tree (meters), min: 0, max: 80, step: 5}
      y: {label: Premium (thousands of dollars), min: 0, max: 10, step: 1}
      points: [[5, 9], [5, 7], [10, 8], [20, 5], [25, 4], [30, 4], [40, 3], [60, 1], [70, 0], [75, 0]]
    passage: |-
      In one town, homeowners pay to maintain the street trees in front of their own lots, meaning those within 10 meters of their houses. Economist Lucia Pellegrini calculated the premium for ten homes: the amount by which each one’s price exceeded that of a similar home in a treeless neighborhood. She argues that the town should share the maintenance costs because a tree also benefits homeowners who pay nothing for it.
    stem: |-
      Which choice best describes data from the graph that support Pellegrini’s argument?
    choices:
      - text: 'The three homes within 10 meters of a street tree each had a premium of at least $7,000.'
        mistake: |-
          These are the largest premiums, but they go to the owners who pay for the trees. The argument depends on benefits reaching other people.
      - text: 'The two homes that were 70 meters or more from a street tree had no premium at all.'
        mistake: |-
          These owners pay nothing, but they also gain nothing. Their homes show where a tree’s benefit ends, not that anyone enjoys it for free.
      - text: 'The four homes 20 to 40 meters from a street tree each had a premium of at least $3,000.'
        correct: true
      - text: 'The two homes that were 5 meters from a street tree had premiums that differed by $2,000.'
        mistake: |-
          This shows that owners who pay for trees may benefit unequally. It reveals nothing about neighbors who live too far from a tree to pay.
    rationale: |-
      Pellegrini needs homeowners who gain from a tree without paying for it. The text says owners pay only for trees within 10 meters, so look for homes beyond that distance with a premium above zero. The four homes at 20 to 40 meters gained $3,000 to $5,000 each.
      Details in the text often tell you which region of a graph matters.

  - id: ceq-064
    difficulty: easy
    topic: dung beetle navigation
    figure:
      kind: table
      title: Dung Beetle Paths under an Artificial Sky
      columns: [Sky shown, Beetles tested, Kept a straight path]
      rows:
        - [Moon, 30, 27]
        - [Band of stars, 30, 23]
        - [Single dim star, 30, 8]
        - [Darkness, 30, 5]
    passage: |-
      Some dung beetles roll a ball of food away in a straight line to escape rivals at the dung pile. To learn what guides one night-active species, biology students projected different skies onto a dome above the beetles. The students concluded that even without the moon, a band of stars helps the beetles stay on course much better than they can in darkness, since ______
    stem: |-
      Which choice most effectively uses data from the table to complete the statement?
    choices:
      - text: '23 beetles kept a straight path under the band of stars, while 5 did so in darkness.'
        correct: true
      - text: '27 beetles kept a straight path under the moon, while 5 did so in darkness.'
        mistake: |-
          These numbers are correct, but they show that the moon is a useful guide. The conclusion is about what beetles can do without it.
      - text: '8 beetles kept a straight path under the band of stars, while 5 did so in darkness.'
        mistake: |-
          You slipped down a row. Eight beetles kept straight under a single dim star; the count for the band of stars was much higher.
      - text: '30 beetles were tested under the band of stars, while 30 were also tested in darkness.'
        mistake: |-
          Equal group sizes make the test fair, but they aren’t its result. You need to know how many of those beetles stayed on course.
    rationale: |-
      The conclusion compares two skies: a band of stars and darkness. Find those two rows and read the column for beetles that kept a straight path. The counts are 23 and 5, each out of 30, so the stars made a large difference.
      Pick out the conditions that a claim names, and ignore the other rows.

  - id: ceq-065
    difficulty: hard
    topic: bike-share rebalancing
    figure:
      kind: bar
      title: Time That Bike Stations Stood Empty
      xLabel: Rebalancing method
      y: {label: Average hours per week, min: 0, max: 30, step: 2}
      categories: [Neither, Rewards, Trucks, Both]
      series:
        - {name: Hours empty, values: [28, 18, 12, 10]}
    passage: |-
      Bike-share systems restock empty stations by hauling bicycles in trucks or by rewarding riders who end their trips where bicycles are needed. Consultant Rashad Mammadov concedes that the two methods may differ in effectiveness and that some shortages will elude both. He contends, however, that the shortages rewards prevent are, by and large, not the ones trucks prevent, so a system that already uses one method can expect the full benefit of the other. One city tried each method alone, both together, and neither during four comparable periods.
    stem: |-
      Which choice best describes data from the graph that weaken Mammadov’s contention?
    choices:
      - text: 'Stations were empty 16 fewer hours with trucks than with neither method but only 10 fewer hours with rewards than with neither method.'
        mistake: |-
          This shows that trucks outperform rewards, a possibility Mammadov concedes. Testing his contention requires looking at what happens when the methods are combined.
      - text: 'Stations were empty 18 fewer hours with both methods than with neither method but were still empty for 10 hours a week with both.'
        mistake: |-
          Mammadov allows that some shortages will remain. Without a figure for either method alone, these numbers can’t reveal whether the benefits overlap.
      - text: 'Stations were empty 8 fewer hours with both methods than with rewards but only 6 fewer hours with trucks than with rewards.'
        mistake: |-
          Together these figures show that adding rewards to trucks saves 2 hours. They omit what rewards save alone, so that could be the full benefit.
      - text: 'Stations were empty 10 fewer hours with rewards than with neither method but only 2 fewer hours with both methods than with trucks.'
        correct: true
    rationale: |-
      If the methods prevent different shortages, rewards should save about as many hours when trucks are running as when they aren’t. Without trucks, rewards cut empty time from 28 hours to 18, a saving of 10. With trucks, they cut it from 12 to 10, a saving of just 2.
      Most of their benefit therefore duplicates the trucks’. To detect overlap, measure one method’s effect with and without the other.
