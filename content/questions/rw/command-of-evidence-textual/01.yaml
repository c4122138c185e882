subskill: 'Command of Evidence: Textual'
questions:
  - id: cet-001
    difficulty: easy
    topic: pocket park use
    passage: |-
      Pocket parks are tiny public spaces, often no larger than a single building lot. After observing twelve such parks in one city, urban planner Mirlande Toussaint noticed that some visitors left within minutes while others lingered for an hour, even though the parks were similar in size and were located in similar neighborhoods. Toussaint hypothesizes that people stay longer in a pocket park when they are able to move the seating and arrange it as they like.
    stem: |-
      Which finding, if true, would most directly support Toussaint’s hypothesis?
    choices:
      - text: 'Visits to one park doubled in length after its bolted-down chairs were replaced with portable ones.'
        correct: true
      - text: 'The number of visitors to one park rose sharply after a second entrance was opened on a busy street.'
        mistake: |-
          More visitors sounds like success, but this counts arrivals. The hypothesis concerns how long people stay, and an entrance has nothing to do with seating.
      - text: 'Visitors to one park stayed longer on benches that were in the shade than on benches that were in direct sunlight.'
        mistake: |-
          This does involve seats and longer stays, but the cause it points to is shade. Nobody here is moving or arranging anything.
      - text: 'Visitors spent about as much time in parks with portable chairs as they did in parks with fixed benches.'
        mistake: |-
          The comparison is the right one, but the result goes against Toussaint. Equal visiting times suggest that movable seating makes no difference.
    rationale: |-
      Toussaint links a cause, seating that people can move, to an effect, longer visits. Good support has to include both.
      When one park swaps fixed chairs for portable ones and visits double in length, the cause appears and the effect follows. Before reading the choices, name the hypothesis’s cause and effect in your own words.

  - id: cet-002
    difficulty: medium
    topic: 'poem: weeds in a railyard'
    passage: |-
      In a poem set in an abandoned railyard, the speaker walks among the weeds that have spread over the tracks. Rather than treating the plants as signs of neglect, the speaker imagines them as carrying on the work that was once done in the yard: ______
    stem: |-
      Which quotation from the poem most effectively illustrates the claim?
    choices:
      - text: '“Here men once swung their lamps and called the trains, / and coal smoke hung till noon above the grass.”'
        mistake: |-
          These lines recall the yard’s old work, but people are the ones doing it. The grass is only scenery and takes over nothing.
      - text: '“The thistle loads its freight of down by dawn / and sends it east, on schedule, with the wind.”'
        correct: true
      - text: '“The bindweed labors up the signal post / to pull it down and leave no trace of trains.”'
        mistake: |-
          The word “labors” makes the weed a worker, but its job is to erase the railroad. That is the opposite of continuing the railroad’s business.
      - text: '“No gardener would have dared so deep a blue / as chicory has spilled between the rails.”'
        mistake: |-
          The speaker admires the chicory instead of seeing neglect, which fits half of the claim. Being beautiful, though, isn’t doing a railyard’s work.
    rationale: |-
      Ask what work a railyard does: it loads cargo and sends it off on a timetable. The right lines must show a plant doing something like that.
      The thistle “loads its freight” of seeds and ships it “on schedule,” so it has taken over the yard’s job. In poetry questions, look for the claim’s idea inside a metaphor, since its exact words rarely appear.

  - id: cet-003
    difficulty: hard
    topic: Kano dye pits
    passage: |-
      In the nineteenth century, indigo cloth from Kano, in present-day Nigeria, was traded across much of West Africa and the Sahara, often to places with dyers of their own. One historian attributes this reach to Kano’s capacious dye pits, which required less labor per length of cloth than the clay pots used elsewhere: the savings, she argues, let Kano’s merchants win distant customers by underselling local producers. On her account, the cloth’s celebrated prestige was a consequence of its ubiquity in those markets and played no part in opening them.
    stem: |-
      Which finding, if true, would most directly weaken the historian’s argument?
    choices:
      - text: 'Digging and lining a pit cost so much more than acquiring clay pots that few of Kano’s dyers could do so without a merchant’s backing.'
        mistake: |-
          High building costs seem to cut against savings, but her claim concerns labor per length of cloth. A costly pit can still turn out cheap cloth over years of use.
      - text: 'In markets where Kano cloth had been common for decades, buyers were often willing to pay more for it than for similar local cloth.'
        mistake: |-
          Paying extra does show prestige, but only after decades of familiarity. The historian herself expects prestige to develop once the cloth is everywhere.
      - text: 'Several towns that adopted large pits later in the century began to draw distant customers away from Kano despite having little reputation for dyeing.'
        mistake: |-
          Kano’s losses may look like bad news for her, yet towns winning customers with pits and no reputation is just what her explanation predicts.
      - text: 'Caravan charges and tolls on Kano cloth newly introduced to distant markets typically exceeded the amount by which it was cheaper to produce than local cloth.'
        correct: true
    rationale: |-
      Her argument is a chain: big pits cut costs, lower costs meant lower prices far away, and lower prices won new customers.
      If transport cost more than the pits saved, the cloth reached new markets with no cost advantage left, so the savings couldn’t have let merchants undersell anyone. You can weaken a chain of causes by breaking a middle link, even while granting the first.

  - id: cet-004
    difficulty: easy
    topic: Tongan barkcloth
    passage: |-
      Ngatu is a Tongan cloth made by beating the inner bark of the paper mulberry tree into sheets, which are then joined and decorated. Large pieces, which groups of women may spend weeks producing, are presented at important events such as weddings and funerals. While cataloging a museum’s collection, a student noticed that several ngatu share a pattern of birds and stars. The student claims that this pattern was reserved for cloths given at weddings.
    stem: |-
      Which finding, if true, would most directly weaken the student’s claim?
    choices:
      - text: 'Family photographs show cloths with the pattern being presented at several weddings.'
        mistake: |-
          Seeing the pattern at weddings is what the student would expect. To challenge the claim, you need to find the pattern at some other occasion.
      - text: 'Museum records show that many cloths with the pattern were made to be presented at funerals.'
        correct: true
      - text: 'Collectors’ notes show that cloths with the pattern were given at both large and small weddings.'
        mistake: |-
          A range of events may sound like a problem, but large or small, they are all weddings. The student’s claim covers every one of them.
      - text: 'Letters from donors show that cloths with the pattern came from several different villages.'
        mistake: |-
          This tells you where the cloths came from. People in many villages could all have kept the same pattern for weddings alone.
    rationale: |-
      The student says that the pattern was “reserved for” weddings, meaning that it was used for no other occasion.
      Cloths with that pattern made for funerals show that it had another use, so the claim fails. When someone says that a thing happens in just one situation, look for a case of it happening in a different one.

  - id: cet-005
    difficulty: hard
    topic: sea otter tool use
    passage: |-
      Sea otters sometimes crack prey against stones, a technique useful for thick-shelled snails but seldom needed for softer animals. In one population, ecologist Kavya Rao observed that the adult offspring of frequent stone users tended to be frequent stone users themselves. The resemblance might suggest that pups acquire the habit by copying their mothers’ technique. But pups also tend to adopt their mothers’ preferences in prey, and Rao contends that these preferences are all that is passed on: any otter, she maintains, will take up stones to the extent that its diet demands.
    stem: |-
      Which finding, if true, would most directly support Rao’s contention?
    choices:
      - text: 'Among otters eating similar proportions of snails, those whose mothers rarely used stones used them about as often as those whose mothers frequently did.'
        correct: true
      - text: 'Otters whose mothers ate many snails and frequently used stones tended both to eat more snails and to use stones more often than other otters did.'
        mistake: |-
          Rao would expect this, but so would someone who thinks pups copy technique. Because diet and stone use vary together here, the finding can’t separate the explanations.
      - text: 'Orphaned otters reared by unrelated females came to resemble those females more closely than their biological mothers in how often they used stones.'
        mistake: |-
          This counts against genes, which neither explanation relies on. The orphans could have picked up either their foster mothers’ technique or their taste in prey.
      - text: 'Among otters whose mothers ate similar proportions of snails, those that had more chances to watch stones being used went on to use stones more often themselves.'
        mistake: |-
          Holding the mothers’ diet steady is a useful test, but the result favors the rival view: watching the technique seems to matter on its own.
    rationale: |-
      Both explanations predict that offspring will resemble their mothers. They disagree about otters that eat alike but had different models: copying predicts a gap in stone use, while Rao predicts none.
      Finding no gap among otters with similar diets therefore favors Rao. When two causes usually travel together, the best evidence holds one steady and lets the other vary.

  - id: cet-006
    difficulty: medium
    topic: Silbo Gomero whistling
    passage: |-
      Silbo Gomero, a whistled form of Spanish used on La Gomera in the Canary Islands, reduces the spoken language’s vowels and consonants to a small set of whistled sounds. As a result, many different words sound alike when whistled. A linguistics student proposes that experienced whistlers nevertheless understand one another because their messages are predictable: listeners, the student claims, can follow a whistled sentence only when it is one of a limited number of stock phrases they have memorized.
    stem: |-
      Which finding, if true, would most directly weaken the student’s claim?
    choices:
      - text: 'Experienced whistlers often confused similar words when those words were whistled one at a time.'
        mistake: |-
          Errors might seem damaging, but the student already says that many words sound alike. Struggling outside a familiar phrase is what the claim predicts.
      - text: 'Experienced whistlers accurately paraphrased newly composed sentences that dealt with unusual subjects.'
        correct: true
      - text: 'Experienced whistlers recognized common greetings even when wind drowned out parts of the whistled message.'
        mistake: |-
          The feat is impressive, but common greetings are stock phrases. Filling in their missing parts is just what memorization would make possible.
      - text: 'Spanish speakers with no training in whistling were rarely able to identify even the most common whistled phrases.'
        mistake: |-
          The claim is about experienced whistlers. Untrained listeners haven’t memorized the whistled phrases, so their failure causes the student no trouble.
    rationale: |-
      The student thinks that whistlers can follow only phrases they have memorized. If so, a sentence they have never heard should defeat them.
      Newly composed sentences on unusual subjects can’t be stock phrases, yet the whistlers understood them. To weaken a claim, work out what it says should be impossible, then find that very thing happening.

  - id: cet-007
    difficulty: hard
    topic: neutrino oscillation
    passage: |-
      Suppose that a distant detector registers fewer muon neutrinos than an accelerator sent toward it. The missing particles might have decayed, or they might have oscillated, changing into another type of neutrino that the detector overlooks. Under either explanation, the fraction missing depends on the ratio of the distance traveled to the particles’ energy. But decay is irreversible, so losses would only mount as that ratio increases, whereas oscillation is cyclical: neutrinos that have changed type can change back. A team operating such an experiment concludes that its shortfall results from oscillation rather than decay.
    stem: |-
      Which finding, if true, would most directly support the team’s conclusion?
    choices:
      - text: 'At a fixed distance, a smaller fraction of muon neutrinos was missing at high energies than at intermediate energies.'
        mistake: |-
          A shrinking loss can look like a recovery, but higher energy means a lower ratio. Fewer losses at a lower ratio is what decay predicts too.
      - text: 'At a fixed distance, a smaller fraction of muon neutrinos was missing at low energies than at intermediate energies.'
        correct: true
      - text: 'At a fixed energy, a larger fraction of muon neutrinos was missing at long distances than at intermediate distances.'
        mistake: |-
          A longer trip raises the ratio, and here the losses rise with it. Decay would produce that pattern, so it can’t single out oscillation.
      - text: 'When both distance and energy were doubled, the fraction of muon neutrinos that was missing stayed about the same.'
        mistake: |-
          Doubling both quantities leaves their ratio unchanged. This confirms that the ratio matters, a point on which the two explanations already agree.
    rationale: |-
      Only oscillation lets losses shrink as the ratio of distance to energy grows, because only oscillation brings neutrinos back. So look for a higher ratio paired with a smaller loss.
      At a fixed distance, lowering the energy raises the ratio. A smaller loss at low energies is therefore something decay can’t explain. Translate each choice into the quantity that the passage says matters before judging it.

  - id: cet-008
    difficulty: easy
    topic: 'fiction: mayor rehearses an apology'
    passage: |-
      In a short story, Mayor Pritchard practices the apology that he must deliver after a costly mistake in the town’s budget. The narrator suggests that the mayor cares more about appearing sorry than about the harm he has caused: ______
    stem: |-
      Which quotation from the story most effectively illustrates the claim?
    choices:
      - text: '“He thought of the library, dark now three days a week because of him, and for a while he could not go on reading.”'
        mistake: |-
          Here the mayor is so troubled by the damage that he has to stop. That is real remorse, the reverse of what the claim describes.
      - text: '“The meeting would begin at seven, and already he could hear the custodian unfolding chairs in the hall below.”'
        mistake: |-
          This sets the scene for the apology, but it reveals nothing about whether the mayor cares about his image or about the town.
      - text: '“He could not recall which programs had been cut, but he had tried four sad faces in the mirror and liked the third.”'
        correct: true
      - text: '“He had never been comfortable making speeches, and the pages shook a little as he lifted them from the corner of his desk.”'
        mistake: |-
          Shaking pages show that he is nervous about speaking. A nervous person can be entirely sincere, so this doesn’t suggest a performance.
    rationale: |-
      The claim compares two concerns: looking sorry matters a lot to the mayor, and the harm matters little.
      One quotation shows both. He can’t remember what his mistake cost the town, yet he has carefully chosen a sad expression in the mirror. When a claim says “more about this than that,” check the quotation for each side.

  - id: cet-009
    difficulty: medium
    topic: Italian neorealist casting
    passage: |-
      Italian neorealist filmmakers of the 1940s often gave leading roles to people who had never acted. Because the country’s film industry was short of money after the Second World War, the practice is sometimes explained as a way of avoiding stars’ salaries. Film scholar Eleni Nikolaidis, who has been studying the production files of several little-known films of the period, argues that their directors chose nonprofessionals out of artistic preference, not financial necessity.
    stem: |-
      Which finding from the production files, if true, would most directly support Nikolaidis’s argument?
    choices:
      - text: 'The directors saved clippings of reviews in which critics praised the nonprofessionals for performing more naturally than stars did.'
        mistake: |-
          Praise after a film’s release shows that the casting worked artistically. It doesn’t show why the directors chose it; a money-saving decision can also turn out well.
      - text: 'The directors generally began hiring well-known actors once their budgets had grown large enough to allow it.'
        mistake: |-
          Switching to stars as soon as the money arrived suggests that cost had been the obstacle, which is the explanation Nikolaidis rejects.
      - text: 'The directors declined producers’ offers to cover the full cost of replacing the nonprofessionals with stars.'
        correct: true
      - text: 'The directors paid the nonprofessionals a small fraction of what established actors earned for similar roles.'
        mistake: |-
          This confirms that nonprofessionals were cheap. If anything, it gives the directors a financial motive, and it says nothing of artistic preference.
    rationale: |-
      There are two possible motives, art and money. To tell them apart, look for a situation in which money stopped being an issue.
      If producers offered to pay for stars and the directors still said no, then cost can’t explain their casting. Evidence about a motive is strongest when people had a real alternative and turned it down.

  - id: cet-010
    difficulty: hard
    topic: Nebra sky disk
    passage: |-
      Two gold arcs were added to the rim of the Nebra sky disk, a bronze artifact unearthed in central Germany, some time after it was made. Each spanned about 82 degrees, which is also the angle along the horizon between the midsummer and midwinter sunsets at the site. Since that angle widens as one travels north and narrows as one travels south, an archaeologist reasons that the match cannot be accidental: whoever added the arcs, she concludes, must have derived their span from observations of the Sun made at roughly the site’s latitude.
    stem: |-
      Which finding, if true, would most directly weaken the archaeologist’s conclusion?
    choices:
      - text: 'The gold in the arcs came from a deposit far to the south of the site, in a region whose metal was widely traded at the time.'
        mistake: |-
          A distant source makes the arcs seem foreign, but raw gold carries no measurement. Imported metal could have been cut to match local sunsets.
      - text: 'Paired arcs on comparable objects from the period span about 90 degrees when made well north of the site and about 70 degrees when made well south of it.'
        mistake: |-
          Different spans may seem to make 82 degrees arbitrary. But they widen northward just as the sunset angle does, suggesting that artisans did record local observations.
      - text: 'Paired arcs spanning about 82 degrees were a standard ornament on older objects brought to the area from far to the south.'
        correct: true
      - text: 'Arcs spanning about 82 degrees appear on objects made far to the east of the site, though not on those made far to its north or south.'
        mistake: |-
          The same span in a faraway place looks like a counterexample, but moving east doesn’t change latitude. The pattern fits her reasoning well.
    rationale: |-
      She assumes that 82 degrees could have come only from watching sunsets at that latitude.
      Far to the south, the sunset angle is narrower, so 82-degree arcs made there didn’t record local sunsets. If such objects came first and traveled north, the artisan could simply have copied a standard design. An argument that a match “cannot be accidental” weakens when another source for the match appears.

  - id: cet-011
    difficulty: medium
    topic: Prince Rupert’s drops
    passage: |-
      Dripping molten glass into cold water produces a Prince Rupert’s drop, a tadpole-shaped bead whose head can survive a hammer blow. The outside of the drop hardens first; as the interior cools and shrinks, it pulls the surface into a state of compression. A materials science class hypothesizes that this compression, and not the head’s rounded shape, accounts for the strength. The students know that reheating glass and cooling it slowly relieves internal stresses without altering the glass’s form.
    stem: |-
      Which result, if true, would most directly support the class’s hypothesis?
    choices:
      - text: 'Drops that had been reheated and slowly cooled broke under far lighter blows than untreated drops did.'
        correct: true
      - text: 'Drops that had been reheated and slowly cooled withstood blows to the head about as well as untreated drops did.'
        mistake: |-
          This is the right experiment with the wrong outcome. If strength remains after the compression is gone, then compression wasn’t its source.
      - text: 'Untreated drops withstood much heavier blows than flat pieces of the same glass that had been slowly cooled did.'
        mistake: |-
          The drops differ from the flat pieces in both compression and shape, so you can’t tell which of the two made them stronger.
      - text: 'Untreated drops with evenly rounded heads withstood heavier blows than untreated drops with somewhat flattened heads did.'
        mistake: |-
          All of these drops have compressed surfaces, and the stronger ones are the rounder ones. That points to shape, the factor the class dismisses.
    rationale: |-
      The class credits compression and rules out shape. The last sentence hands you a way to test that: slow cooling removes the compression while leaving the shape alone.
      If treated drops break easily, their strength vanished along with the compression even though they are as round as ever. A convincing experiment changes just one thing at a time.

  - id: cet-012
    difficulty: easy
    topic: Nansen passports
    passage: |-
      Beginning in 1922, refugees who had no recognized nationality could apply for a Nansen passport, an identity document that helped them cross borders. A history student examining the files of one port city’s refugee office argues that few refugees there applied for the document because most of them had never heard of it.
    stem: |-
      Which finding, if true, would most directly weaken the student’s argument?
    choices:
      - text: 'Most refugees in the city told the office that they knew about the passport but could not afford the application fee.'
        correct: true
      - text: 'Most notices about the passport were printed in a language that few of the city’s refugees could read.'
        mistake: |-
          Unreadable notices would help explain why refugees hadn’t heard of the passport. This strengthens the argument that you were asked to weaken.
      - text: 'Most refugees in the city who received the passport used it to look for work in neighboring countries.'
        mistake: |-
          This describes the few people who got the passport. The argument is about why all the others never applied for one.
      - text: 'Most refugees in the city who were told about the passport by the office applied for it within a few weeks.'
        mistake: |-
          Quick applications may seem to contradict the student. But if people applied as soon as they were told, not knowing was probably what held the others back.
    rationale: |-
      The student gives a reason for the low number of applications: refugees didn’t know that the passport existed.
      If most of them said they did know and were stopped by the fee, that reason is wrong and a different one takes its place. When an argument contains “because,” aim your evidence at what comes after that word.

  - id: cet-013
    difficulty: hard
    topic: 'fiction: locksmith’s curious daughter'
    passage: |-
      In a novel, twelve-year-old Ines spends her afternoons in her father’s locksmith shop, where she takes apart nearly everything she can reach. Her curiosity, however, proves self-defeating. The narrator suggests that Ines, having found that a thing ceases to enchant her once she understands it, comes to cultivate a measure of ignorance deliberately: ______
    stem: |-
      Which quotation from the novel most effectively illustrates the claim?
    choices:
      - text: '“When customers asked, she said she had no idea how the locks worked, having noticed that people preferred a child who could not open their doors.”'
        mistake: |-
          Ines is deliberate here, but her ignorance is an act for customers. She still understands the locks, and her own enchantment isn’t at stake.
      - text: '“The music box, once she had laid out its comb and cylinder, turned out to be only a kind of fingernail; she swept it into a drawer and reached for the clock.”'
        mistake: |-
          Understanding does spoil the music box, which covers half of the claim. But she goes straight on to the clock instead of choosing not to know.
      - text: '“She never asked what the strongboxes held, and she left the room when they were emptied; it was the levers she loved, and more each time she traced them.”'
        mistake: |-
          She does avoid some knowledge, but only about things that don’t interest her. Understanding the levers increases her delight, which contradicts the claim.
      - text: '“Thirty-nine of the locks on the wall were by now mere brass to her; the fortieth she dusted on Saturdays, taking care to leave her screwdriver in the other room.”'
        correct: true
    rationale: |-
      The claim has two parts: understanding ends the magic, and Ines therefore chooses not to understand something.
      The locks she has mastered are “mere brass,” so their magic is gone. She tends the last one but keeps her screwdriver out of reach so that she won’t open it. With a two-part claim, expect wrong choices that vividly show one part and miss the other.

  - id: cet-014
    difficulty: easy
    topic: food truck clustering
    passage: |-
      It might seem that a food truck would do best by parking far from its competitors. Yet in many cities, trucks line up side by side on the same block at lunchtime, even when there is plenty of space on other streets. Economist Deniz Aydin thinks that this behavior makes good business sense. According to Aydin, a group of trucks attracts such a large crowd that each truck sells more than it would if it parked alone.
    stem: |-
      Which finding, if true, would most directly support Aydin’s claim?
    choices:
      - text: 'Trucks that parked in groups tended to offer shorter menus than trucks that parked alone did.'
        mistake: |-
          This compares the right two sets of trucks on the wrong measure. The length of a menu doesn’t tell you how much food is sold.
      - text: 'Trucks typically lost some of their regular customers when a competitor began parking nearby.'
        mistake: |-
          Losing customers to a neighbor supports the opening idea that trucks should keep apart, and that is the idea Aydin argues against.
      - text: 'Trucks typically served more meals on days when they parked in a group than on days when they parked alone.'
        correct: true
      - text: 'Trucks sold more meals on warm days than on cold days, whether they parked in a group or alone.'
        mistake: |-
          Sales do rise here, but the weather is the reason. The finding never compares sales in a group with sales when parked alone.
    rationale: |-
      Aydin says that each truck sells more in a group than it would by itself. To check this, you need sales figures for both situations.
      The same trucks serving more meals on their days in a group is exactly that comparison. If a claim says “more than,” the evidence should compare the same two things that the claim does.

  - id: cet-015
    difficulty: medium
    topic: canopy crown shyness
    passage: |-
      In some forests, the crowns of neighboring trees stop just short of touching, leaving narrow channels of open sky. This pattern is called crown shyness. Studying it in a pine plantation, botanist Hana Yoon proposed that the gaps there are produced by collisions: when wind makes the trees sway, their outermost twigs strike one another and snap off. Yoon rejects the alternative view that shoots simply stop lengthening when they sense shade from a neighbor’s foliage.
    stem: |-
      Which finding from the plantation, if true, would most directly weaken Yoon’s proposal?
    choices:
      - text: 'Gaps were wider between tall, slender trees that swayed freely than between short trees with stiffer trunks.'
        mistake: |-
          More swaying should mean more collisions and more broken twigs, so wider gaps around flexible trees are evidence in Yoon’s favor.
      - text: 'Gaps gradually closed after neighboring trees were secured with cables that kept their crowns from moving.'
        mistake: |-
          Disappearing gaps can sound like a failed theory. But they disappeared when the collisions stopped, just as Yoon would have predicted.
      - text: 'Gaps of the usual width developed between young trees that had been braced so that they couldn’t sway.'
        correct: true
      - text: 'Gaps allowed enough sunlight through the canopy to speed the growth of seedlings on the ground below.'
        mistake: |-
          The mention of light echoes the rival view, but this is an effect of the gaps. It says nothing about what creates them.
    rationale: |-
      Yoon’s explanation needs movement: no swaying means no collisions, and so no gaps.
      If braced trees develop normal gaps anyway, something other than collisions must be at work. One of the surest ways to weaken a causal claim is to remove the supposed cause and show that the effect still occurs.

  - id: cet-016
    difficulty: hard
    topic: mussel adhesive threads
    passage: |-
      A mussel anchors itself with threads tipped by adhesive plaques, which, once deposited, cure over several days through chemical reactions that require nothing further from the animal. Marine biologist Linh Dang found that plaques from mussels kept in acidified tanks were weaker than those from mussels kept in ordinary seawater. Noting that acidity makes shells more costly to maintain, Dang hypothesizes that the weakness reflects a trade-off: the mussels divert resources to their shells and consequently secrete adhesive that is deficient from the outset.
    stem: |-
      Which finding, if true, would most directly weaken Dang’s hypothesis?
    choices:
      - text: 'Fully cured plaques from mussels in ordinary seawater lost little of their strength when moved to acidified tanks.'
        mistake: |-
          This shows that acidity doesn’t erode finished plaques. Ruling out that rival explanation leaves Dang’s idea of deficient adhesive untouched, or even more likely.
      - text: 'Mussels in acidified tanks maintained shells that were about as thick and strong as those of mussels in ordinary seawater.'
        mistake: |-
          Healthy shells might suggest that acidity costs the mussels nothing, but they are just what you would see if resources were being diverted to shell upkeep.
      - text: 'Mussels in ordinary seawater produced similarly weak plaques when they had to repair damaged shells on a limited diet.'
        mistake: |-
          Weak plaques without acidity look like a counterexample. Yet these mussels are also spending scarce resources on their shells, which is Dang’s trade-off exactly.
      - text: 'Fresh plaques from mussels in acidified tanks attained normal strength when moved to ordinary seawater.'
        correct: true
    rationale: |-
      Dang says that the adhesive is already deficient when it leaves the mussel. Since the animal adds nothing afterward, those plaques should end up weak wherever they cure.
      If they reach normal strength in ordinary seawater, the adhesive was fine, and the acidic water must have interfered with curing. Notice when a hypothesis says the damage happens; evidence that places it at another stage undercuts it.

  - id: cet-017
    difficulty: easy
    topic: bilingual code-switching
    passage: |-
      Bilingual speakers often move from one language to another within a single conversation, a practice known as code-switching. Linguist Marisol Lozano recorded family dinners in households where both Spanish and English are spoken. She hypothesizes that when these speakers tell stories, they switch languages to signal that they are beginning to quote another person.
    stem: |-
      Which finding from the recordings, if true, would most directly support Lozano’s hypothesis?
    choices:
      - text: 'Storytellers switched languages far more often when starting to repeat someone else’s words than at other points.'
        correct: true
      - text: 'Storytellers switched languages more often when talking with their siblings than when talking with their grandparents.'
        mistake: |-
          This connects switching with who is listening. Lozano’s idea concerns a particular moment in a story, when a quotation begins.
      - text: 'Storytellers usually raised the pitch of their voices but stayed in the same language when quoting someone.'
        mistake: |-
          These speakers do mark quotations, but with pitch. Staying in the same language is the opposite of what Lozano predicts.
      - text: 'Storytellers quoted other people more often in stories about their workplaces than in stories about their childhoods.'
        mistake: |-
          Quoting appears here, but switching languages doesn’t. Without both, the finding can’t show that one is used to signal the other.
    rationale: |-
      Lozano thinks that a change of language works like an opening quotation mark. If she is right, switches should pile up at the moments when quotations start.
      Repeating someone else’s words is quoting, so frequent switches at that point support her. Expect the right answer to restate the hypothesis’s key terms in different words.

  - id: cet-018
    difficulty: hard
    topic: Palmares community
    passage: |-
      Palmares, a federation of settlements founded by people who had escaped slavery in northeastern Brazil, withstood colonial attacks for most of the seventeenth century. Because its inhabitants left no known written records, estimates of its population derive largely from its adversaries. One historian contends that those figures are substantially inflated. Colonial commanders, he observes, had reason to magnify their opponent, since a formidable Palmares both excused their defeats and justified their appeals to the Portuguese crown for additional funds.
    stem: |-
      Which finding, if true, would most directly weaken the historian’s contention?
    choices:
      - text: 'Chroniclers who had no stake in the campaigns, and who worked from the commanders’ dispatches, published similarly high population figures.'
        mistake: |-
          Neutral writers seem like good witnesses, but these took their information from the commanders. Repeating a number doesn’t independently confirm it.
      - text: 'The crown, which had no means of checking the commanders’ population figures, rejected most of the appeals for funds that the figures accompanied.'
        mistake: |-
          This shows that the appeals usually failed. Commanders could still have exaggerated in the hope of succeeding, and they still had defeats to excuse.
      - text: 'The commanders reported accurate population figures for coastal towns, where royal officials regularly conducted counts of their own.'
        mistake: |-
          Accuracy elsewhere makes the commanders look honest, but those numbers could be checked and excused no defeats. The incentive he describes didn’t apply there.
      - text: 'Merchants who had visited Palmares, and who hoped to persuade the crown that it posed little threat, gave comparable population figures.'
        correct: true
    rationale: |-
      The historian distrusts the numbers because the people reporting them benefited from making Palmares seem large.
      The merchants saw it for themselves and benefited from making it seem small. If even they gave similar numbers, the commanders probably weren’t exaggerating. To answer a charge of bias, find a source that is both independent and free of that bias.

  - id: cet-019
    difficulty: medium
    topic: 'fiction: driving lesson with stepfather'
    passage: |-
      In a short story, sixteen-year-old Noor is learning to drive from her stepfather, Walt, whom she has so far regarded as indifferent to her. During one lesson, she comes to realize that his calm manner takes effort and that he maintains it for her benefit: ______
    stem: |-
      Which quotation from the story most effectively illustrates the claim?
    choices:
      - text: '“‘Left at the light,’ Walt said, in the voice he used for ordering sandwiches, and I wondered whether he would even notice if I drove us into the lake.”'
        mistake: |-
          Walt is calm, but Noor still reads his calm as not caring. This shows her earlier opinion, before she realizes anything.
      - text: '“I kept my face perfectly still and my damp hands at nine and three, since I was not about to let Walt see how much the highway frightened me.”'
        mistake: |-
          Someone is working hard to look calm here, but it is Noor. The claim is about an effort that Walt makes.
      - text: '“When I clipped the curb, Walt yelped and grabbed the dashboard, and then he spent the whole way home telling me what a new tire costs.”'
        mistake: |-
          Walt’s alarm is out in the open, and his worry seems to be about money. He isn’t keeping calm for anyone’s sake.
      - text: '“‘Plenty of room,’ Walt said lazily, and my shoulders came down; only then did I see the hand he had tucked out of my view, white around the seat belt.”'
        correct: true
    rationale: |-
      You need Noor to notice that Walt is tense and that he is hiding it to help her.
      His lazy tone relaxes her, and then she spots the clenched hand that he has kept out of sight. The hand shows the effort, and hiding it shows his care. Fiction often proves a feeling through a small physical detail, so check whose detail it is.

  - id: cet-020
    difficulty: hard
    topic: Isotype pictograms
    passage: |-
      Isotype, a system of statistical graphics developed in Vienna in the 1920s, represents quantities with rows of identical pictures: four ships, say, for four thousand vessels. Psychologist Wen Qiu found that viewers recalled values more accurately from such charts than from solid bars. A colleague credits the pictures’ vividness, but Qiu argues that imagery is incidental. In her view, the advantage arises because the charts divide quantities into discrete units, thereby engaging the mind’s ability to register the exact number of items in a set at a glance, an ability that gives out beyond about four items.
    stem: |-
      Which finding, if true, would most directly support Qiu’s argument?
    choices:
      - text: 'Rows of pictures were recalled more accurately than solid bars both when the rows contained three pictures and when they contained twelve.'
        mistake: |-
          This repeats her original result and adds a problem. An advantage that survives at twelve items can’t rest on an ability that stops near four.
      - text: 'Rows of plain dots were recalled more accurately than single stretched pictures when the rows contained three dots but not when they contained twelve.'
        correct: true
      - text: 'Rows of three pictures were recalled more accurately than rows of three plain dots, which were recalled about as accurately as solid bars.'
        mistake: |-
          The sets are small enough, but the dots are discrete units too and gave no benefit. Only the pictures helped, which favors the colleague.
      - text: 'Rows of plain dots were recalled about as accurately as rows of pictures, and the advantage of both over solid bars grew as rows lengthened from three items to twelve.'
        mistake: |-
          The first half fits her view that imagery is incidental. But her explanation requires the advantage to fade in long rows, and here it grows.
    rationale: |-
      Qiu’s view makes two predictions: separate units should help even without imagery, and the help should disappear once there are more than about four.
      Plain dots beating a vivid but undivided picture meets the first. Losing that edge at twelve dots meets the second. When a hypothesis names a mechanism with a limit, the best evidence shows the effect stopping at that limit.

  - id: cet-021
    difficulty: easy
    topic: chameleon skin nanocrystals
    passage: |-
      The skin of a panther chameleon contains cells packed with tiny crystals arranged in an orderly grid. When a male sees a rival, patches of his skin can turn from green to yellow or orange within minutes, returning to green after the rival has gone. Biologists have proposed that the animal produces this change by altering the distance between the crystals, which affects the color of the light that the cells reflect.
    stem: |-
      Which finding, if true, would most directly support the biologists’ proposal?
    choices:
      - text: 'Males that turn yellow most quickly are the most likely to drive their rivals away.'
        mistake: |-
          This suggests why changing color is useful. The proposal is about how the change happens, and this finding leaves the crystals out.
      - text: 'The crystals in a patch of skin move farther apart as the patch turns yellow.'
        correct: true
      - text: 'The crystals stay the same distance apart whether the skin is green or yellow.'
        mistake: |-
          If the color changes while the spacing stays put, spacing can’t be the cause. That would count against the biologists’ idea.
      - text: 'Yellow pigment spreads through the cells above the crystals as the skin changes color.'
        mistake: |-
          This could explain the new color, but it credits a pigment. The crystals are mentioned, yet nothing happens to the distance between them.
    rationale: |-
      The biologists say that color changes because the spacing of the crystals changes. So the two changes should happen together.
      Crystals spreading apart just as the skin turns yellow is that pairing. Don’t settle for a choice because it mentions the right object; make sure that it involves the feature the proposal depends on, which here is distance.

  - id: cet-022
    difficulty: medium
    topic: Dojima rice exchange
    passage: |-
      At Osaka’s Dojima rice exchange in the eighteenth century, merchants traded contracts based on the future price of rice. Prices in other Japanese towns tended to rise and fall along with Dojima’s. Examining the account books of dealers in one such town, economic historian Selam Tesfaye argues that the dealers set their prices in response to reports from the exchange, which took two days to arrive, and not in response to their own information about harvests.
    stem: |-
      Which finding, if true, would most directly weaken Tesfaye’s argument?
    choices:
      - text: 'Major price changes in the town usually occurred on the same day as the matching changes at Dojima.'
        correct: true
      - text: 'Prices in the town were usually somewhat lower than the prices recorded at Dojima two days earlier.'
        mistake: |-
          A gap in price looks like independence, but dealers could follow each rise and fall at Dojima while always charging a little less.
      - text: 'Prices in the town changed very little during weeks when floods kept reports from Dojima from arriving.'
        mistake: |-
          Prices that freeze whenever the reports stop suggest that the dealers relied on those reports, so this finding helps Tesfaye’s case.
      - text: 'Major price changes at Dojima usually occurred soon after news about harvests reached the exchange.'
        mistake: |-
          This concerns what moved prices in Osaka. Tesfaye’s argument is about the town’s dealers, who could still have been following Dojima’s lead.
    rationale: |-
      The key detail is the delay. If dealers were reacting to reports that took two days to arrive, their prices should trail Dojima’s by at least two days.
      Changes on the same day came before any report could have reached them, so the dealers must have been reacting to something else. Always check the timing: a cause has to arrive before its effect.

  - id: cet-023
    difficulty: hard
    topic: 'poem: porch light left on'
    passage: |-
      A poem is addressed to a grown child who has long since moved away and for whom the speaker still turns on the porch light each evening. Although the speaker professes to do so out of solicitude for the child, the poem at one point tacitly concedes that this rationale is a pretext and that the ritual’s true beneficiary is the speaker: ______
    stem: |-
      Which quotation from the poem most effectively illustrates the claim?
    choices:
      - text: '“I say it burns for you, and yet / the moths have had the good of it, / and strangers, late and cold and wet, / have blessed the house for being lit.”'
        mistake: |-
          The opening sounds like a confession, and others do benefit. But they are moths and passersby, while the claim says that the speaker benefits.
      - text: '“It shines all night across my bed / and costs me sleep I cannot spare; / but better that I wake, I’ve said, / than you should stumble on the stair.”'
        mistake: |-
          The light affects the speaker, but as a sacrifice. These lines insist that it is for the child and never admit to another motive.
      - text: '“It’s lit so you won’t miss the stair— / you, who could take it at a run. / The night it failed, you slept, out there; / one of us paced until the sun.”'
        correct: true
      - text: '“I know you will not come tonight; / I know the miles, the job, the snow. / My hand goes out and finds the light / from habit, and I hardly know.”'
        mistake: |-
          The speaker admits that the child won’t need the light, which is half of the claim. But the explanation offered is mere habit, with no benefit to anyone.
    rationale: |-
      A pretext is a false reason, and “tacitly” means without saying so outright. Look for lines that undercut the stated reason and hint at the speaker’s own need.
      The child could take the stair “at a run,” so safety isn’t the point. And when the bulb failed, the one left pacing was the speaker. Hard literary claims are often proved by implication, so paraphrase each quotation first.

  - id: cet-024
    difficulty: medium
    topic: Noguchi’s playgrounds
    passage: |-
      Sculptor Isamu Noguchi designed playgrounds of mounds, steps, and abstract forms that have no single prescribed use. At a new playground inspired by his designs, researcher Sophea Keo saw children invent more games than children did at a nearby playground with standard swings and slides. The two sites were similar in size and drew children of about the same ages. Keo concludes that the abstract forms themselves prompt children to play more inventively than they otherwise would.
    stem: |-
      Which finding, if true, would most directly weaken Keo’s conclusion?
    choices:
      - text: 'Children at the new playground generally said that they found swings and slides more exciting than the abstract forms.'
        mistake: |-
          This seems like a mark against the design, but Keo’s conclusion is about inventiveness. Children can prefer swings and still invent more games on mounds.
      - text: 'Children who regularly used the new playground invented just as many games when taken to the standard one.'
        correct: true
      - text: 'Children who regularly used the standard playground began inventing more games when they were taken to the new one.'
        mistake: |-
          Here the same children become more inventive when the setting changes. That is strong evidence for Keo’s conclusion, and you need evidence against it.
      - text: 'Children at the new playground often used the forms in ways that its designers had not anticipated.'
        mistake: |-
          Surprising the designers may sound like a flaw, but unexpected uses are examples of the very inventiveness that Keo describes.
    rationale: |-
      Keo compared two different groups of children, so the difference could come from the playgrounds or from the children themselves.
      If the new playground’s regulars are equally inventive among swings and slides, they bring that inventiveness with them, and the forms aren’t causing it. Whenever a study compares groups, ask whether the groups differed to begin with.

  - id: cet-025
    difficulty: easy
    topic: Sámi siida cooperation
    passage: |-
      Among the Sámi people of northern Europe, reindeer-herding households often work together in a group called a siida, sharing pastures and moving their animals from one seasonal range to the next. Members of a siida are frequently, but not always, relatives. After a season of interviews in one herding district, anthropologist Elin Nyberg hypothesized that belonging to the same siida matters more than being related when herders decide whom to help.
    stem: |-
      Which finding from the district, if true, would most directly support Nyberg’s hypothesis?
    choices:
      - text: 'Herders were more likely to lend equipment to relatives in other siidas than to nonrelatives in their own.'
        mistake: |-
          This sets family against siida, as a good test should, but family wins. Nyberg predicts that the result will go the other way.
      - text: 'Herders were more likely to ask for help during the spring migration than at other times of the year.'
        mistake: |-
          This tells you when herders need help. The hypothesis is about which people they choose to help, whatever the season.
      - text: 'Herders gave about as much help to people in other siidas as to members of their own.'
        mistake: |-
          This makes herders sound generous, but equal help for outsiders suggests that siida membership makes no difference. Nyberg thinks that it matters a great deal.
      - text: 'Herders more often did chores for unrelated members of their siida than for relatives outside it.'
        correct: true
    rationale: |-
      Nyberg says that siida membership counts for more than family. The clearest test is a choice between someone who is only a siida partner and someone who is only a relative.
      Herders doing more chores for the unrelated partners shows the siida winning. When a claim ranks two factors, find the case that puts them in competition, and check which one comes out ahead.
