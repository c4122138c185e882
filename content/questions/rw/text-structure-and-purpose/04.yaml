subskill: Text Structure and Purpose
questions:
  - id: tsp-076
    difficulty: medium
    topic: Kuleshov editing effect
    passage: |-
      According to a story told in countless film classes, Soviet director Lev Kuleshov paired one shot of an actor’s blank face with images of soup, a coffin, and a woman, and audiences saw hunger, grief, and desire in the unchanged expression. Yet the footage is lost, and those who recalled the demonstration disagreed even about which images it used. Modern experiments do find that neighboring shots influence how a face is read, but the shifts are typically modest: a real tendency, though hardly the total transformation of legend.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To suggest that a well-known account overstates an effect that is nonetheless genuine'
        correct: true
      - text: 'To suggest that modern experiments may have disproved a well-known claim about editing'
        mistake: |-
          The author is skeptical of the legend, but the experiments “do find” that neighboring shots matter. They shrink the claim without disproving it.
      - text: 'To resolve a disagreement about which images appeared in a well-known demonstration'
        mistake: |-
          The conflicting memories are mentioned as one reason for caution. The text never tries to decide which of them is correct.
      - text: 'To explain how a director trained an actor to convey several emotions with one expression'
        mistake: |-
          In the story, the actor does nothing different from one pairing to the next. Any emotion comes from the editing, and no training is described.
    rationale: |-
      The text tells a famous story, gives reasons to distrust its details, and then reports what experiments show. The closing words deliver the verdict: “a real tendency, though hardly the total transformation of legend.”
      So the effect exists but has been exaggerated. When an author’s judgment has two sides, the statement of purpose has to keep both.

  - id: tsp-077
    difficulty: easy
    topic: Daphnia defensive helmets
    passage: |-
      Tiny freshwater animals called *Daphnia* can detect chemicals released by nearby predators. In some species, young that sense these chemicals grow a tall, pointed “helmet” that makes them harder to eat. <u>Why, then, don’t all of them grow helmets, just in case?</u> The answer seems to be that the protection has a price. Building a helmet uses energy that could otherwise go toward producing eggs, so in a pond without predators, bareheaded *Daphnia* are likely to leave more offspring.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It expresses doubt that helmets protect *Daphnia* from predators.'
        mistake: |-
          Questions can signal doubt, but this one takes the protection for granted. It asks why something so useful isn’t grown all the time.
      - text: 'It raises a puzzle that the rest of the text helps to solve.'
        correct: true
      - text: 'It asks how *Daphnia* are able to tell when predators are near.'
        mistake: |-
          The opening sentence has already explained that they detect chemicals. The underlined question is about why some of them go without helmets.
      - text: 'It identifies an issue for which no explanation has been offered.'
        mistake: |-
          The question isn’t left open. The very next words are “The answer seems to be,” and an explanation about energy follows.
    rationale: |-
      After learning that helmets protect *Daphnia*, a reader might wonder why any go without. The underlined sentence asks exactly that, and the remaining sentences answer it: helmets use energy that could go into eggs.
      To find a sentence’s job, read what comes right after it. Here, “The answer” shows that the question sets up an explanation.

  - id: tsp-078
    difficulty: hard
    topic: crowd flow at exits
    passage: |-
      Grain jams in a funnel when kernels wedge into an arch, and an obstacle fixed just above the opening, by relieving the pressure that locks such arches, can hasten the flow. Simulations that treat pedestrians as particles predict the same of a pillar placed before an exit, and the idea has acquired the standing of a design principle. Trials with volunteers, however, have yielded gains, losses, and no change at all. The scatter may be less damning than it looks: gains cluster in trials where participants were told to shove. People who keep their distance form no arches, and for them a pillar is simply in the way.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It explains a physical effect, describes a prediction modeled on that effect, and then attributes the prediction’s uneven record to errors in the way that some trials were conducted.'
        mistake: |-
          The instructions did vary among trials, but the author treats none as an error. That variation is useful because it reveals when a pillar helps.
      - text: 'It presents a design principle, reports trials that appear to conflict with it, and then argues that the principle holds generally, though for a different reason than was supposed.'
        mistake: |-
          “Less damning” sounds like a full rescue, but this reverses the ending. The original reason, preventing arches, survives; what is lost is the principle’s generality.
      - text: 'It draws an analogy between two systems, cites simulations that support the analogy, and then concludes from mixed results that the systems are governed by unrelated mechanisms.'
        mistake: |-
          Polite crowds don’t behave like grain, but shoving crowds apparently do. The author limits the analogy instead of concluding that the mechanisms are unrelated.
      - text: 'It traces a recommendation to an analogy, notes that tests of the recommendation conflict, and then suggests that the conflict reflects whether the analogy applies in a given case.'
        correct: true
    rationale: |-
      The advice to put a pillar before an exit comes from comparing people to grain. Tests disagree. The last two sentences sort them out: shoving people jam like kernels, so a pillar helps, while people who keep apart don’t, so it doesn’t.
      Structure choices often begin alike and differ at the end. Put the final move into your own words before comparing them.

  - id: tsp-079
    difficulty: easy
    topic: 'poem: peeling an orange'
    passage: |-
      The following text is from a poem.
      > The train is late. The waiting room is gray:
      > gray floor, gray coats, gray snow against the door.
      > We’ve sat an hour and haven’t said a word.
      > Then someone digs her thumb into an orange,
      > and all at once the air is full of summer.
      > A man looks up. A child forgets to fuss.
      > The peel unwinds, the one bright thing for miles,
      > and all along the bench we breathe it in
      > and smile like people sitting in the sun.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To show how a small act lifts the mood in a dreary place'
        correct: true
      - text: 'To recall a trip that the speaker took on a summer day'
        mistake: |-
          Summer and sun are mentioned, but only to describe how the orange makes people feel. The coats and the snow show that it is winter.
      - text: 'To praise a traveler for sharing her food with strangers'
        mistake: |-
          Everyone on the bench enjoys the orange, but only by seeing and smelling it. The woman is never said to offer anyone a piece.
      - text: 'To express the speaker’s growing annoyance at a long delay'
        mistake: |-
          The late train sets the gloomy scene in the first three lines. After that the gloom fades, and the speaker ends up smiling with the others.
    rationale: |-
      The poem begins in a gray, silent waiting room. “Then” marks the turn: someone peels an orange, and its scent and color make people look up and smile. The poem exists to show that change.
      Compare the feeling at the start of a poem with the feeling at the end, and ask what made the difference.

  - id: tsp-080
    difficulty: medium
    topic: frigatebird sleep
    passage: |-
      Great frigatebirds stay aloft over the ocean for days or weeks, unable to rest on the water because their feathers are not waterproof. Recordings of their brain activity show that they do sleep on the wing, in bursts lasting seconds, but for a total of less than an hour a day. One might suppose that the species simply needs very little sleep. <u>Back at their nests, however, the same birds sleep for about twelve hours daily.</u> How they remain alert at sea on a small fraction of that amount is still unexplained.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It presents a finding that suggests the recordings made during flight may have been inaccurate.'
        mistake: |-
          “However” does signal a challenge, but its target is the supposition just before it. The author goes on trusting the measurements made at sea.
      - text: 'It offers an observation that weighs against a possible explanation for the birds’ behavior in flight.'
        correct: true
      - text: 'It reveals the means by which the birds are able to remain alert throughout their long flights.'
        mistake: |-
          You might guess that the birds store up rest, but the text doesn’t say so. Its last sentence calls their alertness “still unexplained.”
      - text: 'It supplies evidence for the idea that the birds require less sleep than most other species do.'
        mistake: |-
          That idea comes just before the underlined sentence, but twelve hours is a great deal of sleep. The figure undercuts the idea.
    rationale: |-
      The previous sentence floats an explanation for the birds’ scant sleep in flight: perhaps they just don’t need much. The underlined sentence answers that they sleep twelve hours when they can, which makes that explanation unlikely and leaves a mystery.
      “One might suppose” usually introduces an idea that the author is about to knock down.

  - id: tsp-081
    difficulty: hard
    topic: Piri Reis map
    passage: |-
      Ottoman mariner Piri Reis noted on his world map of 1513 that its many sources included a chart by Columbus, now lost. So illustrious a name might have been invoked merely for effect, and no degree of accuracy in the map’s Caribbean could dispel the suspicion, since any competent chart might have supplied a true coastline. As it happens, Cuba appears as part of a mainland, a notion on which Columbus insisted even as other mapmakers were drawing an island. Those who hope to glimpse the lost chart through Piri’s may take heart, then, though on awkward terms: they can be surest of having Columbus before them just where he is least worth consulting.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It raises a doubt about a claim, explains why a document is too inaccurate to dispel the doubt, and then singles out one feature reliable enough to lend the claim support.'
        mistake: |-
          The point is that even perfect accuracy wouldn’t help, since true coastlines could come from anyone. The feature that does help, Cuba’s shape, is useful because it is wrong.
      - text: 'It raises a doubt about a claim, cites a distinctive error that largely dispels the doubt, and then concludes that a lost source is too flawed to repay further study.'
        mistake: |-
          “Least worth consulting” describes the spots where Columbus’s geography was wrong, not the whole chart. The author tells those who study the chart to “take heart.”
      - text: 'It raises a doubt about a claim, discounts one kind of evidence as a test of the claim, and then finds support of another kind while noting a limitation inherent in it.'
        correct: true
      - text: 'It raises a doubt about a claim, specifies the kind of evidence that would dispel the doubt, and then reports that a document offers encouraging but incomplete evidence of that kind.'
        mistake: |-
          The only test named in advance is accuracy, and it is named as one that couldn’t dispel the doubt. The evidence that follows is of the opposite kind, an error.
    rationale: |-
      The claim is that Piri used Columbus’s chart, and the doubt is that he was name-dropping. Accuracy can’t test this, because correct maps all look alike. A mistake typical of Columbus can, and Cuba supplies one. The catch is built in: this method identifies Columbus’s contribution most surely where he was wrong.
      Decide what question a detail answers. An error is bad geography but can be excellent evidence of copying.

  - id: tsp-082
    difficulty: easy
    topic: noctilucent clouds
    passage: |-
      On some summer nights, people in northern countries can see thin, silvery blue clouds shining in an otherwise dark sky. These noctilucent, or “night-shining,” clouds make no light of their own. Their secret is their height. Made of tiny ice crystals, they float about 80 kilometers above the ground, far higher than any other clouds. Long after the Sun has set for an observer below, its rays still reach that altitude and bounce off the ice.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To advise readers on the best places to view a rare type of cloud'
        mistake: |-
          Northern countries are mentioned once, to set the scene. The text doesn’t recommend viewing spots or give readers any other advice.
      - text: 'To describe how scientists measured the height of a type of cloud'
        mistake: |-
          The height is given as 80 kilometers, but no scientists or measuring methods appear. The number is there to help explain the glow.
      - text: 'To show how ice crystals in a type of cloud produce their own light'
        mistake: |-
          The clouds do shine, but the text says that they “make no light of their own.” The ice only reflects sunlight.
      - text: 'To explain why a type of cloud appears to glow after dark'
        correct: true
    rationale: |-
      The text opens with something surprising, clouds that shine at night, and then reveals “their secret”: they are so high that sunlight still strikes them after sunset on the ground.
      Every detail helps to account for the glow. A main purpose should cover the whole text, so be wary of choices built on one phrase.

  - id: tsp-083
    difficulty: hard
    topic: Foley sound
    passage: |-
      Foley artists, who supply a film’s everyday noises after shooting ends, routinely find that a recording of the real thing is rejected as unconvincing: actual footsteps in snow lose out to a squeezed pouch of cornstarch. It is tempting to conclude that decades of moviegoing have taught audiences to prefer the counterfeit. <u>Yet a person crossing a snowfield feels each step through the bones of the leg as well as hearing it, and a microphone captures only what travels through the air.</u> The substitute, denser and closer than the sound it replaces, may thus be the more faithful of the two, if the thing to be reproduced is the experience.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It introduces a consideration that allows a preference described earlier to be explained without supposing that audiences have been misled.'
        correct: true
      - text: 'It identifies a limitation of recording equipment that casts doubt on whether audiences really have the preference described earlier.'
        mistake: |-
          The limitation is there, but the author never doubts that people prefer the cornstarch. “Yet” challenges one explanation of that preference.
      - text: 'It describes a physical process that accounts for how repeated moviegoing could have produced the preference described earlier.'
        mistake: |-
          This attaches the sentence to the view that it opposes. Feeling footsteps through the leg is something learned in real snow, not in a theater.
      - text: 'It concedes that the substitute described earlier lacks a quality of the real event before the text goes on to defend that substitute on other grounds.'
        mistake: |-
          What falls short in this sentence is the recording of real footsteps. That shortfall is the very ground on which the substitute is then defended.
    rationale: |-
      Why do people prefer fake footsteps? The “tempting” answer is that movies have trained them to accept something false. The underlined sentence notes that a real recording omits what a walker feels, which lets the author conclude that the substitute may be truer to experience. Audiences could simply be right.
      Distinguish between challenging an observation and challenging its explanation.

  - id: tsp-084
    difficulty: medium
    topic: 'poem: an unused key'
    passage: |-
      The following text is from a poem.
      > It rides among the others on my ring,
      > its teeth still sharp, its brass as bright as new.
      > My neighbor had it cut twelve years ago.
      > “In case,” she said, and did not say of what.
      > No pipe has burst. No night has brought a call.
      > We nod across the hedge and talk of rain.
      > I used to think it wasted, all that shine,
      > a tool that never once has done its work.
      > But every night she sleeps, and knows I have it.
      > Perhaps it has been working all along.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'The speaker describes an object, recalls who provided it, and then recounts the emergency in which it proved useful.'
        mistake: |-
          Burst pipes and nighttime calls are mentioned only as things that haven’t happened. The key has never been used in any emergency.
      - text: 'The speaker admires an object, admits to having neglected it, and then resolves to return it to its owner.'
        mistake: |-
          The key is unused because no need has arisen, not through neglect. The speaker ends by seeing a reason to keep it.
      - text: 'The speaker describes an object, explains how it came to be kept yet not used, and then reconsiders whether it has been idle.'
        correct: true
      - text: 'The speaker recalls receiving an object, traces the decline of a friendship, and then wonders whether the object was to blame.'
        mistake: |-
          Nodding and talking of rain may sound distant, but nothing shows that the two were once closer. The ending credits the key with giving comfort.
    rationale: |-
      The poem first pictures a shiny key, then explains that a neighbor supplied it for emergencies that never came. “I used to think” and “But” mark the turn: simply by being there, the key may have been “working all along,” letting her sleep peacefully.
      Divide a poem where its time frame or attitude shifts, then match the parts in order.

  - id: tsp-085
    difficulty: hard
    topic: cafeteria food waste
    passage: |-
      After a college dining hall removed its trays, obliging students to carry plates by hand, the food scraped into its bins fell by a fifth, a result that administrators took to mean that diners were serving themselves less excess. Auditing the program, Yesenia Condori raised a less welcome possibility: students unable to stack their dishes might be abandoning leftovers at the tables, where custodians would clear them into trash that no one weighed. <u>The kitchen’s records showed, however, that it was sending out less food per diner than before, by almost exactly the amount that had vanished from the bins.</u> Condori recommended that the policy be kept.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It points to a change in the kitchen’s practices that offers a rival to both of the explanations presented earlier.'
        mistake: |-
          Sending out less food can look like a third cause. But diners serve themselves, so the kitchen’s output reflects what they take, just as administrators thought.
      - text: 'It reports a discrepancy between two sets of measurements that lends weight to the possibility that Condori raised.'
        mistake: |-
          “Vanished” hints at missing food, but the two measurements agree. If leftovers had merely moved to the tables, the kitchen’s output wouldn’t have fallen.
      - text: 'It reveals that the policy had the unintended effect of reducing the amount of food that students actually ate.'
        mistake: |-
          Less was served, but waste fell by the same amount. Subtract one from the other, and the quantity eaten comes out about unchanged.
      - text: 'It supplies evidence that the initial interpretation would lead one to expect but that the competing one would not.'
        correct: true
    rationale: |-
      Both explanations predict emptier bins. They differ over the kitchen: if students take less, it sends out less, but if they just leave scraps elsewhere, it sends out as much as ever. The records show a matching drop, favoring the administrators, which is why Condori endorses the policy.
      With competing explanations, work out what each predicts about the new evidence.
