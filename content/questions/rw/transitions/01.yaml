subskill: Transitions
questions:
  - id: trn-001
    difficulty: easy
    topic: sunk costs in season tickets
    passage: |-
      People are often reluctant to waste something they have already paid for, even though the money is gone either way. The manager of a minor-league hockey team hoped to use this tendency to get more season ticket holders to attend weeknight games. ______ she began sending them messages showing how much each unused seat had cost.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'To that end,'
        correct: true
      - text: 'Even so,'
        mistake: |-
          “Even so” introduces something that happens despite what came before. The manager sends the messages because of her hope, not in spite of it.
      - text: 'Similarly,'
        mistake: |-
          Both sentences involve money already spent, but there is no second, comparable case here. The messages are how she pursues her one goal.
      - text: 'In other words,'
        mistake: |-
          This promises the same idea in new language. Hoping for better attendance is one thing, and sending messages is a new action.
    rationale: |-
      The second sentence names a goal: the manager “hoped” to fill more seats on weeknights. The last sentence tells what she did to reach it. “To that end” means “for that purpose,” so it links the two.
      Verbs like *hoped*, *aimed*, and *sought* often set up a transition of purpose.

  - id: trn-002
    difficulty: medium
    topic: elephant seal dives
    passage: |-
      During months at sea, northern elephant seals surface for only a few minutes between dives. Some of what they accomplish underwater hardly seems possible for an animal that must hold its breath. Sleeping, ______ takes place far below the waves, in brief naps during which a seal may drift downward in a slow spiral.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'by contrast,'
        mistake: |-
          Sleep seems like the opposite of accomplishing something, but it too happens underwater. It belongs among the surprising activities instead of standing apart from them.
      - text: 'for instance,'
        correct: true
      - text: 'likewise,'
        mistake: |-
          “Likewise” would need an earlier, specific activity for sleeping to resemble. The previous sentence only mentions a general group of activities.
      - text: 'in conclusion,'
        mistake: |-
          The sentence comes last, but it doesn’t wrap up earlier points. It introduces a detail, sleep, that hasn’t been mentioned before.
    rationale: |-
      “Some of what they accomplish underwater” announces a group of surprising activities without naming any. Sleeping far below the surface is one member of that group, so “for instance” fits.
      A transition tucked inside a sentence still connects that whole sentence to the one before. Try moving it to the front to test it.

  - id: trn-003
    difficulty: hard
    topic: Potosí silver
    passage: |-
      Founded in 1545 some 4,000 meters up in the Andes, where few crops grow, the silver-mining settlement of Potosí had to haul in nearly all its provisions by pack animal. Such handicaps hardly condemned it to remain a modest outpost. ______ by the early 1600s its population exceeded 100,000, rivaling those of major European capitals.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Indeed,'
        correct: true
      - text: 'Nevertheless,'
        mistake: |-
          This would work right after the list of hardships. But “hardly condemned” has already made that turn, and the large population agrees with it.
      - text: 'Admittedly,'
        mistake: |-
          “Admittedly” concedes a fact that counts against the writer’s point. A population above 100,000 is the best evidence for that point.
      - text: 'In turn,'
        mistake: |-
          This suggests the next link in a chain of effects. The population figure isn’t a further effect; it shows just how far from modest Potosí became.
    rationale: |-
      “Hardly condemned it to remain a modest outpost” means that Potosí did not stay small. The last sentence makes the same point more forcefully: it grew to rival European capitals. “Indeed” introduces that kind of strengthening.
      Watch for quiet negatives such as *hardly* and *scarcely*. They can reverse a passage’s direction before you reach the blank.

  - id: trn-004
    difficulty: easy
    topic: art forgery detection
    passage: |-
      A skilled forger can copy an old master’s brushwork closely enough to fool experienced collectors. Fooling a chemist, ______ is much more difficult. A tiny sample of paint may reveal a pigment, such as titanium white, that wasn’t manufactured until centuries after the supposed artist had died.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'therefore,'
        mistake: |-
          A forger’s success with collectors doesn’t cause the difficulty with chemists. That difficulty comes from what paint samples can reveal.
      - text: 'however,'
        correct: true
      - text: 'for example,'
        mistake: |-
          An example would show a forger successfully tricking someone. This sentence instead names a person who is hard to trick.
      - text: 'similarly,'
        mistake: |-
          The repeated idea of fooling makes the sentences sound alike, but “much more difficult” tells you that the two cases differ.
    rationale: |-
      The first sentence says that forgers can fool collectors. The second says that fooling a chemist is “much more difficult.” One task is within reach and the other may not be, so the sentences contrast, and “however” signals that.
      Sum up each sentence in a few words, then ask whether your summaries agree or pull apart.

  - id: trn-005
    difficulty: hard
    topic: Meroë ironworking
    passage: |-
      Over the centuries in which Meroë flourished beside the Nile, the Kushite city was transformed: it became the site of royal burials, and its scribes largely abandoned Egyptian writing for a script of their own. ______ its ironworkers tended their furnaces, heaping up slag whose oldest deposits predate these developments and whose newest postdate them.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'All the while,'
        correct: true
      - text: 'Thereafter,'
        mistake: |-
          Historical passages often move forward in time, but the oldest slag predates the changes. The ironworking can’t be placed simply after them.
      - text: 'In the same vein,'
        mistake: |-
          This would present ironworking as one more transformation. The slag shows the reverse: an activity that carried on steadily as other things changed.
      - text: 'Accordingly,'
        mistake: |-
          New burials and a new script aren’t offered as reasons for making iron, and they couldn’t explain work that began before they did.
    rationale: |-
      The clue comes at the very end. Some slag is older than the changes in burial and writing, and some is newer, so ironworking went on throughout the period when those changes took place. “All the while” means “during that whole time.”
      Read to the period before choosing. A closing detail can settle how two events are related in time.

  - id: trn-006
    difficulty: medium
    topic: gratitude letters
    passage: |-
      Students in psychologist Dana Merritt’s seminar wrote thank-you letters to former teachers and predicted how the teachers would react. The writers expected mild pleasure, but most recipients reported being deeply moved. ______ students in a separate exercise who complimented strangers aloud guessed that their words would matter far less than the strangers said they did.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Likewise,'
        correct: true
      - text: 'Conversely,'
        mistake: |-
          Spoken compliments differ from letters, and “far less” sounds negative. Yet both groups made the same error: they underestimated their effect on others.
      - text: 'Consequently,'
        mistake: |-
          The compliments were part of a separate exercise. The teachers’ reactions to the letters didn’t cause these students to guess too low.
      - text: 'Specifically,'
        mistake: |-
          This would introduce a closer look at the letter writers’ results. The sentence moves to a different activity with different recipients.
    rationale: |-
      The letter writers expected a smaller reaction than they got. The students who gave compliments also expected a smaller reaction than they got. Two separate cases with the same outcome call for “likewise.”
      When a passage describes two studies, compare their findings. Differences in the setup can distract you from a shared result.

  - id: trn-007
    difficulty: hard
    topic: insects in amber
    passage: |-
      Ground-dwelling beetles are missing from the younger of two neighboring amber deposits, and it is natural to infer that a drought recorded in the surrounding rock had killed them off. ______ a drought could well have purged the amber of such beetles: trees too parched for their resin to reach the ground would have sampled nothing from the forest floor, however thickly populated it remained.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Then again,'
        correct: true
      - text: 'After all,'
        mistake: |-
          Both sentences blame the drought, so this sounds like support. But a forest floor that stayed “thickly populated” is no reason to believe that the beetles died.
      - text: 'In other words,'
        mistake: |-
          Purging the amber of beetles sounds like killing them off. The words after the colon show the difference: the beetles may have been alive and simply never trapped.
      - text: 'As a result,'
        mistake: |-
          This makes the second sentence follow from the beetles’ dying off. It describes instead how the amber could lack beetles even if none had died.
    rationale: |-
      The first sentence infers that drought killed the beetles. The second also blames drought, but for something else: keeping resin off the ground, so that living beetles left no trace. That rival explanation weakens the inference, and “then again” introduces such a second thought.
      Two explanations can name the same cause and still compete. Check what each says actually happened.

  - id: trn-008
    difficulty: easy
    topic: hindsight bias
    passage: |-
      To demonstrate hindsight bias, a teacher first asked her students to estimate each finalist’s chance of winning the school’s chess tournament. She collected the estimates and waited for the tournament to end. ______ she asked the students to recall what they had written. Most remembered giving the winner better odds than they really had.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Beforehand,'
        mistake: |-
          This puts the steps out of order. The students already knew the winner when they tried to recall their estimates, so the tournament was over.
      - text: 'For example,'
        mistake: |-
          Asking students to recall their answers isn’t an example of collecting estimates or of waiting. It’s a separate step in the demonstration.
      - text: 'Afterward,'
        correct: true
      - text: 'In contrast,'
        mistake: |-
          The students’ memories do end up differing from their estimates, but this sentence only reports the teacher’s next step, which opposes nothing.
    rationale: |-
      The passage walks through a demonstration in order. The teacher “first” asked for estimates, then waited for the tournament to end, and then asked what the students remembered. “Afterward” places that last step where it belongs.
      A word like *first* tells you that a sequence has begun, so expect a later transition to continue it.

  - id: trn-009
    difficulty: medium
    topic: skunk cabbage heat
    passage: |-
      Eastern skunk cabbage blooms in late winter, when most neighboring plants still lie dormant under snow. By rapidly consuming starch stored underground, its flower spike can stay far warmer than the freezing air for days on end. ______ hikers often find the plant standing in a neat circle of bare, wet ground.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nonetheless,'
        mistake: |-
          Bare ground may seem surprising in a snowy setting, but it’s just what you would expect around a plant that gives off heat.
      - text: 'In comparison,'
        mistake: |-
          The opening compares skunk cabbage with its neighbors, but the last two sentences describe the same plant. Nothing is being measured against anything else.
      - text: 'That is,'
        mistake: |-
          What hikers find isn’t a rewording of how the plant stays warm. It’s a separate fact that the warmth brings about.
      - text: 'Hence,'
        correct: true
    rationale: |-
      The passage leaves one step for you to supply. The ground is covered in snow, and the plant stays warm for days, so the snow around it melts. The circle of bare, wet ground is the result, and “hence” means “for this reason.”
      If two sentences seem unrelated at first, ask whether the earlier one explains the later one.

  - id: trn-010
    difficulty: hard
    topic: woodpecker tongue anatomy
    passage: |-
      The bones supporting a woodpecker’s tongue loop around its skull, and engineers have credited them with cushioning the brain. Whether struts so slender could absorb much of a blow is doubtful. ______ a bird that lives by impact has nothing to gain from softening it, since whatever energy its head absorbed would have to be made good by striking harder.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'More precisely,'
        mistake: |-
          Both sentences are skeptical, but the second doesn’t sharpen the doubt about slender bones. It asks whether cushioning would be useful, not whether it is possible.
      - text: 'For this reason,'
        mistake: |-
          The bird’s having nothing to gain doesn’t follow from the bones’ slenderness. The sentence gives its own reason, which would hold even for thick bones.
      - text: 'In any case,'
        correct: true
      - text: 'To be fair,'
        mistake: |-
          This would introduce a point in the engineers’ favor. Showing that a cushion would only make the bird strike harder is a further blow to their idea.
    rationale: |-
      The second sentence doubts that the bones could cushion a blow. The third says that cushioning would be pointless even if they could. “In any case” sets an unsettled question aside for a point that holds however the question is answered.
      When two sentences attack the same idea, ask whether the second depends on the first or makes it unnecessary.

  - id: trn-011
    difficulty: medium
    topic: Mexican alebrijes
    passage: |-
      Oaxacan artisans favor copal wood for carving the fantastical, brightly painted creatures known as alebrijes. When freshly cut, the wood is soft enough to be shaped with a simple knife. ______ the tree’s branches grow in twisting forms that can suggest a coiled tail or an arched neck before carving has even begun.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'As a result,'
        mistake: |-
          Softness and twisting might seem connected, but how easily the cut wood can be carved isn’t presented as the cause of the living tree’s shape.
      - text: 'For instance,'
        mistake: |-
          This could follow a general statement about copal’s advantages. The previous sentence is about softness, though, and twisting branches don’t illustrate softness.
      - text: 'Moreover,'
        correct: true
      - text: 'Instead,'
        mistake: |-
          “Instead” replaces one idea with another. The wood is soft and the branches are twisted, so neither fact cancels the other.
    rationale: |-
      The first sentence says that artisans favor copal. The next gives one reason, its softness, and the last gives another, its suggestive shapes. “Moreover” adds a second point in support of the same idea.
      Notice the job that each sentence does. Two independent reasons for one claim are joined by a transition of addition.

  - id: trn-012
    difficulty: easy
    topic: queue design
    passage: |-
      After customers complained that the line they picked always seemed to be the slowest, the owner of a busy pharmacy made one change to the way people wait. ______ she replaced the four separate lines with a single winding line that sends each customer to the next open register.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          The new line doesn’t go against the owner’s decision to make a change. It is the very change that she made.
      - text: 'Additionally,'
        mistake: |-
          This would introduce a second change, but the passage says that the owner made just one and hasn’t yet told you what it was.
      - text: 'Meanwhile,'
        mistake: |-
          “Meanwhile” points to a different event happening at the same time. Both sentences here describe a single action by the owner.
      - text: 'Specifically,'
        correct: true
    rationale: |-
      The first sentence mentions “one change” but doesn’t say what it was. The second fills in the details: four lines became one. “Specifically” moves from a general statement to its exact content.
      If a sentence leaves you asking “What exactly?” and the next one answers, look for a transition that narrows the focus.

  - id: trn-013
    difficulty: hard
    topic: error-correcting codes
    passage: |-
      Error-correcting codes, which pad a message with extra bits so that a receiver can repair corrupted ones, make communication with distant spacecraft far more efficient. ______ every bit devoted to this padding is one that carries no new scientific data. The hours that would otherwise be lost to requesting and resending garbled transmissions dwarf that sacrifice.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'After all,'
        mistake: |-
          “After all” introduces a reason to believe the previous claim. Bits that carry no new data are a reason to doubt that the codes are efficient.
      - text: 'On the contrary,'
        mistake: |-
          You may sense the opposition, but this phrase rejects the previous statement outright. The final sentence shows that the writer still considers the codes efficient.
      - text: 'In other words,'
        mistake: |-
          The sentence returns to the extra bits, so it can feel like a paraphrase. But the first sentence claims a gain, and this one reports a cost.
      - text: 'To be sure,'
        correct: true
    rationale: |-
      The writer claims that the codes improve efficiency, mentions a cost, and then says that the savings “dwarf that sacrifice.” The middle sentence admits a drawback without giving up the claim. “To be sure” signals such a concession, much as “admittedly” does.
      Read past the blank’s sentence. If the writer returns to the original position, the interruption was probably a concession.

  - id: trn-014
    difficulty: easy
    topic: Nazca puquios
    passage: |-
      In the desert around Nazca, Peru, ancient channels called puquios still carry groundwater to farmers’ fields. The region’s rivers are dry for much of the year, but the flow in many puquios is perennial. ______ the water in these channels keeps running through every season.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'On the other hand,'
        mistake: |-
          The contrast with the dry rivers was already made by “but.” The last sentence agrees with the statement just before it.
      - text: 'Later,'
        mistake: |-
          The mention of seasons suggests time passing, but the passage isn’t telling events in order. Both sentences describe what is true now.
      - text: 'In other words,'
        correct: true
      - text: 'In addition,'
        mistake: |-
          This promises a new fact about the puquios. Running through every season is simply what it means for their flow to be perennial.
    rationale: |-
      *Perennial* means lasting all year. The final sentence says the same thing in everyday language: the water “keeps running through every season.” “In other words” introduces that kind of restatement.
      When a technical or unusual word appears right before the blank, see whether the next sentence is there to explain it.

  - id: trn-015
    difficulty: medium
    topic: capoeira circles
    passage: |-
      In capoeira, an Afro-Brazilian art blending combat and dance, two players trade kicks and dodges inside a circle of singers and musicians. The circle’s leader must sometimes calm a match that has grown too heated, ideally without halting it. ______ the leader may slow the rhythm of the berimbau, the musical bow whose tempo the players follow.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Failing that,'
        mistake: |-
          This introduces a backup plan for when the ideal can’t be achieved. Slowing the music achieves the ideal, calming the match while it continues.
      - text: 'By contrast,'
        mistake: |-
          A slow rhythm is unlike a heated match, but the sentences themselves aren’t opposed. One sets a task and the other carries it out.
      - text: 'Afterward,'
        mistake: |-
          This has the leader calming the match first and slowing the rhythm later. Slowing the rhythm is how the calming gets done.
      - text: 'For this purpose,'
        correct: true
    rationale: |-
      The leader has a goal: cool the match down without stopping it. Because the players follow the berimbau’s tempo, slowing the instrument does exactly that. The last sentence supplies the method, so “for this purpose” fits.
      Test for this relationship by asking “How?” after the earlier sentence and seeing whether the later one answers.

  - id: trn-016
    difficulty: hard
    topic: scaly-foot snail armor
    passage: |-
      Formidable as the iron sulfide coating of the deep-sea scaly-foot snail may prove to a predator, the label “armor” presumes more about its origin than is known. An animal that houses sulfur-processing bacteria, ______ must somehow rid itself of their by-products, and sulfur expelled into iron-rich water could harden into just such a sheath even if nothing ever attacked.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'nevertheless,'
        mistake: |-
          A hard sheath may seem to bring back the idea of armor. But a sheath that forms without any attacker agrees with the writer’s doubt about that label.
      - text: 'consequently,'
        mistake: |-
          This runs the logic backward. The snail’s need to expel waste doesn’t result from our uncertainty about the coating; it is the grounds for that uncertainty.
      - text: 'likewise,'
        mistake: |-
          “An animal” sounds like a second creature being compared with the snail. It is the snail itself, described in general terms, so there is no parallel case.
      - text: 'after all,'
        correct: true
    rationale: |-
      The first sentence claims that calling the coating “armor” assumes, without proof, that it arose for defense. The second shows why that assumption is unsafe: the coating could be a side effect of waste disposal. “After all” introduces a reason for a claim just made.
      When two sentences are linked by reasoning, check the direction. Here the conclusion comes first and its support follows.

  - id: trn-017
    difficulty: easy
    topic: wiki editor retention
    passage: |-
      The volunteers who run an online gardening encyclopedia wondered why so many new editors quit within a week. A survey showed that the newcomers were discouraged by the way their contributions were treated. ______ they disliked having their first edits erased by longtime members who offered no explanation.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'However,'
        mistake: |-
          Disliking erased edits is in line with feeling discouraged. “However” would need the newcomers to have had some opposite, positive reaction.
      - text: 'Otherwise,'
        mistake: |-
          “Otherwise” tells what would happen under different conditions or in other respects. This sentence stays with the same complaint and describes it more closely.
      - text: 'Regardless,'
        mistake: |-
          This would set aside the survey’s finding as unimportant. The sentence actually builds on that finding by saying what bothered the newcomers.
      - text: 'In particular,'
        correct: true
    rationale: |-
      “The way their contributions were treated” is broad. The last sentence picks out the treatment that bothered new editors: having their work erased with no explanation. “In particular” zooms in from a general complaint to a precise one.
      Compare how wide the two statements are. A move from broad to narrow needs a transition that focuses.

  - id: trn-018
    difficulty: medium
    topic: Oyo cavalry
    passage: |-
      Because tsetse-borne disease hindered breeding, West Africa’s Oyo Empire had to replenish its cavalry continually, at punishing cost, from northern markets. A weapon confers supremacy only while rivals lack it, and Oyo’s southern neighbors, with more flies and remoter suppliers, could keep scarcely any horses. The scourge that drained the empire’s treasury, ______ was also a guarantor of its power.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'by contrast,'
        mistake: |-
          The subject shifts from the neighbors back to Oyo, but the “scourge” is the same disease that left those neighbors without horses. The sentence builds on that fact.
      - text: 'then,'
        correct: true
      - text: 'granted,'
        mistake: |-
          A drained treasury sounds like a drawback being conceded. The sentence’s main claim, that the disease protected Oyo’s power, is the point the writer has been building toward.
      - text: 'moreover,'
        mistake: |-
          The word “also” suggests an added point, but no new fact arrives. The disease guaranteed Oyo’s power precisely by denying horses to rivals, as was just explained.
    rationale: |-
      Combine the premises. A weapon gives supremacy only if rivals lack it, and disease kept Oyo’s rivals from having horses. It follows that the disease, costly as it was, secured Oyo’s power. Set between commas, “then” means “it follows that.”
      A conclusion can sound like a reversal when it is paradoxical. Ask whether the earlier sentences have already proved it.

  - id: trn-019
    difficulty: medium
    topic: environmental DNA surveys
    passage: |-
      Aquatic animals constantly shed cells, leaving genetic traces that can be filtered from a bottle of water. Biologists who survey a stream for this environmental DNA don’t need to capture a rare salamander to confirm its presence. ______ they don’t even need to catch sight of one.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Still,'
        mistake: |-
          “Still” would introduce a limitation, such as something that biologists do have to do. This sentence removes yet another requirement instead.
      - text: 'In fact,'
        correct: true
      - text: 'Instead,'
        mistake: |-
          After “don’t need to capture,” you may expect to hear what biologists do in its place. The sentence gives no substitute action, only a stronger negative.
      - text: 'For example,'
        mistake: |-
          Seeing a salamander isn’t one kind of capturing it. The sentence goes beyond the previous claim rather than offering a case of it.
    rationale: |-
      Not having to capture an animal is impressive; not having to see it is more impressive yet. The word “even” marks the step up. “In fact” introduces a statement that pushes the previous one further in the same direction.
      When two sentences agree and the second is the bolder one, choose a transition of emphasis.

  - id: trn-020
    difficulty: medium
    topic: Ainu trade networks
    passage: |-
      Little in the eighteenth-century record sustains the picture of the Ainu as a people cut off from the world, remote as their northern homelands appeared to Japanese officials. ______ it was they who relieved the isolation of others, relaying Chinese silks by way of Sakhalin to a Japan whose own subjects were forbidden to travel abroad.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Even so,'
        mistake: |-
          Trade seems to come in spite of remoteness, but remoteness is only a side remark. The main clause denies that the Ainu were cut off, and their trading confirms that.
      - text: 'By comparison,'
        mistake: |-
          The Ainu and the Japanese are compared within the second sentence. Across the two sentences the subject stays the same: “they” are still the Ainu.
      - text: 'As a result,'
        mistake: |-
          The state of the historical record didn’t cause the Ainu to carry silks. Their trading is the evidence against the picture of isolation, not an effect of rejecting it.
      - text: 'On the contrary,'
        correct: true
    rationale: |-
      “Little… sustains the picture” is a disguised denial: the Ainu were not cut off. The next sentence asserts the very opposite of that picture, that they connected others to the world. “On the contrary” follows a denial and replaces the rejected idea with its reverse.
      This phrase can link two sentences that agree. What it opposes is the idea that the first one rejects.

  - id: trn-021
    difficulty: easy
    topic: Naica gypsum crystals
    passage: |-
      For hundreds of thousands of years, a cave beneath Naica, Mexico, was filled with warm, mineral-rich water that barely changed in temperature. These conditions allowed gypsum crystals to keep growing without interruption. ______ some of the crystals reached astonishing sizes, measuring about 11 meters from end to end.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'As a result,'
        correct: true
      - text: 'In spite of this,'
        mistake: |-
          The size is astonishing, but uninterrupted growth was no obstacle to it. Steady growth is the reason the crystals became so large.
      - text: 'Previously,'
        mistake: |-
          This would mean that the crystals were enormous before their long period of growth, which puts the events in the wrong order.
      - text: 'By comparison,'
        mistake: |-
          A measurement can suggest a comparison, but no other cave or set of crystals appears in the passage to compare these with.
    rationale: |-
      The crystals grew without interruption for a very long time, and that is why some became enormous. The earlier sentence gives the cause and the later one gives the effect, so “as a result” fits.
      For a quick check, join the two ideas with “and so.” If that sounds right, the relationship is cause and effect.

  - id: trn-022
    difficulty: medium
    topic: Lotte Reiniger’s silhouettes
    passage: |-
      An actor filmed in close-up can convey grief or delight with the slightest movement of the eyes, keeping the rest of the body still. The jointed black cutouts in Lotte Reiniger’s 1926 animated film *The Adventures of Prince Achmed*, ______ convey emotion mainly through the sweep of an arm or the curve of a whole figure.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'for example,'
        mistake: |-
          A named film often signals an example, but cutouts that gesture with their whole bodies don’t illustrate an actor using only the eyes.
      - text: 'on the other hand,'
        correct: true
      - text: 'accordingly,'
        mistake: |-
          This would make the cutouts’ broad gestures follow from what live actors can do. The actors’ abilities don’t determine how a silhouette moves.
      - text: 'in the same way,'
        mistake: |-
          Both the actor and the cutouts convey emotion, but the way they do it is precisely what differs: tiny eye movements versus sweeping gestures.
    rationale: |-
      Both sentences are about showing emotion, so look at the methods. The actor uses tiny eye movements and keeps the body still. Reiniger’s cutouts use arms and entire figures. The methods are opposites, which calls for “on the other hand.”
      A repeated verb only tells you that the topic is shared. The details after it reveal the relationship.

  - id: trn-023
    difficulty: hard
    topic: Bartók’s field recordings
    passage: |-
      A folk song exists only as what its many renditions share, so whatever a transcription gains in fidelity to one performance it forfeits in fidelity to the song. Composer Béla Bartók, replaying his wax-cylinder recordings at reduced speed, notated individual villagers’ most fleeting ornaments with astonishing precision. ______ his transcriptions misrepresent the songs that he labored to preserve.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'All the same,'
        mistake: |-
          Misrepresenting songs despite great precision sounds natural. But the opening says that precision about one performance is exactly what costs a transcription its fidelity to the song.
      - text: 'To that end,'
        mistake: |-
          This would make misrepresentation a step taken toward some goal. It was an unintended price of Bartók’s precision; his aim was to preserve the songs.
      - text: 'To that extent,'
        correct: true
      - text: 'In addition,'
        mistake: |-
          This treats misrepresenting the songs as a separate fact about the transcriptions. By the opening principle, it is the same precision seen from the other side.
    rationale: |-
      The first sentence sets up a trade-off: the truer a transcription is to one performance, the less true it is to the song. Bartók was extremely true to single performances, so he was untrue to the songs in the same measure. “To that extent” means “to just that degree.”
      A principle stated early can turn what looks like praise into the grounds for a criticism.

  - id: trn-024
    difficulty: medium
    topic: absolute direction languages
    passage: |-
      Speakers of Guugu Yimithirr, an Aboriginal language of Australia, traditionally locate a nearby cup by saying that it lies to the north or south. They use the same kind of term to give travel directions. Even their gestures preserve the true bearings of events they are recounting. ______ compass direction pervades their everyday communication.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In addition,'
        mistake: |-
          The passage has been listing habits, but the last sentence isn’t one more item. It’s the general point that all of the items demonstrate.
      - text: 'For instance,'
        mistake: |-
          This gets the relationship backward. The cup, the travel directions, and the gestures are the examples, and the final sentence is the generalization.
      - text: 'In short,'
        correct: true
      - text: 'Nonetheless,'
        mistake: |-
          The word “even” flags the gestures as surprising, but the final sentence agrees with that detail instead of pushing against it.
    rationale: |-
      Three sentences give three settings in which speakers rely on compass directions: locating objects, guiding travelers, and gesturing. The last sentence condenses them into one broad statement, and “in short” announces a summary.
      If a closing sentence is more general than everything before it and adds no new detail, it is probably summing up.

  - id: trn-025
    difficulty: easy
    topic: barn owl hearing
    passage: |-
      Several features of a barn owl’s body help the bird locate prey by sound alone. ______ the stiff feathers around its heart-shaped face form a dish that funnels faint noises toward its ears. With such equipment, the owl can strike a mouse in complete darkness.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'However,'
        mistake: |-
          Feathers may not seem related to hearing, but these ones gather sound. They support the opening claim instead of contradicting it.
      - text: 'For example,'
        correct: true
      - text: 'Finally,'
        mistake: |-
          “Finally” introduces the last item in a series. The facial feathers are the first and only feature that the passage describes.
      - text: 'Likewise,'
        mistake: |-
          This would compare the feathers with some other feature already described, but the opening sentence doesn’t name any particular feature.
    rationale: |-
      The passage opens by saying that “several features” help the owl find prey by sound. The dish of facial feathers is one of those features, so “for example” is the logical link.
      Words such as *several*, *many*, and *various* often introduce a group from which the next sentence will pick one member.
