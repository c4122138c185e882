subskill: Words in Context
questions:
  - id: wic-101
    difficulty: easy
    topic: Hassan Fathy’s mud brick
    passage: |-
      Egyptian architect Hassan Fathy designed houses with thick mud-brick walls that slow the passage of daytime heat and with openings placed to catch the breeze. This approach to cooling is highly ______: it keeps rooms comfortable while using very little energy or money.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'efficient'
        correct: true
      - text: 'decorative'
        mistake: |-
          Decorative means made to look attractive. Architects do care about appearance, but the text discusses only comfort and what it costs.
      - text: 'unpredictable'
        mistake: |-
          Unpredictable means hard to count on. Breezes come and go, yet the text says without hesitation that the design keeps rooms comfortable.
      - text: 'luxurious'
        mistake: |-
          Luxurious means richly and expensively comfortable. It picks up on “comfortable” but clashes with an approach that takes very little money.
    rationale: |-
      The words after the colon explain the blank: the design does its job “while using very little energy or money.” Getting a good result from few resources is what it means to be efficient.
      When a colon follows a blank, cover the choices and read the explanation first. You can often predict the word yourself.

  - id: wic-102
    difficulty: medium
    topic: sandgrouse water-carrying feathers
    passage: |-
      A male sandgrouse carries water to his chicks in specially coiled belly feathers. The ability is valuable because desert rain pools are so ______: a pair may lay its eggs a short walk from one and yet, by the time the chicks hatch, have to rely on a spring many miles away.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'remote'
        mistake: |-
          Remote means far away, which fits the spring. The blank describes the rain pools, and one of those was only a short walk from the nest.
      - text: 'transient'
        correct: true
      - text: 'dependable'
        mistake: |-
          Dependable means reliable, echoing “rely on.” If the pools could be trusted, the birds would have no need to travel to a distant spring.
      - text: 'secluded'
        mistake: |-
          Secluded means hidden from view. Hidden water would be hard to find, but this pair begins beside a pool; the trouble comes only as time passes.
    rationale: |-
      Compare the two moments. When the eggs are laid, a pool is close by; when they hatch, the birds must use water miles away. The pool has evidently dried up, so such pools are transient, or short-lived.
      If a text shows a before and an after, work out what changed between them. The blank often names that unstated change.

  - id: wic-103
    difficulty: hard
    topic: 'fiction: colony ship gardener'
    passage: |-
      The following text is from a short story.
      Nowhere in the ship’s plans was there a bunk for a gardener. This was no oversight: so exquisite were the greenhouse sensors that the designers had fully expected them to ______ human judgment. Ilse, who slept on sacks of seed and could smell root rot two days before any alarm sounded, thought of the designers often, and not unkindly.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'obviate'
        correct: true
      - text: 'presuppose'
        mistake: |-
          To presuppose something is to require it in advance. The greenhouse did turn out to need a person, but designers who expected that would have provided a bunk.
      - text: 'corroborate'
        mistake: |-
          To corroborate is to confirm. The alarms do eventually confirm Ilse’s nose, but the blank gives the designers’ expectation, and they planned on having no gardener.
      - text: 'expedite'
        mistake: |-
          To expedite is to speed up. Good sensors might help a gardener decide faster, but that wouldn’t explain deliberately leaving the gardener out of the plans.
    rationale: |-
      The missing bunk was “no oversight,” so the designers left it out on purpose. They must have believed that the sensors would make a gardener’s judgment unnecessary, and to obviate something is to remove the need for it.
      Ilse proves them wrong, but the blank belongs to their point of view. Keep what characters expected separate from what really happened.

  - id: wic-104
    difficulty: easy
    topic: office-to-housing conversions
    passage: |-
      Turning an office tower into apartments sounds simple, but one problem has been ______. Year after year, in project after project, architects have struggled to bring daylight to rooms near the center of these wide buildings, and the difficulty shows no sign of going away.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'persistent'
        correct: true
      - text: 'overlooked'
        mistake: |-
          Overlooked means unnoticed. People who think conversions are simple may miss the problem, but architects have been wrestling with it for years.
      - text: 'temporary'
        mistake: |-
          Temporary means lasting a short while. The text mentions time, but only to stress that the difficulty keeps returning and isn’t ending.
      - text: 'exaggerated'
        mistake: |-
          Exaggerated means made to seem bigger than it is. The writer treats the lack of daylight as a real obstacle and never plays it down.
    rationale: |-
      Three phrases point the same way: “year after year,” “project after project” and “no sign of going away.” A problem that continues like this is persistent.
      Writers repeat an idea when it matters, so if you notice several phrases with one meaning, choose the word that would sum them all up in a headline.

  - id: wic-105
    difficulty: easy
    topic: Athenian ostracism
    passage: |-
      Ancient Athenians could vote to banish a politician by scratching his name on pottery fragments. In one well, archaeologists found 190 fragments naming Themistocles, written by only about fourteen people. This is unlikely to be an accident; it suggests a ______ effort by his opponents, who seem to have prepared ballots in advance.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'careless'
        mistake: |-
          Careless means done without attention. Fragments dumped in a well may look that way, but making ballots ahead of time takes forethought.
      - text: 'reluctant'
        mistake: |-
          Reluctant means unwilling. Only a few people did the writing, but they produced 190 ballots, which suggests that they were eager.
      - text: 'deliberate'
        correct: true
      - text: 'generous'
        mistake: |-
          Generous means kind and giving. The ballots may have been meant as handouts, but their purpose was to get a rival banished.
    rationale: |-
      The text says the find is “unlikely to be an accident” and that the ballots were prepared “in advance.” An effort that is planned and made on purpose is deliberate.
      When a sentence rejects one idea and then offers another, the blank is often the opposite of the rejected one. Here you need the opposite of accidental.

  - id: wic-106
    difficulty: medium
    topic: matte painting
    passage: |-
      Modern viewers are often astonished to learn that the castles and skylines in many classic films were pictures painted on glass. Studio crews of the 1940s would have been puzzled by the fuss. To them, matte painting was an entirely ______ solution, one that a director would no more remark on than the use of a microphone.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'ingenious'
        mistake: |-
          Ingenious means strikingly clever. That is how astonished modern viewers might see the technique, but the blank gives the opinion of the unimpressed crews.
      - text: 'conventional'
        correct: true
      - text: 'obsolete'
        mistake: |-
          Obsolete means no longer in use. Painting on glass may be outdated today, but in the 1940s it was as current as the microphone.
      - text: 'provisional'
        mistake: |-
          Provisional means serving only until something better comes. A painted castle does stand in for a real one, but the paintings stayed in the finished films.
    rationale: |-
      “To them” shifts from today’s viewers to the old studio crews, who found matte painting no more remarkable than a microphone. Something so standard that nobody comments on it is conventional.
      Comparisons are useful clues. Ask what quality the second item, here an everyday piece of equipment, was chosen to represent, and give that quality to the first.

  - id: wic-107
    difficulty: hard
    topic: 'fiction: recreating an aunt’s soup'
    passage: |-
      The following text is from a short story.
      Eight pots of soup Mina had blamed on the lentils, the stove, the city water. Not until the ninth, which was as dull as the rest, would she <u>entertain</u> the thought that had stood so long at the door: that her aunt, dictating the recipe with such a show of generosity, had left something out. She told no one, and she slept badly.
    stem: |-
      As used in the text, what does the word “entertain” most nearly mean?
    choices:
      - text: 'Relish'
        mistake: |-
          To relish is to enjoy, which is close to the everyday sense of entertainment. But Mina resisted this thought for eight pots, and it costs her sleep.
      - text: 'Propound'
        mistake: |-
          To propound an idea is to put it forward for others to weigh. Mina does arrive at a theory, but she tells no one about it.
      - text: 'Countenance'
        correct: true
      - text: 'Conceive'
        mistake: |-
          To conceive a thought is to form it for the first time. This one had already “stood so long at the door”; what’s new is her letting it in.
    rationale: |-
      The suspicion has been waiting “at the door” while Mina blames everything else. After the ninth failure she finally lets it in, allowing that it might be true. To countenance an idea is to admit it as possible or acceptable.
      With a familiar word in an unfamiliar role, describe the action in your own terms first, then test each choice against every detail.

  - id: wic-108
    difficulty: hard
    topic: sibling teaching
    passage: |-
      Asked to tell a younger sibling how to cast a fishing net, the children in Lian Tang’s study, who had spent years acquiring the skill, offered little beyond “you just throw it.” Tang cautions against taking such answers as the measure of what they knew. Their understanding was no less sophisticated for being ______, as became clear whenever they reached over and minutely adjusted a pupil’s grip.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'innate'
        mistake: |-
          Innate means present from birth. An inborn skill might well be hard to explain, but these children had “spent years acquiring” theirs.
      - text: 'rudimentary'
        mistake: |-
          Rudimentary means basic or undeveloped. That describes the children’s spoken answers, which Tang warns us not to confuse with their sophisticated understanding.
      - text: 'ostensible'
        mistake: |-
          Ostensible means apparent but perhaps not real. The situation is the reverse: their knowledge was real even though their answers made it seem absent.
      - text: 'tacit'
        correct: true
    rationale: |-
      “No less sophisticated for being” means “sophisticated even though it was.” The blank must name a seeming weakness that doesn’t cancel real expertise. The children can correct a grip but can’t put what they know into words, so their understanding is tacit, or unspoken.
      Rewrite a knotty negative phrase in plain language before trying any of the choices in it.

  - id: wic-109
    difficulty: easy
    topic: conodont teeth
    passage: |-
      For more than a century, the extinct sea animals called conodonts were known only from their tiny, rigid teeth. Fossils described in the 1980s finally revealed the rest of the creature. Unlike its teeth, its eel-like body was ______, able to bend easily from side to side as it swam.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'durable'
        mistake: |-
          Durable means long-lasting. That suits the teeth, which survived as fossils so often, but the body is being set apart from them.
      - text: 'miniature'
        mistake: |-
          Miniature means very small. The teeth are already called tiny, so this would make no contrast, and size doesn’t explain bending.
      - text: 'motionless'
        mistake: |-
          Motionless means still. A fossil doesn’t move, of course, but the sentence pictures the living animal bending as it swam.
      - text: 'flexible'
        correct: true
    rationale: |-
      You get two clues. “Unlike its teeth” calls for the opposite of “rigid,” and the phrase after the blank says the body could “bend easily.” Flexible satisfies both.
      A description that comes right after a blank, set off by a comma, frequently restates the missing word. Read on to the period before you choose.

  - id: wic-110
    difficulty: medium
    topic: Monte Testaccio amphorae
    passage: |-
      Rome’s Monte Testaccio is a hill made of millions of discarded olive oil jars. Though it was a dump, the placement of its contents was hardly ______. Excavations show that workers lined up nearly whole jars to form retaining walls, packed smaller fragments behind them, and raised the mound one level terrace at a time.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'methodical'
        mistake: |-
          Methodical means orderly, and the work certainly was. But “hardly” reverses the blank, so this would deny the very order that the excavations revealed.
      - text: 'laborious'
        mistake: |-
          Laborious means taking much effort. “Hardly laborious” might describe an ordinary dump, but building walls and terraces from millions of jars was heavy work.
      - text: 'conspicuous'
        mistake: |-
          Conspicuous means easy to notice. Excavation did uncover the details, but “though it was a dump” sets up a point about orderliness, not visibility.
      - text: 'arbitrary'
        correct: true
    rationale: |-
      You would expect things in a dump to lie wherever they were tossed. The walls and terraces show that these jars were placed according to a plan, so their placement was hardly arbitrary, meaning hardly random.
      Treat “hardly” as “not.” The word that follows it should name the expectation that the evidence goes on to overturn.

  - id: wic-111
    difficulty: hard
    topic: Grimm tale revisions
    passage: |-
      Readers who know the Grimms’ tales from the polished seventh edition of 1857 sometimes suppose that the brothers came late to softening their material. Yet already in the second edition, of 1819, Snow White’s murderous mother has become a stepmother. Such changes neither completed the tales’ domestication nor were incidental to it; rather, they ______ the decades of retouching that would fit the collection for the nursery.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'recapitulated'
        mistake: |-
          To recapitulate is to repeat or sum up what came before. The 1857 edition is mentioned first, but the 1819 changes preceded the decades of retouching.
      - text: 'presaged'
        correct: true
      - text: 'forestalled'
        mistake: |-
          To forestall is to prevent by acting early. These changes did come early, but the later retouching took place all the same.
      - text: 'consummated'
        mistake: |-
          To consummate is to bring to completion. That would make the changes important, as the writer believes, but the sentence denies that they finished the process.
    rationale: |-
      Put the events in order: the changes of 1819 came first, and decades of similar softening followed. The early edits didn’t finish that work but weren’t unrelated to it. They presaged it, giving an advance sign of what was coming.
      When a passage presents dates out of sequence, sketch a timeline. Many difficult verbs differ mainly in which way they point in time.

  - id: wic-112
    difficulty: medium
    topic: saiga noses
    passage: |-
      A male saiga antelope already looks imposing to rivals when he raises his horned head. During the breeding season, he can ______ this impression by tensing and extending his drooping nose as he roars. The longer airway deepens the sound, and deep calls are typical of large animals.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'initiate'
        mistake: |-
          To initiate is to begin. The roar does make an impression, but “already” tells you that this one exists before he makes a sound.
      - text: 'augment'
        correct: true
      - text: 'counteract'
        mistake: |-
          To counteract is to work against. A drooping nose may seem comical to us, but its effect is to make him sound larger and so more imposing.
      - text: 'assess'
        mistake: |-
          To assess is to evaluate. Listening rivals may do that with the call, but the subject of this sentence is the male producing it.
    rationale: |-
      The male “already” looks imposing, and stretching his nose makes him sound like a large animal too. The second signal adds to the first, so he augments, or increases, the impression.
      Here the evidence arrives a full sentence after the blank. Find out what an action accomplishes before you settle on a verb for it.

  - id: wic-113
    difficulty: easy
    topic: 'fiction: dishwasher studies the chef'
    passage: |-
      The following text is from a short story.
      From the sink, Teo watched everything Chef Balde did. Each night she opened the cooler and sniffed the containers one by one. “The broth will <u>keep</u> until Friday,” she would say, “but these mussels will spoil by morning.” Teo dried his hands and wrote it down.
    stem: |-
      As used in the text, what does the word “keep” most nearly mean?
    choices:
      - text: 'Take control'
        mistake: |-
          Keeping something can mean having it in your control, and the chef is in charge. But the subject here is broth, which controls nothing.
      - text: 'Continue cooking'
        mistake: |-
          “Keep” often means continue, as in “keep stirring.” This broth is sitting in a cooler, though, so it isn’t being cooked.
      - text: 'Stay fresh'
        correct: true
      - text: 'Remain hidden'
        mistake: |-
          You can keep a secret, and Teo seems to be collecting the chef’s. Yet she is checking whether food has gone bad, not hiding it.
    rationale: |-
      The chef contrasts two foods: the broth will keep, “but” the mussels “will spoil.” In her sentence, keeping is the opposite of spoiling, so it means staying fresh.
      Short, common words have many meanings. Put each choice into the sentence in place of the underlined word and see which one preserves the speaker’s point.

  - id: wic-114
    difficulty: medium
    topic: Arctic ground squirrel hibernation
    passage: |-
      In thirty years of monitoring one colony of Arctic ground squirrels, Joanna Redding’s team had seen females end hibernation as late as May and as early as the first week of April. A female’s emergence in mid-March was therefore ______ at the site, though the team, having measured unusually warm soil all winter, was at no loss to account for it.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'inexplicable'
        mistake: |-
          Inexplicable means impossible to explain. The date was startling, but being “at no loss to account for it” means that the team had an explanation ready.
      - text: 'unprecedented'
        correct: true
      - text: 'inevitable'
        mistake: |-
          Inevitable means certain to happen. Warm soil may have encouraged it, but “therefore” draws on the earlier records, which gave no reason to expect a March date.
      - text: 'representative'
        mistake: |-
          Representative means typical of a group. The team had seen a wide range of dates, but mid-March falls outside that range altogether.
    rationale: |-
      The earliest date in thirty years of records was in April, so nothing like a mid-March emergence had been seen there. An event with no earlier example is unprecedented.
      The “though” clause adds that the team could still explain it. Use both halves of a sentence like this: one suggests the meaning, and the other eliminates a near miss.

  - id: wic-115
    difficulty: hard
    topic: childhood amnesia
    passage: |-
      That adults recall almost nothing of their first three years is as secure a finding as psychology possesses, and no one doubts that some process must be responsible, since toddlers themselves remember events for months. But the regularity of an effect is no guarantee that its cause will not be ______: one can predict, within a year or so, where a stranger’s memories will begin and be quite unable to say why.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'manifest'
        mistake: |-
          Manifest means obvious. Regularity is indeed no guarantee that a cause will be obvious, but the sentence contains a second negative, “will not be.”
      - text: 'illusory'
        mistake: |-
          Illusory means not real. Being unable to name a cause doesn’t make it imaginary, and the text says no one doubts that there is one.
      - text: 'capricious'
        mistake: |-
          Capricious means changing unpredictably. It makes a neat opposite for “regularity,” but the illustration shows a cause that is unknown, with no sign that it behaves erratically.
      - text: 'opaque'
        correct: true
    rationale: |-
      Cancel the negatives: “no guarantee that its cause will not be” amounts to “its cause may still be.” The example then shows people predicting the forgetting while “unable to say why.” A cause that resists understanding is opaque.
      With stacked negatives, restate the sentence positively and reread it with your word in place. Losing track of just one produces the opposite meaning.

  - id: wic-116
    difficulty: hard
    topic: Venetian Arsenal
    passage: |-
      If sixteenth-century Venice sometimes sent out a smaller fleet than its commanders wished, the fault can seldom be laid to any ______ of vessels. The Arsenal, the state shipyard, was better at producing galleys than the republic was at finding people to row them, and recruiters had to scour Dalmatia and Crete while finished hulls waited in their sheds.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'paucity'
        correct: true
      - text: 'surfeit'
        mistake: |-
          A surfeit is an excess, which is what Venice had. But the blank names a suspected cause of small fleets that the writer rejects, and nobody would suspect excess.
      - text: 'requisition'
        mistake: |-
          Requisition is the official seizure of property for public use. It suits wartime, but these ships came from the state’s own yard, and seizures would enlarge a fleet.
      - text: 'homogeneity'
        mistake: |-
          Homogeneity is sameness. One shipyard might well turn out identical galleys, but the evidence concerns how many were available, not whether they varied.
    rationale: |-
      The natural explanation for a small fleet is too few ships. The writer says that this was “seldom” the trouble, since hulls sat waiting for rowers. The blank names the rejected explanation: a paucity, or shortage, of vessels.
      When a sentence clears something of blame, the missing word describes the accusation. Don’t pick the word that describes the true state of affairs.

  - id: wic-117
    difficulty: easy
    topic: fork-tailed drongo false alarms
    passage: |-
      The fork-tailed drongo, an African bird, steals food by sounding false alarms that send other animals running. When its own alarm stops working, the drongo will ______ the warning calls of other species, copying them so closely that its victims are fooled again.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'ignore'
        mistake: |-
          To ignore is to pay no attention. The victims learn to ignore the drongo’s alarm, but the drongo must listen carefully to copy other calls.
      - text: 'interrupt'
        mistake: |-
          To interrupt is to break in on something. The drongo interrupts other animals’ meals, but what it does with their calls is reproduce them.
      - text: 'obey'
        mistake: |-
          To obey is to do as you’re told. Obeying a warning would mean fleeing, which is how the victims behave while the drongo takes their food.
      - text: 'imitate'
        correct: true
    rationale: |-
      Right after the blank, the text describes the drongo “copying” the calls closely enough to fool other animals. To imitate is to copy, so that word fits the trick exactly.
      In a passage with several animals, be clear about which one performs the missing verb. Wrong choices often describe what another creature in the story is doing.

  - id: wic-118
    difficulty: medium
    topic: ultramarine pigment
    passage: |-
      One might expect the people who commissioned Renaissance altarpieces to have veiled their interest in costly display behind pious language. Their contracts with painters, however, can be remarkably ______. Some require that the blue be ultramarine, a pigment ground from imported stone, and go on to name the price per ounce that it must command.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'candid'
        correct: true
      - text: 'reverent'
        mistake: |-
          Reverent means showing deep religious respect. That matches the pious language one might expect, but “however” signals that the contracts defy the expectation.
      - text: 'frugal'
        mistake: |-
          Frugal means careful to spend little. The contracts do mention prices, but they do so to insist on an expensive pigment.
      - text: 'evasive'
        mistake: |-
          Evasive means avoiding a direct statement. Patrons who veiled their motives would be evasive; these name the exact material and what it must cost.
    rationale: |-
      We expect the patrons to have “veiled” their concern with expense, and “however” says they didn’t. Spelling out the price of the paint is being open about it, which is what candid means.
      After a contrast word, identify precisely which earlier idea is being reversed. Here it is the hiding, while the love of costly things remains.

  - id: wic-119
    difficulty: hard
    topic: 'fiction: heir inspects a hotel'
    passage: |-
      The following text is from a short story.
      Nobody could say that her uncle had neglected the hotel’s damp. Everywhere Odile found his sealants, his patent varnishes, his costly rubberized paint, with which he had managed only to ______ the complaint. It had come with the building, the old porter told her, and in the years when there was no money to treat it, it had kept modestly to the cellar. They were standing on the third floor. The wallpaper was wet.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'exacerbate'
        correct: true
      - text: 'palliate'
        mistake: |-
          To palliate is to ease a problem without curing it. That sounds natural after “managed only to,” but the damp has climbed three floors since treatment began.
      - text: 'engender'
        mistake: |-
          To engender is to bring into existence. The uncle did harm, but he can’t have created a problem that “had come with the building.”
      - text: 'circumscribe'
        mistake: |-
          To circumscribe is to keep within limits. The damp was confined to the cellar only in the years before he started spending money on it.
    rationale: |-
      The story never states the result of the uncle’s efforts, so you have to assemble it. Untreated, the damp stayed in the cellar. After all his treatments, it has reached the third floor. He made an existing problem worse, or exacerbated it.
      In fiction, a plain physical detail can carry the whole argument. Ask why the writer bothered to tell you where the characters stand.

  - id: wic-120
    difficulty: easy
    topic: shipping container standardization
    passage: |-
      Standard shipping containers save time because the same box fits ships, trains, and trucks around the world. In the 1960s, supporters of standardization warned that companies using their own special sizes would ______ this system, weakening it with every box that other carriers’ equipment could not handle.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'expand'
        mistake: |-
          To expand is to make larger. Special sizes would add more kinds of boxes, but ones that don’t fit can’t extend a shared system.
      - text: 'inspect'
        mistake: |-
          To inspect is to examine closely. Cargo is often inspected at ports, but choosing a different box size isn’t a way of examining anything.
      - text: 'undermine'
        correct: true
      - text: 'preserve'
        mistake: |-
          To preserve is to protect from harm. That is what the supporters hoped to do; their warning was about companies having the opposite effect.
    rationale: |-
      The supporters “warned” about special sizes, so the missing verb is something harmful. The next phrase names the harm as “weakening” the system, and to undermine something is to weaken it bit by bit.
      Deciding whether a blank should be positive or negative is a fast first step. Then confirm the exact meaning with a nearby phrase.

  - id: wic-121
    difficulty: easy
    topic: hydrogen steelmaking
    passage: |-
      Before iron ore can be made into steel, its oxygen must be removed. Some new plants do this with hydrogen instead of coal. Inside a hot furnace, the hydrogen and the ore’s oxygen ______, joining together to form water vapor and leaving the iron behind.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'compete'
        mistake: |-
          To compete is to struggle against each other. Hydrogen competes with coal as a way to make steel, but it unites with the oxygen.
      - text: 'separate'
        mistake: |-
          To separate is to move apart. The oxygen does separate from the iron, but this sentence is about the oxygen and the hydrogen.
      - text: 'combine'
        correct: true
      - text: 'harden'
        mistake: |-
          To harden is to become solid or firm. Steel is known for hardness, but these two substances end up as a vapor.
    rationale: |-
      The sentence says that hydrogen and oxygen are “joining together to form water vapor.” Two things that join to make one new thing combine.
      You don’t need any chemistry to answer this. In a science passage, an *-ing* phrase after the blank will often describe the same event again in simpler words, so let it guide you.

  - id: wic-122
    difficulty: medium
    topic: El Anatsui’s metal hangings
    passage: |-
      No one entering a gallery could miss the blazing reds and golds of El Anatsui’s wall hangings, made from thousands of flattened bottle caps. Other effects are more ______. A visitor may stand before a hanging for several minutes before realizing that an apparently uniform patch of silver contains caps folded in several different ways.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'subtle'
        correct: true
      - text: 'fleeting'
        mistake: |-
          Fleeting means quickly gone. Time is involved here, but the folds take minutes to notice; they don’t disappear after a few minutes.
      - text: 'monotonous'
        mistake: |-
          Monotonous means dull and unvarying. The silver patch only appears uniform, and the effect being described is the variety within it.
      - text: 'flamboyant'
        mistake: |-
          Flamboyant means showy. That describes the blazing colors, whereas an effect that visitors overlook at first must be less showy than those.
    rationale: |-
      The text sets colors that no one “could miss” against details that take several minutes to see. Effects that are real but not immediately noticeable are subtle.
      “Other” and “more” can create a contrast without any “but” or “however.” When you see them, work out the scale on which the two things are being compared; here it is ease of noticing.

  - id: wic-123
    difficulty: hard
    topic: bladderwort suction traps
    passage: |-
      A bladderwort’s underwater trap sucks in prey in about a millisecond, and popular accounts of the plant dwell on little else. Yet the strike would be impossible without the uneventful half hour or more of pumping that empties the trap beforehand. The lopsided coverage is a reminder that the most ______ phase of a process need not be any more necessary than the rest.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'protracted'
        mistake: |-
          Protracted means drawn out, which describes the pumping. The warning is against overrating the phase that gets the coverage, and that phase takes a millisecond.
      - text: 'salient'
        correct: true
      - text: 'indispensable'
        mistake: |-
          Indispensable means absolutely necessary. The passage is about what the trap needs, but saying that the most necessary phase is no more necessary contradicts itself.
      - text: 'recondite'
        mistake: |-
          Recondite means obscure or little known. That might suit the neglected pumping, but the blank refers to the phase that popular accounts can’t stop describing.
    rationale: |-
      The last sentence draws a lesson from the coverage: writers dwell on the strike, though the dull pumping matters just as much. So the blank describes the strike and explains its hold on them. Salient means standing out and attracting notice.
      When a passage ends with a general principle, map each of its terms back onto the specific case before choosing.

  - id: wic-124
    difficulty: hard
    topic: 'fiction: proofreader’s secret novel'
    passage: |-
      The following text is from a short story.
      After thirty years of proofreading other people’s books, Mr. Bevan had only one fear for the novel in his desk: that it might be thought ______. Let it run to nine hundred pages; let it fuss over the dates of minor treaties; let the deathbeds drip. But when he noticed that his miser was on course to be sorry, and that a reader might conceivably be the better for it, he burned the chapter.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'pedantic'
        mistake: |-
          Pedantic means overly concerned with small details. It’s a likely fault in a proofreader, but he is content to let the book fuss over minor dates.
      - text: 'maudlin'
        mistake: |-
          Maudlin means tearfully sentimental. A sorry miser could be that, but “let the deathbeds drip” shows that he has no objection to tears.
      - text: 'didactic'
        correct: true
      - text: 'prolix'
        mistake: |-
          Prolix means tediously wordy. Burning a chapter does shorten the book, but he has already accepted that it may run to nine hundred pages.
    rationale: |-
      Each “let it” or “let the” names a fault that Mr. Bevan can live with: length, fussiness, sentiment. What makes him burn a chapter is the risk that it might improve a reader. He dreads seeming didactic, or intent on teaching a lesson.
      A list of concessions tells you what the blank is not. Cross those meanings off, then study what follows “But.”

  - id: wic-125
    difficulty: easy
    topic: Tea Horse Road
    passage: |-
      For centuries, porters and mule drivers carried tea from southwestern China to Tibet along the mountain trails known as the Tea Horse Road. Trucks now haul the tea, but tales of the old journeys still ______ artists, giving them ideas for new songs, paintings, and films.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'discourage'
        mistake: |-
          To discourage is to take away someone’s enthusiasm. The journeys were hard, but hearing about them leads these artists to create more.
      - text: 'employ'
        mistake: |-
          To employ is to hire. The tea trade employed porters and mule drivers, but tales offer artists ideas and can’t offer them jobs.
      - text: 'resemble'
        mistake: |-
          To resemble is to be similar to. A song might resemble an old tale, but the blank links the tales to the artists themselves.
      - text: 'inspire'
        correct: true
    rationale: |-
      The end of the sentence tells you what the tales do for artists: they give them “ideas for new songs, paintings, and films.” To fill someone with ideas and the wish to create is to inspire that person.
      Always test a verb with both its subject and its object. “Tales inspire artists” makes sense from beginning to end.
