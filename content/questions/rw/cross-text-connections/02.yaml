subskill: Cross-Text Connections
questions:
  - id: ctc-026
    difficulty: hard
    topic: bacteriophage therapy
    passage: |-
      **Text 1**
      Bacteria readily evolve resistance to phages, the viruses that infect them, a fact often cited against using phages as medicine. Microbiologist Elin Lindgren is untroubled. Some phages attack a bacterium by binding to the very pumps with which it expels antibiotics. Bacteria that evade such phages by discarding the pumps, she reasons, forfeit their protection against the drugs, so a treatment combining the two should succeed whether or not phage resistance arises.
      **Text 2**
      Arun Joshi exposed bacteria to a pump-binding phage in two settings. In broth, where cells drift singly, nearly all survivors had lost their pumps. On surfaces, where cells cluster as they do in chronic infections, survivors were no more numerous, but most had instead thickened a coating that conceals the pumps without obstructing them. When antibiotics were added, pumpless cells died in both settings; the others were unharmed.
    stem: |-
      Based on the texts, how would Joshi (Text 2) most likely respond to Lindgren’s reasoning in Text 1?
    choices:
      - text: 'By agreeing that bacteria can escape phages in the way she describes but doubting that doing so is as costly for clustered cells as it is for drifting ones'
        mistake: |-
          The settings did differ, but not in the price of discarding pumps. Cells that escaped that way were killed by antibiotics on surfaces as well as in broth.
      - text: 'By agreeing that the combined treatment could work against drifting cells but cautioning that clustered cells survive exposure to phages at a higher rate'
        mistake: |-
          The first half fits, and clusters sound protective. Yet survivors on surfaces were “no more numerous.” What changed was how cells survived the phage, not how many did.
      - text: 'By agreeing that the means of escape she describes carries the cost she predicts but doubting that bacteria must incur that cost in order to escape'
        correct: true
      - text: 'By agreeing that resistance to phages leaves bacteria exposed to drugs but cautioning that it can arise through a mechanism she does not consider'
        mistake: |-
          There is a second mechanism, but this concedes too much. Coated cells resisted the phage and the drugs, so Joshi wouldn’t agree that resistance itself leaves bacteria exposed.
    rationale: |-
      Lindgren takes two steps: losing pumps makes bacteria vulnerable to drugs, so any phage-resistant bacteria will be vulnerable. Joshi confirms the first, since pumpless cells died everywhere. His coated cells undo the second: they evaded the phage and kept working pumps.
      When every choice partly agrees, split the argument into steps and test each one against the results.

  - id: ctc-027
    difficulty: easy
    topic: summer reading loss
    passage: |-
      **Text 1**
      Children often return to school in the fall reading less well than they did in the spring. Education writer Paula Gaines blames the absence of teachers. Reading is a difficult skill, she says, and young students cannot keep it up without regular lessons. In her view, children’s reading scores will drop over any long vacation unless the children attend a summer school with formal instruction.
      **Text 2**
      One rural district had no money for summer school, so its librarians tried something cheaper. On the last day of classes, each third grader picked out twelve books to take home. The children received no lessons or tutoring during the ten-week vacation. When researcher Diego Bustos tested them in September, he found that their reading scores were just as high as they had been in June.
    stem: |-
      Based on the texts, how would Bustos (Text 2) most likely respond to Gaines’s view in Text 1?
    choices:
      - text: 'By agreeing that scores tend to fall in districts that cannot pay for summer school'
        mistake: |-
          His district couldn’t pay for summer school, yet its scores held steady. That result gives him a reason to question this idea, not to accept it.
      - text: 'By arguing that librarians give better reading lessons than classroom teachers do'
        mistake: |-
          Librarians came up with the plan, but they only sent books home. The text says that the children had no lessons from anyone.
      - text: 'By noting that some children kept up their reading skills without summer lessons'
        correct: true
      - text: 'By suggesting that children make more progress in summer than during the school year'
        mistake: |-
          This overstates the good news. Scores stayed level over the vacation, and Bustos made no comparison with progress during the school year.
    rationale: |-
      Gaines says that scores will drop over any long vacation unless children get formal instruction. The third graders Bustos tested had no instruction for ten weeks, and their scores didn’t drop.
      They are an exception to her rule, so he would point to them. A claim about every case can be challenged by a single case that doesn’t fit.

  - id: ctc-028
    difficulty: medium
    topic: Io volcanism
    passage: |-
      **Text 1**
      A body as small as Jupiter’s moon Io should have cooled long ago, yet it has hundreds of active volcanoes. The explanation lies in its orbit. Regular tugs from the neighboring moons Europa and Ganymede keep Io’s path slightly oval, so the pull of Jupiter strengthens and weakens with each circuit. The resulting flexing generates enough friction to melt rock deep inside the moon.
      **Text 2**
      Comets and asteroids have battered Jupiter’s moons for billions of years, but spacecraft images of Io show no impact craters at all. Its eruptions, powered by tidal flexing, spread lava and ash so quickly that any scar is soon buried. This is a mixed blessing for geologists, who ordinarily count craters to date a landscape: Io lets them watch a surface being made while concealing nearly all of its past.
    stem: |-
      Which choice best describes a difference in how the two texts approach Io’s volcanism?
    choices:
      - text: 'Text 1 attributes it to the influence of other moons, whereas Text 2 attributes it to repeated impacts.'
        mistake: |-
          Text 2 opens with impacts, but they don’t cause the eruptions. Its author credits tidal flexing, the same cause that Text 1 describes.
      - text: 'Text 1 focuses on what sustains it, whereas Text 2 focuses on how it affects the evidence available to scientists.'
        correct: true
      - text: 'Text 1 treats it as something that ended long ago, whereas Text 2 treats it as something that can still be observed.'
        mistake: |-
          Text 1 says that Io “should have” cooled long ago, then reports hundreds of active volcanoes. Both authors describe eruptions that continue today.
      - text: 'Text 1 explains why it is unexpected, whereas Text 2 explains how craters have been used to determine when it began.'
        mistake: |-
          The first half is fair. However, counting craters is what geologists ordinarily do elsewhere; Io has none to count, so the method can’t reveal that date.
    rationale: |-
      Both authors accept that flexing drives Io’s volcanoes. Text 1 spends its sentences on that cause: the orbit, the changing pull, the friction. Text 2 mentions it in passing and dwells on an effect, the burial of craters that geologists would use to read Io’s history.
      Two texts can differ without disagreeing. Ask what question each one sets out to answer.

  - id: ctc-029
    difficulty: hard
    topic: Sanxingdui bronzes
    passage: |-
      **Text 1**
      Casting bronze in sectional clay molds, as the Shang of northern China did, could be learned only through long apprenticeship, and apprentices absorb their masters’ purposes along with their procedures. For the Shang, the medium’s highest purpose was the ritual vessel. It follows that <u>wherever a neighboring people’s most ambitious bronzes depart radically from Shang forms, we may safely infer a separate technical lineage.</u>
      **Text 2**
      The pits at Sanxingdui, in Sichuan, did yield some vessels resembling those of the contemporary Shang. But the community lavished its metal and ingenuity on objects the Shang never attempted: masks with protruding eyes, a towering human figure, a tree nearly four meters tall. Nothing could look less derivative. The seams on these very pieces, however, tell of sectional molds, handled in ways so particular to the northern foundries that the skill can hardly have had another ultimate source.
    stem: |-
      Based on the texts, the author of Text 2 would most likely regard the underlined claim in Text 1 as
    choices:
      - text: 'doubtful, because the vessels found at Sanxingdui show that a people with a separate technical lineage could arrive at Shang forms.'
        mistake: |-
          The Shang-like vessels are real, but the author never gives Sanxingdui a separate lineage. The claim also concerns unfamiliar forms, so familiar ones couldn’t refute it.
      - text: 'doubtful, because applying it to Sanxingdui’s foremost works would yield a conclusion at odds with the evidence of their manufacture.'
        correct: true
      - text: 'inapplicable to Sanxingdui, because the bronzes that depart from Shang forms there were not the ones in which its artisans invested the most.'
        mistake: |-
          This would rescue the claim if it were true. But the community “lavished its metal and ingenuity” on the masks, figure, and tree, making them its most ambitious bronzes.
      - text: 'plausible, because Sanxingdui’s artisans reserved northern procedures for those objects that served the purposes of the Shang.'
        mistake: |-
          That is what Text 1 would predict. The phrase “these very pieces” shows that northern procedures were used on the objects least like anything the Shang made.
    rationale: |-
      The claim is a rule: if a people’s grandest bronzes look nothing like the Shang’s, their technique came from elsewhere. Sanxingdui’s grandest bronzes meet the condition, so the rule predicts an independent technique. Their seams instead point to the northern foundries.
      A true counterexample satisfies the “if” part of a rule and violates the “then” part. Check both before choosing.

  - id: ctc-030
    difficulty: easy
    topic: bouba-kiki effect
    passage: |-
      **Text 1**
      Show people a rounded blob and a spiky star, then ask which is called “bouba” and which is called “kiki.” Most will give the first name to the blob and the second to the star, even though both words are made up. One likely reason is the movement of the mouth: the lips form a soft circle for “bouba,” while the tongue strikes sharply for “kiki.”
      **Text 2**
      Speakers of many different languages match “bouba” with curved shapes and “kiki” with pointed ones. The habit may come from listening to everyday objects. A round ball makes a low, smooth sound as it rolls across a floor, but a jagged rock makes a harsh, broken clatter. After years of hearing such noises, people may expect a word’s sound to reveal something about an object’s outline.
    stem: |-
      Based on the texts, both authors would most likely agree with which statement?
    choices:
      - text: 'People match words to shapes mainly by noticing how their mouths move.'
        mistake: |-
          Mouth movement is the explanation in Text 1 alone. The second author suggests a different source, the noises that objects make.
      - text: 'People learn to name shapes by listening to objects roll across floors.'
        mistake: |-
          Rolling objects appear only in Text 2. The first author never mentions them and explains the pattern through the lips and tongue.
      - text: 'People who speak different languages usually pair words with shapes in opposite ways.'
        mistake: |-
          Text 2 does bring up different languages, but its point is that their speakers make the same matches, not opposite ones.
      - text: 'People tend to associate certain speech sounds with certain shapes.'
        correct: true
    rationale: |-
      Each text begins with the same observation: people link “bouba” with round shapes and “kiki” with pointed ones. The authors part ways only when they explain it, one pointing to the mouth and the other to everyday noises.
      For an agreement question, find a supporting line in each text. An idea that appears in just one isn’t shared.

  - id: ctc-031
    difficulty: hard
    topic: Gee’s Bend quilts
    passage: |-
      **Text 1**
      Museums that hang the quilts of Gee’s Bend, Alabama, like abstract paintings are accused of suppressing the poverty in which many were made. The reticence is justified. Tell viewers that a quilt was pieced from worn-out work clothes, and they will credit its startling asymmetries to the scrap bag rather than to the woman who composed them. <u>If these quilters are to be recognized as the deliberate artists they were, their circumstances are best left off the gallery wall.</u>
      **Text 2**
      Nobody thinks less of a sonnet on learning that the poet was allowed only fourteen lines; indeed, a reader ignorant of the rule would miss half the skill. So with Gee’s Bend. Not until I understood that a quilter might have just one unfaded strip of denim did I see its placement, far off center, as a decision, and an audacious one.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to the underlined statement in Text 1?
    choices:
      - text: 'By accepting that knowledge of the quilters’ circumstances diverts attention from their artistry but insisting that it is too important to withhold'
        mistake: |-
          This is the usual objection to such exhibitions, but not this author’s. Text 2 says that knowing the circumstances drew attention to the artistry.
      - text: 'By sharing the wish to see the quilters’ circumstances acknowledged but denying that scarce materials had much bearing on their designs'
        mistake: |-
          Text 1 wants the circumstances left out, so there is no such wish to share. And the lone strip of denim shows scarcity bearing directly on a design.
      - text: 'By endorsing the objective behind the recommendation but contending that the information to be omitted would help achieve it'
        correct: true
      - text: 'By affirming that the quilters were deliberate artists but contending that, like poets, they adopted their limitations in order to display their skill'
        mistake: |-
          This stretches the sonnet comparison. Its point is that knowing a limit helps an audience see skill, not that the quilters chose to have so little cloth.
    rationale: |-
      The underlined statement has a goal (recognize the quilters as deliberate artists) and a method (omit their circumstances). Text 2 shares the goal, admiring an “audacious” decision. But the author saw that decision only after learning how scarce cloth was, so the method would backfire.
      With any recommendation, separate the end from the means. A critic may accept one and reject the other.

  - id: ctc-032
    difficulty: medium
    topic: Nam June Paik’s video
    passage: |-
      **Text 1**
      Artist Nam June Paik built many of his installations from bulky cathode-ray televisions, which are now failing and difficult to replace. Conservator Odile Renaud sees little cause for alarm. What audiences respond to, she argues, is the rapid, colorful video that plays on the sets. As long as that footage is faithfully preserved, museums can substitute flat screens without changing how such works are experienced.
      **Text 2**
      For a small study, Mika Kato constructed two displays in the style of Paik’s installations, one from cathode-ray televisions and one from flat screens. Both played identical footage. Visitors recalled the imagery equally well and rated it equally vivid. However, those who saw the older sets typically circled the display and later called it a sculpture, whereas those who saw the flat screens stood still and called it a film.
    stem: |-
      Based on the texts, Kato’s findings (Text 2) most directly suggest that Renaud (Text 1) has
    choices:
      - text: 'underestimated how much the equipment shapes viewers’ sense of what kind of work they are seeing.'
        correct: true
      - text: 'overestimated how faithfully flat screens can convey the imagery that was created for older televisions.'
        mistake: |-
          This would be a natural worry about new screens, but the study eases it. Both groups remembered the imagery equally well and found it equally vivid.
      - text: 'underestimated how strongly viewers prefer sculptures to films when visiting a museum.'
        mistake: |-
          Visitors used the words “sculpture” and “film” to classify what they saw. Nobody is reported to have liked one display better than the other.
      - text: 'overestimated how difficult it is to construct a working display from older televisions.'
        mistake: |-
          Kato did build such a display, but her findings concern visitors’ reactions. Renaud’s argument is about audiences too, and makes no estimate of construction difficulty.
    rationale: |-
      Renaud claims that if the footage stays the same, the experience stays the same. Kato kept the footage identical and changed only the screens. The imagery came across equally well, yet one group met a sculpture and the other a film, so the equipment matters more than Renaud allows.
      When a study reports a similarity and a difference, check which of them tests the claim.

  - id: ctc-033
    difficulty: hard
    topic: leap seconds
    passage: |-
      **Text 1**
      Because Earth has generally taken slightly more than 86,400 atomic seconds to complete a day, timekeepers insert a leap second whenever the accumulated excess requires one. Such insertions were annual in the 1970s but have since become rare. Given that friction from ocean tides acts as a brake on the planet’s spin, the natural conclusion is that this friction has lately weakened.
      **Text 2**
      The frequency of leap seconds reflects how long the day is, not how quickly it is lengthening. Were Earth’s rotation to stop slowing altogether, the same excess would accrue each day, and insertions would continue at an unchanged pace. For them to thin out, days must actually shorten. Here it is pertinent that the planet’s liquid core and its rocky exterior trade momentum over decades, either one gaining speed when the other loses it.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to the conclusion presented in Text 1?
    choices:
      - text: 'Tidal friction has probably weakened, but the change is better understood as an effect of a slowdown in the core than as a cause of one.'
        mistake: |-
          A slowing core is the right ingredient, but Text 2 never links it to the tides or grants that friction has weakened. The core acts on the rocky exterior.
      - text: 'A decline in tidal friction could produce the trend in leap seconds, but a loss of speed in the core explains that trend equally well.'
        mistake: |-
          This sounds fair-minded but concedes too much. Even with no slowing at all, insertions would keep their pace, so reduced friction couldn’t produce the trend.
      - text: 'A decline in tidal friction could not produce the trend in leap seconds, which more likely reflects the core’s having gained speed at the exterior’s expense.'
        mistake: |-
          The objection is right, but the exchange runs backward. If the exterior lost speed, days would lengthen and leap seconds would be needed more often.
      - text: 'Even the disappearance of tidal friction would not produce the trend in leap seconds, which more likely reflects a loss of speed in the core.'
        correct: true
    rationale: |-
      Text 2 says that rarer leap seconds require shorter days, meaning that the surface has sped up. Easing a brake, or even removing it, can’t speed anything up. An exchange with the core can, and since one part gains what the other loses, the core must have slowed.
      Follow a mechanism link by link, noting the direction of each change.

  - id: ctc-034
    difficulty: easy
    topic: Taghaza salt mines
    passage: |-
      **Text 1**
      In the 1300s, the Saharan settlement of Taghaza had no farms and no trees. Even its houses were built from blocks of salt. The enslaved laborers who worked its mines lived on dates and millet brought across the desert by camel caravans, which left loaded with salt slabs. Without the salt trade, no community could have existed in such a place.
      **Text 2**
      The trade that kept Taghaza alive also supported communities hundreds of miles from the mines. Caravans carried the slabs south to towns such as Walata and, later, Timbuktu, where residents earned their living by housing merchants, storing cargo, and arranging sales. From Timbuktu, boat crews moved the salt along the Niger River to still more markets, and its price rose at every stop along the way.
    stem: |-
      Which choice best describes how Text 2 relates to Text 1?
    choices:
      - text: 'It questions Text 1’s claim that Taghaza relied on the salt trade to survive.'
        mistake: |-
          Text 2 turns to other towns, but it doesn’t dispute anything. Its opening words accept that the trade “kept Taghaza alive.”
      - text: 'It adds to Text 1’s account by explaining how laborers dug salt from the mines.'
        mistake: |-
          Text 2 does add information, but all of it concerns what happened after the salt left Taghaza. Mining methods never come up.
      - text: 'It broadens Text 1’s point by showing that the salt trade sustained other places too.'
        correct: true
      - text: 'It corrects Text 1’s account by showing that salt left Taghaza by boat, not by camel.'
        mistake: |-
          Boats enter the story only at the Niger River, far to the south. Both texts say that caravans carried the salt away from Taghaza.
    rationale: |-
      Text 1 argues that Taghaza depended on the salt trade. Text 2 begins by accepting this and adds that the trade “also supported communities” far away, such as Walata and Timbuktu.
      It takes the same idea and applies it more widely. A word like “also” near the start of a second text often signals that the author is building on the first.

  - id: ctc-035
    difficulty: medium
    topic: induced highway demand
    passage: |-
      **Text 1**
      Does widening a highway encourage people to drive more? Transportation analyst Neil Barlow placed vehicle counters along a suburban highway one year before it gained two lanes and again three years afterward. Daily traffic on the highway rose by 30 percent, though the area’s population barely changed. Barlow concluded that the added lanes had prompted residents to make car trips they would not otherwise have made.
      **Text 2**
      New road capacity may well generate new driving, but demonstrating this is harder than it looks. When one route becomes faster, motorists abandon slower streets nearby to use it. A counter on the improved road registers each of them as an addition, although they are making the same journeys as before. Only measurements covering the surrounding road network can reveal whether total travel has grown.
    stem: |-
      Based on the texts, the author of Text 2 would most likely raise which concern about Barlow’s study (Text 1)?
    choices:
      - text: 'Its data cannot distinguish new trips from trips that shifted from other roads.'
        correct: true
      - text: 'Its data cannot distinguish trips by newcomers from trips by longtime residents.'
        mistake: |-
          Population growth is a sensible thing to check, but it barely changed here. The second author worries about the same drivers switching routes.
      - text: 'Its counters probably missed many of the vehicles that began using the widened highway.'
        mistake: |-
          Text 2 says that a counter “registers each of them.” The count on the highway may be perfectly accurate; the trouble is what Barlow takes it to mean.
      - text: 'Its conclusion conflicts with evidence that added lanes leave total travel unchanged.'
        mistake: |-
          The author offers no such evidence and even allows that new capacity “may well” generate driving. The objection concerns proof, not whether the idea is true.
    rationale: |-
      Barlow counted cars on the widened highway alone and treated the increase as new trips. Text 2 points out that drivers who merely switch from nearby streets would raise that count too, so his measurements can’t tell the two apart.
      Criticizing a method isn’t the same as rejecting a conclusion. Look for what the study failed to measure.

  - id: ctc-036
    difficulty: hard
    topic: stellar streams
    passage: |-
      **Text 1**
      As a star cluster orbits our galaxy, it sheds stars into a thin stream. Examining one stream whose parent cluster has vanished, Kadri Tamm found a pronounced gap. Having traced the orbits of all known objects massive enough to have torn it open, and found that none came near, she concludes that the culprit was a clump of dark matter, the invisible substance thought to pervade the galaxy.
      **Text 2**
      Tamm’s orbital calculations are unimpeachable, and dark matter clumps, which I do not doubt exist, could certainly puncture a stream. But elimination is only as good as one’s list of suspects. Stars escaping a cluster drift steadily ahead of it or behind it; once the cluster is exhausted, nothing replenishes the stretch they have vacated. I would be more surprised to find such a stream unbroken.
    stem: |-
      Based on the texts, Tamm (Text 1) and the author of Text 2 would most likely disagree about the answer to which question?
    choices:
      - text: 'Did a visible object missing from Tamm’s calculations pass close enough to disturb the stream?'
        mistake: |-
          “List of suspects” hints at an overlooked passerby, but none is proposed. The overlooked cause is the exhaustion of the stream’s own cluster, which involves no close pass.
      - text: 'Would the stream be likely to have a gap if nothing massive had ever passed near it?'
        correct: true
      - text: 'Could an encounter with a clump of dark matter leave a gap in a stream that has lost its parent cluster?'
        mistake: |-
          They differ over whether this has been shown to have happened, not whether it could. The second author grants that such clumps “could certainly puncture a stream.”
      - text: 'Is the cluster that produced the stream still supplying it with stars?'
        mistake: |-
          The exhausted cluster is central to Text 2, but it isn’t in dispute. Text 1 itself describes a stream “whose parent cluster has vanished.”
    rationale: |-
      Tamm reasons that no visible object made the gap, so an invisible one did. That works only if a gap requires an encounter. Text 2 denies this unstated assumption: once a cluster runs out of stars, an empty stretch opens by itself.
      When a critic accepts someone’s facts but not the conclusion, look for the assumption that connects them.

  - id: ctc-037
    difficulty: medium
    topic: kintsugi repair
    passage: |-
      **Text 1**
      Collectors pay for the illusion that time has left an object untouched. That is why restorers of ceramics labor to match every tint of a glaze, and why sellers mention mended cracks in the smallest possible print. A repair may make a bowl usable again, but <u>it preserves the bowl’s worth only to the extent that it escapes notice.</u> The best restorer is the one whose work nobody sees.
      **Text 2**
      In the Japanese craft of kintsugi, broken pottery is rejoined with lacquer, and the seams are dusted with powdered gold. The process can take months, and the bright lines it leaves are the first thing a viewer sees. Practitioners of the tea ceremony have long treasured bowls mended in this way, sometimes prizing them above comparable bowls that were never broken.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to the underlined claim in Text 1?
    choices:
      - text: 'By observing that a repair can escape notice if the restorer devotes enough time to it'
        mistake: |-
          Kintsugi does take months, but that time isn’t spent on concealment. The finished seams are the first thing that anyone sees.
      - text: 'By conceding that a visible repair lowers a bowl’s worth even if the bowl can be used again'
        mistake: |-
          This restates the first author’s position. Text 2 gives no such ground, since its visibly mended bowls can be valued above unbroken ones.
      - text: 'By pointing out that a conspicuous repair can be compatible with a bowl’s being highly valued'
        correct: true
      - text: 'By arguing that a repair adds to a bowl’s worth only to the extent that its materials are costly'
        mistake: |-
          The gold makes this tempting, but the author never says that the price of materials is why the bowls are treasured, let alone the only reason.
    rationale: |-
      The underlined claim says that a repaired bowl keeps its worth only if the repair goes unnoticed. Kintsugi repairs are impossible to miss, and the bowls are treasured anyway, so the second author has an exception ready.
      Choose the response that the text’s evidence actually supports. Don’t supply a reason for the bowls’ value that the author never gives.

  - id: ctc-038
    difficulty: easy
    topic: mudskipper air breathing
    passage: |-
      **Text 1**
      Mudskippers are fish that spend much of their lives out of water, crawling over tropical mudflats at low tide. Their bodies are well suited to the task. Tiny blood vessels lie just beneath their damp skin, allowing oxygen to pass directly from the air into the blood. The lining of the mouth and throat absorbs oxygen in the same way whenever the fish takes a gulp of air.
      **Text 2**
      The water inside a mudskipper’s burrow holds too little oxygen for eggs to develop. In some species, the male solves this problem with his ability to gulp air. He fills his mouth at the surface, swims down, and releases the bubble in the chamber where the eggs are attached. He repeats the trip many times, keeping the eggs supplied until they are ready to hatch.
    stem: |-
      Which choice best describes a difference in focus between the two texts?
    choices:
      - text: 'Text 1 explains how mudskippers get oxygen for themselves, while Text 2 explains how some provide it to their eggs.'
        correct: true
      - text: 'Text 1 explains how mudskippers find food at low tide, while Text 2 explains how some dig their burrows.'
        mistake: |-
          Low tide and burrows are both mentioned, but only as settings. Neither author describes feeding or digging; both are writing about oxygen.
      - text: 'Text 1 describes how young mudskippers breathe, while Text 2 describes how their breathing changes with age.'
        mistake: |-
          Text 1 isn’t about young fish in particular, and Text 2 stops at hatching. No change in breathing over a lifetime is described.
      - text: 'Text 1 describes the benefits of gulping air, while Text 2 describes the harm that this behavior can do to eggs.'
        mistake: |-
          The first half is reasonable, but the second is backward. The male’s mouthfuls of air are what keep the eggs alive.
    rationale: |-
      Both texts discuss mudskippers and air, so ask who gets the oxygen. In Text 1, it passes through the skin and mouth into the fish’s own blood. In Text 2, a male carries it down to the eggs in his burrow.
      Sum up each text in a few words first, then make sure that both halves of your answer match.

  - id: ctc-039
    difficulty: hard
    topic: Budj Bim eel traps
    passage: |-
      **Text 1**
      At Budj Bim, in southeastern Australia, the Gunditjmara people began some 6,600 years ago to build channels and weirs that guided eels into ponds and traps. Scholars have tended to reserve the term “food producer” for societies that altered a species through breeding, and these eels, which spawn far out at sea, remained wild. But the criterion is too narrow: people who reengineer a habitat to increase its yield are producing food, whatever happens to the animal’s genes.
      **Text 2**
      We have stopped asking whether Budj Bim’s eels were domesticated before granting that they were farmed, and rightly so. Yet we extend this courtesy mainly where the labor was done in stone. Aboriginal communities elsewhere burned vegetation on careful schedules, creating pasture that multiplied the kangaroos they hunted. That their handiwork is easily mistaken for untouched country is a fact about our eyesight, not their economy.
    stem: |-
      Based on the texts, the author of Text 2 would most likely characterize the argument in Text 1 as
    choices:
      - text: 'sound in its verdict on Budj Bim but reliant on a criterion that excludes societies whose work left no lasting structures.'
        mistake: |-
          Text 2 does complain of a bias toward stone, but that bias lies in how scholars apply the idea. Text 1’s criterion, reengineering a habitat, requires no structures.
      - text: 'sound in its principle, which applies to more societies than have commonly been given the benefit of it.'
        correct: true
      - text: 'sound in its principle, which is better illustrated by the management of kangaroos than by the management of eels.'
        mistake: |-
          The kangaroo pastures are offered as another case deserving the same recognition. The author never ranks them above Budj Bim as an illustration.
      - text: 'sound in its verdict on Budj Bim but liable to blur the distinction between producing food and hunting wild animals.'
        mistake: |-
          A defender of the older definition might say this. The second author is happy to count kangaroo hunters as producers and wants the category applied more widely.
    rationale: |-
      Text 1’s principle is that reshaping a habitat to raise its yield counts as producing food. Text 2 approves (“rightly so”), then notes that scheduled burning did the same thing but goes unrecognized because it is hard to see. The principle already covers that case; scholars just haven’t applied it.
      Check the target of a “yet.” Here it faults common practice, not the argument.

  - id: ctc-040
    difficulty: easy
    topic: subscription inertia
    passage: |-
      **Text 1**
      Millions of people pay each month for streaming services, apps, and magazines that they no longer use. Economist Rosa Montoya says the reason is simple: when payments are automatic, customers forget about them. She proposes that companies be required to send a reminder before every charge. Once people are reminded, she predicts, they will cancel the subscriptions they do not want.
      **Text 2**
      Montoya is right that customers lose track of automatic payments, and reminders would certainly help. But remembering is just the first step. Some companies let people sign up with one click yet make them wait on the phone or fill out long forms to cancel. Faced with such chores, even customers who know about a charge may keep putting off the task. Canceling must also be made easy.
    stem: |-
      Based on the texts, what would the author of Text 2 most likely say about Montoya’s proposal in Text 1?
    choices:
      - text: 'It is unnecessary because most customers keep track of their payments.'
        mistake: |-
          The author mentions customers who know about a charge, but opens by agreeing with Montoya that people do lose track of automatic payments.
      - text: 'It is likely to solve the problem because canceling takes just one click.'
        mistake: |-
          The single click in Text 2 is for signing up. Canceling can involve phone calls and long forms, which is the author’s worry.
      - text: 'It is harmful because it would give customers more forms to fill out.'
        mistake: |-
          The long forms come from companies’ cancellation rules, not from Montoya’s reminders. The author says that reminders “would certainly help.”
      - text: 'It is useful but would probably not solve the whole problem.'
        correct: true
    rationale: |-
      The second author says that reminders “would certainly help” and then adds that remembering is “just the first step,” since canceling can be a chore. That makes Montoya’s proposal helpful but incomplete.
      When a text follows the pattern “she is right, but,” your answer needs to include both the agreement and the limit.

  - id: ctc-041
    difficulty: medium
    topic: stickleback armor
    passage: |-
      **Text 1**
      Ocean-dwelling threespine sticklebacks wear a row of bony plates, but populations that colonized lakes have repeatedly evolved to have far fewer. Biologist Wanjiru Kariuki attributes the pattern to water chemistry. Fresh water is poor in the calcium needed for bone, so a young fish that builds full armor there must sacrifice growth. Lightly plated fish reach breeding size sooner and leave more offspring.
      **Text 2**
      Plates help a stickleback survive the bite of a toothed fish in the open sea. In weedy lakes, argues biologist Pavel Horak, the greater danger comes from insect larvae that ambush young sticklebacks, and the best defense is a quick dart to safety. Because plates stiffen the body and slow that escape, he maintains, heavily armored individuals would be weeded out even in lakes rich in calcium.
    stem: |-
      Based on the texts, Kariuki (Text 1) and Horak (Text 2) would most likely agree with which statement about sticklebacks?
    choices:
      - text: 'Those in lakes would have kept their full armor if more calcium had been available.'
        mistake: |-
          Kariuki might accept this, since she blames water chemistry. Horak rejects it outright, expecting armored fish to lose out even where calcium is plentiful.
      - text: 'Those in lakes have less armor chiefly because they face different predators.'
        mistake: |-
          Predators are Horak’s explanation. Kariuki accounts for the same pattern through calcium and growth, without mentioning attacks of any kind.
      - text: 'Those in lakes lost armor because it was no longer useful, though it did them no harm.'
        mistake: |-
          Unused traits can fade away, but neither biologist argues that here. Each identifies real harm done by plates: slower growth or a slower escape.
      - text: 'Those in lakes are at a disadvantage if they retain the armor of their ancestors.'
        correct: true
    rationale: |-
      Kariuki thinks that full armor slows a lake fish’s growth. Horak thinks that it slows the fish’s escape. They name different costs, but both believe that keeping the ocean form’s plates is costly in a lake.
      When two people offer rival explanations, step back to a more general statement that both explanations depend on.

  - id: ctc-042
    difficulty: hard
    topic: Ottoman coffeehouses
    passage: |-
      **Text 1**
      In the 1840s, Ottoman authorities posted informants in Istanbul’s coffeehouses to record what patrons said. Sampling the surviving reports, historian Luc Thibault found that most of the conversations concern taxes, officials, or foreign affairs. Since the speakers did not know they were overheard, and so had no reason to censor themselves, he concludes that politics dominated coffeehouse talk.
      **Text 2**
      Surveillance files are seductive because they catch people unawares, and there is little reason to suppose that the agents who compiled them invented what they set down. But an agent might sit through an afternoon of chatter and file three sentences, knowing well what his superiors were paying to learn. Such documents are excellent evidence that a given opinion was voiced. The historian who starts computing proportions from them, however, is studying the state.
    stem: |-
      Based on the texts, the author of Text 2 would most likely say that Thibault’s conclusion (Text 1) is
    choices:
      - text: 'inadequately supported, since the reports could look much as they do even if patrons had seldom discussed public affairs.'
        correct: true
      - text: 'inadequately supported, since informants eager to please their superiors probably attributed to patrons opinions they had not voiced.'
        mistake: |-
          The informants did aim to please, but by selecting, not by fabricating. The author sees little reason to think that they invented anything.
      - text: 'probably the reverse of the truth, since the brevity of the reports indicates that patrons had little to say about public affairs.'
        mistake: |-
          This computes a proportion from the files, the very move that the author warns against. Reports filtered by agents can’t establish that political talk was rare, either.
      - text: 'premature, since the reports that he sampled may not be representative of all the reports that informants filed.'
        mistake: |-
          The problem is an unrepresentative sample, but it arose earlier, when agents chose what to write down. Reading every report ever filed wouldn’t repair it.
    rationale: |-
      Thibault rules out one distortion, self-censorship by speakers. Text 2 raises another: agents wrote down only what the government wanted to know. The files would therefore be full of politics whether it made up most of the talk or very little.
      Evidence that would look the same whether a claim is true or false can’t support that claim, and can’t refute it either.

  - id: ctc-043
    difficulty: easy
    topic: bamboo mass flowering
    passage: |-
      **Text 1**
      Some bamboo species grow for decades without flowering. Then nearly all the plants in a region bloom at once, drop their seeds, and die. Botanist Inés Escamilla believes that local weather provides the signal. A severe drought, she suggests, would be felt by every plant in an area at the same time, which would explain why they all flower together.
      **Text 2**
      Gardeners dug up several young plants from a wild bamboo grove and moved them to a distant greenhouse, where the plants were watered regularly and kept at a steady temperature. Thirty years later, the wild grove flowered after an unusually dry season. To the gardeners’ surprise, the greenhouse plants flowered that same year, although they had never gone without water. Nothing about their care had changed.
    stem: |-
      Based on the texts, which detail from Text 2 poses the greatest challenge to Escamilla’s explanation in Text 1?
    choices:
      - text: 'The well-watered plants flowered in the same year as the wild ones.'
        correct: true
      - text: 'The wild plants flowered following a season with very little rain.'
        mistake: |-
          This detail is in Text 2, but it helps Escamilla. Flowering after a dry season is just what her drought explanation predicts.
      - text: 'The wild plants grew for thirty years before they finally flowered.'
        mistake: |-
          A long wait is no problem for her. Text 1 already says that some bamboos grow for decades before they bloom.
      - text: 'The young plants survived being moved to a distant greenhouse.'
        mistake: |-
          Their survival made the comparison possible, but it says nothing about what triggers flowering, which is what Escamilla is trying to explain.
    rationale: |-
      Escamilla thinks that drought tells bamboo when to bloom. If so, plants that always had water shouldn’t have received the signal. Yet the greenhouse plants flowered in the same year as the wild grove.
      To find what challenges an explanation, work out what it predicts and look for the result that goes the other way.

  - id: ctc-044
    difficulty: hard
    topic: flamenco rhythm cycles
    passage: |-
      **Text 1**
      Several flamenco forms rest on a twelve-beat cycle whose accents are unevenly spaced. When Carmen Delorme silenced recordings in mid-cycle and asked listeners to clap where the next accent belonged, seasoned performers succeeded far more often than novices. Delorme infers that long training instills an internal representation of the entire cycle, one that keeps running without support from the music itself.
      **Text 2**
      In actual performance, the cycle is never bare. Guitarists approach each accent with conventional strumming figures, each of which all but announces how far off that accent is, at least to anyone who has heard it a thousand times. A listener so equipped could be right about what comes next while having no idea where in the twelve beats she was. Notably, Delorme’s recordings were of actual performances, and no silence she tested spanned more than one accent.
    stem: |-
      Based on the texts, the author of Text 2 would most likely agree with which statement about the seasoned performers in Delorme’s study (Text 1)?
    choices:
      - text: 'Their advantage may reflect a feature of the recordings rather than anything that they had acquired through experience.'
        mistake: |-
          The recordings matter, but novices heard the same ones. The strumming helps only someone who has heard it “a thousand times,” so experience remains essential.
      - text: 'Their advantage may stem from their experience without depending on the kind of knowledge that Delorme credits to it.'
        correct: true
      - text: 'Their advantage suggests that familiar strumming figures are the means by which they keep their position in the entire cycle.'
        mistake: |-
          This blends the two accounts. Text 2 says that a listener could use the figures while having “no idea” of her position in the cycle.
      - text: 'Their advantage would probably have been greater if the silences had been long enough to span several accents.'
        mistake: |-
          Delorme might expect this. If performers rely on a cue to the very next accent, though, longer silences should shrink their advantage.
    rationale: |-
      Delorme thinks that training gives performers a mental model of all twelve beats. Text 2 proposes that they simply recognize the strumming that precedes an accent, which would be enough for her task. That skill also comes from experience, but it is a different kind of knowledge.
      An alternative explanation often keeps part of the original. Identify exactly which part gets replaced.

  - id: ctc-045
    difficulty: medium
    topic: children’s pretend play
    passage: |-
      **Text 1**
      A child pretending to be a shopkeeper must keep track of what her customer wants and knows. Psychologist Harjit Sandhu argues that such games are how children learn to understand other minds. He notes that preschoolers who often engage in role-play score well on tests of perspective taking, and he urges schools to schedule more of it in order to build that ability.
      **Text 2**
      Children who role-play the most are indeed the best at grasping others’ points of view, says psychologist Leah Shapiro. But a game of make-believe quickly collapses unless the players can already follow one another’s thinking, so those who have the skill naturally play more. Pretending deserves a place in school because it is a joy, she says; it displays children’s social understanding without adding to it.
    stem: |-
      Based on the texts, Sandhu (Text 1) and Shapiro (Text 2) would most likely disagree about whether
    choices:
      - text: 'children who often role-play tend to be skilled at perspective taking.'
        mistake: |-
          This pattern is their common starting point. Shapiro’s “indeed” accepts it, and she goes on to dispute only why it exists.
      - text: 'schools are justified in setting aside time for children to role-play.'
        mistake: |-
          Shapiro rejects Sandhu’s reason for scheduling play, so this is tempting. But she still says that pretending “deserves a place in school.”
      - text: 'successful role-play involves attending to what other players think.'
        mistake: |-
          Both say that it does. Sandhu’s shopkeeper tracks what her customer knows, and Shapiro’s games collapse unless players follow one another’s thinking.
      - text: 'additional role-play would make children better at perspective taking.'
        correct: true
    rationale: |-
      Both psychologists see a link between role-play and understanding others. Sandhu believes that the play builds the skill. Shapiro believes that the skill comes first and that play displays it “without adding to it.” So only he would expect extra play to bring improvement.
      Test a possible disagreement by answering it for each person. You need one yes and one no.
