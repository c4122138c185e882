subskill: 'Command of Evidence: Quantitative'
questions:
  - id: ceq-026
    difficulty: hard
    topic: dialect maps
    figure:
      kind: bar
      title: Use of Two New Speech Forms in Four Communities
      xLabel: Community
      y: {label: Speakers using form (%), min: 0, max: 80, step: 10}
      categories: [Arden, Belmar, Corvin, Dunley]
      series:
        - {name: New word, values: [30, 70, 20, 60]}
        - {name: New vowel, values: [50, 60, 10, 20]}
    passage: |-
      On the wave model of dialect change, an innovation reaches communities in order of their distance from its source; on the cascade model, it reaches them in descending order of population. Linguist Rosa Mamani mapped a word and a vowel sound that had both arisen in a regional capital. She surveyed a village (Arden) and a city (Belmar) close to the capital, as well as a village (Corvin) and a city (Dunley) far from it. Taking wider use as a sign of earlier arrival, Mamani concluded that the cascade model better describes the spread of the word, and the wave model that of the vowel.
    stem: |-
      Which choice best describes data from the graph that support Mamani’s conclusion?
    choices:
      - text: 'Belmar exceeded Corvin by a wide margin in use of the word and by an equally wide margin in use of the vowel.'
        mistake: |-
          The gaps are striking, but Belmar is both larger and nearer than Corvin. Each model predicts that Belmar will lead, so this pair can’t tell the models apart.
      - text: 'Belmar exceeded Dunley in use of the word, and it exceeded Arden in use of the vowel.'
        mistake: |-
          This shows nearness helping the word (near city over far city) and size helping the vowel (near city over near village), the reverse of Mamani’s pairing.
      - text: 'Use of the word exceeded use of the vowel in Belmar, and it did so in Corvin as well.'
        mistake: |-
          Comparing the two forms within a community shows which is more popular there. The models concern the order in which different communities receive a single form.
      - text: 'Dunley exceeded Arden in use of the word, but it trailed Arden in use of the vowel.'
        correct: true
    rationale: |-
      Find a pair of communities about which the models disagree. Dunley is large but distant, while Arden is small but close. The cascade model puts Dunley first; the wave model puts Arden first.
      Dunley leads for the word (60% to 30%), and Arden leads for the vowel (50% to 20%), just as Mamani’s conclusion requires. Evidence can favor one model only where the models predict different things.

  - id: ceq-027
    difficulty: easy
    topic: Antarctic subglacial lakes
    figure:
      kind: table
      title: Four Lakes in an Ice Sheet Model
      columns: [Lake, Ice above lake (m), Water depth (m), Area (km²)]
      rows:
        - [W, '2,900', 140, 35]
        - [X, 850, 12, 60]
        - [Y, '3,600', 310, 220]
        - [Z, '1,400', 8, 18]
    passage: |-
      Hundreds of lakes lie hidden beneath Antarctica’s ice, and scientists can sample one only by boring through all the ice above it. For a training exercise, a group of engineering students examined four lakes in a computer model of an ice sheet. The students were told that their drill could pass through no more than 1,000 meters of ice. They determined that just one of the lakes was within reach, since ______
    stem: |-
      Which choice most effectively uses data from the table to complete the statement?
    choices:
      - text: 'Lake W has an area of 35 square kilometers.'
        mistake: |-
          Area tells you how far a lake spreads, not how deeply it is buried. Lake W lies under 2,900 meters of ice, far too much for the drill.
      - text: 'Lake X lies beneath 850 meters of ice.'
        correct: true
      - text: 'Lake Y lies beneath 310 meters of ice.'
        mistake: |-
          The number 310 comes from the water depth column. The ice above Lake Y is 3,600 meters thick, the most in the table.
      - text: 'Lake Z has a water depth of 8 meters.'
        mistake: |-
          Shallow water may sound easy to reach, but the drill must first get through the ice, and Lake Z is covered by 1,400 meters of it.
    rationale: |-
      The drill’s limit is 1,000 meters of ice, so the column that matters is the one for ice above the lake. Its only value under 1,000 is 850, which belongs to Lake X.
      When a table has several columns of numbers, let the text tell you which one to read before you look at the choices.

  - id: ceq-028
    difficulty: medium
    topic: caecilian parental care
    figure:
      kind: line
      title: Average Mass of Nesting Caecilian Mothers
      xLabel: Week
      y: {label: Mass (grams), min: 14, max: 22, step: 1}
      categories: ['0', '1', '2', '3', '4']
      series:
        - {name: With eggs, values: [20, 20, 19, 19, 18]}
        - {name: With hatchlings, values: [21, 19, 18, 16, 15]}
    passage: |-
      In some caecilians (limbless, burrowing amphibians), a mother grows a fatty outer layer of skin that her hatchlings peel off and eat. For four weeks, a biologist weighed two groups of captive mothers, one guarding unhatched eggs and the other guarding hatchlings. No mother in either group left her nest to feed. The biologist concluded that nourishing the young imposes a cost on mothers beyond the cost of simply going without food.
    stem: |-
      Which choice best describes data from the graph that support the biologist’s conclusion?
    choices:
      - text: 'Mothers with hatchlings declined in average mass every week, falling from 21 grams to 15 grams.'
        mistake: |-
          A steady loss looks like a cost of feeding young, but these mothers were also fasting. Without the other group for comparison, fasting could explain all of it.
      - text: 'Mothers in both groups had a lower average mass in week 4 than they had in week 0.'
        mistake: |-
          That both groups lost mass shows that staying on a nest is costly. It doesn’t reveal any extra cost for the mothers whose skin was being eaten.
      - text: 'Mothers with hatchlings lost an average of 6 grams, while mothers with eggs lost an average of 2 grams.'
        correct: true
      - text: 'Mothers with eggs had a lower average mass in week 0 than mothers with hatchlings had at that time.'
        mistake: |-
          This compares the right groups, but only at the starting line. A cost would appear in how much mass each group lost as the weeks passed.
    rationale: |-
      Both groups went without food, but only one was also feeding young. Mothers with eggs therefore show what fasting alone costs: 2 grams. Mothers with hatchlings lost 6 grams, and the additional 4 point to a cost of nourishing the young.
      A claim that one effect goes “beyond” another calls for a comparison between a group with both and a group with just one.

  - id: ceq-029
    difficulty: hard
    topic: Balinese subak irrigation
    figure:
      kind: scatter
      title: Simulated Rice Harvests
      x: {label: Fields planted on same date (%), min: 0, max: 100, step: 10}
      y: {label: Harvest (tons per hectare), min: 2, max: 7, step: 0.5}
      points: [[10, 3], [20, 3.5], [30, 4], [40, 5], [50, 5.5], [60, 6], [70, 6], [80, 5.5], [90, 5], [100, 4.5]]
    passage: |-
      Balinese rice farmers coordinate planting through irrigation associations called subaks. Fields planted together later lie fallow together, which starves pests, but they also need water at the same moment. In a simulation of one watershed, each increase in coordination reduced pest damage and intensified water shortages; nothing else affected harvests. The simulation’s designer contends that although the harm done by additional coordination eventually outweighs its benefit, even the worst shortages that coordination can produce are a price worth paying to escape the infestations that prevail in its near absence.
    stem: |-
      Which choice best describes data from the graph that support the designer’s contention?
    choices:
      - text: 'The harvest at 60% coordination was greater than the harvest at 10% and also greater than the harvest at 100%.'
        mistake: |-
          This shows that a middle level beats both extremes, but it never compares the extremes with each other. The designer also claims that total coordination beats almost none.
      - text: 'The harvest at 100% coordination was smaller than the harvest at 80% and also smaller than the harvest at 40%.'
        mistake: |-
          Both comparisons show the harm of too much coordination. Neither suggests that the worst shortages are preferable to the pest damage found when coordination is nearly absent.
      - text: 'The harvest at 100% coordination was smaller than the harvest at 70% but greater than the harvest at 10%.'
        correct: true
      - text: 'The harvest at 50% coordination was smaller than the harvest at 70% but greater than the harvest at 10%.'
        mistake: |-
          Across these three levels, more coordination always helps. The comparison stops before harvests begin to fall and leaves out the level at which shortages are worst.
    rationale: |-
      The contention has two parts. First, more coordination eventually hurts: harvests fall from 6 tons at 70% to 4.5 tons at 100%. Second, the worst shortages, which come at 100%, are better than the infestations at very low coordination: 4.5 tons still beats the 3 tons at 10%.
      Translate each abstract phrase into a location on the graph, and insist on evidence for both parts.

  - id: ceq-030
    difficulty: easy
    topic: acoustic levitation
    figure:
      kind: bar
      title: Voltage Needed to Levitate Four Beads
      xLabel: Bead material
      y: {label: Minimum voltage (volts), min: 0, max: 18, step: 2}
      categories: [Foam, Wood, Nylon, Glass]
      series:
        - {name: Minimum voltage, values: [4, 8, 10, 16]}
    passage: |-
      Sound waves can push on a small object firmly enough to hold it in midair, an effect known as acoustic levitation. A physics class built a levitator from tiny speakers and tested it with four beads of the same size but different materials. For each bead, the class recorded the lowest voltage at which the device kept the bead from falling. The bead that required the highest voltage was made of ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the statement?
    choices:
      - text: 'nylon, which stayed aloft at a minimum of 10 volts.'
        mistake: |-
          Nylon did need 10 volts, more than foam or wood needed, but its bar is only the second tallest in the graph.
      - text: 'glass, which stayed aloft at a minimum of 16 volts.'
        correct: true
      - text: 'foam, which stayed aloft at a minimum of 4 volts.'
        mistake: |-
          The words “lowest voltage” describe what was recorded for every bead. The last sentence asks which bead needed the most, and foam needed the least.
      - text: 'wood, which stayed aloft at a minimum of 16 volts.'
        mistake: |-
          Sixteen volts is the highest value shown, but it belongs to a different material. The bar for wood stops at 8 volts.
    rationale: |-
      The sentence asks for the bead that required the highest voltage, so look for the tallest bar. It belongs to glass and reaches 16 volts, well above nylon’s 10.
      Check both halves of a choice like this one: the category must be the right one, and the number must really belong to it.

  - id: ceq-031
    difficulty: hard
    topic: store brand competition
    figure:
      kind: table
      title: Leading Brands after Store Brand Launches
      columns: [Product, Price, Units sold]
      rows:
        - [Cereal, up 6%, down 14%]
        - [Coffee, down 7%, down 2%]
        - [Detergent, up 3%, down 10%]
        - [Jam, down 4%, down 3%]
    passage: |-
      A supermarket chain launched its own no-frills cereal and detergent and its own gourmet coffee and jam. Economist Neda Farahani argues that such launches need not all exert the same pressure on established brands. An austere store brand, she reasons, draws off mainly bargain hunters, whom the leading brand does better to relinquish, thereafter extracting more from the loyalists who remain. An upscale store brand courts those very loyalists, and the leading brand will sacrifice revenue on each sale in order to retain them.
    stem: |-
      Which choice best describes data from the table that support Farahani’s argument?
    choices:
      - text: 'The leading coffee changed its price by a larger percentage than the leading cereal did, and both brands sold fewer units.'
        mistake: |-
          This pairs a gourmet launch with a no-frills one, as it should, but it compares only the size of the price changes. Farahani’s argument is about their direction.
      - text: 'The leading cereal raised its price more than the leading detergent did, and it also had the larger decline in units sold.'
        mistake: |-
          Cereal and detergent both faced no-frills rivals. A comparison between them can’t show that leading brands respond differently to austere and upscale competition.
      - text: 'The leading coffee cut its price more than the leading jam did, and it also had the smaller decline in units sold.'
        mistake: |-
          This suggests that deeper price cuts keep more customers, but coffee and jam both faced gourmet rivals. The argument depends on a contrast with the no-frills launches.
      - text: 'The leading detergent raised its price and lost a tenth of its unit sales, while the leading jam cut its price and lost far less.'
        correct: true
    rationale: |-
      Turn the argument into predictions. Against a no-frills rival (cereal, detergent), the leading brand should let customers go and charge more. Against a gourmet rival (coffee, jam), it should charge less and keep most customers.
      Detergent rose 3% in price and lost 10% of its sales; jam fell 4% and lost only 3%. When the table omits the grouping that matters, label its rows from the text.

  - id: ceq-032
    difficulty: medium
    topic: desert soil crusts
    figure:
      kind: scatter
      title: Crust Cover and Soil Lost to Wind in Ten Plots
      x: {label: Crust cover (%), min: 0, max: 100, step: 10}
      y: {label: Soil lost (g per sq m), min: 0, max: 100, step: 10}
      points: [[0, 90], [10, 70], [20, 50], [30, 30], [40, 20], [50, 20], [60, 20], [70, 10], [80, 10], [90, 10]]
    passage: |-
      Living crusts of cyanobacteria, lichens, and mosses bind the surface of many desert soils, but once trampled they can take decades to recover. Ecologist Selin Erdem aimed a portable wind tunnel at ten plots with differing amounts of crust and measured how much soil blew away from each. She advises land managers with small budgets that restoring crust to less than half of a bare site can provide most of the protection that nearly complete restoration would.
    stem: |-
      Which choice best describes data from the graph that support Erdem’s advice?
    choices:
      - text: 'Soil loss was 90 grams per square meter with no cover but just 10 grams per square meter with 90% cover.'
        mistake: |-
          These endpoints show that a nearly complete crust protects soil. They say nothing about how much of that protection a partial crust delivers.
      - text: 'Soil loss fell by 70 grams per square meter between 0% and 40% cover but by just 10 more between 40% and 90%.'
        correct: true
      - text: 'Soil loss was the same, 10 grams per square meter, in the three plots that had 70%, 80%, and 90% cover.'
        mistake: |-
          The benefit does level off here, but all three plots are well over half covered. Erdem’s advice concerns restoring less than half of a site.
      - text: 'Soil loss fell by 20 grams per square meter between 0% and 10% cover and by another 20 between 10% and 20% cover.'
        mistake: |-
          A little crust clearly helps, but you can’t tell that it gives most of the possible protection unless you also know what nearly complete cover achieves.
    rationale: |-
      Erdem compares two benefits: that of covering less than half a site and that of covering nearly all of it. Going from bare soil to 90% cover saves 80 grams per square meter, and 70 of those are already saved at 40% cover.
      To support a claim about “most” of an effect, you need to see both the part and the whole.

  - id: ceq-033
    difficulty: hard
    topic: plastic bag fees
    figure:
      kind: line
      title: Shoppers Taking Disposable Bags in Two Towns
      xLabel: Year
      y: {label: Shoppers (%), min: 0, max: 100, step: 10}
      categories: ['1', '2', '3', '4', '5', '6']
      series:
        - {name: Elmore, values: [70, 70, 20, 10, 30, 30]}
        - {name: Fairlee, values: [90, 90, 80, 60, 50, 50]}
    passage: |-
      The town of Elmore charged a fee for disposable bags throughout years 3 and 4 of a six-year study and then repealed it. Nearby Fairlee, whose shoppers were exposed to the same regional advertising and retail trends, never had a fee. An Elmore official concedes that some shoppers reverted to disposable bags once these were free again. Noting, however, that use never came close to regaining its original level, the official maintains that the fee instilled habits that outlasted it, leaving use lower than it would otherwise have been.
    stem: |-
      Which choice best describes data from the graph that weaken the official’s claim?
    choices:
      - text: 'Use was 20 percentage points lower in Elmore than in Fairlee in both year 2 and year 6.'
        correct: true
      - text: 'Use rose by 20 percentage points in Elmore from year 4 to year 5, even as it continued to fall in Fairlee.'
        mistake: |-
          A rebound after repeal looks damaging, but the official has already conceded it. A partial rebound leaves room for the claim that some shoppers kept their new habits.
      - text: 'Use fell by only 10 percentage points in Elmore from year 3 to year 4, while it fell by 20 in Fairlee.'
        mistake: |-
          Fairlee’s drop was larger that year, but Elmore’s fee was still in force and its use already very low. The claim is about what remained after repeal.
      - text: 'Use stayed at 30% in Elmore from year 5 to year 6, just as it stayed at 50% in Fairlee.'
        mistake: |-
          The official never predicts further declines. Holding steady below Fairlee is what lasting habits would look like, unless you also know the size of the gap before the fee.
    rationale: |-
      Fairlee shows what would have happened without a fee. If the fee left lasting habits, Elmore should end further below Fairlee than it began. Instead the gap is 20 points both before and after: each town fell by 40 points, so regional trends can explain Elmore’s whole decline.
      To test “lower than it would otherwise have been,” compare the change with the change in an untreated group.

  - id: ceq-034
    difficulty: easy
    topic: Greenland shark age
    figure:
      kind: bar
      title: Ages of Greenland Sharks in a Growth Model
      xLabel: Body length (meters)
      y: {label: Estimated age (years), min: 0, max: 250, step: 25}
      categories: ['1.5', '2.5', '3.5', '4.5']
      series:
        - {name: Estimated age, values: [25, 75, 125, 200]}
    passage: |-
      The Greenland shark grows very slowly in the cold waters of the North Atlantic and Arctic, and it is thought to live longer than any other vertebrate. For a museum display, an educator prepared a simplified model that estimates a shark’s age from its length. The educator wants visitors to see that a shark can be more than a century old while still less than four meters long. In the model, for example, a shark measuring ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the example?
    choices:
      - text: '4.5 meters is about 200 years old.'
        mistake: |-
          This shark is well over a century old, but it is longer than four meters, so it doesn’t illustrate the educator’s point.
      - text: '3.5 meters is about 125 years old.'
        correct: true
      - text: '2.5 meters is about 75 years old.'
        mistake: |-
          The length fits, and the graph does show this age. However, a century is 100 years, and this shark hasn’t reached that.
      - text: '1.5 meters is about 125 years old.'
        mistake: |-
          Such a shark would make the point, but the graph gives an age of only 25 years for a length of 1.5 meters.
    rationale: |-
      The example needs a shark that is older than 100 years and shorter than four meters. Two bars rise above 100, and only one of them is for a length under four meters: the 3.5-meter shark, at 125 years.
      Use each requirement in the text to cross off bars until one is left.

  - id: ceq-035
    difficulty: medium
    topic: supply chain bullwhip effect
    figure:
      kind: bar
      title: Swings in Orders in a Supply Chain Game
      xLabel: Player’s role
      y: {label: Average weekly swing (cases), min: 0, max: 50, step: 5}
      categories: [Store, Wholesaler, Factory]
      series:
        - {name: Sales data private, values: [10, 25, 45]}
        - {name: Sales data shared, values: [10, 15, 25]}
    passage: |-
      Small changes in what customers buy often produce larger swings in a store’s orders, still larger swings in a wholesaler’s, and the largest in a factory’s. This growth from stage to stage is called the bullwhip effect. A business professor had students play a supply chain game twice, once with the store’s sales data kept private and once with the data shared among all players. The professor concluded that sharing data weakens the effect without eliminating it.
    stem: |-
      Which choice best describes data from the graph that support the professor’s conclusion?
    choices:
      - text: 'The store’s swing was 10 cases when data were private, and it remained at 10 cases when data were shared among the players.'
        mistake: |-
          An unchanged swing may suggest an effect that wasn’t eliminated, but this covers a single stage and shows no weakening. The effect involves growth from one stage to the next.
      - text: 'The factory’s swing when data were shared was equal to the wholesaler’s swing when data were private.'
        mistake: |-
          Both bars reach 25, but they differ in role and in condition. The match doesn’t reveal whether swings still grew along the chain once data were shared.
      - text: 'The factory’s swing exceeded the store’s by 35 cases when data were private and by 15 cases when data were shared.'
        correct: true
      - text: 'The wholesaler’s swing was 15 cases above the store’s and 20 cases below the factory’s when data were private.'
        mistake: |-
          This is a clear picture of the bullwhip effect itself. It draws only on the game with private data, so it can’t show what sharing changed.
    rationale: |-
      The bullwhip effect is the growth in swings along the chain, so measure it as the gap between store and factory. Sharing data shrank that gap from 35 cases to 15. The gap is smaller, so the effect weakened; it isn’t zero, so the effect survived.
      When the text defines a term, use that definition to decide which bars to compare.

  - id: ceq-036
    difficulty: hard
    topic: micrometeorites on roofs
    figure:
      kind: line
      title: Micrometeorites Found on Five Roofs of Equal Area
      xLabel: Age of roof (years)
      y: {label: Particles found, min: 0, max: 80, step: 5}
      categories: ['5', '10', '15', '20', '25']
      series:
        - {name: Small particles, values: [20, 40, 50, 50, 50]}
        - {name: Large particles, values: [15, 30, 45, 60, 75]}
    passage: |-
      Micrometeorites, grains of dust from space, can be recovered from the sediment on flat roofs. Collector Tomas Novotny was puzzled that his finds on old buildings included fewer small particles than large ones. A colleague suggested that his sieves and magnets simply miss a fixed proportion of the small ones. Novotny then searched five never-cleaned roofs of different ages, using the same equipment on each. Assuming that particles of each size arrive at a constant rate, he concluded that his colleague’s explanation was insufficient and that roofs gradually shed small particles.
    stem: |-
      Which choice best describes data from the graph that support Novotny’s conclusion?
    choices:
      - text: 'The 25-year-old roof yielded 75 large particles but only 50 small ones, or two-thirds as many small particles as large ones.'
        mistake: |-
          This restates the original puzzle. A shortage of small particles on one old roof could result just as easily from equipment that misses them as from shedding.
      - text: 'The 25-year-old roof yielded five times as many large particles as the 5-year-old roof and 2.5 times as many small ones.'
        correct: true
      - text: 'The 10-year-old roof yielded twice as many large particles as the 5-year-old roof and also twice as many small ones.'
        mistake: |-
          Doubling both counts in double the time is exactly what you’d expect if nothing were being lost. These two roofs fit the colleague’s explanation perfectly well.
      - text: 'The 15-year-old roof yielded more large particles than the 5-year-old roof and more small ones than that roof did as well.'
        mistake: |-
          Both explanations allow an older roof to hold more of each size. What separates them is whether the two counts grow in the same proportion, which this doesn’t say.
    rationale: |-
      If equipment merely missed a fixed proportion of small particles, a roof five times as old would still yield five times as many of them. Large particles follow that pattern, rising from 15 to 75. Small ones rise only from 20 to 50, so some must disappear over time.
      Work out what the rival explanation predicts, then look for the data that break its prediction.

  - id: ceq-037
    difficulty: medium
    topic: oyster reef filtration
    figure:
      kind: bar
      title: Silt Removed from Water in Four Channels
      xLabel: Channel floor
      y: {label: Silt removed (%), min: 0, max: 80, step: 10}
      categories: [Bare, Empty shells, Half live, All live]
      series:
        - {name: Silt removed, values: [10, 30, 50, 70]}
    passage: |-
      Oysters clear water as they feed, straining out particles with their gills. Marine scientist Liza Pangilinan pumped silty water through four laboratory channels. One had a bare floor, and the others held identically shaped reefs made of empty shells, of live oysters, or of an even mix of the two. Pangilinan argues that feeding isn’t the only way a reef clears water: its rough surface also slows the current, allowing silt to settle.
    stem: |-
      Which choice best describes data from the graph that support Pangilinan’s argument?
    choices:
      - text: 'The channel with the all-live reef removed seven times as much silt as the bare channel did.'
        mistake: |-
          This is the most dramatic contrast, but a live reef both feeds and slows the current. The comparison can’t show that anything other than feeding was at work.
      - text: 'The channel with the all-live reef removed more silt than the one with the half-live reef did.'
        mistake: |-
          These reefs had the same shape and differed only in their number of live oysters, so the gap between them demonstrates the effect of feeding.
      - text: 'The channel with empty shells removed three times as much silt as the bare channel did.'
        correct: true
      - text: 'The channel with empty shells removed less silt than the one with the half-live reef did.'
        mistake: |-
          Empty shells are the right case to examine, but comparing them with a partly living reef shows what live oysters add, not what a rough surface does.
    rationale: |-
      To see whether a reef’s surface matters, take feeding out of the picture. Empty shells can’t feed, yet their channel removed 30% of the silt, compared with 10% for the bare floor. Something about the reef’s structure must account for the difference.
      The best comparison changes only the factor named in the claim.

  - id: ceq-038
    difficulty: easy
    topic: evacuation decisions
    figure:
      kind: scatter
      title: Responses to an Imagined Storm Warning
      x: {label: Neighbors seen leaving, min: 0, max: 8, step: 1}
      y: {label: Chose to evacuate (%), min: 0, max: 100, step: 10}
      points: [[0, 20], [1, 30], [2, 40], [3, 40], [4, 60], [5, 70], [6, 70], [7, 80], [8, 90]]
    passage: |-
      Official warnings are just one influence on whether people leave home ahead of a hurricane. In an experiment, nine groups of volunteers watched an animated scene of a street as a storm approached. Every group heard the same warning, but the groups saw different numbers of neighbors packing up and driving away. Each volunteer then chose whether to evacuate. The warning by itself persuaded relatively few people: in the group that saw no neighbors leave, ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the statement?
    choices:
      - text: '20% of the volunteers chose to evacuate.'
        correct: true
      - text: '30% of the volunteers chose to evacuate.'
        mistake: |-
          This is the first point to the right of the vertical axis, but that group saw one neighbor leave. The point for no neighbors sits on the axis itself.
      - text: '40% of the volunteers chose to evacuate.'
        mistake: |-
          Two points sit at 40%, but they belong to the groups that saw two and three neighbors leave. Those volunteers had more than the warning to go on.
      - text: '80% of the volunteers chose to evacuate.'
        mistake: |-
          In the group that saw nobody leave, 80% is the share who chose to stay. The graph and the sentence both concern those who chose to go.
    rationale: |-
      “No neighbors” means 0 on the horizontal axis. The point directly above 0 is at 20%, so only one volunteer in five chose to evacuate on the strength of the warning alone.
      Turn the sentence’s words into a number on one axis, then read the other. A point that sits right on an axis is easy to overlook, but it counts like any other.

  - id: ceq-039
    difficulty: hard
    topic: stadium subsidies
    figure:
      kind: bar
      title: Annual Leisure Spending in a Metropolitan Region
      xLabel: Part of region
      y: {label: Spending (millions of dollars), min: 0, max: 130, step: 10}
      categories: [Stadium area, Rest of city, Suburbs]
      series:
        - {name: Before stadium, values: [20, 120, 110]}
        - {name: After stadium, values: [70, 100, 80]}
    passage: |-
      Critics of stadium subsidies hold that households’ leisure budgets are essentially fixed, so that a new venue relocates spending without enlarging it. Economist Kwame Darko examined a region consisting of one city and its separately governed suburbs, before and after the city helped finance a downtown stadium. Darko maintains that the critics’ view, though borne out for the region as a whole, doesn’t entail that the subsidy brought the city’s government nothing, since that government taxes only those purchases made within its own limits.
    stem: |-
      Which choice best describes data from the graph that support Darko’s position?
    choices:
      - text: 'The increase in the stadium area equaled the combined decreases elsewhere, and more than half of that total decrease occurred in the suburbs.'
        correct: true
      - text: 'The increase in the stadium area was greater than the decrease in the rest of the city, and it was greater than the decrease in the suburbs as well.'
        mistake: |-
          This shows a net gain for the city, but taking the decreases one at a time leaves open that regional spending grew. Darko also says that the region gained nothing.
      - text: 'Total spending in the region was $250 million in both periods, and spending in the stadium area remained lower than spending in the suburbs.'
        mistake: |-
          The unchanged total supports the critics, but ranking the stadium area below the suburbs doesn’t show whether money crossed into the city or merely moved within it.
      - text: 'Spending in the stadium area more than tripled, and spending in the rest of the city exceeded spending in the suburbs in both periods.'
        mistake: |-
          These facts sound good for the city, yet they don’t establish that the region’s total held steady or that the stadium area’s gain outweighed the city’s other losses.
    rationale: |-
      Darko needs two things: no growth for the region, but growth inside the city. The stadium area gained $50 million, exactly what the other areas lost, so the region stood still. Because $30 million of that loss fell on the suburbs, the city came out $30 million ahead.
      When a position grants one point and adds another, the evidence has to cover the granted point too.

  - id: ceq-040
    difficulty: easy
    topic: narwhal tusks
    figure:
      kind: table
      title: Measurements of Four Male Narwhals
      columns: [Narwhal, Body length (cm), Tusk length (cm)]
      rows:
        - [1, 390, 140]
        - [2, 440, 165]
        - [3, 440, 245]
        - [4, 465, 210]
    passage: |-
      A narwhal’s spiral tusk is actually a tooth, one that grows out through the upper lip and continues to lengthen for many years. Using photographs taken from a drone, a biology student estimated the body length and tusk length of four male narwhals. The student observed that males of the same body length can have tusks of very different lengths, as can be seen by comparing ______
    stem: |-
      Which choice most effectively uses data from the table to complete the statement?
    choices:
      - text: 'narwhal 1 with narwhal 2.'
        mistake: |-
          These two differ in body length by 50 centimeters, and their tusks are the closest pair in the table. The student describes the opposite situation.
      - text: 'narwhal 1 with narwhal 3.'
        mistake: |-
          This pair has the biggest difference in tusk length, but their bodies measure 390 and 440 centimeters. The observation requires bodies of equal length.
      - text: 'narwhal 2 with narwhal 3.'
        correct: true
      - text: 'narwhal 3 with narwhal 4.'
        mistake: |-
          It’s interesting that the shorter of these animals has the longer tusk, but their body lengths, 440 and 465 centimeters, aren’t the same.
    rationale: |-
      Start with the words “same body length.” Only narwhals 2 and 3 match in that column, at 440 centimeters each. Their tusks measure 165 and 245 centimeters, a difference of 80, which is just what the student observed.
      For a claim that one thing stays the same while another varies, find the matching values first.

  - id: ceq-041
    difficulty: medium
    topic: heliopause crossing
    figure:
      kind: table
      title: Simulated Probe Readings (Relative Units)
      columns: [Day, Solar particles, Cosmic rays, Plasma density]
      rows:
        - [10, 100, 100, 1]
        - [20, 30, 125, 1]
        - [30, 90, 105, 1]
        - [40, 5, 135, 30]
    passage: |-
      At the heliopause, the Sun’s outflowing plasma gives way to the much denser plasma of interstellar space. A probe crossing this boundary should detect fewer solar particles and more cosmic rays. Both kinds of particles can leak across the boundary, however, whereas the two plasmas remain largely separate. Reviewing a simulated mission, an astronomer warned that particle counts alone can suggest that a probe has crossed the heliopause when it actually hasn’t.
    stem: |-
      Which choice best describes data from the table that support the astronomer’s warning?
    choices:
      - text: 'From day 10 to day 20, solar particles fell and cosmic rays rose, while plasma density was unchanged.'
        correct: true
      - text: 'From day 20 to day 40, solar particles fell and cosmic rays rose, while plasma density grew thirtyfold.'
        mistake: |-
          Day 20 is the suspicious reading, but this describes what happened afterward. The jump in density shows that these later changes in particle counts signaled a genuine crossing.
      - text: 'From day 30 to day 40, solar particles fell and cosmic rays rose, while plasma density increased sharply.'
        mistake: |-
          All three measures agree over this interval, which is how a real crossing would look. The warning is about particle counts that mislead.
      - text: 'From day 10 to day 30, both particle counts showed little net change, while plasma density was unchanged.'
        mistake: |-
          The steady density does show that no crossing occurred. But nearly level particle counts wouldn’t suggest one, and this comparison skips the misleading reading on day 20.
    rationale: |-
      Because particles leak across the boundary and plasma mostly doesn’t, density is the trustworthy sign. A false alarm would be fewer solar particles and more cosmic rays with no rise in density. That happens on day 20: the counts move to 30 and 125 while density stays at 1.
      Describe the pattern you need in your own words, then hunt for it in the rows.

  - id: ceq-042
    difficulty: hard
    topic: cable cars as transit
    figure:
      kind: line
      title: Daily Boardings on Three Cable Car Lines
      xLabel: Month
      y: {label: Boardings (thousands), min: 0, max: 32, step: 2}
      categories: [Jan., Feb., Mar., Apr., May]
      series:
        - {name: Ridge, values: [22, 20, 22, 22, 30]}
        - {name: Canal, values: [10, 12, 26, 26, 18]}
        - {name: Lake, values: [8, 8, 12, 12, 12]}
    passage: |-
      A mountainous city operates three aerial cable car lines as public transit. The Ridge and Canal lines both have stations near the subway; the Lake line is remote from it, and its ridership reflects only seasonal shifts in demand, which affect all three lines in equal proportion. The subway was closed for repairs throughout March and April. After reviewing boardings, planner Anita Hegde concluded that the Ridge line functions chiefly as a means of reaching the subway, whereas the Canal line functions chiefly as an alternative to it.
    stem: |-
      Which choice best describes data from the graph that support Hegde’s conclusion?
    choices:
      - text: 'From January to February, boardings fell on the Ridge line and rose on the Canal line, while they held steady on the Lake line.'
        mistake: |-
          This is the very pattern you might expect from a subway closure, but the subway was running in both months. The shift reveals nothing about either line’s relation to it.
      - text: 'From February to March, boardings rose by a tenth on the Ridge line and by half on the Lake line, while they more than doubled on the Canal line.'
        correct: true
      - text: 'From February to April, boardings rose on both the Ridge line and the Canal line, while they remained lower on the Lake line than on either of those.'
        mistake: |-
          The months are relevant, but this treats the Ridge and Canal lines as alike. The Lake line is useful for its rate of growth, not for its smaller size.
      - text: 'From March to April, boardings held steady on all three lines, while the Canal line carried more riders than either the Ridge line or the Lake line.'
        mistake: |-
          The subway was closed in both months, so nothing here shows a response to losing it. The Canal line’s lead could, on this evidence, have existed all along.
    rationale: |-
      Closing the subway should hurt a line that feeds it and help one that replaces it. But March also brought a seasonal rise of 50%, as the Lake line shows. Against that baseline, the Ridge line’s 10% gain is really a shortfall, and the Canal line’s doubling is a true surge.
      A number can rise and still be evidence of harm if it rises less than it otherwise would have.

  - id: ceq-043
    difficulty: easy
    topic: speech recognition accents
    figure:
      kind: bar
      title: Errors Made by a Speech Recognition Program
      xLabel: Speaker’s accent
      y: {label: Errors per 100 words, min: 0, max: 22, step: 2}
      categories: [Canadian, Irish, Kenyan, Scottish]
      series:
        - {name: Before retraining, values: [6, 14, 16, 20]}
        - {name: After retraining, values: [4, 8, 6, 10]}
    passage: |-
      Programs that turn speech into text tend to work best on the accents they encountered most often during training. Computer science student Tunde Afolabi built such a program and tested it on English speakers with four different accents. He then retrained it with a more varied set of recordings and repeated the test. Afolabi reports that retraining made the program more accurate for every group of speakers he tested.
    stem: |-
      Which choice best describes data from the graph that support Afolabi’s report?
    choices:
      - text: 'For all four accents, there were fewer errors after retraining than before.'
        correct: true
      - text: 'For all four accents, there were more errors after retraining than before.'
        mistake: |-
          This mixes up the two sets of bars. More errors would mean lower accuracy, and the graph shows that the taller bar in each pair came before retraining.
      - text: 'Both before and after retraining, the Scottish accent led to the most errors.'
        mistake: |-
          The graph does show this, but knowing which accent was hardest for the program doesn’t tell you whether the program improved for each group.
      - text: 'After retraining, the Kenyan accent led to fewer errors than the Irish accent did.'
        mistake: |-
          This compares two accents at a single time. To show improvement, you have to compare each accent’s result with its own earlier result.
    rationale: |-
      A more accurate program makes fewer errors, and Afolabi says this happened for every group. In each pair of bars, the one for after retraining is shorter: errors fell from 6 to 4, 14 to 8, 16 to 6, and 20 to 10.
      Notice what the vertical axis counts. When it counts errors, lower is better.

  - id: ceq-044
    difficulty: hard
    topic: free shipping thresholds
    figure:
      kind: scatter
      title: Shoppers Who Added Items to Qualify for Free Shipping
      x: {label: Original order (dollars), min: 20, max: 60, step: 5}
      y: {label: Shoppers adding items (%), min: 0, max: 100, step: 10}
      points: [[25, 10], [30, 10], [35, 30], [40, 60], [45, 70], [50, 90], [55, 90]]
    passage: |-
      An experimental online store charged $12 for shipping but waived the charge on orders of $60 or more. At checkout, shoppers with smaller orders could make up the exact difference by adding nonreturnable items that they had earlier rated as worthless to them. Shoppers concerned solely with their total outlay would accept such an offer in some circumstances, so acceptance is not in itself revealing. Behavioral economist Wen Luo nevertheless argues that, for most shoppers, a dollar spent on shipping is more objectionable than a dollar otherwise wasted.
    stem: |-
      Which choice best describes data from the graph that support Luo’s argument?
    choices:
      - text: 'Among shoppers with original orders of $50 or $55, nine in ten chose to add the items.'
        mistake: |-
          The majority is huge, but these shoppers spent $10 or $5 to avoid a $12 charge. They saved money, so no special dislike of shipping is needed to explain them.
      - text: 'Shoppers with original orders of $50 were more likely to add the items than those with orders of $45.'
        mistake: |-
          Between these amounts, adding items switches from losing money to saving it. A higher rate at $50 shows sensitivity to total cost, which is not Luo’s point.
      - text: 'Among shoppers with original orders of $40 or $45, more than half chose to add the items.'
        correct: true
      - text: 'Shoppers with original orders of $25 were just as likely to add the items as those with orders of $30.'
        mistake: |-
          Adding items does lose money at these amounts, but just 10% of either group did it. Equal rates that low can’t support a claim about most shoppers.
    rationale: |-
      Adding worthless items saves money only when they cost less than the $12 charge, which means on orders above $48. At $40 or $45, shoppers had to waste $20 or $15 to avoid paying $12, and most of them did so. They must have minded the shipping dollars more.
      The strongest evidence isn’t always the largest number; it’s the result that the ordinary explanation can’t cover.

  - id: ceq-045
    difficulty: medium
    topic: baobab water storage
    figure:
      kind: bar
      title: Stem Water Used by Unwatered Baobab Saplings
      xLabel: Stage of leaves
      y: {label: Stored water used (%), min: 0, max: 14, step: 1}
      categories: [Absent, Forming, Mature, Falling]
      series:
        - {name: Stored water used, values: [1, 12, 4, 2]}
    passage: |-
      Baobab trees hold large amounts of water in their swollen trunks and stand leafless for much of the year. It might seem that the stored water serves mainly to keep a full crown of leaves supplied during dry spells. A botanist withheld water from potted baobab saplings for three weeks at each of four stages in their annual cycle and measured how much of their stored water they used. She concluded that the reserve is more important for producing leaves than for maintaining them.
    stem: |-
      Which choice best describes data from the graph that support the botanist’s conclusion?
    choices:
      - text: 'Saplings used four times as much of their stored water when leaves were mature as when leaves were absent.'
        mistake: |-
          This shows that maintaining leaves takes some stored water, which fits the idea that the botanist questions. It leaves out the stage when leaves are produced.
      - text: 'Saplings used far more of their stored water when leaves were forming than when leaves were absent.'
        mistake: |-
          This is the widest gap in the graph, but a leafless sapling has nothing to maintain. The conclusion weighs producing leaves against keeping them supplied.
      - text: 'Saplings used half as much of their stored water when leaves were falling as when leaves were mature.'
        mistake: |-
          The values, 2% and 4%, are read correctly, but no new leaves are being made in either stage, so they say nothing about producing leaves.
      - text: 'Saplings used only one-third as much of their stored water when leaves were mature as when leaves were forming.'
        correct: true
    rationale: |-
      Match the conclusion’s terms to the graph’s labels. “Producing” leaves is the forming stage, and “maintaining” them is the mature stage. The saplings used 12% of their reserve while forming leaves but only 4% once the leaves were mature.
      A claim that one use matters more than another needs data on exactly those two uses, whichever order the choice puts them in.

  - id: ceq-046
    difficulty: hard
    topic: local currencies
    figure:
      kind: table
      title: Local Currencies in Four Similar Towns over One Year
      columns: [Town, Exit fee, Amount issued, Total spending]
      rows:
        - [Alder, 0%, '$200,000', '$400,000']
        - [Brook, 2%, '$150,000', '$450,000']
        - [Cray, 5%, '$80,000', '$400,000']
        - [Dale, 8%, '$40,000', '$280,000']
    passage: |-
      Some towns issue a currency that residents can buy with national money and spend only at local businesses, which may spend it in turn or convert it back. To discourage conversion, organizers sometimes impose an exit fee. Economist Paola Bellini contends that such a fee can succeed in its immediate aim while defeating its ultimate one: each unit issued changes hands more often, yet residents become so wary of acquiring the currency that it ends up supporting less commerce than it would have with no fee at all.
    stem: |-
      Which choice best describes data from the table that support Bellini’s contention?
    choices:
      - text: 'Brook issued three-fourths as much currency as Alder did, yet its total spending was greater than Alder’s.'
        mistake: |-
          Brook’s currency did change hands more often, but it also supported more commerce than the currency with no fee. Here the fee achieved its ultimate aim.
      - text: 'Cray issued less than half as much currency as Alder did, yet its total spending was equal to Alder’s.'
        mistake: |-
          This shows less currency circulating faster, but the two effects cancel exactly. Bellini says that a fee can leave total commerce lower, not merely unchanged.
      - text: 'Dale issued one-fifth as much currency as Alder did, yet its total spending was seven-tenths of Alder’s.'
        correct: true
      - text: 'Dale issued half as much currency as Cray did, yet its total spending was more than two-thirds of Cray’s.'
        mistake: |-
          The pattern is right, but both towns charge a fee. Bellini’s contention is about doing worse than with no fee at all, so the comparison must involve Alder.
    rationale: |-
      Compared with Alder, which has no fee, you need a town with less currency, more use per unit, and lower total spending. Dale issued only 20% as much yet reached 70% of Alder’s spending. Each of its dollars was spent seven times, against two in Alder, but its total was still smaller.
      A table can imply a rate that it doesn’t list; divide one column by another to find it.

  - id: ceq-047
    difficulty: easy
    topic: thorny devil water channels
    figure:
      kind: line
      title: Spread of Water along Two Plastic Strips
      xLabel: Time (seconds)
      y: {label: Distance traveled (mm), min: 0, max: 45, step: 5}
      categories: ['2', '4', '6', '8', '10']
      series:
        - {name: Grooved strip, values: [15, 25, 30, 35, 40]}
        - {name: Smooth strip, values: [5, 5, 10, 10, 10]}
    passage: |-
      The thorny devil, an Australian desert lizard, has tiny channels between its scales that draw water across its skin toward its mouth. Hoping to imitate this ability, an engineer cut similar channels into a plastic strip and left a second strip smooth. She placed a drop of water at the end of each and tracked how far it spread. The channels greatly improved the movement of water: after ten seconds, the water had traveled ______
    stem: |-
      Which choice most effectively uses data from the graph to complete the statement?
    choices:
      - text: '15 millimeters on the grooved strip and 5 millimeters on the smooth strip.'
        mistake: |-
          These are the first points on the two lines, recorded after two seconds. The sentence asks for the distances after ten seconds.
      - text: '10 millimeters on the grooved strip and 40 millimeters on the smooth strip.'
        mistake: |-
          The numbers are right, but the strips are swapped. If this were true, the channels would have slowed the water instead of helping it.
      - text: '30 millimeters on the grooved strip and 10 millimeters on the smooth strip.'
        mistake: |-
          This pair of distances was measured at six seconds. Water on the smooth strip went no farther, but on the grooved strip it kept moving.
      - text: '40 millimeters on the grooved strip and 10 millimeters on the smooth strip.'
        correct: true
    rationale: |-
      Find ten seconds on the horizontal axis and read up to each line. The grooved strip is at 40 millimeters and the smooth strip is at 10, so water went four times as far with the channels.
      With two lines on one graph, check the legend so that you attach each value to the right one.

  - id: ceq-048
    difficulty: medium
    topic: cashless payment spending
    figure:
      kind: bar
      title: Spending at an Experimental Snack Shop
      xLabel: Payment method
      y: {label: Average spent (dollars), min: 0, max: 16, step: 2}
      categories: [Cash, Card, Card and keypad, Phone]
      series:
        - {name: Average spent, values: [8, 12, 8, 14]}
    passage: |-
      Why do people often spend more when they don’t use cash? One explanation is that surrendering physical money feels like a loss. Another is that counting out cash forces buyers to notice the total. Psychologist Omar Rahman assigned shoppers to pay with cash, by tapping a card, by tapping a phone, or by tapping a card after typing their total on a keypad. He concluded that attention to the total, rather than the handing over of money, is what restrains spending.
    stem: |-
      Which choice best describes data from the graph that support Rahman’s conclusion?
    choices:
      - text: 'Shoppers who used a card and keypad spent as little as those who used cash and less than those who used a card alone.'
        correct: true
      - text: 'Shoppers who used cash spent less than those who used a card alone and less than those who used a phone.'
        mistake: |-
          This is the pattern that both explanations set out to explain. Cash users both hand over money and count it, so their restraint could come from either.
      - text: 'Shoppers who used a phone spent more than those who used a card alone and more than those in either of the other groups.'
        mistake: |-
          Phone users did spend the most, but they neither handed over money nor entered a total. Their first-place ranking doesn’t reveal which of those two things matters.
      - text: 'Shoppers who used a card alone spent an amount closer to that of phone users than to that of cash users.'
        mistake: |-
          Two tap-to-pay methods would be expected to resemble each other under either explanation. This omits the keypad group, the only one that separates attention from physical money.
    rationale: |-
      The keypad group had to notice the total but handed over no money, which makes it the test case. These shoppers spent $8, the same as cash users and $4 less than ordinary card users. Attention alone was enough to produce the full restraint.
      When two explanations compete, look for the group that has one proposed cause without the other.

  - id: ceq-049
    difficulty: hard
    topic: Mercury polar ice
    figure:
      kind: scatter
      title: Ice in Ten Hypothetical Polar Craters
      x: {label: Peak floor temperature (K), min: 50, max: 170, step: 10}
      y: {label: Floor covered by ice (%), min: 0, max: 100, step: 10}
      points: [[60, 20], [70, 70], [80, 90], [90, 10], [90, 60], [100, 70], [120, 0], [130, 0], [150, 0], [160, 0]]
    passage: |-
      Despite Mercury’s nearness to the Sun, ice persists in permanently shadowed polar craters; exposed ice is stable over geologic time wherever temperatures never exceed about 110 kelvins (K). If water is delivered continually and abundantly, every crater able to preserve ice should by now be similarly well stocked. If instead it arrived in a few scattered episodes, a crater’s capacity to preserve ice would be no guarantee of its having much. Given hypothetical measurements of ten craters of similar age, an astronomy student judged that they favored the second scenario.
    stem: |-
      Which choice best describes data from the graph that support the student’s judgment?
    choices:
      - text: 'The crater peaking at 100 K had 70% ice cover, whereas the somewhat warmer crater peaking at 120 K had none.'
        mistake: |-
          The contrast looks like uneven delivery, but these craters lie on opposite sides of 110 K. The warmer one couldn’t keep ice under either scenario.
      - text: 'The crater peaking at 120 K had no ice cover, and neither did the considerably warmer crater peaking at 160 K.'
        mistake: |-
          Empty craters might seem to have been missed by scattered deliveries, but both are too warm to preserve ice. They would be bare however the water arrived.
      - text: 'The crater peaking at 70 K had 70% ice cover, and so did the considerably warmer crater peaking at 100 K.'
        mistake: |-
          This may suggest that temperature doesn’t settle the matter, but both craters are cold enough, and being similarly well stocked is what continual delivery predicts.
      - text: 'The crater peaking at 60 K had 20% ice cover, whereas the somewhat warmer crater peaking at 80 K had 90%.'
        correct: true
    rationale: |-
      The scenarios disagree only about craters colder than 110 K. Continual delivery would stock them all about equally; scattered delivery could leave some nearly empty. The craters at 60 K and 80 K can both preserve ice, yet one has 20% cover and the other 90%.
      Before comparing points, use any threshold in the text to rule out the part of the graph where both hypotheses agree.

  - id: ceq-050
    difficulty: medium
    topic: online review inflation
    figure:
      kind: bar
      title: Top Ratings Given on a Home Repair Website
      xLabel: Year of operation
      y: {label: Five-star ratings (%), min: 0, max: 100, step: 10}
      categories: ['1', '3', '5', '7']
      series:
        - {name: Public ratings, values: [60, 70, 80, 90]}
        - {name: Private ratings, values: [50, 50, 40, 50]}
    passage: |-
      Customers of a home repair website rate every job twice: once publicly, on the worker’s profile, and once in a private survey that workers never see and that customers therefore have no reason to soften. The site’s managers take the trend in public ratings as proof that service has been getting better. Analyst Grace Winslow disagrees, arguing that what has grown over the years is not customers’ satisfaction but their reluctance to criticize workers openly.
    stem: |-
      Which choice best describes data from the graph that support Winslow’s argument?
    choices:
      - text: 'In each of the four years shown, five-star ratings were more common in public than they were in private.'
        mistake: |-
          This suggests that customers have always been kinder in public. Winslow claims that their reluctance has grown, which requires a gap that widens over time.
      - text: 'From year 1 to year 7, five-star ratings rose steadily in public, eventually making up 90% of all public ratings.'
        mistake: |-
          This is the trend that the managers cite. Without the private ratings, you can’t tell whether it reflects better service or gentler reviewing.
      - text: 'From year 5 to year 7, five-star ratings rose by 10 percentage points in public and by the same amount in private.'
        mistake: |-
          Over this stretch, the candid private ratings improved as much as the public ones did. If anything, that favors the managers’ belief in better service.
      - text: 'From year 1 to year 7, five-star ratings rose by 30 percentage points in public but showed no overall increase in private.'
        correct: true
    rationale: |-
      Private ratings show what customers really think. If service had improved, they would have risen along with the public ones. Instead, private five-star ratings were 50% in both year 1 and year 7, while public ones climbed from 60% to 90%. Only what customers said openly had changed.
      A claim that something has grown needs evidence of change, not just of a difference.
