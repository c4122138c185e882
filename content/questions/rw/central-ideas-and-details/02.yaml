subskill: Central Ideas and Details
questions:
  - id: cid-026
    difficulty: hard
    topic: loess deposits
    passage: |-
      Because dry ground yields readily to wind, the rate at which loess, or windblown silt, accumulated at a site is often read as an index of past aridity upwind. Geologist Aino Virtanen accepts the premise but regards it as incomplete. A source region exports silt only so long as its stock is renewed, typically by rivers spreading fresh sediment across their floodplains, and silt that settles stays put only where vegetation is present to anchor it. An interval that added little to a deposit may thus have been one in which moisture held the source’s soil in place—or one in which the rivers failed and the anchoring grasses died.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Virtanen argues that since rivers and vegetation both depend on moisture, the intervals when loess built up slowly were probably the driest ones.'
        mistake: |-
          This replaces the usual reading with its opposite. Virtanen says slow buildup might reflect either moisture or severe drought, and she doesn’t call one more probable.
      - text: 'Virtanen doubts that dryness makes silt easier for wind to remove, attributing changes in loess buildup instead to rivers and vegetation.'
        mistake: |-
          She does bring up rivers and vegetation, but as additional factors. The idea that dry ground yields to wind is the premise she accepts.
      - text: 'Virtanen holds that loess buildup is a better guide to past conditions where the silt settled than to conditions where it originated.'
        mistake: |-
          She mentions plants where silt settles, but also rivers at its source. Both places affect the record, and she never ranks one as better represented.
      - text: 'Virtanen contends that since dryness can hinder loess buildup as well as promote it, opposite climates may leave much the same record.'
        correct: true
    rationale: |-
      The usual view is that more dryness means more loess. Virtanen agrees that dryness frees silt but adds that buildup also needs rivers and plants, which drought can eliminate. A thin layer could therefore come from a wet period or a very dry one, so the record is ambiguous.
      When a scholar calls a view “incomplete,” expect a complication of it rather than a reversal.

  - id: cid-027
    difficulty: easy
    topic: Tok Pisin grammar
    passage: |-
      Tok Pisin, a language spoken widely in Papua New Guinea, takes most of its vocabulary from English, but its grammar makes some distinctions that English does not. An English speaker who says “we are leaving” doesn’t reveal whether the listener is coming along. A Tok Pisin speaker must choose between two words for “we”: *yumi*, which includes the person being addressed, and *mipela*, which leaves that person out. Many of the region’s older languages draw the same distinction.
    stem: |-
      According to the text, what determines whether a Tok Pisin speaker uses *yumi* or *mipela*?
    choices:
      - text: 'Whether the listener belongs to the group being mentioned'
        correct: true
      - text: 'Whether the listener also speaks one of the region’s older languages'
        mistake: |-
          The older languages are mentioned because they make the same distinction. Nothing suggests that speakers pick a word based on which languages the listener knows.
      - text: 'Whether the group being mentioned is leaving or arriving'
        mistake: |-
          “We are leaving” is only a sample sentence. The two words differ in who counts as “we,” whatever those people happen to be doing.
      - text: 'Whether the speaker prefers a word taken from English'
        mistake: |-
          The text says most Tok Pisin vocabulary comes from English, but it presents this choice as a matter of meaning instead of personal preference.
    rationale: |-
      Go to the sentence that defines the two words. *Yumi* “includes the person being addressed,” while *mipela* “leaves that person out.” The person being addressed is the listener, so the choice depends on whether the listener is part of the “we.”
      For a detail question, find the exact line and then look for a choice that restates it.

  - id: cid-028
    difficulty: medium
    topic: 'fiction: governess arrives early'
    passage: |-
      The following text is from a short story. Miss Underhill, a governess, has reached her new employers’ house a day early.
      All the way from the station she had been arming herself against the family who had written her so stately a letter. Now she found the carpets up, the boys sliding down the passage on a tea tray, and Mrs. Prescott herself atop a ladder with a duster in her teeth. “We meant to be so impressive tomorrow,” the lady said mournfully, removing it. Miss Underhill, who had meant to be rather impressive herself, felt her prepared speech slip away unregretted. She took hold of the ladder.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Finding the household in disorder, Miss Underhill resents having been misled by the family’s letter.'
        mistake: |-
          The house is nothing like the stately letter, but she shows no resentment. She lets her speech go “unregretted” and steps in to help.
      - text: 'Finding her employers unprepared for her, Miss Underhill willingly gives up the formality she had planned.'
        correct: true
      - text: 'Seeing how unruly the children are, Miss Underhill resolves to take charge of the household at once.'
        mistake: |-
          The boys are certainly lively, but taking hold of the ladder is a friendly, helpful gesture. She is abandoning her attempt to look commanding.
      - text: 'Realizing that she has embarrassed her employer, Miss Underhill is too flustered to recall her speech.'
        mistake: |-
          Her speech does slip away, which might suggest nerves. “Unregretted” shows that she is glad to lose it because she no longer needs it.
    rationale: |-
      Track how Miss Underhill changes. She arrives “arming herself” to face a grand family, then catches them in the middle of housecleaning. Once Mrs. Prescott admits that they had planned to put on a show, Miss Underhill drops her own show without regret and steadies the ladder.
      In fiction, the main idea often lies in the difference between a character’s first and last attitudes.

  - id: cid-029
    difficulty: hard
    topic: Carthage’s circular harbor
    passage: |-
      The ancient historian Appian describes Carthage’s circular naval harbor as ringed with sheds for over two hundred warships, and excavation has revealed ship sheds on something approaching that scale. Yet the stone sheds are generally dated to the second century BCE, apparently after a treaty with Rome had limited Carthage to ten warships. Some take this as proof of rearmament. Historian Karim Bennani, who doesn’t contest the dating, observes that the sheds establish only what could have been housed: a city might rebuild a celebrated structure to assert a standing it no longer had the means, or even the intention, to enforce.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Remains that broadly bear out an ancient description of the harbor may not warrant a conclusion that has been drawn from their date.'
        correct: true
      - text: 'Remains once thought to show that Carthage broke a treaty now indicate that the harbor was rebuilt for display rather than for use.'
        mistake: |-
          Bennani says a city “might” build for prestige, to show that rearmament is unproven. Offering a possible motive isn’t the same as finding that the remains indicate it.
      - text: 'Uncertainty about when the harbor’s sheds were built has left scholars divided over whether Carthage abided by its treaty with Rome.'
        mistake: |-
          Scholars do disagree about the treaty, but the date isn’t the cause. Bennani accepts the same dating as those who infer that Carthage rearmed.
      - text: 'An ancient account of the harbor’s capacity may be hard to credit given the limit that a treaty had placed on the size of Carthage’s fleet.'
        mistake: |-
          Two hundred sheds and ten ships do seem to clash. Excavation largely supports Appian on capacity, though; what remains in doubt is whether the sheds were filled.
    rationale: |-
      Sort what is agreed from what is disputed. Excavation roughly confirms Appian, and both sides accept that the sheds came after the treaty. The dispute is over the next step: some conclude that Carthage rearmed, while Bennani says that space for ships doesn’t prove there were ships.
      Showing that a conclusion is unproven is different from proving an alternative, so match the strength of the claim.

  - id: cid-030
    difficulty: easy
    topic: seed bank viability
    passage: |-
      Seed banks preserve crop varieties by drying seeds and keeping them frozen. Even under these conditions, seeds slowly die, and a dead seed usually looks just like a living one. Every few years, therefore, workers remove a small sample from each batch and count how many of the seeds sprout. If too few do, the workers plant some of the remaining seeds, raise the plants to maturity, and put the newly harvested seeds into storage.
    stem: |-
      According to the text, what do seed bank workers do when too few seeds in a sample sprout?
    choices:
      - text: 'They move the rest of the batch to a colder freezer.'
        mistake: |-
          Freezing is how all the seeds are stored in the first place. The text never says that workers lower the temperature after a poor test.
      - text: 'They pick out the dead seeds by examining their appearance.'
        mistake: |-
          Removing dead seeds sounds sensible, but the text says that a dead seed usually looks just like a living one, so sorting by sight wouldn’t work.
      - text: 'They dry the remaining seeds for a second time.'
        mistake: |-
          Drying is part of preparing seeds for storage, as the first sentence explains. It isn’t described as a remedy for a batch that is dying.
      - text: 'They grow plants from the batch to get fresh seeds.'
        correct: true
    rationale: |-
      The question’s wording leads you to the last sentence, which begins “If too few do.” In that case, workers plant some of the remaining seeds, raise the plants, and store the new harvest. In other words, they use the aging batch to produce fresh seeds.
      When a text describes several steps, make sure you choose the one tied to the condition in the question.

  - id: cid-031
    difficulty: hard
    topic: album sequencing
    passage: |-
      On a vinyl record, the groove passes beneath the needle more slowly near the center, where loud, bright passages are consequently prone to distortion; producers therefore often ended each side with a subdued song. Critic Ramon Dizon notes that many albums issued solely for streaming still subside at their midpoint and close. His colleague Yuna Bae takes this as evidence that the pattern answered a need for respite all along, the groove being incidental. Dizon replies that musicians raised on records would have come to hear the pattern as satisfying whatever its origin, so its survival is just what one would expect on either account.
    stem: |-
      Based on the text, what is Dizon’s objection to Bae’s reasoning?
    choices:
      - text: 'She assumes that the pattern is satisfying to musicians, when they may be reproducing it without finding it so.'
        mistake: |-
          Habit is part of Dizon’s reply, but he says the musicians have come to find the pattern satisfying. He questions where that satisfaction came from.
      - text: 'She credits the pattern to a need for respite, when its survival shows that it arose from the limits of vinyl.'
        mistake: |-
          Dizon may favor the vinyl explanation, but he says that survival is expected “on either account.” It can no more prove his view than hers.
      - text: 'She treats the pattern’s outlasting a constraint as telling, when a taste formed by that constraint could outlast it too.'
        correct: true
      - text: 'She regards the pattern as having a single origin, when both the groove and a need for respite helped to produce it.'
        mistake: |-
          “Either account” may sound like a compromise. Dizon means that the evidence fits each explanation separately, and he never claims that both causes were at work.
    rationale: |-
      Bae reasons that since quiet endings persist without grooves, grooves weren’t the real cause. Dizon answers that people who grew up with records would have learned to like the pattern, and so would keep using it even if grooves were its only source. Its persistence therefore can’t decide the matter.
      An objection can target the evidence for a claim without asserting that the claim is false.

  - id: cid-032
    difficulty: medium
    topic: Sogdian merchants
    passage: |-
      The Sogdians, whose homeland lay around Samarkand in Central Asia, never formed a powerful unified state; their cities were often subject to stronger neighbors. Yet from roughly the fourth to the eighth century CE, they were the leading traders on the overland routes to China. Sogdian families settled in towns all along those routes, so a merchant far from home could find lodging, credit, and news of prices among people who spoke his language. Foreign rulers, valuing these connections, employed Sogdians as interpreters and envoys.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'The Sogdians turned to long-distance trade after stronger neighbors forced them out of their cities.'
        mistake: |-
          The text says that Sogdian cities were often subject to neighbors and that families settled abroad. It doesn’t say that the first fact caused the second.
      - text: 'The Sogdians’ service to foreign rulers gave them the access they needed to become leading traders.'
        mistake: |-
          This reverses the order. Rulers hired Sogdians because of the connections that their trading communities already had, so the posts were a result of their success.
      - text: 'The Sogdians owed their wide influence to a network of communities rather than to political might.'
        correct: true
      - text: 'The Sogdians who traveled the routes to China preferred to lodge with people who spoke their language.'
        mistake: |-
          Lodging is one of several benefits that the settlements offered. This detail leaves out the larger point about how a people without a strong state became so important.
    rationale: |-
      The text sets up a puzzle with “yet”: the Sogdians had no powerful state, but they led the overland trade. The remaining sentences solve it. Their settlements along the routes supported merchants and made Sogdians useful to rulers. The main idea joins the puzzle and its solution.
      Prefer a choice that covers the whole text and keeps its causes and effects in order.

  - id: cid-033
    difficulty: hard
    topic: 'fiction: moving day houseplant'
    passage: |-
      The following text is from a short story. Teresa is moving out of her apartment.
      The rubber plant had been left by the previous tenant, and for nine years Teresa had watered it in the spirit of someone holding a stranger’s place in line. She had never repotted it; one did not repot other people’s plants. Nor had she hung pictures, or learned the neighbors’ names, the apartment being only until something turned up. Now the mover wanted to know if it was going. She began to explain that it wasn’t hers, and saw that it had reached the ceiling, and had turned there, and had gone a good yard toward the window. All that had taken time. It was disagreeable to think whose.
    stem: |-
      Based on the text, what does Teresa find “disagreeable”?
    choices:
      - text: 'Recognizing that a period she had treated as provisional has used up a real part of her life'
        correct: true
      - text: 'Recognizing that the effort she has put into the plant will end up benefiting a stranger'
        mistake: |-
          She has tended the plant as if for its absent owner, but no one is coming to claim it. Her discomfort concerns all the time its growth represents.
      - text: 'Realizing that her reluctance to treat the plant as her own has kept it from thriving'
        mistake: |-
          She never repotted it, so guilt might seem natural. But the plant has grown to the ceiling and beyond, and that very growth is what unsettles her.
      - text: 'Realizing that she has grown attached to a home that she had meant to leave much sooner'
        mistake: |-
          She did expect a short stay, but the bare walls and unknown neighbors show no attachment. What she notices is that years passed anyway.
    rationale: |-
      Finish the last sentence: it is disagreeable to think whose *time* the growth took. The answer is hers. Teresa has lived as though the apartment were a brief stop, hanging no pictures and meeting no neighbors, but the huge plant makes nine years of her life visible.
      When a narrator leaves a thought incomplete, fill in the missing word from the sentence before it.

  - id: cid-034
    difficulty: easy
    topic: Chilkat weaving
    passage: |-
      Chilkat robes, made by Tlingit, Haida, and Tsimshian weavers of the Pacific Northwest Coast, are worn by dancers at important ceremonies. Producing one is no small task. The weaver must first prepare the yarn, spinning mountain goat wool together with cedar bark. She then works entirely with her fingers, building the design one small section at a time and using special braiding methods to form curves and circles, shapes that are very hard to weave. A single robe can take a year or more to finish.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Chilkat robes are valued mainly for their rare materials.'
        mistake: |-
          Goat wool and cedar bark are named as part of the process. The text doesn’t call them rare or say that they are why the robes are valued.
      - text: 'Making a Chilkat robe takes great skill and much time.'
        correct: true
      - text: 'Chilkat weavers have found ways to finish robes more quickly.'
        mistake: |-
          The weavers do have special methods, but those are for forming curves. The text stresses how slow the work is and mentions no shortcuts.
      - text: 'Dancers wear Chilkat robes at several kinds of ceremonies.'
        mistake: |-
          Ceremonies appear only in the opening sentence, as background. Everything after that is about how the robes are made instead of when they are worn.
    rationale: |-
      The second sentence announces the point: producing a robe “is no small task.” Each later sentence backs it up. The weaver prepares her own yarn, works by hand, forms difficult shapes, and may spend a year or more on one robe.
      To find a main idea, ask which statement most of the other sentences are there to support.

  - id: cid-035
    difficulty: medium
    topic: loyalty card goal gradient
    passage: |-
      Customers with loyalty cards tend to buy more often as they near a reward. But what counts as near? Economist Paolo Barbieri had a bakery distribute two cards, each good for a free loaf when filled. One had six empty spaces; the other had fifteen spaces, nine of them already stamped. Although both cards required six purchases, customers given the second returned sooner and finished in fewer days. In a further trial, Barbieri told customers outright that the two cards were equivalent, and the gap narrowed only slightly.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Barbieri’s study suggests that customers pursue a reward more eagerly when fewer purchases are needed to earn it.'
        mistake: |-
          This resembles the background claim in the first sentence. The study held the number of purchases at six for everyone, so that can’t explain its result.
      - text: 'Barbieri’s study suggests that customers respond to their apparent progress, not just to the effort that remains.'
        correct: true
      - text: 'Barbieri’s study suggests that prestamped cards work mainly because customers misjudge how many purchases they need.'
        mistake: |-
          Confusion would be a reasonable guess, but the further trial tested it. Even customers who were told that the cards were equivalent behaved in nearly the same way.
      - text: 'Barbieri’s study suggests that customers assume a card with more spaces will lead to a more valuable reward.'
        mistake: |-
          The longer card did get filled faster, but both cards offered a free loaf. The text gives no sign that anyone expected a better prize.
    rationale: |-
      Both groups were six purchases from the same reward. The only difference was that one card looked more than half finished, and its holders bought faster, even when told the cards were equivalent. So feeling far along matters in addition to the actual distance left.
      In an experiment, identify what was held constant and what varied. The main finding concerns the part that varied.

  - id: cid-036
    difficulty: hard
    topic: Benford’s law
    passage: |-
      In many collections of figures, about 30 percent of entries begin with the digit 1 and fewer than 5 percent with 9, a regularity known as Benford’s law. Since people inventing numbers seldom reproduce it, auditors treat departures from it as grounds for scrutiny. The regularity, however, generally emerges only where values range freely across several orders of magnitude; honest payments clustered around a standard fee will flout it. Nor is it disturbed when every entry in a conforming set is multiplied by the same factor. This property is what lets auditors apply the test in any currency, but the arithmetic is indifferent to whether the multiplier is an exchange rate or an embezzler’s markup.
    stem: |-
      Based on the text, which set of records would be least likely to attract scrutiny from auditors relying on Benford’s law?
    choices:
      - text: 'Genuine payments that are all close to one standard fee and have been converted to another currency'
        mistake: |-
          These records are honest, and conversion is harmless. But values that cluster still cluster after being multiplied, so they would depart from the law and draw attention.
      - text: 'Invented payments that span several orders of magnitude and have been converted to another currency'
        mistake: |-
          A wide range is needed for the pattern but doesn’t guarantee it. Made-up numbers seldom follow the law, and conversion only preserves a pattern that is already there.
      - text: 'Genuine payments that span several orders of magnitude and have each been fraudulently doubled'
        correct: true
      - text: 'Genuine payments that are all close to one standard fee and have each been fraudulently doubled'
        mistake: |-
          Doubling goes undetected only if the original figures follow the law. Payments bunched around one fee break it from the start and remain bunched when doubled.
    rationale: |-
      Auditors notice departures from the law, so you need the set that follows it, honest or not. Genuine values spread over several orders of magnitude tend to conform. Multiplying them all by one factor keeps them conforming, even when the factor is “an embezzler’s markup.”
      Keep what a test measures separate from what people hope it reveals. This one measures first digits rather than honesty.

  - id: cid-037
    difficulty: medium
    topic: gravity model of trade
    passage: |-
      The gravity model predicts that two countries will trade more the larger their economies are and the closer together they lie. Distance is commonly taken to matter because it raises the cost of moving goods. When economist Lian Feng examined international sales of design services delivered entirely online, however, she found that they too declined with distance, even among countries sharing a time zone. The decline was much gentler between countries linked by extensive migration. Feng proposes that distance partly stands in for something else: how little buyers know about potential sellers.
    stem: |-
      According to the text, why were the design services useful for examining the common explanation of the role of distance?
    choices:
      - text: 'They could be supplied to faraway buyers without anything being shipped.'
        correct: true
      - text: 'They were sold in similar amounts to nearby and faraway countries.'
        mistake: |-
          That is what the common explanation would predict for online services. Feng found the opposite: sales declined with distance, as sales of goods do.
      - text: 'They were purchased mostly by people who had migrated from the seller’s country.'
        mistake: |-
          Migration between countries softened the effect of distance, but the text doesn’t say who the buyers were. That finding relates to Feng’s own proposal.
      - text: 'They could be traded only between countries that share a time zone.'
        mistake: |-
          Sales fell with distance “even among” countries in one time zone. That phrase rules out clock differences as the cause without limiting where the services were sold.
    rationale: |-
      The common explanation says that distance reduces trade because moving goods costs money. The design services were “delivered entirely online,” so they had no such cost. If shipping were the whole story, distance shouldn’t have affected them, which makes them a good test.
      Researchers often check an explanation by finding a case in which the supposed cause is absent.

  - id: cid-038
    difficulty: easy
    topic: 'poem: August power outage'
    passage: |-
      The following text is from a poem.
      > At eight the fans spun slowly to a stop,
      > and every screen along the street went black.
      > Driven by August heat, we took the stairs
      > and found, out on the stoop, the people who
      > for years had been just footsteps overhead.
      > Somebody passed the melting ice cream round.
      > We traded names, then stories, in the dark,
      > and when the windows all blazed up again,
      > not one of us was quick to go inside.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'A power outage leaves neighbors impatient to return to their usual routines.'
        mistake: |-
          Outages are often annoying, but the last line says that no one hurried indoors when the lights came back. These neighbors want to stay.
      - text: 'A power outage reminds the speaker of summers spent with old friends.'
        mistake: |-
          The words “for years” may suggest memories. The people outside aren’t old friends, though; they are only now learning each other’s names.
      - text: 'A power outage gives neighbors a welcome chance to get to know one another.'
        correct: true
      - text: 'A power outage prompts neighbors to work together to restore the lights.'
        mistake: |-
          The neighbors do come together, but only to eat and talk. The power returns without any of them doing anything to fix it.
    rationale: |-
      When the electricity fails, the heat sends everyone outside. People who had been “just footsteps overhead” share ice cream, names, and stories. They enjoy it so much that they linger after the power returns.
      Retell a poem’s events in plain words, and pay special attention to the last lines, which often show how the speaker feels about them.

  - id: cid-039
    difficulty: hard
    topic: Plain of Jars
    passage: |-
      Human remains lie buried around many of the massive stone vessels on Laos’s Plain of Jars, and it is tempting to date the jars by the burials. Luminescence dating offers an independent check, since it reveals when sediment was last exposed to light. Suppose, writes archaeologist Kenji Maeda, that soil sealed beneath a jar proves far older than the graves beside it. One might conclude that later people buried their dead among monuments already ancient. But that conclusion holds only if it was the jar that cut off the light; a jar lowered into a shallow pit would rest on soil that had lain in darkness for ages, any grains exposed in the digging being too few to register.
    stem: |-
      Based on the text, what is Maeda’s concern about using soil from beneath a jar to date the jar’s placement?
    choices:
      - text: 'The soil’s date could be accurate yet mark an event that preceded the jar’s arrival, making the jar seem earlier than it is.'
        correct: true
      - text: 'The soil could have been exposed to light when the graves were dug, making the jar and the burials seem closer in age than they are.'
        mistake: |-
          Digging is mentioned, but it is the digging of a pit for the jar. Maeda worries about a false gap between jar and graves, the reverse of this.
      - text: 'The soil could have been shielded by the jar for so long that the method no longer registers when it was last exposed to light.'
        mistake: |-
          “Darkness for ages” and “too few to register” make this sound familiar. But the method does register the old date; the trouble is that the jar didn’t cause it.
      - text: 'The soil’s date could reflect the digging of a pit for the jar rather than the carving of the jar, making the jar seem later than it is.'
        mistake: |-
          A date for the pit would be just what is needed to date the placement. The text says that the digging exposes too few grains to show up.
    rationale: |-
      The method tells you when soil last saw light. That equals the date of the jar’s placement only if the jar is what covered the soil. If the jar was set in a pit, the soil below was already long buried, so a correct measurement would give a date well before the jar arrived.
      Ask whether the event that a method measures is the same event that researchers care about.

  - id: cid-040
    difficulty: easy
    topic: Mexican cavefish eye loss
    passage: |-
      Some populations of the Mexican tetra live in sunlit streams and have normal eyes, while others live in pitch-dark caves and have no working eyes at all. Losing a sense may seem like a pure disadvantage. Eyes and the parts of the brain that serve them use a great deal of energy, however, and food in the caves is scarce. Biologists think that fish that spent less energy on useless vision had more left for growing and reproducing, which would help explain why blindness spread.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Cave-dwelling tetras may have trouble finding food because they cannot see.'
        mistake: |-
          Food is scarce because of the cave environment itself. Eyes wouldn’t help in total darkness, so the text doesn’t blame blindness for any shortage.
      - text: 'Stream-dwelling tetras probably grow faster than cave-dwelling tetras do.'
        mistake: |-
          The two groups are compared in terms of their eyes. Growth comes up only as something that blind cave fish could spend their spare energy on.
      - text: 'Cave-dwelling tetras may have developed larger brains to make up for blindness.'
        mistake: |-
          The brain is mentioned because the parts used for seeing are costly to run. Nothing in the text says that the cave fish’s brains grew.
      - text: 'Cave-dwelling tetras may have lost their eyes because doing so saved energy.'
        correct: true
    rationale: |-
      The text describes blind cave fish and then offers a reason for their blindness. Vision uses a lot of energy, is useless in the dark, and is hard to afford where food is scarce. Fish without it could put that energy to better use.
      When a passage presents an odd fact and then explains it, the main idea usually includes both the fact and the explanation.

  - id: cid-041
    difficulty: medium
    topic: concert hall acoustics
    passage: |-
      Fan-shaped concert halls, which widen toward the back, bring large audiences relatively close to the stage. Yet listeners often prefer older, narrow, rectangular halls, even when sound lingers equally long in both. The difference lies largely in direction. In a narrow hall, strong reflections arrive from the side walls, reaching the two ears in slightly different forms, and the brain interprets this mismatch as a pleasing spaciousness. Splayed walls send such reflections toward the rear instead, so most early reflected sound comes from the ceiling and reaches both ears alike.
    stem: |-
      According to the text, why does music tend to sound less spacious in a fan-shaped hall than in a narrow one?
    choices:
      - text: 'Reflected sound fades more quickly in the wider space.'
        mistake: |-
          You might expect a wide room to swallow sound, but the preference for narrow halls holds “even when sound lingers equally long in both.”
      - text: 'Listeners sit too close to the stage to hear reflected sound.'
        mistake: |-
          Audiences in fan-shaped halls do sit relatively close, but they still hear reflections, mostly from the ceiling. The issue is the direction those reflections come from.
      - text: 'Sound from the side walls reaches one ear before the other.'
        mistake: |-
          A difference between the ears is what happens in narrow halls, and it creates the feeling of spaciousness. Fan-shaped halls provide less of that difference.
      - text: 'The sound that arrives at a listener’s two ears is more similar.'
        correct: true
    rationale: |-
      Connect two statements. First, spaciousness comes from a mismatch between what your two ears receive. Second, in a hall with splayed walls (a fan-shaped one), early reflections come mostly from above and reach “both ears alike.” Less mismatch means less spaciousness.
      In a comparison, keep track of which details go with which side, especially when the text renames one of them.

  - id: cid-042
    difficulty: hard
    topic: copper patina
    passage: |-
      The green patina on an old copper roof is credited with shielding the metal beneath, and architects impatient for it often order sheets treated to turn green at the factory. Materials scientist Sigrid Holm finds their reasoning, if not their taste, mistaken. A natural patina has two layers: a thin, dense brown oxide that forms first and does most to slow corrosion, and a porous green crust that develops over it decades later. Green roofs do corrode more slowly than new ones, Holm grants, but chiefly because any roof old enough to have acquired the crust has long since built up the oxide, which a crust applied in an afternoon need not have beneath it.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Holm argues that green color normally signals copper’s resistance to corrosion but can be reproduced without it.'
        correct: true
      - text: 'Holm argues that a green crust must develop gradually if it is to become dense enough to shield copper from corrosion.'
        mistake: |-
          Time does matter, but it matters for the brown oxide. Even a natural green crust is porous, so slow growth doesn’t make it the main shield.
      - text: 'Holm argues that the link between green color and slow corrosion in old roofs disappears on closer examination.'
        mistake: |-
          Holm grants that green roofs really do corrode more slowly. She accepts the link and disputes only the explanation that people give for it.
      - text: 'Holm argues that factory treatments hasten corrosion by keeping copper from forming its protective brown oxide.'
        mistake: |-
          She says that a factory crust may lack the oxide beneath it. Failing to supply protection is different from blocking it or speeding up damage.
    rationale: |-
      Naturally green roofs resist corrosion, so people credit the green layer. Holm says that a hidden brown layer does most of the work, and the two go together only because both come with age. Green is thus a sign of protection, and a factory can copy the sign without supplying the protection.
      When two things occur together, check whether the text traces both to a third factor.

  - id: cid-043
    difficulty: easy
    topic: Baghdad translation movement
    passage: |-
      From the eighth to the tenth century, scholars in Baghdad translated works on medicine, mathematics, and astronomy from Greek, Persian, and Sanskrit into Arabic. They are sometimes praised simply for keeping this older knowledge from being lost, but they did far more than that. Translators compared different copies of a book to remove errors. Astronomers made fresh observations and corrected the ancient measurements, and mathematicians used what they had read to develop new methods of solving problems.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Scholars in Baghdad found Greek works more useful than Persian ones.'
        mistake: |-
          Greek and Persian are both listed as languages that the scholars translated from. The text never ranks the works by where they came from.
      - text: 'Scholars in Baghdad improved on the knowledge they translated.'
        correct: true
      - text: 'Scholars in Baghdad were mainly concerned with storing old books safely.'
        mistake: |-
          This is close to the limited praise that the text pushes back on. The author says that the scholars did “far more” than keep knowledge from being lost.
      - text: 'Scholars in Baghdad introduced errors into the books they copied.'
        mistake: |-
          Errors are mentioned, but the translators were removing them. They compared copies of a book in order to make their own version more accurate.
    rationale: |-
      The turning point is “but they did far more than that.” The examples that follow show what “more” means: the scholars fixed errors, corrected measurements, and developed new methods. All three are ways of improving on the works they had received.
      When a text gives a common view and then says “but,” the author’s own point usually comes next.

  - id: cid-044
    difficulty: hard
    topic: 'fiction: new shepherd counts flock'
    passage: |-
      The following text is from a short story. Pemba is learning to herd from his aunt.
      His aunt never counted. She looked not so much at the sheep as over them, the way one listens to a familiar tune, and it was her boast that nothing could be amiss in the flock without her knowing. That evening she had remarked at a glance that the torn-eared ewe was lagging—one could hear the creature now, complaining on the far slope—and had returned to her tea. Pemba, meanwhile, counted the rest through the gate three times, and reported, with some ceremony, the full eighty-four. She set down the cup. Was he sure? He offered to count again. “No, I believe you,” she said sourly, and went and stood a long while at the wall of the pen. “I had hoped for worse from you.”
    stem: |-
      Based on the text, why does Pemba’s report displease his aunt?
    choices:
      - text: 'It shows that he has arrived at the total he expected instead of attending to the animals in front of him.'
        mistake: |-
          A full count with one ewe missing looks like a careless error. But she says “I believe you,” and hoping “for worse” means that she wishes he had miscounted.
      - text: 'It suggests that she was mistaken about the one irregularity that she claimed to have detected in the flock.'
        mistake: |-
          Her pride is hurt, but she was right about the ewe, which can be heard on the far slope. Her mistake must concern some other animal.
      - text: 'It implies that her own assessment of the flock, though accurate as far as it went, left something out.'
        correct: true
      - text: 'It demonstrates that a beginner’s method can establish just what she had learned through years of experience.'
        mistake: |-
          She might resent being equaled, but the two methods gave different news. Her glance found a sheep missing, while his count came out as though none were.
    rationale: |-
      The ewe is certainly outside, yet “the rest” come to the full eighty-four, and the aunt accepts that count. So a sheep that isn’t hers must be in the pen. She boasts that she notices anything amiss, but she caught only the absence and missed the stranger, which is why she goes to stare at the flock.
      When two facts in a story seem to conflict, find what makes both true.

  - id: cid-045
    difficulty: medium
    topic: land titling
    passage: |-
      Programs that give farmers legal title to their land are often justified on the grounds that a title can be pledged as security for a loan, which can then pay for improvements. Studying one such program, economist Sarita Gurung found that newly titled farmers did build more terraces and plant more fruit trees than their untitled neighbors. They were no more likely to have borrowed, however, and their incomes had not yet risen. The increase was concentrated among farmers whose claims had previously been contested, and in projects that take years to repay the labor put into them.
    stem: |-
      Based on the text, what most likely led the newly titled farmers to make more improvements?
    choices:
      - text: 'They could obtain loans that had previously been unavailable to them.'
        mistake: |-
          This is the usual argument for titling, given in the first sentence. Gurung found that titled farmers were no more likely than others to have borrowed.
      - text: 'They had more earnings to put back into their farms.'
        mistake: |-
          Extra income could pay for terraces without a loan, but the text closes off that route too: the farmers’ incomes “had not yet risen.”
      - text: 'They needed visible improvements in order to qualify for a title.'
        mistake: |-
          The mention of contested claims may suggest that farmers were trying to prove ownership. These farmers already had their titles, and no such requirement is described.
      - text: 'They felt surer of keeping their land long enough to benefit.'
        correct: true
    rationale: |-
      The text rules out loans and higher incomes, then gives two clues. The farmers who changed most were those whose claims had been disputed, and they chose projects that pay off slowly. Both clues point to security: you plant a fruit tree when you expect to be there for the harvest.
      After a passage eliminates explanations, look for the one that fits all the remaining details.

  - id: cid-046
    difficulty: hard
    topic: blue straggler stars
    passage: |-
      The stars of a globular cluster formed at about the same time, so its more massive, bluer members should have burned out long ago. The few that remain, called blue stragglers, evidently gained mass later, whether by colliding with other stars or by siphoning gas from an orbiting companion. If collisions were chiefly responsible, stragglers should be most numerous in the clusters where stars meet most often, and surveys find little such trend. Astronomer Mio Ogawa cautions against declaring encounters irrelevant, however: near misses can tighten some orbiting pairs enough for siphoning to begin while tearing others apart, so that crowding might shape which stars become stragglers yet scarcely alter how many do.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Surveys appear to favor one account of how stragglers gain mass, but Ogawa suggests that they have undercounted the stragglers formed by collisions.'
        mistake: |-
          Ogawa defends a role for encounters, which can sound like defending collisions. Her argument is about near misses that affect siphoning, and she doesn’t question the counts.
      - text: 'A finding that weighs against one account of how stragglers gain mass need not mean that stellar encounters play no part in the other.'
        correct: true
      - text: 'Although collisions seem to produce few stragglers, near misses probably cause crowded clusters to contain more stragglers than sparse ones do.'
        mistake: |-
          Near misses can start the siphoning process, but they also break up pairs. Those effects may cancel, which is why crowding might “scarcely alter” the total.
      - text: 'Because crowding has little effect on the number of stragglers, the two accounts of how they gain mass cannot be told apart by observation.'
        mistake: |-
          The missing trend does help tell the accounts apart, since it counts against collisions as the chief source. Ogawa only warns against reading still more into it.
    rationale: |-
      There are two accounts: collisions and siphoning. Straggler numbers barely rise with the rate of encounters, which weighs against collisions. Ogawa adds that encounters could still matter to siphoning, helping some pairs and destroying others, so that the total hardly changes.
      No overall effect isn’t the same as no effect. Watch for two influences that cancel out.

  - id: cid-047
    difficulty: easy
    topic: Bayeux Tapestry
    passage: |-
      The Bayeux Tapestry, an embroidered cloth nearly 70 meters long, was made to tell the story of the Norman conquest of England in 1066. Its battle scenes are famous, but historians prize its quieter scenes too. In them, carpenters shape planks for ships, cooks roast meat on spits, and farmers plow and sow their fields. Writers of the period rarely bothered to describe such ordinary tasks, and few of the tools have survived, so these pictures supply information that is hard to find anywhere else.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'The Bayeux Tapestry describes the conquest more accurately than writers did.'
        mistake: |-
          Writers are mentioned because they skipped over ordinary tasks. The text doesn’t compare their accounts of the conquest with the one in the tapestry.
      - text: 'The Bayeux Tapestry was made to honor carpenters, cooks, and farmers.'
        mistake: |-
          These workers appear in the tapestry, but the first sentence says that it was made to tell the story of the Norman conquest.
      - text: 'The Bayeux Tapestry is famous mostly because of its unusual length.'
        mistake: |-
          Its length is an introductory detail and is never given as the reason for its fame. Most of the text concerns what the pictures show.
      - text: 'The Bayeux Tapestry is a valuable record of everyday work in its time.'
        correct: true
    rationale: |-
      After introducing the tapestry, the text turns to its “quieter scenes” of building, cooking, and farming. The last sentence explains why historians prize them: little other evidence of those ordinary tasks exists. So the point is that the tapestry teaches us about daily work.
      Notice where a passage spends most of its words, since the opening facts are often just background.

  - id: cid-048
    difficulty: medium
    topic: spadefoot tadpole development
    passage: |-
      Spadefoot tadpoles speed up their transformation into toads when their desert pools begin to dry. A shrinking pool becomes warmer, saltier, and more crowded, and any of these changes might serve as the signal. To investigate, biologist Andres Manalo raised tadpoles singly in identical tanks, keeping the water’s volume, temperature, and chemistry constant. In half the tanks, he gradually raised a mesh floor, confining the tadpole to an ever-thinner layer near the surface while water circulated freely below. Those tadpoles transformed several days earlier than the others, though at a smaller size.
    stem: |-
      Based on the text, what did using the mesh floor allow Manalo to do?
    choices:
      - text: 'Increase the crowding among tadpoles without changing the water’s temperature'
        mistake: |-
          The mesh did shrink the available space, but each tadpole was raised alone. With one animal in a tank, there could be no crowding among tadpoles.
      - text: 'Reduce the depth available to a tadpole without otherwise changing its water'
        correct: true
      - text: 'Reproduce in a tank the full set of changes that occur as a desert pool dries'
        mistake: |-
          He was imitating just one feature of a drying pool. He deliberately kept out the others, such as rising warmth and saltiness, to test that feature alone.
      - text: 'Lower the amount of water in a tank without making the water saltier'
        mistake: |-
          To the tadpole it may have seemed that water was disappearing. The actual volume stayed constant, though, with water still circulating beneath the mesh.
    rationale: |-
      In a real pool, many things change at once as the water drops. Manalo’s rising floor left the tadpole in “an ever-thinner layer,” while the volume, temperature, and chemistry of the water stayed the same. That let him test shallowness by itself.
      To see the purpose of an odd piece of equipment, list what it changes and what it leaves alone.

  - id: cid-049
    difficulty: hard
    topic: 'poem: heron at dusk'
    passage: |-
      The following text is from a poem.
      > All evening I had praised him for his peace,
      > gray hermit of the shallows, who had learned
      > what I had come here hoping to be taught:
      > to stand in the failing light and ask for nothing.
      > Then the neck fired. A flash, a gulp, a shrug,
      > and he resumed, no feather rearranged,
      > the very pose I’d taken for release.
      > He had not lied. No part of him had been,
      > that whole hushed hour, anything but want.
      > I walked home with the lesson I had brought.
    stem: |-
      Based on the text, what does the speaker come to understand about the heron’s stillness?
    choices:
      - text: 'It is a state of contentment that the heron regains as soon as a passing hunger has been satisfied.'
        mistake: |-
          The heron does return to its pose, but the hunger wasn’t a brief interruption. The speaker says that it was nothing “but want” for the whole hour.
      - text: 'It is an expression of the very condition from which the speaker had supposed the heron to be free.'
        correct: true
      - text: 'It is a show of serenity by which the heron had misled the speaker about its real nature.'
        mistake: |-
          The speaker was mistaken, but “he had not lied” clears the bird of blame. The serenity was an idea that the speaker had brought along.
      - text: 'It is proof that the detachment the speaker had hoped to learn can be reached only through long discipline.'
        mistake: |-
          The “hermit” image and the long wait suggest discipline. The strike reveals that the heron was never detached at all, so it proves nothing about reaching that state.
    rationale: |-
      At first the speaker thinks that the heron has learned to “ask for nothing.” Then it snaps up its prey and takes the same pose again, revealing that the stillness was hunting. “No part of him” had been “anything but want” means he was all desire, exactly what the speaker thought he had escaped.
      Rewrite a poem’s double negatives as positive statements before you choose.

  - id: cid-050
    difficulty: medium
    topic: valuing self-assembled furniture
    passage: |-
      People often value furniture they have assembled above identical furniture assembled by someone else. One explanation is that handling an object for a long time breeds attachment. Psychologist Hana Seo gave volunteers forty minutes with the parts of a stool. Some built it; others spent the time sanding and sorting the parts, which an assistant then put together. Both groups rated their tasks as equally demanding. Asked what they would pay for the finished stool, the builders named high prices, while the others offered no more than did people who had never touched it.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Seo’s results suggest that the longer people handle an object, the more they are willing to pay for it.'
        mistake: |-
          This is the explanation that Seo put to the test. Both groups handled the parts for forty minutes, yet only one group valued the stool more.
      - text: 'Seo’s results suggest that people value furniture in proportion to how hard they have worked on it.'
        mistake: |-
          Effort seems a natural cause, but the groups found their tasks equally demanding. Those who sanded and sorted worked just as hard and offered nothing extra.
      - text: 'Seo’s results suggest that the added value comes from putting an object together, not from contact or effort alone.'
        correct: true
      - text: 'Seo’s results suggest that doing tedious work on an object lowers its value in the eyes of the person doing the work.'
        mistake: |-
          The sanders offered less than the builders, but to show a drop they would have to offer less than people who never touched the stool. That isn’t reported.
    rationale: |-
      The two groups matched in handling time and in effort. They differed in whether they assembled the stool, and only those who did were willing to pay extra. So assembly itself appears to be what matters.
      A comparison group shows you the baseline. Here, people who never touched the stool reveal that sanding and sorting added no value.
