subskill: Transitions
questions:
  - id: trn-076
    difficulty: medium
    topic: malleefowl incubation mounds
    passage: |-
      The Australian malleefowl incubates its eggs in a mound of sand and rotting leaves, a method that spares the male from sitting on a nest but hardly saves him work. He spends much of the winter digging a pit and raking litter into it. ______ he must tend the finished mound for months, shifting sand to keep its temperature steady.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In other words,'
        mistake: |-
          Both sentences describe hard work, so they may seem to say the same thing. But building the mound and regulating its temperature are separate jobs.
      - text: 'Instead,'
        mistake: |-
          Tending a mound does replace sitting on a nest, but the blank follows the sentence about digging. The male does the digging and the tending.
      - text: 'For example,'
        mistake: |-
          This could introduce the first chore. Here it would make caring for a finished mound an example of digging a pit and filling it with litter.
      - text: 'Moreover,'
        correct: true
    rationale: |-
      The first sentence claims that a mound hardly saves the male any work. The second backs that up with one chore, building the mound. The last adds another chore, controlling its temperature, so “moreover” fits.
      When two sentences give separate pieces of support for one claim, link them with a word of addition.
  - id: trn-077
    difficulty: easy
    topic: Caral settlements
    passage: |-
      More than four thousand years ago, the people of Caral, an inland settlement in Peru’s Supe Valley, built large platform mounds and sunken circular plazas for public gatherings. ______ the people of Áspero, a fishing community on the nearby coast, raised platform mounds and laid out round plazas below ground level.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'By contrast,'
        mistake: |-
          One settlement was inland and the other coastal, but those are side details. The main point of each sentence is what people built, and that matches.
      - text: 'Similarly,'
        correct: true
      - text: 'For instance,'
        mistake: |-
          Áspero is a separate community, so its buildings can’t serve as an example of what the people of Caral built in their own settlement.
      - text: 'In other words,'
        mistake: |-
          The descriptions sound alike, which may suggest repetition. The second sentence gives new information, though, because it concerns a different group of builders.
    rationale: |-
      Compare what the two communities built. Caral had platform mounds and sunken circular plazas. Áspero had platform mounds and round plazas below ground level, which are the same two features. “Similarly” signals that match.
      When a text moves to a new subject that does the same thing as the first, expect a transition of likeness.
  - id: trn-078
    difficulty: hard
    topic: retrieval quizzes
    passage: |-
      A quiz is often likened to a thermometer, which registers a condition without appreciably altering it. The comparison is half right. A student who labors to summon a definition does furnish evidence of how firmly it was lodged in her memory. ______ she lodges it more firmly, rendering the measurement obsolete even as it is taken.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'To that end,'
        mistake: |-
          This would mean that she strengthens the memory in order to show how strong it was. The strengthening is a side effect, and it spoils the measurement.
      - text: 'In the process,'
        correct: true
      - text: 'Put differently,'
        mistake: |-
          The repeated words “lodged” and “firmly” suggest a paraphrase. Yet revealing a memory’s strength and increasing it are distinct, which is why the comparison is only half right.
      - text: 'After all,'
        mistake: |-
          This offers a reason to accept the previous sentence. That recall changes a memory is no reason to believe that recall measures it; it complicates that claim.
    rationale: |-
      A thermometer measures without altering. The comparison is “half right” because a quiz measures memory and alters it too. The words “even as it is taken” show that both happen in a single act of recall, and “in the process” introduces something that happens while another thing is being done.
      If you expect “however” and it isn’t offered, look for a second relationship, such as timing.
  - id: trn-079
    difficulty: easy
    topic: brown dwarf clouds
    passage: |-
      Brown dwarfs, objects more massive than planets but less massive than stars, are so far away that even powerful telescopes show them only as points of light. No one can see their clouds directly. ______ astronomers have managed to make rough maps of those clouds by tracking how the light changes as a brown dwarf spins.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Likewise,'
        mistake: |-
          Being unable to see the clouds is a limitation, while mapping them is a success. The two statements don’t describe matching situations.
      - text: 'For example,'
        mistake: |-
          An example here would have to show someone failing to see the clouds. This sentence reports that astronomers found a way around the problem.
      - text: 'Nevertheless,'
        correct: true
      - text: 'In other words,'
        mistake: |-
          This promises the same idea in new language, but the mapping of the clouds is fresh information that the earlier sentences wouldn’t lead you to expect.
    rationale: |-
      The text first presents an obstacle: nobody can see a brown dwarf’s clouds directly. Then it reports that astronomers have mapped the clouds anyway. “Nevertheless” means “in spite of that,” so it connects the obstacle to the achievement.
      A phrase like “have managed to” often tells you that something happened despite a difficulty.
  - id: trn-080
    difficulty: medium
    topic: Dickinson’s dashes
    passage: |-
      The dashes that crowd Emily Dickinson’s manuscripts are considered so essential to her poems’ halting rhythms that few scholars would think of removing them. ______ the marks were treated as blemishes: the editors who introduced her work to the public replaced many of them with commas and periods, hoping to make the poems look more polished.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Subsequently,'
        mistake: |-
          The sentence comes second on the page, but its events came first. The editors who introduced Dickinson to readers worked before today’s view took hold.
      - text: 'Accordingly,'
        mistake: |-
          This signals an action in keeping with what was just said. Treating the dashes as flaws goes against the belief that they are essential.
      - text: 'In addition,'
        mistake: |-
          Both sentences report opinions about the dashes, but the opinions clash and belong to different eras. The second can’t simply be added to the first.
      - text: 'Initially,'
        correct: true
    rationale: |-
      Watch the tenses. The dashes “are considered” essential now, but they “were treated” as blemishes by the editors who first brought out the poems. The text is stepping back to the beginning of the story, and “initially” marks that step.
      Put events in time order yourself, since a writer may mention the later one first.
  - id: trn-081
    difficulty: hard
    topic: password habits
    passage: |-
      Employers that make staff change passwords every ninety days reason that a stolen password will thereby soon become worthless. Sound as the logic seems, there is scant evidence that the policy leaves accounts less vulnerable. ______ the prospect of having to discard a password discourages people from memorizing an intricate one, nudging them toward the simple patterns that intruders try first.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Even so,'
        mistake: |-
          After “scant evidence,” this would introduce a point in the policy’s favor. The sentence instead describes a way in which the policy weakens passwords.
      - text: 'To that end,'
        mistake: |-
          The employers do have a goal, which is safer accounts. Pushing people toward easily guessed passwords is an unintended effect that works against that goal.
      - text: 'If anything,'
        correct: true
      - text: 'As a result,'
        mistake: |-
          Simple passwords result from the policy, but the previous sentence is about the lack of evidence for it. That lack isn’t what discourages people from memorizing intricate passwords.
    rationale: |-
      The second sentence denies that the policy has been shown to make accounts safer. The third goes further, suggesting that it makes them less safe by encouraging weak passwords. “If anything” follows a denial and says that the truth, if it leans either way, leans the opposite way.
      Look for this pattern: “It doesn’t help. If anything, it hurts.”
  - id: trn-082
    difficulty: easy
    topic: white dwarf pollution
    passage: |-
      Some white dwarf stars are described as polluted because their atmospheres contain iron and other heavy elements. According to astronomers, these stars are accreting the debris of disrupted planetary bodies. ______ the stars are pulling in the broken pieces of asteroids and small worlds that once circled them.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In other words,'
        correct: true
      - text: 'On the other hand,'
        mistake: |-
          The wording changes from technical to casual, but the idea stays the same. No competing explanation of the heavy elements is being offered.
      - text: 'Afterward,'
        mistake: |-
          This would make pulling in broken pieces a later stage. “Accreting debris” already means pulling in broken pieces, so there is just one event.
      - text: 'Despite this,'
        mistake: |-
          This sets up something that happens against expectations. The last sentence agrees completely with the astronomers’ account and only makes it easier to follow.
    rationale: |-
      Match the two sentences piece by piece. “Accreting” becomes “pulling in,” “debris” becomes “broken pieces,” and “planetary bodies” becomes “asteroids and small worlds.” The last sentence repeats the astronomers’ claim in everyday language, which is the job of “in other words.”
      When technical terms are followed by plain ones, check whether the writer is translating.
  - id: trn-083
    difficulty: hard
    topic: pika haypiles
    passage: |-
      The American pika stocks its winter haypile with alpine avens, a plant that becomes fit to eat in quantity only after months of storage, once its toxins have broken down. ______ the avens earns its place in the larder, the unwholesomeness that deters its collector being no less discouraging to the microbes that would rot the hoard.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'At that point,'
        mistake: |-
          The plant seems to earn its place once it is edible. But the service described depends on its being unwholesome, and by that point the toxins are gone.
      - text: 'In other words,'
        mistake: |-
          Becoming edible is one way to be useful, so this can look like a paraphrase. The sentence describes a different use, keeping the hoard from rotting.
      - text: 'In the meantime,'
        correct: true
      - text: 'As a result,'
        mistake: |-
          The breakdown of the toxins can’t be what discourages microbes. It is the intact toxins that protect the hoard, so their loss ends the benefit.
    rationale: |-
      The avens becomes food only after its toxins break down. The second sentence credits it with another job, repelling microbes, which it does through its “unwholesomeness.” That job can be done only while the toxins remain, during the months of waiting. “In the meantime” points to that interval.
      With time transitions, ask what conditions the sentence requires and when those conditions hold.
  - id: trn-084
    difficulty: medium
    topic: Hallstatt miners
    passage: |-
      Salt has preserved many objects in the prehistoric mines of Hallstatt, Austria, including shoes small enough for children. Taken alone, such a shoe is ambiguous evidence. Its wearer may have been put to work underground, carrying loads or tending lights. ______ the child may have had no duties and been brought along simply so that a parent could keep watch.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Consequently,'
        mistake: |-
          A child’s being put to work can’t lead to that same child’s having no duties. The sentences offer rival explanations, and neither causes the other.
      - text: 'Alternatively,'
        correct: true
      - text: 'Furthermore,'
        mistake: |-
          A second idea does arrive, but this word would pile it on top of the first. The child can’t have been both a worker and free of duties.
      - text: 'Specifically,'
        mistake: |-
          This would lead into more detail about the work that the child did. The sentence imagines that the child did no work at all.
    rationale: |-
      Calling the shoe “ambiguous” tells you that it can be read in more than one way. One reading is that the child worked in the mine; the other is that the child had no duties there. Only one can be true of a given child, so “alternatively” fits.
      Two sentences that each say “may have” often present competing possibilities.
  - id: trn-085
    difficulty: hard
    topic: ichthyosaur body shape
    passage: |-
      It is tempting to attribute ichthyosaurs’ spread across the oceans to the stiff, tuna-like body for which these marine reptiles are famous. The explanation founders on the fossil record, in which that efficient design does not become prevalent until around the start of the Jurassic. ______ ichthyosaurs were a far-flung group, their dispersal the work of more elongated, flexible swimmers.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'From then on,'
        mistake: |-
          This dates the group’s wide range to after the tuna-like body appeared. That order would support the very explanation that the text says the fossils defeat.
      - text: 'By then,'
        correct: true
      - text: 'As a result,'
        mistake: |-
          An efficient body sounds like a cause of wide travel, but that is the tempting idea being rejected. The dispersal is credited to differently shaped swimmers.
      - text: 'In other words,'
        mistake: |-
          The previous sentence says when a body shape became common. How widely ichthyosaurs ranged is a separate fact, which the argument needs and can’t get by rewording.
    rationale: |-
      “Founders” means “fails,” so the fossils must show that the tuna-like body didn’t cause the spread. The text says that this body became common late. That defeats the explanation only if ichthyosaurs had already spread, and “by then” supplies exactly that order.
      With time transitions, work out which sequence the argument needs. A cause can’t come after its effect.
  - id: trn-086
    difficulty: easy
    topic: secondhand clothing markets
    passage: |-
      Secondhand markets are an excellent place to buy clothes, offering low prices and styles that ordinary stores no longer carry. ______ finding a garment in the right size can take a frustrating amount of time. For most bargain hunters, though, the savings are well worth the longer search.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Admittedly,'
        correct: true
      - text: 'For example,'
        mistake: |-
          After praise for the markets, an example should show one of their benefits. A long, frustrating search for the right size is a drawback.
      - text: 'Similarly,'
        mistake: |-
          This would introduce another advantage like low prices or unusual styles. The sentence turns from what is good about the markets to what is annoying.
      - text: 'In short,'
        mistake: |-
          A summary would repeat that the markets are excellent places to shop. The difficulty of finding a size hasn’t been mentioned before and points the other way.
    rationale: |-
      The writer praises secondhand markets, mentions a drawback, and then returns to praise with “though.” The middle sentence admits a weakness without giving up the main claim, and “admittedly” introduces that kind of point.
      Read the sentence after the blank too. A later “though” or “still” often shows that the writer has just conceded something.
  - id: trn-087
    difficulty: medium
    topic: translating puns
    passage: |-
      A translator who encounters a pun first hunts for a word in the new language that happens to carry both of the original word’s meanings. ______ she can translate the line plainly and plant a pun of her own a few sentences later, so that the passage as a whole stays as playful as its author intended.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Failing that,'
        correct: true
      - text: 'In doing so,'
        mistake: |-
          This treats the two sentences as one action. Translating a line plainly isn’t part of finding a word with a double meaning; it gives up on finding one.
      - text: 'For instance,'
        mistake: |-
          The sentence does describe a way to handle puns, but it isn’t a case of the method just named, which keeps both meanings in a single word.
      - text: 'As a result,'
        mistake: |-
          Hunting for a matching word doesn’t itself produce a plain line and a new pun elsewhere. She turns to those only when the hunt comes up empty.
    rationale: |-
      “First” marks the translator’s preferred solution, a word that has both meanings. The next sentence describes a backup: drop the pun here and add another later. She would need it only if no such word turned up. “Failing that” means “if that doesn’t work.”
      Ask whether a second method illustrates the first or takes its place.
  - id: trn-088
    difficulty: hard
    topic: lotus leaf water repellency
    passage: |-
      Microscopic roughness does not itself repel water; it exaggerates whatever disposition a material already has. The wax on a lotus leaf is only moderately averse to water, but arranged over countless tiny bumps, it sheds droplets almost perfectly. ______ glass, which has some affinity for water, can be given a comparable texture that makes droplets spread into a clinging film.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Regardless,'
        mistake: |-
          This brushes the earlier information aside, as if glass behaved as it does in spite of it. Glass obeys the same rule that the leaf does, from the opposite starting point.
      - text: 'Consequently,'
        mistake: |-
          The behavior of glass follows from the opening principle, but the blank comes after the lotus leaf. A leaf’s shedding water doesn’t cause glass to hold it.
      - text: 'More precisely,'
        mistake: |-
          This would sharpen the statement about the lotus leaf’s wax. The sentence leaves the leaf behind and takes up another material with a different outcome.
      - text: 'Conversely,'
        correct: true
    rationale: |-
      The principle is that roughness exaggerates a material’s existing tendency. In the lotus leaf, a mild resistance to water becomes extreme. In glass, a mild attraction to water becomes extreme. The two cases are mirror images, and “conversely” introduces the reverse case.
      Distinguish a reversal that a rule predicts from an exception that holds in spite of the rule.
  - id: trn-089
    difficulty: medium
    topic: Ashoka’s edicts
    passage: |-
      Ancient rulers commonly had their military triumphs carved in stone, but the edicts of the Indian emperor Ashoka show little pride in warfare. ______ the edict that recounts his victory over the state of Kalinga reads as a confession, dwelling on the suffering of the defeated and declaring the conqueror’s deep remorse.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          The mention of a victory may look like an exception to Ashoka’s lack of pride. Read to the end: he regrets the victory, which confirms the claim.
      - text: 'Meanwhile,'
        mistake: |-
          This shifts to something separate going on at the same time. The Kalinga edict is one of the very edicts that the first sentence describes.
      - text: 'In fact,'
        correct: true
      - text: 'By comparison,'
        mistake: |-
          Ashoka does differ from other rulers, but “but” has already made that turn. Here the phrase would compare his edicts with one of their own number.
    rationale: |-
      The first sentence ends with a fairly mild claim: Ashoka’s edicts show little pride in war. The second makes a stronger claim in the same direction: he openly regrets a war that he won. “In fact” signals that step up in force.
      When a sentence contains “but,” the next transition usually connects to the part after it.
  - id: trn-090
    difficulty: easy
    topic: Hilma af Klint’s abstractions
    passage: |-
      Between 1912 and 1914, Wassily Kandinsky was exhibiting boldly abstract paintings in Germany and gaining fame as a pioneer of the style. ______ Hilma af Klint was spending those same years in Sweden quietly adding to her own series of abstract paintings, which she had begun independently in 1906.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Therefore,'
        mistake: |-
          Kandinsky’s fame didn’t cause af Klint to paint. The text says that she started her series on her own, years before the exhibitions it mentions.
      - text: 'For example,'
        mistake: |-
          Both artists made abstract paintings, but af Klint’s quiet work in Sweden isn’t an example of Kandinsky’s exhibiting or of his growing fame.
      - text: 'Meanwhile,'
        correct: true
      - text: 'Afterward,'
        mistake: |-
          Af Klint is mentioned second, yet she wasn’t working later. The phrase “those same years” places her activity alongside Kandinsky’s.
    rationale: |-
      The first sentence tells what Kandinsky was doing from 1912 to 1914. The second tells what af Klint was doing in another country during “those same years.” “Meanwhile” connects events that happen at the same time.
      Dates and time phrases are strong clues, so check them before you choose a transition.
  - id: trn-091
    difficulty: hard
    topic: change blindness
    passage: |-
      Our tendency to overlook changes in a scene would matter little if it were confined to peripheral details or if we knew to allow for it. Yet people can miss even the replacement, during a brief interruption, of the stranger they are addressing. ______ most of those asked to imagine such a switch are confident that it could never escape them.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'To be fair,'
        mistake: |-
          People’s confidence may sound like a point in their defense. For this writer it deepens the problem, since it shows that they don’t allow for their blindness.
      - text: 'Accordingly,'
        mistake: |-
          Missing a switch gives people no grounds for believing that they would catch one. Their confidence isn’t a logical outcome of the failure just described.
      - text: 'That is,'
        mistake: |-
          Both sentences involve the same switch, but one reports what people notice and the other what they believe about themselves. Neither is a rewording of the other.
      - text: 'What is more,'
        correct: true
    rationale: |-
      The opening names two things that would make the tendency harmless: its being limited to minor details, or our knowing about it. The second sentence rules out the first comfort. The last rules out the other, because people don’t suspect their own blindness. It adds a second reason for concern, so “what is more” fits.
      When a text announces two conditions, track how each gets answered.
  - id: trn-092
    difficulty: easy
    topic: Pluto nitrogen glaciers
    passage: |-
      On Pluto’s frigid surface, water ice is as hard as rock. Frozen nitrogen, however, remains soft enough there to bend and slide under its own weight. ______ thick deposits of nitrogen ice creep slowly downhill, forming glaciers that wind through valleys and spill onto the plain below.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'As a result,'
        correct: true
      - text: 'Even so,'
        mistake: |-
          This would fit if the previous sentence said that nitrogen ice is hard. It says that the ice is soft, so flowing is just what you would expect.
      - text: 'By contrast,'
        mistake: |-
          The contrast between water ice and nitrogen ice has already been drawn. The sentences on both sides of the blank are about nitrogen, and they agree.
      - text: 'Beforehand,'
        mistake: |-
          This reverses the order of events. The ice has to be soft enough to slide before it can move downhill and form glaciers.
    rationale: |-
      Nitrogen ice on Pluto is soft enough to slide under its own weight. That softness is the reason it creeps downhill as glaciers. The last sentence gives the effect of the fact before it, so “as a result” fits.
      To test for cause and effect, try joining the sentences with “and because of that.”
  - id: trn-093
    difficulty: medium
    topic: Olmec rubber
    passage: |-
      Latex tapped from the Panama rubber tree dries into a brittle solid, a poor material for a bouncing ball. The Olmec and later Mesoamerican peoples are thought to have solved this problem by treating the latex with a second plant product. ______ they stirred in juice from a morning glory vine, which made the finished rubber tough and elastic.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In addition,'
        mistake: |-
          This makes the vine juice an extra ingredient, used along with the “second plant product.” The juice is that product, now identified by name.
      - text: 'Specifically,'
        correct: true
      - text: 'Even so,'
        mistake: |-
          Elastic rubber differs from brittle latex, but the previous sentence has already moved on to the solution. Adding the juice doesn’t happen in spite of that solution.
      - text: 'Afterward,'
        mistake: |-
          The sentences can look like two steps in a recipe. Treating the latex and stirring in the juice are one step, described first loosely and then exactly.
    rationale: |-
      The second sentence leaves you wondering which “second plant product” was used. The last sentence answers that question: juice from a morning glory vine. It describes the same treatment in more exact terms, so “specifically” fits.
      A vague phrase just before a blank is often a sign that the details are coming next.
  - id: trn-094
    difficulty: hard
    topic: patent pools
    passage: |-
      Regulators look most kindly on a patent pool, in which firms license their inventions jointly, when none of the patents can substitute for another, since owners who were never rivals have no rivalry to suspend. ______ a pool can stifle competition, its members having little incentive to develop the alternatives whose absence won it approval.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Otherwise,'
        mistake: |-
          Pools of substitute patents can stifle competition, so this sounds right at first. But the pool described was approved for lacking alternatives, so it meets the regulators’ condition.
      - text: 'After all,'
        mistake: |-
          This would explain why regulators favor pools without substitutes. The sentence shows that those very pools can do harm, which is a reason against favoring them.
      - text: 'That is,'
        mistake: |-
          The first sentence says that such a pool has no rivalry to suspend. The second doesn’t reword that reassurance; it raises a worry about future rivalry.
      - text: 'Even then,'
        correct: true
    rationale: |-
      Regulators favor pools whose patents have no substitutes. Which kind of pool does the second sentence describe? The “absence” of alternatives “won it approval,” so it is the favored kind, and it can still stifle competition by discouraging new inventions. “Even then” says that a problem persists when a condition is met.
      After a stated condition, check whether the next sentence falls inside or outside it.
  - id: trn-095
    difficulty: easy
    topic: Rafflesia parasitism
    passage: |-
      The parasitic plant *Rafflesia* has no leaves or roots and spends most of its life hidden inside a rainforest vine. To reproduce, it needs to attract the carrion flies that carry its pollen. ______ it sends out an enormous red flower that smells like rotting meat, the flies’ favorite food.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'For this purpose,'
        correct: true
      - text: 'On the contrary,'
        mistake: |-
          A rotten smell would drive people away, but it draws these flies in. The sentence supports the need to attract them and denies nothing.
      - text: 'In spite of this,'
        mistake: |-
          The need for flies is no obstacle to producing a smelly flower. It is the very reason that the plant produces one.
      - text: 'In the same way,'
        mistake: |-
          This would compare two similar behaviors. The text describes only one behavior, making a flower, along with the need that the behavior meets.
    rationale: |-
      The second sentence names a goal: attracting carrion flies. The third tells how the plant achieves it, with a flower that smells like the flies’ food. “For this purpose” links a goal to the means of reaching it.
      When one sentence says what is needed, check whether the next explains how that need is met.
  - id: trn-096
    difficulty: hard
    topic: comet ion tails
    passage: |-
      Unlike a ship’s wake, a comet’s ion tail is indifferent to the direction of travel: the solar wind sweeps it directly away from the Sun, even when doing so puts it ahead of the comet. ______ the tail’s bearing is a compromise, albeit one so lopsided that the comet’s own motion typically accounts for only a few degrees of it.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In other words,'
        mistake: |-
          A lopsided outcome sounds like the wind’s total control restated. But a “compromise” gives the comet’s motion some influence, and the first sentence gave it none.
      - text: 'Consequently,'
        mistake: |-
          If the tail were wholly indifferent to the comet’s travel, no compromise could result. The second sentence amends the first instead of following from it.
      - text: 'What is more,'
        mistake: |-
          This adds a point while leaving the previous one intact. The tail can’t both ignore the comet’s motion and owe a few degrees to it.
      - text: 'Strictly speaking,'
        correct: true
    rationale: |-
      The first sentence says that the wind alone sets the tail’s direction. The second says that the direction is a “compromise” in which the comet’s motion plays a tiny part. So the first statement was nearly, but not exactly, true. “Strictly speaking” introduces that kind of fine correction.
      The gap between “no effect” and “a small effect” is enough to rule out a restatement.
  - id: trn-097
    difficulty: medium
    topic: Jevons paradox
    passage: |-
      Making a machine more efficient also makes it cheaper to run, which can encourage so much new use that total fuel consumption rises. ______ improved steam engines needed far less coal than earlier models to do the same work, and as industries across nineteenth-century Britain rushed to adopt them, the country burned more coal than ever.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'However,'
        mistake: |-
          “Far less coal” seems to clash with rising consumption if you stop there. The sentence ends with Britain burning more coal, exactly as the opening predicts.
      - text: 'In addition,'
        mistake: |-
          This would introduce a second, separate point about efficiency. The story of the steam engine contains the same point, played out in one time and place.
      - text: 'To illustrate,'
        correct: true
      - text: 'Instead,'
        mistake: |-
          This needs a rejected possibility for the steam engines to replace. The first sentence rejects nothing; it describes a pattern that the engines go on to follow.
    rationale: |-
      The first sentence states a general pattern: greater efficiency, then more use, then higher total consumption. The second follows the same three steps with steam engines and coal. It is a real case of the pattern, so “to illustrate” fits.
      Finish a long sentence before choosing, since its first half may seem to point in another direction.
  - id: trn-098
    difficulty: hard
    topic: Anna Atkins’s cyanotypes
    passage: |-
      Anna Atkins made her 1843 images of algae by laying specimens directly on light-sensitive paper, a method whose authority lay in dispensing with the illustrator. No intervening hand could flatter a specimen by redrawing an irregular frond. ______ none could clarify one: where thick fronds overlapped, the print recorded a featureless white mass that a draftsman would have resolved into parts.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In other words,'
        mistake: |-
          The sentences are built alike, but flattering and clarifying are different acts. Preventing the first is the method’s strength, while preventing the second is its weakness.
      - text: 'To that end,'
        mistake: |-
          This would make the loss of clarity a step taken to prevent flattery. The featureless patches were a cost of the method and accomplished nothing.
      - text: 'On the contrary,'
        mistake: |-
          Moving from a benefit to a drawback invites a contrast, but this phrase rejects an idea and supplies its opposite. Being unable to clarify is no opposite of being unable to flatter.
      - text: 'By the same token,'
        correct: true
    rationale: |-
      With no illustrator involved, nobody could make a specimen look better than it was. For that same reason, nobody could make it easier to read. One fact is an advantage and the other a drawback, but they are parallel and share one cause. “By the same token” means “similarly, and for the same reason.”
      Good news and bad news can be linked by likeness when the same logic produces both.
  - id: trn-099
    difficulty: easy
    topic: electronic ink
    passage: |-
      A printed page gives off no light of its own. Readers see the words because light from the surroundings bounces off the paper. ______ an electronic ink screen displays words by reflecting the light around it, so it remains easy to read even on a sunny beach.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'On the other hand,'
        mistake: |-
          You may expect a screen to be the opposite of paper. This particular screen relies on reflected light, just as the printed page does.
      - text: 'In the same way,'
        correct: true
      - text: 'As a result,'
        mistake: |-
          Light bouncing off a sheet of paper doesn’t make a screen reflect light. The two objects work alike, but neither one acts on the other.
      - text: 'For example,'
        mistake: |-
          The earlier sentences are only about printed paper. An electronic screen isn’t a type of printed page, so it can’t be an example of one.
    rationale: |-
      A printed page is visible because surrounding light bounces off it. An electronic ink screen is visible because it reflects surrounding light. “Bounces off” and “reflecting” describe the same process in two different objects, so “in the same way” fits.
      Go by what the text says about two things, even if you think of them as opposites.
  - id: trn-100
    difficulty: medium
    topic: Hildegard’s chants
    passage: |-
      Most medieval chant moves by small steps within a narrow range. The chants of the twelfth-century abbess Hildegard of Bingen often open with bold upward leaps. Some span two octaves, and many stretch a single syllable across a long run of notes. ______ her music asks more of a singer’s agility, range, and breath than typical chant does.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In short,'
        correct: true
      - text: 'By contrast,'
        mistake: |-
          The sentence compares Hildegard’s music with typical chant, but the blank links it to the description of her own chants, with which it fully agrees.
      - text: 'For instance,'
        mistake: |-
          The leaps, octaves, and long runs are already the examples. The closing statement is broader than they are, so it can’t be one instance of them.
      - text: 'Regardless,'
        mistake: |-
          This would mean that her music is demanding whether or not it has those features. The features are exactly what make it hard to sing.
    rationale: |-
      Line up the last sentence with the details before it. Leaps require “agility,” two octaves require “range,” and long runs require “breath.” The sentence condenses all three details into a single statement, so “in short” fits.
      If every part of a closing sentence points back to something already said, it is probably a summary.
