subskill: 'Command of Evidence: Quantitative'
questions:
  - id: ceq-001
    difficulty: easy
    topic: tax compliance letters
    figure:
      kind: line
      title: Payment of Overdue Taxes, by Letter Received
      xLabel: Weeks after mailing
      y: {label: Recipients who had paid (%), min: 0, max: 60, step: 10}
      categories: ['2', '4', '6', '8']
      series:
        - {name: Standard letter, values: [10, 10, 20, 30]}
        - {name: Revised letter, values: [20, 30, 40, 50]}
    passage: |-
      A county tax office mailed one of two letters to residents whose payments were overdue. The standard letter simply stated the amount owed, while a revised letter added that most people in the county pay on time. The extra sentence appeared to make a difference. Six weeks after the mailing, 20% of the residents who received the standard letter had paid, compared with ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the comparison?
    choices:
      - text: '20% of those who received the revised letter.'
        mistake: |-
          The revised letter’s line is at 20% after two weeks, not six. A tie also wouldn’t show that the extra sentence made a difference.
      - text: '30% of those who received the revised letter.'
        mistake: |-
          This comes from the correct line but from week 4. The sentence compares the two groups six weeks after the mailing.
      - text: '40% of those who received the revised letter.'
        correct: true
      - text: '50% of those who received the revised letter.'
        mistake: |-
          The highest point catches the eye, but it belongs to week 8. Both halves of the comparison have to come from week 6.
    rationale: |-
      The sentence fixes the time, six weeks after the mailing, and gives the figure for the standard letter. What’s missing is the revised letter’s figure at that same time. Above week 6, its line is at 40%.
      Before reading a graph, let the sentence tell you which line and which point you need.

  - id: ceq-002
    difficulty: medium
    topic: Namib beetle fog collection
    figure:
      kind: table
      title: Water Collected by Four Plates in a Fog Chamber
      columns: [Texture, Coating, Water collected (mL)]
      rows:
        - [Smooth, Wax, 25]
        - [Bumpy, Wax, 36]
        - [Smooth, Silica, 14]
        - [Bumpy, Silica, 22]
    passage: |-
      Certain beetles of the Namib Desert drink fog that collects on their backs, and the bumpy backs of some Namib species have inspired designs for water-harvesting devices. Engineer Thandi Mokoena wanted to separate the effect of a surface’s shape from the effect of its chemistry. She made four plates of equal size, varying their texture and coating, and set each in artificial fog for an hour. Mokoena concluded that bumps themselves improve a surface’s ability to collect water.
    stem: |-
      Which choice best describes data from the table that support Mokoena’s conclusion?
    choices:
      - text: 'Of the two bumpy plates, the one coated in wax collected more water than the one coated in silica.'
        mistake: |-
          Both of these plates have bumps, so the gap between them shows what the coating does. It can’t show what adding bumps does.
      - text: 'The bumpy plate coated in wax collected more than twice as much water as the smooth plate coated in silica.'
        mistake: |-
          The gap is impressive, but these plates differ in texture and in coating. The wax, rather than the bumps, could be responsible.
      - text: 'The smooth plate coated in wax collected slightly more water than the bumpy plate coated in silica.'
        mistake: |-
          The numbers are right, but here a smooth plate beats a bumpy one. That is no help to a conclusion in favor of bumps.
      - text: 'Whether the coating was wax or silica, the bumpy plate collected more water than the smooth plate with the same coating did.'
        correct: true
    rationale: |-
      Mokoena credits the bumps themselves, apart from chemistry. To check that, compare plates that differ only in texture. With wax, bumps raise the total from 25 to 36 mL; with silica, from 14 to 22 mL.
      When a claim singles out one cause, look for a comparison in which everything else stays the same.

  - id: ceq-003
    difficulty: hard
    topic: tektite strewn fields
    figure:
      kind: bar
      title: Average Tektite Mass, by Type of Deposit
      xLabel: Distance from crater (km)
      y: {label: Average mass (g), min: 0, max: 40, step: 5}
      categories: ['250', '350', '450']
      series:
        - {name: Clay, values: [35, 25, 20]}
        - {name: Gravel, values: [30, 15, 5]}
    passage: |-
      Tektites are pieces of glass formed from melt ejected by a meteorite impact. In one field of tektites, specimens tend to be smaller the farther they lie from the crater. Geologist Wessel Verhoeven attributes this pattern entirely to rivers, which flow away from the crater and grind down whatever they carry; on his account, the tektites that fell at different distances were initially alike in average size. A colleague has since weighed specimens from two kinds of deposit: gravel laid down by the rivers and clay that was accumulating in still, isolated ponds at the time of the impact and has lain undisturbed ever since.
    stem: |-
      Which choice best describes data from the graph that weaken Verhoeven’s account?
    choices:
      - text: 'Tektites found in clay 450 km from the crater were lighter on average than those found in clay 250 km from the crater.'
        correct: true
      - text: 'Tektites found in gravel 450 km from the crater were lighter on average than those found in gravel 250 km from the crater.'
        mistake: |-
          Verhoeven expects exactly this. Gravel specimens have been carried by rivers, and a longer trip would grind them down further.
      - text: 'Tektites found in clay were heavier on average than those found in gravel at each of the three distances from the crater.'
        mistake: |-
          This suggests that rivers do wear tektites down, which suits Verhoeven. It says nothing about whether unworn tektites differ from one distance to another.
      - text: 'Tektites found in clay and in gravel differed less in average mass 250 km from the crater than they did 450 km from the crater.'
        mistake: |-
          A gap that widens with distance is what accumulating river wear would produce, so this pattern fits Verhoeven’s account instead of challenging it.
    rationale: |-
      Verhoeven says that tektites started out alike in size at every distance and that only rivers made them differ. Specimens in undisturbed pond clay never traveled by river, so on his account their bars should be level. Instead, they drop from 35 g to 20 g.
      To challenge a claim that one cause explains everything, find the same pattern where that cause couldn’t have acted.

  - id: ceq-004
    difficulty: easy
    topic: open-plan offices
    figure:
      kind: scatter
      title: Room Size and Interruptions in Eight Offices
      x: {label: Desks in the room, min: 0, max: 45, step: 5}
      y: {label: Interruptions per worker per day, min: 0, max: 20, step: 2}
      points: [[5, 4], [10, 6], [15, 6], [20, 10], [25, 12], [30, 10], [35, 14], [40, 18]]
    passage: |-
      Open-plan offices seat employees together in a single room with no walls between the desks. A consultant visited eight such offices, counted the desks in each, and recorded how often workers were interrupted during a typical day. She advised companies that sharing a room with more people may make it harder to concentrate, noting that ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the statement?
    choices:
      - text: 'workers in rooms with more desks tended to be interrupted less often.'
        mistake: |-
          This reverses the trend. The points climb from left to right, and fewer interruptions would make concentrating easier rather than harder.
      - text: 'workers in rooms with more desks tended to be interrupted more often.'
        correct: true
      - text: 'workers were interrupted most often in the room that had 25 desks.'
        mistake: |-
          The point at 25 desks is higher than its neighbors, but it isn’t the highest. The room with 40 desks had 18 interruptions.
      - text: 'workers were interrupted equally often in the rooms with 10 and 15 desks.'
        mistake: |-
          Those two rooms do tie at 6 interruptions, but a tie gives no reason to think that having more people around hurts concentration.
    rationale: |-
      The consultant links more people in a room to more trouble concentrating. The graph backs her up: interruptions rise from 4 a day in the room with 5 desks to 18 in the room with 40.
      In a scatterplot, read the direction of the whole group of points instead of focusing on one or two.

  - id: ceq-005
    difficulty: hard
    topic: Saharan dust transport
    figure:
      kind: bar
      title: Ratio of Measured to Predicted Dust, by Grain Size
      xLabel: Grain diameter (micrometers)
      y: {label: Measured ÷ predicted amount, min: 0, max: 10, step: 1}
      categories: ['2', '5', '10', '20', '30']
      series:
        - {name: Ratio, values: [2, 2, 3, 6, 9]}
    passage: |-
      Winds carry Saharan dust across the Atlantic, with the heaviest grains tending to settle out first. When dust collected at a mid-ocean buoy exceeded the amount predicted by a computer model, two explanations were offered. One holds that the model errs only in its estimate of how much dust leaves the desert, an error that would affect grains of all sizes proportionally. The other, favored by Anjali Mishra, holds that whatever the accuracy of that estimate, the model neglects air currents that counteract settling. After sorting the buoy’s dust by size, Mishra argued that the first explanation is inadequate, since ______
    stem: |-
      Which choice most effectively uses data from the graph to complete Mishra’s argument?
    choices:
      - text: 'the measured amount was at least twice the predicted amount for grains of every size that she examined.'
        mistake: |-
          Both explanations predict a surplus at every size. If far more dust left the desert than the model assumed, all five ratios would be high.
      - text: 'the measured amount exceeded the predicted amount by the same factor for 2-micrometer and 5-micrometer grains.'
        mistake: |-
          Equal factors are just what a proportional error would produce. Taken alone, these two bars favor the explanation that Mishra finds inadequate.
      - text: 'the model’s prediction fell short by a greater factor for 20-micrometer grains than for 5-micrometer grains.'
        correct: true
      - text: 'the model’s prediction for 30-micrometer grains amounted to only one-ninth of what was actually measured.'
        mistake: |-
          The tallest bar is striking, but one ratio can’t show that the error varies by size. A ninefold underestimate of all departing dust would explain it too.
    rationale: |-
      The first explanation says that the model is off by the same proportion for every grain size, so all the bars should be equally tall. They aren’t: the ratio is 2 for 5-micrometer grains and 6 for 20-micrometer grains. Something is favoring heavier grains, as currents that counteract settling would.
      Sketch the graph that the rival explanation predicts, then find where the real graph departs from it.

  - id: ceq-006
    difficulty: medium
    topic: women’s self-help enterprises
    figure:
      kind: bar
      title: Growth in Members’ Business Profits over One Year
      xLabel: Group meetings per month
      y: {label: Average profit growth (%), min: 0, max: 30, step: 5}
      categories: ['1', '2', '4', '8']
      series:
        - {name: Profit growth, values: [10, 15, 25, 25]}
    passage: |-
      In many Indian villages, women form self-help groups that pool savings and lend to members who run small businesses. Meetings give members a chance to trade advice but also take them away from their work. Economist Nalini Shetty followed forty new groups, each assigned to meet a set number of times per month. From the results, she concluded that meeting more frequently benefits members’ businesses, but only up to a point.
    stem: |-
      Which choice best describes data from the graph that support Shetty’s conclusion?
    choices:
      - text: 'Profit growth was higher with two meetings a month than with one, and it was higher still with four meetings.'
        mistake: |-
          This shows the benefit of extra meetings but stops before the limit appears. Nothing here supports the words “only up to a point.”
      - text: 'Profit growth rose as meetings increased from one to four a month, but it was no higher with eight than with four.'
        correct: true
      - text: 'Profit growth was lowest with one meeting a month, but even on that schedule it averaged as much as 10%.'
        mistake: |-
          The “but” makes this sound like Shetty’s two-part conclusion. It describes only the least frequent schedule, though, and never shows the gains leveling off.
      - text: 'Profit growth was more than twice as high with eight meetings a month as it was with just one meeting a month.'
        mistake: |-
          Comparing only the two ends makes it seem that more meetings keep helping. It hides the fact that the gains stopped at four.
    rationale: |-
      Shetty’s conclusion has two parts: more meetings help, and the help eventually stops. The rise from 10% to 25% between one and four meetings shows the first. The level bars at four and eight meetings show the second.
      When a conclusion contains a “but,” check that your evidence covers what comes on both sides of it.

  - id: ceq-007
    difficulty: hard
    topic: brown fat
    figure:
      kind: line
      title: Shivering in Mice Housed in a Cool Room
      xLabel: Weeks in the cool room
      y: {label: Time spent shivering (%), min: 0, max: 90, step: 10}
      categories: ['0', '1', '2', '3', '4']
      series:
        - {name: Untreated, values: [80, 60, 40, 30, 20]}
        - {name: Treated, values: [80, 80, 80, 70, 60]}
    passage: |-
      Rodents kept in the cold gradually shiver less, a change commonly credited to the growing activity of brown fat, a tissue that generates heat without muscle contraction. Physiologist Naomi Fujimoto housed two groups of mice in a cool room, treating one group with a compound that kept brown fat fully inactive for the whole experiment. Both groups maintained normal body temperatures throughout. Fujimoto accepts that brown fat accounts for the untreated animals’ initial adjustment but contends that their subsequent adjustment may owe little to that tissue, reflecting instead some slower change, such as a thickening of the fur.
    stem: |-
      Which choice best describes data from the graph that support Fujimoto’s contention about the subsequent adjustment?
    choices:
      - text: 'Between weeks 0 and 2, shivering fell by half in the untreated mice while holding steady in the treated mice.'
        mistake: |-
          This is good evidence for the point that Fujimoto accepts, that brown fat drives the initial adjustment. Her contention concerns the weeks afterward.
      - text: 'Between weeks 2 and 4, the untreated mice consistently spent less time shivering than the treated mice did.'
        mistake: |-
          These are the relevant weeks, but the gap had already opened by week 2. That one line is lower doesn’t tell you why it kept falling.
      - text: 'Shivering in the untreated mice fell by fewer percentage points after week 2 than it had fallen before week 2.'
        mistake: |-
          A slower decline seems to match “some slower change,” but brown fat’s own growth could simply be tapering off. Only the treated mice can separate those causes.
      - text: 'Shivering in the treated mice fell by as many percentage points after week 2 as it did in the untreated mice.'
        correct: true
    rationale: |-
      The treated mice have no working brown fat, so any drop in their shivering has another cause. After week 2 they drop 20 points, from 80% to 60%. The untreated mice also drop 20 points, from 40% to 20%. Having brown fat added nothing to the later decline.
      If a claim is about change, compare the slopes of the lines instead of their heights.

  - id: ceq-008
    difficulty: easy
    topic: filler words
    figure:
      kind: table
      title: Use of Fillers in Four Speaking Tasks
      columns: [Task, Fillers per 100 words]
      rows:
        - [Retelling a story, 3.1]
        - [Explaining a game, 6.4]
        - [Describing a photo, 2.2]
        - [Giving directions, 4.8]
    passage: |-
      Speakers often say “um” or “uh” while deciding what to say next. For a linguistics project, a student recorded volunteers performing four tasks and counted these fillers. She found that the volunteers used fillers at the lowest rate when they were ______
    stem: |-
      Which choice most effectively uses data from the table to complete the statement?
    choices:
      - text: 'retelling a story.'
        mistake: |-
          This task is listed first, but the rows aren’t in numerical order. Its rate of 3.1 is only the second lowest.
      - text: 'explaining a game.'
        mistake: |-
          At 6.4 fillers per 100 words, this task has the highest rate in the table. The sentence asks for the opposite extreme.
      - text: 'giving directions.'
        mistake: |-
          This task sits in the bottom row, but its rate of 4.8 is greater than the rates for two of the other tasks.
      - text: 'describing a photo.'
        correct: true
    rationale: |-
      The key words are “lowest rate.” The four rates in the table are 3.1, 6.4, 2.2, and 4.8 fillers per 100 words. The smallest, 2.2, is in the row for describing a photo.
      Tables aren’t always sorted, so scan the entire column before you settle on a highest or lowest value.

  - id: ceq-009
    difficulty: medium
    topic: road salt in ponds
    figure:
      kind: bar
      title: Tadpole Survival, by Pond of Origin
      xLabel: Salt level in tank
      y: {label: Tadpoles surviving (%), min: 0, max: 100, step: 10}
      categories: [None, Moderate, High]
      series:
        - {name: Roadside ponds, values: [70, 60, 50]}
        - {name: Forest ponds, values: [90, 60, 20]}
    passage: |-
      Salt spread on icy roads washes into nearby ponds, where it can harm amphibians. Ecologist Daniel Owusu gathered frog eggs from salty roadside ponds and from salt-free ponds deep in a forest, then raised the tadpoles in tanks at three salt levels. Owusu believes that the roadside population has adapted to salt. He also suspects that this adaptation carries a cost, leaving the roadside frogs at a disadvantage relative to other frogs wherever their tolerance isn’t needed.
    stem: |-
      Which choice best describes data from the graph that support Owusu’s suspicion about a cost?
    choices:
      - text: 'In the saltiest water, roadside tadpoles survived at a much higher rate than forest tadpoles did.'
        mistake: |-
          This supports Owusu’s belief that the roadside frogs have adapted. It shows the benefit of that adaptation, and the question asks about the cost.
      - text: 'In water without any salt, roadside tadpoles survived at a lower rate than forest tadpoles did.'
        correct: true
      - text: 'Roadside tadpoles survived at a lower rate in highly salty water than in water with no salt.'
        mistake: |-
          Lower survival sounds like a cost, but this is harm done by salt. Owusu means a disadvantage compared with other frogs when salt is absent.
      - text: 'Roadside tadpoles and forest tadpoles survived at the same rate in moderately salty water.'
        mistake: |-
          A tie puts neither population at a disadvantage, and moderately salty water isn’t a setting in which salt tolerance is unneeded.
    rationale: |-
      Owusu expects the cost to appear “wherever their tolerance isn’t needed,” which means in water with no salt. In those tanks, 70% of roadside tadpoles survived, compared with 90% of forest tadpoles. That is the disadvantage he suspects.
      When a passage makes two claims, pin down which one the question names before you turn to the data.

  - id: ceq-010
    difficulty: hard
    topic: time-use diaries
    figure:
      kind: scatter
      title: Nightly Sleep of Ten Participants
      x: {label: Diary average (hours), min: 4, max: 11, step: 1}
      y: {label: Survey estimate (hours), min: 5, max: 10, step: 0.5}
      points: [[5, 6.5], [5, 7], [6, 7], [6, 7.5], [7, 7.5], [7, 8], [8, 8], [9, 8.5], [10, 8.5], [10, 9]]
    passage: |-
      Time-use diaries, in which people log their activities as each day unfolds, are generally considered more accurate than surveys asking for a single estimate of a typical day. In a small study, participants’ survey estimates of their nightly sleep exceeded their diary averages overall. One analyst inferred that the participants, when estimating, simply added time spent lying awake to time spent asleep. Sociologist Élise Marchand proposes instead that the participants, unsure of their own habits, shaded their estimates toward the familiar norm of eight hours. The graph shows both measures for each participant.
    stem: |-
      Which choice best describes data from the graph that support Marchand’s explanation over the analyst’s?
    choices:
      - text: 'Participants with diary averages below eight hours gave estimates that were higher than those averages.'
        mistake: |-
          These estimates did move toward eight, as Marchand predicts. But adding time spent awake would also raise them, so they can’t decide between the explanations.
      - text: 'Participants whose estimates exceeded their diary averages outnumbered those whose estimates did not.'
        mistake: |-
          Six of the ten did overestimate, but overall overestimation is the very result that both explanations were offered to account for.
      - text: 'Participants with diary averages above eight hours gave estimates that were lower than those averages.'
        correct: true
      - text: 'Participants with diary averages above eight hours gave higher estimates than the other participants did.'
        mistake: |-
          Longer sleepers would give larger estimates under either explanation. What matters is how each estimate compares with that same person’s diary.
    rationale: |-
      Adding time spent awake can only push an estimate up. Shading toward eight pushes short sleepers up but long sleepers down. So the explanations disagree only about long sleepers. Those with diary averages of 9 or 10 hours all estimated less than they logged, which only Marchand predicts.
      To choose between two explanations, go to the cases where their predictions differ.

  - id: ceq-011
    difficulty: medium
    topic: zircon dating
    figure:
      kind: bar
      title: Ages of Zircons in Two Sandstone Layers
      xLabel: Zircon age (millions of years)
      y: {label: Share of layer’s zircons (%), min: 0, max: 70, step: 10}
      categories: [Under 500, 500–1500, Over 1500]
      series:
        - {name: Lower layer, values: [10, 30, 60]}
        - {name: Upper layer, values: [50, 30, 20]}
    passage: |-
      Zircon crystals survive erosion and can be dated, so their ages reveal where the sand in a sandstone came from. A geologist studied two layers left by an ancient river, the lower deposited before the upper. The river drained both a plateau whose zircons are more than 1,500 million years old and a mountain range whose zircons are less than 500 million years old. She concluded that the mountains eventually replaced the plateau as the river’s main source of sand, given that ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the statement?
    choices:
      - text: 'the oldest zircons are the largest group in the lower layer, whereas the youngest are the largest group in the upper layer.'
        correct: true
      - text: 'the oldest zircons and the youngest zircons together make up the same share of the lower layer as of the upper layer.'
        mistake: |-
          The combined share is 70% in both layers, but adding the two groups together hides the shift from one source to the other.
      - text: 'the share of the oldest zircons in the lower layer is greater than the share of the youngest zircons in the upper layer.'
        mistake: |-
          This compares the two tallest bars, 60% and 50%. Which of those is taller doesn’t matter; you need to know which source leads within each layer.
      - text: 'the youngest zircons are the smallest group in the lower layer, where they are outnumbered six to one by the oldest zircons.'
        mistake: |-
          This establishes that the plateau was the main source at first. Without the upper layer, it can’t show that the mountains ever took over.
    rationale: |-
      Translate the claim into the graph’s terms. Plateau means the oldest zircons, mountains means the youngest, and “eventually” means moving from the lower layer to the upper. The oldest zircons lead in the lower layer, at 60%, and the youngest lead in the upper, at 50%.
      A claim that one thing replaced another needs both a before and an after.

  - id: ceq-012
    difficulty: easy
    topic: image compression
    figure:
      kind: scatter
      title: Viewer Ratings of Six Copies of a Photograph
      x: {label: File size (kilobytes), min: 0, max: 700, step: 100}
      y: {label: Quality rating (out of 10), min: 0, max: 10, step: 1}
      points: [[100, 3], [200, 6], [300, 8], [400, 9], [500, 9], [600, 10]]
    passage: |-
      Compressing a digital image shrinks its file, which helps a web page load quickly, but heavy compression can make the image look blurry. A web designer saved one photograph at six file sizes and asked viewers to rate each copy. She had decided in advance to use the smallest file that earned a quality rating of at least 8. She therefore chose the copy with a file size of ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the text?
    choices:
      - text: '200 kilobytes.'
        mistake: |-
          This file is small, but viewers rated it 6. The designer would only consider copies with a rating of 8 or higher.
      - text: '300 kilobytes.'
        correct: true
      - text: '400 kilobytes.'
        mistake: |-
          This is the smallest file rated above 8, but “at least 8” includes 8 itself, and a smaller file earned that rating.
      - text: '600 kilobytes.'
        mistake: |-
          This copy has the best rating, but it’s also the largest. The designer wanted the smallest file that looked good enough.
    rationale: |-
      The designer’s rule is to take the smallest file rated at least 8. Move across the graph from the left: the 100-kilobyte copy earned a 3, the 200-kilobyte copy a 6, and the 300-kilobyte copy an 8. That’s the first to qualify.
      Remember that “at least” includes the number named.

  - id: ceq-013
    difficulty: hard
    topic: innovation prizes
    figure:
      kind: table
      title: Active Research Projects in One Country
      columns: [Field, Before prize, After prize]
      rows:
        - [Desalination, 50, 100]
        - [Filters, 200, 100]
        - [Optics, 200, 140]
    passage: |-
      Economist Anselmo Quintero holds that innovation prizes redirect inventive effort without enlarging it. He counted projects before and after the announcement of a prize for desalination, a field that can recruit from research on filters but from no other specialty. In the interval, a funding cut took effect that would by itself have shrunk every field in equal proportion. A reviewer grants that the prize diverted some effort but denies that it did nothing more: part of the work it elicited, she contends, came at the expense of no other research.
    stem: |-
      Which choice best describes data from the table that support the reviewer’s position?
    choices:
      - text: 'Projects fell by 50% in filters and by 30% in optics, and they fell by 20% in filters and desalination taken together.'
        correct: true
      - text: 'Projects fell by 50% in filters and by 30% in optics, but they rose by 100% in desalination despite the funding cut.'
        mistake: |-
          A 100% rise seems to outweigh a 50% fall, but percentages hide the fields’ sizes. A small field could double entirely on projects diverted from a large one.
      - text: 'Projects fell by 100 in filters and rose by 50 in desalination, so the change in one field did not match the change in the other.'
        mistake: |-
          A mismatch suggests that something besides diversion happened, but the funding cut could be that something. Without optics as a baseline, a net loss can’t reveal any added work.
      - text: 'Projects fell by 60 in optics and by 100 in filters, even though the two fields had been equal in size before the prize.'
        mistake: |-
          The extra loss in filters shows that effort was diverted, which Quintero believes too. It doesn’t show that desalination gained anything beyond what filters gave up.
    rationale: |-
      Optics can’t lose researchers to the prize, so its 30% decline measures the funding cut alone. Filters fell further, by 50%, so some effort was diverted.
      If diversion were the whole story, projects would only have moved between filters and desalination, and their total would also be down 30%, from 250 to 175. It fell just 20%, to 200, so the prize added work. Even a decline can reveal a gain when it is smaller than the baseline decline.

  - id: ceq-014
    difficulty: easy
    topic: cross-laminated timber
    figure:
      kind: line
      title: Bending of Two Timber Panels Under Load
      xLabel: Load (kilograms)
      y: {label: Sag (millimeters), min: 0, max: 18, step: 2}
      categories: ['250', '500', '750', '1,000']
      series:
        - {name: Three layers, values: [4, 8, 12, 16]}
        - {name: Five layers, values: [2, 4, 6, 8]}
    passage: |-
      Cross-laminated timber is made by gluing boards together in layers, with each layer set at right angles to the one below. The resulting panels are strong enough to serve as floors in tall buildings. An engineering class placed increasingly heavy loads on a three-layer panel and a five-layer panel and measured how far each sagged. The class concluded that the five-layer panel was better at resisting bending.
    stem: |-
      Which choice best describes data from the graph that support the class’s conclusion?
    choices:
      - text: 'The five-layer panel sagged less than the three-layer panel did under all four loads.'
        correct: true
      - text: 'The five-layer panel sagged farther than the three-layer panel did under the heaviest load.'
        mistake: |-
          This swaps the two lines. Under 1,000 kilograms, the five-layer panel sagged 8 millimeters and the three-layer panel sagged 16.
      - text: 'The five-layer panel sagged farther under 1,000 kilograms than it did under 250 kilograms.'
        mistake: |-
          That’s true, but it describes just one panel. Showing that this panel was better requires comparing it with the other one.
      - text: 'The five-layer panel and the three-layer panel sagged equally under the lightest load.'
        mistake: |-
          The lines are closest at 250 kilograms, but they don’t meet: one is at 2 millimeters and the other is at 4.
    rationale: |-
      A panel that resists bending sags less, so the better panel should have the lower line. The five-layer line is below the three-layer line at all four loads, which supports the class’s conclusion.
      Read the label on the vertical axis before deciding which line is the winner. Sometimes a smaller number is the better result.

  - id: ceq-015
    difficulty: medium
    topic: chess expertise chunking
    figure:
      kind: table
      title: Average Number of Pieces Placed Correctly
      columns: [Players, Board from a real game, Random board]
      rows:
        - [Beginners, 6, 4]
        - [Club players, 12, 4]
        - [Experts, 19, 5]
    passage: |-
      Strong chess players can often reconstruct a board after seeing it for only a few seconds. Psychology student Grace Leung showed players two kinds of boards, some taken from real games and others on which the pieces had been scattered at random, and asked the players to rebuild each from memory. She argues that experts excel not because their visual memory is much better in general but because they recognize familiar groupings of pieces, or “chunks,” and store each as one unit.
    stem: |-
      Which choice best describes data from the table that support Leung’s argument?
    choices:
      - text: 'Experts far outperformed beginners on boards from real games but barely outperformed them on random boards.'
        correct: true
      - text: 'Experts placed more pieces correctly than either club players or beginners did on both kinds of boards.'
        mistake: |-
          Winning on both kinds of boards is what a generally better memory would produce. This leaves out how sharply the experts’ lead shrinks on random boards.
      - text: 'Experts placed more than three times as many pieces correctly as beginners did on boards from real games.'
        mistake: |-
          This confirms that experts excel but not why they do. Either chunking or a better overall memory could produce that lead.
      - text: 'Beginners placed slightly more pieces correctly on boards from real games than experts did on random boards.'
        mistake: |-
          The numbers, 6 and 5, are accurate, but they come from different players doing different tasks. They don’t show the experts’ advantage appearing and then disappearing.
    rationale: |-
      If experts rely on familiar groupings, their advantage should nearly vanish when a board has none. It does: they lead beginners 19 to 6 on real boards but only 5 to 4 on random ones. A better memory in general would help on both.
      For a “not this but that” argument, choose evidence that supports one cause while counting against the other.

  - id: ceq-016
    difficulty: hard
    topic: Messinian salinity crisis
    figure:
      kind: table
      title: Results of Four Simulations of the Mediterranean
      columns: [Inflow from Atlantic, Outflow to Atlantic, Salt layer (m), Fall in sea level (m)]
      rows:
        - [Full, Full, 0, 0]
        - [Full, None, '1,400', 10]
        - [Low, None, 500, 400]
        - [None, None, 30, '1,500']
    passage: |-
      Nearly six million years ago, the Mediterranean’s connection to the Atlantic became restricted, beginning the episode known as the Messinian salinity crisis. The episode left salt deposits more than 1,000 meters thick in places, as well as deep river-cut canyons that geologist Hodan Warsame takes to indicate a fall in sea level of at least 1,000 meters. Warsame ran four simplified simulations, each holding the exchange of water between the two bodies constant from start to finish. She concluded from the results that the actual exchange probably did not remain constant during the crisis.
    stem: |-
      Which choice best describes data from the table that support Warsame’s conclusion?
    choices:
      - text: 'Each of the three simulations that allowed no outflow produced both a layer of salt and some fall in sea level.'
        mistake: |-
          Leaving out the amounts makes it seem that a constant exchange could explain both the salt and the canyons, which is the opposite of Warsame’s conclusion.
      - text: 'The simulation with no inflow produced a fall in sea level more than 1,000 meters greater than that of any other.'
        mistake: |-
          This identifies a constant setting that could explain the canyons. Without the salt figures, it gives no reason to think that the setting ever changed.
      - text: 'The only simulation with over 1,000 meters of salt was not the one in which sea level fell by over 1,000 meters.'
        correct: true
      - text: 'The only simulation that allowed any outflow produced neither a layer of salt nor a measurable fall in sea level.'
        mistake: |-
          This shows that the exchange had to be restricted for a crisis to occur. It doesn’t show that the restriction changed while the crisis was underway.
    rationale: |-
      The real crisis left two signs: over 1,000 meters of salt and, Warsame believes, a fall of at least 1,000 meters. Full inflow without outflow yields the salt; no inflow yields the fall. No constant setting yields both, so conditions probably changed along the way.
      When a passage gives benchmarks, test every row against all of them. The evidence may be that no row passes.

  - id: ceq-017
    difficulty: easy
    topic: peak-end rule
    figure:
      kind: scatter
      title: Ratings of Eight Boat Tours
      x: {label: Rating of final five minutes, min: 0, max: 10, step: 1}
      y: {label: Rating of whole tour, min: 0, max: 10, step: 1}
      points: [[2, 3], [3, 5], [4, 4], [5, 6], [6, 6], [7, 8], [8, 7], [9, 9]]
    passage: |-
      According to the peak-end rule, people judge a past experience largely by its most intense moment and by how it ended. To explore the second part of the rule, a student had passengers on eight boat tours rate the final five minutes as they happened and then rate the whole tour a week later. The results were consistent with the rule. For example, the tour with the lowest-rated ending ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the example?
    choices:
      - text: 'received a rating of 9 as a whole, the highest of any tour.'
        mistake: |-
          The rating of 9 belongs to the tour with the best ending, at the far right. The example concerns the worst ending.
      - text: 'received a rating of 3 as a whole, the lowest of any tour.'
        correct: true
      - text: 'received a rating of 5 as a whole, higher than two other tours.'
        mistake: |-
          This describes the second point from the left, whose ending was rated 3. Another tour’s ending was rated even lower than that.
      - text: 'received a rating of 6 as a whole, the same as one other tour.'
        mistake: |-
          Two tours were rated 6 overall, but their endings were rated 5 and 6, in the middle of the range rather than at the bottom.
    rationale: |-
      Endings are measured along the horizontal axis, so the lowest-rated ending is the point farthest to the left. Its height shows a whole-tour rating of 3, lower than any other. A poor ending went with a poor memory of the tour, as the rule predicts.
      Use one axis to locate the point and the other to read its value.

  - id: ceq-018
    difficulty: hard
    topic: termite mound ventilation
    figure:
      kind: line
      title: Airflow in the Central Shafts of Two Mounds
      xLabel: Time of day
      y: {label: Airflow (cm per second), min: -4, max: 6, step: 1}
      categories: [3 a.m., 9 a.m., 3 p.m., 9 p.m.]
      series:
        - {name: Occupied, values: [5, 2, -2, 3]}
        - {name: Abandoned, values: [4, 1, -3, 2]}
    passage: |-
      In some termite mounds, the daily heating and cooling of the outer walls drives air through the interior, first in one direction and then in the other. Biologist Chidi Amadi measured airflow in the central shafts of two structurally similar mounds, one occupied and one abandoned, recording upward flow as positive and downward flow as negative. Amadi grants that the daily temperature cycle is the principal force moving the air. He maintains, however, that a living colony makes a contribution of its own, since the heat that it continuously gives off at the base of the shaft should tend to lift the air above it.
    stem: |-
      Which choice best describes data from the graph that support Amadi’s claim about the colony’s contribution?
    choices:
      - text: 'In the occupied mound, the fastest upward flow was more than twice as fast as the fastest downward flow.'
        mistake: |-
          An upward bias looks like the colony’s doing, but the abandoned mound’s fastest flow is upward too. One mound’s readings can’t isolate the termites’ effect.
      - text: 'In both mounds, air moved upward at three of the four times of day and downward at only one of them.'
        mistake: |-
          Mostly upward flow seems to fit rising heat, but a pattern shared with an empty mound can’t be credited to a living colony.
      - text: 'In the occupied mound, air moved faster than in the abandoned one when rising but more slowly when sinking.'
        correct: true
      - text: 'In both mounds, the flow of air changed direction between 9 a.m. and 3 p.m. and then changed back by 9 p.m.'
        mistake: |-
          The reversals show the daily temperature cycle at work. That is the point Amadi grants, rather than the additional claim he makes about the colony.
    rationale: |-
      A constant upward push would help air that is already rising and hinder air that is sinking. Compare the mounds: rising air is faster with termites present (5 versus 4 at 3 a.m.), while sinking air is slower (2 versus 3 at 3 p.m.). Both differences fit one steady lift.
      Results that look opposite can share a cause, so work out the prediction for each condition.

  - id: ceq-019
    difficulty: medium
    topic: SOFAR sound channel
    figure:
      kind: bar
      title: Distant Test Signals Detected at Two Sites
      xLabel: Microphone depth (meters)
      y: {label: Signals detected (%), min: 0, max: 100, step: 10}
      categories: ['200', '600', '1,000', '1,400']
      series:
        - {name: Subpolar site, values: [80, 60, 40, 30]}
        - {name: Tropical site, values: [20, 60, 90, 70]}
    passage: |-
      The SOFAR channel is a layer of the ocean in which low-pitched sound becomes trapped and can travel thousands of kilometers. Underwater microphones pick up distant sounds best when placed near the center of this layer. Oceanographer Leilani Akana lowered microphones to four depths at each of two sites and recorded the percentage of faraway test signals that each one detected. She concluded that the channel lies closer to the surface at the subpolar site than at the tropical site.
    stem: |-
      Which choice best describes data from the graph that support Akana’s conclusion?
    choices:
      - text: 'Detection was highest at a depth of 200 meters at the subpolar site but at 1,000 meters at the tropical site.'
        correct: true
      - text: 'The highest detection rate at the subpolar site was lower than the highest rate at the tropical site.'
        mistake: |-
          This compares how tall the peaks are, 80% and 90%. The channel’s position is revealed by the depth at which each peak occurs.
      - text: 'Detection rates at the subpolar and tropical sites were equal for microphones placed at 600 meters.'
        mistake: |-
          Both bars do reach 60% there, but a tie at one depth can’t tell you which site has the shallower channel.
      - text: 'Detection was lower at 1,400 meters than at 1,000 meters at both the subpolar and tropical sites.'
        mistake: |-
          This accurately describes something the sites have in common. Akana’s conclusion is about a way in which the two sites differ.
    rationale: |-
      The graph doesn’t show the channel directly, but the passage supplies the link: microphones work best near its center. So find each site’s tallest bar. It’s at 200 meters for the subpolar site and 1,000 meters for the tropical site, making the subpolar channel shallower.
      If the claim and the graph measure different things, look for the sentence that connects them.

  - id: ceq-020
    difficulty: hard
    topic: currency unions
    figure:
      kind: bar
      title: Simulated Growth in Trade Between Pairs of Countries
      xLabel: Group of country pairs
      y: {label: Ten-year trade growth (%), min: 0, max: 24, step: 4}
      categories: [Floating, Banded, Fixed, Outside]
      series:
        - {name: Trade growth, values: [20, 16, 12, 4]}
    passage: |-
      Countries that adopt a common currency no longer face swings in the exchange rate between them, and the removal of this uncertainty is often said to be why such unions stimulate trade. In a simulation, economist Moira Buchanan grouped pairs of union members by how their exchange rate had behaved before they joined: floating freely, moving within a narrow band, or remaining credibly fixed. She also tracked otherwise similar pairs that stayed outside the union and left their arrangements unchanged. Buchanan contends that the usual explanation, though not mistaken, cannot be complete.
    stem: |-
      Which choice best describes data from the graph that support Buchanan’s contention that the usual explanation is incomplete?
    choices:
      - text: 'Trade grew more between members whose rate had floated than between members whose rate had been fixed.'
        mistake: |-
          Pairs that shed the most uncertainty gained the most. That shows the usual explanation is “not mistaken,” but it reveals nothing that the explanation misses.
      - text: 'Trade grew more between members whose rate had been banded than between countries outside the union.'
        mistake: |-
          A banded rate still moves a little, so joining did remove some uncertainty for these pairs. The usual explanation could account for their advantage.
      - text: 'Trade grew more between members whose rate had been fixed than between countries outside the union.'
        correct: true
      - text: 'Trade grew to some extent between countries outside the union as well as between all three kinds of members.'
        mistake: |-
          This shows that trade can grow without a union. The explanation concerns why unions add to that growth, so background growth doesn’t make it incomplete.
    rationale: |-
      Pairs with a credibly fixed rate had no exchange-rate uncertainty to lose. If removing uncertainty were a union’s only benefit, they would do no better than outsiders. Yet their trade grew 12%, against 4% for outsiders, so a shared currency must help in some other way too.
      An explanation is incomplete when an effect remains even though its proposed cause is missing.

  - id: ceq-021
    difficulty: easy
    topic: sourdough microbes
    figure:
      kind: bar
      title: Rise of Sourdough Starters After Six Hours
      xLabel: Flour
      y: {label: Rise (centimeters), min: 0, max: 10, step: 1}
      categories: [White, Spelt, Rye]
      series:
        - {name: Cool room, values: [2, 3, 5]}
        - {name: Warm room, values: [6, 7, 9]}
    passage: |-
      A sourdough starter is a mixture of flour and water that is home to yeasts and bacteria. As these microbes feed, they release gas that makes the mixture rise. Baker Efraín Tejada prepared starters from three kinds of flour, keeping one jar of each in a cool room and another in a warm room. He reported that the microbes seemed to be more active at the higher temperature. The rye starter, for instance, rose ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the example?
    choices:
      - text: '2 centimeters in the cool room and 6 centimeters in the warm room.'
        mistake: |-
          The pattern goes in the right direction, but these measurements belong to the white-flour starter. The sentence is about the rye starter.
      - text: '9 centimeters in the cool room and 5 centimeters in the warm room.'
        mistake: |-
          These are the rye starter’s numbers with the rooms switched. As written, they would suggest that the microbes were more active in the cold.
      - text: '3 centimeters in the cool room and 7 centimeters in the warm room.'
        mistake: |-
          These values come from the middle pair of bars, which represents spelt flour. Rye is the pair on the right side of the graph.
      - text: '5 centimeters in the cool room and 9 centimeters in the warm room.'
        correct: true
    rationale: |-
      The example is about rye, so go to that pair of bars. The cool-room bar reaches 5 centimeters and the warm-room bar reaches 9. The greater rise in the warm room illustrates Tejada’s point about temperature.
      With grouped bars, check two labels every time: the category under the bars and the legend that tells them apart.

  - id: ceq-022
    difficulty: medium
    topic: ecotourism revenue
    figure:
      kind: table
      title: One Year at Four Rainforest Lodges
      columns: [Lodge, Guests, Revenue, Spent locally]
      rows:
        - [Heron, '2,400', '$900,000', '$180,000']
        - [Tapir, '1,100', '$500,000', '$260,000']
        - [Ceiba, '1,500', '$400,000', '$120,000']
        - [Otter, 700, '$200,000', '$90,000']
    passage: |-
      Ecotourism lodges can benefit nearby villages by hiring residents and buying their produce, but some lodges bring in most of their staff and supplies from distant cities. A regional tourism board plans to give a grant to whichever lodge earns the most revenue, reasoning that the more money a lodge takes in, the more it spends in the surrounding community. After reviewing the accounts of four lodges, analyst Inés Arriaga questioned this reasoning, pointing out that ______
    stem: |-
      Which choice most effectively uses data from the table to complete the statement?
    choices:
      - text: 'Ceiba Lodge hosted more guests than Tapir Lodge did but took in less revenue.'
        mistake: |-
          This is a real mismatch, but between guests and revenue. The board’s reasoning connects revenue with the amount spent in the community.
      - text: 'Otter Lodge took in the least revenue of the four and also spent the least locally.'
        mistake: |-
          Low revenue paired with low local spending is what the board would expect, so Arriaga wouldn’t use this lodge to question its reasoning.
      - text: 'Heron Lodge took in more revenue than Ceiba Lodge did and spent more locally.'
        mistake: |-
          For this pair, more revenue does go with more local spending. The comparison supports the board when you need one that challenges it.
      - text: 'Tapir Lodge took in less revenue than Heron Lodge did but spent more locally.'
        correct: true
    rationale: |-
      The board assumes that higher revenue means higher local spending. Arriaga needs a case that breaks this pattern. Tapir Lodge earned $400,000 less than Heron Lodge yet spent $80,000 more in the community.
      Identify the two quantities that a claim links and ignore the other columns. Then search for a pair of rows in which those quantities move in opposite directions.

  - id: ceq-023
    difficulty: hard
    topic: fennec fox ears
    figure:
      kind: bar
      title: Effect of Shutting Off Flow to a Model’s Ears
      xLabel: Air temperature (°C)
      y: {label: Temperature difference (°C), min: -2, max: 4, step: 1}
      categories: ['20', '26', '32', '38', '44']
      series:
        - {name: Difference, values: [3, 2, 1, 0, -1]}
    passage: |-
      The fennec fox’s enormous ears are often described as radiators: blood routed through them exchanges heat with the desert air. Zoologist Owen Flaherty built a life-size model fox, warmed from within, whose ears could be supplied with fluid circulating from its core. At each of five air temperatures, he measured the core’s temperature with the flow to the ears shut off and subtracted from it the core’s temperature with the flow on. On the basis of these differences, Flaherty suggests that a fennec in danger of overheating would in some circumstances be better served by restricting the blood supply to its ears than by maintaining it.
    stem: |-
      Which choice best describes data from the graph that support Flaherty’s suggestion?
    choices:
      - text: 'The difference shrank steadily as the air temperature rose from 20°C to 32°C.'
        mistake: |-
          The ears cool less well as the air warms, but these differences are all positive. Flow to the ears still helps, so restricting it would be worse.
      - text: 'The difference was greater at an air temperature of 20°C than at any other.'
        mistake: |-
          Shutting off the flow has its largest effect here, but that effect is a core 3°C hotter. An overheating fox needs the opposite.
      - text: 'The difference disappeared altogether when the air temperature reached 38°C.'
        mistake: |-
          A difference of zero means that the flow neither helps nor hurts. Flaherty goes further, suggesting that restricting it can actually be better.
      - text: 'The difference dropped below zero when the air temperature rose to 44°C.'
        correct: true
    rationale: |-
      Each bar is the core temperature with flow off minus the core temperature with flow on. A positive bar means that shutting off the flow leaves the model hotter. An overheating fox needs the reverse, a negative bar, and that occurs at 44°C, where the ears take in heat from the air.
      When a graph shows a difference, put the meaning of each sign into words first.

  - id: ceq-024
    difficulty: medium
    topic: giant clam symbionts
    figure:
      kind: scatter
      title: Algal Density and Growth in Ten Young Clams
      x: {label: Algal cells (millions per gram), min: 0, max: 100, step: 10}
      y: {label: Shell growth (mm per month), min: 0, max: 8, step: 1}
      points: [[10, 1], [20, 2], [30, 1], [40, 2], [60, 5], [60, 2], [70, 6], [80, 1], [80, 7], [90, 6]]
    passage: |-
      Giant clams get much of their nourishment from photosynthetic algae that live in their tissues. At a hatchery, marine biologist Vivian Kwok measured the density of algae in ten young clams and tracked the growth of their shells, classifying growth of more than 4 millimeters per month as rapid. Kwok concluded that although a dense population of algae may be required for rapid growth, it does not guarantee such growth.
    stem: |-
      Which choice best describes data from the graph that support Kwok’s conclusion?
    choices:
      - text: 'All the clams with fewer than 50 million cells per gram grew slowly, and the four fastest growers were above that density.'
        mistake: |-
          Both halves suggest that dense algae are required. Neither mentions a clam that had dense algae and still failed to grow rapidly.
      - text: 'The clam with the fewest cells per gram grew 1 millimeter per month, while the clam with the most grew six times as fast.'
        mistake: |-
          The two extremes make it look as though more algae reliably bring more growth. That gives no support to the idea that there’s no guarantee.
      - text: 'The clams with fewer than 50 million cells per gram all grew slowly, though some of them grew twice as fast as others.'
        mistake: |-
          This covers only clams with sparse algae. To show that dense algae don’t guarantee rapid growth, you have to look at clams that have them.
      - text: 'All the rapidly growing clams had more than 50 million cells per gram, but so did two of the clams that grew slowly.'
        correct: true
    rationale: |-
      “Required” means that rapid growers should all have dense algae, and all four do, with 60 million cells per gram or more. “Does not guarantee” means that some clams with dense algae should still grow slowly, and two do.
      Being necessary and being enough are separate ideas. Each calls for its own piece of evidence from the graph.

  - id: ceq-025
    difficulty: easy
    topic: public bench placement
    figure:
      kind: line
      title: Use of Two Benches in a Town Square
      xLabel: Month
      y: {label: Average users per day, min: 0, max: 80, step: 10}
      categories: [March, May, July, Sept., Nov.]
      series:
        - {name: Sunny bench, values: [50, 60, 20, 50, 30]}
        - {name: Shaded bench, values: [10, 40, 70, 40, 10]}
    passage: |-
      Before ordering new seating for a town square, planner Joan Calloway counted the people who used two existing benches, one in full sun and one beneath an awning. The sunny bench was usually the more popular of the two. Calloway nevertheless recommended placing some of the new benches in the shade, noting that the shaded bench had more users than the sunny bench in ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the statement?
    choices:
      - text: 'May.'
        mistake: |-
          Use of the shaded bench jumped in May, but its 40 daily users were still fewer than the sunny bench’s 60.
      - text: 'July.'
        correct: true
      - text: 'September.'
        mistake: |-
          The two lines are close together in September, but the sunny bench is ahead, with 50 daily users to the shaded bench’s 40.
      - text: 'November.'
        mistake: |-
          The sunny bench lost users in November, but so did the shaded bench, which trailed by 20 users a day that month.
    rationale: |-
      You need a month in which the shaded bench’s line is above the sunny bench’s line. That happens only in July, when the shaded bench averaged 70 users a day and the sunny bench averaged 20.
      On a graph with two lines, the places where they cross show you when the lead changes hands.
